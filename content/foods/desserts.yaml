- tags: [gluten]
  possibleTags: [dairy, nuts, eggs]
  foods:
    - jalebi, imarti, zalabia
    - malpua
    - balushahi, gujiya, karanji
    - luqaimat, awamat
    - tulumba
    - buñuelos, sopapillas, sopaipillas
    - zeppole, bomboloni, malasadas, paczki, sufganiyot
    - funnel cake
    - cobbler, fruit crisp, apple crisp, apple pie
    - terms: mooncakes, wife cakes, pineapple cakes
      possibleTags: [dairy, nuts, eggs, peanuts, sesame, meat]
    - terms: dorayaki, taiyaki, castella, hotteok
      possibleTags: [dairy, nuts, eggs, peanuts, sesame, honey]
    - mandazi, puff puff, koeksisters
    - lebkuchen, pfeffernüsse, springerle
    - terms: polvorones, mantecados
      possibleTags: [dairy, nuts, eggs, meat, sesame]
    - hamantaschen
- tags: [gluten, dairy]
  possibleTags: [nuts, eggs]
  foods:
    - gulab jamun
    - soan papdi
    - sooji halwa, sheera, kesari
    - shahi tukda, double ka meetha
    - sheer khurma, semiya payasam
    - kunafa, knafeh, kanafeh, künefe
    - basbousa, namoura, revani
    - maamoul, ghraybeh, kourabiedes
    - qatayef, atayef
    - om ali, umm ali
    - galaktoboureko, bougatsa
    - alfajores
    - rugelach
    - kouign-amann
    - kolaches, kringle
- tags: [gluten, dairy, eggs]
  possibleTags: [nuts, alcohol]
  foods:
    - tres leches, tres leches cake
    - pastel de nata, pastéis de nata, egg tarts, custard tarts
    - clafoutis, far breton
    - canelés
    - kaiserschmarrn, palatschinken, blintzes, syrniki
    - sachertorte, torte, gâteau
    - baba au rhum, rum baba, savarin
    - mille-feuille
    - lamingtons
    - terms: sticky toffee pudding, spotted dick
      possibleTags: [nuts, alcohol, meat]
    - pumpkin pie, key lime pie, lemon meringue pie
    - terms: financiers, friands, bakewell tart, pecan pie, linzer torte
      tags: [gluten, dairy, eggs, nuts]
- tags: [dairy]
  possibleTags: [nuts, gluten]
  foods:
    - barfi, burfi, peda, kalakand, sandesh
    - rasgulla, cham cham
    - gajar halwa, carrot halwa
    - payasam, phirni, basundi, mishti doi
    - mysore pak
    - falooda
    - muhallebi, mahalabia, malabi, sahlab
    - brigadeiros, cocadas
    - blancmange, posset, junket
    - terms: syllabub, cranachan
      tags: [dairy, alcohol]
    - terms: flan, natillas, crema catalana, pots de crème, île flottante, eton mess, baked alaska
      tags: [dairy, eggs]
    - halo-halo, bingsu
    - terms: milkshake, sundae, affogato
      possibleTags: [nuts, gluten, eggs, peanuts]
- possibleTags: [dairy, nuts, gluten, sesame, peanuts]
  foods:
    - ladoo, laddu, laddoo
    - halwa
    - modak
    - terms: kaju katli
      tags: [nuts]
    - tangyuan, daifuku, dango
    - terms: sesame balls, jian dui
      tags: [sesame]
    - terms: bibingka, kuih, cendol
      possibleTags: [dairy, eggs, gluten]
