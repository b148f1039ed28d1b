- id: oats
  name: Oats
  emoji: 🥣
  foods: [rolled oats, quick oats]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: oats-gluten-free-oats
      name: Gluten-free oats
      components: [1 cup gluten-free oats]
      prep:
        - Choose the same cut, labeled gluten-free.
      tradeoffs: No change in taste or texture.
      limits: Some people with celiac disease react to all oats.
    - id: oats-quinoa-flakes
      name: Quinoa flakes
      components: [1 cup quinoa flakes]
      prep: [Toast them briefly to soften their bitterness.]
      tradeoffs: Finer and less chewy.
      limits: Porridge cooks in 2 minutes, and granola clumps less.
    - id: oats-buckwheat-flakes
      name: Buckwheat flakes
      components: [1 cup buckwheat flakes]
      prep: [Use them the same way.]
      tradeoffs: Earthier and more crumbly.
      limits: They turn soft when soaked overnight.

- id: barley
  name: Barley
  emoji: 🌾
  foods: [pearl barley]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: barley-brown-rice
      name: Brown rice
      components: [1 cup brown rice]
      prep: [Choose short-grain rice and simmer it for 40 to 45 minutes.]
      tradeoffs: A little less chewy, and it thickens soup less.
      limits: It splits if simmered for much over an hour.
    - id: barley-sorghum
      name: Sorghum
      components: [1 cup sorghum]
      convertible: false
      prep: [Simmer it for 50 to 60 minutes.]
      tradeoffs: Round and very chewy.
      limits: It takes longer and never turns creamy.
    - id: barley-farro
      name: Farro
      components: [1 cup farro]
      prep: [Choose pearled farro and simmer it for about 30 minutes.]
      tradeoffs: Nuttier, and just as chewy.
      limits: It is a kind of wheat.

- id: farro
  name: Farro and wheat berries
  emoji: 🌾
  foods: [farro, freekeh]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: farro-brown-rice
      name: Brown rice
      components: [1 cup brown rice]
      convertible: false
      prep: [Simmer it for 40 to 45 minutes.]
      tradeoffs: Milder and softer.
      limits: It takes longer than pearled farro, and firms up when chilled.
    - id: farro-pearl-barley
      name: Pearl barley
      components: [1 cup pearl barley]
      prep: [Simmer it for about 30 minutes.]
      tradeoffs: Just as chewy, and a little stickier.
      limits: It contains gluten.

- id: bulgur
  name: Bulgur
  emoji: 🌾
  foods: [bulgur]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: bulgur-quinoa
      name: Quinoa
      components: [1 cup quinoa]
      convertible: false
      prep:
        - Rinse it, simmer in twice as much water for 15 minutes, and cool.
      tradeoffs: Lighter, with a slight pop. Very good in tabbouleh.
      limits: Soaking alone will not cook it, and it binds less in kibbeh.
    - id: bulgur-whole-wheat-couscous
      name: Whole wheat couscous
      components: [1 cup whole wheat couscous]
      convertible: false
      prep: [Cover it with the same amount of boiling water for 5 minutes.]
      tradeoffs: Softer and milder.
      limits: It turns mushy if simmered.

- id: couscous
  name: Couscous
  emoji: 🍚
  foods: [couscous, pearl couscous]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: couscous-quinoa
      name: Quinoa
      components: [1 cup quinoa]
      convertible: false
      prep: [Rinse it and simmer in twice as much water for 15 minutes.]
      tradeoffs: Nuttier, with a slight pop.
      limits: Soaking alone will not cook it.
    - id: couscous-millet
      name: Millet
      components: [1 cup millet]
      convertible: false
      prep:
        - Toast it, then simmer in twice as much water for 18 minutes.
      tradeoffs: Fluffy and mild, and very close in looks.
      limits: It dries out when chilled.
    - id: couscous-cauliflower-rice
      name: Cauliflower rice
      components: [3 cup cauliflower rice]
      convertible: false
      prep: [Sauté it for 5 minutes and leave out the soaking liquid.]
      tradeoffs: Light and moist.
      limits: It does not soak up sauce.

- id: quinoa
  name: Quinoa
  emoji: 🥣
  foods: [quinoa]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: quinoa-millet
      name: Millet
      components: [1 cup millet]
      prep: [Simmer it in twice as much water for 18 minutes.]
      tradeoffs: Milder and fluffier.
      limits: It dries out when chilled, so dress it well.
    - id: quinoa-bulgur
      name: Bulgur
      components: [1 cup bulgur]
      prep: [Simmer it in twice as much water for 12 minutes.]
      tradeoffs: Chewier.
      limits: It is a kind of wheat.

- id: white-rice
  name: White rice
  emoji: 🍚
  foods: [white rice, basmati rice, jasmine rice]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: white-rice-quinoa
      name: Quinoa
      components: [1 cup quinoa]
      prep: [Rinse it and simmer in twice as much water for 15 minutes.]
      tradeoffs: Nuttier, with separate grains.
      limits: It does not stick together or turn creamy.
    - id: white-rice-brown-rice
      name: Brown rice
      components: [1 cup brown rice]
      convertible: false
      prep:
        - Add 1/2 cup more water for each cup, and simmer for 40 to 45 minutes.
      tradeoffs: Chewier and nuttier.
      limits: In a one-pot dish the rest will overcook.
    - id: white-rice-cauliflower-rice
      name: Cauliflower rice
      components: [3 cup cauliflower rice]
      convertible: false
      prep: [Sauté it for 5 minutes and leave out the cooking water.]
      tradeoffs: Much lighter.
      limits: It absorbs no liquid, so not for pilaf or pudding.

- id: arborio-rice
  name: Risotto and paella rice
  emoji: 🥘
  foods: [arborio rice, paella rice]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: arborio-rice-sushi-rice
      name: Sushi rice
      components: [1 cup sushi rice]
      prep:
        - Do not rinse it, and taste a few minutes early.
      tradeoffs: A softer center.
      limits: It turns sticky if overcooked.
    - id: arborio-rice-pearl-barley
      name: Pearl barley
      components: [1 cup pearl barley]
      convertible: false
      prep: [Allow about 40 minutes and a quarter more liquid.]
      tradeoffs: Chewy and nutty.
      limits: It contains gluten, and will not form a paella crust.

- id: cornflakes
  name: Cornflakes
  emoji: 🥣
  foods: [cornflakes, bran flakes]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: cornflakes-gluten-free-cornflakes
      name: Gluten-free cornflakes
      components: [1 cup gluten-free cornflakes]
      prep:
        - Choose a box labeled gluten-free, with no barley malt.
      tradeoffs: A little harder and less malty.
      limits: They soak up less liquid in batters.
    - id: cornflakes-corn-cereal-squares
      name: Corn cereal squares
      components: [1 cup corn chex]
      prep: [Crush them lightly.]
      tradeoffs: Airier, and just as crisp.
      limits: They soften quickly in wet mixtures.
      rewrite: Corn Chex

- id: crisp-rice-cereal
  name: Crisp rice cereal
  emoji: 🥣
  foods: [rice krispies, crisp rice cereal]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: crisp-rice-cereal-gluten-free-crisp-rice-cereal
      name: Gluten-free crisp rice cereal
      components: [1 cup gluten-free crisp rice cereal]
      prep:
        - Choose a box labeled gluten-free, with no barley malt.
      tradeoffs: Almost the same.
      limits: Brown rice kinds are a little harder.
    - id: crisp-rice-cereal-puffed-quinoa
      name: Puffed quinoa
      components: [1 cup puffed quinoa]
      prep: [Crisp it in a low oven for 5 minutes.]
      tradeoffs: Smaller and nuttier.
      limits: Bars are denser and soften sooner.
