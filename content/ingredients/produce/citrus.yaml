- id: lemon-juice
  name: Lemon juice
  emoji: 🍋
  foods: [lemon juice]
  basis: 1 tbsp
  options:
    - id: lemon-juice-lime-juice
      name: Lime juice
      components: [1 tbsp lime juice]
      prep: [Squeeze and strain it.]
      tradeoffs: Just as sour, with a lime flavor.
      limits: Changes a lemon dessert. For canning, keep to the bottled juice that the recipe names.
    - id: lemon-juice-white-wine-vinegar
      name: White wine vinegar
      components: [1 1/2 tsp white wine vinegar]
      maxQty: 4
      prep: ['Taste, and add a little more if needed.']
      tradeoffs: Sharp, with no fruit flavor.
      limits: For small amounts in savory dishes, not for desserts, drinks or canning.
      rewrite: vinegar
    - id: lemon-juice-citric-acid-water
      name: Citric acid and water
      components: [1/4 tsp citric acid, 1 tbsp water]
      prep: [Stir until dissolved.]
      tradeoffs: A clean sourness with no aroma.
      limits: Flat where lemon is the main flavor.
      stepRules:
        - verbSets: [ordinary]
          rewrite: citric acid solution
          addPrepStep: Stir together {citric acid} and {water} to make the citric acid solution.

- id: lime-juice
  name: Lime juice
  emoji: 🍋
  foods: [lime juice, key lime juice]
  basis: 1 tbsp
  options:
    - id: lime-juice-lemon-juice
      name: Lemon juice
      components: [1 tbsp lemon juice]
      prep: [Squeeze and strain it.]
      tradeoffs: Just as sour, and a little less floral.
      limits: A lime pie or drink will taste of lemon.
    - id: lime-juice-rice-vinegar
      name: Rice vinegar
      components: [2 tsp rice vinegar]
      maxQty: 4
      prep: ['Taste, and add a little more if needed.']
      tradeoffs: Mildly sour, with no citrus aroma.
      limits: For dressings and stir-fries, not for ceviche, desserts or canning.

- id: lemon-zest
  name: Lemon zest
  emoji: 🍋
  foods: [lemon zest]
  basis: 1 tsp
  verbSets: [grating]
  options:
    - id: lemon-zest-lime-zest
      name: Lime zest
      components: [1 tsp lime zest]
      prep: [Grate only the colored skin.]
      tradeoffs: Just as bright, and slightly more bitter.
      limits: Leaves green flecks.
    - id: lemon-zest-orange-zest
      name: Orange zest
      components: [1 tsp orange zest]
      prep: [Grate only the colored skin.]
      tradeoffs: Sweeter and softer.
      limits: Better in baking than with fish.
    - id: lemon-zest-lemon-extract
      name: Lemon extract
      components: [1/2 tsp lemon extract]
      prep: [Add it with the wet ingredients.]
      tradeoffs: A clear lemon flavor with no flecks.
      limits: Tastes artificial in savory dishes.
      verbSets: []

- id: orange-zest
  name: Orange zest
  emoji: 🍊
  foods: [orange zest]
  basis: 1 tsp
  verbSets: [grating]
  options:
    - id: orange-zest-clementine-zest
      name: Clementine zest
      components: [1 tsp clementine zest]
      prep: ['Grate lightly, as the skin is thin.']
      tradeoffs: Very close, and a little more floral.
      limits: Loose-skinned fruit is hard to grate.
    - id: orange-zest-lemon-zest
      name: Lemon zest
      components: [1 tsp lemon zest]
      prep: [Grate only the colored skin.]
      tradeoffs: Sharper and less sweet.
      limits: Does not pair as well with chocolate.
    - id: orange-zest-orange-extract
      name: Orange extract
      components: [1/2 tsp orange extract]
      prep: [Add it with the wet ingredients.]
      tradeoffs: A strong, even orange flavor.
      limits: Tastes artificial in savory dishes.
      verbSets: []

- id: orange-juice
  name: Orange juice
  emoji: 🍊
  foods: [orange juice]
  basis: 1 cup
  options:
    - id: orange-juice-diluted-concentrate
      name: Diluted concentrate
      components: [1/4 cup orange juice concentrate, 3/4 cup water]
      prep: [Stir until smooth.]
      tradeoffs: The same as juice from a carton.
      limits: Less lively than fresh juice in drinks.
      stepRules:
        - verbSets: [ordinary]
          rewrite: orange juice
          addPrepStep: Stir together {orange juice concentrate} and {water} to make the orange juice.
    - id: orange-juice-pineapple-juice
      name: Pineapple juice
      components: [1 cup pineapple juice]
      prep: [Use canned or bottled juice.]
      tradeoffs: Similarly sweet and sharp, with a tropical taste.
      limits: Fresh pineapple juice stops gelatin from setting and turns marinated meat mushy.

- id: sour-orange-juice
  name: Sour orange juice
  emoji: 🍊
  foods: [sour orange juice]
  basis: 1 cup
  options:
    - id: sour-orange-juice-lime
      name: Orange and lime juices
      components: [2/3 cup orange juice, 1/3 cup lime juice]
      prep: [Stir them together.]
      tradeoffs: A little sweeter and less bitter.
      limits: For marinades and sauces, not for marmalade.
      stepRules:
        - verbSets: [ordinary]
          rewrite: citrus juice
          addPrepStep: Stir together {orange juice} and {lime juice} to make the citrus juice.
    - id: sour-orange-juice-grapefruit
      name: Orange, grapefruit and lime juices
      components: [1/3 cup orange juice, 1/3 cup grapefruit juice, 1/3 cup lime juice]
      prep: [Stir them together.]
      tradeoffs: The grapefruit brings back the bitter edge.
      limits: Grapefruit interacts with some medicines.
      stepRules:
        - verbSets: [ordinary]
          rewrite: citrus juice
          addPrepStep: Stir together {orange juice}, {grapefruit juice} and {lime juice} to make the citrus juice.

- id: yuzu-juice
  name: Yuzu juice
  emoji: 🍋
  foods: [yuzu juice]
  basis: 1 tbsp
  options:
    - id: yuzu-juice-lemon
      name: Lemon and mandarin juices
      components: [2 tsp lemon juice, 1 tsp mandarin juice]
      prep: [Stir them together.]
      tradeoffs: Tart and fruity, but less perfumed.
      limits: The difference shows in a yuzu dessert.
      stepRules:
        - verbSets: [ordinary]
          rewrite: citrus juice
          addPrepStep: Stir together {lemon juice} and {mandarin juice} to make the citrus juice.
    - id: yuzu-juice-lime-juice
      name: Lime juice
      components: [1 tbsp lime juice]
      prep: [Squeeze and strain it.]
      tradeoffs: Sharper and simpler.
      limits: Best in dressings and dipping sauces.
