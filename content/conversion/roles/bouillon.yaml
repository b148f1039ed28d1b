roleSets:
  bouillon:
    roles:
      - { id: liquid, label: ready-made broth, description: In this recipe it is already made up. }
      - { id: concentrate, label: seasoning, description: In this recipe it is a powder or paste. }
    cues:
      # "2 cups beef bouillon" is broth.
      - role: liquid
        line: cup, fl, fluid ounce, ml, pint, quart, liter, litre, can
        unless:
          {
            line: 'powder, powdered, granule, granulated, cube, base, paste, teaspoon, tsp, tablespoon, tbsp',
          }
      - { role: concentrate }
