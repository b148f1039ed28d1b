# Flags for butchering and anatomy that no rule rewrote. This file sorts after the other meat files,
# whose rewrites remove words such as "bone" that it would flag.
patternParts:
  # "skin" in a sentence that names the meat, or no other food with a skin.
  meatSkin: '\bskin\b(?<!(?:potato|tomato|pepper|onion|garlic|their|\ba|charred) skin)(?:(?<={food}.*)|(?<!{skinnedFood}.*)(?!.*{skinnedFood}))'
  shelledFood: '\b(?:pasta|macaroni|manicotti|cannelloni|jumbo|al dente|noodle|pie|tart|pastry|crust|dough|phyllo|filo|taco|tostada|tortilla|bread|loaf|eggs?\b|potato|squash|zucchini|avocado|pineapple|eggplant|edamame)'
  # These turn red, orange or white too.
  coloredFood: '\b(?:oil|sauce|peppers|chil[ei]|tomato|onion|cabbage|beet|coals?|fire|flame|rice|egg|paprika|liquid|water is|broth is|mixture|noodle)'

phraseGroups:
  - roleSets: [meat, seafood]
    genericTerms: [meat, fish, seafood]
    scope: after-first-use
    isDoneness: true
    rules:
      - keywords: skin, bone, debone, cavity, giblet, carcass, gristle, sinew, silverskin, backbone, cartilage, tendon, blood, fat
        pattern: '{meatSkin}|\b(?:(?:de|back)?bones?\b(?! broth)|giblets|carcass|gristle|sinew|silverskin|cartilage|tendons?|blood\b(?! orange)|fat (?:cap|side)|trim[^,.]* fat)|\bcavity(?<!{skinnedFood}.*)'
        flag: &anatomyFlag 'Part of this step applies only to the original meat or fish. Skip that part for the {replacement}.'
      # Butchering: "tie the pork", "pick the meat from the chicken", "remove the meat, returning it".
      - keywords: tie, truss, pluck, singe, disjoint, french, boned, boning, deboned, deboning, skinned
        pattern: '\b(?:tie|truss|pluck|singe|disjoint|{clauseStart}french|(?:de)?bon(?:ed|ing)|skinned)(?: up| each)?{object}'
        flag: *anatomyFlag
      - keywords: meat
        pattern: '\b(?:remove|pick|pull|strip|take|cut|separate)(?: off)?{object}(?: (?:from|off(?: of)?){object}(?=[,.;]| and)|, returning it)'
        flag: *anatomyFlag
      - keywords: neck, knuckle, marrow, wishbone, breastbone, ribcage, rib cage, crackling, feather, pinfeather, innard, fatty
        pattern: '\b(?:necks?|knuckles?|marrow|(?:wish|breast)bone|rib ?cage|cracklings?|(?:pin)?feathers|innards|fatty)\b'
        unless: '^(?!.*{food})'
        flag: *anatomyFlag
      # Remarks on the original's nature: "a cheap cut of beef", "if the fillet curls".
      - keywords: cut of, juiciest, plumpest, still juicy, curl, curled, tucking, rounded side, smooth side
        pattern: '\bcut of {food}|{food} curl(?:s|ed)\b|\b(?:juiciest|plumpest|still juicy|tucking (?:the )?thin|(?:rounded|smooth)[ -]side)'
        unless: '^(?!.*{food})'
        flag: *anatomyFlag
      # "Partially frozen chops are easier to slice."
      - keywords: partially frozen, partly frozen
        pattern: '\bpart(?:ial)?ly frozen {food}.*\beasier'
        remove: sentence
      # "Pulse the beef until coarsely ground."
      - keywords: grinder, grind, coarsely ground, finely ground
        pattern: '\bgrind{object}|{food}.*\b(?:meat grinder|until [a-z]+ly ground)'
        replacement: mince$
        flag: 'The {replacement} needs no grinding. Skip that part.'
      # "Toss the beef with baking soda to tenderize it."
      - keywords: tenderize, tenderise, tenderizes, tenderizing
        pattern: '\btenderi[sz](?:es?|ing)\b'
        flag: 'The {replacement} need{s} no tenderizing. Skip that part.'
      # "Tie the pork with twine", "freeze the steak so that it is easier to slice"
      - keywords: membrane, joint, twine, string, freeze, freezer
        pattern: '{food}.{0,160}\b(?:membrane|joint|twine|kitchen string)|\b(?:membrane|twine|string) (?:from|off) .{0,160}{food}|\bfreezer?\b.{0,160}\b(?:slic|until firm)'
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
      # "Crisp the skins", in steps that name no other food with a skin or rind.
      - keywords: skin, rind
        pattern: '\b(?:skins?|rinds?)\b'
        unlessNearby: '{skinnedFood}|\b(?:garlic|onion|shallot|lemon|lime|orange|melon|cucumber|apple|pear|bean|fava|chickpea|[a-z]*nuts?\b|almond|chees|parm|bell pepper|chil|ginger|dumpling|a skin)'
        flag: *anatomyFlag
      # "until they turn bright red"
      - keywords: red, orange, coral, white, gray, grey, reddish
        pattern: '\b(?:turn(?:s|ed|ing)?|becomes?|is|are|until|still|longer) (?:(?:bright|deep|completely|just|slightly) )?(?:red(?:dish)?|orange|coral|white|gr[ae]y)(?=[,.;)]|$| (?:and|in|all|on|throughout|about)\b)(?<!{coloredFood}[^,;]{0,40})'
        flag: 'This doneness check is for the original. Cook the {replacement} until tender and hot all the way through.'
      # "The hot broth cooks the beef in the bowl."
      - keywords: will cook, broth cook, soup cook, raw
        pattern: '\b(?:broth|soup|stock|liquid) (?:will )?cooks?{object}|\braw {food}.*\bbowls\b'
        replacement: mushroom|portobello|eggplant|cauliflower
        flag: 'Hot broth alone will not cook the {replacement}. Simmer {them} in it for 5 minutes before serving.'
      # "Weigh the chicken down with a brick."
      - keywords: brick
        pattern: '\bbricks?\b(?! of| oven)'
        replacement: tofu
        flag: 'A weight would crush the {replacement}. Cook {them} without one.'
      - keywords: casing
        pattern: '\bcasings?\b'
        replacement: '^(?!.*(?:sausage|chorizo))'
        flag: *anatomyFlag
      # "Crisp the casings." Only some vegan sausages have one, and it may be plastic.
      - keywords: casing
        pattern: '(?<!\bany )\bcasings?\b'
        replacement: sausage|chorizo
        flag: 'The {replacement} may have no casing. Peel off any plastic one, and skip what this step does to the casing.'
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
      # "Secure the thighs with toothpicks", "arrange the stuffed fillets"
      - keywords: roll, secure, seam side, stuffed
        pattern: '\bsecure{object} with|{food},? (?:rolls\b|seam[ -]side)|\bstuffed {food}'
        replacement: ^(?:tofu|cauliflower|portobellos|oyster mushrooms)$
        roles: [whole-cut, pieces, jointed, rolled]
        flag: *rollingFlag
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
      # Any other shell, in steps that name no other food with one.
      - keywords: shell, shelled, unshelled
        pattern: '\b(?:un)?shell(?:s|ed)?\b(?! (?:peas|beans|pistachios))'
        unless: '{shelledFood}|\b(?:stuff|fill|bak(?:e|ing))|\binto (?:the |each )?(?:[a-z]+ )?shell'
        unlessNearby: '\b(?:pasta|jumbo|al dente|pie|tart|pastry|taco|tostada|stuff)'
        flag: *anatomyFlag
      - keywords: claw, pincer, tomalley, carapace, antennae, beak, quill, innards, guts
        pattern: '\b(?:claws?|pincers?|tomalley|carapace|antennae|beaks?|quills?|innards|guts)\b'
        flag: *anatomyFlag

  - categories: [meat, seafood]
    scope: sentence
    rules:
      # "Strain, discarding the wings": the meat was there only for its flavor.
      - keywords: discard, discarding
        pattern: '\bdiscard(?:ing)? (?:the )?{food}(?=[,.;)]| and)'
        flag: 'The original is only there for its flavor. Keep the {replacement} for the dish, or leave {them} out and season well.'
      # "Cut the rind off the bacon", "split the sausage skins"
      - keywords: rind, skin
        pattern: '\b(?:rinds?|skins) (?:off|from|of) (?:the )?{food}|{food} (?:rinds?|skins)\b'
        flag: *anatomyFlag
