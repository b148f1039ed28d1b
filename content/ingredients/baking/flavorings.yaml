- id: vanilla-extract
  name: Vanilla extract
  emoji: 🌼
  foods: [vanilla extract, vanilla, vanilla bean paste]
  basis: 1 tsp
  verbSets: [creaming, whipping, melting]
  options:
    - id: vanilla-extract-alcohol-free-vanilla
      name: Alcohol-free vanilla
      components: [1 tsp alcohol-free vanilla]
      prep: [Look for vanilla flavoring made with vegetable glycerin.]
      tradeoffs: Slightly sweeter and milder.
      limits: Imitation vanilla often has alcohol too, so read the label.
    - id: vanilla-extract-vanilla-powder
      name: Vanilla powder
      components: [1/2 tsp vanilla powder]
      prep: [Whisk it in with the sugar or flour.]
      tradeoffs: Full flavor, with dark specks.
      limits: Choose pure ground vanilla, since some powders are mostly sugar.
    - id: vanilla-extract-maple-syrup
      name: Maple syrup
      components: [1 tsp maple syrup]
      prep: [Add it with the wet ingredients.]
      tradeoffs: A gentle caramel note in place of vanilla.
      limits: Too faint where vanilla is the main flavor.

- id: vanilla-bean
  name: Vanilla bean
  emoji: 🌼
  foods: [vanilla bean]
  basis: 1
  options:
    - id: vanilla-bean-vanilla-bean-paste
      name: Vanilla bean paste
      components: [1 tbsp vanilla bean paste]
      convertible: false
      prep: [Stir it in. There is nothing to split or steep.]
      tradeoffs: The same specks, and a little sweeter.
      limits: Many brands contain alcohol.
    - id: vanilla-bean-vanilla-powder
      name: Vanilla powder
      components: [1 tsp vanilla powder]
      convertible: false
      prep: [Whisk it in with the sugar.]
      tradeoffs: Close in flavor, with more specks.
      limits: It does not dissolve in clear syrups.
    - id: vanilla-bean-vanilla-extract
      name: Vanilla extract
      components: [1 tbsp vanilla extract]
      convertible: false
      prep: [Stir it in off the heat.]
      tradeoffs: No specks, and a little less depth.
      limits: It fades if boiled.

- id: almond-extract
  name: Almond extract
  emoji: 🌰
  foods: [almond extract, almond essence, hazelnut extract]
  basis: 1 tsp
  verbSets: [creaming, whipping, melting]
  options:
    - id: almond-extract-nut-free
      name: Nut-free almond extract
      components: [1 tsp nut-free almond extract]
      prep:
        - Choose an imitation extract whose label rules out nuts.
      tradeoffs: The same marzipan smell, a little sharper.
      limits: Pure extract may be made from almonds, so read the label.
    - id: almond-extract-vanilla-extract
      name: Vanilla extract
      components: [1 tsp vanilla extract]
      prep: [Add it at the same point.]
      tradeoffs: Warm and round, with no marzipan note.
      limits: It will not taste of almond.
    - id: almond-extract-alcohol-free
      name: Alcohol-free almond extract
      components: [1 tsp alcohol-free almond extract]
      prep:
        - Look for one made with vegetable glycerin.
      tradeoffs: A little milder.
      limits: Kinds made with oil deflate meringue.
    - id: almond-extract-alcohol-free-vanilla
      name: Alcohol-free vanilla
      components: [1 tsp alcohol-free vanilla]
      prep: [Add it at the same point.]
      tradeoffs: Sweet and mild, with no marzipan note.
      limits: It will not taste of almond.

- id: lemon-extract
  name: Lemon extract
  emoji: 🍋
  foods: [lemon extract, lemon essence]
  basis: 1 tsp
  verbSets: [creaming]
  options:
    - id: lemon-extract-alcohol-free
      name: Alcohol-free lemon extract
      components: [1 tsp alcohol-free lemon extract]
      verbSets: [creaming, whipping, melting]
      prep:
        - Look for one made with vegetable glycerin.
      tradeoffs: A little milder.
      limits: Kinds made with oil deflate meringue.
    - id: lemon-extract-lemon-zest
      name: Lemon zest
      components: [2 tsp lemon zest]
      prep: [Grate it finely and rub it into the sugar.]
      tradeoffs: Fresher, with small flecks.
      limits: It can clog a fine piping tip.

- id: orange-extract
  name: Orange extract
  emoji: 🍊
  foods: [orange extract, orange essence, orange blossom water]
  basis: 1 tsp
  verbSets: [creaming]
  options:
    - id: orange-extract-alcohol-free
      name: Alcohol-free orange extract
      components: [1 tsp alcohol-free orange extract]
      verbSets: [creaming, whipping, melting]
      prep:
        - Look for one made with vegetable glycerin.
      tradeoffs: A little milder.
      limits: Kinds made with oil deflate meringue.
    - id: orange-extract-orange-zest
      name: Orange zest
      components: [2 tsp orange zest]
      prep: [Grate it finely and rub it into the sugar.]
      tradeoffs: Fresher and fruitier, with small flecks.
      limits: Strain it out of clear syrups.
    - id: orange-extract-orange-juice-concentrate
      name: Orange juice concentrate
      components: [1 tbsp orange juice concentrate]
      prep: [Thaw it and add it with the wet ingredients.]
      tradeoffs: Milder and a little tart.
      limits: The water in it makes melted chocolate seize.

- id: peppermint-extract
  name: Peppermint extract
  emoji: 🌿
  foods: [peppermint extract, peppermint essence]
  basis: 1 tsp
  verbSets: [creaming, melting]
  options:
    - id: peppermint-extract-alcohol-free
      name: Alcohol-free peppermint extract
      components: [1 tsp alcohol-free peppermint extract]
      verbSets: [creaming, whipping, melting]
      prep:
        - Look for one made with vegetable glycerin.
      tradeoffs: A little milder.
      limits: Kinds made with oil deflate meringue.
    - id: peppermint-extract-food-grade-peppermint-oil
      name: Food-grade peppermint oil
      components: [1/4 tsp food-grade peppermint oil]
      prep: [Add it a drop at a time and taste.]
      tradeoffs: Clean and strong, and it does not seize chocolate.
      limits: Use only oil sold for baking. It deflates meringue.
      rewrite: peppermint oil
    - id: peppermint-extract-crushed-candy-canes
      name: Crushed candy canes
      components:
        - 3 tbsp candy canes, finely crushed
      prep: [Crush them to a powder and cut the sugar by as much.]
      tradeoffs: Milder and sweeter, with a pink tint.
      limits: They stay gritty in chocolate.
      rewrite: crushed candy canes

- id: flavor-extract
  name: Rum, maple and other extracts
  emoji: 🧪
  foods: [rum extract, maple extract, coconut extract, butter extract, extract]
  basis: 1 tsp
  verbSets: [creaming, whipping]
  options:
    - id: flavor-extract-alcohol-free-vanilla
      name: Alcohol-free vanilla
      components: [1 tsp alcohol-free vanilla]
      prep: [Add it at the same point.]
      tradeoffs: The texture is the same, but the flavor is plain vanilla.
      limits: Not where the extract is the main flavor.
    - id: flavor-extract-vanilla-powder
      name: Vanilla powder
      components: [1/2 tsp vanilla powder]
      prep: [Whisk it in with the sugar.]
      tradeoffs: A deep vanilla flavor, with specks.
      limits: Not where the extract is the main flavor.

- id: rose-water
  name: Rose water
  emoji: 🌹
  foods: [rose water, kewra water]
  basis: 1 tsp
  options:
    - id: rose-water-orange-blossom-water
      name: Orange blossom water
      components: [1 tsp orange blossom water]
      prep:
        - Add half, taste, then add the rest.
      tradeoffs: Just as floral, with a citrus note.
      limits: Too much tastes soapy.
    - id: rose-water-ground-cardamom
      name: Ground cardamom
      components: [1/8 tsp ground cardamom]
      prep: [Stir it in with the sugar.]
      tradeoffs: Fragrant in a warmer way. It suits Indian and Persian sweets.
      limits: It leaves specks in clear syrup.
