roleSets:
  egg:
    cues:
      # Savory dishes that egg sets.
      - role: omelet
        title: omelet, omelette, spanish tortilla, tortilla espanola, foo young, foo yung, tamagoyaki, matzo brei
        unless: { title: 'baked, oven, casserole, muffin' }
      - role: omelet
        title: frittata, fritatta
        later: $fryingPans, broil, broiler, grill, flip, invert
      - role: thin-savory-custard
        title: quiche
        weightRatio: &muchDairy { to: $pouringDairy, max: 0.5 }
        unless:
          &thickenedFillings {
            line: 'yolk, white',
            group: $doughGroups,
            siblings: 'baking mix, bisquick, bread',
          }
      - role: thin-savory-custard
        title: tart, tartlet, flan
        siblings: $savoryFoods
        step: $custardLiquids
        weightRatio: *muchDairy
        unless: *thickenedFillings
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
        unless: { sentence: 'flour, ricotta, vanilla', title: 'cake, patty, burger, croquette' }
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
      # "Lift the edge so that the rest runs underneath."
      - role: omelet
        step: run underneath, flow underneath, thin even layer, thin sheet, egg sheet, flip egg, flip the egg
        recipe: $fryingPans
        unless: { siblings: $batterFlours, recipe: 'batter, dough' }
      # "Tilt the wok so that the egg spreads."
      - role: omelet
        sentence: $omeletMethods
        step: $fryingPans, pan
        recipe: beat, beaten, whisk, scramble, scrambled
        unless:
          { line: yolk, siblings: $batterFlours, recipe: 'batter, dough, bake, custard, vanilla' }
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
      - role: scrambled
        title: egg
        step: beat, whisk
        later: $fryingPans, microwave
        unless: { recipe: '$ovenWords, $batterFlours, $sweeteners, broth, stock, wrapper' }
