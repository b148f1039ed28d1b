- id: miso
  name: Miso
  emoji: 🍲
  foods: [miso, barley miso, doenjang]
  basis: 1 tbsp
  verbSets: [creaming]
  options:
    - id: miso-chickpea-miso
      name: Chickpea miso
      components: [1 tbsp chickpea miso]
      prep:
        - Choose one made with rice, and stir it in off the boil.
      tradeoffs: Mild and sweet, like white miso.
      limits: Lighter than red miso or doenjang. Check the label for barley and traces of soy.
    - id: miso-gluten-free-tamari
      name: Gluten-free tamari
      components: [1 1/2 tsp gluten-free tamari]
      prep: [Stir it in and taste.]
      tradeoffs: Salty and savory, with no body.
      limits: Not for miso soup or thick glazes.
      verbSets: []
    - id: miso-coconut-aminos
      name: Coconut aminos
      components: [1 tbsp coconut aminos]
      prep: [Stir it in and add salt to taste.]
      tradeoffs: Sweeter and thinner.
      limits: Not for miso soup or baking.
      verbSets: []

- id: gochujang
  name: Gochujang
  emoji: 🌶️
  foods: [gochujang, ssamjang]
  basis: 1 tbsp
  options:
    - id: gochujang-chickpea-miso-and-gochugaru
      name: Chickpea miso and gochugaru
      components: [2 tsp chickpea miso, 1 tsp gochugaru, 1 tsp maple syrup]
      prep: [Stir to a paste and leave for 5 minutes.]
      tradeoffs: Close in heat and depth, but coarser and less sticky.
      limits: Check the miso's label for barley and traces of soy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: gochugaru paste
          addPrepStep: Stir {chickpea miso}, {gochugaru} and {maple syrup} to a paste.
    - id: gochujang-sriracha
      name: Sriracha
      components: [1 tbsp sriracha]
      prep: [Add a pinch of sugar.]
      tradeoffs: Thinner, sharper and more garlicky.
      limits: It will not thicken tteokbokki or stews.

- id: doubanjiang
  name: Doubanjiang
  emoji: 🌶️
  foods: [doubanjiang]
  basis: 1 tbsp
  options:
    - id: doubanjiang-chickpea-miso-and-sambal
      name: Chickpea miso and sambal
      components: [2 tsp chickpea miso, 1 tsp sambal oelek]
      prep: [Stir together.]
      tradeoffs: Milder and brighter.
      limits: It sticks over high heat, so fry it gently.
      stepRules:
        - verbSets: [ordinary]
          rewrite: chili mixture
          addPrepStep: Stir together {chickpea miso} and {sambal oelek}.
    - id: doubanjiang-gochujang
      name: Gochujang
      components: [1 tbsp gochujang]
      prep: [Leave out any sugar in the recipe.]
      tradeoffs: Sweeter and smoother.
      limits: It contains soy, and often wheat.

- id: black-bean-sauce
  name: Black bean sauce
  emoji: 🫘
  foods: [black bean sauce]
  basis: 1 tbsp
  options:
    - id: black-bean-sauce-chickpea-miso-and-garlic
      name: Chickpea miso and garlic
      components: [1 tbsp chickpea miso, 1/4 tsp garlic powder]
      prep: [Stir together with a splash of water.]
      tradeoffs: Paler and less pungent.
      limits: It sticks over high heat, so add it with the liquids.
      rewrite: chickpea miso and garlic powder
    - id: black-bean-sauce-red-miso
      name: Red miso
      components: [1 tbsp red miso]
      prep: [Loosen it with a splash of water.]
      tradeoffs: Just as salty, and smoother.
      limits: It is made from soybeans.

- id: shrimp-paste
  name: Shrimp paste
  emoji: 🦐
  foods: [shrimp paste, salted shrimp]
  basis: 1 tsp
  options:
    - id: shrimp-paste-red-miso
      name: Red miso
      components: [1 tsp red miso]
      prep: [Pound or stir it in without toasting.]
      tradeoffs: Salty and fermented, but far less pungent.
      limits: It contains soy, and sometimes barley.
    - id: shrimp-paste-chickpea-miso
      name: Chickpea miso
      components: [1 tsp chickpea miso]
      prep: [Pound or stir it in without toasting.]
      tradeoffs: Mild and a little sweet.
      limits: The dish may need more salt.
    - id: shrimp-paste-fish-sauce
      name: Fish sauce
      components: [2 tsp fish sauce]
      prep: [Add it with the liquids.]
      tradeoffs: Lighter, with a similar funk.
      limits: Some brands contain shellfish too.

- id: red-curry-paste
  name: Thai red curry paste
  emoji: 🍛
  foods: [red curry paste, massaman curry paste, yellow curry paste]
  basis: 2 tbsp
  verbSets: [toasting]
  options:
    - id: red-curry-paste-vegan-red-curry-paste
      name: Vegan red curry paste
      components: [2 tbsp vegan red curry paste]
      prep:
        - Choose a jar with no shrimp paste or fish sauce.
        - Add curry powder for a yellow or massaman curry.
      tradeoffs: A little less deep.
      limits: Brands vary widely in heat and salt.
      rewrite: vegan curry paste
    - id: red-curry-paste-quick-red-paste
      name: Quick red paste
      components:
        - 1 tbsp sambal oelek
        - 2 tsp lemongrass, minced
        - 1 tsp ginger, grated
        - 1 tsp garlic, minced
        - 1/2 tsp ground coriander
      prep: [Pound or blend to a paste.]
      tradeoffs: Fresher and sharper, with less color.
      limits: It keeps for only a few days.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: lemongrass mixture
          addPrepStep: Pound {sambal oelek}, {lemongrass}, {ginger}, {garlic} and {ground coriander} to a paste.

- id: green-curry-paste
  name: Thai green curry paste
  emoji: 🍛
  foods: [green curry paste]
  basis: 2 tbsp
  verbSets: [toasting]
  options:
    - id: green-curry-paste-vegan-green-curry-paste
      name: Vegan green curry paste
      components: [2 tbsp vegan green curry paste]
      prep: [Choose a jar with no shrimp paste or fish sauce.]
      tradeoffs: A little less deep.
      limits: Brands vary widely in heat and salt.
      rewrite: vegan curry paste
    - id: green-curry-paste-quick-green-paste
      name: Quick green paste
      components:
        - 2 green chiles
        - 2 tbsp cilantro, chopped
        - 2 tsp lemongrass, minced
        - 1 tsp ginger, grated
        - 1 tsp garlic, minced
      prep: [Pound or blend to a paste with a pinch of salt.]
      tradeoffs: Brighter and more herbal.
      limits: It loses its color with long cooking.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: lemongrass mixture
          addPrepStep: Pound {green chiles}, {cilantro}, {lemongrass}, {ginger} and {garlic} to a paste.

- id: harissa
  name: Harissa
  emoji: 🌶️
  foods: [harissa]
  basis: 1 tbsp
  options:
    - id: harissa-spiced-sambal
      name: Spiced sambal
      components: [1 tbsp sambal oelek, 1/4 tsp cumin, 1/4 tsp smoked paprika]
      prep: [Stir together.]
      tradeoffs: Sharper and often hotter.
      limits: Use half for a mild harissa.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spiced sambal oelek
          addPrepStep: Stir {cumin} and {smoked paprika} into {sambal oelek}.
    - id: harissa-spiced-tomato-paste
      name: Spiced tomato paste
      components: [2 tsp tomato paste, 1 tsp olive oil, 1/2 tsp smoked paprika, 1/4 tsp cayenne]
      prep: [Stir together.]
      tradeoffs: Sweeter and milder.
      limits: Best cooked, not as a table sauce.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spiced tomato paste
          addPrepStep: Stir together {tomato paste}, {olive oil}, {smoked paprika} and {cayenne}.

- id: fermented-black-beans
  name: Fermented black beans
  emoji: 🫘
  foods: [fermented black beans]
  basis: 1 tbsp
  options:
    - id: fermented-black-beans-olives
      name: Black olives
      components: ['1 tbsp black olives, finely chopped']
      prep:
        - Choose dry-cured olives, which are the saltiest.
      tradeoffs: Dark, salty and a little bitter, but fruitier.
      limits: They lack the deep fermented taste.

- id: curry-roux
  name: Japanese curry roux
  emoji: 🍛
  foods: [japanese curry roux]
  basis: 4 oz
  options:
    - id: curry-roux-gluten-free
      name: Gluten-free curry roux
      components: [4 oz gluten-free curry roux]
      verbSets: [melting]
      prep:
        - Look for blocks or flakes made with rice flour.
      tradeoffs: Very close, and a little lighter.
      limits: Some brands contain soy or milk.
