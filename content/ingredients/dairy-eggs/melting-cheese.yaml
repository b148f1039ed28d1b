- id: cheese
  name: Cheese
  emoji: 🧀
  foods: [cheese]
  basis: 4 oz
  options:
    - id: cheese-vegan
      name: Vegan cheese
      components: [4 oz vegan cheese]
      prep:
        - Choose a kind made for melting.
        - Cover the dish for part of the cooking to help it melt.
      tradeoffs: Creamy when hot, with less stretch.
      limits: It browns little and firms quickly as it cools.
      verbSets: [grating, melting]
    - id: cheese-yeast
      name: Nutritional yeast
      components: [1/4 cup nutritional yeast]
      prep:
        - Stir it into sauces and fillings with a pinch of salt.
      tradeoffs: A cheesy taste with none of the bulk.
      limits: It does not melt or bind, so it cannot hold a quesadilla together.
      convertible: false

- id: cheddar
  name: Cheddar
  emoji: 🧀
  foods:
    [
      cheddar,
      colby,
      colby jack,
      cheddar jack,
      red leicester,
      double gloucester,
      wensleydale,
      caerphilly,
      cheshire cheese,
      lancashire cheese,
      sage derby,
      dubliner,
      longhorn,
      hoop cheese,
      cantal,
      mimolette,
      coolea,
      dunlop,
      cornish yarg,
      lincolnshire poacher,
      cotswold cheese,
      marble cheese,
      red windsor,
      salers,
      laguiole,
    ]
  basis: 4 oz
  options:
    - id: cheddar-vegan
      name: Vegan cheddar
      components: [4 oz vegan cheddar]
      prep:
        - Grate it finely.
        - Melt it over low heat or under a lid.
      tradeoffs: A similar color and saltiness, with less bite.
      limits: It melts more slowly and hardly browns.
      verbSets: [grating, melting]
    - id: cheddar-yeast
      name: Nutritional yeast
      components: [1/4 cup nutritional yeast]
      prep:
        - Whisk it into a sauce, soup or dough.
        - Add salt and a little mustard to taste.
      tradeoffs: A sharp, cheesy taste without the fat.
      limits: It does not melt or thicken, so it is no use as a layer or topping.
      convertible: false
    - id: cheddar-cashew
      name: Cashew sauce
      components: [1/2 cup cashews, 1/2 cup water, 3 tbsp nutritional yeast, 1/2 tsp salt]
      prep:
        - Cover the cashews with boiling water for 20 minutes, then drain.
        - Blend with the water, the nutritional yeast and the salt.
      tradeoffs: Rich and creamy on pasta, nachos and vegetables.
      limits: It is a sauce, so pour it instead of sprinkling. It does not stretch.
      convertible: false
      stepRules:
        - verbSets: [ordinary]
          rewrite: cashew sauce
          addPrepStep:
            Cover {cashews} with boiling water for 20 minutes, then drain. Blend with {water},
            {nutritional yeast} and {salt}.
    - id: cheddar-gouda
      name: Gouda
      components: [4 oz Gouda]
      prep:
        - Choose a young one for melting.
      tradeoffs: Sweeter and milder.
      limits: Aged Gouda melts poorly.
      verbSets: [grating, melting]

- id: mozzarella
  name: Mozzarella
  emoji: 🧀
  foods:
    [
      mozzarella,
      bocconcini,
      ciliegine,
      mozzarella ball,
      string cheese,
      oaxaca,
      sulguni,
      akkawi,
      chechil,
      cheese curd,
    ]
  roleSet: mozzarella
  basis: 4 oz
  options:
    - id: mozzarella-vegan
      name: Vegan mozzarella
      components: [4 oz vegan mozzarella]
      prep:
        - Use shreds for baking and a soft ball for salads.
      tradeoffs: Mild and creamy, with less stretch.
      limits: It dries out before it browns, so keep it in contact with the sauce.
      verbSets: [grating, melting, shredding]
    - id: mozzarella-tapioca
      name: Stretchy tapioca sauce
      components:
        [3/4 cup coconut milk, 2 tbsp tapioca starch, 1 tbsp nutritional yeast, 1/2 tsp salt]
      prep:
        - Whisk the coconut milk, the tapioca starch, the nutritional yeast and the salt in a pan.
        - Stir over medium heat for about 5 minutes, until stretchy.
      tradeoffs: Gooey on pizza and baked pasta, with a hint of coconut.
      limits: Spoon it on. It cannot be sliced, grated or served cold.
      convertible: false
      stepRules:
        - verbSets: [ordinary]
          rewrite: tapioca sauce
          addPrepStep:
            Whisk {coconut milk}, {tapioca starch}, {nutritional yeast} and {salt} in a pan. Stir
            over medium heat for about 5 minutes, until stretchy.
    - id: mozzarella-provolone
      name: Provolone
      components: [4 oz provolone]
      prep:
        - Choose a mild one.
      tradeoffs: Stretches well, with a stronger flavor.
      limits: Too firm for a caprese salad.
      verbSets: [grating, melting, shredding]

- id: provolone
  name: Provolone
  emoji: 🧀
  foods: [provolone, provola, scamorza, caciocavallo]
  basis: 4 oz
  options:
    - id: provolone-vegan
      name: Vegan provolone
      components: [4 oz vegan provolone]
      prep:
        - Slice it thinly and melt it under a lid.
      tradeoffs: Milder and softer.
      limits: It lacks the bite of an aged provolone.
      verbSets: [grating, melting]
    - id: provolone-mozzarella
      name: Low-moisture mozzarella
      components: [4 oz low-moisture mozzarella]
      prep:
        - Slice or grate it cold.
      tradeoffs: The same stretch, with less flavor.
      limits: Fresh mozzarella is too wet for sandwiches.
      verbSets: [grating, melting]
      rewrite: mozzarella

- id: monterey-jack
  name: Monterey Jack
  emoji: 🧀
  foods: [monterey jack, chihuahua, asadero, queso quesadilla]
  basis: 4 oz
  options:
    - id: monterey-jack-vegan
      name: Vegan Jack cheese
      components: [4 oz vegan Jack cheese]
      prep:
        - Choose mild shreds.
      tradeoffs: Creamy but less gooey.
      limits: It needs a lid or foil to melt fully.
      verbSets: [grating, melting, shredding]
    - id: monterey-jack-avocado
      name: Avocado
      components: ['3/4 cup avocado, diced']
      prep:
        - Salt it lightly and add it after cooking.
      tradeoffs: Cool and creamy on tacos, chili and enchiladas.
      limits: It does not melt, and turns bitter if baked for long.
      convertible: false
    - id: monterey-jack-cheddar
      name: Mild cheddar
      components: [4 oz mild cheddar]
      prep:
        - Grate it from the block.
      tradeoffs: A little sharper.
      limits: It turns oily at high heat.
      verbSets: [grating, melting, shredding]

- id: pepper-jack
  name: Pepper Jack
  emoji: 🧀
  foods: [pepper jack]
  verbSets: [grating, melting, shredding]
  basis: 4 oz
  options:
    - id: pepper-jack-vegan
      name: Vegan pepper Jack
      components: [4 oz vegan pepper Jack]
      prep:
        - Grate it finely.
      tradeoffs: The same heat, and less gooey.
      limits: It needs a lid or foil to melt fully.
    - id: pepper-jack-monterey
      name: Monterey Jack
      components: [4 oz Monterey Jack]
      prep:
        - Add a little chopped jalapeño.
      tradeoffs: Melts the same way.
      limits: It has no heat of its own.

- id: gouda
  name: Gouda, fontina and other mild cheeses
  emoji: 🧀
  foods:
    [
      gouda,
      muenster,
      havarti,
      edam,
      fontina,
      fontal,
      brick cheese,
      butterkäse,
      tilsit,
      esrom,
      danbo,
      port salut,
      saint-paulin,
      bel paese,
      kashkaval,
      kasseri,
      kasar,
      mahón,
      tetilla,
      oka,
      leyden,
      beemster,
      västerbotten,
      herrgård,
      prästost,
      nøkkelost,
      maribo,
      samsø,
      queijo prato,
      são jorge,
      arzúa-ulloa,
      san simón,
      teleme,
      toma,
      bergkäse,
      caciotta,
      raschera,
      bra cheese,
      casera,
      puzzone,
      branzi,
      spressa,
      formai de mut,
      ubriaco,
      vezzena,
      bagòss,
      saint-albray,
      babybel,
      mimolette vieille,
      bethmale,
      tome des bauges,
      trappist cheese,
      chimay cheese,
      passendale,
      maredsous,
      boerenkaas,
      old amsterdam,
      prima donna cheese,
      grevé,
      svecia,
      hushållsost,
      norvegia,
      ridder,
      turunmaa,
      oltermanni,
      fynbo,
      elbo,
      molbo,
      tybo,
      allgäuer,
      räucherkäse,
      korbáčik,
      parenica,
      cașcaval,
      ibores,
      queso de bola,
      ladotyri,
      metsovone,
      rumi cheese,
      mahon curado,
      gubbeen,
      durrus,
      ogleshield,
      derby cheese,
      gloucester cheese,
      leicester cheese,
      isle of mull,
      huntsman cheese,
      pinconning,
    ]
  basis: 4 oz
  options:
    - id: gouda-vegan
      name: Vegan Gouda
      components: [4 oz vegan Gouda]
      prep:
        - Choose a mild or smoked block and grate it finely.
      tradeoffs: Less buttery, with a softer melt.
      limits: Sauces can turn gluey if boiled.
      verbSets: [grating, melting, shredding]
    - id: gouda-jack
      name: Monterey Jack
      components: [4 oz Monterey Jack]
      prep:
        - Grate it cold.
      tradeoffs: Melts just as smoothly, with a plainer taste.
      limits: It cannot match a smoked or aged cheese.
      verbSets: [grating, melting, shredding]

- id: swiss-cheese
  name: Swiss cheese and Gruyère
  emoji: 🧀
  foods:
    [
      swiss cheese,
      gruyère,
      emmental,
      raclette,
      appenzeller,
      tomme,
      tête de moine,
      vacherin fribourgeois,
      montasio,
      jarlsberg,
      maasdam,
      comté,
      beaufort,
      abondance,
      morbier,
      appenzell,
      l'etivaz,
    ]
  basis: 4 oz
  options:
    - id: swiss-cheese-vegetarian
      name: Vegetarian cheddar
      components: [4 oz vegetarian cheddar]
      prep:
        - Choose a mature white one made with microbial rennet.
      tradeoffs: Browns well in gratins and quiche. Sharper and less nutty.
      limits: It can turn grainy in fondue.
      verbSets: [grating, melting, shredding]
    - id: swiss-cheese-vegan
      name: Vegan Swiss cheese
      components: [4 oz vegan Swiss cheese]
      prep:
        - Choose a Swiss-style or smoked kind.
        - Grate it finely.
      tradeoffs: Creamy, without the nutty depth.
      limits: It will not form a brown crust or make a true fondue.
      verbSets: [grating, melting, shredding]

- id: american-cheese
  name: American cheese
  emoji: 🧀
  foods: [american cheese]
  roleSet: processed-cheese
  basis: 4 oz
  options:
    - id: american-cheese-vegan
      name: Vegan American cheese
      components: [4 oz vegan American cheese]
      prep:
        - Use slices for burgers.
        - Cover the pan to melt them.
      tradeoffs: A similar mild, salty taste.
      limits: It melts more slowly.
      verbSets: [melting, grating]
    - id: american-cheese-colby
      name: Colby
      components: [4 oz Colby]
      prep:
        - Slice it thinly and melt it over low heat.
      tradeoffs: A fuller flavor and a less silky melt.
      limits: Dips can separate as they stand.
      verbSets: [melting, grating]

- id: cheese-spread
  name: Cheese spread and nacho cheese
  emoji: 🧀
  foods: [cheese spread, nacho cheese]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: cheese-spread-vegan
      name: Vegan cheese spread
      components: [1 cup vegan cheese spread]
      prep:
        - Choose a cheddar-style spread or a jar of vegan queso.
        - Warm it gently to pour it.
      tradeoffs: Smooth and salty, with a milder tang.
      limits: Many brands are made from cashews.
    - id: cheese-spread-american
      name: American cheese
      components: [8 oz American cheese]
      prep:
        - Melt it over low heat with a splash of milk.
      tradeoffs: Just as smooth while it is warm.
      limits: It firms up as it cools.
