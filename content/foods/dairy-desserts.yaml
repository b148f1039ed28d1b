- tags: [dairy]
  possibleTags: [eggs]
  gramsPerCup: 132
  unitGrams: { scoop: 66 }
  foods:
    - ice cream, icecream, vanilla ice cream, vanilla bean ice cream, soft serve, ice milk
    - terms: gelato, vanilla gelato
      possibleTags: [eggs, nuts]
    - frozen yogurt, frozen yoghurt, froyo

- tags: [dairy]
  possibleTags: [eggs]
  genericTerms: [ice cream]
  gramsPerCup: 132
  unitGrams: { scoop: 66 }
  foods:
    - terms: chocolate ice cream
      possibleTags: [eggs, soy]
    - terms: chocolate chip ice cream, mint chocolate chip ice cream, mint chip ice cream, neapolitan ice cream
      possibleTags: [eggs, soy]
    - mint ice cream, peppermint ice cream
    - strawberry ice cream
    - coffee ice cream
    - caramel ice cream, salted caramel ice cream, dulce de leche ice cream
    - terms: rum raisin ice cream, rum and raisin ice cream
      tags: [dairy, alcohol]
    - terms: butter pecan ice cream, pistachio ice cream, hazelnut ice cream, praline ice cream, spumoni
      tags: [dairy, nuts]
    - terms: rocky road ice cream
      tags: [dairy, nuts]
      possibleTags: [eggs, meat, soy, peanuts]
    - terms: cookies and cream ice cream, cookie dough ice cream
      tags: [dairy, gluten]
      possibleTags: [eggs, soy]
    - terms: ice cream sandwich
      tags: [dairy, gluten]
      possibleTags: [eggs, soy]

- tags: [dairy, eggs]
  foods:
    - terms: custard, vanilla custard, custard sauce, vanilla custard sauce, pouring custard
      gramsPerCup: 250
      tags: [dairy]
      possibleTags: [eggs]
    - terms: prepared pudding, prepared vanilla pudding, prepared chocolate pudding, pudding snack
      gramsPerCup: 260
      tags: [dairy]
      possibleTags: [eggs]
      genericTerms: [pudding]
    - terms: egg custard, crème anglaise
      gramsPerCup: 250
    - terms: pastry cream, crème pâtissière, crème pat, diplomat cream
      possibleTags: [gluten]
    - frozen custard
    - crème brûlée
    - crème caramel, leche flan
    - semifreddo
    - terms: eggnog, egg nog
      possibleTags: [alcohol]
      gramsPerCup: 254
      isLiquid: true
    - terms: bavarian cream, bavarois
      tags: [dairy, eggs, meat]

- tags: [dairy]
  foods:
    - terms: panna cotta
      tags: [dairy, meat]
    - terms: orange sherbet, lime sherbet, lemon sherbet, raspberry sherbet, pineapple sherbet, rainbow sherbet, strawberry sherbet
      possibleTags: [eggs]
      genericTerms: [sherbet]
      gramsPerCup: 148
      unitGrams: { scoop: 74 }
    - terms: sherbet
      tags: []
      possibleTags: [dairy, eggs]
    - terms: rice pudding, arroz con leche
      possibleTags: [eggs]
    - terms: kulfi
      possibleTags: [nuts]
    - terms: kheer
      possibleTags: [nuts]
    - terms: rabri, rabdi
      possibleTags: [nuts]
    - terms: rasmalai
      possibleTags: [nuts]
    - terms: shrikhand
      possibleTags: [nuts]
