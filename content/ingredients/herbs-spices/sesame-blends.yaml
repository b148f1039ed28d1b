- id: everything-bagel-seasoning
  name: Everything bagel seasoning
  emoji: 🥯
  foods: [everything bagel seasoning]
  basis: 1/4 cup
  verbSets: [toasting]
  options:
    - id: everything-bagel-seasoning-hemp
      name: Blend without sesame
      components:
        [
          4 tsp hemp hearts,
          1 tbsp dried minced onion,
          2 tsp dried minced garlic,
          2 tsp chia seeds,
          1 tsp flaky salt,
        ]
      prep: [Stir everything together.]
      tradeoffs: The same onion and garlic crunch, with a less toasty taste.
      limits: Seeds are often packed alongside sesame, so check each label.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: seed topping
          addPrepStep: Stir together {hemp hearts}, {dried minced onion}, {dried minced garlic}, {chia seeds} and {flaky salt} to make the seed topping.
    - id: everything-bagel-seasoning-seedless
      name: Onion, garlic and salt
      components: [2 tbsp dried minced onion, 1 tbsp dried minced garlic, 1 tsp flaky salt]
      prep: [Stir everything together.]
      tradeoffs: Savory and crunchy with no seeds at all. It is stronger, so there is less of it.
      limits: Scorches in a hot oven. Cover with foil if it darkens.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: onion topping
          addPrepStep: Stir together {dried minced onion}, {dried minced garlic} and {flaky salt} to make the onion topping.
    - id: everything-bagel-seasoning-homemade
      name: Homemade blend
      components:
        [
          4 tsp sesame seeds,
          1 tbsp poppy seeds,
          2 tsp dried minced onion,
          2 tsp dried minced garlic,
          1 tsp flaky salt,
        ]
      prep: [Stir everything together.]
      tradeoffs: Tastes like the jarred kind.
      limits: Still contains sesame.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: bagel seasoning
          addPrepStep: Stir together {sesame seeds}, {poppy seeds}, {dried minced onion}, {dried minced garlic} and {flaky salt} to make the bagel seasoning.

- id: zaatar
  name: Za'atar
  emoji: 🌿
  foods: [za'atar]
  basis: 2 tbsp
  verbSets: [toasting]
  options:
    - id: zaatar-sumac
      name: Thyme, oregano and sumac
      components: [2 tsp dried thyme, 1 tsp dried oregano, 2 tsp sumac, 1/4 tsp salt]
      prep: [Crumble the herbs finely and mix with the sumac and salt.]
      tradeoffs: Just as tangy and herbal, without the sesame crunch.
      limits: Sumac is often packed alongside sesame, so check the label.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: sumac and herb mix
          addPrepStep: Stir together {dried thyme}, {dried oregano}, {sumac} and {salt} to make the sumac and herb mix.
    - id: zaatar-lemon
      name: Herbs and lemon zest
      components: [2 tsp dried thyme, 2 tsp dried oregano, 1 tsp lemon zest, 1/4 tsp salt]
      prep: [Rub the zest into the herbs and salt.]
      tradeoffs: Fragrant, but less sour and not nutty.
      limits: The zest is moist, so use the mix the same day.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: lemon and herb mix
          addPrepStep: Stir together {dried thyme}, {dried oregano}, {lemon zest} and {salt} to make the lemon and herb mix.
    - id: zaatar-homemade
      name: Homemade blend
      components:
        [1 tbsp dried thyme, 1 1/2 tsp sumac, '1 1/2 tsp sesame seeds, toasted', 1/4 tsp salt]
      prep: [Crumble the thyme finely and mix with the rest.]
      tradeoffs: Close to a bought blend.
      limits: Still contains sesame.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: za'atar
          addPrepStep: Stir together {dried thyme}, {sumac}, {sesame seeds} and {salt} to make the za'atar.

- id: shichimi-togarashi
  name: Shichimi togarashi
  emoji: 🌶️
  foods: [shichimi togarashi]
  basis: 1 tbsp
  verbSets: [toasting]
  options:
    - id: shichimi-togarashi-orange
      name: Chili, orange and ginger
      components:
        [2 tsp red pepper flakes, 1/2 tsp orange zest, 1/4 tsp ground ginger, 1/4 tsp black pepper]
      prep: [Crush the flakes finely and mix with the rest.]
      tradeoffs: Hot and citrusy, without the seeds or the tingle of sansho.
      limits: The zest is moist, so use the mix the same day.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: chili and orange mix
          addPrepStep: Stir together {red pepper flakes}, {orange zest}, {ground ginger} and {black pepper} to make the chili and orange mix.
    - id: shichimi-togarashi-gochugaru
      name: Gochugaru
      components: [1 tbsp gochugaru]
      prep: [Sprinkle it on at the table.]
      tradeoffs: Milder and fruitier.
      limits: Brings heat and color only.

- id: furikake
  name: Furikake
  emoji: 🍙
  foods: [furikake]
  basis: 2 tbsp
  verbSets: [toasting]
  options:
    - id: furikake-seasoned-nori
      name: Seasoned nori
      components: ['2 sheets nori, crumbled', 1/4 tsp salt, 1/4 tsp sugar]
      prep: [Crisp the nori in a dry pan., Crumble it finely with the salt and sugar.]
      tradeoffs: Salty and savory, with less crunch.
      limits: Use plain nori, as snack sheets often have sesame oil. Seaweed can carry traces of shellfish and fish.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: nori topping
          addPrepStep: Crisp {nori} in a dry pan, then crumble it finely with {salt} and {sugar}.
    - id: furikake-nori-sesame
      name: Nori and sesame
      components: ['1 sheet nori, crumbled', '4 tsp sesame seeds, toasted', 1/4 tsp salt]
      prep: [Crumble the nori finely and mix with the seeds and salt.]
      tradeoffs: Close to the bought kind, without the smoky fish flakes.
      limits: Still contains sesame. Seaweed can carry traces of shellfish and fish.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: nori topping
          addPrepStep: Stir together {nori}, {sesame seeds} and {salt} to make the nori topping.

- id: gomasio
  name: Gomasio
  emoji: 🧂
  foods: [gomasio]
  basis: 2 tbsp
  verbSets: [toasting]
  options:
    - id: gomasio-sunflower-seed-salt
      name: Sunflower seed salt
      components: [2 tbsp sunflower seeds, 1/4 tsp salt]
      prep: [Toast the seeds in a dry pan., 'Cool, then crush coarsely with the salt.']
      tradeoffs: Toasty and a little sweeter.
      limits: Seeds are often packed alongside sesame, so check the label.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: salted sunflower seeds
          addPrepStep: Toast {sunflower seeds} in a dry pan. Cool, then crush coarsely with {salt}.
    - id: gomasio-homemade
      name: Homemade sesame salt
      components: [2 tbsp sesame seeds, 1/4 tsp salt]
      prep: [Toast the seeds in a dry pan., 'Cool, then crush coarsely with the salt.']
      tradeoffs: More fragrant than the jarred kind.
      limits: Still contains sesame.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: sesame salt
          addPrepStep: Toast {sesame seeds} in a dry pan. Cool, then crush coarsely with {salt}.

- id: dukkah
  name: Dukkah
  emoji: 🌰
  foods: [dukkah]
  basis: 1/4 cup
  verbSets: [toasting]
  options:
    - id: dukkah-pumpkin-seed-blend
      name: Pumpkin seed blend
      components: [3 tbsp pumpkin seeds, 2 tsp coriander seeds, 1 tsp cumin seeds, 1/4 tsp salt]
      prep:
        [
          Toast all the seeds in a dry pan until fragrant.,
          'Cool, then crush coarsely with the salt.',
        ]
      tradeoffs: Just as crunchy and aromatic, and a little less rich.
      limits: Seeds are often packed alongside nuts and sesame, so check the label.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: spiced pumpkin seeds
          addPrepStep: Toast {pumpkin seeds}, {coriander seeds} and {cumin seeds} in a dry pan. Cool, then crush coarsely with {salt}.
    - id: dukkah-homemade
      name: Homemade blend
      components:
        [
          2 tbsp hazelnuts,
          1 tbsp sesame seeds,
          2 tsp coriander seeds,
          1 tsp cumin seeds,
          1/4 tsp salt,
        ]
      prep: [Toast the nuts and seeds in a dry pan., 'Cool, then crush coarsely with the salt.']
      tradeoffs: Fresher than a bought blend.
      limits: Still contains nuts and sesame.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: dukkah
          addPrepStep: Toast {hazelnuts}, {sesame seeds}, {coriander seeds} and {cumin seeds} in a dry pan. Cool, then crush coarsely with {salt}.
