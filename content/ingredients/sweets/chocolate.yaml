- id: chocolate-chips
  name: Chocolate chips
  emoji: 🍫
  foods: [chocolate chips, milk chocolate chips]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: chocolate-chips-dairy-free-chocolate-chips
      name: Dairy-free chocolate chips
      components: [1 cup dairy-free chocolate chips]
      prep: [Choose a bag with no milk in the ingredients or the warning.]
      tradeoffs: A little darker and less creamy.
      limits: Many contain soy lecithin.
    - id: chocolate-chips-allergy-friendly-chocolate-chips
      name: Allergy-friendly chocolate chips
      components: [1 cup allergy-friendly chocolate chips]
      prep:
        - Look for chips made from only cocoa and sugar, in a factory free of milk, soy, peanuts and nuts.
      tradeoffs: A clean, dark taste. They melt a little thicker.
      limits: Too thick for dipping unless you stir in a little oil.
    - id: chocolate-chips-chopped-dark-chocolate
      name: Chopped dark chocolate
      components:
        - 6 oz dark chocolate, chopped
      prep: [Chop it into small chunks.]
      tradeoffs: It melts into pools and streaks.
      limits: Dark chocolate often contains milk or soy.
      rewrite: chopped chocolate
    - id: chocolate-chips-cacao-nibs
      name: Cacao nibs
      components: [1/2 cup cacao nibs]
      prep: [Stir them in as they are.]
      tradeoffs: Crunchy and bitter, with no sugar.
      limits: They do not melt.
      verbSets: []

- id: dark-chocolate
  name: Dark chocolate
  emoji: 🍫
  foods: [dark chocolate, mexican chocolate]
  basis: 1 oz
  verbSets: [melting, grating, tempering]
  options:
    - id: dark-chocolate-dairy-free-dark-chocolate
      name: Dairy-free dark chocolate
      components: [1 oz dairy-free dark chocolate]
      prep:
        - Choose a similar cocoa percentage, with no milk in the ingredients or the warning.
      tradeoffs: Almost no difference.
      limits: Many bars contain soy lecithin.
      rewrite: dairy-free chocolate
    - id: dark-chocolate-allergy-friendly-dark-chocolate
      name: Allergy-friendly dark chocolate
      components: [1 oz allergy-friendly dark chocolate]
      prep:
        - Look for a bar made from only cocoa and sugar, in a factory free of milk, soy, peanuts and nuts.
      tradeoffs: It melts a little thicker.
      limits: Too thick for a thin coating unless you stir in a little oil.
      rewrite: allergy-friendly chocolate
    - id: dark-chocolate-cocoa-sugar-and-coconut-oil
      name: Cocoa, sugar and coconut oil
      components:
        - 1 1/2 tbsp cocoa powder
        - 1 tbsp sugar
        - 1 1/2 tsp coconut oil, melted
      convertible: false
      prep: [Stir to a paste.]
      tradeoffs: A good cocoa taste, but less smooth.
      limits: Only for batters. It will not make chunks, ganache or a coating.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: cocoa paste
          addPrepStep: Stir {cocoa powder}, {sugar} and {coconut oil} to a paste.

- id: unsweetened-chocolate
  name: Unsweetened chocolate
  emoji: 🍫
  foods: [unsweetened chocolate]
  basis: 1 oz
  verbSets: [melting]
  options:
    - id: unsweetened-chocolate-cocoa-and-oil
      name: Cocoa and oil
      components: [3 tbsp cocoa powder, 1 tbsp canola oil]
      prep: [Stir to a smooth paste.]
      tradeoffs: Brownies are a little softer and chewier.
      limits: It does not set, so not for candy or coatings.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: cocoa paste
          addPrepStep: Stir {cocoa powder} and {canola oil} to a smooth paste.
    - id: unsweetened-chocolate-bittersweet-chocolate
      name: Bittersweet chocolate
      components: [1 1/2 oz bittersweet chocolate]
      convertible: false
      prep: [Cut the recipe's sugar by 1 tablespoon for each ounce replaced.]
      tradeoffs: A little milder.
      limits: Too sweet unless you cut the sugar.

- id: milk-chocolate
  name: Milk chocolate
  emoji: 🍫
  foods: [milk chocolate, chocolate candy coating, cadbury flake, milk chocolate candy bar]
  basis: 4 oz
  verbSets: [melting, grating, tempering]
  options:
    - id: milk-chocolate-rice-milk-chocolate
      name: Vegan milk chocolate
      components: [4 oz vegan milk chocolate]
      prep: [Choose a bar made with rice or oat milk., Melt it slowly over low heat.]
      tradeoffs: Just as sweet, and a little less creamy.
      limits: Many bars contain hazelnut paste or soy.
    - id: milk-chocolate-nut-free
      name: Nut-free vegan milk chocolate
      components: [4 oz nut-free vegan milk chocolate]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Melt it slowly over low heat.
      tradeoffs: Just as sweet, and a little less creamy.
      limits: Many bars contain soy.
      rewrite: vegan milk chocolate
    - id: milk-chocolate-allergy-friendly-dark-chocolate
      name: Allergy-friendly dark chocolate
      components: [4 oz allergy-friendly dark chocolate]
      prep:
        - Choose a mild bar, around 50% cocoa, made away from milk, soy, peanuts and nuts.
      tradeoffs: Darker and less sweet.
      limits: Ganache sets firmer, so add a little more liquid.
      rewrite: allergy-friendly chocolate

- id: white-chocolate
  name: White chocolate
  emoji: 🤍
  foods: [white chocolate, candy melts]
  basis: 4 oz
  verbSets: [melting, grating, tempering]
  options:
    - id: white-chocolate-vegan-white-chocolate
      name: Vegan white chocolate
      components: [4 oz vegan white chocolate]
      prep: [Melt it slowly over barely warm water.]
      tradeoffs: Sweeter and less milky.
      limits: It scorches easily. Some brands use cashews or soy.
    - id: white-chocolate-nut-free
      name: Nut-free vegan white chocolate
      components: [4 oz nut-free vegan white chocolate]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Melt it slowly over barely warm water.
      tradeoffs: Sweeter and less milky.
      limits: It scorches easily. Some brands use soy.
      rewrite: vegan white chocolate
    - id: white-chocolate-allergy-friendly-dark-chocolate
      name: Allergy-friendly dark chocolate
      components: [4 oz allergy-friendly dark chocolate]
      convertible: false
      prep:
        - Choose a mild bar made away from milk, soy, peanuts and nuts.
      tradeoffs: The dish becomes a dark chocolate one.
      limits: It cannot be tinted, and fillings set firmer.
      rewrite: allergy-friendly chocolate

- id: white-chocolate-chips
  name: White chocolate chips
  emoji: 🍪
  foods: [white chocolate chips]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: white-chocolate-chips-vegan-white-chocolate-chips
      name: Vegan white chocolate chips
      components: [1 cup vegan white chocolate chips]
      prep:
        - Stir them in last, or melt them very gently.
      tradeoffs: Sweet and mild, with less milky flavor.
      limits: Some brands use cashews or soy.
    - id: white-chocolate-chips-nut-free
      name: Nut-free vegan white chocolate chips
      components: [1 cup nut-free vegan white chocolate chips]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Stir them in last, or melt them very gently.
      tradeoffs: Sweet and mild, with less milky flavor.
      limits: Some brands use soy.
      rewrite: vegan white chocolate chips
    - id: white-chocolate-chips-allergy-friendly-chocolate-chips
      name: Allergy-friendly chocolate chips
      components: [1 cup allergy-friendly chocolate chips]
      convertible: false
      prep:
        - Look for chips made away from milk, soy, peanuts and nuts.
      tradeoffs: Dark and less sweet.
      limits: They change the color of anything they are melted into.

- id: butterscotch-chips
  name: Butterscotch chips
  emoji: 🍪
  foods: [butterscotch chips]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: butterscotch-chips-vegan
      name: Vegan butterscotch chips
      components: [1 cup vegan butterscotch chips]
      prep:
        - Stir them in last, or melt them very gently.
      tradeoffs: The same brown sugar taste, and less creamy.
      limits: Hard to find. Many contain soy.
    - id: butterscotch-chips-nut-free
      name: Nut-free vegan butterscotch chips
      components: [1 cup nut-free vegan butterscotch chips]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Stir them in last, or melt them very gently.
      tradeoffs: The same brown sugar taste, and less creamy.
      limits: Hard to find. Many contain soy.
      rewrite: vegan butterscotch chips
    - id: butterscotch-chips-chocolate
      name: Allergy-friendly chocolate chips
      components: [1 cup allergy-friendly chocolate chips]
      prep:
        - Look for chips made away from milk, soy, peanuts and nuts.
      tradeoffs: They melt and set the same way, but taste of chocolate.
      limits: They darken anything they are melted into.

- id: peanut-butter-chips
  name: Peanut butter chips
  emoji: 🥜
  foods: [peanut butter chips]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: peanut-butter-chips-vegan
      name: Vegan peanut butter chips
      components: [1 cup vegan peanut butter chips]
      prep:
        - Stir them in last, or melt them very gently.
      tradeoffs: Almost the same.
      limits: Hard to find. Many contain soy.
    - id: peanut-butter-chips-chocolate
      name: Allergy-friendly chocolate chips
      components: [1 cup allergy-friendly chocolate chips]
      prep:
        - Look for chips made away from milk, soy, peanuts and nuts.
      tradeoffs: They melt and set the same way, but taste of chocolate.
      limits: They darken anything they are melted into.

- id: cocoa-powder
  name: Cocoa powder
  emoji: 🍫
  foods: [cocoa powder]
  basis: 1 tbsp
  verbSets: [blooming]
  options:
    - id: cocoa-powder-cacao-powder
      name: Cacao powder
      components: [1 tbsp cacao powder]
      prep: [Sift it in.]
      tradeoffs: A little more bitter and fruity.
      limits: It absorbs slightly more liquid.
    - id: cocoa-powder-dutch-process-cocoa
      name: Dutch-process cocoa
      components: [1 tbsp dutch-process cocoa]
      prep: [Add a pinch of cream of tartar if baking soda is the only leavener.]
      tradeoffs: Darker and smoother.
      limits: Without some acid, cakes made with baking soda rise less.
    - id: cocoa-powder-carob-powder
      name: Carob powder
      components: [1 tbsp carob powder]
      prep: [Sift it in and cut the sugar a little.]
      tradeoffs: Sweeter and malty, with no caffeine.
      limits: It does not taste quite like chocolate.

- id: dutch-process-cocoa
  name: Dutch-process cocoa
  emoji: 🍫
  foods: [dutch-process cocoa, cacao powder]
  basis: 3 tbsp
  verbSets: [blooming]
  options:
    - id: dutch-process-cocoa-natural-cocoa-powder
      name: Natural cocoa powder
      components: [3 tbsp natural cocoa powder]
      prep: [Sift it in.]
      tradeoffs: Lighter in color, and sharper.
      limits: It will not give a near-black crumb.
      rewrite: cocoa
    - id: dutch-process-cocoa-natural-cocoa-and-baking-soda
      name: Natural cocoa and baking soda
      components: [3 tbsp cocoa powder, 1/8 tsp baking soda]
      prep: [Sift them together.]
      tradeoffs: Darker and mellower than natural cocoa alone.
      limits: For baking only. The soda tastes soapy in frosting and drinks.
      rewrite: cocoa powder and baking soda
