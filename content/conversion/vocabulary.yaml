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
    cold, ice, soft, room, temperature, temp, fresh, freshly, finely, thinly, roughly, coarsely,
    lightly, beaten, ground, frozen, torn, crispy, lukewarm
  cuts: fillet, filet, breast, thigh, drumstick, cutlet, rasher, meat, loin
  shortTerms: >-
    breast, thigh, wing, drumstick, tender, tenderloin, cutlet, chop, steak, fillet, filet, rib, shank,
    loin, rasher, yolk, white, wrapper, chip, stock, broth
  headNouns: >-
    mixture, mix, piece, slice, strip, cube, chunk, bit, bite, half, crumble, crumb, shaving, sheet,
    sauce, filling, topping, layer, coating, batter, dough, base, crust, marinade, glaze, dressing,
    paste, syrup, frosting, icing, soup, salad, bowl, ball, skewer, patty, square, round, circle,
    shell, case, blend, pot, pan, dish, cooking, water, flavor, flavour, spread, packet, package
  nonFoodPhrases: >-
    butter knife, butter dish, butter wrapper, pasta water, pasta cooking water, pasta cooking
    liquid, noodle water, pasta machine, pasta maker, pasta roller, pasta pot, pasta bowl, meat
    thermometer, meat mallet, meat tenderizer, meat pounder, meat grinder, meat probe, cheese grater,
    cheese board, fish slice, fish spatula, egg sized, egg shaped, size of an egg, walnut sized,
    walnut size, size of a walnut, size of walnuts, pastry brush, pastry cutter, pastry blender,
    pastry board, pastry wheel, pastry mat, pastry scraper, dough hook, dough scraper, dough whisk,
    cookie sheet, cookie scoop, cookie cutter, cookie tray, cookie dough scoop, biscuit cutter, cake
    pan, cake tin, cake tester, cake stand, cake plate, cake board, muffin pan, muffin tin, muffin
    tray, muffin cup, cupcake pan, cupcake tin, bread knife, bread pan, bread machine, bread maker,
    loaf pan, loaf tin, pizza cutter, pizza stone, pizza wheel, pizza peel, pizza pan, pie dish, pie
    plate, pie pan, tart pan, tart tin, waffle iron, waffle maker, donut pan, doughnut pan, jelly
    roll, swiss roll, ice cream scoop, ice cream maker, ice cream machine, candy thermometer, steak
    knife, wine glass, wine bottle, champagne flute, champagne glass, martini glass, milk frother,
    milk solids, nut milk bag, like breadcrumbs, like fine breadcrumbs, like coarse breadcrumbs,
    resembles breadcrumbs, resembles fine breadcrumbs, resembles coarse breadcrumbs, resembles bread
    crumbs, consistency of cream, consistency of heavy cream, consistency of double cream,
    consistency of sour cream, consistency of yogurt, consistency of honey, like pancake batter
  foodVerbs: >-
    cream, toast, roll, wrap, crumble, mince, chop, sandwich, glaze, bread, batter, fish, fillet,
    dip, spread, crisp, sprinkle, preserve, stuffing, dressing, icing, frosting, breading
  intermediates: >-
    dough, batter, crust, crumb, breading, crumble, streusel, roux, pastry, sauce, marinade, gravy,
    dip, dressing, glaze, icing, frosting, buttercream, ganache, caramel, custard, curd, meringue,
    whipped cream, pastry cream, stuffing, meatball, patty, burger, loaf, roll, bun, shell, case,
    cake, cupcake, cheesecake, cookie, biscuit, muffin, brownie, pancake, waffle, crepe, scone,
    doughnut, donut, dumpling, pie, tart, sponge, starter, sandwich, bechamel, omelet, omelette,
    crouton, wrap, toast, aioli, crema
  dishes: >-
    bread, flatbread, naan, pita, tortilla, focaccia, ciabatta, baguette, brioche, challah, bagel,
    pretzel, cornbread, shortbread, gingerbread, croissant, sourdough, pizza, cracker, granola,
    lasagna, lasagne, gnocchi, ravioli, pasta, noodle, ramen, wonton, gyoza, pesto, hummus, tzatziki,
    mayonnaise, mayo, ranch, hollandaise, alfredo, queso, ice cream, gelato, pudding, mousse, fudge,
    toffee, truffle, praline, macaron, macaroon, biscotti, tiramisu, eggnog, sausage, meatloaf,
    nugget, steak, roast, wing, chip, stock, broth, soup, yogurt, martini, margarita, sangria
  servingCues: serve, served, serving, enjoy, eat, pair, alongside, garnish, delicious, great, goes well

rawFoods: { categories: [meat, seafood], roleSets: [egg], genericTerms: [meat, fish, seafood] }

portableUnits:
  [
    slice,
    pinch,
    dash,
    splash,
    drizzle,
    drop,
    dollop,
    handful,
    scoop,
    spoonful,
    knob,
    sheet,
    cube,
    package,
    packet,
    box,
    bag,
    jar,
    bottle,
    can,
    container,
    block,
    bar,
    ball,
    loaf,
    shot,
    sleeve,
  ]
