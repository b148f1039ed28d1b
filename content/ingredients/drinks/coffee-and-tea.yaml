- id: brewed-coffee
  name: Brewed coffee
  emoji: ☕
  foods: [coffee]
  basis: 1 cup
  options:
    - id: brewed-coffee-instant
      name: Instant coffee
      components: [2 tsp instant coffee, 1 cup hot water]
      prep: [Stir until dissolved.]
      tradeoffs: The same in baking, and flatter to drink.
      limits: Let it cool if the recipe calls for cold coffee.
      stepRules:
        - verbSets: [ordinary]
          rewrite: coffee
          addPrepStep: Stir together {instant coffee} and {hot water} to make the coffee.
    - id: brewed-coffee-strong-black-tea
      name: Strong black tea
      components: [1 cup strong black tea]
      prep: [Steep two bags in each cup of water for 5 minutes.]
      tradeoffs: Lighter, with a gentle bitterness.
      limits: Not for tiramisu or anything that should taste of coffee.
      rewrite: tea
    - id: brewed-coffee-water
      name: Water
      components: [1 cup water]
      prep: [Use it at the temperature that the recipe gives for the coffee.]
      tradeoffs: A chocolate cake tastes slightly less deep.
      limits: Only where coffee is in the background.

- id: espresso
  name: Espresso
  emoji: ☕
  foods: [espresso]
  basis: 1/4 cup
  options:
    - id: espresso-instant
      name: Espresso powder and water
      components: [2 tsp espresso powder, 1/4 cup hot water]
      prep: [Stir until dissolved.]
      tradeoffs: Just as strong in desserts.
      limits: Thin to drink on its own.
      stepRules:
        - verbSets: [ordinary]
          rewrite: espresso
          addPrepStep: Stir together {espresso powder} and {hot water} to make the espresso.
    - id: espresso-strong-coffee
      name: Strong coffee
      components: [1/4 cup strong coffee]
      prep: [Brew a dark roast at double strength.]
      tradeoffs: Milder and less syrupy.
      limits: Gets lost in a lot of milk or cream.
      rewrite: coffee

- id: espresso-powder
  name: Espresso powder
  emoji: ☕
  foods: [espresso powder]
  basis: 1 tsp
  options:
    - id: espresso-powder-instant-coffee
      name: Instant coffee
      components: [1 1/2 tsp instant coffee]
      prep: [Crush the granules to a powder.]
      tradeoffs: Milder and slightly more sour.
      limits: Coarse granules leave specks unless dissolved first.
    - id: espresso-powder-cocoa-powder
      name: Cocoa powder
      components: [1 tsp cocoa powder]
      prep: [Add it with the dry ingredients.]
      tradeoffs: Adds a little depth, with no coffee taste.
      limits: Only for chocolate recipes.
