- id: baking-powder
  name: Baking powder
  emoji: 🧁
  foods: [baking powder]
  basis: 1 tsp
  options:
    - id: baking-powder-baking-soda-and-cream-of-tartar
      name: Baking soda and cream of tartar
      components: [1/4 tsp baking soda, 1/2 tsp cream of tartar]
      prep: [Whisk both into the dry ingredients.]
      tradeoffs: The same lift, but it starts as soon as the batter is wet.
      limits: Bake at once. Not for batters that rest.
      rewrite: baking soda and cream of tartar
    - id: baking-powder-baking-soda-and-lemon-juice
      name: Baking soda and lemon juice
      components: [1/4 tsp baking soda, 1 1/2 tsp lemon juice]
      maxQty: 3
      convertible: false
      prep: [Put the soda in the dry ingredients and the juice in the wet.]
      tradeoffs: A faint tang, and a little more browning.
      limits: Bake at once. The taste shows in large amounts.
      rewrite: baking soda and lemon juice

- id: baking-soda
  name: Baking soda
  emoji: 🧂
  foods: [baking soda]
  basis: 1 tsp
  options:
    - id: baking-soda-baking-powder
      name: Baking powder
      components: [3 tsp baking powder]
      maxQty: 1.5
      prep: [Whisk it into the dry ingredients and halve the salt.]
      tradeoffs: Paler, puffier and a little tangier.
      limits: Large amounts taste bitter. Not for pretzel baths, brittle or softening beans.

- id: cream-of-tartar
  name: Cream of tartar
  emoji: 🥄
  foods: [cream of tartar]
  basis: 1 tsp
  verbSets: [whipping]
  options:
    - id: cream-of-tartar-lemon-juice
      name: Lemon juice
      components: [2 tsp lemon juice]
      prep:
        - Add it to egg whites once they foam, or to the wet ingredients.
      tradeoffs: A trace of lemon.
      limits: Snickerdoodles lose some of their tang and chew.
    - id: cream-of-tartar-white-vinegar
      name: White vinegar
      components: [2 tsp white vinegar]
      prep:
        - Add it to egg whites once they foam, or to the wet ingredients.
      tradeoffs: The sharp smell bakes off.
      limits: It can be tasted in uncooked icing.

- id: active-dry-yeast
  name: Active dry yeast
  emoji: 🍞
  foods: [active dry yeast]
  basis: 1 tsp
  verbSets: [blooming, kneading]
  options:
    - id: active-dry-yeast-instant-yeast
      name: Instant yeast
      components: [3/4 tsp instant yeast]
      prep:
        - Mix it straight into the flour, or dissolve it as the recipe says.
      tradeoffs: The dough may rise 15 minutes sooner.
      limits: Rapid-rise kinds tire in a long, cold rise.
    - id: active-dry-yeast-fresh-yeast
      name: Fresh yeast
      components: [7 g fresh yeast]
      prep: [Crumble it into the lukewarm liquid.]
      tradeoffs: A slightly richer smell.
      limits: It keeps for only two weeks in the fridge.

- id: instant-yeast
  name: Instant yeast
  emoji: 🍞
  foods: [instant yeast]
  basis: 1 tsp
  verbSets: [blooming, kneading]
  options:
    - id: instant-yeast-active-dry-yeast
      name: Active dry yeast
      components: [1 1/4 tsp active dry yeast]
      prep:
        - Dissolve it in some of the recipe's liquid, lukewarm, for 5 minutes.
      tradeoffs: Allow 15 to 20 minutes more for each rise.
      limits: Too slow for a bread machine's rapid cycle.
    - id: instant-yeast-fresh-yeast
      name: Fresh yeast
      components: [9 g fresh yeast]
      prep: [Crumble it into the lukewarm liquid.]
      tradeoffs: A slightly richer smell.
      limits: Hot liquid kills it, so keep it at body heat.

- id: fresh-yeast
  name: Fresh yeast
  emoji: 🍞
  foods: [fresh yeast]
  basis: 30 g
  verbSets: [blooming, kneading]
  options:
    - id: fresh-yeast-instant-yeast
      name: Instant yeast
      components: [10 g instant yeast]
      prep: [Mix it straight into the flour.]
      tradeoffs: Almost no difference in the loaf.
      limits: Very sweet doughs rise more slowly.
    - id: fresh-yeast-active-dry-yeast
      name: Active dry yeast
      components: [13 g active dry yeast]
      prep:
        - Dissolve it in some of the recipe's liquid, lukewarm.
      tradeoffs: A slower start.
      limits: It dissolves poorly in cold liquid.

- id: sourdough-starter
  name: Sourdough starter
  emoji: 🫙
  foods: [sourdough starter, sourdough discard]
  basis: 1 cup
  options:
    - id: sourdough-starter-gluten-free-sourdough-starter
      name: Gluten-free sourdough starter
      components: [1 cup gluten-free sourdough starter]
      prep: [Use one that was begun and fed on brown rice or sorghum flour.]
      tradeoffs: The same tang, with less stretch.
      limits: The rest of the flour must be gluten-free too. A wheat starter fed on rice flour still holds gluten.
      rewrite: gluten-free starter
    - id: sourdough-starter-overnight-yeast-sponge
      name: Overnight yeast sponge
      components: [1 cup all-purpose flour, 1/2 cup water, 1/4 tsp instant yeast]
      convertible: false
      prep:
        - Stir everything together.
        - Cover and leave at room temperature for 8 to 12 hours.
      tradeoffs: Good flavor, but hardly sour.
      limits: The dough rises much faster, so watch it instead of the clock.
      stepRules:
        - verbSets: [ordinary, kneading]
          rewrite: yeast sponge
          addPrepStep: Stir together {all-purpose flour}, {water} and {instant yeast}. Cover and leave for 8 to 12 hours.
