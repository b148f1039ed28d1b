- id: shrimp
  name: Shrimp
  emoji: 🦐
  foods: [shrimp, langoustine, crayfish, scampi]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: shrimp-mushrooms
      name: King oyster mushrooms
      components: ['1 lb king oyster mushrooms, thickly sliced']
      roles: [pieces, whole-cut]
      prep:
        - Cut the stems into thick rounds.
        - Sear until golden and tender.
      tradeoffs: Springy and mild, and good with garlic.
      limits: They take a few minutes longer than shrimp and do not turn pink.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: king oyster mushrooms
          matchVerb: [cook, saute, sear, fry, grill, broil, simmer, poach, roast]
          timeDeltaMin: 2
          timeThresholdMin: 1
    - id: shrimp-browned-mushrooms
      name: Browned mushrooms
      components: ['1 lb king oyster mushrooms, thickly sliced']
      roles: [warmed]
      prep:
        - Fry them in a little oil before they go into the dish.
      tradeoffs: Springy and savory in soups, curries and sauces.
      limits: They shrink and have little protein.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: king oyster mushrooms
          addPrepStep: Fry {king oyster mushrooms} in a little oil until lightly browned, about 5 minutes.
    - id: shrimp-palm
      name: Hearts of palm
      components: ['1 lb hearts of palm, drained and sliced']
      prep:
        - Cut them into thick pieces and pat dry.
      tradeoffs: Tender and lightly briny in salads and tacos.
      limits: They fall apart if stirred hard.
      verbSets: [searing]
    - id: shrimp-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      prep:
        - Press it, cube it and fry until golden.
      tradeoffs: Filling in stir-fries, noodles and curries.
      limits: It has no snap or sweetness.
      verbSets: [searing]
      rewrite: tofu
    - id: shrimp-chicken
      name: Chicken breast
      components: ['1 lb chicken breast, cut into small pieces']
      prep:
        - Cut it into bite-size pieces.
        - Cook it about twice as long, to 165°F (74°C).
      tradeoffs: Mild, and it suits the same sauces.
      limits: It takes about twice as long and must reach 165°F (74°C).
      convertible: false
      rewrite: chicken

- id: crab
  name: Crab
  emoji: 🦀
  foods: [crab]
  roleSet: seafood
  basis: 8 oz
  options:
    - id: crab-palm
      name: Hearts of palm
      components: ['8 oz hearts of palm, drained and shredded']
      prep:
        - Shred them with a fork and squeeze them dry.
      tradeoffs: Very like lump crab in cakes and dips.
      limits: Tangier and less sweet, so use less lemon.
      verbSets: [shaping, searing, shredding]
    - id: crab-artichokes
      name: Artichoke hearts
      components: ['8 oz artichoke hearts, chopped']
      prep:
        - Use the kind packed in water.
        - Squeeze them dry.
      tradeoffs: Flaky layers that are good in hot dips.
      limits: The artichoke flavor comes through.
      verbSets: [shaping, searing, shredding]
      rewrite: artichokes
    - id: crab-cod
      name: Flaked cod
      components: ['8 oz cod, cooked and flaked']
      prep:
        - Poach it gently, cool it and flake it.
      tradeoffs: Mild and sweet.
      limits: Ask whether it was handled beside shellfish.
      verbSets: [shaping, searing, shredding]

- id: imitation-crab
  name: Imitation crab
  emoji: 🦀
  foods: [imitation crab]
  basis: 8 oz
  options:
    - id: imitation-crab-palm
      name: Hearts of palm
      components: ['8 oz hearts of palm, drained and shredded']
      prep:
        - Cut them into sticks or shred them.
      tradeoffs: The same shape in sushi and salads.
      limits: Less sweet, so add a pinch of sugar.
      verbSets: [shredding]
    - id: imitation-crab-tofu
      name: Grated tofu
      components: [8 oz extra-firm tofu]
      prep:
        - Press it and grate it coarsely.
      tradeoffs: Springy shreds that hold a dressing.
      limits: Plain unless well seasoned.
      verbSets: [shredding]
      rewrite: tofu

- id: lobster-meat
  name: Cooked lobster meat
  emoji: 🦞
  foods: [lobster meat]
  basis: 8 oz
  options:
    - id: lobster-meat-palm
      name: Hearts of palm
      components: ['8 oz hearts of palm, drained and cut into chunks']
      prep:
        - Pat the chunks dry.
      tradeoffs: Tender in rolls, salads and pasta.
      limits: Tangier and less sweet, so use less lemon.
      verbSets: [searing, shredding]

- id: lobster
  name: Lobster and crab in the shell
  emoji: 🦞
  foods: [lobster, crab leg]
  roleSet: seafood
  basis: 8 oz
  options:
    - id: lobster-palm
      name: Hearts of palm
      components: ['8 oz hearts of palm, drained']
      prep:
        - Cut them into chunks and warm them gently.
      tradeoffs: Tender in rolls and salads.
      limits: Skip any boiling and shelling. There are no shells for a stock.
      convertible: false
    - id: lobster-monkfish
      name: Monkfish
      components: [8 oz monkfish]
      prep:
        - Trim off the gray membrane.
        - Poach or roast it, then cut it up.
      tradeoffs: Firm and sweet, much like lobster.
      limits: It has no shell to cook in, and must reach 145°F (63°C). Ask whether it was handled beside shellfish.
      convertible: false

- id: scallops
  name: Scallops
  emoji: 🐚
  foods: [scallop]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: scallops-mushrooms
      name: King oyster mushroom rounds
      components: ['1 lb king oyster mushrooms, cut into thick rounds']
      prep:
        - Score both faces.
        - Sear until golden, then cover until tender.
      tradeoffs: They look and brown like scallops, with more chew.
      limits: They need about 5 minutes a side.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: king oyster mushrooms
          matchVerb: [cook, saute, sear, fry, grill, broil, simmer, poach, roast]
          timeDeltaMin: 2
          timeThresholdMin: 1
    - id: scallops-palm
      name: Hearts of palm rounds
      components: ['1 lb hearts of palm, cut into thick rounds']
      prep:
        - Dry them well and turn them only once.
      tradeoffs: Soft and lightly briny.
      limits: The centers can slip out.
      verbSets: [searing]
    - id: scallops-monkfish
      name: Monkfish
      components: ['1 lb monkfish, cut into medallions']
      prep:
        - Trim off the membrane and pat dry.
      tradeoffs: Firm and sweet.
      limits: Cook it right through, to 145°F (63°C). Ask whether it was handled beside shellfish.
      convertible: false

- id: clams
  name: Canned and shucked clams
  emoji: 🐚
  foods: [clam meat]
  basis: 8 oz
  options:
    - id: clams-mushrooms
      name: Oyster mushrooms in broth
      components: ['5 oz oyster mushrooms, chopped', 1/2 cup vegetable broth]
      prep:
        - Simmer the mushrooms in the broth for 5 minutes.
        - Add a little nori for a taste of the sea.
      tradeoffs: A similar chew in chowder and pasta.
      limits: Less briny, so add salt.
      stepRules:
        - verbSets: [ordinary]
          rewrite: oyster mushrooms
          addPrepStep: Simmer {oyster mushrooms} in {vegetable broth}, covered, for 5 minutes. Keep the liquid for any step that uses their juice.
    - id: clams-cod
      name: Cod
      components: ['6 oz cod, cut into chunks']
      prep:
        - Add it for the last 5 minutes.
      tradeoffs: Makes a mild, flaky chowder.
      limits: There are no shells to open. Ask whether it was handled beside shellfish.
      convertible: false

- id: mussels
  name: Mussels and clams
  emoji: 🐚
  foods: [mussel, clam, cockle]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: mussels-mushrooms
      name: Oyster mushrooms
      components: ['6 oz oyster mushrooms, torn']
      prep:
        - Tear them up and simmer in the broth for 8 minutes.
      tradeoffs: Tender, and they soak up a garlicky broth.
      limits: The amount is for shellfish weighed in the shell. Add extra broth and salt.
    - id: mussels-beans
      name: White beans
      components: ['1 cup white beans, cooked']
      prep:
        - Warm them in the sauce for 5 minutes.
      tradeoffs: Creamy and filling with bread.
      limits: The amount is for shellfish weighed in the shell. They have no taste of the sea.
      convertible: false

- id: oysters
  name: Oysters
  emoji: 🦪
  foods: [oyster]
  roleSet: seafood
  basis: 8 oz
  options:
    - id: oysters-mushrooms
      name: Oyster mushrooms
      components: [8 oz oyster mushrooms]
      prep:
        - Coat and fry them, or brown them for a stew or stuffing.
      tradeoffs: Tender inside a crisp crust.
      limits: They must be cooked, and have no briny liquor.
      convertible: false
    - id: oysters-artichokes
      name: Artichoke hearts
      components: [8 oz artichoke hearts]
      prep:
        - Drain and halve them.
      tradeoffs: Soft and savory under a baked topping.
      limits: Bake them in a dish, since there are no shells.
      convertible: false

- id: squid
  name: Squid and octopus
  emoji: 🦑
  foods: [squid, cuttlefish, octopus]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: squid-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      prep:
        - Cut the stems into rings or strips.
        - Fry or grill until tender.
      tradeoffs: A very similar springy bite.
      limits: They need about 6 minutes. Skip any cleaning or long boiling.
      convertible: false
    - id: squid-palm
      name: Hearts of palm rings
      components: [1 lb hearts of palm]
      prep:
        - Slice them and push out the centers.
        - Coat and fry.
      tradeoffs: Crisp rings with a softer middle.
      limits: For frying only. They break up in a stew.
      convertible: false

- id: mixed-seafood
  name: Mixed seafood
  emoji: 🦐
  foods: [seafood]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: mixed-seafood-mushrooms
      name: Oyster mushrooms
      components: [1 lb oyster mushrooms]
      prep:
        - Tear them up and brown them first.
      tradeoffs: Tender and savory in paella, pasta and soup.
      limits: They add no taste of the sea.
      verbSets: [searing]
    - id: mixed-seafood-chicken
      name: Chicken thighs
      components: ['1 lb chicken thighs, cut into small pieces']
      prep:
        - Brown the pieces at the start, and cook them to 165°F (74°C).
      tradeoffs: Hearty in rice dishes and stews.
      limits: Add it early, not at the end. It must reach 165°F (74°C).
      convertible: false
      rewrite: chicken
