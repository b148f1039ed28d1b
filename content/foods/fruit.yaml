- genericTerms: [fruit]
  foods:
    - terms:
        apple, granny smith, granny smith apple, honeycrisp, honeycrisp apple, honey crisp apple,
        gala apple, fuji apple, bramley, bramley apple, braeburn, pink lady, golden delicious,
        cooking apple, eating apple, green apple
      pieceGrams: 180
      gramsPerCup: 125
    - terms: pear, bosc pear, bartlett pear, anjou pear, conference pear
      pieceGrams: 178
      gramsPerCup: 140
    - terms: asian pear, nashi pear, korean pear
      pieceGrams: 200
      gramsPerCup: 140
    - terms: banana, ripe banana, mashed banana, overripe banana, saba banana, lady finger banana
      pieceGrams: 118
      gramsPerCup: 225
    - terms: peach, white peach, canned peaches, tinned peaches, doughnut peach, donut peach
      pieceGrams: 150
      gramsPerCup: 154
    - terms: nectarine
      pieceGrams: 142
      gramsPerCup: 143
    - terms: apricot
      pieceGrams: 35
      gramsPerCup: 165
    - terms: plum, damson, greengage, pluot
      pieceGrams: 66
      gramsPerCup: 165
    - terms: cherry, sweet cherry, sour cherry, tart cherry, morello cherry, bing cherry
      gramsPerCup: 154
    - terms: mango, honey mango, champagne mango, ataulfo mango
      pieceGrams: 250
      gramsPerCup: 165
    - terms: pineapple, crushed pineapple, pineapple chunk, pineapple ring, pineapple tidbit
      gramsPerCup: 165
    - terms: grape, red grape, green grape, champagne grape
      gramsPerCup: 151
    - terms: avocado, hass avocado, mashed avocado
      pieceGrams: 150
      gramsPerCup: 230
    - terms: pomegranate seeds, pomegranate aril, aril
      gramsPerCup: 174
    - terms: rhubarb
      gramsPerCup: 122
      unitGrams: { stalk: 51 }
    - crab apple, crabapple
    - custard apple, cherimoya, soursop
    - quince
    - fig, brown turkey fig
    - persimmon, sharon fruit
    - pomegranate
    - kiwi, kiwifruit, kiwi fruit
    - papaya, pawpaw
    - green papaya
    - green mango
    - guava
    - passion fruit, passionfruit, passion fruit pulp
    - lychee, litchi
    - longan
    - rambutan
    - mangosteen
    - durian
    - dragon fruit, pitaya
    - star fruit, carambola, starfruit
    - prickly pear
    - loquat
    - feijoa
    - plantain
    - melon
    - watermelon
    - cantaloupe, rockmelon
    - honeydew, honeydew melon, honey dew
    - fruit, mixed fruit, stone fruit, fruit cocktail, fruit salad

- genericTerms: [berries, fruit]
  foods:
    - terms: strawberry
      gramsPerCup: 166
      pieceGrams: 12
    - terms: blueberry, wild blueberry, bilberry, huckleberry
      gramsPerCup: 148
    - terms: raspberry
      gramsPerCup: 123
    - terms: blackberry, boysenberry, marionberry, loganberry
      gramsPerCup: 144
    - terms: cranberry, fresh cranberry
      gramsPerCup: 100
    - terms: berry, mixed berries
      gramsPerCup: 145
    - terms: redcurrant, red currant
      gramsPerCup: 112
    - blackcurrant, black currant
    - gooseberry
    - cape gooseberry, physalis
    - elderberry
    - mulberry
    - lingonberry
    - acai

- genericTerms: [purée]
  foods:
    - terms: applesauce, apple sauce, unsweetened applesauce, apple purée
      gramsPerCup: 244
    - terms: pumpkin purée, canned pumpkin, tinned pumpkin, pure pumpkin
      gramsPerCup: 245
      unitGrams: { can: 425 }
    - terms: sweet potato purée, mashed sweet potato
      gramsPerCup: 250
    - terms: butternut squash purée, squash purée
      gramsPerCup: 245
    - terms: prune purée
      gramsPerCup: 260
    - terms: pear purée
      gramsPerCup: 245
    - mango purée, mango pulp
    - fruit purée
    - strawberry purée
    - raspberry purée
    - peach purée
    - passion fruit purée

- foods:
    - terms: tamarind paste, tamarind purée, tamarind
      gramsPerCup: 250
      genericTerms: [tamarind]
    - tamarind concentrate
    - tamarind pulp
    - tamarind water
    - kokum
- foods:
    - acerola
    - ackee
    - amla
    - aronia, chokeberry
    - baobab
    - breadfruit
    - camu camu
    - cloudberry
    - cupuaçu
    - dewberry, tayberry, youngberry
    - egg fruit, canistel
    - jujube, red date
    - jamun
    - kaki
    - lucuma
    - mamey, sapote, sapodilla
    - maqui
    - medlar
    - mirabelle, quetsche
    - nance
    - rowanberry
    - salak
    - saskatoon berry, serviceberry
    - sea buckthorn
    - sloe
    - sugar apple
    - tamarillo
    - tangelo, ugli fruit
    - sudachi, kabosu
    - chinotto
    - hawthorn
    - salmonberry
    - honeyberry, haskap
    - butter fruit
    - muscat grape
    - grape must
    - kiwano
