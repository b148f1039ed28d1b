# The author's words that a label contradicts: "gluten-free whole wheat bread" loses "whole wheat".
qualifierExclusions:
  - qualifier: gluten-free
    pattern: '\b(?:(?:100% )?(?:whole|cracked|durum)[ -]?wheat|whole[ -]?meal|wheat|flour|durum|semolina|spelt|barley|farro|(?:(?:dark|light|marbled?|seeded|jewish) )?rye|pumpernickel|malted|enriched|unbleached)\b'
  - qualifier: vegan|dairy-free|plant-based|allergy-friendly
    tag: dairy
    pattern: '\b(?:(?:all[ -]|(?<!(?:nut|almond|seed|apple) ))butter(?:ed|milk)?|(?:whole|part[ -]skim|skim|cow|goat|sheep|buffalo)(?:[''’]?s)?(?:[ -]milk)?|milk|(?:full|low|non|reduced|half)[ -]?fat|fat[ -]free)\b|\d+%'
  - qualifier: vegan|egg-free|plant-based|allergy-friendly
    tag: eggs
    pattern: '\begg\b(?! roll)'
  - qualifier: vegan|plant-based
    tag: honey
    pattern: '\bhoney\b'
  - qualifier: .
    pattern: '\b(?:buttery|real|regular|original|homemade|imported|your favou?rite|(?:good|best|high|top)[ -]quality|good)\b'

densityCues: crushed, ground, cooked
