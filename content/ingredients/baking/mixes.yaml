- id: cake-mix
  name: Cake mix
  emoji: 🎂
  foods: [cake mix, muffin mix]
  basis: 1 box
  options:
    - id: cake-mix-vegan-cake-mix
      name: Vegan cake mix
      components: [1 box vegan cake mix]
      qualifier: vegan
      prep:
        - Choose the same flavor, with no milk or egg on its label.
      tradeoffs: Almost the same.
      limits: It contains wheat.
    - id: cake-mix-gluten-free-cake-mix
      name: Gluten-free cake mix
      components: [1 box gluten-free cake mix]
      qualifier: gluten-free
      prep: [Choose the same flavor and a box of about 15 ounces (430 g).]
      tradeoffs: A little denser, and it may make a smaller cake.
      limits: Brands call for different amounts of egg and liquid, so compare with the box.
    - id: cake-mix-homemade-gluten-free-cake-mix
      name: Homemade mix with gluten-free flour
      components:
        - 2 cup gluten-free flour blend
        - 1 cup sugar
        - 1 tbsp baking powder
        - 1/2 tsp salt
      prep:
        - Whisk everything together.
        - For chocolate cake, swap a quarter of the flour for cocoa.
      tradeoffs: Plainer and less springy. Add vanilla, zest or spice to match the box.
      limits: The blend needs xanthan gum to hold together.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade cake mix
          addPrepStep: Whisk together {gluten-free flour blend}, {sugar}, {baking powder} and {salt}.
    - id: cake-mix-homemade-cake-mix
      name: Homemade cake mix
      components: [2 cup all-purpose flour, 1 cup sugar, 1 tbsp baking powder, 1/2 tsp salt]
      prep:
        - Whisk everything together.
        - For chocolate cake, swap a quarter of the flour for cocoa.
      tradeoffs: Less sweet and a little firmer. Add vanilla, zest or spice to match the box.
      limits: It toughens if beaten for as long as a boxed mix.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade cake mix
          addPrepStep: Whisk together {all-purpose flour}, {sugar}, {baking powder} and {salt}.

- id: brownie-mix
  name: Brownie mix
  emoji: 🍫
  foods: [brownie mix]
  basis: 1 box
  options:
    - id: brownie-mix-vegan-brownie-mix
      name: Vegan brownie mix
      components: [1 box vegan brownie mix]
      qualifier: vegan
      prep: [Choose a box with no milk or egg on its label.]
      tradeoffs: Almost the same.
      limits: It contains wheat.
    - id: brownie-mix-gluten-free-brownie-mix
      name: Gluten-free brownie mix
      components: [1 box gluten-free brownie mix]
      qualifier: gluten-free
      prep: [Choose a box of about the same weight.]
      tradeoffs: Just as fudgy.
      limits: Cool fully before cutting, or the squares crumble.
    - id: brownie-mix-homemade-gluten-free-brownie-mix
      name: Homemade mix with gluten-free flour
      components:
        - 1 1/2 cup sugar
        - 1 cup gluten-free flour blend
        - 2/3 cup cocoa powder
        - 1/2 tsp baking powder
        - 1/2 tsp salt
      prep: [Whisk everything together.]
      tradeoffs: A deeper cocoa taste and a less shiny top.
      limits: It has no chocolate chips, so add your own.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade brownie mix
          addPrepStep: Whisk together {sugar}, {gluten-free flour blend}, {cocoa powder}, {baking powder} and {salt}.

- id: baking-mix
  name: Biscuit and pancake mix
  emoji: 🥞
  foods: [baking mix, buttermilk baking mix]
  basis: 1 cup
  verbSets: [cutting-in, shaping]
  options:
    - id: baking-mix-vegan-baking-mix
      name: Vegan baking mix
      components: [1 cup vegan baking mix]
      qualifier: vegan
      prep: [Choose a box with no milk or egg powder.]
      tradeoffs: Less tangy.
      limits: It contains wheat.
    - id: baking-mix-gluten-free-baking-mix
      name: Gluten-free baking mix
      components: [1 cup gluten-free baking mix]
      qualifier: gluten-free
      prep:
        - Rest the batter for 5 minutes, and thin it if needed.
      tradeoffs: A little drier and more crumbly.
      limits: Some brands have no fat in them, so compare with the box.
    - id: baking-mix-homemade-gluten-free-baking-mix
      name: Homemade mix with gluten-free flour
      components:
        - 1 cup gluten-free flour blend
        - 1 1/2 tsp baking powder
        - 1/4 tsp salt
        - 1 tbsp coconut oil
      prep:
        - Whisk the dry ingredients, then rub in the solid oil.
      tradeoffs: Tender and slightly sandy.
      limits: Drop biscuits work better than rolled ones.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping]
          rewrite: homemade baking mix
          addPrepStep: Whisk together {gluten-free flour blend}, {baking powder} and {salt}, then rub in {coconut oil}.
    - id: baking-mix-homemade-baking-mix
      name: Homemade baking mix
      components: [1 cup all-purpose flour, 1 1/2 tsp baking powder, 1/4 tsp salt, 1 tbsp butter]
      prep:
        - Whisk the dry ingredients, then rub in the cold butter.
      tradeoffs: A fresher, more buttery taste.
      limits: Keep any extra in the fridge.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping]
          rewrite: homemade baking mix
          addPrepStep: Whisk together {all-purpose flour}, {baking powder} and {salt}, then rub in {butter}.

- id: cornbread-mix
  name: Cornbread mix
  emoji: 🌽
  foods: [cornbread mix]
  basis: 1 box
  options:
    - id: cornbread-mix-gluten-free-cornbread-mix
      name: Gluten-free cornbread mix
      components: [1 box gluten-free cornbread mix]
      qualifier: gluten-free
      prep:
        - Boxes are often larger, so weigh out what the recipe calls for.
      tradeoffs: A little more crumbly.
      limits: Some brands contain milk or soy.
    - id: cornbread-mix-homemade-gluten-free-cornbread-mix
      name: Homemade mix with gluten-free flour
      components:
        - 2/3 cup gluten-free flour blend
        - 1/2 cup cornmeal
        - 3 tbsp sugar
        - 1 tbsp baking powder
        - 1/4 tsp salt
        - 2 tbsp canola oil
      prep:
        - Whisk the dry ingredients, then stir in the oil.
      tradeoffs: A little more crumbly.
      limits: This matches a small box of 8.5 ounces (240 g).
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade cornbread mix
          addPrepStep: Whisk together {gluten-free flour blend}, {cornmeal}, {sugar}, {baking powder} and {salt}, then stir in {canola oil}.
    - id: cornbread-mix-homemade-cornbread-mix
      name: Homemade cornbread mix
      components:
        - 2/3 cup all-purpose flour
        - 1/2 cup cornmeal
        - 3 tbsp sugar
        - 1 tbsp baking powder
        - 1/4 tsp salt
        - 2 tbsp canola oil
      prep:
        - Whisk the dry ingredients, then stir in the oil.
      tradeoffs: Very close, without the lard that some boxes have.
      limits: This matches a small box of 8.5 ounces (240 g).
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade cornbread mix
          addPrepStep: Whisk together {all-purpose flour}, {cornmeal}, {sugar}, {baking powder} and {salt}, then stir in {canola oil}.

- id: instant-pudding-mix
  name: Instant pudding mix
  emoji: 🍮
  foods: [instant pudding mix]
  basis: 1 box
  options:
    - id: instant-pudding-mix-cooked-cornstarch-pudding
      name: Cooked cornstarch pudding
      components: [1/3 cup sugar, 3 tbsp cornstarch, 1/2 tsp vanilla powder]
      convertible: false
      prep:
        - Whisk the mixture into the recipe's milk.
        - Simmer for 2 minutes, stirring, then chill until set.
      tradeoffs: Softer and less sweet. Unlike instant mix, it sets with plant milks.
      limits: It must be cooked, so it will not thicken cold milk or whipped cream.
      stepRules:
        - verbSets: [ordinary]
          rewrite: cornstarch mixture
          addPrepStep: Whisk together {sugar}, {cornstarch} and {vanilla powder}.

- id: custard-powder
  name: Custard powder
  emoji: 🍮
  foods: [custard powder]
  basis: 1 tbsp
  options:
    - id: custard-powder-cornstarch-and-vanilla
      name: Cornstarch and vanilla
      components: [1 tbsp cornstarch, 1/8 tsp vanilla powder]
      prep: [Stir them together and use the same way.]
      tradeoffs: It sets the same but is white instead of yellow.
      limits: Not for instant custard, which already has milk and sugar.
      rewrite: cornstarch and vanilla powder

- id: cookie-mix
  name: Cookie mix
  emoji: 🍪
  foods: [cookie mix]
  basis: 1 package
  verbSets: [cutting-in, shaping]
  options:
    - id: cookie-mix-gluten-free-cookie-mix
      name: Gluten-free cookie mix
      components: [1 package gluten-free cookie mix]
      qualifier: gluten-free
      prep: [Choose the same flavor and about the same weight.]
      tradeoffs: Sandier, and it spreads a little more.
      limits: Cool the cookies on the tray, or they break.

- id: coating-mix
  name: Batter and coating mix
  emoji: 🍤
  foods: [tempura batter, seasoned flour]
  basis: 1 cup
  options:
    - id: coating-mix-gluten-free-coating-mix
      name: Gluten-free coating mix
      components: [1 cup gluten-free coating mix]
      qualifier: gluten-free
      prep: [Use it the same way.]
      tradeoffs: Fries crisper and paler.
      limits: Batters thicken as they stand, so thin them if needed.

- id: pistachio-pudding-mix
  name: Pistachio pudding mix
  emoji: 🍮
  foods: [pistachio pudding mix]
  basis: 1 oz
  options:
    - id: pistachio-pudding-mix-vanilla-pudding-mix
      name: Vanilla pudding mix
      components: [1 oz instant vanilla pudding mix]
      prep: [Add a drop of green food coloring if you like.]
      tradeoffs: It sets the same, without the nutty taste or color.
      limits: Check the label for a nut warning.
      rewrite: vanilla pudding mix
