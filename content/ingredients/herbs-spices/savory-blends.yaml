- id: ranch-seasoning
  name: Ranch seasoning
  emoji: 🥗
  foods: [ranch seasoning]
  basis: 3 tbsp
  options:
    - id: ranch-seasoning-herbs
      name: Herb and garlic blend
      components:
        [
          1 tbsp dried parsley,
          1 1/2 tsp dried dill,
          1 1/2 tsp garlic powder,
          1 1/2 tsp onion powder,
          1 tsp salt,
        ]
      prep: [Stir everything together. Three tablespoons of ranch seasoning is one 1 oz packet.]
      tradeoffs: The same herbs and garlic, without the buttermilk tang. A squeeze of lemon brings some back.
      limits: Does not thicken a dip as a packet does.
      stepRules:
        - verbSets: [ordinary]
          rewrite: herb and garlic mix
          addPrepStep: Stir together {dried parsley}, {dried dill}, {garlic powder}, {onion powder} and {salt} to make the herb and garlic mix.
    - id: ranch-seasoning-homemade
      name: Blend with buttermilk powder
      components:
        [
          2 tbsp buttermilk powder,
          1 tsp dried dill,
          1 tsp garlic powder,
          1 tsp onion powder,
          3/4 tsp salt,
        ]
      prep: [Whisk until no lumps remain.]
      tradeoffs: Tangy and very close to a packet, with less salt.
      limits: Still contains dairy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: ranch seasoning
          addPrepStep: Stir together {buttermilk powder}, {dried dill}, {garlic powder}, {onion powder} and {salt} to make the ranch seasoning.

- id: taco-seasoning
  name: Taco seasoning
  emoji: 🌮
  foods: [taco seasoning]
  basis: 3 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: taco-seasoning-homemade
      name: Homemade blend
      components:
        [
          4 tsp chili powder,
          2 tsp ground cumin,
          1 tsp paprika,
          1 tsp garlic powder,
          1/2 tsp dried oregano,
          3/4 tsp salt,
        ]
      prep: [Stir everything together. Three tablespoons of taco seasoning is one 1 oz packet.]
      tradeoffs: Fresher and less salty. It has no starch, so the sauce is thinner.
      limits: Use mild American chili powder. Pure ground chile is far too hot in this amount.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: taco spices
          addPrepStep: Stir together {chili powder}, {ground cumin}, {paprika}, {garlic powder}, {dried oregano} and {salt} to make the taco spices.
    - id: taco-seasoning-paprika
      name: Smoked paprika and cumin
      components: [4 tsp smoked paprika, 1 tbsp ground cumin, 1 tsp garlic powder, 3/4 tsp salt]
      prep: [Stir everything together.]
      tradeoffs: Smoky and mild enough for children.
      limits: Has no heat and does not thicken the sauce.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: taco spices
          addPrepStep: Stir together {smoked paprika}, {ground cumin}, {garlic powder} and {salt} to make the taco spices.

- id: italian-seasoning
  name: Italian seasoning
  emoji: 🌿
  foods: [italian seasoning]
  basis: 1 tbsp
  options:
    - id: italian-seasoning-homemade
      name: Oregano, basil and thyme
      components: [1 1/2 tsp dried oregano, 1 tsp dried basil, 1/2 tsp dried thyme]
      prep: [Crumble the herbs together.]
      tradeoffs: Very close to the jarred blend.
      limits: Lacks the rosemary of some brands, which you may miss on a roast.
      stepRules:
        - verbSets: [ordinary]
          rewrite: dried herbs
          addPrepStep: Stir together {dried oregano}, {dried basil} and {dried thyme} to make the dried herbs.
    - id: italian-seasoning-herbes-de-provence
      name: Herbes de Provence
      components: [1 tbsp herbes de Provence]
      prep: [Add it at the same point.]
      tradeoffs: More thyme and less oregano.
      limits: A blend with lavender tastes floral on pizza.

- id: herbes-de-provence
  name: Herbes de Provence
  emoji: 🌿
  foods: [herbes de provence]
  basis: 1 tbsp
  options:
    - id: herbes-de-provence-homemade
      name: Thyme, rosemary and marjoram
      components: [1 1/2 tsp dried thyme, 3/4 tsp dried rosemary, 3/4 tsp dried marjoram]
      prep: [Crumble the herbs together.]
      tradeoffs: Woody and fragrant, like the original.
      limits: Has none of the lavender found in some blends.
      stepRules:
        - verbSets: [ordinary]
          rewrite: dried herbs
          addPrepStep: Stir together {dried thyme}, {dried rosemary} and {dried marjoram} to make the dried herbs.
    - id: herbes-de-provence-italian-seasoning
      name: Italian seasoning
      components: [1 tbsp Italian seasoning]
      prep: [Add it at the same point.]
      tradeoffs: Leans more on oregano and basil.
      limits: Some brands add garlic or chili.

- id: poultry-seasoning
  name: Poultry seasoning
  emoji: 🌿
  foods: [poultry seasoning]
  basis: 1 tsp
  options:
    - id: poultry-seasoning-sage-thyme
      name: Sage and thyme
      components: [3/4 tsp dried sage, 1/4 tsp dried thyme]
      prep: [Crumble the herbs finely.]
      tradeoffs: The familiar stuffing flavor, without the hint of nutmeg.
      limits: Sage turns bitter if you use too much.
      rewrite: sage and thyme
    - id: poultry-seasoning-herbes-de-provence
      name: Herbes de Provence
      components: [1 tsp herbes de Provence]
      prep: [Crush it between your fingers.]
      tradeoffs: Lighter and more floral.
      limits: Has little or no sage, so stuffing tastes different.

- id: cajun-seasoning
  name: Cajun seasoning
  emoji: 🌶️
  foods: [cajun seasoning]
  basis: 2 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: cajun-seasoning-homemade
      name: Homemade blend
      components:
        [
          2 tsp paprika,
          1 1/2 tsp garlic powder,
          1 tsp dried thyme,
          1/2 tsp cayenne,
          1/2 tsp black pepper,
          1/2 tsp salt,
        ]
      prep: [Stir everything together.]
      tradeoffs: Less salty than most brands.
      limits: Fairly hot. Halve the cayenne for children.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: Cajun spices
          addPrepStep: Stir together {paprika}, {garlic powder}, {dried thyme}, {cayenne}, {black pepper} and {salt} to make the Cajun spices.
    - id: cajun-seasoning-old-bay-paprika
      name: Old Bay and paprika
      components: [4 tsp Old Bay, 2 tsp smoked paprika]
      prep: [Stir them together.]
      tradeoffs: Milder, with a clear taste of celery.
      limits: Salty, so taste before adding more salt.
      rewrite: Old Bay and paprika

- id: old-bay
  name: Old Bay seasoning
  emoji: 🧂
  foods: [old bay]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: old-bay-celery-salt-paprika
      name: Celery salt and paprika
      components:
        [
          1 1/2 tsp celery salt,
          1 tsp paprika,
          1/4 tsp black pepper,
          1/8 tsp cayenne,
          1/8 tsp ground allspice,
        ]
      prep: [Stir everything together.]
      tradeoffs: Has the main flavors, with fewer warm spices.
      limits: Salty, so taste before adding more salt.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: spiced celery salt
          addPrepStep: Stir together {celery salt}, {paprika}, {black pepper}, {cayenne} and {ground allspice} to make the spiced celery salt.
    - id: old-bay-cajun-seasoning
      name: Cajun seasoning
      components: [1 tbsp Cajun seasoning]
      prep: ['Add half, taste, then add the rest.']
      tradeoffs: Hotter and more garlicky, with no celery.
      limits: Can overpower delicate seafood.
      rewrite: Cajun seasoning

- id: chili-powder
  name: Chili powder (American blend)
  emoji: 🌶️
  foods: [chili powder]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: chili-powder-homemade
      name: Paprika, cumin and cayenne
      components:
        [
          1 1/2 tsp paprika,
          3/4 tsp ground cumin,
          1/4 tsp garlic powder,
          1/4 tsp dried oregano,
          1/4 tsp cayenne,
        ]
      prep: [Stir everything together.]
      tradeoffs: A little brighter and less earthy.
      limits: In Indian and British recipes, chili powder means pure hot chile, which this does not replace.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: chili spices
          addPrepStep: Stir together {paprika}, {ground cumin}, {garlic powder}, {dried oregano} and {cayenne} to make the chili spices.
    - id: chili-powder-ancho-powder-cumin
      name: Ancho powder and cumin
      components: [2 tsp ancho chile powder, 1 tsp ground cumin]
      prep: [Stir them together.]
      tradeoffs: Darker and fruitier, with gentle heat.
      limits: Has no garlic or salt, so check the seasoning.
      rewrite: ancho chile powder and ground cumin

- id: curry-powder
  name: Curry powder
  emoji: 🍛
  foods: [curry powder]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: curry-powder-homemade
      name: Homemade blend
      components:
        [
          1 tsp ground coriander,
          1 tsp ground cumin,
          3/4 tsp ground turmeric,
          1/4 tsp ground ginger,
          1/8 tsp cayenne,
        ]
      prep: [Stir everything together.]
      tradeoffs: Fresh and mild.
      limits: Lacks the fenugreek aroma of a bought blend.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: curry spices
          addPrepStep: Stir together {ground coriander}, {ground cumin}, {ground turmeric}, {ground ginger} and {cayenne} to make the curry spices.
    - id: curry-powder-garam-masala-turmeric
      name: Garam masala and turmeric
      components: [1 1/2 tsp garam masala, 1 tsp ground turmeric]
      prep: [Stir them together.]
      tradeoffs: Warmer and sweeter, with more cinnamon and clove.
      limits: Can taste heavy in cold dishes and dressings.
      rewrite: garam masala and ground turmeric

- id: garam-masala
  name: Garam masala
  emoji: 🍛
  foods: [garam masala]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: garam-masala-homemade
      name: Homemade blend
      components:
        [
          1 tsp ground cumin,
          3/4 tsp ground coriander,
          1/2 tsp ground cardamom,
          1/2 tsp ground cinnamon,
          1/4 tsp black pepper,
          1/8 tsp ground cloves,
        ]
      prep: [Stir everything together.]
      tradeoffs: Close to a bought blend.
      limits: Less fragrant than one ground from toasted whole spices.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: garam masala
          addPrepStep: Stir together {ground cumin}, {ground coriander}, {ground cardamom}, {ground cinnamon}, {black pepper} and {ground cloves} to make the garam masala.
    - id: garam-masala-cumin-allspice
      name: Cumin and allspice
      components: [2 1/4 tsp ground cumin, 3/4 tsp ground allspice]
      prep: [Stir them together.]
      tradeoffs: Warm and earthy, but simpler.
      limits: Tastes raw as a final sprinkle, so cook it for a minute.
      rewrite: cumin and allspice
    - id: garam-masala-curry-powder
      name: Curry powder
      components: [1 tbsp curry powder]
      prep: [Fry it with the onions instead of adding it at the end.]
      tradeoffs: Less warm, and it turns the dish yellow.
      limits: Leave out any other turmeric in the recipe.
      convertible: false

- id: five-spice
  name: Five-spice powder
  emoji: 🥢
  foods: [five-spice powder]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: five-spice-homemade
      name: Cinnamon, fennel and cloves
      components:
        [
          1 1/4 tsp ground cinnamon,
          1 1/4 tsp ground fennel,
          1/4 tsp ground cloves,
          1/4 tsp black pepper,
        ]
      prep: [Stir everything together.]
      tradeoffs: Sweet and warm, with a softer licorice note.
      limits: Has none of the tingle of Sichuan pepper.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: ground spices
          addPrepStep: Stir together {ground cinnamon}, {ground fennel}, {ground cloves} and {black pepper} to make the ground spices.
    - id: five-spice-garam-masala-star-anise
      name: Garam masala and star anise
      components: [2 tsp garam masala, '1 tsp star anise, ground']
      prep: [Grind the star anise finely and stir it in.]
      tradeoffs: Earthier, because of the cumin.
      limits: For savory dishes only.
      rewrite: garam masala and star anise

- id: ras-el-hanout
  name: Ras el hanout
  emoji: 🥘
  foods: [ras el hanout]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: ras-el-hanout-homemade
      name: Homemade blend
      components:
        [
          1 tsp ground cumin,
          3/4 tsp ground coriander,
          1/2 tsp ground ginger,
          1/2 tsp ground cinnamon,
          1/4 tsp ground turmeric,
        ]
      prep: [Stir everything together.]
      tradeoffs: Warm and rounded, but simpler.
      limits: Has no rose or other floral notes.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: ground spices
          addPrepStep: Stir together {ground cumin}, {ground coriander}, {ground ginger}, {ground cinnamon} and {ground turmeric} to make the ground spices.
    - id: ras-el-hanout-garam-masala-paprika
      name: Garam masala and paprika
      components: [2 tsp garam masala, 1 tsp paprika]
      prep: [Stir them together.]
      tradeoffs: Darker and more peppery.
      limits: Does not turn couscous golden.
      rewrite: garam masala and paprika

- id: baharat
  name: Baharat
  emoji: 🥙
  foods: [baharat]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: baharat-homemade
      name: Homemade blend
      components:
        [
          1 tsp ground allspice,
          3/4 tsp ground cumin,
          1/2 tsp black pepper,
          1/2 tsp ground cinnamon,
          1/4 tsp ground nutmeg,
        ]
      prep: [Stir everything together.]
      tradeoffs: Close to a Lebanese seven spice.
      limits: Lacks the mint of Turkish blends and the dried lime of Gulf ones.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: baharat
          addPrepStep: Stir together {ground allspice}, {ground cumin}, {black pepper}, {ground cinnamon} and {ground nutmeg} to make the baharat.
    - id: baharat-garam-masala
      name: Garam masala
      components: [1 tbsp garam masala]
      prep: [Add it at the same point.]
      tradeoffs: Many of the same spices, with more cardamom.
      limits: Some brands are hot, so taste first.

- id: berbere
  name: Berbere
  emoji: 🌶️
  foods: [berbere]
  basis: 2 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: berbere-homemade
      name: Homemade blend
      components:
        [
          1 tbsp paprika,
          1 tsp cayenne,
          1 tsp ground coriander,
          1/2 tsp ground ginger,
          1/4 tsp ground cardamom,
          1/4 tsp ground fenugreek,
        ]
      prep: [Stir everything together.]
      tradeoffs: Hot, red and fragrant, though less complex.
      limits: Some people with a peanut allergy react to fenugreek. It can be left out.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: berbere
          addPrepStep: Stir together {paprika}, {cayenne}, {ground coriander}, {ground ginger}, {ground cardamom} and {ground fenugreek} to make the berbere.
    - id: berbere-garam-masala
      name: Paprika, garam masala and cayenne
      components: [1 tbsp paprika, 2 tsp garam masala, 1 tsp cayenne]
      prep: [Stir everything together.]
      tradeoffs: Similar heat and color, with more cumin.
      limits: The difference shows in stews that use berbere by the spoonful.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: ground spices
          addPrepStep: Stir together {paprika}, {garam masala} and {cayenne} to make the ground spices.

- id: chaat-masala
  name: Chaat masala
  emoji: 🍛
  foods: [chaat masala]
  basis: 1 tbsp
  options:
    - id: chaat-masala-homemade
      name: Amchur, cumin and black salt
      components: [1 1/2 tsp amchur, 1 tsp ground cumin, 1/2 tsp kala namak]
      prep: ['Toast the cumin briefly, then mix with the rest.']
      tradeoffs: Has the main sour and savory notes.
      limits: Has no heat unless you add a pinch of cayenne.
      stepRules:
        - verbSets: [ordinary]
          rewrite: amchur mix
          addPrepStep: Stir together {amchur}, {ground cumin} and {kala namak} to make the amchur mix.
    - id: chaat-masala-garam-masala-lime
      name: Garam masala and lime
      components: [1 1/2 tsp garam masala, 1/2 tsp salt, 1 tbsp lime juice]
      prep: ['Sprinkle on the spice and salt, then the juice.']
      tradeoffs: Warm and sour, without the sulfur note of black salt.
      limits: Softens crisp snacks, so add it at the last moment.
      rewrite: garam masala, salt and lime juice

- id: chili-lime-seasoning
  name: Chili-lime seasoning
  emoji: 🌶️
  foods: [tajín]
  basis: 1 tbsp
  options:
    - id: chili-lime-seasoning-ancho
      name: Ancho, lime zest and salt
      components: [1 1/2 tsp ancho chile powder, 1 tsp lime zest, 1/2 tsp salt]
      prep: [Rub everything together with your fingers.]
      tradeoffs: More fragrant and less sour.
      limits: The zest is moist, so use the mix the same day.
      stepRules:
        - verbSets: [ordinary]
          rewrite: chili-lime salt
          addPrepStep: Stir together {ancho chile powder}, {lime zest} and {salt} to make the chili-lime salt.
    - id: chili-lime-seasoning-sumac
      name: Sumac, Aleppo pepper and salt
      components: [1 1/2 tsp sumac, 1 tsp Aleppo pepper, 1/2 tsp salt]
      prep: [Stir everything together.]
      tradeoffs: Tart and gently hot, and it stays dry.
      limits: Does not taste of lime.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sumac salt
          addPrepStep: Stir together {sumac}, {Aleppo pepper} and {salt} to make the sumac salt.

- id: lemon-pepper
  name: Lemon pepper
  emoji: 🍋
  foods: [lemon pepper]
  basis: 1 tbsp
  options:
    - id: lemon-pepper-homemade
      name: Lemon zest and pepper
      components: [2 tsp lemon zest, 1 tsp black pepper, 1/2 tsp salt]
      prep: [Rub everything together with your fingers.]
      tradeoffs: Fresher and less sharp.
      limits: The zest is moist, so use the mix the same day.
      stepRules:
        - verbSets: [ordinary]
          rewrite: lemon pepper
          addPrepStep: Stir together {lemon zest}, {black pepper} and {salt} to make the lemon pepper.
    - id: lemon-pepper-sumac-pepper
      name: Sumac and pepper
      components: [1 1/2 tsp sumac, 1 tsp black pepper, 1/2 tsp salt]
      prep: [Stir everything together.]
      tradeoffs: Tart and fruity, and good in a dry rub.
      limits: Stains pale food purple-red.
      stepRules:
        - verbSets: [ordinary]
          rewrite: sumac mix
          addPrepStep: Stir together {sumac}, {black pepper} and {salt} to make the sumac mix.

- id: seasoned-salt
  name: Seasoned salt
  emoji: 🧂
  foods: [seasoned salt]
  basis: 1 tbsp
  options:
    - id: seasoned-salt-homemade
      name: Homemade blend
      components: [2 tsp salt, 1/2 tsp paprika, 1/4 tsp garlic powder, 1/4 tsp onion powder]
      prep: [Stir everything together.]
      tradeoffs: Very close, and a little less sweet.
      limits: Clumps if stored for long.
      stepRules:
        - verbSets: [ordinary]
          rewrite: paprika salt
          addPrepStep: Stir together {salt}, {paprika}, {garlic powder} and {onion powder} to make the paprika salt.
    - id: seasoned-salt-garlic-salt-paprika
      name: Garlic salt and paprika
      components: [2 1/2 tsp garlic salt, 1/2 tsp paprika]
      prep: [Stir them together.]
      tradeoffs: More garlicky.
      limits: Cut back any other garlic in the recipe.
      rewrite: garlic salt and paprika
