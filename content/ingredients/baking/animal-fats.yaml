- id: lard
  name: Lard
  emoji: 🥧
  foods: [lard]
  roleSet: fat
  basis: 1 cup
  options:
    - id: lard-shortening
      name: Vegetable shortening
      components: [1 cup vegetable shortening]
      prep:
        - Chill it for pastry.
      tradeoffs: Just as flaky, with no savory taste.
      limits: Beans and tamales need more seasoning.
      verbSets: [melting, cutting-in, creaming, kneading, searing, whipping]
      rewrite: shortening
    - id: lard-coconut-oil
      name: Refined coconut oil
      components: [1 cup refined coconut oil]
      prep:
        - Use it solid but not hard.
      tradeoffs: Crisp, and a little more crumbly.
      limits: It melts in warm hands, so work quickly.
      verbSets: [melting, cutting-in, creaming, kneading, searing]
      rewrite: coconut oil
    - id: lard-butter
      name: Butter
      components: [1 1/4 cup butter]
      prep:
        - Use it cold, and add a little less water to the dough.
      tradeoffs: More flavor and more browning.
      limits: It burns at frying heat.
      verbSets: [melting, cutting-in, creaming, kneading]

- id: suet
  name: Suet
  emoji: 🥧
  foods: [suet]
  basis: 4 oz
  options:
    - id: suet-vegetable
      name: Vegetable suet
      components: [4 oz vegetable suet]
      prep:
        - Stir it straight into the flour.
      tradeoffs: Almost the same in dumplings and puddings.
      limits: It is usually dusted with wheat flour.
      verbSets: [cutting-in, grating, kneading]
    - id: suet-coconut-oil
      name: Grated coconut oil
      components: ['3 1/2 oz refined coconut oil, chilled and grated']
      prep:
        - Chill it until hard and grate it coarsely.
      tradeoffs: A slightly denser crumb.
      limits: It melts sooner, so keep the mixture cold.
      verbSets: [cutting-in, grating, kneading]
      rewrite: coconut oil
    - id: suet-butter
      name: Grated frozen butter
      components: ['4 oz butter, frozen and grated']
      prep:
        - Freeze it, grate it and toss it in the flour.
      tradeoffs: Richer and heavier.
      limits: Steamed puddings can turn greasy.
      verbSets: [cutting-in, grating, kneading]

- id: bacon-fat
  name: Bacon fat
  emoji: 🥓
  foods: [bacon fat]
  roleSet: fat
  basis: 2 tbsp
  options:
    - id: bacon-fat-paprika
      name: Olive oil and smoked paprika
      components: [2 tbsp olive oil, 1/4 tsp smoked paprika]
      prep:
        - Stir the smoked paprika into the olive oil.
      tradeoffs: Smoky, lighter and less salty.
      limits: Paprika burns over high heat.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: paprika oil
          addPrepStep: Stir {smoked paprika} into {olive oil}.
    - id: bacon-fat-butter
      name: Butter
      components: [2 tbsp butter]
      prep:
        - Melt it over medium heat.
      tradeoffs: Rich in gravy and cornbread, with no smoke.
      limits: It burns in a very hot pan.
      verbSets: [melting]

- id: duck-fat
  name: Duck fat, schmaltz and dripping
  emoji: 🦆
  foods: [duck fat, goose fat, schmaltz, tallow, lamb fat]
  basis: 1/4 cup
  options:
    - id: duck-fat-coconut-oil
      name: Refined coconut oil
      components: [1/4 cup refined coconut oil]
      prep:
        - Melt it in the pan or roasting dish.
      tradeoffs: Crisps well and firms when chilled.
      limits: It has no roasted flavor, so season more.
      verbSets: [searing, melting, cutting-in]
      rewrite: coconut oil
    - id: duck-fat-sunflower-oil
      name: Sunflower oil
      components: [1/4 cup sunflower oil]
      prep:
        - Heat it well before adding potatoes or batter.
      tradeoffs: Just as crisp, and lighter.
      limits: It stays liquid, so it is no use in pastry.
      verbSets: [searing]
    - id: duck-fat-ghee
      name: Ghee
      components: [1/4 cup ghee]
      prep:
        - Melt it in the pan or roasting dish.
      tradeoffs: Rich and toasty.
      limits: It tastes of butter, not of meat.
      verbSets: [searing, melting]
