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

patternParts:
  eggColor: '(?:(?:pale|light|bright)[ -])?(?:lemon[ -]colou?r(?:ed)?|(?:lemon[ -])?yellow)|(?:light|pale)[ -]colou?red|pale'
  beatenLook: '(?:(?:very|slightly|a) )?(?:{eggColor}|thick(?:ened)?|light(?:ened)?|fluffy|foamy|frothy|creamy|airy|smooth)(?: in colou?r)?'
  beatenLooks: '{beatenLook}(?:(?:,| and|, and) {beatenLook})*'
  nextAction: '(?:and )?(?:then|add|beat|whisk|stir|fold|mix|set aside)'
  # Where a description ends. A rewrite of less would strand the rest: "smooth and tripled".
  lookEnd: '(?=[.;!)]|$| [(–—-]|,? (?:about|around|approximately|for|using|{nextAction}|\d+)\b)'
  # In these sentences something besides the replacement thickens or foams.
  otherThickener: '\b(?:butter|margarine|shortening|cream cheese|mascarpone|(?:heavy|whipping|double|the) cream)\b.*\buntil|\buntil.*\b(?:butter|cream)\b|mayonnaise|\bwhites\b|\b(?:bake|cook|fry|heat|stirring|saucepan|simmering|boiler|microwave)\b'
  ribbonLook: '[^,;.()]*\bribbons?\b[^,;.()]*(?=[,;.](?!["”])| \(|$)'
  foamWord: 'pale|yellow|lemon|fluffy|foamy|frothy|airy|light'
  untilItIs: '\buntil (?:(?:(?:[a-z]+|{food}) ){1,4}(?<! to )(?:is|are|becomes?|turns?|looks?) )?'
  oneAtATime: '(?:(?:one|1)(?: {food})? at (?:a |at )?time|one by one)\b'
  mixingVerb: '\b(?:add|beat|whisk|whip|mix|stir|blend|incorporat|crack|break|fold|work|cream)(?:e|ing)?\b'
  # The replacements that do not foam.
  flatEggSwap: 'flax|chia|replacer|blended tofu|coconut|yogurt|applesauce|chickpea'

phraseGroups:
  # A mix that is made up from its packet takes eggs that no line lists.
  - food: egg
    scope: recipe
    rules:
      - keywords: package, packet, box, manufacturer, label, mix directions, mix instructions, mix as directed, mix according
        pattern: '^(?=.*\b(?:cake|brownie|muffin|cornbread|corn bread|cookie|pancake) (?:mix|batter)|.*\b(?:prepare|make|bake|mix) (?:[a-z]+ ){0,3}(?:cake|brownies|cupcakes|cornbread)).*\b(?:according to|as directed|following|per|directs|says|instruct\w*)\b'
        unless: '{food}|\beggs?\b'
        note: For each egg that the package calls for, use 1 tbsp ground flaxseed soaked in 3 tbsp water.
  - roleSets: [egg]
    scope: sentence
    rules:
      # "Brush with egg glaze."
      - keywords: glaze, mixture
        pattern: '{food} (?:glaze|mixture)\b'
        replacement: wash$|batter$
        rewrite: '{replacement}'
      - keywords: glaze
        pattern: '{food} glaze\b'
        rewrite: '{replacement}'
      # "Beat the yolks until they fall in a ribbon from the whisk."
      - keywords: ribbon
        pattern: '(?<=\buntil )(?:{beatenLooks},? and )?{ribbonLook}'
        unless: '{otherThickener}'
        replacement: '{flatEggSwap}'
        rewrite: smooth
      - keywords: to break
        pattern: '(?<={mixingVerb}[^.;]*)\b(?:just )?to break (?:(?:them|it) up|up{object}){lookEnd}'
        replacement: '{flatEggSwap}'
        rewrite: until smooth
      # "Beat the eggs and sugar until thick and lemon-colored."
      - keywords: pale, yellow, lemon colored, lemon coloured, fluffy, foamy, frothy, airy, light, lightened
        pattern: '(?<={untilItIs})(?=[a-z, ]*{foamWord}){beatenLooks}{lookEnd}'
        unless: '{otherThickener}'
        replacement: '{flatEggSwap}'
        rewrite: smooth
      # "Beat the eggs until thick."
      - keywords: until thick, until mixture thickens
        pattern: '(?<=\b(?:beat|whip)\b.*\buntil )(?:thick|mixture thickens){lookEnd}'
        unless: '{otherThickener}'
        replacement: flax|chia|replacer
        rewrite: smooth
      - keywords: smooth, fluffy, foamy, frothy
        pattern: '(?<=\buntil ){beatenLooks}{lookEnd}'
        unless: '{otherThickener}'
        replacement: ^crumbled
        rewrite: evenly mixed
      # "Beat 1 egg at a time into the batter."
      - keywords: at a time
        pattern: '(?<=\b(?:beat|add|whisk|mix|stir|incorporate|in) )(?:one|1) {food} at a time'
        rewrite: the {replacement} a little at a time
      - keywords: at a time, at time, one by one
        pattern: '\b{oneAtATime}(?:(?<={mixingVerb}.*)|(?=.*{mixingVerb}))'
        unless: '\b(?:dip|dredge|dunk|coat|working|soak|brush|roll|slices?|pieces?)\b'
        rewrite: a little at a time
      # "Add one egg at a time, beating the first in before adding the second."
      - keywords: the first, one before, previous one
        pattern: '(?<={oneAtATime}.*ing )(?:the first(?: {food}| one)?|one)(?= (?:in|into|well|before|fully|completely|thoroughly)\b)'
        rewrite: each addition
      - keywords: the second, the other
        pattern: '(?<={oneAtATime}.*\bbefore [a-z ]{0,16}the )(?:second|other)(?: {food}| one)?(?=[.,;)]|$)'
        rewrite: next
      - keywords: previous one, last one
        pattern: '(?<=\bat a time.*\b(?:previous|last) )one\b'
        rewrite: addition
      - keywords: each remaining, each of the remaining
        pattern: '\beach (?:of the )?remaining {food}'
        rewrite: the remaining {replacement}
      - keywords: each, next
        pattern: '(?<=\b(?:each|next) ){food}(?: addition)?'
        unless: '\b(?:top|sprinkle|season|place|slide|over|around)\b'
        rewrite: addition
      - keywords: make, create, form
        pattern: '(?<=\b(?:make|create|form) )(?:an?|the) {food}'
        roles: [wash, savory-wash]
        rewrite: a glaze
      # The verb of "Egg wash the edges."
      - keywords: egg wash
        pattern: '^{food}(?= (?:the|with|all|each|around)\b)'
        roles: [wash, savory-wash]
        flag: Brush on the {replacement} here.
      # "To make an egg wash", where the dough's line is the only one that fits.
      - keywords: egg wash
        pattern: '(?<=\bto (?:make|create|form) )an {food}'
        roles: [dough, binder]
        rewrite: a glaze
      # "Keep one yolk for the egg wash."
      - keywords: egg wash
        pattern: '(?<=\b(?:reserv|sav|keep|aside)[^.;]* for )(?:the |an )?{food}'
        rewrite: the glaze
      - keywords: make, create, form
        pattern: ',? to (?:make|create|form) (?:an? )?(?:smooth |thin )?{food}(?=[.,;]|$)'
        roles: [coating]
        rewrite: ''
      - keywords: each one, next one
        pattern: '(?<={oneAtATime}.*\b(?:each|next) )one\b'
        unless: '\b(?:dip|dredge|dunk|coat)\b'
        rewrite: addition
      - keywords: whisk, beat
        pattern: '(?<=^|, |\b(?:and|then|bowl|[a-z]+ly) )(?:whisk|beat)\b'
        replacement: ^crumbled
        rewrite: stir
      - keywords: pour
        pattern: '\bpour(?=(?: in)?{object})'
        replacement: ^crumbled
        rewrite: tip
      # "Crack an egg into each hollow."
      - keywords: crack, break
        pattern: '\b(?:crack|break) (?:an|one|1) {food} [a-z ]{0,25}\beach\b'
        flag: The {replacement} will not cook like a whole egg. Leave it out or use your own idea.
      - keywords: crack, break
        pattern: &crackInto '\b(?:crack|break(?!{intoPieces}))(?: open)?(?= in{object}|(?: an?| one| two| three| the \d+)?{object}(?: [a-z]+ly|,? {oneAtATime},?)? (?:in|into|onto|over)\b)'
        replacement: ^crumbled
        rewrite: tip
      - keywords: crack, break
        pattern: *crackInto
        replacement: '{flatEggSwap}|aquafaba|wash$'
        rewrite: pour
  - roleSets: [egg]
    scope: step
    rules:
      # "For the glaze, mix the eggs and sugar. Brush the loaf with the glaze."
      - keywords: with the glaze, with glaze
        pattern: '^brush\b[^,]* with (?:the )?glaze'
        roles: [dough]
        replacement: flax|chia
        flag: The {replacement} does not make a glaze. If this one calls for egg, use aquafaba instead.
      # "Cook until the eggs are just set."
      - keywords: set, runny, scrambled
        pattern: '(?<={untilItIs})(?:scrambled and )?(?:(?:just|softly|slightly|almost|nearly|barely|fully|completely) )?(?:set|no longer runny|firm and scrambled)(?: but still (?:[a-z]+ly )?(?:soft|moist|runny|wet|creamy)(?: and (?:fluffy|moist|creamy))?)?(?:{lookEnd}|(?=, stirring))'
        replacement: ^crumbled
        rewrite: hot
      - keywords: to set
        pattern: '(?<=\buntil )(?:they|(?:the )?{food}) (?:just )?(?:start|begin)s? to set{lookEnd}'
        replacement: ^crumbled
        rewrite: hot
      # "Lift the edges and tilt the pan."
      - keywords: flow, tilt, tilting, tipping, lift, lifting, underneath
        pattern: '\b(?:flows?|tilt(?:ing)?|tipping|runs? underneath|lift(?:ing)? (?:up )?(?:the )?edges?)\b'
        unless: '\b(?:oil|butter|fat)\b'
        replacement: ^crumbled
        flag: Crumbled tofu does not run or set like egg. Skip the tilting and lifting, and stir it until hot.
      # "Beat the yolks. Add the sugar and beat until thick and pale."
      - keywords: thick and pale, pale and thick, lemon colored, lemon coloured
        pattern: '(?<={untilItIs}){beatenLooks}{lookEnd}'
        unless: '{otherThickener}'
        replacement: '{flatEggSwap}'
        rewrite: smooth
  - roleSets: [egg]
    scope: after-first-use
    rules:
      # "Fold white into the batter", where the singular is not a mention.
      - keywords: fold, folding
        pattern: '(?<=\bfold(?:ing)? (?:in )?{the}(?:beaten |whipped )?)white(?= in(?:to)?\b|[.,;]|$)'
        roles: [separated, separated-chilled, baked-foam, folded-batter, whipped, meringue-topping]
        replacement: aquafaba|coconut
        rewrite: aquafaba
  # After "add the whole eggs", the yolks and whites are those of the separated line.
  - roleSets: [egg]
    scope: recipe
    rules:
      - keywords: yolk
        pattern: '(?<=\b(?:add|in|beat|whisk|and) )(?:the )?(?:\d+ )?(?:egg )?yolks\b'
        unless: whole egg
        unlessNearby: &noWholeEggs '^(?![^]*\bwhole eggs?\b)'
        roles: &separatedRoles [separated, baked-foam, folded-batter]
        replacement: slurry
        rewrite: the coconut slurry
      - keywords: white
        pattern: '(?<=\b(?:beat|whisk|whip) )(?:the )?(?:\d+ )?egg whites\b'
        unlessNearby: *noWholeEggs
        roles: *separatedRoles
        replacement: slurry
        rewrite: the aquafaba
