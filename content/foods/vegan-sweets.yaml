- possibleTags: [soy, nuts]
  foods:
    - terms: vegan caramel sauce, dairy-free caramel sauce
      gramsPerCup: 320
    - terms: vegan hot fudge sauce, vegan fudge sauce
      gramsPerCup: 290
    - terms: vegan soft caramels
      gramsPerCup: 200
      pieceGrams: 8
    - terms: vegan toffee, vegan toffee bits
      gramsPerCup: 160
    - terms: vegan chocolate frosting
      gramsPerCup: 250
    - terms: vegan cream cheese frosting
      gramsPerCup: 250
    - terms: vegan custard
      possibleTags: [soy, nuts, gluten]
      gramsPerCup: 250
    - terms: vegan peanut butter cups
      tags: [peanuts]
      gramsPerCup: 170

- possibleTags: [soy]
  foods:
    - terms: nut-free vegan caramel sauce
      gramsPerCup: 320
    - terms: nut-free vegan soft caramels
      gramsPerCup: 200
      pieceGrams: 8
    - terms: nut-free vegan lemon curd
      gramsPerCup: 290
    - terms: nut-free vegan custard
      possibleTags: [soy, gluten]
      gramsPerCup: 250
    - terms: nut-free vegan toffee
      gramsPerCup: 160
    - terms: nut-free vegan frosting
      gramsPerCup: 250
    - terms: nut-free vegan candy-coated chocolates
      genericTerms: [candy]
      gramsPerCup: 200
    - terms: vegan sunflower butter cups
      gramsPerCup: 170
    - terms: vegan butterscotch chips
      possibleTags: [soy, nuts]
      gramsPerCup: 170
    - terms: nut-free vegan butterscotch chips
      gramsPerCup: 170
    - terms: vegan peanut butter chips
      tags: [peanuts]
      possibleTags: [soy, nuts]
      gramsPerCup: 170

- possibleTags: [gluten]
  foods:
    - terms: vegan gummy candies
      genericTerms: [candy]
