- id: egg-yolk
  name: Egg yolks
  emoji: 🥚
  foods: [egg yolk]
  roleSet: egg
  basis: 1
  options:
    - id: egg-yolk-aquafaba
      name: Aquafaba
      components: [1 tbsp aquafaba]
      roles: [binder, savory-binder, dough, pasta, wash, savory-wash, coating]
      maxQty: 4
      prep:
        - Drain a can of chickpeas and keep the liquid.
        - Measure it before whisking.
      tradeoffs: Holds a dough together, but is paler and less rich.
      limits: It does not thicken custard or curd.
    - id: egg-yolk-cornstarch
      name: Cornstarch and coconut cream
      components: [1 tsp cornstarch, 1 tbsp coconut cream]
      roles: [stirred-custard]
      prep:
        - Whisk the cornstarch into the coconut cream until smooth.
        - Cook it with the other liquids until it bubbles.
      tradeoffs: Thick and smooth, but paler, with a hint of coconut.
      limits: It must simmer to thicken, even where the recipe says not to boil.
      stepRules:
        - verbSets: [ordinary, tempering]
          rewrite: coconut slurry
          addPrepStep: Whisk {cornstarch} into {coconut cream} to make a smooth coconut slurry. It needs more heat than egg to thicken, so when you cook it, finish over direct heat until it bubbles.
    - id: egg-yolk-cornstarch-firm
      name: Extra cornstarch and coconut cream
      components: [2 tsp cornstarch, 1 tbsp coconut cream]
      roles: [stirred-filling]
      prep:
        - Whisk the cornstarch into the coconut cream until smooth.
        - Cook it with the other liquids until it bubbles.
      tradeoffs: Sets a tart or bar filling firmly enough to slice. Paler, with a hint of coconut.
      limits: It must boil and then chill to set. Too stiff for a sauce.
      stepRules:
        - verbSets: [ordinary, tempering]
          rewrite: coconut slurry
          addPrepStep: Whisk {cornstarch} into {coconut cream} to make a smooth coconut slurry. It needs more heat than egg to thicken, so when you cook it, finish over direct heat until it bubbles.
    - id: egg-yolk-cornstarch-baked
      name: Cornstarch and coconut milk
      components: [1 1/2 tsp cornstarch, 1 tbsp coconut milk]
      roles: [custard, baked-filling, thin-custard, separated]
      prep:
        - Whisk the cornstarch into the coconut milk until smooth.
      tradeoffs: Firms up cheesecake, pumpkin pie and bread pudding. Paler than yolk.
      limits: It sinks in a thin custard such as crème brûlée, so simmer that instead of baking it.
      stepRules:
        - verbSets: [ordinary, tempering]
          rewrite: coconut slurry
          addPrepStep: Whisk {cornstarch} into {coconut milk} to make a smooth coconut slurry.
    - id: egg-yolk-tofu-quiche
      name: Silken tofu and chickpea flour
      components:
        [1 tbsp silken tofu, 1 tsp chickpea flour, 1 tsp cornstarch, 1/2 tsp nutritional yeast]
      roles: [savory-custard]
      prep:
        - Blend the silken tofu, the chickpea flour, the cornstarch and the nutritional yeast until smooth.
      tradeoffs: Creamy and savory, but paler than yolk.
      limits: It is soft while hot. Rest it for 20 minutes before slicing.
      stepRules:
        - verbSets: [ordinary, tempering]
          rewrite: blended tofu
          addPrepStep: Blend {silken tofu}, {chickpea flour}, {cornstarch} and {nutritional yeast} until smooth. Once cooked, it is softer than egg while hot and firms as it cools.
    - id: egg-yolk-chickpea
      name: Chickpea flour batter
      components: [1 tbsp chickpea flour, 1 tbsp water]
      roles: [savory-custard, omelet, scrambled]
      prep:
        - Whisk the chickpea flour into the water.
      tradeoffs: Helps a savory filling set, with a mild bean flavor.
      limits: Bitter until cooked right through.
      stepRules:
        - verbSets: [ordinary, scrambling, tempering]
          rewrite: chickpea batter
          addPrepStep: Whisk {chickpea flour} into {water} until smooth.
    - id: egg-yolk-tofu
      name: Silken tofu and oil
      components: [1 tbsp silken tofu, 1 tsp sunflower oil]
      roles: [emulsion, enrichment, binder, rich-cake, microwave-cake, savory-binder, dough, pasta]
      prep:
        - Blend the silken tofu with the sunflower oil until completely smooth.
      tradeoffs: Gives body to sauces and batters, with a milder taste.
      limits: It does not thicken with heat, so add other liquids slowly.
      stepRules:
        - verbSets: [ordinary, tempering]
          rewrite: blended tofu
          addPrepStep: Blend {silken tofu} with {sunflower oil} until completely smooth.
    - id: egg-yolk-coconut
      name: Coconut cream
      components: [1 tbsp coconut cream]
      roles: [enrichment]
      prep:
        - Use the thick part of a chilled can.
      tradeoffs: Rich and smooth, with a hint of coconut.
      limits: It does not thicken with heat.
      verbSets: [tempering]
    - id: egg-yolk-aquafaba-emulsion
      name: Aquafaba for mayonnaise
      components: [2 tbsp aquafaba]
      roles: [mayonnaise, emulsion]
      convertible: false
      prep:
        - Blend it with the recipe's mustard and lemon juice or vinegar.
        - Add the oil in a thin stream with a stick blender running.
      tradeoffs: Makes a paler, lighter mayonnaise or dressing.
      limits: A whisk will not thicken it, and neither will heat. Not for hollandaise or carbonara.
    - id: egg-yolk-whole-egg
      name: Whole egg
      basis: 2
      components: [1 egg]
      roles:
        [
          binder,
          savory-binder,
          dough,
          rich-cake,
          custard,
          baked-filling,
          stirred-filling,
          stirred-custard,
          thin-custard,
          savory-custard,
          wash,
          savory-wash,
        ]
      prep:
        - Beat the egg until no streaks remain.
      tradeoffs: Sets firmer and tastes less rich.
      limits: It curdles sooner than yolks do, so keep the heat low.
      verbSets: [tempering]
