- genericTerms: [chile, chili, chilli, pepper]
  foods:
    - terms:
        jalapeño, jalapeño pepper, jalapeño chile, jalapeño chili, jalapeño chilli, jalapeño chile
        pepper, jalepeño
      pieceGrams: 14
      gramsPerCup: 90
    - terms: serrano, serrano pepper, serrano chile, serrano chili, serrano chile pepper
      pieceGrams: 6
      gramsPerCup: 105
    - terms: poblano, poblano pepper, poblano chile
      pieceGrams: 100
      gramsPerCup: 150
    - anaheim chile, anaheim pepper, hatch chile
    - habanero, habanero pepper, habanero chile
    - scotch bonnet, scotch bonnet pepper, scotch bonnet chilli
    - thai chile, thai chili, thai chilli, bird's eye chile, bird's eye chili, bird's eye chilli
    - fresno chile, fresno chili, fresno pepper
    - chile, chili, chilli, chile pepper, chili pepper, chilli pepper, hot pepper
    - red chile, red chili, red chilli
    - green chile, green chili, green chilli
    - shishito, shishito pepper, padrón pepper
    - banana pepper
    - cubanelle
    - ghost pepper
    - ají amarillo
    - ancho chile, ancho, ancho chili, ancho chilli, ancho pepper
    - guajillo chile, guajillo, guajillo chili, guajillo pepper
    - pasilla chile, pasilla
    - chile de árbol, árbol chile, árbol
    - new mexico chile
    - cascabel
    - morita
    - dried chile, dried chili, dried chilli, dried red chile, dried red chili, dried red chilli
    - kashmiri chile, kashmiri chili, kashmiri chilli
    - dried chipotle
    - terms: chipotle in adobo, chipotle pepper in adobo, chipotle chile in adobo, chipotle in adobo
        sauce, chipotle pepper in adobo sauce, chipotle chile in adobo sauce, chipotle pepper,
        chipotle chile, chipotle, chipotle en adobo, chipotle chile en adobo
      possibleTags: [gluten, soy]
      genericTerms: [chipotle, chile, pepper]
      gramsPerCup: 240
      pieceGrams: 15

- gramsPerCup: 100
  foods:
    - red pepper flakes, crushed red pepper, crushed red pepper flakes, chili flakes, chilli flakes,
      chile flakes, red chili flakes, red chilli flakes, pepper flakes, crushed chillies
    - cayenne, cayenne pepper, ground cayenne, cayenne powder, ground red pepper
    - chili powder, chile powder
    - chilli powder, red chili powder, red chilli powder, hot chilli powder
    - kashmiri chili powder, kashmiri chilli powder, kashmiri chile powder, kashmiri red chili
      powder, deggi mirch
    - ancho chile powder, ancho chili powder, ancho powder
    - chipotle powder, chipotle chile powder, chipotle chili powder, ground chipotle
    - gochugaru, korean chili flakes, korean chilli flakes, korean red pepper flakes, korean chili
      powder, kochukaru
    - aleppo pepper, pul biber
    - urfa biber, urfa pepper
    - espelette pepper, piment d'espelette
    - paprika, sweet paprika, hungarian paprika, paprika powder
    - hot paprika
    - terms: smoked paprika, pimentón, spanish paprika, smoked sweet paprika
      genericTerms: [paprika]

# In these phrases "chili" is the stew.
- tags: [meat]
  possibleTags: [gluten, soy]
  genericTerms: [chili, chilli]
  gramsPerCup: 254
  foods:
    - chili con carne, chilli con carne, canned chili, chunky chili, leftover chili, leftover chilli, chili with
      beans
