# Thin meat and tofu sear in less time than a raw vegetable needs.
patternParts:
  upToTwo: '[12](?: 1/2)?'
  briefTime: '(?:{upToTwo} ?(?:to|or|-|–) ?)?{upToTwo} min(?:ute)?s?|(?:[1-6]\d ?(?:to|-|–) ?)?[2-9]\d seconds'
  searsFood: '\b(?:(?:fry|sear|saut.|cook|grill|broil){object}|add{object}(?:,| and|;) (?:cook|saut.)|add [^.;]{0,30}{food}.{0,120}\b(?:brown(?:ed)?\b(?! sugar)|golden|pink|sear|rare|stir.fry))'
  # The food is only reheated, or the time belongs to another action.
  otherTimeUse: '\b(?:return|back|then|reserved|cooked {food}|fragrant|heated through)|\d min.{0,160}\d (?:min|sec)'
  # What replaces these burns in the time that a vegetable needs.
  curedSlice: '\b(?:prosciutto|ham|speck|pancetta|bacon|salami)\b'

phraseGroups:
  - categories: [meat]
    scope: sentence
    rules:
      # "Stir-fry the beef until browned, about 1 minute." A time "for rare" gets a note instead.
      - keywords: &timeWords minute, min, seconds
        pattern: &briefTime '(?<![\d/–-]|\d |\b(?:to|or) )\b(?:about )?{briefTime}\b(?! (?:more|longer|to)\b)'
        unless: &notSeared '^(?!.*{searsFood})|{otherTimeUse}|{curedSlice}|\bfor (?:medium.)?rare'
        replacement: &rawVegetable ^(?:portobellos|(?:king )?oyster mushrooms|eggplant|cauliflower)$
        rewrite: about 4 minutes
      # "Sear the cutlets, ham side down, 40 seconds."
      - keywords: prosciutto, ham, speck, pancetta, bacon, salami
        pattern: *briefTime
        unless: '^(?!.*{searsFood})|{otherTimeUse}'
        replacement: *rawVegetable
        flag: 'This time is too short for the {replacement}. Fry {them} alone first until tender, about 4 minutes a side, then carry on with the recipe.'

  - roleSets: [tofu]
    scope: sentence
    rules:
      - keywords: *timeWords
        pattern: *briefTime
        unless: *notSeared
        replacement: *rawVegetable
        roles: [pieces]
        rewrite: about 4 minutes
