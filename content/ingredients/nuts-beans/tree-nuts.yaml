- id: walnuts
  name: Walnuts
  emoji: 🌰
  foods: [walnuts]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: walnuts-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Toast them in a dry pan until they start to pop.]
      tradeoffs: Crunchy and green, and less rich.
      limits: Check that they were not packed alongside nuts.
    - id: walnuts-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them in a dry pan for 3 to 4 minutes.]
      tradeoffs: Smaller and milder. With baking soda they can turn a harmless green.
      limits: They burn sooner. Check that they were not packed alongside nuts.
    - id: walnuts-pecans
      name: Pecans
      components: [1 cup pecans]
      prep: [Chop them to the same size.]
      tradeoffs: Sweeter and less bitter.
      limits: People allergic to walnuts usually react to pecans too.

- id: pecans
  name: Pecans
  emoji: 🌰
  foods: [pecans]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: pecans-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Toast them in a dry pan until they start to pop.]
      tradeoffs: Firmer, and less sweet and buttery.
      limits: Check that they were not packed alongside nuts.
    - id: pecans-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them in a dry pan for 3 to 4 minutes.]
      tradeoffs: Smaller and earthier. With baking soda they can turn a harmless green.
      limits: They burn sooner. Check that they were not packed alongside nuts.
    - id: pecans-walnuts
      name: Walnuts
      components: [1 cup walnuts]
      prep: [Toast them to soften their bitterness.]
      tradeoffs: The same texture, a little more bitter.
      limits: People allergic to pecans usually react to walnuts too.
    - id: pecans-pretzels
      name: Pretzels
      components:
        - 1 cup pretzels, broken
      prep: [Break them up and cut back the salt.]
      tradeoffs: Salty and crisp. Good in a mock pecan pie.
      limits: They go soft in batters.
      verbSets: []

- id: almonds
  name: Almonds
  emoji: 🌰
  foods: [almonds, sliced almonds]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: almonds-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Toast them in a dry pan until they start to pop.]
      tradeoffs: A similar crunch, with a green color.
      limits: They need no blanching or slicing. Check that they were not packed alongside nuts.
    - id: almonds-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them in a dry pan for 3 to 4 minutes.]
      tradeoffs: Softer and earthier. With baking soda they can turn a harmless green.
      limits: They burn sooner. Check that they were not packed alongside nuts.
    - id: almonds-coconut-flakes
      name: Coconut flakes
      components: [1 cup coconut flakes]
      prep: [Choose unsweetened flakes and toast them briefly.]
      tradeoffs: They look like sliced almonds and taste of coconut.
      limits: Best as a topping. They brown very fast.
    - id: almonds-hazelnuts
      name: Hazelnuts
      components: [1 cup hazelnuts]
      prep: [Toast them and rub off the skins.]
      tradeoffs: Richer and stronger.
      limits: They take over in delicate cakes.

- id: cashews
  name: Cashews
  emoji: 🌰
  foods: [cashews]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: cashews-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep:
        - For a creamy sauce, soak raw seeds in hot water for 30 minutes.
        - For crunch, toast them.
      tradeoffs: Earthier and less sweet, and sauces are a little gray.
      limits: The taste shows in mild desserts. Check that they were not packed alongside nuts.
    - id: cashews-hemp-seeds
      name: Hemp seeds
      components: [1 cup hemp seeds]
      prep: [Blend them without soaking.]
      tradeoffs: Very creamy, with a grassy note.
      limits: For sauces only, since they have no crunch. Check that the seeds were not packed alongside nuts.
    - id: cashews-melon-seeds
      name: Melon seeds
      components: [1 cup melon seeds]
      prep: [Soak hulled seeds for 20 minutes and grind to a paste.]
      tradeoffs: Mild and creamy, as in many North Indian gravies.
      limits: Too small for stir-fries. Check that the seeds were not packed alongside nuts.
    - id: cashews-macadamias
      name: Macadamias
      components: [1 cup macadamias]
      prep:
        - Soak them for sauces, or chop them for crunch.
      tradeoffs: Richer and more buttery.
      limits: They thicken less when heated.

- id: pistachios
  name: Pistachios
  emoji: 🌰
  foods: [pistachios]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: pistachios-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Toast them lightly and chop.]
      tradeoffs: The same green color and crunch, but less sweet.
      limits: Check that they were not packed alongside nuts.
    - id: pistachios-almonds
      name: Almonds
      components: [1 cup almonds]
      prep: [Use blanched almonds and chop them.]
      tradeoffs: Harder and milder.
      limits: They give no green color.

- id: pine-nuts
  name: Pine nuts
  emoji: 🌲
  foods: [pine nuts]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: pine-nuts-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them in a dry pan until pale gold.]
      tradeoffs: A little less buttery. Very good in pesto.
      limits: Check that they were not packed alongside nuts.
    - id: pine-nuts-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep: [Toast them and chop roughly.]
      tradeoffs: Firmer and earthier.
      limits: They make pale sauces green. Check that the seeds were not packed alongside nuts.
    - id: pine-nuts-cashews
      name: Cashews
      components:
        - 1 cup cashews, chopped
      prep: [Chop them small and toast lightly.]
      tradeoffs: Just as soft and sweet.
      limits: They make pesto thicker.

- id: hazelnuts
  name: Hazelnuts
  emoji: 🌰
  foods: [hazelnuts]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: hazelnuts-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them until deep gold. There are no skins to rub off.]
      tradeoffs: Toasty but less sweet. They go well with chocolate.
      limits: They toast in half the time. Check that they were not packed alongside nuts.
    - id: hazelnuts-almonds
      name: Almonds
      components: [1 cup almonds]
      prep: [Toast them well.]
      tradeoffs: Milder and a little drier.
      limits: They take longer to grind to a paste.

- id: macadamias
  name: Macadamias and Brazil nuts
  emoji: 🌰
  foods: [macadamias, brazil nuts, candlenuts]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: macadamias-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them lightly.]
      tradeoffs: Smaller and less buttery. With baking soda they can turn a harmless green.
      limits: Check that they were not packed alongside nuts.
    - id: macadamias-coconut-flakes
      name: Coconut flakes
      components: [1 cup coconut flakes]
      prep: [Toast unsweetened flakes until pale gold.]
      tradeoffs: Rich and sweet, and chewy instead of crunchy.
      limits: They do not blend smooth.
    - id: macadamias-cashews
      name: Cashews
      components: [1 cup cashews]
      prep: [Chop them roughly.]
      tradeoffs: Softer and a little less rich.
      limits: They soften in moist bakes.

- id: mixed-nuts
  name: Mixed nuts
  emoji: 🥜
  foods: [nuts, candied pecans]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: mixed-nuts-pumpkin-seeds
      name: Pumpkin seeds
      components: [1 cup pumpkin seeds]
      prep:
        - Toast them in a dry pan.
        - For candied nuts, add a spoonful of maple syrup and stir until dry.
      tradeoffs: Smaller and less rich.
      limits: Check that they were not packed alongside nuts.
    - id: mixed-nuts-sunflower-seeds
      name: Sunflower seeds
      components: [1 cup sunflower seeds]
      prep: [Toast them in a dry pan for 3 to 4 minutes.]
      tradeoffs: Mild and tender. With baking soda they can turn a harmless green.
      limits: They burn sooner than whole nuts. Check that the seeds were not packed alongside nuts.
    - id: mixed-nuts-roasted-chickpeas
      name: Roasted chickpeas
      components: [1 cup roasted chickpeas]
      prep: [Buy them dry-roasted and add them last.]
      tradeoffs: Very crunchy and lean.
      limits: They go soft in batters. Some people with a peanut allergy react to chickpeas too.
      verbSets: []

- id: chestnuts
  name: Chestnuts
  emoji: 🌰
  foods: [chestnuts]
  basis: 1 cup
  options:
    - id: chestnuts-roasted-sweet-potato
      name: Roasted sweet potato
      components:
        - 1 cup sweet potato, diced
      prep: [Roast small cubes at 400°F (200°C) for 25 minutes.]
      tradeoffs: Just as sweet and starchy, but softer.
      limits: For stuffing, soup and purée. Skip any scoring and peeling.
      stepRules:
        - verbSets: [ordinary]
          rewrite: roasted sweet potato
          addPrepStep: Roast {sweet potato} in small cubes at 400°F (200°C) for 25 minutes.
    - id: chestnuts-chickpeas
      name: Chickpeas
      components: [1 cup chickpeas]
      convertible: false
      prep: [Drain cooked chickpeas and brown them in a little oil.]
      tradeoffs: The same mealy bite, without the sweetness.
      limits: Savory dishes only.

- id: chestnut-puree
  name: Chestnut purée
  emoji: 🌰
  foods: [chestnut purée]
  basis: 1 cup
  options:
    - id: chestnut-puree-sweet-potato
      name: Sweet potato purée
      components: [1 cup sweet potato purée]
      prep:
        - Sweeten it if the recipe asks for sweetened purée.
      tradeoffs: Just as smooth, but orange and wetter.
      limits: Too soft to pipe in fine strands.
