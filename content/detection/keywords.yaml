# Phrases that name no food, by what they do in a line. A food word inside a longer keyword is not
# a food: "butter knife", "bone in".
keywords:
  # Offers another food for the same purpose.
  alternative:
    - or, or use, or try, or else, or even, or just, or other, or any, or any other, or another
    - or sub, or substitute, or swap for, sub, sub with, substitute with, swap for, replace with
    - can sub, can substitute, can use, can also use, you can use, you can also use, alternatively
    - sub for, can sub for, could use, could also use, could sub, could substitute, may substitute, optionally use
    - and or, or sub with, or substitute with, or replace with

  # Joins another food to the line.
  addition:
    - and, plus, +, with, with or without, alongside, then, as well as, flavored with, flavoured with

  # Names what the food is packed or soaked in.
  medium:
    - in, on, over

  # Introduces varieties of the food before it.
  example:
    - such as, like, e.g., i.e., for example, preferably, ideally, either, including
    - I use, I used, I like, I prefer, I love, I recommend, we use, we used, we like, we love

  # "Leg of lamb" is read as "lamb leg".
  possessive:
    - of, from

  # Ends the name of a food. A food in the remark that follows ("for frying the fish") gives a
  # caution at most.
  remark:
    - with its, with their, makes, helps, keeps, gives, shaped into
    - for, to, at, as, if, into, by, per, until, when, while, before, after, that
    - which, but, so, because, depending, according, see, is, are, works, will, would, should, you
    - I, we, it, they, this, these, out of, off, through, or so

  # The food after one of these is absent from the line.
  negationBefore:
    - no, not, non, never, without, free from, free of, instead of, rather than, in place of
    - do not use, don't use, avoid

  # The food before one of these is absent: "sugar-free", "walnut-sized".
  negationAfter:
    - free, sized, shaped

  # In a note, the food before one of these is a part that is thrown away: "crusts removed".
  removal:
    - removed, discarded, cut off, trimmed off

  # A cut of the animal before it, if that has one of `cutOwnerTags`: "marlin steak".
  cut:
    - meat, steak, chop, cutlet, escalope, medallion, fillet, filet, loin, tenderloin, belly, cheek
    - leg, wing, breast, thigh, drumstick, tail, claw, rib, rack, shoulder, shank, shin, rump
    - saddle, haunch, knuckle, collar, neck, roast, joint, tentacle

  # "Regular or vegan butter" offers dairy butter.
  plainVariety:
    - regular, normal, ordinary, standard, conventional, traditional, real

  # A part or form of the food before it. It adds no tag, but that food's options do not suit it.
  form:
    - juice, zest, peel, rind, pulp, puree, seed, root, flower, blossom, petal, shoot, flake
    - granule, crystal, powder, brine, liquid, skin, bone, heart, tongue, kidney, blood, groat
    - husk, hull, germ, fiber, fibre, bud, bark, nectar, vein, rose

  # Words that can stand with a food without changing what it is. Units, numbers and most words
  # that end in -ed or -ly count as descriptors too.
  descriptor:
    # Determiners and amounts
    - a, an, the, some, any, each, all, both, few, several, couple, more, extra, additional, other
    - another, your, my, our, their, own, one, two, three, four, five, six, seven, eight, nine
    - ten, twelve, dozen, half, quarter, third, double, single, x, approx, total, enough, plenty
    - lot, little, bit, amount, scant, heaping, level, generous, good, very, well, just, only, also
    - inch, cm, mm, count, ct, percent, degree, f, weight, volume, size, spoon, spoonful, squeeze
    - sprinkle of, sprinkling, smidge, touch, pat, tray, case, pan, capful, fistful, quantity, up
    - fl, fluid, s, es, unit, item, brick, hunk, nub, turn, strand, cluster, remaining, roll
    - about, around, at least, up to, etc, tad
    - combination, mixture, blend, assortment, selection, bulk, rest
    # Size and shape
    - sm, md, lrg, smaller, larger, plump, fat, skinny, slim, narrow, deep, center, centre, loose
    - small, medium, med, large, lg, big, jumbo, giant, mini, miniature, baby, petite, tiny, xl
    - thick, thin, long, short, wide, flat, whole, fine, coarse, bite size, bite sized, colossal
    # Condition
    - fresh, frozen, dry, raw, ripe, overripe, unripe, firm, soft, hard, tender, crisp, crispy
    - crunchy, smooth, chunky, runny, hot, warm, lukewarm, tepid, cold, cool, ice cold, boiling
    - room temperature, room temp, temperature, leftover, stale, day old, old, young, mature, new
    - solid, instant, quick, ready, made, pre, cooking, baking, frying, eating, table, wet
    - ready to use, ready to eat, ready to spread, ready to roll, ready to bake, ready to cook
    # Preparation
    - cut, ground, torn, beaten, broken, split, spun, burnt, dice, julienne, chiffonade, lengthwise
    - crosswise, lengthways, boneless, skinless, seedless, bone in, on the bone, off the bone
    - skin on, skin off, shell on, shell off, in shell, in the shell, in their shells, tail on
    - tail off, head on, sun dried, freeze dried, fire roasted, oven, stone, cold pressed
    - crust trimmed, trimmed of crust, crust left on, crust intact, non instant
    # Quality and source
    - organic, natural, pure, plain, quality, best, high, low, light, lite, lean, full, mild, sharp
    - strong, sweet, sour, tart, spicy, savory, savoury, salty, smoky, rich, neutral, basic, simple
    - low fat, lowfat, full fat, non fat, nonfat, reduced fat, half fat, fat free, sodium, less
    - lower, semi, homemade, home, store bought, storebought, shop bought, bought, brand, wild
    - free range, cage free, grass fed, pasture raised, wild caught, grown, local, heirloom, garden
    - kosher, halal, premium, fancy, grade, classic, original, style of, all purpose, multipurpose
    - favorite, favourite, choice, kind, type, variety, optional, seasonal, edible, virgin, common
    - fair trade, fairtrade, deli, easy, super, nice, similar, available, possible, necessary
    - whole grain, sushi grade, sashimi grade
    - low salt, reduced salt, no salt, no salt added, low sugar, reduced sugar, no added sugar
    - no sugar added, oil packed, water packed, salt packed, oil cured, salt cured, gourmet, creamy
    - fluffy, fruity, flavorful, flavorless, flavourless, neutral tasting, live, active, country
    - aop, aoc, dop, doc, pdo, igp, pgi, product, culinary, rough, non gmo
    # Colour
    - white, black, red, green, yellow, brown, golden, gold, pink, purple, blue, grey, gray, dark
    - pale, rainbow, color, colour, clear, bright
    # Origin
    - American, British, English, Irish, Scottish, French, Italian, Spanish, Greek, German, Dutch
    - Mexican, Indian, Chinese, Japanese, Korean, Thai, Vietnamese, Asian, European, Mediterranean
    - Turkish, Persian, Hungarian, Moroccan, African, Australian, Canadian, California, Sicilian
    - Atlantic, Pacific, Alaskan, Norwegian, Belgian, Brazilian, Jamaican, Middle Eastern
    # Pieces
    - flesh, kernel, top, tip, end, frond, floret, shaving, shred, sliver, curl, ribbon, segment
    - section, matchstick, baton, coin, thumb, core, pit, crown
    # Words of recipe notes
    - taste, garnish, serve, note, ingredient, below, above, follows, step, use, need, dusting
    - greasing, brushing, drizzling, dipping, rolling, decoration, decorating, finishing
    # Words that would otherwise be read as misspellings of a `fuzzy` term
    - better, bitter, butterfly, butterhead, butterball, buttercup, creamery, creaming, mill, mile
    - floor, floury, break, broad, what, tune, homey
    # Equipment and figures of speech
    - butter knife, bread knife, cheese grater, meat thermometer, meat mallet, meat grinder
    - meat tenderizer, meat pounder, candy thermometer, egg beater, an egg whisk, egg cup
    - fish spatula, pastry brush, pastry cutter, pastry blender, pastry wheel, pastry scraper
    - pizza cutter, pizza wheel, pizza stone, pizza peel, pizza pan, pizza oven, pizza steel
    - cookie sheet, cookie cutter, cookie scoop, biscuit cutter, ice cream maker
    - ice cream machine, cake pan, cake tin, cake stand, cake tester, cake plate, cake board
    - muffin pan, muffin tin, muffin tray, muffin cup, cupcake pan, loaf pan, loaf tin, bread pan
    - bread machine, bread maker, pie plate, pie dish, pie pan, pie tin, tart pan, tart tin
    - waffle iron, waffle maker, pasta machine, pasta maker, dough hook, dough scraper, nut milk bag
    - jelly roll pan, swiss roll tin, sandwich bag, sandwich tin, wine glass, cocktail shaker
    - soup pot, soup bowl, soup spoon, salad spinner, tortilla press, potato masher, rice cooker
    - vegetable peeler, potato peeler, spice grinder, coffee grinder, coffee filter, garlic press
    - seeds and ribs, ribs and seeds, stems and ribs, ribs and stems, center ribs, dark roast
    - margarita glass, martini glass, highball glass, cocktail glass, champagne flute, brandy snifter
    - cupcake tin, cupcake tray, fairy cake tin, brownie tin, brownie pan, sponge tin, crêpe pan
    - omelet pan, omelette pan, flan ring, flan tin, flan dish, pudding basin, cream whipper
    - walnut size, hazelnut size, pecan size
    - their liquor, reserved liquor, cooking liquor, poaching liquor, soaking liquor, pot liquor
    - toast it, toast them, toast these, toast first

cutOwnerTags: [meat, fish, shellfish]
