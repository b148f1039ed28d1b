- foods:
    - terms: baking powder, double-acting baking powder
      gramsPerCup: 192
    - terms: baking soda, bicarbonate of soda, bicarb, bicarb soda, bicarbonate soda, sodium bicarbonate, bread soda, cooking soda
      gramsPerCup: 240
    - terms: cream of tartar, potassium bitartrate, cream of tarter
      gramsPerCup: 144
    - baker's ammonia, ammonium carbonate
    - fruit salt, eno
    - lye water, kansui
    - terms: gluten-free sourdough starter
      genericTerms: [starter]
      gramsPerCup: 230
- genericTerms: [yeast]
  gramsPerCup: 149
  unitGrams: { packet: 7, package: 7, envelope: 7, sachet: 7 }
  foods:
    - active dry yeast, yeast, dry yeast, dried yeast, active yeast, dry active yeast, dried active yeast, baker's yeast
    - instant yeast, instant dry yeast, fast-action yeast, fast-action dried yeast, fast-acting yeast, rapid-rise yeast, quick-rise yeast, quick yeast, easy-bake yeast, easy-blend yeast, bread machine yeast, pizza yeast
    - terms: fresh yeast, cake yeast, compressed yeast, yeast cake
      unitGrams: { cube: 42 }
- tags: [gluten]
  foods:
    - terms: sourdough starter, starter, active starter, levain, leaven, rye starter, lievito madre
      genericTerms: [starter]
      gramsPerCup: 230
    - terms: sourdough discard, sourdough starter discard, starter discard
      genericTerms: [starter]
      gramsPerCup: 230
    - poolish, biga, preferment, pâte fermentée, tangzhong, yudane
    - terms: dough enhancer, dough conditioner, bread improver
      possibleTags: [soy]
