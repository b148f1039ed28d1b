- id: fresh-basil
  name: Fresh basil
  emoji: 🌿
  foods: [fresh basil]
  basis: 1 tbsp
  options:
    - id: fresh-basil-dried-basil
      name: Dried basil
      components: [1 tsp dried basil]
      prep: [Add it while the dish simmers.]
      tradeoffs: More muted and a little minty.
      limits: No use in pesto or salads, or as a garnish.
    - id: fresh-basil-fresh-oregano
      name: Fresh oregano
      components: ['1 1/2 tsp fresh oregano, chopped']
      maxQty: 4
      prep: [Chop the leaves finely.]
      tradeoffs: More peppery, and good with tomatoes.
      limits: Too strong to use by the cup.
    - id: fresh-basil-parsley-mint
      name: Parsley and mint
      components: ['2 tsp fresh parsley, chopped', '1 tsp fresh mint, chopped']
      prep: [Chop them together and add at the end.]
      tradeoffs: Fresh and green, without the sweet anise note.
      limits: The mint fades and darkens in long cooking.
      rewrite: parsley and mint

- id: thai-basil
  name: Thai basil
  emoji: 🌿
  foods: [thai basil]
  basis: 1/4 cup
  options:
    - id: thai-basil-basil-mint
      name: Basil and mint
      components: [3 tbsp fresh basil, 1 tbsp fresh mint]
      prep: [Tear the leaves and add them off the heat.]
      tradeoffs: Fragrant, with less anise.
      limits: Wilts and darkens faster in a hot wok.
      rewrite: basil and mint
    - id: thai-basil-cilantro-mint
      name: Cilantro and mint
      components: [2 tbsp cilantro, 2 tbsp fresh mint]
      prep: [Scatter the leaves over at the table.]
      tradeoffs: Fresh and cooling instead of spicy.
      limits: For soups, salads and rolls, not for a basil stir-fry.
      rewrite: cilantro and mint

- id: fresh-parsley
  name: Fresh parsley
  emoji: 🌿
  foods: [fresh parsley]
  basis: 1 tbsp
  options:
    - id: fresh-parsley-chives
      name: Chives
      components: ['1 tbsp chives, snipped']
      prep: [Add them at the end.]
      tradeoffs: Just as green, with a mild onion taste.
      limits: Too oniony for tabbouleh.
    - id: fresh-parsley-celery-leaves
      name: Celery leaves
      components: ['1 tbsp celery leaves, chopped']
      prep: [Use the pale inner leaves.]
      tradeoffs: Looks the same, and tastes lightly of celery.
      limits: Bitter in large amounts.
    - id: fresh-parsley-dried-parsley
      name: Dried parsley
      components: [1 tsp dried parsley]
      prep: [Add it while the dish cooks.]
      tradeoffs: Much less flavor.
      limits: No use in salads or herb sauces.

- id: cilantro
  name: Cilantro
  emoji: 🌿
  foods: [cilantro]
  basis: 1/4 cup
  options:
    - id: cilantro-parsley-lime
      name: Parsley and lime
      components: ['1/4 cup fresh parsley, chopped', 1 tsp lime juice]
      prep: [Add both just before serving.]
      tradeoffs: Fresh and milder, with none of the soapy taste that some people notice.
      limits: Green chutney and other cilantro sauces taste quite different.
      rewrite: parsley and lime juice
    - id: cilantro-thai-basil
      name: Thai basil
      components: [3 tbsp Thai basil]
      prep: [Tear the leaves and add them at the end.]
      tradeoffs: Just as fragrant, with a note of anise.
      limits: Suits Southeast Asian dishes, not Mexican ones.
      rewrite: Thai basil
    - id: cilantro-fresh-mint
      name: Fresh mint
      components: ['2 tbsp fresh mint, chopped']
      prep: [Add it just before serving.]
      tradeoffs: Cooler and sweeter.
      limits: Best in salads, yogurt sauces and chutneys.
      rewrite: mint

- id: fresh-mint
  name: Fresh mint
  emoji: 🌿
  foods: [fresh mint]
  basis: 1 tbsp
  options:
    - id: fresh-mint-fresh-basil
      name: Fresh basil
      components: [1 tbsp fresh basil]
      prep: [Tear the leaves and add them at the end.]
      tradeoffs: Sweet and fragrant, but not cooling.
      limits: Better with fruit and salads than with chocolate.
      rewrite: basil
    - id: fresh-mint-dried-mint
      name: Dried mint
      components: [1 tsp dried mint]
      prep: [Stir it in and leave for 10 minutes.]
      tradeoffs: Earthier. Good in yogurt, soups and meatballs.
      limits: No use in drinks or as a garnish.

- id: fresh-dill
  name: Fresh dill
  emoji: 🌿
  foods: [fresh dill]
  basis: 1 tbsp
  options:
    - id: fresh-dill-dried-dill
      name: Dried dill
      components: [1 tsp dried dill]
      prep: [Give a cold dip 15 minutes for the flavor to develop.]
      tradeoffs: The same taste, less bright.
      limits: Not for a garnish or a herb salad.
    - id: fresh-dill-fennel-fronds
      name: Fennel fronds
      components: ['1 tbsp fennel fronds, chopped']
      prep: [Add them at the end.]
      tradeoffs: The same feathery look, with a sweet anise taste.
      limits: Does not give pickles their dill flavor.
    - id: fresh-dill-fresh-tarragon
      name: Fresh tarragon
      components: ['2 tsp fresh tarragon, chopped']
      maxQty: 3
      prep: [Chop the leaves finely.]
      tradeoffs: Stronger, with a licorice note that suits fish and eggs.
      limits: Overpowering in large amounts.
      rewrite: tarragon

- id: fresh-thyme
  name: Fresh thyme
  emoji: 🌿
  foods: [fresh thyme]
  basis: 1 tbsp
  options:
    - id: fresh-thyme-dried-thyme
      name: Dried thyme
      components: [1 tsp dried thyme]
      prep: [Add it early so that it softens.]
      tradeoffs: Very close in cooked dishes.
      limits: Dusty as a garnish.
    - id: fresh-thyme-fresh-oregano
      name: Fresh oregano
      components: ['2 tsp fresh oregano, chopped']
      prep: [Strip and chop the leaves.]
      tradeoffs: Bolder and more peppery.
      limits: Can dominate a creamy dish.
      rewrite: oregano
    - id: fresh-thyme-fresh-rosemary
      name: Fresh rosemary
      components: ['1 1/2 tsp fresh rosemary, finely chopped']
      prep: [Strip the needles and chop them finely.]
      tradeoffs: More piney. Good with roasts and potatoes.
      limits: Too strong for delicate fish or eggs.
      rewrite: rosemary

- id: fresh-rosemary
  name: Fresh rosemary
  emoji: 🌿
  foods: [fresh rosemary]
  basis: 1 tbsp
  options:
    - id: fresh-rosemary-dried-rosemary
      name: Dried rosemary
      components: [1 tsp dried rosemary]
      prep: [Crush it well and add it early.]
      tradeoffs: Nearly the same flavor.
      limits: Stays spiky in quick dishes.
    - id: fresh-rosemary-fresh-thyme
      name: Fresh thyme
      components: [1 tbsp fresh thyme]
      prep: [Strip the leaves from the stems.]
      tradeoffs: Gentler and less piney.
      limits: Can get lost beside lamb or game.
      rewrite: thyme

- id: fresh-sage
  name: Fresh sage
  emoji: 🌿
  foods: [fresh sage]
  basis: 1 tbsp
  options:
    - id: fresh-sage-dried-sage
      name: Dried sage
      components: [1 tsp dried sage]
      prep: [Add it early. Use half as much if it is finely ground.]
      tradeoffs: Mustier, but right for stuffing and sausage.
      limits: Cannot be fried crisp as a garnish.
    - id: fresh-sage-fresh-thyme
      name: Fresh thyme
      components: [1 tbsp fresh thyme]
      prep: [Strip the leaves from the stems.]
      tradeoffs: Lighter, and good with squash and beans.
      limits: Stuffing loses its typical taste.
      rewrite: thyme

- id: fresh-oregano
  name: Fresh oregano
  emoji: 🌿
  foods: [fresh oregano]
  basis: 1 tbsp
  options:
    - id: fresh-oregano-dried-oregano
      name: Dried oregano
      components: [1 tsp dried oregano]
      prep: [Rub it between your palms as you add it.]
      tradeoffs: Just as aromatic, and a little earthier.
      limits: Needs 10 minutes to soften in a dressing.
    - id: fresh-oregano-fresh-marjoram
      name: Fresh marjoram
      components: ['4 tsp fresh marjoram, chopped']
      prep: [Add it near the end.]
      tradeoffs: Sweeter and milder.
      limits: Fades in long cooking.
      rewrite: marjoram

- id: fresh-tarragon
  name: Fresh tarragon
  emoji: 🌿
  foods: [fresh tarragon]
  basis: 1 tbsp
  options:
    - id: fresh-tarragon-dried-tarragon
      name: Dried tarragon
      components: [1 tsp dried tarragon]
      prep: [Add it while the sauce simmers.]
      tradeoffs: The same anise note, less lively.
      limits: Not for salads or as a garnish.
    - id: fresh-tarragon-chervil
      name: Chervil
      components: ['2 tbsp chervil, chopped']
      prep: [Add it off the heat.]
      tradeoffs: A more delicate anise taste.
      limits: Loses its flavor when cooked.
    - id: fresh-tarragon-fennel-fronds
      name: Fennel fronds
      components: ['4 tsp fennel fronds, chopped']
      prep: [Add them at the end.]
      tradeoffs: Sweeter and milder.
      limits: Too faint for béarnaise.

- id: chives
  name: Chives
  emoji: 🌱
  foods: [chives, garlic chives]
  basis: 1 tbsp
  options:
    - id: chives-scallion-greens
      name: Scallion greens
      components: ['1 tbsp scallion greens, finely sliced']
      prep: ['Split them lengthwise, then slice thinly.']
      tradeoffs: A slightly stronger onion taste.
      limits: Coarser as a garnish.
    - id: chives-dried-chives
      name: Dried chives
      components: [1 tsp dried chives]
      prep: [Stir them into something moist.]
      tradeoffs: Much milder.
      limits: Papery when sprinkled on top.

- id: lemongrass
  name: Lemongrass
  emoji: 🌾
  foods: [lemongrass]
  basis: 1 stalk
  options:
    - id: lemongrass-paste
      name: Lemongrass paste
      components: [1 tbsp lemongrass paste]
      prep: [Stir it in with the garlic or the liquid. There is nothing to bruise or remove.]
      tradeoffs: Close, though less fragrant.
      limits: Some tubes contain whey, so check the label.
      convertible: false
    - id: lemongrass-lemon-zest-ginger
      name: Lemon zest and ginger
      components: [1 1/2 tsp lemon zest, '1/4 tsp fresh ginger, grated']
      prep: [Add them near the end of cooking.]
      tradeoffs: Citrusy, without the floral note.
      limits: Gives no body to a curry paste.
      convertible: false
      rewrite: lemon zest and ginger

- id: makrut-lime-leaves
  name: Makrut lime leaves
  emoji: 🍃
  foods: [makrut lime leaves]
  basis: 2
  options:
    - id: makrut-lime-leaves-lime-zest
      name: Lime zest
      components: [1 tsp lime zest]
      prep: [Stir it in near the end of cooking.]
      tradeoffs: Fresh, but less perfumed.
      limits: Turns bitter if simmered for long.
      convertible: false
    - id: makrut-lime-leaves-lemongrass
      name: Lemongrass
      basis: 4
      components: ['1 stalk lemongrass, bruised']
      prep: [Simmer it in the dish and remove before serving.]
      tradeoffs: Fragrant, and more like lemon than lime.
      limits: Too tough to shred as a garnish.

- id: curry-leaves
  name: Curry leaves
  emoji: 🍃
  foods: [curry leaves]
  basis: 10
  options:
    - id: curry-leaves-makrut-lime-leaves
      name: Makrut lime leaves
      components: [3 makrut lime leaves]
      prep: ['Sizzle them in the oil, and remove before serving.']
      tradeoffs: More citrusy and less nutty.
      limits: Nothing tastes quite like curry leaves, and many cooks just leave them out.
      rewrite: lime leaves
    - id: curry-leaves-lime-zest-basil
      name: Lime zest and basil
      components: [1 tsp lime zest, 1 tbsp fresh basil]
      prep: [Stir both in at the end.]
      tradeoffs: Fresh and aromatic, in a different way.
      limits: They burn if fried with the whole spices.
      convertible: false
      rewrite: lime zest and basil

- id: epazote
  name: Epazote
  emoji: 🌿
  foods: [epazote]
  basis: 1 tbsp
  options:
    - id: epazote-cilantro-oregano
      name: Cilantro and oregano
      components: ['1 tbsp cilantro, chopped', 1/4 tsp dried oregano]
      prep: [Stir both in for the last few minutes.]
      tradeoffs: Green and earthy, but far less pungent.
      limits: Lacks the resinous taste that marks epazote.
      rewrite: cilantro and oregano
    - id: epazote-summer-savory
      name: Summer savory
      components: ['1 tbsp summer savory, chopped']
      prep: [Simmer it with the beans. Use a third as much if it is dried.]
      tradeoffs: Peppery, and a classic with beans.
      limits: Out of place in quesadillas.
