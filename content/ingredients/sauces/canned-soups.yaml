- id: cream-of-mushroom-soup
  name: Condensed cream soup
  emoji: 🥫
  foods: [cream of mushroom soup, cream of celery soup, condensed cream soup]
  basis: 1 can
  options:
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
          rewrite: mushroom sauce
          addPrepStep:
            Fry {mushrooms} in {olive oil} until browned. Whisk {cornstarch} and {salt} into {soy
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
          rewrite: mushroom sauce
          addPrepStep:
            Fry {mushrooms} in {olive oil} until browned. Whisk {cornstarch} and {salt} into {light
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
          rewrite: creamy sauce
          addPrepStep:
            Whisk {vegetable broth}, {soy cream}, {cornstarch} and {poultry seasoning} in a cold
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
          rewrite: creamy sauce
          addPrepStep:
            Whisk {vegetable broth}, {coconut milk}, {cornstarch} and {nutritional yeast} in a cold
            pan. Simmer, stirring, until thick.
