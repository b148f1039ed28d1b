verbSets:
  searing:
    verbs: brown, sear, grill, char, barbecue
    flag: '{replacement} will not sear the same way. Heat it through gently instead.'
  slow-cooking:
    verbs: braise, pressure cook, slow cook
    roleSets: [meat, seafood]
    flag: '{replacement} does not need long cooking. Cook the rest first and add it for the last 20 minutes.'
  shredding:
    verbs: shred, pull apart
    roleSets: [meat]
    flag: '{replacement} will not shred. Tear, chop or mash it instead.'
  pounding:
    verbs: pound out, butterfly, tenderize, tenderise, flatten
    sentencePhrases: mallet, pound the, pound each, pound to, pound until, pound them, pound it, pounded
    roleSets: [meat]
    flag: '{replacement} would break if pounded. Slice it to the same thickness instead.'
  rendering:
    verbs: render
    sentencePhrases: rendered, fat renders
    flag: '{replacement} gives off no fat. Cook it in a little oil instead.'
  shaping:
    verbs: shape, form
    flag: '{replacement} will not hold a shape alone. Add a binder, or choose another option.'

phraseGroups:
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
