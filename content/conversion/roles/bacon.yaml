roleSets:
  bacon:
    roles:
      - { id: wrap, label: wrapping, description: In this recipe it is wrapped around other food. }
      - { id: precooked, label: toppings, description: In this recipe it is added already cooked. }
      - { id: fried, label: frying, description: In this recipe it is cooked until browned. }
      - id: bulk
        label: large batches
        description: In this recipe a large weight of it is cooked down.
        flag: Bacon shrinks far more than {replacement}, so this amount may be too much. Start with half of it.
    cues:
      - { role: wrap, sentence: 'wrap, wrapped, drape, toothpick, skewer, thread, weave, roll' }
      - { role: precooked, line: 'cooked, precooked, crumbled, fried, crisp, crispy' }
      - { role: bulk, line: 'pound, lb, kg', grams: { min: 600 } }
      - { role: fried, sentence: 'cook, fry, saute, brown, bake, crisp, skillet, pan, pot' }
