phraseLists:
  structureFoods: >-
    flour, meal, cornmeal, masa, semolina, oat, oatmeal, bran, crumb, breadcrumb, panko, cracker,
    bread, cake mix, brownie mix, baking mix, muffin mix, cookie mix, pancake mix, bisquick, dough,
    starch, cornstarch, potato, rice, quinoa, bean, lentil, chickpea, ground beef, ground turkey,
    ground chicken, ground pork, ground lamb, mince, minced meat, patty, ricotta, almond, peanut
    butter, tahini, coconut, cocoa, chocolate
  doughGroups: crust, pastry, dough, base, cake, sponge, batter
  washWords: wash, eggwash, brushing, to brush, glazing, to glaze, sealing, to seal
  foamWords: peak, stiff, meringue, foamy, glossy, dry shake, shaker
  foamDishes: >-
    meringue, pavlova, macaron, angel food, chiffon, genoise, souffle, mousse, royal icing
  heatWords: bake, oven, fry, skillet, griddle, frying pan, pan, microwave

roleSets:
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
        line: $washWords
        unless: { line: 'plus, divided, reserve, save' }
      - { role: wash, group: $washWords }
      - { role: coating, group: $coatingGroups }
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
        step: $foamWords
      - {
          role: whipped,
          isExplicit: true,
          sentence: 'peak, stiff, meringue',
          unless: { line: yolk },
        }
      - role: whipped
        line: white
        title: $foamDishes
      - { role: whipped, title: $foamDishes, unless: { line: yolk, siblings: egg white } }
      - role: whipped
        sentence: tripled, triple in volume, doubled in volume, ribbon stage
        unless: { line: yolk, siblings: $leaveners }
      - role: whipped
        verb: beat, whisk, whip
        sentence: 4 minutes, 5 minutes, 6 minutes, 7 minutes, 8 minutes, 10 minutes, thick and pale, pale and thick
        recipe: fold
        unless: { line: yolk, siblings: $leaveners, sentence: 'butter, cream cheese, milk' }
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
        unless: { group: $doughGroups }
      - role: emulsion
        title: mayonnaise, mayo, aioli, hollandaise, bearnaise, carbonara, caesar, avgolemono
        unless: { sentence: 'flour, breadcrumb, panko, dip' }
      - { role: emulsion, group: 'mayonnaise, mayo, aioli, hollandaise, bearnaise, dressing' }
      - {
          role: emulsion,
          line: yolk,
          siblings: $savoryFoods,
          sentence: 'temper, tempered, ladle, soup, sauce',
        }
      - {
          role: base,
          sentence: 'strand, ribbon, wisp, egg drop',
          recipe: 'broth, stock, soup, stew, boil',
          siblings: $savoryFoods,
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
        sentence: $dipWords
        recipe: flour, crumb, breadcrumb, panko, starch, cornstarch, meal, cornmeal, cracker, cornflake, coconut, parmesan
      - { role: savory-custard, sentence: $dipWords, siblings: $savoryFoods }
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
          unless: { group: $doughGroups, siblings: $leaveners },
        }
      - { role: custard, group: 'custard, curd, pastry cream, creme patissiere, creme anglaise' }
      - role: custard
        title: >-
          custard, creme brulee, curd, ice cream, gelato, cheesecake, pumpkin
          pie, sweet potato pie, pecan pie, lime pie, cream pie, chess pie, meringue pie, lemon bar,
          lemon tart, bread pudding, butter pudding, rice pudding, banana pudding, eggnog, tiramisu, clafoutis
        unless: { group: $doughGroups, siblings: $leaveners, recipe: garlic }
      - role: custard
        sentence: saucepan, double boiler, bain marie, temper, tempering
        step: sugar
        unless: { step: 'batter, dough, flour, chocolate' }
      - role: base
        title: choux, eclair, profiterole, cream puff, gougere, popover, yorkshire pudding, dutch baby, toad in the hole, cloud bread, chaffle
        unless: { line: yolk }
      - { role: binder, siblings: $leaveners }
      - role: savory-binder
        title: meatball, meatloaf, meat loaf, burger, patty, fritter, crab cake, fish cake, fishcake, latke, lasagna, lasagne, kofta, stuffing, stuffed
      - role: savory-custard
        siblings: $savoryFoods
        sentence: milk, cream, half and half
        recipe: bake, oven
        unless: { siblings: 'breadcrumb, bread crumb, panko, ground beef, mince, ricotta, flour' }
      - role: scrambled
        sentence: skillet, wok, frying pan, pan
        step: set, stir, stirring, cooked, push
        unless: { recipe: 'bake, batter, dough, patty' }
      - role: savory-custard
        siblings: $savoryFoods
        recipe: $heatWords
        unless:
          recipe: $structureFoods
      - role: savory-binder
        siblings: $savoryFoods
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
      - { role: base, recipe: $heatWords, unless: { recipe: $structureFoods } }
      - role: binder
        recipe: >-
          flour, meal, cornmeal, semolina, oat, oatmeal, bran, dough, cookie, cake mix, brownie mix,
          baking mix, muffin mix, pancake mix, bisquick
        unless: { siblings: $savoryFoods, title: flourless }
