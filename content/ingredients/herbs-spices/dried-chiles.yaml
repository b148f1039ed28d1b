- id: paprika
  name: Paprika
  emoji: 🌶️
  foods: [paprika]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: paprika-ancho-chile-powder
      name: Ancho chile powder
      components: [1 tsp ancho chile powder]
      prep: [Add it at the same point.]
      tradeoffs: Darker and fruitier, with mild heat.
      limits: Makes goulash brown instead of red.
    - id: paprika-smoked-paprika
      name: Smoked paprika
      components: [3/4 tsp smoked paprika]
      maxQty: 2
      prep: [Choose the sweet kind.]
      tradeoffs: The same color, with a clear taste of smoke.
      limits: Overpowering by the tablespoon.
    - id: paprika-chili-powder
      name: Chili powder
      components: [1 tsp chili powder]
      prep: [Use the mild American blend.]
      tradeoffs: Adds cumin, garlic and a little heat.
      limits: Pure ground chile is far too hot in this amount.

- id: smoked-paprika
  name: Smoked paprika
  emoji: 🌶️
  foods: [smoked paprika]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: smoked-paprika-paprika-chipotle
      name: Paprika and chipotle
      components: [3/4 tsp paprika, 1/4 tsp chipotle powder]
      prep: [Stir them together.]
      tradeoffs: Smoky and red, with more heat.
      limits: May be too hot for young children.
      rewrite: paprika and chipotle powder
    - id: smoked-paprika-paprika-cumin
      name: Paprika and cumin
      components: [3/4 tsp paprika, 1/4 tsp ground cumin]
      prep: [Stir them together.]
      tradeoffs: Mild and earthy.
      limits: Has no real smoke flavor.
      rewrite: paprika and cumin

- id: cayenne
  name: Cayenne pepper
  emoji: 🌶️
  foods: [cayenne, chilli powder]
  basis: 1/2 tsp
  verbSets: [toasting, blooming]
  options:
    - id: cayenne-red-pepper-flakes
      name: Red pepper flakes
      components: [3/4 tsp red pepper flakes]
      prep: [Crush them finely.]
      tradeoffs: Similar heat, spread less evenly.
      limits: Leaves flecks in smooth sauces.
    - id: cayenne-hot-paprika
      name: Hot paprika
      components: [1 tsp hot paprika]
      prep: [Add it at the same point.]
      tradeoffs: Milder, sweeter and redder.
      limits: Will not make a dish fiery.
    - id: cayenne-hot-sauce
      name: Hot sauce
      components: [2 tsp hot sauce]
      prep: ['Stir it in near the end, and taste.']
      tradeoffs: Adds vinegar and salt.
      limits: Too wet for dry rubs.
      verbSets: []

- id: red-pepper-flakes
  name: Red pepper flakes
  emoji: 🌶️
  foods: [red pepper flakes]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: red-pepper-flakes-cayenne
      name: Cayenne
      components: [1/2 tsp cayenne]
      prep: ['Add half, taste, then add the rest.']
      tradeoffs: A sharper, more even heat.
      limits: Burns quickly in hot oil.
    - id: red-pepper-flakes-fresh-red-chile
      name: Fresh red chile
      components: ['1 red chile, finely chopped']
      prep: [Fry it with the garlic or onion.]
      tradeoffs: Fresher and fruitier.
      limits: Heat varies a lot, so taste a sliver first.

- id: gochugaru
  name: Gochugaru
  emoji: 🌶️
  foods: [gochugaru]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: gochugaru-aleppo-pepper
      name: Aleppo pepper
      components: [1 tbsp Aleppo pepper]
      prep: [Use a little less salt in the dish.]
      tradeoffs: Similar fruity, moderate heat.
      limits: Often packed with oil and salt, which does not suit kimchi.
      rewrite: Aleppo pepper
    - id: gochugaru-paprika-red-pepper-flakes
      name: Paprika and red pepper flakes
      components: [2 tsp paprika, 1 tsp red pepper flakes]
      prep: [Crush the flakes and mix with the paprika.]
      tradeoffs: A similar color, with sharper heat.
      limits: For stews and marinades. It makes kimchi muddy.
      rewrite: paprika and red pepper flakes

- id: aleppo-pepper
  name: Aleppo pepper
  emoji: 🌶️
  foods: [aleppo pepper, espelette pepper]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: aleppo-pepper-gochugaru
      name: Gochugaru
      components: [1 tsp gochugaru]
      prep: [Add a small pinch of salt with it.]
      tradeoffs: Very close, and slightly sweeter.
      limits: Lacks the faint tartness.
    - id: aleppo-pepper-paprika-cayenne
      name: Paprika and cayenne
      components: [3/4 tsp paprika, 1/8 tsp cayenne]
      prep: [Stir them together.]
      tradeoffs: Similar warmth and color.
      limits: A powder, so it adds no texture as a garnish.
      rewrite: paprika and cayenne

- id: kashmiri-chili-powder
  name: Kashmiri chili powder
  emoji: 🌶️
  foods: [kashmiri chili powder]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: kashmiri-chili-powder-paprika-cayenne
      name: Paprika and cayenne
      components: [3/4 tsp paprika, 1/4 tsp cayenne]
      prep: [Stir them together.]
      tradeoffs: The same deep red, with similar heat.
      limits: Use sweet paprika, as smoked changes the dish.
      rewrite: paprika and cayenne
    - id: kashmiri-chili-powder-ground-gochugaru
      name: Ground gochugaru
      components: ['1 tsp gochugaru, finely ground']
      prep: [Grind the flakes to a powder.]
      tradeoffs: Bright red and a little sweeter.
      limits: Coarse flakes do not color a sauce evenly.

- id: chipotle-powder
  name: Chipotle powder
  emoji: 🌶️
  foods: [chipotle powder]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: chipotle-powder-smoked-paprika-cayenne
      name: Smoked paprika and cayenne
      components: [3/4 tsp smoked paprika, 1/4 tsp cayenne]
      prep: [Stir them together.]
      tradeoffs: Smoky and hot, but less earthy.
      limits: Leave out the cayenne if your paprika is the hot kind.
      rewrite: smoked paprika and cayenne
    - id: chipotle-powder-chipotle-in-adobo
      name: Chipotle in adobo
      components: ['1 tbsp chipotle in adobo, minced']
      prep: [Add it with the wet ingredients.]
      tradeoffs: The same chile, with tomato and vinegar.
      limits: Too wet for dry rubs.
      verbSets: []
      rewrite: chipotle

- id: chipotle-in-adobo
  name: Chipotles in adobo
  emoji: 🌶️
  foods: [chipotle in adobo]
  basis: 1 tbsp
  options:
    - id: chipotle-in-adobo-smoky-tomato-paste
      name: Smoky tomato paste
      components:
        [2 tsp tomato paste, 1 tsp apple cider vinegar, 1 tsp smoked paprika, 1/8 tsp cayenne]
      prep: [Stir to a paste. One tablespoon stands in for one chile.]
      tradeoffs: Smoky and tangy, with gentler heat.
      limits: Has no pieces of chile.
      stepRules:
        - verbSets: [ordinary]
          rewrite: smoky tomato paste
          addPrepStep: Stir together {tomato paste}, {apple cider vinegar}, {smoked paprika} and {cayenne} to make the smoky tomato paste.
    - id: chipotle-in-adobo-chipotle-powder
      name: Chipotle powder
      components: [1/2 tsp chipotle powder]
      prep: [Add it with the other spices.]
      tradeoffs: The same smoke and heat, without the tangy sauce.
      limits: A marinade may need a splash more liquid.

- id: ancho-chile
  name: Ancho chiles
  emoji: 🌶️
  foods: [ancho chile]
  basis: 1
  verbSets: [toasting, blooming]
  options:
    - id: ancho-chile-pasilla-chiles
      name: Pasilla chiles
      components: [1 pasilla chile]
      prep: ['Stem, seed, toast and soak it in the same way.']
      tradeoffs: Just as dark, and a little less sweet.
      limits: Thinner flesh gives a sauce less body.
    - id: ancho-chile-powder
      name: Ancho chile powder
      components: [1 tbsp ancho chile powder]
      prep: ['Skip the toasting and soaking, and add it to the sauce.']
      tradeoffs: The same flavor in a thinner sauce.
      limits: Burns quickly in a dry pan.
      convertible: false
    - id: ancho-chile-paprika-cayenne
      name: Paprika and cayenne
      components: [2 tsp paprika, 1/8 tsp cayenne]
      prep: [Add them with the other ground spices.]
      tradeoffs: Brighter, without the raisin-like depth.
      limits: Not for mole or other sauces built on chiles.
      convertible: false
      rewrite: paprika and cayenne

- id: guajillo-chile
  name: Guajillo chiles
  emoji: 🌶️
  foods: [guajillo chile]
  basis: 2
  verbSets: [toasting, blooming]
  options:
    - id: guajillo-chile-new-mexico-chiles
      name: New Mexico chiles
      components: [2 New Mexico chiles]
      prep: ['Stem, seed, toast and soak them in the same way.']
      tradeoffs: The same brick red, a little milder and earthier.
      limits: The skins are tough, so strain the sauce.
      rewrite: New Mexico chiles
    - id: guajillo-chile-ancho-chile
      name: Ancho chile
      components: [1 ancho chile]
      prep: ['Stem, seed, toast and soak it in the same way.']
      tradeoffs: Sweeter and fleshier, with less tang.
      limits: Turns a red sauce dark brown.
      rewrite: ancho chiles
