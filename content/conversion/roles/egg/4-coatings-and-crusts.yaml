roleSets:
  egg:
    cues:
      # Egg on the outside of the food.
      - role: baked-filling
        title: french toast, pain perdu
        later: [bake, 'pour, casserole, overnight']
        unless: { later: '$fryingPans, griddle', siblings: $savoryFoods }
      - { role: custard, title: 'french toast, pain perdu, eggy bread' }
      - role: coating
        isExplicit: true
        sentence: $dipWords
        recipe: $crumbFoods
        unless: { sentence: 'bread slice, slice of bread' }
      # Sugared or spiced nuts.
      - role: coating
        line: white
        title: nut, pecan, walnut, almond, peanut, cashew, seed
        later: coat, coated, toss
        unless: { siblings: $batterFlours }
      - role: omelet
        sentence: $dipWords
        siblings: $savoryFoods
        unless: { sentence: '$brushWords, seal' }
      # "Coat the chops in the egg, then in the crumbs."
      - role: coating
        sentence: coat, coated, coating, excess, soak
        siblings: [$crumbFoods, '$savoryFoods, oil']
        unless:
          sentence: 'spoon, spaghetti, rice, skillet, wok, pan, spray'
          siblings: $leaveners
          title: 'carbonara, strata, stuffing, pudding'
      - role: savory-wash
        sentence: $brushWords, seal, moisten the edge, moisten edge
        recipe: $savoryFoods
        unless: &mixedIntoDough
          line: divided
          sentence: flour, yeast, vanilla, mixer, add the egg, add egg, mix in, stir in, beat in
          grams: { min: 140 }
      - { role: wash, isExplicit: true, sentence: $brushWords, unless: *mixedIntoDough }
      # "Beat the last egg with water. Brush it over the loaf."
      - role: wash
        sentence: water
        step: $brushWords
        grams: { max: 60 }
        unless: { sentence: 'flour, yeast, add, butter, oil' }
      # "Beat the yolk with water", some steps before it is brushed on.
      - role: wash
        line: yolk
        sentence: [water, 'beat, whisk']
        later: brush
        grams: { max: 40 }
        unless: { step: 'flour, yeast, dough, butter, oil, sugar, simmering' }
      # One beaten egg that is listed besides the eggs of a dough.
      - role: wash
        line: beaten
        sentence: $brushWords
        recipe: yeast
        grams: { max: 60 }
        weightRatio: { to: 'egg, yolk', max: 0.9 }
        unless: { siblings: egg wash }
      # "For the glaze, mix the egg and sugar. Brush it on."
      - role: wash
        step: ['glaze, wash', 'brush, brushing']
        grams: { max: 110 }
        later: $ovenWords
        unless:
          step: 'flour, yeast, batter, filling, mixer, $boundFoods'
          sentence: 'add, butter, oil, cheese, $savoryFoods'

      # Vegetables that are bound with almost no flour or crumbs.
      - role: vegetable-binder
        title:
          - cauliflower, zucchini, courgette, broccoli, spinach, squash, cabbage, vegetable, veggie
          - crust, fritter, tot, patty, breadstick, hash brown, latke
        weightRatio: { to: '$batterFlours, crumb, breadcrumb, panko, starch, cornstarch', min: 3 }
        unless: { title: 'quiche, pie, tart, casserole, frittata' }

      # The pastry of a pie, whatever its filling.
      - role: dough
        siblings: yeast
        step: 'yeast, flour, dough'
        unless: { siblings: nutritional yeast, step: 'custard, filling, cream cheese' }
      - role: binder
        group: $crustGroups
        unless: { group: 'pasta, filling, ice cream, custard' }
        siblings: '$batterFlours, crumb'
      - role: binder
        title: $pastryDishes
        step: [flour, 'dough, knead, ice water, coarse meal, clump, disk, disc, resemble']
        grams: { max: 60 }
        unless: { step: 'saucepan, custard' }
      - role: binder
        title: $pastryDishes
        step: [flour, 'butter, lard, shortening', 'bind, breadcrumb, rub, pulse']
        sentence: water
        grams: { max: 60 }
