- tags: [dairy]
  possibleTags: [soy]
  foods:
    - terms:
        caramel sauce, caramel, salted caramel, salted caramel sauce, caramel topping, caramel syrup,
        caramel ice cream topping, butterscotch sauce, butterscotch topping, toffee sauce
      gramsPerCup: 320
      pieceGrams: 8
      unitGrams: { jar: 340, can: 397, tin: 397, bag: 312, package: 312 }
    - terms: dulce de leche, cajeta, arequipe, manjar
      possibleTags: []
      gramsPerCup: 304
      unitGrams: { can: 380 }
    - terms:
        soft caramels, caramel candies, caramel bits, caramel squares, wrapped caramels, chewy caramels, vanilla caramels, kraft caramels, werther's, rolos, milk
        duds
      possibleTags: [soy, nuts]
      genericTerms: [caramel]
      gramsPerCup: 200
      pieceGrams: 8
      unitGrams: { bag: 312, package: 312 }
    - terms: fudge, butterscotch, tootsie rolls
      possibleTags: [soy, nuts]
    - terms: toffee bits, toffee, toffee pieces, toffee chips, english toffee, toffee candy, toffee baking bits
      possibleTags: [soy, nuts, peanuts, gluten]
      gramsPerCup: 160
    - terms: butterscotch chips, butterscotch morsels, caramel chips, cinnamon chips
      gramsPerCup: 170
    - terms: m&m's, m&m candies, mini m&m's, candy-coated chocolates, candy-coated chocolate pieces, candy-coated milk chocolate pieces, candy-coated milk chocolates, candy-coated chocolate candies
      tags: [dairy, soy]
      possibleTags: [peanuts, nuts]
      genericTerms: [candy]
      gramsPerCup: 200
    - terms:
        chocolate candies, hershey's kisses, chocolate candy kisses, milk chocolate candy kisses, milk chocolate kisses,
        chocolate kisses, mini eggs, cadbury mini eggs, chocolate eggs, easter eggs, andes mints,
        chocolate truffles
      tags: [dairy, soy]
      possibleTags: [peanuts, nuts]
      gramsPerCup: 200
    - terms: peanut butter cups, reese's, reese's cups, reese's peanut butter cups, peanut butter cup candies, chocolate peanut butter cups, chocolate-covered peanut butter cups
      tags: [dairy, peanuts, soy]
      possibleTags: []
      gramsPerCup: 170
    - terms: butterfinger, baby ruth, reese's pieces, peanut m&m's, candy-coated peanut butter pieces
      tags: [dairy, peanuts, soy]
      possibleTags: []
      gramsPerCup: 170
    - terms: peanut butter chips, peanut butter morsels
      tags: [dairy, peanuts]
      gramsPerCup: 170
    - terms: snickers, snickers bar
      gramsPerCup: 170
      pieceGrams: 52
      unitGrams: { bar: 52 }
      tags: [dairy, peanuts, soy, eggs]
      possibleTags: [nuts]
    - terms: heath bar, heath bits, heath toffee bits, skor, chocolate-covered toffee bits, daim, almond roca, toffee bar, toffee candy bar, english toffee candy bar, chocolate-covered toffee, chocolate-covered toffee bar, chocolate-covered english toffee
      tags: [dairy, nuts, soy]
      possibleTags: [peanuts, gluten]
      genericTerms: [toffee]
      gramsPerCup: 160
      unitGrams: { bar: 40 }
    - terms: almond joy
      tags: [dairy, nuts, soy]
      possibleTags: []
    - terms: toblerone, toblerone chocolate, toblerone milk chocolate, toblerone bittersweet chocolate
      genericTerms: [chocolate]
      gramsPerCup: 170
      tags: [dairy, nuts, soy, eggs, honey]
      possibleTags: []
    - terms: ferrero rocher, kinder bueno, ferrero, raffaello
      tags: [dairy, nuts, gluten, soy]
      possibleTags: []
    - terms: kit kat, kitkat, twix, maltesers, whoppers, malted milk balls, malt balls, chocolate malt balls, chocolate-covered malted milk balls, crunch bar
      tags: [dairy, gluten]
      possibleTags: [soy, peanuts, nuts]
    - terms: mars bar, milky way
      gramsPerCup: 170
      pieceGrams: 52
      unitGrams: { bar: 52 }
      tags: [dairy, gluten, eggs]
      possibleTags: [soy, peanuts]
    - terms: creme eggs, cadbury creme eggs
      tags: [dairy, eggs]
- foods:
    - terms: marshmallows, mini marshmallows, miniature marshmallows, jumbo marshmallows, peeps
      tags: [meat]
      gramsPerCup: 50
      pieceGrams: 7
      unitGrams: { bag: 283, package: 283 }
      possibleTags: [eggs]
    - terms: vegan marshmallows, vegetarian marshmallows, dandies
      possibleTags: [soy]
      gramsPerCup: 50
      pieceGrams: 7
    - terms: marshmallow creme, marshmallow fluff, marshmallow cream, marshmallow spread
      tags: [eggs]
      genericTerms: [marshmallow]
      gramsPerCup: 96
      unitGrams: { jar: 198 }
    - terms: vegan marshmallow creme, vegan marshmallow fluff
      possibleTags: [soy]
      gramsPerCup: 96
    - terms: gummy bears, gummy worms, gummies, gummy candy, jelly babies, wine gums, haribo
      genericTerms: [candy]
      tags: [meat]
      possibleTags: [gluten]
    - terms: candy corn
      tags: [meat]
      possibleTags: [honey, sesame, eggs, soy]
    - terms: sprinkles, rainbow sprinkles, chocolate sprinkles, jimmies, nonpareils, hundreds and
        thousands, sugar strands, sugar pearls, dragées, funfetti, chocolate vermicelli
      possibleTags: [meat, soy, gluten, dairy]
      gramsPerCup: 180
    - terms: candy, candy bar, candy pieces, smarties, sweets
      possibleTags: [dairy, soy, nuts, peanuts, gluten, meat, eggs]
    - terms: candy eyes, candy eyeballs, edible eyes, sugar flowers
      possibleTags: [eggs, meat]
    - terms: jelly beans, gumdrops, gum drops, skittles, starburst, fruit snacks, conversation hearts
      possibleTags: [meat]
    - candy canes, peppermint candies, peppermint sticks, starlight mints, hard candy, boiled
      sweets, lollipops, jolly ranchers, red hots, cotton candy, candy floss, lemon drops
    - terms: licorice candy, black licorice, red licorice, twizzlers, liquorice allsorts
      tags: [gluten]
      possibleTags: [meat, soy]
    - terms: nougat, torrone, turrón
      tags: [eggs, nuts]
      possibleTags: [honey, dairy, gluten, peanuts]
    - terms: turkish delight, lokum
      possibleTags: [nuts, meat]
    - terms: peanut brittle, chikki
      tags: [peanuts]
      possibleTags: [dairy]
    - terms: honeycomb, honeycomb candy, cinder toffee
      possibleTags: [honey, dairy]
    - terms: cookie butter, biscoff spread, speculoos spread, biscoff cookie butter
      tags: [gluten, soy]
      gramsPerCup: 260
- tags: [dairy]
  possibleTags: [soy, nuts, peanuts, gluten]
  foods:
    - cadbury chocolate, galaxy chocolate, lindor, milka, kinder chocolate, aero bar, caramilk,
      quality street, junior mints, york peppermint patties, raisinets, sixlets, crunchie bar
    - terms: 3 musketeers
      tags: [dairy, eggs]
    - mounds bar, bounty bar
    - terms: payday bar, mr goodbar, take 5 bar, goobers
      tags: [dairy, peanuts]
