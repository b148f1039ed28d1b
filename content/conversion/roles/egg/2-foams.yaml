roleSets:
  egg:
    cues:
      # Whole eggs in a batter whose whipped whites come from another line.
      - role: rich-cake
        siblings: [separated, $batterFlours, $sweetBakeFoods]
        sentence: whole egg
        later: [bake, 'fold, folding']
        unless: { line: 'yolk, white, separated' }

      # Foams that must set in the oven.
      # "Beat the eggs and sugar until tripled in volume."
      - role: whisked-sponge
        step: $volumeWords, thick and pale, pale and thick, very thick
        later: ['fold, folding', bake]
        unless:
          line: 'yolk, white'
          siblings: $leaveners
          title: '$denseBakes, pie, tart'
          sentence: yolk
          recipe: cookie
      - role: whisked-sponge
        title: $cakeTitles, $foamCakes
        later: ['peak, stiff, thick, $volumeWords', 'fold, folding', bake]
        weightRatio: { to: $batterFlours, min: 1.35 }
        unless:
          line: 'yolk, white, separated'
          sentence: 'yolk, egg white, the white'
          group: $icingGroups
      - { role: whisked-sponge, title: [hot milk, $cakeTitles], unless: { line: 'yolk, white' } }
      - role: baked-foam
        title: $foamCakes
        step: peak, stiff, fold, folding
        later: $ovenWords
        unless: { line: yolk, group: $icingGroups, title: 'pie, frozen, meringue' }
      # A cake with whipped whites and no leavener.
      - role: baked-foam
        title: $cakeTitles, bread, muffin
        sentence: peak, stiff, white, fold
        later: ['peak, stiff', 'fold, folding', bake]
        unless:
          { line: yolk, group: $icingGroups, siblings: $leaveners, title: 'meringue, pavlova' }
      # A sponge with far more egg than flour, such as tres leches.
      - role: baked-foam
        title: $cakeTitles, roll, pudding
        later: ['peak, stiff, $volumeWords', 'fold, folding', bake]
        siblings: flour
        weightRatio: { to: $batterFlours, min: 1.35 }
        unless: { group: $icingGroups }
      - role: baked-foam
        title: $cakeTitles
        line: separated
        later: ['peak, stiff', bake]
        grams: { min: 140 }
        weightRatio: { to: $batterFlours, min: 1 }
        unless: { group: $icingGroups }
      # Six or more whites folded into a batter.
      - role: baked-foam
        line: white
        later: ['fold, folding', batter]
        siblings: flour
        grams: { min: 175 }
        unless: { group: $icingGroups, line: yolk }
      - role: baked-foam
        title: cheesecake, cheese cake, custard
        later: ['peak, stiff', 'fold, folding', bake]
        sentence: [yolk, white]
        unless: { line: 'egg yolk, egg white' }
      # The whipped coating of chiles rellenos.
      - role: baked-foam
        sentence: [yolk, 'peak, stiff']
        later: ['dip, coat', 'fry, hot oil']
        unless: { line: yolk, siblings: $leaveners }
      # A soufflé under another name.
      - role: baked-foam
        line: white, separated
        later: ['peak, stiff', 'fold, folding', bake, 'puff, puffed, puffy, risen']
        grams: { min: 85 }
        unless:
          line: egg yolk
          siblings: $leaveners
          title: '$denseBakes, macaroon, macaron, meringue, pavlova'
      # Whipped whites folded into a mixture with too little flour to stand without them.
      - role: baked-foam
        sentence: [yolk, white]
        later: &foldedAndBaked ['peak, stiff', 'fold, folding, batter', bake]
        weightRatio: &littleFlour { to: $batterFlours, min: 1.35 }
        unless:
          &otherFoams {
            line: yolk,
            recipe: meringue,
            group: $icingGroups,
            title: '$chilledDesserts, macaroon, macaron',
          }
      - role: baked-foam
        line: white
        siblings: yolk, butter, milk, cheese, yogurt
        later: *foldedAndBaked
        weightRatio: *littleFlour
        unless: *otherFoams

      # Whole eggs whose yolks and whites go their own ways.
      - role: meringue-topping
        title: pie, tart, tartlet, pudding
        sentence: &bothParts [yolk, 'egg white, the white, beat white']
        recipe: meringue
        unless: &partLines { line: 'yolk, white', siblings: 'yolk, egg white' }
      - role: meringue-topping
        title: [meringue, 'pie, tart, tartlet, pudding']
        sentence: *bothParts
        unless: *partLines
      - role: meringue
        title: meringue, pavlova, dacquoise
        sentence: *bothParts
        later: $ovenWords
        unless: *partLines
      # Three or more whipped whites in a leavened cake or a baked filling.
      - role: folded-batter
        sentence: white
        siblings: $sweetBakeFoods
        later: ['peak, stiff, stiffly, until firm', 'fold, folding', bake]
        grams: { min: 85 }
        recipe: batter, flour, yolk
        unless:
          line: yolk
          group: frosting, icing, buttercream, meringue, mousse, topping
          title: $flourSetBakes, $chilledDesserts, meringue, pavlova, macaron, dacquoise
          later: crisp
      - role: folded-batter
        title: $cakeTitles
        line: separated
        later: ['fold, folding', batter, bake]
        grams: { min: 140 }
      - role: folded-batter
        title: macaroon
        line: white
        siblings: coconut
        step: peak, stiff
        grams: { min: 85 }
      # Three or more whites in a cake batter, even when some are whipped for its icing.
      - role: rich-cake
        title: $cakeTitles
        line: white
        siblings: [$leaveners, $sweetBakeFoods]
        step: batter, flour, cake mix
        later: bake
        grams: { min: 85 }
        unless: { line: 'yolk, plus', group: $icingGroups, sentence: 'yolk, fold' }
      - role: separated-chilled
        title: $chilledDesserts
        sentence: [yolk, white]
        unless: { line: 'egg yolk, egg white', later: 'bake, custard, fry' }
      - role: separated-chilled
        line: separated
        later: chill, refrigerate, fridge, freeze
        unless: { later: '$heatWords, $stoveWords' }
      - role: separated
        line: separated, separate
        unless: { line: 'egg yolk, egg white', sentence: '$fryingPans, strip, thin sheet' }
      - role: separated
        sentence: [yolk, 'egg white, the white, beat white']
        unless:
          line: 'yolk, white'
          siblings: 'yolk, egg white, separated, yeast'
          sentence: 'set, runny, poach, fry, peel, mash, opaque'
        step: beat, whisk, whip

      # Yolks whisked to a foam over hot water.
      - role: base
        line: yolk
        step: ['simmering water, double boiler', $volumeWords]
        unless: { step: 'milk, butter, half and half' }
