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
  # Kombu and shiitake stock are made in an inserted step: "Steep the dashi bags."
  - food: dashi
    scope: sentence
    rules:
      - keywords: bag, packet, pack, sachet, pouch, powder, granule
        pattern: '{food} (?:stock )?{dashiPackaging}|{dashiPackaging} of {food}'
        flag: 'Skip the dashi bags or packets, which usually contain fish. Use the {replacement} that you made instead.'

patternParts:
  dashiPackaging: '\b(?:(?:tea )?bag|packet|pack|sachet|pouch(?:e)?|powder|granule)s?\b'
