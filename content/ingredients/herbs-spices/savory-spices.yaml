- id: ground-cumin
  name: Ground cumin
  emoji: 🥄
  foods: [ground cumin]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: ground-cumin-seeds
      name: Freshly ground seeds
      components: [1 1/4 tsp cumin seeds]
      prep: ['Toast in a dry pan for a minute, then grind.']
      tradeoffs: More fragrant than the jarred spice.
      limits: Needs a mortar or spice grinder.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: cumin
          addPrepStep: Toast {cumin seeds} in a dry pan for a minute, then grind finely.
    - id: ground-cumin-ground-coriander
      name: Ground coriander
      components: [1 tsp ground coriander]
      prep: [Add it at the same point.]
      tradeoffs: Lighter and more lemony.
      limits: Lacks the earthy depth that chili needs.
    - id: ground-cumin-chili-powder
      name: Chili powder
      components: [1 tsp chili powder]
      prep: ['Use the mild American blend, which contains cumin.']
      tradeoffs: Adds red color and gentle heat.
      limits: Suits Tex-Mex dishes, not Indian or Middle Eastern ones.

- id: cumin-seeds
  name: Cumin seeds
  emoji: 🥄
  foods: [cumin seeds]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: cumin-seeds-ground-cumin
      name: Ground cumin
      components: [3/4 tsp ground cumin]
      prep: [Add it after the onions have softened.]
      tradeoffs: The same flavor, without the crunch.
      limits: Burns if dropped into hot oil on its own.
      convertible: false
    - id: cumin-seeds-caraway-seeds
      name: Caraway seeds
      components: [1/2 tsp caraway seeds]
      prep: [Toast or fry them in the same way.]
      tradeoffs: A similar crunch, with a cooler taste of anise.
      limits: Stands out in plain rice or dal.

- id: ground-coriander
  name: Ground coriander
  emoji: 🥄
  foods: [ground coriander]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: ground-coriander-seeds
      name: Freshly ground seeds
      components: [1 1/4 tsp coriander seeds]
      prep: ['Toast in a dry pan for a minute, then grind.']
      tradeoffs: Brighter than the jarred spice.
      limits: The husks are gritty unless ground well.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: ground coriander
          addPrepStep: Toast {coriander seeds} in a dry pan for a minute, then grind finely.
    - id: ground-coriander-ground-cumin
      name: Ground cumin
      components: [1/2 tsp ground cumin]
      prep: [Add it at the same point.]
      tradeoffs: Earthier, with no citrus note.
      limits: Too much if the recipe is already heavy on cumin.

- id: fennel-seeds
  name: Fennel seeds
  emoji: 🌾
  foods: [fennel seeds]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: fennel-seeds-anise-seeds
      name: Anise seeds
      components: [3/4 tsp anise seeds]
      prep: ['Use them whole or crushed, as the recipe asks.']
      tradeoffs: Sweeter, with a stronger licorice taste.
      limits: Easy to overdo in a tomato sauce.
    - id: fennel-seeds-caraway-seeds
      name: Caraway seeds
      components: [1 tsp caraway seeds]
      prep: ['Use them whole or crushed, as the recipe asks.']
      tradeoffs: Earthier and less sweet.
      limits: Best with pork, cabbage and bread.

- id: caraway-seeds
  name: Caraway seeds
  emoji: 🌾
  foods: [caraway seeds]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: caraway-seeds-fennel-seeds
      name: Fennel seeds
      components: [1 tsp fennel seeds]
      prep: [Crush them lightly.]
      tradeoffs: Sweeter, with more licorice.
      limits: Rye bread loses its typical taste.
    - id: caraway-seeds-dill-seeds
      name: Dill seeds
      components: [1 tsp dill seeds]
      prep: [Add them at the same point.]
      tradeoffs: Similar, but milder and grassier.
      limits: Better with cabbage and in soups than in cakes.

- id: turmeric
  name: Ground turmeric
  emoji: 🍛
  foods: [ground turmeric]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: turmeric-fresh-turmeric
      name: Fresh turmeric
      components: ['1 tbsp fresh turmeric, grated']
      prep: ['Peel and grate it, then fry it with the onion or garlic.']
      tradeoffs: Brighter and less bitter.
      limits: Stains hands and boards, and is too wet for dry rubs.
    - id: turmeric-curry-powder
      name: Curry powder
      components: [1 tsp curry powder]
      prep: [Add it at the same point.]
      tradeoffs: A paler yellow, with cumin and fenugreek too.
      limits: For savory dishes only.

- id: saffron
  name: Saffron
  emoji: 🌸
  foods: [saffron]
  basis: 1/2 tsp
  verbSets: [toasting, blooming]
  options:
    - id: saffron-turmeric-paprika
      name: Turmeric and paprika
      components: [1/4 tsp ground turmeric, 1/4 tsp paprika]
      prep: [Stir them straight into the liquid. They need no soaking.]
      tradeoffs: A similar golden color, without the floral aroma.
      limits: For savory dishes only.
      rewrite: turmeric and paprika
    - id: saffron-cardamom-turmeric
      name: Cardamom and turmeric
      components: [1/4 tsp ground cardamom, 1/8 tsp ground turmeric]
      prep: [Stir them into the warm liquid.]
      tradeoffs: Golden and fragrant, in a different way.
      limits: For sweets and biryani, not paella or risotto.
      rewrite: cardamom and turmeric

- id: mustard-powder
  name: Mustard powder
  emoji: 🌼
  foods: [mustard powder, english mustard powder]
  basis: 1 tsp
  options:
    - id: mustard-powder-dijon-mustard
      name: Dijon mustard
      components: [1 tbsp Dijon mustard]
      prep: [Add it with the wet ingredients.]
      tradeoffs: Adds a little vinegar and salt.
      limits: Too wet for dry rubs. Many brands are made with wine.
      rewrite: Dijon mustard
    - id: mustard-powder-ground-mustard-seeds
      name: Ground mustard seeds
      components: ['1 tsp yellow mustard seeds, finely ground']
      prep: [Grind them to a powder.]
      tradeoffs: A little coarser, with the same heat.
      limits: Brown and black seeds are much hotter.
      rewrite: ground mustard

- id: mustard-seeds
  name: Mustard seeds
  emoji: 🌼
  foods: [mustard seeds]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: mustard-seeds-whole-grain-mustard
      name: Whole-grain mustard
      components: [2 tsp whole-grain mustard]
      prep: [Stir it in near the end of cooking.]
      tradeoffs: Keeps the pop of the seeds, and adds vinegar.
      limits: Spits in hot oil, so it cannot be fried.
      convertible: false
    - id: mustard-seeds-cumin-seeds
      name: Cumin seeds
      components: [1 tsp cumin seeds]
      prep: [Sizzle them in hot oil until a shade darker. They do not pop.]
      tradeoffs: Earthy instead of sharp.
      limits: For Indian dishes, not for pickles.
      convertible: false

- id: sumac
  name: Sumac
  emoji: 🥙
  foods: [sumac]
  basis: 1 tsp
  options:
    - id: sumac-lemon-zest
      name: Lemon zest
      components: [1 tsp lemon zest]
      prep: [Grate it finely over the dish.]
      tradeoffs: More fragrant and less sour.
      limits: Adds no red color.
    - id: sumac-amchur
      name: Amchur
      components: [3/4 tsp amchur]
      prep: [Sprinkle or stir it in.]
      tradeoffs: Dry, tart and fruity, so it works in rubs.
      limits: Its beige color makes a dull garnish.
    - id: sumac-lemon-juice
      name: Lemon juice
      components: [2 tsp lemon juice]
      prep: [Add it just before serving.]
      tradeoffs: A cleaner, sharper sourness.
      limits: Too wet for rubs or for sprinkling.

- id: amchur
  name: Amchur
  emoji: 🥭
  foods: [amchur]
  basis: 1 tsp
  options:
    - id: amchur-lemon-juice
      name: Lemon juice
      components: [1 tbsp lemon juice]
      prep: [Stir it in off the heat.]
      tradeoffs: Just as sour, but less fruity.
      limits: Softens dry fillings and crisp coatings.
    - id: amchur-tamarind-paste
      name: Tamarind paste
      components: [1 tsp tamarind paste]
      prep: [Stir it into the sauce.]
      tradeoffs: Fruity and a little sweeter.
      limits: Darkens the dish, and is too wet for spice mixes.

- id: asafoetida
  name: Asafoetida
  emoji: 🧄
  foods: [asafoetida]
  basis: 1/4 tsp
  verbSets: [toasting, blooming]
  options:
    - id: asafoetida-garlic-onion-powders
      name: Garlic and onion powders
      components: [1/4 tsp garlic powder, 1/4 tsp onion powder]
      prep: [Add them with the ground spices.]
      tradeoffs: A similar savory taste, but milder.
      limits: Not for anyone who avoids onion and garlic. They burn quickly in hot oil.
      rewrite: garlic powder and onion powder
    - id: asafoetida-fresh-garlic
      name: Fresh garlic
      components: ['1 clove garlic, minced']
      prep: [Fry it in the oil until pale gold.]
      tradeoffs: Sweeter, and clearly garlicky.
      limits: Not for Jain or low-FODMAP cooking.

- id: fenugreek-leaves
  name: Dried fenugreek leaves
  emoji: 🌿
  foods: [dried fenugreek leaves]
  basis: 1 tbsp
  verbSets: [toasting, blooming]
  options:
    - id: fenugreek-leaves-ground-fenugreek
      name: Ground fenugreek
      components: [1/4 tsp ground fenugreek]
      prep: [Cook it with the other ground spices.]
      tradeoffs: The same maple-like aroma, but more bitter.
      limits: Harsh if sprinkled on at the end.
      convertible: false
    - id: fenugreek-leaves-celery-leaves-maple-syrup
      name: Celery leaves and maple syrup
      components: ['1 tbsp celery leaves, chopped', 1/4 tsp maple syrup]
      prep: [Stir both in at the end of cooking.]
      tradeoffs: Gently bitter and sweet, but much less aromatic.
      limits: Only for finishing a sauce, not where fenugreek is the vegetable.
      verbSets: []
      rewrite: celery leaves and maple syrup

- id: nigella-seeds
  name: Nigella seeds
  emoji: 🌾
  foods: [nigella seeds]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: nigella-seeds-cumin-seeds
      name: Cumin seeds
      components: [3/4 tsp cumin seeds]
      prep: [Fry or sprinkle them in the same way.]
      tradeoffs: Earthier, with no onion note.
      limits: They do not give the black speckle on bread.
    - id: nigella-seeds-black-sesame-seeds
      name: Black sesame seeds
      components: [1 tsp black sesame seeds]
      prep: [Sprinkle them on before baking.]
      tradeoffs: The same look, with a mild, nutty taste.
      limits: Adds sesame, and does little for a curry.

- id: sichuan-pepper
  name: Sichuan peppercorns
  emoji: 🌶️
  foods: [sichuan peppercorn]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: sichuan-pepper-black-pepper-coriander
      name: Black pepper and coriander
      components: [1/2 tsp black peppercorns, 1/2 tsp coriander seeds]
      prep: [Toast and crush them together.]
      tradeoffs: Peppery and citrusy.
      limits: Does not numb the tongue.
      rewrite: black peppercorns and coriander seeds
    - id: sichuan-pepper-sansho
      name: Sansho
      components: [3/4 tsp sansho]
      prep: [Sprinkle it on at the end.]
      tradeoffs: A close relative, with the same tingle and more lemon.
      limits: Loses its aroma when fried.
      convertible: false

- id: white-pepper
  name: White pepper
  emoji: 🧂
  foods: [white pepper]
  basis: 1 tsp
  options:
    - id: white-pepper-black-pepper
      name: Black pepper
      components: [1 tsp black pepper]
      prep: [Grind it finely.]
      tradeoffs: More aromatic and less earthy.
      limits: Leaves dark specks in pale sauces.

- id: garlic-powder
  name: Garlic powder
  emoji: 🧄
  foods: [garlic powder]
  basis: 1/4 tsp
  options:
    - id: garlic-powder-fresh-garlic
      name: Fresh garlic
      components: ['1 clove garlic, minced']
      prep: ['Cook it in a little oil, or grate it into a marinade.']
      tradeoffs: Sharper and more pungent.
      limits: Burns in dry rubs and coatings.
    - id: garlic-powder-garlic-salt
      name: Garlic salt
      components: [1 tsp garlic salt]
      prep: [Leave out three-quarters as much salt as the garlic salt that you add.]
      tradeoffs: The same flavor, with a lot of salt.
      limits: Only where the recipe has that much salt to leave out.
      convertible: false

- id: onion-powder
  name: Onion powder
  emoji: 🧅
  foods: [onion powder]
  basis: 1 tsp
  options:
    - id: onion-powder-dried-onion-flakes
      name: Dried onion flakes
      components: [1 tbsp dried onion flakes]
      prep: [Crush them for a smoother result.]
      tradeoffs: The same flavor, with small soft pieces.
      limits: Whole flakes scorch in a rub.
      rewrite: onion flakes
    - id: onion-powder-fresh-onion
      name: Fresh onion
      components: ['1/3 cup onion, finely chopped']
      prep: [Soften it in a little oil first.]
      tradeoffs: Sweeter, and it adds moisture.
      limits: Not for dry rubs or coatings.
      convertible: false

- id: annatto
  name: Annatto
  emoji: 🥄
  foods: [annatto]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: annatto-paprika-turmeric
      name: Paprika and turmeric
      components: [1/2 tsp paprika, 1/2 tsp ground turmeric]
      prep: [Stir them together.]
      tradeoffs: A similar orange color, with an earthier taste.
      limits: Burns faster when steeped in hot oil.
      rewrite: paprika and turmeric
    - id: annatto-paprika
      name: Paprika
      components: [1 tsp paprika]
      prep: [Add it at the same point.]
      tradeoffs: Redder and sweeter.
      limits: Does not turn rice yellow.
