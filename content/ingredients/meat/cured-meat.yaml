- id: bacon
  name: Bacon
  emoji: 🥓
  foods: [bacon, turkey bacon, beef bacon]
  roleSet: bacon
  basis: 4 slice
  options:
    - id: bacon-vegan
      name: Vegan bacon
      components: [4 slice vegan bacon]
      prep:
        - Fry it in a little oil until the edges crisp.
      tradeoffs: Smoky and salty, with more chew.
      limits: It gives off no fat. Add oil where the recipe cooks in the drippings.
      verbSets: [searing]
    - id: bacon-mushrooms
      name: Smoky mushrooms
      components: [4 oz shiitake mushrooms, 1 tbsp olive oil, 1/2 tsp smoked paprika, 1/4 tsp salt]
      roles: [fried, bulk]
      prep:
        - Slice the shiitake mushrooms thinly.
        - Toss with the olive oil, the smoked paprika and the salt.
      tradeoffs: Savory, with crisp edges once fried or roasted.
      limits: Cook them before using as a topping. They cannot wrap other foods.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: smoky mushrooms
          addPrepStep: Slice {shiitake mushrooms} thinly. Toss with {olive oil}, {smoked paprika} and {salt}.
    - id: bacon-tempeh
      name: Smoky tempeh
      components: [3 oz tempeh, 1 tbsp soy sauce, 2 tsp maple syrup, 1/2 tsp smoked paprika]
      roles: [fried, bulk]
      prep:
        - Slice the tempeh thinly.
        - Coat with the soy sauce, the maple syrup and the smoked paprika, and leave for 15 minutes.
      tradeoffs: Firm, sweet and smoky in sandwiches.
      limits: Fry it in oil and watch it, since the syrup burns.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: smoky tempeh
          addPrepStep:
            Slice {tempeh} thinly. Coat with {soy sauce}, {maple syrup} and {smoked paprika}, and
            leave for 15 minutes.
    - id: bacon-pancetta
      name: Pancetta
      components: [3 oz pancetta]
      prep:
        - Start it in a cold pan.
      tradeoffs: Just as rich and crisp.
      limits: It is usually not smoked.
      verbSets: [searing, rendering]

- id: pancetta
  name: Pancetta and guanciale
  emoji: 🥓
  foods: [pancetta, guanciale, lardon, salt pork, ventrèche]
  roleSet: bacon
  basis: 4 oz
  options:
    - id: pancetta-vegan
      name: Vegan bacon
      components: [4 oz vegan bacon]
      prep:
        - Dice it and fry it in olive oil.
      tradeoffs: Salty and smokier.
      limits: It gives off no fat, so be generous with the oil.
      verbSets: [searing]
    - id: pancetta-mushrooms
      name: Salted shiitake mushrooms
      components: [6 oz shiitake mushrooms, 2 tbsp olive oil, 1/4 tsp salt]
      roles: [fried, bulk]
      prep:
        - Dice the shiitake mushrooms.
        - Toss with the olive oil and the salt.
      tradeoffs: Chewy, savory pieces once well browned.
      limits: They soften in a sauce, so stir them in last.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: shiitake mushrooms
          addPrepStep: Dice {shiitake mushrooms}. Toss with {olive oil} and {salt}.
    - id: pancetta-bacon
      name: Bacon
      components: [4 oz bacon]
      prep:
        - Choose thick slices and dice them.
      tradeoffs: Just as rich.
      limits: Its smoke changes a delicate sauce.
      verbSets: [searing, rendering]

- id: bacon-bits
  name: Bacon bits
  emoji: 🥓
  foods: [bacon bits]
  basis: 1/4 cup
  options:
    - id: bacon-bits-vegan
      name: Crumbled vegan bacon
      components: ['1/4 cup vegan bacon, cooked and crumbled']
      prep:
        - Fry it until crisp, cool it and crumble.
      tradeoffs: Smoky and salty.
      limits: It softens in dressing, so add it last.
    - id: bacon-bits-coconut
      name: Smoky coconut flakes
      components: [1/4 cup coconut flakes, 1/2 tsp olive oil, 1/4 tsp smoked paprika, 1/8 tsp salt]
      prep:
        - Toss the coconut flakes with the olive oil, the smoked paprika and the salt.
        - Stir in a pan over medium heat for 3 minutes.
      tradeoffs: Crisp and smoky, with a little sweetness.
      limits: Use unsweetened flakes. They burn quickly.
      stepRules:
        - verbSets: [ordinary]
          rewrite: smoky coconut
          addPrepStep:
            Toss {coconut flakes} with {olive oil}, {smoked paprika} and {salt}. Stir in a pan over
            medium heat for 3 minutes.

- id: ham
  name: Ham
  emoji: 🍖
  foods: [ham, honey ham, ham steak, gammon, canadian bacon, tasso, kassler, spam, pork roll]
  roleSet: meat
  basis: 8 oz
  options:
    - id: ham-vegan
      name: Vegan ham
      components: [8 oz vegan ham]
      maxQty: 32
      prep:
        - Slice or dice it as you would ham.
      tradeoffs: Salty and smoky, with a firmer bite.
      limits: It cannot replace a baked ham or flavor a stock.
      verbSets: [searing]
    - id: ham-tofu
      name: Smoked tofu
      components: [8 oz smoked tofu]
      maxQty: 32
      prep:
        - Dice it and brown it in oil.
      tradeoffs: Firm and smoky in fried rice, quiche and soup.
      limits: Less salty, so taste the dish.
      verbSets: [searing]
    - id: ham-mushrooms
      name: Smoky king oyster mushrooms
      components:
        [10 oz king oyster mushrooms, 1 tbsp olive oil, 1 tsp smoked paprika, 1/2 tsp salt]
      maxQty: 32
      prep:
        - Slice the king oyster mushrooms and brown them in the olive oil.
        - Stir in the smoked paprika and the salt.
      tradeoffs: Springy and savory.
      limits: Best in hot dishes, not cold sandwiches.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: smoky mushrooms
          addPrepStep:
            Slice {king oyster mushrooms} and brown them in {olive oil}. Stir in {smoked paprika}
            and {salt}.

- id: prosciutto
  name: Prosciutto
  emoji: 🥓
  foods:
    [
      prosciutto,
      serrano ham,
      bayonne ham,
      speck ham,
      coppa,
      culatello,
      lomo,
      lonza,
      bresaola,
      basturma,
    ]
  basis: 2 oz
  options:
    - id: prosciutto-vegan
      name: Vegan ham
      components: [2 oz vegan ham]
      prep:
        - Choose the thinnest slices.
      tradeoffs: Salty, but thicker and less silky.
      limits: It does not cling, so fasten wraps with a toothpick.
      verbSets: [searing]
    - id: prosciutto-tomatoes
      name: Sun-dried tomatoes
      components: [2 oz sun-dried tomatoes]
      convertible: false
      prep:
        - Drain them and cut into ribbons.
      tradeoffs: Chewy, salty and sweet on pizza, pasta and salads.
      limits: They cannot wrap other foods, and they scorch easily.
    - id: prosciutto-ham
      name: Thinly sliced ham
      components: [2 oz ham]
      prep:
        - Ask for it shaved.
      tradeoffs: Milder and moister.
      limits: It does not crisp as well.
      verbSets: [searing]

- id: pepperoni
  name: Pepperoni and salami
  emoji: 🍕
  foods:
    [
      pepperoni,
      pepperoni sausage,
      salami,
      soppressata,
      finocchiona,
      saucisson,
      fuet,
      salchichón,
      cacciatorini,
      summer sausage,
      landjäger,
      cervelat,
      kabanos,
      sucuk,
    ]
  basis: 2 oz
  options:
    - id: pepperoni-vegan
      name: Vegan pepperoni
      components: [2 oz vegan pepperoni]
      prep:
        - Brush it with oil before baking.
      tradeoffs: The same spices, with less grease.
      limits: Most brands are made from wheat or soy.
      verbSets: [searing]
    - id: pepperoni-peppers
      name: Spiced roasted peppers
      components: [3 oz roasted red peppers, 1/2 tsp smoked paprika, 1/4 tsp fennel seeds]
      prep:
        - Pat the roasted red peppers dry and slice them.
        - Toss with the smoked paprika and the fennel seeds.
      tradeoffs: Sweet and smoky on pizza and in sandwiches.
      limits: Soft instead of chewy.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: spiced peppers
          addPrepStep:
            Pat {roasted red peppers} dry and slice them. Toss with {smoked paprika} and {fennel
            seeds}.

- id: deli-meat
  name: Deli meat
  emoji: 🥪
  foods: [deli meat, deli turkey, pastrami, bologna, mortadella]
  basis: 4 oz
  options:
    - id: deli-meat-vegan
      name: Vegan deli slices
      components: [4 oz vegan deli slices]
      prep:
        - Separate the slices and use them cold or warm.
      tradeoffs: Similar seasoning, and a little drier.
      limits: Most brands are made from wheat or soy.
    - id: deli-meat-tofu
      name: Smoked tofu
      components: ['4 oz smoked tofu, thinly sliced']
      prep:
        - Slice it as thinly as you can.
      tradeoffs: Smoky and mild.
      limits: The slices break if rolled.
