roleSets:
  egg:
    cues:
      # Dishes that only egg sets or puffs.
      - role: savory-custard
        title: flan
        siblings: $savoryFoods
        recipe: $pieShells
        unless: { group: $doughGroups }
      - role: thin-custard
        title: flan, creme caramel
        siblings: $custardLiquids
        unless: { group: $doughGroups, step: '$leaveners, batter', title: cake }
      - role: base
        title: flan, creme caramel, chocoflan
        unless: { group: $doughGroups, step: '$leaveners, batter' }
      - role: base
        title: choux, eclair, profiterole, cream puff, gougere, popover, yorkshire pudding, dutch baby, toad in the hole, cloud bread, chaffle, german pancake, oven pancake, puffed pancake
        unless: { line: yolk, sentence: 'cornstarch, cornflour' }
      # Yorkshire puddings beside a roast, and other batters that steam puffs up.
      - role: base
        step: [flour, milk]
        later: [$ovenWords, batter, 'puff, puffed, puffy, risen, yorkshire, popover']
        weightRatio: { to: flour, min: 0.6 }
        unless: { siblings: $leaveners, line: 'yolk, white', title: 'clafoutis, clafouti' }
      # Choux pastry under another name.
      - role: base
        siblings: [flour, 'butter, margarine, shortening']
        recipe:
          [
            'boil, boiling',
            'all at once, form a ball, leave the side, pull away, away from the side, come away',
          ]
        sentence: at a time, one by one, gradually
        unless: { siblings: $leaveners, line: yolk }
      - role: base
        recipe: sabayon, zabaglione, zabaione
        line: yolk
      - role: base
        title: flourless, fondant
        later: bake
        grams: { min: 140 }
        unless: { title: 'cookie, muffin, icing', siblings: [flour, $leaveners] }
      - role: base
        title: 'lava, molten, chocolate fondant, liquid center'
        unless: { siblings: $leaveners }
      # Fudgy brownies split into oil without egg.
      - role: low-flour-batter
        title: brownie, blondie
        siblings: flour
        weightRatio: { to: $batterFlours, min: 1.2 }
        unless: { sentence: cream cheese, siblings: mix }
