# What an ingredient does in a recipe. In each set the first cue that matches gives the role.
roleSets:
  dish:
    roles:
      - {
          id: sweet,
          label: sweet dishes,
          description: In this recipe it goes into something sweet.,
        }
      - {
          id: savory,
          label: savory dishes,
          description: In this recipe it goes into something savory.,
        }
    cues:
      - role: savory
        siblings: &savoryFoods >-
          garlic, onion, shallot, scallion, leek, chive, black pepper, salt and pepper, stock, broth,
          bouillon, soy sauce, fish sauce, worcestershire, mustard, cumin, paprika, oregano, parsley,
          cilantro, dill, curry, tomato, mushroom, broccoli, cauliflower, celery, jalapeno, chicken,
          beef, pork, lamb, turkey, sausage, ham, salmon, shrimp, prawn, parmesan, cheddar, gruyere,
          mozzarella, feta, pasta, hot sauce
      - role: sweet
        title: &sweetDishes >-
          cake, cupcake, cheesecake, shortcake, cookie, brownie, blondie, muffin, scone, pancake,
          waffle, crepe, french toast, pudding, custard, ice cream, gelato, sorbet, mousse, fudge,
          truffle, frosting, icing, buttercream, ganache, caramel, cobbler, crumble, doughnut, donut,
          smoothie, milkshake, latte, chocolate, dessert, tiramisu, trifle, granola, oatmeal,
          porridge, oat, banana bread, shortbread, meringue, pavlova, candy, parfait, lassi, eggnog
      - role: sweet
        siblings: &sweetFoods >-
          vanilla, cocoa, chocolate, powdered sugar, icing sugar, confectioners, caster sugar,
          condensed milk, sprinkles, jam, banana, strawberry, blueberry, raspberry
      - { role: savory, recipe: *savoryFoods }
      - { role: sweet, recipe: &sweeteners 'sugar, maple syrup, honey, sweetener' }
      - { role: savory, recipe: &seasonings 'pepper, olive oil, potato' }

  egg:
    roles:
      - { id: binder, label: baking, description: In this recipe they hold the batter together. }
      - {
          id: savory-binder,
          label: patties and fillings,
          description: In this recipe they hold a savory mixture together.,
        }
      - { id: whipped, label: whipping, description: In this recipe they are whipped to a foam. }
      - { id: custard, label: custards, description: In this recipe they thicken or set a custard. }
      - {
          id: savory-custard,
          label: quiche and frittata,
          description: In this recipe they set a savory filling.,
        }
      - {
          id: wash,
          isAuxiliary: true,
          label: glazing,
          description: In this recipe egg is brushed on before baking.,
        }
      - {
          id: coating,
          label: coating,
          description: In this recipe food is dipped in them before cooking.,
        }
      - { id: scrambled, label: scrambling, description: In this recipe they are scrambled. }
      - {
          id: emulsion,
          label: creamy sauces,
          description: In this recipe they make a sauce creamy.,
        }
      - id: base
        label: dishes that are mostly egg
        description: In this recipe they are most of the dish.
      - id: cooked-whole
        label: whole eggs
        description: In this recipe they are cooked whole.
        noSubstituteReason: Nothing stands in for a boiled, poached or fried egg. Leave it out or use your own idea.
    unknownRoleFlag: It is not clear what the eggs do here. Check that {replacement} suits this dish, or choose another option.
    cues:
      - role: cooked-whole
        line: boiled, hardboiled, hard cooked, poached, fried, jammy, sunny side
      - role: wash
        line: &washWords wash, eggwash, brushing, to brush, glazing, to glaze, sealing, to seal
        unless: { line: 'plus, divided, reserve, save' }
      - { role: wash, group: *washWords }
      - { role: coating, group: &coatingGroups 'breading, coating, dredge, dredging, crumbing' }
      - { role: whipped, group: meringue }
      - {
          role: whipped,
          sentence: 'egg white, the white',
          verb: 'whip, whisk, beat',
          recipe: fold,
          unless: { line: yolk, sentence: 'white sugar, white chocolate' },
        }
      - role: whipped
        line: white
        step: &foamWords peak, stiff, meringue, foamy, glossy, dry shake, shaker
      - {
          role: whipped,
          isExplicit: true,
          sentence: 'peak, stiff, meringue',
          unless: { line: yolk },
        }
      - role: whipped
        line: white
        title: &foamDishes meringue, pavlova, macaron, angel food, chiffon, genoise, souffle, mousse, royal icing
      - { role: whipped, title: *foamDishes, unless: { line: yolk, siblings: egg white } }
      - role: whipped
        sentence: tripled, triple in volume, doubled in volume, ribbon stage
        unless:
          {
            line: yolk,
            siblings: &leaveners 'baking powder, baking soda, bicarbonate, self raising, self rising, yeast, cake mix',
          }
      - role: whipped
        verb: beat, whisk, whip
        sentence: 4 minutes, 5 minutes, 6 minutes, 7 minutes, 8 minutes, 10 minutes, thick and pale, pale and thick
        recipe: fold
        unless: { line: yolk, siblings: *leaveners, sentence: 'butter, cream cheese, milk' }
      - role: cooked-whole
        title: >-
          deviled egg, devilled egg, egg salad, scotch egg, benedict, shakshuka, poached egg, fried
          egg, boiled egg, baked egg, pickled egg, huevos, egg curry, ramen egg
        unless: { line: 'yolk, white, beaten' }
      - role: cooked-whole
        isExplicit: true
        sentence: >-
          poach, poached, hard boil, soft boil, hard boiled, soft boiled, boil the egg, boil egg,
          boiled egg, peel the egg, peel egg, fried egg, fry the egg, fry an egg, fry egg, sunny
          side, over easy, runny, white are set, white is set, white are just set, white have set,
          ice bath, lower the egg, halve the egg, slice the egg, chop the egg, egg half
        unless: { line: 'yolk, white, beaten', sentence: 'whisk, beat, beaten, flour, sugar' }
      - role: cooked-whole
        verb: boil, hard boil, soft boil, poach, peel, halve, quarter, slice, chop, dice, grate, fry
        unless: { line: 'yolk, white, beaten', verb: 'whisk, beat, scramble' }
      - role: cooked-whole
        sentence: crack, break
        step: onto, into each, in each, each well, the well, hollow, indentation, on top, muffin
        unless: { step: 'whisk, beat, mix, blend, flour' }
      - role: cooked-whole
        sentence: cold water, boiling water, simmering water, peel, peeled
        step: boil, boiling, simmer, peel, peeled
        unless: { line: 'yolk, white, beaten', step: 'whisk, beat, flour, sugar, dough' }
      - role: cooked-whole
        sentence: yolk is set, yolk are set, yolk is just set, yolk are just set, yolk is still, yolk are still, break the yolk, yolk intact
        unless: { line: 'yolk, white, beaten, separated', step: 'whisk, beat, scramble, separate' }
      - role: savory-custard
        title: quiche, frittata, strata, omelet, omelette, egg bite, egg muffin, egg cup, egg bake, breakfast casserole, egg casserole, spanish tortilla
        unless: { group: &doughGroups 'crust, pastry, dough, base, cake, sponge, batter' }
      - role: emulsion
        title: mayonnaise, mayo, aioli, hollandaise, bearnaise, carbonara, caesar, avgolemono
        unless: { sentence: 'flour, breadcrumb, panko, dip' }
      - { role: emulsion, group: 'mayonnaise, mayo, aioli, hollandaise, bearnaise, dressing' }
      - {
          role: emulsion,
          line: yolk,
          siblings: *savoryFoods,
          sentence: 'temper, tempered, ladle, soup, sauce',
        }
      - {
          role: base,
          sentence: 'strand, ribbon, wisp, egg drop',
          recipe: 'broth, stock, soup, stew, boil',
          siblings: *savoryFoods,
        }
      - { role: custard, title: french toast }
      - role: scrambled
        isExplicit: true
        sentence: scramble, scrambled, scrambling, curd form, omelet, omelette
        unless: { sentence: 'sugar, temper, prevent, avoid, not scramble' }
      - {
          role: scrambled,
          title: 'scramble, scrambled, fried rice, pad thai, breakfast burrito, migas',
        }
      - role: coating
        isExplicit: true
        sentence: &dipWords dip, dipping, dredge, dredging, dunk, shallow bowl, shallow dish, shallow plate, breading, drip off
        recipe: flour, crumb, breadcrumb, panko, starch, cornstarch, meal, cornmeal, cracker, cornflake, coconut, parmesan
      - { role: savory-custard, sentence: *dipWords, siblings: *savoryFoods }
      - {
          role: coating,
          sentence: 'coat, coating',
          step: flour,
          siblings: 'breadcrumb, bread crumb, panko',
        }
      - role: wash
        isExplicit: true
        sentence: brush, brushing, egg wash, to glaze, glaze the, glaze with
        unless: { line: divided, sentence: 'flour, yeast, vanilla, mixer, add the egg, add egg' }
      # Only egg sets a custard firmly enough to turn out.
      - {
          role: base,
          title: 'flan, creme caramel',
          unless: { group: *doughGroups, siblings: *leaveners },
        }
      - { role: custard, group: 'custard, curd, pastry cream, creme patissiere, creme anglaise' }
      - role: custard
        title: >-
          custard, creme brulee, curd, ice cream, gelato, cheesecake, pumpkin
          pie, sweet potato pie, pecan pie, lime pie, cream pie, chess pie, meringue pie, lemon bar,
          lemon tart, bread pudding, butter pudding, rice pudding, banana pudding, eggnog, tiramisu, clafoutis
        unless: { group: *doughGroups, siblings: *leaveners, recipe: garlic }
      - role: custard
        sentence: saucepan, double boiler, bain marie, temper, tempering
        step: sugar
        unless: { step: 'batter, dough, flour, chocolate' }
      - role: base
        title: choux, eclair, profiterole, cream puff, gougere, popover, yorkshire pudding, dutch baby, toad in the hole, cloud bread, chaffle
        unless: { line: yolk }
      - { role: binder, siblings: *leaveners }
      - role: savory-binder
        title: meatball, meatloaf, meat loaf, burger, patty, fritter, crab cake, fish cake, fishcake, latke, lasagna, lasagne, kofta, stuffing, stuffed
      - role: savory-custard
        siblings: *savoryFoods
        sentence: milk, cream, half and half
        recipe: bake, oven
        unless: { siblings: 'breadcrumb, bread crumb, panko, ground beef, mince, ricotta, flour' }
      - role: scrambled
        sentence: skillet, wok, frying pan, pan
        step: set, stir, stirring, cooked, push
        unless: { recipe: 'bake, batter, dough, patty' }
      - role: savory-custard
        siblings: *savoryFoods
        recipe: &heatWords bake, oven, fry, skillet, griddle, frying pan, pan, microwave
        unless:
          recipe: &structureFoods >-
            flour, meal, cornmeal, masa, semolina, oat, oatmeal, bran, crumb, breadcrumb, panko, cracker,
            bread, cake mix, brownie mix, baking mix, muffin mix, cookie mix, pancake mix, bisquick,
            dough, starch, cornstarch, potato, rice, quinoa, bean, lentil, chickpea, ground beef,
            ground turkey, ground chicken, ground pork, ground lamb, mince, minced meat, patty, ricotta,
            almond, peanut butter, tahini, coconut, cocoa, chocolate
      - role: savory-binder
        siblings: *savoryFoods
        recipe: bake, oven, fry, fryer, grill, griddle, dough, batter, filling, patty, ball, shape, form
        unless: { sentence: 'into the pot, to the pot, soup, wok, noodle' }
      - role: custard
        step: temper, custard, thicken, thickened, back of a spoon
        siblings: milk, cream, lemon juice, half and half
        unless: { step: 'batter, dough' }
      - role: custard
        sentence: sugar, vanilla
        step: milk, cream, half and half
        unless:
          {
            step: 'flour, batter, dough, butter, dry ingredients',
            recipe: 'cake mix, brownie mix, pancake mix, oat',
          }
      - { role: base, recipe: *heatWords, unless: { recipe: *structureFoods } }
      - role: binder
        recipe: >-
          flour, meal, cornmeal, semolina, oat, oatmeal, bran, dough, cookie, cake mix, brownie mix,
          baking mix, muffin mix, pancake mix, bisquick
        unless: { siblings: *savoryFoods, title: flourless }

  fat:
    roles:
      - {
          id: creamed,
          label: creaming,
          description: In this recipe it is beaten until soft and light.,
        }
      - {
          id: pastry,
          label: pastry,
          description: In this recipe it stays cold to make the dough flaky.,
        }
      - {
          id: batter,
          label: batters and doughs,
          description: In this recipe it enriches a batter or dough.,
        }
      - {
          id: cooking-fat,
          label: frying and sauces,
          description: In this recipe it is the cooking fat.,
        }
      - {
          id: spread,
          label: spreading,
          description: In this recipe it is spread on or served with the food.,
        }
    cues:
      - {
          role: spread,
          line: 'for spreading, for serving, to serve, to spread',
          unless: { line: plus },
        }
      - {
          role: cooking-fat,
          line: 'for frying, for greasing, for the pan, for cooking, to grease',
          unless: { line: plus },
        }
      - { role: creamed, group: 'frosting, buttercream', unless: { line: melted } }
      - {
          role: batter,
          line: melted,
          recipe: &batterWords 'batter, dough, crust, crumb, baking powder, baking soda, vanilla',
        }
      - role: pastry
        sentence: cut in, rub, rub in, pastry cutter, pastry blender, pea sized, size of pea, coarse crumb, coarse meal, resemble, fingertip, laminate
        siblings: flour
      - role: creamed
        sentence: cream together, cream the, cream butter, creamed, fluffy, beat, paddle, mixer
        siblings: *sweeteners
        unless: { sentence: 'melt, melted' }
      - {
          role: pastry,
          line: 'cold, chilled, frozen',
          siblings: flour,
          recipe: 'dough, crumble, topping, pastry',
        }
      - { role: spread, sentence: 'spread, mash, smear', unless: { sentence: 'melt, melted' } }
      - { role: creamed, line: 'softened, soft, room temperature', siblings: *sweeteners }
      - { role: spread, line: 'softened, soft, room temperature' }
      - {
          role: creamed,
          title: 'caramel, toffee, fudge, butterscotch, brittle, curd, truffle, no bake',
        }
      - { role: cooking-fat, siblings: *savoryFoods }
      - { role: batter, recipe: *batterWords }
      - { role: batter, title: *sweetDishes }
      - { role: cooking-fat, sentence: 'skillet, pan, saucepan, pot, fry, saute, heat, melt' }

  flour:
    roles:
      - {
          id: batter,
          label: cakes and cookies,
          description: In this recipe it gives a batter or soft dough its body.,
        }
      - {
          id: yeast-dough,
          label: bread dough,
          description: In this recipe it makes a stretchy dough.,
        }
      - {
          id: pastry,
          label: pastry,
          description: In this recipe it makes a dough that is rolled out.,
        }
      - {
          id: thickener,
          label: thickening,
          description: In this recipe it thickens a sauce or filling.,
        }
      - {
          id: dusting,
          isAuxiliary: true,
          label: dusting,
          description: In this recipe it keeps things from sticking.,
        }
      - { id: coating, label: coating, description: In this recipe it coats food before cooking. }
    cues:
      - role: dusting
        line: dusting, to dust, for rolling, work surface, for the pan, for sprinkling
        unless: { line: 'plus, more, extra, additional, and' }
      - { role: coating, line: 'dredging, coating, to coat, breading' }
      - { role: thickener, line: 'thicken, thickening' }
      - { role: coating, group: *coatingGroups }
      - { role: thickener, group: 'sauce, gravy, roux, bechamel, soup, stew' }
      - role: yeast-dough
        siblings: yeast, starter, levain, poolish, biga
        unless: { siblings: nutritional yeast }
      - { role: coating, sentence: *dipWords, unless: { recipe: dough } }
      - { role: batter, siblings: *leaveners }
      - { role: pastry, group: 'crust, pastry' }
      - {
          role: pastry,
          recipe: 'rolling pin, roll out, roll the dough, ice water, knead',
          step: 'dough, pastry, crumb, pulse',
        }
      - { role: batter, title: *sweetDishes, unless: { group: filling } }
      - role: thickener
        step: roux, thicken, thickened, gravy, stock, broth, simmer, saucepan, onion, slurry
        unless: { sentence: 'toss, coat the, dust, dough, batter', step: 'dough, batter' }
      - {
          role: coating,
          sentence: 'coat, coated, dust, toss',
          siblings: *savoryFoods,
          unless: { step: 'dough, batter' },
        }
      - { role: batter, recipe: 'batter, dough, bake' }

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
        line: &groundWords ground, mince, minced, hamburger, sausage meat
        title: &shapedWords meatball, meatloaf, meat loaf, burger, hamburger, patty, kofta, kebab, ball, slider, salisbury, rissole
        recipe: form, shape, roll, patty, press
      - { role: shaped, line: *groundWords, recipe: 'meatball, patty, meatloaf, into ball' }
      - { role: ground, line: *groundWords }
      - { role: shredded, line: 'shredded, pulled, rotisserie' }
      - role: pieces
        line: &pieceWords diced, cubed, cube, chunk, strip, bite size, bite sized, sliced, chopped, cut into, stew, stewing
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

  seafood:
    roles:
      - { id: pieces, label: bite-size pieces, description: In this recipe it is cooked in pieces. }
      - {
          id: whole-cut,
          label: fillets,
          description: In this recipe it is cooked in whole portions.,
        }
      - {
          id: flaked,
          label: salads and patties,
          description: In this recipe it is flaked into a mixture.,
        }
      - id: raw
        label: raw dishes
        description: In this recipe it is served raw or cured.
        noSubstituteReason: The guide has no swap for raw or cured seafood. Leave it out or use your own idea.
      - id: whole-fish
        label: whole fish
        description: In this recipe it is cooked whole.
        noSubstituteReason: Nothing cooks like a whole fish, so the method would have to change. Use your own idea or choose another recipe.
    cues:
      - { role: flaked, line: 'can, canned, tin, tinned, flaked, lump, drained' }
      - { role: raw, line: 'sushi grade, sashimi' }
      - {
          role: raw,
          title: 'ceviche, sashimi, poke, tartare, crudo, gravlax, carpaccio',
          unless: { line: cooked, title: tartare sauce },
        }
      - {
          role: whole-fish,
          line: 'whole, gutted, scaled',
          unless: { line: 'fillet, side, shrimp, prawn' },
        }
      - { role: whole-fish, sentence: cavity }
      - { role: flaked, title: 'cake, fishcake, patty, burger, dip, pate, croquette' }
      - { role: pieces, line: *pieceWords }
      - { role: pieces, sentence: 'cube, chunk, bite size, bite sized, strip' }
      - { role: whole-cut, line: 'fillet, filet, steak, portion' }

  cream:
    roles:
      - { id: whipped, label: whipping, description: In this recipe it is whipped. }
      - { id: sweet, label: desserts, description: In this recipe it enriches something sweet. }
      - {
          id: savory,
          label: sauces and soups,
          description: In this recipe it enriches something savory.,
        }
    cues:
      - { role: whipped, line: whipped }
      - { role: whipped, group: 'whipped, chantilly' }
      - {
          role: sweet,
          group: 'sauce, caramel, custard, glaze',
          siblings: *sweeteners,
          unless: { siblings: *savoryFoods },
        }
      - {
          role: whipped,
          sentence: 'peak, stiff, whip, whipped',
          unless: { siblings: *savoryFoods },
        }
      - role: whipped
        line: whipping
        siblings: powdered sugar, icing sugar, confectioners
        unless: { siblings: 'butter, chocolate, cream cheese, egg, flour' }
      - &savoryBySiblings { role: savory, siblings: *savoryFoods }
      - &sweetByTitle { role: sweet, title: *sweetDishes }
      - &sweetBySiblings { role: sweet, siblings: *sweetFoods }
      - &savoryByRecipe { role: savory, recipe: *savoryFoods }
      - &sweetByRecipe { role: sweet, recipe: *sweeteners }
      - { role: savory, recipe: *seasonings }

  alcohol:
    roles:
      - {
          id: savory,
          label: savory dishes,
          description: In this recipe it flavors something savory.,
        }
      - { id: sweet, label: desserts, description: In this recipe it flavors something sweet. }
      - { id: drink, label: drinks, description: In this recipe it is part of a drink. }
    cues:
      - role: drink
        step: shaker, glass, ice cube, over ice, with ice, pitcher, cocktail, mug
        unless: { recipe: 'bake, oven, skillet, garlic' }
      - *savoryBySiblings
      - *sweetByTitle
      - {
          role: drink,
          title: 'cocktail, margarita, martini, sangria, punch, mojito, spritz, mulled, toddy, daiquiri',
        }
      - *sweetBySiblings
      - *savoryByRecipe
      - *sweetByRecipe
