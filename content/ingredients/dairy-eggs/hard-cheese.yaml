- id: parmesan
  name: Parmesan
  emoji: 🧀
  foods: [parmesan, parmigiano-reggiano, grana padano]
  roleSet: hard-cheese
  basis: 1/2 cup
  options:
    - id: parmesan-vegetarian
      name: Vegetarian hard cheese
      components: [1/2 cup vegetarian hard cheese]
      prep:
        - Look for an Italian-style cheese made with microbial rennet.
      tradeoffs: Grates and melts the same way, with a milder flavor.
      limits: It is still made from milk.
      verbSets: [grating, melting]
    - id: parmesan-vegan
      name: Vegan parmesan
      components: [1/2 cup vegan parmesan]
      prep:
        - Grate it finely and add it off the heat.
      tradeoffs: Salty and savory, but less complex.
      limits: It softens more than it melts, and will not bake into crisps.
      verbSets: [grating, melting]
    - id: parmesan-nut-free
      name: Nut-free vegan parmesan
      components: [1/2 cup nut-free vegan parmesan]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Grate it finely and add it off the heat.
      tradeoffs: Salty and savory, but less complex.
      limits: It softens more than it melts, and will not bake into crisps.
      verbSets: [grating, melting]
      rewrite: vegan parmesan
    - id: parmesan-yeast
      name: Nutritional yeast
      components: [1/4 cup nutritional yeast]
      roles: [seasoning]
      maxQty: 1
      prep:
        - Stir it in or sprinkle it over.
        - Taste and add salt.
      tradeoffs: A cheesy, savory taste in pesto, risotto and soup.
      limits: It does not melt or thicken, so it cannot make an Alfredo sauce.
    - id: parmesan-cashew
      name: Cashew crumble
      components: [1/2 cup cashews, 2 tbsp nutritional yeast, 1/2 tsp salt]
      roles: [seasoning]
      prep:
        - Pulse the cashews, the nutritional yeast and the salt to fine crumbs.
      tradeoffs: Rich and salty on pasta and salads.
      limits: It does not melt, and it scorches under the broiler.
      stepRules:
        - verbSets: [ordinary]
          rewrite: cashew mixture
          addPrepStep: Pulse {cashews}, {nutritional yeast} and {salt} to fine crumbs.

- id: pecorino
  name: Pecorino
  emoji: 🧀
  foods: [pecorino, pecorino romano, fiore sardo, kefalotyri, mizithra]
  basis: 1/2 cup
  options:
    - id: pecorino-vegetarian
      name: Vegetarian hard cheese
      components: [1/2 cup vegetarian hard cheese]
      prep:
        - Choose the most mature one you can find.
        - Add a pinch of salt.
      tradeoffs: Melts the same way, without the sheep's milk bite.
      limits: It is still made from milk.
      verbSets: [grating, melting]
    - id: pecorino-vegan
      name: Vegan parmesan
      components: [1/2 cup vegan parmesan]
      prep:
        - Grate it finely.
        - Add extra black pepper.
      tradeoffs: Milder and less sharp.
      limits: Cacio e pepe will be less creamy.
      verbSets: [grating, melting]
    - id: pecorino-nut-free
      name: Nut-free vegan parmesan
      components: [1/2 cup nut-free vegan parmesan]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Grate it finely.
        - Add extra black pepper.
      tradeoffs: Milder and less sharp.
      limits: Cacio e pepe will be less creamy.
      verbSets: [grating, melting]
      rewrite: vegan parmesan
    - id: pecorino-soy-free
      name: Soy-free, nut-free vegan parmesan
      components: [1/2 cup soy-free nut-free vegan parmesan]
      prep:
        - Choose one with no soy, cashews or almonds on its label.
        - Grate it finely.
      tradeoffs: Milder and less sharp.
      limits: Cacio e pepe will be less creamy.
      verbSets: [grating, melting]
      rewrite: vegan parmesan
    - id: pecorino-sunflower
      name: Sunflower seed crumble
      components: [6 tbsp sunflower seeds, 2 tbsp nutritional yeast, 1/2 tsp salt]
      prep:
        - Pulse the sunflower seeds, the nutritional yeast and the salt to fine crumbs.
      tradeoffs: Salty and earthy.
      limits: A topping only. It does not melt into a sauce.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sunflower seed mixture
          addPrepStep: Pulse {sunflower seeds}, {nutritional yeast} and {salt} to fine crumbs.

- id: aged-cheese
  name: Asiago and other aged cheeses
  emoji: 🧀
  foods:
    [
      asiago,
      dry jack,
      sarvecchio,
      bellavitano,
      manchego,
      piave,
      sbrinz,
      idiazábal,
      roncal,
      zamorano,
      kefalograviera,
      graviera,
      reggianito,
      sardo,
      ossau-iraty,
      castelmagno,
      bitto,
      canestrato,
      ragusano,
      parrano,
      garrotxa,
      majorero,
      berkswell,
      sapsago,
      etorki,
      petit basque,
      schabziger,
    ]
  basis: 1/2 cup
  options:
    - id: aged-cheese-vegan
      name: Vegan parmesan
      components: [1/2 cup vegan parmesan]
      prep:
        - Grate or shave it from a block.
      tradeoffs: Salty and savory, but less buttery.
      limits: Better cooked or grated than on a cheese board.
      verbSets: [grating, melting]
    - id: aged-cheese-nut-free
      name: Nut-free vegan parmesan
      components: [1/2 cup nut-free vegan parmesan]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Grate or shave it from a block.
      tradeoffs: Salty and savory, but less buttery.
      limits: Better cooked or grated than on a cheese board.
      verbSets: [grating, melting]
      rewrite: vegan parmesan
    - id: aged-cheese-yeast
      name: Nutritional yeast
      components: [3 tbsp nutritional yeast]
      prep:
        - Stir it into the sauce, dough or crumbs with a pinch of salt.
      tradeoffs: Gives the savory taste without the richness.
      limits: It cannot be sliced or melted.
      convertible: false
    - id: aged-cheese-cheddar
      name: Sharp cheddar
      components: [1/2 cup sharp cheddar]
      prep:
        - Choose a dry, well-aged one.
      tradeoffs: Tangier, and it melts more.
      limits: It can turn oily under the broiler.
      verbSets: [grating, melting]

- id: parmesan-rind
  name: Parmesan rind
  emoji: 🧀
  foods: [parmesan rind, parmigiano-reggiano rind]
  basis: 1
  options:
    - id: parmesan-rind-yeast
      name: Nutritional yeast
      components: [2 tbsp nutritional yeast]
      prep:
        - Stir it into the soup or sauce.
      tradeoffs: Adds savory depth and clouds the broth a little.
      limits: It dissolves, so there is nothing to take out at the end.
    - id: parmesan-rind-miso
      name: White miso
      components: [1 tbsp white miso]
      prep:
        - Loosen it with a ladle of broth and stir it in at the end.
      tradeoffs: Deep and salty.
      limits: Add it off the heat, and hold back some of the recipe's salt.
      convertible: false
