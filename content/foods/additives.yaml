- foods:
    - food coloring, food colouring, food color, food colour, food dye, gel food coloring, gel food colouring, gel color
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
    - terms: red food coloring, red food colouring
      possibleTags: [meat]
    - terms: carmine, cochineal
      tags: [meat]
