roleSets:
  egg:
    cues:
      # Whipped whites.
      - role: meringue
        line: white
        step: peak, stiff
        recipe: meringue shell, meringue crust
        weightRatio: &enoughSugar { to: sugar, max: 0.85 }
        unless: { line: yolk }
      - role: meringue-topping
        line: white
        title: pie, tart, tartlet, pudding, alaska, dessert, bar, square, flan
        step: $foamWords
        later: ['meringue, spread', 'brown, browned, golden, $ovenWords, torch, broil, grill']
        unless: { line: yolk }
      # "Spoon the whipped whites over the pudding."
      - role: meringue-topping
        line: white
        title: pie, tart, tartlet, pudding
        step: ['peak, stiff', sugar, 'over, on top, cover, pile']
        later: $ovenWords
        unless: { line: yolk, step: fold }
      # "Spread the meringue over the filling, sealing the edges."
      - role: meringue-topping
        line: white
        step: peak, stiff
        later: ['over pie, over the pie, over filling, over the filling, sealing', $ovenWords]
        recipe: meringue
        unless: { line: yolk, later: 'crisp, parchment' }
      - role: meringue
        line: white
        title: &meringueTitles meringue, pavlova, macaron, french macaroon, dacquoise, vacherin, kiss, eton mess
        later: $ovenWords
        weightRatio: *enoughSugar
        unless: &otherBakes
          line: yolk
          title: 'buttercream, frosting, icing, cupcake, pie, tart, bar, coconut macaron'
          siblings: $leaveners
      - role: low-sugar-meringue
        line: white
        title: *meringueTitles
        later: $ovenWords
        unless: *otherBakes
      # Sweetened whites baked as a cookie, a shell or a filling.
      - role: meringue
        line: white
        step: ['peak, stiff', sugar]
        later: bake
        weightRatio: *enoughSugar
        unless:
          line: yolk
          title: $cakeTitles, $chilledDesserts, macaroon, pudding, cheesecake, chess pie, tart
          later: batter, icing, frosting, roll out
      # Whites baked with no flour, leavener or coconut to hold them.
      - role: meringue
        line: white
        step: peak, stiff
        later: bake
        weightRatio: *enoughSugar
        unless: &supportedFoams
          line: yolk
          siblings: $batterFlours, $leaveners, coconut
          group: $icingGroups
          later: icing, frosting, to coat, coated
      - role: low-sugar-meringue
        line: white
        step: peak, stiff
        later: bake
        siblings: $sweeteners, stevia, splenda
        unless: *supportedFoams
      - { role: baked-foam, line: white, step: 'peak, stiff', later: bake, unless: *supportedFoams }
      - { role: whipped, group: meringue, unless: { line: yolk } }
      - role: whipped
        line: white
        verb: whip, whisk, beat
        later: fold
        unless: { line: yolk, title: 'frittata, omelet, omelette' }
      - { role: whipped, line: white, step: $foamWords, unless: { line: yolk } }
      - role: whipped
        isExplicit: true
        sentence: peak, until stiff, stiffly
        unless: { line: yolk }
      - role: whipped
        sentence: meringue
        unless: { line: yolk, sentence: 'save, reserve, keep' }
      - { role: whipped, line: white, title: $foamDishes, unless: { line: yolk } }
      - role: whipped
        title: meringue, pavlova, macaron, royal icing
        unless: { line: yolk, siblings: egg white, title: 'pie, tart, tartlet, cake, cupcake' }
      - role: whipped
        sentence: tripled, triple in volume, doubled in volume, ribbon stage
        unless: { line: yolk, siblings: $leaveners }
