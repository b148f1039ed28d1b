- tags: [meat]
  genericTerms: [pork, meat]
  gramsPerCup: 225
  foods:
    - terms: pork, pork strips, pork stew meat, pig, hog, piglet, swine
      genericTerms: [meat]
    - ground pork, pork mince, minced pork, pork belly mince
    - pork shoulder, pork shank, pork butt, boston butt, pork shoulder roast, pork butt roast, pork shoulder butt, shoulder of pork,
      picnic shoulder, picnic roast, pork collar, pork neck, pork cheek, boston butt roast, pork
      blade
    - terms: pulled pork, shredded pork, cooked pork, roast pork, carnitas
      gramsPerCup: 140
    - terms:
        pork chop, pork loin chop, pork rib chop, pork steak, pork loin steak, pork shoulder steak,
        pork loin rib chop, pork cutlet, pork escalope, pork medallion
      pieceGrams: 170
    - terms: pork tenderloin, pork fillet
      pieceGrams: 450
      genericTerms: [pork, meat, tenderloin]
    - pork loin, loin of pork, pork sirloin
    - pork roast, pork loin roast, pork leg, leg of pork, rack of pork, pork joint, suckling pig,
      lechon, porchetta, pernil
    - terms: pork belly, belly pork, side pork, samgyeopsal
      unitGrams: { slice: 40, strip: 40 }
    - terms:
        pork rib, spare rib, sparerib, pork spare rib, baby back rib, baby backs, back rib, country-style rib, st
        louis rib, rack of ribs, riblet, ribs
      genericTerms: [pork, meat, rib]
    - terms: ham hock, pork hock, pork knuckle, ham bone, ham shank
      pieceGrams: 340
      genericTerms: [hock, meat, ham]
    - terms: char siu, char siu pork, chashu, chinese barbecue pork
      tags: [meat, soy, gluten]
      possibleTags: [honey, alcohol, sesame, shellfish]
