- id: kimchi
  name: Kimchi
  emoji: 🥬
  foods: [kimchi]
  basis: 1 cup
  options:
    - id: kimchi-spiced-sauerkraut
      name: Spiced sauerkraut
      components:
        [
          1 cup sauerkraut,
          1 tbsp gochugaru,
          '1 clove garlic, grated',
          '1 tsp fresh ginger, grated',
          1 tsp sugar,
        ]
      prep:
        [
          Drain the sauerkraut lightly and toss it with the rest.,
          Leave for 15 minutes if you have time.,
        ]
      tradeoffs: Sour, hot and crunchy, with less savory depth.
      limits: Finely shredded, so it suits fried rice and pancakes better than a side dish. Avoid sauerkraut made with wine.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spiced sauerkraut
          addPrepStep: Stir together {sauerkraut}, {gochugaru}, {garlic}, {fresh ginger} and {sugar} to make the spiced sauerkraut.
    - id: kimchi-quick-spicy-cabbage
      name: Quick spicy cabbage
      components:
        [
          '2 cups napa cabbage, chopped',
          1 tsp salt,
          1 tbsp gochugaru,
          1 tbsp rice vinegar,
          '1 clove garlic, grated',
        ]
      prep:
        [
          Toss the cabbage with the salt and leave for 30 minutes.,
          'Rinse, squeeze dry and mix with the rest.',
        ]
      tradeoffs: Fresh and crisp, with no fermented tang.
      limits: Too mild for kimchi stew. Keep it chilled and eat it within 3 days.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spicy cabbage
          addPrepStep: Toss {napa cabbage} with {salt} and leave for 30 minutes. Rinse, squeeze dry and mix with {gochugaru}, {rice vinegar} and {garlic}.

- id: sauerkraut
  name: Sauerkraut
  emoji: 🥬
  foods: [sauerkraut]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: sauerkraut-quick-sour-cabbage
      name: Quick sour cabbage
      components:
        [
          '2 cups cabbage, finely shredded',
          1/4 cup apple cider vinegar,
          1/4 cup water,
          1/2 tsp salt,
        ]
      prep: ['Simmer everything, covered, for 20 minutes.']
      tradeoffs: Tender and tangy, but vinegary instead of fermented.
      limits: Keeps for only a few days in the fridge.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: sour cabbage
          addPrepStep: Simmer {cabbage} with {apple cider vinegar}, {water} and {salt}, covered, for 20 minutes.

- id: capers
  name: Capers
  emoji: 🫒
  foods: [caper]
  basis: 1 tbsp
  options:
    - id: capers-green-olives
      name: Green olives
      components: ['1 tbsp green olives, finely chopped']
      prep: [Pit them and chop to the size of capers.]
      tradeoffs: Briny, but richer and less sharp.
      limits: They do not fry crisp. Avoid stuffed olives, which may hold anchovy, cheese or almonds.
      rewrite: olives
    - id: capers-cornichons
      name: Cornichons
      components: ['1 tbsp cornichons, finely chopped']
      prep: [Drain and chop them.]
      tradeoffs: Crunchier and more vinegary.
      limits: Best in cold sauces and salads.

- id: olives
  name: Olives
  emoji: 🫒
  foods: [olive, green olive]
  basis: 1/2 cup
  options:
    - id: olives-capers
      name: Capers
      components: [3 tbsp capers]
      prep: [Rinse and drain them.]
      tradeoffs: Saltier and sharper, with less richness.
      limits: Too strong to be the base of a tapenade.
    - id: olives-marinated-artichokes
      name: Marinated artichokes
      components: ['1/2 cup marinated artichokes, chopped']
      prep: [Drain and chop them.]
      tradeoffs: Tangy, tender and milder.
      limits: The dish may need more salt.
      rewrite: artichokes

- id: kombu
  name: Kombu
  emoji: 🌊
  foods: [kombu]
  basis: 10 g
  options:
    - id: kombu-dried-shiitake
      name: Dried shiitake
      components: [3 dried shiitake mushrooms]
      prep: ["Soak them in the recipe's water for at least 30 minutes, then simmer for 10."]
      tradeoffs: Just as savory, but earthy instead of briny.
      limits: Makes a darker broth.
      convertible: false
      rewrite: dried shiitake
    - id: kombu-msg
      name: MSG
      components: [1/4 tsp MSG]
      prep: [Stir it into the liquid. It needs no soaking.]
      tradeoffs: The same savory taste, with no scent of the sea.
      limits: Gives a broth no body.
      convertible: false
      rewrite: MSG
