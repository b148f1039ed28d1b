- genericTerms: [rice]
  gramsPerCup: 185
  foods:
    - white rice, rice, long-grain rice, long-grain white rice, medium-grain rice, parboiled rice,
      converted rice, easy-cook rice, broken rice, sona masoori, idli rice
    - basmati rice, basmati
    - jasmine rice, thai fragrant rice
    - brown rice, brown basmati rice, wholegrain rice, red rice, black rice, forbidden rice
    - terms: arborio rice, arborio, risotto rice, carnaroli, carnaroli rice, vialone nano
      gramsPerCup: 200
    - terms: paella rice, bomba rice, calasparra rice, valencia rice
      gramsPerCup: 200
    - terms: sushi rice, short-grain rice, short-grain white rice, japanese rice, calrose rice,
        pudding rice
      gramsPerCup: 200
    - sticky rice, glutinous rice, sweet rice
    - terms: wild rice, wild rice blend
      gramsPerCup: 160
    - terms: cooked rice, steamed rice, cooked white rice, cooked brown rice, cooked jasmine rice,
        cooked basmati rice, leftover rice, boiled rice
      gramsPerCup: 160
    - terms: instant rice, minute rice
      gramsPerCup: 95
- foods:
    - terms: quinoa, red quinoa, white quinoa, tricolor quinoa
      gramsPerCup: 170
    - terms: cooked quinoa
      gramsPerCup: 185
    - terms: quinoa flakes
      gramsPerCup: 95
    - terms: gluten-free couscous, corn couscous, maize couscous
      gramsPerCup: 173
    - terms: gluten-free pearl couscous
      possibleTags: [eggs]
      gramsPerCup: 150
    - terms: millet, pearl millet, finger millet, foxtail millet, bajra, ragi, fonio
      gramsPerCup: 200
    - terms: buckwheat groats, buckwheat, kasha
      gramsPerCup: 170
    - terms: buckwheat flakes, millet flakes
      gramsPerCup: 100
    - terms: sorghum, jowar, pearled sorghum
      gramsPerCup: 192
    - amaranth, teff, kaniwa
    - poha, flattened rice, rice flakes, beaten rice, rice cereal, idli rava
    - terms: rice bran
      gramsPerCup: 118
    - terms: cream of rice
      gramsPerCup: 173
    - terms: polenta, instant polenta, coarse cornmeal
      gramsPerCup: 160
    - terms: cooked polenta, prepared polenta
      gramsPerCup: 240
    - terms: grits, corn grits, hominy grits, stone-ground grits
      gramsPerCup: 160
    - terms: gluten-free oats, gluten-free rolled oats, certified gluten-free oats, gluten-free
        quick oats
      genericTerms: [oats]
      gramsPerCup: 90
    - terms: gluten-free steel-cut oats
      genericTerms: [oats]
      gramsPerCup: 160
- possibleTags: [gluten]
  foods:
    - terms: rolled oats, oats, old-fashioned oats, old-fashioned rolled oats, porridge oats, jumbo
        oats, oatmeal, oat flakes
      genericTerms: [oats]
      gramsPerCup: 90
    - terms: quick oats, quick-cooking oats, instant oats, instant oatmeal
      genericTerms: [oats]
      gramsPerCup: 90
    - terms: steel-cut oats, pinhead oats, irish oats, scottish oats, oat groats
      genericTerms: [oats]
      gramsPerCup: 160
    - oat bran, oat fiber
    - mixed grains, cooked grains, grain blend, ancient grains, grains, multigrain, wholegrain
    - terms: porridge
      possibleTags: [gluten, dairy]
    - terms: rice pilaf, pilaf, pilau, pilau rice, yellow rice, spanish rice, mexican rice, rice mix, wild rice mix, long grain and wild rice mix
      possibleTags: [gluten, dairy, meat, soy, nuts]
    - terms: fried rice
      possibleTags: [gluten, eggs, soy, sesame, meat, shellfish]
    - terms: risotto
      tags: [dairy]
      possibleTags: [meat, alcohol]
- tags: [gluten]
  foods:
    - terms: pearl barley, barley, pearled barley
      gramsPerCup: 200
    - terms: quick-cooking barley, quick barley, instant barley, quick-cooking farro
      gramsPerCup: 150
    - terms: farro, spelt, emmer, einkorn, farro perlato
      gramsPerCup: 185
    - terms: wheat berries, spelt berries, rye berries, kamut, khorasan, triticale, hulled barley,
        pot barley
      gramsPerCup: 185
    - terms: bulgur, bulgur wheat, bulghur, bulghur wheat, bulgar wheat, bulgar, burghul, cracked wheat, dalia
      gramsPerCup: 140
    - terms: freekeh, frikeh, freekah, farik
      gramsPerCup: 160
    - terms: cooked farro, cooked barley, cooked pearl barley, cooked wheat berries, cooked freekeh,
        cooked spelt, cooked bulgur, cooked bulgur wheat
      gramsPerCup: 165
      genericTerms: [farro, barley, wheat berries, freekeh, spelt, bulgur]
    - terms: couscous, cous cous, whole wheat couscous
      gramsPerCup: 173
    - terms: pearl couscous, israeli couscous, giant couscous, ptitim, maftoul, moghrabieh, fregola,
        fregula, israeli toasted couscous, pearled couscous, fregola sarda
      gramsPerCup: 150
    - wheat, whole wheat, wholewheat, wholemeal, durum, durum wheat, rye, wheat flakes, barley
      flakes, rye flakes, wheat groats, wheat grain, wheat kernels, rye grain, rye groats, barley
      groats, barley grits, spelt groats, spelt flakes, wheat fiber, wheat fibre, wheatmeal, soft
      wheat, hard wheat, tritordeum, grünkern, dinkel, bere barley, middlings
    - terms: farina, cream of wheat
      gramsPerCup: 176
    - tabbouleh, tabouli, tabouleh
    - terms: rice-a-roni
      possibleTags: [dairy, soy, meat]
    - terms: trahana, tarhana, kishk
      tags: [gluten, dairy]
