- id: fresh-tomatoes
  name: Fresh tomatoes
  emoji: 🍅
  foods: [tomato]
  basis: 1 lb
  verbSets: [slow-cooking]
  options:
    - id: fresh-tomatoes-canned
      name: Canned tomatoes
      components: [14 oz canned tomatoes]
      prep: [Drain them if the dish should not be saucy.]
      tradeoffs: Softer, and often richer than out-of-season fruit.
      limits: For cooked dishes only.
    - id: fresh-tomatoes-cherry
      name: Cherry tomatoes
      components: [1 lb cherry tomatoes]
      prep: [Halve or quarter them.]
      tradeoffs: Sweeter, with more skin.
      limits: Too small to peel or stuff.

- id: canned-tomatoes
  name: Canned tomatoes
  emoji: 🥫
  foods: [canned tomatoes, diced tomatoes, crushed tomatoes]
  basis: 14 oz
  verbSets: [slow-cooking]
  options:
    - id: canned-tomatoes-fresh
      name: Fresh tomatoes
      components: ['1 lb fresh tomatoes, peeled and chopped']
      prep: [Blanch for 30 seconds and slip off the skins., 'Chop them, keeping the juice.']
      tradeoffs: Lighter and fresher. They take about 10 minutes longer to break down.
      limits: Pale winter tomatoes make a watery sauce.
      rewrite: tomatoes
    - id: canned-tomatoes-passata
      name: Passata
      components: [14 oz passata]
      prep: [Pour it straight in.]
      tradeoffs: Smooth and a little thicker.
      limits: Leaves no pieces of tomato.
    - id: canned-tomatoes-paste
      name: Tomato paste and water
      components: [1/3 cup tomato paste, 1 1/3 cups water]
      prep: [Whisk until smooth.]
      tradeoffs: A sweeter, more cooked taste.
      limits: Fine in stews and curries, but thin as a pasta sauce.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: thinned tomato paste
          addPrepStep: Stir together {tomato paste} and {water} to make the thinned tomato paste.

- id: tomato-paste
  name: Tomato paste
  emoji: 🥫
  foods: [tomato paste]
  basis: 1 tbsp
  verbSets: [slow-cooking]
  options:
    - id: tomato-paste-reduced-passata
      name: Reduced passata
      components: [3 tbsp passata]
      prep: ['Simmer it in the pan until thick, before adding other liquids.']
      tradeoffs: A fresher, less intense taste.
      limits: Adds liquid unless you cook it down.
    - id: tomato-paste-ketchup
      name: Ketchup
      components: [1 tbsp ketchup]
      maxQty: 2
      prep: [Leave out any sugar in the recipe.]
      tradeoffs: Sweeter, with vinegar and spice.
      limits: Only for a spoonful or two.

- id: tomato-sauce
  name: Canned tomato sauce
  emoji: 🥫
  foods: [tomato sauce]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: tomato-sauce-passata
      name: Passata
      components: [1 cup passata]
      prep: [Add a pinch of salt.]
      tradeoffs: Nearly the same, and a little fresher.
      limits: Unseasoned, so taste the dish at the end.
    - id: tomato-sauce-paste
      name: Tomato paste and water
      components: [6 tbsp tomato paste, 2/3 cup water]
      prep: ['Whisk until smooth, and season lightly.']
      tradeoffs: Slightly sweeter and darker.
      limits: Has none of the herbs or garlic of a jarred pasta sauce.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: tomato sauce
          addPrepStep: Stir together {tomato paste} and {water} to make the tomato sauce.

- id: passata
  name: Passata
  emoji: 🍅
  foods: [passata]
  basis: 1 cup
  verbSets: [slow-cooking]
  options:
    - id: passata-canned
      name: Blended canned tomatoes
      components: ['1 cup canned tomatoes, blended']
      prep: ['Blend with their juice, and sieve out the seeds if you like.']
      tradeoffs: A little thinner.
      limits: Needs a few more minutes of simmering for pizza sauce.
      rewrite: blended tomatoes
    - id: passata-paste
      name: Tomato paste and water
      components: [1/3 cup tomato paste, 2/3 cup water]
      prep: [Whisk until smooth.]
      tradeoffs: A sweeter, more cooked taste.
      limits: Dull in a quick, fresh sauce.
      stepRules:
        - verbSets: [ordinary, slow-cooking]
          rewrite: thinned tomato paste
          addPrepStep: Stir together {tomato paste} and {water} to make the thinned tomato paste.

- id: sun-dried-tomatoes
  name: Sun-dried tomatoes
  emoji: 🍅
  foods: [sun-dried tomato]
  basis: 1/4 cup
  verbSets: [slow-cooking]
  options:
    - id: sun-dried-tomatoes-tomato-paste
      name: Tomato paste
      components: [2 tbsp tomato paste]
      prep: ['Fry it in oil for a minute, until it darkens.']
      tradeoffs: The same depth, with no chewy pieces.
      limits: For sauces, not for salads.
    - id: sun-dried-tomatoes-roasted-red-peppers
      name: Roasted red peppers
      components: ['1/3 cup roasted red peppers, chopped']
      prep: [Pat them dry.]
      tradeoffs: Sweeter, softer and less tangy.
      limits: Too wet for bread dough.

- id: tomatillos
  name: Tomatillos
  emoji: 🍅
  foods: [tomatillo]
  basis: 1 lb
  verbSets: [searing, slow-cooking]
  options:
    - id: tomatillos-green-tomatoes-lime
      name: Green tomatoes and lime
      components: [1 lb green tomatoes, 1 tbsp lime juice]
      prep: ['Roast or simmer the tomatoes in the same way, then add the juice.']
      tradeoffs: Similarly tart and green.
      limits: They take longer to soften, and make a thinner salsa.
      convertible: false
      rewrite: green tomatoes and lime juice
    - id: tomatillos-salsa-verde
      name: Salsa verde
      components: [1 1/2 cups salsa verde]
      prep: [Skip the roasting and blending., 'Cut back the chile, onion and salt.']
      tradeoffs: Real tomatillo flavor, already seasoned.
      limits: Only for sauces, soups and stews.
      convertible: false

- id: bell-peppers
  name: Bell peppers
  emoji: 🫑
  foods: [bell pepper]
  basis: 1
  verbSets: [searing, slow-cooking]
  options:
    - id: bell-peppers-poblano-peppers
      name: Poblano peppers
      components: [1 1/2 poblano peppers]
      prep: [Seed and cut them in the same way.]
      tradeoffs: Earthier and less sweet, with mild heat.
      limits: May be too spicy for young children.
    - id: bell-peppers-jarred-roasted-peppers
      name: Jarred roasted peppers
      components: [1/2 cup roasted red peppers]
      prep: [Drain them and add near the end.]
      tradeoffs: Sweet, soft and a little smoky.
      limits: No crunch, and too soft to stuff.
      convertible: false

- id: jalapeno
  name: Jalapeños
  emoji: 🌶️
  foods: [jalapeño]
  basis: 1
  verbSets: [searing, slow-cooking]
  options:
    - id: jalapeno-serrano
      name: Serrano
      components: [1/2 serrano pepper]
      prep: [Remove the seeds and ribs for less heat.]
      tradeoffs: The same green flavor, and hotter.
      limits: Too small to stuff.
      rewrite: serrano
    - id: jalapeno-fresno-chile
      name: Fresno chile
      components: [1 Fresno chile]
      prep: [Cut it in the same way.]
      tradeoffs: Similar heat, and fruitier.
      limits: Turns a green salsa reddish.
      rewrite: Fresno chile
    - id: jalapeno-pickled
      name: Pickled jalapeños
      components: ['2 tbsp pickled jalapeños, chopped']
      prep: [Drain and chop them.]
      tradeoffs: Softer and tangy.
      limits: Cut back any lime or vinegar.
      verbSets: [slow-cooking]

- id: serrano
  name: Serrano chiles
  emoji: 🌶️
  foods: [serrano, green chile]
  basis: 1
  verbSets: [searing, slow-cooking]
  options:
    - id: serrano-jalapeno
      name: Jalapeño
      components: [1 jalapeño]
      prep: [Keep the seeds and ribs for more heat.]
      tradeoffs: Milder and fleshier.
      limits: Needs fine chopping for a raw salsa.
    - id: serrano-cayenne
      name: Cayenne
      components: [1/4 tsp cayenne]
      prep: [Add it with the other spices.]
      tradeoffs: Heat without the fresh, green taste.
      limits: For cooked dishes only.
      convertible: false

- id: thai-chile
  name: Thai chiles
  emoji: 🌶️
  foods: [thai chile]
  basis: 1
  verbSets: [pounding, slow-cooking]
  options:
    - id: thai-chile-serrano
      name: Serrano
      components: [1 serrano pepper]
      prep: ['Slice it thinly, seeds and all.']
      tradeoffs: Larger but milder, so the heat is similar.
      limits: Adds more moisture to a curry paste.
      rewrite: serrano
    - id: thai-chile-red-pepper-flakes
      name: Red pepper flakes
      components: [1/2 tsp red pepper flakes]
      prep: ['Add them with the garlic, or soak them in the sauce.']
      tradeoffs: A drier, toastier heat.
      limits: Not for a fresh garnish.
      convertible: false

- id: scotch-bonnet
  name: Scotch bonnets
  emoji: 🌶️
  foods: [scotch bonnet]
  basis: 1
  verbSets: [slow-cooking]
  options:
    - id: scotch-bonnet-habanero
      name: Habanero
      components: [1 habanero]
      prep: [Wear gloves to cut it.]
      tradeoffs: Just as hot, and slightly less sweet.
      limits: Very hot. Leave it whole in a stew for gentler heat.
    - id: scotch-bonnet-serranos
      name: Serranos
      components: [3 serrano peppers]
      prep: ['Chop them, seeds and all.']
      tradeoffs: Much milder, and grassy instead of fruity.
      limits: Jerk loses its typical aroma.
      rewrite: serranos

- id: poblano
  name: Poblano peppers
  emoji: 🫑
  foods: [poblano]
  basis: 1
  verbSets: [searing, slow-cooking]
  options:
    - id: poblano-anaheim-pepper
      name: Anaheim pepper
      components: [1 Anaheim pepper]
      prep: [Roast and peel it in the same way.]
      tradeoffs: A little sweeter, with similar heat.
      limits: Narrower, so it holds less filling.
      rewrite: Anaheim pepper
    - id: poblano-green-bell-pepper
      name: Green bell pepper
      components: [1 green bell pepper]
      prep: [Add a pinch of cayenne if you want some heat.]
      tradeoffs: Juicier, with no heat.
      limits: Takes longer to soften when stuffed.
      rewrite: bell pepper
