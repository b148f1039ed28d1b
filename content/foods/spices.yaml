- genericTerms: [spices]
  gramsPerCup: 110
  foods:
    - terms: ground cinnamon, cinnamon, cinnamon powder, ceylon cinnamon
      gramsPerCup: 125
      genericTerms: [cinnamon, spices]
    - terms: ground cumin, cumin, cumin powder
      gramsPerCup: 96
      genericTerms: [cumin, spices]
    - terms: ground coriander, coriander powder
      gramsPerCup: 80
      genericTerms: [coriander, spices]
    - terms: ground ginger, ginger powder, dried ginger, powdered ginger
      gramsPerCup: 86
      genericTerms: [ginger, spices]
    - terms: ground turmeric, turmeric, turmeric powder, haldi, tumeric, curcuma
      gramsPerCup: 144
      genericTerms: [turmeric, spices]
    - terms: ground cloves, clove powder
      genericTerms: [cloves, spices]
    - ground nutmeg, nutmeg, whole nutmeg
    - ground mace, mace
    - ground allspice, allspice
    - ground cardamom, cardamom, cardamom powder
    - ground fennel, fennel powder
    - ground fenugreek, fenugreek, fenugreek powder
    - sumac, ground sumac, sumak
    - amchur, amchoor, amchur powder, mango powder, dried mango powder
    - anardana
    - annatto, achiote, annatto powder
    - terms: mustard powder, dry mustard, ground mustard, dried mustard
      genericTerms: [mustard, spices]
    - terms: english mustard powder
      possibleTags: [gluten]
    - terms: garlic powder, granulated garlic, garlic granules
      gramsPerCup: 150
    - onion powder, granulated onion, onion granules
    - dried onion flakes, onion flakes, dried minced onion, dried onion
    - garlic flakes, dried minced garlic, dried garlic
    - terms: asafoetida, asafetida, hing
      possibleTags: [gluten]
    - terms: mahlab, mahleb
      possibleTags: [nuts]

- genericTerms: [spices, seeds]
  gramsPerCup: 105
  foods:
    - cumin seeds, whole cumin, jeera
    - coriander seeds
    - fennel seeds, saunf
    - caraway seeds, caraway
    - anise seeds, aniseed, anise
    - mustard seeds, yellow mustard seeds, black mustard seeds, brown mustard seeds
    - fenugreek seeds, methi seeds
    - nigella seeds, nigella, kalonji, black onion seeds
    - celery seeds
    - dill seeds
    - ajwain, carom seeds
    - cardamom seeds
    - annatto seeds

- genericTerms: [spices]
  foods:
    - coriander
    - cinnamon stick, cinnamon quill, cassia, cassia bark
    - whole cloves, clove
    - cardamom pod, green cardamom, green cardamom pod, elaichi
    - black cardamom
    - allspice berry
    - star anise, star anise pod
    - juniper berry, juniper
    - saffron, saffron thread, saffron strand
    - licorice root, liquorice root
    - tonka bean
    - grains of paradise
    - mastic
    - spice, whole spices, ground spices

- genericTerms: [pepper]
  gramsPerCup: 110
  foods:
    - black pepper, pepper, ground black pepper, ground pepper, cracked pepper, cracked black
      pepper, freshly ground black pepper, pepper powder
    - white pepper, ground white pepper
    - peppercorn, black peppercorn, white peppercorn, green peppercorn
    - sichuan peppercorn, sichuan pepper, szechuan peppercorn, szechuan pepper
    - sansho
    - terms: pink peppercorn, pink pepper, mixed peppercorns
      possibleTags: [nuts]
