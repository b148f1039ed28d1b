phraseLists:
  groundWords: ground, mince, minced, hamburger, sausage meat, sausagemeat, meatloaf mix
  shapedWords: >-
    meatball, meatloaf, meat loaf, burger, hamburger, patty, kofta, kebab, ball, slider, salisbury,
    rissole
  portionCuts: steak, chop, cutlet, escalope, breast, thigh, fillet, filet
  poultryParts: breast, thigh, wing, drumstick, leg, tender, tenderloin, cutlet, fillet, sausage
  bonelessMeatWords: >-
    boneless, meat, cooked, cubed, cube, diced, chopped, sliced, strip, chunk, bite size, bite
    sized, inch
  cookedMeatWords: cooked, leftover, poached, roasted, grilled, smoked
  jointedWords: >-
    piece, part, cut up, quartered, quarter, eighth, jointed, disjointed, cut into, cut in, any cut
  meatCuttingWords: dice, cube, chunk, strip, bite size, bite sized, inch piece, small piece
  shreddingWords: shred, shredding, two fork, 2 fork, pull apart
  boughtBrothWords: broth, stock, bouillon, consomme, base, soup, dashi, miso

roleSets:
  meat:
    roles:
      - id: ground
        label: sauces and fillings
        description: In this recipe it is browned in small crumbles.
      - id: shaped
        label: burgers and meatballs
        description: In this recipe it is shaped and has to hold together.
      - id: shaped-firm
        label: simmered meatballs and grilled burgers
        description: In this recipe it is shaped and has to hold together in a sauce or on a grill.
      - { id: pieces, label: bite-size pieces, description: In this recipe it is cooked in pieces. }
      - id: whole-cut
        label: steaks and cutlets
        description: In this recipe it is cooked in whole portions.
      - id: jointed
        label: a cut-up bird
        description: In this recipe it is cooked in portions on the bone.
      - { id: shredded, label: shredding, description: In this recipe it is shredded. }
      - id: precooked
        label: salads and casseroles
        description: In this recipe it is added already cooked.
      - id: rolled
        label: stuffing and rolling
        description: In this recipe it is stuffed or rolled around a filling.
        flag: The {replacement} would break if rolled or stuffed. Sandwich the filling between two slices instead.
      - id: broth
        label: soups
        description: In this recipe it also turns the cooking water into broth.
        flag: This recipe makes a broth from meat or fish, and the {replacement} will not flavor it. Use vegetable broth for the water. Simmer for only about 30 minutes.
      - id: bones
        label: stock
        description: In this recipe it is simmered for stock.
        noSubstituteReason: It is here to make stock. Leave it out and use vegetable or mushroom broth for the water.
      - id: raw
        label: raw, dried and cured dishes
        description: In this recipe it is served raw, dried or cured.
        noSubstituteReason: The guide has no swap for meat that is served raw, dried or cured. Use your own idea or choose another recipe.
      - id: whole-roast
        label: roasts
        description: In this recipe it is roasted whole.
        noSubstituteReason: Nothing cooks like a whole roast, so the method would have to change. Use your own idea or choose another recipe.
    cues:
      - role: raw
        title: tartare, carpaccio, jerky, biltong
        unless: { title: tartare sauce }
      - role: shaped-firm
        line: $groundWords
        later: ['meatball, patty, kofta, into ball', 'simmer, boil, slow cooker, grill, skewer']
      - role: shaped
        line: $groundWords, sausage
        title: $shapedWords, sausage roll, scotch egg
        recipe: form, shape, roll, patty, press, loaf pan
      - { role: shaped, line: $groundWords, recipe: 'meatball, patty, meatloaf, into ball' }
      - { role: shaped, line: $groundWords, sentence: 'shape, form into, loaf' }
      - { role: ground, line: $groundWords }
      - { role: ground, verb: grind }
      - { role: bones, line: 'veal neck, beef neck, for stock, for broth' }
      - { role: bones, title: 'stock, bone broth', siblings: water, later: 'strain, sieve' }

      # "1 (8 lb) spiral-sliced ham" and "a 16 lb turkey" are roasts, however they are sliced.
      - role: whole-roast
        line: ham, gammon, turkey, corned beef, salt beef
        grams: { min: 1300 }
        unless: { line: 'sausage, diced, cubed, cube, chopped, cutlet, steak' }
      - { role: whole-roast, line: 'tied, picnic ham, whole ham, bone in ham, gammon joint' }
      - { role: whole-roast, title: wellington, unless: { line: 'steak, breast, ham, sausage' } }
      # "1 chicken, cut into 8 pieces"
      - role: jointed
        line: [chicken, $jointedWords]
        unless: { line: '$poultryParts, $bonelessMeatWords', grams: { max: 850 } }
      # "1 (3 1/2 lb) chicken"
      - role: whole-roast
        line: chicken, duck
        grams: { min: 1100 }
        unless: { line: '$poultryParts, $bonelessMeatWords' }
      # "1 large chicken" or "1.2 kg beef" in a recipe that roasts it and never cuts it up.
      - role: whole-roast
        line: chicken, duck, turkey, beef, pork, lamb, venison
        title: roast, roasted, rotisserie, beer can
        later: roast, oven, grill
        unless:
          line: $poultryParts, $portionCuts, $bonelessMeatWords, $jointedWords, $cookedMeatWords, shredded
          sentence: $meatCuttingWords

      # In a stir-fry, "shredded" means cut into strips.
      - role: pieces
        title: stir fry, stir fried, chow mein, lo mein, fried rice
        unless: { line: $cookedMeatWords }
      - { role: shredded, line: 'shredded, pulled, rotisserie' }
      - role: precooked
        line: ['chicken, turkey', $cookedMeatWords]
        unless: { line: sausage }
      # "Cover the chicken with water … strain the broth", with no broth in the list.
      - role: broth
        sentence: [water, 'cover, boil, simmer, pot, stockpot, saucepan']
        later: broth, stock
        unless: { siblings: $boughtBrothWords, line: sausage, sentence: cornstarch }
      - role: broth
        title: soup, and dumpling, pho, ramen, congee, caldo
        sentence: water
        unless: { siblings: $boughtBrothWords, line: sausage }
      # Sausages that are grilled, wrapped or skewered have to keep their shape.
      - role: whole-cut
        line: sausage
        sentence: grill, broil, broiler, skewer, wrap, toothpick, prick
      - { role: pieces, line: 'cube, cubed, diced, chunk' }
      # "strip" and "sliced" also describe whole portions.
      - role: pieces
        line: $pieceWords
        unless: { line: 'strip steak, new york strip, cutlet, horizontally, portion, fillet each' }
      - { role: shredded, sentence: $shreddingWords }
      # "Lift out the chicken. Shred with two forks."
      - role: shredded
        step: $shreddingWords
        unless: { step: 'shred the cabbage, shred the carrot, shred the cheese, shred the lettuce' }
      - { role: shredded, title: 'pulled, shredded' }

      - role: whole-roast
        line: >-
          whole chicken, whole turkey, whole duck, whole goose, roasting chicken, cornish hen, prime
          rib, rib roast, leg of lamb, rack, baby back, spare rib, sparerib, spiral, joint, turkey
          crown, giblet, lamb leg, leg of pork, pork leg, suckling pig, lechon, porchetta, pernil, rib
          of beef, topside, silverside, eye of round, chateaubriand
        unless: { line: 'breast, thigh, wing, drumstick, chicken leg, steak' }
      - role: whole-roast
        sentence: cavity, carve, carving, truss, spatchcock, breast side, giblet, fat side, fat cap
        unless: { line: 'steak, chop, thigh, duck breast, chicken breast, sausage' }
      - role: whole-roast
        line: roast, brisket, shoulder, butt, loin, tenderloin, belly, shank
        unless:
          line: chop, steak, chicken, cutlet, slice, medallion
          sentence: ['cut, slice, chop, dice, cube', '$meatCuttingWords, medallion']
      # A "piece" or "strip" in the steps of a large roast is seldom the meat.
      - role: whole-roast
        line: roast
        grams: { min: 1300 }
        unless: { sentence: 'cube, dice, chunk' }
      # "1 (2 lb) fillet of beef", cooked in the oven.
      - role: whole-roast
        line: fillet of beef, filet of beef, beef fillet, tri tip, sirloin, ribeye, rib eye
        grams: { min: 900 }
        later: roast, oven, bake
        unless: { line: steak, sentence: $meatCuttingWords }

      - role: rolled
        line: $portionCuts
        title: >-
          stuffed, roulade, rouladen, rollup, roll up, rolled, pinwheel, cordon bleu, kiev, braciole,
          involtini
        unless: { sentence: '$meatCuttingWords, chopped' }
      - role: rolled
        line: $portionCuts
        sentence: pocket, stuff, jelly roll style, jelly roll fashion, seam side
        unless: { recipe: 'pita, tortilla' }
      # "Roll the cutlet around the filling and secure with a toothpick."
      - role: rolled
        line: $portionCuts
        sentence: roll, fold, filling, stuffing
        later: toothpick, cocktail stick, twine, kitchen string

      - { role: ground, sentence: 'crumble, crumbly, crumbling, breaking, break up, break it up' }
      - { role: ground, line: 'bulk, casing' }
      - { role: pieces, sentence: '$meatCuttingWords, stir fry, skewer, thread' }
      - role: pieces
        title: curry, stew, soup, skewer, kebab, fajita, casserole, nugget
      - { role: pieces, line: 'cooked, leftover' }
      - { role: whole-cut, line: '$portionCuts, drumstick, leg, wing, tender' }

roleNotes:
  - { roles: [ground], replacement: vegan sausage$, note: crumbled }
  - { roles: [shaped, shaped-firm], replacement: vegan sausage$, note: skinned and mashed }
  - { roles: [jointed], replacement: firm tofu$, note: pressed and cut into thick slabs }
  - { roles: [rolled], replacement: firm tofu$, note: pressed and cut into thin slabs }
  - { roles: [precooked], replacement: plant-based chicken$, note: cooked }
