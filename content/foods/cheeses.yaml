- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 113
  unitGrams: { slice: 21, block: 227 }
  foods:
    - terms: cheese, shredded cheese, grated cheese, melting cheese, hard cheese, semi-hard cheese,
        vegetarian cheese, cheese blend, mexican cheese, mexican cheese blend, mexican blend cheese,
        italian cheese, italian cheese blend, italian blend cheese, pizza cheese, pizza cheese
        blend, pizza blend cheese, taco cheese, taco cheese blend, taco blend cheese, mexican blend,
        three-cheese blend, four-cheese blend, five-cheese blend, six-cheese blend, queso, fromage, formaggio, cheeese, käse, kaas,
        queijo, sheep cheese, sheep's milk cheese, ewe's milk cheese, cow's milk cheese, fresh
        cheese, white cheese, raw milk cheese, cheese crumbles
      genericTerms: []
    - cheddar, cheddar cheese, sharp cheddar, sharp cheddar cheese, mild cheddar, mild cheddar
      cheese, mature cheddar, mature cheddar cheese, white cheddar, white cheddar cheese,
      extra-sharp cheddar, extra-sharp cheddar cheese, smoked cheddar, chipotle cheddar, chipotle cheddar cheese, smoked cheddar cheese, tasty
      cheese, cathedral city, chedder, chedder cheese
    - vegetarian cheddar
    - terms: vegetarian blue cheese
      gramsPerCup: 135
    - terms: swiss cheese, baby swiss, swiss
      genericTerms: [cheese, swiss]

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 113
  unitGrams: { slice: 21, block: 227 }
  foods:
    - colby, colby cheese
    - colby jack, colby jack cheese, cojack, cojack cheese
    - cheddar jack, cheddar jack cheese, cheddar-monterey blend
    - red leicester, red leicester cheese
    - double gloucester, double gloucester cheese
    - wensleydale, wensleydale cheese
    - caerphilly, caerphilly cheese
    - cheshire cheese
    - lancashire cheese
    - sage derby, sage derby cheese
    - dubliner, dubliner cheese
    - longhorn, longhorn cheese
    - hoop cheese
    - cantal, cantal cheese
    - mimolette, mimolette cheese
    - coolea, coolea cheese
    - dunlop, dunlop cheese
    - cornish yarg, cornish yarg cheese
    - lincolnshire poacher, lincolnshire poacher cheese
    - cotswold cheese
    - marble cheese
    - red windsor, red windsor cheese
    - salers, salers cheese
    - laguiole, laguiole cheese

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 113
  unitGrams: { slice: 21, block: 227 }
  foods:
    - monterey jack, monterey jack cheese, monterrey jack, monterrey jack cheese, jack cheese
    - pepper jack, pepper jack cheese, pepperjack, pepperjack cheese, jalapeño jack, jalapeño jack
      cheese, hot pepper monterey jack, hot pepper monterey jack cheese, monterey pepper jack, hot pepper cheese
    - muenster, muenster cheese, munster, munster cheese
    - havarti, havarti cheese
    - gouda, gouda cheese, smoked gouda, smoked gouda cheese
    - edam, edam cheese
    - fontina, fontina cheese
    - fontal, fontal cheese
    - brick cheese
    - butterkäse, butterkäse cheese
    - tilsit, tilsit cheese, tilsiter, tilsiter cheese
    - esrom, esrom cheese
    - danbo, danbo cheese
    - port salut, port salut cheese
    - saint-paulin, saint-paulin cheese
    - bel paese, bel paese cheese
    - chihuahua, chihuahua cheese, queso chihuahua, queso menonita
    - asadero, asadero cheese, queso asadero
    - queso quesadilla, quesadilla cheese
    - kashkaval, kashkaval cheese
    - kasseri, kasseri cheese
    - kasar, kasar cheese
    - mahón, mahón cheese
    - tetilla, tetilla cheese
    - oka, oka cheese
    - leyden, leyden cheese
    - beemster, beemster cheese
    - västerbotten, västerbotten cheese
    - herrgård, herrgård cheese
    - prästost, prästost cheese
    - nøkkelost, nøkkelost cheese
    - maribo, maribo cheese
    - samsø, samsø cheese
    - queijo prato
    - são jorge, são jorge cheese
    - arzúa-ulloa, arzúa-ulloa cheese
    - san simón, san simón cheese
    - teleme, teleme cheese
    - toma, toma cheese
    - bergkäse, bergkäse cheese
    - caciotta
    - raschera
    - bra cheese
    - casera
    - puzzone
    - branzi
    - spressa
    - formai de mut
    - ubriaco
    - vezzena
    - bagòss
    - saint-albray
    - babybel
    - mimolette vieille
    - bethmale
    - tome des bauges
    - trappist cheese
    - chimay cheese
    - passendale
    - maredsous
    - boerenkaas
    - old amsterdam
    - prima donna cheese
    - grevé
    - svecia
    - hushållsost
    - norvegia
    - ridder
    - turunmaa
    - oltermanni
    - fynbo
    - elbo
    - molbo
    - tybo
    - appenzell
    - l'etivaz
    - schabziger
    - allgäuer
    - räucherkäse
    - oscypek
    - korbáčik
    - parenica
    - cașcaval
    - ibores
    - torta del casar
    - queso de bola
    - serra da estrela
    - azeitão
    - ladotyri
    - metsovone
    - rumi cheese
    - mahon curado
    - gubbeen
    - durrus
    - ogleshield
    - derby cheese
    - gloucester cheese
    - leicester cheese
    - isle of mull
    - huntsman cheese
    - pinconning
    - kalari

- tags: [dairy]
  possibleTags: [meat]
  genericTerms: [cheese]
  gramsPerCup: 113
  unitGrams: { slice: 21, block: 227 }
  foods:
    - gruyère, gruyère cheese, gruyer
    - emmental, emmental cheese, emmentaler, emmentaler cheese, emmenthal, emmenthal cheese
    - raclette, raclette cheese
    - appenzeller, appenzeller cheese
    - tomme, tomme cheese, tomme de savoie, tomme de savoie cheese
    - tête de moine, tête de moine cheese
    - vacherin fribourgeois, vacherin fribourgeois cheese
    - montasio, montasio cheese
    - terms: jarlsberg, jarlsberg cheese, jarlsburg
      possibleTags: []
    - terms: maasdam, maasdam cheese, leerdammer, leerdammer cheese
      possibleTags: []
    - terms: comté, comté cheese
      tags: [dairy, meat]
      possibleTags: []
    - terms: beaufort, beaufort cheese
      tags: [dairy, meat]
      possibleTags: []
    - terms: abondance, abondance cheese
      tags: [dairy, meat]
      possibleTags: []
    - terms: morbier, morbier cheese
      tags: [dairy, meat]
      possibleTags: []

- tags: [dairy]
  possibleTags: [meat]
  genericTerms: [cheese]
  gramsPerCup: 100
  foods:
    - parmesan, parmesan cheese, parm, parm cheese, parmesan-style cheese, italian hard cheese,
      parmesean, parmigiana cheese, parmasan
    - terms:
        parmigiano-reggiano, parmigiano-reggiano cheese, parmigiano, parmigiano cheese, reggiano,
        reggiano cheese, parmesan reggiano, parmesan reggiano cheese
      tags: [dairy, meat]
      possibleTags: []
      genericTerms: [cheese, parmesan]
    - terms: grana padano, grana padano cheese, grana, grana cheese
      tags: [dairy, meat]
      possibleTags: [eggs]
      genericTerms: [cheese, parmesan]
    - pecorino, pecorino cheese, romano cheese, pecorino toscano, pecorino toscano cheese, pecorino
      sardo, pecorino sardo cheese, locatelli, locatelli cheese, romano, fior di sardegna
    - terms: pecorino romano, pecorino romano cheese
      tags: [dairy, meat]
      possibleTags: []
      genericTerms: [cheese, pecorino, romano]

- tags: [dairy]
  possibleTags: [meat]
  genericTerms: [cheese]
  gramsPerCup: 100
  foods:
    - terms: asiago, asiago cheese
      possibleTags: []
    - terms: dry jack, dry jack cheese
      possibleTags: []
    - terms: sarvecchio, sarvecchio cheese
      possibleTags: []
    - terms: bellavitano, bellavitano cheese
      possibleTags: []
    - terms: manchego, manchego cheese, queso manchego
      possibleTags: [meat, eggs]
    - piave, piave cheese, piave vecchio
    - sbrinz, sbrinz cheese
    - fiore sardo, fiore sardo cheese
    - idiazábal, idiazábal cheese
    - roncal, roncal cheese
    - zamorano, zamorano cheese
    - kefalotyri, kefalotyri cheese
    - kefalograviera, kefalograviera cheese
    - graviera, graviera cheese
    - mizithra, mizithra cheese, myzithra, myzithra cheese
    - reggianito, reggianito cheese
    - sardo, sardo cheese
    - ossau-iraty, ossau-iraty cheese
    - castelmagno, castelmagno cheese
    - bitto, bitto cheese
    - canestrato, canestrato cheese
    - ragusano, ragusano cheese
    - parrano, parrano cheese
    - garrotxa, garrotxa cheese
    - majorero, majorero cheese
    - berkswell, berkswell cheese
    - sapsago, sapsago cheese
    - etorki, etorki cheese
    - petit basque, petit basque cheese

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 100
  foods:
    - vegetarian parmesan, vegetarian parmesan cheese, vegetarian hard cheese
    - terms: parmesan rind, parmesan cheese rind, cheese rind, pecorino rind
      possibleTags: [meat]
      genericTerms: [rind]
      pieceGrams: 40
    - terms: parmigiano-reggiano rind, parmigiano rind, parmigiano-reggiano cheese rind
      tags: [dairy, meat]
      genericTerms: [rind]
      pieceGrams: 40

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 113
  unitGrams: { slice: 21, ball: 125, block: 227 }
  foods:
    - mozzarella, mozzarella cheese, fresh mozzarella, fresh mozzarella cheese, buffalo mozzarella,
      buffalo mozzarella cheese, low-moisture mozzarella, low-moisture mozzarella cheese, part-skim
      mozzarella, part-skim mozzarella cheese, whole milk mozzarella, whole milk mozzarella cheese,
      smoked mozzarella, smoked mozzarella cheese, mozzarella di bufala, fior di latte, mozarella,
      mozarella cheese, mozzerella, mozzarela, mozz, mozzerella cheese
    - terms: string cheese, mozzarella string cheese
      pieceGrams: 28
      unitGrams: { stick: 28 }
    - scamorza, scamorza cheese
    - provolone, provolone cheese, provolone piccante
    - provola, provola cheese
    - caciocavallo, caciocavallo cheese
    - oaxaca, oaxaca cheese, queso oaxaca, quesillo, quesillo cheese
    - sulguni, sulguni cheese
    - akkawi, akkawi cheese, akawi, akawi cheese
    - chechil, chechil cheese

- tags: [dairy]
  genericTerms: [cheese, mozzarella]
  gramsPerCup: 113
  foods:
    - terms: bocconcini, bocconcini cheese
      pieceGrams: 28
    - terms: ciliegine, ciliegine cheese
      pieceGrams: 9
    - mozzarella ball, mozzarella cheese ball, mozzarella pearl

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 150
  unitGrams: { block: 200 }
  foods:
    - feta, feta cheese, greek feta, garlic and herb feta, garlic and herb feta cheese, greek feta cheese, sheep's milk feta, sheep's milk feta cheese,
      fetta, fetta cheese, feta crumbles, feta cheese crumbles
    - sirene, sirene cheese
    - beyaz peynir, beyaz peynir cheese
    - telemea, telemea cheese
    - bryndza, bryndza cheese
    - ricotta salata, ricotta salata cheese
    - salad cheese
    - domiati, domiati cheese
    - lighvan, lighvan cheese
    - manouri, manouri cheese
    - tulum, tulum cheese

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 135
  foods:
    - blue cheese, bleu cheese, blue cheese crumbles
    - stilton, stilton cheese
    - danish blue, danish blue cheese, danablu, danablu cheese
    - dolcelatte, dolcelatte cheese
    - cambozola, cambozola cheese
    - maytag blue, maytag blue cheese
    - cashel blue, cashel blue cheese
    - shropshire blue, shropshire blue cheese
    - saint agur, saint agur cheese
    - bleu d'auvergne, bleu d'auvergne cheese
    - fourme d'ambert, fourme d'ambert cheese
    - bresse bleu, bresse bleu cheese
    - cabrales, cabrales cheese
    - valdeón, valdeón cheese
    - stichelton, stichelton cheese
    - point reyes blue, point reyes blue cheese
    - terms:
        gorgonzola, gorgonzola cheese, gorgonzola crumbles, gorgonzola dolce, gorgonzola dolce cheese, gorgonzola
        piccante, gorgonzola piccante cheese
      tags: [dairy, meat]
    - terms: roquefort, roquefort cheese
      tags: [dairy, meat]
    - bleu de gex
    - bleu des causses
    - bleu du vercors
    - fourme de montbrison
    - bavaria blu
    - castello
    - montagnolo
    - gamonéu
    - picón
    - dorset blue vinney
    - lanark blue
    - beenleigh blue
    - dovedale
    - bayley hazen
    - rogue river blue
    - roaring forties blue
    - aura cheese
    - ädelost

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 144
  pieceGrams: 250
  unitGrams: { wheel: 250, round: 250, wedge: 200, slice: 20 }
  foods:
    - brie, brie cheese, brie de meaux, brie de melun
    - camembert, camembert cheese, camembert de normandie
    - brillat-savarin, brillat-savarin cheese
    - saint-andré, saint-andré cheese
    - chaource, chaource cheese
    - coulommiers, coulommiers cheese
    - explorateur, explorateur cheese
    - délice de bourgogne, délice de bourgogne cheese
    - saint-marcellin, saint-marcellin cheese
    - saint-félicien, saint-félicien cheese
    - robiola, robiola cheese
    - tunworth, tunworth cheese
    - fromager d'affinois
    - triple-cream cheese
    - limburger, limburger cheese
    - stinking bishop, stinking bishop cheese
    - chaumes, chaumes cheese
    - terms: taleggio, taleggio cheese
      possibleTags: [meat]
    - terms: reblochon, reblochon cheese
      possibleTags: [meat]
    - terms: époisses, époisses cheese
      possibleTags: [meat]
    - terms: vacherin, vacherin cheese, mont d'or, mont d'or cheese
      possibleTags: [meat]
    - terms: pont-l'évêque, pont-l'évêque cheese
      possibleTags: [meat]
    - terms: livarot, livarot cheese
      possibleTags: [meat]
    - terms: langres, langres cheese
      possibleTags: [meat]
    - terms: maroilles, maroilles cheese
      possibleTags: [meat]
    - terms: saint-nectaire, saint-nectaire cheese
      possibleTags: [meat]
    - caprice des dieux
    - boursault
    - pierre robert
    - vignotte
    - carré de l'est
    - soumaintrain
    - saint-florentin
    - olivet
    - rollot
    - vieux-boulogne
    - herve
    - romadur
    - brebirousse
    - pérail
    - gaperon
    - pithiviers cheese
    - la tur
    - paglierina
    - tomino
    - quartirolo
    - mt tam
    - harbison
    - waterloo cheese

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 140
  unitGrams: { log: 113, package: 113, slice: 20, round: 30 }
  foods:
    - goat cheese, goat milk cheese, chèvre, chèvre cheese, goat cheese crumbles, goat curd
    - bûcheron, bûcheron cheese
    - crottin, crottin cheese
    - humboldt fog, humboldt fog cheese
    - valençay, valençay cheese
    - sainte-maure, sainte-maure cheese
    - selles-sur-cher, selles-sur-cher cheese
    - caprino, caprino cheese
    - chabichou, chabichou cheese
    - picodon, picodon cheese
    - rocamadour, rocamadour cheese
    - banon, banon cheese
    - pélardon
    - cabécou
    - charolais cheese
    - mâconnais
    - pouligny-saint-pierre
    - rigotte
    - chevrotin
    - chavignol
    - mothais
    - brousse
    - monte enebro

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 140
  unitGrams: { block: 225, slice: 28 }
  foods:
    - halloumi, halloumi cheese, haloumi, haloumi cheese, hellim, hellim cheese
    - grilling cheese, frying cheese, queso para freír
    - bread cheese, juustoleipä, juustoleipä cheese
    - queijo coalho
    - nabulsi, nabulsi cheese
    - saganaki, saganaki cheese

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 232
  foods:
    - terms:
        cream cheese, soft cheese, philadelphia, philadelphia cream cheese, whipped cream cheese,
        brick cream cheese, block cream cheese, cream cheese spread, neufchâtel, neufchâtel cheese,
        creamcheese, cooking creme, philly cheese
      unitGrams: { block: 227, package: 227, tub: 227 }
    - terms: flavored cream cheese, strawberry cream cheese, blueberry cream cheese, pineapple cream cheese, cinnamon cream cheese, chocolate cream cheese, vegetable cream cheese, garden vegetable cream cheese, jalapeño cream cheese
      genericTerms: [cream cheese, cheese]
    - boursin, boursin cheese, garlic and herb cheese, herb cream cheese, alouette, garlic and herb spreadable cheese, garlic and herb soft cheese, garlic herb cheese,
      herb cheese, herbed cheese, herb and garlic cheese, garlic and herb cream cheese, herb and garlic cream cheese,
      garlic cream cheese, chive cream cheese, chive and onion cream cheese, onion and chive cream cheese

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 227
  foods:
    - terms: mascarpone, mascarpone cheese, marscapone, marscapone cheese, mascarpona
      unitGrams: { container: 227, tub: 250 }
    - terms:
        ricotta, ricotta cheese, whole milk ricotta, whole milk ricotta cheese, part-skim ricotta,
        part-skim ricotta cheese, requesón, requesón cheese, fresh mizithra, fresh myzithra,
        soft mizithra, soft myzithra, fresh mizithra cheese, fresh myzithra cheese,
        soft mizithra cheese, soft myzithra cheese
      gramsPerCup: 246
      unitGrams: { container: 425, tub: 250 }
    - terms: anthotyros, anthotyros cheese
      gramsPerCup: 246
    - terms: brocciu, brocciu cheese
      gramsPerCup: 246
    - terms: anari, anari cheese
      gramsPerCup: 246
    - terms: urda, urda cheese
      gramsPerCup: 246
    - cottage cheese, small-curd cottage cheese, large-curd cottage cheese
    - farmer cheese, curd cheese, pot cheese, tvorog, tvorog cheese, twaróg, twaróg cheese, túró,
      túró cheese
    - quark, quark cheese, topfen, topfen cheese
    - fromage blanc, fromage frais
    - petit-suisse, petit-suisse cheese
    - stracchino, stracchino cheese, crescenza, crescenza cheese
    - requeijão, requeijão cheese, catupiry, catupiry cheese
    - terms: burrata, burrata cheese
      pieceGrams: 125
      unitGrams: { ball: 125 }
    - stracciatella, stracciatella cheese
    - terms:
        paneer, paneer cheese, panir, panir cheese, chenna, chenna cheese, chhena, chhena cheese,
        indian cottage cheese, panneer
      gramsPerCup: 140
      unitGrams: { block: 225 }
    - terms: cotija, cotija cheese, queso cotija, queso añejo
      gramsPerCup: 120
    - terms: queso fresco, fresco cheese
      gramsPerCup: 122
    - terms: queso blanco
      gramsPerCup: 122
    - terms: queso panela, panela cheese
      gramsPerCup: 122
    - terms: queijo minas
      gramsPerCup: 122
    - crowdie
    - faisselle
    - cervelle de canut
    - squacquerone
    - robiolino
    - primo sale
    - tuma
    - mató
    - queso de burgos
    - burgos cheese
    - xinomizithra
    - katiki
    - kopanisti
    - shanklish
    - jibneh
    - lor cheese
    - çökelek
    - bundz
    - hüttenkäse
    - schichtkäse
    - handkäse
    - kochkäse
    - gamalost
    - pultost
    - kesong puti
    - chhurpi
    - wagashi cheese
    - ayib
    - kiri
    - saint-môret
    - tartare cheese
    - liptauer
    - terms: obatzda
      possibleTags: [gluten, alcohol]

- tags: [dairy]
  genericTerms: [cheese]
  gramsPerCup: 113
  foods:
    - terms:
        american cheese, white american cheese, processed cheese, cheese slice, cheese singles, kraft
        singles, velveeta, velveeta cheese, provel, cheese product, cheese
        food, processed cheese food
      unitGrams: { slice: 21 }
    - terms: laughing cow, laughing cow cheese, dairylea, cheese triangle
      gramsPerCup: 232
      pieceGrams: 19
      unitGrams: { wedge: 19 }
    - cheese curd
    - brunost, gjetost
    - cancoillotte
    - harzer
    - terms: cheese spread, cheez whiz, easy cheese, processed cheese spread, cheddar cheese spread
      gramsPerCup: 244
    - terms: nacho cheese
      gramsPerCup: 244
    - terms: pimento cheese
      possibleTags: [eggs]
    - terms: beer cheese
      tags: [dairy, alcohol, gluten]
    - terms: port wine cheese
      tags: [dairy, alcohol]
