- id: sesame-seeds
  name: Sesame seeds
  emoji: 🌱
  foods: [sesame seeds, black sesame seeds]
  basis: 1 tbsp
  verbSets: [toasting]
  options:
    - id: sesame-seeds-hemp-seeds
      name: Hemp seeds
      components: [1 tbsp hemp seeds]
      prep: [Toast hulled seeds for a minute or two.]
      tradeoffs: Similar in size and nuttiness, but softer.
      limits: They scorch quickly. Check that they were not packed alongside sesame.
    - id: sesame-seeds-sunflower-seeds
      name: Sunflower seeds
      components:
        - 1 tbsp sunflower seeds, chopped
      prep: [Chop them finely and toast.]
      tradeoffs: A good crunch and a milder taste.
      limits: Check that they were not packed alongside sesame.
    - id: sesame-seeds-poppy-seeds
      name: Poppy seeds
      components: [1 tbsp poppy seeds]
      prep: [Sprinkle them on as they are.]
      tradeoffs: Tiny, dark and crunchy. Good on bread.
      limits: Some people with a sesame allergy react to poppy seeds too.

- id: tahini
  name: Tahini
  emoji: 🫙
  foods: [tahini, sesame paste]
  basis: 1 tbsp
  verbSets: [creaming, melting]
  options:
    - id: tahini-sunflower-seed-butter
      name: Sunflower seed butter
      components: [1 tbsp sunflower seed butter]
      prep:
        - Choose an unsweetened one, and loosen it with a little oil if it is stiff.
      tradeoffs: Thicker and less bitter.
      limits: With baking soda it turns a harmless green. Check that the seed butter was made away from sesame.
    - id: tahini-cashew-butter
      name: Cashew butter
      components: [1 tbsp cashew butter]
      prep: [Loosen it with a little oil.]
      tradeoffs: Creamier and sweeter.
      limits: Dressings need extra lemon.
    - id: tahini-greek-yogurt
      name: Greek yogurt
      components: [1 tbsp greek yogurt]
      prep: [Stir it in and use less water.]
      tradeoffs: Tangy and much lighter.
      limits: Only for dips and dressings.
      verbSets: []

- id: flaxseed
  name: Flaxseed
  emoji: 🌱
  foods: [ground flaxseed, flaxseed]
  basis: 1 tbsp
  options:
    - id: flaxseed-ground-chia-seeds
      name: Ground chia seeds
      components: [1 tbsp ground chia seeds]
      prep: [Grind them in a spice mill.]
      tradeoffs: Milder, with a firmer gel and dark specks.
      limits: Batters thicken more as they stand.
    - id: flaxseed-hemp-seeds
      name: Hemp seeds
      components: [1 tbsp hemp seeds]
      prep: [Use them as they are.]
      tradeoffs: Soft and nutty.
      limits: They do not gel, so they cannot bind.

- id: chia-seeds
  name: Chia seeds
  emoji: 🌱
  foods: [chia seeds]
  basis: 1 tbsp
  options:
    - id: chia-seeds-ground-flaxseed
      name: Ground flaxseed
      components: [1 tbsp ground flaxseed]
      prep: [Soak it for 10 minutes.]
      tradeoffs: Nuttier, with no beads.
      limits: Pudding sets more loosely, like porridge.
    - id: chia-seeds-basil-seeds
      name: Basil seeds
      components: [1 tbsp basil seeds]
      prep: [Soak them for 10 minutes.]
      tradeoffs: They swell faster and keep a little crunch.
      limits: Do not eat them dry.

- id: sunflower-seeds
  name: Sunflower seeds
  emoji: 🌻
  foods: [sunflower seeds, roasted sunflower seeds]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: sunflower-seeds-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Chop them roughly.]
      tradeoffs: Larger and greener.
      limits: They tint blended sauces.
    - id: sunflower-seeds-hemp-seeds
      name: Hemp seeds
      components: [1 cup hemp seeds]
      prep:
        - Use them raw, or toast them for a minute.
      tradeoffs: Softer and richer.
      limits: They give little crunch.

- id: pumpkin-seeds
  name: Pumpkin seeds
  emoji: 🎃
  foods: [pumpkin seeds]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: pumpkin-seeds-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them for 3 to 4 minutes.]
      tradeoffs: Smaller and milder.
      limits: Sauces such as pipián lose their green color.
    - id: pumpkin-seeds-pistachios
      name: Pistachios
      components: [1 cup pistachios]
      prep: [Shell and chop them.]
      tradeoffs: Just as green, and sweeter.
      limits: They are tree nuts.

- id: poppy-seeds
  name: Poppy seeds
  emoji: 🌱
  foods: [poppy seeds]
  basis: 1 tbsp
  verbSets: [toasting]
  options:
    - id: poppy-seeds-chia-seeds
      name: Chia seeds
      components: [1 tbsp chia seeds]
      maxQty: 4
      prep: [Stir them in at the last moment.]
      tradeoffs: The same speckled look, with less flavor.
      limits: They gel in dressings and cannot make a filling.
    - id: poppy-seeds-black-sesame-seeds
      name: Black sesame seeds
      components: [1 tbsp black sesame seeds]
      prep: [Toast them lightly.]
      tradeoffs: Larger and nuttier.
      limits: The sesame taste shows in delicate cakes.
