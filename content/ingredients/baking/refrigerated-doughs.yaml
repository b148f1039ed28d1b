- id: biscuit-dough
  name: Refrigerated biscuit dough
  emoji: 🥯
  foods: [biscuit dough, buttermilk biscuit dough]
  basis: 8 oz
  verbSets: [shaping]
  options:
    - id: biscuit-dough-vegan-biscuit-dough
      name: Vegan biscuit dough
      components: [8 oz vegan biscuit dough]
      qualifier: vegan
      prep:
        - Look for a can with no milk, whey or buttermilk.
      tradeoffs: Less tangy.
      limits: It contains wheat, and usually soy.
    - id: biscuit-dough-gluten-free-biscuit-dough
      name: Gluten-free biscuit dough
      components: [8 oz gluten-free biscuit dough]
      qualifier: gluten-free
      prep:
        - Most is sold frozen, so thaw it in the fridge.
      tradeoffs: Tender, with fewer layers.
      limits: It cracks if stretched, so pat it into shape.

- id: crescent-dough
  name: Crescent roll dough
  emoji: 🥐
  foods: [crescent rolls]
  basis: 8 oz
  verbSets: [shaping]
  options:
    - id: crescent-dough-gluten-free-puff-pastry
      name: Gluten-free puff pastry
      components: [8 oz gluten-free puff pastry]
      convertible: false
      prep:
        - Roll it into a thin rectangle.
        - It has no perforations, so cut any triangles yourself, and bake until golden.
      tradeoffs: Flakier and less like bread.
      limits: It takes a few minutes longer to bake. Many brands contain butter or egg.
      rewrite: gluten-free pastry

- id: bread-dough
  name: Frozen bread dough
  emoji: 🍞
  foods: [bread dough]
  basis: 1 lb
  verbSets: [shaping]
  options:
    - id: bread-dough-gluten-free-bread-dough
      name: Gluten-free bread dough
      components: [1 lb gluten-free bread dough]
      convertible: false
      prep:
        - Shape it on parchment with oiled hands, since it will not stretch.
        - Let it rise only once.
      tradeoffs: A closer crumb and a paler crust.
      limits: It cannot be braided.

- id: cookie-dough
  name: Refrigerated cookie dough
  emoji: 🍪
  foods: [cookie dough]
  basis: 8 oz
  verbSets: [shaping]
  options:
    - id: cookie-dough-gluten-free-cookie-dough
      name: Gluten-free cookie dough
      components: [8 oz gluten-free cookie dough]
      qualifier: gluten-free
      prep: [Choose the same flavor and keep it cold.]
      tradeoffs: It spreads a little more.
      limits: Cool the cookies on the tray, or they break.
