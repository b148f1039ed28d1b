patternParts:
  takeOut: '\b(?:remove|discard|fish out|take out)(?: and discard)?'
  cheeseRind: '{food}|(?<!(?:lemon|lime|orange|bacon|pork|ham) )\brinds?\b'

preparations:
  - { pattern: '\b{manner}(?:grated|shredded)\b', replacement: halloumi }

phraseGroups:
  - categories: [dairy-eggs]
    scope: step
    rules:
      - keywords: tuile, frico, crisps, lacy
        pattern: '\b(?:tuiles?|frico|lacy)\b|{food} crisps\b'
        replacement: '{cheeseLike}'
        flag: &crispsFlag '{replacement} will not bake into crisps. Sprinkle it on instead.'
      # "Spoon mounds of the cheese onto a baking sheet".
      - keywords: mound, pile, heap, circle
        pattern: '(?:\b(?:mounds|piles|heaps|circles) of {the}(?:[a-z]+ )?{food}|{food} (?:in|into) (?:\S+ ){0,3}(?:mounds|piles|heaps|circles))(?!{food}| mixture)[^.]*\b(?:sheet|tray|parchment|liner|skillet)'
        replacement: vegan (?:parmesan|cheddar|cheese)$
        flag: *crispsFlag

  - genericTerms: [cheese]
    scope: sentence
    rules:
      # Only a vegan brie has a rind.
      - keywords: rind
        pattern: '(?:cut|trim|remove|discard|slice|pare)(?: off| away| and discard)? (?:the |any )?rinds? (?:off|from|of)(?: of)? {the}{food}'
        replacement: '^vegan (?!brie)'
        remove: clause
      - keywords: rind
        pattern: '(?<!lemon |orange |lime )\brinds?\b'
        replacement: '^vegan (?!brie)'
        flag: '{replacement} has no rind. Skip that part.'

  # What replaces a rind dissolves, so there is nothing to take out.
  - genericTerms: [rind, cheese]
    scope: after-first-use
    rules:
      # "Discard the bay leaf and the rind" keeps the bay leaf.
      - keywords: rind
        pattern: '(?<={takeOut} [^,;]*) and {the}{cheeseRind}|(?<={takeOut} {the}){cheeseRind} and (?:the )?(?=bay|thyme|rosemary|herb|parsley)|(?<={takeOut} [^;]*), {the}{cheeseRind}(?=,? and)'
        replacement: &dissolving yeast$|miso$
        rewrite: ''
      - keywords: rind
        pattern: '{takeOut} {the}{cheeseRind}(?: from (?:the )?[a-z]+)?(?: and discard(?: it)?)?'
        replacement: *dissolving
        remove: clause
      - keywords: rind
        pattern: '(?<={takeOut} (?!from)[^.;]*){cheeseRind}'
        replacement: *dissolving
        flag: '{replacement} dissolves, so there is nothing to take out.'
      - keywords: chunk of, piece of, wedge of, hunk of
        pattern: '\b(?:an? )?(?:chunk|piece|wedge|hunk) of {food}'
        replacement: *dissolving
        rewrite: '{replacement}'
