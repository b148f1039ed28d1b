# Terms of the food table that need special reading, by kind.
specialTerms:
  # Matches only as the food table spells it: "crisps" but not "crisp", "rosé" but not "rose".
  exact:
    - crisps, sweets, greens, bitters, preserves, chops, rosé, fries, hops, pulses, grains, steamers, brains
    - tarts, sprinkles, gummies, frosties, wheaties, shreddies, smarties, crappie, maní
    - drippings, roe

  # With an apostrophe it is a brand: "franks" but not "Frank's".
  nonPossessive:
    - franks

  # Names a food only at the head of an ingredient line. Elsewhere it is a verb, a part or a variety.
  headOnly:
    - mince, chops, ribs, wings, thighs, breast, loin, tenderloin, roast, bones, kidneys, tongue
    - sole, dab, skate, ray, char, drum, wholemeal, wholegrain, romano, swiss
    - speck, gluten, dairy, goat, sheep, ewe, buffalo, horse, hen, calf, ox, bittersweet, semisweet
    - grains, truffle, curry, stew, pie, tarts, sandwich, pizza, pudding, mousse, hops
    - chub, flank, fries, carcass, mousse mix, coffee mix

  # After another food, it may be made of that food, so its tags are only possible: "acorn flour".
  derived:
    - flour, bran, malt, semolina, couscous, nuts, meat, steak, mince, ribs, wings, roast, chops

  # Says too little to vouch for an unknown word before it: "garum sauce".
  vague:
    - sauce, oil, extract, essence, flavoring, flavouring, dressing, dip, stock, broth, gravy, glaze
    - marinade, syrup, juice, starch, chips, crisps, candy, sweets, cereal, flour, jelly, noodles
    - salad, soup, stew, curry, grains, relish, soda, pudding, mousse
    - seasoning, spice, spice blend, spice mix, chocolate, cookies, biscuits, crackers, cake
    - ice cream, popcorn

  # An unknown word that is one edit away from it, or that has it as a part, may be this food:
  # "penut", "roastedpeanuts".
  fuzzy:
    - peanut, almond, walnut, cashew, pecan, hazelnut, pistachio, macadamia, nutella, marzipan
    - sesame, tahini, hummus, tofu, edamame, soybean
    - milk, butter, buttermilk, cream, cheese, yogurt, parmesan, cheddar, mozzarella, ricotta
    - egg, mayonnaise, meringue, flour, wheat, bread, breadcrumbs, barley, semolina
    - anchovy, salmon, tuna, sardine, tilapia, shrimp, prawn, lobster, oyster, scallop
    - chicken, bacon, sausage, gelatin, prosciutto, honey, bourbon, whiskey, vodka, liqueur

  # "A or B C" never abbreviates it: "butter or coconut oil" does not offer butter oil.
  unelided:
    - butter oil, honey syrup, honey butter, butter milk, butter cream, milk sugar, butter sauce
    - yogurt cheese, cream soda, sugar syrup, water chestnut, honey mustard

# Nouns of foods that are used in tiny amounts. "2 tbsp soy sauce or salt" never becomes 2 tbsp salt.
concentratedNouns: >-
  salt, msg, extract, essence, vanilla, powder, granules, cube, bouillon, gum, agar, stevia, smoke,
  zest, saffron, marmite

# The word that a unit implies before the line's food: "2 cans salmon" is canned salmon.
modifiersByUnit: { can: canned, tin: canned }

# "2 tsp instant beef stock" is a powder, and "2 cups instant beef stock" is made up with water.
powderRule: { cue: instant, units: [tsp, tbsp], noun: powder }
