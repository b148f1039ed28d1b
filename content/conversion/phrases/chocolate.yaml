phraseGroups:
  - genericTerms: [chips]
    scope: sentence
    rules:
      # Melted chips are chocolate: "the chocolate mixture".
      - keywords: &meltedChocolate chocolate mixture, chocolate layer, chocolate dough, chocolate batter, chocolate coating
        pattern: '{food}(?= (?:mixture|layer|dough|batter|coating))'
        replacement: ^vegan white chocolate chips
        rewrite: vegan white chocolate
      - keywords: *meltedChocolate
        pattern: '{food}(?= (?:mixture|layer|dough|batter|coating))'
        replacement: ^dairy-free chocolate chips
        rewrite: dairy-free chocolate
