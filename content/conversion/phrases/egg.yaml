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
  creamedOrCooked: '(?:butter|margarine|shortening|cream cheese).*\buntil|\b(?:bake|cook|fry|heat|stirring|saucepan|simmering|boiler|microwave)\b'
  ribbonLook: '[^,;.()]*\bribbons?\b[^,;.()]*(?=[,;.](?!["”])| \(|$)'
  puffedLook: '(?:(?:slightly|lightly) )?puff(?:ed|y)(?: up)?(?: slightly)?'
  bakedLook: '(?:(?:[a-z]+ly|just|well|deep|light) )?(?:golden|brown(?:ed)?|set|firm|cooked)\b'
  # The replacements that do not foam.
  flatEggSwap: 'flax|chia|replacer|blended tofu|coconut|yogurt|applesauce|chickpea'

phraseGroups:
  # A mix that is made up from its packet takes eggs that no line lists.
  - food: egg
    scope: recipe
    rules:
      - keywords: package, packet, box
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
        unless: '{creamedOrCooked}'
        replacement: '{flatEggSwap}'
        rewrite: smooth
      - keywords: break, broken
        pattern: '\b(?:just )?(?:to break (?:them|it) up|to break up{object}|until (?:they are |it is )?broken up(?: and smooth)?)'
        rewrite: until smooth
      # "Beat the eggs and sugar until thick and lemon-colored." Butter still turns pale and fluffy.
      - keywords: pale, yellow, lemon colored, lemon coloured, fluffy, foamy, frothy, airy, thick, thickened, light, lightened
        pattern: '(?<=\buntil (?:[^,;]{0,30}? (?:is|are|becomes?|turns?|looks?) )?){beatenLooks}(?![a-z]| (?:peak|enough|brown|golden))'
        unless: '{creamedOrCooked}'
        replacement: '{flatEggSwap}'
        rewrite: smooth
      - keywords: smooth, fluffy, foamy, frothy, pale
        pattern: '(?<=\buntil ){beatenLooks}(?![a-z])'
        unless: '{creamedOrCooked}'
        replacement: ^crumbled
        rewrite: evenly mixed
      - keywords: yellow
        pattern: '\b(?:the )?yellow (?:just )?disappears'
        rewrite: blended
      # "Beat 1 egg at a time into the batter."
      - keywords: at a time
        pattern: '(?<=\b(?:beat|add|whisk|mix|stir|incorporate|in) )(?:one|1) {food} at a time'
        rewrite: the {replacement} a little at a time
      - keywords: at a time, one by one
        pattern: '\b(?:(?:one|1)(?: {food})? at a time|one by one)'
        unless: '\b(?:dip|dredge|dunk|coat|working|soak)\b'
        rewrite: a little at a time
      - keywords: each, next
        pattern: '(?<=\b(?:each|next) ){food}(?: addition)?'
        rewrite: addition
      - keywords: make, create, form
        pattern: '(?<=\b(?:make|create|form) )(?:an?|the) {food}'
        roles: [wash, savory-wash]
        rewrite: a glaze
      - keywords: make, create, form
        pattern: ',? to (?:make|create|form) an? (?:smooth |thin )?{food}(?=[.,;]|$)'
        roles: [coating]
        rewrite: ''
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
        pattern: '\b(?:crack|break(?!{intoPieces}))(?: open)?(?=(?: in)?(?: an?| one| two| three| the \d+)?{object})'
        rewrite: pour
  - roleSets: [egg]
    scope: step
    rules:
      # "Cook until the eggs are just set."
      - keywords: set, runny
        pattern: '(?<=\buntil (?:[^,;]{0,30}? (?:is|are) )?)(?:scrambled and )?(?:(?:just|softly|almost|nearly|barely|fully|completely) )?(?:set|no longer runny)(?: but still (?:[a-z]+ly )?(?:soft|moist|runny|wet|creamy))?'
        replacement: ^crumbled
        rewrite: hot
      # "Beat the yolks. Add the sugar and beat until thick and pale."
      - keywords: thick and pale, pale and thick, lemon colored, lemon coloured
        pattern: '(?<=\buntil (?:[^,;]{0,30}? (?:is|are) )?){beatenLooks}(?![a-z])'
        unless: '{creamedOrCooked}'
        replacement: '{flatEggSwap}'
        rewrite: smooth
  # Only egg puffs up as it sets.
  - roleSets: [egg]
    scope: after-first-use
    rules:
      - keywords: puffed, puffy
        pattern: '(?<={bakedLook}), {puffedLook},? and (?={bakedLook})'
        roles: &fillingRoles [custard, savory-custard, omelet]
        rewrite: ' and '
      - keywords: light and puffy, light and puffed
        pattern: '\blight and {puffedLook}'
        roles: *fillingRoles
        rewrite: set
      - keywords: puff
        pattern: '\bpuffs(?: up)?(?: slightly)?,? and (?=is |starts|begins|browns|sets|turns)'
        roles: *fillingRoles
        rewrite: ''
      - keywords: puffed, puffy
        pattern: '(?<!\bhas )\b{puffedLook}(?:,| and) (?={bakedLook})'
        unless: pastry is puff
        roles: *fillingRoles
        rewrite: ''
      - keywords: puffed, puffy
        pattern: ',? and {puffedLook}(?=[,.;]| \()'
        roles: *fillingRoles
        rewrite: ''
      - keywords: brown, browned, golden
        pattern: '\b(?:meringue|peaks|tips)\b.*\b(?:brown|golden)|\b(?:brown|golden).*\bmeringue'
        unless: torch|broil|grill
        roles: [separated]
        note: &toppingNote Aquafaba meringue sinks if it bakes for long, so do any baking that the base needs before you add it, then brown it with a kitchen torch or briefly under the broiler.
      - keywords: bake
        pattern: '\bmin(?:ute)?s\b'
        unless: hour|hrs?\b|brown|overnight
        roles: [meringue]
        note: Aquafaba meringue dries more slowly than egg. If it is meant to be crisp, keep it in a low oven until it feels dry, which can take 1 to 2 hours.
      - keywords: bake, oven
        pattern: '\b(?:min(?:ute)?s|until)\b'
        unless: torch|broil|grill|preheat|weights|blind|hour
        roles: [meringue-topping]
        note: *toppingNote
  - roleSets: [egg]
    scope: recipe
    rules:
      # An oven at 285°F (140°C) or more.
      - keywords: oven, bake
        pattern: '\b(?:[34]\d[05](?! ?(?:g|ml))|(?:1[4-9]|2[0-2])\d ?(?:[°º]|degrees)? ?C)(?!\d)'
        roles: [meringue]
        flag: Aquafaba meringue melts in an oven this hot. If it bakes at this heat, use 250°F (120°C) for about twice as long instead, or brown a soft topping with a kitchen torch.
