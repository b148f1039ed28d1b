- tags: [fish]
  genericTerms: [fish, fillet, filet, seafood]
  gramsPerCup: 200
  pieceGrams: 170
  unitGrams: { fillet: 170, piece: 170 }
  foods:
    - white fish, white fish fillet, whitefish, whitefish fillet, fish, fish fillet
    - cod, cod fillet, codfish, codfish fillet, cod fish, cod fish fillet, cod loin, atlantic cod,
      atlantic cod fillet, pacific cod, pacific cod fillet, scrod, scrod fillet, skrei, skrei fillet
    - haddock, haddock fillet
    - halibut, halibut fillet, halibut steak
    - hake, hake fillet, merluza, merluza fillet
    - pollock, pollock fillet, pollack, pollack fillet
    - coley, coley fillet, saithe, saithe fillet
    - whiting, whiting fillet
    - tilapia, tilapia fillet
    - flounder, flounder fillet
    - plaice, plaice fillet
    - dover sole, dover sole fillet, lemon sole, lemon sole fillet, petrale sole, petrale sole
      fillet, sole fillet, fillet of sole, sole, grey sole, gray sole, rex sole, rock sole,
      yellowfin sole
    - turbot, turbot fillet
    - brill, brill fillet
    - megrim, megrim fillet
    - sand dab, sand dab fillet, dab
    - fluke, fluke fillet
    - sea bass, sea bass fillet, seabass, seabass fillet, bass, bass fillet, branzino, branzino
      fillet, loup de mer, loup de mer fillet
    - striped bass, striped bass fillet
    - chilean sea bass, chilean sea bass fillet, toothfish, toothfish fillet
    - sea bream, sea bream fillet, bream, bream fillet, dorade, dorade fillet, orata, orata fillet,
      seabream, gilthead, gilt-head bream, daurade, madai
    - porgy, porgy fillet, scup, scup fillet, scuppaug
    - snapper, snapper fillet, red snapper, red snapper fillet, huachinango, huachinango fillet,
      onaga, opakapaka
    - grouper, grouper fillet, hammour, hammour fillet
    - rockfish, rockfish fillet
    - lingcod, lingcod fillet, ling, ling fillet
    - catfish, catfish fillet
    - basa, basa fillet, swai, swai fillet, pangasius, pangasius fillet
    - barramundi, barramundi fillet, bhetki, bhetki fillet
    - john dory, john dory fillet, dory, dory fillet
    - orange roughy, orange roughy fillet
    - hoki, hoki fillet
    - perch, perch fillet, ocean perch, ocean perch fillet
    - walleye, walleye fillet, pickerel, pickerel fillet
    - pike, pike fillet
    - zander, zander fillet, pikeperch, pike-perch
    - carp, carp fillet
    - rohu, rohu fillet
    - katla, katla fillet
    - pomfret, pomfret fillet
    - mullet, mullet fillet, red mullet, red mullet fillet
    - gurnard, gurnard fillet
    - redfish, redfish fillet, red drum, red drum fillet, black drum, black drum fillet, drum
    - croaker, croaker fillet
    - corvina, corvina fillet
    - tilefish, tilefish fillet
    - flathead, flathead fillet
    - skate wing, skate wing fillet, ray wing, ray wing fillet, skate, ray, stingray, thornback ray
    - sablefish, sablefish fillet, black cod, black cod fillet, butterfish, butterfish fillet,
      smoked sable
    - pompano, pompano fillet
    - triggerfish, triggerfish fillet
    - hogfish, hogfish fillet
    - sheepshead, sheepshead fillet
    - parrotfish, parrotfish fillet
    - snakehead, snakehead fillet
    - kingklip, kingklip fillet
    - wolffish, wolffish fillet
    - cusk, cusk fillet
    - burbot, burbot fillet
    - crappie, crappie fillet
    - bluegill, bluegill fillet
    - tautog, tautog fillet
    - weakfish, weakfish fillet
    - tarakihi, tarakihi fillet
    - milkfish, milkfish fillet, bangus, bangus fillet
    - huss, huss fillet, dogfish, dogfish fillet
    - pouting
    - witch flounder
    - grenadier
    - hapuku
    - wreckfish
    - dentex
    - pandora fish
    - meagre
    - mulloway
    - kabeljou
    - seatrout
    - surmullet, goatfish, rouget
    - scorpionfish, rascasse
    - weever
    - wrasse
    - blackfish
    - snook
    - tripletail
    - spadefish
    - lionfish
    - rabbitfish
    - threadfin
    - emperor fish
    - alfonsino, kinmedai
    - oreo dory
    - warehou
    - bluenose
    - moki
    - morwong
    - luderick
    - leatherjacket
    - stargazer
    - sauger
    - sunfish
    - bullhead
    - tench
    - barbel
    - chub
    - gudgeon
    - grayling
    - vendace, cisco
    - arapaima, pirarucu
    - pacu, tambaqui
    - gourami
    - icefish
    - rosefish
    - greenling
    - forkbeard
    - rockling
    - tomcod
    - lizardfish
    - gemfish
    - coalfish
    - smooth-hound
    - spurdog
    - rock salmon

- tags: [fish]
  genericTerms: [fish, fillet, steak, seafood]
  gramsPerCup: 200
  pieceGrams: 170
  unitGrams: { fillet: 170, piece: 170 }
  foods:
    - swordfish, swordfish fillet, swordfish steak
    - tuna steak, ahi, ahi fillet, ahi tuna, ahi tuna fillet, ahi tuna steak, fresh tuna, fresh tuna
      fillet, yellowfin, yellowfin fillet, yellowfin tuna, yellowfin tuna fillet, bluefin, bluefin
      fillet, bluefin tuna, bluefin tuna fillet, bigeye tuna, bigeye tuna fillet, tuna loin, maguro,
      maguro fillet, tuna fillet, sushi tuna
    - mahi-mahi, mahi-mahi fillet, mahi, mahi fillet, dorado, dorado fillet, mahimahi, dolphinfish
    - monkfish, monkfish fillet, monkfish tail, anglerfish, goosefish
    - marlin, marlin fillet
    - wahoo, wahoo fillet, ono fillet
    - shark, shark fillet, mako, mako fillet
    - opah, opah fillet
    - cobia, cobia fillet
    - kingfish, kingfish fillet, surmai, surmai fillet, seer fish, seer fish fillet
    - amberjack, amberjack fillet, kampachi, kampachi fillet
    - yellowtail, yellowtail fillet, hamachi, hamachi fillet, hiramasa
    - sturgeon, sturgeon fillet
    - escolar, escolar fillet, walu
    - barracuda, barracuda fillet
    - fish steak

- tags: [fish]
  genericTerms: [fish, fillet, filet, seafood]
  gramsPerCup: 200
  pieceGrams: 170
  unitGrams: { fillet: 170, piece: 170 }
  foods:
    - salmon, salmon fillet, atlantic salmon, atlantic salmon fillet, king salmon, king salmon
      fillet, sockeye salmon, sockeye salmon fillet, coho salmon, coho salmon fillet, chinook
      salmon, chinook salmon fillet, wild salmon, wild salmon fillet, sockeye, sockeye fillet,
      salmon steak, salmon filet, chum salmon, keta salmon, coho, chinook, kokanee
    - terms: side of salmon, whole salmon fillet
      pieceGrams: 900
    - trout, trout fillet, rainbow trout, rainbow trout fillet, sea trout, sea trout fillet, ocean
      trout, ocean trout fillet, steelhead, steelhead fillet, steelhead trout, steelhead trout
      fillet
    - arctic char, arctic char fillet, char

- tags: [fish]
  genericTerms: [fish, fillet]
  gramsPerCup: 200
  pieceGrams: 100
  unitGrams: { fillet: 90, can: 100, tin: 100 }
  foods:
    - mackerel, mackerel fillet, saba, saba fillet
    - sardine, sardine fillet, pilchard, pilchard fillet, fresh anchovy
    - terms: canned sardine, tinned sardine, oil-packed sardine
      genericTerms: [sardine, fish]
      pieceGrams: 25
    - herring, herring fillet
    - bluefish, bluefish fillet
    - shad, shad fillet, hilsa, hilsa fillet
    - saury, saury fillet, sanma, sanma fillet
    - snoek, snoek fillet
    - horse mackerel, jack mackerel
    - scad
    - trevally
    - crevalle
    - garfish, needlefish
    - halfbeak
    - bogue
    - picarel
    - sardinella
    - menhaden
    - alewife
    - kahawai
    - ribbonfish, beltfish, hairtail, cutlassfish, scabbardfish
    - flying fish
    - bombay duck
    - queenfish
    - sailfish
    - spearfish
    - tunny
    - tongol
    - kawakawa
    - bullet tuna, frigate tuna
    - ayu, sweetfish
    - tarpon
    - bonefish
    - ladyfish

- tags: [fish]
  genericTerms: [fish]
  foods:
    - terms:
        tuna, tuna fish, tunafish, canned tuna, tinned tuna, albacore tuna, skipjack tuna, chunk
        light tuna, white tuna, albacore, skipjack, ventresca, white meat tuna, dark meat tuna, light
        meat tuna
      gramsPerCup: 154
      unitGrams: { can: 142, tin: 142 }
    - terms: canned salmon, tinned salmon, pink salmon
      gramsPerCup: 154
      unitGrams: { can: 170, tin: 170 }
      genericTerms: [salmon, fish]
    - terms: smoked salmon, cold-smoked salmon, lox, nova lox, gravlax, gravadlax, smoked salmon
        trimmings
      gramsPerCup: 136
      unitGrams: { slice: 20 }
      genericTerms: [salmon, fish]
    - terms:
        smoked fish, hot-smoked salmon, smoked trout, smoked mackerel, smoked haddock, smoked cod,
        smoked whitefish, kipper, finnan haddie, arbroath smokie
      gramsPerCup: 136
      pieceGrams: 100
      unitGrams: { fillet: 100 }
    - terms: anchovy, anchovy fillet, anchovy filet, boquerones, alici, olive oil-packed anchovy
      pieceGrams: 4
      unitGrams: { fillet: 4, can: 45, tin: 45 }
      genericTerms: []
      gramsPerCup: 200
    - terms: anchovy paste, anchovy essence, gentleman's relish, patum peperium, pissalat
      gramsPerCup: 250
    - dried anchovy, niboshi, iriko, ikan bilis, myeolchi
    - salt cod, saltfish, salted fish, bacalao, bacalhau, baccalà, salted cod, salted codfish, salt
      codfish, dried cod, salted cod fish
    - stockfish, dried fish, maldive fish
    - lutefisk
    - pickled herring, rollmop
    - sprat, brisling, sild
    - smelt
    - whitebait
    - capelin
    - eel, conger, anago
    - lamprey
    - whole fish
    - fish bone, fish head, fish frame
    - fish maw
    - fish oil, cod liver oil
    - sashimi
    - terms: bonito flakes, bonito, katsuobushi
      gramsPerCup: 12
      genericTerms: []
    - terms: unagi
      possibleTags: [soy, gluten, alcohol]
    - terms: fish finger, fish stick, breaded fish, battered fish
      tags: [fish, gluten]
      possibleTags: [eggs, dairy]
    - terms: fish cake, fishcake, fish ball, kamaboko, narutomaki, chikuwa, eomuk, gefilte fish,
        naruto, fish paste, oden, oden set, hanpen, satsuma age, satsumaage, tsumire
      possibleTags: [gluten, eggs, soy, shellfish]
    - terms: imitation crab, imitation crab meat, imitation crabmeat, crab stick, surimi, kanikama,
        seafood stick, krab
      possibleTags: [shellfish, gluten, eggs, soy]
      gramsPerCup: 135
      genericTerms: [crab]
    - sand eel, sand lance
    - silverfish
    - goby
    - loach
    - minnow
    - eulachon
    - shishamo
    - shirasu
    - elver, angulas
    - pufferfish, fugu, blowfish
    - lumpfish
    - moray
    - bloater
    - buckling
    - matjes
    - surströmming
    - mojama
    - tinapa
    - dilis
    - fish meal, fish powder, fish protein
    - pescado
    - poisson

- tags: [fish]
  gramsPerCup: 256
  foods:
    - caviar, fish roe, roe, fish egg, lumpfish roe
    - salmon roe, ikura, trout roe
    - terms: tobiko, flying fish roe
      possibleTags: [soy, gluten]
    - terms: masago
      possibleTags: [soy, gluten]

- tags: [fish]
  foods:
    - bottarga
    - cod roe, tarama, tarako, mentaiko
