- genericTerms: [vinegar]
  gramsPerCup: 240
  isLiquid: true
  foods:
    - white vinegar, vinegar, distilled vinegar, distilled white vinegar, spirit vinegar
    - apple cider vinegar, cider vinegar, apple vinegar
    - red wine vinegar, banyuls vinegar, zinfandel vinegar, cabernet vinegar, merlot vinegar
    - white wine vinegar, wine vinegar
    - sherry vinegar, sherry wine vinegar
    - champagne vinegar, prosecco vinegar
    - rice vinegar, rice wine vinegar, unseasoned rice vinegar, brown rice vinegar
    - seasoned rice vinegar, sushi vinegar
    - white balsamic vinegar, white balsamic
    - coconut vinegar
    - cane vinegar
    - raspberry vinegar
    - tarragon vinegar
    - ume plum vinegar, umeboshi vinegar
    - terms: balsamic vinegar, balsamic
      gramsPerCup: 255
    - terms: malt vinegar, distilled malt vinegar, beer vinegar
      tags: [gluten]
    - terms: chinese black vinegar, black vinegar, chinkiang vinegar, zhenjiang vinegar, black rice vinegar
      tags: [gluten]

- foods:
    - balsamic glaze, balsamic reduction
