- id: sesame-oil
  name: Sesame oil
  emoji: 🥢
  foods: [sesame oil]
  basis: 1 tbsp
  verbSets: [searing, toasting]
  options:
    - id: sesame-oil-sunflower-oil
      name: Sunflower oil
      components: [1 tbsp sunflower oil]
      prep: [Use it wherever the recipe adds the sesame oil.]
      tradeoffs: The toasted aroma is gone. A little extra ginger, garlic or scallion helps to fill the gap.
      limits: Bland in a dressing or dip that relies on sesame for its flavor.
    - id: sesame-oil-toasted-pumpkin-seed-oil
      name: Toasted pumpkin seed oil
      components: [1 tbsp toasted pumpkin seed oil]
      prep: ['Stir it in off the heat, or drizzle it on at the table.']
      tradeoffs: Deep and toasty, and the closest in taste. It tints food dark green.
      limits: Turns bitter when fried. Small mills may also press sesame and nuts, so check the label.
      convertible: false
      verbSets: []
      rewrite: pumpkin seed oil
    - id: sesame-oil-toasted-seeds
      name: Oil with toasted sesame seeds
      components: [1 tbsp sunflower oil, 1 tsp sesame seeds]
      prep:
        [
          Warm the seeds in the oil over low heat until golden.,
          Crush them lightly and use both oil and seeds.,
        ]
      tradeoffs: Real sesame flavor, though milder, with flecks of seed.
      limits: Still contains sesame. The seeds burn over high heat.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sesame-infused oil
          addPrepStep: Warm {sesame seeds} in {sunflower oil} over low heat until golden, then crush the seeds lightly.

- id: untoasted-sesame-oil
  name: Untoasted sesame oil
  emoji: 🥢
  foods: [untoasted sesame oil]
  basis: 1 tbsp
  verbSets: [searing, toasting]
  options:
    - id: untoasted-sesame-oil-sunflower-oil
      name: Sunflower oil
      components: [1 tbsp sunflower oil]
      prep: [Heat and use it in the same way.]
      tradeoffs: Cooks the same, without the faint nuttiness.
      limits: South Indian pickles and tamarind dishes lose some of their character.
    - id: untoasted-sesame-oil-peanut-oil
      name: Peanut oil
      components: [1 tbsp peanut oil]
      prep: [Heat and use it in the same way.]
      tradeoffs: Gently nutty, and good over high heat.
      limits: Not for anyone with a peanut allergy.

- id: peanut-oil
  name: Peanut oil
  emoji: 🥜
  foods: [peanut oil]
  basis: 1 cup
  verbSets: [searing, toasting]
  options:
    - id: peanut-oil-canola-oil
      name: Canola oil
      components: [1 cup canola oil]
      prep: [Heat it to the temperature in the recipe.]
      tradeoffs: Fries just as crisp, with no nutty taste.
      limits: Cold-pressed oil smokes sooner, so choose refined for a wok or deep fryer.
    - id: peanut-oil-sunflower-oil
      name: Sunflower oil
      components: [1 cup sunflower oil]
      prep: [Choose a refined oil for frying.]
      tradeoffs: Light and clean tasting.
      limits: Breaks down sooner if you reuse it for deep-frying.
    - id: peanut-oil-avocado-oil
      name: Avocado oil
      components: [1 cup avocado oil]
      prep: [Choose a refined oil for high heat.]
      tradeoffs: Very mild, and it takes the heat of a wok well.
      limits: Costly in deep-frying amounts.

- id: nut-oil
  name: Walnut and other nut oils
  emoji: 🌰
  foods:
    [
      walnut oil,
      hazelnut oil,
      almond oil,
      macadamia oil,
      pistachio oil,
      pecan oil,
      argan oil,
      nut oil,
    ]
  basis: 1 tbsp
  verbSets: [searing, toasting]
  options:
    - id: nut-oil-olive-oil
      name: Olive oil
      components: [1 tbsp olive oil]
      prep: [Use extra-virgin for dressings and a mild one for baking.]
      tradeoffs: Fruity instead of nutty.
      limits: A peppery oil stands out in delicate cakes.
    - id: nut-oil-toasted-pumpkin-seed-oil
      name: Toasted pumpkin seed oil
      components: [1 tbsp toasted pumpkin seed oil]
      prep: ['Whisk it into a dressing, or drizzle it over the finished dish.']
      tradeoffs: Rich and toasty, with a dark green color.
      limits: Turns bitter when heated. It may be pressed on the same equipment as nuts, so check the label.
      convertible: false
      verbSets: []
      rewrite: pumpkin seed oil
    - id: nut-oil-avocado-oil
      name: Avocado oil
      components: [1 tbsp avocado oil]
      prep: [Use it hot or cold.]
      tradeoffs: Smooth and buttery.
      limits: Adds no roasted flavor to a vinaigrette.

- id: soybean-oil
  name: Soybean oil
  emoji: 🌱
  foods: [soybean oil]
  basis: 1 cup
  verbSets: [searing, toasting]
  options:
    - id: soybean-oil-canola-oil
      name: Canola oil
      components: [1 cup canola oil]
      prep: ['Use it for frying, baking or dressings.']
      tradeoffs: No change that you will notice.
      limits: Blended oils often include soy, so buy pure canola.
    - id: soybean-oil-corn-oil
      name: Corn oil
      components: [1 cup corn oil]
      prep: [Heat it to the temperature in the recipe.]
      tradeoffs: Fries well, with a faint sweetness.
      limits: A little heavy in light dressings.

- id: chili-oil
  name: Chili oil
  emoji: 🌶️
  foods: [chili oil, sesame chili oil]
  basis: 1 tbsp
  options:
    - id: chili-oil-homemade
      name: Quick chili oil
      components: [1 tbsp sunflower oil, 1 tsp red pepper flakes]
      prep:
        [
          Heat the oil until it shimmers.,
          Pour it over the flakes in a heatproof bowl and leave for 10 minutes.,
        ]
      tradeoffs: Clean heat, without the spices of a bottled oil.
      limits: Smoking-hot oil burns the flakes and makes them bitter.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade chili oil
          addPrepStep: Heat {sunflower oil} until it shimmers, then pour it over {red pepper flakes} in a heatproof bowl. Leave for 10 minutes.
    - id: chili-oil-cayenne
      name: Oil with paprika and cayenne
      components: [1 tbsp sunflower oil, 1/4 tsp paprika, 1/8 tsp cayenne]
      prep: [Stir the spices into the oil.]
      tradeoffs: Red and hot at once, with no toasted flavor.
      limits: The spices settle, so stir again before drizzling.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spiced oil
          addPrepStep: Stir together {sunflower oil}, {paprika} and {cayenne} to make the spiced oil.

- id: mustard-oil
  name: Mustard oil
  emoji: 🌼
  foods: [mustard oil]
  basis: 2 tbsp
  verbSets: [searing, toasting]
  options:
    - id: mustard-oil-oil-mustard-powder
      name: Oil with mustard powder
      components: [2 tbsp sunflower oil, 1/4 tsp mustard powder]
      prep: ['Cook with the oil, and add the mustard powder with the ground spices.']
      tradeoffs: A mild mustard warmth, without the sharp aroma.
      limits: Too gentle for pickles, or for dishes finished with raw mustard oil.
      convertible: false
      rewrite: sunflower oil and mustard powder
    - id: mustard-oil-rice-bran-oil
      name: Rice bran oil
      components: [2 tbsp rice bran oil]
      prep: [Heat it until it shimmers. It does not need to smoke first.]
      tradeoffs: Takes high heat well, but tastes neutral.
      limits: Bengali dishes lose their typical pungency.
