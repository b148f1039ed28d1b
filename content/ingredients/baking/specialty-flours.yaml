- id: rye-flour
  name: Rye flour
  emoji: 🌾
  foods: [rye flour]
  roleSet: flour
  basis: 1 cup
  verbSets: [shaping]
  options:
    - id: rye-flour-buckwheat-flour
      name: Buckwheat flour
      components: [7/8 cup buckwheat flour]
      roles: [batter, dusting, coating, thickener]
      prep: [Buy one labeled gluten-free if that matters.]
      tradeoffs: Just as dark, and earthier. Bakes are more fragile.
      limits: It cannot hold up a yeast loaf.
    - id: rye-flour-gluten-free-bread-flour-with-teff
      name: Gluten-free bread flour with teff
      components: [2/3 cup gluten-free bread flour, 1/3 cup teff flour]
      roles: [yeast-dough, pastry]
      convertible: false
      prep:
        - Whisk the flours together.
        - Use the liquid and method that the bread flour's bag gives.
      tradeoffs: Malty and dense, much like a dark rye.
      limits: The dough cannot be kneaded and needs a pan.
      stepRules:
        - verbSets: [ordinary, shaping]
          rewrite: gluten-free flour blend
          addPrepStep: Whisk together {gluten-free bread flour} and {teff flour}.
    - id: rye-flour-whole-wheat-flour
      name: Whole wheat flour
      components: [1 cup whole wheat flour]
      prep: [Add a few caraway seeds for a familiar taste.]
      tradeoffs: Less sticky and less tangy, and it rises higher.
      limits: It will not give the moist crumb of an all-rye loaf.
      verbSets: [kneading, shaping]

- id: atta
  name: Atta (chapati flour)
  emoji: 🫓
  foods: [atta]
  basis: 1 cup
  verbSets: [shaping, toasting]
  options:
    - id: atta-whole-wheat-and-all-purpose-flour
      name: Whole wheat and all-purpose flour
      components: [1/2 cup whole wheat flour, 1/2 cup all-purpose flour]
      prep: [Sift out any coarse bran., Rest the dough for 30 minutes.]
      tradeoffs: Rotis are a little chewier.
      limits: It takes less water, so add it slowly.
      stepRules:
        - verbSets: [ordinary, kneading, shaping, toasting]
          rewrite: flour
          addPrepStep: Sift together {whole wheat flour} and {all-purpose flour}.
    - id: atta-sorghum-flour
      name: Sorghum flour
      components: [1 cup sorghum flour]
      convertible: false
      prep:
        - Mix the dough with boiling water.
        - Pat each piece out between sheets of parchment while warm.
      tradeoffs: 'Makes jowar roti: soft when fresh, with a mild, sweet taste.'
      limits: The dough does not stretch and cannot be layered.

- id: semolina
  name: Semolina
  emoji: 🌾
  foods: [semolina]
  roleSet: flour
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: semolina-fine-cornmeal
      name: Fine cornmeal
      components: [1 cup fine cornmeal]
      roles: [batter, dusting, coating, thickener]
      prep: [Choose the finest grind for cakes.]
      tradeoffs: The same sandy bite, with a taste of corn.
      limits: It cannot make pasta or bread dough.
      rewrite: cornmeal
    - id: semolina-ground-rice
      name: Ground rice
      components: [1 cup ground rice]
      roles: [batter, dusting, coating, thickener]
      prep: [Look for it as rice rava or cream of rice.]
      tradeoffs: Paler and more neutral. Good in shortbread, puddings and upma.
      limits: It cannot make pasta or bread dough.
    - id: semolina-bread-flour
      name: Bread flour
      components: [1 cup bread flour]
      roles: [yeast-dough, pastry, stretched-dough]
      prep: [Start with a little less water.]
      tradeoffs: Pasta and bread are softer and paler.
      limits: It turns to paste in puddings and porridge.
      verbSets: [kneading, shaping]
    - id: semolina-gluten-free-flour-blend
      name: Gluten-free flour blend
      components: [1 cup gluten-free flour blend]
      roles: [yeast-dough, pastry, stretched-dough]
      prep: [Choose a blend that lists xanthan gum.]
      tradeoffs: Pasta and bread are softer, paler and more fragile.
      limits: The dough tears if it is rolled very thin.
      rewrite: gluten-free flour

- id: almond-flour
  name: Almond flour
  emoji: 🌰
  foods: [almond flour, hazelnut flour, nut flour]
  basis: 1 cup
  verbSets: [toasting, shaping, cutting-in]
  options:
    - id: almond-flour-sunflower-seed-flour
      name: Sunflower seed flour
      components: [1 cup sunflower seed flour]
      prep:
        - Buy it ready ground, or pulse raw hulled seeds until fine and sift.
      tradeoffs: Just as moist, with an earthier taste. With baking soda it turns a harmless green; a little lemon juice helps.
      limits: Macarons are less reliable. Check that the seeds were not packed alongside nuts.
    - id: almond-flour-ground-pumpkin-seeds-and-flax
      name: Ground pumpkin seeds and flax
      components: [3/4 cup ground pumpkin seeds, 1/4 cup ground flaxseed]
      prep: [Grind the pumpkin seeds finely and stir in the flaxseed.]
      tradeoffs: Denser, with a green-brown color.
      limits: Not for macarons or pale cakes. Check that the seeds were not packed alongside nuts.
      stepRules:
        - verbSets: [ordinary, toasting, shaping, cutting-in]
          rewrite: ground seeds
          addPrepStep: Stir together {ground pumpkin seeds} and {ground flaxseed}.
    - id: almond-flour-cashew-flour
      name: Cashew flour
      components: [1 cup cashew flour]
      prep: [Sift it to break up lumps.]
      tradeoffs: Slightly sweeter and softer.
      limits: It turns to paste quickly if you grind your own.

- id: oat-flour
  name: Oat flour
  emoji: 🌾
  foods: [oat flour]
  basis: 1 cup
  verbSets: [shaping, cutting-in, toasting]
  options:
    - id: oat-flour-gluten-free-oat-flour
      name: Gluten-free oat flour
      components: [1 cup gluten-free oat flour]
      prep:
        - Buy it certified gluten-free, or blend gluten-free oats to a powder.
      tradeoffs: No change in taste or texture.
      limits: Some people with celiac disease react to all oats.
    - id: oat-flour-sorghum-flour
      name: Sorghum flour
      components: [3/4 cup sorghum flour]
      prep: [Rest the batter for 10 minutes.]
      tradeoffs: Mild and sweet, but drier and less chewy.
      limits: It must be cooked, so not for no-bake recipes.

- id: coconut-flour
  name: Coconut flour
  emoji: 🥥
  foods: [coconut flour]
  basis: 1/4 cup
  verbSets: [shaping]
  options:
    - id: coconut-flour-almond-flour
      name: Almond flour
      components: [1 cup almond flour]
      convertible: false
      prep: [Hold back some of the liquid and add it only if the batter needs it.]
      tradeoffs: Richer and less dry.
      limits: It absorbs far less, so recipes with many eggs turn custardy.
    - id: coconut-flour-sunflower-seed-flour
      name: Sunflower seed flour
      components: [1 cup sunflower seed flour]
      convertible: false
      prep: [Hold back some of the liquid and add it only if the batter needs it.]
      tradeoffs: Earthier, and it can turn green with baking soda.
      limits: Best where the recipe uses only a few spoonfuls.

- id: chickpea-flour
  name: Chickpea flour
  emoji: 🫘
  foods: [chickpea flour]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: chickpea-flour-lentil-flour
      name: Lentil flour
      components: [1 cup lentil flour]
      prep: [Blend dry red lentils to a powder and sift.]
      tradeoffs: Binds and fries much the same, with an earthier taste.
      limits: It must be cooked through.
    - id: chickpea-flour-all-purpose-flour
      name: All-purpose flour
      components: [3/4 cup all-purpose flour]
      prep:
        - Add the water slowly, since it needs less.
      tradeoffs: Fritters are softer and blander.
      limits: Not for socca, dhokla or besan sweets.

- id: rice-flour
  name: Rice flour
  emoji: 🍚
  foods: [rice flour, brown rice flour]
  basis: 1 cup
  options:
    - id: rice-flour-sorghum-flour
      name: Sorghum flour
      components: [1 cup sorghum flour]
      prep: [Whisk it with the other dry ingredients.]
      tradeoffs: Less gritty, and slightly darker.
      limits: Not for rice noodles or steamed rice cakes.
    - id: rice-flour-cornstarch
      name: Cornstarch
      components: [1 cup cornstarch]
      prep: [Sift it over the food or into the batter.]
      tradeoffs: Fried coatings are lighter and just as crisp.
      limits: For coatings and shortbread only.

- id: cornmeal
  name: Cornmeal
  emoji: 🌽
  foods: [cornmeal]
  basis: 1 cup
  verbSets: [toasting, shaping]
  options:
    - id: cornmeal-polenta
      name: Polenta
      components: [1 cup polenta]
      prep: [Pulse dry polenta in a blender for a finer crumb.]
      tradeoffs: A little crunchier.
      limits: Do not use the ready-cooked kind in a tube.
    - id: cornmeal-semolina
      name: Semolina
      components: [1 cup semolina]
      prep: [Use it straight from the bag.]
      tradeoffs: The same sandy texture without the corn taste.
      limits: Best for dusting and coating, not cornbread.

- id: masa-harina
  name: Masa harina
  emoji: 🌽
  foods: [masa harina]
  basis: 1 cup
  verbSets: [shaping]
  options:
    - id: masa-harina-masarepa
      name: Masarepa
      components: [1 cup masarepa]
      prep: [Mix with warm water and rest for 5 minutes.]
      tradeoffs: Blander, without the toasty taste of tortillas.
      limits: Fine for sopes and thickening, but thin tortillas crack.
    - id: masa-harina-ground-tortilla-chips
      name: Ground tortilla chips
      basis: 1/4 cup
      components:
        - 1/4 cup tortilla chips, finely ground
      maxQty: 0.5
      prep:
        - Grind plain chips to a powder, then measure.
        - Cut back the salt.
      tradeoffs: The right flavor, with a little more fat.
      limits: Only for thickening chili and soup.
      verbSets: []
      rewrite: ground tortilla chips

- id: wheat-germ
  name: Wheat germ and oat bran
  emoji: 🌾
  foods: [wheat germ, oat bran]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: wheat-germ-rice-bran
      name: Rice bran
      components: [1 cup rice bran]
      prep: [Keep it in the fridge once open.]
      tradeoffs: Slightly sweeter and finer.
      limits: It absorbs less, so batters may be looser.
    - id: wheat-germ-ground-flaxseed
      name: Ground flaxseed
      basis: 1/4 cup
      components: [1/4 cup ground flaxseed]
      maxQty: 0.5
      prep: [Stir it in with the dry ingredients.]
      tradeoffs: Moister, and it browns faster.
      limits: Large amounts turn gummy.

- id: self-rising-cornmeal
  name: Self-rising cornmeal
  emoji: 🌽
  foods: [self-rising cornmeal]
  basis: 1 cup
  options:
    - id: self-rising-cornmeal-cornmeal-and-baking-powder
      name: Cornmeal and baking powder
      components: [1 cup cornmeal, 1 1/2 tsp baking powder, 1/2 tsp salt]
      prep: [Whisk everything together.]
      tradeoffs: A coarser, more crumbly cornbread.
      limits: Use a fine grind, or the bread is gritty.
      stepRules:
        - verbSets: [ordinary, cutting-in, shaping]
          rewrite: cornmeal
          addPrepStep: Whisk together {cornmeal}, {baking powder} and {salt}.

- id: wheat-bran
  name: Wheat bran
  emoji: 🌾
  foods: [wheat bran]
  basis: 1 cup
  verbSets: [toasting]
  options:
    - id: wheat-bran-rice-bran
      name: Rice bran
      components: [2/3 cup rice bran]
      prep: [Use it the same way.]
      tradeoffs: Finer, heavier and a little sweeter.
      limits: It turns rancid quickly, so keep it in the fridge.
    - id: wheat-bran-ground-gluten-free-oats
      name: Ground gluten-free oats
      components:
        - 2/3 cup gluten-free oats, coarsely ground
      prep: [Pulse the oats briefly.]
      tradeoffs: Paler and chewier.
      limits: Some people with celiac disease react to all oats.
