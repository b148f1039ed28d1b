# Brands that sell no such version: "gluten-free Ritz crackers" becomes "gluten-free crackers".
qualifierExclusions:
  - qualifier: .
    pattern: '\b(?:ritz|nilla|jiffy|lotus|biscoff|town house|club(?= crackers)|honey maid|stove top|pillsbury|grands|boboli|jus-rol|chessmen|cheez-its?|triscuits?|wheat thins|chips ahoy)\b'
  # Grains and loaves that have gluten by definition: "gluten-free einkorn bread".
  - qualifier: gluten-free
    pattern: '\b(?:kamut|khorasan|einkorn|emmer|triticale|freekeh|atta|malt|granary|ezekiel)\b'
