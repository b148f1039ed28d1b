roleSets:
  egg:
    cues:
      # Savory mixtures.
      - role: savory-binder
        title: meatball, meatloaf, meat loaf, ham loaf, nut loaf, nut roast, burger, patty, fritter, crab cake, fish cake, fishcake, latke, lasagna, lasagne, kofta, stuffing, stuffed, salisbury, dumpling, wonton, pot sticker, gnocchi
      - role: savory-custard
        title: tart, tartlet, pie, gratin
        siblings: [$savoryFoods, $custardLiquids]
        step: $custardLiquids
        unless: { step: 'dough, mash, mashed, muffin mix, cornbread mix', sentence: $boundFoods }
      # "Whisk in the eggs. Pour over the vegetables."
      - role: savory-custard
        siblings: $savoryFoods
        step: pour
        recipe: $pieShells
        later: $ovenWords
        grams: { min: 90 }
        unless: { step: 'dough, batter', sentence: $boundFoods }
      - role: savory-custard
        siblings: $savoryFoods
        sentence: $custardLiquids
        recipe: $ovenWords, slow cooker
        unless: { siblings: '$boundFoods, ricotta, flour' }
      # Eggs poured over a casserole, or beaten into its white sauce.
      - role: savory-custard
        siblings: $savoryFoods
        step: ['pour, sauce, bechamel', $custardLiquids]
        later: bake
        unless: { step: 'dough, batter', sentence: $boundFoods }
      - role: scrambled
        sentence: $fryingPans, pan, stir fry
        step: set, stir, stirring, cooked, push
        unless: { recipe: 'bake, batter, dough, patty' }
      # "Add the eggs and stir until firm."
      - role: scrambled
        recipe: $fryingPans, stir fry
        step: ['stir, stirring', 'cook, cooked, set, firm']
        siblings: $savoryFoods
        unless:
          recipe: '$ovenWords, batter, dough, patty, broth, soup'
          line: 'yolk, white'
          step: 'simmer, flour, $boundFoods'
      - role: savory-custard
        siblings: $savoryFoods
        recipe: $ovenWords, microwave
        unless: { recipe: $structureFoods }
      # Four or more eggs in a bake with little flour.
      - role: savory-custard
        siblings: $savoryFoods, bacon, cheese
        later: bake
        grams: { min: 190 }
        weightRatio: { to: $batterFlours, min: 3 }
      # A pasta or vegetable bake that is unmolded or cut into wedges.
      - role: savory-custard
        siblings: $savoryFoods
        later: [bake, 'into wedge, springform, unmold, invert, side of pan, side of the pan']
        grams: { min: 85 }
        unless: { siblings: '$leaveners, $batterFlours' }
      # The marinade that velvets meat for a stir-fry.
      - role: coating
        line: white
        sentence: 'cornstarch, cornflour, starch'
        siblings: $savoryFoods
      - role: savory-binder
        siblings: $savoryFoods
        recipe: bake, oven, fry, fryer, grill, griddle, dough, batter, filling, patty, ball, shape, form, pancake
        unless:
          sentence: 'into the pot, to the pot, soup, wok, noodle, simmer, skillet'
          title: stir fry
      - role: savory-binder
        siblings: [$savoryFoods, $boundFoods]
        unless: { sentence: 'soup, wok, noodle, simmer, skillet' }
      # Egg stirred into hot pasta or a cream sauce.
      - role: emulsion
        siblings: $savoryFoods
        sentence: $custardLiquids, parmesan, pecorino, temper
        unless: { later: '$ovenWords, set, firm, fry' }

      # Sweet mixtures with no other evidence.
      - role: stirred-custard
        step: temper, custard, thicken, thickened, back of a spoon
        siblings: $custardLiquids, lemon juice
        unless: { step: 'batter, dough', later: bake }
      - role: baked-filling
        sentence: sugar, vanilla
        step: &custardDairy milk, half and half, heavy cream, double cream, single cream, whipping cream, sour cream, custard
        later: bake
        unless: &batters
          step: flour, batter, dough, butter, dry ingredients
          recipe: cake mix, brownie mix, pancake mix, baking mix, muffin mix, bisquick, oat
      - { role: custard, sentence: 'sugar, vanilla', step: *custardDairy, unless: *batters }
      - { role: base, recipe: $heatWords, unless: { recipe: $structureFoods } }
      - role: binder
        recipe: $batterFlours, dough, cookie, ground almond, almond paste, sweet potato, breadcrumb, bread crumb
        unless: { siblings: $savoryFoods }
