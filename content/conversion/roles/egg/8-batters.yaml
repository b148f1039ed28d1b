roleSets:
  egg:
    cues:
      # Batters and doughs.
      - role: microwave-cake
        title: $cakeTitles, mug, microwave, brownie, muffin, pudding
        siblings: $sweetBakeFoods
        later: microwave
        unless: { recipe: 'preheat, preheated, heat the oven, heat oven, degree, $fryingPans' }
      - role: base
        title: pancake
        grams: { min: 90 }
        weightRatio: { to: '$batterFlours, potato', min: 3 }
        unless: { siblings: $savoryFoods }
      - role: rich-crepe
        title: crepe, blintz, swedish pancake
        siblings: flour
        weightRatio: { to: $batterFlours, min: 1.15 }
        unless: { line: 'yolk, white', siblings: $leaveners, sentence: 'cheese, ricotta' }
      - role: crepe
        title: crepe, blintz
        siblings: flour
        unless: &thickBatters
          siblings: $leaveners, pancake mix, baking mix
          title: 'potato, baked, german, almond flour'
          sentence: 'cheese, ricotta, banana, carrot, zucchini'
          line: 'yolk, white'
      - role: crepe
        title: pancake
        siblings: flour
        recipe: thin, thinly, swirl, swirling, tilt, tilting, crepe
        unless: *thickBatters
      # Pancakes or fritters of soft cheese, with little flour.
      - role: low-flour-batter
        title: $griddleCakes
        siblings: cottage cheese, ricotta, cream cheese, farmer cheese, quark, goat cheese, feta, halloumi
        weightRatio: { to: '$batterFlours, $bindingStarches', min: 0.7 }
        unless: { line: yolk }
      # Pancakes or fritters with far more egg than flour.
      - role: low-flour-batter
        title: $griddleCakes
        weightRatio: { to: '$batterFlours, $bindingStarches, potato', min: 1.3 }
        unless: { line: yolk }
      # Oat or fruit pancakes with no flour.
      - role: low-flour-batter
        title: $griddleCakes
        siblings: oat, oatmeal, banana, puree, yogurt, protein powder
        weightRatio: { to: '$batterFlours, $bindingStarches', min: 1 }
        unless: { line: yolk, siblings: 'flour, mix, bisquick' }
      # A cake with twice as much egg as flour.
      - role: base
        title: $cakeTitles, decadence, pancake
        siblings: $sweeteners, chocolate
        later: bake
        grams: { min: 140 }
        weightRatio: { to: $batterFlours, min: 2 }
        unless: { siblings: $savoryFoods }
      - role: base
        title: $cakeTitles, swiss roll, jelly roll, cake roll
        later: bake
        grams: { min: 140 }
        weightRatio: { to: '$batterFlours, ground almond, cocoa', min: 1.45 }
        unless: { siblings: $savoryFoods, line: 'yolk, white' }
      - role: coating
        title: fried, schnitzel, katsu, breaded, crusted, crumbed, nugget, cutlet, milanese, parmigiana, tempura
        siblings: [$crumbFoods, $savoryFoods]
        unless:
          step: 'dough, $leaveners, patty, shape, form'
          title: 'cake, fritter, ball, dumpling, stir fried'
      # Yolks whose whites are whipped, so that the directions do not call both "aquafaba".
      - { role: separated, line: yolk, siblings: egg white, recipe: 'peak, stiff' }
      - role: pound-cake
        title: pound cake
        siblings: [flour, $sweeteners]
        grams: { min: 140 }
        unless: { line: 'yolk, white', siblings: 'self raising, self rising, cake mix' }
      - role: unleavened-cake
        title: pound cake
        siblings: [flour, $sweeteners]
        unless: { line: yolk, siblings: 'self raising, self rising, cake mix' }
      # A savory bake with three or more eggs to a cup of flour.
      - role: savory-custard
        siblings: ['$leaveners, baking mix, bisquick', '$savoryFoods, bacon, cottage cheese']
        later: bake
        grams: { min: 140 }
        weightRatio: { to: $batterFlours, min: 1.1 }
        unless: { siblings: 'vanilla, yeast', sentence: $boundFoods }
      # Brownies and bars with more egg than flour.
      - role: low-flour-batter
        siblings: $sweeteners, chocolate, banana
        later: $ovenWords, microwave
        grams: { min: 90 }
        weightRatio: { to: $batterFlours, min: 1.3 }
        unless:
          line: yolk, white
          siblings: $savoryFoods, mix, yeast, bread, dough, pastry, phyllo, potato, yam, rice, noodle
      # A grain-free cake or bread.
      - role: low-flour-batter
        title: $cakeTitles, bread, loaf, muffin, brownie, pancake, waffle
        siblings: $nutFlours
        unless: { line: 'yolk, white', siblings: $grainFlours }
      # A cake mix that also has to set a pudding mix.
      - role: low-flour-batter
        siblings: [cake mix, pudding]
        step: pudding
        grams: { min: 190 }
