# Meat fries in its own fat, and its replacements need oil. These rules put the oil, and a shorter
# time, into the sentence that does the frying.
patternParts:
  fatlessReplacement: '^(?:vegan (?:bacon|sausages?|chorizo)|plant-based mince|lentils|(?:shiitake |(?:king )?oyster )?mushrooms|portobellos|jackfruit|tofu|tempeh|seitan)$'
  panDescription: '(?:(?!the |same |hot |prepared |(?:pre)?heated |reserved |greased |oiled |and |with |in |to |on |of )[a-z\d"/-]+,? +){0,4}?'
  stovePan: '(?:skillet|(?<!baking |loaf |roasting |sheet |broiler |inch )pan|saucepan|(?:stock)?pot|dutch oven|wok|kettle)\b(?! or\b)'
  # A pan that the sentence introduces: "in a large skillet".
  newPan: '\b(?:in|into|to(?= an? )) (?!pan|skillet|pot){panDescription}{stovePan}'
  heatsEmptyPan: '\b(?:pre)?heat (?:an? |(?=large|heavy|medium)){panDescription}{stovePan}'
  afterPan: '(?=[,.;]| (?:over|on|until|and|for|set|at|cook|brown|saut|fry|combine))'
  cookingLiquid: '\b(?:water|broth|stock|beer|wine|sauce|soup|tomatoes|milk|boil|slow cooker|crock)\b'
  fryVerb: '\b(?:cook|stir|brown|fry|saut.|crisp|sear)'
  # "Cook the chicken cubes in broth."
  poachesFood: '{food}(?: (?:cubes|pieces|strips|chunks|slices|halves))? (?:in|with) (?:(?!skillet|pan|pot|wok|and |until )[^ ,.;]+ ){0,4}(?:water|broth|stock|beer|wine|milk)\b'
  # "Put the sausages in a pan. Add water", with no cooking in between.
  coversWithWater: '\b(?:place|put) [^.]{0,60}\b(?:skillet|frying pan)(?:(?!{fryVerb}|heat).){0,80}\b(?:add|cover|pour)[^.]{0,30}\bwater\b'

phraseGroups:
  - categories: [meat]
    scope: sentence
    rules:
      # "Put the lardons in a dry pan."
      - keywords: dry pan, dry frying pan, dry skillet
        pattern: '\bdry(?= (?:frying )?(?:pan|skillet))'
        rewrite: lightly oiled
      - keywords: dry fry
        pattern: '\bdry[ -]fry( (?:the )?{food})'
        rewrite: fry$1 in a little oil
      - keywords: without oil, no need for oil
        pattern: '\b(?:without|(?:there.s |there is )?no need for) oil'
        flag: 'The {replacement} give{s} off no fat, so start with a little oil in the pan.'
      # "Brown the beef in a skillet", in a sentence that puts no fat into it.
      - keywords: &panWords skillet, pan, saucepan, dutch oven, pot, stockpot, wok, kettle
        pattern: '({stovePan}){afterPan}(?<={newPan})'
        unless: '{panFat}|\bdry\b|{poachesFood}|{cookingLiquid}.{0,160}{stovePan}|^(?!.*{fryVerb}{object})'
        unlessNearby: '\b(?:heat|warm|melt) (?:the )?{panFat}\.'
        replacement: '{fatlessReplacement}'
        rewrite: $1 with a little oil
      # "Place the bacon in a skillet", which a later clause heats.
      - keywords: *panWords
        pattern: '({stovePan}){afterPan}(?<={newPan})'
        unless: '{panFat}|\b(?:dry|cooked {food})|{cookingLiquid}|^(?!.*\b(?:place|put|crumble|add|combine|lay|arrange|cook|saut.) .{0,160}{food})|^(?!.*\b(?:skillet|frying|heat|brown))'
        unlessNearby: '{coversWithWater}'
        replacement: '{fatlessReplacement}'
        rewrite: $1 with a little oil
      # "Fry the bacon until crisp", with no pan named. Tofu is often deep-fried in oil from an earlier step.
      - keywords: crisp, crispy, heat
        pattern: '\b(until(?= (?:[a-z]+ )?crisp)|over(?= [a-z -]+ heat))(?<={fryVerb} (?:the )?{food} [a-z]+)'
        unless: '{stovePan}|\b(?:dry|microwave|oven|grill)\b'
        unlessNearby: '{panFat}|{heatsEmptyPan}|{newPan}|\bgrill'
        replacement: ^vegan (?:bacon|sausage|chorizo)|mince$
        rewrite: in a little oil $1
      # "Fry the bacon for 15 minutes", where nothing else shares that time.
      - keywords: &baconMinutes 7, 8, 9, 10, 12, 15, 20
        pattern: '\b(?:about |around )?(?:\d+ ?(?:to|-|–) ?)?(?:[789]|1[025]|20) min(?:ute)?s?\b(?<=\b(?:place|arrange|add|cook|stir|brown|fry|saut.){object}\D{0,160}(?:\d+.inch\D{0,160})?[\d to–-]+min[a-z]*)'
        unless: '\b(?:onions?|(?<!dutch )oven(?!.?proof)|bake|simmer|tender|soft|softened|translucent|side)\b|{food}(?:,| and| with) (?!cook|fry|saut|[a-z]+ing\b)|^(?!.*\b(?:fry|crisp|brown))'
        replacement: ^vegan bacon$
        roles: [fried, bulk]
        rewrite: about 5 minutes
      - keywords: *baconMinutes
        pattern: '\b(?:place|cook|fry|saut.){object}.*\b(?:8|1[025]|20) min'
        unless: '\b(?:onions?|oven|bake|simmer)\b'
        replacement: ^vegan bacon$
        roles: [fried, bulk]
        note: 'Check the {replacement} after 5 minutes, as {they} crisp{s} sooner.'

  - categories: [meat]
    scope: step
    rules:
      # "Heat a skillet over high heat", in a step that adds the meat and no fat.
      - keywords: *panWords
        pattern: '(?={heatsEmptyPan})(?:pre)?heat'
        unless: '\b(?:dry|grill|griddle)\b|{cookingLiquid}'
        unlessNearby: '{heatsEmptyPan}(?:[^.]*\.){0,2}?[^.]*{panFat}'
        replacement: '{fatlessReplacement}'
        rewrite: heat a little oil in

  - roleSets: [bacon]
    scope: after-first-use
    rules:
      # "Soften the onion in the same skillet" counts on the bacon's fat.
      - keywords: same skillet, same pan, same pot, same frying pan
        pattern: '(?<=\b(?:in|to|into) (?:the )?same (?:frying )?)(skillet|pan|pot){afterPan}'
        unless: '{cookingLiquid}'
        unlessNearby: '{panFat}|\b(?:all but|reserv|leav(?:e|ing))[^.]*(?:fat|grease|drippings)|\b(?:in|with) (?:the )?(?:bacon )?(?:fat|grease|drippings)'
        rewrite: $1 with a little oil
      # "Wipe some oil from the pan, leaving 2 tsp": the author calls the bacon's fat oil.
      - keywords: leaving
        pattern: '\b(?:blot|wipe|pour|drain|spoon|remove)(?: off| out| up)? {fatQuantifier}(?:excess )?oil from ({fryingPan}),? leaving ({fatAmount})(?=[.;])'
        rewrite: leave $2 oil in $1, adding some if needed

  - categories: [meat]
    scope: after-first-use
    rules:
      # "Brown the meatballs in a skillet" does not name the meat.
      - keywords: meatball, patty, burger
        pattern: '(skillet|frying pan){afterPan}(?<={newPan})'
        unless: '{panFat}|{cookingLiquid}|^(?!.*{fryVerb} (?:the )?(?:meatballs|patties|burgers))'
        replacement: '{fatlessReplacement}'
        rewrite: $1 with a little oil
