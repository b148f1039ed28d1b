# Convenience products and brands that have, or may have, a tag that their name does not show.
- possibleTags: [gluten, dairy, soy, meat]
  foods:
    - seasoned rice mix, pilaf mix, jambalaya mix, dirty rice mix, gumbo mix
    - knorr rice sides, knorr fiesta sides, fiesta sides
    - sloppy joe sauce, sloppy joe mix, manwich
- tags: [gluten]
  possibleTags: [dairy, eggs, soy, meat]
  foods:
    - knorr pasta sides, pasta roni, hamburger helper, tuna helper
- possibleTags: [dairy, soy]
  foods:
    - baking morsels, filled morsels, toll house morsels, delightfulls
    - terms: garlic spread
      possibleTags: [dairy, soy, eggs]
- foods:
    - terms: multi-grain medley, multigrain medley, grain medley
      possibleTags: [gluten]
    - terms: lemon fruit filling, lemon creme filling
      possibleTags: [eggs, dairy]
    - terms: mousse mix, chocolate mousse mix, angel delight
      tags: [dairy]
      possibleTags: [soy, eggs, meat]
    - terms: espagnole, espagnole sauce, sauce espagnole
      tags: [meat, gluten]
      possibleTags: [dairy, alcohol]
    - terms: chicken spread, ham spread
      tags: [meat]
      possibleTags: [gluten, dairy, eggs, soy]
    - terms: shortcake cups, shortcake shells, shortcake dessert shells, dessert shells, sponge flan case
      tags: [gluten, eggs]
      possibleTags: [dairy, soy]
    - terms: swedish punsch, punsch
      tags: [alcohol]
    - terms: gay lea spreadables
      tags: [dairy]
    - terms: fluid flex, high-ratio shortening
      possibleTags: [soy]
    - terms: baker's cinnamon filling
      possibleTags: [dairy, soy, gluten]
