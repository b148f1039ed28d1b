# A meat's name for what it is cut or shaped into, which would only repeat the replacement.
patternParts:
  cutResultOpening: '\b(?:slice|cut|halve|split|form|shape) .*{food}.* (?:into|to (?:make|form|get)) '
  afterCutting: '(?<={cutResultOpening}(?:(?!the |each |and )[^ ]+ ){0,3}[^ ]+)(?= and| \(|[,.;]|$)'

phraseGroups:
  - categories: [meat, seafood]
    scope: sentence
    rules:
      # "Shape the beef into 4 hamburgers."
      - keywords: hamburger
        pattern: '(?:{food}|\bhamburgers){afterCutting}'
        rewrite: patties
      # "Slice each breast in half to make 2 thin cutlets."
      - keywords: cutlet, fillet, lardon, escalope
        pattern: '(?:{food}|\b(?:cutlet|fillet|lardon|escalope)s){afterCutting}'
        rewrite: pieces
      # "Serve the turkey meatballs."
      - keywords: meatball, burger, patty, loaf, meatloaf
        pattern: '{food}(?= (?:meatball|burger|patt(?:y|ie)|(?:meat)?loaf)s?\b)'
        replacement: ^plant-based mince$
        rewrite: plant-based
