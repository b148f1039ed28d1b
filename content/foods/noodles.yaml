- tags: [gluten]
  genericTerms: [noodles, pasta]
  foods:
    - terms: egg noodles, wide egg noodles, lokshen, kluski, spaetzle, spätzle, fine egg noodles,
        medium egg noodles, thin egg noodles
      tags: [gluten, eggs]
      genericTerms: [noodles, pasta]
      gramsPerCup: 40
      unitGrams: { package: 340, bag: 340, nest: 60 }
    - terms: cooked egg noodles, cooked wide egg noodles, cooked medium egg noodles
      tags: [gluten, eggs]
      genericTerms: [noodles, egg noodles, pasta]
      gramsPerCup: 160
    - terms: egg-free noodles, egg-free wide noodles
      genericTerms: [noodles, pasta]
      gramsPerCup: 40
    - terms: cooked egg-free noodles
      gramsPerCup: 160
    - terms: chinese egg noodles, wonton noodles, hong kong noodles, yi mein
      tags: [gluten, eggs]
      gramsPerCup: 40
      unitGrams: { nest: 60 }
    - terms: fresh chinese egg noodles, fresh egg noodles, fresh thin egg noodles
      tags: [gluten, eggs]
    - terms: lo mein noodles, lo mein, chow mein noodles, chow mein, pancit canton, chinese noodles,
        stir-fry noodles, hakka noodles
      possibleTags: [eggs]
    - terms: fresh chinese noodles, fresh lo mein noodles, fresh chow mein noodles, fresh wheat
        noodles, hokkien noodles, yakisoba, yakisoba noodles, shanghai noodles, straight-to-wok
        noodles, fresh udon, fresh udon noodles, frozen udon, frozen udon noodles
      possibleTags: [eggs]
    - terms: ramen noodles, ramen, instant ramen, instant ramen noodles, instant noodles, ramyeon,
        ramyun, maggi noodles
      # Most of these come from the flavor packet.
      possibleTags: [eggs, soy, sesame, meat, dairy, fish, shellfish]
      unitGrams: { package: 85, packet: 85, block: 85 }
    - terms: udon noodles, udon, kalguksu, kishimen
      unitGrams: { package: 200, packet: 200 }
    - wheat noodles, somen, somen noodles, somyeon, misua, knife-cut noodles, hand-pulled noodles,
      wheat vermicelli, seviyan, semiya, reshteh, wholemeal noodles, whole wheat noodles
    - soba noodles, soba
- genericTerms: [noodles]
  foods:
    - terms: noodles
      possibleTags: [gluten, eggs]
    - terms: vermicelli, vermicelli noodles
      possibleTags: [gluten]
    - terms: buckwheat noodles, buckwheat soba, buckwheat soba noodles, naengmyeon
      possibleTags: [gluten]
    - gluten-free soba noodles, juwari soba
    - terms: gluten-free noodles, gluten-free wide noodles
      possibleTags: [eggs]
      gramsPerCup: 40
    - terms: rice noodles, flat rice noodles, rice stick noodles, rice sticks, pad thai noodles, pho
        noodles, banh pho, brown rice noodles
      gramsPerCup: 90
    - wide rice noodles, thick rice noodles, ho fun, chow fun, chow fun noodles, sen yai, kway teow
    - terms: cooked rice noodles
      gramsPerCup: 175
    - fresh rice noodles
    - rice vermicelli, rice vermicelli noodles, vermicelli rice noodles, thin rice noodles, bee
      hoon, bihon, mei fun, idiyappam
    - terms: rice ramen noodles, rice ramen, brown rice ramen, millet ramen
      unitGrams: { package: 85, packet: 85, block: 85 }
    - glass noodles, cellophane noodles, bean thread noodles, bean threads, mung bean noodles, mung
      bean vermicelli, harusame, sotanghon
    - sweet potato noodles, sweet potato glass noodles, sweet potato starch noodles, dangmyeon,
      japchae noodles
    - kelp noodles
    - terms: shirataki noodles, shirataki, konjac noodles, konnyaku
      possibleTags: [soy]
