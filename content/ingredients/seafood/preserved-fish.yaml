- id: tuna
  name: Canned tuna
  emoji: 🐟
  foods: [tuna]
  roleSet: seafood
  basis: 5 oz
  options:
    - id: tuna-chickpeas
      name: Crushed chickpeas
      components: ['1 cup chickpeas, cooked and crushed']
      roles: [flaked, precooked, paste]
      prep:
        - Crush them with a fork.
        - Add crumbled nori or capers for a briny taste.
      tradeoffs: Good in sandwiches, salads and pasta bakes.
      limits: Milder and starchier. They cannot replace a tuna steak.
      verbSets: [shaping]
    - id: tuna-jackfruit
      name: Young jackfruit
      components: ['5 oz young jackfruit, drained']
      roles: [flaked, precooked]
      prep:
        - Rinse it, squeeze it dry and flake it.
      tradeoffs: Looks very like tuna.
      limits: It has little protein and needs a bold dressing.
      verbSets: [shredding]
      rewrite: jackfruit
    - id: tuna-tofu
      name: Extra-firm tofu
      components: [5 oz extra-firm tofu]
      roles: [whole-cut, pieces, warmed]
      prep:
        - Press it, then cut it up and season it well.
      tradeoffs: Firm pieces with plenty of protein.
      limits: It has no taste of the sea.
      verbSets: [searing]
      rewrite: tofu
    - id: tuna-chicken
      name: Cooked chicken
      components: [1 cup cooked chicken]
      roles: [flaked, precooked]
      prep:
        - Shred it finely.
      tradeoffs: A similar texture and a milder taste.
      limits: Drier, so add a little more dressing.
      verbSets: [shredding, shaping]
      rewrite: chicken

- id: canned-salmon
  name: Canned salmon
  emoji: 🐟
  foods: [canned salmon]
  basis: 6 oz
  options:
    - id: canned-salmon-chickpeas
      name: Crushed chickpeas
      components: ['1 cup chickpeas, cooked and crushed']
      prep:
        - Crush them, leaving some texture.
      tradeoffs: They hold together well in patties.
      limits: Milder, so add lemon and herbs.
      verbSets: [shaping, searing]
    - id: canned-salmon-tuna
      name: Canned tuna
      components: [6 oz canned tuna]
      prep:
        - Drain it well.
      tradeoffs: Firmer and leaner.
      limits: Patties are a little drier.
      verbSets: [shaping, searing]
      rewrite: tuna

- id: smoked-salmon
  name: Smoked salmon
  emoji: 🐟
  foods: [smoked salmon]
  basis: 4 oz
  options:
    - id: smoked-salmon-carrot
      name: Smoky carrot ribbons
      components: [5 oz carrots, 1 tbsp olive oil, 1/2 tsp smoked paprika, 1/4 tsp salt]
      prep:
        - Peel the carrots into ribbons and steam for 4 minutes.
        - Toss with the olive oil, the smoked paprika and the salt, and chill for an hour.
      tradeoffs: Silky, smoky and the right color.
      limits: Sweeter than fish, and best served cold.
      stepRules:
        - verbSets: [ordinary]
          rewrite: carrot lox
          addPrepStep:
            For the carrot lox, peel {carrots} into ribbons and steam for 4 minutes. Toss with
            {olive oil}, {smoked paprika} and {salt}, and chill for an hour.
    - id: smoked-salmon-trout
      name: Smoked trout
      components: [4 oz smoked trout]
      prep:
        - Remove the skin and any bones.
      tradeoffs: Milder and flakier.
      limits: It will not drape or roll.

- id: smoked-fish
  name: Smoked fish
  emoji: 🐟
  foods: [smoked fish]
  basis: 8 oz
  options:
    - id: smoked-fish-tofu
      name: Smoked tofu
      components: [8 oz smoked tofu]
      prep:
        - Tear it into flakes.
      tradeoffs: Smoky and firm in rice dishes and chowder.
      limits: It needs no poaching, and more salt.
    - id: smoked-fish-palm
      name: Smoky hearts of palm
      components: [8 oz hearts of palm, 1 tsp smoked paprika]
      prep:
        - Drain and flake the hearts of palm.
        - Toss with the smoked paprika.
      tradeoffs: Soft flakes for pâté and cakes.
      limits: Lean and tangy, so use less lemon.
      stepRules:
        - verbSets: [ordinary]
          rewrite: hearts of palm
          addPrepStep: Drain and flake {hearts of palm}. Toss with {smoked paprika}.

- id: anchovies
  name: Anchovies
  emoji: 🐟
  foods: [anchovy]
  basis: 4
  options:
    - id: anchovies-capers
      name: Capers
      components: ['1 tbsp capers, chopped']
      prep:
        - Drain them and chop or mash them.
      tradeoffs: Salty and briny in dressings and sauces.
      limits: Less savory, and they do not dissolve.
    - id: anchovies-miso
      name: White miso
      components: [2 tsp white miso]
      prep:
        - Stir it in with the liquid.
      tradeoffs: Deeply savory, and it blends in completely.
      limits: It scorches in hot oil and is no use as a topping.
      rewrite: miso
    - id: anchovies-fish-sauce
      name: Fish sauce
      components: [2 tsp fish sauce]
      prep:
        - Add it with the liquid, then taste.
      tradeoffs: The same depth, with no chopping.
      limits: It spits in hot oil and is no use as a topping.

- id: anchovy-paste
  name: Anchovy paste
  emoji: 🐟
  foods: [anchovy paste]
  basis: 1 tsp
  options:
    - id: anchovy-paste-capers
      name: Mashed capers
      components: ['2 tsp capers, mashed']
      prep:
        - Drain them and mash with a fork.
      tradeoffs: Briny and sharper.
      limits: Use a little less lemon or vinegar.
    - id: anchovy-paste-miso
      name: White miso
      components: [1 tsp white miso]
      prep:
        - Whisk it in until smooth.
      tradeoffs: Savory and slightly sweet.
      limits: It scorches in hot oil.
      rewrite: miso
    - id: anchovy-paste-fillets
      name: Anchovy fillets
      components: ['2 anchovy fillets, mashed']
      prep:
        - Mash them with the side of a knife.
      tradeoffs: A cleaner, stronger taste.
      limits: Small pieces show in a smooth dressing.
      rewrite: anchovies

- id: bonito-flakes
  name: Bonito flakes
  emoji: 🐟
  foods: [bonito flakes]
  basis: 1 cup
  options:
    - id: bonito-flakes-shiitake
      name: Dried shiitake mushrooms
      components: [3 dried shiitake mushrooms]
      prep:
        - Soak them in the recipe's water for at least 30 minutes, then heat gently.
      tradeoffs: An earthy, savory stock with no smoke.
      limits: For stock only. They need a long soak, not a quick steep.
      convertible: false
    - id: bonito-flakes-nori
      name: Shredded nori
      components: [2 nori]
      prep:
        - Toast the sheets and snip them into fine strips.
      tradeoffs: A taste of the sea on rice, tofu and pancakes.
      limits: A topping only. It does not make stock.
      convertible: false

- id: roe
  name: Caviar and roe
  emoji: 🐟
  foods: [caviar, salmon roe, tobiko, masago]
  basis: 2 tbsp
  options:
    - id: roe-capers
      name: Small capers
      components: [1 tbsp capers]
      prep:
        - Rinse and dry them.
      tradeoffs: A salty burst on canapés.
      limits: Sharper, and they do not pop.

- id: salt-cod
  name: Salt cod
  emoji: 🐟
  foods: [salt cod]
  basis: 1 lb
  options:
    - id: salt-cod-palm
      name: Hearts of palm
      components: ['1 lb hearts of palm, drained and chopped']
      prep:
        - Skip the soaking and poaching.
        - Squeeze them dry and salt them well.
      tradeoffs: Soft flakes for fritters and stews.
      limits: Milder and tangier than salt cod.
      convertible: false

- id: dried-shrimp
  name: Dried shrimp
  emoji: 🦐
  foods: [dried shrimp, dried scallop, dried anchovy]
  basis: 1 tbsp
  options:
    - id: dried-shrimp-shiitake
      name: Dried shiitake mushrooms
      components: ['1 tbsp dried shiitake mushrooms, finely chopped']
      prep:
        - Soak or grind them as the recipe says.
      tradeoffs: Just as savory and chewy, but earthy.
      limits: They are not salty, so taste the dish at the end.
      verbSets: [toasting]
      rewrite: dried shiitake
