verbSets:
  whipping:
    verbs: whip up
    sentencePhrases: peak, until stiff, tripled in volume, triple in volume, ribbon stage
    roleSets: [egg, cream]
    flag: '{replacement} will not whip to peaks. Choose an option that whips, or expect a denser result.'
  separating:
    verbs: separate
    roleSets: [egg]
    flag: '{replacement} has no yolks and whites to separate. Decide which part of the method it replaces.'
  tempering:
    verbs: temper
    sentencePhrases: to temper, tempering
    roleSets: [egg]
    flag: '{replacement} needs no tempering. Whisk it in, then simmer until thick.'
  cracking:
    verbs: crack
    flag: '{replacement} has no shell to crack. Just add it.'
  scrambling:
    verbs: scramble
    roleSets: [egg]
    flag: '{replacement} will not scramble. Choose an option that does, or leave it out.'

phraseGroups:
  - roleSets: [egg]
    scope: sentence
    rules:
      - keywords: at a time, one by one
        pattern: '\b(?:(?:one|1)(?: {food})? at a time|one by one)'
        rewrite: a little at a time
      - keywords: each, next
        pattern: '(?<=\b(?:each|next) ){food}'
        rewrite: addition
      - keywords: make, create, form
        pattern: '(?<=\b(?:make|create|form) )(?:an?|the) {food}'
        roles: [wash]
        rewrite: a glaze
      - keywords: to egg wash
        pattern: '(?<=\bto ){food}(?= and| the)'
        rewrite: glaze
      - keywords: each one, next one, one before
        pattern: '(?<=\b(?:each|next) )one\b'
        rewrite: addition
      - keywords: one before
        pattern: '\bone(?= before)'
        rewrite: each addition
      - keywords: crack, break, pour
        pattern: '\b(?:crack|break(?!{intoPieces})|pour)(?=(?: in)?{object})'
        replacement: ^crumbled
        rewrite: tip
      - keywords: whisk, beat
        pattern: '\b(?:whisk|beat)\b'
        replacement: ^crumbled
        rewrite: stir
      - keywords: crack, break
        pattern: '\b(?:crack|break(?!{intoPieces}))(?: open)?(?=(?: in)?(?: an?| one| two| three)?{object})'
        rewrite: pour
