- id: apple-cider
  name: Apple cider (non-alcoholic)
  emoji: 🍎
  foods: [apple cider]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: apple-cider-apple-juice
      name: Apple juice
      components: [1 cup apple juice]
      prep: ['Choose a cloudy, unsweetened juice.']
      tradeoffs: Sweeter and lighter. A squeeze of lemon helps.
      limits: Has less flavor when boiled down.
    - id: apple-cider-pear-juice
      name: Pear juice
      components: [1 cup pear juice]
      prep: [Add a squeeze of lemon.]
      tradeoffs: Softer and more floral.
      limits: Cider doughnuts and glazes lose their apple taste.

- id: apple-juice
  name: Apple juice
  emoji: 🧃
  foods: [apple juice]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: apple-juice-white-grape-juice
      name: White grape juice
      components: [1 cup white grape juice]
      prep: [Use it in the same way.]
      tradeoffs: Just as mild, and a little sweeter.
      limits: A savory sauce may need a dash of vinegar.
    - id: apple-juice-thinned-applesauce
      name: Thinned applesauce
      components: [1/3 cup applesauce, 2/3 cup water]
      prep: [Whisk or blend until smooth.]
      tradeoffs: Real apple flavor, lighter and less sweet.
      limits: Cloudy, so it suits braises and baking better than drinks.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: thinned applesauce
          addPrepStep: Stir together {applesauce} and {water} to make the thinned applesauce.

- id: tomato-juice
  name: Tomato juice
  emoji: 🍅
  foods: [tomato juice, vegetable juice]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: tomato-juice-sauce
      name: Thinned tomato sauce
      components: [1/2 cup canned tomato sauce, 1/2 cup water]
      prep: [Stir them together.]
      tradeoffs: Very close in soups and stews.
      limits: Use plain canned sauce or passata, not a pasta sauce.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: thinned tomato sauce
          addPrepStep: Stir together {canned tomato sauce} and {water} to make the thinned tomato sauce.
    - id: tomato-juice-paste
      name: Thinned tomato paste
      components: [3 tbsp tomato paste, 1 cup water]
      prep: ['Whisk until smooth, and add a pinch of salt.']
      tradeoffs: Sweeter, with a more cooked taste.
      limits: Flat as a drink.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: thinned tomato paste
          addPrepStep: Stir together {tomato paste} and {water} to make the thinned tomato paste.

- id: ginger-beer
  name: Ginger beer
  emoji: 🥤
  foods: [ginger beer]
  basis: 1 cup
  options:
    - id: ginger-beer-ginger-ale-fresh-ginger
      name: Ginger ale and fresh ginger
      components: [1 cup ginger ale, '1/2 tsp fresh ginger, finely grated']
      prep: ['Stir the ginger in gently, just before serving.']
      tradeoffs: A little sweeter and less fiery.
      limits: Leaves fine shreds unless strained.
      rewrite: ginger ale and fresh ginger
    - id: ginger-beer-homemade
      name: Sparkling water, ginger and lime
      components:
        [1 cup sparkling water, '2 tsp fresh ginger, finely grated', 4 tsp sugar, 2 tsp lime juice]
      prep: [Mash the ginger with the sugar and juice., 'Strain, and top with the water.']
      tradeoffs: Fresher and less sweet.
      limits: Goes flat quickly.
      stepRules:
        - verbSets: [ordinary]
          rewrite: ginger soda
          addPrepStep: Mash {fresh ginger} with {sugar} and {lime juice}. Strain, then top with {sparkling water}.
