# The verbs that options accept. A set with a `flag` is a technique, which outranks `ordinary`.
verbSets:
  ordinary:
    verbs: >-
      absorb, add, adjust, allow, alternate, apply, are, arrange, assemble, bake, baste, batter, be,
      beat, become, begin, blanch, blend, blitz, blot, boil, bread, break, bring, broil, brown,
      brush, bubble, build, burn, can, cause, check, chill, choose, chop, coat, combine, come,
      continue, cook, cool, cover, crack, cream, create, crisp, crumb, crumble, crush, cube, cut,
      dab, decant, decorate, deglaze, dice, dilute, dip, discard, dissolve, distribute, divide,
      dollop, dot, drain, drape, dredge, dress, drizzle, drop, dry, dump, dunk, dust, eat, empty,
      enjoy, fall, fan, feed, feel, fill, finish, fit, flip, float, fluff, foam, fold, follow, form,
      freeze, frost, fry, garnish, gather, get, give, glaze, go, grab, grate, grease, grill, grind,
      half, halve, hard boil, harden, has, have, heat, help, hold, incorporate, invert, is, keep,
      knead, ladle, lay, layer, leave, let, level, lift, like, line, look, loosen, lose, lower,
      make, marinade, marinate, mash, massage, may, measure, melt, microwave, mince, mix, moisten,
      mound, move, need, nestle, oil, omit, open, pack, pair, pass, pat, peel, pierce, pile, pinch,
      pipe, place, plate, plunge, poach, poke, pop, portion, pour, prefer, preheat, prep, prepare,
      press, prevent, prick, process, provide, pull, pulse, puree, push, put, quarter, reach,
      recommend, reduce, refrigerate, reheat, release, remain, remove, repeat, replace, reserve,
      rest, return, rinse, rip, rise, roast, roll, rub, salt, sandwich, saute, save, scald, scale,
      scatter, scoop, score, scrape, seal, sear, season, seem, serve, set, shake, shape, should,
      shred, sieve, sift, simmer, sit, sizzle, skewer, skip, slather, slice, slide, smash, smear,
      smell, smooth, soak, soft boil, soften, splash, split, spoon, spray, spread, sprinkle, spritz,
      squeeze, squish, stack, start, stay, steam, steep, stew, stir, stop, store, strain, stream,
      stuff, submerge, substitute, swap, sweat, sweeten, swirl, swish, take, taste, tear, tend,
      test, thaw, thicken, thin, thread, throw, tie, tip, toast, top, toss, transfer, trim, try,
      tuck, tumble, turn, twist, unfold, unmold, unroll, unwrap, use, want, warm, was, wash, weigh,
      were, whip, whisk, whizz, will, wipe, work, wrap
  melting:
    verbs: melt
    flag: '{replacement} will not melt the same way. Stir it in or warm it through instead.'
  browning-butter:
    verbs: brown, clarify
    sentencePhrases: >-
      brown butter, browned butter, milk solids, beurre noisette, nutty aroma, smells nutty, nutty
      smell, nutty smelling, nut brown, brown specks, brown flecks, butter browns, butter turns brown
    roleSets: [fat]
    flag: '{replacement} will not brown or clarify. Just warm it, and expect a milder flavor.'
  creaming:
    verbs: cream
    roleSets: [fat]
    flag: '{replacement} will not turn light and fluffy. Whisk it in, and expect a denser result.'
  cutting-in:
    verbs: cut in, rub in
    sentencePhrases: pastry cutter, pastry blender, pea sized
    roleSets: [fat]
    flag: '{replacement} cannot be cut or rubbed in. Stir it in, and expect a less flaky result.'
  whipping:
    verbs: whip up
    sentencePhrases: peak, until stiff, tripled in volume, triple in volume, ribbon stage
    roleSets: [egg, cream]
    flag: '{replacement} will not whip to peaks. Choose an option that whips, or expect a denser result.'
  separating:
    verbs: separate
    roleSets: [egg]
    flag: '{replacement} has no yolks and whites to separate. Decide which part of the method it replaces.'
  tempering:
    verbs: temper
    sentencePhrases: to temper, tempering
    roleSets: [egg]
    flag: '{replacement} needs no tempering. Whisk it in, then simmer until thick.'
  cracking:
    verbs: crack
    flag: '{replacement} has no shell to crack. Just add it.'
  scrambling:
    verbs: scramble
    roleSets: [egg]
    flag: '{replacement} will not scramble. Choose an option that does, or leave it out.'
  grating:
    verbs: grate, shave
    flag: '{replacement} cannot be grated. Sprinkle or crumble it instead.'
  searing:
    verbs: brown, sear, grill, char, barbecue
    flag: '{replacement} will not sear the same way. Heat it through gently instead.'
  slow-cooking:
    verbs: braise, pressure cook, slow cook
    roleSets: [meat, seafood]
    flag: '{replacement} does not need long cooking. Cook the rest first and add it for the last 20 minutes.'
  shredding:
    verbs: shred, pull apart
    roleSets: [meat]
    flag: '{replacement} will not shred. Tear, chop or mash it instead.'
  pounding:
    verbs: pound out, butterfly, tenderize, tenderise, flatten
    sentencePhrases: mallet, pound the, pound each, pound to, pound until, pound them, pound it, pounded
    roleSets: [meat]
    flag: '{replacement} would break if pounded. Slice it to the same thickness instead.'
  rendering:
    verbs: render
    sentencePhrases: rendered, fat renders
    flag: '{replacement} gives off no fat. Cook it in a little oil instead.'
  shaping:
    verbs: shape, form
    flag: '{replacement} will not hold a shape alone. Add a binder, or choose another option.'
  kneading:
    verbs: knead
    flag: 'Dough made with {replacement} will not turn stretchy. Mix it until smooth instead of kneading.'
  toasting:
    verbs: toast
    flag: '{replacement} does not toast the same way. Add it as it is.'
  flambeing:
    verbs: flambe, ignite
    sentencePhrases: flambe, ignite, set alight, flames subside, flames die
    roleSets: [alcohol]
    flag: '{replacement} will not catch light. Skip the flame and simmer for a minute instead.'
  blooming:
    verbs: bloom
    sentencePhrases: bloom
    flag: '{replacement} does not bloom. Follow its packet to dissolve it.'
