- genericTerms: [salt]
  foods:
    - terms: salt, table salt, fine salt, sea salt, fine sea salt, iodized salt, himalayan salt,
        himalayan pink salt
      gramsPerCup: 288
    - terms: pink salt
      gramsPerCup: 288
    - kosher salt, coarse salt, coarse sea salt, pretzel salt, margarita salt
    - flaky salt, flaky sea salt, sea salt flakes, salt flakes, maldon, maldon salt, fleur de sel
    - rock salt
    - pickling salt, canning salt
    - curing salt
    - smoked salt
    - kala namak, black salt, indian black salt
    - garlic salt
    - onion salt
    - celery salt
    - truffle salt
    - terms: seasoned salt, seasoning salt
      possibleTags: [soy, gluten]

- genericTerms: [seasoning, spices]
  gramsPerCup: 110
  foods:
    - terms: italian seasoning, italian herbs, italian herb seasoning
      gramsPerCup: 48
    - terms: poultry seasoning
      gramsPerCup: 72
    - pumpkin pie spice, pumpkin spice, pumpkin pie spice mix, pumpkin pie spice blend
    - apple pie spice
    - mixed spice
    - gingerbread spice
    - chai spice, chai masala
    - garam masala
    - five-spice powder, five-spice, chinese five-spice, chinese five-spice powder
    - ras el hanout, ras al hanout
    - baharat, lebanese seven spice
    - terms: seven spice, 7 spice
      possibleTags: [sesame]
    - berbere
    - advieh
    - hawaij
    - panch phoron
    - pickling spice
    - old bay, old bay seasoning, seafood seasoning, crab boil seasoning, crab boil, crab boil
      spices, shrimp boil, shrimp and crab boil
    - cajun seasoning, cajun spice, creole seasoning, blackening seasoning
    - tajín, chili lime seasoning
    - lemon pepper, lemon pepper seasoning
    - shawarma spice, shawarma seasoning
    - sazón
    - adobo seasoning
    - steak seasoning, montreal steak seasoning, grill seasoning
    - terms: meat seasoning, meatloaf seasoning, meat loaf seasoning, pot roast seasoning
      possibleTags: [meat, gluten, soy, dairy]
    - terms: curry powder, madras curry powder, yellow curry powder
      possibleTags: [gluten]
    - terms: chaat masala, chat masala
      possibleTags: [gluten]
    - terms: sambar powder, sambar masala, rasam powder
      possibleTags: [gluten]
    - terms: tandoori masala, tandoori spice, biryani masala, pav bhaji masala, chana masala, chole
        masala, tikka masala spice
      possibleTags: [gluten]
    - terms: taco seasoning, taco seasoning mix, fajita seasoning
      gramsPerCup: 150
      unitGrams: { packet: 28, package: 28, envelope: 28 }
      possibleTags: [gluten, dairy, soy]
    - terms: jerk seasoning, jerk spice
      possibleTags: [gluten, soy]
    - terms: greek seasoning
      possibleTags: [gluten, soy]
    - terms: ramen seasoning, seasoning packet, flavor packet, flavour sachet
      possibleTags: [gluten, soy, sesame, dairy, meat, fish, shellfish]
    - terms: chicken seasoning, chicken salt, chicken masala, meat masala, beef seasoning, burger
        seasoning, pork rub, beef rub, rib rub, fish seasoning
      possibleTags: [meat, gluten, soy]
    - terms:
        seasoning blend, seasoning mix, all-purpose seasoning, seasoning, herb seasoning, garlic and
        herb seasoning, spice blend, spice mix, spice rub, dry rub, barbecue rub, bbq rub, bbq
        seasoning, chili rub, steak rub, chicken rub
      possibleTags: [gluten, soy, sesame, dairy]
    - terms: za'atar, zatar, za'atar seasoning, za'atar spice, za'atar spice blend, za'atar spice
        mix, zahtar
      tags: [sesame]
      possibleTags: [gluten]
    - terms: everything bagel seasoning, everything seasoning, everything but the bagel seasoning,
        everything bagel spice, everything bagel seasoning mix, everything bagel seasoning blend,
        bagel seasoning
      tags: [sesame]
      gramsPerCup: 144
    - terms: shichimi togarashi, togarashi, shichimi, japanese seven spice, nanami, japanese
        seven-spice powder
      tags: [sesame]
    - terms: gomasio, gomashio, sesame salt
      tags: [sesame]
    - terms: furikake, furikake seasoning
      tags: [sesame]
      possibleTags: [fish, soy, gluten, eggs, shellfish, dairy]
    - terms: dukkah, duqqa
      tags: [sesame, nuts]
      possibleTags: [peanuts]
    - terms: suya, suya spice, yaji
      tags: [peanuts]
      possibleTags: [soy, gluten]
    - terms: ranch seasoning, ranch seasoning mix, ranch dressing mix, ranch mix, ranch powder,
        ranch dip mix, ranch dressing seasoning, ranch dressing seasoning mix, ranch salad dressing
        mix, dry ranch dressing, dry ranch, ranch-style dressing mix, dry ranch-style dressing mix,
        ranch-style salad dressing mix, ranch salad dressing & seasoning mix, ranch seasoning &
        salad dressing mix
      tags: [dairy]
      possibleTags: [soy, gluten, eggs]
      gramsPerCup: 150
      unitGrams: { packet: 28, package: 28, envelope: 28 }

- foods:
    - terms: liquid smoke
      gramsPerCup: 240
      isLiquid: true
    - msg, monosodium glutamate, ajinomoto
