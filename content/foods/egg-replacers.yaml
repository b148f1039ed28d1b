- foods:
    - terms: aquafaba, chickpea liquid, chickpea brine, chickpea water
      gramsPerCup: 240
      isLiquid: true
    - terms:
        egg replacer, egg replacer powder, powdered egg replacer, ener-g, ener-g egg replacer, vegan
        egg replacer, dry egg substitute, powdered egg substitute, egg substitute powder
      gramsPerCup: 150
    - terms: flax egg, flaxseed egg, linseed egg
      genericTerms: [egg]
    - terms: chia egg
      genericTerms: [egg]
    - terms: liquid vegan egg, vegan egg, plant-based egg, just egg
      possibleTags: [soy]
      gramsPerCup: 243
      isLiquid: true
      genericTerms: [egg]
    - terms: vegan jelly dessert mix, vegan gelatin dessert mix, vegan jel dessert, vegan jelly crystals, vegetarian jelly crystals
      gramsPerCup: 200
