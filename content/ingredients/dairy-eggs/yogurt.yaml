- id: yogurt
  name: Yogurt
  emoji: 🥣
  foods: [yogurt]
  basis: 1 cup
  options:
    - id: yogurt-soy
      name: Soy yogurt
      components: [1 cup soy yogurt]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: The closest in tang and body, in both baking and marinades.
      limits: It splits if boiled, so add it over low heat.
      verbSets: [creaming, kneading]
    - id: yogurt-coconut
      name: Coconut yogurt
      components: [1 cup coconut yogurt]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Richer, with a coconut flavor.
      limits: It has little protein and thins when heated. Some brands blend in soy or nuts, and coconut-flavored dairy yogurt looks alike, so read the label.
      verbSets: [creaming, kneading]
    - id: yogurt-sour-cream
      name: Sour cream
      components: [1 cup sour cream]
      prep:
        - Stir to loosen it.
      tradeoffs: Thicker and richer.
      limits: Heavy in drinks and breakfast bowls.
      verbSets: [creaming, kneading]

- id: greek-yogurt
  name: Greek yogurt
  emoji: 🥣
  foods: [greek yogurt]
  basis: 1 cup
  options:
    - id: greek-yogurt-soy
      name: Thick soy yogurt
      components: [1 cup Greek-style soy yogurt]
      prep:
        - Choose plain and unsweetened.
        - If it is runny, drain it in a lined sieve for an hour.
      tradeoffs: Close in tang, though a little looser.
      limits: Yogurt doughs may need extra flour. It splits if boiled.
      verbSets: [creaming, kneading]
      rewrite: soy yogurt
    - id: greek-yogurt-coconut
      name: Thick coconut yogurt
      components: [1 cup Greek-style coconut yogurt]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Rich and spoonable, with a coconut flavor.
      limits: It has far less protein, so bakes are softer. Some brands blend in soy or nuts, and coconut-flavored dairy yogurt looks alike, so read the label.
      verbSets: [creaming, kneading]
      rewrite: coconut yogurt
    - id: greek-yogurt-strained
      name: Strained yogurt
      components: [2 cup plain yogurt]
      prep:
        - Drain the plain yogurt in a lined sieve in the fridge for 4 hours.
      tradeoffs: The same thing, made at home.
      limits: Yogurt with added thickeners drains poorly.
      stepRules:
        - verbSets: [ordinary, creaming, kneading]
          rewrite: strained yogurt
          addPrepStep: Drain {plain yogurt} in a lined sieve in the fridge for 4 hours.
    - id: greek-yogurt-sour-cream
      name: Sour cream
      components: [1 cup sour cream]
      prep:
        - Stir until smooth.
      tradeoffs: Richer and less sharp.
      limits: It has much less protein.
      verbSets: [creaming]

- id: flavored-yogurt
  name: Vanilla or fruit yogurt
  emoji: 🥣
  foods: [vanilla yogurt, fruit yogurt, honey yogurt]
  basis: 1 cup
  options:
    - id: flavored-yogurt-vegan
      name: Vegan yogurt
      components: [1 cup vegan yogurt]
      prep:
        - Choose the same flavor.
      tradeoffs: Just as sweet, and a little less tangy.
      limits: Most brands are made from soy, almonds or oats.
      qualifier: vegan
    - id: flavored-yogurt-nut-free
      name: Nut-free vegan yogurt
      components: [1 cup nut-free vegan yogurt]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Choose the same flavor.
      tradeoffs: Just as sweet, and a little less tangy.
      limits: Most brands are made from soy or oats.
      qualifier: nut-free vegan
      rewrite: vegan yogurt
    - id: flavored-yogurt-coconut
      name: Coconut yogurt and maple
      components: [1 cup coconut yogurt, 1 tbsp maple syrup]
      prep:
        - Stir the maple syrup into the coconut yogurt.
      tradeoffs: Richer and gently sweet.
      limits: Add fruit or vanilla if the recipe relies on that flavor.
      stepRules:
        - verbSets: [ordinary]
          rewrite: coconut yogurt
          addPrepStep: Stir {maple syrup} into {coconut yogurt}.
    - id: flavored-yogurt-soy
      name: Soy yogurt and jam
      components: [1 cup soy yogurt, 2 tbsp jam]
      prep:
        - Stir the jam into the soy yogurt.
      tradeoffs: Light and fruity.
      limits: The jam tints pale batters.
      stepRules:
        - verbSets: [ordinary]
          rewrite: soy yogurt
          addPrepStep: Stir {jam} into {soy yogurt}.

- id: labneh
  name: Labneh
  emoji: 🥣
  foods: [labneh]
  basis: 1 cup
  options:
    - id: labneh-coconut
      name: Strained coconut yogurt
      components: [2 cup coconut yogurt, 1/2 tsp salt]
      prep:
        - Stir the salt into the coconut yogurt.
        - Drain in a lined sieve in the fridge overnight.
      tradeoffs: Thick and tangy, with a coconut flavor.
      limits: Usually too soft to roll into balls.
      stepRules:
        - verbSets: [ordinary]
          rewrite: strained coconut yogurt
          addPrepStep: Stir {salt} into {coconut yogurt}. Drain in a lined sieve in the fridge overnight.
    - id: labneh-greek
      name: Strained Greek yogurt
      components: [1 1/2 cup Greek yogurt, 1/2 tsp salt]
      prep:
        - Stir the salt into the Greek yogurt.
        - Drain in a lined sieve in the fridge overnight.
      tradeoffs: Almost the same.
      limits: Fat-free yogurt turns chalky.
      stepRules:
        - verbSets: [ordinary]
          rewrite: strained yogurt
          addPrepStep: Stir {salt} into {Greek yogurt}. Drain in a lined sieve in the fridge overnight.

- id: plant-yogurt
  name: Soy or nut yogurt
  emoji: 🥣
  foods: [soy yogurt, greek-style soy yogurt, almond yogurt, cashew yogurt]
  basis: 1 cup
  options:
    - id: plant-yogurt-coconut
      name: Coconut yogurt
      components: [1 cup coconut yogurt]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Richer, with a coconut flavor.
      limits: Some brands blend in soy or nuts, so read the label.
    - id: plant-yogurt-oat
      name: Oat yogurt
      components: [1 cup oat yogurt]
      prep:
        - Stir until smooth.
      tradeoffs: Mild and less tangy.
      limits: Thin for dips. Only some brands are gluten-free.
