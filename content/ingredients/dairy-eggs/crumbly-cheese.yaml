- id: feta
  name: Feta
  emoji: 🧀
  foods:
    [
      feta,
      sirene,
      beyaz peynir,
      telemea,
      bryndza,
      ricotta salata,
      salad cheese,
      domiati,
      lighvan,
      manouri,
      tulum,
    ]
  basis: 4 oz
  options:
    - id: feta-vegan
      name: Vegan feta
      components: [4 oz vegan feta]
      prep:
        - Crumble it cold.
      tradeoffs: Salty and tangy, with a smoother texture.
      limits: It melts more than feta does in the oven.
      verbSets: [melting, whipping]
    - id: feta-nut-free
      name: Nut-free vegan feta
      components: [4 oz nut-free vegan feta]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Crumble it cold.
      tradeoffs: Salty and tangy, with a smoother texture.
      limits: It melts more than feta does in the oven.
      verbSets: [melting, whipping]
      rewrite: vegan feta
    - id: feta-tofu
      name: Marinated tofu
      components: [4 oz extra-firm tofu, 1 tbsp lemon juice, 1 tbsp olive oil, 1/2 tsp salt]
      prep:
        - Crumble the extra-firm tofu and toss with the lemon juice, the olive oil and the salt.
        - Chill for at least 30 minutes.
      tradeoffs: Crumbly and sharp, but less creamy.
      limits: It does not soften into a sauce.
      stepRules:
        - verbSets: [ordinary]
          rewrite: marinated tofu
          addPrepStep:
            Crumble {extra-firm tofu} and toss with {lemon juice}, {olive oil} and {salt}. Chill
            for at least 30 minutes.
    - id: feta-olives
      name: Green olives
      components: ['2 oz green olives, chopped']
      prep:
        - Pit and chop the olives.
      tradeoffs: The same briny kick in salads and grain bowls.
      limits: For scattering only. Olives cannot make a filling, dip or sauce.
      convertible: false
      rewrite: olives
    - id: feta-goat
      name: Goat cheese
      components: [4 oz goat cheese]
      prep:
        - Chill it well, then crumble.
      tradeoffs: Creamier and less salty.
      limits: It smears when tossed.
      verbSets: [melting, whipping]

- id: blue-cheese
  name: Blue cheese
  emoji: 🧀
  foods:
    [
      blue cheese,
      stilton,
      danish blue,
      dolcelatte,
      cambozola,
      maytag blue,
      cashel blue,
      shropshire blue,
      saint agur,
      bleu d'auvergne,
      fourme d'ambert,
      bresse bleu,
      cabrales,
      valdeón,
      stichelton,
      point reyes blue,
      gorgonzola,
      roquefort,
      bleu de gex,
      bleu des causses,
      bleu du vercors,
      fourme de montbrison,
      bavaria blu,
      castello,
      montagnolo,
      gamonéu,
      picón,
      dorset blue vinney,
      lanark blue,
      beenleigh blue,
      dovedale,
      bayley hazen,
      rogue river blue,
      roaring forties blue,
      aura cheese,
      ädelost,
    ]
  basis: 4 oz
  options:
    - id: blue-cheese-vegetarian
      name: Vegetarian blue cheese
      components: [4 oz vegetarian blue cheese]
      prep:
        - Look for microbial rennet on the label.
        - Most Stilton is made with it.
      tradeoffs: The same bite, often with a firmer crumb.
      limits: It is still made from milk.
      verbSets: [melting]
    - id: blue-cheese-vegan
      name: Vegan blue cheese
      components: [4 oz vegan blue cheese]
      prep:
        - Crumble it cold.
      tradeoffs: Tangy, with a gentler bite.
      limits: Hard to find, and usually made from cashews.
      verbSets: [melting]
    - id: blue-cheese-vegan-feta
      name: Vegan feta
      components: [4 oz vegan feta]
      prep:
        - Crumble it and add plenty of black pepper.
      tradeoffs: Salty and sharp in salads and dressings.
      limits: It has no blue flavor.
      verbSets: [melting]

- id: cotija
  name: Cotija
  emoji: 🧀
  foods: [cotija]
  basis: 1/2 cup
  options:
    - id: cotija-vegan
      name: Vegan feta
      components: [1/2 cup vegan feta]
      prep:
        - Chill it well and crumble it finely.
      tradeoffs: Just as salty, but softer.
      limits: It melts on hot corn, so add it last.
    - id: cotija-nut-free
      name: Nut-free vegan feta
      components: [1/2 cup nut-free vegan feta]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Chill it well and crumble it finely.
      tradeoffs: Just as salty, but softer.
      limits: It melts on hot corn, so add it last.
      rewrite: vegan feta
    - id: cotija-seeds
      name: Salted pumpkin seeds
      components: [1/3 cup pumpkin seeds, 1 tbsp nutritional yeast, 1/4 tsp salt]
      prep:
        - Pulse the pumpkin seeds, the nutritional yeast and the salt to coarse crumbs.
      tradeoffs: Savory and crunchy.
      limits: A topping only.
      stepRules:
        - verbSets: [ordinary]
          rewrite: pumpkin seed mixture
          addPrepStep: Pulse {pumpkin seeds}, {nutritional yeast} and {salt} to coarse crumbs.
    - id: cotija-feta
      name: Feta
      components: [1/2 cup feta]
      prep:
        - Pat it dry, then crumble.
      tradeoffs: Tangier and moister.
      limits: Too soft to grate.

- id: queso-fresco
  name: Queso fresco
  emoji: 🧀
  foods: [queso fresco, queso blanco, queijo minas]
  basis: 4 oz
  options:
    - id: queso-fresco-vegan
      name: Vegan feta
      components: [4 oz vegan feta]
      prep:
        - Crumble it just before serving.
      tradeoffs: Saltier and tangier.
      limits: It softens more on hot food.
    - id: queso-fresco-nut-free
      name: Nut-free vegan feta
      components: [4 oz nut-free vegan feta]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Crumble it just before serving.
      tradeoffs: Saltier and tangier.
      limits: It softens more on hot food.
      rewrite: vegan feta
    - id: queso-fresco-tofu
      name: Tofu and lime
      components: [4 oz firm tofu, 2 tsp lime juice, 1/4 tsp salt]
      prep:
        - Pat the firm tofu dry and crumble it.
        - Toss with the lime juice and the salt.
      tradeoffs: Mild, moist crumbs that hold their shape.
      limits: It lacks the milky taste.
      stepRules:
        - verbSets: [ordinary]
          rewrite: crumbled tofu
          addPrepStep: Pat {firm tofu} dry and crumble it. Toss with {lime juice} and {salt}.
    - id: queso-fresco-avocado
      name: Avocado
      components: ['4 oz avocado, diced']
      prep:
        - Dice it and salt it lightly.
      tradeoffs: Cool and creamy against chile.
      limits: A topping only. Add it after cooking.
      convertible: false

- id: paneer
  name: Paneer
  emoji: 🧀
  foods: [paneer]
  basis: 8 oz
  options:
    - id: paneer-tofu
      name: Extra-firm tofu
      components: [8 oz extra-firm tofu]
      prep:
        - Press it for 15 minutes, then cut it as you would paneer.
      tradeoffs: Holds its shape in curries and on skewers. Less rich.
      limits: Not for milk sweets such as rasgulla.
      verbSets: [searing, grating]
      rewrite: tofu
    - id: paneer-chickpeas
      name: Chickpeas
      components: ['1 1/2 cup chickpeas, cooked']
      convertible: false
      prep:
        - Drain and rinse them.
        - Simmer in the sauce for 10 minutes.
      tradeoffs: Hearty in spinach or tomato curries.
      limits: They cannot be cubed, skewered or grilled.
    - id: paneer-halloumi
      name: Halloumi
      components: [8 oz halloumi]
      prep:
        - Soak it in cold water for 20 minutes.
      tradeoffs: Browns well, with a squeakier bite.
      limits: Much saltier, so hold back the recipe's salt.
      verbSets: [searing, grating]

- id: halloumi
  name: Halloumi
  emoji: 🧀
  foods:
    [
      halloumi,
      grilling cheese,
      bread cheese,
      queijo coalho,
      nabulsi,
      saganaki,
      queso panela,
      oscypek,
      kalari,
    ]
  roleSet: grilling-cheese
  basis: 8 oz
  options:
    - id: halloumi-tofu
      name: Salted tofu
      components: [8 oz extra-firm tofu, 1 tbsp lemon juice, 3/4 tsp salt]
      roles: [fried]
      prep:
        - Press and slice the extra-firm tofu.
        - Rub with the lemon juice and the salt, and leave for 20 minutes.
      tradeoffs: Browns well and stays firm, without the squeak.
      limits: It sticks to a dry pan, so use oil.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: tofu
          addPrepStep:
            Press and slice {extra-firm tofu}. Rub with {lemon juice} and {salt}, and leave for 20
            minutes.
    - id: halloumi-vegan
      name: Vegan halloumi
      components: [8 oz vegan halloumi]
      prep:
        - Slice it thickly and fry it in a nonstick pan.
      tradeoffs: Salty and golden, but softer inside.
      limits: It can slump through the bars of a grill.
      verbSets: [searing, grating]
    - id: halloumi-paneer
      name: Paneer
      components: [8 oz paneer]
      prep:
        - Slice it and salt it well.
      tradeoffs: Milder and more crumbly.
      limits: It dries out if grilled for long.
      verbSets: [searing]
