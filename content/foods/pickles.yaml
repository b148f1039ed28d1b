- foods:
    - terms: olive, black olive, kalamata, kalamata olive, niçoise olive
      gramsPerCup: 135
    - terms: green olive, castelvetrano olive, manzanilla olive
      gramsPerCup: 135
      genericTerms: [olives]
    - pimento-stuffed olive, pimento-stuffed green olive, pimiento-stuffed olive, pimiento-stuffed
      green olive
    - terms: stuffed olive
      possibleTags: [fish, dairy, nuts]
    - terms: caper, caperberry, caper berry, nonpareil capers
      gramsPerCup: 136
    - terms: dill pickle, pickle, gherkin, cornichon, pickle chip, pickle spear, hamburger dill
        chips, hamburger pickle, hamburger dill pickle
      gramsPerCup: 143
    - terms: kimchi, kimchee, cabbage kimchi
      possibleTags: [fish, shellfish, soy, gluten, sesame]
      gramsPerCup: 150
    - terms: kimchi juice, kimchi brine
      possibleTags: [fish, shellfish, soy, gluten, sesame]
    - terms: lime pickle, mango pickle, achar
      possibleTags: [sesame, gluten]
    - terms: sauerkraut
      gramsPerCup: 142
    - terms: roasted red pepper, roasted pepper, piquillo pepper, pimiento, pimento
      gramsPerCup: 190
    - bread and butter pickle, sweet pickle
    - pickled onion, pickled red onion, cocktail onion
    - pickled jalapeño
    - pepperoncini, peperoncini
    - peppadew
    - pickled ginger, sushi ginger, beni shoga
    - pickled beet, pickled beetroot
    - pickled radish, takuan
    - pickled turnip
    - pickled cabbage, curtido
    - pickled vegetables, giardiniera
    - preserved lemon
    - umeboshi, umeboshi paste

- genericTerms: [brine]
  gramsPerCup: 240
  isLiquid: true
  foods:
    - caper brine
    - olive brine, olive juice
    - pickle brine, pickle juice, dill pickle juice
    - sauerkraut brine
