verbSets:
  melting:
    verbs: melt
    flag: '{replacement} will not melt the same way. Stir it in or warm it through instead.'
  grating:
    verbs: grate, shave
    flag: '{replacement} cannot be grated. Sprinkle or crumble it instead.'

patternParts:
  byThePackage: '(?:according to|as directed|following|per)\b[^.]{0,30}\b(?:package|packet|box|directions|instructions)'

phraseGroups:
  - categories: [dairy-eggs]
    scope: step
    rules:
      - keywords: rennet, whey, curds
        pattern: '\b(?:rennet|the whey|curds (?:separate|form))\b'
        unless: '\b(?:eggs?|scrambled?|skillet|frying pan|soft curds|protein)\b'
        replacement: (?:milk|cream)$
        flag: 'This step makes cheese from dairy, and {replacement} will not curdle the same way.'
      # "Whip the evaporated milk to stiff peaks."
      - keywords: evaporated milk
        pattern: '\b(?:whip|beat) (?:the )?(?:chilled |cold )?{food}.*\b(?:peaks?|stiff|doubled?|volume)\b'
        flag: '{replacement} will not whip. Use the thick cream from a chilled can of coconut milk instead.'

  # The directions on a package call for milk that the recipe may not list.
  - food: milk
    scope: recipe
    rules:
      - keywords: pudding
        pattern: '\bpudding\b[^.]*{byThePackage}'
        unless: '{food}'
        flag: 'Pudding mix is made up with milk. Use {replacement}, and only about two thirds as much for an instant mix.'
      - keywords: mashed potatoes, potato flakes, instant potatoes
        pattern: '\bpotato[^.]*{byThePackage}'
        note: 'If the package calls for milk or butter, use {replacement} and oil.'
      - keywords: muffin mix, cornbread mix, corn bread mix, pancake mix
        pattern: '\bmix\b[^.]*{byThePackage}'
        unless: '{food}'
        note: 'If the package calls for milk, use {replacement}.'
