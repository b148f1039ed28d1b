- tags: [meat]
  foods:
    - liver, chicken liver, beef liver, calf liver, lamb liver, pork liver, duck liver, goose liver,
      turkey liver
    - foie gras
    - beef kidney, ox kidney, lamb kidney, veal kidney, pork kidney, pig's kidney, steak and kidney,
      kidneys
    - beef heart, ox heart, chicken heart, lamb heart, duck heart, pork heart, turkey heart, veal
      heart
    - beef tongue, ox tongue, lamb tongue, lengua, tongue, pork tongue, veal tongue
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
      knuckle bone, bones
    - chicken carcass, turkey carcass, chicken neck, chicken backs, chicken frame, duck carcass,
      carcass
    - chicken skin, turkey skin, duck skin
    - pork blood, pig's blood, duck blood
    - pork rind, pork skin, chicharrón, chicharrones, pork scratchings, pork crackling, cracklings, pork panko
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
- tags: [meat]
  foods:
    - brains, calf brains, lamb brains
    - pork intestine, intestines
    - hog maw, pork stomach
    - beef lung
    - spleen
    - lamb fries, rocky mountain oysters
    - blood plasma, beef blood, hemoglobin
    - pig's head, calf's head, pig snout
    - cow foot, calf's foot, cow heel
    - cockscomb
    - bone meal, bone char
    - andouillette
    - terms: terrine
      possibleTags: [dairy, eggs, alcohol, nuts]
