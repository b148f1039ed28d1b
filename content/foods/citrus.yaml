- foods:
    - terms: lemon, meyer lemon, unwaxed lemon
      pieceGrams: 100
    - terms: lime, key lime
      pieceGrams: 67
    - terms: orange, navel orange, blood orange, seville orange, cara cara orange
      pieceGrams: 140
      gramsPerCup: 180
    - lemon wedge, lemon slice
    - lime wedge, lime slice
    - orange segment, orange slice
    - mandarin, mandarin orange, clementine, satsuma, tangerine
    - grapefruit, pink grapefruit
    - pomelo
    - kumquat
    - yuzu
    - calamansi
    - bergamot
    - citron
    - citrus, citrus fruit

- genericTerms: [zest]
  gramsPerCup: 96
  foods:
    - lemon zest, lemon peel, lemon rind
    - lime zest, lime peel, lime rind
    - orange zest, orange peel, orange rind
    - clementine zest, tangerine zest, mandarin zest
    - grapefruit zest
    - citrus zest, citrus peel
