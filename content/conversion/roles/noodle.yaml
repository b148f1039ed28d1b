roleSets:
  noodle:
    roles:
      - id: boiled
        label: boiled noodles
        description: In this recipe they are cooked until soft.
      - id: stir-fried
        label: stir-fries
        description: In this recipe they go straight into the pan.
      - id: crunchy
        label: a crunchy topping
        description: In this recipe they are eaten dry, for their crunch.
        noSubstituteReason: >-
          These noodles are eaten crunchy, and dry rice noodles are too hard for that. Try broken
          gluten-free pretzel sticks or toasted seeds.
    cues:
      - { role: boiled, line: 'cooked, fresh' }
      - { role: boiled, step: 'boil, boiling, simmer, soak, broth, stock, package, packet' }
      - { role: crunchy, line: 'crushed, crispy, crunchy, crisp, fried, can, canned' }
      - { role: crunchy, title: 'salad, slaw, coleslaw', unless: { step: drain } }
      - { role: crunchy, recipe: 'chocolate, butterscotch, marshmallow' }
      - { role: crunchy, verb: 'sprinkle, garnish, crush' }
      - { role: stir-fried, step: 'wok, skillet, frying pan, stir fry', unless: { step: drain } }

roleNotes:
  - { roles: [stir-fried], replacement: ^rice .*noodles, note: soaked in hot water until pliable }
