- genericTerms: [seeds]
  foods:
    - terms: sunflower seeds, sunflower kernels, sunflower seed kernels
      gramsPerCup: 140
    - terms: roasted sunflower seeds
      gramsPerCup: 140
    - terms: pumpkin seeds, pepitas, pumpkin seed kernels, squash seeds
      gramsPerCup: 129
    - terms: hemp seeds, hemp hearts, hulled hemp seeds, hempseed
      gramsPerCup: 160
    - terms: chia seeds, chia, ground chia seeds
      gramsPerCup: 170
    - terms: flaxseed, flax seeds, flax, linseed, golden flaxseed
      gramsPerCup: 150
    - terms:
        ground flaxseed, ground flax, ground flax seeds, flaxseed meal, flax seed meal, flax meal,
        flaxmeal, milled flaxseed, ground linseed, milled linseed
      genericTerms: [flaxseed, flax]
      gramsPerCup: 100
    - terms: poppy seeds, poppyseeds, white poppy seeds, khus khus
      gramsPerCup: 140
    - terms: melon seeds, watermelon seeds, magaz, egusi
      gramsPerCup: 110
    - basil seeds, sabja
    - lotus seeds
    - tiger nuts, tigernuts, chufa
    - terms: mixed seeds, seed mix
      possibleTags: [sesame, nuts]
    - terms:
        sesame seeds, sesame, white sesame seeds, toasted sesame seeds, roasted sesame seeds, benne
        seeds, til seeds, ajonjolí, gingelly, sesamum, goma, benne
      tags: [sesame]
      gramsPerCup: 144
    - terms: black sesame seeds, black sesame
      tags: [sesame]
      genericTerms: [sesame seeds, seeds]
      gramsPerCup: 144
- gramsPerCup: 256
  foods:
    - sunflower seed butter, sunflower butter, sunbutter, sun butter
    - pumpkin seed butter, pepita butter
    - terms: seed butter
      possibleTags: [sesame]
    - terms: nut-free butter, nut-free spread
      possibleTags: [soy, sesame, dairy]
    - terms: soy nut butter, soy butter, soynut butter, wowbutter
      tags: [soy]
    - terms: tahini, tahini paste, tahina, tehina, sesame butter, sesame seed paste, tahin
      tags: [sesame]
    - terms: sesame paste, chinese sesame paste, black sesame paste, neri goma
      tags: [sesame]
      possibleTags: [peanuts]
- foods:
    - terms: sunflower seed flour, sunflower seed meal, ground sunflower seeds, sunflower flour
      genericTerms: [flour]
      gramsPerCup: 96
    - terms: ground pumpkin seeds, pumpkin seed flour, pumpkin seed meal
      gramsPerCup: 100
    - terms: halva, halvah, sesame snaps, sesame brittle
      tags: [sesame]
      possibleTags: [nuts, honey, eggs, peanuts]
- foods:
    - rapeseed, colza
    - camelina
    - cottonseed
    - hemp
    - poppy
    - acorn
