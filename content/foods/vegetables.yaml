- genericTerms: [onion]
  foods:
    - terms: onion, yellow onion, white onion, brown onion, sweet onion, spanish onion, vidalia onion
      pieceGrams: 150
      gramsPerCup: 160
    - terms: red onion, purple onion
      pieceGrams: 150
      gramsPerCup: 160
    - terms: scallion, green onion, spring onion, salad onion, scallion green, scallion white
      pieceGrams: 15
      gramsPerCup: 100
      unitGrams: { bunch: 100, stalk: 15 }
    - pearl onion, baby onion, cipollini, pickling onion

- foods:
    - terms: shallot, banana shallot, echalion, eschalot, eschallot
      pieceGrams: 40
      gramsPerCup: 160
    - terms: leek
      pieceGrams: 90
      gramsPerCup: 89
    - terms: garlic, garlic clove, fresh garlic, minced garlic, clove of garlic
      pieceGrams: 3
      gramsPerCup: 136
      unitGrams: { clove: 3, head: 40 }
    - garlic bulb, garlic head
    - garlic paste, garlic purée
    - roasted garlic
    - black garlic
    - garlic scape
    - wild garlic, ramp
    - ginger garlic paste
    - ginger paste, ginger purée
    - terms: fresh ginger, ginger, ginger root, gingerroot, root ginger
      gramsPerCup: 96
      genericTerms: [ginger]
      unitGrams: { knob: 15 }
    - terms: galangal, fresh galangal, galangal paste
      gramsPerCup: 96
    - terms: fresh turmeric, turmeric root
      gramsPerCup: 96
      genericTerms: [turmeric]
    - fresh horseradish, horseradish root

- foods:
    - terms:
        potato, russet, russet potato, baking potato, idaho potato, yukon gold, yukon gold potato,
        maris piper, king edward, floury potato
      pieceGrams: 213
      gramsPerCup: 150
    - terms:
        new potato, baby potato, waxy potato, red potato, fingerling, fingerling potato, creamer
        potato, butter potato, jersey royal
      gramsPerCup: 150
    - terms: sweet potato, kumara, garnet yam
      pieceGrams: 200
      gramsPerCup: 133
    - terms: carrot, baby carrot
      pieceGrams: 61
      gramsPerCup: 128
    - terms: parsnip
      pieceGrams: 100
      gramsPerCup: 133
    - terms: turnip
      pieceGrams: 122
      gramsPerCup: 130
    - terms: rutabaga, swede, rutabagas
      gramsPerCup: 140
    - terms: beet, beetroot, golden beet, candy cane beet
      pieceGrams: 82
      gramsPerCup: 136
    - terms: radish, red radish, watermelon radish
      gramsPerCup: 116
    - terms: daikon, daikon radish, mooli, korean radish
      gramsPerCup: 116
    - terms: celeriac, celery root
      gramsPerCup: 156
    - terms: jicama
      gramsPerCup: 130
    - terms: kohlrabi
      gramsPerCup: 135
    - yam
    - ube, purple yam
    - taro, eddoe
    - cassava, yuca, manioc, yucca, yucca root
    - jerusalem artichoke, sunchoke
    - salsify, oyster plant
    - burdock, burdock root
    - lotus root
    - root vegetable

- foods:
    - terms: celery, celery stalk, celery rib, celery stick, rib of celery, rib celery, celery heart
      pieceGrams: 40
      gramsPerCup: 101
      unitGrams: { stalk: 40, stick: 40 }
    - terms: fennel, fennel bulb
      pieceGrams: 234
      gramsPerCup: 87
    - terms: broccoli, broccoli floret, broccoli crown
      gramsPerCup: 91
      unitGrams: { head: 450 }
    - terms: broccolini, tenderstem, tenderstem broccoli, purple sprouting broccoli
      gramsPerCup: 90
    - terms: cauliflower, cauliflower floret
      gramsPerCup: 107
      pieceGrams: 590
      unitGrams: { head: 590 }
    - terms: cauliflower steak
      pieceGrams: 200
    - terms: cauliflower rice, riced cauliflower
      gramsPerCup: 107
    - terms: zucchini, courgette, baby marrow
      pieceGrams: 200
      gramsPerCup: 124
    - terms: zucchini noodles, zoodle, courgetti, courgette noodles, spiralized zucchini, zucchini
        spaghetti
      gramsPerCup: 120
    - terms: yellow squash, summer squash, pattypan, crookneck squash
      pieceGrams: 200
      gramsPerCup: 124
      genericTerms: [squash]
    - terms: butternut squash, butternut, butter nut squash
      gramsPerCup: 140
      pieceGrams: 1000
      genericTerms: [squash]
    - terms: spaghetti squash
      gramsPerCup: 155
      genericTerms: [squash]
    - terms: pumpkin, sugar pumpkin, pie pumpkin
      gramsPerCup: 116
    - terms: eggplant, aubergine, egg plant, brinjal, japanese eggplant
      pieceGrams: 450
      gramsPerCup: 82
    - terms: cucumber, english cucumber, persian cucumber
      gramsPerCup: 120
    - terms:
        bell pepper, red bell pepper, green bell pepper, yellow bell pepper, orange bell pepper, red
        pepper, green pepper, yellow pepper, orange pepper, sweet pepper, capsicum, romano pepper
      pieceGrams: 150
      gramsPerCup: 149
      genericTerms: [pepper]
    - terms:
        corn, sweetcorn, sweet corn, corn kernel, corn on the cob, corn cob, ear of corn, maize, corn
        grain, corn niblets
      gramsPerCup: 154
    - terms: peas, green peas, garden peas, frozen peas, english peas, petits pois
      gramsPerCup: 145
    - terms: green beans, string beans, french beans, haricots verts, runner beans, wax beans, long beans
      gramsPerCup: 110
      genericTerms: [beans]
    - terms: snow peas, mangetout, mange tout, snowpeas
      gramsPerCup: 98
      genericTerms: [peas]
    - terms: sugar snap peas, snap peas, sugar snap
      gramsPerCup: 98
      genericTerms: [peas]
    - terms: asparagus, asparagus spear, asparagus tip
      gramsPerCup: 134
      unitGrams: { bunch: 450 }
    - terms: water chestnut
      gramsPerCup: 140
    - terms: artichoke heart, marinated artichoke, artichoke bottom
      gramsPerCup: 168
      unitGrams: { can: 240 }
    - terms: hearts of palm, palm heart
      gramsPerCup: 146
      unitGrams: { can: 220 }
    - terms: hominy
      gramsPerCup: 165
    - squash, winter squash, acorn squash, kabocha, kabocha squash, delicata, delicata squash,
      buttercup squash, honeynut squash
    - vegetable marrow
    - chayote
    - bitter melon, bitter gourd, karela
    - bottle gourd, lauki
    - winter melon
    - okra, bhindi
    - artichoke, globe artichoke
    - bamboo shoot
    - baby corn
    - cream-style corn
    - terms: creamed corn, cream corn
      possibleTags: [dairy]
    - nopal, nopales, cactus paddle
    - fiddlehead
    - samphire, sea bean
    - romanesco
    - broccoli rice
    - cabbage steak
    - eggplant steak, aubergine steak
    - vegetable, veggie, veg, mixed vegetables, stir-fry vegetables
    - crudités
    - mirepoix, soffritto
- foods:
    - wasabi, wasabi root, wasabi powder
    - terms: steak fries, oven fries, potato wedges
      possibleTags: [gluten]
    - terms: mashed potato flakes, instant potatoes
      possibleTags: [dairy]
    - broccoflower
    - cardoon
    - celtuce
    - kalettes
    - luffa, ridge gourd, snake gourd, ivy gourd, tindora, ash gourd, gourd, calabash
    - calabaza, calabacita, hubbard squash, kuri squash, cheese pumpkin
    - malanga, yautia, cocoyam, dasheen
    - boniato
    - oca
    - yacon
    - scorzonera, vegetable oyster
    - crosne
    - parsley root
    - pea pods
    - cluster beans, hyacinth beans, winged beans, romano beans, flat beans
    - elephant garlic
    - agretti
    - drumstick pods, moringa pods
    - cactus
    - aloe vera
    - sugarcane
    - sugar beet

# Vegetables with the name of a restricted food in theirs.
- foods:
    - scallop squash
    - peanut potato
