phraseGroups:
  - categories: [dairy-eggs, baking, grains, meat, seafood, nuts-beans, sweets, sauces]
    scope: sentence
    rules:
      - keywords: cut, slice, dice, cube, halve, tear, thread, skewer, dredge, prick, score, wrap, flip, lay, submerge, unwrap
        pattern: '\b(?:cut|slice|dice|cube|halve|tear|thread|skewer|dredge|prick|score|(?:un)?wrap|flip|lay|submerge)(?: up| each)?{object}(?!{food}| mixture)|\b(?:slices?|strips?|cubes?) of (?:the )?{food}'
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
        pattern: '{food}(?:[^.]{0,40}?|[^.]*? they (?:have )?)\b(?:melt(?!ed butter)|dissolv|disintegrat)|\b(?:melt|dissolve){object}'
        replacement: capers|olives
        flag: 'The {replacement} will not melt away. Chop them very finely, and stir for a minute.'
      - keywords: also use, instead of, rather than, in place of, replace, substitute, swap
        pattern: '{food}.*\b(?:also use|instead of|rather than|in place of){object}|\b(?:replace|substitute|swap)\b.*{food}.* (?:with|for) .*{food}'
        flag: 'This tip compares kinds of the original ingredient. It does not apply to {replacement}.'
