verbSets:
  melting:
    verbs: melt
    flag: '{replacement} will not melt the same way. Stir it in or warm it through instead.'
  grating:
    verbs: grate, shave
    flag: '{replacement} cannot be grated. Sprinkle or crumble it instead.'

phraseGroups:
  - categories: [dairy-eggs]
    scope: step
    rules:
      - keywords: rennet, whey, curds
        pattern: '\b(?:rennet|the whey|curds (?:separate|form))\b'
        replacement: (?:milk|cream)$
        flag: 'This step makes cheese from dairy, and {replacement} will not curdle the same way.'
      - keywords: tuile, frico, crisp
        pattern: '\b(?:tuiles?|frico)\b|{food} crisps\b'
        replacement: '{cheeseLike}'
        flag: '{replacement} will not bake into crisps. Sprinkle it on instead.'
      - keywords: posset
        pattern: '\bposset'
        replacement: (?:milk|cream)$
        flag: 'A posset sets because acid curdles dairy cream. Simmer the {replacement} with 1 tbsp of cornstarch per cup.'
      - keywords: instant pudding, pudding mix
        pattern: '\b(?:instant pudding|pudding mix)'
        replacement: milk$|half-and-half
        flag: 'Instant pudding stays runny with {replacement}. Use only about two thirds of it, very cold.'
