roleSets:
  cream:
    roles:
      - { id: whipped, label: whipping, description: In this recipe it is whipped. }
      - { id: sweet, label: desserts, description: In this recipe it enriches something sweet. }
      - {
          id: savory,
          label: sauces and soups,
          description: In this recipe it enriches something savory.,
        }
    cues:
      - { role: whipped, line: whipped }
      - { role: whipped, group: 'whipped, chantilly' }
      - {
          role: sweet,
          group: 'sauce, caramel, custard, glaze',
          siblings: $sweeteners,
          unless: { siblings: $savoryFoods },
        }
      - {
          role: whipped,
          sentence: 'peak, stiff, whip, whipped',
          unless: { siblings: $savoryFoods },
        }
      - role: whipped
        line: whipping
        siblings: powdered sugar, icing sugar, confectioners
        unless: { siblings: 'butter, chocolate, cream cheese, egg, flour' }
      - { role: savory, siblings: $savoryFoods }
      - { role: sweet, title: $sweetDishes }
      - { role: sweet, siblings: $sweetFoods }
      - { role: savory, recipe: $savoryFoods }
      - { role: sweet, recipe: $sweeteners }
      - { role: savory, recipe: $seasonings }
