- genericTerms: [sauce]
  gramsPerCup: 250
  foods:
    - terms: sauce, dipping sauce, marinade, sauce mix
      possibleTags: [gluten, dairy, eggs, soy, fish, peanuts, sesame, shellfish]
    - terms:
        marinara sauce, marinara, arrabbiata sauce, arrabbiata, pomodoro sauce, tomato basil sauce,
        napoletana sauce
      unitGrams: { jar: 680 }
    - terms: pasta sauce, spaghetti sauce, tomato pasta sauce
      possibleTags: [dairy, meat]
      unitGrams: { jar: 680 }
    - terms: pizza sauce
      possibleTags: [dairy]
    - terms: bolognese sauce, bolognese, meat sauce, ragù, amatriciana sauce
      tags: [meat]
      possibleTags: [dairy, alcohol]
    - terms: puttanesca sauce, puttanesca
      tags: [fish]
      possibleTags: [dairy]
    - terms: bagna cauda
      tags: [fish]
      possibleTags: [dairy]
    - terms: vodka sauce
      tags: [dairy, alcohol]
      possibleTags: [meat]
    - terms: alfredo sauce, alfredo, alfredo pasta sauce, alfredo-style pasta sauce
      tags: [dairy]
      possibleTags: [eggs, gluten, soy, meat]
      unitGrams: { jar: 425 }
    - terms: cheese sauce, nacho cheese sauce, cream sauce
      tags: [dairy]
      possibleTags: [gluten]
    - terms: butter sauce
      tags: [dairy]
      possibleTags: [gluten]
    - terms: béchamel, béchamel sauce, white sauce, besciamella
      tags: [dairy, gluten]
    - terms: mornay sauce, parsley sauce, velouté
      tags: [dairy, gluten]
      possibleTags: [meat, alcohol]
    - terms: bread sauce, peppercorn sauce
      tags: [dairy, gluten]
      possibleTags: [meat, alcohol]
    - terms: hollandaise, hollandaise sauce, béarnaise, béarnaise sauce
      tags: [dairy, eggs]
    - terms: carbonara sauce
      tags: [dairy, eggs, meat]
    - terms: beurre blanc, brandy butter, brandy sauce, rum sauce, hard sauce
      tags: [dairy, alcohol]
    - terms: gravy, brown gravy, onion gravy, mushroom gravy
      possibleTags: [meat, gluten, dairy, soy]
    - terms: beef gravy, chicken gravy, turkey gravy, sausage gravy
      tags: [meat, gluten]
      possibleTags: [dairy, soy]
    - terms: gluten-free gravy
      tags: [meat]
      possibleTags: [dairy, soy]
    - terms: enchilada sauce, red enchilada sauce
      possibleTags: [gluten, soy, meat]
      unitGrams: { can: 283 }
    - terms: green enchilada sauce, green chile sauce
      possibleTags: [gluten, soy, meat]
    - terms: mole, mole sauce, mole paste, mole poblano, mole negro, pipián, salsa macha
      possibleTags: [nuts, peanuts, sesame, gluten, soy, meat]
    - terms: adobo sauce
      possibleTags: [gluten, soy]
    - taco sauce, ranchero sauce, mojo, mojo sauce, chamoy, sofrito, recaito
    - chimichurri, chimichurri sauce, chermoula, gremolata, persillade
    - terms: toum
      possibleTags: [eggs]
    - terms: pesto, basil pesto, pesto sauce, green pesto, pesto genovese
      tags: [nuts, dairy]
      possibleTags: [meat, eggs]
      unitGrams: { jar: 190 }
    - terms: red pesto, sun-dried tomato pesto, pesto rosso, dried-tomato pesto, tomato pesto
      tags: [nuts, dairy]
      possibleTags: [meat, eggs]
    - terms: vegan pesto, dairy-free pesto
      tags: [nuts]
      possibleTags: [soy]
    - terms: nut-free pesto, pistou
      tags: [dairy]
      possibleTags: [meat]
    - nut-free vegan pesto
    - terms: pine nut-free pesto
      tags: [dairy]
      possibleTags: [nuts, meat, eggs]
    - terms: romesco, romesco sauce, muhammara
      tags: [nuts]
      possibleTags: [gluten, dairy]
    - terms: walnut sauce, picada
      tags: [nuts]
      possibleTags: [gluten, dairy]
    - terms: tahini sauce, tahini dressing
      tags: [sesame]
      possibleTags: [dairy]
- foods:
    - terms: curry
      possibleTags: [gluten, dairy, nuts, meat, fish, shellfish, peanuts]
    - terms: soup, stew
      possibleTags: [meat, gluten, dairy, fish, shellfish, soy]
    - terms: mousse
      possibleTags: [dairy, eggs, gluten, meat]
    - terms: sorbet, granita
      possibleTags: [eggs, dairy]
