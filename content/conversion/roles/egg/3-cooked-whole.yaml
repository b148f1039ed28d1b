roleSets:
  egg:
    cues:
      # Eggs cooked whole.
      - role: cooked-whole
        sentence: hard cooked egg
        unless: { line: 'yolk, white, beaten', siblings: 'hard cooked, hard boiled' }
      - role: cooked-whole
        title: >-
          deviled egg, devilled egg, egg salad, scotch egg, benedict, shakshuka, poached egg, fried
          egg, boiled egg, baked egg, pickled egg, huevos, egg curry, ramen egg, sunny side, stuffed
          egg, coddled, shirred, en cocotte, egg in a, eggs florentine
        unless:
          { line: 'yolk, white, beaten', title: 'quiche, casserole, strata, frittata, stir fried' }
      - role: cooked-whole
        isExplicit: true
        sentence: >-
          poach, poached, hard boil, soft boil, hard boiled, soft boiled, hard cook, boil the egg, boil
          egg, boiled egg, peel the egg, peel egg, fried egg, fry the egg, fry an egg, fry egg, sunny
          side, over easy, runny, white are set, white is set, white are just set, white have set,
          white are cooked, ice bath, lower the egg, lower egg, halve the egg, slice the egg, chop the
          egg, egg half, stand in hot water, white are completely set, white are firm,
          to your desired doneness, to desired doneness, do not crack, in their shell, in the shell, water to cover
        unless:
          line: 'yolk, white, beaten'
          sentence: 'whisk, beat, beaten, flour, sugar, no longer runny, stirring'
      - role: cooked-whole
        verb: boil, hard boil, soft boil, poach, peel, halve, quarter, slice, chop, dice, grate, fry
        unless: { line: 'yolk, white, beaten', verb: 'whisk, beat, scramble' }
      - role: cooked-whole
        sentence: crack, break
        step: onto, into each, in each, each well, the well, hollow, hole, indentation, on top, muffin, spacing, apart, egg over, into broth
        unless: { step: 'whisk, beat, mix, blend, flour, scramble' }
      - role: cooked-whole
        sentence: cold water, boiling water, simmering water, peel, peeled
        step: boil, boiling, simmer, peel, peeled
        unless: { line: 'yolk, white, beaten', step: 'whisk, beat, flour, sugar, dough' }
      - role: cooked-whole
        step: yolk is set, yolk are set, yolk is just set, yolk are just set, yolk is still, yolk are still, break the yolk, yolk intact, runny yolk
        unless: { line: 'yolk, white, beaten, separated', step: 'whisk, beat, scramble, separate' }
