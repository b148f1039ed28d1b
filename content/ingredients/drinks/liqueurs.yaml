- id: orange-liqueur
  name: Orange liqueur
  emoji: 🍊
  foods: [orange liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: orange-liqueur-orange-juice-concentrate
      name: Orange juice concentrate
      components: [2 tbsp orange juice concentrate]
      maxQty: 4
      prep: [Thaw it and use it undiluted.]
      tradeoffs: A strong orange taste, and more tart.
      limits: It is cloudy and will not flame.
    - id: orange-liqueur-orange-juice
      name: Orange juice
      components: [2 tbsp orange juice]
      prep:
        - Strain out the pulp and sweeten to taste.
      tradeoffs: Milder and less sweet.
      limits: It will not flame.
    - id: orange-liqueur-orange-juice-and-zest
      name: Orange juice and zest
      components: [2 tbsp orange juice, 1/2 tsp orange zest]
      prep: [Stir together.]
      tradeoffs: Fresher and less sweet.
      limits: It will not flame.
      rewrite: orange juice and orange zest

- id: coffee-liqueur
  name: Coffee liqueur
  emoji: ☕
  foods: [coffee liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: coffee-liqueur-espresso
      name: Espresso
      components:
        - 2 tbsp espresso, brewed
      prep: [Sweeten it to taste and let it cool.]
      tradeoffs: More bitter and less syrupy.
      limits: Use decaf for children.
    - id: coffee-liqueur-instant-coffee
      name: Instant coffee
      components:
        - 1/2 tsp instant coffee
        - 2 tbsp water, hot
      prep:
        - Stir until dissolved, and sweeten to taste.
      tradeoffs: Milder and thinner.
      limits: Frozen desserts set harder without the alcohol.
      stepRules:
        - verbSets: [ordinary]
          rewrite: coffee
          addPrepStep: Dissolve {instant coffee} in {water}.

- id: amaretto
  name: Amaretto and nut liqueurs
  emoji: 🌰
  foods: [amaretto, hazelnut liqueur, vanilla liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: amaretto-vanilla-syrup
      name: Vanilla syrup
      components: [2 tbsp vanilla syrup]
      roles: [sweet, drink]
      prep: [Use the kind sold for coffee.]
      tradeoffs: Just as sweet, with no nut flavor.
      limits: Check the label for alcohol and nut warnings.
    - id: amaretto-apple-juice
      name: Apple juice
      components: [2 tbsp apple juice]
      roles: [savory]
      prep:
        - Choose a clear juice.
      tradeoffs: Less sweet, with no nut flavor.
      limits: It will not flame.
    - id: amaretto-almond-extract-and-water
      name: Almond extract and water
      components: [1/4 tsp almond extract, 2 tbsp water]
      prep: [Stir together with a little sugar.]
      tradeoffs: The same marzipan smell, and less sweet.
      limits: The extract usually contains alcohol, and may be made from nuts.
      rewrite: almond extract and water

- id: irish-cream
  name: Irish cream
  emoji: 🥛
  foods: [irish cream]
  basis: 1/2 cup
  options:
    - id: irish-cream-oat
      name: Oat cream liqueur
      components: [1/2 cup oat cream liqueur]
      prep:
        - Shake it well.
      tradeoffs: A little thinner, with a mild cereal taste.
      limits: It has as much alcohol as Irish cream.
    - id: irish-cream-coconut-coffee-cream
      name: Coconut coffee cream
      components:
        - 6 tbsp coconut milk
        - 2 tbsp maple syrup
        - 1/2 tsp instant coffee
        - 1/2 tsp cocoa powder
      prep:
        - Warm and whisk until smooth, then chill.
      tradeoffs: Creamy and sweet, with coconut in place of whiskey.
      limits: It separates as it stands, so shake it.
      stepRules:
        - verbSets: [ordinary]
          rewrite: coconut coffee mixture
          addPrepStep: Warm {coconut milk}, {maple syrup}, {instant coffee} and {cocoa powder}, whisking until smooth. Chill.
    - id: irish-cream-sweet-coffee-cream
      name: Sweet coffee cream
      components: [7 tbsp heavy cream, 1 1/2 tbsp brown sugar, 1/2 tsp instant coffee]
      prep:
        - Warm and stir until dissolved, then chill.
      tradeoffs: Richer, with no whiskey warmth.
      limits: It keeps for only three days.
      stepRules:
        - verbSets: [ordinary]
          rewrite: coffee mixture
          addPrepStep: Warm {heavy cream}, {brown sugar} and {instant coffee} until dissolved. Chill.

- id: kirsch
  name: Kirsch and berry liqueurs
  emoji: 🍒
  foods: [kirsch, raspberry liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: kirsch-cherry-juice
      name: Cherry juice
      components: [2 tbsp cherry juice]
      roles: [sweet, drink]
      prep:
        - Use tart juice, or the syrup from a jar of cherries.
      tradeoffs: Fruitier and softer.
      limits: It turns cream and fondue pink.
    - id: kirsch-white-grape-juice
      name: White grape juice
      components: [2 tbsp white grape juice]
      prep: [Add a squeeze of lemon.]
      tradeoffs: Clear and mild.
      limits: It has no cherry or berry flavor.

- id: limoncello
  name: Limoncello
  emoji: 🍋
  foods: [limoncello]
  basis: 2 tbsp
  options:
    - id: limoncello-lemon-syrup
      name: Lemon syrup
      components: [2 tbsp simple syrup, 1 tsp lemon zest]
      prep: [Steep the zest in the warm syrup for 10 minutes.]
      tradeoffs: Just as sweet and fragrant.
      limits: Frozen desserts set harder without the alcohol.
      stepRules:
        - verbSets: [ordinary]
          rewrite: lemon syrup
          addPrepStep: Warm {simple syrup} with {lemon zest} and leave for 10 minutes.
    - id: limoncello-orange-liqueur
      name: Orange liqueur
      components: [2 tbsp orange liqueur]
      prep: [Add a little lemon zest.]
      tradeoffs: Orange in place of lemon.
      limits: It is stronger in alcohol.

- id: anise-liqueur
  name: Pernod and anise liqueurs
  emoji: 🌿
  foods: [anise liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: anise-liqueur-fennel-seed-infusion
      name: Fennel seed infusion
      components:
        - 2 tbsp water, boiling
        - 1/2 tsp fennel seeds, crushed
      prep: [Steep for 10 minutes and strain.]
      tradeoffs: A gentler anise taste.
      limits: It will not flame. Add sugar for desserts.
      stepRules:
        - verbSets: [ordinary]
          rewrite: fennel infusion
          addPrepStep: Steep {fennel seeds} in {water} for 10 minutes, then strain.

- id: peach-liqueur
  name: Peach and apricot liqueurs
  emoji: 🍑
  foods: [peach schnapps]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: peach-liqueur-nectar
      name: Peach nectar
      components: [2 tbsp peach nectar]
      prep:
        - The syrup from canned peaches or apricots works too.
      tradeoffs: Thicker and less sweet.
      limits: Frozen desserts set harder without the alcohol.

- id: mint-liqueur
  name: Mint liqueur
  emoji: 🌿
  foods: [crème de menthe]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: mint-liqueur-syrup
      name: Mint syrup
      components: [2 tbsp mint syrup]
      prep:
        - Use the kind sold for coffee or sodas.
      tradeoffs: Sweeter, with the same mint taste.
      limits: Frozen desserts set harder without the alcohol.

- id: chocolate-liqueur
  name: Chocolate liqueur
  emoji: 🍫
  foods: [chocolate liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: chocolate-liqueur-syrup
      name: Chocolate syrup
      components: [2 tbsp chocolate syrup]
      prep:
        - Thin it with a little water for a drink.
      tradeoffs: Thicker and sweeter.
      limits: It darkens pale creams and drinks.

- id: elderflower-liqueur
  name: Elderflower liqueur
  emoji: 🌼
  foods: [elderflower liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: elderflower-liqueur-cordial
      name: Elderflower cordial
      components: [2 tbsp elderflower cordial]
      prep:
        - Start with a little less and taste.
      tradeoffs: Just as floral, and sweeter.
      limits: Cut back any other syrup.

- id: aperitif
  name: Campari and bitter liqueurs
  emoji: 🍹
  foods: [campari]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: aperitif-alcohol-free
      name: Alcohol-free aperitif
      components: [2 tbsp alcohol-free aperitif]
      prep:
        - Choose a still one if the drink is shaken.
      tradeoffs: Similarly bitter, with less body.
      limits: It can hold up to 0.5% alcohol.
    - id: aperitif-grapefruit-juice
      name: Grapefruit juice
      components: [2 tbsp grapefruit juice]
      roles: [sweet, savory]
      prep:
        - Use pink juice for its color.
      tradeoffs: Gently bitter, and more sour.
      limits: It interferes with some medicines.

- id: fruit-liqueur
  name: Melon, apple and other liqueurs
  emoji: 🍈
  foods: [fruit liqueur]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: fruit-liqueur-white-grape-juice
      name: White grape juice
      components: [2 tbsp white grape juice]
      prep:
        - Add a little syrup of the same fruit if you have it.
      tradeoffs: Milder and less sweet.
      limits: It has none of the color, and will not float in a layer.
