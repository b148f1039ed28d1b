# The verbs that options accept. A set with a `flag` is a technique, which outranks `ordinary`.
verbSets:
  ordinary:
    verbs: >-
      absorb, add, adhere, adjust, allow, alternate, appear, apply, are, arrange, assemble, bake,
      baste, batter, be, beat, become, begin, blanch, blend, blitz, blot, boil, bread, break, bring,
      broil, brown, brush, bubble, build, burn, buy, can, cause, check, chill, choose, chop, churn,
      cling, coat, combine, come, continue, cook, cool, cover, crack, cream, create, crisp, crowd,
      crumb, crumble, crush, cube, curl, cut, dab, darken, decant, decorate, deflate, defrost,
      deglaze, dice, dilute, dip, disappear, discard, dissolve, distribute, divide, dollop, dot,
      drain, drape, dredge, dress, dribble, drizzle, drop, dry, dump, dunk, dust, eat, empty,
      enclose, enjoy, evaporate, expand, fall, fan, feed, feel, fill, finish, fit, flip, float,
      flow, fluff, foam, fold, follow, form, freeze, frost, froth, fry, garnish, gather, get, give,
      glaze, go, grab, grate, grease, grill, grind, half, halve, hang, hard boil, harden, has, have,
      heap, heat, help, hold, incorporate, invert, is, keep, knead, ladle, lay, layer, leave, let,
      level, lie, lift, like, line, load, look, loosen, lose, lower, make, marinade, marinate, mash,
      massage, may, measure, melt, microwave, mince, mix, moisten, mound, move, nap, need, nestle,
      oil, omit, ooze, open, overcook, overcrowd, overlap, pack, pair, parboil, pass, pat, peel,
      pick, pierce, pile, pinch, pipe, place, plate, plunge, poach, poke, pop, portion, position,
      pour, prefer, preheat, prep, prepare, press, prevent, prick, process, provide, pull, pulse,
      purchase, puree, push, put, quarter, reach, reapply, recommend, reduce, refrigerate, reheat,
      release, remain, remove, repeat, replace, resemble, reserve, rest, return, rewarm, rinse, rip,
      rise, roast, roll, rotate, rub, run, salt, sandwich, saute, save, scald, scale, scatter,
      scoop, score, scrape, seal, sear, season, secure, seem, select, serve, set, settle, shake,
      shape, should, shower, shred, shrink, sieve, sift, simmer, sink, sit, sizzle, skewer, skip,
      slather, slice, slide, slip, smash, smear, smell, smooth, soak, soft boil, soften, space,
      splash, split, spoon, spray, spread, sprinkle, spritz, squeeze, squish, stack, stand, start,
      stay, steam, steep, stew, stick, stir, stop, store, strain, stream, strew, stuff, submerge,
      substitute, swap, sweat, sweeten, swell, swipe, swirl, swish, take, taste, tear, tend, test,
      thaw, thicken, thin, thread, throw, tie, tip, toast, top, toss, touch, toughen, transfer,
      trickle, trim, try, tuck, tumble, turn, twist, uncover, unfold, unmold, unpack, unroll,
      unwrap, use, want, warm, was, wash, watch, weave, weigh, were, whip, whisk, whizz, will, wilt,
      wipe, work, wrap
  toasting:
    verbs: toast
    flag: '{replacement} {does} not toast the same way. Add {them} as {they} {is}.'
  blooming:
    verbs: bloom
    sentencePhrases: bloom
    flag: '{replacement} does not bloom. Follow its packet to dissolve it.'
