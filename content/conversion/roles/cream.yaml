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
      - id: separated
        label: making butter or cheese
        description: In this recipe it is churned, cultured or curdled.
        flag: 'This recipe relies on how dairy cream separates or sours, and {replacement} will not do the same. Buy a vegan version of what it makes.'
      - id: acid-set
        label: possets
        description: In this recipe citrus juice sets it.
        flag: 'A posset sets because acid curdles dairy cream. Simmer the {replacement} with 1 tbsp of cornstarch per cup.'
    cues:
      - { role: acid-set, title: posset, unless: { line: 'whipped, to serve, for serving' } }
      - { role: acid-set, sentence: posset }
      - role: separated
        recipe: [$curdWords, $straining, 'curdle, separate, rennet']
        unless: { siblings: 'flour, egg, yolk, gelatin, protein' }
      - role: separated
        title: homemade butter, cultured butter, make butter, homemade mascarpone, homemade sour cream, homemade creme fraiche
        unless: { siblings: 'sugar, flour, onion' }
      - {
          role: separated,
          sentence: buttermilk,
          step: [room temperature, 'thickened, thickens, thick'],
          unless: { step: 'flour, gelatin, egg' },
        }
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
