- id: apple-cider-vinegar
  name: Apple cider vinegar
  emoji: 🍎
  foods: [apple cider vinegar]
  basis: 1 tbsp
  options:
    - id: apple-cider-vinegar-white-wine-vinegar
      name: White wine vinegar
      components: [1 tbsp white wine vinegar]
      prep: [Add it in the same way.]
      tradeoffs: A little sharper and less fruity.
      limits: For canning, use only a vinegar labeled at least 5% acidity.
    - id: apple-cider-vinegar-lemon-juice
      name: Lemon juice
      components: [1 tbsp lemon juice]
      prep: [Squeeze and strain it.]
      tradeoffs: Fresh and citrusy. It still reacts with baking soda.
      limits: Fades in long cooking. Do not swap it into a canning recipe.
    - id: apple-cider-vinegar-white-vinegar
      name: White vinegar
      components: [1 tbsp white vinegar]
      prep: [Add a pinch of sugar if the dish tastes harsh.]
      tradeoffs: Just as sour, with no apple flavor.
      limits: Harsh in a simple vinaigrette.

- id: white-vinegar
  name: White vinegar
  emoji: 🥒
  foods: [white vinegar]
  basis: 1 tbsp
  options:
    - id: white-vinegar-apple-cider-vinegar
      name: Apple cider vinegar
      components: [1 tbsp apple cider vinegar]
      prep: [Add it in the same way.]
      tradeoffs: Fruitier, and it darkens pale pickles.
      limits: For canning, it must be labeled at least 5% acidity.
    - id: white-vinegar-lemon-juice
      name: Lemon juice
      components: [1 tbsp lemon juice]
      prep: [Squeeze and strain it.]
      tradeoffs: Works the same in baking, with a light lemon taste.
      limits: Do not swap it into a canning recipe.

- id: red-wine-vinegar
  name: Red wine vinegar
  emoji: 🍇
  foods: [red wine vinegar]
  basis: 1 tbsp
  options:
    - id: red-wine-vinegar-white-wine-vinegar
      name: White wine vinegar
      components: [1 tbsp white wine vinegar]
      prep: [Add it in the same way.]
      tradeoffs: Just as sharp, with a lighter flavor.
      limits: Adds no color to onions or braised cabbage.
    - id: red-wine-vinegar-sherry-vinegar
      name: Sherry vinegar
      components: [1 tbsp sherry vinegar]
      prep: ['Add most of it, taste, then add the rest.']
      tradeoffs: Deeper and nuttier.
      limits: Can dominate a delicate salad.
    - id: red-wine-vinegar-apple-cider-vinegar
      name: Apple cider vinegar
      components: [1 tbsp apple cider vinegar]
      prep: ['Taste, and add a splash more if needed.']
      tradeoffs: Softer, with a note of apple.
      limits: A little light for rich stews.

- id: white-wine-vinegar
  name: White wine vinegar
  emoji: 🥗
  foods: [white wine vinegar, champagne vinegar]
  basis: 1 tbsp
  options:
    - id: white-wine-vinegar-rice-vinegar
      name: Rice vinegar
      components: [1 tbsp rice vinegar]
      prep: [Use the unseasoned kind.]
      tradeoffs: Gentler and slightly sweet.
      limits: Too weak for canning.
    - id: white-wine-vinegar-apple-cider-vinegar
      name: Apple cider vinegar
      components: [1 tbsp apple cider vinegar]
      prep: [Add it in the same way.]
      tradeoffs: Fruitier and a little darker.
      limits: The apple shows in béarnaise and other delicate sauces.
    - id: white-wine-vinegar-lemon-juice
      name: Lemon juice
      components: [1 tbsp lemon juice]
      prep: [Add it near the end of cooking.]
      tradeoffs: Bright and citrusy in dressings.
      limits: Turns bitter when boiled down, and is not for canning.

- id: rice-vinegar
  name: Rice vinegar
  emoji: 🍚
  foods: [rice vinegar]
  basis: 1 tbsp
  options:
    - id: rice-vinegar-cider-vinegar-sugar
      name: Cider vinegar and sugar
      components: [1 tbsp apple cider vinegar, 1/4 tsp sugar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: A little sharper and fruitier.
      limits: The apple is noticeable in sushi rice.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened vinegar
          addPrepStep: Stir together {apple cider vinegar} and {sugar} to make the sweetened vinegar.
    - id: rice-vinegar-white-wine-vinegar-sugar
      name: White wine vinegar and sugar
      components: [1 tbsp white wine vinegar, 1/4 tsp sugar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: Clean and pale, but more acidic.
      limits: Needs a splash of water in a dipping sauce.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened vinegar
          addPrepStep: Stir together {white wine vinegar} and {sugar} to make the sweetened vinegar.

- id: seasoned-rice-vinegar
  name: Seasoned rice vinegar
  emoji: 🍙
  foods: [seasoned rice vinegar]
  basis: 1/4 cup
  options:
    - id: seasoned-rice-vinegar-homemade
      name: Rice vinegar, sugar and salt
      components: [3 tbsp rice vinegar, 4 tsp sugar, 3/4 tsp salt]
      prep: [Stir until the sugar and salt dissolve.]
      tradeoffs: Tastes much like the bottled kind.
      limits: Brands differ in sweetness, so taste before using.
      stepRules:
        - verbSets: [ordinary]
          rewrite: seasoned vinegar
          addPrepStep: Stir together {rice vinegar}, {sugar} and {salt} to make the seasoned vinegar.
    - id: seasoned-rice-vinegar-cider
      name: Cider vinegar, sugar and salt
      components: [3 tbsp apple cider vinegar, 4 tsp sugar, 3/4 tsp salt]
      prep: [Stir until the sugar and salt dissolve.]
      tradeoffs: Sharper and fruitier.
      limits: Tints sushi rice slightly.
      stepRules:
        - verbSets: [ordinary]
          rewrite: seasoned vinegar
          addPrepStep: Stir together {apple cider vinegar}, {sugar} and {salt} to make the seasoned vinegar.

- id: balsamic-vinegar
  name: Balsamic vinegar
  emoji: 🍇
  foods: [balsamic vinegar]
  basis: 1 tbsp
  options:
    - id: balsamic-vinegar-red-wine
      name: Red wine vinegar and maple syrup
      components: [1 tbsp red wine vinegar, 1/2 tsp maple syrup]
      prep: [Stir them together.]
      tradeoffs: Sweet and sour, but thinner and sharper.
      limits: Does not boil down to a glaze.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened vinegar
          addPrepStep: Stir together {red wine vinegar} and {maple syrup} to make the sweetened vinegar.
    - id: balsamic-vinegar-cider
      name: Cider vinegar and brown sugar
      components: [1 tbsp apple cider vinegar, 1/2 tsp brown sugar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: Paler and fruitier.
      limits: For marinades and dressings, not for drizzling.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened vinegar
          addPrepStep: Stir together {apple cider vinegar} and {brown sugar} to make the sweetened vinegar.

- id: balsamic-glaze
  name: Balsamic glaze
  emoji: 🍇
  foods: [balsamic glaze]
  basis: 1/4 cup
  options:
    - id: balsamic-glaze-homemade
      name: Reduced balsamic vinegar
      components: [1/2 cup balsamic vinegar, 1 tbsp brown sugar]
      prep: ['Simmer together for about 10 minutes, until reduced by half.', Cool before using.]
      tradeoffs: A little tangier than bottled glaze.
      limits: Scorches quickly near the end, and thickens more as it cools.
      stepRules:
        - verbSets: [ordinary]
          rewrite: balsamic glaze
          addPrepStep: Simmer {balsamic vinegar} with {brown sugar} until reduced by half, then cool.
    - id: balsamic-glaze-pomegranate-molasses
      name: Pomegranate molasses
      components: [1/4 cup pomegranate molasses]
      prep: [Drizzle lightly and taste as you go.]
      tradeoffs: Just as syrupy, but fruitier and more sour.
      limits: Can overpower mild cheese or berries.

- id: sherry-vinegar
  name: Sherry vinegar
  emoji: 🍇
  foods: [sherry vinegar]
  basis: 1 tbsp
  options:
    - id: sherry-vinegar-red-wine
      name: Red wine and balsamic vinegars
      components: [2 tsp red wine vinegar, 1 tsp balsamic vinegar]
      prep: [Stir them together.]
      tradeoffs: Rounded and slightly sweeter, without the nutty note.
      limits: Darkens pale sauces.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vinegar mixture
          addPrepStep: Stir together {red wine vinegar} and {balsamic vinegar} to make the vinegar mixture.
    - id: sherry-vinegar-rice-vinegar
      name: Rice vinegar
      components: [1 tbsp rice vinegar]
      prep: ['Taste, and add a splash more if needed.']
      tradeoffs: Milder and lighter.
      limits: Gives gazpacho and bean stews less depth.

- id: malt-vinegar
  name: Malt vinegar
  emoji: 🍟
  foods: [malt vinegar]
  basis: 1 tbsp
  options:
    - id: malt-vinegar-apple-cider-vinegar
      name: Apple cider vinegar
      components: [1 tbsp apple cider vinegar]
      prep: [Add or sprinkle it in the same way.]
      tradeoffs: Fruity instead of malty.
      limits: For chutneys and pickles that will be stored, it must be labeled at least 5% acidity.
      rewrite: cider vinegar
    - id: malt-vinegar-sherry-vinegar
      name: Sherry vinegar
      components: [1 tbsp sherry vinegar]
      prep: ['Add most of it, taste, then add the rest.']
      tradeoffs: Has a similar toasty depth, and is a little sharper.
      limits: Costly in pickling amounts.

- id: black-vinegar
  name: Chinese black vinegar
  emoji: 🥟
  foods: [chinese black vinegar]
  basis: 1 tbsp
  options:
    - id: black-vinegar-balsamic
      name: Balsamic and rice vinegars
      components: [1 1/2 tsp balsamic vinegar, 1 1/2 tsp rice vinegar]
      prep: [Stir them together.]
      tradeoffs: Dark and mellow, but fruitier and less smoky.
      limits: Some rice vinegars include other grains. Choose one made only from rice to avoid gluten.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vinegar mixture
          addPrepStep: Stir together {balsamic vinegar} and {rice vinegar} to make the vinegar mixture.
    - id: black-vinegar-sherry-vinegar
      name: Sherry vinegar
      components: [1 tbsp sherry vinegar]
      prep: ['Add most of it, taste, then add the rest.']
      tradeoffs: Woody and complex, but sharper and paler.
      limits: Does not darken a sauce.
