- genericTerms: [fruit]
  gramsPerCup: 150
  foods:
    - raisin
    - golden raisin, sultana
    - currant, dried currant, zante currant
    - dried cherry
    - dried blueberry
    - dried fig
    - dried fruit, mixed dried fruit
    - terms: dried cranberry, craisin
      gramsPerCup: 120
    - terms: dried apricot
      gramsPerCup: 130
      pieceGrams: 8
    - terms: date, medjool date, deglet noor date, pitted date
      gramsPerCup: 147
    - terms: prune, dried plum
      gramsPerCup: 174

- foods:
    - date paste
    - dried apple
    - dried mango
    - dried pineapple
    - goji berry
    - barberry, zereshk
    - freeze-dried strawberry
    - freeze-dried raspberry
    - candied peel, mixed peel, candied orange peel, candied lemon peel, candied fruit
    - glacé cherry, candied cherry
    - dried lime, black lime, loomi
    - terms: crystallized ginger, crystallised ginger, candied ginger, stem ginger
      gramsPerCup: 184
    - terms: maraschino cherry, cocktail cherry
      possibleTags: [alcohol, nuts]

- genericTerms: [coconut]
  foods:
    - terms: shredded coconut, desiccated coconut, unsweetened shredded coconut, unsweetened coconut, grated coconut, coconut
      gramsPerCup: 85
    - terms: sweetened shredded coconut, sweetened coconut, sweetened flaked coconut
      gramsPerCup: 85
    - terms: coconut flakes, flaked coconut, coconut chips, toasted coconut
      gramsPerCup: 60
    - fresh coconut, coconut meat, coconut flesh, young coconut
