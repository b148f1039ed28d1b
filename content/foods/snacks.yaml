- tags: [gluten]
  genericTerms: [crackers]
  gramsPerCup: 70
  foods:
    - terms: crackers, saltines, saltine crackers, soda crackers, water crackers, water biscuits,
        cream crackers, oyster crackers, wheat thins, triscuits, melba toast, crispbread, ryvita
      pieceGrams: 3
      unitGrams: { sleeve: 110 }
      possibleTags: [dairy, soy, sesame]
    - terms: cracker crumbs, cracker meal, saltine crumbs, saltine cracker crumbs, ritz cracker
        crumbs
      possibleTags: [dairy, soy, sesame]
      genericTerms: [crumbs, crackers]
    - terms: butter crackers, buttery crackers, ritz, ritz crackers, club crackers, town house
        crackers
      possibleTags: [soy, dairy]
      pieceGrams: 3
      unitGrams: { sleeve: 100 }
    - terms: cheese crackers, cheez-its, goldfish crackers, cheese straws, cheddar crackers,
        cheese-flavored crackers
      tags: [gluten, dairy]
      possibleTags: [soy]
    - terms: matzo, matzah, matzoh, matzo farfel, matzo crackers
      pieceGrams: 28
    - terms: pita chips, bagel chips
      possibleTags: [sesame, dairy]
      genericTerms: [chips]
- tags: [gluten]
  foods:
    - terms: pretzels, pretzel sticks, pretzel twists, pretzel rods, mini pretzels, pretzel crisps,
        pretzel crumbs
      gramsPerCup: 60
      possibleTags: [soy]
    - terms: french fried onions, fried onions, crispy fried onions, crispy onions, french fried
        onion rings, french-fried dried onions
      gramsPerCup: 56
      unitGrams: { can: 170 }
      possibleTags: [dairy, soy]
    - terms: onion rings
      possibleTags: [dairy, soy, eggs]
    - terms: wonton strips, crispy noodles, crunchy chow mein noodles
      possibleTags: [eggs, soy]
    - terms: chex mix, snack mix, party mix
      possibleTags: [dairy, soy, nuts, peanuts, fish]
    - terms: sesame sticks
      tags: [gluten, sesame]
- foods:
    - terms: tortilla chips, corn chips, corn tortilla chips, tortilla strips, nacho chips, fritos,
        tostitos, totopos
      genericTerms: [chips]
      gramsPerCup: 32
    - terms: potato chips, salted crisps, potato crisps, kettle chips, potato sticks, crisps
      possibleTags: [dairy, gluten]
      genericTerms: [chips]
    - terms: chips, pringles, veggie chips
      possibleTags: [gluten, dairy]
    - terms: doritos, cheetos, cheese puffs, nachos
      tags: [dairy]
      possibleTags: [gluten, soy, meat]
    - plantain chips, banana chips, apple chips, cassava chips
    - terms: waffle fries
      possibleTags: [gluten]
    - popcorn, popcorn kernels, popping corn, popped popcorn, makhana, fox nuts
    - terms: microwave popcorn, microwave low-fat popcorn, microwave kettle popcorn, kettle popcorn, act ii, pop secret, kettle corn, caramel corn
      possibleTags: [dairy, soy, peanuts, nuts]
    - rice cakes, corn cakes
    - terms: rice crackers, senbei, arare
      possibleTags: [soy, gluten, sesame]
    - terms: oatcakes, oat cakes
      possibleTags: [gluten, dairy]
    - terms: gluten-free crackers
      possibleTags: [sesame, soy, nuts, eggs, dairy]
      gramsPerCup: 70
      pieceGrams: 3
    - terms: vegan crackers
      tags: [gluten]
      possibleTags: [sesame, soy]
      gramsPerCup: 70
      pieceGrams: 3
    - terms: gluten-free matzo
      possibleTags: [eggs, honey]
      pieceGrams: 28
    - terms: gluten-free cracker crumbs
      possibleTags: [sesame, soy, nuts, eggs, dairy]
      gramsPerCup: 70
    - terms: gluten-free pretzels
      possibleTags: [soy]
      gramsPerCup: 60
    - terms: gluten-free fried onions
      gramsPerCup: 56
    - terms: prawn crackers, shrimp chips, shrimp crackers, krupuk
      tags: [shellfish]
      possibleTags: [gluten, fish]
    - terms: fried shallots, crispy shallots, crispy fried shallots
      possibleTags: [gluten]
    - terms: sev, bhujia, boondi, bombay mix, chivda, papdi, namkeen
      possibleTags: [gluten, peanuts, nuts]
    - terms: trail mix, protein bar, energy bar
      possibleTags: [nuts, peanuts, dairy, soy, gluten]
    - terms: wasabi peas
      possibleTags: [gluten, soy]
    - corn nuts, cancha
    - terms: roasted chickpeas, dry-roasted chickpeas
      gramsPerCup: 110
