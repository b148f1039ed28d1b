- id: mayonnaise
  name: Mayonnaise
  emoji: 🥪
  foods: [mayonnaise, japanese mayonnaise, creamy salad dressing]
  basis: 1 cup
  options:
    - id: mayonnaise-vegan-mayonnaise
      name: Vegan mayonnaise
      components: [1 cup vegan mayonnaise]
      prep: [Use it straight from the jar.]
      tradeoffs: Very close in taste and texture.
      limits: It can split under a hot grill. Some brands contain soy.
    - id: mayonnaise-soy-free-vegan-mayonnaise
      name: Soy-free vegan mayonnaise
      components: [1 cup soy-free vegan mayonnaise]
      prep: [Look for one made with aquafaba and sunflower or canola oil.]
      tradeoffs: A little lighter.
      limits: It can split when baked. Most contain mustard, and some contain pea protein.
    - id: mayonnaise-greek-yogurt
      name: Greek yogurt
      components: [1 cup greek yogurt]
      prep: [Use whole-milk yogurt and add a pinch of salt.]
      tradeoffs: Tangier and lighter.
      limits: Best in salads and dressings, since it curdles over high heat.
    - id: mayonnaise-mashed-avocado
      name: Mashed avocado
      components:
        - 1 cup avocado, mashed
      prep: [Mash it smooth with a squeeze of lemon.]
      tradeoffs: Green, rich and mild.
      limits: Cold dishes only. It browns within hours.
      rewrite: mashed avocado

- id: aioli
  name: Aioli
  emoji: 🧄
  foods: [aioli]
  basis: 1/2 cup
  options:
    - id: aioli-vegan-garlic-mayonnaise
      name: Vegan garlic mayonnaise
      components:
        - 1/2 cup soy-free vegan mayonnaise
        - 1 tsp garlic, grated
        - 1 tsp lemon juice
      prep: [Stir together and leave for 10 minutes.]
      tradeoffs: Close, with less olive oil flavor.
      limits: The garlic grows stronger overnight.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan aioli
          addPrepStep: Stir {garlic} and {lemon juice} into {soy-free vegan mayonnaise}.
    - id: aioli-toum
      name: Toum
      components: [1/3 cup toum]
      prep:
        - Choose one made from only garlic, oil, lemon and salt.
      tradeoffs: Fluffy and much more garlicky.
      limits: Some shops add egg white, so ask.

- id: spicy-mayonnaise
  name: Spicy mayonnaise
  emoji: 🌶️
  foods: [spicy mayo]
  basis: 1/2 cup
  options:
    - id: spicy-mayonnaise-spicy-vegan-mayonnaise
      name: Spicy vegan mayonnaise
      components: [1/2 cup soy-free vegan mayonnaise, 1 tbsp sriracha]
      prep: [Stir together and taste.]
      tradeoffs: Just as creamy, with heat that you control.
      limits: It can split if grilled.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spicy vegan mayonnaise
          addPrepStep: Stir {sriracha} into {soy-free vegan mayonnaise}.
    - id: spicy-mayonnaise-spicy-yogurt
      name: Spicy yogurt
      components: [1/2 cup greek yogurt, 1 tbsp sriracha]
      prep: [Stir together with a pinch of salt.]
      tradeoffs: Lighter and tangier.
      limits: Serve it cold.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spicy yogurt
          addPrepStep: Stir {sriracha} into {greek yogurt}.

- id: tartar-sauce
  name: Tartar sauce
  emoji: 🥒
  foods: [tartar sauce]
  basis: 1/2 cup
  options:
    - id: tartar-sauce-vegan-tartar-sauce
      name: Vegan tartar sauce
      components:
        - 6 tbsp soy-free vegan mayonnaise
        - 2 tbsp pickles, finely chopped
        - 1 tsp lemon juice
      prep: [Stir together and chill.]
      tradeoffs: Very close to the original.
      limits: It thins after a day or two.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan tartar sauce
          addPrepStep: Stir {pickles} and {lemon juice} into {soy-free vegan mayonnaise}.
    - id: tartar-sauce-yogurt-tartar-sauce
      name: Yogurt tartar sauce
      components:
        - 6 tbsp greek yogurt
        - 2 tbsp pickles, finely chopped
      prep: [Stir together with a pinch of salt.]
      tradeoffs: Lighter and sharper.
      limits: It weeps as it stands.
      stepRules:
        - verbSets: [ordinary]
          rewrite: yogurt sauce
          addPrepStep: Stir {pickles} into {greek yogurt}.

- id: dijon-mustard
  name: Dijon mustard
  emoji: 🟡
  foods: [dijon mustard, whole grain mustard]
  basis: 1 tbsp
  options:
    - id: dijon-mustard-spicy-brown-mustard
      name: Spicy brown mustard
      components: [1 tbsp spicy brown mustard]
      prep: [Choose one made with vinegar and no wine or beer.]
      tradeoffs: Coarser, with a similar heat.
      limits: It leaves specks in pale sauces.
      rewrite: mustard
    - id: dijon-mustard-yellow-mustard
      name: Yellow mustard
      components: [1 tbsp yellow mustard]
      prep: [Use it the same way.]
      tradeoffs: Milder and more sour.
      limits: It turns sauces yellow.
      rewrite: mustard
    - id: dijon-mustard-mustard-powder-and-vinegar
      name: Mustard powder and vinegar
      components: [1 tsp mustard powder, 1 tsp water, 1 tsp apple cider vinegar]
      prep:
        - Mix the powder and water, wait 10 minutes, then add the vinegar.
      tradeoffs: Hotter and thinner.
      limits: Too harsh as a spread. Some powders contain wheat flour.
      stepRules:
        - verbSets: [ordinary]
          rewrite: mustard mixture
          addPrepStep: Mix {mustard powder} with {water}. After 10 minutes, stir in {apple cider vinegar}.

- id: honey-mustard
  name: Honey mustard
  emoji: 🍯
  foods: [honey mustard]
  basis: 1/4 cup
  options:
    - id: honey-mustard-maple-mustard
      name: Maple mustard
      components: [2 1/2 tbsp yellow mustard, 1 1/2 tbsp maple syrup]
      prep: [Stir together.]
      tradeoffs: A little thinner, with a maple taste.
      limits: Whisk in some oil to use it as a dressing.
      stepRules:
        - verbSets: [ordinary]
          rewrite: maple mustard
          addPrepStep: Stir {maple syrup} into {yellow mustard}.
    - id: honey-mustard-dijon-and-honey
      name: Dijon and honey
      components: [2 tbsp dijon mustard, 2 tbsp honey]
      prep: [Stir together.]
      tradeoffs: Sharper than bottled.
      limits: Never give honey to a baby under one.
      stepRules:
        - verbSets: [ordinary]
          rewrite: honey mustard
          addPrepStep: Stir {honey} into {dijon mustard}.

- id: ketchup
  name: Ketchup
  emoji: 🍅
  foods: [ketchup]
  basis: 1/2 cup
  options:
    - id: ketchup-sweetened-tomato-paste
      name: Sweetened tomato paste
      components:
        - 1/4 cup tomato paste
        - 2 tbsp water
        - 2 tbsp brown sugar
        - 1 tbsp apple cider vinegar
      prep: [Whisk until smooth and add salt to taste.]
      tradeoffs: A stronger tomato taste.
      limits: Better in cooking than for dipping.
      stepRules:
        - verbSets: [ordinary]
          rewrite: tomato mixture
          addPrepStep: Whisk {tomato paste}, {water}, {brown sugar} and {apple cider vinegar} until smooth.
    - id: ketchup-barbecue-sauce
      name: Barbecue sauce
      components: [1/2 cup barbecue sauce]
      prep: [Cut back any sugar in the recipe.]
      tradeoffs: Smoky and sweeter.
      limits: Best in meatloaf, beans and glazes.

- id: barbecue-sauce
  name: Barbecue sauce
  emoji: 🍖
  foods: [barbecue sauce, steak sauce, tonkatsu sauce]
  basis: 1 cup
  options:
    - id: barbecue-sauce-quick-barbecue-sauce
      name: Quick barbecue sauce
      components:
        - 3/4 cup ketchup
        - 3 tbsp brown sugar
        - 2 tbsp apple cider vinegar
        - 2 tsp smoked paprika
      prep: [Simmer together for 5 minutes.]
      tradeoffs: Brighter and less smoky than bottled.
      limits: It burns over direct heat, so brush it on late.
      stepRules:
        - verbSets: [ordinary]
          rewrite: smoky ketchup
          addPrepStep: Simmer {ketchup}, {brown sugar}, {apple cider vinegar} and {smoked paprika} for 5 minutes.
    - id: barbecue-sauce-chipotle-maple-ketchup
      name: Chipotle maple ketchup
      components: [3/4 cup ketchup, 3 tbsp maple syrup, 1 tbsp chipotle paste]
      prep: [Stir together.]
      tradeoffs: Smoky and hot, with no cooking.
      limits: It may be too spicy for children.
      stepRules:
        - verbSets: [ordinary]
          rewrite: chipotle ketchup
          addPrepStep: Stir together {ketchup}, {maple syrup} and {chipotle paste}.

- id: yeast-extract
  name: Marmite and Vegemite
  emoji: 🫙
  foods: [marmite, yeast extract]
  basis: 1 tsp
  options:
    - id: yeast-extract-gluten-free-tamari
      name: Gluten-free tamari
      components: [2 tsp gluten-free tamari]
      prep: [Stir it into the liquid.]
      tradeoffs: Just as savory, and less bitter.
      limits: For stews and gravy, not for spreading.
    - id: yeast-extract-chickpea-miso
      name: Chickpea miso
      components: [2 tsp chickpea miso]
      prep: [Stir it in off the boil.]
      tradeoffs: Milder and sweeter.
      limits: It gives no dark color.
