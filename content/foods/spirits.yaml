- tags: [alcohol]
  genericTerms: [liquor, alcohol]
  gramsPerCup: 222
  isLiquid: true
  unitGrams: { shot: 42, jigger: 42, splash: 14 }
  foods:
    - brandy, cognac, armagnac, grappa, pisco, metaxa, hennessy, eau de vie, marc de bourgogne, marc
      de champagne, orujo, tsipouro, rakia, pálinka, ţuică, chacha, singani, weinbrand, obstler,
      mirabelle brandy, plum brandy
    - calvados, apple brandy, applejack, pear brandy, poire williams
    - bourbon, whiskey, whisky, bourbon whiskey, scotch, scotch whisky, rye whiskey, irish whiskey,
      malt whisky, single malt, tennessee whiskey, jack daniel's, jameson, jim beam, maker's mark,
      southern comfort, wild turkey bourbon, crown royal, sour mash
    - rum, dark rum, white rum, light rum, gold rum, golden rum, spiced rum, aged rum, overproof
      rum, bacardi, captain morgan, cachaça, rhum, rhum agricole, stroh, flavored rum
    - vodka, vanilla vodka, citrus vodka, grain alcohol, everclear, lemon vodka, smirnoff, absolut,
      tito's, flavored vodka, vanilla-flavored vodka, citron vodka, orange vodka, raspberry vodka,
      pear vodka
    - gin, dry gin, london dry gin, genever
    - tequila, tequila blanco, blanco tequila, silver tequila, reposado, añejo tequila, mezcal
    - kirsch, kirschwasser, cherry brandy, cherry liqueur, maraschino liqueur, cherry heering, kirsh
    - liquor, alcohol, spirits, booze, moonshine, aquavit, slivovitz, aguardiente, akvavit, arrack,
      horilka, poitín, feni, sotol, raicilla, lambanog, ethanol, ethyl alcohol, neutral spirit
    - terms: soju, shochu, baijiu, awamori
      possibleTags: [gluten]
    - angostura bitters, angostura, aromatic bitters, orange bitters, cocktail bitters, peychaud's
      bitters, bitters, chocolate bitters
- tags: [alcohol]
  genericTerms: [liqueur]
  gramsPerCup: 255
  isLiquid: true
  unitGrams: { shot: 48, jigger: 48, splash: 16 }
  foods:
    - orange liqueur, orange-flavored liqueur, orange liquor, triple sec, cointreau, grand marnier,
      curaçao, blue curaçao, orange curaçao, grand mernier, gran marnier, gran gala, mandarine
      napoléon, orange brandy
    - coffee liqueur, coffee-flavored liqueur, coffee liquor, kahlúa, tia maria, espresso liqueur
    - terms: amaretto, amaretto liqueur, almond liqueur, disaronno, almond-flavored liqueur
      possibleTags: [nuts]
    - terms: hazelnut liqueur, frangelico, nocino, walnut liqueur, pistachio liqueur
      tags: [alcohol, nuts]
    - terms:
        irish cream, irish cream liqueur, baileys, baileys irish cream, cream liqueur, rumchata,
        amarula
      tags: [alcohol, dairy]
    - terms: oat cream liqueur
      possibleTags: [gluten]
    - terms: advocaat, rompope
      tags: [alcohol, eggs]
      possibleTags: [dairy, nuts]
    - anise liqueur, pernod, pastis, ricard, ouzo, sambuca, anisette, absinthe, arak, raki,
      herbsaint, anisado, chinchón
    - limoncello, lemon liqueur
    - raspberry liqueur, chambord, framboise, crème de cassis, cassis, blackcurrant liqueur, crème
      de mûre, blackberry liqueur, sloe gin, raspberry-flavored liqueur, strawberry liqueur
    - crème de menthe, peppermint schnapps, mint liqueur
    - terms: chocolate liqueur, crème de cacao, godiva liqueur, white chocolate liqueur
      possibleTags: [dairy]
    - coconut rum, malibu, malibu rum, coconut liqueur, coconut-flavored rum
    - elderflower liqueur, st germain
    - peach schnapps, peach liqueur, apricot brandy, apricot liqueur, peach brandy
    - campari, aperol, amaro, fernet, cynar, pimm's, jägermeister, chartreuse, galliano, strega,
      suze, averna, amaro montenegro, ramazzotti, unicum, becherovka, pelinkovac, underberg, gentian
      liqueur, génépi, izarra, kümmel, patxaran, mirto, mastiha liqueur, byrrh, punt e mes, cocchi,
      aperitif, digestif, fernet-branca, bitter orange aperitif, orange aperitif
    - fruit liqueur, schnapps, apple schnapps, apple liqueur, midori, melon liqueur, banana liqueur,
      crème de banane, cranberry liqueur, pear liqueur, pomegranate liqueur, ginger liqueur, crème de
      violette, ginjinha, passoã, hpnotiq
    - vanilla liqueur, licor 43, tuaca, butterscotch schnapps, butterscotch liqueur, cinnamon
      schnapps, goldschläger, fireball whisky
    - terms: drambuie, bénédictine, honey liqueur, honey whiskey
      tags: [alcohol, honey]
    - terms: liqueur, falernum, liquer
      possibleTags: [nuts, dairy]
- tags: [alcohol]
  foods:
    - margarita
    - martini
    - mojito
    - negroni
    - daiquiri
    - mimosa
    - terms: irish coffee
      tags: [alcohol, dairy]
    - glühwein, glögg
    - tincture
- possibleTags: [alcohol]
  gramsPerCup: 237
  isLiquid: true
  foods:
    - alcohol-free brandy
    - alcohol-free whiskey
    - alcohol-free rum
    - alcohol-free vodka
    - alcohol-free gin
    - alcohol-free tequila
    - alcohol-free aperitif
    - alcohol-free bitters
