- id: soy-sauce
  name: Soy sauce
  emoji: 🥢
  foods: [soy sauce, maggi seasoning]
  basis: 1 tbsp
  options:
    - id: soy-sauce-gluten-free-tamari
      name: Gluten-free tamari
      components: [1 tbsp gluten-free tamari]
      prep: [Check that the bottle says gluten-free.]
      tradeoffs: A little richer and darker.
      limits: It is still made from soybeans.
      rewrite: gluten-free tamari
    - id: soy-sauce-coconut-aminos
      name: Coconut aminos
      components: [1 tbsp coconut aminos]
      prep: [Taste at the end and add salt.]
      tradeoffs: Sweeter and much less salty.
      limits: It scorches sooner, so cut back any sugar in the recipe.
    - id: soy-sauce-liquid-aminos
      name: Liquid aminos
      components: [1 tbsp liquid aminos]
      prep: [Start with a little less and taste.]
      tradeoffs: Just as salty, with less depth.
      limits: It is made from soybeans.
    - id: soy-sauce-worcestershire-sauce
      name: Worcestershire sauce
      components: [1 tbsp worcestershire sauce]
      maxQty: 2
      prep: [Add it a little at a time.]
      tradeoffs: Tangy, spiced and less salty.
      limits: Only for small amounts in stews and marinades. It contains anchovy.

- id: tamari
  name: Tamari
  emoji: 🥢
  foods: [tamari, gluten-free tamari, liquid aminos]
  basis: 1 tbsp
  options:
    - id: tamari-gluten-free
      name: Gluten-free tamari
      components: [1 tbsp gluten-free tamari]
      prep:
        - Check that the bottle says gluten-free, since some tamari has a little wheat.
      tradeoffs: No change in taste.
      limits: It is still made from soybeans.
    - id: tamari-coconut-aminos
      name: Coconut aminos
      components: [1 tbsp coconut aminos]
      prep: [Taste at the end and add salt.]
      tradeoffs: Sweeter, thinner and much less salty.
      limits: It scorches sooner, so cut back any sugar in the recipe.
    - id: tamari-soy-sauce
      name: Soy sauce
      components: [1 tbsp soy sauce]
      prep: [Use it the same way.]
      tradeoffs: A little sharper.
      limits: It contains wheat.

- id: dark-soy-sauce
  name: Dark soy sauce
  emoji: 🥢
  foods: [dark soy sauce]
  basis: 1 tbsp
  options:
    - id: dark-soy-sauce-gluten-free-tamari
      name: Gluten-free tamari
      components: [1 tbsp gluten-free tamari]
      prep: [Add a pinch of brown sugar if you like.]
      tradeoffs: Paler and a little saltier.
      limits: Braises will not turn as dark and glossy.
    - id: dark-soy-sauce-coconut-aminos
      name: Coconut aminos
      components: [1 tbsp coconut aminos]
      prep:
        - Let it bubble for a moment to darken, and add salt to taste.
      tradeoffs: Sweeter, paler and less salty.
      limits: It scorches over high heat.
    - id: dark-soy-sauce-soy-sauce-and-molasses
      name: Soy sauce and molasses
      components: [2 1/2 tsp soy sauce, 1/2 tsp molasses]
      prep: [Stir together.]
      tradeoffs: Close in color and body.
      limits: Blackstrap molasses makes it bitter.
      rewrite: soy sauce and molasses

- id: kecap-manis
  name: Kecap manis
  emoji: 🥢
  foods: [kecap manis]
  basis: 2 tbsp
  options:
    - id: kecap-manis-tamari-and-brown-sugar
      name: Tamari and brown sugar
      components: [1 1/2 tbsp gluten-free tamari, 1 1/2 tbsp brown sugar]
      prep: [Simmer together until syrupy.]
      tradeoffs: Very close, and a little saltier.
      limits: It thickens a lot as it cools.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened gluten-free tamari
          addPrepStep: Simmer {gluten-free tamari} with {brown sugar} until syrupy.
    - id: kecap-manis-coconut-aminos-and-brown-sugar
      name: Coconut aminos and brown sugar
      components: [2 tbsp coconut aminos, 1 tbsp brown sugar]
      prep:
        - Simmer together until syrupy, and add salt to taste.
      tradeoffs: Fruitier and less salty.
      limits: It burns easily.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened coconut aminos
          addPrepStep: Simmer {coconut aminos} with {brown sugar} until syrupy.

- id: coconut-aminos
  name: Coconut aminos
  emoji: 🥥
  foods: [coconut aminos]
  basis: 1 tbsp
  options:
    - id: coconut-aminos-gluten-free-tamari
      name: Gluten-free tamari
      components: [1 1/2 tsp gluten-free tamari]
      prep: [Add a splash of water and a pinch of sugar.]
      tradeoffs: Saltier and deeper.
      limits: It is made from soybeans.
    - id: coconut-aminos-low-sodium-soy-sauce
      name: Low-sodium soy sauce
      components: [2 tsp low-sodium soy sauce]
      prep: [Add a pinch of sugar and cut back the salt.]
      tradeoffs: Saltier and less sweet.
      limits: It contains soy and wheat.
      rewrite: soy sauce

- id: fish-sauce
  name: Fish sauce
  emoji: 🐟
  foods: [fish sauce]
  basis: 1 tbsp
  options:
    - id: fish-sauce-vegan-fish-sauce
      name: Vegan fish sauce
      components: [1 tbsp vegan fish sauce]
      prep:
        - Look for one made with seaweed, and taste as you go.
      tradeoffs: Salty and briny, with less funk.
      limits: Most brands contain soy, and some contain wheat.
    - id: fish-sauce-soy-sauce
      name: Soy sauce
      components: [1 tbsp soy sauce]
      prep: [Add a squeeze of lime if you have one.]
      tradeoffs: Darker and milder.
      limits: It browns pale curries and dressings.
    - id: fish-sauce-gluten-free-tamari
      name: Gluten-free tamari
      components: [1 tbsp gluten-free tamari]
      prep: [Add a squeeze of lime if you have one.]
      tradeoffs: Rich and savory, with no taste of the sea.
      limits: It browns pale curries and dressings.
    - id: fish-sauce-salted-coconut-aminos
      name: Salted coconut aminos
      components: [1 tbsp coconut aminos, 1/4 tsp salt]
      prep: [Stir until the salt dissolves.]
      tradeoffs: Sweeter and much milder.
      limits: Cut back any sugar in the recipe.
      stepRules:
        - verbSets: [ordinary]
          rewrite: salted coconut aminos
          addPrepStep: Stir {salt} into {coconut aminos}.

- id: oyster-sauce
  name: Oyster sauce
  emoji: 🦪
  foods: [oyster sauce, xo sauce, vegetarian oyster sauce]
  basis: 1 tbsp
  options:
    - id: oyster-sauce-mushroom-stir-fry-sauce
      name: Mushroom stir-fry sauce
      components: [1 tbsp mushroom stir-fry sauce]
      prep: [Look for it as vegetarian oyster sauce.]
      tradeoffs: Just as thick and savory, and earthier.
      limits: It contains soy, and usually wheat.
    - id: oyster-sauce-tamari-and-brown-sugar
      name: Tamari and brown sugar
      components: [2 tsp gluten-free tamari, 1 tsp brown sugar]
      prep: [Stir until the sugar dissolves.]
      tradeoffs: Thinner and less glossy.
      limits: It will not cling unless the dish has some starch.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sweetened gluten-free tamari
          addPrepStep: Stir {brown sugar} into {gluten-free tamari}.
    - id: oyster-sauce-coconut-aminos
      name: Coconut aminos
      components: [1 tbsp coconut aminos]
      prep:
        - Let it bubble to thicken, and add salt to taste.
      tradeoffs: Similarly sweet, but thinner and milder.
      limits: Too runny to drizzle over greens.

- id: hoisin-sauce
  name: Hoisin sauce
  emoji: 🥢
  foods: [hoisin sauce, char siu sauce, sweet bean sauce]
  basis: 1/4 cup
  options:
    - id: hoisin-sauce-soy-free-hoisin-style-sauce
      name: Coconut aminos and five-spice
      components:
        - 2 tbsp coconut aminos
        - 1 tbsp sunflower seed butter
        - 1 tbsp molasses
        - 1 tsp rice vinegar
        - 1/4 tsp five-spice powder
      prep:
        - Whisk until smooth, and add salt to taste.
      tradeoffs: Sweet, dark and thick, with less fermented depth.
      limits: It scorches on the grill, so brush it on late.
      stepRules:
        - verbSets: [ordinary]
          rewrite: five-spice mixture
          addPrepStep: Whisk {coconut aminos}, {sunflower seed butter}, {molasses}, {rice vinegar} and {five-spice powder} until smooth.
    - id: hoisin-sauce-tamari-and-plum-jam
      name: Tamari and plum jam
      components: [2 tbsp gluten-free tamari, 2 tbsp plum jam, 1/4 tsp five-spice powder]
      prep: [Warm and stir until smooth.]
      tradeoffs: Fruitier and thinner.
      limits: It still contains soy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: plum mixture
          addPrepStep: Warm {gluten-free tamari}, {plum jam} and {five-spice powder}, stirring until smooth.

- id: teriyaki-sauce
  name: Teriyaki and stir-fry sauce
  emoji: 🥢
  foods: [teriyaki sauce, stir-fry sauce]
  basis: 1/2 cup
  options:
    - id: teriyaki-sauce-gluten-free
      name: Gluten-free teriyaki sauce
      components: [1/2 cup gluten-free teriyaki sauce]
      qualifier: gluten-free
      prep:
        - Look for one made with tamari.
      tradeoffs: Very close in taste.
      limits: It still contains soy, and often sesame or mirin.
    - id: teriyaki-sauce-tamari-glaze
      name: Tamari glaze
      components:
        - 1/4 cup gluten-free tamari
        - 1/4 cup water
        - 2 tbsp brown sugar
        - 2 tsp cornstarch
        - 1/4 tsp ground ginger
      prep:
        - Whisk together cold, then simmer for 2 minutes.
      tradeoffs: Fresher and less sweet than bottled.
      limits: It still contains soy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: ginger glaze
          addPrepStep: Whisk {gluten-free tamari}, {water}, {brown sugar}, {cornstarch} and {ground ginger} in a pan. Simmer for 2 minutes.
    - id: teriyaki-sauce-coconut-aminos-glaze
      name: Coconut aminos glaze
      components:
        - 1/2 cup coconut aminos
        - 1 1/2 tsp cornstarch
        - 1/4 tsp ground ginger
        - 1/4 tsp salt
      prep:
        - Whisk together cold, then simmer for 2 minutes.
      tradeoffs: Milder and fruitier.
      limits: It scorches over high heat.
      stepRules:
        - verbSets: [ordinary]
          rewrite: ginger glaze
          addPrepStep: Whisk {coconut aminos}, {cornstarch}, {ground ginger} and {salt} in a pan. Simmer for 2 minutes.

- id: ponzu
  name: Ponzu
  emoji: 🍋
  foods: [ponzu]
  basis: 3 tbsp
  options:
    - id: ponzu-tamari-and-lemon
      name: Tamari and lemon
      components: [2 tbsp gluten-free tamari, 1 tbsp lemon juice]
      prep: [Stir together with a pinch of sugar.]
      tradeoffs: Saltier, without the smoky fish note.
      limits: Thin it with water for dipping.
      rewrite: gluten-free tamari and lemon juice
    - id: ponzu-coconut-aminos-and-lime
      name: Coconut aminos and lime
      components: [2 tbsp coconut aminos, 1 tbsp lime juice]
      prep: [Stir together with a pinch of salt.]
      tradeoffs: Sweeter and lighter.
      limits: It loses its freshness after a day.
      rewrite: coconut aminos and lime juice

- id: worcestershire-sauce
  name: Worcestershire sauce
  emoji: 🧴
  foods: [worcestershire sauce]
  basis: 1 tbsp
  options:
    - id: worcestershire-sauce-vegan-worcestershire-sauce
      name: Vegan Worcestershire sauce
      components: [1 tbsp vegan Worcestershire sauce]
      prep: [Shake the bottle well.]
      tradeoffs: Very close, and slightly sweeter.
      limits: Many brands contain soy or wheat.
    - id: worcestershire-sauce-coconut-aminos
      name: Coconut aminos
      components: [1 tbsp coconut aminos]
      prep: [Add a few drops of vinegar if the dish needs tang.]
      tradeoffs: Savory and sweet, without the spice.
      limits: Too mild for a Bloody Mary or Caesar dressing.
    - id: worcestershire-sauce-balsamic-vinegar
      name: Balsamic vinegar
      components: [1 tbsp balsamic vinegar]
      maxQty: 2
      prep: [Add a pinch of salt.]
      tradeoffs: Dark and tangy, but less savory.
      limits: Large amounts turn a dish sour.
    - id: worcestershire-sauce-soy-sauce-and-cider-vinegar
      name: Soy sauce and cider vinegar
      components: [2 tsp soy sauce, 1 tsp apple cider vinegar]
      prep: [Stir together with a pinch of sugar.]
      tradeoffs: Saltier and simpler.
      limits: Cut back the salt in the recipe.
      rewrite: soy sauce and apple cider vinegar
