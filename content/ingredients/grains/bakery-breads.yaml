- id: stuffing-mix
  name: Stuffing mix
  emoji: 🍞
  foods: [stuffing mix, chicken stuffing mix]
  basis: 6 oz
  verbSets: [toasting, shaping, searing]
  options:
    - id: stuffing-mix-vegan-stuffing-mix
      name: Vegan stuffing mix
      components: [6 oz vegan stuffing mix]
      qualifier: vegan
      prep: [Choose an herb mix with no broth powder.]
      tradeoffs: Just as savory.
      limits: It contains wheat.
    - id: stuffing-mix-gluten-free-stuffing-mix
      name: Gluten-free stuffing mix
      components: [6 oz gluten-free stuffing mix]
      qualifier: gluten-free
      prep: [Hold back a little liquid until the cubes have softened.]
      tradeoffs: The cubes break down sooner.
      limits: Many brands contain egg, and some contain chicken.

- id: cornbread
  name: Cornbread
  emoji: 🌽
  foods: [cornbread]
  basis: 1 cup
  verbSets: [toasting, searing]
  options:
    - id: cornbread-gluten-free-cornbread
      name: Gluten-free cornbread
      components: [1 cup gluten-free cornbread]
      qualifier: gluten-free
      prep:
        - Buy it, or bake it from a gluten-free mix a day ahead.
      tradeoffs: More crumbly.
      limits: Dry it well for stuffing. Most kinds contain egg and milk.

- id: garlic-bread
  name: Garlic bread
  emoji: 🥖
  foods: [garlic bread]
  basis: 1 slice
  verbSets: [toasting, searing]
  options:
    - id: garlic-bread-vegan-garlic-bread
      name: Vegan garlic bread
      components: [1 slice vegan garlic bread]
      qualifier: vegan
      prep:
        - Buy it, or toast bread brushed with olive oil and garlic.
      tradeoffs: Less buttery.
      limits: It contains wheat.
    - id: garlic-bread-gluten-free-garlic-bread
      name: Gluten-free garlic bread
      components: [1 slice gluten-free garlic bread]
      qualifier: gluten-free
      prep: [Serve it straight from the oven.]
      tradeoffs: A closer crumb.
      limits: Most brands contain butter or egg.

- id: croissants
  name: Croissants
  emoji: 🥐
  foods: [croissants]
  basis: 1
  verbSets: [toasting]
  options:
    - id: croissants-vegan-croissants
      name: Vegan croissants
      components: [1 vegan croissants]
      qualifier: vegan
      prep: [Use them the same way.]
      tradeoffs: Just as flaky, with a plainer taste.
      limits: They contain wheat.
    - id: croissants-gluten-free-croissants
      name: Gluten-free croissants
      components: [1 gluten-free croissants]
      qualifier: gluten-free
      prep: [Warm them before splitting.]
      tradeoffs: Smaller and more like bread.
      limits: They need less soaking. Most contain egg or milk.

- id: waffles
  name: Ready-made waffles
  emoji: 🧇
  foods: [waffles]
  basis: 1
  verbSets: [toasting]
  options:
    - id: waffles-gluten-free-waffles
      name: Gluten-free waffles
      components: [1 gluten-free waffles]
      qualifier: gluten-free
      prep: [Toast them until crisp.]
      tradeoffs: Drier and more brittle.
      limits: Many brands contain egg or soy.
    - id: waffles-vegan-waffles
      name: Vegan waffles
      components: [1 vegan waffles]
      qualifier: vegan
      prep: [Toast them until crisp.]
      tradeoffs: A little denser.
      limits: They contain wheat, and often soy.
