# Checks that tell when meat or fish is done.
patternParts:
  degreeRange: '\d{2,3}(?: ?(?:[°º˚]|degrees?|[FC]\b|fahrenheit|celsius|(?:/|or|to|and|-|–) ?\d{2,3}))*'
  # The same temperature again: "(74°C)".
  otherScale: ' ?\( ?\d\d(?![^()]*min)[^()]*\)'
  # 110 to 209°F or 40 to 99°C, which leaves out ovens and frying oil.
  coreDegreesAhead: '(?=(?:1[1-9]\d|20\d)(?!\d| ?(?:[°º˚] ?|degrees )?C\b)|[4-9]\d(?!\d))'
  coreTemperature: '(?:at least |about |around |approximately |between )?{coreDegreesAhead}{degreeRange}(?!\d| min)(?:\.(?=,| [a-z]))?{otherScale}?'
  meatCore: '(?:(?:in|into|at|near|on) )?(?:the |its )?(?:center|centre|middle|thickest (?:part|point|portion)|bone|inside)\b(?: of (?:the |an? |each )?(?:{food}|[a-z]+))?'
  checkEnd: '(?=[,.;:)]|$| \(| (?:and|or|about|then|before)\b)'

  # "medium" alone is a level unless it describes the heat.
  donenessLevel: '(?:very )?(?:medium[ –-]rare|medium[ –-]well|well[ -]done|rare\b|medium(?=[,.;)]|$| \(| (?:or|and|to|doneness)\b)(?!.{0,20}heat))'
  levelRange: '(?:{donenessLevel}{otherScale}?(?: (?:to|or) (?=medium|well))?)+(?: doneness| meat| {food})?'
  forLevel: ',? for (?:an? )?{levelRange}'

  thermometer: '(?:(?:an?|the|your) )?(?:(?:instant|quick|read|meat|digital|internal|probe|kitchen|cooking)[ -])*thermometer'
  onThermometer: ',? (?:on|with|using|(?:as|when) [a-z]+ed (?:by|with)) [a-z -]*?thermometer'
  whenInserted: '(?: when)? (?:inserted|placed)(?: [a-z]+ly)?'
  coreReading: '{coreTemperature}{onThermometer}?(?:{whenInserted}? {meatCore})?(?:,? for {levelRange})?'
  readingVerb: '(?:reads?|registers?|reach(?:es)?|ha(?:s|ve) reached|hits?|measures?|shows?)'
  internalTemperature: '(?:(?:the|an?|its|their) )?(?:{food}(?:.s)? |minimum |safe )?internal (?:{food} )?temp(?:erature)?'

  thermometerReads: '{thermometer}[^.;]*? {readingVerb}'
  internalReads: '(?:{internalTemperature}|the thickest part)(?: of [^,.;\d]+?)? (?:{readingVerb}|is|of)'
  # Whole clauses: "a thermometer reads 165°F", "the juices run clear".
  temperatureCheck: '(?:{thermometerReads}|{internalReads}) {coreReading}(?: is reached)?'
  juiceCheck: '(?:(?:the|its|their) )?(?:{food} )?juices? (?:of (?:the )?{food} )?(?:runs?|are|are running) clear(?: when [^,.;]*?(?:pierced|pricked|poked|cut)(?: with [a-z ]*?(?:fork|knife|skewer))?)?'
  meatCheck: '{temperatureCheck}|{juiceCheck}'
  notPink: '(?:not? longer|not) pink'
  notPinkCheck: '(?:(?:the )?(?:{food}|it|they) (?:is |are )?)?{notPink}(?: {meatCore})?'
  furtherCheck: '(?:,|,? and|,? or) (?:{juiceCheck}|{notPinkCheck}|well[ -]done|cooked through)'
  losesRawColor: '\b(?:loses?|ha(?:s|ve) lost) (?:its|their) (?:(?:pink|red|raw) (?:colou?r|look)|pinkness)'
  firmCheck: '\b(?=just|slightly|very|firm)(?<=\buntil (?:[^,.;]* (?:is|are) )?)(?:just |slightly |very )?firm(?: to (?:the )?touch)?(?<={food}.*)(?<!\b(?:chill|refrigerat(?:e|or)|fridge|freezer?|cool|stand|eggs?|set)\b.*)'
  moistHeat: '\b(?:simmer|boil|poach|steam|microwave|cooker|on low|on high)'
  # These turn opaque or pink too.
  notAfterVegetable: '(?<!\b(?:rice|grains?|onions?|garlic|noodles?|shallots?|sauce|dough|wrappers?)\b.{0,25})'

phraseGroups:
  - roleSets: [meat, seafood]
    genericTerms: [meat, fish, seafood]
    scope: after-first-use
    isDoneness: true
    sharedCheck: 'thermometer|internal|\b(?:16[05]|7[0-5])(?!\d)'
    rules:
      # "A thermometer inserted into the center should read 165°F."
      - keywords: thermometer, internal
        pattern: '^(?:For {levelRange}, |If (?:you have|using) )?(?:{thermometer}|{internalTemperature})[^.;]*? should (?:{readingVerb}|be)(?: {coreReading}(?:,? (?:and|or))?)+(?: when done)?\W*$'
        remove: sentence
      # "(165°F on a meat thermometer)", "(medium-rare)"
      - keywords: thermometer, internal, pink, rare, for medium, clear
        pattern: ' \((?![^()]*(?:minute|\boil\b))[^()]{0,60}(?:internal temp|(?:meat|read) thermometer|{notPink}|juices run clear|{donenessLevel})[^()]{0,80}?(?:(\.)\)(?=\s*$)|\))'
        rewrite: $1
      # "until a thermometer reads 165°F and the juices run clear"
      - keywords: thermometer, internal, thickest, clear
        pattern: '\b(until|till|when|once)(?<!\b(?:whisking|custard|syrup)\b.*) {meatCheck}{furtherCheck}*'
        rewrite: $1 hot all the way through
      # "until cooked through and no longer pink inside"
      - keywords: pink
        pattern: '(?:,|,? and)(?<=(?:cooked|through|done)(?:,|,? and)) (?:is )?{notPink}(?: {meatCore})?{furtherCheck}*{checkEnd}'
        rewrite: ''
      # "until crumbly, browned, and no longer pink" needs its last item.
      - keywords: pink
        pattern: '(?<=(?:browned|brown|golden), and ){notPink}(?=[,.;])'
        rewrite: hot all the way through
      # "until browned and no longer pink"
      - keywords: pink
        pattern: '(?:,| and)(?<=(?:browned|brown|golden)(?:,| and)) (?:is )?{notPink}{furtherCheck}*{checkEnd}'
        rewrite: ''
      - keywords: pink
        pattern: '\b{notPink}(?:(?: {meatCore}|{furtherCheck})+|(?<={moistHeat}.*))'
        rewrite: hot all the way through
      # "until cooked through with no pink meat showing"
      - keywords: no pink
        pattern: ',? (?:with|and there is|and there.s) no pink(?: {food}| meat)?(?: showing| remaining| left)?{checkEnd}'
        rewrite: ''
      # "until golden and the juices run clear"
      - keywords: thermometer, internal, thickest, clear
        pattern: '(?:,|,? and|,? or)(?<=\buntil .*) {meatCheck}{furtherCheck}*{checkEnd}'
        rewrite: ''
      # "until they reach 160°F"
      - keywords: they reach, they register
        pattern: '(?<=\bthey ){readingVerb} (?:{internalTemperature} of )?{coreReading}'
        rewrite: are hot all the way through
      # "until the pork reaches an internal temperature of 145°F"
      - keywords: internal
        pattern: '\b(?:{readingVerb}|has) {internalTemperature} of {coreReading}{furtherCheck}*(?<=\b(?:until|when|once) .*)'
        rewrite: '{is} hot all the way through'
      - keywords: reach, register
        pattern: '\b(?:reach(?:es)?|registers?)(?<=until (?:the )?{food} [a-z]+) {coreReading}'
        rewrite: '{is} hot all the way through'
      - keywords: it reach, it register
        pattern: '\buntil it(?<={food}.*) {readingVerb} {coreReading}'
        rewrite: until hot all the way through
      # "until browned, reaching an internal temperature of 165°F"
      - keywords: internal
        pattern: ',? (?:reaching|with|(?:or )?to)(?<=\buntil .*) {internalTemperature} of {coreReading}{checkEnd}'
        rewrite: ''
      - keywords: internal
        pattern: '\bto {internalTemperature} of {coreReading}'
        rewrite: until hot all the way through

      # "1 minute a side for rare" is too short for any replacement.
      - keywords: rare
        pattern: '(?<![\d/])(?:[12] (?:more )?minutes?|\d\d seconds)[^,.;]* for (?:medium.)?rare\b'
        note: 'Allow a few more minutes if the {replacement} {is} not yet well browned.'
      # "4 minutes a side for rare, or 6 minutes for medium"
      - keywords: rare, for medium, well done
        pattern: '(?=,? for )(?<=\b(?:min|minute|second)s?\b.{0,50}){forLevel}(?:[,;]? (?:or |and )?(?:about )?\d[^.;,]{0,35}?{forLevel})*{checkEnd}'
        rewrite: ''
      - keywords: rare, until medium, well done
        pattern: '\buntil (?:cooked to )?{levelRange}(?: {meatCore})?'
        rewrite: until well browned
      - keywords: rare
        pattern: '\b(?:medium.)?rare(?<={food} (?:is|are) (?:medium.)?rare)(?=[,.;])'
        rewrite: well browned
      - keywords: rare, to medium, well done
        pattern: '\b(cook|cooked) to {levelRange}'
        rewrite: $1 through
      # "Grill the steaks to the desired doneness."
      - keywords: doneness
        pattern: '\b(?:(?<=(?:cook|grill|broil|sear|fry|{food}) )to|until(?: (?:cooked|done) to)?) (?:the |your )?(?:desired|preferred|medium) (?:(?:degree|level) of )?doneness{checkEnd}'
        roles: [whole-cut, shaped, shaped-firm]
        rewrite: until well browned
      - keywords: doneness
        pattern: '(?<={food} (?:is|are) )(?:cooked to |at )?(?:the |your )?desired doneness'
        rewrite: well browned
      # "Cook the scallops until desired doneness."
      - keywords: until desired doneness
        pattern: '\buntil desired doneness(?<={food}.*){checkEnd}'
        rewrite: until well browned
      # "Grill for 6 minutes to medium doneness."
      - keywords: medium doneness
        pattern: '\bto medium doneness{checkEnd}'
        rewrite: until well browned
      # "until the inside is pink"
      - keywords: is pink, is white, is opaque
        pattern: '(?<=\b(?:inside|center|centre|middle)(?: of (?:the )?{food})? is )(?:pink|white|opaque)\b'
        rewrite: hot

      # "until browned but still pink inside"
      - keywords: pink, pinkish, rare
        pattern: '\bbut still (?:[a-z]+ ){0,2}?(?:pink(?:ish)?|rare) {meatCore}'
        rewrite: and hot in the center
      - keywords: rare
        pattern: '\b(and|is|are) (?:still )?{donenessLevel} {meatCore}'
        rewrite: $1 hot in the center
      - keywords: pink, pinkish
        pattern: '\b(?:hot and )?(?:(?:still|slightly|just|barely|faintly|a little|reddish|light)[ -])*pink(?:ish)?(?<!(?:no|not|longer|any|of|to) pink)(?: and juicy)? {meatCore}(?<=\buntil .*)'
        rewrite: hot in the center
      # "until no pink remains", "until no longer red"
      - keywords: pink, longer red, longer raw
        pattern: '\bno longer (?:pink|red|raw)\b(?: (?:on the )?outside)?|(?<=until )(?:there is )?no (?:more |trace of )?pink(?: remains| shows| is visible| is left| left)?'
        rewrite: lightly browned
      # "until it loses its pink color and starts to brown"
      - keywords: &rawColorWords pink color, pink colour, red color, raw color, raw look, pinkness
        pattern: '{losesRawColor} and (?=[a-z ]{0,16}brown)'
        rewrite: ''
      - keywords: *rawColorWords
        pattern: '{losesRawColor}'
        rewrite: '{is} lightly browned'
      - keywords: change color, change colour, changed color, changed colour
        pattern: '(?<={food} )(?:changes?|ha(?:s|ve) changed) colou?r'
        rewrite: '{is} lightly browned'
      # "until the chicken turns white"
      - keywords: is white, are white, until white, turn white, turned white
        pattern: '\bwhite(?:(?<={food} (?:is|are|turns?|has turned) white)(?: all over)?|(?<=until white)(?= on the outside)|(?<={food}.* until white)(?=[,.;]))'
        rewrite: golden
      # "until white around the edges", "until gray in the center"
      - keywords: white around
        pattern: '(?<=until (?:[a-z]+ )?)white(?= around the edges)'
        rewrite: golden
      - keywords: gray in, grey in
        pattern: '\bgr[ae]y in the (?:center|centre|middle)'
        rewrite: cooked through
      - keywords: until juicy
        pattern: '\buntil juicy(?<={food}.*){checkEnd}'
        rewrite: until hot
      # Meat firms as it cooks, and mushrooms soften: "until the steaks start to firm".
      - keywords: to firm
        pattern: '(?<=\b(?:start|begin)(?:s|n?ing)? to )firm(?: up)?(?<={food}.*)'
        replacement: mushroom|portobello
        rewrite: soften
      - keywords: firm
        pattern: '{firmCheck}{checkEnd}'
        unless: tender
        replacement: mushroom|portobello|cauliflower
        rewrite: tender
      # Tofu is firm from the start: "Roast the cod until firm to the touch."
      - keywords: firm
        pattern: '{firmCheck}{checkEnd}'
        unless: golden|brown|{moistHeat}
        replacement: ^(?:tofu|tempeh|seitan)$
        rewrite: golden
      - keywords: opaque
        pattern: '\bopaque{notAfterVegetable}(?= (?:in (?:the )?(?:center|centre|middle)|throughout|all the way|inside))'
        rewrite: hot
      # "until the underside begins to turn opaque"
      - keywords: turn pink, turn opaque
        pattern: '(?<=\bto )turn (?:pink|opaque){notAfterVegetable}(?=[,.;])'
        rewrite: brown
      - keywords: pink, opaque
        pattern: '\b(?:(?:bright )?pink(?:,| and| &) opaque|opaque and pink|(?<=(?:until|turns?|turned|is|are|just|and|they.re) )(?:pink|opaque))\b{notAfterVegetable}'
        rewrite: lightly browned

      # "The chicken will still be raw inside."
      - keywords: raw, uncooked, undercooked, underdone
        pattern: '{food} (?:will|should|may) (?:still be|be still) (?:a (?:little|bit) |slightly )?(?:raw|uncooked|undercooked|underdone)'
        unless: '\d|\buntil\b|^\(?(?!the|don|do not|it|{food})\w'
        remove: sentence

      # Any check that no rule above rewrote.
      - keywords: internal, internally, thermometer
        pattern: '\b(?:internal(?:ly)?|(?:meat|probe|instant.read) thermometer|thermometer,? inserted)(?!.*\b[2-5][2-9]\d ?(?:[°º˚]|degrees|F\b))'
        flag: &donenessFlag 'This doneness check is for the original. Cook the {replacement} until browned and hot all the way through.'
      - keywords: rare, medium well, well done, for medium, pink, pinkish, opaque, clear, bloody
        pattern: '\b(?:rare|medium.well|well.done|for {donenessLevel}|pink(?:ish)?(?! (?:salt|pepper|himalayan|bean|grapefruit))|opaque{notAfterVegetable}|bloody(?! mary))\b|\bjuices?\b[^,.;]{0,20} clear\b'
        flag: *donenessFlag
      - keywords: flake, flaky
        pattern: '\b(?:to flake|easily flakes|flakes? (?:easily|apart|with|when)|(?:until|is|and) flaky(?! (?:sea )?salt))(?<!(?:pepper|chill?i) flakes.*)'
        flag: *donenessFlag
      - keywords: reach, register, read, hit
        pattern: '\b{readingVerb} (?:at least |about )?{coreDegreesAhead}\d+'
        flag: *donenessFlag
      - keywords: 125, 130, 135, 140, 145, 150, 155, 160, 165, 170, 175, 195, 200, 203, 205, 52, 54, 57, 60, 63, 68, 71, 74, 75
        pattern: '\b(?:(?:1[2-9]\d|20\d) ?(?:[°º˚] ?|degrees )?F|[5-7]\d ?(?:[°º˚] ?|degrees )C)\b(?<!\b(?:oven|warm|water|oil|smoker|fan)\b.*)(?!.*\b(?:oven|warm)\b)'
        flag: *donenessFlag
