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
