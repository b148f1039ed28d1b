# Remarks about the original food, which turn into nonsense once it is renamed.
patternParts:
  tipOpening: '^(?:(?:or|alternatively|if [^,]+|for [^,]+),? )?'
  mayDo: '(?:you (?:can|could|may)|feel free to)(?: also| easily)?'
  dietName: '(?:vegan|vegetarian|non-?dairy|(?:dairy|gluten|egg|nut)[ -]free)'
  # A remark that also says how to cook something must stay.
  cookingCheck: '[°º˚]|\d ?[FC]\b|\b(?:degrees|until|minutes|hours?|cooked through)\b'
  shopName: '\b(?:stores?|(?:super)?markets?|shops?|grocers?|section|online)\b'

phraseGroups:
  - categories: [dairy-eggs, baking, grains, meat, seafood, nuts-beans, sweets, sauces, drinks]
    scope: sentence
    rules:
      # "Paneer is available at Indian markets."
      - keywords: available, can be found, is found, sold
        pattern: '^(?:although [^,]+, )?[^,(]{0,20}{food}(?: \([^()]*\))?[^,(]{0,80}? (?:(?:is|are) (?:available|sold|found)|can be found) (?:at|in|from)\b.*{shopName}'
        unless: '{cookingCheck}'
        remove: tip
      # "You can substitute turkey for the beef."
      - keywords: substitute, swap, replace
        pattern: '{tipOpening}{mayDo} (?:substitute|swap|replace)\b'
        unless: '{cookingCheck}'
        remove: tip
      # "Cod is a good substitute."
      - keywords: substitute
        pattern: '^(?:[a-z]+ ){0,2}{food} (?:is|are|makes?) an? [a-z]+ substitute\b[^,]*$'
        unless: '{cookingCheck}'
        remove: tip
      # "For a vegan version, use oat milk instead of milk."
      - keywords: vegan, vegetarian, nondairy, non dairy, dairy free, gluten free, egg free, nut free
        pattern: '^(?:for (?:an? )?|to make (?:it|this|these|them)(?: [a-z]+)? ){dietName}\b[^,:]{0,20},.*\b(?:substitute|swap|replace|instead of|in place of|omit|leave out|skip)\b'
        unless: '{cookingCheck}'
        remove: tip
      # Two foods with one replacement: "rum instead of brandy", "if using cod…; if using hake…".
      - keywords: instead, in place of, rather than, substitute
        pattern: '{food} (?:instead of|in place of|rather than){object}|\bsubstitute{object} for{object}'
        flag: &sameSwapFlag 'This step tells apart foods that are now both {replacement}. Follow only the part that fits.'
      - keywords: if using
        pattern: '\bif using{object}'
        unlessNearby: '^(?!.*if using [a-z].*if using [a-z])'
        flag: *sameSwapFlag

  - categories: [dairy-eggs, baking, grains, meat, seafood, nuts-beans, sweets, sauces, drinks]
    scope: step
    rules:
      # The footnote "A firm Indian cheese; available at Asian markets."
      - keywords: available, sold
        pattern: '^(?:available|sold) (?:at|in|from)\b.*{shopName}'
        remove: footnote
      - keywords: available, sold
        pattern: '^(?:available|sold) (?:at|in|from)\b.*{shopName}'
        unless: '{cookingCheck}'
        remove: tip
