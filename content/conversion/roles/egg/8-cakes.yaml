roleSets:
  egg:
    cues:
      # Cakes whose rise or set depends on egg, then the doughs and batters that it only binds.
      - role: pound-cake
        title: $cakeTitles
        siblings: [flour, $sweeteners]
        later: bake
        grams: { min: 140 }
        unless: { line: 'yolk, white', siblings: '$savoryFoods, $leaveners', step: dough }
      # A sweet casserole of potato, bread or noodles with three or more eggs.
      - role: baked-filling
        siblings: [$sweeteners, 'potato, yam, squash, noodle, white bread, cooked rice']
        later: bake
        grams: { min: 140 }
        unless: { siblings: '$savoryFoods, $leaveners', title: '$cakeTitles, $flourSetBakes' }
      - role: low-flour-batter
        step: frangipane, almond cream
        later: bake
        unless: { line: 'yolk, white', sentence: water }
      # A cake that is cooked too gently for its flour to set it.
      - {
          role: rich-cake,
          title: '$cakeTitles, brownie',
          later: 'slow cooker, crock pot, crockpot',
        }
      # A moist, leavened cake whose flour can carry three eggs.
      - role: binder
        title: [cake, 'carrot, zucchini, courgette, banana, apple, applesauce']
        siblings: $leaveners
        grams: { max: 160 }
        weightRatio: { to: $batterFlours, max: 0.65 }
        unless: { line: 'yolk, white' }
      # A cake with three or more eggs, whatever else its title names: "cookie butter cake".
      - role: rich-cake
        title: $cakeTitles, traybake, brownie, blondie, pudding
        siblings: $sweetBakeFoods
        recipe: $bakingWords
        grams: { min: 140 }
        unless: { siblings: 'garlic, onion, scallion', group: $icingGroups }
      # Any other sweet bake with three or more eggs.
      - role: rich-cake
        siblings: $sweetBakeFoods
        recipe: $bakingWords
        grams: { min: 140 }
        unless: &flourSetBakes
          title: $flourSetBakes
          siblings: $savoryFoods, yeast
          later: knead, cookie sheet, roll out, cookie cutter
      # Three or more whites or yolks.
      - role: rich-cake
        line: white
        siblings: $sweetBakeFoods
        later: &bakedBatter [$bakingWords, 'batter, cake']
        grams: { min: 85 }
        unless: *flourSetBakes
      - role: binder
        line: [yolk, 'plus, whole']
        siblings: $leaveners
        grams: { max: 70 }
      - role: rich-cake
        line: yolk
        siblings: $sweetBakeFoods
        later: *bakedBatter
        grams: { min: 52 }
        unless: *flourSetBakes
      # Two eggs, and more egg on another line.
      - role: rich-cake
        siblings: $sweetBakeFoods
        later: $bakingWords
        grams: { min: 90 }
        weightRatio: { to: 'egg, yolk', max: 6 }
        unless: *flourSetBakes
      # One or two eggs that weigh as much as the flour.
      - role: rich-cake
        siblings: [$sweetBakeFoods, $batterFlours]
        later: $bakingWords
        weightRatio: { to: $batterFlours, min: 0.95 }
        unless: *flourSetBakes
      # A butter cake with two eggs to a cup of flour.
      - role: rich-cake
        title: $cakeTitles
        siblings: [$sweetBakeFoods, 'butter, margarine']
        recipe: $bakingWords
        grams: { min: 90 }
        weightRatio: { to: $batterFlours, min: 0.8 }
        unless: *flourSetBakes
      # Brownies with two eggs to a cup of flour, or to a box of mix.
      - role: low-flour-batter
        title: brownie
        grams: { min: 90 }
        weightRatio: { to: $batterFlours, min: 0.75 }
        unless: { line: 'yolk, white', title: cookie }
      - role: low-flour-batter
        siblings: brownie mix
        grams: { min: 90 }
        unless: { line: 'yolk, white', title: $flourSetBakes }
      # Flourless cookies with three or more whites, such as amaretti.
      - role: low-flour-batter
        line: white
        siblings: [$sweetBakeFoods, 'almond, hazelnut, coconut, cocoa']
        later: bake
        grams: { min: 85 }
        unless: { line: yolk, siblings: '$grainFlours, $savoryFoods', group: $icingGroups }
      # Muffins or a loaf with the proportions of a butter cake.
      - role: rich-cake
        title: muffin, bread
        siblings: $sweetBakeFoods
        grams: { min: 140 }
        weightRatio: { to: $batterFlours, min: 0.8 }
        unless: { siblings: '$savoryFoods, yeast' }
      # A batter with at least one and a half times as much milk as flour.
      - role: low-flour-batter
        siblings: [$sweetBakeFoods, $batterFlours]
        step: $pouringDairy
        later: bake
        weightRatio: { to: $batterFlours, min: 0.5 }
        unless:
          line: yolk, white
          title: $flourSetBakes
          siblings: $savoryFoods, yeast
          weightRatio: { to: $pouringDairy, min: 0.33 }
      - { role: binder, siblings: $leaveners }
      - role: unleavened-cake
        title: $cakeTitles
        siblings: [flour, $sweeteners]
        later: bake
        unless: { line: yolk, siblings: $savoryFoods, step: dough }
      - role: pasta
        recipe: pasta, noodle, ravioli, tortellini, tagliatelle, fettuccine, pappardelle, pierogi
        step: ['flour, semolina', 'dough, knead, well in the center, well in the centre']
        unless: { sentence: 'ricotta, potato, parmesan, cheese, filling' }
