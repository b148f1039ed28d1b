# A replacement has no bones or shell, so it stands for only this share of a stated weight.
edibleShares:
  # "2 (1 1/2-pound) lobsters", but not their tails or meat.
  - {
      pattern: '\b(?:lobsters|crabs|(?:live|whole)\b.* (?:lobster|crab))\b',
      unless: '^(?:(?! or ).)*(?:tail|meat|soft)',
      share: 0.3,
    }
  # "1 (3 lb) rabbit", but not "1 lb rabbit". The options for a jointed chicken allow for its bones.
  - foods: [rotisserie chicken, turkey, duck, rabbit]
    isCounted: true
    unless: 'boneless|breast|thigh'
    share: 0.6
  # "2 whole trout, gutted".
  - {
      pattern: '\b(?:gutted|scaled and|heads? and tails?)\b',
      unless: 'fill?et|shrimp|prawn',
      share: 0.6,
    }
  - pattern: '\b(?:bone[ -]in|on the bone|with (?:the )?(?:skin and )?bones?)\b'
    unless: boneless
    share: 0.75
  # Sold on the bone unless the line says otherwise: "3 lb chicken breast halves", "2 lb chicken thighs".
  - foods: [chicken breast, whole chicken breast, chicken thigh]
    pattern: '\b(?:breast halves|split|whole|thighs|skin[ -]on|with (?:the )?skin)\b'
    unless: 'boneless|boned|skinless|fill?et|meat|cut |cubed|diced|sliced|chopped|pounded|\b[4-8][ -](?:ounce|oz)'
    share: 0.75
