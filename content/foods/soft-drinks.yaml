- gramsPerCup: 237
  isLiquid: true
  foods:
    - water, cold water, warm water, lukewarm water, tap water, filtered water
    - hot water
    - boiling water
    - ice water, iced water
    - sparkling water, soda water, club soda, seltzer, carbonated water, mineral water
    - coconut water
    - tonic water, tonic
    - cola, coke, coca-cola, pepsi, dr pepper
    - ginger ale
    - ginger beer
    - root beer
    - cream soda
    - lemon-lime soda, sprite, 7up, lemon-lime flavored carbonated beverage
    - orange soda
    - grapefruit soda
    - lemonade, limeade
    - mint syrup
    - elderflower cordial, lime cordial
    - terms: kombucha
      possibleTags: [alcohol]
    - terms: water kefir
      possibleTags: [alcohol]

- foods:
    - ice, ice cube, crushed ice

- gramsPerCup: 237
  isLiquid: true
  genericTerms: [coffee]
  foods:
    - coffee, brewed coffee, strong coffee, black coffee, strong brewed coffee, cold brew, cold brew
      coffee, decaf coffee
    - espresso, brewed espresso, espresso shot

- genericTerms: [coffee]
  foods:
    - terms: espresso powder, instant espresso, instant espresso powder
      gramsPerCup: 80
      genericTerms: [espresso, coffee]
    - terms: instant coffee, instant coffee granules, coffee granules, instant coffee powder, coffee
        powder
      gramsPerCup: 60
    - ground coffee, coffee grounds, coffee bean, espresso bean

- gramsPerCup: 237
  isLiquid: true
  genericTerms: [tea]
  foods:
    - black tea, tea, brewed tea, strong black tea, iced tea
    - green tea
    - earl grey, earl grey tea
    - jasmine tea
    - oolong
    - rooibos, rooibos tea
    - lapsang souchong, lapsang souchong tea
    - herbal tea, chamomile tea, mint tea, hibiscus tea
    - terms: barley tea, mugicha
      tags: [gluten]
    - terms: chai, chai tea, chai concentrate
      possibleTags: [dairy, honey]

- foods:
    - tea bag, teabag, tea leaves, chai tea bag
    - matcha, matcha powder, green tea powder
    - hojicha

- tags: [dairy]
  foods:
    - latte, cappuccino, flat white, café au lait
    - milk tea, chai latte
- foods:
    - soda, soda pop, soft drink, fresca, mountain dew, fanta, carbonated beverage
    - spring water, distilled water, still water, bottled water
    - fruit punch, kool-aid, drink mix, cordial
    - terms: margarita mix, sour mix, sweet and sour mix, sweet and sour cocktail mix
      possibleTags: [eggs]
    - terms: bloody mary mix
      possibleTags: [fish, shellfish, gluten, soy]
    - terms: horchata
      possibleTags: [dairy, nuts]
    - terms: kvass, malt drink, malta, barley water
      tags: [gluten]
      possibleTags: [alcohol]
    - terms: amazake
      possibleTags: [alcohol]
    - terms: cooking water, cooking liquid
      possibleTags: [gluten]
    - yerba mate
    - white tea, pu-erh, sencha, darjeeling, assam tea, ceylon tea, pekoe
    - chicory coffee, chicory root
