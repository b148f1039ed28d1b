- id: cinnamon
  name: Ground cinnamon
  emoji: 🍂
  foods: [ground cinnamon]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: cinnamon-pumpkin-pie-spice
      name: Pumpkin pie spice
      components: [1 tsp pumpkin pie spice]
      prep: [Add it with the dry ingredients.]
      tradeoffs: Mostly cinnamon, with some ginger and clove.
      limits: Cut back any ginger, nutmeg or cloves in the recipe.
    - id: cinnamon-allspice
      name: Allspice
      components: [1/4 tsp ground allspice]
      prep: [Add it at the same point.]
      tradeoffs: Just as warm, but more peppery and less sweet.
      limits: Not for cinnamon rolls or anything else where cinnamon leads.
      rewrite: allspice
    - id: cinnamon-cardamom
      name: Cardamom
      components: [1/2 tsp ground cardamom]
      prep: [Add it at the same point.]
      tradeoffs: Floral and citrusy. Good with apples and in buns.
      limits: A clearly different flavor.
      rewrite: cardamom

- id: cinnamon-stick
  name: Cinnamon sticks
  emoji: 🍂
  foods: [cinnamon stick]
  basis: 1
  verbSets: [toasting, blooming]
  options:
    - id: cinnamon-stick-ground-cinnamon
      name: Ground cinnamon
      components: [1/2 tsp ground cinnamon]
      prep: [Stir it in with the liquid. There is nothing to remove later.]
      tradeoffs: The flavor comes through sooner.
      limits: Clouds clear drinks and syrups, and burns in hot oil.
      convertible: false
    - id: cinnamon-stick-allspice-berries
      name: Allspice berries
      components: [3 allspice berries]
      prep: [Simmer them whole and remove before serving.]
      tradeoffs: More like clove, and the liquid stays clear.
      limits: Too peppery for delicate milk puddings.

- id: nutmeg
  name: Nutmeg
  emoji: 🍂
  foods: [ground nutmeg]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: nutmeg-mace
      name: Mace
      components: [1 tsp ground mace]
      prep: [Add it at the same point.]
      tradeoffs: From the same fruit, and very close. Slightly more peppery.
      limits: Can tint a white sauce faintly orange.
      rewrite: mace
    - id: nutmeg-allspice
      name: Allspice
      components: [1/2 tsp ground allspice]
      prep: [Add it at the same point.]
      tradeoffs: Warm, with a note of clove.
      limits: Too dark and strong for white sauces.
      rewrite: allspice
    - id: nutmeg-cinnamon
      name: Cinnamon
      components: [1 tsp ground cinnamon]
      prep: [Add it with the dry ingredients.]
      tradeoffs: Sweeter and milder.
      limits: For sweet dishes only.
      rewrite: cinnamon

- id: mace
  name: Mace
  emoji: 🍂
  foods: [ground mace]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: mace-nutmeg
      name: Nutmeg
      components: [1 tsp ground nutmeg]
      prep: [Grate it fresh if you can.]
      tradeoffs: Very close, and a little sweeter.
      limits: Leaves brown specks in pale sauces.
      rewrite: nutmeg
    - id: mace-allspice
      name: Allspice
      components: [1/2 tsp ground allspice]
      prep: [Add it at the same point.]
      tradeoffs: Bolder, with a note of clove.
      limits: Too strong for delicate custards.
      rewrite: allspice

- id: allspice
  name: Allspice
  emoji: 🍂
  foods: [ground allspice]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: allspice-cinnamon-cloves-nutmeg
      name: Cinnamon, cloves and nutmeg
      components: [1/2 tsp ground cinnamon, 1/4 tsp ground cloves, 1/4 tsp ground nutmeg]
      prep: [Stir everything together.]
      tradeoffs: Very close in baking.
      limits: Jerk and other savory dishes also need a pinch of black pepper.
      rewrite: cinnamon, cloves and nutmeg
    - id: allspice-pumpkin-pie-spice
      name: Pumpkin pie spice
      components: [1 tsp pumpkin pie spice]
      prep: [Add it with the dry ingredients.]
      tradeoffs: Milder, with more cinnamon.
      limits: Too sweet-smelling for most savory dishes.

- id: ground-cloves
  name: Ground cloves
  emoji: 🍂
  foods: [ground cloves]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: ground-cloves-allspice
      name: Allspice
      components: [1 tsp ground allspice]
      prep: [Add it at the same point.]
      tradeoffs: Similar warmth, but gentler.
      limits: Gingerbread loses a little of its bite.
      rewrite: allspice
    - id: ground-cloves-nutmeg-cinnamon
      name: Nutmeg and cinnamon
      components: [1/2 tsp ground nutmeg, 1/2 tsp ground cinnamon]
      prep: [Stir them together.]
      tradeoffs: Sweeter and softer.
      limits: Adds little if the recipe already has both.
      rewrite: nutmeg and cinnamon

- id: ground-cardamom
  name: Ground cardamom
  emoji: 🍂
  foods: [ground cardamom]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: ground-cardamom-pods
      name: Freshly ground pods
      components: [12 cardamom pods]
      prep: [Crack the pods and discard the husks., Grind the seeds finely.]
      tradeoffs: More fragrant than the jarred spice.
      limits: Use green pods. Black ones are smoky.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: cardamom
          addPrepStep: Crack {cardamom pods}, discard the husks and grind the seeds finely.
    - id: ground-cardamom-cinnamon-nutmeg
      name: Cinnamon and nutmeg
      components: [1/2 tsp ground cinnamon, 1/2 tsp ground nutmeg]
      prep: [Stir them together.]
      tradeoffs: Warm, without the cool, floral note.
      limits: Not for cardamom buns or anything else where it leads.
      rewrite: cinnamon and nutmeg

- id: cardamom-pods
  name: Cardamom pods
  emoji: 🍂
  foods: [cardamom pod]
  basis: 6
  verbSets: [toasting, blooming]
  options:
    - id: cardamom-pods-ground-cardamom
      name: Ground cardamom
      components: [1/2 tsp ground cardamom]
      prep: [Add it with the ground spices or the liquid.]
      tradeoffs: A little less fragrant, with nothing to pick out.
      limits: Burns if fried with whole spices, and speckles white rice.
      convertible: false

- id: ground-ginger
  name: Ground ginger
  emoji: 🍂
  foods: [ground ginger]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: ground-ginger-fresh-ginger
      name: Fresh ginger
      components: ['4 tsp fresh ginger, finely grated']
      prep: [Add it with the wet ingredients.]
      tradeoffs: Brighter and less peppery.
      limits: Too wet for dry rubs, and gingerbread tastes milder.
      convertible: false
    - id: ground-ginger-crystallized-ginger
      name: Crystallized ginger
      components: ['1/4 cup crystallized ginger, minced']
      prep: ['Rinse off the sugar, pat dry and mince.']
      tradeoffs: Sweet, chewy bursts of ginger.
      limits: For baking only.
      verbSets: []
    - id: ground-ginger-allspice
      name: Allspice
      components: [1/2 tsp ground allspice]
      prep: [Add it with the dry ingredients.]
      tradeoffs: Warm, but without the heat.
      limits: Only where ginger is one spice among several.
      rewrite: allspice

- id: pumpkin-pie-spice
  name: Pumpkin pie spice
  emoji: 🎃
  foods: [pumpkin pie spice]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: pumpkin-pie-spice-homemade
      name: Homemade blend
      components:
        [
          1/2 tsp ground cinnamon,
          1/4 tsp ground ginger,
          1/8 tsp ground nutmeg,
          1/8 tsp ground allspice,
        ]
      prep: [Stir everything together.]
      tradeoffs: Tastes like the jarred blend.
      limits: Old spices make a flat mix, so smell them first.
      stepRules:
        - verbSets: [ordinary, toasting, blooming]
          rewrite: pumpkin pie spice
          addPrepStep: Stir together {ground cinnamon}, {ground ginger}, {ground nutmeg} and {ground allspice} to make the pumpkin pie spice.
    - id: pumpkin-pie-spice-apple-pie-spice-ginger
      name: Apple pie spice and ginger
      components: [3/4 tsp apple pie spice, 1/4 tsp ground ginger]
      prep: [Stir them together.]
      tradeoffs: Very close, with less clove.
      limits: Some brands add cardamom, which you will taste.
      rewrite: apple pie spice and ground ginger

- id: mixed-spice
  name: Mixed spice
  emoji: 🍂
  foods: [mixed spice, apple pie spice]
  basis: 1 tsp
  verbSets: [toasting, blooming]
  options:
    - id: mixed-spice-pumpkin-pie-spice
      name: Pumpkin pie spice
      components: [1 tsp pumpkin pie spice]
      prep: [Add it with the dry ingredients.]
      tradeoffs: Nearly the same, with more ginger.
      limits: Cut back any other ginger in the recipe.
    - id: mixed-spice-homemade
      name: Homemade blend
      components: [1/2 tsp ground cinnamon, 1/4 tsp ground nutmeg, 1/4 tsp ground allspice]
      prep: [Stir everything together.]
      tradeoffs: Warm and sweet, like the jarred blend.
      limits: Rich fruit cakes may also need a pinch of cloves.
      rewrite: cinnamon, nutmeg and allspice

- id: star-anise
  name: Star anise
  emoji: ⭐
  foods: [star anise]
  basis: 1
  verbSets: [toasting, blooming]
  options:
    - id: star-anise-anise-seeds
      name: Anise seeds
      components: [1/2 tsp anise seeds]
      prep: [Tie them in cheesecloth if you want to remove them later.]
      tradeoffs: The same licorice flavor, a little lighter.
      limits: Loose seeds need straining from a clear broth.
    - id: star-anise-five-spice-powder
      name: Five-spice powder
      components: [1/2 tsp five-spice powder]
      prep: [Stir it in with the liquid.]
      tradeoffs: Adds cinnamon, clove and pepper too.
      limits: Clouds a clear broth, and burns if fried with whole spices.
      convertible: false
