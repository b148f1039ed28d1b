# Remarks about handling real eggs, which are nonsense for their replacements.
patternParts:
  eggPart: '{food}|(?:egg )?(?:yolks?|whites?)\b|eggs?\b'
  spareEgg: '(?:sav(?:e|ing)|reserv(?:e|ing)|keep(?:ing)?|freez(?:e|ing)|refrigerate|use) (?:(?:the|any|leftover|extra|remaining|unused) )*{eggPart}'
  otherUse: '(?:for|in) (?:another|other|a different|some other|a future|something else)\b[a-z ]*'
  strayYolk: '(?:no|any)(?: (?:traces?|specks?|bits?|drops?) of)?(?: the)? {eggPart}'
  intoBowls: ' into (?:two|2|separate|different)(?: [a-z]+){0,3} bowls'
  separateEggs: '(?:carefully )?\bseparate {amount}{the}{eggPart}(?: (?:into|from|and|of) {amount}{the}{eggPart}){0,2}{intoBowls}?'
  # A warning that also covers meat or fish, or gives a temperature, still applies.
  otherHazard: 'chicken|poultry|turkey|meat|beef|steak|pork|lamb|fish|seafood|shrimp|oyster|°|degrees'
  takingCare: '(?:mak(?:e|ing) sure|be(?:ing)? (?:very )?(?:careful|sure)|tak(?:e|ing) care|ensur(?:e|ing))'

phraseGroups:
  - roleSets: [egg]
    scope: recipe
    rules:
      # "Raw eggs may carry salmonella."
      - keywords: salmonella, pregnant, elderly, immune, foodborne, food borne, egg safety
        pattern: 'safety|salmonella|pregnant|elderly|immune|food.?borne'
        unless: '{otherHazard}'
        remove: tip
      - keywords: raw egg, uncooked egg, undercooked egg, raw state, served raw
        pattern: '\b(?:served|contains?|uses|consum\w+|eating|concern\w*|warning)\b'
        unless: '{otherHazard}'
        remove: sentence
      # "Save the yolks for another use."
      - keywords: yolk, white
        pattern: '^\(?(?:you can )?{spareEgg} {otherUse}[.!) ]*$'
        remove: tip
      # "Beat the yolks (save the whites for the meringue)."
      - keywords: yolk, white
        pattern: ' \((?:{spareEgg} for|discard(?:ing)? (?:the )?{eggPart})[^()]*\)|,? (?:and )?{spareEgg} {otherUse}(?=[.,;)]|$)'
        unless: scallion|onion|leek
        rewrite: ''
      # "Making sure there is no trace of yolk."
      - keywords: yolk
        pattern: '^\(?{takingCare} [^,.;]{0,25}\b{strayYolk}'
        remove: tip
      - keywords: yolk
        pattern: ',? (?:and )?{takingCare} [^,.;]{0,25}\b{strayYolk}[^,.;()]*(?=[.;)]|$)'
        rewrite: ''
      # "Free of grease or even a speck of yolk."
      - keywords: yolk
        pattern: ',? (?:or|and) (?:even )?(?:a|any) (?:[a-z]+ )?(?:speck|trace|drop)s? of {eggPart}'
        rewrite: ''
  - roleSets: [egg]
    scope: sentence
    rules:
      # "Separate the eggs, putting the whites in a clean bowl."
      - keywords: separate
        pattern: '{separateEggs},? (?:putting|placing|dropping|and (?:put|place))\b'
        roles:
          &splitRoles [
            separated,
            separated-chilled,
            baked-foam,
            folded-batter,
            meringue,
            meringue-topping,
          ]
        rewrite: put
      - keywords: separate
        pattern: '^{separateEggs}[. ]*$'
        roles: *splitRoles
        remove: tip
      - keywords: separate
        pattern: '{separateEggs}'
        unless: ', [a-z]+ing\b'
        roles:
          [
            separated,
            separated-chilled,
            baked-foam,
            folded-batter,
            whipped,
            meringue,
            meringue-topping,
            stirred-custard,
          ]
        remove: clause
      - keywords: separate
        pattern: '{separateEggs}'
        roles: *splitRoles
        flag: There are no eggs to separate, so skip that part. The aquafaba replaces the whites.
      - keywords: salmonella
        pattern: '{food}'
        flag: The warning about egg does not apply to {replacement}. Still follow the rest of it.
      - keywords: size of
        pattern: ',? depending (?:up)?on the size of (?:the|your) {food}(?=[.;]|$)'
        rewrite: ''
      - keywords: pasteurize, pasteurise
        pattern: ',? to pasteuri[sz]e(?:{object}| them| it)'
        rewrite: ''
      # "Do not let the whites cook."
      - keywords: not let, don't let, not to let
        pattern: '^\(?(?:do not|don.t|{takingCare} not to) let{object} (?:cook|{curdleWord})[.!) ]*$'
        remove: sentence
      # "Strain out any bits of cooked egg."
      - keywords: strain, sieve, strainer
        pattern: '(?<=\bany )(?:(?:small|cooked|curdled|coagulated) )*(?:(?:bits|pieces|lumps) of (?:cooked |curdled |scrambled )?)?{food}(?: (?:bits|pieces|solids))?'
        rewrite: lumps
