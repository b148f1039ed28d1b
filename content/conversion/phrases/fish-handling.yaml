# Skinning, shelling and flaking. The file's name sorts after fish-doneness.yaml, which takes
# "flakes easily", and before meat-*.yaml, which flag the skin, bones and tails that these rules leave.
patternParts:
  fishSide: '(?:skin|skinned|flesh)[ -](?:sides?[ -])?(?:facing )?(?:up|down)(?:wards?)?\b(?!,? (?:if|unless)\b)'
  skinAndBones: '(?:the |any |all )?(?:skin|(?:pin )?bones)(?: (?:and|or) (?:the |any )?(?:skin|(?:pin )?bones))?'
  discardVerb: '(?:carefully )?(?:remove and discard|remove|discard|peel off)'
  shellingVerbs: '(?:peel|shell)(?:,| and| &) de-?vein'
  tailsLeftOn: ',? (?:leaving|keeping) (?:the |their )?tails?[a-z ]{0,36}? (?:on|intact|attached)\b'

phraseGroups:
  - roleSets: [seafood]
    scope: step
    isDoneness: true
    guardedFoods: { roleSets: [meat, seafood], genericTerms: [meat, fish, seafood] }
    rules:
      # The name is part of the match, because "skin" after it would make it singular.
      - keywords: skin
        pattern: '(?<!\b(?:a|each|one|1) |{food}){food} {fishSide}'
        replacement: mushrooms
        rewrite: '{replacement}'
      # "lay it, skin sides down, in the pan"
      - keywords: skin, skinned, flesh
        pattern: ' \({fishSide}\)|(?<!\b(?:is|are|be|it.s)),? (?:starting |with (?:the )?)?{fishSide}(?: first)?(?:,(?= (?:on|in|into|onto|for|until|to|over|atop)\b))?'
        rewrite: ''
      # One fillet is several mushrooms: "Put a salmon fillet on each plate".
      - keywords: fillet, filet, steak
        pattern: '\b(?:(a)n?|(one|each|(?<![\d/])1)) {food}(?: (?:fill?et|steak))?(?=[,.;]| (?:on|in|onto|into|atop|with|over|and)\b)'
        replacement: mushrooms
        roles: [whole-cut]
        rewrite: $1$2 portion of {replacement}
      - keywords: piece of
        pattern: '(?<=\b(?:a|each|the|one|1) )piece(?= of (?:the )?{food})'
        replacement: mushrooms
        roles: [whole-cut]
        rewrite: portion
      # "Brush the skin side of the trout with oil"
      - keywords: skin side, skinned side, flesh side
        pattern: '\b(?:the )?(?:skin|skinned|flesh) side(?= of (?:the |each )?{food})'
        rewrite: one side
      # In "the flesh side of salmon", the mention is the cut "side of salmon".
      - keywords: skin side, flesh side
        pattern: '\b(?:the )?(?:skin|flesh) {food}'
        rewrite: one side of the {replacement}
      # "until the skin is crisp"
      - keywords: skin
        pattern: '(?<=until )(?:the )?skin is (?=(?:[a-z]+ly |very )?(?:crisp|golden|brown|char))(?<!(?:chicken|duck|pepper|potato).*)'
        roles: [whole-cut]
        rewrite: ''
      # "Discard the skin and bones"
      - keywords: skin, bone
        pattern: '\b{discardVerb} {skinAndBones}(?: from (?:the )?{food}(?=\.))?(?: and discard\b(?! [a-z]))?'
        unless: chicken|pepper|tomato|potato
        remove: clause
      - keywords: skin, bone
        pattern: ', (?:discarding|removing) {skinAndBones}(?=[,.;])(?<={food}.*)'
        rewrite: ''

  - categories: [seafood]
    scope: step
    rules:
      # Chickpeas have no flakes or chunks: "Flake the tuna into bite-size pieces".
      - keywords: flake, break, breaking, separate
        pattern: '\b(?:flake|separate|break(ing)?)(?: up)?( (?:the )?{food})(?: up)? into (?!an? |the )[a-z -]*?(?:pieces|chunks|flakes)'
        unless: \b(?:not|without|avoid)\b
        replacement: chickpeas
        rewrite: lightly mash$1$2
      # "Hang the shrimp over the rim of the glass"
      - keywords: hang, hook
        pattern: '\b(?:hang|hook){object}'
        flag: 'The {replacement} will not hang from the rim. Serve {them} in the glass instead.'
      # "flake it with a fork"
      - keywords: flake
        pattern: '\bflake (it|them)(?: apart| up)?\b'
        rewrite: break $1 up
      # "Flake the salmon into a bowl"
      - keywords: flake
        pattern: '\b{clauseStart}flake(?: up)?(?={object}| (?:into|with|and)\b)(?<!\buntil\b[^,;]*)'
        rewrite: break up
      - keywords: flake
        pattern: '(?<=\binto (?:very )?(?:large |small |big |chunky )?)flakes\b'
        rewrite: pieces
      # "Peel and devein the shrimp, leaving the tails on"
      - keywords: devein, vein, peel
        pattern: '\b(?:{shellingVerbs}|^de-?vein|^peel)( (?:the )?{food})(?:{tailsLeftOn})?'
        rewrite: trim$1
      # "Scrub the mussels well and pull off the beards"
      - keywords: scrub
        pattern: '\bscrub(?: and de-?beard)?( (?:the )?{food})(?: well)?(?: and (?:remove|pull off) (?:the |any |their )?beards)?(?=[.;])'
        rewrite: trim$1
      # A clause that says where a skewer enters the shrimp.
      - keywords: piercing
        pattern: ', piercing [^,.;]*\btail\b[^,.;]*'
        rewrite: ''
      # "until the anchovies have melted into the oil"
      - keywords: melt, melted, dissolve, dissolved, disintegrate, disintegrated, break down, crumble, fall apart
        pattern: '(?<=until )(?:the )?{food} (?:(?:have|has|are|is|(?:begin|start)s? to) )?(?:(?:melt|dissolve?|disintegrate?|crumble?)(?:s|ed)?|breaks? down|falls? apart)(?: into the oil)?(?=[,.;]| and )'
        replacement: capers
        rewrite: fragrant
      # "rub it over the flesh of the salmon"
      - keywords: flesh
        pattern: '\bflesh(?= of (?:the |each )?{food})'
        rewrite: top
      - keywords: thaw, defrost
        pattern: '^(?:if frozen, )?(?:thaw|defrost) (?:the )?{food}(?:,? if frozen| \([^()]*\))?\.'
        replacement: '{plantSeafood}'
        remove: sentence
      - keywords: inside, flat, curling, thaw, defrost, changing, darker side
        pattern: '{food}[^.]*\binside and out\b|\bopen{object} flat\b|{food} from curling|\b(?:thaw|defrost){object}|\bchanging (?:the )?water|\bdarker side'
        flag: &originalOnlyFlag 'Part of this step applies only to the original meat or fish. Skip that part for the {replacement}.'
      # Purging: "Soak the clams in salted water."
      - keywords: soak, cold water, salt water, salted water, water to cover
        pattern: '\bsoak{object}|{food}.{0,60}\b(?:(?:cold|salt|salted) water|water to cover)'
        unless: '\b(?:boil|simmer|steam|rinse)'
        replacement: mushroom
        roles: [steamed-open]
        flag: 'The {replacement} need no soaking. Wipe them clean and skip that part.'
      # "peel and eat", "pick over the crab"
      - keywords: peel, pick
        pattern: '\bpeel(?: them)?(?: and eat|(?=[.;]))|\bpick (?:over|through){object}|\bpick{object} over'
        flag: *originalOnlyFlag
      # "Pour in the clam liquid"
      - keywords: liquid
        pattern: '{food}(?=[ -](?:cooking |steaming )?liquid)'
        replacement: mushrooms
        rewrite: mushroom
      # "the oil from the tuna", "the anchovies with their oil"
      - keywords: oil, liquid, juice
        pattern: '\b(?:oil|liquid|juices?) from (?:the )?(?:cans? of )?{food}|{food},? (?:(?:and|with) (?:its|their) |(?:and )?reserv(?:e|ing) (?:[^ ,.]+ ){0,4})(?:oil|liquid|juices?)\b|{food} (?:oil|liquid)\b|{food}.* (?:oil|liquid) from the can'
        replacement: chickpeas|capers|palm|jackfruit
        flag: &cannedLiquidFlag 'This step uses the liquid from canned fish. With {replacement}, use olive oil or vegetable broth for it.'
      # "Add the sardines to the pan with their oil"
      - keywords: its oil, their oil, oil from
        pattern: '{food}.*\b(?:(?:its|their) oil|oil from (?:the |\d )?(?:can|tin))'
        replacement: '{plantSeafood}|capers'
        flag: *cannedLiquidFlag
      # Scallops cook in the time that a sauce takes to thicken.
      - keywords: thickened, heated through
        pattern: '\buntil (?:just )?(?:thickened|heated through)'
        unless: '\d|return|reheat'
        replacement: king oyster
        note: 'The {replacement} need at least 4 minutes over the heat in all.'
      - keywords: roll, pocket, butterfly, butterflied, stuff
        pattern: '\broll(?: up)?(?: each)?{object}(?![^,.;]*\b(?:in|mixture)\b)|\bpocket (?:in|into)\b|\bbutterfl|\bstuff(?: each)?{object}(?![^,.;]*\b(?:into|inside)\b)'
        replacement: mushroom|tofu
        flag: 'The {replacement} cannot be opened out, rolled or stuffed. Spoon any filling on top instead.'

  - roleSets: [seafood]
    scope: after-first-use
    isDoneness: true
    guardedFoods: { roleSets: [meat, seafood], genericTerms: [meat, fish, seafood] }
    rules:
      # A fillet that is not resolved to its line: "Dip 1 side of each coated fillet".
      - keywords: fillet, filet
        pattern: '(?<=\b(?:a|1|of|dip|[a-z]+ed) )fill?et(s?)\b(?! of)'
        replacement: '{plantSeafood}'
        rewrite: piece$1
      - keywords: shell, shelled, shuck, beard, debeard, scrub, open, opened, unopened, closed, grit, sand, purge, liquor, juices
        pattern: '(?<!pasta )\b(?:shell(?:s|ed)?|shuck|(?:de-?)?beards?|scrub|(?:un)?open(?:s|ed)?|closed|grit|sand|purge|liquor|their juices)\b'
        roles: [steamed-open]
        flag: 'The {replacement} have no shells or brine. Skip that part, simmer until tender, and add broth if the pan is dry.'
      - keywords: shell, head, vein, cartilage, tentacle, fin, gill, scales, membrane, muscle, bloodline, leg, flesh side
        pattern: '\b(?:(?:their|reserved?|reserving(?: the)?|discard(?: the)?|remove(?: the)?|arrange|bits of) (?:shells?|heads)|(?:shell|flesh)[ -]sides?|veins?|cartilage|tentacles?|fins?|gills|scales|muscles?|bloodline)\b|{food}[^.]{0,40}\b(?:membranes?|legs|heads)\b'
        flag: *originalOnlyFlag
