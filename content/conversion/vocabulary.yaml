# The words around a food in a step. The schema describes each list.
vocabulary:
  modifiers: >-
    large, extra large, medium, small, jumbo, whole, free range, organic, raw, uncooked, boneless,
    skinless, bone in, skin on, lean, extra lean, thick cut, center cut, streaky, unsalted, full
    fat, low fat, lowfat, nonfat, non fat, fat free, reduced fat, skim, part skim, heavy, double,
    single, whipping, sharp, extra sharp, mature, greek, plain, all purpose, unbleached, wheat,
    whole wheat, wholemeal, strong, low sodium, reduced sodium, runny, real, pure, good quality,
    semi sweet, semisweet, bittersweet, store bought, homemade, italian, italian style, mild, bulk,
    deli, jumbo lump, premade, ready made, shop bought, boxed, jarred, condensed, oil packed, water
    packed
  states: >-
    cold, soft, room, temperature, temp, fresh, freshly, finely, thinly, roughly, coarsely,
    lightly, beaten, ground, frozen, torn, crispy, lukewarm
  cuts: >-
    fillet, filet, breast, thigh, drumstick, cutlet, rasher, meat, loin, wash, chop, tenderloin,
    steak
  shortTerms: >-
    breast, thigh, wing, drumstick, tender, tenderloin, cutlet, chop, steak, fillet, filet, rib,
    shank, loin, rasher, yolk, white, mince, discard, wrapper, chip, stock, broth, kiss, roast,
    leg, shoulder, butt, hock, link, lardon, belly, cheek, hen, morsel, char
  unshortenedFoods: peanut butter, almond butter, cashew butter, nut butter, apple butter
  adjectiveTerms: tender, white, discard
  mainCuts: >-
    cutlet, escalope, steak, roast, fillet, filet, tenderloin, loin, breast, thigh, chop, bird
  cuttingVerbs: cut, cutting, slice, carve, divide, form, shape, portion, pound, split
  cutAnimals: >-
    beef, steak, brisket, veal, pork, lamb, venison, chicken, turkey, duck, fish, cod, halibut,
    mackerel, salmon, swordfish, trout, tuna
  uncutIngredients: ground, sausage, canned, smoked, pulled, wing, jerky
  headNouns: >-
    mixture, mix, edge, portion, ring, stick, curl, roll, wrap, sandwich, taco, side, block, blob,
    lump, pat, cavity, skin, fat, grease, dripping, bone, piece, slice, strip, cube, chunk, bit,
    bite, half, crumble, crumb, shaving, sheet, sauce, filling, topping, layer, coating, batter,
    dough, base, crust, marinade, glaze, dressing, paste, syrup, frosting, icing, soup, salad,
    bowl, ball, skewer, patty, square, round, circle, shell, case, blend, pot, pan, dish, cooking,
    water, flavor, flavour, spread, packet, package, bottom, rectangle, triangle, wedge, link, log,
    tube, cup, section, hole, disk, disc, stack, shred, shard, loaf, reduction, mousse, pudding,
    stew, curry, casserole, fritter, ingredient, addition, trimming, overhang, medallion, kebab,
    kabob, parcel, bundle, brittle, toffee, crunch, bark, cluster, platter
  intransitiveVerbs: curl, crumble, stick, spread, shred
  nonFoodPhrases: >-
    fish basket, a cake round, cardboard cake round, cake board, cream whipper,
    whites and greens, whites and light green, whites from the greens, greens and whites, butter
    dish, bundt pan, bundt tin, caramel malt, caramel color, caramel colour, custard cup, custard
    dish, pasta water, pasta cooking water, noodle water, pasta roller, pastry board,
    pastry mat, dough whisk, cookie tray, cupcake tin, donut pan, doughnut pan,
    jelly roll, swiss roll, sponge roll, ramen base, ramen stock, ramen bowl, steak knife, wine
    bottle, champagne flute, champagne glass, martini glass, milk frother, milk solids, meat of,
    almond sized, cream until light, cream until fluffy, cream until pale, cream together until
    light, cream together until fluffy, pasta pot, pasta cooking liquid, pasta bowl, pastry cloth,
    pastry bag, pastry brush, pastry blender, pastry scraper, meat tenderiser, nut bag, caramel brown, chocolate brown, elbow
    grease, vanilla caviar, roasting rack, poultry rack, poultry shears, wine suggestion, wine
    pairing, cheese cloth, egg carton, bird's eye, bird's nest, bird chile, bird chili, stock pot,
    flan ring, tart ring, meat side, stops dripping, stop dripping, from dripping, not dripping,
    pasty, egg shape, flat iron griddle, ale yeast, slow roast, dry roast, pan roast, oven roast,
    rough chop, stock up, trifle bowl, gravy boat, punch bowl, jelly roll style, cinnamon roll
    style, turns nut brown, is nut brown, is chestnut brown, wafer thin, extract exactly,
    mild roast, medium roast, tomatoes with juice, tomatoes with the juice, tomatoes and juice
  tools: >-
    chopper, masher, turner, book, kettle, timer, poacher, shredder, scooper, consistency,
    texture, press, iron, slicer, cutter, maker, machine, separator, claw, tongs, mold, mould,
    liner, button, setting, attachment, function, program, cycle, carrier, fork, knife, baster,
    mill, whipper, coddler, mallet, pounder, tenderizer, grinder, grater, thermometer, probe,
    injector, shears, size, colored, coloured
  portionTools: cream scoop, dough scoop, fish slice
  toolNames: ice cream scoop, ice cream scooper, cookie dough scoop, dough scoop, fish slice
  servingWare: >-
    cheese board, cheese platter, cheese plate, cheese tray, bread basket, meat platter, meat board,
    charcuterie board, charcuterie platter, seafood platter
  wareCues: on, onto, in, into, over, line, flour, dust, grease, use, using
  toolVerbs: >-
    use, using, used, dip, dipping, grease, spray, scoop, drop, portion, form, shape, divide, pack,
    flip, turn, turning, lift, remove, transfer, press, flatten
  containers: >-
    dish, pan, tin, pot, rack, tray, platter, plate, glass, goblet, ramekin, skillet, stone, foil,
    paper, parchment
  utensils: >-
    bowl, mixer, processor, blender, spoon, pin, sheet, saucepan, board, surface, speed, pan,
    skillet
  comparisonCues: >-
    appearance of,
    resemble, resembling, look like, looking like, feel like, consistency of, texture of, size of,
    color of, colour of, thickness of, similar to, thick as, thick like, wobble like, jiggle like,
    taste like, smell like, shape of, shaped like, almost like, just like, up like, as you would,
    size as
  likenessSuffixes: like, thin, thick, brown, soft, smooth, shape
  foodVerbs: >-
    cream, toast, roll, wrap, crumble, mince, chop, sandwich, glaze, bread, batter, fish, fillet,
    scallop, dip, spread, crisp, sprinkle, preserve, stuffing, dressing, icing, frosting, breading,
    oil, roast
  creditCues: adapted, courtesy, reprinted, excerpted, copyright, published
  fleshTerms: meat
  fleshyProduce: >-
    squash, pumpkin, coconut, avocado, eggplant, aubergine, melon, mango, papaya, zucchini, potato
  hollowingVerbs: scoop, scrape, hollow, mash
  placingVerbs: add, place, put, combine
  coatingVerbs: butter, flour
  leadingVerbs: roast, brown, toast, grill, barbecue, spatchcock, butter, fry, simmer, roll
  blends: cream, crema, butter, yogurt, mayo, mayonnaise, milk, broth, stock
  byproducts: fat, grease, dripping
  intermediates: >-
    dough, batter, crust, crumb, breading, crumble, streusel, roux, pastry, sauce, marinade, dip,
    dressing, glaze, icing, frosting, buttercream, ganache, caramel, curd, meringue, meatball,
    patty, burger, loaf, shell, cake, cupcake, cheesecake, cookie, muffin, brownie, pancake,
    waffle, crepe, scone, doughnut, donut, dumpling, pie, tart, sponge, starter, lasagna, lasagne,
    sandwich, bechamel, omelet, omelette, custard, stuffing, praline, tartlet, fritter, blondie,
    gratin, cobbler, galette, meatloaf
  accompaniments: >-
    gravy, custard, whipped cream, pastry cream, ragu, stuffing, roll, bun, biscuit, crouton, wrap,
    toast, aioli, crema, white sauce, cream sauce, cheese sauce, butter sauce, yogurt sauce, creme
    anglaise, veloute, besciamella, beurre manie, sabayon, zabaglione, raita, pistou, remoulade,
    compound butter, seasoned flour, au jus, alioli, onion rings, fried onions, crostini, caramel
    candy, herb butter, soup, vinaigrette, veloute sauce, beurre blanc
  ownMixtures: >-
    broth, stock, soup, soup base, sauce, dipping sauce, dressing, vinaigrette, gravy, marinade,
    seasoning, spice mix, spice blend, spice rub, dry rub, extract, flavoring, cooking liquid,
    cooking water, mashed potato, candy, sorbet, curry paste
  dishes: >-
    mac and cheese, macaroni and cheese, macaroni cheese, grilled cheese, bread, flatbread, roti,
    chapati, paratha, pizzelle, churro, madeleine, snickerdoodle, naan, pita, tortilla, focaccia,
    ciabatta, baguette, brioche, challah, bagel, pretzel, cornbread, shortbread, gingerbread,
    croissant, sourdough, pizza, cracker, granola, bolognese, ramen, wonton, gyoza, pesto, hummus,
    tzatziki, mayonnaise, mayo, ranch, hollandaise, alfredo, queso, ice cream, gelato, pudding,
    mousse, fudge, toffee, truffle, praline, macaron, macaroon, biscotti, tiramisu, eggnog,
    sausage, meatloaf, nugget, steak, roast, wing, chip, soup, martini, margarita, sangria,
    gnocchi, ravioli, tortelloni, cannelloni, spaetzle, spatzle, mantou, bao, stollen, florentine,
    paneer, labneh, jerky, wafer, blintz, trifle, cobbler, shortcake, popover, breadstick, irish
    cream, almond milk, nut milk, romesco, carnitas, barbacoa, gefilte fish, cheese puff, brandy
    snap, creamer, daiquiri, whipped topping
  boughtSides: ice cream, gelato, bread, naan, pita, tortilla, baguette, cracker, chip, sausage
  shapes: roll, wrap
  surfaces: crust
  doughProducts: >-
    pasta, pasta sheet, noodle, ravioli, tortellini, gnocchi, bread, roll, bun, biscuit, cracker,
    flatbread, tortilla, wonton, wrapper
  doughCues: knead, to rise, let rise, dough hook
  appliances: maker, machine
  packageCues: package, packet, box
  fixedNames: >-
    matzo ball, matzoh ball, matzah ball, egg roll, cream puff, panna cotta, egg nog, butter cream,
    bourbon ball, rum ball
  noteOpeners: equipment, special equipment, ingredient info, available at, available in
  cookware: >-
    pan, dish, mold, mould, ramekin, sifter, cutter, liner, cake tin, cupcake tin, roll tin, muffin case,
    cupcake case, paper case, cupcake paper, cupcake wrapper
  partHeadings: >-
    meringue, crust, pastry, dough, batter, base, sponge, cake, cupcake, cheesecake, brownie, filling,
    topping, frosting, icing, buttercream, ganache, glaze, streusel, crumble, custard, caramel,
    meatball, dumpling, bechamel, white sauce, cheese sauce, pastry cream
  boughtCues: >-
    bought, purchased, prepared, ready, premade, frozen, refrigerated, canned, leftover, extra,
    additional, puff, phyllo, filo, baked, unbaked
  waitingVerbs: proof, prove, rise, rest, sit, stand, chill, cool, refrigerate, freeze, marinate, soak
  servingCues: serve, served, serving, enjoy, eat, pair, alongside, garnish, delicious, great, goes well
  toppingVerbs: >-
    serve, served, top, topped, garnish, garnished, brush, brushed, drizzle, drizzled, sprinkle,
    sprinkled, spread, finish, dust, decorate, enjoy, pair, accompany
  nonFoodNouns: >-
    fork, knife, spatula, offset, rubber, wooden, metal, silicone, toothpick, ladle, straw, napkin,
    chopstick, hand, finger, fingertip, palm, back, lid, foil, aluminum, aluminium, tin, plastic,
    film, cling, clingfilm, parchment, paper, towel, kitchen, damp, clean, cloth, glass, sieve,
    torch, bag, family, friend, everything, anything, whatever, much, many, second, final, last,
    bottom, next, right, away, them, immediately, alone, straight, together, down, out, there,
    here, motion, pattern, hour, minute, time, way, thing, same, such, own, option, accompaniment,
    fixing, nozzle, else, share, course, across, addition, me, us, him, her, knocking, tapping,
    excess, ensuring, screw, equal, fourth, fifth, sixth, eighth, wire, tilting, row, remainder,
    inside, heavy, during, different, condiment, rim, except, mesh, strainer, toward, coal, steel,
    skillet, almost, thicker, thinner, tinfoil, slash, star

partTerms: { whites: egg }

rawFoods: { categories: [meat, seafood], roleSets: [egg], genericTerms: [meat, fish, seafood] }

portableUnits: [pinch, dash, splash, drizzle, drop, dollop, handful, scoop, spoonful, knob, shot]

portionUnits: [piece, slice, sheet, strip, cube, square, handful, pinch, dollop, spoonful, splash]
