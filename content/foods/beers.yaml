- tags: [alcohol, gluten]
  genericTerms: [beer]
  gramsPerCup: 237
  isLiquid: true
  pieceGrams: 355
  unitGrams: { bottle: 355, can: 355 }
  foods:
    - beer, lager, lager beer, light beer, pilsner, ale, pale ale, ipa, india pale ale, amber ale,
      brown ale, blonde ale, belgian ale, wheat beer, hefeweizen, witbier, saison, bock, kölsch,
      mexican beer, budweiser, heineken, barley wine, malt liquor, shandy, porter beer, pils,
      dunkel, doppelbock, tripel, dubbel, lambic, gueuze, kriek, märzen, weissbier, radler, bitter
      ale, corona beer, lager-style beer, pilsner-style beer, coors, bud light, modelo
    - terms:
        stout, stout beer, guinness, guinness stout, guinness beer, irish stout, porter, dark beer,
        dark ale, oatmeal stout, chocolate stout
      possibleTags: [dairy]
    - terms: milk stout
      tags: [alcohol, gluten, dairy]
    - terms: gluten-free beer, sorghum beer, gluten-free dark beer
      tags: [alcohol]
    - terms: alcohol-free beer, non-alcoholic beer, alcohol-free lager
      tags: [gluten]
      possibleTags: [alcohol]
    - terms: alcohol-free stout, non-alcoholic stout
      tags: [gluten]
      possibleTags: [alcohol]
    - terms: hard cider, dry cider, hard apple cider, alcoholic cider, scrumpy, perry
      tags: [alcohol]
      genericTerms: [cider]
    - terms: cider
      tags: []
      possibleTags: [alcohol]
      genericTerms: []
    - terms: hard seltzer, hard lemonade, hard root beer, hard ginger beer, hard iced tea
      tags: [alcohol]
      possibleTags: [gluten]
      genericTerms: []
