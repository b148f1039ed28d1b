verbSets:
  searing:
    verbs: brown, sear, grill, char, barbecue
    flag: '{replacement} will not sear the same way. Heat {them} through gently instead.'
  slow-cooking:
    verbs: braise, pressure cook, slow cook
    roleSets: [meat, seafood]
    flag: '{replacement} {does} not need long cooking. Cook the rest first and add {them} for the last 20 minutes.'
  shredding:
    verbs: shred, pull apart
    roleSets: [meat]
    flag: '{replacement} will not shred. Tear, chop or mash {them} instead.'
  pounding:
    verbs: pound out, butterfly, tenderize, tenderise, flatten
    sentencePhrases: mallet, pound the, pound each, pound to, pound until, pound them, pound it, pounded
    roleSets: [meat]
    flag: '{replacement} would break if pounded. Slice {them} to the same thickness instead.'
  rendering:
    verbs: render
    flag: '{replacement} give{s} off no fat. Cook {them} in a little oil instead.'
  shaping:
    verbs: shape, form
    flag: '{replacement} will not hold a shape alone. Add a binder, or choose another option.'
