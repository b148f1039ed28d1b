- id: chicken-bouillon
  name: Chicken bouillon
  emoji: 🍲
  foods: [chicken bouillon]
  roleSet: bouillon
  basis: 1 tsp
  options:
    - id: chicken-bouillon-vegetable
      name: Vegetable bouillon
      components: [1 tsp vegetable bouillon]
      roles: [concentrate]
      maxQty: 12
      prep:
        - Use it the same way.
      tradeoffs: Just as salty, with more herb flavor.
      limits: Some brands contain wheat, soy or milk.
      verbSets: [slow-cooking, melting]
    - id: chicken-bouillon-vegan
      name: Vegan bouillon
      components: [1 tsp vegan bouillon]
      roles: [concentrate]
      maxQty: 12
      prep:
        - Choose one labelled vegan, because some vegetable kinds contain milk.
        - Use it the same way.
      tradeoffs: Just as salty, with more herb flavor.
      limits: Some brands contain wheat, soy or milk.
      verbSets: [slow-cooking, melting]
    - id: chicken-bouillon-yeast
      name: Nutritional yeast seasoning
      components: [2 tsp nutritional yeast, 1/4 tsp onion powder, 1/4 tsp salt]
      roles: [concentrate]
      maxQty: 12
      prep:
        - Mix the nutritional yeast, the onion powder and the salt.
      tradeoffs: Golden and savory.
      limits: It clouds a clear broth.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: nutritional yeast mixture
          addPrepStep: Mix {nutritional yeast}, {onion powder} and {salt}.
    - id: chicken-bouillon-broth
      name: Vegetable broth
      basis: 1 cup
      components: [1 cup vegetable broth]
      roles: [liquid]
      prep:
        - Use it as it is.
      tradeoffs: A little sweeter and less salty.
      limits: Only where the recipe means bouillon that is already made up with water.
      verbSets: [slow-cooking, melting]

- id: beef-bouillon
  name: Beef bouillon
  emoji: 🍲
  foods: [beef bouillon]
  roleSet: bouillon
  basis: 1 tsp
  options:
    - id: beef-bouillon-mushroom
      name: Mushroom bouillon
      components: [1 tsp mushroom bouillon]
      roles: [concentrate]
      maxQty: 12
      prep:
        - Use it the same way.
      tradeoffs: Dark and earthy.
      limits: Some brands contain wheat or soy.
      verbSets: [slow-cooking, melting]
    - id: beef-bouillon-vegan
      name: Vegan bouillon
      components: [1 tsp vegan bouillon]
      roles: [concentrate]
      maxQty: 12
      prep:
        - Choose one labelled vegan, because some vegetable kinds contain milk.
        - Use it the same way.
      tradeoffs: Dark and earthy.
      limits: Some brands contain wheat or soy.
      verbSets: [slow-cooking, melting]
    - id: beef-bouillon-powder
      name: Mushroom powder and salt
      components: [1 tsp mushroom powder, 1/4 tsp salt]
      roles: [concentrate]
      maxQty: 12
      prep:
        - Mix the mushroom powder with the salt.
      tradeoffs: Deep and savory.
      limits: It does not dissolve fully.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: mushroom powder
          addPrepStep: Mix {mushroom powder} with {salt}.
    - id: beef-bouillon-broth
      name: Mushroom broth
      basis: 1 cup
      components: [1 cup mushroom broth]
      roles: [liquid]
      prep:
        - Use it as it is.
      tradeoffs: Dark, earthy and less salty.
      limits: Only where the recipe means bouillon that is already made up with water.
      verbSets: [slow-cooking, melting]

- id: stock-cube
  name: Meat or fish stock cubes
  emoji: 🍲
  foods: [chicken bouillon cube, beef bouillon cube, bouillon cube, fish bouillon]
  basis: 1
  options:
    - id: stock-cube-vegetable
      name: Vegetable stock cube
      components: [1 vegetable stock cube]
      prep:
        - Choose a cube that makes the same amount of broth.
      tradeoffs: Lighter and a little sweeter.
      limits: Some brands contain wheat, soy or milk.
      verbSets: [slow-cooking, melting]
    - id: stock-cube-vegan
      name: Vegan stock cube
      components: [1 vegan stock cube]
      prep:
        - Choose one labelled vegan, because some vegetable kinds contain milk.
        - Choose a cube that makes the same amount of broth.
      tradeoffs: Lighter and a little sweeter.
      limits: Some brands contain wheat, soy or milk.
      verbSets: [slow-cooking, melting]
    - id: stock-cube-yeast
      name: Nutritional yeast seasoning
      components: [1 tbsp nutritional yeast, 1/2 tsp onion powder, 1/2 tsp salt]
      prep:
        - Mix the nutritional yeast, the onion powder and the salt.
      tradeoffs: Savory, with a mild cheesy note.
      limits: It clouds a clear broth and adds no brown color.
      stepRules:
        - verbSets: [ordinary, slow-cooking, melting]
          rewrite: nutritional yeast mixture
          addPrepStep: Mix {nutritional yeast}, {onion powder} and {salt}.
