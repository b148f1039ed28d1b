- id: peanuts
  name: Peanuts
  emoji: 🥜
  foods: [peanuts]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: peanuts-roasted-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: ['Use them raw, roasted or salted, as the recipe asks for the peanuts.']
      tradeoffs: Smaller, with a similar taste once roasted.
      limits: Many are roasted on the same lines as peanuts, so read the label.
    - id: peanuts-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Toast them in a dry pan until they start to pop.]
      tradeoffs: A bigger crunch and a milder taste.
      limits: Check that they were not packed alongside peanuts.
    - id: peanuts-cashews
      name: Cashews
      components: [1 cup cashews]
      prep: [Toast and chop them.]
      tradeoffs: Softer and sweeter.
      limits: They are tree nuts, and are often packed alongside peanuts.

- id: peanut-butter
  name: Peanut butter
  emoji: 🥜
  foods: [peanut butter]
  basis: 1 cup
  verbSets: [melting, creaming, shaping]
  options:
    - id: peanut-butter-sunflower-seed-butter
      name: Sunflower seed butter
      components: [1 cup sunflower seed butter]
      prep: [Stir it well. Choose a no-stir kind for baking.]
      tradeoffs: Slightly more bitter. With baking soda it turns a harmless green; a little lemon juice helps.
      limits: Check that it was made away from peanuts and nuts.
    - id: peanut-butter-soy-nut-butter
      name: Soy nut butter
      components: [1 cup soy nut butter]
      prep: [Use it straight from the jar.]
      tradeoffs: The closest to peanut in taste, and a little thicker.
      limits: It is made from soybeans.
    - id: peanut-butter-tahini
      name: Tahini
      components: [1 cup tahini]
      prep: [Stir it well and sweeten to taste.]
      tradeoffs: Runnier and more bitter. Best in sauces.
      limits: Cookies spread more, and no-bake bars stay soft.
    - id: peanut-butter-almond-butter
      name: Almond butter
      components: [1 cup almond butter]
      prep: [Stir it well.]
      tradeoffs: Milder and a little looser.
      limits: It is a tree nut, and is often ground on the same lines as peanuts.

- id: almond-butter
  name: Almond and other nut butters
  emoji: 🫙
  foods: [almond butter, cashew butter, nut butter]
  basis: 1 cup
  verbSets: [melting, creaming, shaping]
  options:
    - id: almond-butter-sunflower-seed-butter
      name: Sunflower seed butter
      components: [1 cup sunflower seed butter]
      prep: [Stir it well.]
      tradeoffs: Earthier. With baking soda it turns a harmless green.
      limits: Check that it was made away from nuts.
    - id: almond-butter-pumpkin-seed-butter
      name: Pumpkin seed butter
      components: [1 cup pumpkin seed butter]
      prep: [Stir it well.]
      tradeoffs: Rich, savory and dark green.
      limits: It colors pale bakes and sauces. Check that the seeds were not packed alongside nuts.
    - id: almond-butter-tahini
      name: Tahini
      components: [1 cup tahini]
      prep: [Stir it well and sweeten to taste.]
      tradeoffs: Runnier and more bitter.
      limits: No-bake bars stay softer.

- id: chocolate-hazelnut-spread
  name: Chocolate hazelnut spread
  emoji: 🍫
  foods: [chocolate hazelnut spread, nutella]
  basis: 1 cup
  verbSets: [melting, creaming]
  options:
    - id: chocolate-hazelnut-spread-vegan
      name: Vegan chocolate hazelnut spread
      components: [1 cup vegan chocolate hazelnut spread]
      prep:
        - Stir it well.
      tradeoffs: Darker and a little less sweet.
      limits: It still contains hazelnuts.
    - id: chocolate-hazelnut-spread-sunflower
      name: Chocolate sunflower butter
      components: [1 cup chocolate sunflower butter]
      prep:
        - Stir it well.
      tradeoffs: Less sweet, with a roasted seed taste.
      limits: Check that it was made away from nuts and milk.
    - id: chocolate-hazelnut-spread-chocolate-sunflower-spread
      name: Homemade cocoa spread
      components: [2/3 cup sunflower seed butter, 1/3 cup maple syrup, 3 tbsp cocoa powder]
      prep:
        - Stir until smooth, adding warm water by the teaspoon if it is stiff.
      tradeoffs: Darker and less sweet, with a roasted seed taste.
      limits: It is less runny when warm. Check that the seed butter was made away from nuts.
      stepRules:
        - verbSets: [ordinary, melting, creaming]
          rewrite: cocoa spread
          addPrepStep: Stir {sunflower seed butter}, {maple syrup} and {cocoa powder} until smooth.
    - id: chocolate-hazelnut-spread-soft-ganache
      name: Soft ganache
      components: [5 oz milk chocolate, 1/2 cup heavy cream]
      prep:
        - Pour the hot cream over the chopped chocolate and stir.
        - Chill until spreadable.
      tradeoffs: Smooth and sweet, with no nut taste.
      limits: It must be kept cold. Chocolate often carries a nut warning.
      stepRules:
        - verbSets: [ordinary, melting, creaming]
          rewrite: ganache
          addPrepStep: Heat {heavy cream}, stir in {milk chocolate} until smooth, and chill until spreadable.

- id: marzipan
  name: Marzipan and almond paste
  emoji: 🍬
  foods: [marzipan]
  basis: 8 oz
  verbSets: [shaping, kneading]
  options:
    - id: marzipan-sunflower-seed-paste
      name: Sunflower seed paste
      components: [1 cup sunflower seed flour, 1 cup powdered sugar, 2 tbsp golden syrup]
      prep:
        - Process until it clumps, adding water by the teaspoon if needed.
        - Knead until smooth.
      tradeoffs: It molds well, but is beige and does not taste of almond.
      limits: It can turn green inside a cake made with baking soda. Check that the seeds were not packed alongside nuts.
      stepRules:
        - verbSets: [ordinary, shaping, kneading]
          rewrite: sunflower paste
          addPrepStep: Process {sunflower seed flour}, {powdered sugar} and {golden syrup} until they clump, then knead until smooth.
    - id: marzipan-rolled-fondant
      name: Rolled fondant
      components: [8 oz rolled fondant]
      convertible: false
      prep: [Knead it until soft.]
      tradeoffs: Sweeter and plainer.
      limits: For covering and modeling only, since it melts when baked.

- id: honey-roasted-peanuts
  name: Honey-roasted peanuts
  emoji: 🥜
  foods: [honey-roasted peanuts]
  verbSets: [toasting]
  basis: 1 cup
  options:
    - id: honey-roasted-peanuts-plain
      name: Roasted peanuts
      components: [1 cup peanuts]
      prep:
        - Use roasted ones, tossed with a pinch of sugar.
      tradeoffs: Less sweet.
      limits: They have no crisp coating.
    - id: honey-roasted-peanuts-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep:
        - Use roasted ones, tossed with a pinch of sugar.
      tradeoffs: Smaller and less sweet.
      limits: Many are roasted on the same lines as peanuts, so read the label.
