phraseLists:
  drinkTitles: >-
    cocktail, margarita, martini, sangria, punch, mojito, spritz, spritzer, mulled, toddy, daiquiri,
    negroni, manhattan, julep, colada, bloody mary, mimosa, bellini, shandy, michelada
  # Signs of a savory dish that `savoryFoods` lacks.
  savoryMains: >-
    steak, veal, duck, venison, rib, chop, tenderloin, bacon, fish, mussel, clam, scallop, lobster,
    cabbage, gravy

roleSets:
  alcohol:
    roles:
      - {
          id: savory,
          label: savory dishes,
          description: In this recipe it flavors something savory.,
        }
      - { id: sweet, label: desserts, description: In this recipe it flavors something sweet. }
      - { id: drink, label: drinks, description: In this recipe it is part of a drink. }
      - { id: batter, label: batters, description: In this recipe its bubbles lighten a batter. }
      - id: acid
        label: fondue and butter sauces
        description: In this recipe its acidity keeps a sauce smooth.
      - id: in-can
        label: roasting on the can
        description: In this recipe it stays in its can.
      - id: preservative
        label: infusions and preserves
        description: In this recipe it keeps something from spoiling.
        flag: 'The alcohol is what makes this keep, and {replacement} will not. Skip any aging, refrigerate it and use it within a few days.'
    cues:
      # A spirit that steeps for weeks, or a cake that is fed with one.
      - role: preservative
        grams: { min: 200 }
        recipe: week, dark place
        unless: { line: 'wine, beer, ale, stout, cider, port' }
      - role: preservative
        title: fruitcake, fruit cake, christmas cake, christmas pudding, plum pudding, mincemeat
        recipe: week, fortnight, month, feed, feeding, mature
      - { role: in-can, line: 'beer, lager, ale', title: 'beer can, beer butt' }
      - role: drink
        step: shaker, glass, flute, ice cube, over ice, with ice, pitcher, cocktail, mug, punch bowl
        unless: { recipe: 'bake, oven, skillet, garlic, grill, marinate, whipping cream' }
      # "Shake all the ingredients" names none of them.
      - role: drink
        recipe: >-
          shaker, cocktail glass, mixing glass, martini glass, highball, rocks glass, fashioned
          glass, collins glass, coupe, over ice, with ice, ice cube, cracked ice, crushed ice, punch bowl
        unless:
          {
            recipe: 'bake, oven, skillet, garlic, onion, shallot, grill, marinate, whipping cream, yolk, gelatin, flour',
          }
      - { role: batter, line: 'beer, lager, ale, vodka', sentence: batter, recipe: 'fry, fryer' }
      - {
          role: batter,
          line: 'beer, lager, ale',
          title: 'batter, battered, tempura, fritter, bread, hush puppy',
        }
      - { role: batter, line: 'beer, lager, ale', sentence: flour, recipe: batter }
      - role: acid
        line: wine, vermouth
        title: fondue, beurre blanc, bearnaise
        unless: { recipe: chocolate }
      - { role: savory, siblings: $savoryFoods }
      - { role: sweet, title: $sweetDishes }
      - { role: drink, title: $drinkTitles, unless: { title: pie } }
      - { role: savory, title: $savoryMains }
      - { role: sweet, siblings: $sweetFoods }
      - { role: savory, recipe: $savoryFoods }
      - { role: sweet, recipe: $sweeteners }
      - { role: sweet, recipe: 'peach, pear, melon, berry, fig, cherry, plum, fruit' }
