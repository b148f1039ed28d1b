roleSets:
  soft-cheese:
    roles:
      - id: crumbled
        label: crumbling and slicing
        description: In this recipe it stays in pieces.
      - id: smooth
        label: spreads and fillings
        description: In this recipe it is spread or mixed until smooth.
    cues:
      - { role: crumbled, line: 'aged, hard, firm, grated, shaved, sliced, slices, rounds' }
      - { role: smooth, verb: 'beat, whip, whisk, blend, puree, process, mash, cream, pipe, smear' }
      - { role: crumbled, line: 'crumbled, crumbles', sentence: 'sprinkle, scatter, top, dot' }
      - { role: smooth, verb: spread }
      - { role: smooth, sentence: 'until smooth, until creamy' }
      - { role: crumbled, line: 'crumbled, crumbles' }
      - { role: crumbled, verb: 'crumble, sprinkle, scatter, break, cut, slice' }
      - { role: smooth, sentence: 'spread, together, log, shape, ball' }
      - { role: smooth, line: soft, unless: { line: 'piece, cut' } }
      - { role: smooth, line: 'softened, room temperature, spreadable' }

  mozzarella:
    roles:
      - id: dough
        label: cheese doughs
        description: In this recipe it is melted to hold a flourless dough together.
        flag: 'This dough is held together by stretchy dairy cheese, and {replacement} will not bind it. Use a dough recipe written without cheese.'
    cues:
      - role: dough
        siblings: almond flour, coconut flour, almond meal, ground almond
        sentence: microwave, melt
        later: dough

  processed-cheese:
    roles:
      - id: candy
        label: fudge and candy
        description: In this recipe it makes a sweet smooth and firm.
        flag: '{replacement} tastes savory and will not blend smoothly into a sweet. Use half its weight of vegan cream cheese instead, and add powdered sugar until the mixture is stiff.'
    cues:
      - {
          role: candy,
          title: 'fudge, candy, truffle, frosting',
          unless: { siblings: $savoryFoods },
        }
      - {
          role: candy,
          siblings: ['cocoa, vanilla', $sweeteners],
          unless: { siblings: $savoryFoods },
        }

  hard-cheese:
    roles:
      - id: seasoning
        label: stirring in and sprinkling
        description: In this recipe it seasons the dish.
      - id: texture
        label: crusts, shavings and cheese sauces
        description: In this recipe its texture matters as much as its taste.
    cues:
      - { role: texture, line: 'shaved, shavings, curls, piece, wedge, chunk' }
      - {
          role: texture,
          title: 'parmesan, parmigiano, parmigiana, parm, alfredo, carbonara, cheese',
        }
      - { role: texture, sentence: 'brown, browned, golden, broil, crust, melted' }
      - { role: seasoning }

  grilling-cheese:
    roles:
      - {
          id: fried,
          label: frying and grilling,
          description: In this recipe it is cooked in pieces.,
        }
      - { id: grated, label: grating, description: In this recipe it is grated. }
    cues:
      - { role: grated, line: 'grated, shredded' }
      - { role: fried }
