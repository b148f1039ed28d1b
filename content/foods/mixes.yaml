- tags: [gluten]
  possibleTags: [dairy, soy, eggs]
  gramsPerCup: 125
  foods:
    - terms: cake mix, yellow cake mix, white cake mix, vanilla cake mix, chocolate cake mix,
        devil's food cake mix, spice cake mix, lemon cake mix, red velvet cake mix, strawberry cake
        mix, funfetti cake mix, butter cake mix, carrot cake mix, sponge mix, pound cake mix, orange
        cake mix, cherry cake mix, cupcake mix, bundt cake mix
      unitGrams: { box: 432, package: 432 }
    - terms: vegan cake mix
      possibleTags: [soy]
      unitGrams: { box: 432, package: 432 }
    - terms: angel food cake mix
      tags: [gluten, eggs]
      possibleTags: [soy]
    - terms: brownie mix, fudge brownie mix, chocolate fudge brownie mix, chocolate brownie mix
      unitGrams: { box: 520, package: 520 }
    - terms: vegan brownie mix
      possibleTags: [soy]
      unitGrams: { box: 520, package: 520 }
    - baking mix, biscuit mix, bisquick, pancake mix, waffle mix, scone mix, bisquick mix, pancake
      and waffle mix, biscuit baking mix
    - terms: buttermilk baking mix, buttermilk pancake mix, buttermilk biscuit mix
      tags: [gluten, dairy]
      possibleTags: [soy, eggs]
      genericTerms: [baking mix, pancake mix, biscuit mix]
    - terms: vegan baking mix
      possibleTags: [soy]
    - cookie mix, sugar cookie mix
    - muffin mix, quick bread mix
    - bread mix, pie crust mix, pizza crust mix
    - terms: cornbread mix, corn muffin mix, jiffy mix, jiffy corn muffin mix, corn bread mix,
        cornbread muffin mix, cornbread and muffin mix
      possibleTags: [meat, dairy, soy, eggs]
      unitGrams: { box: 240, package: 240 }
    - tempura batter, tempura flour, tempura mix, batter mix, frying mix, fish fry mix, coating mix,
      shake and bake, shake n bake
    - tenkasu, tempura
    - terms: seasoned flour
      possibleTags: []
      genericTerms: [flour]
- gramsPerCup: 125
  possibleTags: [dairy, soy]
  foods:
    - terms: gluten-free cake mix
      unitGrams: { box: 432, package: 432 }
    - terms: gluten-free brownie mix
      unitGrams: { box: 520, package: 520 }
    - terms: gluten-free cookie mix
      possibleTags: [dairy, soy, eggs, nuts]
    - terms: gluten-free coating mix
      possibleTags: [dairy, soy, eggs]
    - terms: gluten-free cornbread mix
      unitGrams: { box: 240, package: 240 }
      possibleTags: [dairy, soy, eggs]
    - gluten-free baking mix, gluten-free pancake mix
- foods:
    - terms:
        instant pudding mix, pudding mix, pudding and pie filling, pudding and pie filling mix, instant pudding and pie filling, instant pudding and pie filling mix, instant pudding, vanilla pudding mix, instant vanilla
        pudding, instant vanilla pudding mix, vanilla instant pudding, vanilla instant pudding mix,
        pudding powder, jell-o pudding, jell-o instant pudding, jell-o vanilla instant pudding,
        jell-o vanilla flavor instant pudding
      possibleTags: [dairy]
      genericTerms: [pudding]
      gramsPerCup: 190
      unitGrams: { box: 96, package: 96, packet: 96 }
    - terms: chocolate pudding mix, instant chocolate pudding, instant chocolate pudding mix,
        chocolate instant pudding mix, banana pudding mix, banana cream pudding mix, butterscotch
        pudding mix, lemon pudding mix, cheesecake pudding mix, coconut cream pudding mix, white
        chocolate pudding mix, chocolate fudge pudding mix, jell-o chocolate instant pudding, jell-o
        chocolate flavor instant pudding, jell-o butterscotch instant pudding, jell-o lemon flavor
        instant pudding
      possibleTags: [dairy]
      genericTerms: [pudding, pudding mix]
    - terms: pistachio pudding mix, pistachio pudding, pistachio instant pudding mix, instant
        pistachio pudding, instant pistachio pudding mix
      tags: [nuts]
      possibleTags: [dairy]
      genericTerms: [pudding, pudding mix]
      unitGrams: { box: 96, package: 96 }
    - terms: cook and serve pudding mix, non-instant pudding mix, non-instant vanilla pudding mix,
        non-instant chocolate pudding mix, non-instant butterscotch pudding mix
      possibleTags: [dairy]
      genericTerms: [pudding, pudding mix]
    - terms: pudding
      possibleTags: [dairy, eggs, gluten]
    - terms: custard powder, bird's custard powder
      possibleTags: [dairy, gluten]
      gramsPerCup: 128
    - terms: cake decorations
      possibleTags: [gluten, dairy, eggs, soy, meat]
    - terms: gravy mix, gravy granules, gravy powder, brown gravy mix, au jus mix, au jus gravy mix,
        bisto
      possibleTags: [gluten, soy, meat, dairy]
    - terms: hot chocolate mix, hot cocoa mix, drinking chocolate, hot chocolate powder, nesquik
      possibleTags: [dairy, soy]
    - terms: potato flakes, instant potato flakes, instant mashed potatoes
      possibleTags: [dairy]
      gramsPerCup: 60
    - terms: falafel mix, falafel
      possibleTags: [gluten, sesame]
