- tags: [meat]
  foods:
    - liver, chicken liver, beef liver, calf liver, lamb liver, pork liver, duck liver, goose liver,
      turkey liver
    - foie gras
    - beef kidney, ox kidney, lamb kidney, veal kidney, pork kidney, pig's kidney, steak and kidney
    - beef heart, ox heart, chicken heart, lamb heart, duck heart
    - beef tongue, ox tongue, lamb tongue, lengua
    - tripe, honeycomb tripe, beef tripe
    - sweetbread
    - gizzard, chicken gizzard
    - giblets
    - offal, organ meat
    - chitterlings, chitlins
    - trotter, pig feet, pork feet
    - pig ear
    - pig tail
    - chicken feet
    - beef tendon
    - caul fat
    - bone marrow, marrow bone, marrowbone
    - beef bone, soup bone, veal bone, pork bone, lamb bone, chicken bone, turkey bone, neck bone,
      knuckle bone
    - chicken carcass, turkey carcass, chicken neck
    - chicken skin
    - pork blood, pig's blood, duck blood
    - pork rind, pork skin, chicharrón, pork scratchings, pork crackling, cracklings, pork panko
    - sausage casing, hog casing, collagen casing
    - terms: pâté, liver pâté, chicken liver pâté, pâté de campagne
      possibleTags: [dairy, eggs, alcohol, gluten, nuts]
    - rillettes
    - head cheese, brawn, souse
    - terms: haggis
      possibleTags: [gluten]
    - terms: scrapple
      possibleTags: [gluten]
    - terms: goetta
      possibleTags: [gluten]
    - terms: livermush
      possibleTags: [gluten]
