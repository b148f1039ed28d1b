- tags: [dairy]
  possibleTags: [eggs, soy]
  genericTerms: [frosting, icing]
  gramsPerCup: 250
  unitGrams: { can: 454, container: 454, tub: 454 }
  foods:
    - frosting, buttercream, buttercream frosting, butter cream, butter icing, buttercream icing, vanilla frosting, vanilla buttercream, vanilla buttercream frosting, white frosting, ermine frosting
    - chocolate frosting, chocolate buttercream, chocolate buttercream frosting, chocolate icing, fudge frosting, fudge icing, chocolate fudge frosting
    - cream cheese frosting, cream cheese icing, cream cheese glaze
    - terms: swiss meringue buttercream, italian meringue buttercream, french buttercream
      tags: [dairy, eggs]
      possibleTags: []
    - terms: coconut pecan frosting
      tags: [dairy, nuts]
- foods:
    - terms: vegan frosting, dairy-free frosting, vegan buttercream
      possibleTags: [soy, nuts]
      gramsPerCup: 250
    - terms: royal icing
      tags: [eggs]
      genericTerms: [icing]
      gramsPerCup: 250
    - terms: seven-minute frosting
      tags: [eggs]
      genericTerms: [icing]
      gramsPerCup: 250
    - terms: royal icing sugar
      tags: [eggs]
      genericTerms: [icing]
      gramsPerCup: 120
    - terms: icing, cookie icing, writing icing, vanilla icing, decorating icing, glaze, vanilla glaze
      possibleTags: [dairy, eggs]
    - glacé icing, piping gel, decorating gel
    - terms: fondant, fondant icing, rolled fondant, sugar paste, sugarpaste, gum paste, ready-to-roll icing
      possibleTags: [meat, eggs, soy]
