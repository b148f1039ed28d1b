roleSets:
  egg:
    cues:
      # What the line or its heading says.
      - role: cooked-whole
        line: boiled, hardboiled, hard cooked, soft cooked, poached, fried, jammy, sunny side, peeled, chopped, sliced, quartered, dyed, in shell
      - role: savory-wash
        line: $washWords
        recipe: $savoryFoods
        unless: { line: 'plus, divided, reserve, save' }
      - role: wash
        line: $washWords
        unless: { line: 'plus, divided, reserve, save' }
      - { role: savory-wash, line: [glaze, beaten], recipe: $savoryFoods }
      - { role: wash, line: [glaze, beaten] }
      - { role: savory-wash, group: $washWords, recipe: $savoryFoods }
      - { role: wash, group: $washWords }
      - { role: coating, group: $coatingGroups }
      - { role: omelet, title: 'scramble, scrambled', sentence: $omeletMethods }
      - { role: scrambled, title: 'scramble, scrambled', unless: { group: $doughGroups } }
      - role: omelet
        title: 'omelet, omelette, frittata'
        line: white
        unless: { line: yolk, step: 'peak, stiff' }
