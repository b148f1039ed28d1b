# The words that tell which verbs and pronouns belong to a food. The schema describes each list.
grammarWords:
  predicateVerbs: >-
    absorb, appear, become, begin, bubble, come, curl, darken, fall, feel, float, get,
    harden, hold, look, lose, reach, release, remain, resemble, shrink, sizzle, smell, soften, start, stop,
    thicken, change, coat a, coat the, form a, form soft, form stiff, leave a, stand in, take on, turn golden, turn pale, turn white,
    need, seem, stay, tend, take less, take more, take longer
  containerVerbs: bring, close, seal, zip, preheat, wipe, tilt, swirl, give, taste
  nonAntecedents: >-
    minute, min, second, hour, day, week, month, time, degree, inch, side, batch, hand, finger,
    fork, beater, tongs, towel, coal, edge, spot, place, end, mark, lump, juice, aside, away, down, off,
    out, up, well, together, overnight, twice, often, tender, golden
  shapeNouns: slice, strip, rasher, piece, bit, cube, chunk, crumble, link, patty, round, stick, sheet, chip, curl, shaving, shard
  invariantNouns: shrimp, squid, calamari, crawfish, crayfish, scampi, fish, gnocchi, ravioli, tortellini
  countNouns: sausage, roll, tortilla
  flavorWords: >-
    lemon, lime, orange, citrus, berry, strawberry, raspberry, blueberry, cranberry, cherry, apple,
    mango, banana, herb, herbed, herby, mint, basil, thyme, sage, rosemary, dill, dilly, chive, tarragon,
    parsley, cilantro, garlic, shallot, tomato, avocado, chile, chili, chilli, chipotle, sriracha,
    harissa, wasabi, horseradish, mustard, curry, ginger, cinnamon, saffron, vanilla, maple, honey,
    coffee, espresso, mocha, chocolate, caramel, beer, brandy, rum, ponzu, miso, salsa, dipping,
    puffed, arugula, corn, onion, scallion, jalapeno, paprika, cumin, caper, truffle, fig, peach,
    apricot, pineapple, pumpkin, blackberry, lavender, cardamom, cider, tea, flavored, flavoured

preparations:
  # These say which part of a food is meant: "pass extra cheese", "add the reduced broth".
  - isStepOnly: true
    pattern: '\b(?:additional|extra(?= $)|wrapped|dipped|crumbed|moistened|strained|warmed|folded|reduced(?= $))\b'
  # The method depends on these: "layer the uncooked noodles", "dip in the melted caramel".
  - { isStepOnly: true, keywords: uncooked, pattern: '\buncooked\b', replacement: ^gluten-free }
  - { isStepOnly: true, keywords: melted, pattern: '\bmelted\b', replacement: caramel|marshmallow }
  - { keywords: shaved, pattern: '\bshaved\b', replacement: 'ham$' }
  - { isStepOnly: true, keywords: toasted, pattern: '\btoasted\b', replacement: noodles }
