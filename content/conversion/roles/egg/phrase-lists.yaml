# The lists that the egg cues share.
phraseLists:
  structureFoods: >-
    flour, meal, cornmeal, masa, semolina, oat, oatmeal, bran, crumb, breadcrumb, panko, cracker,
    bread, cake mix, brownie mix, baking mix, muffin mix, cookie mix, pancake mix, bisquick, dough,
    starch, cornstarch, potato, rice, quinoa, bean, lentil, chickpea, ground beef, ground turkey,
    ground chicken, ground pork, ground lamb, mince, minced meat, patty, ricotta, almond, peanut
    butter, tahini, coconut, cocoa, chocolate
  batterFlours: >-
    flour, meal, cornmeal, polenta, semolina, oat, oatmeal, bran, cake mix, brownie mix, baking mix,
    muffin mix, cookie mix, pancake mix, biscuit mix, cornbread mix, bread mix, bisquick
  crumbFoods: >-
    flour, crumb, breadcrumb, panko, starch, cornstarch, cornflour, meal, cornmeal, cracker,
    cornflake, corn flake, coconut, parmesan, nut, almond, pecan, macadamia, pistachio
  boundFoods: >-
    breadcrumb, bread crumb, panko, ground beef, ground chuck, ground turkey, ground chicken, ground
    pork, ground lamb, ground veal, mince, matzo meal
  custardLiquids: milk, cream, half and half, creme fraiche, buttermilk
  custardSolids: >-
    cream cheese, ricotta, cottage cheese, mascarpone, pumpkin, squash, potato, yam, carrot, corn,
    noodle, brioche, challah, croissant, panettone, baguette, bun, roll, doughnut, donut, tapioca
  pouringDairy: >-
    milk, half and half, heavy cream, whipping cream, double cream, single cream, light cream
  nutFlours: almond flour, almond meal, ground almond, hazelnut flour, coconut flour
  grainFlours: >-
    purpose flour, plain flour, white flour, wheat flour, wholemeal, cake flour, pastry flour, bread
    flour, self raising, self rising, spelt, oat, rice flour, gluten free flour, cake mix
  pieShells: >-
    crust, piecrust, pie shell, pastry shell, tart shell, pastry case, tart case, pastry, pie dough,
    pie plate, tart pan, tart tin
  pastryDishes: pie, tart, tartlet, quiche, galette, cheesecake, flan, crostata
  slicedDesserts: pie, tart, tartlet, tarte, bar, square, slice, cheesecake, cheese cake
  # Bakes that flour holds together, however many eggs they have.
  flourSetBakes: >-
    cookie, biscotti, biscuit, pizzelle, shortbread, snickerdoodle, macaroon, crinkle, mandelbrot,
    muffin, scone, bread, cornbread, bun, pancake, waffle, doughnut, donut, cracker, granola
  sweetBakeFoods: >-
    sugar, syrup, honey, sweetener, stevia, splenda, agave, molasses, treacle, vanilla, cocoa,
    chocolate, condensed milk, banana, date, cake mix, brownie mix
  bakingWords: bake, oven, steam, steamer, slow cooker, pressure
  doughGroups: crust, pastry, dough, base, cake, sponge, batter
  crustGroups: crust, dough, base, shell, shortcrust, shortbread
  icingGroups: frosting, icing, buttercream, meringue, mousse, topping, filling
  washWords: wash, eggwash, brushing, to brush, glazing, to glaze, for glaze, sealing, to seal
  brushWords: brush, brushing, egg wash, to glaze, glaze the, glaze with, for glaze, paint
  foamWords: peak, stiff, stiffly, meringue, foamy, glossy, dry shake, shaker, until firm
  foamDishes: >-
    meringue, pavlova, macaron, angel food, chiffon, genoise, souffle, mousse, royal icing, fizz
  foamCakes: >-
    angel food, angel cake, chiffon, genoise, souffle, roulade, swiss roll, jelly roll, yule log,
    buche de noel, ladyfinger, castella
  cakeTitles: cake, cupcake, sponge, torte, gateau, madeleine, financier, friand, tres leches
  denseBakes: brownie, blondie, cookie, bar, square, biscotti, biscuit, pizzelle, cheesecake, cheese cake
  volumeWords: >-
    tripled, triple in volume, doubled in volume, double in volume, ribbon, trail, mousse like
  chilledDesserts: >-
    tiramisu, mousse, semifreddo, parfait, eggnog, nog, flip, irish cream, coquito, silk, icebox,
    frosting, icing, buttercream, sherbet, ice cream, gelato, smoothie, milkshake, truffle, frozen
  ovenWords: bake, oven
  stoveWords: >-
    saucepan, double boiler, simmering water, boiling water, low heat, medium heat, moderate heat,
    gentle heat, from heat, from the heat, temper, tempering, microwave, to a boil, to the boil
  thickeningWords: >-
    until thick, is thick, very thick, thick enough, thicken, thickened, curd, back of a spoon, back of spoon, back of a wooden spoon,
    back of the spoon, thermometer, stirring constantly, whisking constantly
  waterBathWords: >-
    water bath, bain marie, halfway up, half way up, pan of hot water, pan of water, roasting pan,
    ramekin, custard cup
  heatWords: bake, oven, fry, skillet, griddle, frying pan, pan, microwave
  # Handling that needs a liquid which sets in a sheet.
  omeletMethods: >-
    flow, tilt, tilting, tipping, lift the edge, lift edge, lifting the edge, lifting edge, uncooked
    egg, uncooked portion, undisturbed, without stirring, set on the bottom, thin film, flip egg,
    flip the egg, swirl the egg, swirl egg
  griddleCakes: pancake, hotcake, griddle cake, griddlecake, pikelet, fritter, syrniki
  bindingStarches: crumb, breadcrumb, panko, cracker, starch, cornstarch, cornflour, masa
  fryingPans: skillet, wok, frying pan, fry pan, nonstick pan, non stick pan, saute pan
