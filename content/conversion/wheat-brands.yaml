# Brands that sell no such version: "gluten-free Ritz crackers" becomes "gluten-free crackers".
qualifierExclusions:
  - qualifier: .
    pattern: '\b(?:ritz|nilla|jiffy|lotus|biscoff|town house|club(?= crackers)|honey maid|stove top|pillsbury|grands|boboli|jus-rol|chessmen|cheez-its?|triscuits?|wheat thins|chips ahoy)\b'
