- tags: [eggs]
  gramsPerCup: 243
  foods:
    - terms: egg, whole egg, hen egg, chicken egg, free-range egg, brown egg, pasteurized egg,
        huevo, egg free range, egg free run, oeuf, œuf, uova
      pieceGrams: 50
    - terms: egg yolk, yolk, egg yoke
      pieceGrams: 18
      genericTerms: [egg]
    - terms: egg white, liquid egg white, albumen
      pieceGrams: 30
      genericTerms: [whites, egg]
    - terms: liquid egg, egg beaters, egg substitute, liquid egg substitute
      pieceGrams: 50
    - terms: egg wash, egg whisk, eggwash
      pieceGrams: 50
      possibleTags: [dairy]
      genericTerms: [egg]
    - terms:
        hard-boiled egg, boiled egg, soft-boiled egg, hardboiled egg, hard-cooked egg, poached egg,
        fried egg, jammy egg, deviled egg, devilled egg, pickled egg, hard-cooked easter egg, hard-boiled easter egg, dyed easter egg
      pieceGrams: 50
      genericTerms: [egg]
      gramsPerCup: 136

- tags: [eggs]
  genericTerms: [egg]
  foods:
    - duck egg
    - quail egg
    - goose egg
    - century egg, thousand-year egg
    - salted egg, salted duck egg, salted egg yolk
    - terms: ramen egg, ajitama, soy sauce egg, tea egg
      tags: [eggs, soy, gluten]
      possibleTags: [alcohol]
    - terms: scotch egg
      tags: [eggs, meat, gluten]
    - terms: tamagoyaki
      possibleTags: [fish, soy, gluten, alcohol]

- tags: [eggs]
  foods:
    - egg powder, powdered egg, dried egg
    - egg white powder, powdered egg white, dried egg white
    - meringue powder
    - albumin, ovalbumin
    - lysozyme
    - ovomucoid
    - egg lecithin
    - meringue, meringue nest, meringue shell, meringue cookie
    - swiss meringue
    - terms: omelet, omelette
      possibleTags: [dairy]
- tags: [eggs]
  foods:
    - terms: pavlova
      possibleTags: [dairy]
    - terms: frittata, spanish tortilla
      possibleTags: [dairy, meat]
    - terms: scrambled eggs
      possibleTags: [dairy]
    - terms: soufflé
      possibleTags: [dairy, gluten]
    - terms: zabaglione, sabayon
      tags: [eggs, alcohol]
    - egg salad
    - ostrich egg
    - turkey egg
    - pheasant egg
    - guinea fowl egg
    - emu egg
    - ovotransferrin, livetin, vitellin
