- id: chicken-broth
  name: Chicken broth
  emoji: 🍲
  foods: [chicken broth, turkey broth]
  basis: 1 cup
  options:
    - id: chicken-broth-vegetable
      name: Vegetable broth
      components: [1 cup vegetable broth]
      prep:
        - Choose a pale one with little tomato.
      tradeoffs: A little sweeter, with less body.
      limits: Brands vary in salt and ingredients, so read the label and taste.
      verbSets: [slow-cooking, tempering, melting, searing]
    - id: chicken-broth-no-chicken
      name: Chicken-style broth
      components: [1 cup no-chicken broth]
      prep:
        - Make it up as the packet says.
      tradeoffs: The closest in flavor for a clear soup.
      limits: Often salty, and some brands contain soy or wheat.
      verbSets: [slow-cooking, tempering, melting, searing]
    - id: chicken-broth-bouillon
      name: Bouillon and water
      components: [1 tsp chicken bouillon, 1 cup water]
      prep:
        - Heat the water and stir in the chicken bouillon.
      tradeoffs: A similar flavor, with more salt.
      limits: Too salty for a sauce that is boiled down.
      stepRules:
        - verbSets: [ordinary, slow-cooking, tempering, melting, searing]
          rewrite: broth
          addPrepStep: Heat {water} and stir in {chicken bouillon}.

- id: beef-broth
  name: Beef broth
  emoji: 🍲
  foods: [beef broth, veal stock, beef consommé]
  basis: 1 cup
  options:
    - id: beef-broth-mushroom
      name: Mushroom broth
      components: [1 cup mushroom broth]
      prep:
        - Buy it, or soak dried mushrooms in hot water and strain.
      tradeoffs: Dark and savory, with an earthy taste.
      limits: It has no gelatin, so sauces are less glossy. Check the label for soy and wheat.
      verbSets: [slow-cooking, tempering, melting, searing]
    - id: beef-broth-vegetable
      name: Vegetable broth
      components: [1 cup vegetable broth]
      prep: [Choose a dark one made from roasted vegetables.]
      tradeoffs: Lighter and sweeter. A little tomato paste deepens it.
      limits: French onion soup and gravy taste thinner. Brands vary, so read the label.
      verbSets: [slow-cooking, tempering, melting, searing]
    - id: beef-broth-vegetable-soy
      name: Vegetable broth and soy sauce
      components: [1 cup vegetable broth, 1 tsp soy sauce]
      prep:
        - Stir the soy sauce into the vegetable broth.
      tradeoffs: Gains color and depth for gravy and stew.
      limits: Saltier, so season at the end.
      stepRules:
        - verbSets: [ordinary, slow-cooking, tempering, melting, searing]
          rewrite: vegetable broth
          addPrepStep: Stir {soy sauce} into {vegetable broth}.
    - id: beef-broth-chicken
      name: Chicken broth
      components: [1 cup chicken broth]
      prep:
        - Use it as it is.
      tradeoffs: Lighter in color and flavor.
      limits: French onion soup will taste thinner.
      verbSets: [slow-cooking, tempering, melting, searing]

- id: meat-stock
  name: Bone broth and other meat stocks
  emoji: 🍲
  foods: [bone broth]
  basis: 1 cup
  options:
    - id: meat-stock-vegetable
      name: Vegetable broth
      components: [1 cup vegetable broth]
      prep:
        - Choose a low-salt one if it will be boiled down.
      tradeoffs: Lighter and sweeter.
      limits: It does not set when cold.
      verbSets: [slow-cooking, searing]
    - id: meat-stock-mushroom
      name: Mushroom broth
      components: [1 cup mushroom broth]
      prep:
        - Strain out any grit.
      tradeoffs: Deeper and earthier.
      limits: It darkens a pale soup. Check the label for soy and wheat.
      verbSets: [slow-cooking, searing]

- id: vegetable-broth
  name: Vegetable broth
  emoji: 🍲
  foods: [vegetable broth, broth]
  basis: 1 cup
  options:
    - id: vegetable-broth-bouillon
      name: Bouillon and water
      components: [1 tsp vegetable bouillon, 1 cup water]
      prep:
        - Heat the water and stir in the vegetable bouillon.
      tradeoffs: A similar flavor, with more salt.
      limits: Some brands contain wheat, soy or milk.
      stepRules:
        - verbSets: [ordinary, slow-cooking, searing]
          rewrite: vegetable broth
          addPrepStep: Heat {water} and stir in {vegetable bouillon}.
    - id: vegetable-broth-mushroom
      name: Mushroom broth
      components: [1 cup mushroom broth]
      prep:
        - Buy it, or soak dried mushrooms in hot water and strain.
      tradeoffs: Earthier and more savory.
      limits: It darkens pale soups and risotto.
      verbSets: [slow-cooking, searing]
    - id: vegetable-broth-water
      name: Water
      components: [1 cup water]
      prep:
        - Add a bay leaf and a little more salt.
      tradeoffs: Lets the other flavors stand out.
      limits: Too plain for a clear soup.
      verbSets: [slow-cooking, searing]

- id: fish-stock
  name: Fish stock
  emoji: 🍲
  foods: [fish stock, anchovy stock]
  basis: 1 cup
  options:
    - id: fish-stock-kombu
      name: Kombu broth
      components: [1 cup kombu broth]
      prep:
        - Soak dried kombu in cold water for 30 minutes.
        - Heat it, and take the kombu out before it boils.
      tradeoffs: A clean taste of the sea.
      limits: Lighter in body, and it needs salt.
      verbSets: [slow-cooking]
    - id: fish-stock-vegetable
      name: Vegetable broth
      components: [1 cup vegetable broth]
      prep:
        - Choose a pale one and add a squeeze of lemon.
      tradeoffs: Mild and a little sweet.
      limits: It has no taste of the sea.
      verbSets: [slow-cooking]

- id: dashi
  name: Dashi
  emoji: 🍲
  foods: [dashi]
  basis: 2 cup
  options:
    - id: dashi-kombu
      name: Kombu dashi
      components: [2 cup water, 5 g kombu]
      prep:
        - Soak the kombu in the water for 30 minutes.
        - Heat it, and take the kombu out before it boils.
      tradeoffs: Clean and savory, with no smoke.
      limits: Boiling turns it bitter. Instant kombu dashi may contain bonito, so make your own.
      stepRules:
        - verbSets: [ordinary]
          rewrite: kombu stock
          addPrepStep: Soak {kombu} in {water} for 30 minutes. Heat it, and take the kombu out before it boils.
    - id: dashi-shiitake
      name: Shiitake dashi
      components: [2 cup water, 3 dried shiitake mushrooms]
      prep:
        - Soak the dried shiitake mushrooms in the water for at least an hour.
        - Strain and keep the liquid.
      tradeoffs: Darker and earthier.
      limits: It can overpower a delicate clear soup. Bring it to a simmer before serving.
      stepRules:
        - verbSets: [ordinary]
          rewrite: shiitake dashi
          addPrepStep:
            Soak {dried shiitake mushrooms} in {water} for at least an hour. Strain and keep the
            liquid.

- id: dashi-powder
  name: Dashi powder
  emoji: 🍲
  foods: [dashi powder]
  basis: 1 tsp
  options:
    - id: dashi-powder-mushroom
      name: Mushroom powder
      components: [1 tsp mushroom powder]
      prep:
        - Stir it into the hot liquid with a pinch of salt.
      tradeoffs: Savory and earthy.
      limits: It clouds a clear soup and has no smoke.
    - id: dashi-powder-bouillon
      name: Vegetable bouillon
      components: [1/2 tsp vegetable bouillon]
      prep:
        - Dissolve it in the hot liquid.
      tradeoffs: Salty and rounded.
      limits: Its herbs taste out of place in delicate dishes.
