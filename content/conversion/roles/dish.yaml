roleSets:
  dish:
    roles:
      - {
          id: sweet,
          label: sweet dishes,
          description: In this recipe it goes into something sweet.,
        }
      - {
          id: savory,
          label: savory dishes,
          description: In this recipe it goes into something savory.,
        }
    cues:
      - role: savory
        siblings: $savoryFoods
      - role: sweet
        title: $sweetDishes
      - role: sweet
        siblings: $sweetFoods
      - { role: savory, recipe: $savoryFoods }
      - { role: sweet, recipe: $sweeteners }
      - { role: savory, recipe: $seasonings }
