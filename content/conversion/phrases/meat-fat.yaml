# The fat that meat gives off. No replacement has any, so each rewrite supplies its own oil.
patternParts:
  fatQuantifier: '(?:(?:any|the|all|most|some|of|that|its|their) )*'
  fatSource: '{food}|bacon|pancetta|sausage|chorizo|beef|pork|meat'
  fatDescriptor: '(?:rendered|pan|hot|same|reserved|remaining|leftover|accumulated|excess|extra|additional|visible|solidified|chilled|{fatSource}) '
  meatFat: '{fatQuantifier}{fatDescriptor}*(?:fat|grease|drippings|(?<={food} )dripping)\b(?![ -](?:cap|side|free|fry|thermometer|content|separator|mixture))'
  # Unlike a bare "fat", this cannot be the butter or the frying oil.
  renderedFat: '{meatFat}(?:(?<=grease|drippings?|(?:{fatSource}|rendered|reserved) fat)|(?= (?:remaining |left )?in {fryingPan}))(?: remaining| left)?'
  fatSpoons: '(?:\d[\d/ ]*(?:(?:to|-|–|or) ?\d ?)?|½ ?|an? |one |two |three )(?:tablespoons?|teaspoons?|tbsps?|tbs|tsp)\b'
  fatAmount: '(?:about |approximately |roughly )?(?:{fatSpoons}|(?:1/4|1/3|¼|⅓) cup)(?: \([^()]*\))?'
  fryingPan: '(?:the )?(?:same |frying |fry |saut. )?(?:skillet|pan|saucepan|pot|dutch oven|wok|kettle|casserole)\b'
  panFat: '\b(?:oil|butter|margarine|shortening|ghee|lard|spray)\b'
  removeFat: '\b(?:pour|drain|spoon|discard|remove)(?: off| out| away| and discard)*'
  keepingFat: ',? (?:while )?(?:leaving|reserving|retaining|keeping)'
  fatRenders: '{meatFat} (?:renders|runs|(?:is|has|has been) (?:rendered|released)|(?:begins|starts) to render)(?: out| into {fryingPan})?(?: (?:from|of) (?:the )?{food})?'
  addsFatOrLiquid: '\b(?:add|pour|whisk|stir) [^,.;]{0,25}\b(?:oil|butter|water|broth|stock|wine)\b'
  # The fat is thrown away, so the sentence neither keeps it nor pours it anywhere.
  fatNotKept: '(?! (?:and|or) (?:skin|bone|gristle)| (?:in)?to | over | onto |.*\b(?:reserv|sav[ei]|keep|leaving))(?<!(?:reserve|save|not|n.t) .*)'
  solidifiedFat: '{fatQuantifier}(?:(?:solid|solidified|hardened|congealed|layer of) )+(?:fat|grease)'
  fromSurface: ' (?:from|off|on)(?: of)? (?:the )?(?:(?:top|surface)(?: of (?:the )?[a-z]+)?|soup|stew|sauce)'
  # An opening that is no sentence by itself: "Before serving, drain the fat."
  needsNextClause: '^(?:meanwhile|before|just|next|then|now|to|the next|carefully|finally)\b'

phraseGroups:
  - categories: [meat]
    scope: after-first-use
    isDoneness: true
    rules:
      # "Pour off all but 2 tbsp of the fat from the skillet."
      - keywords: &fatWords fat, grease, drippings, pan drippings
        pattern: '{removeFat} all but ({fatAmount})\.? {meatFat} (?:from|in) ({fryingPan})'
        rewrite: add enough oil to $2 to make $1
      - keywords: *fatWords
        pattern: '{removeFat} all but ({fatAmount})\.? {meatFat}(?! from)'
        rewrite: add enough oil to the pan to make $1
      # "Drain the fat, leaving 2 tbsp in the pot."
      - keywords: *fatWords
        pattern: '{removeFat} {meatFat}(?: from {fryingPan})?{keepingFat} ({fatAmount})\.? in ({fryingPan})'
        rewrite: add enough oil to $2 to make $1
      # "Lift out the bacon, reserving 1 tbsp drippings in the pan."
      - keywords: *fatWords
        pattern: '{keepingFat} ({fatAmount})\.? {meatFat} in ({fryingPan})'
        rewrite: ', and put $1 oil in $2'
      - keywords: *fatWords
        pattern: '{keepingFat} ({fatAmount})\.? {meatFat}'
        rewrite: ', and measure out $1 oil'
      # "Drain it, leaving the fat in the pan, chop and set aside."
      - keywords: *fatWords
        pattern: '{keepingFat} {meatFat} in ({fryingPan})(?=, (?:crumble|chop|drain|cool|set)\b)'
        rewrite: ' (add a little oil to $1)'
      - keywords: *fatWords
        pattern: '{keepingFat} {meatFat}(?: behind)? in ({fryingPan})'
        rewrite: ', and add a little oil to $1'
      - keywords: *fatWords
        pattern: '({keepingFat}) {meatFat}( behind)?'
        rewrite: $1 any oil$2
      - keywords: *fatWords
        pattern: '\b(?:reserve|leave|keep|retain|return) ({fatAmount})\.? {meatFat} (?:in|to) ({fryingPan})'
        rewrite: put $1 oil in $2
      - keywords: *fatWords
        pattern: '\b(?:but|(?<=spoon )to) (?:reserve|leave|keep|retain) {meatFat} in ({fryingPan})'
        rewrite: and add a little oil to $1
      - keywords: *fatWords
        pattern: '\b(?:reserve|leave|keep|retain) {meatFat} in ({fryingPan})'
        rewrite: add a little oil to $1
      - keywords: *fatWords
        pattern: '\b(?:reserve|save) ({fatAmount})\.? {meatFat}(?! from)'
        rewrite: measure out $1 oil
      - keywords: *fatWords
        pattern: '\breserve {meatFat}(?=[.;]| in a )'
        rewrite: set aside a little oil
      # "Heat 2 tbsp of the bacon grease."
      - keywords: *fatWords
        pattern: '({fatAmount})\.? {renderedFat}(?! from)(?<!all but .*)'
        rewrite: $1 oil
      # "Lift the hardened fat off the chilled soup."
      - keywords: solid, solidified, hardened, congealed, layer of fat
        pattern: '\b(?:spoon|skim|lift|scrape|remove|discard)(?: off| away| and discard)* {solidifiedFat}{fromSurface}?(?: and discard)?'
        unless: '{needsNextClause}'
        remove: clause
      # "Brown the beef; drain the grease." A clause that names the pan stays for the clauses after it.
      - keywords: *fatWords
        pattern: '\b(?:drain|discard|(?:pour|spoon)(?= off| out))(?: off| out| away| and discard)* {meatFat}{fatNotKept}(?: off)?(?: from {fryingPan}(?=\.))?(?:,? and discard(?=[.;]))?(?:,? if (?:needed|necessary|desired))?'
        unless: '{needsNextClause}|\b(?:tilt|tip|skim|trim|collect)'
        # The recipe's own frying oil may need pouring off, or the next sentence refers to the fat.
        unlessNearby: '\b(?:heat|hot|inch|cups?) [^.]{0,30}\b(?:oil|shortening|lard)\b|\b(?:fat|grease|drippings)[^.;]{0,20}[.;] (?:reserve|save|keep|discard)\b'
        remove: clause
      # "Set a tray below to catch the drippings."
      - keywords: *fatWords
        pattern: '\bcatch {meatFat}'
        rewrite: catch any drips
      # "Drain the grease", "skim the fat off the sauce"
      - keywords: *fatWords
        pattern: '\b((?:drain|skim|blot|(?:pour|spoon)(?= off| out| away))(?:m?ing)?(?: off| out| away| and discard)*) {meatFat}{fatNotKept}( off)?'
        rewrite: $1 any excess oil$2
      - keywords: *fatWords
        pattern: '\b(discard|remove|spoon|pour) {meatFat}(?:(?<!fat)|(?=\.)|(?= (?:from|off|out of|in) (?:{fryingPan}|(?:the )?(?:top|surface|sauce|soup|broth)))){fatNotKept}( off| out)?'
        rewrite: $1 any excess oil$2
      - keywords: drippings
        pattern: '\b((?:scrap(?:e|ing)|loosen(?:ing)?)(?: up)?) {meatFat}'
        rewrite: $1 any browned bits
      # "Whisk the flour into the drippings."
      - keywords: *fatWords
        pattern: '\b(into|to)(?<=\bflour (?:and [a-z]+ )?[a-z]+) {renderedFat}'
        rewrite: $1 an equal amount of oil
      # "Add the butter to the fat in the skillet" needs no further oil.
      - keywords: *fatWords
        pattern: '\b(into|to) {renderedFat} in ({fryingPan})(?:(?<={addsFatOrLiquid}.*)|(?=,? {addsFatOrLiquid}))'
        rewrite: $1 $2
      # "Heat the reserved drippings": an earlier rewrite set that oil aside.
      - keywords: *fatWords
        pattern: '\bheat (?:the )?reserved {meatFat}(?! from)'
        rewrite: heat the reserved oil
      # "Add the leeks to the bacon drippings."
      - keywords: *fatWords
        pattern: '\bto(?<=\badd .*) {renderedFat}(?=[,.;]| and )'
        rewrite: to the pan with a little oil
      # "Pour off all but 2 tbsp fat and in the drippings fry the leeks."
      - keywords: *fatWords
        pattern: '\bin(?<=\ball but .*) {renderedFat}'
        rewrite: in that oil
      # "Cook the onion in the bacon fat."
      - keywords: *fatWords
        pattern: '\b(in|into|with|to|heat)(?<!\bserve.*) {renderedFat}(?! from)'
        rewrite: $1 a little oil
      # "Whisk together the reserved bacon drippings and the vinegar."
      - keywords: *fatWords
        pattern: '\breserved {fatDescriptor}*(?:fat|grease|drippings)(?=[,.;]| (?:and|on|over)\b)'
        rewrite: oil
      # "Add the bacon and grease to the pot."
      - keywords: *fatWords
        pattern: '(?<={food} and )(?:its |their )?(?:grease|drippings)\b'
        rewrite: any oil
      # "until the fat renders and the bacon is crisp" keeps only its second check.
      - keywords: render, rendered
        pattern: '(?<=\buntil ){fatRenders},? and (?=(?:the )?{food} [a-z ]{0,24}(?:brown|crisp|golden))(?<={newPan}.{0,160})'
        rewrite: ''
      # "Stir until the fat renders", where no sentence supplies oil.
      - keywords: render, rendered
        pattern: '(?<!, )\buntil {fatRenders}'
        unlessNearby: '{panFat}|{newPan}|{heatsEmptyPan}'
        rewrite: with a little oil until lightly browned
      # "until most of the fat has rendered"
      - keywords: render, rendered, fat run, released
        pattern: '\buntil {fatRenders}'
        rewrite: until lightly browned
      - keywords: render, rendered, released
        pattern: ',? and(?<=\buntil .*) (?:{fatRenders}|has rendered {meatFat}){checkEnd}'
        rewrite: ''
      - keywords: render, rendered
        pattern: '\b(when|once) {fatRenders}'
        rewrite: $1 browned
      # "until it begins to render its fat"
      - keywords: render, rendered
        pattern: '(?<=until it )(?:renders|has rendered|(?:begins|starts) to render)(?: {meatFat})?'
        rewrite: starts to brown
      # "Fry the chorizo until it releases its oil."
      - keywords: release, released, releasing
        pattern: '\b(?:(?:starts?|begins?) to release|releases?|ha(?:s|ve) released)(?<=\b(?:it|{food}) [a-z ]{7,18}) (?:some of )?(?:its|their) (?:[a-z]+ )?(?:oils?|fat)\b'
        rewrite: start{s} to brown
      - keywords: chorizo oil
        pattern: '{food} oil\b'
        rewrite: oil
      # "ground beef (20% fat)"
      - keywords: fat, lean
        pattern: '(?<={food}) \(\d\d? ?(?:%|percent) (?:fat|lean)\)'
        rewrite: ''
      # "Add oil if your bacon is very lean."
      - keywords: lean
        pattern: ' if (?:the |your ){food} (?:is|are) (?:very |too )?lean\b[^,.;()]*'
        rewrite: ' as needed'
      # "the bacon-fat mixture"
      - keywords: fat mixture, grease mixture
        pattern: '{food}[ -](?:fat|grease) mixture'
        rewrite: oil mixture
      # "Trim the fat from the chops."
      - keywords: trim
        pattern: '\btrim (?:(?:off |away )?{meatFat} (?:from|off) (?:the )?{food}|(?:the )?{food} of {meatFat}|(?:off |away )?{meatFat})'
        remove: clause
      # "Shred the meat, discarding any large pieces of fat."
      - keywords: discarding
        pattern: ', discarding (?:any (?:large )?pieces )?{meatFat}(?: as you go)?(?=[,.;])'
        rewrite: ''
      - keywords: fat, grease, drippings, render, rendered
        pattern: '\b(?:drippings|render(?:s|ed)?|(?:the|of|its|any|some|extra|excess|additional|reserved?|reserving|batter into the hot|off|pour|drain|discard|skim|remove|trim) (?:fat|grease))\b|(?:{food} |oil-)(?:fat|grease)\b|{fatAmount}\.? fat\b'
        flag: &noFatFlag 'There will be no fat or drippings from the {replacement}. Skip any draining or trimming, and use a little oil where this step needs fat.'
      # Any other "fat" or "grease" that is a noun, in steps that name no cooking fat.
      - keywords: fat, grease
        pattern: '(?<!\b(?:deep|low|non|full|reduced|half|high)[ -])\bfat\b(?![ -](?:free|fry|thermometer|garlic|clove))|\bgrease(?=[,.;)]| (?:from|into|in|is|has|off)\b)(?<!(?:and|lightly|or) grease)'
        unless: '{panFat}|\b(?:flour|coconut)\b'
        flag: *noFatFlag
