- id: pesto
  name: Pesto
  emoji: 🌿
  foods: [pesto, vegan pesto, nut-free pesto]
  basis: 1/2 cup
  options:
    - id: pesto-nut-free-pesto
      name: Nut-free pesto
      components: [1/2 cup nut-free pesto]
      prep: [Check the label for cashews and pine nuts.]
      tradeoffs: A little thinner.
      limits: It contains cheese.
    - id: pesto-vegan-pesto
      name: Vegan pesto
      components: [1/2 cup vegan pesto]
      prep: [Stir it well.]
      tradeoffs: More herbal and less salty.
      limits: Most brands contain cashews or pine nuts.
    - id: pesto-nut-free-vegan
      name: Nut-free vegan pesto
      components: [1/2 cup nut-free vegan pesto]
      prep:
        - Look for one made with seeds, and stir it well.
      tradeoffs: More herbal and less salty.
      limits: It is harder to find than other pesto.
    - id: pesto-sunflower-seed-pesto
      name: Sunflower seed pesto
      components:
        - 2 cup basil
        - 1/4 cup sunflower seeds
        - 1/4 cup olive oil
        - 2 tbsp nutritional yeast
        - 1 clove garlic
        - 1/4 tsp salt
      prep: [Toast the seeds., Blend everything to a coarse paste.]
      tradeoffs: Fresh and savory, and a little less rich.
      limits: It darkens quickly. Check that the seeds were not packed alongside nuts.
      stepRules:
        - verbSets: [ordinary]
          rewrite: basil sauce
          addPrepStep: Blend {basil}, {sunflower seeds}, {olive oil}, {nutritional yeast}, {garlic} and {salt} to a coarse paste.

- id: red-pesto
  name: Red pesto and romesco
  emoji: 🍅
  foods: [red pesto, romesco]
  basis: 1/2 cup
  options:
    - id: red-pesto-red-pepper-and-sunflower-spread
      name: Red pepper and sunflower spread
      components:
        - 1/3 cup roasted red peppers
        - 1/4 cup sunflower seeds
        - 2 tbsp olive oil
        - 1 tbsp tomato paste
        - 1 clove garlic
      prep: [Toast the seeds., Blend everything with a pinch of salt.]
      tradeoffs: Sweet and smoky, and a little looser.
      limits: Check that the seeds were not packed alongside nuts.
      stepRules:
        - verbSets: [ordinary]
          rewrite: red pepper mixture
          addPrepStep: Blend {roasted red peppers}, {sunflower seeds}, {olive oil}, {tomato paste} and {garlic} to a coarse paste.

- id: marinara-sauce
  name: Marinara and pasta sauce
  emoji: 🍅
  foods: [marinara sauce, pasta sauce, pizza sauce, vodka sauce, puttanesca sauce]
  basis: 2 cup
  options:
    - id: marinara-sauce-quick-tomato-sauce
      name: Quick tomato sauce
      components:
        - 2 cup crushed tomatoes
        - 1 tbsp olive oil
        - 1/2 tsp garlic powder
        - 1/2 tsp dried oregano
        - 1/2 tsp salt
      prep: [Simmer together for 10 minutes.]
      tradeoffs: Fresher, plainer and less sweet than a jar.
      limits: Simmer it longer for pizza.
      stepRules:
        - verbSets: [ordinary]
          rewrite: tomato sauce
          addPrepStep: Simmer {crushed tomatoes}, {olive oil}, {garlic powder}, {dried oregano} and {salt} for 10 minutes.
    - id: marinara-sauce-thinned-tomato-paste
      name: Thinned tomato paste
      components: [3/4 cup tomato paste, 1 1/4 cup water, 1 tbsp olive oil, 1 tsp dried oregano]
      prep:
        - Fry the paste in the oil for a minute, then whisk in the rest and season.
      tradeoffs: Smooth and more intense.
      limits: It has no chunks of tomato.
      stepRules:
        - verbSets: [ordinary]
          rewrite: tomato sauce
          addPrepStep: Fry {tomato paste} in {olive oil} for a minute, then whisk in {water} and {dried oregano}.

- id: white-sauce
  name: White and Alfredo sauce
  emoji: 🥛
  foods: [béchamel, alfredo sauce, mornay sauce, cheese sauce]
  basis: 2 cup
  options:
    - id: white-sauce-gluten-free-white-sauce
      name: White sauce with sweet rice flour
      components: [2 cup milk, 3 tbsp butter, 3 tbsp sweet rice flour]
      prep:
        - Cook the flour in the butter for a minute.
        - Whisk in the milk, simmer until thick and season.
      tradeoffs: Silky, and close to the original.
      limits: Add cheese yourself for a cheese sauce.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade white sauce
          addPrepStep: Cook {sweet rice flour} in {butter} for a minute. Whisk in {milk} and simmer until thick.
    - id: white-sauce-dairy-free-white-sauce
      name: White sauce with rice milk
      components:
        - 2 cup rice milk
        - 3 tbsp olive oil
        - 1/4 cup sweet rice flour
        - 3 tbsp nutritional yeast
        - 1/2 tsp salt
      prep:
        - Cook the flour in the oil for a minute.
        - Whisk in the rest and simmer until thick.
      tradeoffs: Lighter, with a mild cheesy taste.
      limits: It browns less. Use unsweetened rice milk.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade white sauce
          addPrepStep: Cook {sweet rice flour} in {olive oil} for a minute. Whisk in {rice milk}, {nutritional yeast} and {salt}, and simmer until thick.

- id: gravy
  name: Gravy
  emoji: 🥣
  foods: [gravy, beef gravy]
  basis: 1 cup
  options:
    - id: gravy-gluten-free
      name: Gluten-free gravy
      components: [1 cup gluten-free gravy]
      qualifier: gluten-free
      prep:
        - Choose one thickened with cornstarch or rice flour.
      tradeoffs: A little glossier.
      limits: It is made with meat stock.
    - id: gravy-mushroom-broth-gravy
      name: Mushroom broth gravy
      components:
        - 1 cup mushroom broth
        - 1 1/2 tbsp sweet rice flour
        - 1 tbsp olive oil
        - 1/2 tsp onion powder
      prep:
        - Cook the flour in the oil until golden.
        - Whisk in the rest and simmer until thick.
      tradeoffs: Earthy and lighter.
      limits: Check the broth's label for soy and wheat.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade gravy
          addPrepStep: Cook {sweet rice flour} in {olive oil} until golden. Whisk in {mushroom broth} and {onion powder}, and simmer until thick.
    - id: gravy-tamari-gravy
      name: Tamari gravy
      components: [1 cup vegetable broth, 1 tbsp cornstarch, 2 tsp gluten-free tamari]
      prep:
        - Whisk together cold, then simmer for 2 minutes.
      tradeoffs: Glossy, dark and lean.
      limits: It turns spongy if frozen.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade gravy
          addPrepStep: Whisk {cornstarch} and {gluten-free tamari} into {vegetable broth}, then simmer for 2 minutes.

- id: enchilada-sauce
  name: Enchilada sauce
  emoji: 🌶️
  foods: [enchilada sauce]
  basis: 2 cup
  options:
    - id: enchilada-sauce-quick-enchilada-sauce
      name: Quick enchilada sauce
      components:
        - 1 cup tomato sauce
        - 1 cup vegetable broth
        - 2 tbsp chili powder
        - 1 tsp cumin
        - 2 tsp cornstarch
      prep:
        - Whisk together cold, then simmer for 10 minutes.
      tradeoffs: A little more tomato flavor.
      limits: Use mild American chili powder, not pure hot chili.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade sauce
          addPrepStep: Whisk {tomato sauce}, {vegetable broth}, {chili powder}, {cumin} and {cornstarch} in a pan. Simmer for 10 minutes.
    - id: enchilada-sauce-blended-salsa
      name: Blended salsa
      components:
        - 2 cup salsa, blended
      prep: [Blend it until smooth.]
      tradeoffs: Brighter and tangier.
      limits: It lacks the depth of dried chiles.

- id: meat-sauce
  name: Meat sauce
  emoji: 🍝
  foods: [bolognese sauce]
  basis: 2 cup
  options:
    - id: meat-sauce-marinara
      name: Marinara sauce
      components: [2 cup marinara sauce]
      prep:
        - Stir in cooked lentils for more body.
      tradeoffs: Lighter and sharper.
      limits: It has much less protein.
