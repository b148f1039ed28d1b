- genericTerms: [beans]
  gramsPerCup: 175
  unitGrams: { can: 250 }
  foods:
    - black beans, turtle beans, cooked black beans
    - pinto beans
    - kidney beans, red kidney beans, red beans
    - white beans, cannellini, cannellini beans, white kidney beans, cooked white beans
    - navy beans, haricot beans
    - great northern beans
    - butter beans, butterbeans, lima beans, gigantes
    - borlotti beans, cranberry beans
    - fava beans, broad beans
    - flageolet
    - adzuki beans, azuki beans
    - black-eyed peas, black-eyed beans, cowpeas
    - pigeon peas, gandules
    - beans, mixed beans
    - terms: chickpeas, chick peas, garbanzo, garbanzo beans, canned chickpeas, cooked chickpeas, chana
      gramsPerCup: 164
    - terms: lupini beans, lupin beans
      possibleTags: [peanuts]

- foods:
    - terms: dried chickpeas
      gramsPerCup: 200
      genericTerms: [chickpeas]
    - terms: dried beans, dry beans
      gramsPerCup: 190
      genericTerms: [beans]
    - terms: mung beans, moong, green gram
      gramsPerCup: 207
      genericTerms: [beans]
    - terms: refried beans
      possibleTags: [meat, soy]
      gramsPerCup: 240
      unitGrams: { can: 450 }
      genericTerms: [beans]
    - terms: baked beans, ranch-style beans
      possibleTags: [meat, gluten]
      gramsPerCup: 254
      genericTerms: [beans]
    - terms: pork and beans, baked beans with pork, baked beans with bacon
      tags: [meat]
      gramsPerCup: 254
      genericTerms: [baked beans, beans]
      possibleTags: [gluten]
    - terms: chili beans, chilli beans, canned chili beans
      possibleTags: [meat, gluten, soy]
      genericTerms: [beans]
    - legume

- genericTerms: [lentils, dal]
  gramsPerCup: 192
  foods:
    - lentils, brown lentils, green lentils, dried lentils, dried brown lentils, dried green lentils
    - puy lentils, french lentils, french green lentils
    - black lentils, beluga lentils
    - red lentils, split red lentils, masoor dal
    - moong dal, mung dal, yellow lentils
    - toor dal, toovar dal, arhar dal, split pigeon peas
    - chana dal
    - urad dal, black gram
    - terms: cooked lentils, canned lentils, tinned lentils, cooked brown lentils, cooked green lentils
      gramsPerCup: 198
      unitGrams: { can: 250 }
    - terms: yellow split peas, split peas, green split peas
      genericTerms: [peas]

- tags: [soy]
  genericTerms: [beans]
  foods:
    - terms: edamame, shelled edamame, edamame beans, mukimame
      gramsPerCup: 155
    - terms: soybeans, soy beans, soya beans, black soybeans
      gramsPerCup: 172
    - terms: fermented black beans, salted black beans, preserved black beans, chinese black beans,
        douchi, dou-chi, tausi
      possibleTags: [gluten]
- foods:
    - pulses
    - dal, dhal, daal
    - masoor
    - red gram
    - bengal gram
    - horse gram
    - moth beans
    - marrowfat peas, mushy peas
    - bambara beans
