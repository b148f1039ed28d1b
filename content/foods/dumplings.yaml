- tags: [gluten]
  genericTerms: [wrappers]
  possibleTags: [eggs]
  foods:
    - terms: wonton wrappers, wonton skins, won ton wrappers, wonton wraps
      tags: [gluten, eggs]
      possibleTags: []
    - terms: egg roll wrappers, egg roll wraps, eggroll wrappers, egg roll skins
      tags: [gluten, eggs]
      possibleTags: []
    - dumpling wrappers, dumpling skins, gyoza wrappers, gyoza skins, potsticker wrappers, mandu
      wrappers
    - spring roll pastry, lumpia wrappers, samosa wrappers, samosa pastry, popiah skins, brik
      pastry, feuilles de brick, warka
    - terms: egg-free dumpling wrappers
      possibleTags: []
    - terms: egg-free spring roll wrappers
      possibleTags: []
    - mandarin pancakes, chinese pancakes
- genericTerms: [wrappers]
  foods:
    - rice paper wrappers, rice paper, rice paper sheets, rice wrappers, banh trang
    - terms: spring roll wrappers, summer roll wrappers
      possibleTags: [gluten, eggs]
- tags: [gluten]
  foods:
    - terms: dumplings, potstickers, pot stickers, gyoza, wontons, mandu, momos, jiaozi, shumai, siu
        mai, dim sum, egg rolls, spring rolls, lumpia
      possibleTags: [meat, shellfish, eggs, soy, sesame, peanuts, fish]
    - terms: pierogi, perogies, vareniki, pelmeni, manti, knish, empanadas, samosas, borek,
        spanakopita
      possibleTags: [meat, dairy, eggs, nuts]
    - terms: matzo balls, matzo ball mix
      possibleTags: [eggs, meat]
- foods:
    - terms: tteok, korean rice cakes, tteokbokki, nian gao
      possibleTags: [gluten]
    - terms: tamales, pupusas
      possibleTags: [meat, dairy]
    - terms: mochi
      possibleTags: [dairy, soy, sesame, peanuts]
