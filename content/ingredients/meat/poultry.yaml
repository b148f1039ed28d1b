- id: chicken-breast
  name: Chicken breast
  emoji: 🍗
  foods: [chicken breast, whole chicken breast, chicken cutlet]
  roleSet: meat
  basis: 1 lb
  options:
    - id: chicken-breast-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [pieces, whole-cut, ground]
      prep:
        - Press it for 15 minutes.
        - Cut it into cubes or thick slabs and cook until golden.
      tradeoffs: Mild, and it takes a marinade well. Softer than chicken.
      limits: It cannot be pounded, stuffed or shredded.
      verbSets: [searing]
      rewrite: tofu
    - id: chicken-breast-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [shredded, broth]
      prep:
        - Rinse canned jackfruit and squeeze it dry.
        - Simmer it in the sauce, then pull it apart.
      tradeoffs: Tender strands with a faint tang and little protein.
      limits: Buy it in water or brine, never syrup.
      verbSets: [searing, shredding, slow-cooking]
      rewrite: jackfruit
    - id: chicken-breast-oyster-mushrooms
      name: Oyster mushrooms
      components: [1 lb oyster mushrooms]
      roles: [pieces]
      prep:
        - Tear the mushrooms into large pieces.
        - Cook them over high heat until their water is gone and the edges brown.
      tradeoffs: Savory and tender, with far less protein. They shrink by about half.
      limits: They steam and turn limp in a crowded pan.
      verbSets: [searing, shredding]
    - id: chicken-breast-plant
      name: Plant-based chicken
      components: [1 lb plant-based chicken]
      roles: [pieces, whole-cut, precooked]
      prep:
        - Choose plain pieces or fillets.
        - Brown them in oil.
      tradeoffs: The closest in chew, and already seasoned.
      limits: It dries out if cooked much longer than the packet says.
      verbSets: [searing]
    - id: chicken-breast-chickpeas
      name: Chickpeas
      components: ['2 1/2 cup chickpeas, cooked']
      roles: [pieces, precooked]
      prep:
        - Drain, rinse and dry them.
      tradeoffs: Filling in curries, soups and tray bakes.
      limits: They need no cutting, and cannot be skewered or breaded.
      verbSets: [searing]
    - id: chicken-breast-cauliflower
      name: Cauliflower steaks
      components: ['1 lb cauliflower, cut into thick slices']
      roles: [whole-cut]
      prep:
        - Slice through the core so that the pieces hold.
        - Steam for 5 minutes, then cook until a knife slides in.
      tradeoffs: Sweet and nutty when browned, with little protein.
      limits: It cannot be pounded or stuffed, and stays hard in the middle unless it is steamed first.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: cauliflower
          addPrepStep: Slice {cauliflower} thickly through the core. Steam for 5 minutes and pat dry.
    - id: chicken-breast-turkey
      name: Turkey cutlets
      components: [1 lb turkey cutlets]
      roles: [pieces, whole-cut]
      prep:
        - Cut them to the size that the recipe asks for.
      tradeoffs: A slightly stronger flavor.
      limits: Thin cutlets cook faster. They must reach 165°F (74°C).
      verbSets: [searing, pounding]
      rewrite: turkey

- id: chicken-thighs
  name: Chicken thighs
  emoji: 🍗
  foods: [chicken thigh]
  roleSet: meat
  basis: 1 lb
  options:
    - id: chicken-thighs-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [pieces, whole-cut, ground]
      prep:
        - Press it for 15 minutes.
        - Tear it into large chunks so that the edges crisp.
      tradeoffs: Soaks up sauces and marinades, but is leaner.
      limits: It gives off no fat, so add oil to the pan.
      verbSets: [searing]
      rewrite: tofu
    - id: chicken-thighs-mushrooms
      name: Oyster mushrooms
      components: [1 lb oyster mushrooms]
      roles: [pieces, whole-cut]
      prep:
        - Keep them in clusters or tear them into strips.
        - Press them into a hot, oiled pan.
      tradeoffs: Juicy and savory, with crisp edges.
      limits: They shrink by half and have little protein.
      verbSets: [searing, shredding]
    - id: chicken-thighs-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [shredded, pieces, precooked, broth]
      prep:
        - Rinse canned jackfruit and squeeze it dry.
      tradeoffs: Holds up in a braise and pulls into strands.
      limits: Bland without a bold sauce.
      verbSets: [searing, shredding, slow-cooking]
      rewrite: jackfruit
    - id: chicken-thighs-plant-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use it straight from the fridge, with a little oil in the pan.
      tradeoffs: Close to ground meat, with less fat.
      limits: Only for recipes that grind or mince the meat.
      verbSets: [searing, shaping, kneading]
    - id: chicken-thighs-breast
      name: Chicken breast
      components: [1 lb chicken breast]
      prep:
        - Cut it to an even thickness.
      tradeoffs: Leaner and milder.
      limits: It dries out in a long braise. Take it out once it reaches 165°F (74°C).
      convertible: false

- id: chicken
  name: Chicken
  emoji: 🍗
  foods: [chicken]
  roleSet: meat
  basis: 1 lb
  options:
    - id: chicken-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [pieces, whole-cut, ground]
      prep:
        - Press it for 15 minutes, cut it up and brown it in oil.
      tradeoffs: Mild and tender. It takes on the dish's flavor.
      limits: It adds nothing to a broth, and cannot stand in for a whole bird.
      verbSets: [searing]
      rewrite: tofu
    - id: chicken-oyster-mushrooms
      name: Oyster mushrooms
      components: [1 lb oyster mushrooms]
      roles: [pieces]
      prep:
        - Tear the mushrooms into large pieces.
        - Cook them over high heat until their water is gone and the edges brown.
      tradeoffs: Savory and tender, with far less protein. They shrink by about half.
      limits: They steam and turn limp in a crowded pan.
      verbSets: [searing, shredding]
    - id: chicken-tofu-slabs
      name: Tofu slabs
      components: [10 oz extra-firm tofu]
      roles: [jointed]
      prep:
        - Press it for 15 minutes and cut one slab for each piece of chicken.
      tradeoffs: Browns well and takes on a sauce. With no bones, you need less.
      limits: It has no skin to crisp, and is done in about 30 minutes.
      verbSets: [searing]
      rewrite: tofu
    - id: chicken-cauliflower
      name: Cauliflower wedges
      components: ['10 oz cauliflower, cut into thick wedges']
      roles: [jointed, whole-cut]
      prep:
        - Cut through the core so that the wedges hold.
      tradeoffs: Sweet and nutty when browned, with little protein.
      limits: It falls apart after about 35 minutes in a sauce.
      verbSets: [searing]
    - id: chicken-plant
      name: Plant-based chicken
      components: [1 lb plant-based chicken]
      roles: [pieces, precooked]
      prep:
        - Choose plain pieces and brown them in oil.
      tradeoffs: The closest in chew, and already seasoned.
      limits: It dries out if cooked much longer than the packet says.
      verbSets: [searing]
    - id: chicken-chickpeas
      name: Chickpeas
      components: ['2 cup chickpeas, cooked']
      roles: [pieces, precooked]
      prep:
        - Drain and rinse them.
      tradeoffs: Hearty in stews, curries and rice dishes.
      limits: They cannot be grilled or breaded.
      verbSets: [searing]
    - id: chicken-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [shredded, pieces, broth]
      prep:
        - Rinse canned jackfruit, squeeze it dry and pull it apart.
      tradeoffs: Looks like pulled chicken, but is softer.
      limits: It has little protein and needs firm seasoning.
      verbSets: [searing, shredding, slow-cooking]
      rewrite: jackfruit
    - id: chicken-plant-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use it straight from the fridge, with a little oil in the pan.
      tradeoffs: Close to ground meat, with less fat.
      limits: Only for recipes that grind or mince the meat.
      verbSets: [searing, shaping, kneading]
    - id: chicken-seitan
      name: Seitan
      components: [1 lb seitan]
      roles: [pieces, whole-cut]
      prep:
        - Slice it and brown it in oil.
      tradeoffs: Chewy and filling.
      limits: It is wheat gluten. It turns spongy if boiled.
      verbSets: [searing]

- id: cooked-chicken
  name: Cooked chicken
  emoji: 🍗
  foods: [cooked chicken, rotisserie chicken, cooked chicken breast, cooked turkey]
  basis: 1 cup
  options:
    - id: cooked-chicken-plant
      name: Plant-based chicken
      components: ['1 cup plant-based chicken, cooked']
      prep:
        - Cook it as the packet says, then chop or shred it.
      tradeoffs: Close in texture in salads, wraps and casseroles.
      limits: Add it to soup at the end, or it turns soft.
      verbSets: [shredding, searing]
    - id: cooked-chicken-jackfruit
      name: Young jackfruit
      components: ['1 cup young jackfruit, drained']
      prep:
        - Rinse canned jackfruit, squeeze it dry and pull it apart.
        - Fry it for 5 minutes.
      tradeoffs: Soft strands for tacos, dips and enchiladas.
      limits: It has little protein and is bland without a sauce.
      verbSets: [shredding, searing]
      rewrite: jackfruit
    - id: cooked-chicken-chickpeas
      name: Chickpeas
      components: ['1 cup chickpeas, cooked']
      prep:
        - Crush them lightly for sandwiches, or leave them whole for soup.
      tradeoffs: Nutty and filling.
      limits: They do not shred.

- id: chicken-tenders
  name: Chicken tenders
  emoji: 🍗
  foods: [chicken tender]
  roleSet: meat
  basis: 1 lb
  options:
    - id: chicken-tenders-tofu
      name: Tofu strips
      components: ['1 lb extra-firm tofu, cut into strips']
      prep:
        - Press it for 15 minutes and cut it into thick fingers.
      tradeoffs: Holds a coating well and is soft inside.
      limits: The strips break if turned often.
      verbSets: [searing]
      rewrite: tofu
    - id: chicken-tenders-mushrooms
      name: Oyster mushrooms
      components: [12 oz oyster mushrooms]
      prep:
        - Tear them into long pieces and keep them dry.
      tradeoffs: Juicy and stringy under a crisp coating.
      limits: They go soft as they stand, so serve at once.
      verbSets: [searing]
    - id: chicken-tenders-breast
      name: Sliced chicken breast
      components: ['1 lb chicken breast, cut into strips']
      prep:
        - Slice it lengthwise into strips as thick as your thumb.
      tradeoffs: Almost the same, and a little firmer.
      limits: It must reach 165°F (74°C).
      verbSets: [searing]
      rewrite: chicken

- id: chicken-wings
  name: Chicken wings
  emoji: 🍗
  foods: [chicken wing]
  basis: 1 lb
  options:
    - id: chicken-wings-cauliflower
      name: Cauliflower florets
      components: ['12 oz cauliflower, cut into florets']
      prep:
        - Toss the florets with oil and cornstarch.
        - Roast for about 25 minutes, then add any sauce.
      tradeoffs: Carries a sticky or hot sauce well.
      limits: It cooks faster than wings and softens soon after saucing.
      convertible: false
    - id: chicken-wings-tofu
      name: Crisp tofu
      components: [10 oz extra-firm tofu]
      prep:
        - Press it, tear it into chunks and toss with oil and cornstarch.
        - Bake for about 30 minutes.
      tradeoffs: Chewy and more filling.
      limits: It has no skin, so it needs a starch coating to crisp.
      convertible: false
      rewrite: tofu

- id: chicken-legs
  name: Chicken legs
  emoji: 🍗
  foods: [chicken leg, chicken leg quarter]
  roleSet: meat
  basis: 1 lb
  options:
    - id: chicken-legs-tofu
      name: Extra-firm tofu
      components: [12 oz extra-firm tofu]
      roles: [whole-cut, pieces]
      prep:
        - Press it and cut it into thick slabs.
        - Score them so that the marinade gets in.
      tradeoffs: Takes on spices well. With no bones, you need less.
      limits: It is done in about 25 minutes, sooner than legs are.
      verbSets: [searing]
      rewrite: tofu
    - id: chicken-legs-jackfruit
      name: Young jackfruit
      components: ['12 oz young jackfruit, drained']
      roles: [shredded, broth]
      prep:
        - Rinse canned jackfruit and squeeze it dry.
      tradeoffs: Pulls into strands. With no bones, you need less.
      limits: Bland without a bold sauce.
      verbSets: [searing, shredding, slow-cooking]
      rewrite: jackfruit
    - id: chicken-legs-mushrooms
      name: King oyster mushrooms
      components: [12 oz king oyster mushrooms]
      prep:
        - Halve them lengthwise, score them and brush with oil.
      tradeoffs: Meaty and juicy.
      limits: They need only about 20 minutes.
      convertible: false
    - id: chicken-legs-thighs
      name: Chicken thighs
      components: [1 lb chicken thighs]
      prep:
        - Choose bone-in thighs with the skin.
      tradeoffs: Just as juicy, with more meat.
      limits: They must reach 165°F (74°C) at the bone.
      verbSets: [searing, slow-cooking, shredding]
      rewrite: chicken

- id: turkey
  name: Turkey
  emoji: 🦃
  foods: [turkey, turkey cutlet]
  roleSet: meat
  basis: 1 lb
  options:
    - id: turkey-plant
      name: Plant-based chicken
      components: [1 lb plant-based chicken]
      roles: [pieces, whole-cut, shredded, precooked]
      prep:
        - Brown it in oil, then add it to the dish.
      tradeoffs: Mild and chewy, much like white meat.
      limits: It cannot replace a roast.
      verbSets: [searing, shredding]
    - id: turkey-seitan
      name: Seitan
      components: [1 lb seitan]
      roles: [whole-cut, pieces]
      prep:
        - Slice it and brown it, or warm it whole under foil with some broth.
      tradeoffs: Firm enough to carve.
      limits: It is wheat gluten. It only needs heating through and gives no drippings.
      convertible: false
    - id: turkey-plant-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use it straight from the fridge, with a little oil in the pan.
      tradeoffs: Close to ground meat, with less fat.
      limits: Only for recipes that grind or mince the meat.
      verbSets: [searing, shaping, kneading]
    - id: turkey-beans
      name: White beans
      components: ['2 1/2 cup white beans, cooked']
      roles: [pieces, shredded, ground, precooked]
      prep:
        - Drain them and add for the last 15 minutes.
      tradeoffs: Creamy and filling in soup, chili and pot pie.
      limits: They break up if stirred hard.

- id: duck
  name: Duck breast
  emoji: 🦆
  foods: [duck]
  roleSet: meat
  basis: 1 lb
  options:
    - id: duck-seitan
      name: Seitan
      components: [1 lb seitan]
      prep:
        - Pat it dry, slice it and fry in oil until the edges crisp.
      tradeoffs: Chewy, and good with sweet or spiced sauces.
      limits: It is wheat gluten. There is no skin to score or fat to render.
      convertible: false
    - id: duck-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      prep:
        - Halve and score them, or shred them with a fork.
        - Fry in plenty of oil.
      tradeoffs: Juicy and much lighter.
      limits: Start them in a hot, oiled pan, not a cold, dry one.
      convertible: false
    - id: duck-chicken
      name: Chicken thighs
      components: [1 lb chicken thighs]
      prep:
        - Choose boneless thighs with the skin.
      tradeoffs: Crisp skin and a milder taste.
      limits: Never serve them pink. They must reach 165°F (74°C).
      convertible: false
