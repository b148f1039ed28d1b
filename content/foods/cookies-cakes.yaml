- tags: [gluten]
  possibleTags: [dairy, eggs, soy]
  genericTerms: [cookies, biscuits, crumbs]
  gramsPerCup: 105
  foods:
    - terms: cookies, biscuits, sugar cookies, oatmeal cookies, animal crackers, fortune cookies,
        wafers, wafer cookies, pizzelle, stroopwafels, fig newtons
      possibleTags: [dairy, eggs, soy, nuts, peanuts]
    - terms: cookie crumbs, biscuit crumbs, vanilla wafer crumbs, wafer crumbs, digestive biscuit
        crumbs, gingersnap crumbs, gingersnap cookie crumbs
      possibleTags: [dairy, eggs, soy, nuts, peanuts]
    - terms: graham crackers, graham cracker sheets, grahams, graham wafers, teddy grahams, cinnamon
        graham crackers, chocolate graham crackers
      possibleTags: [honey, soy]
      genericTerms: [crackers, crumbs]
      pieceGrams: 15
      unitGrams: { sheet: 15, sleeve: 135 }
    - terms: graham cracker crumbs, graham crumbs
      possibleTags: [honey, soy]
      genericTerms: [crumbs, graham crackers, cracker crumbs]
    - terms: honey graham crackers, honey grahams, honey maid
      tags: [gluten, honey]
      possibleTags: [soy]
      pieceGrams: 15
    - terms: digestive biscuits, digestives, rich tea biscuits, marie biscuits, maria cookies, tea
        biscuits, hobnobs, arrowroot biscuits, parle-g, rich tea
      possibleTags: [dairy, soy]
      pieceGrams: 15
    - terms: chocolate sandwich cookies, oreos, oreo cookies, oreo biscuits, golden oreos, sandwich
        cookies
      tags: [gluten, soy]
      possibleTags: [dairy]
      pieceGrams: 11
      unitGrams: { package: 405 }
    - terms: oreo crumbs, oreo cookie crumbs
      tags: [gluten, soy]
      possibleTags: [dairy]
    - chocolate wafers, chocolate wafer cookies, chocolate cookies, chocolate biscuits, bourbon
      biscuits, bourbon creams
    - chocolate cookie crumbs, chocolate wafer crumbs, chocolate wafer cookie crumbs
    - terms: vanilla wafers, nilla wafers, vanilla wafer cookies
      pieceGrams: 4
      unitGrams: { box: 311 }
    - terms: gingersnaps, ginger snaps, gingersnap cookies, ginger nuts, ginger nut biscuits, ginger
        biscuits, ginger cookies, gingerbread, gingerbread cookies
      pieceGrams: 7
    - terms: speculoos, speculoos cookies, speculaas, biscoff, biscoff cookies, biscoff biscuits,
        lotus biscuits
      possibleTags: [soy, dairy]
      pieceGrams: 8
    - terms: shortbread, shortbread cookies, shortbread biscuits, butter cookies, butter biscuits,
        petit beurre, custard creams, chessmen cookies, tim tams
      tags: [gluten, dairy]
      possibleTags: [eggs, soy]
    - terms: shortbread crumbs, shortbread cookie crumbs
      tags: [gluten, dairy]
      possibleTags: [eggs, soy]
    - terms: chocolate chip cookies, chips ahoy
      possibleTags: [dairy, eggs, soy, nuts]
    - terms: cookie dough, sugar cookie dough, chocolate chip cookie dough
      possibleTags: [dairy, eggs, soy, nuts]
      genericTerms: [dough]
      gramsPerCup: 250
    - terms: ladyfingers, lady fingers, ladyfinger cookies, savoiardi, sponge fingers, boudoir
        biscuits
      tags: [gluten, eggs]
      possibleTags: [dairy]
      pieceGrams: 9
    - terms: biscotti
      possibleTags: [nuts, eggs, dairy]
    - terms: cantucci, cantuccini, florentines
      possibleTags: [eggs, dairy]
      tags: [gluten, nuts]
    - terms: pecan sandies, almond cookies
      tags: [gluten, nuts]
    - terms: peanut butter cookies, nutter butters
      tags: [gluten, peanuts]
    - terms: amaretti, amaretti cookies, amaretti biscuits, macarons, ratafia biscuits
      tags: [nuts, eggs]
      possibleTags: [gluten, dairy]
    - terms: dacquoise
      tags: [nuts, eggs]
      possibleTags: [dairy, soy, gluten]
    - terms: macaroons, coconut macaroons, macaroon cookies
      tags: [eggs]
      possibleTags: [nuts, dairy, gluten]
    - terms: ice cream cones, waffle cones, sugar cones, wafer cones
      genericTerms: [cones]
- possibleTags: [dairy, eggs, soy]
  gramsPerCup: 105
  foods:
    - terms: gluten-free cookies, gluten-free biscuits
      possibleTags: [dairy, eggs, soy, nuts, peanuts]
    - terms: gluten-free ice cream cones
      possibleTags: [soy, dairy, eggs]
    - terms: gluten-free cookie dough
      possibleTags: [dairy, eggs, soy, nuts]
      gramsPerCup: 250
    - terms: gluten-free cookie crumbs
      possibleTags: [dairy, eggs, soy, nuts, peanuts]
    - terms: vegan cookies
      tags: [gluten]
      possibleTags: [soy, nuts]
    - terms: allergy-friendly cookies
      possibleTags: []
    - terms: allergy-friendly cookie crumbs
      possibleTags: []
    - terms: allergy-friendly chocolate cookies
      possibleTags: []
      pieceGrams: 11
    - terms: allergy-friendly chocolate cookie crumbs
      possibleTags: []
    - terms: gluten-free vegan cookies
      possibleTags: [soy, nuts]
    - terms: gluten-free graham crackers
      possibleTags: [honey, soy, eggs, dairy]
      pieceGrams: 15
      unitGrams: { sheet: 15 }
    - terms: gluten-free graham cracker crumbs
      possibleTags: [honey, soy, eggs, dairy]
    - terms: gluten-free sandwich cookies, gluten-free oreos, gluten-free chocolate sandwich cookies
      tags: [soy]
      possibleTags: [dairy, eggs]
      pieceGrams: 11
    - terms: gluten-free chocolate cookies
      pieceGrams: 11
    - gluten-free chocolate cookie crumbs
    - terms: gluten-free digestive biscuits
      pieceGrams: 15
    - terms: gluten-free gingersnaps
      pieceGrams: 7
    - terms: gluten-free ladyfingers
      tags: [eggs]
      possibleTags: [dairy, soy]
      pieceGrams: 9
    - terms: vegan ladyfingers
      tags: [gluten]
      possibleTags: [soy]
      pieceGrams: 9
- tags: [gluten, eggs]
  possibleTags: [dairy]
  foods:
    - sponge cake, cake, cake layers, cake crumbs, vanilla cake, chocolate cake, yellow cake, white
      cake, chiffon cake, genoise, swiss roll, jelly roll, trifle sponges, cupcakes, red velvet cake
    - terms: angel food cake
      possibleTags: []
      genericTerms: [cake]
      pieceGrams: 340
      gramsPerCup: 40
    - terms: pound cake, madeira cake, butter cake, madeleines
      tags: [gluten, eggs, dairy]
      possibleTags: [soy]
      genericTerms: [cake]
      pieceGrams: 340
      gramsPerCup: 75
    - terms: brownies, brownie bites, blondies
      possibleTags: [dairy, nuts, soy]
    - terms: muffins, banana bread, carrot cake, coffee cake
      possibleTags: [dairy, nuts, soy]
    - terms: fruitcake, fruit cake, christmas pudding
      possibleTags: [dairy, nuts, alcohol, meat]
    - terms: pancakes, crêpes, blini, cheesecake
      tags: [gluten, eggs, dairy]
      possibleTags: [soy]
    - terms: waffles
      tags: [gluten, eggs, dairy]
      possibleTags: [soy]
    - terms: doughnuts, donuts, doughnut holes, donut holes, churros, beignets
      tags: [gluten]
      possibleTags: [dairy, eggs, soy]
    - terms: gluten-free sponge cake
      tags: [eggs]
      possibleTags: [dairy, soy, nuts]
      gramsPerCup: 60
    - terms: gluten-free brownies
      tags: [eggs]
      possibleTags: [dairy, soy, nuts]
    - terms: gluten-free waffles
      tags: []
      possibleTags: [eggs, dairy, soy]
    - terms: vegan sponge cake
      tags: [gluten]
      possibleTags: [soy, nuts]
      gramsPerCup: 60
    - terms: vegan brownies
      tags: [gluten]
      possibleTags: [soy, nuts]
    - terms: vegan waffles
      tags: [gluten]
      possibleTags: [soy]
- tags: [gluten]
  possibleTags: [dairy, eggs, soy, nuts]
  foods:
    - terms: thin mints, samoas, girl scout cookies
      possibleTags: [dairy, eggs, soy, nuts, peanuts]
    - terms: tagalongs
      possibleTags: [dairy, eggs, soy, nuts]
      tags: [gluten, peanuts]
    - milano cookies, pirouette cookies, pocky
    - lorna doone, fudge stripes
    - jaffa cakes, jammie dodgers, garibaldi biscuits
    - anzac biscuits, scotch finger biscuits
    - twinkies, ding dongs, pop-tarts
    - eggo
