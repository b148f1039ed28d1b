- tags: [honey]
  gramsPerCup: 339
  foods:
    - honey, raw honey, runny honey, clear honey, liquid honey, set honey, creamed honey, clover
      honey, wildflower honey, manuka honey, acacia honey, orange blossom honey, buckwheat honey,
      chestnut honey, miel, chunk honey, heather honey, lavender honey, thyme honey, forest honey,
      honeydew honey, eucalyptus honey, linden honey, rosemary honey, sunflower honey, tupelo honey,
      flower honey, blossom honey
    - terms: honey powder
      gramsPerCup: 160
    - hot honey, chili honey, spicy honey
    - comb honey, bee pollen, royal jelly, beeswax, propolis
    - honey syrup, honey simple syrup
- genericTerms: [syrup]
  gramsPerCup: 335
  foods:
    - terms: maple syrup, pure maple syrup, maple
      gramsPerCup: 315
      isLiquid: true
    - terms: agave syrup, agave, agave nectar
      isLiquid: true
    - golden syrup, light treacle, cane syrup, invert sugar, invert syrup
    - light corn syrup, corn syrup, karo, karo syrup, glucose syrup, liquid glucose, glucose,
      high-fructose corn syrup
    - dark corn syrup
    - molasses, unsulphured molasses, dark molasses, blackstrap molasses, black treacle, treacle
    - sorghum syrup, sorghum molasses
    - date syrup, date molasses, silan, date honey
    - terms: brown rice syrup, rice syrup, rice malt syrup, maltose, maltose syrup, mizuame
      possibleTags: [gluten]
    - terms: barley malt syrup, malt syrup, malt extract, barley malt extract
      tags: [gluten]
    - pomegranate molasses, pomegranate syrup
    - grape molasses, pekmez, carob molasses, carob syrup, boiled cider
    - coconut nectar, coconut syrup, yacon syrup, vegan honey
    - terms: simple syrup, sugar syrup, gomme syrup
      gramsPerCup: 300
      isLiquid: true
    - syrup, pancake syrup, table syrup, fruit syrup, strawberry syrup, raspberry syrup, ginger
      syrup, rose syrup, vanilla syrup, lavender syrup, plum syrup, maesil cheong
    - terms: grenadine, grenadine syrup
      isLiquid: true
    - terms: liquid sweetener
      possibleTags: [honey]
    - terms: orgeat, orgeat syrup, almond syrup
      tags: [nuts]
      isLiquid: true
    - terms: hazelnut syrup
      possibleTags: [nuts]
