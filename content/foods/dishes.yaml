- foods:
    - terms: caesar salad, caesar
      tags: [dairy, eggs, fish]
      possibleTags: [gluten]
    - terms: greek salad, caprese, caprese salad
      tags: [dairy]
    - terms: waldorf salad
      tags: [nuts]
      possibleTags: [eggs, dairy]
    - terms: salumi
      tags: [meat]
    - terms: cobb salad
      tags: [meat, eggs, dairy]
    - terms: niçoise salad
      tags: [fish, eggs]
    - terms: fattoush, panzanella
      tags: [gluten]
    - terms: gratin, au gratin, dauphinoise
      tags: [dairy]
      possibleTags: [gluten]
    - terms: fondue
      tags: [dairy]
      possibleTags: [alcohol, gluten]
    - terms: carbonara
      tags: [dairy, eggs, meat]
      possibleTags: [gluten]
    - terms: parmigiana
      tags: [dairy]
      possibleTags: [gluten, eggs]
    - terms: stroganoff
      tags: [dairy]
      possibleTags: [meat, gluten]
    - terms: amandine, almondine
      tags: [nuts]
      possibleTags: [dairy]
    - terms: korma, makhani, tikka, tandoori
      possibleTags: [dairy, nuts, peanuts]
    - terms: kung pao
      tags: [peanuts, soy]
      possibleTags: [gluten, sesame, nuts]
    - terms: pad thai
      possibleTags: [peanuts, fish, shellfish, eggs, soy, gluten]
    - terms: katsu, schnitzel, croquettes, fritters, arancini
      tags: [gluten]
      possibleTags: [eggs, dairy, meat]
    - terms: pakora, bhaji
      possibleTags: [gluten]
    - terms: stuffed mushrooms
      possibleTags: [dairy, gluten, meat, nuts]
    - terms: sushi, ceviche, poke bowl
      possibleTags: [fish, shellfish, soy, sesame, eggs, gluten]
- foods:
    - terms: mashed swede, mashed turnip, mashed parsnip, mashed vegetables, potato mash
      possibleTags: [dairy]
    - terms: enchiladas, burritos, quesadillas, taquitos
      possibleTags: [gluten, dairy, meat]
    - terms: pigs in blankets, corn dogs
      tags: [meat]
      possibleTags: [gluten, eggs, dairy]
    - terms: chicken adobo, adobo chicken, pork adobo
      tags: [meat]
      possibleTags: [soy, gluten]
    - terms: bulgogi
      possibleTags: [meat, soy, gluten, sesame]
    - terms: chicken parmesan, chicken kiev, cordon bleu
      tags: [meat, dairy, gluten]
      possibleTags: [eggs]
    - terms: mozzarella sticks
      tags: [dairy]
      possibleTags: [gluten, eggs]
    - terms: coconut shrimp, popcorn shrimp
      tags: [shellfish, gluten]
      possibleTags: [eggs, dairy]
    - terms: macaroni salad, pasta salad
      tags: [gluten]
      possibleTags: [eggs, dairy]
    - terms: chicken salad, ham salad
      tags: [meat]
      possibleTags: [eggs, dairy, nuts, soy]
    - terms: tuna salad
      tags: [fish]
      possibleTags: [eggs, soy]
