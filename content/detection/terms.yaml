# Food terms that also name a part or a shape of another food. One of these is not a food of its
# own when it follows a food that has any of `ownerTags` ("marlin steak"), or when it is the line's
# unit ("1 rib celery"). Elsewhere beside the line's first food, its tags are only possible.
ambiguousTerms:
  - terms: >-
      meat, steak, chop, cutlet, fillet, filet, loin, belly, cheek, leg, wing, breast, thigh, tail,
      rib, bone, skin, heart, liver, tongue, burger, patty, mince, roast
    ownerTags: [meat, fish, shellfish]
  - terms: shell
    ownerTags: [shellfish, eggs, nuts, peanuts]
  - terms: roll, wrap, toast, loaf, cake, bitters

# Terms that say too little to vouch for an unknown word before them ("garum sauce").
vagueTerms: >-
  sauce, paste, oil, fat, powder, extract, essence, flavoring, flavouring, mix, seasoning, dressing,
  dip, spread, soup, stock, broth, gravy, salad, filling, topping, glaze, marinade, syrup, juice,
  drink, protein, meal, starch, chips, crisps, candy, sweets, relish, condiment, puree, concentrate,
  seed, grain, cereal, flour, water, jelly

# Terms that "A or B C" never abbreviates: "butter or coconut oil" does not offer butter oil.
unelidedTerms: >-
  butter oil, ghee butter, honey syrup, milk cream, butter spray, cream milk, butter milk,
  yogurt cream, butter cream, butter fat, honey butter, milk yogurt, egg milk, milk sugar,
  butter shortening
