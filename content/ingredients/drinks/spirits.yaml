- id: brandy
  name: Brandy and cognac
  emoji: 🥃
  foods: [brandy, calvados]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: brandy-apple-juice
      name: Apple juice
      components: [2 tbsp apple juice]
      roles: [savory, sweet, preservative]
      prep: [Add a few drops of vinegar for a savory sauce.]
      tradeoffs: Fruity and mild, with no warmth.
      limits: It will not flame or preserve a fruitcake.
    - id: brandy-alcohol-free
      name: Alcohol-free brandy
      components: [2 tbsp alcohol-free brandy]
      roles: [drink]
      prep:
        - Look for it as a zero-proof spirit.
      tradeoffs: A similar aroma, with less body and heat.
      limits: It can hold up to 0.5% alcohol, and it will not flame.
    - id: brandy-black-tea
      name: Black tea
      components:
        - 2 tbsp black tea, brewed
      roles: [sweet]
      prep: [Brew it strong.]
      tradeoffs: Dry and tannic. Good for soaking dried fruit.
      limits: It will not flame or preserve a fruitcake.
    - id: brandy-bourbon
      name: Bourbon
      components: [2 tbsp bourbon]
      prep: [Use it the same way.]
      tradeoffs: Sweeter, with more oak.
      limits: Add it off the heat, since it can catch fire.
      verbSets: [flambeing]

- id: bourbon
  name: Bourbon and whiskey
  emoji: 🥃
  foods: [bourbon, drambuie]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: bourbon-apple-juice
      name: Apple juice
      components: [2 tbsp apple juice]
      roles: [savory, sweet, preservative]
      prep: [Add a drop of alcohol-free vanilla if you have it.]
      tradeoffs: Sweeter, with no oak or heat.
      limits: It will not flame, and ice cream freezes harder.
    - id: bourbon-alcohol-free
      name: Alcohol-free whiskey
      components: [2 tbsp alcohol-free whiskey]
      roles: [drink]
      prep:
        - Look for it as a zero-proof spirit.
      tradeoffs: A similar aroma, with less body and heat.
      limits: It can hold up to 0.5% alcohol, and it will not flame.
    - id: bourbon-black-tea
      name: Black tea
      components:
        - 2 tbsp black tea, brewed
      roles: [sweet]
      prep: [Brew it strong and let it cool.]
      tradeoffs: Dry and tannic, with a similar color.
      limits: It turns bitter if reduced.
    - id: bourbon-vanilla-extract
      name: Vanilla extract
      components: [2 tsp vanilla extract]
      roles: [sweet]
      maxQty: 3
      prep: [Make up the rest of the liquid with water.]
      tradeoffs: The same vanilla warmth.
      limits: It contains alcohol too, and suits only small amounts.
    - id: bourbon-dark-rum
      name: Dark rum
      components: [2 tbsp dark rum]
      prep: [Use it the same way.]
      tradeoffs: Sweeter, with a molasses note.
      limits: Add it off the heat, since it can catch fire.
      verbSets: [flambeing]

- id: rum
  name: Rum
  emoji: 🥃
  foods: [rum, coconut rum]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: rum-apple-juice
      name: Apple juice
      components: [2 tbsp apple juice]
      roles: [savory, sweet, preservative]
      prep: [Stir in a little brown sugar in place of dark rum.]
      tradeoffs: Mild and fruity.
      limits: It will not flame or preserve a cake.
    - id: rum-alcohol-free
      name: Alcohol-free rum
      components: [2 tbsp alcohol-free rum]
      roles: [drink]
      prep:
        - Look for it as a zero-proof spirit.
      tradeoffs: A similar aroma, with less body and heat.
      limits: It can hold up to 0.5% alcohol, and it will not flame.
    - id: rum-pineapple-juice
      name: Pineapple juice
      components: [2 tbsp pineapple juice]
      roles: [savory, sweet]
      prep: [Use canned juice.]
      tradeoffs: Tropical and tart.
      limits: Fresh juice stops gelatin from setting and can curdle cream.
    - id: rum-brandy
      name: Brandy
      components: [2 tbsp brandy]
      prep: [Use it the same way.]
      tradeoffs: Drier and fruitier.
      limits: Add it off the heat, since it can catch fire.
      verbSets: [flambeing]

- id: vodka
  name: Vodka
  emoji: 🍸
  foods: [vodka]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: vodka-water
      name: Water
      components: [2 tbsp water]
      roles: [savory, sweet, batter, preservative]
      prep:
        - Add a squeeze of lemon to a sauce.
        - In pastry, add only as much as the dough needs.
      tradeoffs: Sauces are a little less bright, and pastry a little less flaky.
      limits: It cannot make extracts or infusions.
    - id: vodka-alcohol-free
      name: Alcohol-free vodka
      components: [2 tbsp alcohol-free vodka]
      roles: [drink]
      prep:
        - Look for it as a zero-proof spirit.
      tradeoffs: A similar aroma, with less body and heat.
      limits: It can hold up to 0.5% alcohol, and it will not flame.
    - id: vodka-sparkling-water
      name: Sparkling water
      components: [2 tbsp sparkling water]
      roles: [drink]
      convertible: false
      prep:
        - Add it last, after any shaking.
      tradeoffs: A lighter drink that tastes of its mixers.
      limits: Never shake it in a closed shaker.
    - id: vodka-white-rum
      name: White rum
      components: [2 tbsp white rum]
      prep: [Use it the same way.]
      tradeoffs: Slightly sweeter.
      limits: The taste shows in a plain martini.
      verbSets: [flambeing]

- id: tequila
  name: Tequila
  emoji: 🌵
  foods: [tequila]
  roleSet: alcohol
  basis: 2 tbsp
  options:
    - id: tequila-white-grape-juice
      name: White grape juice
      components: [2 tbsp white grape juice]
      roles: [savory, sweet, preservative]
      prep: [Add a squeeze of lime and a pinch of salt.]
      tradeoffs: Sweeter, without the peppery bite.
      limits: Cut back any syrup. It will not flame.
    - id: tequila-alcohol-free
      name: Alcohol-free tequila
      components: [2 tbsp alcohol-free tequila]
      roles: [drink]
      prep:
        - Look for it as a zero-proof spirit.
      tradeoffs: A similar aroma, with less body and heat.
      limits: It can hold up to 0.5% alcohol, and it will not flame.
    - id: tequila-white-rum
      name: White rum
      components: [2 tbsp white rum]
      prep: [Use it the same way.]
      tradeoffs: Softer and sweeter.
      limits: It has none of mezcal's smoke.
      verbSets: [flambeing]

- id: gin
  name: Gin
  emoji: 🍸
  foods: [gin]
  roleSet: alcohol
  basis: 1/4 cup
  options:
    - id: gin-white-grape-juice
      name: White grape juice
      components: [1/4 cup white grape juice]
      roles: [savory, sweet, preservative]
      prep: [Add a squeeze of lime and a little bruised rosemary.]
      tradeoffs: Sweeter, with only a hint of pine.
      limits: Cut back any syrup. It will not flame.
    - id: gin-alcohol-free
      name: Alcohol-free gin
      components: [1/4 cup alcohol-free gin]
      roles: [drink]
      prep:
        - Look for it as a zero-proof spirit.
      tradeoffs: A similar aroma, with less body and heat.
      limits: It can hold up to 0.5% alcohol, and it will not flame.
    - id: gin-juniper-infusion
      name: Juniper infusion
      components:
        - 1/4 cup water, boiling
        - 1 tsp juniper berries, crushed
      roles: [savory, sweet]
      prep:
        - Steep for 15 minutes, then strain and chill.
      tradeoffs: Piney and dry, with no heat.
      limits: Juniper is best avoided in pregnancy.
      stepRules:
        - verbSets: [ordinary]
          rewrite: juniper infusion
          addPrepStep: Steep {juniper berries} in {water} for 15 minutes, then strain and chill.
    - id: gin-vodka
      name: Vodka
      components: [1/4 cup vodka]
      prep: [Add a strip of lemon peel.]
      tradeoffs: Clean and neutral.
      limits: It has no herbal flavor.
      verbSets: [flambeing]

- id: bitters
  name: Cocktail bitters
  emoji: 🍸
  foods: [angostura bitters]
  basis: 1 tsp
  options:
    - id: bitters-alcohol-free
      name: Alcohol-free bitters
      components: [1 tsp alcohol-free bitters]
      prep:
        - Look for bitters made with glycerin.
      tradeoffs: A little sweeter and less intense.
      limits: Some hold a trace of alcohol, so read the label.
