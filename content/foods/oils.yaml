- genericTerms: [oil]
  gramsPerCup: 218
  isLiquid: true
  foods:
    - terms: olive oil, extra-virgin olive oil, virgin olive oil, light olive oil, evoo
      gramsPerCup: 216
    - terms: vegetable oil, salad oil
      possibleTags: [soy]
    - oil, neutral oil, cooking oil, frying oil
    - canola oil, rapeseed oil, canola
    - sunflower oil, sunflower seed oil
    - safflower oil
    - corn oil
    - grapeseed oil, grape seed oil
    - avocado oil
    - rice bran oil
    - flaxseed oil, flax oil, linseed oil
    - hemp oil, hemp seed oil
    - pumpkin seed oil, toasted pumpkin seed oil
    - mustard oil
    - palm oil, red palm oil
    - cottonseed oil
    - mct oil
    - truffle oil
    - garlic oil, garlic-infused oil
    - herb oil, basil oil
    - lemon oil
    - orange oil
    - peppermint oil
    - terms: sesame oil, toasted sesame oil, sesame seed oil, dark sesame oil, roasted sesame oil
      tags: [sesame]
    - terms: untoasted sesame oil, light sesame oil, gingelly oil, til oil
      tags: [sesame]
    - terms: perilla oil
      possibleTags: [sesame]
    - terms: peanut oil, groundnut oil, arachis oil, ground nut oil
      tags: [peanuts]
    - terms: soybean oil, soya oil, soy oil, soya bean oil
      tags: [soy]
    - terms: walnut oil
      tags: [nuts]
    - terms: hazelnut oil
      tags: [nuts]
    - terms: almond oil
      tags: [nuts]
    - terms: macadamia oil, macadamia nut oil
      tags: [nuts]
    - terms: pistachio oil
      tags: [nuts]
    - terms: pecan oil
      tags: [nuts]
    - terms: argan oil
      tags: [nuts]
    - terms: nut oil
      tags: [nuts]
      possibleTags: [peanuts]
    - terms: chili oil, chilli oil, chile oil, rayu, la-yu
      possibleTags: [sesame, soy, peanuts, shellfish]
    - terms: sesame chili oil, chili sesame oil, hot sesame oil
      tags: [sesame]
      possibleTags: [soy]
    - terms: wok oil, stir-fry oil
      possibleTags: [sesame, soy, peanuts]

- foods:
    - terms: coconut oil, virgin coconut oil, unrefined coconut oil
      gramsPerCup: 218
      genericTerms: [oil]
    - terms: refined coconut oil
      gramsPerCup: 218
      genericTerms: [oil]
    - terms: vegetable shortening, shortening, crisco, trex, white vegetable fat
      gramsPerCup: 205
      possibleTags: [soy]
    - terms: palm shortening
      gramsPerCup: 205
      genericTerms: [shortening]
    - terms:
        cooking spray, nonstick spray, non-stick spray, nonstick cooking spray, non-stick cooking
        spray, oil spray, spray oil, olive oil spray, vegetable oil spray, pan spray, pam
      possibleTags: [soy]
      genericTerms: [spray]
    - terms: baking spray, nonstick baking spray
      possibleTags: [gluten, soy]
      genericTerms: [spray]
- foods:
    - palm fat, palm kernel, palm kernel oil, palm olein, palm stearin
    - coconut fat, copha
    - shea butter, shea oil, illipe butter, mango butter, kokum butter, sal butter
    - coconut butter, coconut manna
    - terms: vegetable fat
      possibleTags: [soy]
    - terms: cooking fat, frying fat
      possibleTags: [meat, dairy, soy]
    - algae oil
