- genericTerms: [greens]
  foods:
    - terms: spinach, baby spinach, fresh spinach, spinach leaves
      gramsPerCup: 30
      unitGrams: { bunch: 340, handful: 30 }
    - terms: frozen spinach
      gramsPerCup: 156
      genericTerms: [spinach]
    - terms: kale, curly kale, lacinato kale, tuscan kale, cavolo nero, baby kale
      gramsPerCup: 30
      unitGrams: { bunch: 250 }
    - terms: swiss chard, chard, rainbow chard, silverbeet
      gramsPerCup: 36
      unitGrams: { bunch: 340 }
    - terms: collard greens, collard, spring greens
      gramsPerCup: 36
    - terms: bok choy, pak choi, baby bok choy
      gramsPerCup: 70
    - terms: arugula, rocket, baby arugula, rucola
      gramsPerCup: 20
    - terms: watercress
      gramsPerCup: 34
    - mustard greens
    - turnip greens
    - beet greens
    - dandelion greens
    - broccoli rabe, rapini
    - gai lan, chinese broccoli
    - choy sum, yu choy
    - tatsoi
    - mizuna
    - water spinach, morning glory
    - callaloo
    - sorrel
    - nettle
    - purslane
    - greens, leafy greens
    - salad greens, mixed greens, salad leaves, spring mix, mesclun, green salad
    - microgreens, micro greens
    - cress
    - pea shoot
    - grape leaves, vine leaves

- genericTerms: [lettuce]
  gramsPerCup: 47
  foods:
    - lettuce, lettuce leaves, leaf lettuce, lettuce cup, lettuce wrap
    - romaine, romaine lettuce, romaine heart, cos, cos lettuce
    - iceberg, iceberg lettuce
    - butter lettuce, butterhead lettuce, bibb lettuce, boston lettuce
    - little gem, gem lettuce
    - lamb's lettuce, mâche

- genericTerms: [cabbage]
  gramsPerCup: 80
  foods:
    - cabbage, green cabbage, white cabbage, pointed cabbage, hispi cabbage, sweetheart cabbage
    - red cabbage, purple cabbage
    - savoy cabbage
    - napa cabbage, chinese cabbage, chinese leaf, wombok
    - coleslaw mix, slaw mix, broccoli slaw

- foods:
    - terms: brussels sprout
      gramsPerCup: 88
      genericTerms: [sprouts]
    - terms: bean sprout, beansprout, mung bean sprout
      gramsPerCup: 104
      genericTerms: [sprouts]
    - terms: soybean sprout, soy bean sprout
      tags: [soy]
      genericTerms: [sprouts]
    - sprout, alfalfa sprout, broccoli sprout
    - endive, belgian endive, chicory
    - escarole
    - frisée
    - radicchio
- foods:
    - salad, side salad, salad mix, mesclun mix
    - lollo rosso, lollo bionda, batavia, oak leaf lettuce
    - corn salad
    - dandelion
    - amaranth leaves
    - orach
    - lamb's quarters, fat hen
    - goosefoot
    - chickweed
    - mallow, jute leaves, molokhia
    - komatsuna
    - shungiku
    - puntarelle
    - treviso
    - cime di rapa
    - sea kale
    - terms: wheatgrass
      possibleTags: [gluten]
    - terms: barley grass
      possibleTags: [gluten]
    - alfalfa
    - clover
