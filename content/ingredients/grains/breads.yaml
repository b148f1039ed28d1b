- id: bread
  name: Bread
  emoji: 🍞
  foods: [bread, whole wheat bread, sourdough bread, rye bread, italian bread]
  basis: 1 slice
  verbSets: [toasting, searing]
  options:
    - id: bread-gluten-free-bread
      name: Gluten-free bread
      components: [1 slice gluten-free bread]
      qualifier: gluten-free
      prep: [Toast or warm it for the best texture.]
      tradeoffs: Smaller slices that crumble more easily.
      limits: It needs less soaking in puddings and French toast. Most brands contain egg.
    - id: bread-allergy-friendly-bread
      name: Allergy-friendly bread
      components: [1 slice allergy-friendly bread]
      prep:
        - Choose a loaf labeled free of everything that you avoid.
        - Toast it well.
      tradeoffs: Denser and moister.
      limits: It breaks if soaked for long.
    - id: bread-corn-tortillas
      name: Corn tortillas
      components: [1 corn tortilla]
      convertible: false
      prep: [Warm them in a dry pan and fold them around the filling.]
      tradeoffs: A sandwich becomes a taco.
      limits: Only for sandwiches and serving, not for soaking, stuffing or crumbs.

- id: enriched-bread
  name: Brioche and challah
  emoji: 🍞
  foods: [brioche, challah, milk bread, panettone]
  basis: 1 slice
  verbSets: [toasting, searing]
  options:
    - id: enriched-bread-vegan-brioche
      name: Vegan brioche
      components: [1 slice vegan brioche]
      qualifier: vegan
      prep: [Use it the same way.]
      tradeoffs: Just as soft, with a less buttery taste.
      limits: It contains wheat, and some brands contain soy.
      rewrite: vegan bread
    - id: enriched-bread-french-bread
      name: French bread
      components: [1 slice french bread]
      prep:
        - Choose a soft, wide loaf and slice it thickly.
      tradeoffs: Chewier, and less rich and sweet.
      limits: It needs a longer soak. Check that the loaf is only flour, water, yeast and salt.
    - id: enriched-bread-gluten-free-bread
      name: Gluten-free bread
      components: [1 slice gluten-free bread]
      qualifier: gluten-free
      prep: [Dry the slices in a low oven before soaking.]
      tradeoffs: Plainer and more fragile.
      limits: Soak it only briefly. Most brands contain egg.
    - id: enriched-bread-allergy-friendly-bread
      name: Allergy-friendly bread
      components: [1 slice allergy-friendly bread]
      prep:
        - Choose a loaf labeled free of everything that you avoid.
        - Dry the slices in a low oven before soaking.
      tradeoffs: Denser and much less rich.
      limits: It breaks if soaked for long.

- id: baguette
  name: Baguette and ciabatta
  emoji: 🥖
  foods: [baguette, ciabatta]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: baguette-gluten-free-baguette
      name: Gluten-free baguette
      components: [1 gluten-free baguette]
      qualifier: gluten-free
      prep: [Crisp it in a hot oven for 5 minutes.]
      tradeoffs: A closer crumb, and often a smaller loaf.
      limits: It goes stale within hours. Many brands contain egg.
    - id: baguette-allergy-friendly
      name: Allergy-friendly baguette
      components: [1 allergy-friendly baguette]
      prep:
        - Choose one labeled free of everything that you avoid.
        - Most are part-baked, so finish it in the oven.
      tradeoffs: A thinner crust and a moist, close crumb.
      limits: It hardens as it cools, so serve it warm.
    - id: baguette-polenta-slices
      name: Polenta slices
      components:
        - 1 lb cooked polenta, sliced
      convertible: false
      prep: [Brush the slices with oil and grill until crisp at the edges.]
      tradeoffs: Soft inside, with a taste of corn.
      limits: Only as a base for toppings.
      rewrite: polenta slices

- id: burger-buns
  name: Burger buns
  emoji: 🍔
  foods: [burger buns, brioche buns, sesame buns]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: burger-buns-plain-vegan-buns
      name: Plain vegan buns
      components: [1 plain vegan buns]
      qualifier: vegan
      prep: [Choose buns with no seeds or glaze.]
      tradeoffs: Less rich and shiny than brioche.
      limits: They contain wheat. Some bakeries add sesame flour, so read the label.
      rewrite: buns
    - id: burger-buns-gluten-free-buns
      name: Gluten-free buns
      components: [1 gluten-free buns]
      qualifier: gluten-free
      prep: [Toast the cut sides.]
      tradeoffs: Denser and more crumbly.
      limits: Most brands contain egg, and some have seeds.
    - id: burger-buns-allergy-friendly
      name: Allergy-friendly buns
      components: [1 allergy-friendly buns]
      prep:
        - Choose buns labeled free of everything that you avoid.
        - Toast the cut sides.
      tradeoffs: Denser and less rich.
      limits: They crumble under very juicy fillings.
    - id: burger-buns-lettuce-wraps
      name: Lettuce wraps
      components: [2 lettuce leaves]
      convertible: false
      prep:
        - Use large, crisp leaves and dry them well.
      tradeoffs: Fresh and crunchy, but messier.
      limits: They cannot be toasted or baked.
      verbSets: []

- id: hot-dog-buns
  name: Hot dog buns
  emoji: 🌭
  foods: [hot dog buns]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: hot-dog-buns-gluten-free-hot-dog-buns
      name: Gluten-free hot dog buns
      components: [1 gluten-free hot dog buns]
      qualifier: gluten-free
      prep: [Steam or warm them so that they open without splitting.]
      tradeoffs: Denser and drier.
      limits: Most brands contain egg.
      rewrite: gluten-free buns
    - id: hot-dog-buns-allergy-friendly
      name: Allergy-friendly buns
      components: [1 allergy-friendly buns]
      prep:
        - Choose long buns labeled free of everything that you avoid.
        - Warm them before opening.
      tradeoffs: Denser and less soft.
      limits: They split at the hinge when cold.
    - id: hot-dog-buns-corn-tortillas
      name: Corn tortillas
      components: [1 corn tortilla]
      convertible: false
      prep: [Warm them in a dry pan and roll them around the filling.]
      tradeoffs: Thinner, with a taste of corn.
      limits: They split under wet toppings.

- id: bread-rolls
  name: Bread rolls
  emoji: 🥖
  foods: [bread rolls, hawaiian rolls]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: bread-rolls-vegan-dinner-rolls
      name: Vegan dinner rolls
      components: [1 vegan dinner rolls]
      qualifier: vegan
      prep: [Choose soft rolls of a similar size.]
      tradeoffs: Less rich and sweet.
      limits: They contain wheat, and some contain soy.
      rewrite: vegan rolls
    - id: bread-rolls-gluten-free-rolls
      name: Gluten-free rolls
      components: [1 gluten-free rolls]
      qualifier: gluten-free
      prep: [Warm them in the oven before serving.]
      tradeoffs: Denser and more crumbly.
      limits: They fall apart when dipped. Most brands contain egg.
    - id: bread-rolls-allergy-friendly
      name: Allergy-friendly rolls
      components: [1 allergy-friendly rolls]
      prep:
        - Choose rolls labeled free of everything that you avoid.
        - Warm them in the oven.
      tradeoffs: Smaller and chewier.
      limits: They go stale within a day of opening.

- id: bagels
  name: Bagels
  emoji: 🥯
  foods: [bagels, sesame bagels]
  basis: 1
  verbSets: [toasting]
  options:
    - id: bagels-gluten-free-bagels
      name: Gluten-free bagels
      components: [1 gluten-free bagel]
      qualifier: gluten-free
      prep: [Split and toast them.]
      tradeoffs: More like bread, with less chew.
      limits: Many brands contain egg or sesame.
      rewrite: gluten-free bagels
    - id: bagels-sweet-potato-toasts
      name: Sweet potato toasts
      components: [2 slice sweet potato]
      convertible: false
      prep: [Cut slices as thick as a finger and roast until tender.]
      tradeoffs: Sweet and soft.
      limits: Eat them open-faced, with a fork.
      rewrite: sweet potato slices

- id: english-muffins
  name: English muffins and crumpets
  emoji: 🍞
  foods: [english muffins]
  basis: 1
  verbSets: [toasting]
  options:
    - id: english-muffins-gluten-free
      name: Gluten-free English muffins
      components: [1 gluten-free English muffins]
      qualifier: gluten-free
      prep: [Split them and toast them well.]
      tradeoffs: Denser, with fewer holes.
      limits: They crumble unless toasted. Many brands contain egg or milk.
    - id: english-muffins-allergy-friendly-bread
      name: Allergy-friendly bread
      components: [2 slice allergy-friendly bread]
      convertible: false
      prep: [Choose a loaf labeled free of everything that you avoid., Toast it well.]
      tradeoffs: Thinner and less chewy.
      limits: It softens quickly under a sauce.

- id: flour-tortillas
  name: Flour tortillas
  emoji: 🌯
  foods: [flour tortillas, tortillas]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: flour-tortillas-gluten-free-tortillas
      name: Gluten-free tortillas
      components: [1 gluten-free tortillas]
      qualifier: gluten-free
      prep: [Warm them until soft before rolling.]
      tradeoffs: A little chewier.
      limits: They crack when cold. Some brands contain soy or egg.
    - id: flour-tortillas-allergy-friendly-tortillas
      name: Allergy-friendly tortillas
      components: [1 allergy-friendly tortillas]
      prep:
        - Choose a brand labeled free of everything that you avoid.
        - Warm them until soft before rolling.
      tradeoffs: Thinner and chewier.
      limits: They crack when cold.
    - id: flour-tortillas-corn-tortillas
      name: Corn tortillas
      components: [1 corn tortillas]
      prep:
        - Choose ones made only from corn.
        - Warm them in a dry pan and keep them in a towel.
      tradeoffs: Smaller, with a toasty corn taste. You may need twice as many.
      limits: Too small and brittle for burritos.
    - id: flour-tortillas-lettuce-wraps
      name: Lettuce wraps
      components: [2 lettuce leaves]
      convertible: false
      prep: [Use large leaves and dry them well.]
      tradeoffs: Cool and crisp.
      limits: They cannot be baked or fried.
      verbSets: []

- id: corn-tortillas
  name: Corn tortillas
  emoji: 🌮
  foods: [corn tortillas, almond flour tortillas]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: corn-tortillas-cassava-tortillas
      name: Cassava tortillas
      components: [1 cassava tortillas]
      prep: [Warm them in a dry pan.]
      tradeoffs: Mild and a little stretchy.
      limits: They turn gummy under a lot of sauce.
    - id: corn-tortillas-flour-tortillas
      name: Flour tortillas
      components: [1 flour tortillas]
      prep: [Choose the small size.]
      tradeoffs: Softer and blander.
      limits: They go soggy in enchiladas unless toasted first.

- id: naan
  name: Naan and flatbread
  emoji: 🫓
  foods: [naan, flatbread, roti]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: naan-gluten-free-flatbread
      name: Gluten-free flatbread
      components: [1 gluten-free flatbread]
      qualifier: gluten-free
      prep: [Sprinkle it with water and warm it in a hot pan.]
      tradeoffs: Less puffy and chewy.
      limits: It stiffens as it cools. Some brands contain milk or egg.
    - id: naan-pita
      name: Pita
      components: [1 pita]
      prep: [Brush it with oil and warm it in a hot pan.]
      tradeoffs: Drier and less rich.
      limits: It contains wheat.
    - id: naan-allergy-friendly
      name: Allergy-friendly flatbread
      components: [1 allergy-friendly flatbread]
      prep:
        - Choose one labeled free of everything that you avoid.
        - Brush it with oil and warm it in a hot pan.
      tradeoffs: Thinner and less rich.
      limits: It cracks if folded cold.
    - id: naan-basmati-rice
      name: Basmati rice
      components: [3/4 cup cooked basmati rice]
      convertible: false
      prep: [Serve it hot on the side.]
      tradeoffs: It soaks up a curry just as well.
      limits: Only as a side dish, not as a wrap or base.
      verbSets: []
      rewrite: rice

- id: pita
  name: Pita
  emoji: 🫓
  foods: [pita]
  basis: 1
  verbSets: [toasting, searing]
  options:
    - id: pita-gluten-free-pita
      name: Gluten-free pita
      components: [1 gluten-free pita]
      qualifier: gluten-free
      prep: [Warm it before opening the pocket.]
      tradeoffs: Denser, and it tears more easily.
      limits: Some brands contain egg.
    - id: pita-allergy-friendly-pita
      name: Allergy-friendly pita
      components: [1 allergy-friendly pita]
      prep:
        - Choose a brand labeled free of everything that you avoid.
        - Warm it before opening the pocket.
      tradeoffs: Denser and chewier.
      limits: It cracks when cold.
    - id: pita-corn-tortillas
      name: Corn tortillas
      components: [2 corn tortillas]
      prep:
        - Warm them in a dry pan, or bake wedges for chips.
      tradeoffs: Thinner, with a taste of corn.
      limits: They have no pocket, so fold them instead.
