- tags: [shellfish]
  genericTerms: [seafood, shellfish, meat]
  gramsPerCup: 145
  foods:
    - terms: shrimp, prawn, jumbo shrimp, tiger shrimp, rock shrimp, bay shrimp, brown shrimp, gulf
        shrimp, cocktail shrimp, salad shrimp, king prawn, tiger prawn, jumbo prawn, spot prawn,
        gambas, camarones, ebi, crevette, gamberi, shrimp meat, prawn meat, carabinero
      pieceGrams: 15
    - langoustine, langostino
    - terms: scampi
      possibleTags: [gluten, dairy]
    - crayfish, crawfish, crawfish tail, crawdad, yabby, mudbug
    - terms:
        crab, crabmeat, crab meat, lump crab, lump crabmeat, lump crab meat, blue crab, dungeness
        crab, king crab, snow crab, brown crab, spider crab, stone crab, mud crab, swimming crab,
        velvet crab, edible crab, jonah crab, peekytoe
      gramsPerCup: 135
      unitGrams: { can: 120 }
    - crab leg, crab claw
    - soft-shell crab
    - moreton bay bug
    - krill
    - terms: lobster, lobster tail, lobster claw, rock lobster, spiny lobster, slipper
        lobster, squat lobster, norway lobster, langouste, homard
      pieceGrams: 140
    - terms: lobster meat, cooked lobster meat
      genericTerms: [lobster, seafood, meat]
    - terms: scallop, sea scallop, bay scallop, king scallop, queen scallop, diver scallop, queenie,
        coquille saint-jacques
      pieceGrams: 30
    - terms: clam, littleneck clam, cherrystone clam, manila clam, razor clam, steamer clam, surf
        clam, littleneck, quahog, vongole, pipi, palourde, geoduck clam, tellina, coquina, hard
        clam, ark shell, venus clam, carpet shell, razor shell, razorfish, steamers, cherrystone
      pieceGrams: 35
    - terms: clam meat, canned clam, minced clam, chopped clam, shucked clam, baby clam, clam strip
      genericTerms: [clam, seafood, meat]
      pieceGrams: 15
      unitGrams: { can: 184 }
    - terms: cockle
      pieceGrams: 15
    - terms: mussel, green-lipped mussel, mussel meat, moules
      pieceGrams: 18
    - terms: oyster
      pieceGrams: 25
    - squid, calamari, squid ring, squid tube, calamari ring, calamari tube, chipirones, calamar,
      totano
    - cuttlefish, sepia, seppia
    - octopus, pulpo
    - terms: seafood, seafood mix, mixed seafood, frutti di mare, marinara mix, fruits de mer
      possibleTags: [fish]
      genericTerms: []
    - shellfish, crustacean, mollusc, mollusk

- tags: [shellfish]
  foods:
    - geoduck
    - abalone, paua
    - conch, scungilli
    - whelk
    - winkle, periwinkle
    - limpet
    - snail, escargot
    - barnacle, percebes
    - sea urchin, uni
    - sea cucumber
    - squid ink, cuttlefish ink
    - terms: dried shrimp, dried prawn, shrimp powder, ground crayfish
      gramsPerCup: 80
    - terms: dried scallop, conpoy
      gramsPerCup: 80
    - dried squid
    - salted shrimp, saeujeot
    - tomalley
    - crab roe
    - mantis shrimp
    - marron crayfish
    - balmain bug
    - sea snail, turban shell
    - murex
    - jellyfish
    - sea squirt
    - chitosan
    - glucosamine
