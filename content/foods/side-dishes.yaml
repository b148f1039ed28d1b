- tags: [gluten]
  possibleTags: [dairy, eggs]
  foods:
    - terms: kachori, mathri, pani puri, papdi chaat, bhel puri
      possibleTags: [dairy, eggs, peanuts]
    - terms: upma
      possibleTags: [dairy, eggs, nuts, peanuts]
    - luchi, sheermal, taftan, bolani
    - terms: manakish, manoushe, fatayer, sambousek, gözleme, lahmacun
      possibleTags: [dairy, sesame, meat]
    - msemen, baghrir, harcha, malawach, jachnun
    - terms: youtiao, shaobing, jianbing, scallion pancakes
      possibleTags: [dairy, eggs, sesame, soy]
    - terms: pajeon, okonomiyaki, takoyaki
      possibleTags: [eggs, fish, shellfish, soy]
    - knödel, knedlíky, canederli, nokedli, halušky
    - terms: piroshki, pirozhki, khinkali, chebureki
      possibleTags: [dairy, eggs, meat]
    - lángos, lefse, pan con tomate
    - hush puppies, fry bread, johnnycakes
    - terms: kibbeh
      tags: [gluten, meat]
      possibleTags: [nuts]
    - terms: xiaolongbao, baozi, char siu bao
      tags: [gluten, meat]
      possibleTags: [soy, sesame, shellfish]
    - terms: khachapuri, tiropita, banitsa, grilled cheese, welsh rarebit
      tags: [gluten, dairy]
- foods:
    - terms: biryani, pulao, plov, kabsa, maqluba
      possibleTags: [meat, dairy, nuts]
    - terms: khichdi, pongal, tadka dal, dal tadka, saag
      possibleTags: [dairy, gluten, nuts]
    - terms: dal makhani, palak paneer, saag paneer, kadhi
      tags: [dairy]
      possibleTags: [nuts]
    - terms: sambar, rasam, vada, dhokla, uttapam, sabzi, aloo gobi
      possibleTags: [dairy, gluten, sesame, peanuts]
    - mujaddara, ful medames, kachumber, kachumbari, shirazi salad
    - terms: tahdig
      possibleTags: [dairy, eggs]
    - terms: mast-o-khiar, borani, haydari, tirokafteri
      tags: [dairy]
      possibleTags: [nuts]
    - terms: shawarma, kebabs, kabobs, souvlaki
      possibleTags: [meat, dairy, gluten, sesame]
    - terms: japchae
      tags: [soy, sesame]
      possibleTags: [gluten, meat, eggs]
    - terms: banchan, namul, kimbap, gimbap, onigiri, tsukemono
      possibleTags: [soy, sesame, fish, gluten, eggs, shellfish, meat]
    - terms: miso soup
      tags: [soy]
      possibleTags: [fish, gluten]
    - terms: congee, jook
      possibleTags: [meat, soy]
    - terms: gado-gado
      tags: [peanuts]
      possibleTags: [soy, eggs, shellfish]
    - terms: som tam, papaya salad, larb
      tags: [fish]
      possibleTags: [peanuts, shellfish, meat]
    - terms: elote, esquites
      tags: [dairy]
      possibleTags: [eggs]
    - terms: pão de queijo, pandebono
      tags: [dairy, eggs]
    - terms: charro beans, frijoles, gallo pinto, mofongo, farofa
      possibleTags: [meat, dairy]
    - tostones, maduros, patacones
    - terms: jollof, jollof rice
      possibleTags: [meat, fish, shellfish]
    - fufu, ugali, sadza
    - terms: latkes, potato pancakes
      tags: [eggs]
      possibleTags: [gluten]
    - terms: rösti, patatas bravas, stamppot, mămăligă
      possibleTags: [dairy, eggs]
    - terms: aligot, tartiflette, pommes anna, duchess potatoes, cauliflower cheese, poutine
      tags: [dairy]
      possibleTags: [meat, gluten, eggs]
    - ratatouille, peperonata, pisto
    - terms: caponata
      possibleTags: [nuts, fish]
    - terms: succotash, bubble and squeak
      possibleTags: [dairy, meat]
