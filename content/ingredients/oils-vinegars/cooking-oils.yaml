- id: vegetable-oil
  name: Vegetable oil
  emoji: 🌻
  foods: [vegetable oil, canola oil, corn oil]
  basis: 1 cup
  verbSets: [searing, toasting]
  options:
    - id: vegetable-oil-sunflower-oil
      name: Sunflower oil
      components: [1 cup sunflower oil]
      prep: ['Use it for frying, baking or dressings.']
      tradeoffs: No change that you will notice.
      limits: Unrefined oil smokes early, so choose refined for frying.
    - id: vegetable-oil-light-olive-oil
      name: Light olive oil
      components: [1 cup light olive oil]
      prep: [Choose one labeled light or mild.]
      tradeoffs: Cakes stay moist, with a faint fruitiness.
      limits: Costly in deep-frying amounts.
      rewrite: olive oil
    - id: vegetable-oil-melted-coconut-oil
      name: Melted coconut oil
      components: ['1 cup refined coconut oil, melted']
      prep: ['Melt it, then measure.', Have the other ingredients at room temperature.]
      tradeoffs: Cakes are firmer once cool.
      limits: Sets when cold, so it is no use in dressings.
      rewrite: coconut oil
    - id: vegetable-oil-melted-butter
      name: Melted butter
      components: ['1 cup butter, melted']
      prep: [Melt it and let it cool a little.]
      tradeoffs: Richer flavor, with a firmer, slightly drier crumb.
      limits: For baking and gentle frying. It burns over high heat.
      verbSets: []
      rewrite: melted butter

- id: olive-oil
  name: Olive oil
  emoji: 🫒
  foods: [olive oil]
  basis: 1 tbsp
  verbSets: [searing, toasting]
  options:
    - id: olive-oil-avocado-oil
      name: Avocado oil
      components: [1 tbsp avocado oil]
      prep: [Use refined for cooking and unrefined for dressings.]
      tradeoffs: Just as rich, but milder and more buttery.
      limits: Lacks the peppery taste that a dipping oil needs.
    - id: olive-oil-canola-oil
      name: Canola oil
      components: [1 tbsp canola oil]
      prep: ['Use it for frying, roasting or baking.']
      tradeoffs: Cooks the same, with no flavor of its own.
      limits: Flat in pesto, on focaccia or as a finishing drizzle.
    - id: olive-oil-butter
      name: Butter
      components: [4 tsp butter]
      prep: [Melt it over medium heat.]
      tradeoffs: Richer, and food browns sooner.
      limits: Burns over high heat and sets in cold dressings.
      verbSets: [toasting]

- id: coconut-oil
  name: Coconut oil
  emoji: 🥥
  foods: [coconut oil, refined coconut oil]
  basis: 1 cup
  verbSets: [melting, creaming, cutting-in, toasting]
  options:
    - id: coconut-oil-butter
      name: Butter
      components: [1 cup butter]
      prep: ['Use it melted, soft or cold, as the recipe asks.']
      tradeoffs: Buttery instead of coconutty. Its water makes cookies a little softer.
      limits: Burns over high heat, and does not set a chocolate shell hard.
    - id: coconut-oil-canola-oil
      name: Canola oil
      components: [1 cup canola oil]
      prep: [Use it where the coconut oil would be melted.]
      tradeoffs: Neutral, and cakes stay softer.
      limits: Stays liquid, so it fails in pastry, frosting and no-bake bars.
      verbSets: [searing, toasting]
    - id: coconut-oil-vegetable-shortening
      name: Vegetable shortening
      components: [1 cup vegetable shortening]
      prep: ['Use it solid or melted, as the recipe asks.']
      tradeoffs: Makes flaky pastry, with no coconut taste.
      limits: Feels waxy in raw desserts.
      rewrite: shortening

- id: shortening
  name: Shortening
  emoji: 🥧
  foods: [vegetable shortening]
  roleSet: fat
  basis: 1 cup
  verbSets: [melting, creaming, cutting-in]
  options:
    - id: shortening-refined-coconut-oil
      name: Refined coconut oil
      components: [1 cup refined coconut oil]
      prep: [Use it cool and solid for creaming or pastry., Chill cookie dough before baking.]
      tradeoffs: Cookies spread a little more, and pastry is more brittle to roll.
      limits: Melts at about 76°F (24°C), so frosting slumps in a warm room.
      verbSets: [melting, creaming, cutting-in, searing]
      rewrite: coconut oil
    - id: shortening-butter
      name: Butter
      components: [1 1/8 cups unsalted butter]
      prep: [Use it soft for creaming and cold for pastry.]
      tradeoffs: More flavor and browning. Cookies are flatter and crisper.
      limits: Not for deep-frying.
      rewrite: butter
    - id: shortening-lard
      name: Lard
      components: [1 cup lard]
      roles: [pastry, cooking-fat]
      prep: [Chill it well for pastry.]
      tradeoffs: Very flaky crusts and biscuits, with a faint savory taste.
      limits: Tastes out of place in frosting and delicate cakes.
    - id: shortening-canola-oil
      name: Canola oil
      components: [1 cup canola oil]
      roles: [batter, cooking-fat]
      prep: [Use it where the shortening would be melted.]
      tradeoffs: Cakes and quick breads are moister and a little denser.
      limits: Cannot be creamed or cut into flour.
      verbSets: [searing]

- id: cooking-spray
  name: Cooking spray
  emoji: 🍳
  foods: [cooking spray]
  basis: 1 tsp
  options:
    - id: cooking-spray-oil
      name: A film of oil
      components: [1 tsp canola oil]
      prep: [Wipe it over the pan with a brush or paper towel.]
      tradeoffs: A slightly thicker coat than a spray gives.
      limits: Sticky cakes also need a lining of parchment.
    - id: cooking-spray-soft-butter
      name: Soft butter
      components: ['1 tsp butter, softened']
      prep: ['Rub it over the pan, into every corner.']
      tradeoffs: Gives browner, tastier edges.
      limits: Cakes can stick in a detailed Bundt pan, and it burns on a grill.
