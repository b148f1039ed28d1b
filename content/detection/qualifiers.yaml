# A qualifier changes the tags of its own food only. It stands before the food unless `position`
# says otherwise. `cancelsTags` are removed, `weakensTags` become brand-dependent, and
# `addsTags` and `addsPossibleTags` are added.
qualifiers:
  - terms: vegan, vegan friendly, plant based, violife, daiya, alpro, gardein, follow your heart
    cancelsTags: [meat, fish, shellfish, dairy, eggs, honey]
  - terms: vegetarian, vegetarian friendly, meatless, meat free
    cancelsTags: [meat, fish, shellfish]
  - terms: no chicken, no beef, chickenless, beefless, rennet free, gelatin free, gelatine free
    cancelsTags: [meat]
  - terms: fish free, fishless, anchovy free
    cancelsTags: [fish]
  - terms: shellfish free
    cancelsTags: [shellfish]
  - terms: dairy free, dairyfree, df, milk free
    cancelsTags: [dairy]
  # A product labelled "non-dairy" may have casein.
  - terms: non dairy, nondairy
    weakensTags: [dairy]
  - terms: egg free, eggless
    cancelsTags: [eggs]
  - terms: gluten free, glutenfree, gf
    cancelsTags: [gluten]
  # These products are often made with almond flour.
  - { terms: grain free, cancelsTags: [gluten], addsPossibleTags: [nuts] }
  - { terms: 'paleo, keto', addsPossibleTags: [nuts] }
  - terms: gluten and dairy free, dairy and gluten free
    cancelsTags: [gluten, dairy]
  # Not "egg and dairy free", which would hide the egg of "whisk the egg and dairy-free milk".
  - terms: dairy and egg free
    cancelsTags: [dairy, eggs]
  # A "nut-free" label does not always cover peanuts.
  - terms: nut free
    cancelsTags: [nuts]
    weakensTags: [peanuts]
  - terms: tree nut free
    cancelsTags: [nuts]
  - terms: peanut free
    cancelsTags: [peanuts]
  - terms: soy free, soya free
    cancelsTags: [soy]
  - terms: sesame free
    cancelsTags: [sesame]
  - terms: >-
      alcohol free, non alcoholic, nonalcoholic, non alcohol, zero proof, zero alcohol,
      dealcoholized, dealcoholised
    cancelsTags: [alcohol]
  # These products may still have rye, barley or a dusting of flour.
  - terms: wheat free, flourless
    weakensTags: [gluten]
  # Imitations often keep some of the original: egg white, casein, pollock.
  - terms: imitation, mock, faux, fake, artificial
    weakensTags: [meat, shellfish, dairy, eggs, honey, alcohol, nuts]
  - terms: >-
      substitute, alternative, replacer, replacement, analog, analogue, style, flavor, flavour,
      flavored, flavoured, flavoring, flavouring
    position: after
    weakensTags:
      [gluten, dairy, eggs, nuts, peanuts, soy, sesame, fish, shellfish, alcohol, meat, honey]
  - { terms: 'buttered, creamed, cheesy, cheesey', addsTags: [dairy] }
  - { terms: 'breaded, battered, crumbed', addsTags: [gluten], addsPossibleTags: [dairy, eggs] }
  - { terms: malted, addsTags: [gluten] }
  - { terms: 'brandied, boozy, spiked, alcoholic', addsTags: [alcohol] }
  - { terms: honeyed, addsTags: [honey] }
  - { terms: 'buttery, milky', addsPossibleTags: [dairy] }
  - { terms: frosted, addsPossibleTags: [dairy, eggs] }
  - { terms: eggy, addsPossibleTags: [eggs] }
  - { terms: 'nutty, pralined', addsPossibleTags: [nuts, peanuts] }
  - { terms: 'floured, dredged, malty', addsPossibleTags: [gluten] }
  - { terms: 'crusted, encrusted, stuffed', addsPossibleTags: [gluten, dairy, eggs, nuts] }
  - { terms: 'drunken, tipsy', addsPossibleTags: [alcohol] }

# What a product that is made without a tag may hold in its place.
substituteTags:
  dairy: [soy, nuts]
  eggs: [soy]
  peanuts: [nuts, soy, sesame]
  meat: [soy, gluten, eggs, dairy]
  fish: [soy, gluten]
  shellfish: [soy, gluten, fish]
