roleSets:
  egg:
    cues:
      # A pudding with one or two eggs, which its own starch holds together.
      - role: custard
        title: rice pudding, potato pudding, sweet potato casserole, yam casserole
        siblings: $sweeteners
        grams: { max: 139 }
        unless: { siblings: '$savoryFoods, $leaveners' }
      # A cheesecake on a cake base, or in a leavened crust.
      - role: baked-filling
        title: cheesecake, cheese cake, cheese tart, ricotta tart, ricotta pie
        step: cream cheese, ricotta, mascarpone
        siblings: $sweeteners
        unless: { siblings: $savoryFoods }
      - { role: baked-filling, group: 'custard, curd, cheesecake', later: $bakingWords }
      - role: custard
        group: 'custard, curd, pastry cream, creme patissiere, creme anglaise, cheesecake'
      - role: chilled-filling
        title: ['silk, mousse, icebox', 'pie, tart']
        grams: { min: 90 }
        unless: { line: 'yolk, white', later: bake }
      - role: enrichment
        title: $chilledDesserts, pot de creme
        later: chill, refrigerate, fridge, freeze, freezer, refrigerator, serve, spread, beat, blend
        unless: { later: bake }
      - { role: enrichment, group: $chilledDesserts, unless: { later: bake } }
      - role: savory-custard
        title: custard, cheesecake, pudding, clafoutis, clafouti
        siblings: garlic, onion, leek, shallot, scallion, chive, cheddar, gruyere, parmesan, broccoli
        unless: { group: $doughGroups }
      # The cake layer under a cheesecake.
      - role: binder
        title: brownie, blondie, cookie, cupcake, muffin
        recipe: cream cheese
        step: [flour, 'chocolate, cocoa, $leaveners']
        unless: { step: cream cheese }
      - role: baked-filling
        recipe: $bakingWords, microwave
        title: &custardTitles >-
          custard, creme brulee, curd, ice cream, gelato, cheesecake, cheese cake, pumpkin pie, sweet
          potato pie, pecan pie, lime pie, cream pie, chess pie, meringue pie, lemon bar, lemon square,
          lemon tart, butter tart, bread pudding, butter pudding, rice pudding, banana pudding, potato
          pudding, corn pudding, noodle kugel, sweet potato casserole, eggnog, tiramisu, clafoutis,
          clafouti, flognarde
        unless: &otherMixtures { group: $doughGroups, siblings: $leaveners, recipe: garlic }
      - { role: custard, title: *custardTitles, unless: *otherMixtures }
      - role: baked-filling
        title: bread pudding
        unless: { group: $doughGroups, sentence: flour, siblings: yeast }
      # A pie that is only chilled.
      - role: enrichment
        title: pie, dessert
        later: chill, refrigerate
        siblings: $sweeteners
        unless: { later: '$ovenWords, cook, dough' }
      # A cheesecake layer in any bake.
      - role: baked-filling
        siblings: ['cream cheese, ricotta, cottage cheese, mascarpone', $sweeteners]
        step: cream cheese, ricotta, cottage cheese, mascarpone
        unless:
          step: '$batterFlours, dry ingredients, dough, butter'
          siblings: $savoryFoods
          title: 'bread, loaf, pancake, waffle'
      # A filling that is poured over a crust.
      - role: baked-filling
        title: pie, tart, tartlet
        siblings: $sweeteners, condensed milk, corn syrup, golden syrup
        later: [$pieShells, 'pour, fill, filling, spoon', $ovenWords]
        unless:
          step: '$leaveners, ground almond, almond flour, frangipane, dough'
          siblings: $savoryFoods
          group: $doughGroups
      - role: baked-filling
        step: ['lemon juice, lime juice, corn syrup', $pieShells, pour]
        siblings: $sweeteners
        unless: { siblings: $savoryFoods }
      - role: baked-filling
        title: pie
        siblings:
          ['pie crust, piecrust, pie shell, pastry shell, pie dough, pate brisee', $sweeteners]
        grams: { min: 90 }
        unless: { siblings: '$savoryFoods, $leaveners' }
      # The topping of citrus bars.
      - role: baked-filling
        title: bar, square, slice
        siblings: ['lemon, lime, orange', $sweeteners]
        grams: { min: 140 }
        unless: { siblings: $leaveners }
      # A sweet bake that is mostly milk or soft cheese.
      - role: baked-filling
        siblings: ['milk, half and half, ricotta, cream cheese', $sweeteners]
        recipe: bake
        weightRatio: { to: $batterFlours, min: 1.5 }
        unless:
          siblings: '$savoryFoods, $leaveners, chocolate, cocoa'
          title: '$cakeTitles, crepe, pancake, blintz, bread, loaf, muffin'
          line: white
      # A syrup, custard or cheese layer that is poured over a base.
      - role: baked-filling
        sentence: corn syrup, condensed milk, evaporated milk, cream cheese, pumpkin, lemon juice
        step: >-
          pour over, spread over, second layer, first layer, over crust, over the crust, over baked,
          over the baked, over hot, over the hot, over the base
        siblings: $sweetBakeFoods
        later: bake
        unless: { siblings: $savoryFoods, sentence: 'flour, oil', line: white }
      # A topping of eggs and sugar on a shortbread base.
      - role: baked-filling
        title: bar, square, slice
        sentence: sugar
        later: [bake, 'over crust, over the crust, over baked, over the baked, over the base']
        grams: { min: 90 }
        unless: { siblings: $savoryFoods, sentence: 'butter, margarine, oil', line: white }
      # Bread soaked in sweet milk.
      - role: baked-filling
        siblings:
          &soakedBread [
            'bread, brioche, challah, croissant, panettone',
            $custardLiquids,
            $sweeteners,
          ]
        step: $custardLiquids
        later: bake
        unless: &breadDoughs { siblings: 'flour, baking mix, yeast, $savoryFoods' }
      - { role: custard, siblings: *soakedBread, step: $custardLiquids, unless: *breadDoughs }
