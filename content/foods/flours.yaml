- tags: [gluten]
  genericTerms: [flour]
  gramsPerCup: 125
  foods:
    - all-purpose flour, flour, plain flour, white flour, wheat flour, ap flour, unbleached flour,
      bleached flour, enriched flour, refined flour, regular flour, plain white flour, all-purpose
      white flour, all-purpose wheat flour, maida, maida flour, apf
    - instant flour, wondra, wondra flour, sauce flour
    - terms: bread flour, strong flour, strong white flour, strong bread flour, strong white bread
        flour, white bread flour, strong plain flour, high-gluten flour, high-protein flour, baker's
        flour, manitoba flour, bread machine flour
      gramsPerCup: 130
    - 00 flour, tipo 00 flour, double zero flour, doppio zero, pizza flour, pasta flour
    - terms: cake flour, sponge flour, soft flour, low-gluten flour, cake and pastry flour
      gramsPerCup: 115
    - terms: pastry flour, soft wheat flour, whole wheat pastry flour
      gramsPerCup: 110
    - terms: whole wheat flour, wholemeal flour, wholewheat flour, whole grain flour, wholegrain
        flour, white whole wheat flour, graham flour, brown flour, wholemeal bread flour, whole
        wheat bread flour, granary flour, malted flour, sprouted wheat flour
      gramsPerCup: 120
    - terms: atta, atta flour, chapati flour, chapatti flour, roti flour, gehun atta
      gramsPerCup: 120
    - self-rising flour, self-raising flour, self-raising white flour, wholemeal self-raising flour
    - terms: spelt flour, einkorn flour, emmer flour, kamut flour, khorasan flour, triticale flour
      gramsPerCup: 105
    - terms: rye flour, dark rye flour, light rye flour, pumpernickel flour, rye meal
      gramsPerCup: 103
    - barley flour, tsampa
    - terms: semolina, semolina flour, durum flour, durum wheat flour, durum wheat semolina, semola,
        semola rimacinata, sooji, suji, rava, ravva, suji rava
      gramsPerCup: 167
    - terms: vital wheat gluten, wheat gluten, gluten flour
      gramsPerCup: 120
    - terms: self-rising cornmeal, cornmeal mix
      gramsPerCup: 138
- tags: [gluten]
  foods:
    - terms: wheat germ, wheatgerm
      gramsPerCup: 115
    - terms: wheat bran, bran
      gramsPerCup: 58
    - wheat starch, wheat protein, hydrolyzed wheat protein
    - malt, barley malt, malted barley, malted barley flour, malt powder, diastatic malt powder,
      malt flour, malt flavoring, malt flavouring, rye malt, wheat malt, pale malt, pale 2-row, pale 6-row, 2-row malt, 6-row malt, two-row malt, six-row malt, crystal malt,
      maltmeal
- genericTerms: [flour]
  foods:
    - terms: gluten-free flour blend, gluten-free flour, gluten-free all-purpose flour, all-purpose
        gluten-free flour, gluten-free plain flour, gluten-free baking flour, gluten-free flour mix,
        gf flour, measure for measure flour, gluten-free multi-purpose flour
      possibleTags: [dairy]
      gramsPerCup: 120
    - terms: gluten-free self-rising flour, gluten-free self-raising flour
      possibleTags: [dairy]
      gramsPerCup: 120
    - terms: gluten-free bread flour, gluten-free pizza flour
      possibleTags: [dairy]
      gramsPerCup: 120
    - terms: dairy-free gluten-free flour blend
      gramsPerCup: 120
    - terms: dairy-free gluten-free self-rising flour
      gramsPerCup: 120
    - terms: cup4cup, cup4cup flour
      possibleTags: [dairy]
      gramsPerCup: 128
    - terms: rice flour, white rice flour, ground rice, rice powder, toasted rice powder, wholemeal
        rice flour, whole grain rice flour, wholegrain rice flour, rice semolina
      gramsPerCup: 158
    - terms: brown rice flour
      gramsPerCup: 158
    - terms: sweet rice flour, glutinous rice flour, sticky rice flour, mochiko, mochi flour,
        shiratamako
      gramsPerCup: 140
    - terms: chickpea flour, gram flour, besan, besan flour, garbanzo flour, garbanzo bean flour,
        chana flour, sattu
      gramsPerCup: 92
    - terms: buckwheat flour, kuttu atta, kuttu flour
      gramsPerCup: 120
    - terms: sorghum flour, jowar flour, jowar atta
      gramsPerCup: 130
    - terms: millet flour, bajra flour, ragi flour
      gramsPerCup: 120
    - terms: teff flour
      gramsPerCup: 135
    - quinoa flour, amaranth flour
    - terms: cassava flour, manioc flour, yuca flour, garri
      gramsPerCup: 130
    - terms: coconut flour
      gramsPerCup: 120
    - potato flour
    - lentil flour, pea flour, urad flour, mung bean flour, fava bean flour, bean flour, black bean
      flour, white bean flour, broad bean flour, split pea flour
    - plantain flour, banana flour
    - tigernut flour, tiger nut flour
    - water chestnut flour, singhara flour
    - terms: masa harina, masa, masa flour, corn masa flour, maseca
      gramsPerCup: 114
    - masarepa, arepa flour, harina pan, precooked cornmeal
    - terms: gluten-free oat flour
      gramsPerCup: 92
    - terms: oat flour, ground oats
      possibleTags: [gluten]
      gramsPerCup: 92
    - terms: soy flour, soya flour, soybean flour, kinako
      tags: [soy]
    - terms: lupin flour
      possibleTags: [peanuts]
- foods:
    - terms: cornmeal, corn meal, yellow cornmeal, white cornmeal, fine cornmeal, maize meal, maize
        flour, mealie meal, makki ka atta, corn semolina, maize semolina
      gramsPerCup: 138
- foods:
    - flaxseed flour, flax flour, linseed flour
    - hemp flour
    - chia flour
    - grape seed flour
    - acorn flour
    - mesquite flour
    - sweet potato flour
    - yam flour
    - taro flour
    - fonio flour
    - apple flour
    - mustard flour
    - corn bran, maize bran, corn germ
    - corn malt, sorghum malt, buckwheat malt, millet malt
    - terms: rice malt
      possibleTags: [gluten]
    - terms: sesame flour
      tags: [sesame]
    - terms: lupin, lupine, lupin protein
      possibleTags: [peanuts]
