# Tofu that mushrooms replace when soy is avoided.
phraseGroups:
  - categories: [nuts-beans]
    scope: sentence
    rules:
      # "Press and cube the tofu"
      - keywords: press, drain
        pattern: '\b(?:drain(?:,| and) press|press|drain),? and (?=[a-z]+ (?:the )?{food})'
        replacement: &mushrooms mushroom|portobello
        rewrite: ''
      # "Press the tofu under a heavy pan"
      - keywords: press, weight, heavy, drain
        pattern: '\b(?:excess (?:water|liquid|moisture)|weight|heavy (?:pan|object|pot|book)|something heavy)|^(?:drain and press|press|drain) (?:the )?{food}(?: for|\.)'
        replacement: *mushrooms
        flag: 'The {replacement} need no pressing or draining. Wipe them clean and skip that part.'
      # The inserted step has already cut the mushrooms.
      - keywords: cut, dice, cube, slice
        pattern: '^(?:cut|dice|cube|slice) (?:the )?{food}(?: into [^,.;]*(?:cubes|pieces|dice|squares))?(?=\.)'
        replacement: king oyster
        roles: [warmed]
        remove: sentence
