roleSets:
  # Matching ignores plurals, so only the recipe tells "caramels" from "caramel".
  caramel:
    roles:
      - { id: sauce, label: pouring, description: In this recipe it is poured or spread. }
      - { id: candy, label: candies, description: In this recipe it is a chewy candy. }
    cues:
      - { role: sauce, line: 'sauce, topping, syrup, jar, can, tin, drizzle, drizzling' }
      - { role: candy, line: 'unwrapped, wrapped, wrapper, package, bag, piece, chopped, halved' }
      - { role: candy, sentence: 'melt, melted, unwrap, unwrapped, microwave, double boiler' }

  marshmallow:
    roles:
      - id: gelling
        label: chilled fillings
        description: In this recipe its gelatin sets a chilled filling.
        flag: 'The gelatin in marshmallows sets this filling, and {replacement} have none. Freeze the dessert, or serve it in glasses.'
    cues:
      - role: gelling
        sentence: 'milk, coffee, juice, half and half'
        step: melt, melted, dissolved
        later: [fold, 'whipped, whip']
