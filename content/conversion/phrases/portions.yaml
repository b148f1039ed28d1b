# Words that count the original's pieces, where the replacement is not counted.
phraseGroups:
  - categories: [meat, seafood]
    scope: sentence
    rules:
      # "Fry the cutlets, 2 at a time."
      - keywords: at a time
        pattern: '\b(?:[2-6]|two|three|four)(?<={food}.*, [a-z\d]+)(?= at a time)'
        replacement: &uncounted ^(?:tofu|tempeh|seitan|jackfruit|cauliflower|oyster mushrooms)$
        rewrite: a few pieces
      # "Put a breast half on each plate."
      - keywords: half
        pattern: '(?<=\b(?:a|each|one|1) ){food} half\b(?! ?way)'
        replacement: *uncounted
        rewrite: portion of {replacement}
      - keywords: half, halves
        pattern: '{food} halves\b'
        replacement: *uncounted
        rewrite: '{replacement}'
      # "Lay 3 shrimp halves on the wrapper": the replacement is sliced, not halved.
      - keywords: half, halves
        pattern: '{food} halves\b'
        replacement: &sliced ^(?:hearts of palm|king oyster mushrooms)$
        rewrite: pieces of {replacement}
      - keywords: half
        pattern: '(?<=\b(?:a|each|one|1) ){food} half\b(?! ?way)'
        replacement: *sliced
        rewrite: piece of {replacement}
      # "Tuck the herbs among the thighs."
      - keywords: among, between
        pattern: '\b(among|between) (?:the )?{food}(?=[.;])'
        replacement: ^(?:tofu|tempeh|seitan|cauliflower)$
        rewrite: $1 the pieces of {replacement}
      # "Cut the breasts into 3 strips each."
      - keywords: piece each, strip each, slice each, medallion each
        pattern: '(?<={food}[a-z ]* into )\d(?: (?:or|to) \d)? ([a-z]+s) each(?=[,.;])'
        replacement: *uncounted
        rewrite: $1
      # "End each skewer with a cube of beef."
      - keywords: piece of, cube of, slice of, strip of, chunk of
        pattern: '(?<=\b(?:a|each|one|1) (?:piece|cube|slice|strip|chunk) of ){food}'
        replacement: ^portobellos$
        rewrite: portobello
      - keywords: piece of, cube of, slice of, strip of, chunk of
        pattern: '(?<=\b(?:a|each|one|1) (?:piece|cube|slice|strip|chunk) of ){food}'
        replacement: ^king oyster mushrooms$
        roles: [pieces, warmed]
        rewrite: king oyster mushroom
