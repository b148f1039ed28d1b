- tags: [dairy]
  foods:
    - whey, whey powder, sweet whey, whey solids
    - casein, caseinate, sodium caseinate, calcium caseinate, casein protein
    - terms: whey protein, whey protein powder, whey protein isolate, whey isolate
      possibleTags: [soy]
    - terms: protein powder, vanilla protein powder, chocolate protein powder
      tags: []
      possibleTags: [dairy, soy, eggs]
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
