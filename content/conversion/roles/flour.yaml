roleSets:
  flour:
    roles:
      - {
          id: batter,
          label: cakes and cookies,
          description: In this recipe it gives a batter or soft dough its body.,
        }
      - {
          id: yeast-dough,
          label: bread dough,
          description: In this recipe it makes a stretchy dough.,
        }
      - {
          id: pastry,
          label: pastry,
          description: In this recipe it makes a dough that is rolled out.,
        }
      - {
          id: thickener,
          label: thickening,
          description: In this recipe it thickens a sauce or filling.,
        }
      - {
          id: dusting,
          isAuxiliary: true,
          label: dusting,
          description: In this recipe it keeps things from sticking.,
        }
      - { id: coating, label: coating, description: In this recipe it coats food before cooking. }
    cues:
      - role: dusting
        line: dusting, to dust, for rolling, work surface, for the pan, for sprinkling
        unless: { line: 'plus, more, extra, additional, and' }
      - { role: coating, line: 'dredging, coating, to coat, breading' }
      - { role: thickener, line: 'thicken, thickening' }
      - { role: coating, group: $coatingGroups }
      - { role: thickener, group: 'sauce, gravy, roux, bechamel, soup, stew' }
      - role: yeast-dough
        siblings: yeast, starter, levain, poolish, biga
        unless: { siblings: nutritional yeast }
      - { role: coating, sentence: $dipWords, unless: { recipe: dough } }
      - { role: batter, siblings: $leaveners }
      - { role: pastry, group: 'crust, pastry' }
      - {
          role: pastry,
          recipe: 'rolling pin, roll out, roll the dough, ice water, knead',
          step: 'dough, pastry, crumb, pulse',
        }
      - { role: batter, title: $sweetDishes, unless: { group: filling } }
      - role: thickener
        step: roux, thicken, thickened, gravy, stock, broth, simmer, saucepan, onion, slurry
        unless: { sentence: 'toss, coat the, dust, dough, batter', step: 'dough, batter' }
      - {
          role: coating,
          sentence: 'coat, coated, dust, toss',
          siblings: $savoryFoods,
          unless: { step: 'dough, batter' },
        }
      - { role: batter, recipe: 'batter, dough, bake' }
