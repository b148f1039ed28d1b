phraseLists:
  dryHeatWords: >-
    fry, fried, frying, saute, sear, seared, browned, brown the, until brown, golden, until crisp, crispy,
    grill, grilled, broil, bake, baking, roast, oven, dredge, skewer, per side,
    each side, all side, both side
  warmingWords: >-
    stir in, fold in, mix in, drop in, heated through, heat through, warmed through, warm through,
    until hot

roleSets:
  tofu:
    roles:
      - id: blended
        label: fillings and dressings
        description: In this recipe it is blended or mashed.
      - { id: pieces, label: bite-size pieces, description: In this recipe it is cooked in pieces. }
      - id: warmed
        label: quickly warmed dishes
        description: In this recipe it is only warmed or simmered.
      - id: cut-and-warmed
        label: cutting up and warming
        description: In this recipe it is cut up, then only warmed or simmered.
    cues:
      - { role: blended, sentence: 'blender, food processor, puree, mash, until smooth' }
      - { role: blended, line: 'mashed, pureed, blended' }
      - { role: pieces, sentence: '$dryHeatWords, grate, grater, shred' }
      - { role: warmed, sentence: $warmingWords, unless: { sentence: cut } }
      # "Add the tofu. Cook until golden."
      - role: pieces
        sentence: add, place, lay, arrange, spread, put
        step: golden, per side, each side, all side, both side, bake, roast, grill, broil
        unless: { sentence: 'simmer, broth' }
      - role: pieces
        sentence: marinate, marinade, cornstarch, cornflour, flour, batter, crumb
        later: $dryHeatWords
      # An inserted step would fry the mushrooms before the recipe cuts them.
      - { role: cut-and-warmed, sentence: 'cut, chop, slice the, dice the, cube the, crumble' }
      - { role: warmed, line: 'tofu, tempeh, seitan' }

roleNotes:
  # The options whose step browns the mushrooms end in a cut, so these patterns leave them out.
  - { roles: [warmed], replacement: '(?:mushrooms|rounds)$', note: browned in oil beforehand }
  - { roles: [warmed], replacement: '^(?:cauliflower|eggplant)', note: roasted beforehand }
  - { roles: [warmed], replacement: firm tofu$, note: pressed }
  - { roles: [precooked], replacement: 'oyster mushrooms', note: cooked in oil until browned }
  - { roles: [cut-and-warmed], replacement: mushrooms$, note: browned in oil once cut }
