- id: ranch-dressing
  name: Ranch dressing
  emoji: 🥗
  foods: [ranch dressing, green goddess dressing, coleslaw dressing]
  basis: 1 cup
  options:
    - id: ranch-dressing-vegan-ranch-dressing
      name: Vegan ranch dressing
      components: [1 cup vegan ranch dressing]
      prep: [Shake it well.]
      tradeoffs: Very close, and a little less tangy.
      limits: Many brands contain soy or cashews.
    - id: ranch-dressing-nut-free
      name: Nut-free vegan ranch dressing
      components: [1 cup nut-free vegan ranch dressing]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Shake it well.
      tradeoffs: Very close, and a little less tangy.
      limits: Many brands contain soy.
      rewrite: vegan ranch dressing
    - id: ranch-dressing-homemade-vegan-ranch
      name: Homemade vegan ranch
      components:
        - 3/4 cup soy-free vegan mayonnaise
        - 3 tbsp water
        - 1 tbsp lemon juice
        - 1 tbsp dill, chopped
        - 1 tsp garlic powder
      prep:
        - Whisk together, season and chill for 30 minutes.
      tradeoffs: Fresher and more herbal.
      limits: It can split when baked.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan ranch
          addPrepStep: Whisk together {soy-free vegan mayonnaise}, {water}, {lemon juice}, {dill} and {garlic powder}.
    - id: ranch-dressing-yogurt-ranch
      name: Yogurt ranch
      components:
        - 1 cup yogurt
        - 1 tbsp dill, chopped
        - 1 tsp garlic powder
        - 1/2 tsp salt
      prep: [Whisk together and chill.]
      tradeoffs: Lighter and tangier.
      limits: It curdles if boiled.
      stepRules:
        - verbSets: [ordinary]
          rewrite: yogurt dressing
          addPrepStep: Whisk together {yogurt}, {dill}, {garlic powder} and {salt}.

- id: blue-cheese-dressing
  name: Blue cheese dressing
  emoji: 🥗
  foods: [blue cheese dressing]
  basis: 1 cup
  options:
    - id: blue-cheese-dressing-vegan-ranch-dressing
      name: Vegan ranch dressing
      components: [1 cup vegan ranch dressing]
      prep: [Shake it well.]
      tradeoffs: Just as cooling, without the blue cheese bite.
      limits: Many brands contain soy or cashews.
    - id: blue-cheese-dressing-nut-free
      name: Nut-free vegan ranch dressing
      components: [1 cup nut-free vegan ranch dressing]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Shake it well.
      tradeoffs: Just as cooling, without the blue cheese bite.
      limits: Many brands contain soy.
      rewrite: vegan ranch dressing
    - id: blue-cheese-dressing-creamy-miso-dressing
      name: Creamy miso dressing
      components:
        - 3/4 cup soy-free vegan mayonnaise
        - 2 tbsp water
        - 1 tbsp chickpea miso
        - 1 tbsp apple cider vinegar
      prep: [Whisk together and chill.]
      tradeoffs: Salty and a little funky, with no crumbles.
      limits: It can split when baked.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade dressing
          addPrepStep: Whisk together {soy-free vegan mayonnaise}, {water}, {chickpea miso} and {apple cider vinegar}.

- id: caesar-dressing
  name: Caesar dressing
  emoji: 🥗
  foods: [caesar dressing]
  basis: 1 cup
  options:
    - id: caesar-dressing-vegan-caesar-dressing
      name: Vegan Caesar dressing
      components: [1 cup vegan Caesar dressing]
      prep: [Shake it well.]
      tradeoffs: Creamy and garlicky, with no anchovy.
      limits: Many brands contain soy or cashews.
    - id: caesar-dressing-caper-dressing
      name: Caper dressing
      components:
        - 3/4 cup soy-free vegan mayonnaise
        - 3 tbsp lemon juice
        - 2 tbsp nutritional yeast
        - 1 tbsp capers
        - 1 clove garlic
      prep: [Blend until smooth and add plenty of pepper.]
      tradeoffs: Briny and sharp, and close to the original.
      limits: It thickens in the fridge.
      stepRules:
        - verbSets: [ordinary]
          rewrite: caper dressing
          addPrepStep: Blend {soy-free vegan mayonnaise}, {lemon juice}, {nutritional yeast}, {capers} and {garlic} until smooth.

- id: thousand-island-dressing
  name: Thousand Island dressing
  emoji: 🥗
  foods: [thousand island dressing, remoulade]
  basis: 1 cup
  options:
    - id: thousand-island-dressing-vegan-thousand-island
      name: Vegan Thousand Island
      components:
        - 2/3 cup soy-free vegan mayonnaise
        - 3 tbsp ketchup
        - 2 tbsp pickles, finely chopped
      prep: [Stir together and chill.]
      tradeoffs: Less sweet than bottled.
      limits: Thin it with pickle brine for pouring.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade dressing
          addPrepStep: Stir together {soy-free vegan mayonnaise}, {ketchup} and {pickles}.

- id: hummus
  name: Hummus
  emoji: 🫘
  foods: [hummus]
  basis: 1 cup
  options:
    - id: hummus-sesame-free-hummus
      name: Chickpea and lemon spread
      components:
        - 1 1/4 cup chickpeas, cooked
        - 3 tbsp olive oil
        - 2 tbsp lemon juice
        - 1 clove garlic
        - 1/4 tsp salt
      prep:
        - Blend until smooth, adding cold water by the spoonful.
      tradeoffs: Lighter, without tahini's bitterness.
      limits: It keeps for three days in the fridge.
      stepRules:
        - verbSets: [ordinary]
          rewrite: chickpea spread
          addPrepStep: Blend {chickpeas}, {olive oil}, {lemon juice}, {garlic} and {salt} until smooth.
    - id: hummus-white-bean-spread
      name: White bean spread
      components:
        - 1 1/4 cup white beans, cooked
        - 2 tbsp olive oil
        - 1 tbsp lemon juice
      prep:
        - Mash or blend, and add salt to taste.
      tradeoffs: Silkier and milder.
      limits: It is looser, so it can make wraps soggy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: white bean spread
          addPrepStep: Blend {white beans}, {olive oil} and {lemon juice} until smooth.

- id: baba-ganoush
  name: Baba ganoush
  emoji: 🍆
  foods: [baba ganoush]
  basis: 1 cup
  options:
    - id: baba-ganoush-eggplant-dip
      name: Roasted eggplant and lemon dip
      components:
        [18 oz eggplant, 2 tbsp olive oil, 1 tbsp lemon juice, 1 clove garlic, 1/4 tsp salt]
      prep:
        - Prick the eggplant and roast it at 450°F (230°C) for about 40 minutes, until it collapses.
        - Drain the flesh, then blend it with the rest.
      tradeoffs: Lighter and looser, without the bitterness of tahini.
      limits: It weeps as it stands, so stir it before serving.
      stepRules:
        - verbSets: [ordinary]
          rewrite: eggplant dip
          addPrepStep: Prick {eggplant} and roast at 450°F (230°C) for about 40 minutes. Drain the flesh, then blend with {olive oil}, {lemon juice}, {garlic} and {salt}.

- id: tahini-sauce
  name: Tahini sauce
  emoji: 🥙
  foods: [tahini sauce, sesame dressing]
  basis: 1 cup
  options:
    - id: tahini-sauce-lemon-sunflower-sauce
      name: Lemon sunflower sauce
      components:
        - 1/2 cup sunflower seed butter
        - 1/3 cup water
        - 3 tbsp lemon juice
        - 1/4 tsp salt
      prep:
        - Whisk until smooth, adding more water if needed.
      tradeoffs: Darker and less bitter.
      limits: Use unsweetened seed butter. It thickens as it stands. Check that the seed butter was made away from sesame.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sunflower sauce
          addPrepStep: Whisk {sunflower seed butter}, {water}, {lemon juice} and {salt} until smooth.

- id: peanut-sauce
  name: Peanut sauce
  emoji: 🥜
  foods: [peanut sauce]
  basis: 1 cup
  options:
    - id: peanut-sauce-sunflower-satay-sauce
      name: Sunflower satay sauce
      components:
        - 1/2 cup sunflower seed butter
        - 1/3 cup coconut milk
        - 2 tbsp coconut aminos
        - 1 tbsp lime juice
        - 1 tsp sriracha
      prep:
        - Whisk until smooth, and add salt to taste.
      tradeoffs: Just as creamy, and a little earthier.
      limits: It splits if boiled. Check that the seed butter was made away from peanuts.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sunflower sauce
          addPrepStep: Whisk {sunflower seed butter}, {coconut milk}, {coconut aminos}, {lime juice} and {sriracha} until smooth.

- id: tzatziki
  name: Tzatziki and raita
  emoji: 🥒
  foods: [tzatziki]
  basis: 1 cup
  options:
    - id: tzatziki-coconut-yogurt-tzatziki
      name: Coconut yogurt tzatziki
      components:
        - 3/4 cup coconut yogurt
        - 1/2 cup cucumber, grated
        - 2 tsp lemon juice
        - 1/2 tsp garlic, grated
      prep: [Squeeze the cucumber dry., Stir everything together and add salt.]
      tradeoffs: Cool and creamy, with a hint of coconut.
      limits: The yogurt must be unsweetened.
      stepRules:
        - verbSets: [ordinary]
          rewrite: cucumber sauce
          addPrepStep: Squeeze {cucumber} dry, then stir into {coconut yogurt} with {lemon juice} and {garlic}.
    - id: tzatziki-soy-yogurt-tzatziki
      name: Soy yogurt tzatziki
      components:
        - 3/4 cup soy yogurt
        - 1/2 cup cucumber, grated
        - 2 tsp lemon juice
        - 1/2 tsp garlic, grated
      prep: [Squeeze the cucumber dry., Stir everything together and add salt.]
      tradeoffs: Tangy and neutral, but thinner.
      limits: The yogurt must be unsweetened.
      stepRules:
        - verbSets: [ordinary]
          rewrite: cucumber sauce
          addPrepStep: Squeeze {cucumber} dry, then stir into {soy yogurt} with {lemon juice} and {garlic}.
