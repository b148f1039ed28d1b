# In the UK, jelly is a gelatin dessert. In the US the same words mean a fruit spread.
- foods:
    - terms: jelly tablet, jelly block, table jelly, jelly powder
      tags: [meat]
    - terms: lime jelly, lemon jelly, orange jelly
      possibleTags: [meat]
