- id: cream-cheese
  name: Cream cheese
  emoji: 🧀
  foods:
    [
      cream cheese,
      stracchino,
      requeijão,
      squacquerone,
      robiolino,
      crowdie,
      kiri,
      laughing cow,
      saint-môret,
    ]
  roleSet: dish
  basis: 8 oz
  options:
    - id: cream-cheese-vegan
      name: Vegan cream cheese
      components: [8 oz vegan cream cheese]
      prep:
        - Choose a firm, plain kind.
        - Use it cool and beat it briefly.
      tradeoffs: Close in taste, and a little softer.
      limits: Frosting loosens if overbeaten. Chill a cheesecake overnight before slicing.
      verbSets: [creaming, melting, whipping]
    - id: cream-cheese-nut-free
      name: Nut-free vegan cream cheese
      components: [8 oz nut-free vegan cream cheese]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Choose a firm, plain kind.
        - Use it cool and beat it briefly.
      tradeoffs: Close in taste, and a little softer.
      limits: Frosting loosens if overbeaten. Chill a cheesecake overnight before slicing.
      verbSets: [creaming, melting, whipping]
      rewrite: vegan cream cheese
    - id: cream-cheese-soy-free
      name: Soy-free, nut-free vegan cream cheese
      components: [8 oz soy-free nut-free vegan cream cheese]
      prep:
        - Choose one with no soy, cashews or almonds on its label.
        - Use it cool and beat it briefly.
      tradeoffs: Close in taste, and a little softer.
      limits: Most are made from coconut oil, and thin as they warm.
      verbSets: [creaming, melting, whipping]
      rewrite: vegan cream cheese
    - id: cream-cheese-sunflower
      name: Sunflower seed spread
      components: [1 cup sunflower seeds, 1/3 cup water, 2 tbsp lemon juice, 1/2 tsp salt]
      roles: [savory]
      prep:
        - Simmer the sunflower seeds for 15 minutes, then drain.
        - Blend with the water, the lemon juice and the salt until smooth.
      tradeoffs: Thick and tangy in dips and fillings, with an earthy taste.
      limits: Too gray and savory for frosting or cheesecake.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sunflower seed spread
          addPrepStep:
            Simmer {sunflower seeds} for 15 minutes, then drain. Blend with {water}, {lemon juice}
            and {salt} until smooth.
    - id: cream-cheese-coconut
      name: Strained coconut yogurt
      components: [1 lb coconut yogurt]
      roles: [sweet]
      prep:
        - Drain the coconut yogurt in a lined sieve in the fridge overnight.
      tradeoffs: Tangy and spreadable, with a coconut flavor.
      limits: Fold it in instead of beating. It is too soft to pipe or to set a cheesecake.
      convertible: false
      stepRules:
        - verbSets: [ordinary]
          rewrite: strained coconut yogurt
          addPrepStep: Drain {coconut yogurt} in a lined sieve in the fridge overnight.
    - id: cream-cheese-cashew
      name: Cashew spread
      components: [1 cup cashews, 1/3 cup coconut cream, 2 tbsp lemon juice]
      prep:
        - Cover the cashews with boiling water for 30 minutes, then drain.
        - Blend with the coconut cream and the lemon juice, and chill.
      tradeoffs: Rich and mildly tangy.
      limits: It needs a strong blender and stays too soft to pipe.
      stepRules:
        - verbSets: [ordinary, creaming]
          rewrite: cashew spread
          addPrepStep:
            Cover {cashews} with boiling water for 30 minutes, then drain. Blend with {coconut
            cream} and {lemon juice}, and chill.
    - id: cream-cheese-mascarpone
      name: Mascarpone
      components: [8 oz mascarpone]
      prep:
        - Stir until just smooth.
        - Add a squeeze of lemon for tang.
      tradeoffs: Richer and sweeter.
      limits: It splits if overbeaten.
      verbSets: [melting]

- id: flavored-cream-cheese
  name: Flavored cream cheese
  emoji: 🧀
  foods: [flavored cream cheese]
  verbSets: [creaming, melting, whipping]
  basis: 8 oz
  options:
    - id: flavored-cream-cheese-vegan
      name: Vegan cream cheese
      components: [8 oz vegan cream cheese]
      prep:
        - Choose the same flavor, or stir it into a plain one.
      tradeoffs: Close in taste, and a little softer.
      limits: Few flavors are sold. Many brands contain cashews or soy.
      qualifier: vegan
    - id: flavored-cream-cheese-plain
      name: Plain cream cheese
      components: [8 oz cream cheese]
      prep:
        - Beat in a spoonful of jam, spice or chopped vegetables.
      tradeoffs: Firmer and less sweet.
      limits: Soften it first, or it will not spread.

- id: herb-cheese
  name: Garlic and herb cheese
  emoji: 🧀
  foods: [boursin, tartare cheese]
  basis: 5 oz
  options:
    - id: herb-cheese-spread
      name: Vegan garlic and herb cheese
      components: [5 oz vegan garlic and herb cheese]
      prep:
        - Use it straight from the tub.
      tradeoffs: Smoother and less crumbly.
      limits: Many brands are made from cashews or soy.
      verbSets: [melting]
      rewrite: vegan herb cheese
    - id: herb-cheese-vegan
      name: Herbed vegan cream cheese
      components: [5 oz vegan cream cheese, '1 tbsp chives, chopped', 1/2 tsp garlic powder]
      prep:
        - Mash the vegan cream cheese with the chives and the garlic powder.
      tradeoffs: Smoother and less crumbly.
      limits: Melt it gently or it may separate.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: herbed vegan cream cheese
          addPrepStep: Mash {vegan cream cheese} with {chives} and {garlic powder}.
    - id: herb-cheese-dairy
      name: Herbed cream cheese
      components: [5 oz cream cheese, '1 tbsp chives, chopped', 1/2 tsp garlic powder]
      prep:
        - Mash the cream cheese with the chives and the garlic powder.
      tradeoffs: Denser and tangier.
      limits: It needs more stirring to melt into a sauce.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: herbed cream cheese
          addPrepStep: Mash {cream cheese} with {chives} and {garlic powder}.

- id: mascarpone
  name: Mascarpone
  emoji: 🧀
  foods: [mascarpone]
  roleSet: dish
  basis: 8 oz
  options:
    - id: mascarpone-vegan
      name: Vegan cream cheese
      components: [8 oz vegan cream cheese]
      prep:
        - Choose a mild kind and beat it briefly.
      tradeoffs: Tangier and less rich.
      limits: Tiramisu needs a night in the fridge to firm up.
      verbSets: [creaming, whipping, melting]
    - id: mascarpone-nut-free
      name: Nut-free vegan cream cheese
      components: [8 oz nut-free vegan cream cheese]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Choose a mild kind and beat it briefly.
      tradeoffs: Tangier and less rich.
      limits: Tiramisu needs a night in the fridge to firm up.
      verbSets: [creaming, whipping, melting]
      rewrite: vegan cream cheese
    - id: mascarpone-soy-free
      name: Soy-free, nut-free vegan cream cheese
      components: [8 oz soy-free nut-free vegan cream cheese]
      prep:
        - Choose one with no soy, cashews or almonds on its label.
        - Beat it briefly.
      tradeoffs: Tangier and less rich.
      limits: Tiramisu needs a night in the fridge to firm up.
      verbSets: [creaming, whipping, melting]
      rewrite: vegan cream cheese
    - id: mascarpone-coconut
      name: Chilled coconut cream
      components: ['8 oz coconut cream, chilled']
      roles: [sweet]
      prep:
        - Chill the can overnight and use the solid part.
      tradeoffs: Rich and mild, with a coconut flavor.
      limits: It melts when warm, so use it in chilled desserts.
      verbSets: [creaming, whipping, melting]
    - id: mascarpone-dairy
      name: Cream cheese and cream
      components: [6 oz cream cheese, 1/4 cup heavy cream]
      prep:
        - Beat the cream cheese with the heavy cream until smooth.
      tradeoffs: Very close, with more tang.
      limits: Low-fat cream cheese turns runny.
      stepRules:
        - verbSets: [ordinary, creaming, whipping, melting]
          rewrite: cream cheese mixture
          addPrepStep: Beat {cream cheese} with {heavy cream} until smooth.

- id: ricotta
  name: Ricotta
  emoji: 🧀
  foods: [ricotta, anthotyros, brocciu, anari, urda]
  roleSet: dish
  basis: 1 cup
  options:
    - id: ricotta-vegan
      name: Vegan ricotta
      components: [1 cup vegan ricotta]
      prep:
        - Pour off any liquid and stir.
      tradeoffs: A similar soft curd, often with an almond taste.
      limits: Most brands are made from nuts or soy.
      verbSets: [creaming, whipping]
    - id: ricotta-nut-free
      name: Nut-free vegan ricotta
      components: [1 cup nut-free vegan ricotta]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Pour off any liquid and stir.
      tradeoffs: A similar soft curd, with a plainer taste.
      limits: It is usually made from soy.
      verbSets: [creaming, whipping]
      rewrite: vegan ricotta
    - id: ricotta-tofu
      name: Tofu ricotta
      components: [8 oz firm tofu, 1 tbsp lemon juice, 1 tbsp olive oil, 1/4 tsp salt]
      prep:
        - Drain the firm tofu.
        - Pulse with the lemon juice, the olive oil and the salt to fine curds.
      tradeoffs: Holds its shape in lasagna and stuffed pasta. Less milky.
      limits: Blend it fully smooth for desserts.
      stepRules:
        - verbSets: [ordinary]
          rewrite: tofu ricotta
          addPrepStep: Drain {firm tofu}. Pulse with {lemon juice}, {olive oil} and {salt} to fine curds.
    - id: ricotta-beans
      name: Mashed white beans
      components: ['1 1/4 cup white beans, cooked', 1 tbsp lemon juice, 1 tbsp olive oil]
      roles: [savory]
      convertible: false
      prep:
        - Mash the white beans with the lemon juice and the olive oil.
      tradeoffs: Creamy and denser, with a bean flavor.
      limits: For savory fillings and toast only.
      stepRules:
        - verbSets: [ordinary]
          rewrite: mashed beans
          addPrepStep: Mash {white beans} with {lemon juice} and {olive oil}.
    - id: ricotta-cottage
      name: Cottage cheese
      components: [1 cup cottage cheese]
      prep:
        - Drain it, then blend briefly.
      tradeoffs: Lighter and saltier.
      limits: Fillings turn watery unless it is drained.

- id: cottage-cheese
  name: Cottage cheese
  emoji: 🧀
  foods: [cottage cheese]
  basis: 1 cup
  options:
    - id: cottage-cheese-vegan
      name: Vegan ricotta
      components: [1 cup vegan ricotta]
      prep:
        - Pour off any liquid and stir.
      tradeoffs: Finer curds and a milder tang.
      limits: It has less protein, so bakes set a little softer.
      verbSets: [creaming, whipping]
    - id: cottage-cheese-nut-free
      name: Nut-free vegan ricotta
      components: [1 cup nut-free vegan ricotta]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Pour off any liquid and stir.
      tradeoffs: Finer curds and a milder tang.
      limits: It has less protein, so bakes set a little softer.
      verbSets: [creaming, whipping]
      rewrite: vegan ricotta
    - id: cottage-cheese-tofu
      name: Tofu and soy yogurt
      components: [6 oz firm tofu, 1/4 cup soy yogurt, 1/4 tsp salt]
      prep:
        - Crumble the firm tofu.
        - Stir in the soy yogurt and the salt.
      tradeoffs: Similar curds and protein, with a mild bean taste.
      limits: It does not melt when baked.
      stepRules:
        - verbSets: [ordinary]
          rewrite: tofu mixture
          addPrepStep: Crumble {firm tofu}. Stir in {soy yogurt} and {salt}.
    - id: cottage-cheese-coconut
      name: Thick coconut yogurt
      components: [1 cup Greek-style coconut yogurt]
      prep:
        - Choose an unsweetened kind and add a pinch of salt.
      tradeoffs: Smooth and tangy in bowls and dips.
      limits: It has no curds and little protein, so bakes will not set.
      convertible: false
      rewrite: coconut yogurt
    - id: cottage-cheese-ricotta
      name: Ricotta
      components: [1 cup ricotta]
      prep:
        - Stir in a pinch of salt.
      tradeoffs: Finer, richer and less tangy.
      limits: It is drier, so batters may need a splash of milk.

- id: farmer-cheese
  name: Farmer cheese
  emoji: 🧀
  foods: [farmer cheese]
  basis: 8 oz
  options:
    - id: farmer-cheese-vegan
      name: Vegan ricotta
      components: [8 oz vegan ricotta]
      prep:
        - Pour off any liquid and stir.
      tradeoffs: Softer and less tangy.
      limits: Doughs and fillings may need a little more flour.
      verbSets: [creaming, shaping, kneading]
    - id: farmer-cheese-nut-free
      name: Nut-free vegan ricotta
      components: [8 oz nut-free vegan ricotta]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Pour off any liquid and stir.
      tradeoffs: Softer and less tangy.
      limits: Doughs and fillings may need a little more flour.
      verbSets: [creaming, shaping, kneading]
      rewrite: vegan ricotta
    - id: farmer-cheese-tofu
      name: Tofu and lemon
      components: [8 oz firm tofu, 1 tbsp lemon juice]
      prep:
        - Press the firm tofu dry.
        - Mash it finely with the lemon juice.
      tradeoffs: Dry, fine curds for fillings and pancakes. Less creamy.
      limits: It binds less well, so handle patties gently.
      stepRules:
        - verbSets: [ordinary, shaping, kneading]
          rewrite: tofu mixture
          addPrepStep: Press {firm tofu} dry. Mash it finely with {lemon juice}.
    - id: farmer-cheese-ricotta
      name: Drained ricotta
      components: [10 oz ricotta]
      prep:
        - Drain the ricotta in a lined sieve in the fridge for 4 hours.
      tradeoffs: Sweeter and softer.
      limits: Doughs may need a little more flour.
      stepRules:
        - verbSets: [ordinary, shaping, kneading]
          rewrite: ricotta
          addPrepStep: Drain {ricotta} in a lined sieve in the fridge for 4 hours.

- id: quark
  name: Quark and fromage frais
  emoji: 🧀
  foods: [quark, fromage blanc, petit-suisse]
  basis: 1 cup
  options:
    - id: quark-soy
      name: Thick soy yogurt
      components: [1 cup Greek-style soy yogurt]
      prep:
        - Drain it for an hour if it is runny.
      tradeoffs: A similar tang, and a little looser.
      limits: Baked cheesecakes set softer.
      verbSets: [creaming]
      rewrite: soy yogurt
    - id: quark-coconut
      name: Thick coconut yogurt
      components: [1 cup Greek-style coconut yogurt]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Richer, with a coconut flavor.
      limits: It has little protein, so bakes set softer.
      verbSets: [creaming]
      rewrite: coconut yogurt
    - id: quark-greek
      name: Greek yogurt
      components: [1 cup Greek yogurt]
      prep:
        - Pour off any liquid.
      tradeoffs: Slightly more sour.
      limits: It curdles if boiled.
      verbSets: [creaming]

- id: goat-cheese
  name: Goat cheese
  emoji: 🧀
  foods:
    [
      goat cheese,
      bûcheron,
      crottin,
      humboldt fog,
      valençay,
      sainte-maure,
      selles-sur-cher,
      caprino,
      chabichou,
      picodon,
      rocamadour,
      banon,
      pélardon,
      cabécou,
      charolais cheese,
      mâconnais,
      pouligny-saint-pierre,
      rigotte,
      chevrotin,
      chavignol,
      mothais,
      brousse,
      monte enebro,
    ]
  roleSet: soft-cheese
  basis: 4 oz
  options:
    - id: goat-cheese-vegan-feta
      name: Vegan feta
      components: [4 oz vegan feta]
      roles: [crumbled]
      prep:
        - Crumble it cold.
      tradeoffs: Tangy and creamy, but saltier.
      limits: Rounds lose their shape when baked.
      verbSets: [melting, whipping]
    - id: goat-cheese-nut-free
      name: Nut-free vegan feta
      components: [4 oz nut-free vegan feta]
      roles: [crumbled]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Crumble it cold.
      tradeoffs: Tangy and creamy, but saltier.
      limits: Rounds lose their shape when baked.
      verbSets: [melting, whipping]
      rewrite: vegan feta
    - id: goat-cheese-spread
      name: Vegan cream cheese
      components: [4 oz vegan cream cheese]
      roles: [smooth]
      prep:
        - Add a squeeze of lemon.
      tradeoffs: Smooth and mild, without the earthy taste.
      limits: Too soft to crumble.
      verbSets: [melting, whipping, creaming]
    - id: goat-cheese-spread-nut-free
      name: Nut-free vegan cream cheese
      components: [4 oz nut-free vegan cream cheese]
      roles: [smooth]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Add a squeeze of lemon.
      tradeoffs: Smooth and mild, without the earthy taste.
      limits: Too soft to crumble.
      verbSets: [melting, whipping, creaming]
      rewrite: vegan cream cheese
    - id: goat-cheese-sunflower
      name: Tangy sunflower seed spread
      components: [1/2 cup sunflower seeds, 2 tbsp lemon juice, 1 tbsp olive oil, 1/4 tsp salt]
      convertible: false
      prep:
        - Simmer the sunflower seeds for 15 minutes, then drain.
        - Blend with the lemon juice, the olive oil and the salt to a thick paste, and chill.
      tradeoffs: Sharp and earthy in small spoonfuls on salads and tarts.
      limits: It does not melt.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sunflower seed spread
          addPrepStep:
            Simmer {sunflower seeds} for 15 minutes, then drain. Blend with {lemon juice}, {olive
            oil} and {salt} to a thick paste, and chill.
    - id: goat-cheese-cream-cheese
      name: Cream cheese
      components: [4 oz cream cheese]
      prep:
        - Add a squeeze of lemon.
      tradeoffs: Milder and smoother.
      limits: Too soft to crumble.
      verbSets: [melting, whipping]

- id: brie
  name: Brie and Camembert
  emoji: 🧀
  foods:
    [
      brie,
      camembert,
      brillat-savarin,
      saint-andré,
      chaource,
      coulommiers,
      explorateur,
      délice de bourgogne,
      saint-marcellin,
      saint-félicien,
      robiola,
      tunworth,
      fromager d'affinois,
      triple-cream cheese,
      limburger,
      stinking bishop,
      chaumes,
      taleggio,
      reblochon,
      époisses,
      vacherin,
      pont-l'évêque,
      livarot,
      langres,
      maroilles,
      saint-nectaire,
      caprice des dieux,
      boursault,
      pierre robert,
      vignotte,
      carré de l'est,
      soumaintrain,
      saint-florentin,
      olivet,
      rollot,
      vieux-boulogne,
      herve,
      romadur,
      brebirousse,
      pérail,
      gaperon,
      pithiviers cheese,
      la tur,
      paglierina,
      tomino,
      quartirolo,
      mt tam,
      harbison,
      waterloo cheese,
      torta del casar,
      serra da estrela,
      azeitão,
    ]
  basis: 4 oz
  options:
    - id: brie-vegan-wheel
      name: Vegan brie
      components: [4 oz vegan brie]
      prep:
        - Slice it cold.
        - To bake it whole, set it in a small dish.
      tradeoffs: Soft and creamy, with a milder rind.
      limits: It softens without running. Most brands are made from cashews.
      verbSets: [melting]
    - id: brie-vegan
      name: Vegan cream cheese
      components: [4 oz vegan cream cheese]
      prep:
        - Spread it, or warm it in a small dish.
      tradeoffs: Creamy, without the rind or the mushroom flavor.
      limits: It cannot be sliced or baked as a wheel.
      convertible: false
    - id: brie-fontina
      name: Fontina
      components: [4 oz fontina]
      prep:
        - Trim the rind and slice it thinly.
      tradeoffs: Buttery, and it melts smoothly.
      limits: Firmer when cold. Bake it in a dish, since it has no rind to hold it.
      verbSets: [melting]

- id: burrata
  name: Burrata
  emoji: 🧀
  foods: [burrata, stracciatella]
  basis: 4 oz
  options:
    - id: burrata-vegan
      name: Soft vegan mozzarella
      components: [4 oz vegan mozzarella]
      prep:
        - Choose a fresh-style ball.
        - Tear it and add a little olive oil.
      tradeoffs: Mild and soft.
      limits: It has no creamy center.
      verbSets: [melting]
    - id: burrata-avocado
      name: Avocado
      components: [4 oz avocado]
      convertible: false
      prep:
        - Slice a ripe one and salt it just before serving.
      tradeoffs: Buttery with tomatoes, peaches or toast.
      limits: Add it after any cooking.
    - id: burrata-mozzarella
      name: Fresh mozzarella
      components: [4 oz fresh mozzarella]
      prep:
        - Tear it and spoon over a little cream.
      tradeoffs: The same milky taste, but firmer.
      limits: It will not run into a sauce.
      verbSets: [melting]
