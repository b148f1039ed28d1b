- gramsPerCup: 225
  foods:
    - terms: mayonnaise, mayo, light mayonnaise, whole egg mayonnaise, olive oil mayonnaise, avocado
        oil mayonnaise, avocado oil mayo, hellmann's, miracle whip, salad cream, mayonaise, avocado
        mayonnaise, avocado mayo, mayonnaisse, duke's mayo, hellman's, salad dressing spread,
        whipped salad dressing
      tags: [eggs]
      possibleTags: [soy]
    # A spread like mayonnaise in older recipes, and any thick dressing in others.
    - terms: creamy salad dressing
      tags: [eggs]
      possibleTags: [soy, dairy]
      genericTerms: [salad dressing, dressing]
    - terms: japanese mayonnaise, japanese mayo, kewpie, kewpie mayo, kewpie mayonnaise
      tags: [eggs]
      possibleTags: [soy]
      genericTerms: [mayonnaise, mayo]
    - terms:
        vegan mayonnaise, vegan mayo, egg-free mayonnaise, eggless mayonnaise, vegenaise, plant-based
        mayo
      possibleTags: [soy]
      genericTerms: [mayonnaise, mayo]
    - soy-free vegan mayonnaise, aquafaba mayonnaise
    - terms: aioli, garlic aioli, garlic mayonnaise, garlic mayo, alioli
      tags: [eggs]
      possibleTags: [soy]
    - terms:
        spicy mayo, spicy mayonnaise, sriracha mayo, sriracha mayonnaise, chipotle mayo, chipotle
        mayonnaise, chipotle aioli
      tags: [eggs]
      possibleTags: [soy]
    - terms: tartar sauce, tartare sauce
      tags: [eggs]
      possibleTags: [soy]
    - terms: remoulade, rouille, gribiche, marie rose sauce, fry sauce, burger sauce, yum yum sauce,
        comeback sauce, bang bang sauce, remoulade sauce
      tags: [eggs]
      possibleTags: [fish, dairy, soy, gluten]
- genericTerms: [mustard]
  gramsPerCup: 250
  foods:
    - terms: dijon mustard, dijon, dijon-style mustard, grey poupon, french mustard
      possibleTags: [alcohol]
    - terms: whole grain mustard, wholegrain mustard, grainy mustard, stone-ground mustard, coarse
        mustard, seeded mustard, creole mustard
      possibleTags: [alcohol]
    - yellow mustard, mustard, prepared mustard, american mustard, spicy brown mustard, brown
      mustard, deli mustard, kasundi
    - terms: english mustard, hot mustard, chinese mustard, karashi
      possibleTags: [gluten]
    - terms: honey mustard, honey dijon, honey dijon mustard, honey mustard dressing, honey mustard
        sauce, honey mustard salad dressing
      tags: [honey]
      possibleTags: [eggs, dairy, soy]
- gramsPerCup: 270
  foods:
    - ketchup, tomato ketchup, catsup
    - terms: worcestershire sauce, worcestershire, worcester sauce, lea & perrins, salsa inglesa,
        worchestershire, worchestershire sauce, worcestshire sauce, worstershire sauce, white wine
        worcestershire sauce
      tags: [fish]
      possibleTags: [gluten, soy]
      isLiquid: true
    - terms: vegan worcestershire sauce, vegetarian worcestershire sauce, henderson's relish
      possibleTags: [gluten, soy]
      isLiquid: true
    - terms: barbecue sauce, bbq sauce, barbeque sauce
      possibleTags: [fish, gluten, soy, honey]
    - terms: steak sauce, brown sauce, hp sauce, a1 sauce, pickapeppa
      possibleTags: [gluten, fish, soy]
    - terms: browning sauce, gravy browning, kitchen bouquet, gravy master
      possibleTags: [gluten, soy]
    - terms: cocktail sauce, seafood sauce
      possibleTags: [fish, eggs, soy]
    - terms:
        hot sauce, hot pepper sauce, pepper sauce, tabasco, tabasco sauce, frank's hot sauce, frank's redhot, frank's
        red hot, louisiana hot sauce, cholula, tapatío, valentina, cayenne pepper sauce, habanero
        sauce, peri-peri sauce, piri-piri sauce
      gramsPerCup: 240
      isLiquid: true
    - chili sauce, chilli sauce, chile sauce
    - terms: buffalo sauce, buffalo wing sauce, wing sauce
      possibleTags: [dairy, soy]
      gramsPerCup: 240
    - terms: horseradish sauce, creamed horseradish, horseradish cream
      possibleTags: [dairy, eggs]
    - terms: prepared horseradish, horseradish
      possibleTags: [dairy, eggs]
      gramsPerCup: 240
    - relish, pickle relish, sweet relish, sweet pickle relish, dill relish, dill pickle relish,
      corn relish, tomato relish, hot dog relish, hamburger relish
    - terms: piccalilli, branston pickle
      possibleTags: [gluten]
    - mint sauce
    - terms: marmite, vegemite
      tags: [gluten]
    - terms: yeast extract
      possibleTags: [gluten]
    - terms: jerk sauce, jerk marinade, jerk paste
      possibleTags: [soy, gluten]
    - harissa, harissa paste, rose harissa, harissa sauce
    - chipotle paste, ancho paste, aji amarillo paste, aji panca paste, calabrian chili paste, red
      pepper paste, biber salçası, ajika, shatta, zhoug, zhug, amba
    - terms: achiote paste, recado rojo
      possibleTags: [gluten]
