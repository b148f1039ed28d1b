- tags: [soy]
  genericTerms: [tofu]
  gramsPerCup: 250
  unitGrams: { block: 397, package: 397 }
  foods:
    - terms: tofu, bean curd, beancurd, soybean curd, doufu, tofoo
      genericTerms: []
    - firm tofu, medium-firm tofu
    - extra-firm tofu, super-firm tofu, pressed tofu
    - smoked tofu
    - terms: silken tofu, soft tofu, firm silken tofu, sundubu
      unitGrams: { block: 340, package: 340 }
    - terms: baked tofu, marinated tofu
      possibleTags: [gluten, sesame]

- tags: [soy]
  foods:
    - tofu puff, bean curd puff, fried tofu, aburaage, atsuage
    - tofu skin, yuba, bean curd sheet, bean curd skin, bean curd stick
    - terms: fermented tofu, fermented bean curd
      possibleTags: [alcohol, gluten, sesame]
    - terms: tempeh
      possibleTags: [gluten]
      gramsPerCup: 166
      unitGrams: { block: 227, package: 227 }
    - terms: tempeh bacon
      possibleTags: [gluten]
      genericTerms: [bacon, tempeh]
      unitGrams: { slice: 14, strip: 14, rasher: 14 }
    - terms: textured vegetable protein, tvp, textured soy protein, soy mince, soya mince, soya granules
      gramsPerCup: 96
    - terms: soy curls, soya chunks, soy chunks
      gramsPerCup: 45
    - terms: soy chorizo, soyrizo
      possibleTags: [gluten]
      gramsPerCup: 225
      genericTerms: [chorizo]

- foods:
    - terms: seitan, wheat meat, mock duck
      tags: [gluten]
      possibleTags: [soy]
      gramsPerCup: 150
    - terms: young jackfruit, jackfruit, green jackfruit, young green jackfruit
      gramsPerCup: 150
      unitGrams: { can: 280 }
    - pea protein powder, pea protein
    - hemp protein powder, hemp protein
    - rice protein powder, rice protein
    - terms: soy protein powder, soy protein, soy protein isolate
      tags: [soy]
    - terms: quorn, quorn mince, mycoprotein, quorn chicken
      possibleTags: [eggs, dairy, gluten]

- possibleTags: [soy, gluten]
  foods:
    - terms: plant-based ground, plant-based mince, vegan mince, plant-based ground beef,
        plant-based ground meat, plant-based meat, plant-based beef, vegan ground beef, vegan ground
        meat, vegan meat, vegan beef, beyond meat, beyond beef, impossible meat, impossible beef,
        impossible ground beef
      gramsPerCup: 225
    - terms: veggie mince, vegetarian mince, meat-free mince, meatless crumbles, veggie crumbles,
        meat substitute
      gramsPerCup: 225
      possibleTags: [soy, gluten, eggs, dairy]
    - terms: plant-based chicken, vegan chicken, chick'n, mock chicken
      gramsPerCup: 140
      genericTerms: [chicken]
    - terms: vegan sausage, plant-based sausage, beyond sausage, field roast, beyond meat sausage
      gramsPerCup: 140
      pieceGrams: 75
      unitGrams: { link: 75 }
      genericTerms: [sausage]
    - terms: vegan bacon, plant-based bacon, facon
      gramsPerCup: 110
      unitGrams: { slice: 14, strip: 14, rasher: 14 }
      genericTerms: [bacon]
    - terms: vegan ham, vegan deli slices, tofurky
      gramsPerCup: 140
      unitGrams: { slice: 28 }
    - terms: vegan chorizo, plant-based chorizo
      gramsPerCup: 140
      pieceGrams: 75
      unitGrams: { link: 75 }
      genericTerms: [chorizo, sausage]
    - terms: vegan pepperoni
      gramsPerCup: 120
      unitGrams: { slice: 2 }
    - terms: vegan hot dog, veggie dog
      pieceGrams: 50
    - terms: vegan meatball, plant-based meatball
      pieceGrams: 28
      genericTerms: [meatball]
    - terms: vegan burger, plant-based burger, beyond burger, impossible burger
      pieceGrams: 113
    - coconut bacon
    - vegan fish, vegan tuna
    - vegan shrimp
    - vegan fish finger
    - terms: veggie burger, vegetarian burger, bean burger, black bean burger
      possibleTags: [soy, gluten, eggs, dairy, nuts, sesame]
    - terms: vegetarian sausage, veggie sausage
      possibleTags: [soy, gluten, eggs, dairy]
    - terms: seitan bacon, seitan chicken, seitan sausage
      tags: [gluten]
      possibleTags: [soy]
    - terms: veggie bacon
      possibleTags: [soy, gluten, eggs, dairy]
- foods:
    - potato protein
    - chickpea tofu, burmese tofu
    - terms: soya protein
      tags: [soy]
    - terms: okara, soy pulp
      tags: [soy]
    - terms: soy bran, soy fiber, soy grits, soy flakes, soy germ
      tags: [soy]
    - terms: natto
      tags: [soy]
      possibleTags: [gluten, fish]
    - terms: soy nuts, roasted soybeans
      tags: [soy]
    - terms: cheonggukjang, meju, tauco
      tags: [soy]
      possibleTags: [gluten]
    - terms: bean cake
      tags: [soy]
    - terms: taho, douhua, koya dofu
      tags: [soy]
    - terms: egg tofu
      tags: [soy, eggs]
    - terms: hydrolyzed vegetable protein, vegetable protein, plant protein
      possibleTags: [soy, gluten]
    - terms: gluten
      tags: [gluten]
