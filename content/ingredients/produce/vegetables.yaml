- id: mushrooms
  name: Mushrooms
  emoji: 🍄
  foods: [mushroom]
  basis: 8 oz
  verbSets: [searing, slow-cooking]
  options:
    - id: mushrooms-eggplant
      name: Eggplant
      components: ['8 oz eggplant, diced']
      prep: ['Brown it well in oil, then cook until soft right through.']
      tradeoffs: Soft and meaty, but less savory.
      limits: Soaks up more oil, and cannot be served raw.
    - id: mushrooms-dried
      name: Dried mushrooms
      components: [1 1/2 oz dried mushrooms]
      prep:
        [Soak in hot water for 20 minutes., 'Squeeze dry, and strain the liquid to use as stock.']
      tradeoffs: Stronger and chewier.
      limits: For soups, sauces and risotto. They must be cooked.
      stepRules:
        - verbSets: [ordinary, searing, slow-cooking]
          rewrite: soaked mushrooms
          addPrepStep: Soak {dried mushrooms} in hot water for 20 minutes, then squeeze dry.
    - id: mushrooms-zucchini
      name: Zucchini
      components: ['8 oz zucchini, diced']
      prep: [Fry it quickly over high heat.]
      tradeoffs: Lighter and sweeter.
      limits: Falls apart in a long stew.
      verbSets: [searing]

- id: shiitake
  name: Shiitake mushrooms
  emoji: 🍄
  foods: [shiitake mushroom]
  basis: 8 oz
  verbSets: [searing, slow-cooking]
  options:
    - id: shiitake-cremini-mushrooms
      name: Cremini mushrooms
      components: [8 oz cremini mushrooms]
      prep: [Cook them until their liquid has gone.]
      tradeoffs: Milder and juicier.
      limits: They make a weaker broth.
      rewrite: mushrooms
    - id: shiitake-dried
      name: Dried shiitake
      components: [1 1/2 oz dried shiitake mushrooms]
      prep: [Soak in hot water for 30 minutes., Squeeze dry and cut off the stems.]
      tradeoffs: Smokier and chewier.
      limits: Must be cooked through, and can dominate a mild dish.
      stepRules:
        - verbSets: [ordinary, searing, slow-cooking]
          rewrite: soaked mushrooms
          addPrepStep: Soak {dried shiitake mushrooms} in hot water for 30 minutes. Squeeze dry and cut off the stems.

- id: zucchini
  name: Zucchini
  emoji: 🥒
  foods: [zucchini]
  basis: 1 lb
  verbSets: [searing, slow-cooking]
  options:
    - id: zucchini-yellow-squash
      name: Yellow squash
      components: [1 lb yellow squash]
      prep: [Scoop out any large seeds.]
      tradeoffs: The same texture and taste.
      limits: Large ones are watery.
      verbSets: [searing, slow-cooking, grating, shredding]
    - id: zucchini-eggplant
      name: Eggplant
      components: [1 lb eggplant]
      prep: ['Use more oil, and cook it until soft right through.']
      tradeoffs: Richer and silkier.
      limits: Not for salads or baking, and it takes longer to cook.
      convertible: false

- id: eggplant
  name: Eggplant
  emoji: 🍆
  foods: [eggplant]
  basis: 1 lb
  verbSets: [searing, slow-cooking]
  options:
    - id: eggplant-zucchini
      name: Zucchini
      components: [1 lb zucchini]
      prep: ['Salt it and pat it dry, then cook it for less time.']
      tradeoffs: Lighter and wetter.
      limits: Does not roast to a creamy pulp for dips.
      convertible: false
    - id: eggplant-portobello-mushrooms
      name: Portobello mushrooms
      components: [1 lb portobello mushrooms]
      prep: [Scrape out the gills and slice thickly.]
      tradeoffs: Meatier and more savory.
      limits: They shrink more, and darken a sauce.
      rewrite: mushrooms

- id: butternut-squash
  name: Butternut squash
  emoji: 🎃
  foods: [butternut squash, pumpkin]
  basis: 1 lb
  verbSets: [searing, slow-cooking]
  options:
    - id: butternut-squash-sweet-potatoes
      name: Sweet potatoes
      components: [1 lb sweet potatoes]
      prep: [Peel and cut them to the same size.]
      tradeoffs: Sweeter and starchier.
      limits: A soup will need more liquid.
    - id: butternut-squash-carrots
      name: Carrots
      components: [1 lb carrots]
      prep: ['Cut them a little smaller, as they cook more slowly.']
      tradeoffs: The same color, with a firmer bite.
      limits: Less creamy when puréed.

- id: sweet-potatoes
  name: Sweet potatoes
  emoji: 🍠
  foods: [sweet potato]
  basis: 1 lb
  verbSets: [searing, slow-cooking]
  options:
    - id: sweet-potatoes-butternut-squash
      name: Butternut squash
      components: ['1 lb butternut squash, peeled']
      prep: [Cut it to the same size.]
      tradeoffs: Less sweet and more moist.
      limits: Does not crisp as fries or bake in its skin.
      rewrite: squash
    - id: sweet-potatoes-potatoes
      name: Potatoes
      components: [1 lb potatoes]
      prep: ['Cut them to the same size, and allow a few more minutes.']
      tradeoffs: Fluffier and not sweet.
      limits: For savory dishes only.

- id: potatoes
  name: Potatoes
  emoji: 🥔
  foods: [potato, new potato]
  basis: 1 lb
  verbSets: [searing, slow-cooking, grating, shredding]
  options:
    - id: potatoes-sweet-potatoes
      name: Sweet potatoes
      components: [1 lb sweet potatoes]
      prep: ['Cut them to the same size, and check them a few minutes early.']
      tradeoffs: Sweeter and softer.
      limits: They brown faster but do not get as crisp.
    - id: potatoes-celeriac
      name: Celeriac
      components: ['1 lb celeriac, peeled']
      prep: ['Peel it thickly, then boil or roast it.']
      tradeoffs: Lighter, with a mild celery taste.
      limits: Has too little starch for gnocchi or fries.
    - id: potatoes-cauliflower
      name: Cauliflower
      components: [1 lb cauliflower]
      prep: ['Steam for about 10 minutes, and drain very well.']
      tradeoffs: Makes a lighter, looser mash.
      limits: For mash, soups and curries. It does not bind.
      convertible: false

- id: parsnips
  name: Parsnips
  emoji: 🥕
  foods: [parsnip]
  basis: 1 lb
  verbSets: [searing, slow-cooking, grating]
  options:
    - id: parsnips-carrots
      name: Carrots
      components: [1 lb carrots]
      prep: [Cut them to the same size.]
      tradeoffs: Just as sweet, but less earthy.
      limits: They turn a pale soup orange.
    - id: parsnips-celeriac
      name: Celeriac
      components: ['1 lb celeriac, peeled']
      prep: [Peel it thickly and cut it to the same size.]
      tradeoffs: Pale and creamy, with a celery taste.
      limits: Does not caramelize as much.

- id: broccoli
  name: Broccoli
  emoji: 🥦
  foods: [broccoli, broccolini]
  basis: 1 lb
  verbSets: [searing]
  options:
    - id: broccoli-cauliflower
      name: Cauliflower
      components: [1 lb cauliflower]
      prep: [Cut it into small florets.]
      tradeoffs: Milder and sweeter.
      limits: Takes a minute or two longer to soften.
    - id: broccoli-green-beans
      name: Green beans
      components: [1 lb green beans]
      prep: [Trim and halve them.]
      tradeoffs: Just as green and crisp.
      limits: For stir-fries and side dishes, not for blended soups.

- id: asparagus
  name: Asparagus
  emoji: 🌱
  foods: [asparagus]
  basis: 1 lb
  verbSets: [searing]
  options:
    - id: asparagus-green-beans
      name: Green beans
      components: [1 lb green beans]
      prep: ['Trim them, and allow 2 or 3 more minutes.']
      tradeoffs: Firmer and milder.
      limits: Not for shaving raw.
    - id: asparagus-broccolini
      name: Broccolini
      components: [1 lb broccolini]
      prep: [Split any thick stems lengthwise.]
      tradeoffs: Roasts and grills well, with a slight bitterness.
      limits: Too strong for a delicate soup.

- id: daikon
  name: Daikon
  emoji: 🥕
  foods: [daikon]
  basis: 1 cup
  verbSets: [slow-cooking, grating, shredding]
  options:
    - id: daikon-red-radishes
      name: Red radishes
      components: [1 cup red radishes]
      prep: [Slice or grate them in the same way.]
      tradeoffs: More peppery.
      limits: Their skins turn pickles and broths pink.
      rewrite: radishes
    - id: daikon-turnip
      name: Turnip
      components: [1 cup turnip]
      prep: [Choose a small one and peel it.]
      tradeoffs: Very close when simmered, and a little sweeter.
      limits: Large ones are bitter raw.

- id: water-chestnuts
  name: Water chestnuts
  emoji: 🥢
  foods: [water chestnut]
  basis: 1 cup
  options:
    - id: water-chestnuts-jicama
      name: Jicama
      components: ['1 cup jicama, diced']
      prep: [Peel it thickly and add it near the end.]
      tradeoffs: The same sweet, juicy crunch.
      limits: Softens a little in long cooking.
    - id: water-chestnuts-celery
      name: Celery
      components: ['1 cup celery, diced']
      prep: [Add it for the last minute or two.]
      tradeoffs: Crunchy, with a stronger flavor.
      limits: Goes soft in a steamed filling.
