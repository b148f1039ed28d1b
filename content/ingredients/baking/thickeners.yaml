- id: cornstarch
  name: Cornstarch
  emoji: 🌽
  foods: [cornstarch]
  basis: 1 tbsp
  options:
    - id: cornstarch-potato-starch
      name: Potato starch
      components: [1 tbsp potato starch]
      prep:
        - For a sauce, stir it into cold water and add it near the end.
      tradeoffs: Thickens quickly and fries very crisp.
      limits: Sauces thin again if they boil for long.
    - id: cornstarch-arrowroot
      name: Arrowroot
      components: [1 tbsp arrowroot]
      prep: [Stir it into cold water and add it in the last minute.]
      tradeoffs: Clear and glossy. It stands up to acid and freezing.
      limits: It turns slimy in milk sauces.
    - id: cornstarch-tapioca-starch
      name: Tapioca starch
      components: [2 tbsp tapioca starch]
      prep:
        - Toss it with the fruit, or stir it into cold water.
      tradeoffs: Glossy and a little stretchy. Good in fruit pies.
      limits: It turns stringy if boiled hard.
    - id: cornstarch-all-purpose-flour
      name: All-purpose flour
      components: [2 tbsp all-purpose flour]
      prep:
        - Whisk it into cold liquid, then simmer for 3 minutes.
      tradeoffs: The sauce is cloudy instead of clear.
      limits: Coatings are less crisp, and it is no use in meringue.

- id: arrowroot
  name: Arrowroot
  emoji: 🥄
  foods: [arrowroot, kuzu]
  basis: 1 tbsp
  options:
    - id: arrowroot-cornstarch
      name: Cornstarch
      components: [1 tbsp cornstarch]
      prep:
        - Stir it into cold water, then simmer for a minute.
      tradeoffs: Slightly cloudier.
      limits: It weakens in very sour sauces and weeps after freezing.
    - id: arrowroot-tapioca-starch
      name: Tapioca starch
      components: [1 tbsp tapioca starch]
      prep: [Stir it into cold water and add it near the end.]
      tradeoffs: Just as clear, with more stretch.
      limits: It turns stringy if boiled hard.

- id: tapioca-starch
  name: Tapioca starch
  emoji: 🥄
  foods: [tapioca starch]
  basis: 1 tbsp
  options:
    - id: tapioca-starch-arrowroot
      name: Arrowroot
      components: [1 tbsp arrowroot]
      prep: [Use it the same way.]
      tradeoffs: A little less chewy.
      limits: Not for boba or Brazilian cheese bread.
    - id: tapioca-starch-cornstarch
      name: Cornstarch
      components: [1/2 tbsp cornstarch]
      prep:
        - Stir it into cold water, then simmer for a minute.
      tradeoffs: Cloudier, with a firmer set.
      limits: This amount is for thickening. In a flour blend, swap it spoon for spoon.

- id: potato-starch
  name: Potato starch
  emoji: 🥔
  foods: [potato starch, sweet potato starch]
  basis: 1 tbsp
  options:
    - id: potato-starch-cornstarch
      name: Cornstarch
      components: [1 tbsp cornstarch]
      prep: [Simmer sauces for a minute to cook it through.]
      tradeoffs: Coatings are a little less craggy, and bakes slightly drier.
      limits: Many households do not use it at Passover.
    - id: potato-starch-arrowroot
      name: Arrowroot
      components: [1 tbsp arrowroot]
      prep: [Add it to sauces in the last minute.]
      tradeoffs: Clear and neutral.
      limits: It turns slimy in milk sauces.

- id: quick-cooking-tapioca
  name: Quick-cooking tapioca
  emoji: 🥧
  foods: [quick-cooking tapioca]
  basis: 1 tbsp
  options:
    - id: quick-cooking-tapioca-cornstarch
      name: Cornstarch
      components: [2 1/4 tsp cornstarch]
      prep: [Mix it with the sugar before tossing with the fruit.]
      tradeoffs: A smooth filling with no beads.
      limits: The filling must bubble to set. Not for tapioca pudding.
    - id: quick-cooking-tapioca-all-purpose-flour
      name: All-purpose flour
      components: [1 1/2 tbsp all-purpose flour]
      prep: [Mix it with the sugar before tossing with the fruit.]
      tradeoffs: Cloudier and softer.
      limits: Very juicy berries may stay runny.

- id: xanthan-gum
  name: Xanthan gum
  emoji: 🥄
  foods: [xanthan gum]
  basis: 1 tsp
  options:
    - id: xanthan-gum-psyllium-husk-powder
      name: Psyllium husk powder
      components: [2 tsp psyllium husk powder]
      prep: [Whisk it into the dry ingredients and rest the batter for 10 minutes.]
      tradeoffs: Gives bread a good chew. Some brands tint the crumb purple.
      limits: Not for sauces or ice cream.
    - id: xanthan-gum-guar-gum
      name: Guar gum
      components: [1 1/2 tsp guar gum]
      prep: [Whisk it into the dry ingredients.]
      tradeoffs: Very similar, and good in cold mixtures.
      limits: It weakens in very sour batters.

- id: psyllium-husk
  name: Psyllium husk
  emoji: 🥄
  foods: [psyllium husk]
  basis: 1 tbsp
  options:
    - id: psyllium-husk-psyllium-husk-powder
      name: Psyllium husk powder
      components: [1 1/2 tsp psyllium husk powder]
      prep:
        - Whisk it in quickly, since it gels fast.
      tradeoffs: A finer, slightly denser crumb.
      limits: It clumps if left standing in water.
    - id: psyllium-husk-ground-flaxseed
      name: Ground flaxseed
      components: [2 tbsp ground flaxseed]
      prep: [Let it soak in the recipe's liquid for 10 minutes.]
      tradeoffs: Binds more weakly and leaves flecks.
      limits: Too weak for a free-form gluten-free loaf.
