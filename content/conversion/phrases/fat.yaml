verbSets:
  browning-butter:
    verbs: brown, clarify
    sentencePhrases: >-
      brown butter, browned butter, milk solids, beurre noisette, nutty aroma, smells nutty, nutty
      smell, nutty smelling, nut brown, brown specks, brown flecks, butter browns, butter turns brown
    roleSets: [fat]
    flag: '{replacement} will not brown or clarify. Just warm it, and expect a milder flavor.'
  creaming:
    verbs: cream
    roleSets: [fat]
    flag: '{replacement} will not turn light and fluffy. Whisk it in, and expect a denser result.'
  cutting-in:
    verbs: cut in, rub in
    sentencePhrases: pastry cutter, pastry blender, pea sized
    roleSets: [fat]
    flag: '{replacement} cannot be cut or rubbed in. Stir it in, and expect a less flaky result.'

phraseGroups:
  - food: butter
    scope: recipe
    rules:
      - keywords: butter
        pattern: '{clauseStart}(?:{food}|butter)(?= (?:(?:and|&|or) (?:line|dust|spray|oil)|(?:(?:the|an?|your|two|three|\d+|each|all|bottom)\b(?! (?:little|bit|few|t[a-z]+spoons?|piece|cube))[^,.]{0,60}?)?\b{bakeware}))'
        rewrite: grease
      - keywords: butter
        pattern: '(?<=^|\b(?:then|[a-z]+ly) |\boven\b.* and )(?:{food}|butter)(?= (?:and|&) (?:lightly )?(?:flour|sugar)\b.*\b{bakeware})'
        rewrite: grease
      - keywords: butter
        pattern: '(?<=^|\b(?:then|[a-z]+ly) )(?:{food}|butter)(?= (?:the|one|both|each|your|all|two|an?|\d+|bread|toast|slices?|buns?|rolls?|tops?|outside|inside)\b)'
        rewrite: spread {replacement} on
      - keywords: butter
        pattern: '^(?:{food}|butter)(?= (?:generously|lightly|well|it|them)\b)'
        flag: 'Use {replacement} for the buttering here.'
        rewrite: coat
      - keywords: buttered
        pattern: '\bbuttered(?=[^,.]{0,30}?\b(?:{bakeware}|hands|spatula))'
        rewrite: greased
      - keywords: buttered side, butter side
        pattern: '\b(?:buttered|butter)(?=[ -]side)|{food}(?=[ -]side)'
        rewrite: spread
      - keywords: buttered
        pattern: '\bbuttered(?=[,.;)]| (?:and|or|so|on)\b|$)'
        rewrite: spread with {replacement}
      - keywords: buttered
        pattern: '\b(?:well[ -]|lightly |generously )?buttered '
        rewrite: ''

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

  - roleSets: [fat]
    scope: step
    rules:
      - keywords: nutty, milk solids, toasty
        pattern: '\bmilk solids\b|\b(?:smells?|smelling|and) (?:nutty|toasty)\b|\bnutty (?:aroma|smell|fragrance)'
        flag: '{replacement} will not brown or clarify. Just warm it, and expect a milder flavor.'
