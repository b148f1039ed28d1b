- id: pork-shoulder
  name: Pork shoulder
  emoji: 🍖
  foods: [pork shoulder]
  roleSet: meat
  basis: 1 lb
  options:
    - id: pork-shoulder-jackfruit
      name: Young jackfruit
      components: ['12 oz young jackfruit, drained']
      prep:
        - Rinse it and squeeze it dry.
        - Cook it with the seasonings and any sauce for only about 40 minutes.
      tradeoffs: Looks and shreds like pulled pork, but is much leaner.
      limits: It needs about 40 minutes, not hours, and some oil in place of the fat.
      convertible: false
      rewrite: jackfruit
    - id: pork-shoulder-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      prep:
        - Shred the stems with a fork.
        - Toss with oil and the spices, then roast.
      tradeoffs: Chewy strands with crisp edges.
      limits: They are done in about 25 minutes. Add the sauce afterward.
      convertible: false
    - id: pork-shoulder-plant-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use it straight from the fridge, with a little oil in the pan.
      tradeoffs: Close to ground meat, with less fat.
      limits: Only for recipes that grind or mince the meat.
      verbSets: [searing, shaping, kneading]
    - id: pork-shoulder-chicken
      name: Chicken thighs
      components: [1 lb chicken thighs]
      prep:
        - Use boneless thighs.
      tradeoffs: Juicy and easy to shred, with a milder taste.
      limits: They take about a third of the time and must reach 165°F (74°C).
      convertible: false
      rewrite: chicken

- id: pulled-pork
  name: Pulled pork
  emoji: 🍖
  foods: [pulled pork]
  basis: 1 cup
  options:
    - id: pulled-pork-jackfruit
      name: Young jackfruit
      components: ['1 cup young jackfruit, drained', 2 tsp olive oil]
      prep:
        - Squeeze the young jackfruit dry and pull it apart.
        - Fry in the olive oil until the edges brown.
      tradeoffs: Soft strands that carry barbecue sauce well.
      limits: Bland without a sauce, and low in protein.
      stepRules:
        - verbSets: [ordinary, shredding, searing]
          rewrite: jackfruit
          addPrepStep:
            Squeeze {young jackfruit} dry and pull it apart. Fry in {olive oil} until the edges
            brown.
    - id: pulled-pork-chicken
      name: Shredded chicken
      components: [1 cup shredded chicken]
      prep:
        - Use leg meat and moisten it with sauce.
      tradeoffs: Lighter and less smoky.
      limits: It dries out if reheated for long.
      verbSets: [shredding, searing]
      rewrite: chicken

- id: pork
  name: Pork
  emoji: 🥩
  foods: [pork, pork loin, pork roast]
  roleSet: meat
  basis: 1 lb
  options:
    - id: pork-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [pieces, whole-cut, ground]
      prep:
        - Press it for 15 minutes, cut it up and fry until golden.
      tradeoffs: Good with sweet, sour or spicy sauces. Softer than pork.
      limits: It cannot replace a roast.
      verbSets: [searing]
      rewrite: tofu
    - id: pork-jackfruit
      name: Young jackfruit
      components: ['12 oz young jackfruit, drained']
      roles: [shredded, broth]
      prep:
        - Rinse it, simmer it in the sauce and pull it apart.
      tradeoffs: Shreds like pork, but is much leaner.
      limits: Bland without a sauce, and low in protein.
      verbSets: [searing, shredding, slow-cooking]
      rewrite: jackfruit
    - id: pork-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [pieces, whole-cut, shredded]
      prep:
        - Slice or shred them, then sear in a hot pan.
      tradeoffs: Springy and savory.
      limits: They shrink and have little protein.
      verbSets: [searing, shredding]
    - id: pork-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use the soft, raw-style kind.
      tradeoffs: Juicy in dumplings and meatballs.
      limits: Only for dishes in which the pork is ground.
      verbSets: [searing, shaping]
    - id: pork-chicken
      name: Chicken thighs
      components: [1 lb chicken thighs]
      prep:
        - Use boneless thighs, cut the same way.
      tradeoffs: Just as juicy, and milder.
      limits: Chicken must reach 165°F (74°C), which is hotter than pork.
      convertible: false
      rewrite: chicken

- id: pork-chops
  name: Pork chops
  emoji: 🥩
  foods: [pork chop]
  roleSet: meat
  basis: 1 lb
  options:
    - id: pork-chops-tofu
      name: Tofu steaks
      components: ['1 lb extra-firm tofu, cut into thick slabs']
      prep:
        - Press it for 15 minutes and score both sides.
      tradeoffs: Takes a glaze or a crumb coating well.
      limits: It cannot be pounded or stuffed.
      verbSets: [searing]
      rewrite: tofu
    - id: pork-chops-cauliflower
      name: Cauliflower steaks
      components: ['1 lb cauliflower, cut into thick slices']
      prep:
        - Slice through the core.
        - Steam for 5 minutes, then brown both sides.
      tradeoffs: Sweet and nutty with a pan sauce.
      limits: Less filling, and fragile to turn.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: cauliflower
          addPrepStep: Slice {cauliflower} thickly through the core. Steam for 5 minutes and pat dry.
    - id: pork-chops-chicken
      name: Chicken breast
      components: [1 lb chicken breast]
      prep:
        - Pound it to the thickness of a chop.
      tradeoffs: Just as lean, and milder.
      limits: Chicken must reach 165°F (74°C), which is hotter than pork.
      convertible: false
      rewrite: chicken

- id: pork-tenderloin
  name: Pork tenderloin
  emoji: 🥩
  foods: [pork tenderloin]
  roleSet: meat
  basis: 1 lb
  options:
    - id: pork-tenderloin-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [pieces, whole-cut]
      prep:
        - Press it, score it and rub it with the seasoning.
      tradeoffs: Roasts and slices neatly under a glaze.
      limits: The middle stays plain, so serve it with a sauce.
      verbSets: [searing]
      rewrite: tofu
    - id: pork-tenderloin-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [pieces, whole-cut, shredded]
      prep:
        - Cut the stems into thick rounds and score them.
      tradeoffs: Tender medallions that brown well.
      limits: Too small to stuff or tie.
      verbSets: [searing, shredding]

- id: pork-belly
  name: Pork belly
  emoji: 🥓
  foods: [pork belly]
  roleSet: meat
  basis: 1 lb
  options:
    - id: pork-belly-tofu
      name: Firm tofu
      components: [1 lb firm tofu]
      roles: [pieces, whole-cut]
      prep:
        - Press it, cut it thickly and fry in oil until golden.
      tradeoffs: Soaks up a sticky sauce, with much less fat.
      limits: It makes no crackling and needs only a short simmer.
      verbSets: [searing]
      rewrite: tofu
    - id: pork-belly-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [pieces, whole-cut]
      prep:
        - Slice them thickly, score them and fry in plenty of oil.
      tradeoffs: Juicy, with a springy bite.
      limits: They give off no fat for the rest of the dish.
      verbSets: [searing]
    - id: pork-belly-shoulder
      name: Pork shoulder
      components: [1 lb pork shoulder]
      prep:
        - Choose a well-marbled piece.
      tradeoffs: Meatier and less silky.
      limits: It does not crisp in the same way.
      verbSets: [searing, slow-cooking, shredding]
      rewrite: pork

- id: pork-ribs
  name: Pork ribs
  emoji: 🍖
  foods: [pork rib]
  basis: 1 lb
  options:
    - id: pork-ribs-tempeh
      name: Tempeh
      components: [8 oz tempeh]
      prep:
        - Cut it into thick fingers and steam for 10 minutes.
        - Season it as you would the ribs, and cook it with any sauce for only about 30 minutes.
      tradeoffs: Firm and sticky. With no bones, you need half the weight.
      limits: It needs about 30 minutes, not hours.
      convertible: false
    - id: pork-ribs-mushrooms
      name: King oyster mushrooms
      components: [12 oz king oyster mushrooms]
      prep:
        - Halve and score them.
        - Oil and season them, and cook them with any sauce for only about 30 minutes.
      tradeoffs: Juicy and chewy.
      limits: They are done in about 30 minutes.
      convertible: false

- id: ham-hock
  name: Ham hock
  emoji: 🍖
  foods: [ham hock]
  basis: 1
  options:
    - id: ham-hock-paprika
      name: Smoked paprika and oil
      components: [2 tsp smoked paprika, 2 tbsp olive oil]
      prep:
        - Warm the smoked paprika in the olive oil for 30 seconds.
        - Stir it in where the hock goes in, and skip taking out and cutting up the meat.
      tradeoffs: Gives beans, greens and soup their smoky depth.
      limits: There is no meat to shred, and the pot will need more salt.
      convertible: false
      stepRules:
        - verbSets: [ordinary]
          rewrite: paprika oil
          addPrepStep: Warm {smoked paprika} in {olive oil} for 30 seconds.
    - id: ham-hock-bacon
      name: Bacon
      components: [4 oz bacon]
      prep:
        - Chop and fry it at the start.
      tradeoffs: Just as smoky, with a thinner broth.
      limits: There is no bone to take out or meat to shred.
      convertible: false
