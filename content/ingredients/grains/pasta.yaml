- id: pasta
  name: Pasta
  emoji: 🍝
  foods: [pasta, fusilli, farfalle, pasta shells, ditalini]
  basis: 8 oz
  options:
    - id: pasta-gluten-free-pasta
      name: Gluten-free pasta
      components: [8 oz gluten-free pasta]
      qualifier: gluten-free
      prep:
        - Choose a similar shape.
        - Boil it in plenty of water, stir often and taste 2 minutes early.
      tradeoffs: Close in taste, but it goes from firm to soft quickly.
      limits: It breaks up if left in soup, and hardens when chilled. A few brands contain egg.
    - id: pasta-brown-rice-pasta
      name: Brown rice pasta
      components: [8 oz brown rice pasta]
      prep: [Boil it in plenty of water and stir often.]
      tradeoffs: Mild and a little sticky.
      limits: It turns mushy in one-pot and slow-cooker dishes.
    - id: pasta-chickpea-pasta
      name: Chickpea pasta
      components: [8 oz chickpea pasta]
      prep: [Skim the foam as it boils.]
      tradeoffs: Firmer and more filling, with a bean taste.
      limits: Some people with a peanut allergy react to chickpeas too.

- id: spaghetti
  name: Spaghetti and linguine
  emoji: 🍝
  foods: [spaghetti, linguine, squid ink pasta]
  basis: 8 oz
  options:
    - id: spaghetti-gluten-free-spaghetti
      name: Gluten-free spaghetti
      components: [8 oz gluten-free spaghetti]
      qualifier: gluten-free
      prep:
        - Stir well for the first 2 minutes, and taste 2 minutes early.
      tradeoffs: Close in taste, though the strands snap more easily.
      limits: It clumps as it stands, so sauce it at once.
      rewrite: gluten-free pasta
    - id: spaghetti-zucchini-noodles
      name: Zucchini noodles
      components: [1 1/2 lb zucchini noodles]
      convertible: false
      prep: [Sauté them for 2 minutes instead of boiling.]
      tradeoffs: Light and fresh, and far less filling.
      limits: They give off water and leave no starchy liquid for the sauce.
    - id: spaghetti-spaghetti-squash
      name: Spaghetti squash
      components: [2 1/2 lb spaghetti squash]
      convertible: false
      prep:
        - Roast the halves at 400°F (200°C) for 40 minutes.
        - Scrape out the strands with a fork.
      tradeoffs: Slightly sweet and crunchy.
      limits: It does not soak up sauce.

- id: fettuccine
  name: Fettuccine and egg pasta
  emoji: 🍝
  foods: [fettuccine, fresh pasta]
  basis: 8 oz
  options:
    - id: fettuccine-egg-free-fettuccine
      name: Egg-free fettuccine
      components: [8 oz egg-free fettuccine]
      qualifier: egg-free
      prep: [Choose ribbons made only from durum wheat., Boil them for the time on the packet.]
      tradeoffs: Firmer and less silky.
      limits: Dried takes several minutes longer than fresh.
      rewrite: egg-free pasta
    - id: fettuccine-gluten-free-fettuccine
      name: Gluten-free fettuccine
      components: [8 oz gluten-free fettuccine]
      qualifier: gluten-free
      prep:
        - Boil it for the time on the packet, stirring so that the ribbons stay apart.
      tradeoffs: Less silky, and more fragile.
      limits: Dried takes longer than fresh, and cannot replace a dough that you roll. Fresh kinds usually contain egg.
      rewrite: gluten-free pasta
    - id: fettuccine-linguine
      name: Linguine
      components: [8 oz linguine]
      prep: [Choose a dried kind and check the label for egg., Boil it for the time on the packet.]
      tradeoffs: Firmer and less rich.
      limits: It cannot replace a dough that you roll or fill.

- id: macaroni
  name: Macaroni
  emoji: 🧀
  foods: [macaroni]
  basis: 8 oz
  options:
    - id: macaroni-gluten-free-macaroni
      name: Gluten-free macaroni
      components: [8 oz gluten-free macaroni]
      qualifier: gluten-free
      prep: [Boil it 2 minutes less than the packet says if it will be baked.]
      tradeoffs: Close in taste, and it thickens the sauce a little.
      limits: It hardens in cold salads, so serve them the same day.
    - id: macaroni-chickpea-pasta
      name: Chickpea pasta
      components: [8 oz chickpea pasta]
      prep: [Choose elbows or small shells and rinse after boiling.]
      tradeoffs: Firm, with a bean taste that cheese sauce hides.
      limits: It splits if simmered for long. Some people with a peanut allergy react to chickpeas too.
    - id: macaroni-cauliflower
      name: Cauliflower
      components:
        - 1 1/2 lb cauliflower, cut into small florets
      convertible: false
      prep: [Boil for 4 minutes and drain very well.]
      tradeoffs: A lighter dish, like cauliflower cheese.
      limits: It absorbs no liquid, so not for one-pot recipes.

- id: penne
  name: Penne and rigatoni
  emoji: 🍝
  foods: [penne, rigatoni]
  basis: 8 oz
  options:
    - id: penne-gluten-free-penne
      name: Gluten-free penne
      components: [8 oz gluten-free penne]
      qualifier: gluten-free
      prep: [Boil it 2 minutes less than the packet says if it will be baked.]
      tradeoffs: Holds sauce just as well.
      limits: The tubes split if overcooked or stirred hard.
      rewrite: gluten-free pasta
    - id: penne-red-lentil-pasta
      name: Red lentil pasta
      components: [8 oz red lentil pasta]
      prep: [Skim the foam and taste early.]
      tradeoffs: Earthy and filling. Best with tomato sauces.
      limits: It softens too much in long bakes. Some people with a peanut allergy react to lentils too.

- id: orzo
  name: Orzo
  emoji: 🍚
  foods: [orzo]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: orzo-gluten-free-orzo
      name: Gluten-free orzo
      components: [1 cup gluten-free orzo]
      qualifier: gluten-free
      prep: [Stir it often and taste 2 minutes early.]
      tradeoffs: A little softer and starchier.
      limits: It swells and breaks up in leftover soup.
    - id: orzo-arborio-rice
      name: Arborio rice
      components: [1 cup arborio rice]
      convertible: false
      prep:
        - Simmer it for about 18 minutes, adding liquid as needed.
      tradeoffs: Creamier, with a firmer center.
      limits: It takes twice as long as orzo.
      rewrite: rice

- id: lasagna-noodles
  name: Lasagna noodles
  emoji: 🍝
  foods: [lasagna noodles, fresh lasagna sheets]
  basis: 8 oz
  options:
    - id: lasagna-noodles-egg-free-lasagna-noodles
      name: Egg-free lasagna noodles
      components: [8 oz egg-free lasagna noodles]
      qualifier: egg-free
      prep:
        - If the recipe uses fresh sheets, boil dried ones until pliable.
      tradeoffs: Firmer and paler.
      limits: They contain wheat, and dried sheets soak up more sauce.
    - id: lasagna-noodles-gluten-free-lasagna-noodles
      name: Gluten-free lasagna noodles
      components: [8 oz gluten-free lasagna noodles]
      qualifier: gluten-free
      prep: [Check whether the packet says to boil them., Cover every edge with sauce.]
      tradeoffs: A little softer once baked.
      limits: They tear easily when boiled. Some brands contain egg.
    - id: lasagna-noodles-zucchini-slices
      name: Zucchini slices
      components:
        - 1 1/2 lb zucchini, thinly sliced lengthwise
      convertible: false
      prep:
        - Salt the slices for 15 minutes and pat dry.
        - Grill or roast them briefly instead of boiling.
      tradeoffs: Lighter, with looser layers.
      limits: They give off water, so use a thick sauce.
      rewrite: zucchini slices

- id: cannelloni
  name: Cannelloni and manicotti
  emoji: 🍝
  foods: [cannelloni]
  basis: 8 oz
  options:
    - id: cannelloni-gluten-free-cannelloni
      name: Gluten-free cannelloni
      components: [8 oz gluten-free cannelloni]
      qualifier: gluten-free
      prep: [Stop boiling while the tubes are still firm.]
      tradeoffs: A little softer once baked.
      limits: They split easily, so pipe the filling in. Some brands contain egg.
    - id: cannelloni-gluten-free-lasagna-noodles
      name: Gluten-free lasagna noodles
      components: [8 oz gluten-free lasagna noodles]
      convertible: false
      prep:
        - Boil until just pliable, then roll them around the filling.
      tradeoffs: The same dish, as rolls.
      limits: They tear easily. Some brands contain egg.
    - id: cannelloni-eggplant-slices
      name: Eggplant slices
      components:
        - 1 1/2 lb eggplant, thinly sliced lengthwise
      convertible: false
      prep:
        - Brush with oil and roast until pliable, then roll them around the filling.
      tradeoffs: Silky and richer in flavor.
      limits: They absorb no sauce, so use less.
      rewrite: eggplant slices

- id: filled-pasta
  name: Tortellini
  emoji: 🥟
  foods: [tortellini, cheese tortellini]
  basis: 8 oz
  options:
    - id: filled-pasta-vegan-filled-pasta
      name: Vegan filled pasta
      components: [8 oz vegan tortellini]
      qualifier: vegan
      prep: [Simmer gently for the time on the packet.]
      tradeoffs: The filling is usually vegetable, and less rich.
      limits: It contains wheat, and fillings often use cashews or soy.
    - id: filled-pasta-gluten-free-filled-pasta
      name: Gluten-free filled pasta
      components: [8 oz gluten-free tortellini]
      qualifier: gluten-free
      prep: [Simmer gently for the time on the packet.]
      tradeoffs: Thicker and a little chewier.
      limits: It contains egg, and usually cheese.
    - id: filled-pasta-brown-rice-pasta
      name: Brown rice pasta
      components: [5 oz brown rice pasta]
      convertible: false
      prep:
        - Choose shells, and boil them for the time on the packet.
      tradeoffs: There is no filling, so the dish is plainer.
      limits: It takes longer to cook and soaks up more liquid.

- id: gnocchi
  name: Gnocchi
  emoji: 🥔
  foods: [gnocchi]
  basis: 1 lb
  verbSets: [searing]
  options:
    - id: gnocchi-gluten-free-gnocchi
      name: Gluten-free gnocchi
      components: [1 lb gluten-free gnocchi]
      qualifier: gluten-free
      prep: [Lift them out as soon as they float.]
      tradeoffs: Slightly softer.
      limits: They dissolve if simmered for long. Some brands contain milk or egg.
    - id: gnocchi-baby-potatoes
      name: Baby potatoes
      components:
        - 1 lb baby potatoes, halved
      convertible: false
      prep:
        - Boil for 12 to 15 minutes, until tender.
      tradeoffs: Firm instead of pillowy. Good in sheet-pan dinners and soups.
      limits: They take much longer to cook.
      rewrite: potatoes

- id: jumbo-shells
  name: Jumbo pasta shells
  emoji: 🐚
  foods: [jumbo shells]
  basis: 8 oz
  options:
    - id: jumbo-shells-gluten-free-jumbo-shells
      name: Gluten-free jumbo shells
      components: [8 oz gluten-free jumbo shells]
      qualifier: gluten-free
      prep: [Stop boiling while they are still firm.]
      tradeoffs: Smaller and more fragile.
      limits: A few will tear, so boil some spares.
    - id: jumbo-shells-gluten-free-lasagna-rolls
      name: Gluten-free lasagna rolls
      components: [8 oz gluten-free lasagna noodles]
      convertible: false
      prep:
        - Boil until just pliable, then roll them around the filling.
      tradeoffs: The same dish, as rolls.
      limits: They hold less filling. Some brands contain egg.

- id: ravioli
  name: Ravioli
  emoji: 🥟
  foods: [ravioli, cheese ravioli]
  basis: 8 oz
  options:
    - id: ravioli-vegan-ravioli
      name: Vegan ravioli
      components: [8 oz vegan ravioli]
      qualifier: vegan
      prep: [Simmer gently for the time on the packet.]
      tradeoffs: The filling is lighter.
      limits: They contain wheat, and fillings often use cashews or soy.
    - id: ravioli-gluten-free-ravioli
      name: Gluten-free ravioli
      components: [8 oz gluten-free ravioli]
      qualifier: gluten-free
      prep: [Keep the water at a simmer so that they stay sealed.]
      tradeoffs: The edges are firmer.
      limits: They contain egg, and usually cheese.
