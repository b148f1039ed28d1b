- id: applesauce
  name: Applesauce
  emoji: 🍎
  foods: [applesauce]
  basis: 1 cup
  options:
    - id: applesauce-mashed-banana
      name: Mashed banana
      components: [1 cup mashed banana]
      prep: [Mash ripe bananas until smooth.]
      tradeoffs: Sweeter and denser, with a banana flavor.
      limits: For baking only.
    - id: applesauce-pumpkin-puree
      name: Pumpkin purée
      components: [1 cup pumpkin purée]
      prep: [Loosen it with a spoonful of water if it is stiff.]
      tradeoffs: Just as moist, but less sweet.
      limits: Turns pale cakes orange.
    - id: applesauce-plain-yogurt
      name: Plain yogurt
      components: [1 cup plain yogurt]
      prep: [Stir it smooth.]
      tradeoffs: A tender, tangier crumb.
      limits: For baking only, and it adds no sweetness.
      rewrite: yogurt

- id: banana
  name: Mashed banana
  emoji: 🍌
  foods: [banana]
  basis: 1 cup
  options:
    - id: banana-applesauce
      name: Applesauce
      components: [1 cup applesauce]
      prep: [Drain it in a sieve for 10 minutes if it is runny.]
      tradeoffs: Just as moist, but less sweet and a little more crumbly.
      limits: For batters. It cannot replace sliced or frozen banana.
    - id: banana-sweet-potato-puree
      name: Sweet potato purée
      components: [1 cup sweet potato purée]
      prep: ['Bake or steam until soft, then mash smooth.']
      tradeoffs: Dense and gently sweet, with an orange color.
      limits: For batters, which may need a little more sugar.

- id: pumpkin-puree
  name: Pumpkin purée
  emoji: 🎃
  foods: [pumpkin purée]
  basis: 1 cup
  options:
    - id: pumpkin-puree-butternut-squash-puree
      name: Butternut squash purée
      components: [1 cup butternut squash purée]
      prep: ['Roast until soft, then blend smooth.', Drain it in a sieve if it is watery.]
      tradeoffs: Almost the same, and slightly sweeter.
      limits: Boiled squash is too wet for pie.
      rewrite: squash purée
    - id: pumpkin-puree-sweet-potato-puree
      name: Sweet potato purée
      components: [1 cup sweet potato purée]
      prep: ['Bake until soft, then mash with a splash of water.']
      tradeoffs: Sweeter and denser.
      limits: Can make a savory dish too sweet.

- id: apples
  name: Apples
  emoji: 🍏
  foods: [apple]
  basis: 1
  verbSets: [grating, shredding]
  options:
    - id: apples-firm-pears
      name: Firm pears
      components: [1 pear]
      prep: ['Choose slightly underripe fruit, and add a squeeze of lemon.']
      tradeoffs: Sweeter, softer and juicier.
      limits: Ripe pears collapse in a pie.
      rewrite: pears

- id: asian-pear
  name: Asian pear
  emoji: 🍐
  foods: [asian pear]
  basis: 1
  verbSets: [grating, shredding]
  options:
    - id: asian-pear-bosc-pear
      name: Bosc pear
      components: [1 Bosc pear]
      prep: ['Grate a ripe one for marinades, or slice a firm one for salads.']
      tradeoffs: Just as sweet, but less crisp.
      limits: Browns faster once cut.
      rewrite: pear
    - id: asian-pear-fuji-apple
      name: Fuji apple
      components: [1 Fuji apple]
      prep: ['Peel it, then grate or slice.']
      tradeoffs: Crisp and a little more tart.
      limits: Does less to tenderize meat.
      rewrite: apple

- id: peaches
  name: Peaches
  emoji: 🍑
  foods: [peach]
  basis: 1 lb
  verbSets: [searing]
  options:
    - id: peaches-nectarines
      name: Nectarines
      components: [1 lb nectarines]
      prep: [Pit and slice them. They need no peeling.]
      tradeoffs: Nearly the same, and a little firmer.
      limits: Underripe ones stay hard in a quick bake.
    - id: peaches-plums
      name: Plums
      components: [1 lb plums]
      prep: ['Pit and slice them, leaving the skin on.']
      tradeoffs: More tart, with red juices.
      limits: May need extra sugar.

- id: blueberries
  name: Blueberries
  emoji: 🫐
  foods: [blueberry]
  basis: 1 cup
  options:
    - id: blueberries-blackberries
      name: Blackberries
      components: [1 cup blackberries]
      prep: [Halve any large ones.]
      tradeoffs: More tart, with noticeable seeds.
      limits: They bleed more into a batter.
    - id: blueberries-raspberries
      name: Raspberries
      components: [1 cup raspberries]
      prep: ['Fold them in gently, frozen if you can.']
      tradeoffs: Sharper and softer.
      limits: They collapse in a pie, which then needs more thickener.

- id: cranberries
  name: Fresh cranberries
  emoji: 🍒
  foods: [cranberry]
  basis: 1 cup
  options:
    - id: cranberries-sour-cherries
      name: Sour cherries
      components: ['1 cup sour cherries, pitted']
      prep: ['Halve them, and use a little less sugar.']
      tradeoffs: Sweeter and juicier.
      limits: A sauce will not set as firmly.
    - id: cranberries-red-currants
      name: Red currants
      components: [1 cup red currants]
      prep: [Strip them from their stems.]
      tradeoffs: Just as tart, and they set well.
      limits: They burst sooner, so cook them for less time.

- id: pomegranate-seeds
  name: Pomegranate seeds
  emoji: 🍒
  foods: [pomegranate seeds]
  basis: 1/2 cup
  options:
    - id: pomegranate-seeds-dried-cranberries
      name: Dried cranberries
      components: [1/3 cup dried cranberries]
      prep: ['Soak in warm water for 5 minutes, then drain.']
      tradeoffs: Sweeter, and chewy instead of juicy.
      limits: Adds no crunch.
    - id: pomegranate-seeds-red-currants
      name: Red currants
      components: [1/2 cup red currants]
      prep: [Strip them from their stems and add last.]
      tradeoffs: The same bright pop, but more sour.
      limits: They crush easily when tossed.

- id: tamarind-paste
  name: Tamarind paste
  emoji: 🥘
  foods: [tamarind paste]
  basis: 2 tbsp
  options:
    - id: tamarind-paste-lime
      name: Lime juice and brown sugar
      components: [4 tsp lime juice, 2 tsp brown sugar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: Sweet and sour, but thinner and less fruity.
      limits: Not for tamarind chutney or anything else built on it.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened lime juice
          addPrepStep: Stir together {lime juice} and {brown sugar} to make the sweetened lime juice.
    - id: tamarind-paste-pomegranate-molasses
      name: Pomegranate molasses
      components: [4 tsp pomegranate molasses]
      prep: ['Add it, then taste for sourness.']
      tradeoffs: Dark, tart and fruity, and a little sweeter.
      limits: Cut back any sugar in the recipe.
    - id: tamarind-paste-amchur-paste
      name: Amchur paste
      components: [1 tbsp amchur, 2 tbsp water]
      prep: [Stir to a paste.]
      tradeoffs: A fruity sourness that suits Indian dishes.
      limits: Does not darken a sauce.
      stepRules:
        - verbSets: [ordinary]
          rewrite: amchur paste
          addPrepStep: Stir together {amchur} and {water} to make the amchur paste.
