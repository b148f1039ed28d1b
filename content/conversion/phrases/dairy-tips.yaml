# Advice that holds only for dairy.
patternParts:
  tipStart: '^\(?(?:[a-z'' ]*(?:note|tip)s?: )?(?:for (?:the )?best results,? )?'
  chooseVerb: "(?:(?:do not|don['’]t|never|always|be sure to|make sure (?:to|you)|you can(?: also)?|you could) )?use|avoid(?: using)?|I (?:do not |don['’]t )?(?:recommend|prefer|like|used?)(?: using| to use)?"

phraseGroups:
  - categories: [dairy-eggs]
    scope: sentence
    rules:
      # "Do not use low-fat milk" would become "Do not use soy milk".
      - keywords: low fat, lowfat, nonfat, non fat, fat free, reduced fat, full fat, skim, skimmed, whole milk, pre shredded, pre grated
        pattern: '{tipStart}(?:{chooseVerb} (?:(?!the |remaining )\S+ ){0,3}{food}(?!{food}| (?:to|and|as) )|(?:\S+ ){0,2}{food} (?:works|is|will work) (?:best|fine|too|well))'
        remove: sentence

  - food: butter
    scope: recipe
    rules:
      # Only dairy cream churns when it is overwhipped.
      - keywords: turn to butter, turn into butter, become butter
        pattern: '\b(?:turn|become)(s?) (?:into |to )?{butterWord}(?=[.,;!)]|$)'
        rewrite: turn$1 grainy
