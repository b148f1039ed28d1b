verbSets:
  kneading:
    verbs: knead
    flag: 'Dough made with {replacement} will not turn stretchy. Mix it until smooth instead of kneading.'

phraseGroups:
  - roleSets: [flour]
    scope: after-first-use
    rules:
      - keywords: breadcrumbs, bread crumbs
        pattern: '(?<=\b(?:resembl[a-z]+|like|(?:consistency|texture) of) (?:[a-z]+ )?)bread ?crumbs\b'
        rewrite: crumbs
      - keywords: dough hook, knead, elastic, windowpane, window pane, pasta machine, pasta roller, paper thin, stretchy
        pattern: '\b(?:elastic(?! band)|window ?pane|pasta (?:machine|roller)|stretchy|dough hook|knead[^.]*?(?<![\d/])(?:[4-9]|\d\d) (?:min|turns)|stretch[^.]*paper.thin)'
        flag: 'Dough made with {replacement} will not turn stretchy. Mix it until smooth, and roll or press it out gently between sheets of parchment.'

  - food: all-purpose flour
    scope: recipe
    rules:
      - keywords: floured
        pattern: '(?<=ed)(?:,| and| &) (lightly )?floured ({flouredThing})'
        rewrite: ' $2 $1dusted with {replacement}'
      - keywords: floured
        pattern: '\b(?:(lightly |generously |very lightly )|well[ -]|lightly-)?floured,? ({flouredThing})'
        rewrite: $2 $1dusted with {replacement}
      - keywords: floured
        pattern: '\bfloured(?=[,.;)]| (?:and|or|so|as|to|until|with)\b|$)'
        rewrite: dusted with {replacement}
      - keywords: floured
        pattern: '\bfloured\b'
        rewrite: dusted
      - keywords: need to flour
        pattern: '(?<=need to )(?:{food}|flour\b)'
        rewrite: dust
      - keywords: flouring
        pattern: '\bflouring\b'
        rewrite: using {replacement} on
      - keywords: flour
        pattern: '(?<=^|, |\b(?:then|and|[a-z]+ly) |& )(?:{food}|flour) ((?:(?:the|an?|your|two|three|\d+) (?:[^ ,.]+ ){0,3}?|(?<=(?:^|ly |(?:grease|butter) and )(?:{food}|flour) )(?!(?:and|or|in|into|to|on|is|will|should) )){flouredThing})'
        rewrite: dust $1 with {replacement}
      - keywords: flour
        pattern: '(?<=\bgrease (?:and|&) (?:lightly )?)(?:{food}|flour\b)'
        rewrite: dust (with {replacement})
      - keywords: flour
        pattern: '(?<=^|^[a-z]+, |\b(?:then|[a-z]+ly) )(?:{food}|flour)(?= (?:the|an?|your) (?!little|bit|few))'
        rewrite: sprinkle {replacement} on
