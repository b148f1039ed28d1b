- id: all-purpose-flour
  name: All-purpose flour
  emoji: 🌾
  foods: [all-purpose flour, instant flour]
  roleSet: flour
  basis: 1 cup
  verbSets: [kneading, cutting-in, shaping, toasting]
  options:
    - id: all-purpose-flour-gluten-free-flour-blend
      name: Gluten-free flour blend
      components: [1 cup gluten-free flour blend]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose a cup-for-cup blend that lists xanthan gum.
        - Spoon it into the cup, and rest batters for 15 minutes.
      tradeoffs: Bakes are a little more crumbly and dry out sooner. Pastry cracks, so roll it between sheets of parchment.
      limits: Not for kneaded or yeast doughs. A few blends contain milk powder, so read the label.
      rewrite: gluten-free flour
    - id: all-purpose-flour-dairy-free-flour-blend
      name: Dairy-free gluten-free flour blend
      components: [1 cup dairy-free gluten-free flour blend]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose one with no milk powder on its label.
        - Choose a cup-for-cup blend that lists xanthan gum.
        - Spoon it into the cup, and rest batters for 15 minutes.
      tradeoffs: Bakes are a little more crumbly and dry out sooner. Pastry cracks, so roll it between sheets of parchment.
      limits: Not for kneaded or yeast doughs.
      rewrite: gluten-free flour
    - id: all-purpose-flour-gluten-free-bread-flour
      name: Gluten-free bread flour
      components: [1 cup gluten-free bread flour]
      roles: [yeast-dough]
      convertible: false
      prep:
        - Use the amount of liquid that the bag gives, which is usually more.
        - Beat the dough instead of kneading it, shape it with wet hands and let it rise once.
      tradeoffs: The dough is soft and sticky, and the crumb is closer.
      limits: It will not stretch or braid. Some brands use gluten-free wheat starch, which does not suit a wheat allergy.
    - id: all-purpose-flour-sweet-rice-flour
      name: Sweet rice flour
      components: [1 cup sweet rice flour]
      roles: [thickener]
      prep:
        - Cook it in the fat for a minute, then whisk in the liquid.
      tradeoffs: Makes a silky sauce that freezes well. The roux stays paler.
      limits: On its own it makes bakes gummy.
    - id: all-purpose-flour-cornstarch
      name: Cornstarch
      basis: 1 tbsp
      components: [1/2 tbsp cornstarch]
      roles: [thickener]
      convertible: false
      prep:
        - Stir it into twice as much cold water.
        - Add it near the end and simmer for a minute.
      tradeoffs: The sauce is glossier and clearer.
      limits: It does not make a roux, and it thins with long boiling.
    - id: all-purpose-flour-rice-flour
      name: Rice flour
      components: [7/8 cup rice flour]
      roles: [dusting, coating]
      prep: [Dust lightly and shake off the excess.]
      tradeoffs: Fries crisper and paler than wheat flour.
      limits: Gritty and crumbly on its own in cakes.
    - id: all-purpose-flour-homemade-gluten-free-blend
      name: Homemade rice flour blend
      components:
        - 2/3 cup rice flour
        - 3 1/2 tbsp potato starch
        - 5 1/2 tsp tapioca starch
        - 1/2 tsp xanthan gum
      roles: [batter, pastry, coating]
      prep:
        - Whisk everything together well.
        - For cookies, use half the xanthan gum.
      tradeoffs: Neutral in taste, and slightly sandy unless the rice flour is very fine.
      limits: Not for yeast doughs.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping, toasting]
          rewrite: rice flour blend
          addPrepStep: Whisk together {rice flour}, {potato starch}, {tapioca starch} and {xanthan gum}.
    - id: all-purpose-flour-bread-flour
      name: Bread flour
      components: [1 cup bread flour]
      roles: [yeast-dough, stretched-dough, thickener, dusting, coating]
      prep:
        - Mix only until the flour disappears, unless you are making bread.
      tradeoffs: Chewier, and it takes up a little more liquid.
      limits: Makes cakes and pastry tough.
      verbSets: [kneading, shaping, toasting]
    - id: all-purpose-flour-cake-flour
      name: Cake flour
      components: [1 1/8 cup cake flour]
      roles: [batter]
      prep: [Sift it before mixing.]
      tradeoffs: Softer and finer, and cookies spread more.
      limits: Too weak for bread.

- id: bread-flour
  name: Bread flour
  emoji: 🍞
  foods: [bread flour, 00 flour]
  roleSet: flour
  basis: 1 cup
  verbSets: [shaping]
  options:
    - id: bread-flour-gluten-free-bread-flour
      name: Gluten-free bread flour
      components: [1 cup gluten-free bread flour]
      roles: [yeast-dough, pastry]
      convertible: false
      prep:
        - Use the amount of liquid that the bag gives, which is usually more.
        - Beat the dough instead of kneading it, shape it with wet hands and let it rise once.
      tradeoffs: The dough is sticky, and the loaf is denser and less chewy.
      limits: It will not stretch or braid. Some brands use gluten-free wheat starch, which does not suit a wheat allergy.
    - id: bread-flour-gluten-free-flour-blend
      name: Gluten-free flour blend
      components: [1 cup gluten-free flour blend]
      roles: [batter, stretched-dough, thickener, dusting, coating]
      prep: [Choose a cup-for-cup blend that lists xanthan gum.]
      tradeoffs: Cookies and batters lose some chew.
      limits: Not for yeast doughs. A few blends contain milk powder.
      rewrite: gluten-free flour
    - id: bread-flour-dairy-free-flour-blend
      name: Dairy-free gluten-free flour blend
      components: [1 cup dairy-free gluten-free flour blend]
      roles: [batter, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose one with no milk powder on its label.
        - Choose a cup-for-cup blend that lists xanthan gum.
      tradeoffs: Cookies and batters lose some chew.
      limits: Not for yeast doughs.
      rewrite: gluten-free flour
    - id: bread-flour-all-purpose-flour
      name: All-purpose flour
      components: [1 cup all-purpose flour]
      prep: [Hold back a spoonful of the water until you see how the dough feels.]
      tradeoffs: A little less chew and height.
      limits: Very wet doughs and bagels hold their shape less well.
      verbSets: [kneading, shaping]
    - id: bread-flour-all-purpose-flour-with-added-gluten
      name: All-purpose flour with added gluten
      components: [1 cup all-purpose flour, 1 tsp vital wheat gluten]
      prep: [Whisk the two together before adding liquid.]
      tradeoffs: Very close to bread flour.
      limits: More gluten than this turns the loaf rubbery.
      stepRules:
        - verbSets: [ordinary, kneading, shaping]
          rewrite: flour
          addPrepStep: Whisk {vital wheat gluten} into {all-purpose flour}.

- id: whole-wheat-flour
  name: Whole wheat flour
  emoji: 🌾
  foods: [whole wheat flour, spelt flour, barley flour]
  roleSet: flour
  basis: 1 cup
  verbSets: [kneading, cutting-in, shaping, toasting]
  options:
    - id: whole-wheat-flour-gluten-free-flour-blend
      name: Gluten-free flour blend
      components: [1 cup gluten-free flour blend]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose a cup-for-cup blend with xanthan gum, whole grain if you can find one.
      tradeoffs: Paler and milder, with a softer crumb.
      limits: Not for yeast doughs. A few blends contain milk powder.
      rewrite: gluten-free flour
    - id: whole-wheat-flour-dairy-free-flour-blend
      name: Dairy-free gluten-free flour blend
      components: [1 cup dairy-free gluten-free flour blend]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose one with no milk powder on its label.
        - Choose a cup-for-cup blend with xanthan gum, whole grain if you can find one.
      tradeoffs: Paler and milder, with a softer crumb.
      limits: Not for yeast doughs.
      rewrite: gluten-free flour
    - id: whole-wheat-flour-gluten-free-bread-flour-with-buckwheat
      name: Gluten-free bread flour with buckwheat
      components: [3/4 cup gluten-free bread flour, 1/4 cup buckwheat flour]
      roles: [yeast-dough]
      convertible: false
      prep:
        - Whisk the flours together.
        - Use the liquid and method that the bread flour's bag gives.
      tradeoffs: Dark and earthy, with a dense, moist crumb.
      limits: The dough cannot be kneaded and needs a pan. Buy buckwheat flour labeled gluten-free.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping, toasting]
          rewrite: gluten-free flour blend
          addPrepStep: Whisk together {gluten-free bread flour} and {buckwheat flour}.
    - id: whole-wheat-flour-all-purpose-flour
      name: All-purpose flour
      components: [1 cup all-purpose flour]
      prep: [Hold back about 2 teaspoons of liquid for each cup.]
      tradeoffs: Lighter and higher, without the bran flavor.
      limits: The dough is stickier if you keep all the liquid.
      verbSets: [kneading, shaping, cutting-in, toasting]

- id: cake-flour
  name: Cake flour
  emoji: 🍰
  foods: [cake flour, pastry flour]
  roleSet: flour
  basis: 1 cup
  verbSets: [kneading, cutting-in, shaping]
  options:
    - id: cake-flour-gluten-free-flour-blend
      name: Gluten-free flour blend
      components: [1 cup gluten-free flour blend]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep: [Choose a finely milled cup-for-cup blend and sift it twice.]
      tradeoffs: Tender, but a little less tall.
      limits: Angel food cake may sink. A few blends contain milk powder.
      rewrite: gluten-free flour
    - id: cake-flour-dairy-free-flour-blend
      name: Dairy-free gluten-free flour blend
      components: [1 cup dairy-free gluten-free flour blend]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose one with no milk powder on its label.
        - Choose a finely milled cup-for-cup blend and sift it twice.
      tradeoffs: Tender, but a little less tall.
      limits: Angel food cake may sink.
      rewrite: gluten-free flour
    - id: cake-flour-all-purpose-flour-and-cornstarch
      name: All-purpose flour and cornstarch
      components: [14 tbsp all-purpose flour, 2 tbsp cornstarch]
      prep: [Sift them together twice.]
      tradeoffs: The crumb is slightly coarser.
      limits: Very sweet layer cakes rise a little less.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping]
          rewrite: flour
          addPrepStep: Sift {all-purpose flour} with {cornstarch} twice.

- id: self-rising-flour
  name: Self-rising flour
  emoji: 🧁
  foods: [self-rising flour]
  roleSet: flour
  basis: 1 cup
  verbSets: [kneading, cutting-in, shaping]
  options:
    - id: self-rising-flour-gluten-free-self-rising-flour
      name: Gluten-free self-rising flour
      components: [1 cup gluten-free self-rising flour]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose one that lists xanthan gum.
        - Add a spoonful more liquid if the batter looks stiff.
      tradeoffs: A little more crumbly, and best on the day it is baked.
      limits: Doughs will not stretch, so pat them out.
    - id: self-rising-flour-dairy-free-self-rising-flour
      name: Dairy-free gluten-free self-rising flour
      components: [1 cup dairy-free gluten-free self-rising flour]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep:
        - Choose one with no milk powder on its label.
        - Choose one that lists xanthan gum.
        - Add a spoonful more liquid if the batter looks stiff.
      tradeoffs: A little more crumbly, and best on the day it is baked.
      limits: Doughs will not stretch, so pat them out.
      rewrite: gluten-free self-rising flour
    - id: self-rising-flour-gluten-free-blend-and-baking-powder
      name: Gluten-free blend and baking powder
      components: [1 cup gluten-free flour blend, 1 1/2 tsp baking powder, 1/2 tsp salt]
      roles: [batter, pastry, stretched-dough, thickener, dusting, coating]
      prep: [Whisk everything together., Leave out the salt for a British recipe.]
      tradeoffs: A little more crumbly than wheat flour.
      limits: The blend needs xanthan gum to hold together.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping]
          rewrite: gluten-free flour blend
          addPrepStep: Whisk together {gluten-free flour blend}, {baking powder} and {salt}.
    - id: self-rising-flour-all-purpose-flour-and-baking-powder
      name: All-purpose flour and baking powder
      components: [1 cup all-purpose flour, 1 1/2 tsp baking powder, 1/2 tsp salt]
      prep:
        - Whisk everything together.
        - For a British recipe, use 2 teaspoons of baking powder per cup and no salt.
      tradeoffs: Biscuits are slightly less tender.
      limits: Old baking powder gives a poor rise.
      stepRules:
        - verbSets: [ordinary, kneading, cutting-in, shaping]
          rewrite: flour
          addPrepStep: Whisk together {all-purpose flour}, {baking powder} and {salt}.
