phraseLists:
  crumbSources: >-
    flour, meal, cornmeal, semolina, crumb, breadcrumb, panko, bread, cracker, cereal, cornflakes,
    pretzel, matzo, oat, mix

# What a recipe needs in order to make a food that only its steps name. Without it, that food is
# bought, so it is swapped or flagged.
madeProducts:
  # "Pour into a pie shell" in a recipe whose flour only thickens the filling.
  - products: crust, pastry, pie shell, tart shell, pastry shell, pastry case, tart case
    sources: $crumbSources, cookie, biscuit, wafer, granola, dough, pastry, crust, shell, phyllo
    needsBulk: true
    method: '\b(?:roll|press|pat|dough|crumb|knead|pulse|process|cut in|rub|fit)(?:s|ed|ing|ly)?\b'
  - products: bun, biscuit, crouton, crostini, dumpling, waffle, crepe, scone, muffin
    sources: $crumbSources, dough, bisquick, masa, bun, roll, tortilla, loaf
    needsBulk: true
  # "Pour over the cake" in a recipe for a sauce.
  - products: cake, cupcake, pancake, cookie, brownie, doughnut, donut
    method: '\b(?:bak|oven|fry|skillet|griddle|microwave|steam|form|shape|press|drop|layer|batter)'
  - products: roux, beurre manie
    sources: flour, starch, cornstarch
  # "Bread the cutlets" in a recipe without crumbs.
  - products: breading
    verbs: bread, breading
    sources: $crumbSources
  - products: batter
    sources: $crumbSources, egg, starch, cornstarch, bisquick
  - products: whipped cream
    sources: cream, whip, topping, aquafaba
    needsBulk: true
    method: '\b(?:whip(?!ped)|beat|whisk|peaks)'
  - products: aioli, alioli, remoulade
    sources: egg, yolk, mayonnaise, mayo, aquafaba
  - products: meringue
    sources: egg, white, meringue, aquafaba
  - products: custard, pastry cream, lemon curd
    sources: egg, yolk, milk, cream, custard, pudding, cornstarch, cornflour, tofu
  - products: buttercream
    sources: butter, margarine, shortening
  - products: ganache
    sources: chocolate, cocoa
  - products: cheese sauce
    sources: cheese, yeast
  - products: meatball
    sources: meat, ground, mince, sausage, fish, lentil, bean, chickpea, tofu
