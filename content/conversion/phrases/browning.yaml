# Butter browns and clarifies because of its milk solids, which no replacement has.
verbSets:
  browning-butter:
    verbs: clarify
    sentencePhrases: >-
      brown butter, browned butter, milk solids, beurre noisette, nutty aroma, smells nutty, nutty
      smell, nutty smelling, nut brown, brown specks, brown flecks, butter browns, butter turns brown
    roleSets: [fat]
    flag: &browningFlag '{replacement} will not brown or clarify. Just warm it, and expect a milder flavor.'

patternParts:
  # "just begins to brown", "foams, then browns", "turns a deep amber".
  takesColor: '(?:,? (?:is|has|gets?|turns?|turned|turning|becomes?|goes|takes on|starts?|started|starting|begins?|begun|beginning|to|just|a|very|nice|light|lightly|slightly|pale|deep|dark|rich|melts|melted|foams|foaming|foamy|bubbles|bubbly|fragrant|stops|and|then))+ (?:brown(?:s|ed|ing)?|golden|amber|nutty|hazelnut|darkens?|colou?r)\b(?! (?:sugar|the|syrup))'
  untilBrowned: '{panWords},?(?: or)? until(?:(?: it| the solids| the foam)?{takesColor}| (?:browned|golden|brown|nutty)\b)'

phraseGroups:
  - roleSets: [fat]
    scope: sentence
    rules:
      - keywords: brown butter, browned butter
        pattern: '(?<=[a-z.] )(?<!\b(?:and|then|to|[a-z]+ly) )brown(?:ed)? {food}'
        rewrite: '{replacement}'
        flag: *browningFlag
      - keywords: brown, browning
        pattern: '\bbrown(?:ing)? {amount}{the}{food}|{food} (?:is|has|have|was) (?:[a-z]+ly )?browned'
        flag: *browningFlag
      # "until the butter is golden", "melt the butter over low heat until it starts to brown".
      - keywords: brown, browned, browning, golden, amber, nutty, hazelnut, darken
        pattern: '(?:until|till|when|once|let) (?:the )?{food}{takesColor}|(?:^|\b(?:melt|heat|cook|simmer) ){amount}{the}{amount}{food}{untilBrowned}'
        flag: *browningFlag

  - roleSets: [fat]
    scope: step
    rules:
      - keywords: nutty, solids, toasty
        pattern: '\bmilk solids\b|\bthe solids{takesColor}|\b(?:smells?|smelling|and) (?:nutty|toasty)\b|\bnutty (?:aroma|smell|fragrance)'
        flag: *browningFlag
      # "Melt the butter. Cook until it foams and brown specks appear."
      - keywords: foam, foamy, foaming
        pattern: '^(?:cook|continue|heat|swirl|let|it)\b[^;]*\bfoam[^;]*\b(?:brown(?:s|ed)?(?! sugar)|amber)\b'
        unless: '\b(?:add|then (?:cook|brown|saut[eé])|sugar|caramel|syrup)\b'
        flag: *browningFlag
      # "Melt the butter; cook until browned." A cooking fat has other food in its pan by then.
      - keywords: browned
        pattern: '^(?:cook|continue|heat){panWords},? until (?:it is )?(?:[a-z]+ly )?browned(?=[.,;]|$)'
        unless: '\b(?:sides?|flip|turn)\b'
        roles: [creamed, batter]
        flag: *browningFlag
      # Clarifying: "skim the foam from the butter".
      - keywords: skim, skimming
        pattern: '{food}[^.]*\bskim(?:ming)? (?:off )?(?:the |any )?(?:white )?(?:foam|froth)|\bskim[^.]*\b(?:foam|froth)\b[^.]*{food}'
        flag: *browningFlag
