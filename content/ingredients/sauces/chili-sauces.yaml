- id: chili-crisp
  name: Chili crisp
  emoji: 🌶️
  foods: [chili crisp, nam prik pao]
  basis: 1 tbsp
  options:
    - id: chili-crisp-sizzled-chili-and-garlic
      name: Sizzled chili and garlic
      components:
        - 1 tbsp canola oil
        - 1 tsp red pepper flakes
        - 1/2 tsp garlic, minced
      prep:
        - Fry the garlic gently in the oil until golden.
        - Pour it over the pepper flakes and add a pinch of salt.
      tradeoffs: Hot and toasty, with less crunch and depth.
      limits: Use it the same day, since garlic in oil does not keep.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sizzled pepper flakes
          addPrepStep: Fry {garlic} gently in {canola oil} until golden, then pour over {red pepper flakes}.
    - id: chili-crisp-sambal-oelek
      name: Sambal oelek
      components: [2 tsp sambal oelek]
      prep: [Spoon it on as it is.]
      tradeoffs: Fresh and sharp, with no oil or crunch.
      limits: It is hotter, so start with less.

- id: sriracha
  name: Sriracha
  emoji: 🌶️
  foods: [sriracha]
  basis: 1 tbsp
  options:
    - id: sriracha-sambal-oelek
      name: Sambal oelek
      components: [1 tbsp sambal oelek]
      prep: [Add a pinch of sugar and garlic powder.]
      tradeoffs: Chunkier and less sweet.
      limits: It will not squeeze into a drizzle.
    - id: sriracha-hot-sauce-and-ketchup
      name: Hot sauce and ketchup
      components: [2 tsp hot sauce, 1 tsp ketchup]
      prep: [Stir together.]
      tradeoffs: More vinegary.
      limits: Hot sauces vary, so taste first.
      rewrite: hot sauce and ketchup

- id: sambal-oelek
  name: Sambal oelek
  emoji: 🌶️
  foods: [sambal oelek, sambal]
  basis: 1 tbsp
  options:
    - id: sambal-oelek-sriracha
      name: Sriracha
      components: [1 tbsp sriracha]
      prep: [Cut back any sugar in the recipe.]
      tradeoffs: Smoother, sweeter and more garlicky.
      limits: It scorches sooner in a hot wok.
    - id: sambal-oelek-soaked-pepper-flakes
      name: Soaked pepper flakes
      components: [1 tsp red pepper flakes, 2 tsp rice vinegar]
      prep: [Soak for 10 minutes with a pinch of salt.]
      tradeoffs: A drier, toastier heat.
      limits: Too coarse for dipping.
      stepRules:
        - verbSets: [ordinary]
          rewrite: soaked pepper flakes
          addPrepStep: Soak {red pepper flakes} in {rice vinegar} for 10 minutes.

- id: hot-sauce
  name: Hot sauce
  emoji: 🌶️
  foods: [hot sauce]
  basis: 1 tsp
  options:
    - id: hot-sauce-sriracha
      name: Sriracha
      components: [1 tsp sriracha]
      prep: [Add a few drops of vinegar.]
      tradeoffs: Thicker and sweeter.
      limits: It changes the taste of Buffalo sauce.
    - id: hot-sauce-vinegar-and-cayenne
      name: Vinegar and cayenne
      components: [1 tsp white vinegar, 1/8 tsp cayenne]
      maxQty: 6
      prep: [Stir together with a pinch of salt.]
      tradeoffs: A plain, sharp heat.
      limits: Too harsh for more than a few spoonfuls.
      rewrite: white vinegar and cayenne

- id: sweet-chili-sauce
  name: Sweet chili sauce
  emoji: 🌶️
  foods: [sweet chili sauce, plum sauce]
  basis: 1/4 cup
  options:
    - id: sweet-chili-sauce-apricot-jam-and-sambal
      name: Apricot jam and sambal
      components: [3 tbsp apricot jam, 1 tbsp rice vinegar, 1 tsp sambal oelek]
      prep: [Warm and stir until smooth.]
      tradeoffs: Fruitier and cloudier.
      limits: It burns on the grill, so brush it on late.
      stepRules:
        - verbSets: [ordinary]
          rewrite: apricot mixture
          addPrepStep: Warm {apricot jam}, {rice vinegar} and {sambal oelek}, stirring until smooth.
    - id: sweet-chili-sauce-honey-and-sriracha
      name: Honey and sriracha
      components: [3 tbsp honey, 1 tbsp sriracha]
      prep: [Stir together.]
      tradeoffs: Hotter and stickier.
      limits: Thin it with vinegar for dipping.
      rewrite: honey and sriracha
