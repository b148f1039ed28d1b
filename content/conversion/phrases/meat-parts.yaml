# The anatomy of meat and fish, and the handling that depends on it.
patternParts:
  facingSide: '(?:skin(?:ned)?(?:[ -]sides?)?|(?:bone|fat|meaty?)[ -]sides?)[ -](?:facing )?(?:up|down)(?: first)?'
  inedibleParts: '(?:the |any )?(?:skin|bones?|fat)(?:(?:,|,? and) (?:the )?(?:skin|bones?|fat|gristle))*'
  underTap: ' (?:under|in|with) (?:[a-z]+ ){0,2}water'
  skinnedFood: '\b(?:potato|tomato|peppers|chile|chillies|poblano|eggplant|aubergine|squash|avocado|peach|beet|wrapper|egg roll|wonton)'

phraseGroups:
  - roleSets: [meat, seafood]
    genericTerms: [meat, fish, seafood]
    scope: after-first-use
    isDoneness: true
    rules:
      - keywords: grain
        pattern: ', (?:against|across) (?:the )?grain,(?= into)'
        rewrite: ''
      - keywords: grain
        pattern: '(?:,? (?:cutting|slicing|going)| and)? (?:against|across) (?:the )?grain\b(?: of the {food})?(?<!\b(?:before|by|when|and) (?:cutting|slicing) [a-z ]+)'
        rewrite: ''
      - keywords: grain
        pattern: ' (?:against|across|with|along) (?:the )?grain\b(?! mustard)| \((?:against|across) the grain\)'
        rewrite: ''
      - keywords: carving board
        pattern: '\bcarving board'
        rewrite: cutting board
      - keywords: meat chopper, meat masher
        pattern: '\bmeat (chopper|masher)'
        rewrite: $1
      - keywords: carve, carving
        pattern: '\bcarv(e|ing)\b(?! (?:knife|fork))((?: the)? {food}(?: [a-z]+wise)?)?'
        rewrite: slic$1$2
      # "Let it rest so the juices can redistribute."
      - keywords: juices
        pattern: ',? (?:to allow|to let|allowing|so(?: that)?|for|until) (?:the |its |their )?juices (?:to |can |will )?(?:re-?distribute|settle|set|reabsorb|distribute)\b[^,.;()]*'
        rewrite: ''
      - keywords: juices
        pattern: '{food} juices\b'
        rewrite: pan juices
      # "Return the beef and its juices to the pot."
      - keywords: juices
        pattern: '\b(?:its|their)(?<={food},? \(?(?:and|with|along with) [a-z]+) juices\b'
        rewrite: any juices
      # "Lay the tortilla meat side down."
      - keywords: meat side
        pattern: '\bmeat([ -]side[ -](?:up|down))'
        roles: [ground, shaped, shaped-firm]
        rewrite: filling$1
      # "Arrange in one layer, thighs skin side up."
      - keywords: skin side
        pattern: '(?<=\b(?:layer|pan|dish|sheet|rack|skillet)), {food} {facingSide}(?=[,.;])'
        rewrite: ''
      # "Brown the thighs, starting skin side down and turning once."
      - keywords: skin side
        pattern: '\bstarting (?:with )?(?:the )?{facingSide} and '
        rewrite: ''
      - keywords: skin side, skinned side, skin up, skin down, bone side, fat side, meat side, meaty side
        pattern: ',? (?:(?:starting )?with (?:the )?)?(?:\({facingSide}\)|{facingSide})(?:,(?= (?:on|in|into|onto|to|for|until|at|atop|over|under|around|among|between|directly|half ?way|and (?:the )?marinade)\b))?'
        unless: '^(?!.*{food}).*(?:{skinnedFood}|\brinds?\b)|\b(?:is|are|still) {facingSide}|{facingSide},? (?:if|unless)\b'
        rewrite: ''
      # "until the skin is golden"
      - keywords: skin
        pattern: '\buntil (?:the )?(?:{food} )?skin (?:is|turns|gets|becomes) ((?:[a-z]+ )??(?:golden(?: brown)?|browned|brown|crispy?))\b'
        rewrite: until $1
      - keywords: skin
        pattern: '\buntil (?:the )?skin browns'
        rewrite: until browned
      - keywords: skin
        pattern: '\band (?:the )?skin is(?<=until (?:the )?{food} (?:is|are) [a-z ]+) (golden(?: brown)?|browned|crispy?)\b'
        rewrite: and $1
      # "Shred the chicken, discarding the skin and bones."
      - keywords: skin, bone
        pattern: ', discarding {inedibleParts}(?=[.;])| \(discard(?:ing)? {inedibleParts}\)'
        rewrite: ''
      - keywords: skin, bone
        pattern: '\b(?:remove and )?discard {inedibleParts}'
        unless: '{skinnedFood}'
        remove: clause
      # "Squeeze the sausage from its casing into the pan."
      - keywords: casing, skin
        pattern: '\bsqueeze (?:the )?{food} (?:from|out of) (?:the |its |their )?(?:casing|skin)s?(?= into)'
        replacement: sausage|chorizo
        rewrite: crumble the {replacement}
      - keywords: crumble
        pattern: '\bcrumble( (?:the )?{food})(?= to\b|[,.;])'
        replacement: lentils|beans|chickpeas
        rewrite: mash$1
      # "Brown the lamb, breaking it up with a spoon."
      - keywords: breaking
        pattern: ', breaking (?:it |them |(?:the )?{food} )?up(?: (?:the )?{food})?(?: with [a-z ]*?(?:spoon|fork|spatula))?(?=[,.;])'
        replacement: lentils
        roles: [ground]
        unless: tomato
        rewrite: ', stirring'
      # "until browned and crumbly"
      - keywords: crumbly, crumbled
        pattern: '(?<=\b(?:is|are|until|and) )crumbl(?:y|ed){checkEnd}'
        replacement: lentils
        rewrite: hot
      # "until the beef browns and releases its juices"
      - keywords: juices
        pattern: ' and releases? (?:its |their )?juices(?<=until (?:the )?{food} [a-z ]+)'
        replacement: lentils|tofu|tempeh|seitan|mince
        rewrite: ''
      - keywords: juices
        pattern: '(?<={food}) \((?:along )?with (?:the |its |their |any )?juices\)'
        rewrite: ''
      # "Prick the sausages so that they do not burst."
      - keywords: prick, pierce
        pattern: ' (?:to (?:prevent|keep|stop)|so(?: that)?) [^,.;]*\b(?:burst|explod|split)[^,.;]*(?<={food}.*)'
        replacement: sausage|hot dog
        rewrite: ''
      # "Rinse the chicken and pat it dry."
      - keywords: rinse, wash
        pattern: '^(?:rinse|wash) (?:the )?{food}{underTap}?,? (?:and|then) pat (?:it |them )?dry'
        rewrite: pat the {replacement} dry
      # "Remove the sausages from their casings." Some vegan sausages have one.
      - keywords: casing, skin
        pattern: '\b(?:remove|squeeze) (?:the )?{food} (?:from|out of) (?:the |its |their )?(?:casing|skin)s?'
        replacement: sausage|chorizo
        rewrite: remove the {replacement} from any casing
      # "Return the chicken and any accumulated juices to the pan."
      - keywords: accumulated, collected, resting juices
        pattern: '(?<={food}),? (?:and|along with|with|plus) (?:any |the )?(?:(?:accumulated|collected|resting) juices|juices (?:that (?:have )?)?(?:accumulated|collected))(?: (?:from|on|in) (?:the )?(?:plate|platter|bowl))?(?=[.;]| (?:back|to|into)\b)'
        rewrite: ''
      # "Wash your hands after handling raw chicken."
      - keywords: raw
        pattern: '\bwash\b.* (?:handling|touching) (?:the )?(?:raw )?{food}'
        remove: sentence

  - categories: [meat]
    scope: sentence
    rules:
      # "Weave the strips onto skewers."
      - keywords: weave
        pattern: '\bweave(?={object}.*\bskewer)'
        rewrite: thread
      # "Do not marinate the steak overnight, or its fibers break down."
      - keywords: fiber, fibre
        pattern: '\bmarinate{object}.*\bfib(?:er|re)s\b'
        unless: '^marinate'
        remove: sentence
      # "Drain the bacon and crumble."
      - keywords: crumble
        pattern: '\b{clauseStart}crumble(?={object}|[.;])'
        replacement: mushrooms
        rewrite: chop
