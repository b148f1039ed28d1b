- foods:
    - food coloring, food colouring, food color, food colour, food dye, gel food coloring, gel food
      colouring, gel color, food coloring paste, food colouring paste, paste food coloring, food
      gel, gel food color
    - citric acid, sour salt
    - ascorbic acid, vitamin c powder
    - lactic acid
    - tartaric acid
    - sodium citrate
    - calcium chloride
    - pickling lime
    - food-grade lye, lye
    - beet powder, beetroot powder
    - spirulina
    - maca, maca powder
    - moringa
    - activated charcoal
    - edible gold leaf, gold leaf
    - terms:
        red food coloring, red food colouring, red gel food coloring, pink gel food coloring, red gel
        food colouring, pink gel food colouring, red food color, red food dye, red food gel
      possibleTags: [meat]
    - terms: carmine, cochineal
      tags: [meat]
- foods:
    - malic acid
    - acetic acid
    - sodium hydroxide
    - sodium carbonate
    - potassium carbonate
    - calcium carbonate
    - calcium sulfate, gypsum
    - nigari, magnesium chloride
    - sodium alginate
    - calcium lactate
    - potassium sorbate
    - sodium benzoate
    - sodium nitrite, prague powder, saltpeter
    - sorbitol, maltitol, mannitol
    - saccharin
    - terms: dextrin
      possibleTags: [gluten]
    - beta-carotene
    - chlorophyll
    - caffeine
    - menthol
    - meat tenderizer powder, papain, powdered meat tenderizer
