- id: cream-of-mushroom-soup
  name: Cream of mushroom soup
  emoji: 🥫
  foods: [cream of mushroom soup, golden mushroom soup]
  basis: 1 can
  options:
    - id: cream-of-mushroom-soup-gluten-free
      name: Gluten-free cream of mushroom soup
      components: [1 can gluten-free cream of mushroom soup]
      qualifier: gluten-free
      verbSets: [slow-cooking, melting]
      prep:
        - Choose a condensed one.
      tradeoffs: Very close, and sometimes a little thinner.
      limits: It still contains milk.
    - id: cream-of-mushroom-soup-soy
      name: Mushroom sauce with soy milk
      components:
        [
          1 cup soy milk,
          '4 oz mushrooms, finely chopped',
          2 tbsp cornstarch,
          1 tbsp olive oil,
          1/2 tsp salt,
        ]
      prep:
        - Fry the mushrooms in the olive oil until browned.
        - Whisk the cornstarch and the salt into the soy milk, pour it in and simmer until thick.
      tradeoffs: Fresher and less salty. Use celery for cream of celery.
      limits: It can weep if frozen.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep:
            To replace the canned soup, fry {mushrooms} in {olive oil} until browned. Whisk {cornstarch} and {salt} into {soy
            milk}, pour it in and simmer until thick.
    - id: cream-of-mushroom-soup-coconut
      name: Mushroom sauce with coconut milk
      components:
        [
          1 cup light coconut milk,
          '4 oz mushrooms, finely chopped',
          2 tbsp cornstarch,
          1 tbsp olive oil,
          1/2 tsp salt,
        ]
      prep:
        - Fry the mushrooms in the olive oil until browned.
        - Whisk the cornstarch and the salt into the light coconut milk, pour it in and simmer until
          thick.
      tradeoffs: Rich, with a hint of coconut.
      limits: It thins after many hours in a slow cooker.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep:
            To replace the canned soup, fry {mushrooms} in {olive oil} until browned. Whisk {cornstarch} and {salt} into {light
            coconut milk}, pour it in and simmer until thick.
    - id: cream-of-mushroom-soup-white-sauce
      name: Thick white sauce
      components: [1 cup milk, 3 tbsp butter, 3 tbsp all-purpose flour, 1/2 tsp salt]
      prep:
        - Melt the butter and stir in the all-purpose flour and the salt.
        - Whisk in the milk and simmer until thick.
      tradeoffs: Binds a casserole in the same way.
      limits: Plainer, unless you add fried mushrooms or celery.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: white sauce
          addPrepStep:
            Melt {butter} and stir in {all-purpose flour} and {salt}. Whisk in {milk} and simmer
            until thick.

- id: cream-of-chicken-soup
  name: Cream of chicken soup
  emoji: 🥫
  foods: [cream of chicken soup]
  basis: 1 can
  options:
    - id: cream-of-chicken-soup-gluten-free
      name: Gluten-free cream of chicken soup
      components: [1 can gluten-free cream of chicken soup]
      qualifier: gluten-free
      verbSets: [slow-cooking, melting]
      prep:
        - Choose a condensed one.
      tradeoffs: Very close, and sometimes a little thinner.
      limits: It still contains milk.
    - id: cream-of-chicken-soup-celery
      name: Vegetarian cream of celery soup
      components: [1 can vegetarian cream of celery soup]
      verbSets: [slow-cooking, melting]
      prep:
        - Choose a condensed one with no chicken stock.
      tradeoffs: Just as creamy, and a little more herbal.
      limits: It contains milk and wheat.
    - id: cream-of-chicken-soup-soy
      name: Creamy broth sauce
      components:
        [3/4 cup vegetable broth, 1/2 cup soy cream, 2 tbsp cornstarch, 1/2 tsp poultry seasoning]
      prep:
        - Whisk the vegetable broth, the soy cream, the cornstarch and the poultry seasoning in a
          cold pan.
        - Simmer, stirring, until thick.
      tradeoffs: The same herbs and body, with less salt.
      limits: It can weep if frozen.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep:
            To replace the canned soup, whisk {vegetable broth}, {soy cream}, {cornstarch} and {poultry seasoning} in a cold
            pan. Simmer, stirring, until thick.
    - id: cream-of-chicken-soup-coconut
      name: Creamy broth sauce with coconut milk
      components:
        [3/4 cup vegetable broth, 1/2 cup coconut milk, 2 tbsp cornstarch, 1 tbsp nutritional yeast]
      prep:
        - Whisk the vegetable broth, the coconut milk, the cornstarch and the nutritional yeast in a
          cold pan.
        - Simmer, stirring, until thick.
      tradeoffs: Golden and savory, with a hint of coconut.
      limits: It thins after many hours in a slow cooker.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep:
            To replace the canned soup, whisk {vegetable broth}, {coconut milk}, {cornstarch} and {nutritional yeast} in a cold
            pan. Simmer, stirring, until thick.

- id: condensed-cream-soup
  name: Cream of celery and other soups
  emoji: 🥫
  foods: [cream of celery soup, condensed cream soup]
  basis: 1 can
  options:
    - id: condensed-cream-soup-gluten-free
      name: Gluten-free condensed cream soup
      components: [1 can gluten-free condensed cream soup]
      qualifier: gluten-free
      verbSets: [slow-cooking, melting]
      prep:
        - Choose a condensed one.
      tradeoffs: Very close, and sometimes a little thinner.
      limits: It still contains milk.
    - id: condensed-cream-soup-coconut
      name: Creamy vegetable sauce
      components:
        [3/4 cup vegetable broth, 1/2 cup coconut milk, 2 tbsp cornstarch, 1/2 tsp onion powder]
      prep:
        - Whisk everything in a cold pan, then simmer until thick.
      tradeoffs: Plainer and less salty, with a hint of coconut.
      limits: It thins after many hours in a slow cooker.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep: To replace the canned soup, whisk {vegetable broth}, {coconut milk}, {cornstarch} and {onion powder} in a cold pan. Simmer, stirring, until thick.

- id: cream-of-shrimp-soup
  name: Cream of shrimp soup
  emoji: 🥫
  foods: [cream of shrimp soup]
  basis: 1 can
  options:
    - id: cream-of-shrimp-soup-celery
      name: Vegetarian cream of celery soup
      components: [1 can vegetarian cream of celery soup]
      verbSets: [slow-cooking, melting]
      prep:
        - Stir in a little paprika.
      tradeoffs: Just as creamy, with no taste of the sea.
      limits: It contains milk and wheat.
    - id: cream-of-shrimp-soup-coconut
      name: Creamy paprika sauce
      components:
        [3/4 cup vegetable broth, 1/2 cup coconut milk, 2 tbsp cornstarch, 1/2 tsp paprika]
      prep:
        - Whisk everything in a cold pan, then simmer until thick.
      tradeoffs: A similar color, with a hint of coconut.
      limits: It thins after many hours in a slow cooker.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep: To replace the canned soup, whisk {vegetable broth}, {coconut milk}, {cornstarch} and {paprika} in a cold pan. Simmer, stirring, until thick.

- id: cheese-soup
  name: Condensed cheese soup
  emoji: 🥫
  foods: [cheddar cheese soup]
  basis: 1 can
  options:
    - id: cheese-soup-cheddar
      name: Cheddar sauce
      components: [1 cup milk, 1/2 cup cheddar, 2 tbsp cornstarch, 1/4 tsp salt]
      prep:
        - Whisk everything in a cold pan, then simmer until thick.
      tradeoffs: Fresher and less salty.
      limits: It thins after many hours in a slow cooker.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep: To replace the canned soup, whisk {milk}, {cheddar}, {cornstarch} and {salt} in a cold pan. Simmer, stirring, until thick.
    - id: cheese-soup-nutritional-yeast
      name: Nutritional yeast sauce
      components:
        [
          3/4 cup vegetable broth,
          1/2 cup coconut milk,
          1/4 cup nutritional yeast,
          2 tbsp cornstarch,
        ]
      prep:
        - Whisk everything in a cold pan, then simmer until thick.
      tradeoffs: Savory and golden, but less sharp.
      limits: It thins after many hours in a slow cooker.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: homemade soup
          addPrepStep: To replace the canned soup, whisk {vegetable broth}, {coconut milk}, {nutritional yeast} and {cornstarch} in a cold pan. Simmer, stirring, until thick.

- id: canned-chili
  name: Canned chili
  emoji: 🥫
  foods: [chili con carne]
  basis: 1 cup
  options:
    - id: canned-chili-vegetarian
      name: Vegetarian chili
      components: [1 cup vegetarian chili]
      verbSets: [slow-cooking, melting]
      prep:
        - Choose a thick one for dips.
      tradeoffs: More beans and less fat.
      limits: Many brands contain soy.

- id: pork-and-beans
  name: Pork and beans
  emoji: 🥫
  foods: [pork and beans]
  basis: 1 cup
  options:
    - id: pork-and-beans-vegetarian
      name: Vegetarian baked beans
      components: [1 cup vegetarian baked beans]
      verbSets: [slow-cooking]
      prep:
        - Stir in a pinch of smoked paprika.
      tradeoffs: Less smoky.
      limits: Some brands are sweetened with honey.
