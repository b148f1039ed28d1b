- id: ice-cream
  name: Ice cream
  emoji: 🍨
  foods:
    [
      ice cream,
      gelato,
      frozen yogurt,
      frozen custard,
      strawberry ice cream,
      coffee ice cream,
      caramel ice cream,
      rum raisin ice cream,
      mint ice cream,
      chocolate chip ice cream,
    ]
  basis: 1 cup
  options:
    - id: ice-cream-vegan
      name: Vegan ice cream
      components: [1 cup vegan ice cream]
      qualifier: vegan
      prep:
        - Let it soften for 5 minutes before scooping.
      tradeoffs: Creamy, with a hint of its oat, soy, nut or coconut base.
      limits: It freezes harder and melts faster.
      verbSets: [melting]
    - id: ice-cream-nut-free
      name: Nut-free vegan ice cream
      components: [1 cup nut-free vegan ice cream]
      qualifier: nut-free vegan
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Let it soften for 5 minutes before scooping.
      tradeoffs: Creamy, with a hint of its oat, soy or coconut base.
      limits: It freezes harder and melts faster.
      verbSets: [melting]
    - id: ice-cream-banana
      name: Blended frozen banana
      components: [2 banana]
      prep:
        - Slice and freeze the banana.
        - Blend until smooth just before you need it.
      tradeoffs: Like soft serve, and it tastes of banana.
      limits: It turns icy if refrozen, so it is no use in an ice cream cake.
      convertible: false
      stepRules:
        - verbSets: [ordinary]
          rewrite: blended banana
          addPrepStep: Slice and freeze {banana}. Blend until smooth just before you need it.

- id: chocolate-ice-cream
  name: Chocolate ice cream
  emoji: 🍨
  foods: [chocolate ice cream]
  basis: 1 cup
  options:
    - id: chocolate-ice-cream-vegan
      name: Vegan chocolate ice cream
      components: [1 cup vegan chocolate ice cream]
      qualifier: vegan
      prep:
        - Let it soften for 5 minutes before scooping.
      tradeoffs: Very close, since cocoa hides the base.
      limits: Many brands are made with nuts or soy.
      verbSets: [melting]
    - id: chocolate-ice-cream-banana
      name: Frozen banana and cocoa
      components: [2 banana, 1 tbsp cocoa powder]
      convertible: false
      prep:
        - Slice and freeze the banana.
        - Blend with the cocoa powder until smooth.
      tradeoffs: Soft and fudgy, with a banana flavor.
      limits: Serve it at once. It turns icy if refrozen.
      stepRules:
        - verbSets: [ordinary]
          rewrite: blended banana
          addPrepStep: Slice and freeze {banana}. Blend with {cocoa powder} until smooth.

- id: nut-ice-cream
  name: Ice cream with nuts or cookies
  emoji: 🍨
  foods: [butter pecan ice cream, rocky road ice cream, cookies and cream ice cream]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: nut-ice-cream-vanilla
      name: Vanilla ice cream
      components: [1 cup vanilla ice cream]
      prep:
        - Check the label for a nut or wheat warning.
      tradeoffs: Smooth, with no crunch.
      limits: It is still made from milk.
      rewrite: ice cream
    - id: nut-ice-cream-vegan
      name: Vegan ice cream
      components: [1 cup vegan ice cream]
      prep:
        - Choose the closest flavor that suits you.
      tradeoffs: Creamy, with a hint of its oat, soy, nut or coconut base.
      limits: It freezes harder and melts faster.
      qualifier: vegan

- id: sherbet
  name: Sherbet
  emoji: 🍧
  foods: [orange sherbet, sherbet]
  verbSets: [melting]
  basis: 1 cup
  options:
    - id: sherbet-sorbet
      name: Sorbet
      components: ['1 cup sorbet, in the same flavor']
      prep:
        - Let it soften for 5 minutes before scooping.
      tradeoffs: Sharper and icier.
      limits: It gives a punch less foam.
    - id: sherbet-frozen-yogurt
      name: Frozen yogurt
      components: ['1 cup frozen yogurt, in the same flavor']
      prep:
        - Let it soften for 5 minutes before scooping.
      tradeoffs: Creamier and tangier.
      limits: It clouds a clear punch.

- id: custard
  name: Custard
  emoji: 🍮
  foods: [custard, egg custard, prepared pudding]
  basis: 1 cup
  options:
    - id: custard-vegan
      name: Vegan custard
      components: [1 cup vegan custard]
      qualifier: vegan
      prep:
        - Serve it cold, or warm it gently.
      tradeoffs: Smooth and sweet, without the egg flavor.
      limits: It stays pourable, so a trifle layer is softer.
    - id: custard-nut-free
      name: Nut-free vegan custard
      components: [1 cup nut-free vegan custard]
      qualifier: nut-free vegan
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Serve it cold, or warm it gently.
      tradeoffs: Smooth and sweet, without the egg flavor.
      limits: It stays pourable, so a trifle layer is softer.
      rewrite: vegan custard
    - id: custard-soy
      name: Soy milk vanilla sauce
      components: [1 cup soy milk, 1 tbsp cornstarch, 2 tbsp sugar, 1/2 tsp vanilla extract]
      prep:
        - Whisk the cornstarch and the sugar into the soy milk.
        - Simmer for 2 minutes, stirring, then add the vanilla extract.
      tradeoffs: Smooth and pourable, but paler and lighter.
      limits: Too thin for a trifle layer unless you double the cornstarch.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vanilla sauce
          addPrepStep:
            Whisk {cornstarch} and {sugar} into {soy milk}. Simmer for 2 minutes, stirring, then
            add {vanilla extract}.
    - id: custard-coconut
      name: Coconut and maple sauce
      components: [1 cup coconut milk, 1 tbsp cornstarch, 2 tbsp maple syrup]
      prep:
        - Whisk the cornstarch and the maple syrup into the coconut milk.
        - Simmer for 2 minutes, stirring.
      tradeoffs: Rich, with a clear coconut flavor.
      limits: It stiffens in the fridge, so whisk it before serving.
      stepRules:
        - verbSets: [ordinary]
          rewrite: coconut sauce
          addPrepStep: Whisk {cornstarch} and {maple syrup} into {coconut milk}. Simmer for 2 minutes, stirring.

- id: pastry-cream
  name: Pastry cream
  emoji: 🍮
  foods: [pastry cream]
  basis: 1 cup
  options:
    - id: pastry-cream-soy
      name: Soy milk pastry cream
      components: [1 cup soy milk, 2 tbsp cornstarch, 3 tbsp sugar, 1/4 tsp vanilla powder]
      prep:
        - Whisk everything together cold.
        - Simmer for 2 minutes, stirring, then chill and whisk smooth.
      tradeoffs: Thick enough to pipe, but paler and lighter.
      limits: It weeps after freezing.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan pastry cream
          addPrepStep: Whisk {cornstarch}, {sugar} and {vanilla powder} into {soy milk}. Simmer for 2 minutes, stirring, then chill and whisk smooth.
    - id: pastry-cream-coconut
      name: Coconut milk pastry cream
      components: [1 cup coconut milk, 2 tbsp cornstarch, 3 tbsp sugar, 1/4 tsp vanilla powder]
      prep:
        - Whisk everything together cold.
        - Simmer for 2 minutes, stirring, then chill and whisk smooth.
      tradeoffs: Rich and thick, with a coconut flavor.
      limits: It weeps after freezing.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan pastry cream
          addPrepStep: Whisk {cornstarch}, {sugar} and {vanilla powder} into {coconut milk}. Simmer for 2 minutes, stirring, then chill and whisk smooth.
