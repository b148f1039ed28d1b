# Drink powders and nutritional drinks, which are based on milk unless they say otherwise.
- tags: [gluten]
  possibleTags: [dairy, soy]
  foods:
    - malt drink powder, malt drink mix, postum, barley coffee
- tags: [dairy, gluten]
  possibleTags: [soy]
  foods:
    - malted chocolate drink powder, malted chocolate drink, malted chocolate powder, malted
      chocolate drink mix, chocolate malt powder, chocolate malt drink, chocolate malt drink powder,
      chocolate malt drink mix, chocolate malted milk powder, malted hot chocolate, milo powder
    - malted drink, malted drink powder, malted drink mix, malted milk drink, malted milk drink
      powder, bournvita, ovomaltine
- tags: [dairy]
  possibleTags: [soy, gluten]
  foods:
    - instant breakfast, instant breakfast mix, instant breakfast powder, instant breakfast drink,
      instant breakfast drink mix, breakfast drink mix, breakfast essentials, carnation breakfast
      essentials, carnation instant breakfast
    - slimfast, slim-fast, pediasure, glucerna, complan, ensure shake, boost shake, muscle milk
    - infant formula, baby formula, formula milk, similac, enfamil
    - swiss miss, yoo-hoo
    - cappuccino mix, cappuccino powder, latte mix, chai latte mix, frappuccino
- possibleTags: [dairy, soy, gluten]
  foods:
    - nutritional drink, nutritional shake, nutrition shake, meal replacement shake, meal
      replacement powder, protein drink
    - chocolate drink powder, chocolate drink mix, chocolate drink, chocolate milk mix, milkshake
      powder, milkshake mix
    - coffee mix, instant coffee mix, mocha mix, chai mix
