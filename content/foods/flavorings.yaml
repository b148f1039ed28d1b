- genericTerms: [extract]
  gramsPerCup: 208
  isLiquid: true
  foods:
    - terms: vanilla extract, pure vanilla extract, vanilla bean extract, bourbon vanilla extract
      tags: [alcohol]
      genericTerms: [vanilla, extract]
    - terms: vanilla, vanilla essence, vanilla flavoring, vanilla flavouring, imitation vanilla, imitation vanilla extract, clear vanilla, bourbon vanilla
      possibleTags: [alcohol]
    - terms: vanilla bean paste, vanilla paste
      possibleTags: [alcohol]
      genericTerms: [vanilla]
      gramsPerCup: 288
    - terms: alcohol-free vanilla, alcohol-free vanilla extract, alcohol-free vanilla flavoring, non-alcoholic vanilla extract
      genericTerms: [vanilla]
    - terms: almond extract, bitter almond extract
      tags: [nuts, alcohol]
    - terms: almond essence, almond flavoring, almond flavouring, almond emulsion, imitation almond extract
      possibleTags: [nuts, alcohol]
    - terms: nut-free almond extract
      tags: [alcohol]
    # Without a term, the first word would be read as the nut or the spirit.
    - terms: almond and vanilla extract
      possibleTags: [nuts, alcohol]
    - terms: rum and vanilla extract
      possibleTags: [alcohol]
    - terms: alcohol-free almond extract
      tags: [nuts]
    - terms: lemon extract
      tags: [alcohol]
    - terms: orange extract
      tags: [alcohol]
    - terms: peppermint extract, mint extract, spearmint extract
      tags: [alcohol]
    - alcohol-free lemon extract
    - alcohol-free orange extract
    - alcohol-free peppermint extract
    - terms: hazelnut extract, pistachio extract, walnut extract, pecan extract
      possibleTags: [nuts, alcohol]
    - terms: butter extract, butter flavoring, butter flavouring, butter emulsion, cake batter extract, caramel extract
      possibleTags: [dairy, alcohol]
- possibleTags: [alcohol]
  genericTerms: [extract]
  gramsPerCup: 208
  isLiquid: true
  foods:
    - lemon essence, lemon flavoring
    - orange essence, orange flavoring, fiori di sicilia
    - peppermint essence, peppermint flavoring
    - coconut extract, coconut essence, coconut flavoring
    - maple extract, maple flavoring
    - rum extract, rum essence, rum flavoring, brandy extract, bourbon extract
    - coffee extract, coffee essence
    - anise extract, aniseed extract
    - pandan extract, pandan essence, pandan paste, ube extract
    - rose extract, rose essence, lavender extract
    - extract, essence, flavoring, flavouring, banana extract, strawberry extract, raspberry extract, cherry extract, chocolate extract, root beer extract, cinnamon extract
- foods:
    - terms: vanilla bean, vanilla pod, vanilla seeds, vanilla bean seeds
      genericTerms: [vanilla]
    - terms: vanilla powder, ground vanilla, vanilla bean powder, vanillin
      genericTerms: [vanilla]
      gramsPerCup: 120
    - terms: rose water, rosewater
      gramsPerCup: 237
      isLiquid: true
    - terms: orange blossom water, orange flower water
      gramsPerCup: 237
      isLiquid: true
    - kewra water, kewra
    - food-grade peppermint oil
    - vegetable glycerin, vegetable glycerine
    - terms: glycerin, glycerine
      possibleTags: [meat]
    - edible glitter, luster dust, lustre dust
