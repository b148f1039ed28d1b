phraseGroups:
  - categories: [sauces]
    scope: sentence
    rules:
      # "Spread the undiluted soup on top"
      - keywords: undiluted
        pattern: '\bundiluted (?:condensed )?{food}|{food} \(undiluted\)'
        replacement: ^homemade|sauce$
        rewrite: '{replacement}'
      # "Add the soup, straight from the can"
      - keywords: straight from, right from, directly from
        pattern: '(?<={food}),? (?:straight|right|directly) from the (?:can|tin|jar|bottle)\b'
        replacement: ^homemade|sauce$
        rewrite: ''
