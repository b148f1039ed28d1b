import { NUMBER_PATTERN } from '@domain/measurement/parse-number';

import { buildAlternation, SIZE_WORD } from './word-patterns';

/** Words that describe a food and cannot be its name. */
export const ADJECTIVE = buildAlternation(`
  ${SIZE_WORD}, smaller, larger, [a-z-]{2,20}(?:[^e]ed|less|-free|-in|-on), fresh, frozen, raw,
  ripe, firm, soft, hard, cold, warm, hot, cool, dry, lean, thin, thick, fine, coarse, whole,
  plain, sweet, tart, mild, spicy, crisp, crusty, creamy, smooth, crunchy, natural, organic, good,
  strong, light, dark, red, green, yellow, white, black, brown, young, tender, juicy, stale,
  neutral, ground, very, and, or
`);

export const ADVERB = buildAlternation(`
  very, well, just, finely, coarsely, roughly, thinly, thickly, lightly, freshly, firmly, loosely,
  tightly, fully, slightly, diagonally, rough, coarse
`);

/** Preparations that can be part of a product's name: "minced beef", "toasted sesame oil". */
export const PRODUCT_PREPARATION = buildAlternation(`
  chopped, minced, diced, sliced, grated, shredded, crushed, crumbled, cubed, melted, softened,
  peeled, pitted, toasted, sifted, beaten, mashed, cooked, packed
`);

/** What the cook does to a food before the first step. */
export const PREPARATION = buildAlternation(`
  ${PRODUCT_PREPARATION}, boned, broken, butterflied, chilled, cleaned, cored, defrosted,
  deseeded, deveined, dissolved, divided, drained, halved, hulled, juiced, julienned, leveled,
  levelled, lukewarm, picked, pureed, puréed, quartered, refrigerated, rinsed,
  room[- ]temperature, scrubbed, seeded, separated, shaved, shelled, shucked, skinned, slivered,
  smashed, snipped, soaked, spooned, stemmed, stoned, thawed, torn, trimmed, uncooked, unpacked,
  unpeeled, washed, zested
`);

const PURPOSE = buildAlternation(
  'taste, serve, garnish, decorate, finish, cover, coat, dust, grease, top, fry',
);

/** The words that end a name and start a remark, even without a comma. */
export const REMARK_OPENER = buildAlternation(`
  to ${PURPOSE}, for, as (?:needed|required|desired|necessary), if, such as, like, plus, [+],
  optional, preferably, at room, about, (?:or|and) (?:more|less|to taste|as needed),
  cut (?:in|into), (?:or|and|in|from) (?:about )?(?=[\\d¼-¾⅐-⅞])${NUMBER_PATTERN}(?!%)[a-z]*,
  (?:${ADVERB} ){0,2}${PREPARATION}(?=$|[,;]| (?:and|in|into|with|[(]))
`);
