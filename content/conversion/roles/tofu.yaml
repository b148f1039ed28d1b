roleSets:
  tofu:
    roles:
      - id: blended
        label: fillings and dressings
        description: In this recipe it is blended or mashed.
      - { id: pieces, label: bite-size pieces, description: In this recipe it is cooked in pieces. }
    cues:
      - { role: blended, sentence: 'blender, food processor, puree, mash, until smooth' }
      - { role: blended, line: 'mashed, pureed, blended' }
      - { role: pieces, line: $pieceWords }
      - { role: pieces, sentence: 'cut, slice, dice, cube, fry, brown, grill, marinate' }
