verbSets:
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
    garlic butter, herb butter, herbed butter, sage butter, basil butter, parsley butter, chive
    butter, dill butter, thyme butter, rosemary butter, tarragon butter, lemon butter, lime butter,
    orange butter, chili butter, spiced butter, spicy butter, flavored butter, seasoned butter,
    compound butter, cinnamon butter, maple butter

patternParts:
  # Words between a fat and "until" that bring no other food into the pan.
  panWords: '(?:,? (?:in|into|a|an|the|same|over|on|and|then|to|just|it|let|cook|cooking|continue|simmer|heat|small|medium|large|heavy|nonstick|light-colou?red|low|high|moderate|moderately|medium-low|medium-high|saucepan|skillet|frying|pan|pot|stirring|swirling|whisking|often|occasionally|constantly|frequently|\d[^ ]*|for|about|minutes?))*'
  foamEnds: '(?:(?:the |its )?(?:foam|foaming|froth) (?:has |begins to |starts to )?(?:subside[sd]?|disappears?|stops?|dies down)\b(?! [a-z]+ing\b)|(?:it |{food} )?(?:is |starts to |begins to |stops )?(?:foam(?:s|y|ing)?|froth[ys]?)\b(?! [a-z]+s\b))'

phraseGroups:
  - roleSets: [fat]
    scope: sentence
    rules:
      - keywords: melt
        pattern: '\bmelt(?={object})'
        replacement: &liquidOil '(?<!coconut )\boil$'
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

  - roleSets: [fat]
    scope: step
    rules:
      - keywords: foam, foaming
        pattern: '(?<=\b(?:when|once|as soon as) ){foamEnds}'
        replacement: 'oil$|shortening'
        rewrite: it is hot
