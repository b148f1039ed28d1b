- id: cookie-crumbs
  name: Cookie crumbs
  emoji: 🥧
  foods: [cookie crumbs, shortbread crumbs]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: cookie-crumbs-gluten-free-cookie-crumbs
      name: Gluten-free cookie crumbs
      components: [1 cup gluten-free cookie crumbs]
      qualifier: gluten-free
      prep: [Crush crisp cookies of a similar flavor.]
      tradeoffs: Sandier, and they need a little less fat.
      limits: Many contain egg, milk or almond flour.
    - id: cookie-crumbs-allergy-friendly-cookie-crumbs
      name: Allergy-friendly cookie crumbs
      components: [1 cup allergy-friendly cookie crumbs]
      prep: [Choose a brand labeled free of everything that you avoid., Crush the cookies finely.]
      tradeoffs: Sweeter and more crumbly.
      limits: Soft-baked kinds do not crush to crumbs.

- id: chocolate-cookie-crumbs
  name: Chocolate cookie crumbs
  emoji: 🥧
  foods: [chocolate cookie crumbs, oreo crumbs]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: chocolate-cookie-crumbs-gluten-free-chocolate-crumbs
      name: Gluten-free chocolate crumbs
      components: [1 cup gluten-free chocolate cookie crumbs]
      qualifier: gluten-free
      prep: [Crush crisp chocolate cookies finely.]
      tradeoffs: Almost the same.
      limits: Most contain soy.
      rewrite: gluten-free cookie crumbs
    - id: chocolate-cookie-crumbs-allergy-friendly-chocolate-crumbs
      name: Allergy-friendly chocolate crumbs
      components: [1 cup allergy-friendly chocolate cookie crumbs]
      prep: [Choose a brand labeled free of everything that you avoid., Crush the cookies finely.]
      tradeoffs: Drier, so a crust needs a spoonful more fat.
      limits: Soft-baked kinds do not crush to crumbs.
      rewrite: allergy-friendly cookie crumbs
