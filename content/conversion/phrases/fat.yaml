verbSets:
  browning-butter:
    verbs: clarify
    sentencePhrases: >-
      brown butter, browned butter, milk solids, beurre noisette, nutty aroma, smells nutty, nutty
      smell, nutty smelling, nut brown, brown specks, brown flecks, butter browns, butter turns brown
    roleSets: [fat]
    flag: &browningFlag '{replacement} will not brown or clarify. Just warm it, and expect a milder flavor.'
  creaming:
    verbs: cream
    roleSets: [fat]
    flag: '{replacement} will not turn light and fluffy. Whisk it in, and expect a denser result.'
  cutting-in:
    verbs: cut in, rub in
    sentencePhrases: pastry cutter, pastry blender, pea sized
    roleSets: [fat]
    flag: '{replacement} cannot be cut or rubbed in. Stir it in, and expect a less flaky result.'

phraseLists:
  flavoredButters: >-
    garlic butter, herb butter, herbed butter, sage butter, basil butter, parsley butter, chive butter, dill butter, thyme butter, rosemary butter, tarragon butter, lemon butter, lime butter, orange butter, chili butter, spiced butter, spicy butter, flavored butter, seasoned butter, compound butter, cinnamon butter, maple butter

patternParts:
  # "just begins to brown", "foams, then browns", "turns a deep amber".
  takesColor: '(?:,? (?:is|has|gets?|turns?|turned|turning|becomes?|goes|takes on|starts?|started|starting|begins?|begun|beginning|to|just|a|very|nice|light|lightly|slightly|pale|deep|dark|rich|melts|melted|foams|foaming|foamy|bubbles|bubbly|fragrant|stops|and|then))+ (?:brown(?:s|ed|ing)?|golden|amber|nutty|hazelnut|darkens?|colou?r)\b(?! (?:sugar|the|syrup))'
  # Words between a fat and "until" that bring no other food into the pan.
  panWords: '(?:,? (?:in|into|a|an|the|same|over|on|and|then|to|just|it|let|cook|cooking|continue|simmer|heat|small|medium|large|heavy|nonstick|light-colou?red|low|high|moderate|moderately|medium-low|medium-high|saucepan|skillet|frying|pan|pot|stirring|swirling|whisking|often|occasionally|constantly|frequently|\d[^ ]*|for|about|minutes?))*'
  foamEnds: '(?:(?:the |its )?(?:foam|foaming|froth) (?:has |begins to |starts to )?(?:subside[sd]?|disappears?|stops?|dies down)|(?:it |{food} )?(?:is |starts to |begins to |stops )?(?:foam(?:s|y|ing)?|froth[ys]?)\b(?! [a-z]+s\b))'

phraseGroups:
  - roleSets: [fat]
    scope: sentence
    rules:
      - keywords: melt
        pattern: '\bmelt(?={object})'
        replacement: &liquidOil '(?<!coconut) oil$'
        rewrite: heat
      - keywords: melted, melts
        pattern: '(?<={food} )(?:(?:is|has) (?:completely |fully |just )?melted|melts)'
        replacement: *liquidOil
        rewrite: is hot
      # Most margarine has milk in it.
      - keywords: or margarine
        pattern: '{food} (?:or margarine|\(or margarine\))'
        replacement: vegan butter
        rewrite: '{replacement}'
      # "The garlic butter" becomes "the vegan garlic butter".
      - keywords: $flavoredButters
        pattern: '(?<=\b(?:the|with|of|remaining|reserved) )(?!melted|softened|remaining|reserved|the |cold)([a-z-]+) {food}'
        replacement: vegan butter
        rewrite: vegan $1 butter
      # Oil has no water, so it does not foam.
      - keywords: foam, foaming, foamy, froth, frothy
        pattern: '(?<={food}{panWords},? until ){foamEnds}'
        replacement: 'oil$|shortening'
        rewrite: hot
      - keywords: brown butter, browned butter
        pattern: '(?<=[a-z.] )(?<!\b(?:and|then|to|[a-z]+ly) )brown(?:ed)? {food}'
        rewrite: '{replacement}'
        flag: *browningFlag
      - keywords: brown, browning
        pattern: '\bbrown(?:ing)? {amount}{the}{food}|{food} (?:is|has|have|was) (?:[a-z]+ly )?browned'
        flag: *browningFlag
      # "until the butter is golden", "melt the butter over low heat until it starts to brown".
      - keywords: brown, browned, browning, golden, amber, nutty, hazelnut, darken
        pattern: '(?:until|till|when|once|let) (?:the )?{food}{takesColor}|(?:^|\b(?:melt|heat|cook|simmer) ){amount}{the}{amount}{food}{panWords},? until(?: it{takesColor}|{takesColor}| (?:browned|golden|brown|nutty)\b)'
        flag: *browningFlag

  - roleSets: [fat]
    scope: step
    rules:
      - keywords: nutty, milk solids, toasty
        pattern: '\bmilk solids\b|\b(?:smells?|smelling|and) (?:nutty|toasty)\b|\bnutty (?:aroma|smell|fragrance)'
        flag: *browningFlag
      # Clarifying: "skim the foam from the butter".
      - keywords: skim, skimming
        pattern: '{food}[^.]*\bskim(?:ming)? (?:off )?(?:the |any )?(?:white )?(?:foam|froth)|\bskim[^.]*\b(?:foam|froth)\b[^.]*{food}'
        flag: *browningFlag
      - keywords: foam, foaming
        pattern: '(?<=\b(?:when|once|as soon as) ){foamEnds}'
        replacement: 'oil$|shortening'
        rewrite: it is hot
