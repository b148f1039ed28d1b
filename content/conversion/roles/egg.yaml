roleSets:
  egg:
    roles:
      - { id: binder, label: baking, description: In this recipe they hold the batter together. }
      - id: savory-binder
        label: patties and fillings
        description: In this recipe they hold a savory mixture together.
      - { id: dough, label: yeast dough, description: In this recipe they enrich a dough. }
      - { id: pasta, label: pasta dough, description: In this recipe they moisten a stiff dough. }
      - { id: crepe, label: crêpes, description: In this recipe they hold a thin batter together. }
      - id: rich-cake
        label: cakes rich in egg
        description: In this recipe they weigh about as much as the flour.
      - id: unleavened-cake
        label: pound cakes
        description: In this recipe they are most of what lifts the cake.
      - { id: whipped, label: whipping, description: In this recipe they are whipped to a foam. }
      - id: meringue
        label: crisp meringue
        description: In this recipe they are whipped, then dried in the oven.
      - id: meringue-topping
        label: meringue topping
        description: In this recipe they are whipped for a soft topping.
      - id: baked-foam
        label: sponges and soufflés
        description: In this recipe their foam holds up the dish as it bakes.
        flag: This recipe is held up by whipped egg, and {replacement} does not set in the oven, so it will sink. A recipe written without eggs will work better.
      - id: separated
        label: separated eggs
        description: In this recipe the yolks are cooked and the whites are whipped.
      - id: separated-chilled
        label: separated eggs in chilled desserts
        description: In this recipe the yolks add richness and the whites are whipped.
      - { id: custard, label: custards, description: In this recipe they set a sweet filling. }
      - id: stirred-custard
        label: stovetop custard and curd
        description: In this recipe they thicken a custard on the stove.
      - id: thin-custard
        label: baked custard
        description: In this recipe they alone set a liquid in the oven.
        flag: Without egg this will not set in the oven. Simmer the {replacement} with the rest of the filling until thick, pour it into the dish or baked crust, and chill it instead.
      - id: enrichment
        label: chilled desserts and drinks
        description: In this recipe they add richness.
      - id: savory-custard
        label: quiche and casseroles
        description: In this recipe they set a savory filling.
      - id: omelet
        label: omelets and frittatas
        description: In this recipe they set in one piece in a pan.
      - id: wash
        isAuxiliary: true
        label: glazing
        description: In this recipe egg is brushed on before baking.
      - id: savory-wash
        isAuxiliary: true
        label: glazing savory pastry
        description: In this recipe egg glazes or seals a savory pastry.
      - id: coating
        label: coating
        description: In this recipe food is dipped in them before cooking.
      - { id: scrambled, label: scrambling, description: In this recipe they are scrambled. }
      - id: emulsion
        label: creamy sauces
        description: In this recipe they make a sauce creamy.
      - id: mayonnaise
        label: mayonnaise
        description: In this recipe oil is whisked into them until thick.
      - id: strands
        label: egg drop soup
        description: In this recipe they set in strands in a hot liquid.
        flag: '{replacement} will not set in strands as egg does. Just warm it through, or leave it out.'
      - id: base
        label: dishes that are mostly egg
        description: In this recipe they are most of the dish.
      - id: cooked-whole
        label: whole eggs
        description: In this recipe they are cooked whole.
        noSubstituteReason: Nothing stands in for a boiled, poached or fried egg. Leave it out or use your own idea.
    unknownRoleFlag: It is not clear what the eggs do here. Check that {replacement} suits this dish, or choose another option.
    cues:
      # What the line or its heading says.
      - role: cooked-whole
        line: boiled, hardboiled, hard cooked, soft cooked, poached, fried, jammy, sunny side, peeled, chopped, sliced, quartered, dyed, in shell
      - role: savory-wash
        line: $washWords
        recipe: $savoryFoods
        unless: { line: 'plus, divided, reserve, save' }
      - role: wash
        line: $washWords
        unless: { line: 'plus, divided, reserve, save' }
      - { role: savory-wash, line: [glaze, beaten], recipe: $savoryFoods }
      - { role: wash, line: [glaze, beaten] }
      - { role: savory-wash, group: $washWords, recipe: $savoryFoods }
      - { role: wash, group: $washWords }
      - { role: coating, group: $coatingGroups }
      - { role: scrambled, title: 'scramble, scrambled', unless: { group: $doughGroups } }
      - role: omelet
        title: 'omelet, omelette, frittata'
        line: white
        unless: { line: yolk, step: 'peak, stiff' }

      # Foams that must set in the oven.
      - role: baked-foam
        title: $foamCakes
        later: [$ovenWords, 'peak, stiff, fold, folding']
        unless: { line: yolk, group: $icingGroups, title: 'pie, frozen, meringue' }
      # A cake with whipped whites and no leavener.
      - role: baked-foam
        title: $cakeTitles
        sentence: peak, stiff, white, fold
        later: ['peak, stiff', 'fold, folding', bake]
        unless:
          { line: yolk, group: $icingGroups, siblings: $leaveners, title: 'meringue, pavlova' }
      # A sponge with far more egg than flour, such as tres leches.
      - role: baked-foam
        title: $cakeTitles, roll, pudding
        later: ['peak, stiff, $volumeWords', 'fold, folding', bake]
        siblings: flour
        weightRatio: { to: $batterFlours, min: 1.35 }
        unless: { group: $icingGroups }
      # Six or more whites folded into a batter.
      - role: baked-foam
        line: white
        later: ['fold, folding', batter]
        siblings: flour
        grams: { min: 190 }
        unless: { group: $icingGroups, line: yolk }
      - role: baked-foam
        title: cheesecake, cheese cake, custard
        later: ['peak, stiff', 'fold, folding', bake]
        sentence: [yolk, white]
        unless: { line: 'egg yolk, egg white' }
      # A soufflé under another name.
      - role: baked-foam
        line: white, separated
        later: ['peak, stiff', 'fold, folding', bake, 'puff, puffed, puffy, risen']
        grams: { min: 95 }
        unless:
          {
            line: egg yolk,
            siblings: $leaveners,
            title: '$denseBakes, macaroon, macaron, meringue, pavlova',
          }
      # "Beat the eggs and sugar until tripled in volume."
      - role: baked-foam
        step: $volumeWords, thick and pale, pale and thick, very thick
        later: ['fold, folding', bake]
        unless:
          line: 'yolk, white'
          siblings: $leaveners
          title: '$denseBakes, pie, tart'
          recipe: cookie

      # Whole eggs whose yolks and whites go their own ways.
      - role: separated-chilled
        title: $chilledDesserts
        sentence: [yolk, white]
        unless: { line: 'egg yolk, egg white', later: 'bake, custard, fry' }
      - role: separated-chilled
        line: separated
        later: chill, refrigerate, fridge, freeze
        unless: { later: '$heatWords, $stoveWords' }
      - { role: separated, line: 'separated, separate', unless: { line: 'egg yolk, egg white' } }
      - role: separated
        sentence: [yolk, 'egg white, the white, beat white']
        unless:
          line: 'yolk, white'
          siblings: 'yolk, egg white'
          sentence: 'set, runny, poach, fry, peel, mash, opaque'
        step: beat, whisk, whip

      # Whipped whites.
      - role: meringue-topping
        line: white
        title: pie, tart, tartlet, pudding, alaska, dessert, bar, square
        step: $foamWords
        later: ['meringue, spread', 'brown, browned, golden, $ovenWords, torch, broil, grill']
        unless: { line: yolk }
      - role: meringue
        line: white
        title: meringue, pavlova, macaron, french macaroon, dacquoise, vacherin, kiss, eton mess
        later: $ovenWords
        unless:
          line: yolk
          title: 'buttercream, frosting, icing, cupcake, pie, tart, bar, coconut macaron'
          siblings: $leaveners
      - { role: whipped, group: meringue, unless: { line: yolk } }
      - role: whipped
        line: white
        verb: whip, whisk, beat
        later: fold
        unless: { line: yolk, title: 'frittata, omelet, omelette' }
      - { role: whipped, line: white, step: $foamWords, unless: { line: yolk } }
      - role: whipped
        isExplicit: true
        sentence: peak, until stiff, stiffly
        unless: { line: yolk }
      - {
          role: whipped,
          sentence: meringue,
          unless: { line: yolk, sentence: 'save, reserve, keep' },
        }
      - { role: whipped, line: white, title: $foamDishes, unless: { line: yolk } }
      - role: whipped
        title: meringue, pavlova, macaron, royal icing
        unless: { line: yolk, siblings: egg white, title: 'pie, tart, tartlet, cake, cupcake' }
      - role: whipped
        sentence: tripled, triple in volume, doubled in volume, ribbon stage
        unless: { line: yolk, siblings: $leaveners }

      # Eggs cooked whole.
      - role: cooked-whole
        title: >-
          deviled egg, devilled egg, egg salad, scotch egg, benedict, shakshuka, poached egg, fried
          egg, boiled egg, baked egg, pickled egg, huevos, egg curry, ramen egg, sunny side, stuffed
          egg, coddled, shirred, en cocotte, egg in a, eggs florentine
        unless: { line: 'yolk, white, beaten' }
      - role: cooked-whole
        isExplicit: true
        sentence: >-
          poach, poached, hard boil, soft boil, hard boiled, soft boiled, hard cook, boil the egg, boil
          egg, boiled egg, peel the egg, peel egg, fried egg, fry the egg, fry an egg, fry egg, sunny
          side, over easy, runny, white are set, white is set, white are just set, white have set,
          white are cooked, ice bath, lower the egg, lower egg, halve the egg, slice the egg, chop the
          egg, egg half, stand in hot water, white are completely set, white are firm,
          to your desired doneness, to desired doneness, do not crack, in their shell, in the shell, water to cover
        unless:
          line: 'yolk, white, beaten'
          sentence: 'whisk, beat, beaten, flour, sugar, no longer runny'
      - role: cooked-whole
        verb: boil, hard boil, soft boil, poach, peel, halve, quarter, slice, chop, dice, grate, fry
        unless: { line: 'yolk, white, beaten', verb: 'whisk, beat, scramble' }
      - role: cooked-whole
        sentence: crack, break
        step: onto, into each, in each, each well, the well, hollow, hole, indentation, on top, muffin, spacing, apart, egg over, into broth
        unless: { step: 'whisk, beat, mix, blend, flour, scramble' }
      - role: cooked-whole
        sentence: cold water, boiling water, simmering water, peel, peeled
        step: boil, boiling, simmer, peel, peeled
        unless: { line: 'yolk, white, beaten', step: 'whisk, beat, flour, sugar, dough' }
      - role: cooked-whole
        step: yolk is set, yolk are set, yolk is just set, yolk are just set, yolk is still, yolk are still, break the yolk, yolk intact, runny yolk
        unless: { line: 'yolk, white, beaten, separated', step: 'whisk, beat, scramble, separate' }

      # Egg on the outside of the food.
      - { role: custard, title: 'french toast, pain perdu, eggy bread' }
      - role: coating
        isExplicit: true
        sentence: $dipWords
        recipe: $crumbFoods
      - role: omelet
        sentence: $dipWords
        siblings: $savoryFoods
        unless: { sentence: '$brushWords, seal' }
      # "Coat the chops in the egg, then in the crumbs."
      - role: coating
        sentence: coat, coated, coating, excess, soak
        siblings: [$crumbFoods, '$savoryFoods, oil']
        unless:
          sentence: 'spoon, spaghetti, rice, skillet, wok, pan, spray'
          siblings: $leaveners
          title: 'carbonara, strata, stuffing, pudding'
      - role: savory-wash
        sentence: $brushWords, seal, moisten the edge, moisten edge
        recipe: $savoryFoods
        unless: &mixedIntoDough
          line: divided
          sentence: flour, yeast, vanilla, mixer, add the egg, add egg, mix in, stir in, beat in
          grams: { min: 140 }
      - { role: wash, isExplicit: true, sentence: $brushWords, unless: *mixedIntoDough }
      # "Beat the last egg with water. Brush it over the loaf."
      - role: wash
        sentence: water
        step: $brushWords
        grams: { max: 60 }
        unless: { sentence: 'flour, yeast, add, butter, oil' }

      # The pastry of a pie, whatever its filling.
      - role: dough
        siblings: yeast
        step: 'yeast, flour, dough'
        unless: { siblings: nutritional yeast, step: 'custard, filling, cream cheese' }
      - role: binder
        group: $crustGroups
        unless: { group: 'pasta, filling, ice cream, custard' }
        siblings: '$batterFlours, crumb'
      - role: binder
        title: $pastryDishes
        step: [flour, 'dough, knead, ice water, coarse meal, clump, disk, disc, resemble']
        grams: { max: 60 }
        unless: { step: 'saucepan, custard' }
      - role: binder
        title: $pastryDishes
        step: [flour, 'butter, lard, shortening', 'bind, breadcrumb, rub, pulse']
        sentence: water
        grams: { max: 60 }

      # Savory dishes that egg sets.
      - role: omelet
        title: omelet, omelette, spanish tortilla, tortilla espanola, foo young, foo yung, tamagoyaki, matzo brei
        unless: { title: 'baked, oven, casserole, muffin' }
      - role: omelet
        title: frittata, fritatta
        later: $fryingPans, broil, broiler, grill, flip, invert
      - role: savory-custard
        title: quiche, frittata, fritatta, strata, omelet, omelette, egg bite, egg muffin, egg cup, egg bake, breakfast casserole, egg casserole, breakfast bake
        unless: { group: $doughGroups }

      # Sauces and soups.
      - role: mayonnaise
        step:
          [
            oil,
            'drop by drop, few drop, thin stream, steady stream, slow stream, emulsion, emulsified, emulsify',
            'mustard, lemon juice, vinegar, garlic',
          ]
        unless: { step: 'butter, flour, blender, processor, vanilla, pasta, skillet' }
      - role: savory-binder
        sentence: $boundFoods
        siblings: $savoryFoods
        later: shape, patty, ball, meatball, loaf
        unless: { sentence: coat }
      - { role: savory-binder, group: 'meatball, patty, burger, meatloaf' }
      - role: emulsion
        title: mayonnaise, mayo, aioli, hollandaise, bearnaise, carbonara, caesar, avgolemono, alfredo
        unless: { sentence: 'flour, breadcrumb, panko, dip', title: 'burger, meatball, cake' }
      - role: emulsion
        group: 'mayonnaise, mayo, aioli, hollandaise, bearnaise, dressing'
        unless: { later: bake }
      - role: emulsion
        line: yolk
        siblings: $savoryFoods
        sentence: temper, tempered, ladle, soup, sauce, lemon juice, mustard, vinegar
        unless: { sentence: 'flour, ricotta, vanilla' }
      - role: strands
        step: strand, ribbon, wisp, thread, egg drop, drizzle, drizzling, thin stream
        later: broth, stock, soup, stew, simmer
        siblings: $savoryFoods
        unless: { step: 'flour, dough, lemon juice, omelet, $fryingPans', later: bake, line: yolk }
      - role: strands
        sentence: 'strand, wisp, drizzle, drizzling'
        siblings: $savoryFoods
        unless: { sentence: 'oil, pasta, spaghetti, squash, milk', later: bake }
      - { role: strands, title: 'egg drop, egg flower, stracciatella soup, hot and sour' }

      # Eggs cooked in a frying pan.
      - role: omelet
        step: ['$fryingPans, pan', 'omelet, omelette, egg pancake, thin layer, flip']
        sentence: $fryingPans, pan, omelet, omelette
        unless: { step: 'scramble, scrambled, batter', siblings: $batterFlours }
      # "Cut the egg into strips."
      - role: omelet
        sentence: into strip, into thin strip, egg strip, into ribbon
        recipe: $fryingPans
        unless: { siblings: $batterFlours }
      - role: scrambled
        isExplicit: true
        sentence: scramble, scrambled, scrambling, curd form
        unless:
          line: yolk
          sentence: "sugar, temper, prevent, avoid, not scramble, don't scramble, doesn't scramble, will scramble, without scrambling, end up, don't want, not want, from scrambling, or you"
      - role: scrambled
        title: fried rice, pad thai, breakfast burrito, breakfast taco, migas, nasi goreng, mee goreng, pad see ew, moo shu, mu shu

      # Dishes that only egg sets or puffs.
      - role: base
        title: flan, creme caramel, chocoflan
        unless: { group: $doughGroups, step: '$leaveners, batter' }
      - role: base
        title: choux, eclair, profiterole, cream puff, gougere, popover, yorkshire pudding, dutch baby, toad in the hole, cloud bread, chaffle, german pancake, oven pancake, puffed pancake
        unless: { line: yolk, sentence: 'cornstarch, cornflour' }
      # Yorkshire puddings beside a roast, and other batters that steam puffs up.
      - role: base
        step: [flour, milk]
        later: [$ovenWords, batter, 'puff, puffed, puffy, risen, yorkshire, popover']
        weightRatio: { to: flour, min: 0.6 }
        unless: { siblings: $leaveners, line: 'yolk, white', title: 'clafoutis, clafouti' }
      # Choux pastry under another name.
      - role: base
        siblings: [flour, 'butter, margarine, shortening']
        recipe:
          [
            'boil, boiling',
            'all at once, form a ball, leave the side, pull away, away from the side, come away',
          ]
        sentence: at a time, one by one, gradually
        unless: { siblings: $leaveners, line: yolk }
      - role: base
        recipe: sabayon, zabaglione, zabaione
        line: yolk
      - role: base
        title: flourless, fondant
        later: bake
        grams: { min: 140 }
        unless: { title: 'cookie, muffin, icing', siblings: [flour, $leaveners] }
      - role: base
        title: 'lava, molten, chocolate fondant, liquid center'
        unless: { siblings: $leaveners }

      # Sweet custards.
      - role: thin-custard
        title: creme brulee, pot de creme, custard, pastel de nata, pasteis de nata, egg tart
        later: bake
        siblings: $custardLiquids
        unless:
          group: $doughGroups
          siblings: '$leaveners, $savoryFoods, bread, pumpkin, cornstarch, cornflour'
      - role: thin-custard
        siblings: [condensed milk, 'lime juice, lemon juice, lime']
        later: bake
        unless: { siblings: '$leaveners, cream cheese', line: white }
      # Yolks cooked with milk or juice, as for a cream pie or a curd.
      - role: stirred-custard
        step: [$stoveWords, $thickeningWords]
        siblings:
          [
            '$sweeteners, condensed milk, agave',
            '$custardLiquids, juice, lemon, lime, cornstarch, cornflour',
          ]
        unless:
          line: white
          step: 'batter, dough, dry ingredients, $leaveners, $volumeWords'
          sentence: 'cream cheese, sour cream'
          siblings: $savoryFoods
          title: 'brownie, souffle'
      # "Whisk the hot milk into the yolks."
      - role: stirred-custard
        sentence: hot milk, hot cream, warm milk, warm cream, hot mixture, hot filling
        step: [saucepan, $sweeteners]
        later: $thickeningWords, boil, simmer
        unless: { line: white, siblings: $savoryFoods, later: $waterBathWords, step: batter }
      - role: stirred-custard
        title: pie, tart, tartlet, pudding
        line: yolk
        later: [$stoveWords, $thickeningWords]
        siblings: $sweeteners
        unless: { siblings: '$savoryFoods, cream cheese, ricotta' }
      - role: stirred-custard
        title: custard, curd, pastry cream, creme patissiere, anglaise, ice cream, gelato, cream pie, pudding, trifle, eggnog, filling
        later: [$stoveWords]
        unless: { line: white, later: 'bake, steam, batter', siblings: $leaveners }
      - role: stirred-custard
        group: custard, curd, pastry cream, creme patissiere, creme anglaise, ice cream
        later: $stoveWords
        unless: { later: $waterBathWords }
      - role: custard
        group: 'custard, curd, pastry cream, creme patissiere, creme anglaise, cheesecake'
      - role: enrichment
        title: $chilledDesserts, pot de creme
        later: chill, refrigerate, fridge, freeze, freezer, refrigerator, serve, spread, beat, blend
        unless: { later: bake }
      - { role: enrichment, group: $chilledDesserts, unless: { later: bake } }
      - role: savory-custard
        title: custard, cheesecake, pudding, clafoutis, clafouti
        siblings: garlic, onion, leek, shallot, scallion, chive, cheddar, gruyere, parmesan, broccoli
        unless: { group: $doughGroups }
      # The cake layer under a cheesecake.
      - role: binder
        title: brownie, blondie, cookie, cupcake, muffin
        recipe: cream cheese
        step: [flour, 'chocolate, cocoa, $leaveners']
        unless: { step: cream cheese }
      - role: custard
        title: >-
          custard, creme brulee, curd, ice cream, gelato, cheesecake, cheese cake, pumpkin pie, sweet
          potato pie, pecan pie, lime pie, cream pie, chess pie, meringue pie, lemon bar, lemon square,
          lemon tart, butter tart, bread pudding, butter pudding, rice pudding, banana pudding, potato
          pudding, corn pudding, noodle kugel, sweet potato casserole, eggnog, tiramisu, clafoutis,
          clafouti, flognarde
        unless: { group: $doughGroups, siblings: $leaveners, recipe: garlic }
      # A pie that is only chilled.
      - role: enrichment
        title: pie, dessert
        later: chill, refrigerate
        siblings: $sweeteners
        unless: { later: '$ovenWords, cook, dough' }
      # A cheesecake layer in any bake.
      - role: custard
        siblings: ['cream cheese, ricotta, cottage cheese, mascarpone', $sweeteners]
        step: cream cheese, ricotta, cottage cheese, mascarpone
        unless:
          step: '$batterFlours, dry ingredients, dough, butter'
          siblings: $savoryFoods
          title: 'bread, loaf, pancake, waffle'
      # A filling that is poured over a crust.
      - role: custard
        title: pie, tart, tartlet
        siblings: $sweeteners, condensed milk, corn syrup, golden syrup
        later: [$pieShells, 'pour, fill, filling, spoon', $ovenWords]
        unless:
          step: '$leaveners, ground almond, almond flour, frangipane, dough'
          siblings: $savoryFoods
          group: $doughGroups
      - role: custard
        step: ['lemon juice, lime juice, corn syrup', $pieShells, pour]
        siblings: $sweeteners
        unless: { siblings: $savoryFoods }
      - role: custard
        title: pie
        siblings:
          ['pie crust, piecrust, pie shell, pastry shell, pie dough, pate brisee', $sweeteners]
        grams: { min: 90 }
        unless: { siblings: '$savoryFoods, $leaveners' }
      # The topping of citrus bars.
      - role: custard
        title: bar, square, slice
        siblings: ['lemon, lime, orange', $sweeteners]
        grams: { min: 140 }
        unless: { siblings: $leaveners }
      # A sweet bake that is mostly milk or soft cheese.
      - role: custard
        siblings: ['milk, half and half, ricotta, cream cheese', $sweeteners]
        recipe: bake
        weightRatio: { to: $batterFlours, min: 1.5 }
        unless:
          {
            siblings: '$savoryFoods, $leaveners, chocolate, cocoa',
            title: '$cakeTitles, crepe, pancake, blintz',
            line: white,
          }
      # Bread soaked in sweet milk.
      - role: custard
        siblings: ['bread, brioche, challah, croissant, panettone', $custardLiquids, $sweeteners]
        step: $custardLiquids
        unless: { siblings: 'flour, $savoryFoods, $leaveners' }

      # Batters and doughs.
      - role: base
        title: pancake
        grams: { min: 90 }
        weightRatio: { to: '$batterFlours, potato', min: 3 }
        unless: { siblings: $savoryFoods }
      - role: crepe
        title: crepe, blintz, pancake
        siblings: flour
        unless:
          siblings: $leaveners
          title: 'potato, baked, german, almond flour'
          sentence: 'cheese, ricotta, banana, carrot, zucchini'
          line: 'yolk, white'
      # A cake with twice as much egg as flour.
      - role: base
        title: $cakeTitles, decadence, pancake
        siblings: $sweeteners, chocolate
        later: bake
        grams: { min: 140 }
        weightRatio: { to: $batterFlours, min: 2 }
        unless: { siblings: $savoryFoods }
      - role: base
        title: $cakeTitles, swiss roll, jelly roll, cake roll
        later: bake
        grams: { min: 140 }
        weightRatio: { to: '$batterFlours, ground almond, cocoa', min: 1.45 }
        unless: { siblings: $savoryFoods, line: 'yolk, white' }
      - role: coating
        title: fried, schnitzel, katsu, breaded, crusted, crumbed, nugget, cutlet, milanese, parmigiana, tempura
        siblings: [$crumbFoods, $savoryFoods]
        unless:
          step: 'dough, $leaveners, patty, shape, form'
          title: 'cake, fritter, ball, dumpling, stir fried'
      # Yolks whose whites are whipped, so that the directions do not call both "aquafaba".
      - { role: separated, line: yolk, siblings: egg white, recipe: 'peak, stiff' }
      - role: unleavened-cake
        title: pound cake
        siblings: [flour, $sweeteners]
        unless: { line: yolk, siblings: 'self raising, self rising, cake mix' }
      - role: rich-cake
        title: $cakeTitles, traybake
        siblings: $leaveners
        grams: { min: 140 }
        weightRatio: { to: $batterFlours, min: 0.8 }
        unless: { line: 'yolk, white' }
      - { role: binder, siblings: $leaveners }
      - role: unleavened-cake
        title: $cakeTitles
        siblings: [flour, $sweeteners]
        later: bake
        unless: { line: yolk, siblings: $savoryFoods, step: dough }
      - role: pasta
        recipe: pasta, noodle, ravioli, tortellini, tagliatelle, fettuccine, pappardelle, pierogi
        step: ['flour, semolina', 'dough, knead, well in the center, well in the centre']
        unless: { sentence: 'ricotta, potato, parmesan, cheese, filling' }

      # Savory mixtures.
      - role: savory-binder
        title: meatball, meatloaf, meat loaf, ham loaf, nut loaf, nut roast, burger, patty, fritter, crab cake, fish cake, fishcake, latke, lasagna, lasagne, kofta, stuffing, stuffed, salisbury, dumpling, wonton, pot sticker, gnocchi
      - role: savory-custard
        title: tart, tartlet, pie, gratin
        siblings: [$savoryFoods, $custardLiquids]
        step: $custardLiquids
        unless: { step: 'dough, mash, mashed, muffin mix, cornbread mix', sentence: $boundFoods }
      - role: savory-custard
        siblings: $savoryFoods
        sentence: $custardLiquids
        recipe: $ovenWords, slow cooker
        unless: { siblings: '$boundFoods, ricotta, flour' }
      # Eggs poured over a casserole, or beaten into its white sauce.
      - role: savory-custard
        siblings: $savoryFoods
        step: ['pour, sauce, bechamel', $custardLiquids]
        later: bake
        unless: { step: 'dough, batter', sentence: $boundFoods }
      - role: scrambled
        sentence: $fryingPans, pan, stir fry
        step: set, stir, stirring, cooked, push
        unless: { recipe: 'bake, batter, dough, patty' }
      # "Add the eggs and stir until firm."
      - role: scrambled
        recipe: $fryingPans, stir fry
        step: ['stir, stirring', 'cook, cooked, set, firm']
        siblings: $savoryFoods
        unless:
          recipe: '$ovenWords, batter, dough, patty, broth, soup'
          line: 'yolk, white'
          step: 'simmer, flour, $boundFoods'
      - role: savory-custard
        siblings: $savoryFoods
        recipe: $ovenWords, microwave
        unless: { recipe: $structureFoods }
      # Four or more eggs in a bake with little flour.
      - role: savory-custard
        siblings: $savoryFoods, bacon, cheese
        later: bake
        grams: { min: 190 }
        weightRatio: { to: $batterFlours, min: 3 }
      # The marinade that velvets meat for a stir-fry.
      - role: coating
        line: white
        sentence: 'cornstarch, cornflour, starch'
        siblings: $savoryFoods
      - role: savory-binder
        siblings: $savoryFoods
        recipe: bake, oven, fry, fryer, grill, griddle, dough, batter, filling, patty, ball, shape, form, pancake
        unless:
          sentence: 'into the pot, to the pot, soup, wok, noodle, simmer, skillet'
          title: stir fry
      - {
          role: savory-binder,
          siblings: [$savoryFoods, $boundFoods],
          unless: { sentence: 'soup, wok, noodle, simmer, skillet' },
        }
      # Egg stirred into hot pasta or a cream sauce.
      - role: emulsion
        siblings: $savoryFoods
        sentence: $custardLiquids, parmesan, pecorino, temper
        unless: { later: '$ovenWords, set, firm, fry' }

      # Sweet mixtures with no other evidence.
      - role: stirred-custard
        step: temper, custard, thicken, thickened, back of a spoon
        siblings: $custardLiquids, lemon juice
        unless: { step: 'batter, dough', later: bake }
      - role: custard
        sentence: sugar, vanilla
        step: milk, half and half, heavy cream, double cream, single cream, whipping cream, sour cream, custard
        unless:
          step: flour, batter, dough, butter, dry ingredients
          recipe: cake mix, brownie mix, pancake mix, oat
      - { role: base, recipe: $heatWords, unless: { recipe: $structureFoods } }
      - role: binder
        recipe: $batterFlours, dough, cookie, ground almond, almond paste, sweet potato, breadcrumb, bread crumb
        unless: { siblings: $savoryFoods }
