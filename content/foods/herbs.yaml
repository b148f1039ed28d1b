- genericTerms: [herbs]
  foods:
    - terms: fresh basil, basil, basil leaves, fresh basil leaves, sweet basil
      gramsPerCup: 24
      genericTerms: [basil, herbs]
      unitGrams: { bunch: 60, handful: 12, sprig: 2 }
    - terms: thai basil, thai basil leaves, holy basil
      gramsPerCup: 24
      genericTerms: [basil, herbs]
      unitGrams: { bunch: 60, handful: 12 }
    - terms: fresh parsley, parsley, flat-leaf parsley, italian parsley, curly parsley, parsley leaves
      gramsPerCup: 60
      genericTerms: [parsley, herbs]
      unitGrams: { bunch: 60, handful: 15, sprig: 1 }
    - terms: cilantro, fresh cilantro, cilantro leaves, fresh coriander, coriander leaves, chopped
        coriander
      gramsPerCup: 45
      genericTerms: [coriander, herbs]
      unitGrams: { bunch: 60, handful: 15, sprig: 1 }
    - terms: fresh mint, mint, mint leaves, fresh mint leaves, spearmint, mint sprig
      gramsPerCup: 45
      genericTerms: [mint, herbs]
      unitGrams: { bunch: 40, handful: 12, sprig: 1 }
    - terms: fresh dill, dill, dill frond, dill sprig
      gramsPerCup: 45
      genericTerms: [dill, herbs]
      unitGrams: { bunch: 30, sprig: 1 }
    - terms: fresh thyme, thyme sprig, thyme leaves, fresh thyme leaves, lemon thyme
      gramsPerCup: 38
      genericTerms: [thyme, herbs]
      unitGrams: { sprig: 0.4 }
    - terms: fresh rosemary, rosemary sprig, rosemary leaves
      gramsPerCup: 32
      genericTerms: [rosemary, herbs]
      unitGrams: { sprig: 1 }
    - terms: fresh sage, sage leaves, fresh sage leaves
      gramsPerCup: 32
      genericTerms: [sage, herbs]
    - terms: fresh oregano, oregano leaves, oregano sprig
      gramsPerCup: 45
      genericTerms: [oregano, herbs]
      unitGrams: { sprig: 1 }
    - terms: fresh tarragon, tarragon, tarragon leaves
      gramsPerCup: 45
      genericTerms: [tarragon, herbs]
      unitGrams: { sprig: 1 }
    - terms: chives, fresh chives
      gramsPerCup: 48
      unitGrams: { bunch: 25 }
    - fresh marjoram
    - chervil
    - garlic chives, chinese chives
    - fennel frond
    - celery leaves
    - lovage
    - summer savory, winter savory
    - lemon balm
    - lemon verbena
    - shiso, perilla, perilla leaves
    - culantro
    - vietnamese coriander, rau ram
    - epazote
    - hoja santa
    - coriander root, cilantro stem
    - herb, fresh herbs, soft herbs

- genericTerms: [herbs]
  foods:
    - thyme
    - rosemary
    - sage

- genericTerms: [herbs]
  gramsPerCup: 48
  foods:
    - terms: dried oregano, oregano, dried oregano leaves, ground oregano
      genericTerms: [oregano, herbs]
    - terms: dried basil, dried basil leaves
      genericTerms: [basil, herbs]
    - terms: dried thyme, dried thyme leaves, ground thyme
      genericTerms: [thyme, herbs]
    - mexican oregano
    - dried rosemary
    - dried sage, rubbed sage, ground sage
    - dried parsley, parsley flakes
    - dried dill, dill weed, dried dill weed, dried dillweed
    - dried mint
    - dried tarragon
    - dried marjoram, marjoram
    - dried chives
    - dried cilantro
    - dried herbs, mixed herbs, dried mixed herbs
    - herbes de provence
    - fines herbes
    - bouquet garni

- foods:
    - bay leaf, bay, tej patta, bayleaf, laurel
    - curry leaves
    - makrut lime leaves, kaffir lime leaves, lime leaves
    - pandan, pandan leaves
    - dried fenugreek leaves, kasuri methi, kasoori methi, fenugreek leaves, methi
    - terms: lemongrass paste
      possibleTags: [dairy]
    - terms: lemongrass, lemon grass, lemongrass stalk
      pieceGrams: 20
      unitGrams: { stalk: 20, stick: 20 }
      gramsPerCup: 67

- foods:
    - lavender, dried lavender, lavender bud
    - rose petal, dried rose petal, rosebud
    - hibiscus, hibiscus flower, flor de jamaica
    - elderflower
    - chamomile, camomile
    - edible flower
    - nasturtium
    - violet
    - borage
    - squash blossom, zucchini flower, courgette flower
    - banana blossom
    - butterfly pea flower
- foods:
    - angelica
    - hyssop
    - hops, hop pellets
    - rue
    - woodruff
    - mugwort
    - wormwood
    - yarrow
    - meadowsweet
    - verbena, vervain
    - linden, lime blossom
    - orange blossom
    - jasmine
    - rosehip
    - marigold, calendula
    - cornflower
    - geranium
    - pansy
    - chrysanthemum
    - osmanthus
    - safflower
    - sunflower
    - eucalyptus
    - myrtle, lemon myrtle
    - gentian
    - ginseng
    - echinacea
    - valerian
    - ashwagandha
    - milk thistle
    - honeysuckle
    - honeybush
    - bee balm
    - peppermint
    - pennyroyal
    - salad burnet
    - sweet cicely
    - recao
    - laksa leaves
    - huacatay
    - papalo
    - tulsi
    - sassafras, filé powder, gumbo filé
    - sarsaparilla
    - spruce tips, pine needles
    - dried savory
    - wattleseed
    - cubeb, long pepper
    - canela
    - guarana
    - terms: licorice, liquorice
      possibleTags: [gluten, meat]
