- tags: [dairy]
  foods:
    - whey, whey powder, sweet whey, whey solids
    - casein, caseinate, sodium caseinate, calcium caseinate, casein protein
    - terms: whey protein, whey protein powder, whey protein isolate, whey isolate, vanilla whey
        protein, chocolate whey protein, vegan whey, vegan whey protein
      possibleTags: [soy]
      gramsPerCup: 100
      unitGrams: { scoop: 30 }
    - terms: protein powder, vanilla protein powder, chocolate protein powder
      tags: []
      possibleTags: [dairy, soy, eggs, nuts, peanuts, gluten]
    - lactose, milk sugar
    - lactalbumin
    - lactoglobulin
    - lactoferrin
    - milk solids
    - milk protein
    - milk fat, milkfat, butterfat
    - cream powder
    - sour cream powder
    - yogurt powder
    - yogurt starter, yogurt culture
    - kefir grains
    - cheese powder, cheddar powder, cheddar cheese powder
    - khoya, khoa, mawa
    - kashk, jameed, qurut
    - milk foam, milk froth
- tags: [dairy]
  foods:
    - dairy, dairy products
    - whey protein concentrate, whey permeate, milk permeate
    - milk protein concentrate, milk protein isolate
    - potassium caseinate
    - anhydrous milk fat, butteroil, concentrated butter
    - butter powder
    - colostrum
    - milk minerals
    - lactitol
    - lactulose
    - galactose
    - donkey milk, mare's milk, yak milk, reindeer milk
- possibleTags: [dairy]
  foods:
    - starter culture, cheese culture, lactic ferments, mesophilic culture, thermophilic culture,
      probiotic capsules
    - terms: protein shake
      possibleTags: [dairy, soy, eggs]
    - terms: vegan protein powder, plant protein powder, plant-based protein powder
      possibleTags: [soy, nuts]
