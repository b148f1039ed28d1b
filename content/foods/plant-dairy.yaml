- genericTerms: [milk]
  gramsPerCup: 243
  isLiquid: true
  foods:
    - terms: soy milk, soya milk, soymilk, soy beverage, soya drink, vanilla soy milk
      tags: [soy]
    - terms: oat milk, oatmilk, oat drink, oatly, oatly milk
      possibleTags: [gluten]
    - terms: chocolate soy milk
      tags: [soy]
    - terms: chocolate oat milk
      possibleTags: [gluten]
    - terms: vegan eggnog
      possibleTags: [soy, nuts, gluten]
      genericTerms: [eggnog]
    - rice milk, rice drink
    - hemp milk
    - flax milk, flaxseed milk, flax seed milk
    - sunflower milk, sunflower seed milk, pumpkin seed milk, quinoa milk
    - tiger nut milk
    - pea milk, pea protein milk
    - coconut milk beverage, coconutmilk, coconutmilk beverage, carton coconut milk, coconut drink
    - terms: almond milk, almondmilk, vanilla almond milk, almond breeze, almond drink
      tags: [nuts]
    - terms: cashew milk, cashewmilk
      tags: [nuts]
    - terms: nut milk, macadamia milk, hazelnut milk, walnut milk, pistachio milk, pecan milk
      tags: [nuts]
    - terms: peanut milk
      tags: [peanuts]
    - terms: sesame milk
      tags: [sesame]
    - terms: plant milk, plant-based milk, non-dairy milk, nondairy milk, dairy-free milk, vegan
        milk, milk alternative, milk substitute, silk milk, califia
      possibleTags: [soy, nuts, gluten]
    - terms:
        coconut milk, canned coconut milk, tinned coconut milk, full-fat coconut milk, light coconut
        milk, lite coconut milk, thick coconut milk, thin coconut milk, santan
      gramsPerCup: 226
      unitGrams: { can: 385 }
    - terms: evaporated coconut milk
      unitGrams: { can: 360 }

- genericTerms: [cream]
  gramsPerCup: 240
  isLiquid: true
  foods:
    - terms: coconut cream, coconut whipping cream
      unitGrams: { can: 400 }
    - terms: soy cream, soya cream, soy creamer
      tags: [soy]
    - terms: oat cream, oat creamer, oat milk creamer
      possibleTags: [gluten]
    - terms: cashew cream, cashew sour cream, cashew crema
      tags: [nuts]
    - terms: almond creamer, almond milk creamer
      tags: [nuts]
    - terms: vegan cream, plant cream, plant-based cream, dairy-free cream
      possibleTags: [soy, nuts, gluten]
    - terms: non-dairy cream
      possibleTags: [soy, nuts, gluten, dairy]
    - terms:
        vegan whipping cream, vegan heavy cream, vegan double cream, plant-based double cream, elmlea plant, plant-based heavy cream, dairy-free heavy cream,
        plant-based whipping cream, dairy-free whipping cream
      possibleTags: [soy, nuts, gluten]
    - terms:
        vegan half-and-half, plant-based half-and-half, dairy-free half-and-half, vegan creamer,
        dairy-free creamer
      possibleTags: [soy, nuts]
    - terms: nut-free vegan cream
      possibleTags: [soy, gluten]
    - terms: nut-free vegan heavy cream, nut-free vegan whipping cream
      possibleTags: [soy, gluten]
    - terms: nut-free plant-based half-and-half
      possibleTags: [soy]
    - terms: non-dairy creamer, nondairy creamer
      possibleTags: [dairy, soy]
    - terms: coconut creamer
      possibleTags: [dairy, soy]

- gramsPerCup: 240
  foods:
    - terms: cream of coconut, coco lopez
      gramsPerCup: 296
      isLiquid: true
      unitGrams: { can: 425 }
    - creamed coconut
    - terms: coconut milk powder, coconut cream powder
      possibleTags: [dairy]
      gramsPerCup: 120
    - terms: soy milk powder, soya milk powder
      tags: [soy]
      gramsPerCup: 120
    - terms: rice milk powder
      gramsPerCup: 120
    - terms: sweetened condensed coconut milk, condensed coconut milk, coconut condensed milk
      gramsPerCup: 306
      unitGrams: { can: 320 }
    - terms: condensed oat milk, sweetened condensed oat milk
      possibleTags: [gluten]
      gramsPerCup: 306
    - terms: whipped coconut cream, coconut whipped cream
      gramsPerCup: 120
      genericTerms: [cream]
    - terms: vegan whipped topping, vegan whipped cream, dairy-free whipped cream, dairy-free
        whipped topping, cocowhip, coconut whipped topping
      possibleTags: [soy, nuts]
      gramsPerCup: 75
    - terms: nut-free vegan whipped topping
      possibleTags: [soy]
      gramsPerCup: 75
    - terms: non-dairy whipped topping, nondairy whipped topping
      possibleTags: [dairy, soy]
      gramsPerCup: 75

- possibleTags: [soy, nuts]
  genericTerms: [butter]
  gramsPerCup: 227
  unitGrams: { stick: 113, knob: 15 }
  foods:
    - vegan butter, plant butter, plant-based butter, dairy-free butter, non-dairy butter, nondairy
      butter, vegan margarine, vegan spread, dairy-free margarine, dairy-free spread, vegan buttery
      spread, earth balance, miyoko's, naturli, vitalite, earth balance butter, miyoko's butter,
      vegan buttery stick
    - terms: nut-free vegan butter
      possibleTags: [soy]
    - terms: soy-free nut-free vegan butter
      possibleTags: []

- genericTerms: [yogurt, yoghurt]
  gramsPerCup: 245
  foods:
    - terms: soy yogurt, soya yogurt, soy yoghurt, soya yoghurt
      tags: [soy]
    - coconut yogurt, coconut yoghurt, coconut milk yogurt
    - greek-style coconut yogurt
    - terms: greek-style soy yogurt
      tags: [soy]
    - terms: almond yogurt, almond milk yogurt
      tags: [nuts]
    - terms: cashew yogurt, cashew milk yogurt
      tags: [nuts]
    - terms: oat yogurt, oat milk yogurt, oatgurt
      possibleTags: [gluten]
    - terms: vegan yogurt, vegan yoghurt, dairy-free yogurt, dairy-free yoghurt, non-dairy yogurt,
        non-dairy yoghurt, plant-based yogurt, plant-based yoghurt, plant yogurt, plant yoghurt
      possibleTags: [soy, nuts, gluten]
    - terms: nut-free vegan yogurt
      possibleTags: [soy, gluten]
    - terms: vegan sour cream, dairy-free sour cream, vegan crème fraîche
      possibleTags: [soy, nuts]
      gramsPerCup: 230
      genericTerms: [sour cream, cream]
    - terms: nut-free vegan sour cream
      possibleTags: [soy]
      gramsPerCup: 230
      genericTerms: [sour cream, cream]

- possibleTags: [soy, nuts]
  genericTerms: [cheese]
  gramsPerCup: 113
  unitGrams: { slice: 21 }
  foods:
    - vegan cheese, dairy-free cheese, plant-based cheese, daiya, violife, plant cheese
    - terms: non-dairy cheese
      possibleTags: [soy, nuts, dairy]
    - vegan cheddar, vegan cheddar cheese, dairy-free cheddar
    - vegan mozzarella, vegan mozzarella cheese, dairy-free mozzarella
    - vegan provolone
    - vegan gouda
    - vegan jack cheese
    - vegan pepper jack
    - vegan swiss cheese
    - vegan american cheese

- possibleTags: [soy, nuts]
  genericTerms: [cheese]
  foods:
    - terms: vegan parmesan, vegan parmesan cheese, vegan parm, dairy-free parmesan
      gramsPerCup: 100
    - terms: vegan feta, vegan feta cheese, dairy-free feta
      gramsPerCup: 150
    - terms: vegan blue cheese
      gramsPerCup: 135
    - terms: vegan cream cheese, dairy-free cream cheese, non-dairy cream cheese, plant-based cream
        cheese, vegan soft cheese
      gramsPerCup: 232
      genericTerms: [cream cheese, cheese]
    - terms: vegan halloumi
      gramsPerCup: 140
    - terms: vegan brie, vegan camembert
      gramsPerCup: 144
    - terms: vegan garlic and herb cheese, vegan herb cheese
      gramsPerCup: 232
    - terms: vegan cheese spread
      gramsPerCup: 244
    - terms: vegan ricotta, dairy-free ricotta
      gramsPerCup: 246
    - terms: cashew cheese, nut cheese, almond ricotta, kite hill, siete queso, siete queso blanco,
        cashew mozzarella, cashew
        parmesan, cashew ricotta, cashew feta, cashew cheddar, cashew queso, cashew cream cheese,
        almond feta, almond milk ricotta, macadamia ricotta
      tags: [nuts]
      possibleTags: [soy]
      gramsPerCup: 232
    - terms: tofutti, tofu ricotta, tofu feta, tofu cream cheese, tofu sour cream, tofutti cream
        cheese, tofutti sour cream
      tags: [soy]
      possibleTags: []
    - terms: soy cheese
      tags: [soy]
      possibleTags: [dairy]
    - terms: nutritional yeast, nutritional yeast flakes, nooch, yeast flakes
      possibleTags: []
      genericTerms: [yeast]
      gramsPerCup: 60

- possibleTags: [soy]
  genericTerms: [cheese]
  foods:
    - terms: nut-free vegan parmesan
      gramsPerCup: 100
    - terms: nut-free vegan feta
      gramsPerCup: 150
    - terms: nut-free vegan cream cheese
      gramsPerCup: 232
      genericTerms: [cream cheese, cheese]
    - terms: nut-free vegan ricotta
      gramsPerCup: 246

- genericTerms: [cheese]
  foods:
    - terms: soy-free nut-free vegan parmesan
      gramsPerCup: 100
    - terms: soy-free nut-free vegan cream cheese
      gramsPerCup: 232
      genericTerms: [cream cheese, cheese]

- possibleTags: [soy, nuts, gluten]
  genericTerms: [ice cream]
  gramsPerCup: 132
  unitGrams: { scoop: 66 }
  foods:
    - vegan ice cream, dairy-free ice cream, non-dairy ice cream, plant-based ice cream, vegan
      vanilla ice cream, dairy-free vanilla ice cream
    - vegan chocolate ice cream
    - oat milk ice cream
    - terms: nut-free vegan ice cream
      possibleTags: [soy, gluten]
    - terms: soy ice cream
      tags: [soy]
      possibleTags: [nuts, gluten]
    - terms: coconut ice cream, coconut milk ice cream
      possibleTags: [dairy, eggs]
