- id: butter
  name: Butter
  emoji: 🧈
  foods: [butter]
  roleSet: fat
  basis: 1 cup
  options:
    - id: butter-vegan
      name: Vegan butter
      components: [1 cup vegan butter]
      prep:
        - Choose a firm block or sticks.
        - Use it cold, soft or melted, as the recipe asks.
      tradeoffs: Very close to butter. It softens faster and is often salted.
      limits: It does not brown like butter. Tub spreads are too wet for pastry and frosting.
      verbSets:
        &veganButterVerbSets [
          melting,
          creaming,
          cutting-in,
          whipping,
          searing,
          kneading,
          grating,
          toasting,
          scrambling,
          shaping,
        ]
    - id: butter-nut-free
      name: Nut-free vegan butter
      components: [1 cup nut-free vegan butter]
      prep:
        - Choose a firm block made from vegetable oils, with no cashews or almonds on its label.
        - Use it cold, soft or melted, as the recipe asks.
      tradeoffs: Very close to butter. It softens faster and is often salted.
      limits: It does not brown like butter. Check the label for shared equipment.
      verbSets: *veganButterVerbSets
      rewrite: vegan butter
    - id: butter-soy-free
      name: Soy-free, nut-free vegan butter
      components: [1 cup soy-free nut-free vegan butter]
      prep:
        - Choose a firm block with no soy, cashews or almonds on its label.
        - Use it cold, soft or melted, as the recipe asks.
      tradeoffs: Very close to butter. It softens faster and is often salted.
      limits: Few brands leave out both. Some use pea protein instead.
      verbSets: *veganButterVerbSets
      rewrite: vegan butter
    - id: butter-coconut-oil
      name: Refined coconut oil
      components: [14 tbsp refined coconut oil]
      roles: [creamed, pastry, batter, cooking-fat]
      prep:
        - Use it solid for creaming and pastry, and melted for batters.
      tradeoffs: No buttery taste. It is all fat, so cookies spread more and pastry is more crumbly.
      limits: It melts in a warm room, so keep dough and frosting cool.
      verbSets: [melting, creaming, cutting-in, searing, kneading, toasting, scrambling]
      rewrite: coconut oil
    - id: butter-olive-oil
      name: Olive oil
      components: [3/4 cup olive oil]
      roles: [batter, cooking-fat, spread]
      prep:
        - Choose a mild oil for cakes.
        - Add it with the wet ingredients.
      tradeoffs: Cakes stay moist for longer. It adds a fruity flavor.
      limits: It cannot be creamed or rubbed in, so it is no use in frosting or flaky pastry.
      verbSets: [melting, searing, toasting, scrambling, kneading]
    - id: butter-shortening
      name: Vegetable shortening
      components: [1 cup vegetable shortening]
      roles: [creamed, pastry, batter]
      prep:
        - Chill it for pastry.
        - Add a pinch of salt if the recipe uses salted butter.
      tradeoffs: Flaky pastry and thick, tender cookies, with little flavor.
      limits: Waxy in sauces or on bread.
      verbSets: [melting, creaming, cutting-in, whipping]
      rewrite: shortening
    - id: butter-sunflower-oil
      name: Sunflower oil
      components: [14 tbsp sunflower oil]
      roles: [batter, cooking-fat]
      prep:
        - Use it where the recipe melts the butter.
      tradeoffs: A soft, moist crumb and no added flavor.
      limits: It stays liquid, so crumb crusts and no-bake bars will not set.
      verbSets: [melting, searing, toasting, scrambling]
    - id: butter-margarine
      name: Margarine
      components: [1 cup margarine]
      prep:
        - Choose sticks with about 80% fat.
      tradeoffs: Softer cookies and a milder flavor.
      limits: Many brands contain milk. Low-fat spreads do not bake well.
      verbSets: [melting, creaming, cutting-in, whipping, kneading]

- id: ghee
  name: Ghee
  emoji: 🧈
  foods: [ghee]
  basis: 1 tbsp
  options:
    - id: ghee-coconut-oil
      name: Refined coconut oil
      components: [1 tbsp refined coconut oil]
      prep:
        - Melt it as you would ghee.
      tradeoffs: Takes high heat and sets as it cools, without the toasted flavor.
      limits: Sweets that rely on ghee taste plainer.
      verbSets: [melting, searing, toasting, kneading, tempering]
      rewrite: coconut oil
    - id: ghee-sunflower-oil
      name: Sunflower oil
      components: [1 tbsp sunflower oil]
      prep:
        - Heat it until it shimmers before adding spices.
      tradeoffs: Lighter, so the spices stand out.
      limits: It stays liquid, so laddoos and fudge will not hold.
      verbSets: [searing, toasting]
    - id: ghee-butter
      name: Butter
      components: [1 tbsp butter]
      prep:
        - Melt it over medium heat.
      tradeoffs: Rich and creamy, but less toasty.
      limits: It burns at high heat.
      verbSets: [melting, toasting, kneading]

- id: brown-butter
  name: Brown or clarified butter
  emoji: 🧈
  foods: [brown butter, clarified butter]
  roleSet: fat
  basis: 1/2 cup
  options:
    - id: brown-butter-vegan
      name: Vegan butter
      components: [1/2 cup vegan butter]
      prep:
        - Melt it gently and let it bubble for 2 minutes.
      tradeoffs: Rich, but without the toffee flavor.
      limits: Most brands never turn brown, so do not wait for the color.
      verbSets: *veganButterVerbSets
    - id: brown-butter-nut-free
      name: Nut-free vegan butter
      components: [1/2 cup nut-free vegan butter]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Melt it gently and let it bubble for 2 minutes.
      tradeoffs: Rich, but without the toffee flavor.
      limits: Most brands never turn brown, so do not wait for the color.
      verbSets: *veganButterVerbSets
      rewrite: vegan butter
    - id: brown-butter-olive-oil
      name: Olive oil
      components: [1/2 cup olive oil]
      roles: [cooking-fat, spread]
      prep:
        - Warm it gently with any herbs in the recipe.
      tradeoffs: Fruity instead of toasty. Good on pasta and vegetables.
      limits: It does not firm up for cookies or frosting.
    - id: brown-butter-coconut-oil
      name: Refined coconut oil
      components: [1/2 cup refined coconut oil]
      prep: [Melt it gently and add a pinch of salt.]
      tradeoffs: It firms up as it cools, but has no toffee flavor.
      limits: It never turns brown. Frosting melts in a warm room.
      verbSets: [melting, creaming]
      rewrite: coconut oil
    - id: brown-butter-ghee
      name: Ghee
      components: [1/2 cup ghee]
      prep:
        - Melt it over low heat.
      tradeoffs: A gentler toasted flavor, with no brown specks.
      limits: It will not brown any further.
      verbSets: [melting]

- id: garlic-butter
  name: Garlic butter
  emoji: 🧈
  foods: [garlic butter]
  basis: 1/2 cup
  options:
    - id: garlic-butter-vegan
      name: Vegan butter and garlic
      components: ['1/2 cup vegan butter, softened', '2 clove garlic, minced']
      prep:
        - Mash the vegan butter with the garlic.
      tradeoffs: Spreads and melts the same way. Add parsley if you like.
      limits: It softens quickly, so chill it before slicing.
      stepRules:
        - verbSets: [ordinary, melting, searing, toasting]
          rewrite: vegan butter mixture
          addPrepStep: Mash {vegan butter} with {garlic}.
    - id: garlic-butter-nut-free
      name: Nut-free vegan butter and garlic
      components: ['1/2 cup nut-free vegan butter, softened', '2 clove garlic, minced']
      prep:
        - Mash the nut-free vegan butter with the garlic.
      tradeoffs: Spreads and melts the same way. Add parsley if you like.
      limits: It softens quickly. Check the label for shared equipment.
      stepRules:
        - verbSets: [ordinary, melting, searing, toasting]
          rewrite: vegan butter mixture
          addPrepStep: Mash {nut-free vegan butter} with {garlic}.
    - id: garlic-butter-oil
      name: Olive oil and garlic
      components: [6 tbsp olive oil, '2 clove garlic, minced']
      prep:
        - Stir the garlic into the olive oil.
      tradeoffs: Bread bakes crisper and tastes less creamy.
      limits: Make it fresh. Raw garlic in oil does not keep.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: garlic oil
          addPrepStep: Stir {garlic} into {olive oil}.

- id: honey-butter
  name: Honey butter
  emoji: 🧈
  foods: [honey butter]
  basis: 1/2 cup
  options:
    - id: honey-butter-vegan
      name: Vegan butter and maple syrup
      components: ['6 tbsp vegan butter, softened', 2 tbsp maple syrup]
      prep:
        - Beat the vegan butter with the maple syrup.
      tradeoffs: A little softer, with a maple taste.
      limits: It can weep if it stands in a warm room.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: vegan butter mixture
          addPrepStep: Beat {vegan butter} with {maple syrup}.
    - id: honey-butter-homemade
      name: Butter and honey
      components: ['6 tbsp butter, softened', 2 tbsp honey]
      prep:
        - Beat the butter with the honey.
      tradeoffs: The same thing, made at home.
      limits: Too hard to spread straight from the fridge.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: butter mixture
          addPrepStep: Beat {butter} with {honey}.

- id: margarine
  name: Margarine
  emoji: 🧈
  foods: [margarine]
  roleSet: fat
  basis: 1 cup
  options:
    - id: margarine-vegan
      name: Vegan butter
      components: [1 cup vegan butter]
      prep:
        - Match block for block, or tub for tub.
      tradeoffs: Bakes almost the same.
      limits: Many brands contain soy or nuts.
      verbSets: *veganButterVerbSets
    - id: margarine-nut-free
      name: Nut-free vegan butter
      components: [1 cup nut-free vegan butter]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Match block for block, or tub for tub.
      tradeoffs: Bakes almost the same.
      limits: Many brands contain soy.
      verbSets: *veganButterVerbSets
      rewrite: vegan butter
    - id: margarine-coconut-oil
      name: Refined coconut oil
      components: [14 tbsp refined coconut oil]
      roles: [creamed, pastry, batter, cooking-fat]
      prep:
        - Use it soft but still solid.
        - Add a pinch of salt.
      tradeoffs: Crisper edges and a plainer taste.
      limits: Hard when cold and runny in a warm room.
      verbSets: [melting, creaming, cutting-in]
      rewrite: coconut oil
    - id: margarine-butter
      name: Butter
      components: [1 cup butter]
      prep:
        - Soften it first for creaming.
      tradeoffs: A fuller flavor and a firmer crumb.
      limits: Too hard to beat straight from the fridge.
      verbSets: [melting, creaming, cutting-in]

- id: vegan-butter
  name: Vegan butter
  emoji: 🧈
  foods: [vegan butter]
  roleSet: fat
  basis: 1 cup
  options:
    - id: vegan-butter-coconut-oil
      name: Refined coconut oil
      components: [14 tbsp refined coconut oil]
      roles: [creamed, pastry, batter, cooking-fat]
      prep:
        - Use it solid for creaming and pastry.
        - Add a pinch of salt.
      tradeoffs: A shorter, crisper texture with no buttery taste.
      limits: Frosting melts in a warm room.
      verbSets: [melting, creaming, cutting-in]
      rewrite: coconut oil
    - id: vegan-butter-olive-oil
      name: Olive oil
      components: [3/4 cup olive oil]
      roles: [batter, cooking-fat, spread]
      prep:
        - Add it with the wet ingredients.
      tradeoffs: Moist, with a fruity flavor.
      limits: Not for frosting or flaky pastry.
      verbSets: [searing]
    - id: vegan-butter-dairy
      name: Butter
      components: [1 cup butter]
      prep:
        - Use salted butter for the closest match.
      tradeoffs: Richer, and it browns more.
      limits: It takes longer to soften.
      verbSets: [melting, creaming, cutting-in]
