- id: beer
  name: Beer
  emoji: 🍺
  foods: [beer]
  roleSet: alcohol
  basis: 1 cup
  options:
    - id: beer-gluten-free-beer
      name: Gluten-free beer
      components: [1 cup gluten-free beer]
      prep:
        - Choose one brewed from sorghum, rice or millet.
      tradeoffs: A little lighter and sweeter.
      limits: Gluten-removed beers are made from barley and may not suit celiac disease.
    - id: beer-alcohol-free-beer
      name: Alcohol-free beer
      components: [1 cup alcohol-free beer]
      prep: [Choose a mild lager.]
      tradeoffs: Almost the same.
      limits: It contains barley, and can hold up to 0.5% alcohol.
    - id: beer-sparkling-water
      name: Sparkling water
      components: [1 cup sparkling water]
      roles: [batter]
      prep:
        - Use it ice cold in a batter, and season a little more.
      tradeoffs: Batters are just as light, but there is no malt flavor.
      limits: In a stew or cheese sauce, broth tastes better.
    - id: beer-vegetable-broth
      name: Vegetable broth
      components: [1 cup vegetable broth]
      roles: [savory]
      prep: [Use a low-salt broth.]
      tradeoffs: Savory, with no bitterness.
      limits: For stews and braises. It will not lighten a batter.

- id: stout
  name: Stout
  emoji: 🍺
  foods: [stout, milk stout]
  roleSet: alcohol
  basis: 1 cup
  options:
    - id: stout-gluten-free-dark-beer
      name: Gluten-free dark beer
      components: [1 cup gluten-free dark beer]
      prep:
        - Choose one brewed from sorghum, rice or millet.
      tradeoffs: A little thinner, with less roast.
      limits: Gluten-removed beers are made from barley and may not suit celiac disease.
    - id: stout-mushroom-broth
      name: Mushroom broth
      components: [1 cup mushroom broth]
      roles: [savory]
      prep: [Add a little molasses for color if you have it.]
      tradeoffs: Dark and savory, with less bitterness.
      limits: Not for baking. Check the label for soy and wheat.
    - id: stout-coffee
      name: Coffee
      components:
        - 1 cup coffee, brewed
      roles: [sweet]
      prep: [Brew it strong and let it cool.]
      tradeoffs: The same roasted bitterness. Very good with chocolate.
      limits: It has caffeine, so use decaf for children.
    - id: stout-alcohol-free-stout
      name: Alcohol-free stout
      components: [1 cup alcohol-free stout]
      prep: [Let the foam settle before measuring.]
      tradeoffs: Almost the same.
      limits: It contains barley, and can hold up to 0.5% alcohol.

- id: hard-cider
  name: Hard cider
  emoji: 🍏
  foods: [hard cider, cider]
  basis: 1 cup
  options:
    - id: hard-cider-apple-juice
      name: Apple juice
      components: [1 cup apple juice]
      prep: [Choose unsweetened juice and add a splash of cider vinegar.]
      tradeoffs: Sweeter, and still.
      limits: It turns syrupy when reduced.
    - id: hard-cider-apple-juice-and-broth
      name: Apple juice and broth
      components: [1/2 cup apple juice, 1/2 cup vegetable broth]
      prep: [Stir together.]
      tradeoffs: Closer to a dry cider.
      limits: Savory dishes only.
      rewrite: apple juice and vegetable broth
