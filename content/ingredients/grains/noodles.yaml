- id: ramen-noodles
  name: Ramen noodles
  emoji: 🍜
  foods: [ramen noodles]
  roleSet: noodle
  basis: 8 oz
  options:
    - id: ramen-noodles-rice-ramen-noodles
      name: Rice ramen noodles
      components: [8 oz rice ramen noodles]
      prep:
        - Boil them apart from the broth, then rinse.
      tradeoffs: Softer and less springy.
      limits: They come without a flavor packet, and are too hard to eat raw in salads.
    - id: ramen-noodles-rice-noodles
      name: Rice noodles
      components: [8 oz rice noodles]
      prep: [Soak or boil them as the packet says.]
      tradeoffs: Smooth and slippery instead of chewy.
      limits: They break up if left in hot broth.
    - id: ramen-noodles-thin-spaghetti
      name: Thin spaghetti
      components: [8 oz thin spaghetti]
      convertible: false
      prep:
        - Boil it with 2 teaspoons of baking soda per quart of water, then rinse.
      tradeoffs: Springy and close to fresh ramen.
      limits: The water foams, and it takes longer than instant noodles.

- id: chinese-noodles
  name: Chinese wheat and egg noodles
  emoji: 🥡
  foods: [lo mein noodles, chinese egg noodles, wheat noodles, noodles]
  roleSet: noodle
  basis: 8 oz
  options:
    - id: chinese-noodles-rice-noodles
      name: Rice noodles
      components: [8 oz rice noodles]
      prep:
        - Soak or boil them until just tender, then rinse and toss with a little oil.
      tradeoffs: Lighter and more slippery.
      limits: They break if stirred hard. Use about half the weight if the recipe means fresh noodles.
    - id: chinese-noodles-spaghetti
      name: Spaghetti
      components: [8 oz spaghetti]
      convertible: false
      prep:
        - Boil it until just tender, then rinse.
      tradeoffs: Firm, and it holds up well in a wok.
      limits: It takes about 10 minutes to cook.

- id: egg-noodles
  name: Egg noodles
  emoji: 🍜
  foods: [egg noodles]
  basis: 8 oz
  options:
    - id: egg-noodles-egg-free-wide-noodles
      name: Egg-free wide noodles
      components: [8 oz egg-free wide noodles]
      qualifier: egg-free
      prep:
        - Look for eggless ribbons, or break up dried fettuccine.
      tradeoffs: Paler and a little firmer.
      limits: They contain wheat. Yolk-free noodles still have egg white.
      rewrite: egg-free noodles
    - id: egg-noodles-gluten-free-wide-noodles
      name: Gluten-free wide noodles
      components: [8 oz gluten-free wide noodles]
      qualifier: gluten-free
      prep: [Stir often and taste 2 minutes early.]
      tradeoffs: Tender, and quicker to break.
      limits: They soften in soup that stands. Many brands contain egg.
      rewrite: gluten-free noodles
    - id: egg-noodles-fusilli
      name: Fusilli
      components: [8 oz fusilli]
      prep: [Choose a dried kind and check the label for egg., Boil it for the time on the packet.]
      tradeoffs: Firmer and less rich.
      limits: It needs 2 or 3 minutes longer.
    - id: egg-noodles-brown-rice-pasta
      name: Brown rice pasta
      components: [8 oz brown rice pasta]
      prep:
        - Choose spirals or broken ribbons, and boil them separately.
      tradeoffs: Mild and tender.
      limits: It falls apart in soup that stands, so add it when serving.

- id: udon
  name: Udon noodles
  emoji: 🍜
  foods: [udon noodles]
  basis: 8 oz
  options:
    - id: udon-wide-rice-noodles
      name: Wide rice noodles
      components: [8 oz wide rice noodles]
      prep: [Soak or boil them as the packet says.]
      tradeoffs: Flat and silky instead of plump.
      limits: If you replace ready-cooked udon with dried noodles, use half the weight and cook them first.
      rewrite: rice noodles
    - id: udon-sweet-potato-noodles
      name: Sweet potato noodles
      components: [8 oz sweet potato noodles]
      prep:
        - Boil them for 6 to 7 minutes, then rinse.
      tradeoffs: Just as chewy, but thin and glassy.
      limits: They soak up broth as they stand.

- id: soba
  name: Soba noodles
  emoji: 🍜
  foods: [soba noodles, buckwheat noodles]
  basis: 8 oz
  options:
    - id: soba-gluten-free-soba-noodles
      name: Gluten-free soba noodles
      components: [8 oz gluten-free soba noodles]
      qualifier: gluten-free
      prep: [Look for 100% buckwheat., Simmer gently and rinse well.]
      tradeoffs: Nuttier and more fragile.
      limits: They break up in a stir-fry.
    - id: soba-brown-rice-noodles
      name: Brown rice noodles
      components: [8 oz brown rice noodles]
      prep:
        - Boil them until just tender, then rinse.
      tradeoffs: Milder and paler.
      limits: They stiffen in the fridge.
    - id: soba-whole-wheat-spaghetti
      name: Whole wheat spaghetti
      components: [8 oz whole wheat spaghetti]
      convertible: false
      prep:
        - Boil it for the time on the packet, then rinse.
      tradeoffs: Similarly earthy, and firmer.
      limits: It takes twice as long to cook.

- id: rice-noodles
  name: Rice noodles
  emoji: 🍜
  foods: [rice noodles, rice vermicelli, wide rice noodles]
  basis: 8 oz
  options:
    - id: rice-noodles-glass-noodles
      name: Glass noodles
      components: [8 oz glass noodles]
      prep: [Soak them in hot water until soft.]
      tradeoffs: Clear, and more bouncy.
      limits: They soak up more sauce.
    - id: rice-noodles-linguine
      name: Linguine
      components: [8 oz linguine]
      convertible: false
      prep:
        - Boil it until tender, then rinse.
      tradeoffs: Heavier, with a taste of wheat.
      limits: Soaking alone will not cook it.

- id: glass-noodles
  name: Glass noodles
  emoji: 🍜
  foods: [glass noodles, sweet potato noodles]
  basis: 8 oz
  options:
    - id: glass-noodles-rice-vermicelli
      name: Rice vermicelli
      components: [8 oz rice vermicelli]
      prep: [Soak it in hot water for 3 to 5 minutes.]
      tradeoffs: White instead of clear, and less chewy.
      limits: It breaks up in long braises.
    - id: glass-noodles-angel-hair-pasta
      name: Angel hair pasta
      components: [8 oz angel hair pasta]
      convertible: false
      prep:
        - Boil it for 3 minutes, then rinse.
      tradeoffs: Softer, with a taste of wheat.
      limits: Soaking alone will not cook it.

- id: dumpling-wrappers
  name: Dumpling and wonton wrappers
  emoji: 🥟
  foods: [wonton wrappers, dumpling wrappers]
  basis: 1
  verbSets: [shaping]
  options:
    - id: dumpling-wrappers-egg-free-dumpling-wrappers
      name: Egg-free dumpling wrappers
      components: [1 egg-free dumpling wrappers]
      qualifier: egg-free
      prep:
        - Look for white wrappers of a similar size, made from flour, water and salt.
      tradeoffs: A little thicker and chewier.
      limits: They contain wheat, and blister less when fried.
    - id: dumpling-wrappers-rice-paper-wrappers
      name: Rice paper wrappers
      components: [1 rice paper wrappers]
      convertible: false
      prep:
        - Dip each one in water until just pliable.
        - Wrap tightly and pan-fry in a little oil, since they fall apart if boiled.
      tradeoffs: Crisp outside and chewy inside.
      limits: They fall apart if boiled, and stick to each other.

- id: fresh-noodles
  name: Fresh and ready-cooked noodles
  emoji: 🥡
  foods: [fresh chinese noodles, fresh chinese egg noodles]
  basis: 8 oz
  options:
    - id: fresh-noodles-fresh-rice-noodles
      name: Fresh rice noodles
      components: [8 oz fresh rice noodles]
      prep: [Loosen them in hot water for a minute.]
      tradeoffs: Softer and more slippery.
      limits: They break if boiled for long or stirred hard.
      rewrite: rice noodles
    - id: fresh-noodles-dried-rice-noodles
      name: Dried rice noodles
      components: [4 oz rice noodles]
      convertible: false
      prep:
        - Soak or boil them as the packet says, then drain.
      tradeoffs: Lighter and less springy.
      limits: They have to be cooked before they go into a wok.

- id: egg-roll-wrappers
  name: Egg roll and spring roll wrappers
  emoji: 🥠
  foods: [egg roll wrappers, spring roll pastry]
  basis: 1
  verbSets: [shaping]
  options:
    - id: egg-roll-wrappers-egg-free-spring-roll-wrappers
      name: Egg-free spring roll wrappers
      components: [1 egg-free spring roll wrappers]
      qualifier: egg-free
      prep: [Look in the freezer for wheat wrappers of a similar size.]
      tradeoffs: Thinner, with a smooth, brittle crust.
      limits: They contain wheat, and dry out fast unless covered.
      rewrite: egg-free wrappers
    - id: egg-roll-wrappers-rice-paper-wrappers
      name: Rice paper wrappers
      components: [1 rice paper wrappers]
      convertible: false
      prep:
        - Dip each one in water until just pliable.
        - Let the rolls dry for 10 minutes, and fry them well apart.
      tradeoffs: Blistered and crisp, with a little chew.
      limits: They stick to each other and stay pale.

- id: cooked-egg-noodles
  name: Cooked egg noodles
  emoji: 🍜
  foods: [cooked egg noodles]
  basis: 1 cup
  options:
    - id: cooked-egg-noodles-egg-free-noodles
      name: Egg-free noodles
      components: [1 cup cooked egg-free noodles]
      prep: [Choose wheat noodles of a similar width.]
      tradeoffs: Paler and a little firmer.
      limits: They contain wheat.
      rewrite: egg-free noodles
    - id: cooked-egg-noodles-rice-noodles
      name: Rice noodles
      components: [1 cup cooked rice noodles]
      prep:
        - Choose a similar width, and toss them with a little oil.
      tradeoffs: Softer and more slippery.
      limits: They clump as they cool.
      rewrite: rice noodles
