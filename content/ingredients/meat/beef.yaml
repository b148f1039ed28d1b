- id: steak
  name: Steak
  emoji: 🥩
  foods:
    [
      steak,
      ribeye,
      sirloin,
      strip steak,
      filet mignon,
      flank steak,
      skirt steak,
      t-bone,
      hanger steak,
      flat iron steak,
      flap steak,
      rump steak,
      round steak,
      tri-tip,
      denver steak,
    ]
  roleSet: meat
  basis: 1 lb
  options:
    - id: steak-portobello
      name: Portobello mushrooms
      components: [1 lb portobello mushrooms]
      roles: [whole-cut, pieces]
      prep:
        - Remove the stems and brush the caps with oil.
        - Sear them whole or in thick slices.
      tradeoffs: Juicy and savory, but lighter and low in protein.
      limits: Marinate for 30 minutes at most. They steam in a crowded pan.
      verbSets: [searing]
      rewrite: portobellos
    - id: steak-seitan
      name: Seitan
      components: [1 lb seitan]
      roles: [whole-cut, pieces]
      prep:
        - Pat it dry and sear it quickly in oil.
      tradeoffs: The closest in chew for stir-fries and fajitas.
      limits: It is wheat gluten, and toughens if overcooked.
      verbSets: [searing]
    - id: steak-tempeh
      name: Tempeh
      components: [1 lb tempeh]
      roles: [pieces]
      prep:
        - Steam it for 10 minutes, then slice and marinate it.
      tradeoffs: Firm and nutty.
      limits: Dry without a sauce.
      verbSets: [searing]
    - id: steak-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use the soft, raw-style kind, which needs no grinding.
      tradeoffs: Close to ground beef.
      limits: Only for dishes in which the meat is ground.
      verbSets: [searing, shaping, kneading]
    - id: steak-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [shredded]
      prep:
        - Rinse it, simmer it in the sauce and pull it apart.
      tradeoffs: Soft strands that carry a spicy sauce.
      limits: It has no beef flavor and little protein.
      verbSets: [searing, shredding, slow-cooking]
      rewrite: jackfruit

- id: beef
  name: Beef
  emoji: 🥩
  foods: [beef, prime rib]
  roleSet: meat
  basis: 1 lb
  options:
    - id: beef-seitan
      name: Seitan
      components: [1 lb seitan]
      roles: [pieces, whole-cut]
      prep:
        - Slice it and brown it in oil.
      tradeoffs: Chewy and filling.
      limits: It is wheat gluten. It needs minutes of cooking, not hours.
      verbSets: [searing]
    - id: beef-mushrooms
      name: Portobello mushrooms
      components: [1 lb portobello mushrooms]
      roles: [pieces, whole-cut]
      prep:
        - Cut them thickly and brown them in batches.
      tradeoffs: Deeply savory, and softer.
      limits: They shrink and release water, so sauces need reducing.
      verbSets: [searing]
      rewrite: portobellos
    - id: beef-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Brown it in a little oil.
      tradeoffs: Close to ground beef.
      limits: Only for dishes in which the beef is ground.
      verbSets: [searing, shaping]
    - id: beef-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [shredded]
      prep:
        - Rinse it, simmer it in the sauce for 30 minutes and pull it apart.
      tradeoffs: Soft strands that carry a spicy sauce.
      limits: It has no beef flavor and little protein.
      verbSets: [searing, shredding]
      rewrite: jackfruit

- id: beef-chuck
  name: Beef chuck and stew meat
  emoji: 🥩
  foods: [beef chuck, beef shank, beef cheek, veal shoulder]
  roleSet: meat
  basis: 1 lb
  options:
    - id: beef-chuck-mushrooms
      name: Portobello mushrooms
      components: ['1 lb portobello mushrooms, cut into chunks']
      roles: [pieces, whole-cut, ground]
      prep:
        - Brown them in batches.
        - In a stew, use a third less liquid, and simmer only until the other vegetables are tender.
      tradeoffs: A dark, savory stew with a thinner gravy.
      limits: They need about 40 minutes, not hours. Use a third less liquid.
      convertible: false
      rewrite: portobellos
    - id: beef-chuck-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [shredded, pieces]
      prep:
        - Rinse it and squeeze it dry.
        - Brown it in oil, simmer it in any sauce and pull it apart.
      tradeoffs: Shreds like a pot roast, with far less richness.
      limits: It is tender in about 40 minutes and gives off no juices.
      convertible: false
      rewrite: jackfruit
    - id: beef-chuck-seitan
      name: Seitan
      components: ['12 oz seitan, cut into chunks']
      roles: [pieces]
      prep:
        - Brown it and set it aside while the stew cooks.
      tradeoffs: Firm, meaty chunks.
      limits: It is wheat gluten. Add it for the last 20 minutes only.
      convertible: false
    - id: beef-chuck-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use the soft, raw-style kind, which needs no grinding.
      tradeoffs: Close to ground beef.
      limits: Only for dishes in which the meat is ground.
      verbSets: [searing, shaping, kneading]
    - id: beef-chuck-brisket
      name: Brisket
      components: [1 lb brisket]
      prep:
        - Trim the thickest fat.
      tradeoffs: Just as rich, with longer strands.
      limits: It may need 30 minutes more.
      verbSets: [searing, slow-cooking, shredding]

- id: brisket
  name: Brisket
  emoji: 🥩
  foods: [brisket]
  roleSet: meat
  basis: 1 lb
  options:
    - id: brisket-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      prep:
        - Season it as you would the brisket, and brown it in oil.
        - Cook it with any sauce for only about 40 minutes.
      tradeoffs: Good for sandwiches and tacos.
      limits: It cannot be carved, and needs under an hour.
      convertible: false
      rewrite: jackfruit
    - id: brisket-seitan
      name: Seitan
      components: [12 oz seitan]
      prep:
        - Keep it in one piece.
        - Warm it in the sauce under foil, then slice thinly.
      tradeoffs: Slices well, but is leaner and chewier.
      limits: It is wheat gluten, and dries out after about 45 minutes.
      convertible: false
    - id: brisket-chuck
      name: Beef chuck
      components: [1 lb beef chuck]
      prep:
        - Tie it so that it holds together.
      tradeoffs: Just as rich, and more forgiving.
      limits: It falls apart instead of slicing neatly.
      verbSets: [searing, slow-cooking, shredding]
      rewrite: beef

- id: short-ribs
  name: Beef short ribs
  emoji: 🍖
  foods: [short rib, oxtail, galbi]
  basis: 1 lb
  options:
    - id: short-ribs-mushrooms
      name: King oyster mushrooms
      components: [12 oz king oyster mushrooms]
      prep:
        - Halve and score them.
        - Sear or grill them until browned. In a sauce or soup, give them only about 30 minutes.
      tradeoffs: Meaty and juicy, with a lighter sauce.
      limits: They need about 30 minutes, not hours.
      convertible: false
    - id: short-ribs-chuck
      name: Beef chuck
      components: [12 oz beef chuck]
      prep:
        - Cut it into large blocks.
      tradeoffs: Just as tender, with a less sticky sauce.
      limits: For braising only. It is tough when grilled.
      verbSets: [searing, slow-cooking, shredding]
      rewrite: beef

- id: roast-beef
  name: Cooked beef
  emoji: 🥩
  foods: [roast beef]
  basis: 8 oz
  options:
    - id: roast-beef-seitan
      name: Sliced seitan
      components: ['8 oz seitan, thinly sliced']
      prep:
        - Warm the slices in a little broth.
      tradeoffs: Chewy and savory in sandwiches.
      limits: It is wheat gluten, and dry when served cold.
      verbSets: [searing]
    - id: roast-beef-portobello
      name: Fried portobellos
      components: [1 lb portobello mushrooms, 1 tbsp olive oil]
      prep:
        - Slice the portobello mushrooms and fry in the olive oil until browned and dry.
      tradeoffs: Juicy and deeply savory.
      limits: They make bread soggy if they stand.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: portobellos
          addPrepStep: Slice {portobello mushrooms} and fry in {olive oil} until browned and dry.

- id: corned-beef
  name: Corned beef
  emoji: 🥩
  foods: [corned beef]
  roleSet: meat
  basis: 8 oz
  options:
    - id: corned-beef-seitan
      name: Seitan
      components: [8 oz seitan]
      maxQty: 32
      prep:
        - Slice or chop it, and season it with a little pickle brine.
      tradeoffs: Chewy and savory in sandwiches and hash.
      limits: It is wheat gluten, and cannot replace a boiled joint.
      verbSets: [searing]
    - id: corned-beef-tofu
      name: Smoked tofu
      components: [8 oz smoked tofu]
      maxQty: 32
      prep:
        - Slice or crumble it, and brown it in oil.
      tradeoffs: Smoky and softer.
      limits: Less salty, so taste the dish.
      verbSets: [searing]

- id: veal
  name: Veal cutlets
  emoji: 🥩
  foods: [veal]
  roleSet: meat
  basis: 1 lb
  options:
    - id: veal-eggplant
      name: Eggplant slices
      components: ['1 lb eggplant, sliced']
      roles: [whole-cut, pieces]
      prep:
        - Salt the slices for 20 minutes and pat them dry.
      tradeoffs: Silky inside a crisp coating.
      limits: Do not pound it. Cook until fully soft.
      verbSets: [searing]
    - id: veal-seitan
      name: Seitan cutlets
      components: ['1 lb seitan, thinly sliced']
      roles: [whole-cut, pieces]
      prep:
        - Pat the slices dry before coating them.
      tradeoffs: Firm, and good with lemon or mushroom sauces.
      limits: It is wheat gluten and needs no pounding.
      verbSets: [searing]
    - id: veal-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Use the soft, raw-style kind.
      tradeoffs: Darker, with a beefier taste.
      limits: Only for dishes in which the veal is ground.
      verbSets: [searing, shaping, kneading]
    - id: veal-pork
      name: Pork cutlets
      components: [1 lb pork cutlets]
      prep:
        - Pound them thin.
      tradeoffs: Very close, and a little firmer.
      limits: They must reach 145°F (63°C).
      verbSets: [searing, pounding]
      rewrite: pork
