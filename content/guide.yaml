version: 2
updatedAt: 2027-01-09T00:00:00Z
categories:
  - { id: dairy-eggs, name: Dairy & eggs, emoji: 🥛, tileColor: blue }
  - { id: baking, name: Baking, emoji: 🧁, tileColor: yellow }
  - { id: meat, name: Meat, emoji: 🥩, tileColor: orange }
  - { id: seafood, name: Seafood, emoji: 🐟, tileColor: blue }
  - { id: grains, name: Pasta & bread, emoji: 🍞, tileColor: yellow }
  - { id: sweets, name: Sugar & chocolate, emoji: 🍫, tileColor: orange }
  - { id: nuts-beans, name: Nuts & beans, emoji: 🥜, tileColor: yellow }
  - { id: sauces, name: Sauces & stocks, emoji: 🥫, tileColor: orange }
  - { id: oils-vinegars, name: Oils & vinegars, emoji: 🫒, tileColor: green }
  - { id: herbs-spices, name: Herbs & spices, emoji: 🌿, tileColor: green }
  - { id: produce, name: Fruit & veg, emoji: 🍋, tileColor: green }
  - { id: drinks, name: Wine & drinks, emoji: 🍷, tileColor: blue }
