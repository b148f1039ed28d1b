# Prepared dishes that hold more than the vegetable in their name.
- tags: [dairy]
  possibleTags: [gluten]
  foods:
    - creamed spinach, creamed kale, creamed leeks, creamed onions, creamed mushrooms
    - scalloped potatoes, potato gratin, dauphinoise potatoes, au gratin potatoes

- possibleTags: [dairy]
  foods:
    - mashed potatoes, creamed potatoes, whipped potatoes, colcannon
    - mashed cauliflower, cauliflower mash
    - glazed carrots, candied yams
    - creamy polenta, creamy grits, creamy tomato sauce, creamy mushrooms, creamy garlic mushrooms,
      creamy spinach

- possibleTags: [gluten, dairy, soy]
  genericTerms: [potatoes]
  foods:
    - hash browns, hash brown patties, hash brown potatoes
    - tater tots, potato tots, potato nuggets, potato gems, potato puffs
    - french fries, fries, oven chips, sweet potato fries

- possibleTags: [meat, dairy]
  foods:
    - roast potatoes
    - stuffed peppers
    - stuffed cabbage

- possibleTags: [meat, nuts]
  foods:
    - stuffed grape leaves, stuffed vine leaves, dolma, dolmades

- foods:
    - carrot lox
    - chow mein vegetables, chop suey vegetables
    - polenta roll
    - terms: vegetarian chili
      possibleTags: [soy, gluten]
      gramsPerCup: 254
    - terms: vegetarian baked beans
      gramsPerCup: 254
      possibleTags: [gluten]
