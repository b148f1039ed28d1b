verbSets:
  flambeing:
    verbs: flambe, ignite
    sentencePhrases: flambe, ignite, set alight, flames subside, flames die
    roleSets: [alcohol]
    flag: '{replacement} will not catch light. Skip the flame and simmer for a minute instead.'

preparations:
  # "Add the reduced wine"
  - {
      isStepOnly: true,
      pattern: '\breduced\b(?![ -](?:sodium|fat|salt))',
      replacement: 'wine|juice|broth',
    }

phraseGroups:
  - roleSets: [alcohol]
    scope: after-first-use
    rules:
      - keywords: alcohol
        pattern: '\b(?:burn|cook|boil) (?:off|out|away) (?:the |some of the )?(?:alcohol|{food})'
        rewrite: reduce the liquid
      # "until the alcohol has cooked off"
      - keywords: alcohol
        pattern: '(?<=until )(?:most of |all )?(?:the )?(?:alcohol|{food}) (?:has |is )?(?:evaporate[sd]|(?:cook|burn|boil)(?:s|ed|t) (?:off|out|away))'
        rewrite: slightly reduced
      - keywords: alcohol
        pattern: '(?<=\b(?:let|allow|allowing|evaporate) (?:some of )?the )alcohol\b(?!-free)'
        rewrite: liquid
      # "until you can no longer smell the alcohol"
      - keywords: alcohol
        pattern: '(?<=until )[^,.;]*\b(?:smell|taste|scent)s?\b[^,.;\d]*(?=[,.;])'
        rewrite: slightly reduced
      - keywords: ignite, ignited, flambe, flame, match, lighter, alight, fire
        pattern: '\b(?:ignit|flamb|alight|(?:catch(?:es)?|on) fire|(?:a|long|lit|kitchen) (?:match|lighter)\b(?! colou?r)|flames? (?:[a-z]+ )?(?:subside|die|burn|go(?:es)? out|disappear))'
        unless: charcoal|coals|grill
        replacement: 'juice|broth|syrup|water|tea|espresso|coffee|nectar|cordial|mixture|infusion|alcohol-free'
        flag: '{replacement} will not catch light. Skip the flame and simmer for a minute instead.'
