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
      qualifier: gluten-free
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
  name: Farro and freekeh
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
  foods: [couscous]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: couscous-gluten-free-couscous
      name: Gluten-free couscous
      components: [1 cup gluten-free couscous]
      qualifier: gluten-free
      prep:
        - Choose one made from corn, and soak it the same way.
      tradeoffs: Yellower and slightly sweet.
      limits: It clumps as it cools, so fluff it with a little oil.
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

- id: pearl-couscous
  name: Pearl couscous and fregola
  emoji: 🍚
  foods: [pearl couscous]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: pearl-couscous-gluten-free-pearl-couscous
      name: Gluten-free pearl couscous
      components: [1 cup gluten-free pearl couscous]
      qualifier: gluten-free
      prep: [Stir it often and taste 2 minutes early.]
      tradeoffs: Softer and a little stickier.
      limits: Some brands contain egg.
    - id: pearl-couscous-gluten-free-orzo
      name: Gluten-free orzo
      components: [1 cup gluten-free orzo]
      prep: [Simmer it for about 8 minutes.]
      tradeoffs: Flat instead of round.
      limits: It swells and breaks up in leftover soup.

- id: wheat-berries
  name: Wheat berries and whole barley
  emoji: 🌾
  foods: [wheat berries]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: wheat-berries-sorghum
      name: Sorghum
      components: [1 cup sorghum]
      prep: [Simmer it for 50 to 60 minutes.]
      tradeoffs: Rounder, and just as chewy.
      limits: It never turns creamy.
    - id: wheat-berries-brown-rice
      name: Brown rice
      components: [1 cup brown rice]
      convertible: false
      prep: [Skip any soaking and simmer it for 40 to 45 minutes.]
      tradeoffs: Milder and softer.
      limits: It splits if simmered for much over an hour.

- id: quick-barley
  name: Quick-cooking barley
  emoji: 🌾
  foods: [quick-cooking barley]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: quick-barley-buckwheat-groats
      name: Buckwheat groats
      components: [1 cup buckwheat groats]
      prep: [Simmer them for 10 to 15 minutes.]
      tradeoffs: Earthier and softer.
      limits: They turn mushy in soup that stands. Buy them labeled gluten-free.
      rewrite: buckwheat
    - id: quick-barley-quinoa
      name: Quinoa
      components: [1 cup quinoa]
      prep: [Rinse it and simmer for 15 minutes.]
      tradeoffs: Smaller, with a slight pop.
      limits: It thickens soup less.

- id: cooked-wheat-grains
  name: Cooked farro, barley and bulgur
  emoji: 🥣
  foods: [cooked farro]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: cooked-wheat-grains-cooked-brown-rice
      name: Cooked brown rice
      components: [1 cup cooked brown rice]
      prep: [Use it the same way.]
      tradeoffs: Milder and a little less chewy.
      limits: It firms up when chilled.
      rewrite: brown rice
    - id: cooked-wheat-grains-cooked-quinoa
      name: Cooked quinoa
      components: [1 cup cooked quinoa]
      prep: [Use it the same way.]
      tradeoffs: Lighter, with a slight pop.
      limits: It binds less in patties.
      rewrite: quinoa

- id: farina
  name: Farina
  emoji: 🥣
  foods: [farina]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: farina-cream-of-rice
      name: Cream of rice
      components: [1 cup cream of rice]
      prep: [Whisk it into the hot liquid the same way.]
      tradeoffs: Whiter and milder.
      limits: It thickens a minute or two sooner.
    - id: farina-fine-cornmeal
      name: Fine cornmeal
      components: [1 cup fine cornmeal]
      prep: [Stir it often so that it stays smooth.]
      tradeoffs: Yellow, with a taste of corn.
      limits: It needs a few minutes longer to soften.
      rewrite: cornmeal

- id: cornflake-crumbs
  name: Cornflake crumbs
  emoji: 🥣
  foods: [cornflake crumbs]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: cornflake-crumbs-gluten-free-cornflake-crumbs
      name: Gluten-free cornflake crumbs
      components: [1 cup gluten-free cornflake crumbs]
      prep:
        - Crush gluten-free cornflakes, then measure.
      tradeoffs: A little harder and less malty.
      limits: Ordinary cornflakes contain barley malt.
    - id: cornflake-crumbs-gluten-free-panko
      name: Gluten-free panko
      components: [1 cup gluten-free panko]
      prep: [Toss it with a little oil if you are baking it.]
      tradeoffs: Paler and less sweet.
      limits: For coatings and savory toppings only.

- id: wheat-cereal-squares
  name: Wheat cereal squares
  emoji: 🥣
  foods: [wheat chex]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: wheat-cereal-squares-corn-cereal-squares
      name: Corn cereal squares
      components: [1 cup corn chex]
      prep: [Use them the same way.]
      tradeoffs: Lighter, without the malty taste.
      limits: They brown a little sooner.
      rewrite: Corn Chex
    - id: wheat-cereal-squares-gluten-free-pretzels
      name: Gluten-free pretzels
      components: [1 cup gluten-free pretzels]
      prep: [Choose small twists and cut back the salt.]
      tradeoffs: Harder and saltier.
      limits: For snack mixes only. Many brands contain soy.

- id: bran-cereal
  name: Bran cereal
  emoji: 🥣
  foods: [bran cereal]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: bran-cereal-gluten-free-oats
      name: Gluten-free oats
      components: [2/3 cup gluten-free oats]
      prep: [Soak them the same way.]
      tradeoffs: Paler and chewier.
      limits: Some people with celiac disease react to all oats.
    - id: bran-cereal-rice-bran
      name: Rice bran
      components: [1/2 cup rice bran]
      prep: [Stir it into the liquid. It needs no soaking.]
      tradeoffs: Finer and milder.
      limits: For batters only, since it has no crunch.
