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
      # A curd or custard for a tart or bars, with little starch and no gelatin of its own.
      - role: stirred-filling
        title: $slicedDesserts
        siblings: $sweeteners, condensed milk, agave
        step: $stoveWords, $custardLiquids, juice
        later: [$stoveWords, $thickeningWords]
        grams: { min: 52 }
        weightRatio: { to: 'cornstarch, cornflour', min: 12 }
        unless:
          line: white
          title: ice cream, frozen, brownie, pecan, pumpkin
          group: $crustGroups, sauce, ice cream, anglaise
          siblings: $savoryFoods, gelatin, gelatine, tapioca
          step: flour, batter, dough, dry ingredients, cream cheese, ricotta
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
        unless:
          siblings: $savoryFoods, cream cheese, ricotta
          title: pecan pie, pumpkin pie, potato pie, chess pie, walnut pie, pecan tart, walnut tart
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
