- genericTerms: [cereal]
  gramsPerCup: 28
  foods:
    - terms: cornflakes, corn flakes, corn flakes cereal, frosted flakes, frosties, cornflake cereal
      tags: [gluten]
    - terms: cornflake crumbs, corn flake crumbs, crushed cornflakes, crushed corn flakes, crushed
        cornflakes cereal, crushed corn flakes cereal
      tags: [gluten]
      genericTerms: [cereal, cornflakes, corn flakes, crumbs]
      gramsPerCup: 85
    - terms: rice krispies, rice krispies cereal, rice bubbles, coco pops, cocoa krispies, cocoa
        krispies cereal
      tags: [gluten]
    - terms: crisp rice cereal, crispy rice cereal, crisped rice, puffed rice cereal, rice crispies
      possibleTags: [gluten]
    - gluten-free cornflakes, gluten-free corn flakes
    - gluten-free crisp rice cereal
    - rice chex, corn chex, rice chex cereal, corn chex cereal, fruity pebbles, cocoa pebbles
    - terms: puffed rice, murmura, puffed quinoa, puffed millet, puffed amaranth
      gramsPerCup: 15
    - terms: cereal, breakfast cereal, chex, chex cereal, cheerios, lucky charms, cap'n crunch,
        cocoa puffs
      possibleTags: [gluten, nuts, honey, soy, dairy, meat, peanuts]
    - terms: honey nut cheerios
      tags: [honey]
      possibleTags: [nuts, gluten]
    - terms: honey bunches of oats
      tags: [gluten, honey]
      possibleTags: [nuts, dairy]
    - terms: crunchy nut cornflakes, crunchy nut cereal
      tags: [gluten, peanuts, honey]
    - terms: bran flakes, raisin bran, shredded wheat, weetabix, weet-bix, wheaties, grape-nuts,
        puffed wheat, special k, froot loops, wheat flake cereal, bran flakes cereal, wheat and
        barley nugget cereal
      tags: [gluten]
      gramsPerCup: 45
      possibleTags: [dairy]
      pieceGrams: 19
    - terms: bran cereal, all-bran, all-bran cereal, whole bran cereal, bran buds
      tags: [gluten]
      gramsPerCup: 60
      possibleTags: [dairy]
    - terms: wheat chex, wheat chex cereal, wheat cereal squares, shreddies
      tags: [gluten]
      gramsPerCup: 45
      possibleTags: [dairy]
    - terms: cinnamon toast crunch, golden grahams
      tags: [gluten]
      possibleTags: [soy, honey]
    - terms: granola, muesli, granola bar, cereal bar, muesli bar, flapjack
      possibleTags: [gluten, nuts, peanuts, honey, dairy, soy, sesame, eggs]
      gramsPerCup: 115
