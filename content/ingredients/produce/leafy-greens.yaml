- id: fresh-spinach
  name: Fresh spinach
  emoji: 🥬
  foods: [spinach]
  basis: 1 lb
  verbSets: [shredding]
  options:
    - id: fresh-spinach-frozen
      name: Frozen spinach
      components: ['10 oz frozen spinach, thawed and squeezed dry']
      prep: [Thaw it and squeeze out the water.]
      tradeoffs: Softer and darker. It only needs heating through.
      limits: For cooked dishes only.
      rewrite: spinach
    - id: fresh-spinach-swiss-chard
      name: Swiss chard
      components: ['1 lb Swiss chard, stems removed']
      prep: [Slice the leaves and cook them for 2 minutes longer.]
      tradeoffs: Earthier and a little sturdier.
      limits: Red chard tints a creamy sauce pink.
      rewrite: chard
    - id: fresh-spinach-kale
      name: Kale
      components: ['12 oz kale, stems removed']
      prep: [Slice it thinly and cook it for 5 minutes longer.]
      tradeoffs: Chewier, and it shrinks less.
      limits: Too tough to wilt in at the last moment.
      convertible: false

- id: kale
  name: Kale
  emoji: 🥬
  foods: [kale]
  basis: 8 oz
  verbSets: [shredding]
  options:
    - id: kale-collard-greens
      name: Collard greens
      components: [8 oz collard greens]
      prep: [Cut out the ribs and slice the leaves thinly.]
      tradeoffs: Just as sturdy, and a little milder.
      limits: May need a few more minutes to soften.
      verbSets: [shredding, slow-cooking]
    - id: kale-swiss-chard
      name: Swiss chard
      components: [8 oz Swiss chard]
      prep: [Cook it for about half the time.]
      tradeoffs: Softer and sweeter.
      limits: Does not bake into crisp chips.
      convertible: false
      rewrite: chard

- id: bok-choy
  name: Bok choy
  emoji: 🥬
  foods: [bok choy]
  basis: 1 lb
  verbSets: [shredding]
  options:
    - id: bok-choy-napa-cabbage
      name: Napa cabbage
      components: [1 lb napa cabbage]
      prep: ['Cook the thick ribs first, then the leaves.']
      tradeoffs: Just as juicy, and sweeter.
      limits: Releases more water in a stir-fry.
    - id: bok-choy-swiss-chard
      name: Swiss chard
      components: [1 lb Swiss chard]
      prep: ['Cook the sliced stems first, then the leaves.']
      tradeoffs: Earthier, with softer stems.
      limits: Colored stems tint a broth.
      rewrite: chard

- id: napa-cabbage
  name: Napa cabbage
  emoji: 🥬
  foods: [napa cabbage]
  basis: 1 lb
  verbSets: [shredding]
  options:
    - id: napa-cabbage-savoy-cabbage
      name: Savoy cabbage
      components: [1 lb savoy cabbage]
      prep: ['Slice it thinly, and cook it a little longer.']
      tradeoffs: Firmer and less juicy.
      limits: Makes a chewier kimchi.
    - id: napa-cabbage-bok-choy
      name: Bok choy
      components: [1 lb bok choy]
      prep: [Slice the stems and leaves.]
      tradeoffs: Greener and slightly peppery.
      limits: The leaves are too small for cabbage rolls.

- id: arugula
  name: Arugula
  emoji: 🥗
  foods: [arugula]
  basis: 2 cups
  verbSets: [shredding]
  options:
    - id: arugula-watercress
      name: Watercress
      components: [2 cups watercress]
      prep: [Trim the thick stems.]
      tradeoffs: Just as peppery, and juicier.
      limits: Wilts quickly once dressed.
    - id: arugula-baby-spinach
      name: Baby spinach
      components: [2 cups baby spinach]
      prep: [Add extra black pepper to the dish.]
      tradeoffs: Tender and mild.
      limits: Has no bite to balance rich food.
      rewrite: spinach
