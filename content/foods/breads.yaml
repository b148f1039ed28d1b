- tags: [gluten]
  possibleTags: [dairy, eggs, soy]
  genericTerms: [bread]
  gramsPerCup: 40
  unitGrams: { slice: 30, loaf: 570 }
  foods:
    - terms: bread, white bread, sandwich bread, sliced bread, bread slices, bread cubes, stale
        bread, toast, texas toast, toast points, sandwich loaf, pullman loaf, white loaf, bloomer,
        pain de mie, potato bread, raisin bread, cinnamon raisin bread, cinnamon bread
      possibleTags: [dairy, eggs, soy, sesame]
    - terms: whole wheat bread, wholemeal bread, wheat bread, brown bread, whole grain bread,
        wholegrain bread, multigrain bread, granary bread, seeded bread, sprouted bread, ezekiel
        bread, seeded rye bread, seeded sourdough, seeded loaf, seeded baguette, granary loaf,
        wholemeal loaf
      possibleTags: [dairy, eggs, soy, honey, sesame, nuts]
    - terms: sourdough bread, sourdough, sourdough loaf, sourdough toast, crusty bread, country
        bread, country loaf, rustic bread, artisan bread, peasant bread, pain de campagne, pain rustique, pain au levain, pain paysan, pugliese bread, boule, country-style bread, peasant-style bread, olive bread
      possibleTags: []
      pieceGrams: 454
    - terms: rye bread, pumpernickel, pumpernickel bread, marble rye
      possibleTags: []
    - terms: baguette, french bread, french baguette, french stick, french loaf, ficelle, batard
      possibleTags: []
      pieceGrams: 280
      unitGrams: { slice: 15, loaf: 400 }
    - terms: ciabatta, ciabatta bread, focaccia, focaccia bread, fougasse
      possibleTags: [dairy, meat, sesame]
      pieceGrams: 454
    - terms: italian bread, italian loaf, cuban bread
      possibleTags: [dairy, meat, sesame]
      pieceGrams: 454
    - terms: brioche, brioche bread, brioche loaf
      tags: [gluten, dairy, eggs]
      possibleTags: [soy, sesame]
      pieceGrams: 454
    - terms: vegan brioche
      possibleTags: [soy, sesame]
      pieceGrams: 454
    - terms: milk bread, shokupan, soda bread
      tags: [gluten, dairy]
      possibleTags: [eggs]
    - terms: challah, challah bread, egg bread
      tags: [gluten, eggs]
      possibleTags: [honey, sesame, dairy]
      pieceGrams: 454
    - terms: garlic bread, garlic knots, garlic toast, cheese bread
      tags: [gluten, dairy]
      possibleTags: [soy]
    - terms: vegan garlic bread
      possibleTags: [soy]
    - terms: panettone, pandoro, colomba, colomba pasquale, stollen, babka, hot cross buns, concha, pan dulce, teacake
      tags: [gluten, dairy, eggs]
      possibleTags: [nuts, alcohol, soy]
    - terms: cornbread, corn bread, corn muffins, cornbread crumbs, cornbread cubes
      possibleTags: [dairy, eggs, meat, honey, soy]
      gramsPerCup: 100
- tags: [gluten]
  genericTerms: [bread]
  foods:
    - terms: burger buns, buns, hamburger buns, slider buns, sandwich buns, potato buns, pretzel
        buns, burger rolls, hamburger rolls, baps
      possibleTags: [dairy, eggs, sesame, soy]
      genericTerms: [buns]
    - terms: plain vegan buns
      possibleTags: [soy, sesame]
      genericTerms: [buns]
    - terms: vegan dinner rolls
      possibleTags: [soy, sesame]
      genericTerms: [rolls]
    - terms: hot dog buns, hotdog buns, hot dog rolls
      possibleTags: [dairy, eggs, sesame, soy]
      genericTerms: [buns]
    - terms: brioche buns, brioche burger buns, brioche hamburger buns
      tags: [gluten, dairy, eggs]
      possibleTags: [soy, sesame]
      genericTerms: [buns, rolls]
    - terms: hawaiian rolls, hawaiian sweet rolls, parker house rolls, brioche rolls
      tags: [gluten, dairy, eggs]
      possibleTags: [soy, sesame]
      genericTerms: [rolls, buns]
    - terms: sesame buns, sesame seed buns, sesame hamburger buns, sesame seed hamburger buns,
        sesame burger buns, sesame topped hamburger buns, seeded buns, seeded burger buns, seeded hamburger buns, seeded baps
      tags: [gluten, sesame]
      possibleTags: [dairy, eggs, soy]
    - terms: sesame bagels, everything bagels, simit
      tags: [gluten, sesame]
      possibleTags: [dairy, eggs]
    - terms: bread rolls, rolls, dinner rolls, sandwich rolls, hoagie rolls, hoagie buns, hoagies,
        sub rolls, hero rolls, kaiser rolls, french rolls, crusty rolls, potato rolls, slider rolls,
        bolillo, bolillo rolls, telera, pav, pandesal, ciabatta rolls, onion rolls, kaisers
      possibleTags: [dairy, eggs, soy, sesame]
      genericTerms: [rolls, bread]
    - terms: bagels, bialy
      possibleTags: [eggs, sesame, dairy, soy]
    - terms: english muffins, crumpets, pikelets
      possibleTags: [dairy, soy]
    - terms: bao buns, bao, steamed buns, mantou
      possibleTags: [dairy, meat]
    - terms: naan, naan bread, garlic naan, kulcha, tandoori naan, tandoori naan bread
      possibleTags: [dairy, eggs]
    - terms: flatbread, flat bread, lavash, khubz, markook, laffa, sangak, barbari, pide, yufka,
        piadina
      possibleTags: [dairy, sesame]
    - terms: roti, chapati, chapatti, phulka, paratha, parotta, puri, poori, bhatura, thepla
      possibleTags: [dairy]
    - terms: pita, pita bread, pitta, pitta bread, pita pockets, arabic bread, lebanese bread
      possibleTags: [sesame]
    - terms: flour tortillas, wheat tortillas, whole wheat tortillas, tortilla wraps, wraps, burrito
        tortillas, burrito wraps, spinach tortillas, sandwich wraps, wholemeal tortillas, wholemeal
        wraps, burrito-size flour tortillas
      possibleTags: [meat, soy, dairy]
      genericTerms: [tortillas]
      pieceGrams: 45
- tags: [gluten]
  genericTerms: [crumbs, breadcrumbs, bread crumbs]
  foods:
    - terms: breadcrumbs, bread crumbs, dry breadcrumbs, dried breadcrumbs, dry bread crumbs, plain
        breadcrumbs, plain bread crumbs, whole wheat breadcrumbs, whole wheat bread crumbs, golden
        breadcrumbs, pangrattato, rusk
      gramsPerCup: 108
      possibleTags: [dairy, eggs, soy, sesame]
    - terms: fresh breadcrumbs, fresh bread crumbs, soft breadcrumbs, soft bread crumbs, fresh white
        breadcrumbs, sourdough breadcrumbs, fresh white bread crumbs, fresh whole wheat breadcrumbs,
        fresh whole wheat bread crumbs, fresh wholemeal breadcrumbs, fresh coarse breadcrumbs, fresh
        coarse bread crumbs, fresh fine breadcrumbs, fresh fine bread crumbs, soft white
        breadcrumbs, fresh french breadcrumbs, fresh rye bread crumbs, fresh sourdough breadcrumbs
      gramsPerCup: 50
      possibleTags: [dairy, eggs, soy, sesame]
    - terms: italian breadcrumbs, italian bread crumbs, seasoned breadcrumbs, seasoned bread crumbs,
        italian-style breadcrumbs, italian-style bread crumbs, seasoned dry bread crumbs, seasoned
        dry breadcrumbs, herb seasoned bread crumbs, garlic herb seasoned bread crumbs
      possibleTags: [dairy, soy, sesame, eggs]
      gramsPerCup: 112
    - terms: panko, panko breadcrumbs, panko bread crumbs, panko crumbs, japanese breadcrumbs
      gramsPerCup: 55
      possibleTags: [soy]
    - terms: matzo meal, matzah meal, matzo cake meal, matzoh meal, matzoh cake meal
      gramsPerCup: 120
- tags: [gluten]
  foods:
    - terms: croutons, seasoned croutons, garlic croutons, herb seasoned croutons, garlic seasoned
        croutons, garlic-flavored croutons
      possibleTags: [dairy, soy, sesame]
      gramsPerCup: 35
    - terms: stuffing mix, cornbread stuffing, stove top stuffing, bread stuffing mix, dry bread
        stuffing mix, cornbread stuffing mix, corn bread stuffing mix, herb stuffing mix,
        herb-seasoned stuffing, herb-seasoned stuffing mix, herb-seasoned dry stuffing mix,
        herb-flavored stuffing mix, sage and onion stuffing mix, stuffing cubes, sage and onion
        stuffing, dry stuffing, paxo
      possibleTags: [dairy, soy, meat, eggs, nuts, sesame]
      genericTerms: [stuffing]
      gramsPerCup: 50
    - terms: chicken stuffing mix, chicken-flavored stuffing mix, chicken-flavored dry stuffing mix,
        chicken-flavored dry bread stuffing mix, turkey stuffing mix
      tags: [gluten, meat]
      possibleTags: [dairy, soy, eggs, nuts, sesame]
      genericTerms: [stuffing, stuffing mix]
      gramsPerCup: 50
    - terms: stuffing, bread stuffing
      possibleTags: [dairy, soy, meat, eggs, nuts, sesame]
    - terms: vegan stuffing mix
      possibleTags: [soy, nuts, sesame]
      gramsPerCup: 50
    - terms: breadsticks, bread sticks, grissini, taralli
      possibleTags: [dairy, sesame]
    - terms: crostini, bruschetta
      possibleTags: [dairy]
    - terms: french toast, eggy bread, yorkshire pudding, popovers, bread pudding
      tags: [gluten, dairy, eggs]
- genericTerms: [tortillas]
  foods:
    - terms: tortillas, soft tortillas, soft taco shells, low-carb tortillas
      possibleTags: [gluten]
    - terms: corn tortillas, white corn tortillas, yellow corn tortillas, blue corn tortillas
      pieceGrams: 26
    - terms: gluten-free tortillas, gluten-free wraps
      possibleTags: [soy, eggs]
    - allergy-friendly tortillas
    - cassava tortillas, cassava flour tortillas
    - terms: almond flour tortillas
      tags: [nuts]
- possibleTags: [eggs, dairy, soy, sesame]
  genericTerms: [bread]
  foods:
    - terms: gluten-free bread, gluten-free toast
      gramsPerCup: 40
      unitGrams: { slice: 30, loaf: 570 }
    - terms: gluten-free vegan bread, vegan gluten-free bread
      possibleTags: [soy, sesame]
      gramsPerCup: 40
      unitGrams: { slice: 30, loaf: 570 }
    - terms: allergy-friendly bread
      possibleTags: []
      gramsPerCup: 40
      unitGrams: { slice: 30, loaf: 570 }
    - terms: gluten-free baguette
      gramsPerCup: 40
    - gluten-free garlic bread
    - terms: gluten-free cornbread
      gramsPerCup: 100
    - gluten-free buns, gluten-free burger buns
    - gluten-free hot dog buns
    - gluten-free rolls
    - gluten-free bagels
    - gluten-free english muffins
    - gluten-free flatbread, gluten-free naan
    - gluten-free pita
    - terms: gluten-free croutons
      genericTerms: [croutons]
      gramsPerCup: 35
    - terms: gluten-free stuffing mix
      possibleTags: [eggs, dairy, soy, meat, nuts, sesame]
      genericTerms: [stuffing]
      gramsPerCup: 50
- genericTerms: [crumbs, breadcrumbs]
  foods:
    - terms: gluten-free breadcrumbs, gluten-free bread crumbs
      possibleTags: [eggs, dairy, soy, sesame]
      gramsPerCup: 108
    - terms: seasoned gluten-free breadcrumbs
      possibleTags: [eggs, dairy, soy, sesame]
      gramsPerCup: 112
    - terms: fresh gluten-free breadcrumbs
      possibleTags: [eggs, dairy, soy, sesame]
      gramsPerCup: 50
    - terms: fresh allergy-friendly breadcrumbs, allergy-friendly breadcrumbs
      gramsPerCup: 50
    - terms: gluten-free panko, gluten-free panko breadcrumbs, rice panko
      possibleTags: [soy]
      gramsPerCup: 55
    - terms: gluten-free matzo meal
      possibleTags: [eggs]
      genericTerms: [matzo meal]
      gramsPerCup: 120
    - terms: gluten-free cornflake crumbs
      gramsPerCup: 90
- foods:
    - taco shells, hard taco shells, tostadas, tostada shells, arepas, sopes
    - terms: dosa, dosa batter, idli, idli batter, appam, injera, papadum, poppadom, papad
      possibleTags: [gluten]
    - socca, farinata
    - terms: allergy-friendly baguette
      gramsPerCup: 40
    - allergy-friendly buns
    - allergy-friendly rolls
    - allergy-friendly flatbread
    - allergy-friendly pita
