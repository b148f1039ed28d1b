phraseLists:
  stretchedDoughDishes: >-
    pasta, noodle, ravioli, tortellini, agnolotti, tagliatelle, fettuccine, pappardelle, lasagna,
    lasagne, orecchiette, cavatelli, pici, udon, dumpling, potsticker, pot sticker, gyoza, wonton,
    momo, pierogi, vareniki, pelmeni, manti, wrapper, samosa, strudel, phyllo, filo, tortilla, roti,
    chapati, paratha, puri, scallion pancake, puff pastry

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
      - id: stretched-dough
        label: pasta and wrapper dough
        description: In this recipe it makes a dough that is rolled or pulled very thin.
        flag: >-
          This dough relies on gluten. With {replacement} it will not turn stretchy, so add liquid
          by the spoonful until it is pliable, keep it covered, and roll it a little thicker between
          sheets of parchment.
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
      # Sourdough discard only flavors a batter that soda or baking powder raises.
      - role: batter
        siblings: ['starter, discard', 'baking powder, baking soda, bicarbonate']
        unless: { recipe: 'yeast, knead, doubled, proof, prove' }
      - role: yeast-dough
        siblings: yeast, starter, levain, poolish, biga
        unless: { siblings: nutritional yeast }
      # The yeast is listed under a heading of its own, such as "Sponge".
      - role: yeast-dough
        recipe: yeast, levain, poolish, biga, sourdough starter
        step: knead, dough hook, yeast, sponge, starter, levain, poolish, biga
        unless: { recipe: nutritional yeast }
      # Fresh pasta, dumpling wrappers, strudel and unleavened flatbreads.
      - role: stretched-dough
        title: $stretchedDoughDishes
        step: dough, knead, kneading, well in
        later: knead, kneading, roll, rolling, stretch
        grams: { min: 100 }
        unless: { siblings: $leaveners, title: 'apple dumpling, peach dumpling' }
      - {
          role: stretched-dough,
          later: 'pasta machine, pasta roller, pasta maker',
          grams: { min: 100 },
        }
      # These are stretched or rolled very thin even where the dough has a leavener.
      - role: stretched-dough
        title: pierogi, vareniki, pelmeni, potsticker, gyoza, momo, strudel, flour tortilla, cannoli
        step: dough
        grams: { min: 100 }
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
