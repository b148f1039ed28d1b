# Wording that suits a bought wheat product and not its replacement.
phraseGroups:
  - food: pizza dough
    scope: after-first-use
    rules:
      # "Stretch the dough into a round."
      - keywords: stretch, stretching, stretched, knead
        pattern: '\b(?:stretch|knead)'
        replacement: gluten-free
        note: Gluten-free dough tears if it is pulled, so press it into shape on parchment with oiled hands.
      - keywords: knot, braid, twist, grate
        pattern: '\b(?:knots?|braid|twist)\b|\bon(?:to)? (?:the )?(?:grill )?grates?\b'
        replacement: gluten-free
        flag: '{replacement} is too fragile for this. Keep to a flat shape, and cook it on parchment or a tray.'

  - food: ramen noodles
    scope: after-first-use
    rules:
      # "Stir in the flavor packets."
      - keywords: packet, sachet
        pattern: '\b(?:season|flavou?r)(?:ing)? (?:packet|sachet)s?\b'
        unless: '\b(?:discard|without|another use|throw)'
        flag: '{replacement} come without a flavor packet. Use 1 teaspoon of a bouillon powder that suits your diet for each packet.'

  - food: pearl barley
    scope: step
    rules:
      # "Add the barley and simmer for 25 minutes."
      - keywords: simmer, cook, boil
        pattern: '\b(?:simmer|cook|boil)\b.*?(?<![\d/])(?:1[5-9]|2\d|30) min'
        replacement: brown rice
        note: Brown rice needs about 40 minutes in all, so cook on until it is tender, adding liquid if needed.
