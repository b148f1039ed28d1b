- id: sausage
  name: Sausage
  emoji: 🌭
  foods:
    [
      sausage,
      chipolata,
      bratwurst,
      weisswurst,
      bockwurst,
      merguez,
      boerewors,
      luganega,
      loukaniko,
      butifarra,
      longaniza,
    ]
  roleSet: meat
  basis: 1 lb
  options:
    - id: sausage-vegan
      name: Vegan sausage
      components: [1 lb vegan sausage]
      prep:
        - Choose a similar seasoning.
        - Brown it in oil, whole or crumbled.
      tradeoffs: Close in flavor, with less fat.
      limits: It softens in a long simmer, so add it near the end.
      verbSets: [searing, shaping]
    - id: sausage-lentils
      name: Fennel-spiced lentils
      components:
        [2 1/2 cup cooked lentils, 2 tbsp olive oil, 2 tsp fennel seeds, 1 tsp smoked paprika]
      roles: [ground]
      prep:
        - Toss the cooked lentils with the olive oil, the fennel seeds and the smoked paprika.
      tradeoffs: Brings the sausage spices to pasta sauce and stuffing.
      limits: They cannot be shaped, and they need salt.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: spiced lentils
          addPrepStep: Toss {cooked lentils} with {olive oil}, {fennel seeds} and {smoked paprika}.
    - id: sausage-beans
      name: Smoky white beans
      components: ['2 1/2 cup white beans, cooked', 2 tbsp olive oil, 2 tsp smoked paprika]
      roles: [pieces]
      prep:
        - Toss the white beans with the olive oil and the smoked paprika.
      tradeoffs: Creamy and filling in soups and casseroles.
      limits: They cannot be sliced or grilled.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: smoky beans
          addPrepStep: Toss {white beans} with {olive oil} and {smoked paprika}.
    - id: sausage-pork
      name: Seasoned ground pork
      components: [1 lb ground pork, 2 tsp fennel seeds, 1 tsp garlic powder, 1 tsp salt]
      roles: [ground, shaped, shaped-firm]
      prep:
        - Mix the ground pork with the fennel seeds, the garlic powder and the salt.
      tradeoffs: Fresh sausage meat with no fillers.
      limits: It has no casing, and must reach 160°F (71°C).
      stepRules:
        - verbSets: [ordinary, searing, shaping, rendering]
          rewrite: seasoned pork
          addPrepStep: Mix {ground pork} with {fennel seeds}, {garlic powder} and {salt}.

- id: smoked-sausage
  name: Smoked sausage
  emoji: 🌭
  foods: [smoked sausage, kielbasa, andouille, knackwurst, mettwurst, linguiça, chinese sausage]
  basis: 1 lb
  options:
    - id: smoked-sausage-vegan
      name: Vegan sausage
      components: [1 lb vegan sausage]
      prep:
        - Choose a firm, smoked kind.
        - Slice and brown it.
      tradeoffs: Smoky and chewy.
      limits: It flavors the pot less, and swells in a long simmer.
      verbSets: [searing]
    - id: smoked-sausage-mushrooms
      name: Smoky king oyster mushrooms
      components: [1 lb king oyster mushrooms, 2 tbsp olive oil, 2 tsp smoked paprika, 1/2 tsp salt]
      prep:
        - Cut the king oyster mushrooms into thick rounds.
        - Toss with the olive oil, the smoked paprika and the salt.
      tradeoffs: They keep their bite in gumbo and stews.
      limits: They shrink and are less filling.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: smoky mushrooms
          addPrepStep:
            Cut {king oyster mushrooms} into thick rounds. Toss with {olive oil}, {smoked paprika}
            and {salt}.

- id: chorizo
  name: Chorizo
  emoji: 🌭
  foods: [chorizo, chistorra]
  basis: 8 oz
  options:
    - id: chorizo-vegan
      name: Vegan chorizo
      components: [8 oz vegan chorizo]
      prep:
        - Choose firm links for slicing, or the soft kind for crumbling.
        - Fry it in a little oil.
      tradeoffs: The same smoky heat, with less fat.
      limits: It gives off little red oil, and softens in a long simmer.
      verbSets: [searing, shaping]
    - id: chorizo-soy
      name: Soy chorizo
      components: [8 oz soy chorizo]
      prep:
        - Remove the plastic casing and fry it in oil.
      tradeoffs: Very close to fresh Mexican chorizo.
      limits: It crumbles, so it cannot be sliced like the cured Spanish kind.
      verbSets: [searing]
    - id: chorizo-chickpeas
      name: Paprika chickpeas
      components:
        [
          '1 1/2 cup chickpeas, cooked',
          2 tbsp olive oil,
          1 tbsp smoked paprika,
          1/2 tsp garlic powder,
        ]
      prep:
        - Crush the chickpeas lightly.
        - Toss with the olive oil, the smoked paprika and the garlic powder.
      tradeoffs: Gives the same smoky red oil, with less chew.
      limits: Paprika burns fast, so keep the heat moderate. Add salt to taste.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: spiced chickpeas
          addPrepStep: Crush {chickpeas} lightly. Toss with {olive oil}, {smoked paprika} and {garlic powder}.

- id: hot-dog
  name: Hot dogs
  emoji: 🌭
  foods: [hot dog]
  basis: 1
  options:
    - id: hot-dog-vegan
      name: Vegan hot dog
      components: [1 vegan hot dog]
      prep:
        - Heat it gently in water or an oiled pan.
      tradeoffs: Very close, with less snap.
      limits: It blisters and dries over a high flame.
      verbSets: [searing]
    - id: hot-dog-carrot
      name: Smoky carrot
      components: [1 carrot, 1 tsp olive oil, 1/4 tsp smoked paprika]
      prep:
        - Simmer the carrot until just tender.
        - Rub with the olive oil and the smoked paprika.
      tradeoffs: Sweet and smoky under mustard and onions.
      limits: It has little protein, and turns mushy if overboiled.
      stepRules:
        - verbSets: [ordinary, searing]
          rewrite: smoky carrot
          addPrepStep: Simmer {carrot} until just tender. Rub with {olive oil} and {smoked paprika}.

- id: cocktail-sausages
  name: Cocktail sausages
  emoji: 🌭
  foods: [cocktail sausage]
  basis: 1 lb
  options:
    - id: cocktail-sausages-vegan
      name: Vegan sausage
      components: ['1 lb vegan sausage, cut into bite-size lengths']
      prep:
        - Choose thin, firm ones and cut each into three.
      tradeoffs: Close in flavor, with less snap.
      limits: The cut ends soften in a long simmer.
      verbSets: [searing]
    - id: cocktail-sausages-hot-dog
      name: Vegan hot dogs
      components: ['1 lb vegan hot dogs, cut into bite-size lengths']
      prep:
        - Cut each into three.
      tradeoffs: Smooth and smoky, and easy to wrap.
      limits: They split if boiled.
      verbSets: [searing]
