- tags: [gluten]
  genericTerms: [crackers]
  gramsPerCup: 70
  foods:
    - terms:
        crackers, saltines, saltine crackers, soda crackers, water crackers, water biscuits, cream
        crackers, oyster crackers, cracker crumbs, wheat thins, triscuits, melba toast, crispbread,
        ryvita
      pieceGrams: 3
      unitGrams: { sleeve: 110 }
      possibleTags: [dairy, soy, sesame]
    - terms: butter crackers, buttery crackers, ritz, ritz crackers, club crackers, town house crackers
      possibleTags: [soy, dairy]
      pieceGrams: 3
      unitGrams: { sleeve: 100 }
    - terms: cheese crackers, cheez-its, goldfish crackers, cheese straws
      tags: [gluten, dairy]
      possibleTags: [soy]
    - matzo, matzah, matzoh, matzo farfel
    - terms: pita chips, bagel chips
      possibleTags: [sesame, dairy]
      genericTerms: [chips]
- tags: [gluten]
  foods:
    - terms: pretzels, pretzel sticks, pretzel twists, pretzel rods, mini pretzels, pretzel crisps,
        pretzel crumbs
      gramsPerCup: 50
      possibleTags: [soy]
    - terms: french fried onions, fried onions, crispy fried onions, crispy onions, onion rings
      gramsPerCup: 56
      unitGrams: { can: 170 }
      possibleTags: [dairy, soy]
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
    - popcorn, popcorn kernels, popping corn, popped popcorn, makhana, fox nuts
    - terms: microwave popcorn, kettle corn, caramel corn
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
    - terms: gluten-free pretzels
      possibleTags: [soy]
      gramsPerCup: 50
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
