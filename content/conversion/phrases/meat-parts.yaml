# The anatomy of meat and fish, and the knife work that depends on it. This file sorts after the
# other meat files, whose rewrites remove words such as "bone" that it would flag.
patternParts:
  facingSide: '(?:skin(?:ned)?(?:[ -]sides?)?|(?:bone|fat|meaty?)[ -]sides?)[ -](?:facing )?(?:up|down)(?: first)?'
  inedibleParts: '(?:the |any )?(?:skin|bones?|fat)(?:(?:,|,? and) (?:the )?(?:skin|bones?|fat|gristle))*'
  skinnedFood: '\b(?:potato|tomato|peppers|chile|chillies|poblano|eggplant|aubergine|squash|avocado|peach|beet|wrapper|egg roll|wonton)'
  # "skin" in a sentence that names the meat, or no other food with a skin.
  meatSkin: '\bskin\b(?<!(?:potato|tomato|pepper|onion|garlic|their|\ba|charred) skin)(?:(?<={food}.*)|(?<!{skinnedFood}.*)(?!.*{skinnedFood}))'

phraseGroups:
  - roleSets: [meat, seafood]
    genericTerms: [meat, fish, seafood]
    scope: after-first-use
    isDoneness: true
    rules:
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
        pattern: ',? (?:(?:starting )?with (?:the )?)?(?:\({facingSide}\)|{facingSide})(?:,(?= (?:on|in|into|onto|to|for|until|at|atop|over|under|around|among|between|directly)\b))?'
        unless: '^(?!.*{food}).*(?:{skinnedFood}|\brinds?\b)'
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
      # "Remove the sausages from their casings." Some vegan sausages have one.
      - keywords: casing, skin
        pattern: '\b(?:remove|squeeze) (?:the )?{food} (?:from|out of) (?:the |its |their )?(?:casing|skin)s?'
        replacement: sausage|chorizo
        rewrite: remove the {replacement} from any casing
      # "Return the chicken and any accumulated juices to the pan."
      - keywords: accumulated, collected, resting juices
        pattern: '(?<={food}),? (?:and|along with|with|plus) (?:any|the) (?:accumulated|collected|resting) juices(?: (?:from|on|in) (?:the )?(?:plate|platter|bowl))?(?=[.;]| (?:back|to|into)\b)'
        rewrite: ''
      # "Wash your hands after handling raw chicken."
      - keywords: raw
        pattern: '\bwash\b.* (?:handling|touching) (?:the )?(?:raw )?{food}'
        remove: sentence

      - keywords: skin, bone, debone, cavity, giblet, carcass, gristle, sinew, silverskin, backbone, cartilage, tendon, blood, fat
        pattern: '{meatSkin}|\b(?:(?:de|back)?bones?\b(?! broth)|giblets|carcass|gristle|sinew|silverskin|cartilage|tendons?|blood\b(?! orange)|fat (?:cap|side)|trim[^,.]* fat)|\bcavity(?<!{skinnedFood}.*)'
        flag: &anatomyFlag 'Part of this step applies only to the original meat or fish. Skip that part for the {replacement}.'
      # "Cut the rind off the bacon", "split the sausage skins"
      - keywords: rind, skin
        pattern: '\b(?:rinds?|skins) (?:off|from|of) (?:the )?{food}|{food} (?:rinds?|skins)\b'
        flag: *anatomyFlag
      # "Toss the beef with baking soda to tenderize it."
      - keywords: tenderize, tenderise, tenderizes, tenderizing
        pattern: '\btenderi[sz](?:es?|ing)\b'
        flag: 'The {replacement} need{s} no tenderizing. Skip that part.'
      # "Tie the pork with twine", "freeze the steak so that it is easier to slice"
      - keywords: membrane, joint, twine, string, freeze, freezer
        pattern: '{food}.*\b(?:membrane|joint|twine|kitchen string)|\b(?:membrane|twine|string) (?:from|off) .*{food}|\bfreezer?\b.*\b(?:slic|until firm)'
        flag: *anatomyFlag
      # "Cut the legs into thighs and drumsticks."
      - keywords: thigh, drumstick, wing
        pattern: '\b(?:thigh|drumstick|wing)s?\b|\b(?:cut|separate|divide){object} (?:into|from) (?:the )?{food}'
        flag: *anatomyFlag
      # "Take out the breasts before the legs."
      - keywords: breast, thigh, leg, wing, drumstick, dark meat, white meat
        pattern: '\b(?:breast|thigh|leg|wing|drumstick)s?\b|\b(?:dark|white) (?:meat|{food})'
        roles: [jointed]
        flag: *anatomyFlag
      - keywords: casing
        pattern: '\bcasings?\b'
        replacement: '^(?!.*(?:sausage|chorizo))'
        flag: *anatomyFlag
      # "Pound to an even thickness", in a sentence that may not name the meat.
      - keywords: mallet, pounder, pounding, pound
        pattern: '\b(?:mallet|pounder)\b|(?<![\d¼-¾] ?|\ba |-)\bpound(?:ing)?\b(?=.*\b(?:thick|thin|flat))'
        roles: [whole-cut, pieces, rolled]
        flag: '{replacement} would break if pounded. Slice {them} to the same thickness instead.'
      - keywords: roll, pocket
        pattern: '\broll{object} (?:up|around|over)\b|\broll up{object}|(?<!pita )\bpocket\b'
        replacement: tofu|cauliflower|portobello|mushroom
        roles: [whole-cut]
        flag: &rollingFlag 'The {replacement} would break if rolled or stuffed. Sandwich the filling between two slices instead.'
      # The role's own flag is at the first use, which may be several steps earlier.
      - keywords: roll, pocket, stuff
        pattern: '\broll\b[^,.;]{0,30} (?:up|around|over)\b|\broll up\b|\bpockets?\b|\bstuff\b'
        roles: [rolled]
        flag: *rollingFlag

  - roleSets: [seafood]
    genericTerms: [fish, seafood]
    scope: after-first-use
    isDoneness: true
    rules:
      - keywords: devein, deveined, vein, tail, shell, peel
        pattern: '\b(?:de-?vein|tails?\b)|\b(?:peel|shell){object}|{food} shells'
        flag: *anatomyFlag
