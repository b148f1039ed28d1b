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
  toasting:
    verbs: toast
    flag: '{replacement} does not toast the same way. Add it as it is.'
  blooming:
    verbs: bloom
    sentencePhrases: bloom
    flag: '{replacement} does not bloom. Follow its packet to dissolve it.'
