- id: garlic
  name: Garlic
  emoji: 🧄
  foods: [garlic]
  basis: 1 clove
  verbSets: [searing, slow-cooking, grating]
  options:
    - id: garlic-powder
      name: Garlic powder
      components: [1/4 tsp garlic powder]
      prep: [Add it with the liquid or the other spices.]
      tradeoffs: Mellower and less sharp.
      limits: Burns if fried on its own, and cannot replace roasted cloves.
      convertible: false
    - id: garlic-paste
      name: Garlic paste
      components: [1/2 tsp garlic paste]
      prep: [Fry it for a few seconds only.]
      tradeoffs: Close to fresh, and slightly sour.
      limits: Spits in hot oil, and tastes dull raw.
      verbSets: []
    - id: garlic-shallot
      name: Shallot
      components: ['1 tbsp shallot, minced']
      prep: [Soften it in the oil.]
      tradeoffs: Sweet and oniony instead of pungent.
      limits: Not for dishes where garlic leads.

- id: onion
  name: Onions
  emoji: 🧅
  foods: [onion]
  basis: 1
  verbSets: [searing, slow-cooking, grating]
  options:
    - id: onion-shallots
      name: Shallots
      components: [4 shallots]
      prep: ['Cut them in the same way, and cook over slightly lower heat.']
      tradeoffs: Sweeter and more delicate.
      limits: They brown and burn sooner.
    - id: onion-leeks
      name: Leeks
      components: ['2 leeks, white and pale green parts']
      prep: ['Slice them, then rinse out the grit.']
      tradeoffs: Milder and silkier.
      limits: Tough when raw, and they do not caramelize as well.
      verbSets: [slow-cooking]
    - id: onion-powder
      name: Onion powder
      components: [1 tbsp onion powder]
      prep: ['Skip the frying, and add it with the liquid.']
      tradeoffs: Onion flavor with no pieces.
      limits: Gives no body to a curry or an onion soup.
      convertible: false

- id: red-onion
  name: Red onions
  emoji: 🧅
  foods: [red onion]
  basis: 1
  verbSets: [searing, slow-cooking, grating]
  options:
    - id: red-onion-shallots
      name: Shallots
      components: [4 shallots]
      prep: [Slice them thinly.]
      tradeoffs: Just as good raw, and a little milder.
      limits: Too small for wedges or skewers.
    - id: red-onion-white-onion
      name: White onion
      components: [1 white onion]
      prep: ['To serve it raw, soak the slices in cold water for 10 minutes.']
      tradeoffs: Sharper when raw, and the same once cooked.
      limits: Does not turn pink when pickled.

- id: shallot
  name: Shallots
  emoji: 🧅
  foods: [shallot]
  basis: 1
  verbSets: [searing, slow-cooking, grating]
  options:
    - id: shallot-onion
      name: Onion
      components: ['1/4 cup onion, finely chopped']
      prep: [Chop it finely. Rinse it if it will be eaten raw.]
      tradeoffs: Stronger and less sweet.
      limits: Can be harsh in a vinaigrette.
    - id: shallot-scallions
      name: Scallions
      components: ['3 scallions, white parts']
      prep: [Slice them thinly.]
      tradeoffs: Mild and fresh.
      limits: They do not fry crisp or roast well.
      verbSets: []

- id: scallions
  name: Scallions
  emoji: 🌱
  foods: [scallion]
  basis: 1/4 cup
  options:
    - id: scallions-chives
      name: Chives
      components: ['1/4 cup chives, snipped']
      prep: [Add them at the end.]
      tradeoffs: Milder, with no crunch.
      limits: They wilt to nothing when fried.
    - id: scallions-shallot
      name: Shallot
      components: ['2 tbsp shallot, minced']
      prep: [Use it where the white parts would be cooked.]
      tradeoffs: A little stronger and sweeter.
      limits: Adds no green as a garnish.
    - id: scallions-leek
      name: Leek
      components: ['1/4 cup leek, finely sliced']
      prep: [Rinse well and cook for a minute or two longer.]
      tradeoffs: Sweet and mild.
      limits: Too tough to eat raw.

- id: leeks
  name: Leeks
  emoji: 🥬
  foods: [leek]
  basis: 1 cup
  verbSets: [searing, slow-cooking]
  options:
    - id: leeks-sweet-onion
      name: Sweet onion
      components: ['3/4 cup sweet onion, chopped']
      prep: [Soften it slowly without browning.]
      tradeoffs: Stronger and less silky.
      limits: Not for dishes of whole braised leeks.
      rewrite: onion
    - id: leeks-scallions
      name: Scallions
      components: ['1 cup scallions, sliced']
      prep: [Cook them for about half the time.]
      tradeoffs: A similar mild, green flavor.
      limits: They turn limp and dull in a long braise.
      convertible: false

- id: fresh-ginger
  name: Fresh ginger
  emoji: 🌱
  foods: [fresh ginger]
  basis: 1 tbsp
  verbSets: [grating]
  options:
    - id: fresh-ginger-paste
      name: Ginger paste
      components: [1 tbsp ginger paste]
      prep: [Spoon it straight into the pan.]
      tradeoffs: Close to fresh, and a little milder.
      limits: Spits in hot oil, and cannot replace slices or matchsticks.
      verbSets: []
    - id: fresh-ginger-ground
      name: Ground ginger
      components: [3/4 tsp ground ginger]
      prep: [Add it with the liquid or the other spices.]
      tradeoffs: Warm and peppery instead of bright.
      limits: Flat in tea, dipping sauces and quick stir-fries.
      convertible: false
    - id: fresh-ginger-galangal
      name: Galangal
      components: ['2 tsp galangal, finely grated']
      prep: [Peel it and grate it finely.]
      tradeoffs: Sharper and more piney.
      limits: For savory dishes only.

- id: galangal
  name: Galangal
  emoji: 🌱
  foods: [galangal]
  basis: 1 tbsp
  verbSets: [grating, pounding]
  options:
    - id: galangal-ginger-lime-zest
      name: Ginger and lime zest
      components: [1 tbsp fresh ginger, 1/4 tsp lime zest]
      prep: ['Slice or grate the ginger as the recipe asks, and add the zest with it.']
      tradeoffs: Warmer and less piney.
      limits: The difference is clear in tom kha.
      rewrite: ginger and lime zest
    - id: galangal-ginger-lemongrass
      name: Ginger and lemongrass
      components: [2 tsp fresh ginger, '1 tsp lemongrass, minced']
      prep: [Pound or mince them together.]
      tradeoffs: Citrusy and aromatic, and good in a curry paste.
      limits: Adds little if the recipe already has plenty of lemongrass.
      rewrite: ginger and lemongrass

- id: celery
  name: Celery
  emoji: 🥬
  foods: [celery]
  basis: 1 cup
  verbSets: [searing, slow-cooking]
  options:
    - id: celery-fennel
      name: Fennel
      components: ['1 cup fennel, chopped']
      prep: [Use the bulb and the tender stalks.]
      tradeoffs: The same crunch, with an anise note that softens as it cooks.
      limits: Noticeable when raw.
    - id: celery-green-bell-pepper
      name: Green bell pepper
      components: ['1 cup green bell pepper, chopped']
      prep: [Soften it with the onion.]
      tradeoffs: Similarly fresh and slightly bitter.
      limits: Too assertive for a light stock.
      rewrite: bell pepper
    - id: celery-jicama
      name: Jicama
      components: ['1 cup jicama, diced']
      prep: [Peel it thickly and dice it.]
      tradeoffs: Crisp, juicy and a little sweet.
      limits: For salads. It adds no flavor to a soup.

- id: fennel
  name: Fennel bulb
  emoji: 🥬
  foods: [fennel]
  basis: 1 cup
  verbSets: [searing, slow-cooking]
  options:
    - id: fennel-celery-fennel-seeds
      name: Celery and fennel seeds
      components: ['1 cup celery, sliced', '1/4 tsp fennel seeds, crushed']
      prep: [Cook them together.]
      tradeoffs: Similar crunch and aroma, but less sweet.
      limits: Cannot be roasted in wedges.
      rewrite: celery and fennel seeds
    - id: fennel-onion-fennel-seeds
      name: Onion and fennel seeds
      components: ['1 cup onion, sliced', '1/2 tsp fennel seeds, crushed']
      prep: [Cook them together slowly.]
      tradeoffs: Softens and browns in the same way.
      limits: Too sharp for a raw salad.
      rewrite: onion and fennel seeds
