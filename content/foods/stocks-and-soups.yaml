- genericTerms: [broth, stock]
  gramsPerCup: 240
  isLiquid: true
  unitGrams: { can: 411, carton: 960 }
  foods:
    - terms: chicken broth, chicken stock, chicken bone broth, chicken bone stock, poultry stock, chicken consommé
      tags: [meat]
      possibleTags: [gluten, soy]
    - terms: turkey broth, turkey stock
      tags: [meat]
    - terms: beef broth, beef stock, beef bone broth, beef bone stock, brown stock
      tags: [meat]
      possibleTags: [gluten, soy]
    - terms: veal stock, veal broth
      tags: [meat]
    - terms:
        bone broth, bone stock, meat stock, meat broth, pork stock, pork broth, ham stock, ham broth, lamb stock,
        lamb broth, duck stock, duck broth, game stock, game broth
      tags: [meat]
    - terms: beef consommé, consommé
      tags: [meat]
      possibleTags: [gluten, soy]
    - terms:
        demi-glace, demiglace, duck and veal demiglace, duck and veal demi-glace, demi-glaze, glace de viande,
        beef or veal demiglace, beef or veal demi-glace, veal or beef demiglace, veal or beef demi-glace
      tags: [meat]
      possibleTags: [gluten, soy]
    - terms: au jus
      tags: [meat]
      possibleTags: [gluten, soy]
    - terms: tonkotsu broth
      tags: [meat]
      possibleTags: [gluten, soy]
    - terms: pho broth, ramen broth
      possibleTags: [meat, fish, soy, gluten]
    - terms: broth, stock, soup stock
      possibleTags: [meat, gluten, soy]
    - vegetable broth, vegetable stock, veggie broth, veggie stock, veg broth, veg stock, vegan
      broth, vegan stock, vegetarian broth, vegetarian stock
    - terms: mushroom broth, mushroom stock
      possibleTags: [soy, gluten]
    - terms:
        no-chicken broth, vegan chicken broth, vegan chicken stock, chicken-style broth, vegan beef
        broth
      possibleTags: [soy, gluten]
    - terms: fish stock, fish broth, fumet, fish fumet
      tags: [fish]
      possibleTags: [shellfish]
    - terms: anchovy stock, anchovy broth
      tags: [fish]
    - terms: dashi, dashi stock, dashi broth, awase dashi, bonito stock, katsuo dashi, bonito soup
        stock
      tags: [fish]
    - terms: kombu dashi
      possibleTags: [fish]
      genericTerms: [dashi, broth, stock]
    - terms: kombu stock, kombu broth, kelp stock, kelp broth, vegan dashi
      genericTerms: [dashi, broth, stock]
    - terms: shiitake dashi
      genericTerms: [dashi, broth, stock]
    - terms: shrimp stock, shrimp broth, prawn stock, prawn broth
      tags: [shellfish]
    - terms: lobster stock, lobster broth
      tags: [shellfish]
    - terms: crab stock, crab broth
      tags: [shellfish]
    - terms: shellfish stock, shellfish broth
      tags: [shellfish]
    - terms: clam juice, clam broth, clam stock
      tags: [shellfish]
    - terms: oyster liquor, oyster juice
      tags: [shellfish]
    - terms: clamato, clamato juice, clamato tomato cocktail, tomato and clam juice cocktail,
        tomato-clam juice
      tags: [shellfish]
    - terms: seafood stock, seafood broth
      tags: [shellfish, fish]
    - terms: court bouillon
      possibleTags: [alcohol, fish]

- possibleTags: [gluten, soy]
  genericTerms: [bouillon, stock cube]
  gramsPerCup: 190
  unitGrams: { cube: 4 }
  foods:
    - terms:
        chicken bouillon, chicken bouillon powder, chicken bouillon granules, chicken bouillon paste,
        chicken stock powder, chicken stock concentrate, chicken broth powder, chicken powder,
        chicken base, chicken soup base, caldo de pollo, chicken boullion, chicken bullion, magic
        sarap
      tags: [meat]
      possibleTags: [gluten, soy, dairy]
    - terms:
        beef bouillon, beef bouillon powder, beef bouillon granules, beef bouillon paste, beef stock
        powder, beef stock concentrate, beef broth powder,
        beef base, beef extract, bovril, dasida, beef boullion, beef
        bullion
      tags: [meat]
      possibleTags: [gluten, soy, dairy]
    - terms:
        chicken bouillon cube, chicken stock cube, chicken stock pot, chicken broth cube, chicken
        boullion cube, chicken bullion cube
      tags: [meat]
      pieceGrams: 4
      possibleTags: [gluten, soy, dairy]
    - terms:
        beef bouillon cube, beef stock cube, beef stock pot, lamb stock cube, ham stock cube, pork
        stock cube
      tags: [meat]
      pieceGrams: 4
      possibleTags: [gluten, soy, dairy]
    - terms:
        vegetable bouillon, vegetable bouillon powder, vegetable bouillon paste, vegetable stock
        powder, vegetable stock concentrate, vegetable base, vegeta
      possibleTags: [gluten, soy, dairy]
    - vegan bouillon
    - terms: vegan stock cube, vegan bouillon cube
      pieceGrams: 4
    - terms: mushroom bouillon, mushroom bouillon powder
      possibleTags: [gluten, soy, dairy]
    - terms: vegetable bouillon cube, vegetable stock cube, veg stock cube, vegetable stock pot
      pieceGrams: 4
      possibleTags: [gluten, soy, dairy]
    - terms: mushroom bouillon cube, mushroom stock cube
      pieceGrams: 4
      possibleTags: [gluten, soy, dairy]
    - terms:
        bouillon, bouillon powder, bouillon granules, stock powder, stock concentrate, soup base,
        better than bouillon, boullion, bullion
      possibleTags: [meat, gluten, soy, dairy]
      genericTerms: []
    - terms: bouillon cube, stock cube, oxo, oxo cube, maggi cube, knorr cube
      possibleTags: [meat, gluten, soy, dairy]
      pieceGrams: 4
      genericTerms: [bouillon]
    - terms: fish bouillon, fish stock cube
      tags: [fish]
      possibleTags: [gluten, soy, shellfish]
    - terms: shrimp bouillon, shrimp stock cube, lobster base, clam base
      tags: [shellfish]
      possibleTags: [gluten, soy, fish]

- possibleTags: [dairy, soy, gluten]
  genericTerms: [dashi]
  gramsPerCup: 190
  tags: [fish]
  foods:
    - dashi powder, instant dashi, hondashi, dashi granules, dashi packet

- genericTerms: [soup]
  gramsPerCup: 250
  unitGrams: { can: 298, tin: 298 }
  foods:
    - terms: cream of mushroom soup, condensed cream of mushroom soup, cream of mushroom, condensed
        mushroom soup, mushroom soup
      tags: [dairy, gluten]
      possibleTags: [meat, soy]
    - terms: cream of celery soup, condensed cream of celery soup, cream of celery
      tags: [dairy, gluten]
      possibleTags: [meat, soy]
    - terms: condensed cream soup, cream soup, cream of potato soup, cream of onion soup, cream of
        broccoli soup, cream of asparagus soup
      tags: [dairy, gluten]
      possibleTags: [meat, soy]
    - terms: cream of chicken soup, condensed cream of chicken soup, cream of chicken
      tags: [dairy, gluten, meat]
      possibleTags: [soy]
    - terms: golden mushroom soup, beefy mushroom soup
      tags: [meat, gluten]
      possibleTags: [dairy, soy, alcohol]
    - terms: gluten-free cream of mushroom soup
      tags: [dairy]
      possibleTags: [soy]
    - terms: gluten-free condensed cream soup
      tags: [dairy]
      possibleTags: [meat, soy]
    - terms: gluten-free cream of chicken soup
      tags: [dairy, meat]
      possibleTags: [soy]
    - terms: vegetarian cream of celery soup
      tags: [dairy, gluten]
      possibleTags: [soy]
    - terms: cheddar cheese soup, cream of cheddar cheese soup, nacho cheese soup, cheese soup, broccoli cheese soup
      tags: [dairy, gluten]
      possibleTags: [soy]
    - terms: cream of shrimp soup
      tags: [dairy, shellfish]
      possibleTags: [gluten, soy, meat, fish, alcohol]
    - terms: lobster bisque
      tags: [dairy, shellfish]
      possibleTags: [gluten, soy, meat, fish, alcohol]
    - terms: clam chowder
      tags: [dairy, shellfish]
      possibleTags: [gluten, soy, meat, fish, alcohol]
    - terms: tomato soup, condensed tomato soup
      possibleTags: [gluten, dairy]
    - terms: cream of tomato soup
      tags: [dairy]
      possibleTags: [gluten]
    - terms: french onion soup, onion soup
      possibleTags: [meat, gluten, dairy, soy]
    - terms: vegetable soup
      possibleTags: [meat, gluten, dairy, soy]
    - terms: minestrone
      possibleTags: [meat, gluten, dairy, soy]
    - terms: condensed soup
      possibleTags: [meat, gluten, dairy, soy]
    - terms: chicken soup
      tags: [meat]
      possibleTags: [gluten, dairy, eggs, soy]
    - terms: chicken noodle soup
      tags: [meat, gluten]
      possibleTags: [eggs, soy]

- genericTerms: [soup mix]
  possibleTags: [meat, gluten, dairy, soy]
  foods:
    - onion soup mix, french onion soup mix, vegetable soup mix, mushroom soup mix, soup mix
