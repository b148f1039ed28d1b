- id: heavy-cream
  name: Heavy cream
  emoji: 🥛
  foods: [heavy cream]
  roleSet: cream
  basis: 1 cup
  options:
    - id: heavy-cream-vegan
      name: Vegan heavy cream
      components: [1 cup vegan heavy cream]
      prep:
        - Choose an unsweetened kind whose label says it whips.
        - Chill it well for whipping.
      tradeoffs: Cooks and whips much like cream, with a lighter taste.
      limits: Pouring and cooking kinds do not whip.
      verbSets: [whipping, melting, tempering, creaming, scrambling]
      rewrite: vegan cream
    - id: heavy-cream-nut-free
      name: Nut-free vegan heavy cream
      components: [1 cup nut-free vegan heavy cream]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Choose an unsweetened kind whose label says it whips.
        - Chill it well for whipping.
      tradeoffs: Cooks and whips much like cream, with a lighter taste.
      limits: Pouring and cooking kinds do not whip.
      verbSets: [whipping, melting, tempering, creaming, scrambling]
      rewrite: vegan cream
    - id: heavy-cream-oat
      name: Oat cream
      components: [1 cup oat cream]
      roles: [savory]
      prep:
        - Stir it in near the end of cooking.
      tradeoffs: Lighter and neutral in soups and pasta sauces.
      limits: Too lean to whip or to set a ganache.
      verbSets: [melting, tempering]
    - id: heavy-cream-coconut
      name: Coconut cream
      components: [1 cup coconut cream]
      roles: [sweet, savory]
      prep:
        - Stir the can until smooth before measuring.
      tradeoffs: Just as rich. Good in ganache, scones, soups and curries.
      limits: The coconut flavor shows in mild sauces. Do not use sweetened cream of coconut.
      verbSets: [melting, tempering, creaming]
    - id: heavy-cream-coconut-whipped
      name: Chilled coconut cream
      components: [1 cup coconut cream]
      roles: [whipped]
      prep:
        - Chill the coconut cream overnight.
        - Pour off any liquid before you whip it.
      tradeoffs: Whips to soft, dense peaks that taste of coconut.
      limits: It gains less volume than cream and slumps in a warm room.
      stepRules:
        - verbSets: [ordinary, whipping]
          rewrite: coconut cream
          addPrepStep: Chill {coconut cream} overnight. Pour off any liquid before you whip it.
    - id: heavy-cream-cashew
      name: Cashew cream
      components: [2/3 cup cashews, 2/3 cup water]
      roles: [savory, sweet]
      prep:
        - Cover the cashews with boiling water for 20 minutes, then drain.
        - Blend with the water until silky.
      tradeoffs: Mild and velvety. It thickens as it simmers.
      limits: It does not whip. Use raw, unsalted cashews.
      stepRules:
        - verbSets: [ordinary, melting, tempering]
          rewrite: cashew cream
          addPrepStep:
            Cover {cashews} with boiling water for 20 minutes, then drain. Blend with {water} until
            silky.
    - id: heavy-cream-milk-butter
      name: Milk and butter
      components: [3/4 cup milk, 1/4 cup butter]
      roles: [savory, sweet]
      prep:
        - Melt the butter and whisk it into the milk.
      tradeoffs: Rich enough for baking and soups, but thinner.
      limits: It does not whip.
      stepRules:
        - verbSets: [ordinary, melting, tempering]
          rewrite: milk mixture
          addPrepStep: Melt {butter} and whisk it into {milk}.

- id: light-cream
  name: Light cream
  emoji: 🥛
  foods: [cream]
  roleSet: cream
  basis: 1 cup
  options:
    - id: light-cream-vegan
      name: Vegan cream
      components: [1 cup vegan cream]
      roles: [sweet, savory]
      prep:
        - Choose an unsweetened pouring kind.
      tradeoffs: A similar body and a milder taste.
      limits: Simmer it gently. It does not whip.
      verbSets: [melting, tempering]
    - id: light-cream-nut-free
      name: Nut-free vegan cream
      components: [1 cup nut-free vegan cream]
      roles: [sweet, savory]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Choose an unsweetened pouring kind.
      tradeoffs: A similar body and a milder taste.
      limits: Simmer it gently. It does not whip.
      verbSets: [melting, tempering]
      rewrite: vegan cream
    - id: light-cream-oat
      name: Oat cream
      components: [1 cup oat cream]
      roles: [savory]
      prep:
        - Stir it in near the end of cooking.
      tradeoffs: Lighter and neutral in soups and pasta sauces.
      limits: Too lean to whip or to set a ganache.
      verbSets: [melting, tempering]
    - id: light-cream-coconut-milk
      name: Canned coconut milk
      components: [1 cup coconut milk]
      roles: [sweet, savory]
      prep:
        - Use a full-fat can and stir it smooth.
      tradeoffs: About as rich, with a coconut flavor.
      limits: It can overpower a delicate sauce.
      verbSets: [melting, tempering]
    - id: light-cream-whipping
      name: Vegan whipping cream
      components: [1 cup vegan whipping cream]
      roles: [whipped]
      prep:
        - Chill it well before you whip it.
      tradeoffs: Whips to light, steady peaks.
      limits: Many brands are sweetened.
      verbSets: [whipping, melting, tempering]
      rewrite: vegan cream
    - id: light-cream-whipping-nut-free
      name: Nut-free vegan whipping cream
      components: [1 cup nut-free vegan whipping cream]
      roles: [whipped]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Chill it well before you whip it.
      tradeoffs: Whips to light, steady peaks.
      limits: Many brands are sweetened.
      verbSets: [whipping, melting, tempering]
      rewrite: vegan cream
    - id: light-cream-coconut-whipped
      name: Chilled coconut cream
      components: [1 cup coconut cream]
      roles: [whipped]
      prep:
        - Chill the coconut cream overnight.
        - Pour off any liquid before you whip it.
      tradeoffs: Holds soft peaks and tastes of coconut.
      limits: Keep it cold until you serve it.
      stepRules:
        - verbSets: [ordinary, whipping]
          rewrite: coconut cream
          addPrepStep: Chill {coconut cream} overnight. Pour off any liquid before you whip it.
    - id: light-cream-dairy
      name: Heavy cream and milk
      components: [1/2 cup heavy cream, 1/2 cup milk]
      roles: [sweet, savory]
      prep:
        - Stir the heavy cream into the milk.
      tradeoffs: Almost the same.
      limits: Too thin to whip.
      stepRules:
        - verbSets: [ordinary, melting, tempering]
          rewrite: cream mixture
          addPrepStep: Stir {heavy cream} into {milk}.

- id: half-and-half
  name: Half-and-half
  emoji: 🥛
  foods: [half-and-half]
  roleSet: milk
  basis: 1 cup
  options:
    - id: half-and-half-vegan
      name: Plant-based half-and-half
      components: [1 cup plant-based half-and-half]
      prep:
        - Choose plain and unsweetened.
      tradeoffs: Very close in sauces, caramel and coffee.
      limits: Flavored creamers are too sweet for cooking.
      verbSets: [melting, tempering, scrambling]
    - id: half-and-half-nut-free
      name: Nut-free plant-based half-and-half
      components: [1 cup nut-free plant-based half-and-half]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Choose plain and unsweetened.
      tradeoffs: Very close in sauces, caramel and coffee.
      limits: Flavored creamers are too sweet for cooking.
      verbSets: [melting, tempering, scrambling]
      rewrite: plant-based half-and-half
    - id: half-and-half-coconut
      name: Light coconut milk
      components: [1 cup light coconut milk]
      prep:
        - Shake the can well.
      tradeoffs: A similar body, with a mild coconut flavor.
      limits: It can separate in iced drinks.
      verbSets: [melting, tempering, scrambling]
      rewrite: coconut milk
    - id: half-and-half-dairy
      name: Milk and heavy cream
      components: [3/4 cup milk, 1/4 cup heavy cream]
      prep:
        - Stir the heavy cream into the milk.
      tradeoffs: Almost the same.
      limits: It can curdle at a hard boil.
      stepRules:
        - verbSets: [ordinary, melting, tempering, scrambling]
          rewrite: cream mixture
          addPrepStep: Stir {heavy cream} into {milk}.

- id: coffee-creamer
  name: Coffee creamer
  emoji: ☕
  foods: [coffee creamer, non-dairy creamer]
  basis: 2 tbsp
  options:
    - id: coffee-creamer-oat
      name: Oat creamer
      components: [2 tbsp oat creamer]
      prep:
        - Shake the carton well.
      tradeoffs: Smooth, with a light cereal sweetness.
      limits: Only some brands are gluten-free.
    - id: coffee-creamer-coconut
      name: Canned coconut milk
      components: [2 tbsp coconut milk]
      prep:
        - Stir it smooth, then add it to the hot drink.
      tradeoffs: Rich and unsweetened, with a coconut flavor.
      limits: It forms flecks in iced coffee.

- id: sour-cream
  name: Sour cream
  emoji: 🥣
  foods: [sour cream]
  basis: 1 cup
  options:
    - id: sour-cream-vegan
      name: Vegan sour cream
      components: [1 cup vegan sour cream]
      prep:
        - Stir until smooth.
      tradeoffs: Close in dips, toppings and cakes, with a milder tang.
      limits: It thins if boiled, so add it off the heat.
      verbSets: [creaming, tempering]
    - id: sour-cream-nut-free
      name: Nut-free vegan sour cream
      components: [1 cup nut-free vegan sour cream]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Stir until smooth.
      tradeoffs: Close in dips, toppings and cakes, with a milder tang.
      limits: It thins if boiled, so add it off the heat.
      verbSets: [creaming, tempering]
      rewrite: vegan sour cream
    - id: sour-cream-soy
      name: Soy yogurt
      components: [1 cup soy yogurt]
      prep:
        - Choose plain and unsweetened.
        - Pour off any liquid.
      tradeoffs: Tangy and lighter. It keeps cakes moist.
      limits: Dips are runnier.
      verbSets: [creaming, tempering]
    - id: sour-cream-coconut
      name: Coconut yogurt
      components: [1 cup coconut yogurt]
      prep:
        - Choose a thick, unsweetened kind.
      tradeoffs: Rich and tangy, with some coconut flavor.
      limits: It melts into hot food instead of holding its shape. Some brands blend in soy or nuts, and coconut-flavored dairy yogurt looks alike, so read the label.
      verbSets: [creaming, tempering]
    - id: sour-cream-greek
      name: Greek yogurt
      components: [1 cup Greek yogurt]
      prep:
        - Use a full-fat kind.
      tradeoffs: Sharper and leaner.
      limits: It curdles if boiled.
      verbSets: [creaming, tempering]

- id: creme-fraiche
  name: Crème fraîche
  emoji: 🥣
  foods: [crème fraîche]
  basis: 1 cup
  options:
    - id: creme-fraiche-vegan
      name: Vegan sour cream
      components: [1 cup vegan sour cream]
      prep:
        - Stir it in off the heat.
      tradeoffs: Tangier and less buttery.
      limits: It may split in a long simmer.
      verbSets: [creaming, tempering]
    - id: creme-fraiche-nut-free
      name: Nut-free vegan sour cream
      components: [1 cup nut-free vegan sour cream]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Stir it in off the heat.
      tradeoffs: Tangier and less buttery.
      limits: It may split in a long simmer.
      verbSets: [creaming, tempering]
      rewrite: vegan sour cream
    - id: creme-fraiche-coconut
      name: Coconut cream and lemon
      components: [1 cup coconut cream, 1 tbsp lemon juice]
      prep:
        - Whisk the lemon juice into the coconut cream.
      tradeoffs: Rich and lightly sour, and it can simmer.
      limits: It tastes of coconut. Chill it if it must hold a spoonful.
      stepRules:
        - verbSets: [ordinary]
          rewrite: soured coconut cream
          addPrepStep: Whisk {lemon juice} into {coconut cream}.
    - id: creme-fraiche-dairy
      name: Sour cream and heavy cream
      components: [1/2 cup sour cream, 1/2 cup heavy cream]
      prep:
        - Whisk the sour cream with the heavy cream.
      tradeoffs: Very close, though looser.
      limits: Keep it below a boil.
      stepRules:
        - verbSets: [ordinary]
          rewrite: cream mixture
          addPrepStep: Whisk {sour cream} with {heavy cream}.

- id: crema
  name: Mexican crema
  emoji: 🥣
  foods: [mexican crema]
  basis: 1/2 cup
  options:
    - id: crema-vegan
      name: Vegan sour cream and lime
      components: [7 tbsp vegan sour cream, 1 tbsp lime juice]
      prep:
        - Stir the lime juice into the vegan sour cream.
      tradeoffs: Thin enough to drizzle, and a little sharper.
      limits: Best as a topping, not simmered.
      stepRules:
        - verbSets: [ordinary]
          rewrite: vegan sour cream
          addPrepStep: Stir {lime juice} into {vegan sour cream}.
    - id: crema-coconut
      name: Coconut yogurt
      components: [1/2 cup coconut yogurt]
      prep:
        - Whisk an unsweetened kind until it pours.
      tradeoffs: Cools chile heat well, with a hint of coconut.
      limits: It thins on very hot food.
    - id: crema-dairy
      name: Thinned sour cream
      components: [6 tbsp sour cream, 2 tbsp milk]
      prep:
        - Whisk the sour cream with the milk.
      tradeoffs: Tangier and less rich.
      limits: It curdles if boiled.
      stepRules:
        - verbSets: [ordinary]
          rewrite: thinned sour cream
          addPrepStep: Whisk {sour cream} with {milk}.

- id: clotted-cream
  name: Clotted cream
  emoji: 🥣
  foods: [clotted cream]
  basis: 1/2 cup
  options:
    - id: clotted-cream-coconut
      name: Chilled coconut cream
      components: ['1/2 cup coconut cream, chilled']
      prep:
        - Chill the can overnight and use the solid part.
      tradeoffs: Thick enough to spread, with a coconut flavor.
      limits: It melts on a warm scone.
    - id: clotted-cream-mascarpone
      name: Mascarpone
      components: [1/2 cup mascarpone]
      prep:
        - Stir briefly to soften.
      tradeoffs: Just as thick, without the cooked flavor.
      limits: It turns grainy if beaten hard.

- id: whipped-cream
  name: Whipped cream
  emoji: 🍦
  foods: [whipped cream]
  basis: 1 cup
  options:
    - id: whipped-cream-coconut
      name: Whipped coconut cream
      components: [1 cup whipped coconut cream]
      prep:
        - Chill canned coconut cream overnight.
        - Whip the solid part, sweeten it to taste, then measure.
      tradeoffs: Denser, with a coconut flavor.
      limits: It melts quickly on warm desserts.
      verbSets: [whipping]
    - id: whipped-cream-vegan
      name: Vegan whipped topping
      components: [1 cup vegan whipped topping]
      prep:
        - Thaw it in the fridge if frozen.
      tradeoffs: Light and sweeter.
      limits: Look for the word vegan. Toppings labeled non-dairy often contain milk protein.
      verbSets: [whipping]

- id: whipped-topping
  name: Whipped topping
  emoji: 🍦
  foods: [whipped topping, non-dairy whipped topping]
  basis: 1 cup
  options:
    - id: whipped-topping-vegan
      name: Vegan whipped topping
      components: [1 cup vegan whipped topping]
      prep:
        - Thaw it in the fridge.
      tradeoffs: Folds and holds in much the same way.
      limits: Look for the word vegan. Toppings labeled non-dairy often contain milk protein.
      verbSets: [whipping]
    - id: whipped-topping-nut-free
      name: Nut-free vegan whipped topping
      components: [1 cup nut-free vegan whipped topping]
      prep:
        - Choose one with no cashews, almonds or nut warning on its label.
        - Thaw it in the fridge.
      tradeoffs: Folds and holds in much the same way.
      limits: Look for the word vegan. Toppings labeled non-dairy often contain milk protein.
      verbSets: [whipping]
      rewrite: vegan whipped topping
    - id: whipped-topping-coconut
      name: Whipped coconut cream
      components: [1 cup whipped coconut cream]
      prep:
        - Chill canned coconut cream overnight.
        - Whip the solid part with a little powdered sugar, then measure.
      tradeoffs: Richer and less airy.
      limits: Layered desserts must stay chilled.
      verbSets: [whipping]
    - id: whipped-topping-cream
      name: Sweetened whipped cream
      components: [1/2 cup heavy cream, 1 tbsp powdered sugar]
      prep:
        - Whip the heavy cream with the powdered sugar to firm peaks.
      tradeoffs: A fresher taste.
      limits: It weeps after a day.
      stepRules:
        - verbSets: [ordinary, whipping]
          rewrite: whipped cream
          addPrepStep: Whip {heavy cream} with {powdered sugar} to firm peaks.
