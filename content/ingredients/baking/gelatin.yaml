- id: gelatin
  name: Gelatin
  emoji: 🍮
  foods: [gelatin, leaf gelatin, kosher gelatin]
  basis: 7 g
  options:
    - id: gelatin-agar
      name: Agar powder
      components: [1 tsp agar powder]
      prep:
        - Whisk it into the recipe's liquid.
        - Boil for 1 minute, then use it at once.
      tradeoffs: Sets firmer, with a clean bite and little wobble.
      limits: It must boil, and it sets as soon as it cools. Not for marshmallows or chewy gummies. A firm set takes 1 teaspoon for each cup of liquid.
      convertible: false
      rewrite: agar
    - id: gelatin-flakes
      name: Agar flakes
      components: [1 tbsp agar flakes]
      prep:
        - Soak the flakes in the recipe's liquid for 10 minutes.
        - Simmer for 5 to 10 minutes, until none remain.
      tradeoffs: The same firm set as the powder.
      limits: They must simmer until dissolved. Very sour juice weakens the set.
      convertible: false
      rewrite: agar

- id: flavored-gelatin
  name: Flavored gelatin
  emoji: 🍮
  foods: [jello, jelly tablet]
  basis: 3 oz
  options:
    - id: flavored-gelatin-vegan-mix
      name: Vegan gelatin dessert mix
      components: ['3 oz vegan gelatin dessert mix, in the same flavor']
      prep:
        - Dissolve it in boiling liquid.
        - Stir in everything else at once, because it sets as it cools, before it is chilled.
      tradeoffs: A softer, less springy set.
      limits: It cannot be whipped or left to half set.
      rewrite: vegan gelatin

- id: agar
  name: Agar
  emoji: 🍮
  foods: [agar powder]
  basis: 1 tsp
  options:
    - id: agar-flakes
      name: Agar flakes
      components: [1 tbsp agar flakes]
      prep:
        - Soak the flakes for 10 minutes, then simmer until none remain.
      tradeoffs: The same set.
      limits: They need 5 to 10 minutes of simmering, longer than powder.
      convertible: false
    - id: agar-gelatin
      name: Gelatin
      components: [2 1/4 tsp gelatin]
      prep:
        - Soften it in cold water, then melt it into the warm liquid.
      tradeoffs: Softer, with more wobble.
      limits: Do not boil it. It sets only after hours in the fridge.
      convertible: false
