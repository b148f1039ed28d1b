- tags: [meat]
  genericTerms: [beef, meat]
  gramsPerCup: 225
  foods:
    - ground beef, minced beef, beef mince, steak mince, minced steak, ground chuck, ground sirloin,
      ground round, ground beef chuck, hamburger meat, chopmeat, burger blend, hamburger, lean mince
    - terms: ground meat, minced meat, keema, kheema, meatloaf mix, meatloaf blend, mince
      genericTerms: [meat]
    - terms:
        beef, wagyu, wagyu beef, angus beef, beef strips, stir-fry beef, shaved beef, shaved steak,
        beef loin, beef knuckle, beef tips, beef cubes, beef stir-fry strips, ox, braciole
      genericTerms: [meat]
    - beef chuck, chuck, chuck roast, beef chuck roast, chuck steak, pot roast, stew meat, stewing
      meat, beef stew meat, stew beef, stewing beef, stewing steak, braising steak, braising beef,
      gravy beef, beef shoulder, blade steak, blade roast, feather blade, chuck eye, chuck tender,
      cross-rib roast, arm roast, clod, beef clod, casserole steak, goulash meat
    - beef shank, beef shin, shin of beef
    - beef cheek, ox cheek
    - oxtail
    - brisket, beef brisket, brisket point, brisket flat, burnt ends
    - terms: short rib, beef short rib, beef rib, beef back rib, flanken
      genericTerms: [beef, meat, rib]
      pieceGrams: 170
    - terms: galbi, kalbi
      genericTerms: [beef, meat, rib]
      pieceGrams: 170
      possibleTags: [soy, gluten, sesame]
    - prime rib, prime rib roast, rib roast, standing rib roast, rib of beef, beef roast, beef
      joint, rump roast, round roast, sirloin roast, sirloin tip roast, eye of round, eye round, beef eye round, topside,
      silverside, chateaubriand
    - terms: roast beef, shredded beef, cooked beef, barbacoa, machaca
      gramsPerCup: 140
      unitGrams: { slice: 28 }

- tags: [meat]
  genericTerms: [steak, beef, meat]
  gramsPerCup: 225
  pieceGrams: 225
  foods:
    - terms: steak, beef steak, minute steak, cube steak, frying steak, sandwich steak
      genericTerms: [beef, meat]
    - ribeye, rib eye, ribeye steak, rib eye steak, beef ribeye, entrecôte, scotch fillet, delmonico
      steak, tomahawk steak
    - sirloin, sirloin steak, top sirloin, top butt, beef top butt, top sirloin steak, beef sirloin, beef sirloin steak,
      sirloin tip
    - strip steak, new york strip, new york strip steak, ny strip, striploin, strip loin,
      shell steak, top loin steak
    - filet mignon, mignon, beef tenderloin, tenderloin steak, beef fillet, fillet steak, fillet of beef,
      beef filet, filet of beef, eye fillet, tournedos
    - terms: flank steak, beef flank, beef flank steak, bavette steak, london broil, flank
      pieceGrams: 680
    - terms: skirt steak, arrachera, carne asada
      pieceGrams: 680
    - terms: t-bone, t-bone steak, porterhouse, porterhouse steak
      pieceGrams: 450
    - terms: hanger steak, onglet
      pieceGrams: 450
    - terms: flat iron steak, flat iron
      pieceGrams: 340
    - flap steak, flap meat
    - rump steak, beef rump, picanha
    - terms: round steak, top round, bottom round, beef round, beef round steak
      pieceGrams: 450
    - terms: tri-tip
      pieceGrams: 1000
    - denver steak

- tags: [meat]
  genericTerms: [meat]
  foods:
    - terms: veal, veal cutlet, veal escalope, veal scallopini, veal scallop, veal chop, calf, veal
        scaloppine, veal scaloppini, scaloppine
      pieceGrams: 115
      genericTerms: [meat, cutlet]
    - veal shank, osso buco, shin of veal
    - veal shoulder, veal breast, shoulder of veal, breast of veal
    - terms: ground veal, veal mince, minced veal
      gramsPerCup: 225
      genericTerms: [veal, meat]
    - terms: burger patty, hamburger patty, beef patty, beef burger, beefburger
      possibleTags: [gluten, eggs, soy]
      pieceGrams: 113
      genericTerms: [patty, burger]
    - terms: meatball, beef meatball, italian meatball, turkey meatball, pork meatball
      possibleTags: [gluten, eggs, dairy, soy]
      pieceGrams: 28
    - terms: meatloaf, meat loaf
      possibleTags: [gluten, eggs, dairy]
    - terms: kofta, kofte
      possibleTags: [gluten, eggs, dairy]
    - terms: gyro meat, doner meat, doner kebab
      possibleTags: [gluten, eggs, dairy]
    - terms:
        meat, red meat, chops, roast, loin, tenderloin, animal protein, meat extract, white meat,
        dark meat
      genericTerms: []
      gramsPerCup: 225
    - corned beef, salt beef, bully beef
    - chipped beef, dried beef
    - biltong
    - cecina, carne seca
    - terms: beef jerky, jerky
      possibleTags: [soy, gluten]
- possibleTags: [meat, gluten]
  foods:
    - bavette
