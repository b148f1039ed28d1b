# "The cooking stock" is the liquid in the pot, and has no room for a longer name.
phraseGroups:
  - food: chicken broth
    scope: sentence
    rules: &cookingLiquidRules
      - keywords: cooking stock, cooking broth
        pattern: '(?<=\bcooking ){food}'
        rewrite: liquid
  - food: beef broth
    scope: sentence
    rules: *cookingLiquidRules
