- id: egg-wash
  name: Egg wash
  emoji: 🥚
  foods: [egg wash]
  basis: 3 tbsp
  options:
    - id: egg-wash-soy-milk
      name: Soy milk
      components: [3 tbsp soy milk]
      prep:
        - Brush it on thinly just before baking.
      tradeoffs: An even golden color with less shine.
      limits: It seals edges less firmly, so crimp them well.
    - id: egg-wash-aquafaba
      name: Aquafaba
      components: [3 tbsp aquafaba]
      prep:
        - Whisk until loose, then brush it on.
      tradeoffs: A light gloss that holds seeds and sugar in place.
      limits: The crust stays fairly pale.
    - id: egg-wash-cream
      name: Cream
      components: [3 tbsp heavy cream]
      prep:
        - Brush on one thin coat.
      tradeoffs: A rich, matte brown crust.
      limits: It scorches where it pools.
      rewrite: cream

- id: meringue
  name: Meringues
  emoji: 🥚
  foods: [meringue]
  basis: 4 oz
  options:
    - id: meringue-aquafaba
      name: Aquafaba meringues
      components: [1/4 cup aquafaba, 1/2 cup sugar, 1/4 tsp cream of tartar]
      prep:
        - Whip the aquafaba with the cream of tartar to stiff peaks, then slowly beat in the sugar.
        - Bake small mounds at 210°F (100°C) for 2 hours and let them cool in the oven.
      tradeoffs: Crisp and sweet, with no chewy middle.
      limits: They dissolve quickly under cream or fruit, so assemble at the last minute.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan meringue
          addPrepStep:
            Whip {aquafaba} with {cream of tartar} to stiff peaks, then slowly beat in {sugar}.
            Bake small mounds at 210°F (100°C) for 2 hours and let them cool in the oven.

- id: meringue-powder
  name: Meringue powder
  emoji: 🥚
  foods: [meringue powder]
  basis: 1 tbsp
  options:
    - id: meringue-powder-aquafaba
      name: Aquafaba
      components: [2 tbsp aquafaba]
      prep:
        - Leave out the water that the recipe mixes with the powder.
        - Whisk the aquafaba to a foam before adding sugar.
      tradeoffs: Royal icing dries firm, but more slowly.
      limits: It replaces the recipe's water too. Leave that out or the icing will run.
      convertible: false
    - id: meringue-powder-whites
      name: Pasteurized egg whites
      components: [2 tbsp liquid egg white]
      prep:
        - Leave out the water that the recipe mixes with the powder.
      tradeoffs: Glossy icing that dries hard.
      limits: It replaces the recipe's water too. Use only pasteurized whites in uncooked icing.
      convertible: false
