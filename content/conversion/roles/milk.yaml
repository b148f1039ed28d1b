phraseLists:
  # Sweets whose body is milk that is boiled down or dried.
  milkSweets: >-
    dulce de leche, cajeta, khoya, khoa, mawa, rabri, basundi, burfi, barfi, peda, kalakand, gulab
    jamun, rasmalai, rasgulla, sandesh
  unsetDesserts: ice cream, popsicle, shake, smoothie
  curdWords: curds, whey, rennet
  straining: cheesecloth, muslin, colander, whey, rennet

roleSets:
  milk:
    roles:
      - {
          id: sweet,
          label: sweet dishes,
          description: In this recipe it goes into something sweet.,
        }
      - {
          id: savory,
          label: savory dishes,
          description: In this recipe it goes into something savory.,
        }
      - &instantPuddingRole
        id: instant-pudding
        label: instant pudding
        description: In this recipe it sets an instant pudding mix.
        flag: 'Instant pudding stays runny with {replacement}. Use only about two thirds of it, very cold.'
      - id: curdled
        label: cheese making
        description: In this recipe it is curdled into cheese.
        flag: 'This recipe makes cheese from dairy, and {replacement} will not curdle the same way. Buy a vegan cheese instead.'
      - id: cultured
        label: yogurt making
        description: In this recipe it is cultured until it thickens.
        flag: '{replacement} may stay thin when it is cultured. Use a dairy-free starter, and expect to strain or thicken it.'
      - &milkSolidsRole
        id: milk-solids
        label: milk sweets
        description: In this recipe its solids are the body of the sweet.
        flag: 'This sweet is made of milk solids, and {replacement} will not thicken or brown the same way. Use a recipe written for it.'
    cues:
      # Pudding mix that is baked in a cake batter does not have to set.
      - role: sweet
        step: [cake mix, pudding, batter]
        later: bake
        unless: { step: 'hole, cool, cooled, refrigerate, chill' }
      - &instantPuddingCue
        role: instant-pudding
        siblings: [instant, pudding]
        step: pudding
        unless: { sentence: 'cake mix, flour, baking powder, boil', title: $unsetDesserts }
      - role: instant-pudding
        sentence: pudding mix
        unless:
          {
            step: 'cake mix, flour, baking powder, boil, saucepan, microwave',
            title: $unsetDesserts,
          }
      - role: curdled
        recipe: [$curdWords, $straining, 'curdle, separate, rennet']
        unless: { siblings: 'flour, egg, yolk, gelatin, protein' }
      - role: cultured
        title: yogurt, yoghurt, kefir, dahi
        recipe: incubate, culture, starter, yogurt maker, ferment, undisturbed
        unless: { siblings: flour }
      - {
          role: milk-solids,
          title: $milkSweets,
          grams: { min: 700 },
          unless: { siblings: 'egg, yolk, dulce de leche, cajeta' },
        }
      - { role: savory, siblings: $savoryFoods }
      - { role: sweet, title: $sweetDishes }
      - { role: sweet, siblings: $sweetFoods }
      - { role: savory, recipe: $savoryFoods }
      - { role: sweet, recipe: $sweeteners }
      - { role: savory, recipe: $seasonings }

  buttermilk:
    roles: [*instantPuddingRole]
    cues: [*instantPuddingCue]

  milk-powder:
    roles: [*milkSolidsRole]
    cues:
      - { role: milk-solids, title: $milkSweets }

  condensed-milk:
    roles:
      - id: acid-set
        label: fillings set by citrus
        description: In this recipe citrus juice thickens it.
        flag: 'Citrus juice thickens dairy condensed milk, but not {replacement}. Freeze the filling, or simmer it with 2 tbsp of cornstarch per can first.'
      - id: caramelized
        label: dulce de leche
        description: In this recipe it is cooked on its own until it browns.
        flag: '{replacement} stays pale and thin when it is cooked this way. Simmer it in an open pan with a little brown sugar until thick.'
    cues:
      - {
          role: caramelized,
          recipe: 'unopened, remove the label, remove label, submerge the can, cover the can',
        }
      - role: caramelized
        title: dulce de leche, banoffee, banoffi, toffee pie, caramel pie
        step: hour, water bath, double boiler, pressure
        unless: { sentence: 'butter, sugar, egg, cream' }
      - role: acid-set
        sentence: lime juice, lemon juice, lemonade, limeade, key lime
        title: pie, tart, tartlet, cheesecake, bar, square, slice, mousse, icebox
        unless: { title: 'frozen, ice cream', siblings: 'gelatin, gelatine, cornstarch' }
