# Times and methods that make meat tender or draw a broth from it.
patternParts:
  # The words between a cooking verb and its time, none of which starts a wait.
  stillCooking: '(?:(?!refrigerat|marinat|chill|fridge|\bstand\b|\bcool|\bwarm\b)[^.])*?'
  hourUnit: ' ?(?:more |additional )?h(?:ou)?rs?\b(?! ahead| in advance)'
  overOneHour: '(?<![\d/])(?:(?:[2-9]|1\d)(?: ?[¼-¾]| [13]/[24]|\.5)?|1 ?[½¾]|1[ -](?:1/2|3/4)|1\.5|two|three|four|six|eight|couple of|few|several){hourUnit}|\b(?:90|120) min'
  aboutOneHour: '(?<![\d/]|half )\b(?:1(?: ?¼| 1/4)?|one|an){hourUnit}|\b(?:55|[6-8]\d) min'
  dryHeatVerb: '\b(?:bak(?:e|ing)(?! (?:dish|pan|sheet|tray))|roast(?:ing)?(?! (?:pan|tin))|grill(?:ing)?|smoke|baste)\b(?! (?:the )?(?:sweet )?(?:potato|squash|beet|garlic))'

phraseGroups:
  - roleSets: [meat, seafood]
    genericTerms: [meat, fish, seafood]
    scope: after-first-use
    isDoneness: true
    rules:
      - keywords: scum, impurities, foam, strain, skim, quart, liter, litre
        pattern: '\b(?:scum|impurities)\b|\bskim[^,.]* foam\b|\bstrain (?:the )?(?:[a-z]+ )?(?:broth|stock)\b|{food}[^.]{0,160}\b(?:quarts?|lit(?:er|re)s?) (?:of )?(?:cold )?water'
        flag: 'This recipe makes a broth from meat or fish, and the {replacement} will not flavor it. Use vegetable broth for the water.'
      # "Cover and cook on Low for 6 hours." Mince, beans and jackfruit withstand it.
      - keywords: hour, hr, 90, 120
        pattern: '\b(?:cook|simmer|boil|brais|stew|roast|bak|smok|grill|bast|oven|on low|on high){stillCooking}{overOneHour}'
        unless: '{dryHeatVerb}{stillCooking}{overOneHour}'
        replacement: &quickCooking tofu|tempeh|seitan|mushroom|portobello|cauliflower|eggplant|plant-based chicken|vegan (?:sausage|chorizo|meatball|hot dog)
        flag: &longCookingFlag 'This long cooking is meant for meat. Add the {replacement} for the last 30 minutes.'
      # Nothing can be added late to a layered or roasted dish: "Bake for 2 hours."
      - keywords: hour, hr, 90, 120
        pattern: '{dryHeatVerb}{stillCooking}{overOneHour}'
        replacement: *quickCooking
        flag: 'This long cooking is meant for meat. The {replacement} need{s} only about 30 minutes, so stop as soon as the rest of the dish is cooked.'
      # Meatballs fall apart in a long simmer.
      - keywords: hour, hr
        pattern: '\b(?:simmer|on low|on high){stillCooking}{overOneHour}'
        roles: [shaped-firm]
        flag: 'Shaped {replacement} would fall apart in this time. Brown it first, and give it only the last 30 minutes.'
      # "Simmer until the beef is tender, about 1 hour."
      - keywords: hour, hr
        pattern: '{food} (?:is|are) (?:very |almost |[a-z]+ly |fork.)?tender(?:(?=.*{aboutOneHour})|(?<={aboutOneHour}.*))'
        replacement: *quickCooking
        flag: *longCookingFlag
      - keywords: hour, hr, 55, 60, 65, 70, 75, 80
        pattern: '{dryHeatVerb}{stillCooking}{aboutOneHour}'
        roles: [whole-cut, jointed]
        unless: &vegetableTime '^(?!.*{food}).*\b(?:crisp.tender|tossing)\b'
        flag: &dryingFlag 'This time is meant for meat. Take the {replacement} out when browned, after about 30 minutes, and let anything else finish cooking.'
      - keywords: hour, hr, 45, 50
        pattern: '\b(?:simmer|boil|brais){stillCooking}(?:{aboutOneHour}|\b(?:45|50) min)'
        replacement: cauliflower|eggplant
        flag: *longCookingFlag
      - keywords: 40, 45, 50
        pattern: '{dryHeatVerb}{stillCooking}\b(?:40|45|50) min'
        replacement: mushroom|portobello
        unless: *vegetableTime
        roles: [whole-cut]
        flag: *dryingFlag
      # Boiling before the dish is made: "Simmer first to soften the beef."
      - keywords: to soften
        pattern: '\bto soften (?:the )?{food}'
        replacement: *quickCooking
        flag: 'The {replacement} need{s} no softening. Skip that part.'
      # "Grill for 20 minutes a side."
      - keywords: per side, each side, a side
        pattern: '\b(?:1[5-9]|[2-4]\d) min[a-z]* (?:per|on each|each|a) side'
        replacement: *quickCooking
        flag: 'This time is meant for meat. Turn the {replacement} when browned, after about 6 minutes a side.'
      # "Grill the thighs, turning often, about 30 minutes."
      - keywords: 20, 25, 30, 35, 40, 45
        pattern: '\b(?:{clauseStart}(?:grill|broil|barbecue)|on (?:the )?(?:preheated |hot )?grill)\b{stillCooking}\b[2-4][05] min'
        unless: '^(?!.*{food})|\b(?:foil|packets?|pans|indirect|soak|preheat|rest|oven|hours?)\b'
        replacement: *quickCooking
        note: 'Check the {replacement} after 12 minutes, as {they} brown{s} sooner than meat.'
      # "Fry the drumsticks in batches, 15 to 18 minutes."
      - keywords: fry
        pattern: '\bfry{object}{stillCooking}\b(?:1[4-9]|[23]\d) min'
        replacement: *quickCooking
        note: 'Check the {replacement} after 6 minutes, as {they} brown{s} sooner than meat.'
      # "Boil the sausages for 40 minutes."
      - keywords: 20, 25, 30, 35, 40, 45
        pattern: '(?:\b(?:boil|simmer|poach){object}|{food} in (?:the )?(?:boiling|simmering)){stillCooking}\b[2-4][05] min'
        replacement: ^vegan (?:sausage|chorizo|hot dog)
        note: 'Give the {replacement} only the last 10 minutes in the liquid, or {they} will turn soft.'
      # "Roast for 20 minutes per 450 g."
      - keywords: minute per, min per
        pattern: '\bmin[a-z]* per (?:pound|lb|kg|kilo|\d+ ?g)\b'
        flag: *dryingFlag
      - keywords: brine, brining
        pattern: '{food}.*\bbrin(?:e|ing)\b|\bbrin(?:e|ing)\b.*{food}'
        unless: caper|olives|pickle|feta
        roles: [whole-cut, jointed]
        flag: 'Brining is meant for meat and would make the {replacement} too salty. Skip it and season well instead.'
      # "Salt the steak and chill it uncovered for a day."
      - keywords: uncovered
        pattern: '\b(?:chill|refrigerate)\b[^.]*\buncovered\b[^.]*\b(?:overnight|days?|(?:8|12|24) hours)'
        replacement: mushroom|portobello|cauliflower|eggplant
        roles: [whole-cut, jointed]
        flag: 'This long rest is meant for meat. Skip it, and season the {replacement} just before cooking.'
      - keywords: high pressure, full pressure, pressure cook, psi
        pattern: '\b(?:(?:high|full) pressure|pressure.cook\b|psi\b)'
        replacement: *quickCooking
        flag: 'Pressure cooking is meant for the meat. Brown the {replacement} separately, and stir in once the pot is open.'
      # "until the meat falls apart"
      - keywords: fall apart, falling apart
        pattern: '{food}[^,.;]{0,30} fall(?:s|ing)?[ -]apart'
        replacement: *quickCooking
        flag: 'The {replacement} will not fall apart as meat does. Cook for about 30 minutes.'
      - keywords: sous vide, circulator
        pattern: '\b(?:sous.vide|circulator)\b'
        flag: 'The water bath is meant for meat or fish. Skip it and sear the {replacement} until hot all the way through.'
