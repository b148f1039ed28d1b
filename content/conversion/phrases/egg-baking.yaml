# What egg does in the oven, and its replacements do not.
patternParts:
  puffedLook: '(?:(?:slightly|lightly) )?puff(?:ed|y)(?: up)?(?: slightly)?'
  bakedLook: '(?:(?:[a-z]+ly|just|well|deep|light) )?(?:golden|brown(?:ed)?|set|firm|cooked)\b'
  goesInOven: '\bbake\b|\b(?:in|into|to) (?:the |a )?(?:[^ ]+ ){0,4}oven\b'

phraseGroups:
  - roleSets: [egg]
    scope: after-first-use
    rules:
      # "Until golden, puffed and set."
      - keywords: puffed, puffy
        pattern: '(?<={bakedLook}), {puffedLook},? and (?={bakedLook})'
        roles: &fillingRoles [custard, savory-custard, omelet]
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
        roles: [separated, whipped]
        replacement: &meringueSwap aquafaba|slurry
        flag: &toppingFlag Aquafaba meringue sinks in the oven. Do any baking that the base needs without it, then add it and brown it with a kitchen torch or briefly under the broiler.
      - keywords: bake, oven
        pattern: '{goesInOven}'
        unless: weights|beans|blind
        roles: [meringue-topping]
        replacement: *meringueSwap
        flag: *toppingFlag
      - keywords: bake, oven
        pattern: '{goesInOven}.*\b(?:[1-5]?\d) ?min(?:ute)?s\b'
        unless: '\b(?:hours?|hrs?)\b.*\bmin|\b(?:leave|cool|toast(?:ed)?)\b.*\boven'
        roles: [meringue]
        replacement: *meringueSwap
        flag: Aquafaba meringue dries more slowly than egg. For a crisp one, bake it at 250°F (120°C) or less until it feels dry, 1½ to 2 hours.
      - keywords: poach
        pattern: '\bpoach\b.*(?:meringue|{food})'
        roles: [separated, whipped, meringue, meringue-topping]
        replacement: *meringueSwap
        flag: Aquafaba meringue dissolves when it is poached. Spoon it on uncooked just before serving.
  - roleSets: [egg]
    scope: recipe
    rules:
      # An oven at 285°F (140°C) or more.
      - keywords: oven, bake, preheat
        pattern: '\b(?:[34]\d[05](?! ?(?:g|ml))|(?:1[4-9]|2[0-2])\d ?(?:[°º˚]|degrees)? ?C)(?!\d)'
        roles: [meringue]
        replacement: *meringueSwap
        flag: Aquafaba meringue melts in an oven this hot. For a crisp one, bake it at 250°F (120°C) with the oven on until it feels dry, 1½ to 2 hours. Brown a soft topping with a kitchen torch instead.
