- tags: [alcohol]
  genericTerms: [wine]
  gramsPerCup: 236
  isLiquid: true
  unitGrams: { bottle: 750, glass: 150, splash: 15 }
  foods:
    - white wine, wine, dry white wine, cooking wine, white cooking wine, sauvignon blanc,
      chardonnay, pinot grigio, pinot gris, pinot blanc, riesling, chenin blanc, albariño,
      vermentino, viognier, muscadet, chablis, sancerre, soave, gavi, verdicchio, grüner veltliner,
      gewürztraminer, sémillon, vinho verde, white burgundy, retsina, pouilly-fumé, pouilly-fuissé,
      meursault, vouvray, sylvaner, silvaner, aligoté, picpoul, marsanne, roussanne, trebbiano,
      frascati, orvieto, falanghina, fiano, arneis, verdejo, rueda, txakoli, godello, torrontés,
      assyrtiko, müller-thurgau, fumé blanc, vin jaune, vin blanc, vino blanco, vino
    - red wine, dry red wine, red cooking wine, cabernet, cabernet sauvignon, cabernet franc,
      merlot, pinot noir, shiraz, syrah, malbec, zinfandel, chianti, sangiovese, rioja, tempranillo,
      burgundy, burgundy wine, bordeaux, claret, beaujolais, côtes du rhône, barolo, barbera,
      nebbiolo, montepulciano, primitivo, grenache, valpolicella, amarone, lambrusco, burgandy,
      gamay, carménère, mourvèdre, monastrell, garnacha, pinotage, petite sirah, carignan, cinsault,
      tannat, nero d'avola, aglianico, dolcetto, barbaresco, brunello, bardolino,
      châteauneuf-du-pape, saint-émilion, médoc, pomerol, cahors, madiran, chinon, corbières,
      minervois, bourgogne, ribera del duero, priorat, zweigelt, blaufränkisch, dornfelder, vino
      tinto, vin rouge, red spanish wine, red table wine, red italian wine
    - rosé wine, blush wine, white zinfandel, dry rosé, rosé
    - sparkling wine, champagne, prosecco, cava, crémant, spumante, asti, brut, sparkling white
      wine, sekt, franciacorta, clairette, moscato d'asti, cold duck wine
    - dessert wine, sweet wine, sweet white wine, moscato, muscat wine, moscatel, sauternes, vin
      santo, ice wine, tokaji, banyuls, maury, rivesaltes, monbazillac, passito, recioto, malvasia,
      commandaria, mavrodaphne, málaga wine, pineau des charentes, pommeau, floc de gascogne,
      mistelle, ratafia, fortified wine
    - sherry, dry sherry, cooking sherry, sherry wine, fino, fino sherry, manzanilla sherry,
      amontillado, oloroso, cream sherry, sweet sherry, pedro ximénez, jerez, xérès, palo cortado,
      montilla
    - marsala, marsala wine, dry marsala, sweet marsala, madeira, madeira wine
    - port, port wine, ruby port, tawny port
    - dry vermouth, vermouth, white vermouth, noilly prat, lillet
    - sweet vermouth, red vermouth, dubonnet, cinzano, martini rosso, dubonnet rouge
    - mirin, hon mirin, aji mirin, sweet rice wine, mirin wine, mirim
    - sake, cooking sake, japanese rice wine, cheongju
    - terms: shaoxing wine, shaoxing, shaoxing rice wine, shaoxing cooking wine, shaohsing wine,
        shao hsing wine, chinese cooking wine, chinese rice wine, huangjiu, shaohsing
      tags: [alcohol, gluten]
    - terms: rice wine, rice cooking wine, michiu, makgeolli, pulque, palm wine, toddy, chicha,
        tapuy
      possibleTags: [gluten]
    - terms: sake lees, sake kasu, jiuniang, fermented rice
      possibleTags: [gluten]
    - plum wine, umeshu, ginger wine, mulled wine, sangria, fruit wine
    - terms: mead, honey wine
      tags: [alcohol, honey]
- genericTerms: [wine]
  possibleTags: [alcohol]
  gramsPerCup: 240
  isLiquid: true
  foods:
    - alcohol-free white wine, non-alcoholic white wine, alcohol-free wine, non-alcoholic wine,
      dealcoholized wine
    - alcohol-free red wine, non-alcoholic red wine
    - alcohol-free sparkling wine, non-alcoholic sparkling wine
