- tags: [dairy]
  genericTerms: [yogurt, yoghurt]
  gramsPerCup: 245
  unitGrams: { pot: 150 }
  foods:
    - yogurt, yoghurt, yogourt, plain yogurt, plain yoghurt, natural yogurt, natural yoghurt, whole
      milk yogurt, whole milk yoghurt, goat milk yogurt, goat milk yoghurt, sheep milk yogurt, sheep
      milk yoghurt, live yogurt, live yoghurt, dahi, curd, yoghourt, yougurt, joghurt
    - greek yogurt, greek yoghurt, greek-style yogurt, greek-style yoghurt, strained yogurt,
      strained yoghurt, turkish yogurt, turkish yoghurt, icelandic yogurt, icelandic yoghurt, whole
      milk greek yogurt, whole milk greek yoghurt, hung curd, skyr, fage, chobani
    - vanilla yogurt, vanilla yoghurt, vanilla fat-free yogurt, vanilla greek-style yogurt, vanilla greek yogurt, vanilla low-fat yogurt, vanilla nonfat
      yogurt, vanilla non-fat greek yogurt
    - fruit yogurt, strawberry yogurt, lemon yogurt, peach yogurt, blueberry yogurt, raspberry
      yogurt, flavored yogurt, mango yogurt, cherry yogurt, orange yogurt, apricot yogurt, pineapple
      yogurt, berry yogurt
    - terms: honey yogurt, honey greek yogurt
      tags: [dairy, honey]
    - labneh, labne, labna, yogurt cheese

- tags: [dairy]
  foods:
    - lassi, mango lassi
    - ayran, doogh
    - yakult, drinking yogurt
