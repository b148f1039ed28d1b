phraseLists:
  bivalves: mussel, clam, oyster, littleneck, quahog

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
      - id: precooked
        label: cold and quickly warmed dishes
        description: In this recipe it is already cooked when it goes in.
      - id: warmed
        label: brief simmering
        description: In this recipe it goes in near the end and cooks briefly.
      - id: steamed-open
        label: steamed shellfish
        description: In this recipe it is steamed until the shells open.
      - id: paste
        label: fish balls and mousses
        description: In this recipe it is ground raw, and binds the mixture.
        flag: 'Raw seafood holds this mixture together, and {replacement} will not. Work in cornstarch until it holds, and cook one piece as a test.'
      - id: on-shell
        label: serving in the shell
        description: In this recipe it is served in its shell.
        noSubstituteReason: This dish is built on the shells, so the method would have to change. Use your own idea or choose another recipe.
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
      - role: raw
        line: sushi, sashimi
        unless: { step: 'sear, grill, skillet, broil' }
      - role: on-shell
        line: $bivalves
        title: half shell, casino, rockefeller, oreganata, stuffed clam, stuffed mussel, baked clam
      - { role: on-shell, line: half shell }
      - { role: steamed-open, line: 'mussel, clam, cockle, littleneck, steamers' }
      - {
          role: raw,
          title: 'ceviche, seviche, aguachile, tiradito, sashimi, poke, tartare, crudo, gravlax, gravadlax, cured salmon, carpaccio',
          unless: { line: cooked, title: tartare sauce },
        }
      - {
          role: whole-fish,
          line: 'whole, gutted, scaled, head and tail, gills',
          unless: { line: 'fillet, side, shrimp, prawn' },
        }
      - {
          role: whole-fish,
          sentence: 'cavity, inside and out',
          unless: { line: 'squid, calamari, crab, crabmeat, shrimp' },
        }
      - {
          role: precooked,
          line: 'cooked, precooked, leftover, salad shrimp, bay shrimp, cocktail shrimp',
        }
      - {
          role: paste,
          verb: 'puree, grind',
          unless:
            {
              title: 'soup, bisque, sauce, dip, spread, puree',
              verb: 'saute, sear, grill, broil, roast',
            },
        }
      - role: paste
        title: cake, fishcake, patty, burger, ball, toast, mousse, quenelle, gefilte, terrine
        sentence: processor, pulse, puree, grind, grinder
        unless: { sentence: 'flake, flaked, poach', line: 'crab, crabmeat' }
      # Fillets are cooked before they are flaked into a mixture.
      - { role: pieces, title: 'cake, fishcake, patty, croquette', line: 'fillet, filet, fresh' }
      - { role: flaked, title: 'cake, fishcake, patty, burger, dip, pate, croquette' }
      # "Stir in the shrimp and simmer for 2 minutes."
      - role: warmed
        line: shrimp, prawn, scallop, crawfish, crayfish, seafood, $pieceWords
        sentence: $warmingWords, simmer, poach, boiling, turn off, off the heat
        unless: { sentence: '$dryHeatWords, marinate, marinade, return, in batches' }
      - { role: pieces, line: $pieceWords }
      - { role: pieces, sentence: 'cube, chunk, bite size, bite sized, strip' }
      - { role: whole-cut, line: 'fillet, filet, steak, portion, side, loin' }

roleNotes:
  - { roles: [whole-cut], replacement: ^king oyster mushrooms$, note: halved lengthwise }
