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
      - role: smooth
        verb: spread, beat, whip, whisk, blend, puree, process, mash, cream, pipe, smear
        unless: { sentence: 'sprinkle, scatter' }
      - {
          role: smooth,
          sentence: 'until smooth, until creamy',
          unless: { sentence: 'sprinkle, scatter' },
        }
      - { role: crumbled, line: 'crumbled, crumbles, sliced, rounds' }
      - {
          role: smooth,
          line: 'softened, room temperature, spreadable',
          unless: { sentence: crumble },
        }
