- genericTerms: [tomatoes]
  foods:
    - terms: tomato, fresh tomato, roma tomato, plum tomato, vine tomato, beefsteak tomato, beef tomato, egg tomato, heirloom tomato
      pieceGrams: 123
      gramsPerCup: 180
    - terms: cherry tomato, grape tomato, baby plum tomato, campari tomato
      pieceGrams: 17
      gramsPerCup: 149
    - terms: canned tomatoes, tinned tomatoes, canned diced tomatoes, canned chopped tomatoes, tinned chopped tomatoes, whole peeled tomatoes, san marzano tomatoes, fire-roasted tomatoes, petite diced tomatoes, stewed tomatoes
      gramsPerCup: 240
      unitGrams: { can: 400 }
    - terms: diced tomatoes, chopped tomatoes
      unitGrams: { can: 400 }
    - terms: crushed tomatoes
      gramsPerCup: 242
    - terms: sun-dried tomato, sundried tomato, semi-dried tomato, sunblush tomato
      gramsPerCup: 110
    - terms: green tomato
      pieceGrams: 123
      gramsPerCup: 180

- foods:
    - terms: tomato paste, tomato concentrate
      gramsPerCup: 262
      unitGrams: { can: 170 }
    - terms: passata, tomato passata, strained tomatoes
      gramsPerCup: 250
    - terms: tomato purée
      gramsPerCup: 250
    - terms: tomato sauce, canned tomato sauce
      gramsPerCup: 245
      genericTerms: [sauce]
    - terms: tomatillo
      pieceGrams: 34
      gramsPerCup: 132
    - rotel
