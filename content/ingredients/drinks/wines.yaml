- id: white-wine
  name: White wine
  emoji: 🥂
  foods: [white wine, rosé wine, dry vermouth]
  roleSet: alcohol
  basis: 1 cup
  options:
    - id: white-wine-vegetable-broth
      name: Vegetable broth
      components: [1 cup vegetable broth]
      roles: [savory]
      maxQty: 2
      prep:
        - Use a low-salt broth, and finish the dish with a squeeze of lemon.
      tradeoffs: More savory and less sharp.
      limits: It grows salty if reduced a long way.
    - id: white-wine-white-grape-juice
      name: White grape juice
      components: [1 cup white grape juice]
      roles: [sweet]
      prep:
        - Cut back the sugar, and add a squeeze of lemon.
      tradeoffs: Sweeter and fruitier.
      limits: Too sweet for most savory sauces.
    - id: white-wine-broth-and-vinegar
      name: Broth and vinegar
      components: [1 cup vegetable broth, 1 tbsp apple cider vinegar]
      roles: [savory, acid]
      maxQty: 2
      prep: [Stir together.]
      tradeoffs: Closer to wine's acidity than broth alone.
      limits: Reduce it before adding cream, or the sauce may curdle.
      stepRules:
        - verbSets: [ordinary]
          rewrite: broth mixture
          addPrepStep: Stir {apple cider vinegar} into {vegetable broth}.
    - id: white-wine-alcohol-free-white-wine
      name: Alcohol-free white wine
      components: [1 cup alcohol-free white wine]
      prep: [Choose a dry one.]
      tradeoffs: The closest in taste, and a little sweeter.
      limits: It can hold up to 0.5% alcohol.

- id: red-wine
  name: Red wine
  emoji: 🍷
  foods: [red wine, sweet vermouth]
  roleSet: alcohol
  basis: 1 cup
  options:
    - id: red-wine-broth-and-balsamic-vinegar
      name: Broth and balsamic vinegar
      components: [1 cup vegetable broth, 1 tbsp balsamic vinegar]
      roles: [savory]
      maxQty: 2
      prep: [Stir together.]
      tradeoffs: Gently sharp, and lighter in body.
      limits: Not for sauces that are mostly wine.
      stepRules:
        - verbSets: [ordinary]
          rewrite: broth mixture
          addPrepStep: Stir {balsamic vinegar} into {vegetable broth}.
    - id: red-wine-beef-broth
      name: Beef broth
      components: [1 cup beef broth]
      roles: [savory]
      maxQty: 2
      prep:
        - Use a low-salt broth, and finish the dish with a splash of vinegar.
      tradeoffs: Rich and savory, with less fruit and color.
      limits: It grows salty if reduced a long way, and is too meaty for fish.
    - id: red-wine-cranberry-juice
      name: Cranberry juice
      components: [1 cup cranberry juice]
      roles: [sweet]
      prep: [Cut back the sugar if the juice is sweetened.]
      tradeoffs: Bright red and tart.
      limits: It has none of wine's oak or depth.
    - id: red-wine-pomegranate-juice
      name: Pomegranate juice
      components: [1 cup pomegranate juice]
      roles: [sweet, savory]
      maxQty: 2
      prep:
        - Choose unsweetened juice. For a stew, use half juice and half broth.
      tradeoffs: Dark and dry, much like a young wine.
      limits: It turns sweet and syrupy when reduced.
    - id: red-wine-alcohol-free-red-wine
      name: Alcohol-free red wine
      components: [1 cup alcohol-free red wine]
      prep: [Choose a dry one.]
      tradeoffs: The closest in taste, and a little thinner.
      limits: It can hold up to 0.5% alcohol.

- id: sparkling-wine
  name: Sparkling wine
  emoji: 🍾
  foods: [sparkling wine]
  roleSet: alcohol
  basis: 1 cup
  options:
    - id: sparkling-wine-sparkling-apple-cider
      name: Sparkling apple cider
      components: [1 cup sparkling apple cider]
      roles: [sweet, drink]
      prep: [Choose the alcohol-free kind and add a squeeze of lemon.]
      tradeoffs: Sweeter, with an apple taste.
      limits: Cut back any syrup or sugar.
    - id: sparkling-wine-vegetable-broth
      name: Vegetable broth
      components: [1 cup vegetable broth]
      roles: [savory]
      prep: [Use a light broth and add a squeeze of lemon.]
      tradeoffs: Savory and still.
      limits: It will not lighten a batter.
    - id: sparkling-wine-ginger-ale
      name: Ginger ale
      components: [1 cup ginger ale]
      roles: [drink]
      prep: [Choose a dry one and add it last.]
      tradeoffs: Golden and lightly spiced.
      limits: Too sweet for sauces.

- id: dessert-wine
  name: Dessert wine
  emoji: 🍷
  foods: [dessert wine, plum wine, mead]
  basis: 1 cup
  options:
    - id: dessert-wine-white-grape-juice
      name: White grape juice
      components: [1 cup white grape juice]
      prep: [Add a squeeze of lemon.]
      tradeoffs: Just as sweet, but simpler.
      limits: Sorbets freeze harder without the alcohol.
    - id: dessert-wine-apple-juice
      name: Apple juice
      components: [1 cup apple juice]
      prep: [Choose a clear juice.]
      tradeoffs: Lighter, with an apple taste.
      limits: Too thin to serve on its own with dessert.

- id: sherry
  name: Sherry
  emoji: 🍷
  foods: [sherry]
  roleSet: alcohol
  basis: 1/4 cup
  options:
    - id: sherry-apple-juice
      name: Apple juice
      components: [1/4 cup apple juice]
      maxQty: 0.25
      prep: [Add a few drops of vinegar for a savory dish.]
      tradeoffs: Sweeter, without the nutty note.
      limits: Large amounts make a savory dish sweet.
    - id: sherry-broth-and-sherry-vinegar
      name: Broth and sherry vinegar
      components: [1/4 cup vegetable broth, 1 tsp sherry vinegar]
      roles: [savory]
      prep: [Stir together.]
      tradeoffs: Dry and nutty, and close in soups and pan sauces.
      limits: The vinegar is made from wine, which some people avoid.
      stepRules:
        - verbSets: [ordinary]
          rewrite: broth mixture
          addPrepStep: Stir {sherry vinegar} into {vegetable broth}.
    - id: sherry-orange-juice
      name: Orange juice
      components: [1/4 cup orange juice]
      roles: [sweet, drink]
      prep: [Strain out the pulp.]
      tradeoffs: Fresh and fruity. Good in trifle.
      limits: It does not preserve a fruitcake.

- id: marsala
  name: Marsala and Madeira
  emoji: 🍷
  foods: [marsala]
  roleSet: alcohol
  basis: 1 cup
  options:
    - id: marsala-broth-and-grape-juice
      name: Broth and grape juice
      components: [1/2 cup vegetable broth, 1/2 cup white grape juice, 1 tbsp balsamic vinegar]
      roles: [savory]
      prep: [Stir together.]
      tradeoffs: Sweet and savory, with less caramel depth.
      limits: Not for desserts.
      stepRules:
        - verbSets: [ordinary]
          rewrite: grape juice mixture
          addPrepStep: Stir together {vegetable broth}, {white grape juice} and {balsamic vinegar}.
    - id: marsala-white-grape-juice
      name: White grape juice
      components: [1 cup white grape juice]
      roles: [sweet, drink]
      prep: [Add a little brown sugar for a toffee note.]
      tradeoffs: Lighter and fruitier.
      limits: Zabaglione tastes much plainer.
    - id: marsala-sherry
      name: Sherry
      components: [1 cup sherry]
      prep: [Use a dry one for sauces and a sweet one for desserts.]
      tradeoffs: Very close, and a little nuttier.
      limits: Cooking sherry is salted.
      verbSets: [flambeing]

- id: port
  name: Port
  emoji: 🍷
  foods: [port]
  basis: 1/4 cup
  options:
    - id: port-grape-juice
      name: Grape juice
      components: [1/4 cup grape juice]
      prep: [Use purple juice and add a squeeze of lemon.]
      tradeoffs: Just as dark and sweet, but simpler.
      limits: It turns jammy when reduced.
    - id: port-pomegranate-juice
      name: Pomegranate juice
      components: [1/4 cup pomegranate juice]
      prep: [Add a pinch of brown sugar.]
      tradeoffs: Drier and sharper. Good with meat.
      limits: It can curdle cream.
