- tags: [gluten]
  genericTerms: [pastry, dough, crust]
  foods:
    - terms: pie crust, piecrust, pie shell, pie dough, pie pastry, pie crust dough, pastry, pastry
        dough, pastry crust, pastry shell, pastry case, tart shell, tart case, tart crust, tart
        dough, shortcrust pastry, shortcrust, sweet pastry, pâte brisée, pâte sucrée, pâte sablée,
        crust, quiche dough, shortbread pastry, pie crust dough disk, pie dough disk
      possibleTags: [dairy, meat, eggs, soy]
      pieceGrams: 210
      unitGrams: { sheet: 210, package: 420, box: 420 }
    - terms: butter pie crust, all-butter pie crust, all-butter pie dough, all-butter shortcrust
        pastry, all-butter pastry dough, butter pie crust dough, all-butter pastry, butter pastry
        dough, butter pastry
      tags: [gluten, dairy]
      possibleTags: [eggs]
      pieceGrams: 210
    - terms: puff pastry, puff pastry sheets, puff pastry dough, rough puff pastry, flaky pastry,
        jus-rol
      possibleTags: [dairy, soy]
      pieceGrams: 245
      unitGrams: { sheet: 245, package: 490, box: 490, block: 500 }
    - terms: puff pastry shells, vol-au-vent, patty shells
      possibleTags: [dairy, soy]
      pieceGrams: 47
    - terms: all-butter puff pastry, butter puff pastry
      tags: [gluten, dairy]
      unitGrams: { sheet: 245 }
    - terms: vegan puff pastry
      possibleTags: [soy]
      unitGrams: { sheet: 245 }
    - terms: vegan biscuit dough
      possibleTags: [soy]
    - terms: vegan croissants
      possibleTags: [soy]
      genericTerms: [croissants]
    - terms: vegan pie crust
      possibleTags: [soy]
      pieceGrams: 210
    - terms: phyllo, phyllo dough, phyllo pastry, phyllo sheets, filo, filo pastry, filo dough, filo
        sheets, fillo, fillo dough
      unitGrams: { sheet: 20, package: 454, box: 454 }
      pieceGrams: 20
    - kataifi, kadayif, kataifi pastry, shredded phyllo, strudel dough
    - terms: phyllo shells, phyllo cups, phyllo tart shells, filo shells, filo cups, filo tart shells
      possibleTags: [dairy, soy]
    - terms: pizza dough, pizza crust dough, thin crust pizza dough, refrigerated pizza crust
      possibleTags: [dairy, soy]
      pieceGrams: 454
      genericTerms: [dough, crust, pizza crust]
    - terms: bread dough, dinner roll dough, roll dough
      possibleTags: [dairy, soy, eggs, sesame]
      pieceGrams: 454
    - terms: pizza crust, pizza base, boboli, pizza shells
      possibleTags: [dairy, soy]
    - terms: crescent rolls, crescent roll dough, crescent dough, crescent dinner rolls, crescent
        dough sheet, croissant dough
      possibleTags: [dairy, soy, eggs]
    - terms:
        biscuit dough, refrigerated biscuits, canned biscuits, bake-off biscuits, refrigerated flaky biscuits, pillsbury grands, grands
        biscuits
      possibleTags: [dairy, soy]
      genericTerms: [biscuits, dough]
    - terms: buttermilk biscuit dough, refrigerated buttermilk biscuits, refrigerated jumbo
        buttermilk biscuits, canned buttermilk biscuits
      tags: [gluten, dairy]
      possibleTags: [soy]
      genericTerms: [biscuits, biscuit dough, dough]
    - terms: empanada dough, empanada discs, empanada wrappers, hot water crust
      possibleTags: [meat, dairy, eggs]
    - terms: suet pastry
      tags: [gluten, meat]
    - terms: tartlet shells
      possibleTags: [dairy, meat, eggs, soy]
    - terms: graham cracker crust, graham cracker pie crust, graham crust, cookie crust, crumb
        crust, biscuit base, graham pie crust
      possibleTags: [honey, soy, dairy]
    - terms: chocolate cookie crust, chocolate cookie crumb crust, chocolate crumb crust, chocolate
        pie crust, oreo crust, oreo pie crust
      possibleTags: [soy, dairy]
- tags: [gluten, dairy]
  foods:
    - terms: croissants
      possibleTags: [eggs, soy, nuts]
    - terms: pain au chocolat, danish pastry, cinnamon rolls, cinnamon buns, palmiers, scones,
        buttermilk biscuits
      possibleTags: [eggs, soy, nuts]
    - terms: choux pastry, choux, pâte à choux, profiteroles, éclairs, cream puffs, gougères
      tags: [gluten, dairy, eggs]
    - terms: baklava
      tags: [gluten, dairy, nuts]
      possibleTags: [honey]
    - beurre manié
- tags: [gluten]
  foods:
    - terms: roux
      possibleTags: [dairy, meat]
    - terms: streusel, streusel topping, crumble, crumble topping, crumb topping
      possibleTags: [dairy, nuts]
    - terms: cannoli shells, cannoli
      possibleTags: [dairy, eggs, alcohol, meat, soy]
- foods:
    - terms: dough
      possibleTags: [gluten, dairy, eggs]
    - terms: batter
      possibleTags: [gluten, dairy, eggs]
    - terms: crumbs, breading
      possibleTags: [gluten, dairy, eggs]
    - terms: gluten-free mini tart shells
      possibleTags: [dairy, eggs, soy]
    - terms: gluten-free pie crust, gluten-free shortcrust pastry, gluten-free pastry
      possibleTags: [dairy, eggs, soy]
      pieceGrams: 210
    - terms: gluten-free graham cracker crust
      possibleTags: [dairy, eggs, soy, honey]
    - terms: gluten-free chocolate cookie crust
      possibleTags: [dairy, eggs, soy]
    - terms: gluten-free puff pastry
      possibleTags: [dairy, eggs, soy]
      unitGrams: { sheet: 245 }
    - terms: gluten-free biscuit dough
      possibleTags: [dairy, eggs, soy]
    - terms: gluten-free croissants
      possibleTags: [dairy, eggs, soy]
    - terms: gluten-free pizza dough
      possibleTags: [dairy, eggs, soy]
      pieceGrams: 454
    - terms: gluten-free bread dough
      possibleTags: [dairy, eggs, soy]
      pieceGrams: 454
    - terms: gluten-free pizza crust, gluten-free pizza base
      possibleTags: [dairy, eggs, soy]
    - terms: cauliflower pizza crust, cauliflower crust
      possibleTags: [dairy, eggs, gluten]
- tags: [gluten]
  foods:
    - terms: feuilletine
      tags: [gluten, dairy]
    - terms: sablé
      tags: [gluten, dairy]
      possibleTags: [eggs]
    - terms: strudel
      possibleTags: [dairy, nuts, eggs]
    - terms: pie, tarts, tartlet, galette, turnover
      possibleTags: [dairy, eggs, meat, nuts]
    - terms: pizza
      tags: [gluten]
      possibleTags: [dairy, meat]
    - terms: quiche
      tags: [gluten, dairy, eggs]
      possibleTags: [meat]
    - terms: tiramisu
      tags: [gluten, dairy, eggs]
      possibleTags: [alcohol]
    - terms: trifle
      tags: [gluten, dairy, eggs]
      possibleTags: [alcohol, meat, nuts]
    - terms: sandwich
      possibleTags: [dairy, eggs, meat]
    - terms: farl, bannock, damper
      possibleTags: [dairy]
    - terms: zwieback, biscotte
      possibleTags: [dairy, eggs]
