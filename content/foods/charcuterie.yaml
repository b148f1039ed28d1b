- tags: [meat]
  gramsPerCup: 150
  unitGrams: { slice: 28, strip: 28, rasher: 28, piece: 28 }
  foods:
    - terms: bacon, streaky bacon, back bacon, smoked bacon, thick-cut bacon, slab bacon, center-cut
        bacon, maple bacon, pork bacon, bacon rasher, bacon strip, bacon slice, rasher
      pieceGrams: 28
    - terms: turkey bacon
      genericTerms: [bacon]
    - terms: beef bacon
      genericTerms: [bacon]
    - pancetta, cubetti di pancetta
    - guanciale, pork jowl, hog jowl
    - lardon, bacon lardon
    - salt pork
    - ventrèche
    - tocino

- tags: [meat]
  gramsPerCup: 110
  genericTerms: [bacon]
  foods:
    - terms: bacon bits, bacon crumbles
      possibleTags: [soy, gluten]

- tags: [meat]
  genericTerms: [ham, meat]
  gramsPerCup: 140
  unitGrams: { slice: 28 }
  foods:
    - terms:
        ham, cooked ham, smoked ham, deli ham, country ham, black forest ham, virginia ham, spiral
        ham, leg ham, prosciutto cotto, jambon
      genericTerms: [meat]
    - terms: honey ham, honey-baked ham, honey roast ham, honey-glazed ham
      tags: [meat, honey]
    - gammon, gammon joint
    - terms: ham steak, gammon steak
      pieceGrams: 200
    - canadian bacon, peameal bacon
    - tasso, tasso ham
    - kassler
    - spam, luncheon meat
    - pork roll, taylor ham

- tags: [meat]
  genericTerms: [ham, meat]
  gramsPerCup: 140
  unitGrams: { slice: 14 }
  foods:
    - prosciutto, prosciutto crudo, prosciutto di parma, parma ham, proscuitto
    - serrano ham, jamón, jamón serrano, jamón ibérico, iberico ham
    - bayonne ham
    - speck ham, smoked speck, speck
    - coppa, capicola, capocollo, gabagool
    - culatello
    - lomo
    - lonza
    - bresaola
    - basturma, pastirma
    - san daniele
    - westphalian ham
    - schinken
    - york ham
    - jinhua ham
    - smithfield ham
    - presunto
    - pršut
    - paleta ibérica
    - lacón
    - bündnerfleisch, viande des grisons
    - pancetta affumicata
    - fenalår
    - salo
    - leberkäse, fleischkäse
    - olive loaf
    - terms: chả lụa
      possibleTags: [fish]
    - terms: pork floss, rousong
      possibleTags: [soy, gluten]
    - potted meat
    - cotto salami

- tags: [meat]
  genericTerms: [meat]
  gramsPerCup: 140
  unitGrams: { slice: 28 }
  foods:
    - terms: deli meat, lunch meat, cold cuts, charcuterie, cured meat
      possibleTags: [dairy, soy, gluten, nuts]
    - deli turkey, smoked turkey, deli turkey breast, smoked turkey breast
    - pastrami
    - terms: bologna, baloney, polony
      possibleTags: [dairy, soy, gluten]
    - terms: mortadella
      possibleTags: [nuts, dairy]

- tags: [meat]
  possibleTags: [dairy]
  genericTerms: [meat]
  gramsPerCup: 120
  unitGrams: { slice: 6 }
  foods:
    - terms: pepperoni sausage
      possibleTags: [gluten, dairy, soy]
      genericTerms: [pepperoni, sausage, meat]
      unitGrams: { slice: 2 }
    - terms: pepperoni
      possibleTags: []
      unitGrams: { slice: 2 }
    - salami, salame, genoa salami
    - soppressata, sopressata
    - finocchiona
    - saucisson, saucisson sec
    - fuet
    - salchichón
    - cacciatorini
    - summer sausage
    - landjäger
    - cervelat
    - kabanos, cabanossi
    - sucuk, sujuk
    - rosette de lyon
    - saucisson à l'ail
    - ventricina
    - spianata
    - salame milano, milano salami
    - felino
    - ciauscolo
    - strolghino
    - chorizo ibérico
    - lukanka
    - lebanon bologna
    - terms: slim jim, meat stick
      possibleTags: [dairy, soy, gluten]

- tags: [meat]
  possibleTags: [gluten]
  genericTerms: [sausage, meat]
  gramsPerCup: 140
  pieceGrams: 75
  unitGrams: { link: 75 }
  foods:
    - terms: sausage, pork sausage, italian sausage, italian pork sausage, breakfast sausage, beef
        sausage, chicken sausage, turkey sausage, lamb sausage, venison sausage, fennel sausage,
        garlic sausage, ground sausage, ground pork sausage, bulk sausage, country sausage, chicken
        apple sausage, cumberland sausage, lincolnshire sausage, toulouse sausage, lorne sausage,
        sausage meat, sausage link, sausage patty, sausagemeat, salsiccia, banger
      genericTerms: [meat]
      possibleTags: [gluten, dairy, soy]
    - terms: chipolata
      pieceGrams: 30
      unitGrams: { link: 30 }
    - terms: smoked sausage
      possibleTags: [gluten, dairy, soy]
    - terms: kielbasa, kielbasa sausage, polish sausage, kolbasa, turkey kielbasa, polska kielbasa
      possibleTags: [gluten, dairy, soy]
    - terms: andouille, andouille sausage, andouille sausage link
      possibleTags: [gluten, dairy, soy]
    - merguez, merguez sausage
    - boerewors
    - cotechino
    - luganega
    - loukaniko
    - butifarra
    - longaniza, longganisa
    - mettwurst
    - knackwurst, knockwurst
    - boudin
    - terms: bratwurst, brat
      possibleTags: [gluten, dairy, eggs]
    - terms: weisswurst
      possibleTags: [gluten, dairy, eggs]
    - terms: bockwurst
      possibleTags: [gluten, dairy, eggs]
    - terms: boudin blanc
      possibleTags: [gluten, dairy, eggs]
    - botifarra
    - morteau, morteau sausage
    - montbéliard sausage
    - strasbourg sausage
    - diot
    - figatellu
    - zampone
    - salsiccia fresca
    - soujouk
    - makanek
    - mici, mititei
    - ćevapi, cevapcici
    - kransky
    - debrecener
    - thüringer
    - nürnberger
    - currywurst
    - rostbratwurst
    - jagdwurst
    - teewurst
    - blutwurst
    - leberwurst
    - bierwurst
    - wurst
    - falukorv
    - medisterpølse
    - grillwurst
    - rookworst
    - terms: alheira
      tags: [meat, gluten]
      possibleTags: []
    - terms: farinheira
      tags: [meat, gluten]
      possibleTags: []
    - sai ua
    - naem
    - sundae sausage
    - saucisse
    - salchicha
    - droëwors
    - kulen
    - csabai
    - frikandel

- tags: [meat]
  genericTerms: [sausage, meat]
  gramsPerCup: 140
  pieceGrams: 75
  unitGrams: { link: 75 }
  foods:
    - terms: chorizo, chorizo sausage, mexican chorizo, spanish chorizo, cooking chorizo, pork
        chorizo, beef chorizo, chouriço
      possibleTags: [dairy]
    - linguiça
    - chistorra
    - terms: hot dog, hotdog, beef hot dog, frankfurter, wiener, weiner, franks, beef frank, vienna sausage, saveloy
      pieceGrams: 50
      unitGrams: { link: 50 }
      possibleTags: [gluten, dairy, soy]
    - terms: cocktail sausage, cocktail frank, cocktail wiener, little smokies
      pieceGrams: 10
      unitGrams: { link: 10 }
      possibleTags: [gluten, dairy, soy]
    - terms: chinese sausage, lap cheong, lap chong, lop cheong
      possibleTags: [soy, gluten, alcohol]
    - terms: black pudding, white pudding
      tags: [meat, gluten]
    - terms: blood sausage, morcilla, boudin noir, kishka
      possibleTags: [gluten, dairy]
    - terms: liverwurst, liver sausage, braunschweiger
      possibleTags: [gluten, dairy]

- tags: [meat]
  genericTerms: [sausage, meat]
  gramsPerCup: 225
  foods:
    - nduja, sobrasada

- tags: [meat, gluten]
  possibleTags: [dairy, eggs, soy]
  foods:
    - sausage roll
