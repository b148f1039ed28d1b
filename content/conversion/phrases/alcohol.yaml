verbSets:
  flambeing:
    verbs: flambe, ignite
    sentencePhrases: flambe, ignite, set alight, flames subside, flames die
    roleSets: [alcohol]
    flag: '{replacement} will not catch light. Skip the flame and simmer for a minute instead.'

phraseGroups:
  - roleSets: [alcohol]
    scope: after-first-use
    rules:
      - keywords: alcohol
        pattern: '\b(?:burn|cook|boil) (?:off|out|away) (?:the |some of the )?(?:alcohol|{food})'
        rewrite: reduce the liquid
