- tags: [nuts]
  genericTerms: [nuts]
  unitGrams: { handful: 30 }
  foods:
    - terms:
        walnuts, walnut halves, walnut pieces, black walnuts, english walnuts, akhrot, walnut meats,
        walnut kernels, heartnuts
      gramsPerCup: 117
      pieceGrams: 2
    - terms: pecans, pecan halves, pecan pieces, pecan nuts, hickory nuts
      gramsPerCup: 110
      pieceGrams: 1.5
    - terms: almonds, whole almonds, blanched almonds, marcona almonds, smoked almonds, badam,
        mamra, mamra almonds, almond kernels, bitter almonds, amandes, almendras, mandorle
      gramsPerCup: 143
      pieceGrams: 1.2
    - terms: sliced almonds, flaked almonds, slivered almonds, almond flakes, almond slices, almond
        slivers
      genericTerms: [almonds, nuts]
      gramsPerCup: 100
    - terms: cashews, cashew nuts, cashewnuts, raw cashews, cashew pieces, kaju
      gramsPerCup: 135
      pieceGrams: 1.5
    - terms: pistachios, pistachio nuts, pistachio kernels, pista
      gramsPerCup: 123
      pieceGrams: 0.7
    - terms: hazelnuts, hazel nuts, filberts, cobnuts, nocciola, nocciole, avellanas
      gramsPerCup: 135
      pieceGrams: 1.4
    - terms: macadamias, macadamia nuts
      gramsPerCup: 134
      pieceGrams: 2.6
    - terms: pine nuts, pinenuts, pine kernels, pignoli, piñon, pinoli, pignolias, chilgoza
      gramsPerCup: 135
    - terms: brazil nuts, pili nuts, baru nuts
      gramsPerCup: 133
      pieceGrams: 5
    - terms: candlenuts, kemiri, kukui nuts
      gramsPerCup: 134
      pieceGrams: 3
    - ginkgo nuts, chironji, charoli, beechnuts, apricot kernels, kola nuts, shea nuts, mongongo,
      sacha inchi, bunya nuts, canarium nuts, paradise nuts
    - terms: chestnuts, sweet chestnuts, marrons
      gramsPerCup: 143
      pieceGrams: 8
    - terms: nuts, mixed nuts, tree nuts, nut pieces, nutmeats, nut meats
      possibleTags: [peanuts]
      gramsPerCup: 130
    - terms: candied pecans, candied walnuts, candied nuts, glazed pecans, spiced nuts, sugared
        almonds, jordan almonds
      possibleTags: [dairy, eggs, honey, peanuts]
      gramsPerCup: 120
- tags: [nuts]
  foods:
    - terms: almond flour, almond meal, ground almonds, blanched almond flour, almond powder
      genericTerms: [flour, almonds]
      gramsPerCup: 96
    - terms: hazelnut flour, hazelnut meal, ground hazelnuts, cashew flour, pecan meal, pecan flour,
        walnut flour, walnut meal, pistachio flour
      genericTerms: [flour]
      gramsPerCup: 96
    - terms: nut flour, nut meal
      genericTerms: [flour]
      gramsPerCup: 96
      possibleTags: [peanuts]
    - chestnut flour
    - terms: almond butter
      genericTerms: [nut butter]
      gramsPerCup: 256
    - terms:
        cashew butter, cashew paste, hazelnut butter, pecan butter, walnut butter, macadamia butter,
        pistachio butter
      genericTerms: [nut butter]
      gramsPerCup: 256
    - terms: nut butter, mixed nut butter
      possibleTags: [peanuts]
      gramsPerCup: 256
    - terms: marzipan, almond paste
      possibleTags: [eggs, gluten]
      gramsPerCup: 260
    - terms: pistachio paste, pistachio cream, pistachio spread, hazelnut paste, praline paste,
        praline, gianduja, nougatine, gianduia
      possibleTags: [dairy, soy]
    - chestnut purée, chestnut paste, chestnut cream, crème de marrons, marrons glacés, chestnut
      spread
    - terms: frangipane, almond filling
      possibleTags: [dairy, eggs, gluten]
    - terms: chocolate hazelnut spread, hazelnut spread, hazelnut chocolate spread, hazelnut cocoa
        spread, nocciolata
      tags: [nuts, dairy]
      possibleTags: [soy]
      gramsPerCup: 296
    - terms: nutella
      tags: [nuts, dairy, soy]
      gramsPerCup: 296
- tags: [peanuts]
  foods:
    - terms: peanuts, roasted peanuts, dry-roasted peanuts, salted peanuts, spanish peanuts,
        cocktail peanuts, groundnuts, monkey nuts, beer nuts, cacahuates, arachis, goober peas,
        moongphali, pnuts, p-nuts, arachide, cacahuètes, erdnuss, maní, kacang tanah
      genericTerms: [nuts]
      gramsPerCup: 146
      unitGrams: { handful: 30 }
    - terms: honey-roasted peanuts
      tags: [peanuts, honey]
      genericTerms: [peanuts, nuts]
      gramsPerCup: 146
    - terms: peanut butter, creamy peanut butter, smooth peanut butter, crunchy peanut butter,
        chunky peanut butter, natural peanut butter, peanut paste, groundnut paste, pb,
        peanutbutter, jif, skippy, pnut butter, p-nut butter, peter pan
      gramsPerCup: 258
    - peanut flour, peanut powder, peanut butter powder, powdered peanut butter, pb2, pbfit
    - terms: bamba, cracker jack, mazapán, kare-kare
      possibleTags: [soy, nuts]

- gramsPerCup: 296
  foods:
    - terms: vegan chocolate hazelnut spread
      tags: [nuts]
      possibleTags: [soy]
    - terms: chocolate sunflower butter
      possibleTags: [dairy, soy]
