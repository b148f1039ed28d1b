# A vegan jelly mix sets as it cools, with no half-set stage.
phraseGroups:
  - food: jello
    scope: after-first-use
    rules:
      # "Chill until partially set."
      - keywords: partially, partly, slightly, almost, nearly, syrupy, consistency, thicken, thickened, thick, to set
        pattern: '\b(?:chill|refrigerat\w+|cool|stand)\b.*\b(?:(?:partially|partly|slightly|almost|nearly) (?:set|firm|[gj]elled)|(?:begin|start)\w* to set|syrupy|consistency|thick(?:ens?|ened)?)\b'
        flag: Vegan gelatin sets all at once as it cools. Stir in the other ingredients while it is still warm, then chill it.
      - keywords: dissolve, dissolved
        pattern: '\bdissolved?\b'
        note: Vegan gelatin sets as it cools, so add whatever goes into it straight away.
