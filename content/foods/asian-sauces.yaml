- gramsPerCup: 255
  isLiquid: true
  foods:
    - terms:
        soy sauce, soya sauce, light soy sauce, light soy, low-sodium soy sauce, reduced-sodium soy
        sauce, thin soy sauce, shoyu, usukuchi, koikuchi, ganjang, soup soy sauce, white soy sauce,
        toyo, soysauce
      tags: [soy, gluten]
      genericTerms: [soy]
    - terms:
        dark soy sauce, dark soy, dark soya sauce, black soy sauce, mushroom soy sauce, thick soy
        sauce
      tags: [soy, gluten]
      genericTerms: [soy sauce, soy]
    - terms: kecap manis, ketjap manis, sweet soy sauce, ketjap
      tags: [soy, gluten]
      gramsPerCup: 320
    - terms: tamari, tamari sauce, tamari soy sauce
      tags: [soy]
      possibleTags: [gluten]
    - terms: soy, soya, soja
      tags: [soy]
      possibleTags: [gluten]
    - terms: gluten-free tamari, gluten-free soy sauce, wheat-free tamari
      tags: [soy]
    - terms: liquid aminos, bragg liquid aminos, soy aminos, braggs
      tags: [soy]
    - coconut aminos, coconut amino sauce, coconut liquid aminos
    - terms: maggi seasoning, maggi sauce, golden mountain sauce, seasoning sauce
      tags: [gluten]
      possibleTags: [soy]
    - terms: fish sauce, thai fish sauce, nam pla, nuoc mam, patis, anchovy sauce, colatura, garum,
        aekjeot, nuoc nam
      tags: [fish]
      gramsPerCup: 288
      possibleTags: [shellfish]
    - terms: vegan fish sauce, vegetarian fish sauce
      possibleTags: [soy, gluten]
    - terms: nuoc cham, prik nam pla, nam jim, pla ra, padaek
      tags: [fish]
      possibleTags: [shellfish, peanuts]
    - terms: ponzu, ponzu sauce
      tags: [soy, gluten]
      possibleTags: [fish, alcohol]
    - terms: mentsuyu, tsuyu, tentsuyu, kaeshi
      tags: [soy, gluten, fish]
      possibleTags: [alcohol]
    - terms: teriyaki sauce, teriyaki, teriyaki marinade, teriyaki glaze, yakitori sauce, teriyaki
        baste and glaze
      tags: [soy, gluten]
      possibleTags: [alcohol, sesame, honey]
      gramsPerCup: 288
    - terms:
        stir-fry sauce, dumpling sauce, gyoza sauce, eel sauce, unagi sauce, bulgogi sauce, korean
        bbq sauce, yakiniku sauce, general tso sauce, szechuan sauce, szechwan sauce, sichuan sauce, kung pao sauce
      tags: [soy, gluten]
      possibleTags: [alcohol, sesame, shellfish, fish, peanuts]
- gramsPerCup: 275
  foods:
    - terms: oyster sauce, oyster-flavored sauce, abalone sauce
      tags: [shellfish]
      possibleTags: [gluten, soy]
    - terms:
        vegetarian oyster sauce, vegan oyster sauce, mushroom oyster sauce, mushroom stir-fry sauce,
        vegetarian stir-fry sauce
      tags: [soy]
      possibleTags: [gluten]
    - terms: gluten-free teriyaki sauce
      tags: [soy]
      possibleTags: [sesame, alcohol, honey]
    - terms: hoisin sauce, hoisin, peking sauce
      tags: [soy]
      possibleTags: [gluten, sesame, peanuts]
    - terms: char siu sauce, chinese barbecue sauce
      tags: [soy]
      possibleTags: [gluten, honey, sesame, alcohol, shellfish]
    - terms:
        miso, miso paste, white miso, white miso paste, yellow miso, yellow miso paste, red miso, red
        miso paste, shiro miso, aka miso, awase miso, sweet miso, brown rice miso, hatcho miso
      tags: [soy]
      possibleTags: [gluten]
    - terms: barley miso, mugi miso
      tags: [soy, gluten]
    - chickpea miso, chickpea miso paste, soy-free miso
    - terms: doenjang, soybean paste, fermented soybean paste, yellow bean sauce, yellow bean paste,
        taucheo, ground bean sauce, bean paste
      tags: [soy]
      possibleTags: [gluten]
    - terms:
        gochujang, gochujang paste, gochujang sauce, korean chili paste, korean chilli paste, korean
        red pepper paste, korean hot pepper paste, kochujang, gochuchang, gojuchang
      tags: [soy]
      possibleTags: [gluten, alcohol]
    - terms: ssamjang
      tags: [soy, sesame]
      possibleTags: [gluten, alcohol]
    - terms:
        doubanjiang, toban djan, chili bean paste, chilli bean paste, chili bean sauce, spicy bean
        paste, broad bean paste
      tags: [gluten]
      possibleTags: [soy]
    - terms: black bean sauce, black bean garlic sauce, black bean paste
      tags: [soy]
      possibleTags: [gluten, alcohol, sesame]
    - terms: sweet bean sauce, tianmianjiang, chunjang
      tags: [soy, gluten]
    - terms: shrimp paste, belacan, belachan, terasi, kapi, bagoong, mam tom, prawn paste, blacan
      tags: [shellfish]
      possibleTags: [fish]
    - terms: xo sauce, shacha sauce
      tags: [shellfish]
      possibleTags: [fish, meat, soy, gluten, alcohol, peanuts, sesame]
    - terms: tonkatsu sauce, katsu sauce, okonomiyaki sauce, yakisoba sauce, takoyaki sauce
      possibleTags: [soy, gluten, fish, shellfish, meat]
    - terms: plum sauce, duck sauce, sweet and sour sauce, orange sauce
      possibleTags: [soy, gluten]
    - terms:
        sweet chili sauce, sweet chilli sauce, thai sweet chili sauce, sweet thai chili sauce, sweet
        chile sauce
      possibleTags: [fish]
    - sriracha, sriracha sauce, sriracha hot sauce
    - sambal oelek, sambal ulek, chili garlic sauce, chilli garlic sauce, chile garlic sauce, garlic
      chili sauce, chili garlic paste
    - terms: sambal, chili paste, chilli paste, chile paste, red chili paste
      possibleTags: [shellfish, fish, soy]
    - terms: nam prik pao, thai chili paste, thai chili jam, sambal belacan, sambal terasi
      tags: [shellfish]
      possibleTags: [fish, soy]
    - terms: chili crisp, chilli crisp, chile crisp, chili crunch, crispy chili oil, crispy chilli
        oil, lao gan ma
      possibleTags: [soy, sesame, peanuts, gluten, fish, shellfish]
      gramsPerCup: 220
    - terms: peanut sauce, satay sauce, thai peanut sauce, peanut dressing, peanut dipping sauce, satay
      tags: [peanuts]
      possibleTags: [soy, gluten, fish, shellfish, sesame]
    - terms: pad thai sauce, pad thai paste
      possibleTags: [fish, shellfish, soy, peanuts, gluten]
    - terms: sesame dressing, sesame sauce, goma dare, sesame ginger dressing, gomae
      tags: [sesame]
      possibleTags: [soy, gluten, eggs, peanuts]
    - terms: wasabi paste
      possibleTags: [dairy, soy, gluten]
    - yuzu kosho, banana ketchup
    - terms: shio koji, koji, rice koji
      possibleTags: [alcohol, gluten]
    - mango chutney, major grey's chutney
    - tamarind chutney, tamarind sauce, date chutney, tomato chutney, onion chutney, apple chutney
    - terms: chutney, green chutney, mint chutney, cilantro chutney, coriander chutney, coconut
        chutney
      possibleTags: [dairy, peanuts, gluten, nuts]
- genericTerms: [curry paste, paste]
  gramsPerCup: 250
  foods:
    - terms: red curry paste, red curry base, thai red curry base, thai red curry paste, red thai curry paste, thai curry paste
      possibleTags: [shellfish, fish]
    - terms: curry paste
      possibleTags: [shellfish, fish, nuts, peanuts, dairy, gluten]
    - terms: green curry paste, thai green curry paste, green thai curry paste
      possibleTags: [shellfish, fish]
    - vegan red curry paste, vegan curry paste
    - vegan green curry paste
    - terms: yellow curry paste, thai yellow curry paste
      possibleTags: [shellfish, fish]
    - terms: massaman curry paste, massaman paste, panang curry paste, panang paste
      possibleTags: [shellfish, fish, peanuts]
    - terms: laksa paste, tom yum paste, tom yum soup paste, tom kha paste, rendang paste, rempah, nasi goreng paste
      possibleTags: [shellfish, fish, nuts, soy, peanuts]
    - terms: indian curry paste, tikka paste, tikka masala paste, tandoori paste, madras paste,
        madras curry paste, balti paste, rogan josh paste, vindaloo paste, korma paste, korma curry
        paste, biryani paste
      possibleTags: [nuts, dairy, gluten, peanuts]
- foods:
    - terms: japanese curry roux, curry roux, golden curry, curry cubes
      tags: [gluten]
      possibleTags: [dairy, soy, meat, peanuts, honey, sesame]
    - terms: gluten-free curry roux
      possibleTags: [dairy, soy, meat, peanuts, honey, sesame]
    - terms: curry sauce, simmer sauce
      possibleTags: [dairy, nuts, gluten, soy, fish, shellfish, peanuts]
    - terms: tikka masala sauce, butter chicken sauce, korma sauce, makhani sauce
      tags: [dairy]
      possibleTags: [nuts, gluten, peanuts]
