- id: tofu
  name: Tofu
  emoji: 🫘
  foods: [tofu, firm tofu, extra-firm tofu, smoked tofu, baked tofu, tofu puff]
  roleSet: tofu
  basis: 14 oz
  options:
    - id: tofu-mushrooms
      name: King oyster mushrooms
      components: [14 oz king oyster mushrooms]
      roles: [pieces, cut-and-warmed]
      prep:
        - Cut them into cubes or slabs.
        - Brown them in a hot pan.
      tradeoffs: They slice, marinate and fry much as tofu does, with more chew.
      limits: They need no pressing and have little protein. They cannot be blended or served raw.
      verbSets: [searing]
    - id: tofu-browned-mushrooms
      name: Browned mushrooms
      components: ['14 oz king oyster mushrooms, cubed']
      roles: [warmed]
      prep:
        - Fry them in a little oil before they go into the dish.
      tradeoffs: Savory and chewy in soups, curries and salads.
      limits: They shrink and have little protein.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: king oyster mushrooms
          addPrepStep: Cut up {king oyster mushrooms} and fry them in a little oil until browned and tender, about 8 minutes.
    - id: tofu-chickpeas
      name: Chickpeas
      components: ['2 cup chickpeas, cooked']
      roles: [pieces, warmed, cut-and-warmed]
      convertible: false
      prep:
        - Drain and dry them.
        - Roast them, or simmer them in the sauce.
      tradeoffs: Just as filling in curries and bowls.
      limits: They cannot be pressed, sliced or skewered.
      verbSets: [searing]
    - id: tofu-white-beans
      name: White beans
      components: ['2 cup white beans, cooked']
      roles: [blended]
      prep:
        - Drain and rinse them.
      tradeoffs: Creamy when blended, and more starchy.
      limits: A baked filling sets more softly.
    - id: tofu-paneer
      name: Paneer
      components: [14 oz paneer]
      roles: [pieces, warmed, cut-and-warmed]
      prep:
        - Cube it and brown it.
        - It needs no pressing.
      tradeoffs: Richer and milky.
      limits: It soaks up less marinade.
      verbSets: [searing]
    - id: tofu-chicken
      name: Chicken breast
      components: [14 oz chicken breast]
      roles: [pieces]
      prep:
        - Cut it into bite-size pieces.
      tradeoffs: Firmer, and good with the same sauces.
      limits: It must reach 165°F (74°C). Do not reuse its marinade uncooked.
      convertible: false
      rewrite: chicken

- id: silken-tofu
  name: Silken tofu
  emoji: 🫘
  foods: [silken tofu]
  roleSet: dish
  basis: 1 cup
  options:
    - id: silken-tofu-beans
      name: Blended white beans
      components: ['1 cup white beans, cooked', 1/4 cup water]
      roles: [savory]
      prep:
        - Blend the white beans with the water until smooth.
        - If the recipe keeps the tofu in pieces, skip the blending and add the beans whole.
      tradeoffs: Creamy in dips, dressings and sauces.
      limits: Only where the tofu is blended. It cannot be cubed for soup.
      convertible: false
      stepRules:
        - verbSets: [ordinary]
          rewrite: blended beans
          addPrepStep: Blend {white beans} with {water} until smooth.
    - id: silken-tofu-coconut
      name: Coconut cream
      components: [1 cup coconut cream]
      roles: [sweet]
      prep:
        - Chill the can and use the thick part.
      tradeoffs: Richer in mousse and chilled pies, with a coconut flavor.
      limits: It melts in the oven instead of setting.
      verbSets: [melting, whipping]
    - id: silken-tofu-yogurt
      name: Greek yogurt
      components: [1 cup Greek yogurt]
      prep:
        - Stir until smooth.
      tradeoffs: Thick and tangy in smoothies and dressings.
      limits: Only where the tofu is blended. It curdles if boiled.
      convertible: false

- id: tempeh
  name: Tempeh
  emoji: 🫘
  foods: [tempeh]
  roleSet: tofu
  basis: 8 oz
  options:
    - id: tempeh-mushrooms
      name: Portobello mushrooms
      components: [12 oz portobello mushrooms]
      prep:
        - Slice or chop them and brown them well.
      tradeoffs: Earthy and juicier.
      limits: They need no steaming and have little protein.
      verbSets: [searing]
      rewrite: portobellos
    - id: tempeh-seitan
      name: Seitan
      components: [8 oz seitan]
      prep:
        - Slice it and brown it in oil.
      tradeoffs: Just as filling, and chewier.
      limits: It is wheat gluten, and often seasoned with soy sauce.
      verbSets: [searing]
    - id: tempeh-tofu
      name: Extra-firm tofu
      components: [8 oz extra-firm tofu]
      prep:
        - Press it for 20 minutes.
      tradeoffs: Milder and softer.
      limits: Thin slices break easily.
      verbSets: [searing]
      rewrite: tofu

- id: seitan
  name: Seitan
  emoji: 🫘
  foods: [seitan]
  roleSet: tofu
  basis: 8 oz
  options:
    - id: seitan-tofu
      name: Extra-firm tofu
      components: [8 oz extra-firm tofu]
      prep:
        - Press it well.
        - Freeze and thaw it first for more chew.
      tradeoffs: Softer and milder.
      limits: It needs more seasoning and gentler stirring.
      verbSets: [searing]
      rewrite: tofu
    - id: seitan-mushrooms
      name: King oyster mushrooms
      components: [12 oz king oyster mushrooms]
      prep:
        - Slice or shred them and sear in a hot pan.
      tradeoffs: A similar chew, and juicier.
      limits: They shrink and have little protein.
      verbSets: [searing, shredding]

- id: soy-mince
  name: Textured vegetable protein
  emoji: 🫘
  foods: [textured vegetable protein]
  basis: 1 cup
  options:
    - id: soy-mince-lentils
      name: Lentils
      components: [2 cup cooked lentils]
      prep:
        - Use brown or green lentils and drain them well.
      tradeoffs: Softer and earthier in chili and sauces.
      limits: They need no soaking, so leave out the soaking liquid.
      convertible: false
      rewrite: lentils
    - id: soy-mince-walnuts
      name: Chopped walnuts
      components: ['1 1/2 cup walnuts, finely chopped']
      prep:
        - Pulse them to coarse crumbs and toast them.
      tradeoffs: Rich and nubbly in tacos.
      limits: They absorb little, so leave out the soaking liquid.
      convertible: false

- id: plant-based-mince
  name: Plant-based mince
  emoji: 🫘
  foods: [plant-based ground, quorn, veggie mince]
  roleSet: meat
  basis: 1 lb
  options:
    - id: plant-based-mince-lentils
      name: Lentils
      components: [2 1/2 cup cooked lentils]
      roles: [ground]
      prep:
        - Drain them well and fry them in oil.
      tradeoffs: Earthier and less chewy.
      limits: They need more salt and do not bind.
      verbSets: [searing]
      rewrite: lentils
    - id: plant-based-mince-beans
      name: Black bean mixture
      components: ['2 1/2 cup black beans, cooked', 1/3 cup chickpea flour, 1 tbsp olive oil]
      roles: [shaped]
      prep:
        - Mash the black beans with the chickpea flour and the olive oil.
        - Chill for 20 minutes.
      tradeoffs: Makes soft patties with a crisp crust.
      limits: Too fragile for a grill or a simmering sauce.
      stepRules:
        - verbSets: [ordinary, searing, shaping]
          rewrite: bean mixture
          addPrepStep: Mash {black beans} with {chickpea flour} and {olive oil}. Chill for 20 minutes.
