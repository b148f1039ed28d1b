- tags: [meat]
  gramsPerCup: 205
  foods:
    - lard, leaf lard, pork lard, pork fat, manteca, strutto
    - fatback, back fat, lardo
    - tallow, beef tallow, beef fat, beef dripping
    - lamb fat
    - drippings, pan drippings, turkey drippings
    - bacon fat, bacon grease, bacon drippings
    - duck fat
    - goose fat
    - schmaltz, chicken fat
    - terms: suet, beef suet, atora
      gramsPerCup: 120
      possibleTags: [gluten]
    - terms: vegetable suet, vegetarian suet
      tags: []
      gramsPerCup: 120
      possibleTags: [gluten]

- tags: [meat]
  foods:
    - terms: gelatin, gelatine, powdered gelatin, powdered gelatine, unflavored gelatin, unflavored
        gelatine, unflavoured gelatin, unflavoured gelatine, beef gelatin, beef gelatine, pork
        gelatin, pork gelatine, gelatin powder, gelatine powder, knox
      gramsPerCup: 150
      unitGrams: { envelope: 7, packet: 7, package: 7, sachet: 12, sheet: 2, leaf: 2 }
    - terms:
        leaf gelatin, leaf gelatine, sheet gelatin, gelatin sheet, gelatin leaf, gelatine sheet,
        gelatine leaf
      pieceGrams: 2
      unitGrams: { sheet: 2, leaf: 2 }
      genericTerms: [gelatin, gelatine]
    - jello, jell-o, flavored gelatin, strawberry gelatin, strawberry jello, strawberry jell-o, lime
      gelatin, lime jello, lime jell-o, lemon gelatin, lemon jello, lemon jell-o, orange gelatin,
      orange jello, orange jell-o, raspberry gelatin, raspberry jello, raspberry jell-o, cherry
      gelatin, cherry jello, cherry jell-o, jelly cubes, jelly crystals, gelatin mix, jello mix,
      jell-o mix
    - aspic
    - terms: kosher gelatin
      possibleTags: [fish]
    - animal rennet, calf rennet
    - pepsin
    - terms: collagen, collagen powder, collagen peptides
      possibleTags: [fish]
    - terms: rennet, rennet tablet, liquid rennet
      tags: []
      possibleTags: [meat]
    - terms: isinglass, fish gelatin, marine collagen
      tags: [fish]

- foods:
    - terms: agar powder, agar, agar-agar, agar-agar powder, kanten, china grass
      gramsPerCup: 130
    - terms: agar flakes, agar-agar flakes
      gramsPerCup: 50
    - carrageenan, kappa carrageenan
    - vegan gelatin, vege-gel, vegetarian gelatin
    - vegetable rennet, microbial rennet, vegetarian rennet
- tags: [meat]
  foods:
    - animal fat, poultry fat, turkey fat, mutton fat, veal fat, ham fat
    - shellac, confectioner's glaze
    - crickets, cricket flour, cricket powder
    - grasshoppers, chapulines, locusts
    - mealworms
    - silkworms
    - escamoles
