# What egg does in the oven, and its replacements do not.
patternParts:
  puffedLook: '(?:(?:slightly|lightly) )?puff(?:ed|y)(?: up)?(?: slightly)?'
  bakedLook: '(?:(?:[a-z]+ly|just|well|deep|light) )?(?:golden|brown(?:ed)?|set|firm|cooked)\b'
  goesInOven: '\bbake\b|\b(?:in|into|to) (?:the |a )?(?:[^ ]+ ){0,4}oven\b'
  # Less than 80 minutes: "25 minutes", "1 hour", but not "1 hour 30 minutes".
  shortDrying: '\b[1-7]?\d ?min(?:ute)?s\b|(?<![/\d] ?)\b(?:1|one|an) ?(?:hour|hr)\b'
  oilyAddition: 'melted|cocoa|cacao|(?:nut|seed|cookie) butter|nutella|tahini|\boil\b|ground (?:almond|hazelnut|pecan|walnut|pistachio|nut)|chocolate(?! chips)'
  # 200 to 295°F, or 100 to 135°C.
  lowOven: '\b2\d[05] ?(?:[°º˚]|degrees)? ?F|\b2[5-9][05] ?(?:[°º˚]|degrees)(?! ?C)|\b1[0-3][05] ?(?:[°º˚]|degrees)? ?C\b(?! fan)'

phraseGroups:
  - roleSets: [egg]
    scope: after-first-use
    rules:
      # "Until golden, puffed and set."
      - keywords: puffed, puffy
        pattern: '(?<={bakedLook}), {puffedLook},? and (?={bakedLook})'
        roles: &fillingRoles [custard, baked-filling, savory-custard, thin-savory-custard, omelet]
        rewrite: ' and '
      - keywords: light and puffy, light and puffed
        pattern: '(?<=\b(?:until|is|are) )light and {puffedLook}{lookEnd}'
        roles: *fillingRoles
        rewrite: set
      # "Until puffed and golden", "until set and puffed".
      - keywords: puffed, puffy
        pattern: '(?<=\b(?:until|is|are) ){puffedLook} and (?={bakedLook})|(?<={bakedLook}) and {puffedLook}{lookEnd}'
        unless: '\bpastr(?:y|ies)\b'
        roles: *fillingRoles
        rewrite: ''
      # "Bake until the meringue is golden."
      - keywords: meringue, peak, tip
        pattern: '^(?=.*{goesInOven})(?=.*\b(?:meringue|peaks|tips)\b)'
        roles: [separated, whipped, folded-batter]
        replacement: &meringueSwap aquafaba|slurry
        flag: &toppingFlag Aquafaba meringue sinks in the oven. Do any baking that the base needs without it, then add it and brown it with a kitchen torch or briefly under the broiler.
      - keywords: bake, oven
        pattern: '{goesInOven}'
        unless: weights|beans|blind
        roles: [meringue-topping]
        replacement: *meringueSwap
        flag: *toppingFlag
      - keywords: bake, oven
        pattern: '{goesInOven}.*{shortDrying}'
        unless: '\b(?:hours|hrs)\b|\b(?:hour|hr),? (?:and )?[2-5]\d|^(?!bake).*\b(?:leave|cool|toast(?:ed)?|off|stand)\b.*\boven'
        roles: &crispRoles [meringue, low-sugar-meringue]
        replacement: *meringueSwap
        flag: &dryingFlag Aquafaba meringue melts in a hot oven and dries more slowly than egg. For a crisp one, bake it at 250°F (120°C) or less until it feels dry, 1½ to 2 hours, and let it cool in the oven. Brown a soft topping with a kitchen torch instead.
      # "Fold in the melted chocolate."
      - keywords: fold, folding, swirl, marble, ripple
        pattern: '{oilyAddition}'
        unless: '\bcream\b(?! of tartar)|custard|mousse|mascarpone|yogh?urt|filling'
        roles: *crispRoles
        replacement: *meringueSwap
        flag: Fat deflates aquafaba meringue, even the little in cocoa or ground nuts. Fold it in last with two or three strokes and bake at once, or put it on top after baking.
      # "Cook until set but still moist."
      - keywords: set, moist, runny
        pattern: '\buntil\b.*\b(?:set|moist|runny)\b'
        roles: [omelet]
        replacement: chickpea
        flag: Chickpea batter is bitter while moist, so cook it until firm and dry in the middle. Allow about 4 minutes a side for an omelet, and 25 to 30 minutes at 375°F (190°C) for a frittata.
      # "Bake until set, 15 to 20 minutes."
      - keywords: bake
        pattern: '^(?=.*\bbake\b)(?=.*\b(?:set|firm|clean)\b).*(?<!\d)(?:1?\d|20) min'
        unless: more|additional|another|longer|further|hour|continue|weights
        roles: [savory-custard, thin-savory-custard]
        replacement: tofu|chickpea
        note: The {replacement} sets slowly, so allow 10 to 15 minutes more, until the middle is firm.
      - keywords: microwave
        pattern: '\bmicrowave\b.*\d (?:min|sec)'
        unless: reheat|leftover
        roles: [savory-custard, thin-savory-custard, omelet]
        replacement: tofu|chickpea
        flag: The {replacement} sets slowly and unevenly in a microwave, and tastes bitter until cooked. Keep going in 30-second bursts until the middle is firm, or bake it at 375°F (190°C) instead.
      # "Beat the whites to stiff peaks, about 3 minutes."
      - keywords: peak
        pattern: '{food}.*\bpeaks?\b.*(?<!\d)[1-6] min'
        roles: [whipped]
        replacement: aquafaba
        note: Aquafaba whips slowly, so allow 10 to 15 minutes in all.
      # Swiss meringue: "Set the bowl of whites and sugar over simmering water."
      - keywords: simmering water, double boiler, bain marie
        pattern: '\bsugar\b|{food}'
        unless: chocolate|yolk|gelatin
        roles: [whipped]
        replacement: aquafaba
        flag: Aquafaba needs no cooking, and it whips poorly while hot. Warm it only until the sugar dissolves, let it cool, then whip it with ¼ tsp of cream of tartar for 10 to 15 minutes. It is softer than egg meringue, so serve it the same day.
      - keywords: poach
        pattern: '\bpoach\b.*(?:meringue|{food})'
        roles: [separated, whipped, meringue, low-sugar-meringue, meringue-topping]
        replacement: *meringueSwap
        flag: Aquafaba meringue dissolves when it is poached. Spoon it on uncooked just before serving.
  - roleSets: [egg]
    scope: recipe
    rules:
      # An oven at 270°F (135°C) or more.
      - keywords: oven, bake, preheat
        pattern: '\b(?:(?:2[7-9]|[34]\d|50)[05](?! ?(?:g|ml))|(?:135|(?:1[4-9]|2[0-2])\d) ?(?:[°º˚]|degrees)? ?C)(?!\d)'
        roles: *crispRoles
        replacement: *meringueSwap
        flag: *dryingFlag
      # "Lower the oven to 250°F."
      - keywords: oven, bake, preheat
        pattern: '(?<!fan ?){lowOven}'
        unless: '\bwarm\b|thermometer|meringue'
        roles: *fillingRoles
        replacement: tofu|slurry|chickpea
        flag: This oven is too cool to set the starch that replaces the egg. Bake the filling at 325°F (165°C) until only the middle wobbles. It firms as it cools.
