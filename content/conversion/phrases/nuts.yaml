phraseGroups:
  - categories: [nuts-beans]
    scope: step
    rules:
      # "Rub the warm nuts in a towel to remove their skins."
      - keywords: skin, husk
        pattern: '^(?:[a-z]+ly )?(?:rub|wrap)\b.*\b(?:skins?|husks?)\b'
        unless: chop|grind|pepper|beet|tomato|potato|chicken|turkey|duck|fish|salmon|peach|chil[ei]|squash|garlic
        replacement: seeds$
        remove: sentence
      - keywords: skin, husk
        pattern: '\b(?:rub|remov|discard|slip|loosen|peel)[a-z]*\b[^.]*\b(?:skins|husks)\b|\b(?:skins|husks) (?:[a-z]+ ){0,2}(?:crack|split|blister|loose|flake|come off)'
        unless: pepper|beet|tomato|potato|chicken|turkey|duck|fish|salmon|peach|chil[ei]|squash|garlic
        replacement: seeds$
        note: &noSkinsNote 'The {replacement} have no skins to remove, so skip that part.'
      # The steaming that loosens the skins.
      - keywords: steam
        pattern: '^wrap (?:the )?{food} in [^,;]*\bsteam\b[^,;]*$'
        replacement: seeds$
        remove: sentence
      - keywords: blanch, peel, shell
        pattern: '\b{clauseStart}(?:blanch|peel|shell) (?:the )?{food}|{food}.*\bdrain and peel\b'
        replacement: seeds$
        note: *noSkinsNote

  - categories: [nuts-beans]
    scope: sentence
    rules:
      # "Press a pecan half into each cookie"
      - keywords: each, top, center, centre, press, garnish
        pattern: '\b(?:an?|one|(?<![\d/-])1) (?:whole |single |blanched |toasted )*{food}(?: half)?(?= (?:in|into|on|onto|atop|inside|and)\b|[,.;])'
        replacement: seeds$
        rewrite: a few {replacement}
      # "Toast the almonds until golden, 10 to 15 minutes"
      - keywords: toast, roast
        pattern: '\b(?:toast|roast)(?: the)? {food}(?!{food}| and| with)[^.]*\b[1-4]\d minutes'
        replacement: seeds$
        note: 'Seeds brown faster than nuts, so check them after 5 minutes.'
      - keywords: score, slit, x, cross, peel, shell
        pattern: '\b(?:score|slit|an X|a cross)\b[^.]*{food}|{food}[^.]*\b(?:score|slit|an X|a cross|shells?)\b|\b(?:peel|shell){object}'
        replacement: sweet potato
        flag: 'This step prepares chestnuts. Skip it for the {replacement}.'
