verbSets:
  kneading:
    verbs: knead
    flag: 'Dough made with {replacement} will not turn stretchy. Mix it until smooth instead of kneading.'

patternParts:
  flourVerb: '{food}|flour\b'
  # A word that describes a pan or a surface: "9", "x", "13-inch", "round".
  dustedModifier: '(?!(?:and|in|into|on|onto|with|until|then|for|the|an?|is|will|should) |(?:to|or) \D)[^ ,;]+ '
  dustedNoun: '(?:surface|counter ?top|counter|work ?top|workspace|board|bench|table|hand|finger|fingertip|thumb|pin|cutter|scraper|wheel|knife|fork|spatula|spoon|bowl|plate|tray|sheet|pan|tin|dish|dishe|mou?ld|ramekin|(?:muffin|custard) cup|towel|cloth|paper|parchment|foil|mat|peel|banneton|basket|glass|area|top|dough|ball)(?:\(s\)|s?\b(?![-/(]))'
  dustedFeature: ' with (?:[^ ,;]+ ){0,4}?(?:sides|bottom|rim)\b'
  dustedPartner: ' and (?:(?:an?|one|two|your) {dustedModifier}{0,4}?{dustedNoun}|(?:the )?(?:rolling pin|hands|parchment(?: paper)?)\b)'
  dustedMaterial: ' of (?:the )?(?:dough|(?:parchment|baking|wax|waxed) paper|parchment)\b'
  # What still belongs to the noun: "with 2-inch sides", "and your rolling pin", "of parchment".
  dustedTail: '(?:{dustedFeature}|{dustedPartner}|{dustedMaterial})?'
  dustedThing: '{dustedModifier}{0,10}?{dustedNoun}(?! or | (?:(?:baking|pie|loaf|cake|covered|lined) )?{dustedNoun}){dustedTail}'
  dustedPart: '(?:the )?(?:bottoms?|base|insides?|sides)(?: and sides?)? of '
  dustedCount: '(?:the|an?|your|each|both|all|one|two|three|four|six|eight|twelve|\d+) '
  beforeFlourVerb: '(?<=^|, |\b(?:then|and|[a-z]+ly) |& )'

phraseGroups:
  - roleSets: [flour]
    scope: after-first-use
    rules:
      - keywords: breadcrumbs, bread crumbs
        pattern: '(?<=\b(?:resembl[a-z]+|like|(?:consistency|texture) of) (?:[a-z]+ )?)bread ?crumbs\b'
        rewrite: crumbs
      - keywords: dough hook, knead, elastic, windowpane, window pane, pasta machine, pasta roller, paper thin, stretchy
        pattern: '\b(?:elastic(?! band)|window ?pane|pasta (?:machine|roller)|stretchy|dough hook|knead[^.]*?(?<![\d/])(?:[4-9]|\d\d|five|ten) min|(?:stretch|roll)[^.]*paper.thin)'
        flag: 'Dough made with {replacement} will not turn stretchy. Mix it until smooth, and roll or press it out gently between sheets of parchment.'
      # "rest the batter so that the gluten relaxes"
      - keywords: gluten
        pattern: ',? (?:(?:in order )?to (?:(?:let|allow|help) the gluten (?:to )?(?:relax|rest|develop)|(?:relax|develop|activate) the gluten)|so (?:that )?the gluten (?:can )?(?:relax(?:es)?|rests?))(?=[.,;)]| before\b|$)'
        rewrite: ''

  - food: all-purpose flour
    scope: recipe
    rules: &dustingRules # "a board floured with the remaining flour"
      - keywords: floured with
        pattern: '\bfloured(?= with\b)'
        rewrite: dusted
      # "a floured board with a floured rolling pin"
      - keywords: floured rolling pin
        pattern: '\b(?:[a-z]+ly |well[ -])?floured ({dustedThing}),? (with|using) a (?:[a-z]+ly |well[ -])?floured rolling pin'
        rewrite: $1 $2 a rolling pin (both dusted with {replacement})
      # "a floured board with your hands": a second "with" would read as part of the first.
      - keywords: floured
        pattern: '\b(?:(?:very )?[a-z]+ly[ -]|well[ -])?floured ({dustedThing})(?= with (?:an?|your|the|floured|lightly)\b(?! remov))'
        rewrite: $1 (dusted with {replacement})
      # "an oiled or floured board"
      - keywords: floured
        pattern: '(?<=ed or (?:lightly )?)floured\b'
        rewrite: dusted (with {replacement})
      # "a greased and floured pan", "a clean, floured board"
      - keywords: floured
        pattern: '(?<=ed|clean|large|sharp|dry|flat|cool|smooth)(?:,| and| &) (?:(lightly )|well[ -])?floured ({dustedThing})'
        rewrite: ' $2 $1dusted with {replacement}'
      - keywords: floured
        pattern: '\b(?:((?:very )?[a-z]+ly )|well[ -]|lightly-)?floured,? ({dustedThing})'
        rewrite: $2 $1dusted with {replacement}
      # "keep the board floured"
      - keywords: floured
        pattern: '\bfloured(?=[,.;)]| (?:and|or|so|as|to|until)\b|$)'
        rewrite: dusted with {replacement}
      - keywords: floured
        pattern: '\bfloured\b'
        rewrite: dusted
      - keywords: need to flour
        pattern: '(?<=need to ){flourVerb}'
        rewrite: dust
      - keywords: flouring
        pattern: '\bflouring ({dustedCount}?{dustedThing}|it\b|them\b)'
        rewrite: dusting $1 with {replacement}
      - keywords: flouring
        pattern: '\bflouring\b'
        rewrite: dusting (with {replacement})
      # "grease and flour the base and sides of two pans", "then flour them"
      - keywords: flour
        pattern: '{beforeFlourVerb}{flourVerb} ({dustedPart}?{dustedCount}{dustedThing}|(?:it|them)\b)'
        rewrite: dust $1 with {replacement}
      # "Butter and flour loaf pan"
      - keywords: flour
        pattern: '(?<=^|ly |then |(?:grease|butter) (?:and|&) ){flourVerb} (?!or )({dustedThing})'
        rewrite: dust $1 with {replacement}
      - keywords: flour
        pattern: '(?<=\bgrease (?:and|&) (?:lightly )?){flourVerb}|^{flourVerb}(?= \d)'
        rewrite: dust (with {replacement})
      - keywords: flour
        pattern: '(?<=^|^[a-z]+, |\b(?:then|[a-z]+ly) ){flourVerb}(?= (?:the|an?|your|each|both) (?!little|bit|few))'
        rewrite: sprinkle {replacement} on

  # The verb "flour" resolves to whichever flour the recipe lists, such as cake flour.
  - roleSets: [flour]
    scope: sentence
    rules: *dustingRules
