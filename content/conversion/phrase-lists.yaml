# Lists that several files use. `$name` in any rule stands for the list of that name.
phraseLists:
  savoryFoods: >-
    garlic, onion, shallot, scallion, leek, chive, black pepper, salt and pepper, stock, broth,
    bouillon, soy sauce, fish sauce, worcestershire, mustard, cumin, paprika, oregano, parsley,
    cilantro, dill, curry, tomato, mushroom, broccoli, cauliflower, celery, jalapeno, chicken, beef,
    pork, lamb, turkey, sausage, ham, salmon, shrimp, prawn, parmesan, cheddar, gruyere, mozzarella,
    feta, pasta, hot sauce
  sweetDishes: >-
    cake, cupcake, cheesecake, shortcake, cookie, brownie, blondie, muffin, scone, pancake, waffle,
    crepe, french toast, pudding, custard, ice cream, gelato, sorbet, mousse, fudge, truffle,
    frosting, icing, buttercream, ganache, caramel, cobbler, crumble, doughnut, donut, smoothie,
    milkshake, latte, chocolate, dessert, tiramisu, trifle, granola, oatmeal, porridge, oat, banana
    bread, shortbread, meringue, pavlova, candy, parfait, lassi, eggnog
  sweetFoods: >-
    vanilla, cocoa, chocolate, powdered sugar, icing sugar, confectioners, caster sugar, condensed
    milk, sprinkles, jam, banana, strawberry, blueberry, raspberry
  sweeteners: sugar, maple syrup, honey, sweetener
  seasonings: pepper, olive oil, potato
  coatingGroups: breading, coating, dredge, dredging, crumbing
  leaveners: baking powder, baking soda, bicarbonate, self raising, self rising, yeast, cake mix
  dipWords: >-
    dip, dipping, dredge, dredging, dunk, shallow bowl, shallow dish, shallow plate, breading, drip
    off
  pieceWords: >-
    diced, cubed, cube, chunk, strip, bite size, bite sized, sliced, chopped, cut into, stew,
    stewing
