- id: salmon
  name: Salmon
  emoji: 🐟
  foods: [salmon, side of salmon]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: salmon-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Press it for 15 minutes.
        - Cut it into slabs or cubes and score the top.
      tradeoffs: Takes a glaze well, but is milder and leaner.
      limits: It does not flake and has no skin to crisp.
      verbSets: [searing]
      rewrite: tofu
    - id: salmon-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Halve them lengthwise, score them and brush with oil.
      tradeoffs: Juicy, and good with garlic, lemon or a sweet glaze.
      limits: They shrink and have little protein. Cook until tender right through.
      verbSets: [searing]
    - id: salmon-chickpeas
      name: Crushed chickpeas
      components: ['2 1/2 cup chickpeas, cooked and crushed']
      roles: [flaked, precooked, paste]
      prep:
        - Crush them with a fork.
        - Add lemon and dill to taste.
      tradeoffs: Hearty in patties and salads.
      limits: Drier than salmon, so add a spoonful of oil.
      verbSets: [searing, shaping]
    - id: salmon-char
      name: Arctic char
      components: [1 lb Arctic char]
      prep:
        - Cook it with the skin on.
      tradeoffs: Very close, and a little milder.
      limits: The fillets are thinner, so check them early.
      verbSets: [searing]
    - id: salmon-chicken
      name: Chicken thighs
      components: [1 lb chicken thighs]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Use boneless thighs.
        - Cook them longer than the fish, to 165°F (74°C).
      tradeoffs: Rich enough for the same glazes and spices.
      limits: They take longer than fish and must reach 165°F (74°C).
      convertible: false
      rewrite: chicken

- id: trout
  name: Trout and char
  emoji: 🐟
  foods: [trout, arctic char]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: trout-tofu
      name: Thin tofu slabs
      components: ['1 lb firm tofu, sliced']
      roles: [whole-cut, pieces, warmed]
      prep:
        - Pat the slices dry and fry until golden.
      tradeoffs: Delicate with lemon and herbs.
      limits: It cannot be stuffed like a whole fish.
      verbSets: [searing]
      rewrite: tofu
    - id: trout-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Halve them lengthwise and score the cut side.
      tradeoffs: Juicy and mild, with more chew.
      limits: They shrink and have little protein.
      verbSets: [searing]
    - id: trout-palm
      name: Hearts of palm
      components: ['1 lb hearts of palm, drained and chopped']
      roles: [flaked, precooked]
      prep:
        - Rinse and dry them, then crush them lightly.
      tradeoffs: Soft flakes with a light tang.
      limits: They fall apart in a long simmer.
      verbSets: [searing, shaping, shredding]
    - id: trout-salmon
      name: Salmon
      components: [1 lb salmon]
      prep:
        - Choose thin pieces from the tail end.
      tradeoffs: Richer and stronger.
      limits: Thick fillets need a few minutes more.
      verbSets: [searing]

- id: cod
  name: Cod and haddock
  emoji: 🐟
  foods:
    [
      cod,
      haddock,
      hake,
      pollock,
      coley,
      whiting,
      hoki,
      lingcod,
      cusk,
      pouting,
      witch flounder,
      grenadier,
      hapuku,
      wreckfish,
      dentex,
      pandora fish,
      meagre,
      mulloway,
      kabeljou,
      seatrout,
      surmullet,
      scorpionfish,
      weever,
      wrasse,
      blackfish,
      snook,
      tripletail,
      spadefish,
      lionfish,
      rabbitfish,
      threadfin,
      emperor fish,
      alfonsino,
      oreo dory,
      warehou,
      bluenose,
      moki,
      morwong,
      luderick,
      leatherjacket,
      stargazer,
      sauger,
      sunfish,
      bullhead,
      tench,
      barbel,
      chub,
      gudgeon,
      grayling,
      vendace,
      arapaima,
      pacu,
      gourami,
      icefish,
      rosefish,
      greenling,
      forkbeard,
      rockling,
      tomcod,
      lizardfish,
      gemfish,
      coalfish,
      smooth-hound,
      spurdog,
      rock salmon,
    ]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: cod-tofu
      name: Firm tofu
      components: [1 lb firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Press it and cut it into slabs.
        - Lay a piece of nori on each for a taste of the sea.
      tradeoffs: Mild and tender, and good in batter.
      limits: It does not flake.
      verbSets: [searing]
      rewrite: tofu
    - id: cod-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [whole-cut, pieces, warmed]
      verbSets: [searing]
      prep:
        - Halve them lengthwise and score the cut side.
      tradeoffs: Juicy and mild, with more chew.
      limits: They shrink and have little protein.
    - id: cod-palm
      name: Hearts of palm
      components: ['1 lb hearts of palm, drained and chopped']
      roles: [flaked, precooked]
      prep:
        - Rinse and dry them.
        - Crush them lightly into flakes.
      tradeoffs: Soft flakes for cakes, tacos and pies, with a light tang.
      limits: They fall apart in a long simmer.
      verbSets: [searing, shaping, shredding]
    - id: cod-blossom
      name: Banana blossom
      components: ['1 lb banana blossom, drained']
      roles: [whole-cut, pieces, warmed]
      prep:
        - Rinse canned blossom and squeeze it dry.
        - Coat it before frying.
      tradeoffs: Its layers flake much like fish.
      limits: Bland and limp without a batter or a sauce.
      verbSets: [searing]
    - id: cod-tilapia
      name: Tilapia
      components: [1 lb tilapia]
      prep:
        - Fold thin ends under.
      tradeoffs: Just as mild, with smaller flakes.
      limits: It cooks faster and breaks up in stews.
      verbSets: [searing]

- id: halibut
  name: Halibut
  emoji: 🐟
  foods: [halibut, turbot, grouper, chilean sea bass, sablefish, striped bass]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: halibut-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Press it and cut it into thick slabs.
      tradeoffs: Firm and mild, with a good crust.
      limits: It does not flake, and needs more seasoning.
      verbSets: [searing]
      rewrite: tofu
    - id: halibut-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Halve them lengthwise and score the cut side.
      tradeoffs: Juicy and mild, with more chew.
      limits: They shrink and have little protein.
      verbSets: [searing]
    - id: halibut-palm
      name: Hearts of palm
      components: ['1 lb hearts of palm, drained and chopped']
      roles: [flaked, precooked]
      prep:
        - Rinse and dry them, then crush them lightly.
      tradeoffs: Soft flakes with a light tang.
      limits: They fall apart in a long simmer.
      verbSets: [searing, shaping, shredding]
    - id: halibut-cauliflower
      name: Cauliflower steaks
      components: ['1 lb cauliflower, cut into thick slices']
      roles: [whole-cut, pieces, warmed]
      prep:
        - Brown both sides, then roast until tender.
      tradeoffs: Sweet and nutty with lemon or caper sauces.
      limits: It takes about 25 minutes, longer than fish.
      convertible: false
    - id: halibut-cod
      name: Cod
      components: [1 lb cod]
      prep:
        - Choose thick loin pieces.
      tradeoffs: Softer, with larger flakes.
      limits: Too fragile for a grill grate.
      verbSets: [searing]

- id: white-fish
  name: White fish
  emoji: 🐟
  foods:
    [
      white fish,
      tilapia,
      flounder,
      plaice,
      dover sole,
      brill,
      megrim,
      sand dab,
      fluke,
      sea bass,
      sea bream,
      porgy,
      snapper,
      rockfish,
      catfish,
      basa,
      barramundi,
      john dory,
      orange roughy,
      perch,
      walleye,
      pike,
      zander,
      carp,
      rohu,
      katla,
      pomfret,
      mullet,
      gurnard,
      redfish,
      croaker,
      corvina,
      tilefish,
      flathead,
      skate wing,
      pompano,
      triggerfish,
      hogfish,
      sheepshead,
      parrotfish,
      snakehead,
      kingklip,
      wolffish,
      burbot,
      crappie,
      bluegill,
      tautog,
      weakfish,
      tarakihi,
      milkfish,
      huss,
    ]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: white-fish-tofu
      name: Firm tofu
      components: [1 lb firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Pat it dry and cut it to the size of the fish.
      tradeoffs: Mild, and it holds together in curries and pans.
      limits: It does not flake or taste of the sea.
      verbSets: [searing]
      rewrite: tofu
    - id: white-fish-palm
      name: Hearts of palm
      components: ['1 lb hearts of palm, drained and chopped']
      roles: [flaked, precooked]
      prep:
        - Rinse them, then slice or flake them.
      tradeoffs: Tender and lightly briny in tacos and cakes.
      limits: Add them to soups for the last 5 minutes only.
      verbSets: [searing, shaping, shredding]
    - id: white-fish-mushrooms
      name: Oyster mushrooms
      components: [1 lb oyster mushrooms]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Keep them in flat clusters and press them into a hot pan.
      tradeoffs: Delicate, with crisp edges.
      limits: They shrink by half, and are rubbery when steamed.
      verbSets: [searing]
    - id: white-fish-chicken
      name: Chicken cutlets
      components: [1 lb chicken cutlets]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Pound them thin.
        - Cook them longer than the fish, to 165°F (74°C).
      tradeoffs: Firmer, and good with the same coatings and sauces.
      limits: They must reach 165°F (74°C). Never use them in ceviche.
      convertible: false
      rewrite: chicken

- id: swordfish
  name: Swordfish and other firm fish
  emoji: 🐟
  foods:
    [
      swordfish,
      mahi-mahi,
      monkfish,
      marlin,
      wahoo,
      shark,
      opah,
      cobia,
      kingfish,
      amberjack,
      sturgeon,
      escolar,
      barracuda,
      fish steak,
    ]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: swordfish-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Press it for 20 minutes.
        - Cut it into steaks or cubes and oil them well.
      tradeoffs: Firm enough for a grill or skewers. Milder than fish.
      limits: It sticks to a dry grate.
      verbSets: [searing]
      rewrite: tofu
    - id: swordfish-mushrooms
      name: King oyster mushrooms
      components: [1 lb king oyster mushrooms]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Halve them lengthwise and score the cut side.
      tradeoffs: Dense and juicy.
      limits: They shrink and have little protein.
      verbSets: [searing]
    - id: swordfish-halibut
      name: Halibut
      components: [1 lb halibut]
      prep:
        - Choose thick steaks.
      tradeoffs: Leaner and flakier.
      limits: It dries out sooner, so check it early.
      verbSets: [searing]

- id: tuna-steak
  name: Fresh tuna
  emoji: 🐟
  foods: [tuna steak, yellowtail]
  roleSet: seafood
  basis: 1 lb
  options:
    - id: tuna-steak-tofu
      name: Extra-firm tofu
      components: [1 lb extra-firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Press it, cut it into steaks and marinate for 30 minutes.
      tradeoffs: Takes a crust and a dipping sauce well.
      limits: It needs about 4 minutes a side to brown.
      verbSets: [searing]
      rewrite: tofu
    - id: tuna-steak-portobello
      name: Portobello mushrooms
      components: [1 lb portobello mushrooms]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Remove the stems and brush with the marinade.
      tradeoffs: Meaty and dark.
      limits: Cook them right through. A quick sear is not enough.
      convertible: false
      rewrite: portobellos
    - id: tuna-steak-swordfish
      name: Swordfish
      components: [1 lb swordfish]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Pat the steaks dry and oil them.
      tradeoffs: Just as firm, and milder.
      limits: Do not serve it rare. Cook it to 145°F (63°C).
      convertible: false

- id: mackerel
  name: Mackerel and sardines
  emoji: 🐟
  foods: [mackerel, sardine, canned sardine, herring, bluefish, shad, saury, snoek]
  roleSet: seafood
  basis: 8 oz
  options:
    - id: mackerel-tofu
      name: Smoked tofu
      components: [8 oz smoked tofu]
      prep:
        - Slice or crumble it.
        - Add olive oil and lemon.
      tradeoffs: Savory and firm.
      limits: Much less oily, with no taste of the sea.
      verbSets: [searing]
    - id: mackerel-eggplant
      name: Eggplant
      components: ['12 oz eggplant, sliced']
      roles: [whole-cut, pieces, warmed]
      prep:
        - Score the slices and fry them in oil until soft.
      tradeoffs: Rich and silky under a glaze or tomato sauce.
      limits: It takes about 15 minutes, longer than fish.
      convertible: false
    - id: mackerel-trout
      name: Trout
      components: [8 oz trout]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Cook it skin side down.
      tradeoffs: Milder and less oily.
      limits: If the recipe uses canned fish, cook the trout first.
      convertible: false
