- id: edamame
  name: Edamame
  emoji: 🌱
  foods: [edamame]
  basis: 1 cup
  options:
    - id: edamame-green-peas
      name: Green peas
      components: [1 cup green peas]
      prep: ['Boil for 2 minutes, or just thaw them for a hot dish.']
      tradeoffs: Sweeter and softer, with less protein.
      limits: For shelled edamame. They overcook quickly.
      rewrite: peas
    - id: edamame-baby-lima-beans
      name: Baby lima beans
      components: [1 cup lima beans]
      prep: ['Simmer frozen beans for 10 to 12 minutes, until tender.']
      tradeoffs: The closest in size and bite, and a little starchier.
      limits: Must be cooked through, even for a salad.
      stepRules:
        - verbSets: [ordinary]
          rewrite: lima beans
          addPrepStep: Simmer {lima beans} for 10 to 12 minutes, until tender, then drain.
    - id: edamame-sugar-snap-peas
      name: Sugar snap peas
      components: [1 cup sugar snap peas]
      prep: [Boil for 2 minutes and sprinkle with salt.]
      tradeoffs: Crisp and sweet, and you eat the pod too.
      limits: For edamame served in the pod. They do not blend into a dip.
      rewrite: snap peas

- id: soybeans
  name: Soybeans
  emoji: 🌱
  foods: [soybeans]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: soybeans-chickpeas
      name: Chickpeas
      components: [1 cup chickpeas]
      prep:
        [
          'Use cooked for cooked, or dried for dried.',
          Start checking dried chickpeas after an hour of simmering.,
        ]
      tradeoffs: Just as firm, but starchier and less rich.
      limits: They cook sooner, and do not work in a recipe for soy milk or tofu.
      convertible: false
    - id: soybeans-navy-beans
      name: Navy beans
      components: [1 cup navy beans]
      prep:
        [
          'Use cooked for cooked, or dried for dried.',
          'Boil soaked dried beans hard for 10 minutes, then simmer for about an hour.',
        ]
      tradeoffs: Softer and creamier.
      limits: They cook sooner, and do not work in a recipe for soy milk or tofu.
      convertible: false

- id: soybean-sprouts
  name: Soybean sprouts
  emoji: 🌱
  foods: [soybean sprout]
  basis: 1 cup
  options:
    - id: soybean-sprouts-mung-bean-sprouts
      name: Mung bean sprouts
      components: [1 cup mung bean sprouts]
      prep: ['Rinse them and cook for about 2 minutes, until steaming hot.']
      tradeoffs: Juicier, without the nutty yellow heads.
      limits: They go limp if boiled as long as soybean sprouts.
      convertible: false
    - id: soybean-sprouts-snow-peas
      name: Snow peas
      components: ['1 cup snow peas, thinly sliced']
      prep: [Slice them lengthwise and cook for a minute.]
      tradeoffs: Crisp, green and sweeter.
      limits: They give a soup little flavor.
      convertible: false

- id: bean-sprouts
  name: Bean sprouts
  emoji: 🌱
  foods: [bean sprout]
  basis: 1 cup
  options:
    - id: bean-sprouts-napa-cabbage-ribs
      name: Napa cabbage ribs
      components: ['1 cup napa cabbage, cut into matchsticks']
      prep: ['Use the thick white ribs, and add them at the end.']
      tradeoffs: Just as juicy and mild.
      limits: Goes limp after more than a minute of cooking.
    - id: bean-sprouts-snow-peas
      name: Snow peas
      components: ['1 cup snow peas, thinly sliced']
      prep: [Slice them lengthwise.]
      tradeoffs: Crisp, green and sweeter.
      limits: Blanch them first for a cold dish.

- id: chickpeas
  name: Chickpeas
  emoji: 🧆
  foods: [chickpeas]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: chickpeas-cannellini-beans
      name: Cannellini beans
      components: [1 cup cannellini beans]
      prep: ['Drain and rinse cooked beans, and stir them in gently.']
      tradeoffs: Softer and creamier. They make a very smooth dip.
      limits: Too soft for falafel or for roasting crisp. Dried ones must be soaked, then boiled hard for 10 minutes.
      rewrite: beans
    - id: chickpeas-dried
      name: Dried chickpeas
      components: [1/2 cup dried chickpeas]
      prep: [Soak overnight., 'Simmer for 1 to 1½ hours, until tender.']
      tradeoffs: Firmer and nuttier than canned. You may have a few left over.
      limits: Needs planning a day ahead.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: chickpeas
          addPrepStep: Soak {dried chickpeas} overnight. Drain, then simmer in fresh water for 1 to 1½ hours, until tender.
    - id: chickpeas-cooked-lentils
      name: Cooked lentils
      components: [1 cup cooked lentils]
      prep: ['Use green or brown lentils, drained well.']
      tradeoffs: Earthier and smaller.
      limits: For curries, soups and salads, not for roasting.
      rewrite: lentils

- id: black-beans
  name: Black beans
  emoji: 🥫
  foods: [black beans]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: black-beans-pinto-beans
      name: Pinto beans
      components: [1 cup pinto beans]
      prep: [Drain and rinse cooked beans.]
      tradeoffs: Creamier and paler.
      limits: They break up more in a salad.
    - id: black-beans-kidney-beans
      name: Kidney beans
      components: [1 cup kidney beans]
      convertible: false
      prep: [Drain and rinse canned beans.]
      tradeoffs: Larger and firmer.
      limits: Dried ones must be soaked, then boiled hard for 10 minutes, before any slow cooking.

- id: kidney-beans
  name: Kidney beans
  emoji: 🥫
  foods: [kidney beans]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: kidney-beans-pinto-beans
      name: Pinto beans
      components: [1 cup pinto beans]
      prep: [Drain and rinse cooked beans.]
      tradeoffs: Softer, so they thicken a chili.
      limits: They lose their shape in very long cooking.
    - id: kidney-beans-black-beans
      name: Black beans
      components: [1 cup black beans]
      prep: [Drain and rinse cooked beans.]
      tradeoffs: Smaller and earthier.
      limits: They darken rice and broth.

- id: pinto-beans
  name: Pinto beans
  emoji: 🥫
  foods: [pinto beans]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: pinto-beans-borlotti-beans
      name: Borlotti beans
      components: [1 cup borlotti beans]
      prep: [Drain and rinse cooked beans.]
      tradeoffs: Nearly the same, and a little sweeter.
      limits: Thicker skins make a coarser mash.
    - id: pinto-beans-black-beans
      name: Black beans
      components: [1 cup black beans]
      prep: [Drain and rinse cooked beans.]
      tradeoffs: Firmer and earthier.
      limits: They darken the dish.

- id: white-beans
  name: White beans
  emoji: 🥫
  foods: [white beans, navy beans, great northern beans]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: white-beans-butter-beans
      name: Butter beans
      components: [1 cup butter beans]
      prep: [Drain and rinse cooked beans.]
      tradeoffs: Larger, and just as creamy.
      limits: They break up if stirred hard.
    - id: white-beans-chickpeas
      name: Chickpeas
      components: [1 cup chickpeas]
      prep: [Drain and rinse cooked chickpeas. Mash a few to thicken a soup.]
      tradeoffs: Firmer and nuttier.
      limits: They make a grainier purée.

- id: refried-beans
  name: Refried beans
  emoji: 🌯
  foods: [refried beans]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: refried-beans-mashed-pinto-beans
      name: Mashed pinto beans
      components: [1 1/4 cups pinto beans, 1 tbsp olive oil, 1/4 cup water, 1/4 tsp ground cumin]
      prep:
        [
          'Warm drained, cooked beans in the oil with the cumin.',
          'Mash with the water, and salt to taste.',
        ]
      tradeoffs: Fresher and chunkier, with no lard.
      limits: Stiffens as it cools, so add more water if needed.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: mashed beans
          addPrepStep: Warm {pinto beans}, cooked and drained, in {olive oil} with {ground cumin}. Mash with {water} and salt to taste.
    - id: refried-beans-mashed-black-beans
      name: Mashed black beans
      components: [1 1/4 cups black beans, 1 tbsp olive oil, 1/4 cup water]
      prep: ['Warm drained, cooked beans in the oil.', 'Mash with the water, and salt to taste.']
      tradeoffs: Darker and earthier.
      limits: Needs a blender to be fully smooth.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: mashed beans
          addPrepStep: Warm {black beans}, cooked and drained, in {olive oil}. Mash with {water} and salt to taste.

- id: brown-lentils
  name: Brown or green lentils
  emoji: 🍲
  foods: [lentils]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: brown-lentils-french
      name: French green lentils
      components: [1 cup French green lentils]
      prep: ['Rinse them, and simmer for 5 to 10 minutes longer.']
      tradeoffs: Firmer and more peppery.
      limits: They do not break down to thicken a soup.
      rewrite: lentils
    - id: brown-lentils-canned
      name: Canned lentils
      components: ['2 1/2 cups canned lentils, drained']
      prep:
        [
          Add them for the last 10 minutes.,
          Leave out about 2 cups of liquid for each cup of dried lentils.,
        ]
      tradeoffs: Softer, and much quicker.
      limits: They turn mushy in long cooking.
      convertible: false
      rewrite: lentils

- id: red-lentils
  name: Red lentils
  emoji: 🍲
  foods: [red lentils]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: red-lentils-moong-dal
      name: Moong dal
      components: [1 cup moong dal]
      prep: [Rinse until the water runs clear.]
      tradeoffs: Cooks to the same soft purée, in a paler yellow.
      limits: May need 5 to 10 minutes longer.
    - id: red-lentils-yellow-split-peas
      name: Yellow split peas
      components: [1 cup yellow split peas]
      prep: ['Simmer for 45 to 60 minutes, adding water as needed.']
      tradeoffs: Sweeter and coarser.
      limits: Takes more than twice as long to cook.
      convertible: false

- id: toor-dal
  name: Toor dal
  emoji: 🍲
  foods: [toor dal]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: toor-dal-red-lentils
      name: Red lentils
      components: [1 cup red lentils]
      prep: [Rinse them and simmer for about 20 minutes.]
      tradeoffs: Softer and less nutty.
      limits: They cook in half the time, with no pressure cooker.
      convertible: false
    - id: toor-dal-yellow-split-peas
      name: Yellow split peas
      components: [1 cup yellow split peas]
      prep: ['Soak for an hour, then cook until completely soft.']
      tradeoffs: Earthier and a little coarser.
      limits: They take longer, and stay firm if tamarind or tomato goes in early.
      convertible: false
