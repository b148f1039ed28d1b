roleSets:
  seafood:
    roles:
      - { id: pieces, label: bite-size pieces, description: In this recipe it is cooked in pieces. }
      - {
          id: whole-cut,
          label: fillets,
          description: In this recipe it is cooked in whole portions.,
        }
      - {
          id: flaked,
          label: salads and patties,
          description: In this recipe it is flaked into a mixture.,
        }
      - id: raw
        label: raw dishes
        description: In this recipe it is served raw or cured.
        noSubstituteReason: The guide has no swap for raw or cured seafood. Leave it out or use your own idea.
      - id: whole-fish
        label: whole fish
        description: In this recipe it is cooked whole.
        noSubstituteReason: Nothing cooks like a whole fish, so the method would have to change. Use your own idea or choose another recipe.
    cues:
      - { role: flaked, line: 'can, canned, tin, tinned, flaked, lump, drained' }
      - { role: raw, line: 'sushi grade, sashimi' }
      - {
          role: raw,
          title: 'ceviche, sashimi, poke, tartare, crudo, gravlax, carpaccio',
          unless: { line: cooked, title: tartare sauce },
        }
      - {
          role: whole-fish,
          line: 'whole, gutted, scaled',
          unless: { line: 'fillet, side, shrimp, prawn' },
        }
      - { role: whole-fish, sentence: cavity }
      - { role: flaked, title: 'cake, fishcake, patty, burger, dip, pate, croquette' }
      - { role: pieces, line: $pieceWords }
      - { role: pieces, sentence: 'cube, chunk, bite size, bite sized, strip' }
      - { role: whole-cut, line: 'fillet, filet, steak, portion' }
