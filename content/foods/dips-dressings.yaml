- genericTerms: [dressing]
  gramsPerCup: 240
  isLiquid: true
  foods:
    - terms: dressing, salad dressing
      possibleTags: [dairy, eggs, soy, gluten, fish, honey, sesame, peanuts]
    - terms: ranch dressing, ranch, ranch salad dressing, buttermilk ranch, buttermilk dressing,
        ranch dip, ranch-style dressing, ranch-style salad dressing
      tags: [dairy, eggs]
      possibleTags: [soy]
    - terms: vegan ranch dressing, vegan ranch
      possibleTags: [soy, nuts]
    - terms: nut-free vegan ranch dressing
      possibleTags: [soy]
    - terms: blue cheese dressing, bleu cheese dressing, blue cheese dip, roquefort dressing, blue
        cheese salad dressing
      tags: [dairy, eggs]
      possibleTags: [soy, fish]
    - terms: caesar dressing, caesar salad dressing
      tags: [dairy, eggs, fish]
      possibleTags: [soy, gluten]
    - terms: vegan caesar dressing
      possibleTags: [soy, nuts, gluten]
    - terms: green goddess dressing
      possibleTags: [dairy, eggs, fish, sesame]
    - terms: thousand island dressing, thousand island, russian dressing, thousand island salad
        dressing, russian salad dressing
      tags: [eggs]
      possibleTags: [fish, soy, dairy]
    - terms: coleslaw dressing, slaw dressing
      tags: [eggs]
      possibleTags: [dairy, soy]
    - terms: italian dressing, italian salad dressing, greek dressing, italian dressing mix, italian
        salad dressing mix, italian-style salad dressing, italian-style dressing, italian-style
        salad dressing mix
      possibleTags: [dairy, soy]
    - terms: french dressing, catalina dressing, poppy seed dressing, french salad dressing,
        catalina salad dressing
      possibleTags: [dairy, soy, eggs]
    - terms: vinaigrette, vinaigrette dressing, balsamic vinaigrette, balsamic dressing, lemon
        vinaigrette, red wine vinaigrette, champagne vinaigrette, sherry vinaigrette, raspberry
        vinaigrette
      possibleTags: [honey, dairy, soy]
- gramsPerCup: 245
  foods:
    - terms: dip
      possibleTags: [dairy, eggs, soy, sesame, nuts]
    - terms: hummus, houmous, hommus, humous, red pepper hummus, hummous, humus, hummus spread
      tags: [sesame]
    - terms: baba ganoush, baba ghanoush, baba ghanouj, moutabal, mutabbal, baba ganouj
      tags: [sesame]
      possibleTags: [dairy]
    - terms:
        tzatziki, tzatziki sauce, cacik, raita, cucumber raita, yogurt sauce, yogurt dip, yogurt
        dressing
      tags: [dairy]
    - terms:
        queso dip, cheese dip, chile con queso, salsa con queso, onion dip, french onion dip, spinach
        dip, artichoke dip
      tags: [dairy]
      possibleTags: [eggs, gluten, soy]
    - terms: taramasalata
      tags: [fish]
      possibleTags: [gluten]
    - terms: tapenade, olivada, olive tapenade, olive paste
      possibleTags: [fish]
    - terms: salsa, tomato salsa, chunky salsa, salsa roja, picante sauce, salsa fresca, pico de gallo
      unitGrams: { jar: 454 }
    - tomatillo salsa, green salsa, mango salsa, pineapple salsa, corn salsa
    - terms: salsa verde
      possibleTags: [fish]
    - guacamole, guac
    - ajvar, matbucha, zaalouk, lutenitsa
    - terms: bean dip
      possibleTags: [dairy, meat]
    - terms: coleslaw, cole slaw, potato salad
      possibleTags: [eggs, dairy]
