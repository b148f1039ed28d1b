- id: almond-milk
  name: Almond milk
  emoji: 🥛
  foods: [almond milk]
  basis: 1 cup
  options:
    - id: almond-milk-oat
      name: Oat milk
      components: [1 cup oat milk]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Creamier and a little sweeter.
      limits: Some brands are made alongside nut milks, so read the label.
      verbSets: [melting, tempering, kneading]
    - id: almond-milk-soy
      name: Soy milk
      components: [1 cup soy milk]
      prep:
        - Shake the carton well.
      tradeoffs: Fuller, and bakes brown more.
      limits: It can curdle in very hot coffee.
      verbSets: [melting, tempering, kneading]
    - id: almond-milk-rice
      name: Rice milk
      components: [1 cup rice milk]
      prep:
        - Shake the carton well.
      tradeoffs: Just as light, and sweeter.
      limits: It adds no body to sauces. It is not advised as a drink for children under five.
      verbSets: [melting, tempering, kneading]

- id: cashew-milk
  name: Cashew and other nut milks
  emoji: 🥛
  foods: [cashew milk, nut milk, peanut milk]
  basis: 1 cup
  options:
    - id: cashew-milk-oat
      name: Oat milk
      components: [1 cup oat milk]
      prep:
        - Choose a full-fat or barista kind.
      tradeoffs: Similarly creamy, with a cereal note.
      limits: Some brands are made alongside nut milks, so read the label.
      verbSets: [melting, tempering]
    - id: cashew-milk-hemp
      name: Hemp milk
      components: [1 cup hemp milk]
      prep:
        - Shake the carton well.
      tradeoffs: Creamy and a little grassy.
      limits: The flavor shows in delicate desserts.
      verbSets: [melting, tempering]

- id: soy-milk
  name: Soy milk
  emoji: 🥛
  foods: [soy milk]
  basis: 1 cup
  options:
    - id: soy-milk-oat
      name: Oat milk
      components: [1 cup oat milk]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Just as creamy, with less protein.
      limits: It does not thicken with lemon juice or vinegar.
      verbSets: [melting, tempering, kneading]
    - id: soy-milk-pea
      name: Pea milk
      components: [1 cup pea milk]
      prep:
        - Shake the carton well.
      tradeoffs: The closest in protein and body.
      limits: Peas are legumes, and some people who react to soy or peanuts react to them too.
      verbSets: [melting, tempering, kneading]
    - id: soy-milk-rice
      name: Rice milk
      components: [1 cup rice milk]
      prep:
        - Shake the carton well.
      tradeoffs: Thinner and sweeter.
      limits: It will not make mayonnaise, yogurt or tofu. It is not advised as a drink for children under five.
      verbSets: [melting, tempering, kneading]

- id: oat-milk
  name: Oat milk
  emoji: 🥛
  foods: [oat milk]
  basis: 1 cup
  options:
    - id: oat-milk-soy
      name: Soy milk
      components: [1 cup soy milk]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Less sweet, with more protein.
      limits: It curdles with acid.
      verbSets: [melting, tempering, kneading]
    - id: oat-milk-rice
      name: Rice milk
      components: [1 cup rice milk]
      prep:
        - Shake the carton well.
      tradeoffs: A similar sweetness, but thinner.
      limits: It does not froth. It is not advised as a drink for children under five.
      verbSets: [melting, tempering, kneading]
    - id: oat-milk-dairy
      name: Milk
      components: [1 cup milk]
      prep:
        - Use whole or low-fat milk.
      tradeoffs: Less sweet, and bakes brown more.
      limits: It scorches more easily, so stir as it heats.
      verbSets: [melting, tempering, kneading]

- id: coconut-milk
  name: Coconut milk
  emoji: 🥥
  foods: [coconut milk]
  basis: 1 cup
  options:
    - id: coconut-milk-cream
      name: Coconut cream and water
      components: [2/3 cup coconut cream, 1/3 cup water]
      prep:
        - Whisk the coconut cream with the water.
      tradeoffs: Almost the same.
      limits: Do not use cream of coconut, which is sweetened.
      stepRules:
        - verbSets: [ordinary, melting]
          rewrite: thinned coconut cream
          addPrepStep: Whisk {coconut cream} with {water}.
    - id: coconut-milk-oat
      name: Oat cream
      components: [1 cup oat cream]
      prep:
        - Stir it in near the end of cooking.
      tradeoffs: Creamy, with no coconut flavor.
      limits: It does not set or whip when chilled.
      verbSets: [melting]
    - id: coconut-milk-dairy
      name: Half-and-half
      components: [1 cup half-and-half]
      prep:
        - Add it over low heat.
      tradeoffs: A similar richness with a dairy taste.
      limits: It splits if boiled with lime or tamarind.
      verbSets: [melting]

- id: coconut-cream
  name: Coconut cream
  emoji: 🥥
  foods: [coconut cream]
  basis: 1 cup
  options:
    - id: coconut-cream-milk
      name: The top of canned coconut milk
      components: [2 cup full-fat coconut milk]
      prep:
        - Chill the full-fat coconut milk overnight.
        - Lift off the solid layer and use only that.
      tradeoffs: The same thing, though the yield varies by brand.
      limits: Light coconut milk does not separate.
      stepRules:
        - verbSets: [ordinary, melting, whipping]
          rewrite: coconut cream
          addPrepStep: Chill {full-fat coconut milk} overnight. Lift off the solid layer and use only that.
    - id: coconut-cream-vegan
      name: Vegan whipping cream
      components: [1 cup vegan whipping cream]
      prep:
        - Chill it well if you plan to whip it.
      tradeoffs: Lighter, with a neutral flavor.
      limits: It sets less firmly. Many brands still contain coconut.
      verbSets: [melting, whipping]
    - id: coconut-cream-dairy
      name: Heavy cream
      components: [1 cup heavy cream]
      prep:
        - Use it straight from the carton.
      tradeoffs: Just as rich, with no coconut flavor.
      limits: Chilled desserts come out softer.
      verbSets: [melting, whipping]
