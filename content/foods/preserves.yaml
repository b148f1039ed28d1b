- genericTerms: [jam]
  gramsPerCup: 320
  foods:
    - jam, jelly, preserves, fruit preserves, fruit spread, conserve, strawberry jam, strawberry preserves, raspberry jam, raspberry preserves, blackberry jam, blueberry jam, cherry jam, cherry preserves, blackcurrant jam, plum jam, fig jam, fig preserves, grape jelly, apple jelly, lingonberry jam
    - apricot jam, apricot preserves, apricot glaze, peach jam, peach preserves
    - marmalade, orange marmalade
    - redcurrant jelly, red currant jelly, currant jelly
    - pepper jelly, hot pepper jelly, jalapeño jelly, mint jelly, onion jam, onion marmalade, tomato jam, chilli jam
- foods:
    - terms: cranberry sauce, cranberry jelly, cranberry relish
      gramsPerCup: 277
    - apple butter, pumpkin butter, pear butter, fruit butter, plum butter, lekvar
    - quince paste, membrillo, guava paste
    - compote, fruit compote, berry compote, coulis, raspberry coulis, raspberry sauce, strawberry sauce, blueberry sauce
    - cherry pie filling, apple pie filling, blueberry pie filling, peach pie filling, strawberry pie filling
    - red bean paste, sweet red bean paste, anko
    - terms: lotus seed paste, lotus paste
      possibleTags: [peanuts]
    - terms: pie filling, lemon pie filling
      possibleTags: [dairy, eggs, gluten]
    - terms: lemon curd, lime curd, orange curd, passion fruit curd, fruit curd, mango curd,
        raspberry curd, cranberry curd, grapefruit curd, rhubarb curd, citrus curd
      tags: [eggs, dairy]
      gramsPerCup: 290
    - terms: vegan lemon curd
      possibleTags: [soy, nuts]
      gramsPerCup: 290
    - terms: kaya, coconut jam
      tags: [eggs]
    - terms: bacon jam
      tags: [meat]
      possibleTags: [alcohol]
    - terms: mincemeat, fruit mince
      possibleTags: [meat, alcohol, nuts, gluten]
