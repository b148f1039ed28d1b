- id: pie-crust
  name: Pie crust
  emoji: 🥧
  foods: [pie crust, butter pie crust, tartlet shells, empanada dough]
  basis: 1
  verbSets: [shaping]
  options:
    - id: pie-crust-gluten-free-pie-crust
      name: Gluten-free pie crust
      components: [1 gluten-free pie crust]
      qualifier: gluten-free
      prep:
        - Let it soften a little before handling, and press any cracks together.
      tradeoffs: More sandy than flaky.
      limits: Hard to weave into a lattice. Many brands contain egg.
    - id: pie-crust-vegan-pie-crust
      name: Vegan pie crust
      components: [1 vegan pie crust]
      qualifier: vegan
      prep: [Choose one made with vegetable fat.]
      tradeoffs: Crisp, with less flavor and color.
      limits: It still contains wheat.
    - id: pie-crust-homemade-gluten-free-crust
      name: Homemade crust with gluten-free flour
      components:
        - 1 1/4 cup gluten-free flour blend
        - 6 tbsp coconut oil, solid
        - 1/4 tsp salt
        - 5 tbsp water, cold
      prep:
        - Rub the solid oil into the flour and salt, then stir in the water.
        - Chill for 15 minutes and roll between sheets of parchment.
      tradeoffs: Short and crisp. Refined oil keeps out the coconut taste.
      limits: It cracks when very cold, so patch it with your fingers.
      stepRules:
        - verbSets: [ordinary, shaping]
          rewrite: homemade crust
          addPrepStep: Rub {coconut oil} into {gluten-free flour blend} and {salt}. Stir in {water}, chill for 15 minutes, then flatten to a thin round between sheets of parchment.

- id: crumb-crust
  name: Graham cracker crust
  emoji: 🥧
  foods: [graham cracker crust]
  basis: 1
  options:
    - id: crumb-crust-gluten-free-graham-cracker-crust
      name: Gluten-free graham cracker crust
      components: [1 gluten-free graham cracker crust]
      qualifier: gluten-free
      prep: [Use it straight from the pack.]
      tradeoffs: Slightly sandier.
      limits: Brands vary in egg, soy and honey.
      rewrite: gluten-free crust
    - id: crumb-crust-oat-crust
      name: Oat crust
      components:
        - 1 1/2 cup gluten-free oats, coarsely ground
        - 1/4 cup brown sugar
        - 6 tbsp coconut oil, melted
      prep:
        - Mix and press into a 9-inch (23 cm) pie dish.
        - Bake at 350°F (180°C) for 15 minutes and cool.
      tradeoffs: Tastes like an oatmeal cookie.
      limits: Very firm when cold. Some people with celiac disease react to all oats.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade crust
          addPrepStep: Mix {gluten-free oats}, {brown sugar} and {coconut oil}. Press into a pie dish, bake at 350°F (180°C) for 15 minutes and cool.

- id: puff-pastry
  name: Puff pastry
  emoji: 🥐
  foods: [puff pastry, all-butter puff pastry]
  basis: 1 sheet
  verbSets: [shaping]
  options:
    - id: puff-pastry-gluten-free-puff-pastry
      name: Gluten-free puff pastry
      components: [1 sheet gluten-free puff pastry]
      qualifier: gluten-free
      prep: [Thaw it in the fridge and roll it between sheets of parchment.]
      tradeoffs: It rises about half as high.
      limits: It cracks when folded. Many brands contain butter or egg.
    - id: puff-pastry-vegan-puff-pastry
      name: Vegan puff pastry
      components: [1 sheet vegan puff pastry]
      qualifier: vegan
      prep:
        - Look for a brand made with vegetable fat, and keep it cold.
      tradeoffs: Rises just as well, with a plainer taste.
      limits: It still contains wheat.

- id: phyllo
  name: Phyllo pastry
  emoji: 🥟
  foods: [phyllo]
  basis: 1 sheet
  options:
    - id: phyllo-rice-paper
      name: Rice paper
      components: [2 rice paper wrappers]
      convertible: false
      prep:
        - Dip each one in water until just pliable.
        - Brush with oil and use only two or three layers.
      tradeoffs: Crisp outside and chewy inside.
      limits: For small parcels and pie tops, not baklava.
      rewrite: rice paper
    - id: phyllo-gluten-free-puff-pastry
      name: Gluten-free puff pastry
      basis: 8 oz
      components: [8 oz gluten-free puff pastry]
      convertible: false
      prep: [Roll it very thin and use one layer in place of each stack.]
      tradeoffs: Richer and softer, with fewer flakes.
      limits: It turns soggy under syrup.

- id: pizza-dough
  name: Pizza dough
  emoji: 🍕
  foods: [pizza dough]
  basis: 1 lb
  verbSets: [shaping]
  options:
    - id: pizza-dough-gluten-free-pizza-dough
      name: Gluten-free pizza dough
      components: [1 lb gluten-free pizza dough]
      qualifier: gluten-free
      prep:
        - Press it out on parchment with oiled hands.
        - Bake for 8 to 10 minutes before adding toppings.
      tradeoffs: Crisper and less chewy.
      limits: It cannot be stretched or tossed.
      stepRules:
        - verbSets: [ordinary, shaping]
          matchVerb: [stretch]
          rewrite: gluten-free pizza dough
    - id: pizza-dough-quick-yogurt-dough
      name: Quick yogurt dough
      components: [1 3/4 cup self-rising flour, 1 cup greek yogurt]
      prep: [Stir together and knead for 5 minutes.]
      tradeoffs: Soft and slightly tangy, with no rising time.
      limits: It does not blister like a yeast dough.
      stepRules:
        - verbSets: [ordinary, kneading, shaping]
          rewrite: dough
          addPrepStep: Stir {self-rising flour} into {greek yogurt} and knead for 5 minutes.

- id: pizza-crust
  name: Ready-made pizza crust
  emoji: 🍕
  foods: [pizza crust]
  basis: 1
  options:
    - id: pizza-crust-gluten-free-pizza-crust
      name: Gluten-free pizza crust
      components: [1 gluten-free pizza crust]
      qualifier: gluten-free
      prep: [Bake it on a hot tray.]
      tradeoffs: Thinner and crisper, and often smaller.
      limits: Wet toppings make it soggy. Many brands contain egg or cheese.
    - id: pizza-crust-naan
      name: Naan
      components: [2 naan]
      convertible: false
      prep: [Top them and bake for 8 to 10 minutes.]
      tradeoffs: Soft, chewy single pizzas.
      limits: They brown quickly, so check early.

- id: chocolate-crumb-crust
  name: Chocolate cookie crust
  emoji: 🥧
  foods: [chocolate cookie crust]
  basis: 1
  options:
    - id: chocolate-crumb-crust-gluten-free-chocolate-cookie-crust
      name: Gluten-free chocolate cookie crust
      components: [1 gluten-free chocolate cookie crust]
      qualifier: gluten-free
      prep: [Use it straight from the pack.]
      tradeoffs: Slightly sandier.
      limits: Most brands contain soy.
      rewrite: gluten-free crust
    - id: chocolate-crumb-crust-homemade-chocolate-crust
      name: Homemade chocolate crust
      components:
        - 7 oz allergy-friendly chocolate cookies, finely crushed
        - 4 tbsp coconut oil, melted
      prep: [Mix and press into a 9-inch (23 cm) pie dish., Chill for 30 minutes.]
      tradeoffs: Less sweet, and thicker.
      limits: It softens in a warm room.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade crust
          addPrepStep: Mix {allergy-friendly chocolate cookies}, finely crushed, with {coconut oil}. Press into a pie dish and chill for 30 minutes.

- id: puff-pastry-shells
  name: Puff pastry shells
  emoji: 🥐
  foods: [puff pastry shells]
  basis: 10 oz
  options:
    - id: puff-pastry-shells-shells-cut-from-gluten-free-puff-pastry
      name: Shells cut from gluten-free puff pastry
      components: [10 oz gluten-free puff pastry]
      convertible: false
      prep:
        - Cut 3-inch (8 cm) rounds and stack a ring of pastry on each.
        - Bake at 400°F (200°C) for about 20 minutes.
      tradeoffs: Shallower, so they hold less filling.
      limits: Many brands contain butter or egg.
      rewrite: gluten-free pastry shells

- id: phyllo-shells
  name: Mini phyllo shells
  emoji: 🥟
  foods: [phyllo shells]
  basis: 1
  options:
    - id: phyllo-shells-gluten-free
      name: Gluten-free mini tart shells
      components: [1 gluten-free mini tart shells]
      prep:
        - Bake them first if they are sold raw.
      tradeoffs: Crumbly instead of flaky.
      limits: They hold a little less filling.
