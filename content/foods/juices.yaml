- genericTerms: [juice]
  gramsPerCup: 244
  isLiquid: true
  foods:
    - lemon juice, fresh lemon juice
    - lime juice, fresh lime juice
    - key lime juice
    - yuzu juice
    - sour orange juice, bitter orange juice, seville orange juice, naranja agria
    - citrus juice
    - calamansi juice

- genericTerms: [juice]
  gramsPerCup: 248
  isLiquid: true
  foods:
    - orange juice, fresh orange juice, blood orange juice
    - tangerine juice, clementine juice, mandarin juice
    - grapefruit juice
    - apple juice
    - pear juice, pear nectar
    - pineapple juice
    - cranberry juice, unsweetened cranberry juice, cranberry juice cocktail
    - pomegranate juice
    - grape juice, red grape juice, concord grape juice
    - white grape juice
    - cherry juice, tart cherry juice
    - prune juice
    - mango juice, mango nectar
    - peach juice, peach nectar
    - apricot nectar, apricot juice
    - guava nectar, guava juice
    - passion fruit juice
    - carrot juice
    - beet juice, beetroot juice
    - tomato juice
    - vegetable juice, v8, vegetable juice cocktail, tomato-vegetable juice cocktail
    - ginger juice
    - fruit juice, juice
    - verjuice, verjus
    - terms: sweet cider, sparkling cider
      possibleTags: [alcohol]
      genericTerms: [cider]
    - terms: apple cider, fresh apple cider, sparkling apple cider
      genericTerms: [cider]
      possibleTags: [alcohol]

- genericTerms: [concentrate]
  gramsPerCup: 284
  isLiquid: true
  foods:
    - orange juice concentrate, frozen orange juice concentrate
    - apple juice concentrate
    - lemonade concentrate, limeade concentrate
    - cranberry juice concentrate, grape juice concentrate, pineapple juice concentrate
