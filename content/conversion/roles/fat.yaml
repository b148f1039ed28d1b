phraseLists:
  batterWords: batter, dough, crust, crumb, baking powder, baking soda, vanilla

roleSets:
  fat:
    roles:
      - {
          id: creamed,
          label: creaming,
          description: In this recipe it is beaten until soft and light.,
        }
      - {
          id: pastry,
          label: pastry,
          description: In this recipe it stays cold to make the dough flaky.,
        }
      - {
          id: batter,
          label: batters and doughs,
          description: In this recipe it enriches a batter or dough.,
        }
      - {
          id: cooking-fat,
          label: frying and sauces,
          description: In this recipe it is the cooking fat.,
        }
      - {
          id: spread,
          label: spreading,
          description: In this recipe it is spread on or served with the food.,
        }
      - id: hard-candy
        label: toffee
        description: In this recipe it is boiled with sugar until brittle.
        flag: '{replacement} splits out of hot toffee more easily than dairy butter. Use a firm block, never a tub spread, keep the heat at medium, and cook it to 300°F (150°C). If it turns oily, carefully stir in 2 tbsp of hot water.'
    cues:
      - {
          role: spread,
          line: 'for spreading, for serving, to serve, to spread',
          unless: { line: plus },
        }
      - {
          role: cooking-fat,
          line: 'for frying, for greasing, for the pan, for cooking, to grease',
          unless: { line: plus },
        }
      - role: hard-candy
        title: toffee, buttercrunch, butter crunch, roca
        step: [sugar, 'saucepan, boil, thermometer']
        grams: { min: 100 }
        unless:
          { siblings: 'flour, cream, condensed milk, egg, cracker, saltine, matzo', title: sauce }
      - { role: creamed, group: 'frosting, buttercream', unless: { line: melted } }
      - { role: batter, line: melted, recipe: $batterWords }
      - role: pastry
        sentence: cut in, rub, rub in, pastry cutter, pastry blender, pea sized, size of pea, coarse crumb, coarse meal, resemble, fingertip, laminate
        siblings: flour
      - role: creamed
        sentence: cream together, cream the, cream butter, creamed, fluffy, beat, paddle, mixer
        siblings: $sweeteners
        unless: { sentence: 'melt, melted' }
      - {
          role: pastry,
          line: 'cold, chilled, frozen',
          siblings: flour,
          recipe: 'dough, crumble, topping, pastry',
        }
      - { role: spread, sentence: 'spread, mash, smear', unless: { sentence: 'melt, melted' } }
      - { role: creamed, line: 'softened, soft, room temperature', siblings: $sweeteners }
      - { role: spread, line: 'softened, soft, room temperature' }
      - {
          role: creamed,
          title: 'caramel, toffee, fudge, butterscotch, brittle, curd, truffle, no bake',
        }
      - { role: cooking-fat, siblings: $savoryFoods }
      - { role: batter, recipe: $batterWords }
      - { role: batter, title: $sweetDishes }
      - { role: cooking-fat, sentence: 'skillet, pan, saucepan, pot, fry, saute, heat, melt' }
