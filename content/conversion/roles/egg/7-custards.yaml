roleSets:
  egg:
    cues:
      # Sweet custards.
      - role: thin-custard
        title: creme brulee, pot de creme, custard, pastel de nata, pasteis de nata, egg tart
        later: bake
        siblings: $custardLiquids
        unless:
          group: $doughGroups
          step: until thickened, until thick
          siblings: '$leaveners, $savoryFoods, bread, pumpkin, cornstarch, cornflour'
      - role: thin-custard
        siblings: [condensed milk, 'lime juice, lemon juice, lime']
        later: bake
        unless: { siblings: '$leaveners, cream cheese', line: white }
      # A custard that goes into a water bath.
      - role: thin-custard
        siblings: [$custardLiquids, $sweeteners]
        later:
          [
            $ovenWords,
            'water bath, bain marie, halfway up, half way up, up the side',
            'ramekin, custard cup, custard',
          ]
        recipe: water bath, bain marie, hot water, boiling water, kettle
        unless:
          siblings: $leaveners, $savoryFoods, flour, bread, brioche, challah, cream cheese, pumpkin
          title: bread, cheesecake, rice
          line: white
      # Yolks cooked with milk or juice, as for a cream pie or a curd.
      - role: stirred-custard
        step: [$stoveWords, $thickeningWords]
        siblings:
          [
            '$sweeteners, condensed milk, agave',
            '$custardLiquids, juice, lemon, lime, cornstarch, cornflour',
          ]
        unless:
          line: white
          step: 'batter, dough, dry ingredients, $leaveners, $volumeWords'
          sentence: 'cream cheese, sour cream'
          siblings: $savoryFoods
          title: 'brownie, souffle'
      # "Whisk the hot milk into the yolks."
      - role: stirred-custard
        sentence: hot milk, hot cream, warm milk, warm cream, hot mixture, hot filling
        step: [saucepan, $sweeteners]
        later: $thickeningWords, boil, simmer
        unless: { line: white, siblings: $savoryFoods, later: $waterBathWords, step: batter }
      - role: stirred-custard
        title: pie, tart, tartlet, pudding
        line: yolk
        later: [$stoveWords, $thickeningWords]
        siblings: $sweeteners
        unless: { siblings: '$savoryFoods, cream cheese, ricotta' }
      - role: stirred-custard
        title: custard, curd, pastry cream, creme patissiere, anglaise, ice cream, gelato, cream pie, pudding, trifle, eggnog, filling
        later: [$stoveWords]
        unless: { line: white, later: 'bake, steam, batter', siblings: $leaveners }
      - role: stirred-custard
        group: custard, curd, pastry cream, creme patissiere, creme anglaise, ice cream
        later: $stoveWords
        unless: { later: $waterBathWords }
      # "Cook the eggs and sugar in a double boiler until thick."
      - role: stirred-custard
        title: $chilledDesserts
        step: [$stoveWords, $thickeningWords]
        unless: { line: white, later: bake }
      # A pastry cream that only the directions name.
      - { role: stirred-custard, step: [pastry cream, 'boil, simmer'], unless: { line: white } }
      # A sweet boiled dressing.
      - role: stirred-custard
        sentence: [saucepan, sugar]
        step: $thickeningWords
        unless: { line: white, step: 'batter, dough' }
      # A tart filled with yolks and cream.
      - role: thin-custard
        title: pie, tart, tartlet
        line: yolk
        step: $custardLiquids
        later: [pour, bake]
        grams: { min: 65 }
        weightRatio: { to: $pouringDairy, max: 0.6 }
        unless: { siblings: '$savoryFoods, $custardSolids', step: flour }
      # Little egg in a lot of milk, and nothing to soak it up.
      - role: thin-custard
        siblings: $sweeteners
        later: bake
        weightRatio: { to: $pouringDairy, max: 0.4 }
        unless:
          siblings: $savoryFoods, $custardSolids, $structureFoods, $leaveners
          line: white
          title: bread
      # A cheesecake on a cake base, or in a leavened crust.
      - role: custard
        title: cheesecake, cheese cake, cheese tart, ricotta tart, ricotta pie
        step: cream cheese, ricotta, mascarpone
        siblings: $sweeteners
        unless: { siblings: $savoryFoods }
      - role: custard
        group: 'custard, curd, pastry cream, creme patissiere, creme anglaise, cheesecake'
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
      - role: custard
        title: >-
          custard, creme brulee, curd, ice cream, gelato, cheesecake, cheese cake, pumpkin pie, sweet
          potato pie, pecan pie, lime pie, cream pie, chess pie, meringue pie, lemon bar, lemon square,
          lemon tart, butter tart, bread pudding, butter pudding, rice pudding, banana pudding, potato
          pudding, corn pudding, noodle kugel, sweet potato casserole, eggnog, tiramisu, clafoutis,
          clafouti, flognarde
        unless: { group: $doughGroups, siblings: $leaveners, recipe: garlic }
      - {
          role: custard,
          title: bread pudding,
          unless: { group: $doughGroups, sentence: flour, siblings: yeast },
        }
      # A pie that is only chilled.
      - role: enrichment
        title: pie, dessert
        later: chill, refrigerate
        siblings: $sweeteners
        unless: { later: '$ovenWords, cook, dough' }
      # A cheesecake layer in any bake.
      - role: custard
        siblings: ['cream cheese, ricotta, cottage cheese, mascarpone', $sweeteners]
        step: cream cheese, ricotta, cottage cheese, mascarpone
        unless:
          step: '$batterFlours, dry ingredients, dough, butter'
          siblings: $savoryFoods
          title: 'bread, loaf, pancake, waffle'
      # A filling that is poured over a crust.
      - role: custard
        title: pie, tart, tartlet
        siblings: $sweeteners, condensed milk, corn syrup, golden syrup
        later: [$pieShells, 'pour, fill, filling, spoon', $ovenWords]
        unless:
          step: '$leaveners, ground almond, almond flour, frangipane, dough'
          siblings: $savoryFoods
          group: $doughGroups
      - role: custard
        step: ['lemon juice, lime juice, corn syrup', $pieShells, pour]
        siblings: $sweeteners
        unless: { siblings: $savoryFoods }
      - role: custard
        title: pie
        siblings:
          ['pie crust, piecrust, pie shell, pastry shell, pie dough, pate brisee', $sweeteners]
        grams: { min: 90 }
        unless: { siblings: '$savoryFoods, $leaveners' }
      # The topping of citrus bars.
      - role: custard
        title: bar, square, slice
        siblings: ['lemon, lime, orange', $sweeteners]
        grams: { min: 140 }
        unless: { siblings: $leaveners }
      # A sweet bake that is mostly milk or soft cheese.
      - role: custard
        siblings: ['milk, half and half, ricotta, cream cheese', $sweeteners]
        recipe: bake
        weightRatio: { to: $batterFlours, min: 1.5 }
        unless:
          siblings: '$savoryFoods, $leaveners, chocolate, cocoa'
          title: '$cakeTitles, crepe, pancake, blintz, bread, loaf, muffin'
          line: white
      # Bread soaked in sweet milk.
      - role: custard
        siblings: ['bread, brioche, challah, croissant, panettone', $custardLiquids, $sweeteners]
        step: $custardLiquids
        unless: { siblings: 'flour, baking mix, yeast, $savoryFoods' }
