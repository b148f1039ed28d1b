# The cues are in the numbered files. They are tried in that order, and the first match wins.
roleSets:
  egg:
    roles:
      - { id: binder, label: baking, description: In this recipe they hold the batter together. }
      - id: savory-binder
        label: patties and fillings
        description: In this recipe they hold a savory mixture together.
      - id: vegetable-binder
        label: vegetable crusts and fritters
        description: In this recipe they hold vegetables together with almost no flour.
        flag: Egg is nearly all that holds this together, so with {replacement} it may fall apart. Squeeze the vegetables dry, add 3 tbsp of chickpea flour or other flour for each egg, and cook it until firm before you move it.
      - { id: dough, label: yeast dough, description: In this recipe they enrich a dough. }
      - { id: pasta, label: pasta dough, description: In this recipe they moisten a stiff dough. }
      - { id: crepe, label: crêpes, description: In this recipe they hold a thin batter together. }
      - id: rich-crepe
        label: crêpes rich in egg
        description: In this recipe they hold a thin batter together more than its flour does.
        flag: Egg holds these crêpes together, and with {replacement} they tear easily. Rest the batter for 30 minutes, use a small nonstick pan, and turn each one only when its top is dry. If the first one tears, whisk in 2 tbsp more flour.
      - id: rich-cake
        label: cakes rich in egg
        description: In this recipe they give much of the rise and the set.
        flag: Eggs give this bake much of its rise and set, so with {replacement} it will be denser and may sink or stay gummy. Add 1 tbsp of flour and ¼ tsp of baking powder for each egg, use a shallow pan if you can, and test the middle with a skewer. It is fragile while warm, so handle it gently.
      - id: pound-cake
        label: pound cakes rich in egg
        description: In this recipe three or more of them lift and set a heavy batter.
        flag: Eggs lift and set this heavy batter, so with {replacement} it will be dense and may sink or turn greasy. Fill the pan no more than halfway, and test the middle with a skewer. It is fragile while warm, so handle it gently. A recipe written without eggs is more reliable.
      - id: folded-batter
        label: bakes lightened with whipped whites
        description: In this recipe whipped whites lighten a mixture and help it set.
        flag: Whipped egg lightens this bake and helps it set, and aquafaba does not set, so expect it lower and softer. Add 1 tbsp of flour or cornstarch for each egg, and bake it as soon as it is mixed. It is fragile while warm, so handle it gently.
      - id: microwave-cake
        label: microwave cakes
        description: In this recipe they set a batter within a minute or two.
        flag: A microwave cake relies on egg to set so quickly, and with {replacement} it may stay wet. Add 2 tbsp of flour for each egg, and keep cooking in 15-second bursts until the top is dry. Let it stand for 2 minutes.
      - id: low-flour-batter
        label: batters with little flour
        description: In this recipe they set a batter that has too little starch to set alone.
        flag: Egg does most of the setting in this batter, so with {replacement} it may stay gummy or greasy. Add 2 tbsp of flour or 1 tbsp of cornstarch for each egg, and allow extra time for the middle to cook. It is fragile while warm, so handle it gently.
      - id: unleavened-cake
        label: pound cakes
        description: In this recipe they are most of what lifts the cake.
      - { id: whipped, label: whipping, description: In this recipe they are whipped to a foam. }
      - id: meringue
        label: crisp meringue
        description: In this recipe they are whipped, then dried in the oven.
      - id: low-sugar-meringue
        label: meringue with little sugar
        description: In this recipe they are whipped and baked with little sugar to support them.
        flag: Aquafaba foam collapses in the oven unless it has plenty of real sugar. Use at least ¼ cup (50 g) for each egg white that it replaces. Sweeteners will not do.
      - id: meringue-topping
        label: meringue topping
        description: In this recipe they are whipped for a soft topping.
      - id: baked-foam
        label: sponges and soufflés
        description: In this recipe whipped whites hold up the dish as it bakes.
        flag: &foamFlag This recipe is held up by whipped egg, and aquafaba does not set as it cooks, so it will sink. A recipe written without eggs will work better.
      - id: whisked-sponge
        label: whisked sponges
        description: In this recipe they are whisked whole to lift the cake.
        flag: *foamFlag
      - id: separated
        label: separated eggs
        description: In this recipe the yolks are cooked and the whites are whipped.
      - id: separated-chilled
        label: separated eggs in chilled desserts
        description: In this recipe the yolks add richness and the whites are whipped.
      - { id: custard, label: custards, description: In this recipe they set a sweet filling. }
      - id: baked-filling
        label: baked fillings and puddings
        description: In this recipe they set a sweet filling in the oven.
        flag: Egg is what sets this, and with {replacement} it will be softer and may not cut cleanly. If the mixture is thin enough to pour, add 1 tsp more cornstarch for each egg. Cook it until only the middle wobbles, as a knife may not come out clean. It is soft enough to spoon while warm, so if you want neat slices, chill it overnight.
      - id: stirred-filling
        label: stovetop fillings that are sliced
        description: In this recipe they thicken a filling until it can be sliced.
        flag: Egg makes this filling firm enough to cut, and the {replacement} does so only if it boils. Let it bubble for 2 minutes, then chill a spoonful. If that stays runny, boil in 1 tbsp more cornstarch mixed with cold water. Chill overnight before cutting.
      - id: chilled-filling
        label: uncooked fillings that are sliced
        description: In this recipe they make a chilled filling light and firm.
        flag: Beaten egg makes this filling light and firm, so with {replacement} it will be denser and may stay soft or split. Add it at room temperature, stop beating once it is smooth, and chill overnight. Freeze it for an hour if it is too soft to cut.
      - id: stirred-custard
        label: stovetop custard and curd
        description: In this recipe they thicken a custard on the stove.
      - id: thin-custard
        label: baked custard
        description: In this recipe they alone set a liquid in the oven.
        flag: Without egg this will not set in the oven. Simmer the {replacement} with the rest of the filling until thick, pour it into the dish or baked crust, and chill it instead.
      - id: enrichment
        label: chilled desserts and drinks
        description: In this recipe they add richness.
      - id: savory-custard
        label: quiche and casseroles
        description: In this recipe they set a savory filling.
      - id: thin-savory-custard
        label: creamy quiche
        description: In this recipe they set twice their weight of milk or cream.
      - id: omelet
        label: omelets and frittatas
        description: In this recipe they set in one piece in a pan.
      - id: wash
        isAuxiliary: true
        label: glazing
        description: In this recipe egg is brushed on before baking.
      - id: savory-wash
        isAuxiliary: true
        label: glazing savory pastry
        description: In this recipe egg glazes or seals a savory pastry.
      - id: coating
        label: coating
        description: In this recipe food is dipped in them before cooking.
      - { id: scrambled, label: scrambling, description: In this recipe they are scrambled. }
      - id: emulsion
        label: creamy sauces
        description: In this recipe they make a sauce creamy.
      - id: mayonnaise
        label: mayonnaise
        description: In this recipe oil is whisked into them until thick.
      - id: strands
        label: egg drop soup
        description: In this recipe they set in strands in a hot liquid.
        flag: '{replacement} will not set in strands as egg does. Just warm it through, or leave it out.'
      - id: base
        label: dishes that are mostly egg
        description: In this recipe they are most of the dish.
      - id: cooked-whole
        label: whole eggs
        description: In this recipe they are cooked whole.
        noSubstituteReason: Nothing stands in for a boiled, poached or fried egg. Leave it out or use your own idea.
    unknownRoleFlag: It is not clear what the eggs do here. Check that {replacement} suits this dish, or choose another option.
