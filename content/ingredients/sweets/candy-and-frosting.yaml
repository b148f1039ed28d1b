- id: marshmallows
  name: Marshmallows
  emoji: ☁️
  foods: [marshmallows]
  roleSet: marshmallow
  basis: 1 cup
  verbSets: [melting, toasting]
  options:
    - id: marshmallows-vegan-marshmallows
      name: Vegan marshmallows
      components: [1 cup vegan marshmallows]
      qualifier: vegan
      prep:
        - Melt them over low heat with a little extra fat, and allow more time.
      tradeoffs: They taste and toast much the same.
      limits: They will not set a mousse or pie. Many contain soy.
    - id: marshmallows-marshmallow-creme
      name: Marshmallow creme
      components: [1/2 cup marshmallow creme]
      convertible: false
      prep: [Spoon or spread it on.]
      tradeoffs: Soft and sticky, with no gelatin.
      limits: It contains egg, and cereal bars stay soft.

- id: marshmallow-creme
  name: Marshmallow creme
  emoji: ☁️
  foods: [marshmallow creme]
  basis: 7 oz
  verbSets: [melting]
  options:
    - id: marshmallow-creme-vegan
      name: Vegan marshmallow creme
      components: [7 oz vegan marshmallow creme]
      prep:
        - Use it straight from the tub.
      tradeoffs: Just as sweet, and a little softer.
      limits: Hard to find. Most brands contain soy.
    - id: marshmallow-creme-melted-vegan-marshmallows
      name: Melted vegan marshmallows
      components: [7 oz vegan marshmallows, 2 tbsp light corn syrup]
      prep:
        - Melt them together over low heat, stirring.
      tradeoffs: Denser and stickier.
      limits: It firms as it cools, so use it warm.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: melted vegan marshmallows
          addPrepStep: Melt {vegan marshmallows} with {light corn syrup} over low heat.
    - id: marshmallow-creme-aquafaba-fluff
      name: Aquafaba fluff
      components: [1/2 cup aquafaba, 3/4 cup superfine sugar, 1/4 tsp cream of tartar]
      convertible: false
      prep:
        - Whip the aquafaba and cream of tartar to firm peaks.
        - Beat in the sugar a spoonful at a time.
      tradeoffs: Lighter and glossy.
      limits: It deflates within hours, and will not set fudge.
      stepRules:
        - verbSets: [ordinary]
          rewrite: aquafaba fluff
          addPrepStep: Whip {aquafaba} with {cream of tartar} to firm peaks, then slowly beat in {superfine sugar}.

- id: sprinkles
  name: Sprinkles
  emoji: 🎉
  foods: [sprinkles]
  basis: 1 tbsp
  options:
    - id: sprinkles-colored-sugar
      name: Colored sugar
      components: [1 tbsp colored sugar]
      prep: [Scatter it on while the icing is wet.]
      tradeoffs: Sparkly, with a finer crunch.
      limits: It dissolves in batter. Red and pink may be dyed with carmine.
    - id: sprinkles-freeze-dried-raspberries
      name: Freeze-dried raspberries
      components:
        - 1 tbsp freeze-dried raspberries, crushed
      prep: [Crush them and scatter just before serving.]
      tradeoffs: Bright pink and tart.
      limits: They soften within hours.
    - id: sprinkles-shredded-coconut
      name: Shredded coconut
      components: [1 tbsp shredded coconut]
      prep:
        - Use it plain, or shake it with a drop of food coloring.
      tradeoffs: Chewy, with a coconut taste.
      limits: It gives no confetti effect in a batter.

- id: chocolate-candies
  name: Chocolate candies
  emoji: 🍬
  foods:
    [
      chocolate candies,
      butterfinger,
      snickers,
      toblerone,
      ferrero rocher,
      kit kat,
      mars bar,
      creme eggs,
      cadbury chocolate,
      3 musketeers,
      mounds bar,
      almond joy,
      payday bar,
    ]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: chocolate-candies-allergy-friendly-chocolate-pieces
      name: Allergy-friendly chocolate pieces
      components:
        - 1 cup allergy-friendly dark chocolate, in bite-size pieces
      prep:
        - Look for chocolate made away from milk, soy, peanuts and nuts.
      tradeoffs: Plain chocolate, with no shell, crunch or filling.
      limits: Pieces soften in the oven more than coated candy does.
      rewrite: allergy-friendly chocolate
    - id: chocolate-candies-dried-cranberries
      name: Dried cranberries
      components: [1 cup dried cranberries]
      prep: [Stir them in as they are.]
      tradeoffs: Chewy, tart and colorful.
      limits: For cookies and snack mixes. They do not melt.
      verbSets: []

- id: caramel-sauce
  name: Caramel sauce
  emoji: 🍮
  foods: [caramel sauce]
  roleSet: caramel
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: caramel-sauce-vegan
      name: Vegan caramel sauce
      components: [1 cup vegan caramel sauce]
      roles: [sauce]
      prep:
        - Warm it a little to pour it.
      tradeoffs: Just as sweet and sticky, usually with a hint of coconut.
      limits: It stays pourable and will not set firm.
    - id: caramel-sauce-nut-free
      name: Nut-free vegan caramel sauce
      components: [1 cup nut-free vegan caramel sauce]
      roles: [sauce]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Warm it a little to pour it.
      tradeoffs: Just as sweet and sticky, usually with a hint of coconut.
      limits: It stays pourable and will not set firm.
      rewrite: vegan caramel sauce
    - id: caramel-sauce-coconut-caramel
      name: Coconut caramel
      components: [1 cup coconut cream, 2/3 cup brown sugar, 1/4 tsp salt]
      roles: [sauce]
      prep:
        - Simmer together for 15 minutes, stirring, until it coats a spoon.
      tradeoffs: Rich, with a light coconut taste.
      limits: It stays pourable and will not set firm.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: vegan caramel
          addPrepStep: Simmer {coconut cream}, {brown sugar} and {salt}, stirring, until thick enough to coat a spoon, 5 to 15 minutes depending on the amount. Let it cool.
    - id: caramel-sauce-date-caramel
      name: Date caramel
      components:
        - 1 cup dates, pitted
        - 1/2 cup water, hot
        - 1/4 tsp salt
      roles: [sauce]
      prep:
        - Soak the dates in the water for 10 minutes, then blend with the salt.
      tradeoffs: Thick and fruity.
      limits: It spreads instead of pouring.
      stepRules:
        - verbSets: [ordinary]
          rewrite: date purée
          addPrepStep: Soak {dates} in {water} for 10 minutes, then blend with {salt} until smooth.
    - id: caramel-sauce-candies
      name: Vegan soft caramels
      components: [8 oz vegan soft caramels]
      roles: [candy]
      prep:
        - Melt them over low heat, stirring.
      tradeoffs: Just as chewy, usually with a hint of coconut.
      limits: For a recipe whose “caramels” are candies. They are too stiff to pour.
      basis: 8 oz

- id: dulce-de-leche
  name: Dulce de leche
  emoji: 🍮
  foods: [dulce de leche]
  basis: 1 cup
  options:
    - id: dulce-de-leche-coconut
      name: Simmered coconut milk and brown sugar
      components: [2 1/2 cup coconut milk, 3/4 cup brown sugar, 1/4 tsp salt]
      prep:
        - Simmer everything gently, stirring often, until reduced by half and thick.
        - Chill before spreading.
      tradeoffs: Dark and sticky, with a coconut flavor.
      limits: It is softer, so keep pies and sandwich cookies chilled. Light coconut milk stays runny.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: vegan dulce de leche
          addPrepStep: Simmer {coconut milk}, {brown sugar} and {salt} gently in a pan, stirring often, until reduced by half and thick enough to coat a spoon. Allow about 15 minutes for each cup (240 ml) of liquid, and watch that it does not scorch. Chill.
    - id: dulce-de-leche-dates
      name: Date caramel
      components: ['1 1/4 cup dates, pitted', '1/3 cup water, hot', 1/4 tsp salt]
      prep: ['Soak the dates in the water for 10 minutes, then blend with the salt.']
      tradeoffs: Thick enough to spread, and fruity instead of milky.
      limits: It does not melt or pour.
      stepRules:
        - verbSets: [ordinary]
          rewrite: date purée
          addPrepStep: Soak {dates} in {water} for 10 minutes, then blend with {salt} until smooth.

- id: frosting
  name: Vanilla frosting
  emoji: 🧁
  foods: [frosting, swiss meringue buttercream, coconut pecan frosting]
  basis: 1 cup
  options:
    - id: frosting-vegan-frosting
      name: Vegan frosting
      components: [1 cup vegan frosting]
      qualifier: vegan
      prep: [Beat it briefly to lighten it.]
      tradeoffs: Sweeter and less buttery.
      limits: Most brands contain soy.
    - id: frosting-nut-free
      name: Nut-free vegan frosting
      components: [1 cup nut-free vegan frosting]
      qualifier: nut-free vegan
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Beat it briefly to lighten it.
      tradeoffs: Sweeter and less buttery.
      limits: Most brands contain soy.
      rewrite: vegan frosting
    - id: frosting-coconut-oil-frosting
      name: Coconut oil frosting
      components:
        - 1 1/2 cup powdered sugar
        - 1/3 cup coconut oil, soft
        - 2 tbsp coconut milk
      prep: [Beat together until fluffy.]
      tradeoffs: Bright white, with a light coconut taste.
      limits: It melts in a warm room and hardens in the fridge.
      stepRules:
        - verbSets: [ordinary]
          rewrite: homemade frosting
          addPrepStep: Beat {coconut oil}, {powdered sugar} and {coconut milk} until fluffy.

- id: chocolate-frosting
  name: Chocolate frosting
  emoji: 🍫
  foods: [chocolate frosting]
  basis: 1 cup
  verbSets: [melting]
  options:
    - id: chocolate-frosting-vegan
      name: Vegan chocolate frosting
      components: [1 cup vegan chocolate frosting]
      prep:
        - Beat it briefly to spread it, or warm it to pour it.
      tradeoffs: Sweeter and less buttery.
      limits: Most brands contain soy.
    - id: chocolate-frosting-coconut-ganache
      name: Coconut ganache
      components: [3/4 cup allergy-friendly chocolate chips, 1/2 cup coconut cream]
      prep:
        - Pour the hot coconut cream over the chips and stir.
        - Use it warm to pour, or cool and beat it to spread.
      tradeoffs: Darker and less sweet.
      limits: It sets firm in the fridge.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: coconut ganache
          addPrepStep: Heat {coconut cream} and stir in {allergy-friendly chocolate chips} until smooth. Cool until as thick as you need.
    - id: chocolate-frosting-vegan-chocolate-buttercream
      name: Vegan chocolate buttercream
      components:
        - 1 1/4 cup powdered sugar
        - 1/3 cup vegan butter
        - 1/4 cup cocoa powder
        - 1 tbsp water
      prep: [Beat together until fluffy.]
      tradeoffs: Light and sweet, and a little softer.
      limits: It cannot be poured.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan frosting
          addPrepStep: Beat {vegan butter}, {powdered sugar}, {cocoa powder} and {water} until fluffy.

- id: ganache
  name: Ganache
  emoji: 🍫
  foods: [ganache]
  basis: 1 cup
  options:
    - id: ganache-coconut
      name: Chocolate and coconut cream
      components: [1 cup allergy-friendly chocolate chips, 1/2 cup coconut cream]
      prep:
        - Pour the hot coconut cream over the chips and stir until smooth.
      tradeoffs: It sets the same way, with a hint of coconut.
      limits: It splits if it gets too hot.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: vegan ganache
          addPrepStep: Heat {coconut cream} and stir in {allergy-friendly chocolate chips} until smooth.
    - id: ganache-frosting
      name: Vegan chocolate frosting
      components: [1 cup vegan chocolate frosting]
      prep:
        - Warm it briefly to pour it.
      tradeoffs: Sweeter and less glossy.
      limits: Too soft for truffles.
      verbSets: [melting]

- id: hot-fudge
  name: Hot fudge sauce
  emoji: 🍫
  foods: [hot fudge]
  basis: 1 cup
  options:
    - id: hot-fudge-vegan
      name: Vegan hot fudge sauce
      components: [1 cup vegan hot fudge sauce]
      prep:
        - Warm it gently to pour it.
      tradeoffs: Darker and a little less creamy.
      limits: Some brands contain cashews or soy.
      verbSets: [melting]
      rewrite: vegan fudge sauce
    - id: hot-fudge-coconut
      name: Chocolate and coconut cream
      components: [2/3 cup allergy-friendly chocolate chips, 2/3 cup coconut cream]
      prep:
        - Pour the hot coconut cream over the chips and stir until smooth.
      tradeoffs: Less sweet and less chewy.
      limits: It firms up in the fridge, so warm it to pour it.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: vegan fudge sauce
          addPrepStep: Heat {coconut cream} and stir in {allergy-friendly chocolate chips} until smooth.

- id: cream-cheese-frosting
  name: Cream cheese frosting
  emoji: 🧁
  foods: [cream cheese frosting]
  basis: 1 cup
  options:
    - id: cream-cheese-frosting-bought
      name: Ready-made vegan cream cheese frosting
      components: [1 cup vegan cream cheese frosting]
      prep:
        - Stir it until smooth.
      tradeoffs: Sweeter and less tangy.
      limits: Most brands contain soy.
      rewrite: vegan frosting
    - id: cream-cheese-frosting-vegan-cream-cheese-frosting
      name: Vegan cream cheese frosting
      components: [1 1/2 cup powdered sugar, 1/4 cup vegan cream cheese, 3 tbsp vegan butter]
      prep:
        - Beat the vegan butter and sugar, then briefly beat in the cold vegan cream cheese.
      tradeoffs: Tangy, and softer than the dairy kind.
      limits: Too soft for tall piping. Keep it chilled.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan frosting
          addPrepStep: Beat {vegan butter} with {powdered sugar}, then briefly beat in {vegan cream cheese}. Chill.
    - id: cream-cheese-frosting-lemon-icing
      name: Lemon icing
      components: [2 cup powdered sugar, 3 tbsp lemon juice]
      convertible: false
      prep: [Stir until smooth.]
      tradeoffs: A thin, tangy layer that sets.
      limits: For drizzling, not for filling or piping.
      stepRules:
        - verbSets: [ordinary]
          rewrite: lemon icing
          addPrepStep: Stir {lemon juice} into {powdered sugar} until smooth.

- id: royal-icing
  name: Royal icing
  emoji: 🍪
  foods: [royal icing]
  basis: 1 cup
  options:
    - id: royal-icing-aquafaba-icing
      name: Aquafaba icing
      components: [2 cup powdered sugar, 3 tbsp aquafaba]
      prep:
        - Beat together for 5 minutes, until thick and glossy.
      tradeoffs: It pipes and floods the same way, but dries more slowly.
      limits: Let it dry overnight before stacking.
      stepRules:
        - verbSets: [ordinary]
          rewrite: aquafaba icing
          addPrepStep: Beat {aquafaba} with {powdered sugar} for 5 minutes, until thick and glossy.
    - id: royal-icing-corn-syrup-icing
      name: Corn syrup icing
      components: [2 cup powdered sugar, 2 tbsp water, 1 tbsp light corn syrup]
      prep: [Stir until smooth.]
      tradeoffs: Shiny, with a softer bite.
      limits: Too weak for a gingerbread house.
      stepRules:
        - verbSets: [ordinary]
          rewrite: icing
          addPrepStep: Stir {powdered sugar}, {water} and {light corn syrup} until smooth.
