- tags: [dairy]
  gramsPerCup: 227
  unitGrams: { stick: 113, knob: 15, block: 250, slice: 14 }
  foods:
    - butter, unsalted butter, salted butter, sweet butter, sweet cream butter, cultured butter,
      european butter, european-style butter, irish butter, grass-fed butter, dairy butter, whipped
      butter, goat butter, spreadable butter, kerrygold, lurpak, plugra, makhan, beurre, mantequilla
    - terms: brown butter, browned butter, beurre noisette
      genericTerms: [butter]
    - terms: clarified butter, drawn butter
      genericTerms: [butter]
    - terms: garlic butter, herb butter, compound butter, garlic herb butter, truffle butter
      genericTerms: [butter]
    - terms: honey butter
      tags: [dairy, honey]
    - terms:
        margarine, oleo, oleomargarine, corn oil spread, stork, parkay, blue bonnet, country crock, smart balance, buttery
        spread, baking spread, sunflower spread, olive oil spread, vegetable oil spread, butter
        substitute, margarine spread, i can't believe it's not butter
      tags: []
      possibleTags: [dairy, soy]

- tags: [dairy]
  gramsPerCup: 205
  foods:
    - ghee, desi ghee, butter oil, niter kibbeh, smen, samneh

- possibleTags: [dairy]
  foods:
    - terms: butter-flavored shortening, butter flavor crisco, butter-flavored crisco
      possibleTags: [dairy, soy]
    - dairy-free ghee
