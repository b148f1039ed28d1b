phraseLists:
  groundWords: ground, mince, minced, hamburger, sausage meat
  shapedWords: >-
    meatball, meatloaf, meat loaf, burger, hamburger, patty, kofta, kebab, ball, slider, salisbury,
    rissole

roleSets:
  meat:
    roles:
      - {
          id: ground,
          label: sauces and fillings,
          description: In this recipe it is browned in small crumbles.,
        }
      - {
          id: shaped,
          label: burgers and meatballs,
          description: In this recipe it is shaped and has to hold together.,
        }
      - { id: pieces, label: bite-size pieces, description: In this recipe it is cooked in pieces. }
      - {
          id: whole-cut,
          label: steaks and cutlets,
          description: In this recipe it is cooked in whole portions.,
        }
      - { id: shredded, label: shredding, description: In this recipe it is shredded. }
      - id: whole-roast
        label: roasts
        description: In this recipe it is roasted whole.
        noSubstituteReason: Nothing cooks like a whole roast, so the method would have to change. Use your own idea or choose another recipe.
    cues:
      - role: shaped
        line: $groundWords
        title: $shapedWords
        recipe: form, shape, roll, patty, press
      - { role: shaped, line: $groundWords, recipe: 'meatball, patty, meatloaf, into ball' }
      - { role: ground, line: $groundWords }
      - { role: shredded, line: 'shredded, pulled, rotisserie' }
      - role: pieces
        line: $pieceWords
        unless: { line: 'strip steak, new york strip, cutlet, horizontally, portion, fillet each' }
      - {
          role: shredded,
          sentence: 'shred, shredded, two fork, 2 fork, pull apart',
          step: 'shred, fork',
        }
      - role: whole-roast
        line: >-
          whole chicken, whole turkey, whole duck, whole goose, roasting chicken, cornish hen, prime
          rib, rib roast, leg of lamb, rack, baby back, spare rib, sparerib, spiral, joint, turkey crown, giblet
        unless: { line: 'breast, thigh, wing, drumstick' }
      - role: whole-roast
        sentence: cavity, carve, carving, truss, spatchcock, breast side, giblet, fat side, fat cap
        unless: { line: 'steak, chop, thigh, duck breast, chicken breast' }
      - role: whole-roast
        line: roast, brisket, shoulder, butt, loin, tenderloin, belly, shank
        unless:
          { line: 'chop, steak, chicken, cutlet', sentence: 'cube, chunk, piece, strip, medallion' }
      - { role: ground, sentence: 'crumble, crumbly, crumbling, breaking, break up, break it up' }
      - { role: ground, line: 'bulk, casing' }
      - {
          role: pieces,
          sentence: 'dice, cube, chunk, strip, bite size, bite sized, inch piece, small piece, stir fry, skewer, thread',
        }
      - {
          role: pieces,
          title: 'curry, stir fry, stew, soup, skewer, kebab, fajita, fried rice, casserole, nugget',
        }
      - { role: pieces, line: 'cooked, leftover' }
      - {
          role: whole-cut,
          line: 'steak, chop, cutlet, breast, thigh, fillet, filet, drumstick, leg, wing, tender',
        }
