- genericTerms: [seaweed]
  foods:
    - terms: nori, nori sheet, sushi nori, laver
      pieceGrams: 2.5
      unitGrams: { sheet: 2.5 }
    - nori flakes, aonori, seaweed flakes
    - kombu, kelp, dried kelp, dasima, dashi kombu
    - kelp powder, kelp granules
    - wakame
    - dulse, dulse flakes
    - hijiki
    - arame
    - sea moss, irish moss
    - seaweed, dried seaweed
    - terms: roasted seaweed, seasoned seaweed, seaweed snack, gim, korean seaweed, nori snack
      possibleTags: [sesame, soy]
    - terms: seaweed salad
      tags: [sesame]
      possibleTags: [soy, gluten]
- foods:
    - algae, chlorella
    - sea lettuce
    - sea spaghetti
    - sea grapes
