- id: granulated-sugar
  name: Granulated sugar
  emoji: 🍬
  foods: [granulated sugar]
  basis: 1 cup
  verbSets: [creaming, melting]
  options:
    - id: granulated-sugar-superfine-sugar
      name: Superfine sugar
      components: [1 cup superfine sugar]
      prep: [Use it the same way.]
      tradeoffs: It dissolves faster, and cookies spread a little more.
      limits: It gives no crunch as a topping.
      verbSets: [creaming, melting, whipping]
    - id: granulated-sugar-light-brown-sugar
      name: Light brown sugar
      components: [1 cup light brown sugar]
      prep: [Pack it into the cup.]
      tradeoffs: Moister and darker, with a caramel taste.
      limits: Not for white cakes or crisp meringue.
    - id: granulated-sugar-coconut-sugar
      name: Coconut sugar
      components: [1 cup coconut sugar]
      prep: [Blend it briefly if it is coarse.]
      tradeoffs: Brown, toasty and a little less sweet.
      limits: It burns sooner in caramel and candy.
    - id: granulated-sugar-maple-syrup
      name: Maple syrup
      components: [3/4 cup maple syrup]
      convertible: false
      prep: [Cut the other liquid by 3 tablespoons for each cup of sugar.]
      tradeoffs: Moister and denser, and it browns sooner.
      limits: It cannot be creamed with butter.
      verbSets: []

- id: superfine-sugar
  name: Superfine (caster) sugar
  emoji: 🍬
  foods: [superfine sugar]
  basis: 1 cup
  verbSets: [creaming, melting, whipping]
  options:
    - id: superfine-sugar-granulated-sugar
      name: Granulated sugar
      components: [1 cup granulated sugar]
      prep: [Pulse it in a blender for 20 seconds.]
      tradeoffs: The same result once ground.
      limits: Unground, it can leave meringue gritty.

- id: brown-sugar
  name: Brown sugar
  emoji: 🟤
  foods: [brown sugar, dark brown sugar, muscovado sugar]
  basis: 1 cup
  verbSets: [creaming, melting]
  options:
    - id: brown-sugar-white-sugar-and-molasses
      name: White sugar and molasses
      components: [1 cup granulated sugar, 1 tbsp molasses]
      prep: [Rub them together with a fork., Double the molasses for dark brown sugar.]
      tradeoffs: The same as store-bought.
      limits: Blackstrap molasses makes it bitter.
      stepRules:
        - verbSets: [ordinary, creaming, melting]
          rewrite: brown sugar
          addPrepStep: Rub {molasses} into {granulated sugar} with a fork until evenly brown.
    - id: brown-sugar-coconut-sugar
      name: Coconut sugar
      components: [1 cup coconut sugar]
      prep: [Let it dissolve in the wet ingredients for 5 minutes.]
      tradeoffs: A similar toffee taste, but drier.
      limits: Cookies spread less.
    - id: brown-sugar-granulated-sugar
      name: Granulated sugar
      components: [1 cup granulated sugar]
      prep: [Use it the same way.]
      tradeoffs: Paler and crisper, with no caramel taste.
      limits: Bakes that rely on baking soda rise a little less.

- id: powdered-sugar
  name: Powdered sugar
  emoji: 🍚
  foods: [powdered sugar]
  basis: 1 cup
  verbSets: [creaming, whipping]
  options:
    - id: powdered-sugar-blended-sugar-and-cornstarch
      name: Blended sugar and cornstarch
      components: [2/3 cup granulated sugar, 2 tsp cornstarch]
      prep:
        - Blend on high until it feels like flour, then sift.
      tradeoffs: Very slightly grainy.
      limits: A food processor will not get it fine enough for smooth icing.
      stepRules:
        - verbSets: [ordinary, creaming, whipping]
          rewrite: powdered sugar
          addPrepStep: Blend {granulated sugar} with {cornstarch} to a fine powder, then sift.
    - id: powdered-sugar-blended-coconut-sugar
      name: Blended coconut sugar
      components: [3/4 cup coconut sugar, 1 tbsp arrowroot]
      prep:
        - Blend on high until it feels like flour, then sift.
      tradeoffs: Tan, with a caramel taste.
      limits: It cannot make white icing.
      stepRules:
        - verbSets: [ordinary, creaming, whipping]
          rewrite: powdered coconut sugar
          addPrepStep: Blend {coconut sugar} with {arrowroot} to a fine powder, then sift.

- id: turbinado-sugar
  name: Turbinado (demerara) sugar
  emoji: 🟤
  foods: [turbinado sugar, sanding sugar]
  basis: 1 tbsp
  verbSets: [creaming, melting]
  options:
    - id: turbinado-sugar-granulated-sugar
      name: Granulated sugar
      components: [1 tbsp granulated sugar]
      prep: [Sprinkle it on thickly.]
      tradeoffs: A thin, sparkling crust with less crunch.
      limits: It has no toffee taste.
    - id: turbinado-sugar-light-brown-sugar
      name: Light brown sugar
      components: [1 tbsp light brown sugar]
      prep: [Break up any lumps.]
      tradeoffs: A similar flavor, but moist.
      limits: It melts into a topping instead of staying crunchy.

- id: palm-sugar
  name: Palm and coconut sugar
  emoji: 🥥
  foods: [palm sugar, coconut sugar]
  basis: 1 tbsp
  verbSets: [creaming, melting]
  options:
    - id: palm-sugar-light-brown-sugar
      name: Light brown sugar
      components: [1 tbsp light brown sugar]
      prep: [Start with a little less and taste.]
      tradeoffs: Sweeter and less smoky.
      limits: Bakes come out moister.
    - id: palm-sugar-maple-syrup
      name: Maple syrup
      components: [1 tbsp maple syrup]
      prep: [Stir it in and taste.]
      tradeoffs: A similar gentle caramel note.
      limits: For curries and dressings, not baking.
      verbSets: []

- id: jaggery
  name: Jaggery and piloncillo
  emoji: 🟤
  foods: [jaggery, piloncillo]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: jaggery-dark-brown-sugar
      name: Dark brown sugar
      components: [1 cup dark brown sugar]
      prep: [Pack it into the cup. There is no need to grate it.]
      tradeoffs: Cleaner and less earthy.
      limits: Brittles and laddoos set a little differently.
    - id: jaggery-muscovado-sugar
      name: Muscovado sugar
      components: [1 cup muscovado sugar]
      prep: [Break up any lumps.]
      tradeoffs: Deep and close in flavor.
      limits: It darkens pale sweets.
