- id: honey
  name: Honey
  emoji: 🍯
  foods: [honey]
  basis: 1 cup
  verbSets: [melting, creaming]
  options:
    - id: honey-maple-syrup
      name: Maple syrup
      components: [1 cup maple syrup]
      prep: [Use it the same way.]
      tradeoffs: Thinner and a little less sweet, with a maple taste.
      limits: Glazes take longer to thicken, and no-bake bars hold less firmly.
    - id: honey-agave-syrup
      name: Agave syrup
      components: [1 cup agave syrup]
      prep: [Use it the same way.]
      tradeoffs: Just as sweet, and more neutral.
      limits: It browns quickly in the oven.
    - id: honey-golden-syrup
      name: Golden syrup
      components: [1 cup golden syrup]
      prep: [Warm the spoon so that it slides off.]
      tradeoffs: Just as thick and sticky, with a toffee taste.
      limits: It is slow to dissolve in cold dressings.
    - id: honey-sugar-and-water
      name: Sugar and water
      components: [1 1/4 cup sugar, 1/4 cup water]
      prep: [Warm them together until the sugar has mostly dissolved.]
      tradeoffs: Plain sweetness, and bakes dry out sooner.
      limits: It crystallizes as it cools, so not for drizzling.
      stepRules:
        - verbSets: [ordinary, melting, creaming]
          rewrite: sugar syrup
          addPrepStep: Warm {sugar} with {water} until mostly dissolved.

- id: hot-honey
  name: Hot honey
  emoji: 🌶️
  foods: [hot honey]
  basis: 1/4 cup
  options:
    - id: hot-honey-chili-maple-syrup
      name: Chili maple syrup
      components: [1/4 cup maple syrup, 1/2 tsp red pepper flakes]
      prep: [Warm together for 2 minutes and leave to steep.]
      tradeoffs: Thinner, with a maple taste.
      limits: It softens crisp coatings sooner.
      stepRules:
        - verbSets: [ordinary]
          rewrite: chili maple syrup
          addPrepStep: Warm {maple syrup} with {red pepper flakes} for 2 minutes.
    - id: hot-honey-honey-and-hot-sauce
      name: Honey and hot sauce
      components: [1/4 cup honey, 2 tsp hot sauce]
      prep: [Stir together and taste.]
      tradeoffs: A little tangier.
      limits: Hot sauces vary, so add it slowly.
      stepRules:
        - verbSets: [ordinary]
          rewrite: hot honey
          addPrepStep: Stir {hot sauce} into {honey}.

- id: maple-syrup
  name: Maple syrup
  emoji: 🍁
  foods: [maple syrup]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: maple-syrup-agave-syrup
      name: Agave syrup
      components: [1 cup agave syrup]
      prep: [Start with a little less and taste.]
      tradeoffs: Sweeter and more neutral.
      limits: It browns quickly in the oven.
    - id: maple-syrup-honey
      name: Honey
      components: [1 cup honey]
      prep: [Warm it so that it pours.]
      tradeoffs: Thicker, sweeter and floral.
      limits: Never give honey to a baby under one.
    - id: maple-syrup-brown-sugar-syrup
      name: Brown sugar syrup
      components: [1 cup brown sugar, 1/2 cup water]
      prep: [Simmer together for 3 minutes and cool.]
      tradeoffs: Caramel in place of maple.
      limits: It may crystallize after a few days.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: brown sugar syrup
          addPrepStep: Simmer {brown sugar} with {water} for 3 minutes, then cool.

- id: agave-syrup
  name: Agave syrup
  emoji: 🌵
  foods: [agave syrup, coconut nectar, honey syrup]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: agave-syrup-maple-syrup
      name: Maple syrup
      components: [1 cup maple syrup]
      prep: [Use it the same way.]
      tradeoffs: A little less sweet, with a maple taste.
      limits: It darkens pale drinks.
    - id: agave-syrup-simple-syrup
      name: Simple syrup
      components: [1 1/3 cup simple syrup]
      prep: [Dissolve sugar in the same amount of hot water and cool.]
      tradeoffs: Clean and neutral.
      limits: Too watery for baking.

- id: corn-syrup
  name: Corn syrup
  emoji: 🌽
  foods: [light corn syrup, dark corn syrup]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: corn-syrup-golden-syrup
      name: Golden syrup
      components: [1 cup golden syrup]
      prep: [Use it the same way.]
      tradeoffs: Golden, with a buttery taste.
      limits: It tints white icing and clear candy.
    - id: corn-syrup-brown-rice-syrup
      name: Brown rice syrup
      components: [1 cup brown rice syrup]
      prep: [Warm it so that it pours.]
      tradeoffs: Nuttier, and it keeps candy smooth just as well.
      limits: Some brands are made with barley.
    - id: corn-syrup-sugar-and-water
      name: Sugar and water
      components: [1 1/4 cup sugar, 1/3 cup water]
      prep: [Simmer together until clear.]
      tradeoffs: Sweeter and thinner.
      limits: It crystallizes, so not for candy or caramel.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: sugar syrup
          addPrepStep: Simmer {sugar} with {water} until clear.

- id: golden-syrup
  name: Golden syrup
  emoji: 🥞
  foods: [golden syrup, brown rice syrup, sorghum syrup]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: golden-syrup-light-corn-syrup
      name: Light corn syrup
      components: [1 cup light corn syrup]
      prep: [Add a little molasses for color if you have it.]
      tradeoffs: The same texture, with a plainer taste.
      limits: Too bland for treacle tart.
    - id: golden-syrup-honey
      name: Honey
      components: [1 cup honey]
      prep:
        - Choose a mild, runny one.
      tradeoffs: Sweeter and floral.
      limits: It browns sooner. Never give honey to a baby under one.
    - id: golden-syrup-maple-syrup
      name: Maple syrup
      components: [1 cup maple syrup]
      prep: [Simmer it for a few minutes to thicken.]
      tradeoffs: Thinner, with a maple taste.
      limits: Flapjacks and bars are more crumbly.

- id: molasses
  name: Molasses
  emoji: 🫙
  foods: [molasses, date syrup, grape molasses]
  basis: 1 cup
  verbSets: [melting, creaming]
  options:
    - id: molasses-dark-corn-syrup
      name: Dark corn syrup
      components: [1 cup dark corn syrup]
      prep: [Use it the same way.]
      tradeoffs: Milder and less bitter.
      limits: It is less acidic, so bakes with baking soda rise a little less.
    - id: molasses-dark-brown-sugar-and-water
      name: Dark brown sugar and water
      components:
        - 3/4 cup dark brown sugar
        - 1/4 cup water, hot
      prep: [Stir until dissolved.]
      tradeoffs: Lighter in color and taste.
      limits: Gingerbread is less sticky.
      stepRules:
        - verbSets: [ordinary, melting, creaming]
          rewrite: brown sugar syrup
          addPrepStep: Stir {dark brown sugar} into {water} until dissolved.
    - id: molasses-maple-syrup
      name: Maple syrup
      components: [1 cup maple syrup]
      prep: [Choose the darkest grade.]
      tradeoffs: Thinner and sweeter.
      limits: Cookies spread more.

- id: barley-malt-syrup
  name: Barley malt syrup
  emoji: 🌾
  foods: [barley malt syrup]
  basis: 1 tbsp
  verbSets: [melting, kneading]
  options:
    - id: barley-malt-syrup-molasses
      name: Molasses
      components: [1 tbsp molasses]
      prep: [Choose a mild one.]
      tradeoffs: Darker and a little more bitter.
      limits: Blackstrap is too strong.
    - id: barley-malt-syrup-honey
      name: Honey
      components: [2 tsp honey]
      prep: [Use it the same way.]
      tradeoffs: Sweeter, without the malt taste.
      limits: Bagels come out paler.

- id: pomegranate-molasses
  name: Pomegranate molasses
  emoji: 🫙
  foods: [pomegranate molasses]
  basis: 1 tbsp
  options:
    - id: pomegranate-molasses-reduced-pomegranate-juice
      name: Reduced pomegranate juice
      components: [1/4 cup pomegranate juice, 1/2 tsp lemon juice, 1 tsp sugar]
      prep: [Simmer together until a quarter is left.]
      tradeoffs: Very close, and a little fruitier.
      limits: It burns quickly at the end.
      stepRules:
        - verbSets: [ordinary]
          rewrite: pomegranate syrup
          addPrepStep: Simmer {pomegranate juice}, {lemon juice} and {sugar} until syrupy.
    - id: pomegranate-molasses-balsamic-vinegar-and-maple-syrup
      name: Balsamic vinegar and maple syrup
      components: [2 tsp balsamic vinegar, 1 tsp maple syrup]
      prep: [Stir together.]
      tradeoffs: Sweet and sour, but thinner and less fruity.
      limits: Too runny to drizzle.
      rewrite: balsamic vinegar and maple syrup

- id: apricot-jam
  name: Apricot jam and marmalade
  emoji: 🍑
  foods: [apricot jam, marmalade]
  basis: 1 tbsp
  verbSets: [melting]
  options:
    - id: apricot-jam-apple-jelly
      name: Apple jelly
      components: [1 tbsp apple jelly]
      prep: [Warm it until it runs., Add orange zest if it replaces marmalade.]
      tradeoffs: A clear, mild glaze that needs no straining.
      limits: It has no pieces of fruit for a filling.
    - id: apricot-jam-golden-syrup-and-lemon
      name: Golden syrup and lemon
      components: [1 tbsp golden syrup, 1/2 tsp lemon juice]
      prep: [Warm them together.]
      tradeoffs: Shiny and sweeter.
      limits: For glazing only, since it does not set.
      rewrite: golden syrup and lemon juice

- id: lemon-curd
  name: Lemon curd
  emoji: 🍋
  foods: [lemon curd]
  basis: 1 cup
  options:
    - id: lemon-curd-vegan-lemon-curd
      name: Vegan lemon curd
      components: [1 cup vegan lemon curd]
      qualifier: vegan
      prep: [Stir it to loosen.]
      tradeoffs: More like a jelly, and less rich.
      limits: Some brands use soy or cashews.
    - id: lemon-curd-nut-free
      name: Nut-free vegan lemon curd
      components: [1 cup nut-free vegan lemon curd]
      qualifier: nut-free vegan
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Stir it to loosen.
      tradeoffs: More like a jelly, and less rich.
      limits: Some brands use soy.
      rewrite: vegan lemon curd
    - id: lemon-curd-coconut-lemon-filling
      name: Coconut lemon filling
      components:
        - 2/3 cup coconut milk
        - 1/3 cup lemon juice
        - 1/3 cup sugar
        - 1 1/2 tbsp cornstarch
      prep:
        - Whisk everything together cold.
        - Simmer for 2 minutes, stirring, then chill.
      tradeoffs: Just as sharp, but paler, with a hint of coconut.
      limits: It weeps after freezing.
      stepRules:
        - verbSets: [ordinary]
          rewrite: lemon filling
          addPrepStep: Whisk {coconut milk}, {lemon juice}, {sugar} and {cornstarch} in a pan. Simmer for 2 minutes, stirring, then chill.
