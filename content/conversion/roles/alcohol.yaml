roleSets:
  alcohol:
    roles:
      - {
          id: savory,
          label: savory dishes,
          description: In this recipe it flavors something savory.,
        }
      - { id: sweet, label: desserts, description: In this recipe it flavors something sweet. }
      - { id: drink, label: drinks, description: In this recipe it is part of a drink. }
    cues:
      - role: drink
        step: shaker, glass, ice cube, over ice, with ice, pitcher, cocktail, mug
        unless: { recipe: 'bake, oven, skillet, garlic' }
      - { role: savory, siblings: $savoryFoods }
      - { role: sweet, title: $sweetDishes }
      - {
          role: drink,
          title: 'cocktail, margarita, martini, sangria, punch, mojito, spritz, mulled, toddy, daiquiri',
        }
      - { role: sweet, siblings: $sweetFoods }
      - { role: savory, recipe: $savoryFoods }
      - { role: sweet, recipe: $sweeteners }
