- id: dried-oregano
  name: Dried oregano
  emoji: 🌿
  foods: [dried oregano, mexican oregano]
  basis: 1 tsp
  options:
    - id: dried-oregano-dried-marjoram
      name: Dried marjoram
      components: [1 1/2 tsp dried marjoram]
      prep: [Add it at the same point.]
      tradeoffs: Sweeter and gentler.
      limits: Can get lost in a spicy dish.
      rewrite: marjoram
    - id: dried-oregano-italian-seasoning
      name: Italian seasoning
      components: [1 tsp Italian seasoning]
      prep: [Add it at the same point.]
      tradeoffs: Brings basil, thyme and rosemary too.
      limits: Less suited to Mexican dishes.
      rewrite: Italian seasoning
    - id: dried-oregano-fresh-oregano
      name: Fresh oregano
      components: ['1 tbsp fresh oregano, chopped']
      prep: [Add it in the last 10 minutes.]
      tradeoffs: Greener and more peppery.
      limits: Scorches in a dry rub.

- id: dried-thyme
  name: Dried thyme
  emoji: 🌿
  foods: [dried thyme]
  basis: 1 tsp
  options:
    - id: dried-thyme-fresh-thyme
      name: Fresh thyme
      components: [1 tbsp fresh thyme]
      prep: [Strip the leaves from the stems.]
      tradeoffs: Brighter and a little lemony.
      limits: Too moist for a spice mix that you will store.
    - id: dried-thyme-herbes-de-provence
      name: Herbes de Provence
      components: [1 tsp herbes de Provence]
      prep: [Add it at the same point.]
      tradeoffs: Brings rosemary and savory too.
      limits: A blend with lavender tastes floral.
      rewrite: herbes de Provence
    - id: dried-thyme-dried-oregano
      name: Dried oregano
      components: [3/4 tsp dried oregano]
      prep: [Add it at the same point.]
      tradeoffs: Bolder and more peppery.
      limits: Can dominate a creamy dish.
      rewrite: oregano

- id: dried-basil
  name: Dried basil
  emoji: 🌿
  foods: [dried basil]
  basis: 1 tsp
  options:
    - id: dried-basil-fresh-basil
      name: Fresh basil
      components: ['1 tbsp fresh basil, chopped']
      prep: [Stir it in at the end.]
      tradeoffs: Sweeter and more fragrant.
      limits: Loses its flavor in long cooking.
    - id: dried-basil-italian-seasoning
      name: Italian seasoning
      components: [1 tsp Italian seasoning]
      prep: [Add it at the same point.]
      tradeoffs: More savory, with oregano to the fore.
      limits: Cut back any other oregano in the recipe.
      rewrite: Italian seasoning

- id: bay-leaves
  name: Bay leaves
  emoji: 🍃
  foods: [bay leaf]
  basis: 1
  options:
    - id: bay-leaves-dried-thyme
      name: Dried thyme
      components: [1/4 tsp dried thyme]
      prep: [Add it with the liquid. There is nothing to remove later.]
      tradeoffs: A similar woody background note.
      limits: Leaves specks in a clear broth or white sauce.
      convertible: false
      rewrite: thyme
    - id: bay-leaves-dried-oregano
      name: Dried oregano
      components: [1/4 tsp dried oregano]
      prep: [Add it with the liquid. There is nothing to remove later.]
      tradeoffs: More noticeable, and good with tomatoes and beans.
      limits: Out of place in custards and Indian rice.
      convertible: false
      rewrite: oregano
