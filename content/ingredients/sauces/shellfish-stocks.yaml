- id: clam-juice
  name: Clam juice and seafood stock
  emoji: 🐚
  foods: [clam juice, seafood stock, lobster stock, crab stock, oyster liquor]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: clam-juice-vegetable-broth
      name: Vegetable broth
      components: [1 cup vegetable broth]
      prep: [Choose a pale one and add a squeeze of lemon.]
      tradeoffs: Mild and a little sweet.
      limits: It has no taste of the sea.
    - id: clam-juice-kombu-broth
      name: Kombu broth
      components: [1 cup kombu broth]
      prep:
        - Soak dried kombu in cold water for 30 minutes.
        - Heat it, and take the kombu out before it boils.
      tradeoffs: A clean taste of the sea.
      limits: It needs salt.

- id: clamato
  name: Tomato and clam juice
  emoji: 🍅
  foods: [clamato]
  basis: 1 cup
  options:
    - id: clamato-tomato-juice
      name: Tomato juice
      components: [1 cup tomato juice]
      prep: [Add a spoonful of olive or pickle brine.]
      tradeoffs: Thicker and less briny.
      limits: Thin it with water for a drink.
