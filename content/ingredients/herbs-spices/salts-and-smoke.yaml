- id: kosher-salt
  name: Kosher salt
  emoji: 🧂
  foods: [kosher salt]
  basis: 1 tsp
  options:
    - id: kosher-salt-fine-salt
      name: Fine salt
      components: [1/2 tsp fine salt]
      prep:
        [
          'Start with this amount, which matches Diamond Crystal.',
          'If the recipe was written for Morton or coarse sea salt, use 50% more.',
        ]
      tradeoffs: Dissolves faster, and is harder to sprinkle evenly.
      limits: These amounts are for spoons. If the recipe gives a weight, use the same weight.
      rewrite: salt
    - id: kosher-salt-flaky-sea-salt
      name: Flaky sea salt
      components: [1 tsp flaky sea salt]
      prep: [Crush it lightly as you measure.]
      tradeoffs: The same clean taste.
      limits: Costly for brines and pasta water.
      rewrite: salt

- id: table-salt
  name: Table salt
  emoji: 🧂
  foods: [salt]
  basis: 1 tsp
  options:
    - id: table-salt-kosher-salt
      name: Kosher salt
      components: [1 1/4 tsp kosher salt]
      prep:
        [
          'Use this amount of Morton. With Diamond Crystal, use up to twice the amount in the recipe.',
        ]
      tradeoffs: The same taste, in larger grains.
      limits: Dissolves slowly in dry doughs. If the recipe gives a weight, use the same weight.
      rewrite: salt

- id: msg
  name: MSG
  emoji: 🧂
  foods: [msg]
  basis: 1/2 tsp
  options:
    - id: msg-mushroom-powder
      name: Mushroom powder
      components: [1 tsp mushroom powder]
      prep: [Stir it into the sauce or the seasonings.]
      tradeoffs: Savory, with an earthy note.
      limits: Darkens clear soups.
    - id: msg-fish-sauce
      name: Fish sauce
      components: [1 tsp fish sauce]
      prep: ['Add it with the liquids, and use a little less salt.']
      tradeoffs: Deeply savory and saltier.
      limits: Too wet for dry mixes.

- id: liquid-smoke
  name: Liquid smoke
  emoji: 🔥
  foods: [liquid smoke]
  basis: 1/2 tsp
  options:
    - id: liquid-smoke-smoked-paprika
      name: Smoked paprika
      components: [1 tsp smoked paprika]
      prep: [Stir it into the sauce or rub.]
      tradeoffs: A softer smoke, with some sweetness.
      limits: Turns pale food red.
    - id: liquid-smoke-chipotle-powder
      name: Chipotle powder
      components: [1/2 tsp chipotle powder]
      prep: ['Add half, taste, then add the rest.']
      tradeoffs: Smoky and hot.
      limits: Too spicy for mild dishes.
