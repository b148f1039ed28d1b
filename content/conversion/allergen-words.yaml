# Flavors that a label would hide from detection: "nut-free pecan frosting".
qualifierExclusions:
  - qualifier: nut-free
    pattern: '\b(?:(?:almond|cashew|chestnut|hazelnut|macadamia|peanut|pecan|pistachio|walnut|nut)s?(?: butter)?|amaretto|gianduja|marzipan|nutella|praline)\b'
  # The seeds often include sesame, which the tags of the labeled product would not show.
  - qualifier: .
    pattern: '\bseeded\b'
