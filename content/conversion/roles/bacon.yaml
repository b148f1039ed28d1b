roleSets:
  bacon:
    roles:
      - { id: wrap, label: wrapping, description: In this recipe it is wrapped around other food. }
      - { id: precooked, label: toppings, description: In this recipe it is added already cooked. }
      - { id: fried, label: frying, description: In this recipe it is cooked until browned. }
    cues:
      - { role: wrap, sentence: 'wrap, wrapped, drape, toothpick, skewer, thread, weave, roll' }
      - { role: precooked, line: 'cooked, precooked, crumbled, fried, crisp, crispy' }
      - { role: fried, sentence: 'cook, fry, saute, brown, bake, crisp, skillet, pan, pot' }
