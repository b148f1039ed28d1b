- possibleTags: [dairy, soy]
  genericTerms: [chocolate]
  gramsPerCup: 170
  unitGrams: { bar: 100 }
  foods:
    - dark chocolate, chocolate, semisweet chocolate, semi-sweet chocolate, bittersweet chocolate,
      plain chocolate, cooking chocolate, chocolate bar, dark chocolate bar, semisweet baking
      chocolate, semi-sweet baking chocolate, couverture, couverture chocolate, german chocolate,
      sweet chocolate, chocolate shavings, chocolate curls, compound chocolate, bittersweet,
      semisweet
    - terms:
        chocolate chips, semisweet chocolate chips, semi-sweet chocolate chips, dark chocolate chips,
        bittersweet chocolate chips, mini chocolate chips, chocolate chunks, dark chocolate chunks,
        chocolate morsels, semi-sweet morsels, mini morsels, choc chips, chocolate drops, chocolate callets
      genericTerms: [chocolate, chips]
      unitGrams: { bag: 340, package: 340 }
    - unsweetened chocolate, baking chocolate, unsweetened baking chocolate, baker's chocolate,
      bitter chocolate, cocoa mass, cacao paste, chocolate liquor, cocoa liquor
    - terms: mexican chocolate, abuelita chocolate, ibarra chocolate
      possibleTags: [dairy, soy, nuts]
    - terms:
        milk chocolate, milk chocolate bar, hershey's bar, dairy milk chocolate, chocolate buttons,
        terry's chocolate orange, ruby chocolate, milk chocolate curls, milk chocolate shavings
      tags: [dairy]
      possibleTags: [soy]
    - terms: milk chocolate candy bar, milk chocolate candy, chocolate candy bar
      tags: [dairy]
      possibleTags: [soy, nuts, peanuts, gluten, eggs, meat]
    - terms: cadbury flake, flake bar
      tags: [dairy]
      possibleTags: [soy]
      pieceGrams: 32
    - terms: milk chocolate chips, milk chocolate chunks, milk chocolate morsels
      tags: [dairy]
      possibleTags: [soy]
      genericTerms: [chocolate chips, chocolate, chips]
    - terms:
        white chocolate, white chocolate bar, white baking chocolate, blond chocolate, caramelized
        white chocolate, milkybar, white chocolate curls, white chocolate buttons, white chocolate shavings, white baking bar
      tags: [dairy]
      possibleTags: [soy]
    - terms:
        white chocolate chips, white baking morsels, premier white morsels, white chocolate chunks, white chips, white baking chips, vanilla
        chips, white morsels
      tags: [dairy]
      possibleTags: [soy]
      genericTerms: [white chocolate, chocolate chips, chocolate, chips]
    - terms:
        candy melts, melting wafers, candy coating melts, candy coating, almond bark, vanilla almond bark, white almond
        bark, confectionery coating, candiquik, vanilla-flavored confectioners coating, white chocolate melts, white chocolate melting
        wafers, white chocolate candy coating, confectioners coating, vanilla candy melts, vanilla candy coating, vanilla-flavored candy coating, candy wafers
      tags: [dairy]
      possibleTags: [soy, nuts]
    - terms:
        chocolate candy coating, chocolate melting wafers, chocolate melts, chocolate candy melts,
        chocolate almond bark
      tags: [dairy]
      possibleTags: [soy, nuts]
    - terms: dairy-free dark chocolate, dairy-free chocolate, vegan chocolate, vegan dark chocolate
      possibleTags: [soy]
    - terms: dairy-free chocolate chips, vegan chocolate chips
      possibleTags: [soy]
    - terms: allergy-friendly chocolate chips, allergen-free chocolate chips, enjoy life chocolate chips
      possibleTags: []
    - terms: allergy-friendly dark chocolate, allergen-free dark chocolate
      possibleTags: []
    - terms: vegan white chocolate, dairy-free white chocolate
      possibleTags: [soy, nuts]
    - terms: vegan white chocolate chips, dairy-free white chocolate chips
      possibleTags: [soy, nuts]
    - terms: rice milk chocolate, vegan milk chocolate
      possibleTags: [soy, nuts]
    - terms: nut-free vegan milk chocolate
      possibleTags: [soy]
    - terms: nut-free vegan white chocolate
      possibleTags: [soy]
    - terms: nut-free vegan white chocolate chips
      possibleTags: [soy]
    - terms: oat milk chocolate
      possibleTags: [soy, nuts, gluten]
    - carob chips
- foods:
    - terms: cocoa powder, cocoa, unsweetened cocoa powder, unsweetened cocoa, natural cocoa powder,
        baking cocoa, cocoa solids
      gramsPerCup: 86
    - terms:
        dutch-process cocoa, dutch-process cocoa powder, dutch-processed cocoa powder, dutch cocoa,
        dutch cocoa powder, dark cocoa powder, black cocoa, black cocoa powder, alkalized cocoa
      genericTerms: [cocoa, cocoa powder]
      gramsPerCup: 86
    - terms: cacao powder, cacao, raw cacao
      gramsPerCup: 86
    - terms: carob powder, carob, carob flour
      gramsPerCup: 103
    - terms: cacao nibs, cocoa nibs
      gramsPerCup: 120
    - terms: cocoa butter, cacao butter
      gramsPerCup: 218
    - terms: chocolate syrup, chocolate sauce
      possibleTags: [dairy, soy]
      gramsPerCup: 300
    - terms: chocolate spread
      possibleTags: [dairy, soy, nuts, peanuts]
    - terms: ganache, chocolate ganache
      tags: [dairy]
      possibleTags: [soy]
      gramsPerCup: 290
    - terms: hot fudge, hot fudge sauce, fudge sauce, hot fudge topping, fudge topping, chocolate fudge sauce, hot fudge ice cream topping
      tags: [dairy]
      possibleTags: [soy]
      gramsPerCup: 290
      unitGrams: { jar: 340 }
