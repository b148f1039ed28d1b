- id: mirin
  name: Mirin
  emoji: 🍶
  foods: [mirin]
  basis: 1 tbsp
  options:
    - id: mirin-white-grape-juice
      name: White grape juice
      components: [1 tbsp white grape juice]
      prep: [Add a pinch of sugar for a glaze.]
      tradeoffs: Similarly sweet, and fruitier.
      limits: Glazes are a little less shiny.
    - id: mirin-sweetened-rice-vinegar
      name: Sweetened rice vinegar
      components: [2 tsp water, 1 tsp sugar, 1/2 tsp rice vinegar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: Clean and sweet, with a slight tang.
      limits: It lacks mirin's savory depth.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened vinegar
          addPrepStep: Stir {sugar} into {water} and {rice vinegar} until dissolved.
    - id: mirin-sake-and-sugar
      name: Sake and sugar
      components: [1 tbsp sake, 1 tsp sugar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: The closest match.
      limits: It has as much alcohol as mirin.
      rewrite: sake and sugar

- id: shaoxing-wine
  name: Shaoxing wine
  emoji: 🍶
  foods: [shaoxing wine, rice wine]
  basis: 1 tbsp
  options:
    - id: shaoxing-wine-dry-sherry
      name: Dry sherry
      components: [1 tbsp dry sherry]
      prep: [Use it the same way.]
      tradeoffs: Very close, and it has no wheat.
      limits: Cream sherry is too sweet.
      rewrite: sherry
    - id: shaoxing-wine-vegetable-broth
      name: Vegetable broth
      components: [1 tbsp vegetable broth]
      prep: [Use a low-salt broth.]
      tradeoffs: Savory, without the wine's aroma.
      limits: Not for drunken chicken or other dishes built on the wine.
    - id: shaoxing-wine-apple-juice
      name: Apple juice
      components: [1 tbsp apple juice]
      maxQty: 3
      prep: [Cut back any sugar in the recipe.]
      tradeoffs: Sweeter and fruitier.
      limits: Only for a few spoonfuls.

- id: sake
  name: Sake
  emoji: 🍶
  foods: [sake, soju]
  roleSet: alcohol
  basis: 1/4 cup
  options:
    - id: sake-vegetable-broth
      name: Vegetable broth
      components: [1/4 cup vegetable broth]
      roles: [savory]
      prep:
        - Use a light, low-salt broth.
      tradeoffs: Savory, with less aroma.
      limits: It does less to soften fishy smells.
    - id: sake-white-grape-juice
      name: White grape juice
      components: [1/4 cup white grape juice]
      prep: [Dilute it with water if the dish is already sweet.]
      tradeoffs: Sweeter and fruitier.
      limits: It scorches sooner in a glaze.
    - id: sake-dry-sherry
      name: Dry sherry
      components: [1/4 cup dry sherry]
      prep: [Choose a pale one.]
      tradeoffs: Nuttier and stronger.
      limits: It can overpower a clear soup.
