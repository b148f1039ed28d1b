- id: lamb
  name: Lamb and goat
  emoji: 🍖
  foods: [lamb, leg of lamb, mutton, goat meat]
  roleSet: meat
  basis: 1 lb
  options:
    - id: lamb-jackfruit
      name: Young jackfruit
      components: ['1 lb young jackfruit, drained']
      roles: [pieces, shredded]
      prep:
        - Rinse and dry it.
        - Brown it well in oil, then add it to any sauce.
      tradeoffs: Fibrous and tender in curry and biryani.
      limits: It needs about 30 minutes, not hours.
      verbSets: [searing, shredding]
      rewrite: jackfruit
    - id: lamb-chickpeas
      name: Chickpeas
      components: ['2 1/2 cup chickpeas, cooked']
      roles: [pieces]
      prep:
        - Drain them and add with the liquid.
      tradeoffs: Hearty in tagines and stews.
      limits: Skip the browning, use less liquid and simmer for about 30 minutes.
      convertible: false
    - id: lamb-portobello
      name: Portobello mushrooms
      components: [1 lb portobello mushrooms]
      roles: [whole-cut]
      prep:
        - Brush the caps with oil and cook for about 5 minutes a side.
      tradeoffs: Savory, and good with garlic and rosemary.
      limits: Lighter, so serve them with beans or grains.
      verbSets: [searing]
      rewrite: portobellos
    - id: lamb-mince
      name: Plant-based mince
      components: [1 lb plant-based mince]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Brown it in oil with a little extra cumin.
      tradeoffs: A similar texture and a milder taste.
      limits: Only for dishes in which the lamb is ground.
      verbSets: [searing, shaping]
    - id: lamb-beef
      name: Beef chuck
      components: [1 lb beef chuck]
      roles: [pieces, shredded]
      prep:
        - Cut it to the same size.
      tradeoffs: Just as rich, and less gamey.
      limits: It may need 30 minutes more, and is tough when grilled.
      verbSets: [searing, slow-cooking, shredding]
      rewrite: beef

- id: lamb-chops
  name: Lamb chops
  emoji: 🍖
  foods: [lamb chop]
  roleSet: meat
  basis: 1 lb
  options:
    - id: lamb-chops-portobello
      name: Portobello mushrooms
      components: [12 oz portobello mushrooms]
      prep:
        - Brush the caps with oil and the marinade.
        - Cook for about 5 minutes a side.
      tradeoffs: Savory, and good with garlic and rosemary.
      limits: Lighter, so serve them with beans or grains.
      verbSets: [searing]
      rewrite: portobellos
    - id: lamb-chops-steak
      name: Sirloin steak
      components: [12 oz sirloin steak]
      prep:
        - Cut it to the thickness of the chops.
      tradeoffs: Milder and leaner.
      limits: With no bone, it cooks a little faster.
      verbSets: [searing]
      rewrite: steak

- id: venison
  name: Venison and bison
  emoji: 🦌
  foods: [venison, bison, elk, moose, caribou, antelope]
  roleSet: meat
  basis: 1 lb
  options:
    - id: venison-portobello
      name: Portobello mushrooms
      components: [1 lb portobello mushrooms]
      prep:
        - Cut them thickly and brown them hard.
      tradeoffs: Earthy, and good with juniper or berry sauces.
      limits: They need 10 minutes in a pan or 40 in a stew.
      convertible: false
      rewrite: portobellos
    - id: venison-beef
      name: Beef
      components: [1 lb beef]
      prep:
        - Use sirloin for searing and chuck for stews.
      tradeoffs: Milder and fattier.
      limits: Leave out any extra fat that the recipe adds for lean game.
      verbSets: [searing, slow-cooking]
