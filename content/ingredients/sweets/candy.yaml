- id: candy-coated-chocolates
  name: Candy-coated chocolates
  emoji: 🍬
  foods: [m&m's]
  basis: 1 cup
  options:
    - id: candy-coated-chocolates-vegan
      name: Vegan candy-coated chocolates
      components: [1 cup nut-free vegan candy-coated chocolates]
      prep:
        - Look for a brand made away from milk, peanuts and nuts.
      tradeoffs: The same crunch, in softer colors.
      limits: Plant colors can fade in the oven.
      rewrite: vegan candy
    - id: candy-coated-chocolates-chocolate
      name: Allergy-friendly chocolate chips
      components: [1 cup allergy-friendly chocolate chips]
      prep:
        - Look for chips made away from milk, soy, peanuts and nuts.
      tradeoffs: Plain chocolate, with no shell.
      limits: They add no color.

- id: peanut-butter-cups
  name: Peanut butter cups
  emoji: 🥜
  foods: [peanut butter cups]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: peanut-butter-cups-vegan
      name: Vegan peanut butter cups
      components: [1 cup vegan peanut butter cups]
      qualifier: vegan
      prep:
        - Chill them before chopping.
      tradeoffs: Darker and less sweet.
      limits: Many contain soy or are made alongside nuts.
    - id: peanut-butter-cups-sunflower
      name: Vegan sunflower butter cups
      components: [1 cup vegan sunflower butter cups]
      prep:
        - Chill them before chopping.
      tradeoffs: Just as creamy, with an earthier taste.
      limits: The filling can turn green when baked with baking soda.

- id: toffee
  name: Toffee bits and bars
  emoji: 🍬
  foods: [toffee bits, heath bar]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: toffee-vegan
      name: Vegan toffee
      components: [1 cup vegan toffee]
      prep:
        - Crush it into small pieces.
      tradeoffs: Just as crunchy, and less buttery.
      limits: Many brands contain almonds or soy.
    - id: toffee-nut-free
      name: Nut-free vegan toffee
      components: [1 cup nut-free vegan toffee]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Crush it into small pieces.
      tradeoffs: Just as crunchy, and less buttery.
      limits: Hard to find. Some brands contain soy.
      rewrite: vegan toffee

- id: soft-caramels
  name: Soft caramels
  emoji: 🍬
  foods: [soft caramels]
  verbSets: [melting]
  basis: 8 oz
  options:
    - id: soft-caramels-vegan
      name: Vegan soft caramels
      components: [8 oz vegan soft caramels]
      prep:
        - Melt them over low heat, stirring.
      tradeoffs: Just as chewy, usually with a hint of coconut.
      limits: Some brands contain cashews or soy.
    - id: soft-caramels-nut-free
      name: Nut-free vegan soft caramels
      components: [8 oz nut-free vegan soft caramels]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Melt them over low heat, stirring.
      tradeoffs: Just as chewy, usually with a hint of coconut.
      limits: They set a little softer, so chill anything coated in them.
      rewrite: vegan soft caramels

- id: gummy-candy
  name: Gummy candy
  emoji: 🍬
  foods: [gummy bears]
  basis: 1 cup
  options:
    - id: gummy-candy-vegan
      name: Vegan gummy candies
      components: [1 cup vegan gummy candies]
      qualifier: vegan
      prep:
        - Choose the same shape, set with pectin or starch.
      tradeoffs: Softer and less springy.
      limits: They do not melt and set again.
    - id: gummy-candy-mango
      name: Dried mango
      components: ['1 cup dried mango, cut into strips']
      prep:
        - Cut it to shape with scissors.
      tradeoffs: Chewy and less sweet.
      limits: It comes in one color.
      convertible: false
