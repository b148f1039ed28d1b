# Wording that guards egg against heat, which its replacements do not need.
patternParts:
  eggSubject: '(?:(?:the |your )?{food}(?: mixture)?|it|they|them|(?:the )?(?:mixture|custard|sauce))'
  curdleWord: '(?:curdl|scrambl)(?:e|es|ed|ing)'
  doesNot: '(?:do|does|wo)n.t|(?:do|does|will) not'
  preventCurdling: '(?:in order |so as )?to (?:prevent|avoid|keep|stop) (?:{eggSubject} (?:from )?)?(?:{curdleWord}|cooking)(?: {eggSubject})?'
  lestCurdling: '(?:so(?: that)?|to (?:ensure|make sure)|or(?: else)?|otherwise,?) {eggSubject} (?:{doesNot}|will|may|might|could) (?:{curdleWord}|cook)'
  carefulOfCurdling: '(?:without|(?:being careful|taking care|so as) not to) (?:{curdleWord}|cook(?:ing)?) {eggSubject}'
  lestScrambledEggs: '(?:so(?: that)?|or(?: else)?|otherwise,?) you(?:.ll| will| {doesNot}) (?:end up with|get|have|make) (?:scrambled )?{eggPart}'
  doNotBoil: '(?:do not|don.t|(?:(?:it|the \w+) (?:should|must) )?never|(?:it|the \w+) (?:should|must) not|(?:be|being) careful not to|tak(?:e|ing) care not to|mak(?:e|ing) sure not to) (?:(?:let|allow) (?:(?:it|(?:the )?(?:mixture|custard|sauce|curd)) )?(?:to )?)?(?:boil|simmer|come to (?:a|the) boil)(?:,? {lestCurdling})?'

phraseGroups:
  # Starch thickens only near a boil.
  - roleSets: [egg]
    scope: after-first-use
    rules:
      - keywords: boil, simmer
        pattern: '^\(?{doNotBoil}[.!) ]*$'
        roles:
          &starchRoles [stirred-custard, stirred-filling, separated, meringue, meringue-topping]
        replacement: slurry
        remove: sentence
      - keywords: boil, simmer
        pattern: ' ?\({doNotBoil}\.?\)|(?:[,;] |,? (?:but|and) ){doNotBoil}(?=[.,;)]| and )'
        roles: *starchRoles
        replacement: slurry
        rewrite: ''
      # "Boil the jars and process for 10 minutes."
      - keywords: process, canner
        pattern: '\bcanner\b|\b(?:boil(?:ing)?|jars)\b.*\bprocess\b|\bprocess (?:the )?jars\b'
        roles: [stirred-custard, stirred-filling]
        flag: This canning time was not tested with {replacement}. Do not can it. Keep it in the fridge for up to 5 days.
      # "Remove from the heat and stir in the yolks", with no more cooking.
      - keywords: from heat, from the heat, off the heat, off heat
        pattern: '\b(?:from|off) (?:the )?heat\b.*\b(?:stir|whisk|beat) in{object}'
        unlessNearby: '\breturn|\bback (?:to|in|into|on|over)\b|\bbake\b'
        roles: [stirred-custard]
        replacement: slurry
        note: Once the {replacement} is in, bring the mixture back to a bubble for 1 minute to cook the starch.
      # "Add hot water to come halfway up the dish."
      - keywords: water bath, bain marie, hot water, boiling water, pan of water
        pattern: '\b(?:water bath|bain.marie|half ?way|up (?:the )?sides?|(?:roasting|baking|larger) (?:pan|tin|dish)|bake)\b'
        unless: '\b(?:ice|cold|melt|jars)\b'
        roles: [separated, meringue-topping, custard, stirred-custard, stirred-filling]
        replacement: slurry
        flag: &rawStarchFlag The {replacement} thickens only near a boil, so gentle baking will not set it. If the mixture that holds it is still thin, stir it in a saucepan until it bubbles and thickens before you bake it.
      # "Bake the custard until set."
      - keywords: set, firm, knife
        pattern: '\bbake\b.*\buntil\b.*\b(?:set|firm|knife)\b'
        unless: meringue|crust|pastry|shell|cookie|(?<!pudding )cake
        unlessNearby: '\b(?:dough|batter|saucepan|thick(?:ens|ened)?|(?:hot|boiling) water|water bath)\b'
        roles: [separated, meringue-topping]
        replacement: slurry
        flag: *rawStarchFlag
      # "Stir over low heat until the sauce coats a spoon."
      - keywords: thicken, thickened, coat
        pattern: '\b(?:cook|heat|simmer(?:ing)?)\b.*\buntil\b.*\b(?:thicken(?:s|ed)?|coats? (?:a|the) (?:back|spoon))\b'
        roles: [emulsion, enrichment]
        replacement: tofu|coconut cream
        note: The {replacement} does not thicken with heat. If the mixture stays thin, stir in 1 tsp of cornstarch mixed with cold water for each cup (240 ml), and let it bubble.
      - keywords: tempered mixture, tempered custard
        pattern: '\btempered (?=mixture|custard)'
        rewrite: ''
      - keywords: between
        pattern: '\bbetween 1[678]\d(?: ?[°º˚] ?F?| degrees(?: F)?)? and {temperature}'
        roles: *starchRoles
        replacement: slurry
        rewrite: 190°F (88°C)
      # "Beat over simmering water to 160°F", where the role does not say that it must thicken.
      - keywords: simmering water, double boiler
        pattern: '\b1[4-7]\d ?(?:[°º˚F]|degrees)'
        unless: whites|chocolate
        roles: [custard, baked-filling]
        replacement: slurry|tofu
        flag: The {replacement} thickens only near a boil. Stir it over direct heat until it bubbles.
      # "Until a thermometer registers 170°F."
      - keywords: thermometer, register, reach, read
        pattern: '(?<![\d/–-]|to |(?:[\dFC°º˚]\.?|degrees) ?\()(?=1[4-8]\d ?(?:[°º˚F–-]|to|degrees)|[78]\d ?(?:[°º˚]|degrees)? ?C\b){temperature}(?<! )'
        unless: oven|bake|meringue|peak|whites|syrup|touch|\boil\b
        roles: *starchRoles
        replacement: slurry
        rewrite: 190°F (88°C)
  - roleSets: [egg]
    scope: step
    rules:
      # "This tempers the yolks so that they do not curdle."
      - keywords: temper, tempering, curdle, curdling, scramble, scrambling
        pattern: '^\(?(?:this|that|doing so|tempering|you (?:do not|don.t) want|otherwise|if (?:it|the \w+) (?:is|gets) too hot)\b.*\b(?:temper(?:s|ing)?|{curdleWord})\b'
        unless: chocolate
        remove: sentence
      # "Whisk constantly so that the eggs do not scramble."
      - keywords: curdle, curdling, scramble, scrambled, scrambling, from cooking, without cooking, cooking the, not cook, don't cook, not to cook
        pattern: ',? (?:{preventCurdling}|{lestCurdling}|{carefulOfCurdling}|{lestScrambledEggs}|(?:but|and) {doesNot} {curdleWord})(?: (?:when|as|while) [^.,;)!]*)?(?=[.,;)!]|$)'
        rewrite: ''
      # "Keep the heat low or you risk cooking the whites."
      - keywords: risk, or else, otherwise, or you, or the
        pattern: '[,;]? (?:or(?: else)?|otherwise,?) (?:you(?:.ll| will| may| might| could)? (?:(?:run the )?risk (?:of )?)?(?:(?:over)?cook(?:ing)?|{curdleWord}){object}|(?:the )?{food} (?:will|may|might|could|can) (?:(?:over)?cook|{curdleWord}|(?:become|get|turn|be) (?:too )?(?:firm|tough|rubbery|dry)))[^.;()!]*'
        rewrite: ''
      # "If you rush, you will end up with scrambled eggs."
      - keywords: scrambled egg
        pattern: '\b(?:end(?:ing)? up with|you(?:.ll| will) (?:get|have)|turn(?:ing)? into)\b'
        replacement: ^(?!crumbled|chickpea)
        remove: sentence
      - keywords: temper
        pattern: '\btemper(?={object}| (?:it|them)\b| the [^,.;]{0,20}mixture)'
        replacement: tofu|coconut|chickpea
        rewrite: loosen
      - keywords: tempering
        pattern: '\btempering(?={object}| (?:it|them)\b)'
        replacement: tofu|coconut|chickpea
        rewrite: loosening
      - keywords: to temper
        pattern: ',? to temper(?=[.,;]|$)'
        replacement: tofu|coconut|chickpea
        rewrite: ''
      # "Temper the hot milk into the yolks."
      - keywords: temper
        pattern: '\btemper(?= [^.;]{0,40}\binto\b| in\b)'
        replacement: tofu|coconut|chickpea
        rewrite: whisk
