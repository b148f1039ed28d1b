- id: milk
  name: Milk
  emoji: 🥛
  foods: [milk, goat milk, sheep milk, buffalo milk, camel milk]
  roleSet: milk
  basis: 1 cup
  options:
    - id: milk-soy
      name: Soy milk
      components: [1 cup soy milk]
      prep:
        - Choose plain and unsweetened.
        - Shake the carton well.
      tradeoffs: The closest to milk in body and browning, with a faint bean taste.
      limits: It can split if boiled hard. Instant pudding will not set with it.
      verbSets: [melting, tempering, kneading, creaming, scrambling]
    - id: milk-oat
      name: Oat milk
      components: [1 cup oat milk]
      prep:
        - Choose plain and unsweetened.
        - Shake the carton well.
      tradeoffs: Creamy and slightly sweet.
      limits: Custards set softer. Only some brands are gluten-free.
      verbSets: [melting, tempering, kneading, creaming, scrambling]
    - id: milk-rice
      name: Rice milk
      components: [1 cup rice milk]
      prep:
        - Choose plain and unsweetened.
        - Shake the carton well.
      tradeoffs: Mild, thin and a little sweet.
      limits: Sauces take longer to thicken, and instant pudding will not set. It is not advised as a drink for children under five.
      verbSets: [melting, tempering, kneading, creaming, scrambling]
    - id: milk-almond
      name: Almond milk
      components: [1 cup almond milk]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Light, with a faint nut flavor. Bakes brown less.
      limits: Too thin for a rich custard.
      verbSets: [melting, tempering, kneading, creaming, scrambling]
    - id: milk-coconut
      name: Canned coconut milk
      components: [1 cup coconut milk]
      roles: [sweet]
      prep:
        - Stir the can until smooth before measuring.
      tradeoffs: Richer than milk. Good in sweet breads and rice pudding.
      limits: The coconut flavor comes through.
      verbSets: [melting, tempering, kneading, creaming, scrambling]
    - id: milk-evaporated
      name: Evaporated milk and water
      components: [1/2 cup evaporated milk, 1/2 cup water]
      prep:
        - Stir the evaporated milk into the water.
      tradeoffs: Cooks like whole milk, with a light caramel taste.
      limits: Better for cooking than for drinking.
      stepRules:
        - verbSets: [ordinary, melting, tempering, kneading, creaming, scrambling]
          rewrite: diluted evaporated milk
          addPrepStep: Stir {evaporated milk} into {water}.

- id: buttermilk
  name: Buttermilk
  emoji: 🥛
  foods: [buttermilk]
  roleSet: buttermilk
  basis: 1 cup
  options:
    - id: buttermilk-soy
      name: Soy milk and lemon
      components: [1 cup soy milk, 1 tbsp lemon juice]
      prep:
        - Stir the lemon juice into the soy milk.
        - Leave for 15 minutes to thicken.
      tradeoffs: Curdles and lifts a batter much as buttermilk does.
      limits: A little thin for creamy dressings.
      stepRules:
        - verbSets: [ordinary, kneading, creaming, cutting-in]
          rewrite: soured soy milk
          addPrepStep: Stir {lemon juice} into {soy milk}. Leave for 15 minutes to thicken.
    - id: buttermilk-rice
      name: Rice milk and lemon
      components: [1 cup rice milk, 1 tbsp lemon juice]
      prep:
        - Stir the lemon juice into the rice milk.
        - Leave for 15 minutes.
      tradeoffs: Sour enough to work with baking soda, but batters are runnier.
      limits: It will not thicken. Hold a little back in biscuit or scone dough.
      stepRules:
        - verbSets: [ordinary, kneading, creaming, cutting-in]
          rewrite: soured rice milk
          addPrepStep: Stir {lemon juice} into {rice milk}. Leave for 15 minutes.
    - id: buttermilk-milk
      name: Milk and lemon
      components: [1 cup milk, 1 tbsp lemon juice]
      prep:
        - Stir the lemon juice into the milk.
        - Leave for 5 minutes.
      tradeoffs: The same rise, with a milder tang.
      limits: It clings less well as a marinade.
      stepRules:
        - verbSets: [ordinary, kneading, creaming, cutting-in]
          rewrite: soured milk
          addPrepStep: Stir {lemon juice} into {milk}. Leave for 5 minutes.
    - id: buttermilk-yogurt
      name: Yogurt and milk
      components: [3/4 cup plain yogurt, 1/4 cup milk]
      prep:
        - Whisk the plain yogurt with the milk until smooth.
      tradeoffs: The closest in thickness and tang.
      limits: Greek yogurt needs about twice as much milk.
      stepRules:
        - verbSets: [ordinary, kneading, creaming, cutting-in]
          rewrite: thinned yogurt
          addPrepStep: Whisk {plain yogurt} with {milk} until smooth.

- id: kefir
  name: Kefir
  emoji: 🥛
  foods: [kefir]
  basis: 1 cup
  options:
    - id: kefir-coconut
      name: Thinned coconut yogurt
      components: [3/4 cup coconut yogurt, 1/4 cup water]
      prep:
        - Whisk the coconut yogurt with the water until pourable.
      tradeoffs: Tangy and rich, with some coconut flavor.
      limits: It will not start a new batch of kefir.
      stepRules:
        - verbSets: [ordinary]
          rewrite: thinned coconut yogurt
          addPrepStep: Whisk {coconut yogurt} with {water} until pourable.
    - id: kefir-soy
      name: Thinned soy yogurt
      components: [3/4 cup soy yogurt, 1/4 cup water]
      prep:
        - Whisk the soy yogurt with the water until pourable.
      tradeoffs: A similar body, with no fizz.
      limits: Sweetened kinds spoil savory dishes.
      stepRules:
        - verbSets: [ordinary]
          rewrite: thinned soy yogurt
          addPrepStep: Whisk {soy yogurt} with {water} until pourable.
    - id: kefir-buttermilk
      name: Buttermilk
      components: [1 cup buttermilk]
      prep:
        - Shake the carton well.
      tradeoffs: Bakes the same way.
      limits: Saltier in a smoothie.

- id: evaporated-milk
  name: Evaporated milk
  emoji: 🥫
  foods: [evaporated milk]
  roleSet: dish
  basis: 1 cup
  options:
    - id: evaporated-milk-coconut
      name: Canned coconut milk
      components: [1 cup coconut milk]
      roles: [sweet]
      prep:
        - Use a full-fat can and stir it smooth.
      tradeoffs: Just as rich, with a coconut flavor.
      limits: Pies set a little softer, so chill them before slicing.
      verbSets: [melting, tempering]
    - id: evaporated-milk-soy-cream
      name: Soy cream
      components: [1 cup soy cream]
      prep:
        - Choose an unsweetened cooking cream.
      tradeoffs: Smooth and neutral, without the caramel note.
      limits: Simmer it gently or it may split.
      verbSets: [melting, tempering]
    - id: evaporated-milk-rice
      name: Reduced rice milk
      components: [2 cup rice milk]
      prep:
        - Simmer the rice milk in a wide pan for about 25 minutes, until reduced by half.
        - Let it cool.
      tradeoffs: Sweeter and lighter.
      limits: It has little protein, so sauces and fillings are thinner.
      stepRules:
        - verbSets: [ordinary, melting, tempering]
          rewrite: reduced rice milk
          addPrepStep:
            Simmer {rice milk} in a wide pan until reduced by half, about 10 minutes for each cup (240 ml). Let it
            cool.
    - id: evaporated-milk-half-and-half
      name: Half-and-half
      components: [1 cup half-and-half]
      prep:
        - Use it straight from the carton.
      tradeoffs: A little richer, with a fresher taste.
      limits: It curdles more easily when boiled.
      verbSets: [melting, tempering]

- id: condensed-milk
  name: Sweetened condensed milk
  emoji: 🥫
  foods: [sweetened condensed milk]
  roleSet: condensed-milk
  basis: 1 cup
  options:
    - id: condensed-milk-coconut
      name: Condensed coconut milk
      components: [1 cup sweetened condensed coconut milk]
      prep:
        - Stir the can until smooth.
      tradeoffs: Just as sweet and sticky, with a coconut flavor.
      limits: Citrus juice does not thicken it, so no-bake lime pies stay soft.
      verbSets: [melting, whipping]
      rewrite: condensed coconut milk
    - id: condensed-milk-homemade
      name: Coconut milk and sugar
      components: [1 3/4 cup coconut milk, 1/2 cup sugar]
      prep:
        - Simmer the coconut milk with the sugar for about 40 minutes, stirring often, until reduced
          by half.
        - Let it cool.
      tradeoffs: Darker and a little less sweet.
      limits: It thickens only as it cools. Fudge sets softer.
      stepRules:
        - verbSets: [ordinary, melting, whipping]
          rewrite: condensed coconut milk
          addPrepStep:
            Simmer {coconut milk} with {sugar} for about 20 minutes for each cup (240 ml) of liquid, stirring often, until reduced
            by half. Let it cool.
    - id: condensed-milk-evaporated
      name: Evaporated milk and sugar
      components: [3/4 cup evaporated milk, 3/4 cup sugar]
      prep:
        - Simmer the evaporated milk with the sugar for 5 minutes, stirring.
        - Let it cool.
      tradeoffs: The same flavor, but runnier.
      limits: Too thin for quick fudge.
      stepRules:
        - verbSets: [ordinary, melting, whipping]
          rewrite: sweetened milk
          addPrepStep: Simmer {evaporated milk} with {sugar} for 5 minutes, stirring. Let it cool.

- id: milk-powder
  name: Milk powder
  emoji: 🥛
  foods: [milk powder]
  roleSet: milk-powder
  basis: 1/4 cup
  options:
    - id: milk-powder-soy
      name: Soy milk powder
      components: [1/4 cup soy milk powder]
      prep:
        - Whisk it into the dry ingredients.
      tradeoffs: Softens bread in the same way, with a faint bean taste.
      limits: Not for sweets made mostly of milk powder.
      verbSets: [kneading, creaming]
    - id: milk-powder-rice
      name: Rice milk powder
      components: [1/4 cup rice milk powder]
      prep:
        - Sift it into the dry ingredients.
      tradeoffs: Mild and sweeter.
      limits: It adds little protein or richness.
      verbSets: [kneading, creaming]
    - id: milk-powder-coconut
      name: Coconut milk powder
      components: [1/4 cup coconut milk powder]
      prep:
        - Sift out any lumps.
      tradeoffs: Richer, with a coconut flavor.
      limits: Many brands add milk protein, listed as caseinate.
      verbSets: [kneading, creaming]

- id: buttermilk-powder
  name: Buttermilk powder
  emoji: 🥛
  foods: [buttermilk powder]
  basis: 1/4 cup
  options:
    - id: buttermilk-powder-soy
      name: Soy milk powder and cream of tartar
      components: [1/4 cup soy milk powder, 1 1/2 tsp cream of tartar]
      prep:
        - Whisk them together.
      tradeoffs: Sour enough to work with baking soda, with a faint bean taste.
      limits: Less tangy in dips and seasoning mixes.
      stepRules:
        - verbSets: [ordinary]
          rewrite: soy milk powder
          addPrepStep: Whisk {cream of tartar} into {soy milk powder}.
    - id: buttermilk-powder-rice
      name: Rice milk powder and cream of tartar
      components: [1/4 cup rice milk powder, 1 1/2 tsp cream of tartar]
      prep:
        - Whisk them together.
      tradeoffs: Sour enough to work with baking soda, and a little sweeter.
      limits: It adds little richness.
      stepRules:
        - verbSets: [ordinary]
          rewrite: rice milk powder
          addPrepStep: Whisk {cream of tartar} into {rice milk powder}.

- id: malted-milk-powder
  name: Malted milk powder
  emoji: 🥛
  foods: [malted milk powder]
  basis: 1/4 cup
  options:
    - id: malted-milk-powder-soy
      name: Soy milk powder and malt powder
      components: [2 tbsp soy milk powder, 2 tbsp malt powder]
      prep:
        - Whisk them together.
      tradeoffs: The same toasty flavor, and a little less creamy.
      limits: Use non-diastatic malt. The diastatic kind turns doughs gummy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: malt mixture
          addPrepStep: Whisk {malt powder} with {soy milk powder}.
    - id: malted-milk-powder-rice
      name: Rice milk powder
      components: [1/4 cup rice milk powder]
      prep:
        - Sift it in.
      tradeoffs: Mild and sweet.
      limits: It has no malt flavor.

- id: chocolate-milk
  name: Chocolate milk
  emoji: 🥛
  foods: [chocolate milk]
  basis: 1 cup
  options:
    - id: chocolate-milk-soy
      name: Chocolate soy milk
      components: [1 cup chocolate soy milk]
      prep:
        - Shake the carton well.
      tradeoffs: Very close, since cocoa hides the bean taste.
      limits: It can split if boiled hard.
    - id: chocolate-milk-oat
      name: Chocolate oat milk
      components: [1 cup chocolate oat milk]
      prep:
        - Shake the carton well.
      tradeoffs: Creamy and a little sweeter.
      limits: Only some brands are gluten-free.

- id: eggnog
  name: Eggnog
  emoji: 🥛
  foods: [eggnog]
  roleSet: milk
  basis: 1 cup
  options:
    - id: eggnog-vegan
      name: Vegan eggnog
      components: [1 cup vegan eggnog]
      prep:
        - Shake the carton well.
      tradeoffs: The same spices, and a little thinner.
      limits: It has no egg, so it helps less to set a custard. Sold mostly in winter.
    - id: eggnog-coconut
      name: Spiced coconut milk
      components: [1 cup coconut milk, 2 tbsp sugar, 1/4 tsp nutmeg]
      prep:
        - Whisk the sugar and the nutmeg into the coconut milk.
      tradeoffs: Just as rich, with a coconut flavor.
      limits: It separates in the fridge, so whisk it again before serving.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spiced coconut milk
          addPrepStep: Whisk {sugar} and {nutmeg} into {coconut milk}.

- id: whey-protein
  name: Whey protein powder
  emoji: 🥛
  foods: [whey protein, protein powder]
  basis: 1 scoop
  options:
    - id: whey-protein-pea
      name: Pea protein powder
      components: [1 scoop pea protein powder]
      prep:
        - Blend it in, and add a splash more liquid.
      tradeoffs: Thicker and earthier, with about as much protein.
      limits: It dries out bakes. Some people who react to soy or peanuts react to peas too.
    - id: whey-protein-rice
      name: Rice protein powder
      components: [1 scoop rice protein powder]
      prep:
        - Blend it well.
      tradeoffs: Mild and a little chalky.
      limits: It settles in thin drinks.
