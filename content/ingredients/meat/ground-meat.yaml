- id: ground-beef
  name: Ground beef
  emoji: 🥩
  foods: [ground beef, ground meat, ground veal, ground venison, ground bison, ground elk]
  roleSet: meat
  basis: 1 lb
  options:
    - id: ground-beef-plant
      name: Plant-based mince
      components: [1 lb plant-based mince]
      prep:
        - Brown it in a little oil.
        - For burgers and meatballs, buy the soft, raw-style kind.
      tradeoffs: Very close in texture. It gives off less fat and is already salted.
      limits: Frozen crumbles do not hold a shape. It softens in a simmer of over an hour. Many brands use pea protein, which some people with a peanut allergy react to.
      verbSets: [searing, shaping, kneading]
    - id: ground-beef-lentils
      name: Lentils
      components: [2 1/2 cup cooked lentils]
      roles: [ground]
      prep:
        - Use brown or green lentils.
        - Dried ones swell to two and a half times their volume.
        - Drain them well.
      tradeoffs: Earthy and softer. Good in chili, tacos and pasta sauce.
      limits: They do not bind or crisp. Red lentils turn to mush.
      verbSets: [searing]
      rewrite: lentils
    - id: ground-beef-beans
      name: Black bean mixture
      components: ['2 1/2 cup black beans, cooked', 1/3 cup chickpea flour, 1 tbsp olive oil]
      roles: [shaped]
      prep:
        - Dry the black beans well and mash them coarsely.
        - Mix in the chickpea flour and the olive oil, and chill for 20 minutes.
      tradeoffs: Crisp outside and soft inside.
      limits: Bake or pan-fry it until cooked through. It breaks up on a grill or in a simmering sauce.
      stepRules:
        - verbSets: [ordinary, searing, shaping]
          rewrite: bean mixture
          addPrepStep:
            Dry {black beans} well and mash them coarsely. Mix in {chickpea flour} and {olive oil},
            and chill for 20 minutes.
    - id: ground-beef-tvp
      name: Textured vegetable protein
      components: [1 1/2 cup textured vegetable protein, 1 1/4 cup vegetable broth]
      roles: [ground]
      prep:
        - Bring the vegetable broth to a boil and pour it over the textured vegetable protein.
        - Leave for 10 minutes.
      tradeoffs: Chewy crumbs that take on the sauce's flavor.
      limits: Bland and lean alone, so fry it in oil and season well.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: soy mince
          addPrepStep:
            Bring {vegetable broth} to a boil and pour it over {textured vegetable protein}. Leave
            for 10 minutes.
    - id: ground-beef-turkey
      name: Ground turkey
      components: [1 lb ground turkey]
      roles: [ground]
      prep:
        - Brown it in a little oil.
      tradeoffs: Milder and leaner.
      limits: It must reach 165°F (74°C), with no pink left.
      verbSets: [searing]

- id: ground-chicken
  name: Ground chicken
  emoji: 🍗
  foods: [ground chicken]
  roleSet: meat
  basis: 1 lb
  options:
    - id: ground-chicken-plant
      name: Plant-based mince
      components: [1 lb plant-based mince]
      prep:
        - Use the soft, raw-style kind for meatballs and patties.
      tradeoffs: Darker, with a meatier flavor.
      limits: It is already salted, so season lightly.
      verbSets: [searing, shaping, kneading]
    - id: ground-chicken-tofu
      name: Crumbled tofu
      components: ['1 lb extra-firm tofu, crumbled']
      roles: [ground]
      prep:
        - Press it for 15 minutes and crumble it.
        - Fry until golden.
      tradeoffs: Mild and light. Good in stir-fries and lettuce wraps.
      limits: It does not hold together in patties.
      verbSets: [searing]
      rewrite: tofu
    - id: ground-chicken-chickpeas
      name: Crushed chickpeas
      components: ['2 1/2 cup chickpeas, cooked and crushed']
      roles: [ground]
      prep:
        - Dry them well and crush them with a fork.
      tradeoffs: Nutty and more starchy.
      limits: They soak up sauce, so add a splash of water.
      verbSets: [searing]
    - id: ground-chicken-chickpea-mixture
      name: Chickpea mixture
      components: ['2 1/2 cup chickpeas, cooked', 1/4 cup chickpea flour, 2 tbsp olive oil]
      roles: [shaped]
      prep:
        - Mash the chickpeas with the chickpea flour and the olive oil until the mixture holds
          together.
      tradeoffs: Golden and tender, a little like falafel.
      limits: Bake or fry it, and add any sauce at the end.
      stepRules:
        - verbSets: [ordinary, searing, shaping]
          rewrite: chickpea mixture
          addPrepStep: Mash {chickpeas} with {chickpea flour} and {olive oil} until the mixture holds together.

- id: ground-turkey
  name: Ground turkey
  emoji: 🦃
  foods: [ground turkey]
  roleSet: meat
  basis: 1 lb
  options:
    - id: ground-turkey-plant
      name: Plant-based mince
      components: [1 lb plant-based mince]
      prep:
        - Brown it in a little oil, or shape it while cold.
      tradeoffs: Richer and darker.
      limits: Only the soft, raw-style kind holds a shape.
      verbSets: [searing, shaping, kneading]
    - id: ground-turkey-lentils
      name: Lentils
      components: [2 1/2 cup cooked lentils]
      roles: [ground]
      prep:
        - Use brown or green lentils and drain them well.
      tradeoffs: Just as lean, with an earthy taste.
      limits: They do not bind into meatballs.
      verbSets: [searing]
      rewrite: lentils
    - id: ground-turkey-chicken
      name: Ground chicken
      components: [1 lb ground chicken]
      prep:
        - Wet your hands before shaping it.
      tradeoffs: Almost the same, and a little softer.
      limits: It must reach 165°F (74°C).
      verbSets: [searing, shaping]

- id: ground-pork
  name: Ground pork
  emoji: 🥩
  foods: [ground pork]
  roleSet: meat
  basis: 1 lb
  options:
    - id: ground-pork-plant
      name: Plant-based mince
      components: [1 lb plant-based mince]
      prep:
        - Use the soft, raw-style kind for dumplings and meatballs.
      tradeoffs: Juicy, with a beefier taste.
      limits: It gives off little fat, so add oil to the pan.
      verbSets: [searing, shaping, kneading]
    - id: ground-pork-mushrooms
      name: Chopped shiitake mushrooms
      components: ['1 lb shiitake mushrooms, finely chopped']
      roles: [ground]
      prep:
        - Fry them in oil until their water has gone.
      tradeoffs: Deeply savory in noodles and mapo tofu.
      limits: They shrink by half and do not bind.
      verbSets: [searing]
      rewrite: mushrooms
    - id: ground-pork-chicken
      name: Ground chicken
      components: [1 lb ground chicken]
      convertible: false
      prep:
        - Choose thigh meat.
      tradeoffs: Lighter and a little drier.
      limits: It must reach 165°F (74°C).
      verbSets: [searing, shaping]

- id: ground-lamb
  name: Ground lamb
  emoji: 🥩
  foods: [ground lamb]
  roleSet: meat
  basis: 1 lb
  options:
    - id: ground-lamb-plant
      name: Plant-based mince
      components: [1 lb plant-based mince]
      prep:
        - Add a little extra cumin.
        - Chill kofta before cooking.
      tradeoffs: A similar texture, without the lamb flavor.
      limits: It can slip off skewers, so cook it in a pan.
      verbSets: [searing, shaping, kneading]
    - id: ground-lamb-lentils
      name: Lentils
      components: [2 1/2 cup cooked lentils]
      roles: [ground]
      prep:
        - Use green or black lentils and drain them well.
      tradeoffs: Earthy and lighter in shepherd's pie and moussaka.
      limits: They will not shape into kofta.
      verbSets: [searing]
      rewrite: lentils
    - id: ground-lamb-beef
      name: Ground beef
      components: [1 lb ground beef]
      prep:
        - Choose beef with about 20% fat.
      tradeoffs: Milder.
      limits: Lean beef makes dry kofta.
      verbSets: [searing, shaping]

- id: burger-patty
  name: Burger patties
  emoji: 🍔
  foods: [burger patty]
  basis: 1
  options:
    - id: burger-patty-plant
      name: Plant-based burger
      components: [1 plant-based burger]
      prep:
        - Oil the pan or grill.
        - Cook for the time on the packet.
      tradeoffs: Juicy and close to beef.
      limits: Color does not show when it is done.
      verbSets: [searing]
    - id: burger-patty-portobello
      name: Portobello mushroom
      components: [1 portobello mushroom]
      prep:
        - Remove the stem and brush the cap with oil.
        - Cook for about 5 minutes a side.
      tradeoffs: Juicy and savory, but less filling.
      limits: Drain it well or the bun turns soggy.
      verbSets: [searing]

- id: meatballs
  name: Meatballs
  emoji: 🍝
  foods: [meatball]
  basis: 1 lb
  options:
    - id: meatballs-plant
      name: Vegan meatballs
      components: [1 lb vegan meatballs]
      prep:
        - Brown them first, then warm them in the sauce.
      tradeoffs: A similar bite, and a little softer.
      limits: They break up in a long simmer.
      verbSets: [searing]
    - id: meatballs-mushrooms
      name: Whole mushrooms
      components: [1 lb mushrooms]
      prep:
        - Choose small ones.
        - Brown them in oil, then add them to the sauce.
      tradeoffs: Juicy and light.
      limits: They shrink and need only about 15 minutes in all.
      convertible: false
