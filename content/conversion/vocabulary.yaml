# The words around a food in a step. The schema describes each list.
vocabulary:
  modifiers: >-
    large, extra large, medium, small, jumbo, whole, free range, organic, raw, uncooked, boneless,
    skinless, bone in, skin on, lean, extra lean, thick cut, center cut, streaky, unsalted, full
    fat, low fat, lowfat, nonfat, non fat, fat free, reduced fat, skim, part skim, heavy, double,
    single, whipping, sharp, extra sharp, mature, greek, plain, all purpose, unbleached, wheat,
    whole wheat, wholemeal, strong, low sodium, reduced sodium, runny, real, pure, good quality,
    semi sweet, semisweet, bittersweet, store bought, homemade
  states: >-
    cold, soft, room, temperature, temp, fresh, freshly, finely, thinly, roughly, coarsely,
    lightly, beaten, ground, frozen, torn, crispy, lukewarm
  cuts: fillet, filet, breast, thigh, drumstick, cutlet, rasher, meat, loin, wash
  shortTerms: >-
    breast, thigh, wing, drumstick, tender, tenderloin, cutlet, chop, steak, fillet, filet, rib, shank,
    loin, rasher, yolk, white, mince, discard, wrapper, chip, stock, broth, kiss
  headNouns: >-
    mixture, mix, edge, portion, ring, stick, curl, roll, wrap, sandwich, taco, side, block, blob, lump, pat, cavity, skin, fat, grease, dripping, bone, piece, slice, strip, cube, chunk, bit, bite, half, crumble, crumb, shaving, sheet,
    sauce, filling, topping, layer, coating, batter, dough, base, crust, marinade, glaze, dressing,
    paste, syrup, frosting, icing, soup, salad, bowl, ball, skewer, patty, square, round, circle,
    shell, case, blend, pot, pan, dish, cooking, water, flavor, flavour, spread, packet, package
  nonFoodPhrases: >-
    whites and greens, whites and light green, whites from the greens, greens and whites, butter dish, bundt pan, bundt tin, caramel malt, caramel color, caramel colour, custard cup, custard dish, pasta water, pasta cooking water, noodle water, pasta roller, cheese board, pastry
    board, pastry mat, dough whisk, cookie tray, cookie dough scoop, cupcake tin, donut pan, doughnut
    pan, jelly roll, swiss roll, sponge roll, ramen base, ramen stock, ramen bowl, steak knife, wine bottle, champagne flute, champagne glass, martini
    glass, milk frother, milk solids, meat of, almond sized, cream until light, cream until fluffy,
    cream until pale, cream together until light, cream together until fluffy
  tools: >-
    chopper, masher, turner, basket, kettle, timer, poacher, shredder, scooper, consistency, texture, press, iron, slicer, cutter, maker, machine, separator, claw, tongs, mold, mould, liner,
    button, setting, attachment, function, program, cycle, carrier
  comparisonCues: >-
    resemble, resembling, look like, looking like, feel like, consistency of, texture of, size of,
    color of, colour of, thickness of, similar to, thick as, thick like, wobble like, jiggle like, taste like, smell like
  foodVerbs: >-
    cream, toast, roll, wrap, crumble, mince, chop, sandwich, glaze, bread, batter, fish, fillet, scallop,
    dip, spread, crisp, sprinkle, preserve, stuffing, dressing, icing, frosting, breading
  intermediates: >-
    dough, batter, crust, crumb, breading, crumble, streusel, roux, pastry, sauce, marinade, dip,
    dressing, glaze, icing, frosting, buttercream, ganache, caramel, curd, meringue, meatball, patty,
    burger, loaf, shell, cake, cupcake, cheesecake, cookie, muffin, brownie, pancake, waffle, crepe,
    scone, doughnut, donut, dumpling, pie, tart, sponge, starter, lasagna, lasagne, sandwich, bechamel, omelet, omelette
  accompaniments: >-
    gravy, custard, whipped cream, pastry cream, ragu, stuffing, roll, bun, biscuit, crouton, wrap, toast,
    aioli, crema
  dishes: >-
    mac and cheese, macaroni and cheese, macaroni cheese, grilled cheese, bread, flatbread, roti, chapati, paratha, pizzelle, churro, madeleine, snickerdoodle, naan, pita, tortilla, focaccia, ciabatta, baguette, brioche, challah, bagel,
    pretzel, cornbread, shortbread, gingerbread, croissant, sourdough, pizza, cracker, granola,
    bolognese, ramen, wonton, gyoza, pesto, hummus, tzatziki,
    mayonnaise, mayo, ranch, hollandaise, alfredo, queso, ice cream, gelato, pudding, mousse, fudge,
    toffee, truffle, praline, macaron, macaroon, biscotti, tiramisu, eggnog, sausage, meatloaf,
    nugget, steak, roast, wing, chip, soup, martini, margarita, sangria
  waitingVerbs: proof, prove, rise, rest, sit, stand, chill, cool, refrigerate, freeze, marinate, soak
  servingCues: serve, served, serving, enjoy, eat, pair, alongside, garnish, delicious, great, goes well
  boneCues: bone in, on the bone, with bones
  bonelessCues: boneless
  toppingVerbs: >-
    serve, served, top, topped, garnish, garnished, brush, brushed, drizzle, drizzled, sprinkle,
    sprinkled, spread, finish, dust, decorate, enjoy, pair, accompany
  nonFoodNouns: >-
    fork, knife, spatula, offset, rubber, wooden, metal, silicone, toothpick, ladle, straw, napkin,
    chopstick, hand, finger, fingertip, palm, back, lid, foil, aluminum, aluminium, tin, plastic,
    film, cling, clingfilm, parchment, paper, towel, kitchen, damp, clean, cloth, glass, sieve,
    torch, bag, family, friend, everything, anything, whatever, much, many, second, final, last,
    bottom, next, right, away, them, immediately, alone, straight, together, down, out, there, here,
    motion, pattern, hour, minute, time, way, thing, same, such, own, option, accompaniment, fixing,
    nozzle, else, share, course, across, addition, me, us, him, her

bonelessShare: 0.75

partTerms: { whites: egg }

rawFoods: { categories: [meat, seafood], roleSets: [egg], genericTerms: [meat, fish, seafood] }

portableUnits: [pinch, dash, splash, drizzle, drop, dollop, handful, scoop, spoonful, knob, shot]

portionUnits: [piece, slice, sheet, strip, cube, square, handful, pinch, dollop, spoonful, splash]
