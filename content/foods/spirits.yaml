- tags: [alcohol]
  genericTerms: [liquor, alcohol]
  gramsPerCup: 222
  isLiquid: true
  unitGrams: { shot: 42, splash: 14 }
  foods:
    - brandy, cognac, armagnac, grappa, pisco, metaxa, hennessy, eau de vie, marc de bourgogne, marc
      de champagne, orujo, tsipouro, rakia, pálinka, ţuică, chacha, singani, weinbrand, obstler,
      mirabelle brandy, plum brandy
    - calvados, apple brandy, applejack, pear brandy, poire williams
    - bourbon, whiskey, whisky, bourbon whiskey, scotch, scotch whisky, rye whiskey, irish whiskey,
      malt whisky, single malt, tennessee whiskey, jack daniel's, jameson, jim beam, maker's mark,
      southern comfort
    - rum, dark rum, white rum, light rum, gold rum, golden rum, spiced rum, aged rum, overproof
      rum, bacardi, captain morgan, cachaça, rhum, rhum agricole, stroh
    - vodka, vanilla vodka, citrus vodka, grain alcohol, everclear, lemon vodka, smirnoff, absolut,
      tito's
    - gin, dry gin, london dry gin, genever
    - tequila, tequila blanco, blanco tequila, silver tequila, reposado, añejo tequila, mezcal
    - kirsch, kirschwasser, cherry brandy, cherry liqueur, maraschino liqueur, cherry heering
    - liquor, alcohol, spirits, booze, moonshine, aquavit, slivovitz, aguardiente, akvavit, arrack,
      horilka, poitín, feni, sotol, raicilla, lambanog, ethanol, ethyl alcohol, neutral spirit
    - terms: soju, shochu, baijiu, awamori
      possibleTags: [gluten]
    - angostura bitters, angostura, aromatic bitters, orange bitters, cocktail bitters, peychaud's
      bitters, bitters
- tags: [alcohol]
  genericTerms: [liqueur]
  gramsPerCup: 255
  isLiquid: true
  unitGrams: { shot: 48, splash: 16 }
  foods:
    - orange liqueur, orange-flavored liqueur, orange liquor, triple sec, cointreau, grand marnier,
      curaçao, blue curaçao, orange curaçao, grand mernier, gran marnier, gran gala, mandarine
      napoléon
    - coffee liqueur, coffee-flavored liqueur, coffee liquor, kahlúa, tia maria, espresso liqueur
    - terms: amaretto, amaretto liqueur, almond liqueur, disaronno
      possibleTags: [nuts]
    - terms: hazelnut liqueur, frangelico, nocino, walnut liqueur, pistachio liqueur
      tags: [alcohol, nuts]
    - terms:
        irish cream, irish cream liqueur, baileys, baileys irish cream, cream liqueur, rumchata,
        amarula
      tags: [alcohol, dairy]
    - terms: advocaat, rompope
      tags: [alcohol, eggs]
      possibleTags: [dairy, nuts]
    - anise liqueur, pernod, pastis, ricard, ouzo, sambuca, anisette, absinthe, arak, raki,
      herbsaint, anisado, chinchón
    - limoncello, lemon liqueur
    - raspberry liqueur, chambord, framboise, crème de cassis, cassis, blackcurrant liqueur, crème
      de mûre, blackberry liqueur, sloe gin
    - crème de menthe, peppermint schnapps, mint liqueur
    - terms: chocolate liqueur, crème de cacao, godiva liqueur
      possibleTags: [dairy]
    - coconut rum, malibu, malibu rum, coconut liqueur
    - elderflower liqueur, st germain
    - peach schnapps, schnapps, peach liqueur, apricot brandy, apricot liqueur, peach brandy
    - campari, aperol, amaro, fernet, cynar, pimm's, jägermeister, chartreuse, galliano, strega,
      midori, melon liqueur, banana liqueur, ginger liqueur, crème de violette, suze, averna, amaro
      montenegro, ramazzotti, unicum, becherovka, pelinkovac, underberg, gentian liqueur, génépi,
      izarra, licor 43, tuaca, kümmel, patxaran, mirto, mastiha liqueur, ginjinha, goldschläger,
      fireball whisky, passoã, hpnotiq, byrrh, punt e mes, cocchi, aperitif, digestif
    - terms: drambuie, bénédictine, honey liqueur, honey whiskey
      tags: [alcohol, honey]
    - terms: liqueur, falernum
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
