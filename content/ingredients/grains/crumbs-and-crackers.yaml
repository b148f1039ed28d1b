- id: breadcrumbs
  name: Breadcrumbs
  emoji: 🍞
  foods: [breadcrumbs]
  basis: 1 cup
  verbSets: [toasting, shaping, searing]
  options:
    - id: breadcrumbs-gluten-free-breadcrumbs
      name: Gluten-free breadcrumbs
      components: [1 cup gluten-free breadcrumbs]
      qualifier: gluten-free
      prep: [Use them the same way.]
      tradeoffs: A little crunchier, and slower to brown.
      limits: Some brands contain egg or soy.
    - id: breadcrumbs-gluten-free-cornflake-crumbs
      name: Gluten-free cornflake crumbs
      components: [1 cup gluten-free cornflake crumbs]
      prep:
        - Crush gluten-free cornflakes finely, then measure.
      tradeoffs: Golden, crisp and slightly sweet.
      limits: Ordinary cornflakes contain barley malt. They brown fast.
    - id: breadcrumbs-ground-gluten-free-oats
      name: Ground gluten-free oats
      components:
        - 1 cup gluten-free oats, coarsely ground
      prep: [Pulse the oats briefly., Rest the mixture for 10 minutes before shaping.]
      tradeoffs: Keeps meatballs and burgers moist.
      limits: For binding only, since they do not crisp.
    - id: breadcrumbs-almond-flour
      name: Almond flour
      components: [1 cup almond flour]
      prep: [Season it and press it on firmly.]
      tradeoffs: Rich and tender.
      limits: It burns over high heat and absorbs little liquid.

- id: fresh-breadcrumbs
  name: Fresh breadcrumbs
  emoji: 🍞
  foods: [fresh breadcrumbs]
  basis: 1 cup
  verbSets: [toasting, shaping, searing]
  options:
    - id: fresh-breadcrumbs-gluten-free-bread
      name: Crumbled gluten-free bread
      components: [1 cup fresh gluten-free breadcrumbs]
      prep: [Pulse about 1 1/2 slices of the bread for each cup.]
      tradeoffs: Just as soft, but slower to brown.
      limits: They turn pasty if soaked for long. Most brands contain egg.
      rewrite: gluten-free breadcrumbs
    - id: fresh-breadcrumbs-allergy-friendly-bread
      name: Crumbled allergy-friendly bread
      components: [1 cup fresh allergy-friendly breadcrumbs]
      prep:
        - Choose a loaf labeled free of everything that you avoid.
        - Pulse about 1 1/2 slices of the bread for each cup.
      tradeoffs: Denser and moister.
      limits: Very fresh slices clump, so toast them lightly first.
      rewrite: allergy-friendly breadcrumbs
    - id: fresh-breadcrumbs-dry-breadcrumbs
      name: Dry breadcrumbs
      components: [1/2 cup dry breadcrumbs]
      prep: [Moisten them with a splash of water if they go into a mixture.]
      tradeoffs: Meatballs are firmer, and toppings are sandier.
      limits: Too fine for stuffing or bread sauce.
      rewrite: breadcrumbs

- id: panko
  name: Panko
  emoji: 🍤
  foods: [panko]
  basis: 1 cup
  verbSets: [toasting, shaping, searing]
  options:
    - id: panko-gluten-free-panko
      name: Gluten-free panko
      components: [1 cup gluten-free panko]
      qualifier: gluten-free
      prep: [Toss it with a little oil if you are baking it.]
      tradeoffs: Just as crunchy, but paler.
      limits: It stays firmer in meatballs, so let the mixture rest.
    - id: panko-crushed-gluten-free-cornflakes
      name: Crushed gluten-free cornflakes
      components: [1 cup gluten-free cornflake crumbs]
      prep:
        - Crush them coarsely, then measure.
      tradeoffs: Very crisp and slightly sweet.
      limits: Ordinary cornflakes contain barley malt. They brown fast.
    - id: panko-dry-breadcrumbs
      name: Dry breadcrumbs
      components: [3/4 cup dry breadcrumbs]
      prep: [Use them the same way.]
      tradeoffs: A finer, denser crust.
      limits: They soak up more oil.
      rewrite: breadcrumbs

- id: croutons
  name: Croutons
  emoji: 🥗
  foods: [croutons]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: croutons-gluten-free-croutons
      name: Gluten-free croutons
      components: [1 cup gluten-free croutons]
      qualifier: gluten-free
      prep:
        - Buy them, or bake oiled cubes of gluten-free bread until crisp.
      tradeoffs: A little harder and more crumbly.
      limits: Many contain egg or cheese.
    - id: croutons-toasted-pumpkin-seeds
      name: Toasted pumpkin seeds
      components:
        - 1/3 cup pumpkin seeds, toasted
      convertible: false
      prep: [Toast them in a dry pan with a pinch of salt.]
      tradeoffs: A smaller, richer crunch.
      limits: Only as a topping, since they soak up nothing.

- id: crackers
  name: Crackers
  emoji: 🍘
  foods: [crackers, butter crackers, cheese crackers, pita chips, breadsticks, crostini]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: crackers-vegan-crackers
      name: Vegan crackers
      components: [1 cup vegan crackers]
      qualifier: vegan
      prep: [Choose a savory kind of a similar size.]
      tradeoffs: Less rich.
      limits: They contain wheat, and some contain soy or sesame.
    - id: crackers-gluten-free-crackers
      name: Gluten-free crackers
      components: [1 cup gluten-free crackers]
      qualifier: gluten-free
      prep:
        - Choose a plain, light kind.
      tradeoffs: Harder and less buttery.
      limits: Many contain sesame, nuts or soy.
    - id: crackers-gluten-free-cornflakes
      name: Gluten-free cornflakes
      basis: 4 oz
      components: [4 oz gluten-free cornflakes]
      convertible: false
      prep: [Crush them and add a pinch of salt.]
      tradeoffs: Crisp and slightly sweet.
      limits: For toppings and coatings, not for serving.
    - id: crackers-tortilla-chips
      name: Tortilla chips
      basis: 4 oz
      components: [4 oz tortilla chips]
      convertible: false
      prep: [Choose plain corn chips and cut back the salt.]
      tradeoffs: Crunchier, with a taste of corn.
      limits: Not for sweet recipes.

- id: pretzels
  name: Pretzels
  emoji: 🥨
  foods: [pretzels]
  basis: 1 cup
  options:
    - id: pretzels-gluten-free-pretzels
      name: Gluten-free pretzels
      components: [1 cup gluten-free pretzels]
      qualifier: gluten-free
      prep: [Use them the same way.]
      tradeoffs: Lighter and even crunchier.
      limits: Many brands contain soy.
    - id: pretzels-salted-rice-cereal-squares
      name: Salted rice cereal squares
      components: [1 cup rice chex, 1/4 tsp salt]
      convertible: false
      prep: [Toss the cereal with the salt.]
      tradeoffs: Airier, without the malty taste.
      limits: They soften faster under a wet filling.
      stepRules:
        - verbSets: [ordinary]
          rewrite: salted Rice Chex
          addPrepStep: Toss {rice chex} with {salt}.

- id: fried-onions
  name: Crispy fried onions
  emoji: 🧅
  foods: [french fried onions, fried shallots]
  basis: 1 cup
  options:
    - id: fried-onions-gluten-free-fried-onions
      name: Gluten-free fried onions
      components: [1 cup gluten-free fried onions]
      prep: [Look for a crispy topping made with rice flour or starch.]
      tradeoffs: Almost the same.
      limits: They brown a little sooner.
    - id: fried-onions-homemade-crispy-shallots
      name: Homemade crispy shallots
      components:
        - 1 1/2 cup shallots, thinly sliced
        - 2 tbsp cornstarch
        - 1/2 cup canola oil
      prep:
        - Toss the shallots in the cornstarch.
        - Fry them in the oil over medium heat until golden, then drain and salt.
      tradeoffs: Sweeter and more delicate.
      limits: They burn in the oven, so add them for the last 5 minutes.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade shallot topping
          addPrepStep: Toss {shallots} with {cornstarch}. Fry in {canola oil} over medium heat until golden, about 8 minutes, then drain.
    - id: fried-onions-crushed-potato-chips
      name: Crushed potato chips
      components:
        - 1 cup potato chips, crushed
        - 1/2 tsp onion powder
      prep: [Toss plain chips with the onion powder.]
      tradeoffs: Just as crisp, and saltier.
      limits: Flavored chips often contain milk or wheat.
      stepRules:
        - verbSets: [ordinary]
          rewrite: crushed potato chips
          addPrepStep: Toss {potato chips} with {onion powder}.

- id: seasoned-breadcrumbs
  name: Seasoned breadcrumbs
  emoji: 🍞
  foods: [italian breadcrumbs]
  basis: 1 cup
  verbSets: [toasting, shaping, searing]
  options:
    - id: seasoned-breadcrumbs-seasoned-gluten-free-breadcrumbs
      name: Seasoned gluten-free breadcrumbs
      components: [1 cup seasoned gluten-free breadcrumbs]
      prep: [Use them the same way.]
      tradeoffs: A little crunchier, and slower to brown.
      limits: Some brands contain cheese, egg or soy.
      rewrite: gluten-free breadcrumbs
    - id: seasoned-breadcrumbs-seasoned-cornflake-crumbs
      name: Seasoned cornflake crumbs
      components:
        - 1 cup gluten-free cornflake crumbs
        - 2 tsp italian seasoning
        - 1/2 tsp garlic powder
      prep: [Stir everything together.]
      tradeoffs: Golden and slightly sweet.
      limits: They brown fast.
      stepRules:
        - verbSets: [ordinary, toasting, shaping, searing]
          rewrite: seasoned crumbs
          addPrepStep: Stir together {gluten-free cornflake crumbs}, {italian seasoning} and {garlic powder}.

- id: matzo-meal
  name: Matzo meal
  emoji: 🫓
  foods: [matzo meal]
  basis: 1 cup
  verbSets: [toasting, shaping, searing]
  options:
    - id: matzo-meal-gluten-free-matzo-meal
      name: Gluten-free matzo meal
      components: [1 cup gluten-free matzo meal]
      qualifier: gluten-free
      prep: [Chill a dumpling mixture well before shaping it.]
      tradeoffs: Softer, since it is mostly potato and tapioca starch.
      limits: Dumplings break up at a hard boil. Some brands contain egg.
    - id: matzo-meal-quinoa-flakes
      name: Quinoa flakes
      components: [1 cup quinoa flakes]
      convertible: false
      prep:
        - Grind them finely, and rest the mixture for 30 minutes.
      tradeoffs: Denser and nuttier.
      limits: Too coarse for sponge cakes.

- id: cracker-crumbs
  name: Cracker crumbs
  emoji: 🍘
  foods: [cracker crumbs]
  basis: 1 cup
  verbSets: [toasting, shaping, searing]
  options:
    - id: cracker-crumbs-gluten-free-cracker-crumbs
      name: Gluten-free cracker crumbs
      components: [1 cup gluten-free cracker crumbs]
      qualifier: gluten-free
      prep:
        - Crush plain, light crackers finely, then measure.
      tradeoffs: Harder, and slower to soak up liquid.
      limits: Many contain sesame, nuts or soy.
    - id: cracker-crumbs-gluten-free-cornflake-crumbs
      name: Gluten-free cornflake crumbs
      components: [1 cup gluten-free cornflake crumbs]
      prep: [Add a pinch of salt.]
      tradeoffs: Crisp and slightly sweet.
      limits: They brown fast.

- id: matzo
  name: Matzo
  emoji: 🫓
  foods: [matzo]
  basis: 1
  verbSets: [toasting]
  options:
    - id: matzo-gluten-free-matzo
      name: Gluten-free matzo
      components: [1 gluten-free matzo]
      qualifier: gluten-free
      prep: [Soak it for half as long.]
      tradeoffs: Thinner and crisper.
      limits: It dissolves if left in liquid. Some brands contain egg or honey.
