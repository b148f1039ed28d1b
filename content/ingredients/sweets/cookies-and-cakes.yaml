- id: graham-crackers
  name: Graham crackers
  emoji: 🍪
  foods: [graham crackers, honey graham crackers]
  basis: 4 oz
  verbSets: [toasting]
  options:
    - id: graham-crackers-gluten-free-graham-crackers
      name: Gluten-free graham crackers
      components: [4 oz gluten-free graham crackers]
      qualifier: gluten-free
      prep:
        - For a crust, hold back a spoonful of the fat until you see how damp the crumbs are.
      tradeoffs: A little sweeter and sandier.
      limits: Sizes vary, so go by weight. Brands differ in honey, egg and soy.
    - id: graham-crackers-toasted-oat-crumbs
      name: Toasted oat crumbs
      components: [1 cup gluten-free oats, 2 tbsp brown sugar, 1/4 tsp cinnamon]
      convertible: false
      prep:
        - Toast the oats until golden, then grind them with the sugar and cinnamon.
      tradeoffs: Tastes like an oatmeal cookie.
      limits: For crusts and toppings only. Some people with celiac disease react to all oats.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: ground gluten-free oats
          addPrepStep: Stir {gluten-free oats} in a dry pan until golden, then grind with {brown sugar} and {cinnamon}.
    - id: graham-crackers-digestive-biscuits
      name: Digestive biscuits
      components: [4 oz digestive biscuits]
      prep: [Use a little less fat in a crust.]
      tradeoffs: Richer and less sweet.
      limits: They contain wheat, and some contain milk.

- id: graham-cracker-crumbs
  name: Graham cracker crumbs
  emoji: 🥧
  foods: [graham cracker crumbs]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: graham-cracker-crumbs-gluten-free-graham-cracker-crumbs
      name: Gluten-free graham cracker crumbs
      components: [1 cup gluten-free graham cracker crumbs]
      qualifier: gluten-free
      prep: [Hold back a spoonful of the fat until you see how damp the crumbs are.]
      tradeoffs: A little sweeter and sandier.
      limits: Brands differ in honey, egg and soy.
      rewrite: gluten-free crumbs
    - id: graham-cracker-crumbs-toasted-oat-crumbs
      name: Toasted oat crumbs
      components: [1 cup gluten-free oats, 2 tbsp brown sugar, 1/4 tsp cinnamon]
      prep:
        - Toast the oats until golden, then grind them with the sugar and cinnamon.
      tradeoffs: Tastes like an oatmeal cookie.
      limits: Best in a baked crust. Some people with celiac disease react to all oats.
      stepRules:
        - verbSets: [ordinary, toasting]
          rewrite: ground gluten-free oats
          addPrepStep: Stir {gluten-free oats} in a dry pan until golden, then grind with {brown sugar} and {cinnamon}.

- id: chocolate-sandwich-cookies
  name: Chocolate sandwich cookies
  emoji: 🍪
  foods: [chocolate sandwich cookies]
  basis: 8 oz
  options:
    - id: chocolate-sandwich-cookies-gluten-free-sandwich-cookies
      name: Gluten-free sandwich cookies
      components: [8 oz gluten-free chocolate sandwich cookies]
      qualifier: gluten-free
      prep: [Crush them with their filling.]
      tradeoffs: Almost the same, and a little crisper.
      limits: Nearly all contain soy.
      rewrite: gluten-free cookies
    - id: chocolate-sandwich-cookies-allergy-friendly-chocolate-cookies
      name: Allergy-friendly chocolate cookies
      components: [8 oz allergy-friendly chocolate cookies]
      prep:
        - Choose crisp ones labeled free of everything that you avoid.
        - Add an extra spoonful of fat to a crust.
      tradeoffs: Less sweet, with no cream filling.
      limits: Soft-baked kinds do not crush to crumbs.
      rewrite: allergy-friendly cookies

- id: cookies
  name: Plain cookies and digestives
  emoji: 🍪
  foods:
    [
      cookies,
      digestive biscuits,
      vanilla wafers,
      shortbread,
      chocolate chip cookies,
      biscotti,
      pecan sandies,
      peanut butter cookies,
      amaretti,
      cantucci,
      macaroons,
      thin mints,
    ]
  basis: 8 oz
  options:
    - id: cookies-gluten-free-cookies
      name: Gluten-free cookies
      components: [8 oz gluten-free cookies]
      qualifier: gluten-free
      prep:
        - Choose a plain, crisp kind.
        - For a crust, hold back a spoonful of the fat.
      tradeoffs: Sandier, and they soften faster in cream.
      limits: Many contain egg, milk or almond flour.
    - id: cookies-vegan-cookies
      name: Vegan cookies
      components: [8 oz vegan cookies]
      qualifier: vegan
      prep:
        - Choose a plain, crisp kind.
      tradeoffs: Less buttery.
      limits: They contain wheat, and some contain soy or nuts.
    - id: cookies-allergy-friendly-cookies
      name: Allergy-friendly cookies
      components: [8 oz allergy-friendly cookies]
      prep:
        - Choose crisp ones labeled free of everything that you avoid.
      tradeoffs: Sweeter and more crumbly.
      limits: Soft-baked kinds do not crush to crumbs.

- id: gingersnaps
  name: Gingersnaps and speculoos
  emoji: 🍪
  foods: [gingersnaps, speculoos]
  basis: 8 oz
  options:
    - id: gingersnaps-gluten-free-gingersnaps
      name: Gluten-free gingersnaps
      components: [8 oz gluten-free gingersnaps]
      qualifier: gluten-free
      prep: [Use them the same way.]
      tradeoffs: Just as crisp, and often spicier.
      limits: Many contain egg or milk.
    - id: gingersnaps-spiced-allergy-friendly-cookies
      name: Spiced allergy-friendly cookies
      components: [8 oz allergy-friendly cookies, 1 tsp ground ginger, 1 tsp cinnamon]
      prep:
        - Crush plain, crisp cookies with the spices.
      tradeoffs: Milder, without the molasses taste.
      limits: For crumbs only.
      stepRules:
        - verbSets: [ordinary]
          rewrite: spiced crumbs
          addPrepStep: Crush {allergy-friendly cookies} with {ground ginger} and {cinnamon}.

- id: ladyfingers
  name: Ladyfingers
  emoji: 🍰
  foods: [ladyfingers]
  basis: 7 oz
  options:
    - id: ladyfingers-vegan-ladyfingers
      name: Vegan ladyfingers
      components: [7 oz vegan ladyfingers]
      qualifier: vegan
      prep: [Dip them quickly.]
      tradeoffs: A little denser.
      limits: They contain wheat, and few supermarkets stock them.
    - id: ladyfingers-gluten-free-ladyfingers
      name: Gluten-free ladyfingers
      components: [7 oz gluten-free ladyfingers]
      qualifier: gluten-free
      prep: [Dip them for only a second on each side.]
      tradeoffs: They soften faster.
      limits: They contain egg.
    - id: ladyfingers-vegan-sponge-fingers
      name: Vegan sponge fingers
      components:
        - 10 oz vegan sponge cake, cut into fingers
      convertible: false
      prep:
        - Dry the fingers at 300°F (150°C) for 15 minutes.
        - Brush on the liquid instead of dipping.
      tradeoffs: Softer and denser.
      limits: They fall apart if dunked.
    - id: ladyfingers-allergy-friendly-cookies
      name: Allergy-friendly cookies
      components: [7 oz allergy-friendly cookies]
      prep:
        - Choose plain, crisp ones, and chill the dessert overnight.
      tradeoffs: Thinner, sweeter layers.
      limits: They soak up less liquid, and cannot line a charlotte.

- id: sponge-cake
  name: Ready-made cake
  emoji: 🍰
  foods: [sponge cake, pound cake, angel food cake]
  basis: 8 oz
  verbSets: [toasting]
  options:
    - id: sponge-cake-gluten-free-sponge-cake
      name: Gluten-free sponge cake
      components: [8 oz gluten-free sponge cake]
      qualifier: gluten-free
      prep: [Chill it before slicing.]
      tradeoffs: More crumbly, and it soaks up syrup faster.
      limits: It contains egg, and usually milk.
      rewrite: gluten-free cake
    - id: sponge-cake-vegan-sponge-cake
      name: Vegan sponge cake
      components: [8 oz vegan sponge cake]
      qualifier: vegan
      prep: [Chill it before slicing.]
      tradeoffs: Moister and denser.
      limits: It contains wheat, and needs less soaking.
      rewrite: vegan cake
    - id: sponge-cake-allergy-friendly-cookies
      name: Allergy-friendly cookies
      components: [8 oz allergy-friendly cookies]
      convertible: false
      prep: [Layer plain ones in the dish and chill overnight to soften.]
      tradeoffs: Thin, cake-like layers.
      limits: Only for trifles and other layered desserts.
      verbSets: []

- id: chocolate-wafers
  name: Chocolate wafers
  emoji: 🍪
  foods: [chocolate wafers]
  basis: 8 oz
  options:
    - id: chocolate-wafers-gluten-free-chocolate-cookies
      name: Gluten-free chocolate cookies
      components: [8 oz gluten-free chocolate cookies]
      qualifier: gluten-free
      prep:
        - Choose a thin, crisp kind.
      tradeoffs: They soften faster in cream.
      limits: Many contain egg, milk or soy.
      rewrite: gluten-free cookies
    - id: chocolate-wafers-allergy-friendly-chocolate-cookies
      name: Allergy-friendly chocolate cookies
      components: [8 oz allergy-friendly chocolate cookies]
      prep: [Choose a brand labeled free of everything that you avoid.]
      tradeoffs: Thicker and more crumbly.
      limits: Soft-baked kinds do not crush to crumbs.
      rewrite: allergy-friendly cookies

- id: ice-cream-cones
  name: Ice cream cones
  emoji: 🍦
  foods: [ice cream cones]
  basis: 1
  options:
    - id: ice-cream-cones-gluten-free-ice-cream-cones
      name: Gluten-free ice cream cones
      components: [1 gluten-free ice cream cones]
      qualifier: gluten-free
      prep: [Fill them just before serving.]
      tradeoffs: A little more brittle.
      limits: They soften sooner. Many contain soy.

- id: brownies
  name: Ready-made brownies
  emoji: 🍫
  foods: [brownies]
  basis: 8 oz
  options:
    - id: brownies-gluten-free-brownies
      name: Gluten-free brownies
      components: [8 oz gluten-free brownies]
      qualifier: gluten-free
      prep: [Chill them before cutting.]
      tradeoffs: Just as fudgy.
      limits: They contain egg, and usually milk.
    - id: brownies-vegan-brownies
      name: Vegan brownies
      components: [8 oz vegan brownies]
      qualifier: vegan
      prep: [Chill them before cutting.]
      tradeoffs: Softer, with less crust.
      limits: They contain wheat, and some contain soy or nuts.
