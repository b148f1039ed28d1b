- id: raisins
  name: Raisins
  emoji: 🍇
  foods: [raisin, golden raisin, currant]
  basis: 1 cup
  options:
    - id: raisins-dried-cranberries
      name: Dried cranberries
      components: [1 cup dried cranberries]
      prep: [Use them whole.]
      tradeoffs: Brighter and more tart.
      limits: Most have added sugar.
    - id: raisins-chopped-dates
      name: Chopped dates
      components: ['1 cup dates, chopped']
      prep: [Pit them and cut to the size of raisins.]
      tradeoffs: Softer and sweeter, with a caramel taste.
      limits: Ready-chopped dates are often dusted with oat flour, so check the label.
    - id: raisins-chopped-dried-apricots
      name: Chopped dried apricots
      components: ['1 cup dried apricots, chopped']
      prep: [Snip them with scissors.]
      tradeoffs: Tangier and chewier.
      limits: Makes a dark fruit cake lighter in taste.
      rewrite: apricots

- id: dates
  name: Dates
  emoji: 🌴
  foods: [date]
  basis: 1 cup
  options:
    - id: dates-dried-figs
      name: Dried figs
      components: [1 cup dried figs]
      prep: [Trim the stems and soak in hot water for 10 minutes.]
      tradeoffs: Less sweet, with crunchy seeds.
      limits: They do not blend to a smooth caramel.
      rewrite: figs
    - id: dates-prunes
      name: Prunes
      components: [1 cup prunes]
      prep: ['Use soft, pitted ones.']
      tradeoffs: Just as moist, but darker and more tart.
      limits: Less sticky, so no-bake bars are softer.
    - id: dates-raisins
      name: Raisins
      components: [1 cup raisins]
      prep: ['Soak in hot water for 10 minutes, then drain well.']
      tradeoffs: As sweet, with less caramel flavor.
      limits: For chopping or blending, not for stuffing.

- id: dried-cranberries
  name: Dried cranberries
  emoji: 🍒
  foods: [dried cranberry]
  basis: 1 cup
  options:
    - id: dried-cranberries-dried-cherries
      name: Dried cherries
      components: [1 cup dried cherries]
      prep: [Halve any large ones.]
      tradeoffs: Just as tart, and plumper.
      limits: Check for stray pits.
    - id: dried-cranberries-raisins
      name: Raisins
      components: [1 cup raisins]
      prep: [Use them whole.]
      tradeoffs: Sweeter and softer.
      limits: Adds no tartness or red color.

- id: dried-apricots
  name: Dried apricots
  emoji: 🍑
  foods: [dried apricot]
  basis: 1 cup
  options:
    - id: dried-apricots-golden-raisins
      name: Golden raisins
      components: [1 cup golden raisins]
      prep: [Use them whole.]
      tradeoffs: A similar color, but sweeter.
      limits: Too small to stand out in a tagine.
    - id: dried-apricots-dried-mango
      name: Dried mango
      components: ['1 cup dried mango, chopped']
      prep: ['Soak in hot water for 10 minutes, then drain.']
      tradeoffs: Tangy and chewy, with a tropical taste.
      limits: Sweetened kinds are too sugary for savory dishes.

- id: shredded-coconut
  name: Shredded coconut
  emoji: 🥥
  foods: [shredded coconut, sweetened shredded coconut, coconut flakes]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: shredded-coconut-rolled-oats
      name: Rolled oats
      components: [1 cup rolled oats]
      prep: ['Pulse them briefly, and toast them for more flavor.']
      tradeoffs: Chewy, but drier and less sweet.
      limits: For cookies, bars and crumbles, not for macaroons or curries.
      rewrite: oats
    - id: shredded-coconut-chopped-almonds
      name: Chopped almonds
      components: ['3/4 cup almonds, finely chopped']
      prep: [Toast them lightly.]
      tradeoffs: Just as rich, and crunchy instead of chewy.
      limits: Adds tree nuts, and absorbs less liquid.
