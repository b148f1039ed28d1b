# Wording that belongs to a replaced food. Within a group, the first rule to match a text wins.
phraseGroups:
  - food: butter
    scope: recipe
    rules:
      - keywords: butter
        pattern: '{clauseStart}(?:{food}|butter)(?= (?:(?:and|&|or) (?:line|dust|spray|oil)|(?:(?:the|an?|your|two|three|\d+|each|all|bottom)\b(?! (?:little|bit|few|t[a-z]+spoons?|piece|cube))[^,.]{0,60}?)?\b{bakeware}))'
        rewrite: grease
      - keywords: butter
        pattern: '(?<=^|\b(?:then|[a-z]+ly) |\boven\b.* and )(?:{food}|butter)(?= (?:and|&) (?:lightly )?(?:flour|sugar)\b.*\b{bakeware})'
        rewrite: grease
      - keywords: butter
        pattern: '(?<=^|\b(?:then|[a-z]+ly) )(?:{food}|butter)(?= (?:the|one|both|each|your|all|two|an?|\d+|bread|toast|slices?|buns?|rolls?|tops?|outside|inside)\b)'
        rewrite: spread {replacement} on
      - keywords: butter
        pattern: '^(?:{food}|butter)(?= (?:generously|lightly|well|it|them)\b)'
        flag: 'Use {replacement} for the buttering here.'
        rewrite: coat
      - keywords: buttered
        pattern: '\bbuttered(?=[^,.]{0,30}?\b(?:{bakeware}|hands|spatula))'
        rewrite: greased
      - keywords: buttered side, butter side
        pattern: '\b(?:buttered|butter)(?=[ -]side)|{food}(?=[ -]side)'
        rewrite: spread
      - keywords: buttered
        pattern: '\bbuttered(?=[,.;)]| (?:and|or|so|on)\b|$)'
        rewrite: spread with {replacement}
      - keywords: buttered
        pattern: '\b(?:well[ -]|lightly |generously )?buttered '
        rewrite: ''
  - roleSets: [fat]
    scope: sentence
    rules:
      - keywords: melt
        pattern: '\bmelt(?={object})'
        replacement: &liquidOil '(?<!coconut) oil$'
        rewrite: heat
      - keywords: melted, melts
        pattern: '(?<={food} )(?:(?:is|has) (?:completely |fully |just )?melted|melts)'
        replacement: *liquidOil
        rewrite: is hot

  - roleSets: [fat]
    scope: step
    rules:
      - keywords: nutty, milk solids, toasty
        pattern: '\bmilk solids\b|\b(?:smells?|smelling|and) (?:nutty|toasty)\b|\bnutty (?:aroma|smell|fragrance)'
        flag: '{replacement} will not brown or clarify. Just warm it, and expect a milder flavor.'

  - roleSets: [flour]
    scope: after-first-use
    rules:
      - keywords: breadcrumbs, bread crumbs
        pattern: '(?<=\b(?:resembl[a-z]+|like|(?:consistency|texture) of) (?:[a-z]+ )?)bread ?crumbs\b'
        rewrite: crumbs
      - keywords: dough hook, knead, elastic, windowpane, window pane, pasta machine, pasta roller, paper thin, stretchy
        pattern: '\b(?:elastic(?! band)|window ?pane|pasta (?:machine|roller)|stretchy|dough hook|knead[^.]*?(?<![\d/])(?:[4-9]|\d\d) (?:min|turns)|stretch[^.]*paper.thin)'
        flag: 'Dough made with {replacement} will not turn stretchy. Mix it until smooth, and roll or press it out gently between sheets of parchment.'

  - food: all-purpose flour
    scope: recipe
    rules:
      - keywords: floured
        pattern: '(?<=ed)(?:,| and| &) (lightly )?floured ({flouredThing})'
        rewrite: ' $2 $1dusted with {replacement}'
      - keywords: floured
        pattern: '\b(?:(lightly |generously |very lightly )|well[ -]|lightly-)?floured,? ({flouredThing})'
        rewrite: $2 $1dusted with {replacement}
      - keywords: floured
        pattern: '\bfloured(?=[,.;)]| (?:and|or|so|as|to|until|with)\b|$)'
        rewrite: dusted with {replacement}
      - keywords: floured
        pattern: '\bfloured\b'
        rewrite: dusted
      - keywords: need to flour
        pattern: '(?<=need to )(?:{food}|flour\b)'
        rewrite: dust
      - keywords: flouring
        pattern: '\bflouring\b'
        rewrite: using {replacement} on
      - keywords: flour
        pattern: '(?<=^|, |\b(?:then|and|[a-z]+ly) |& )(?:{food}|flour) ((?:(?:the|an?|your|two|three|\d+) (?:[^ ,.]+ ){0,3}?|(?<=(?:^|ly |(?:grease|butter) and )(?:{food}|flour) )(?!(?:and|or|in|into|to|on|is|will|should) )){flouredThing})'
        rewrite: dust $1 with {replacement}
      - keywords: flour
        pattern: '(?<=\bgrease (?:and|&) (?:lightly )?)(?:{food}|flour\b)'
        rewrite: dust (with {replacement})
      - keywords: flour
        pattern: '(?<=^|^[a-z]+, |\b(?:then|[a-z]+ly) )(?:{food}|flour)(?= (?:the|an?|your) (?!little|bit|few))'
        rewrite: sprinkle {replacement} on

  - roleSets: [egg]
    scope: sentence
    rules:
      - keywords: at a time, one by one
        pattern: '\b(?:(?:one|1)(?: {food})? at a time|one by one)'
        rewrite: a little at a time
      - keywords: each, next
        pattern: '(?<=\b(?:each|next) ){food}'
        rewrite: addition
      - keywords: make, create, form
        pattern: '(?<=\b(?:make|create|form) )(?:an?|the) {food}'
        roles: [wash]
        rewrite: a glaze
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
        pattern: '\b(?:crack|break(?!{intoPieces}))(?: open)?(?=(?: in)?(?: an?| one| two| three)?{object})'
        rewrite: pour

  - roleSets: [alcohol]
    scope: after-first-use
    rules:
      - keywords: alcohol
        pattern: '\b(?:burn|cook|boil) (?:off|out|away) (?:the |some of the )?(?:alcohol|{food})'
        rewrite: reduce the liquid

  - categories: [dairy-eggs]
    scope: step
    rules:
      - keywords: rennet, whey, curds
        pattern: '\b(?:rennet|the whey|curds (?:separate|form))\b'
        replacement: (?:milk|cream)$
        flag: 'This step makes cheese from dairy, and {replacement} will not curdle the same way.'
      - keywords: tuile, frico, crisp
        pattern: '\b(?:tuiles?|frico)\b|{food} crisps\b'
        replacement: '{cheeseLike}'
        flag: '{replacement} will not bake into crisps. Sprinkle it on instead.'
      - keywords: posset
        pattern: '\bposset'
        replacement: (?:milk|cream)$
        flag: 'A posset sets because acid curdles dairy cream. Simmer the {replacement} with 1 tbsp of cornstarch per cup.'
      - keywords: instant pudding, pudding mix
        pattern: '\b(?:instant pudding|pudding mix)'
        replacement: milk$|half-and-half
        flag: 'Instant pudding stays runny with {replacement}. Use only about two thirds of it, very cold.'

  - categories: [meat]
    scope: after-first-use
    isDoneness: true
    rules:
      - keywords: fat, grease, drippings
        pattern: '\b(?:drain|pour|spoon|skim|discard|remove)(?: off| out| away)?(?: (?:any|the|all|most|some|of|excess|extra|remaining|rendered|{food}))* (?:fat|grease)\b(?!.*\b(?:reserv|sav|keep|into|leav))(?<!(?:reserve|save|not|n.t) .*)'
        rewrite: drain off any excess liquid
      - keywords: fat, grease, drippings
        pattern: '\b(in|with|to) (?:the |that )?(?:same |remaining |reserved |leftover |hot )?(?:(?:rendered |{food} )+(?:fat|grease|drippings)|grease|drippings)\b'
        rewrite: $1 a little oil
      - keywords: render, rendered
        pattern: '(?<=until )(?:(?:most|some|all) of )?(?:the |its )?fat (?:renders|(?:is|has|has been) rendered)(?: out)?(?=[,.;]|$)'
        rewrite: browned, adding a little oil
      - keywords: fat, grease, drippings, render, rendered
        pattern: '\b(?:drippings|render(?:s|ed)?|(?:the|of|its|any|some|extra|excess|additional) (?:fat|grease))\b|{food} (?:fat|grease)\b'
        flag: 'There will be no drippings from the {replacement}. Use a little oil where this step needs them.'

  - roleSets: [meat, seafood]
    genericTerms: [meat, fish, seafood]
    scope: after-first-use
    isDoneness: true
    rules:
      - keywords: thermometer
        pattern: '\b(until|when) (?:an?|the|your) [^,.;()]{0,30}?thermometer[^.;()]{0,70}? (?:reads|registers|reaches|shows) {temperature}'
        rewrite: $1 hot all the way through
      - keywords: internal, inside, center, centre, thickest
        pattern: '\b(until|when|once) (?:the |an |its |their )?(?:internal temp(?:erature)?|thickest part)[^,.;()]{0,40}? (?:reads|registers|reaches|hits|is|has reached|of) {temperature}(?: is reached)?(?: (?:on|with|using) an? [a-z -]{0,24}thermometer)?'
        rewrite: $1 hot all the way through
      - keywords: internal
        pattern: '\b(?:reaches|has reached|hits|has|registers) an internal temp(?:erature)? of {temperature}(?: (?:on|with|using) an? [a-z -]{0,24}thermometer)?'
        rewrite: '{is} hot all the way through'
      - keywords: reach, register
        pattern: '(?<=until (?:the )?{food} |until it |and )(?:reach(?:es)?|registers?) (?=(?:at least |about )?1[4-7]\d){temperature}'
        rewrite: '{is} hot all the way through'
      - keywords: internal
        pattern: ',? (?:reaching|with|to|and reach) an internal temp(?:erature)? of {temperature}'
        rewrite: ''
      - keywords: pink
        pattern: '(?:,| and)(?<=(?:browned|brown|cooked|cooked through)(?:,| and)) (?:is )?no longer pink(?: (?:in the (?:middle|center|centre)|inside))?'
        rewrite: ''
      - keywords: pink
        pattern: '\bno longer pink (?:(?:in|at) (?:the )?(?:middle|center|centre|thickest part)|(?:on the )?inside)'
        rewrite: hot all the way through
      - keywords: pink
        pattern: '\bno longer pink\b|(?<=until )(?:there is )?no (?:more )?pink(?: remains| is left| left)?'
        rewrite: lightly browned
      - keywords: run clear
        pattern: '(?<=\b(?:until|and|or|when) )(?:the |its |their )?juices runs? clear'
        rewrite: hot all the way through
      - keywords: flake
        pattern: '\b(?:(?:easily|just) flakes(?: apart)?|flakes (?:apart )?easily|flakes)(?: (?:when (?:tested|pressed) )?with a fork)(?<!(?:pepper|chill?i) flakes.*)|\b(?:easily flakes|flakes easily)'
        rewrite: '{is} hot all the way through'
      - keywords: pink, opaque
        pattern: '\b(?:pink(?: and opaque)?|opaque)(?= (?:in the (?:center|centre|middle)|throughout|all the way|inside))'
        rewrite: hot
      - keywords: pink, opaque
        pattern: '\b(?:(?:bright )?pink(?:,| and| &) opaque|opaque and pink|(?<=(?:until|turns?|turned|is|are|just|and|they.re) )(?:pink|opaque))\b'
        rewrite: lightly browned
      - keywords: internal, thermometer, rare, doneness, flake, flaky, translucent, medium well, well done, for medium, pink, opaque, run clear, reach, register, read, hit
        pattern: '\b(?:internal(?:ly)?|(?:meat|probe|instant.read) thermometer|to flake|flakes? (?:easily|apart)|(?:until|is|and) flaky(?! (?:sea )?salt)|rare|medium.well|well.done|for medium(?![ -](?:heat|high|low|size))|pink(?! (?:salt|pepper|himalayan))|opaque|run clear|desired doneness|(?:reach(?:es)?|registers?|reads?|hits?) (?:at least |about )?(?:1[2-9]\d|20\d|[5-9]\d)(?!\d))'
        flag: &donenessFlag 'This doneness check is for the original. Cook the {replacement} until browned and hot all the way through.'
      - keywords: curl, curled, translucent
        pattern: '{food}[^.]{0,30}\b(?:curl|no longer translucent)'
        flag: *donenessFlag
      - keywords: 125, 130, 135, 140, 145, 150, 155, 160, 165, 170, 175, 195, 200, 203, 205, 52, 54, 57, 60, 63, 68, 71, 74, 75
        pattern: '(?<!\b(?:oven|warm|water|oil|smoker|fan)\b.*)\b(?:(?:1[2-9]\d|20\d) ?(?:[°º˚] ?|degrees )?F|[5-7]\d ?(?:[°º˚] ?|degrees )C)\b(?!.*\b(?:oven|warm)\b)'
        flag: *donenessFlag
      - keywords: grain
        pattern: ' (?:against|across) (?:the )?grain\b'
        rewrite: ''
      - keywords: juices, juice
        pattern: ',? (?:and|along with|with|plus) (?:its|their|any|(?:any|the) (?:accumulated|collected|resting)) juices\b(?<={food}.{5,36})'
        rewrite: ''
      - keywords: juices
        pattern: '{food} juices\b'
        rewrite: pan juices
      - keywords: juices
        pattern: '\b(?:its|their) (?:own )?juices\b(?<={food}.{5,60})'
        rewrite: any pan juices
      - keywords: meat chopper, meat masher
        pattern: '\bmeat (?=chopper|masher)'
        rewrite: ''
      - keywords: scum, impurities, foam, strain, skim, quart, liter, litre
        pattern: '\b(?:scum|impurities)\b|\bskim[^,.]* foam\b|\bstrain (?:the )?(?:[a-z]+ )?(?:broth|stock)\b|{food}[^.]*\b(?:quarts?|lit(?:er|re)s?) (?:of )?(?:cold )?water'
        flag: 'This step makes a broth from meat or fish, and the {replacement} will not flavor it. Use vegetable broth for the water.'
      - keywords: skin side, skin up, skin down
        pattern: ',? \(?skin[ -](?:side[ -])?(?:facing )?(?:up|down)\)?(?:,(?= (?:on|in|into|onto|for|until)\b))?'
        rewrite: ''
      - keywords: >-
          skin, bone, debone, devein, deveined, vein, tail, shell, peel, cavity, giblet, carcass, gristle,
          sinew, silverskin, fat, grain, beard, open, opened, curl
        pattern: '(?<!(?:potato|tomato|pepper|onion|garlic|their|a) )\bskin\b|\b(?:(?:de)?bones?\b(?! broth)|de-?vein|cavity|giblets|carcass|gristle|sinew|silverskin|(?:against|across) (?:the )?grain|fat (?:cap|side)|trim[^,.]* fat|tails?\b)|\b(?:peel|shell){object}|{food} shells'
        flag: 'Part of this step applies only to the original meat or fish. Skip that part for the {replacement}.'
      - keywords: roll, pocket
        pattern: '\broll(?:{object})? up\b|\bpocket\b'
        replacement: tofu|cauliflower
        roles: [whole-cut]
        flag: 'The {replacement} would break if rolled or stuffed. Sandwich the filling between two slices instead.'
      - keywords: hour, hr
        pattern: '\b(?:cook|simmer|braise|roast|bake|smoke)\b[^.]*?(?<![\d/])(?:[2-9]|1\d|1 ?½|1 1/2|1\.5|two|three|four|couple of|few|several) ?h(?:ou)?rs?\b'
        roles: [pieces, whole-cut]
        flag: 'This long cooking is meant for meat. Add the {replacement} for the last 30 minutes.'

  - categories: [dairy-eggs, baking, grains, meat, seafood, nuts-beans, sweets, sauces]
    scope: sentence
    rules:
      - keywords: cut, slice, dice, cube, halve, tear, thread, skewer, dredge, prick, score, wrap, flip, lay, submerge, unwrap
        pattern: '\b(?:cut|slice|dice|cube|halve|tear|thread|skewer|dredge|prick|score|(?:un)?wrap|flip|lay|submerge)(?: up)?{object}(?! mixture)|\b(?:slices?|strips?|cubes?) of (?:the )?{food}'
        replacement: '(?:beans|lentils|chickpeas|yeast|(?<!coconut) oil|aquafaba|miso|syrup|sauce|yogurt|milk|dried tomatoes)$'
        flag: 'The {replacement} cannot be cut or handled this way. Add or spoon it on instead.'
      - keywords: whipped cream
        pattern: '\bwhipped {food}'
        replacement: (?:sour|oat|soy) cream$|milk$|yogurt$|half-and-half
        rewrite: whipped coconut cream
      - keywords: melt, melted, set up, harden
        pattern: '\bmelt{object}|{food} (?:(?:is|has) (?:fully |completely )?melted|melts|sets? up|hardens?)'
        replacement: vegan caramel
        flag: 'The {replacement} is already liquid and sets softly. Boil it down further if it has to hold a shape.'
      - keywords: melt, melted, dissolve, dissolved, disintegrate
        pattern: '{food}[^.]{0,40}?\b(?:melt|dissolv|disintegrat)'
        replacement: capers|olives
        flag: 'The {replacement} will not melt away. Chop them very finely, and stir for a minute.'
      - keywords: also use, instead of, rather than, in place of, replace, substitute, swap
        pattern: '{food}.*\b(?:also use|instead of|rather than|in place of){object}|\b(?:replace|substitute|swap)\b.*{food}.* (?:with|for) .*{food}'
        flag: 'This tip compares kinds of the original ingredient. It does not apply to {replacement}.'
