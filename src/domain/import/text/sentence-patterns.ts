import { NUMBER_PATTERN } from '@domain/measurement/parse-number';

import { BRACKETED, buildAlternation } from '../line/word-patterns';

const COOKING_VERB = buildAlternation(`
  add, bake, baste, beat, blanch, blend, blitz, boil, braise, broil, carve, chill, chop, combine,
  cook, cream(?= butter), crush, deglaze, dice, dissolve, drain, dredge, fold, freeze(?! dried), fry,
  grate, grease, heat, knead, marinate, mash, melt, mix, peel, poach, pour, pre-?heat(?:ed)?, refrigerate,
  rinse, saut[eé], sear, season, serve, sift, simmer, soak, stir(?![- ]fry), strain, toss, whisk
`);

const EVERYDAY_VERB = buildAlternation(`
  adjust, allow, arrange, assemble, begin, break, bring, brush, check, clean, continue, cover,
  discard, divide, dump, eat, enjoy, fill, flip, keep, lay, leave, let, make, move, place, prepare,
  put, reduce, remove, repeat, return, scoop out, scrape, take, throw, transfer, trim, turn, wait, wash
`);

/** Verbs that start a direction and never the name of a food. */
export const STEP_VERB = `(?:${COOKING_VERB}|${EVERYDAY_VERB})`;

/** Verbs that can also start a food: "brown sugar", "cream cheese", "squeeze of lemon". */
const AMBIGUOUS_VERB = buildAlternation(`
  brown, butter, coat, cool, crack, cream, crumble, cut, dip, drizzle, drop, dry, dust, finish,
  form, garnish, get, grill, grind, layer, line, microwave, mince, oil, pat, press, process,
  pulse, puree, purée, rest, roast, roll, rub, scatter, set, shake, shape, shred, slice, spoon,
  spread, sprinkle, squeeze, start, steam, store, stuff, taste, toast, top, use, warm, whip, wrap
`);

const VERB_OBJECT = buildAlternation(
  'the, all, everything, together, until, into, onto, over, it, them, each, aside, well, with',
);
const LEAD_IN = buildAlternation('then, next, now, first, finally, meanwhile, just, [a-z]+ly');
const CLAUSE_OPENER = buildAlternation(
  '(?:in|on|with) (?:an?|the|your|another|large|medium|small|bowl), start by, before, as soon, once, when, while, after, using, meanwhile',
);

const COOKWARE = buildAlternation('blender, bowl, grill, oven, (?:sauce)?pan, pot, skillet');

/** "Squeeze of lime" and "butter for the pan" are nouns. */
const VERB_BEFORE_OBJECT = `${AMBIGUOUS_VERB} (?!of |for |or |to )`;
const CLEAR_COMMAND = `${STEP_VERB}(?! of )(?:[ ,.!]|$)|${AMBIGUOUS_VERB} for (?:about )?\\d`;
const LIKELY_COMMAND = `${VERB_BEFORE_OBJECT}(?:(?!for )[^ ,(]+ ){0,5}${VERB_OBJECT}\\b`;
const INSTRUCTION = new RegExp(
  `^(?:${CLAUSE_OPENER}[ ,]|(?:${LEAD_IN},? )?(?:${CLEAR_COMMAND}|${LIKELY_COMMAND}))`,
  'i',
);
const STARTS_WITH_AMBIGUOUS_VERB = new RegExp(`^${VERB_BEFORE_OBJECT}[^ ,]+ `, 'i');
const PRONOUN_OR_VERB = buildAlternation(`
  i, we, you, they, he, she, it, of us, is, are, was, were, will, would, has, have, had, should,
  could, this, that, until, can be, (?:i|we|you|it|that|here|there|don|can)['’][a-z]+
`);
const SENTENCE_WORD = new RegExp(`(?:^| )${PRONOUN_OR_VERB}(?: |$)`, 'i');
const COOKING_WORD = new RegExp(
  `\\b(?:${COOKING_VERB}|${AMBIGUOUS_VERB} (?:the|until|for \\d)|${COOKWARE})(?![a-z])`,
  'i',
);
const MAX_HEADING_WORD_COUNT = 8;
/** The verb of "To finish, pour over the glaze". */
const LATER_VERB = new RegExp(`(?:[,.:;]| and| then|^to) ${STEP_VERB} `, 'i');
const STARTS_WITH_AMOUNT = new RegExp(`^${NUMBER_PATTERN}`, 'i');
const CLAUSE_END = /[,;:] | [-–—]{1,2} |(?<=[a-z]{5})\. | (?:that|which|if|as|whatever) /i;
const ASIDES = new RegExp(BRACKETED, 'g');

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function hasSentenceEnd(text: string): boolean {
  return /[.!?…]["”)]?$/.test(text);
}

export function canBeHeading(text: string): boolean {
  return countWords(text) <= MAX_HEADING_WORD_COUNT && !hasSentenceEnd(text);
}

export function isInstruction(text: string): boolean {
  if (INSTRUCTION.test(text)) return true;
  if (STARTS_WITH_AMOUNT.test(text)) return false;
  const mainText = text.replace(ASIDES, '');
  const isLong = countWords(mainText) > MAX_HEADING_WORD_COUNT;
  if (STARTS_WITH_AMBIGUOUS_VERB.test(text)) return isLong || hasSentenceEnd(text);
  return isLong && LATER_VERB.test(mainText);
}

export function hasCookingWord(text: string): boolean {
  return COOKING_WORD.test(text);
}

function getFirstClause(text: string): string {
  return text.replace(ASIDES, '').split(CLAUSE_END, 1).join('').trim();
}

/** Tests the first clause only, since an ingredient's remark may be a sentence. */
export function hasSentenceGrammar(text: string): boolean {
  return SENTENCE_WORD.test(getFirstClause(text));
}

export function countFirstClauseWords(text: string): number {
  return countWords(getFirstClause(text));
}
