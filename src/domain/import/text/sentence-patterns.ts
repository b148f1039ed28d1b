import { BRACKETED, buildAlternation } from '../line/word-patterns';

/** Verbs that start a direction and never the name of a food. */
export const STEP_VERB =
  buildAlternation(`add adjust allow arrange assemble bake baste beat blanch blitz boil
  braise bring broil carve check chill chop combine continue cook(?!s) cover crush deglaze discard dissolve
  divide drain dredge eat enjoy fill flip fold freeze fry grate heat knead lay leave let make marinate melt
  place poach pour preheat pre-heat prepare put reduce refrigerate remove repeat return rinse saute sauté
  scoop_out scrape sear season serve sift simmer soak stir(?![-_]fry) strain take throw toss transfer trim
  turn wait wash whisk`);

/** Verbs that can also start a food: "brown sugar", "cream cheese", "squeeze of lemon". */
const AMBIGUOUS_VERB =
  buildAlternation(`blend break brown brush butter coat cool crack cream crumble cut dice dip
  drizzle drop dry dust finish form garnish get grease grill grind keep layer line mash microwave mince mix
  oil pat peel press process pulse puree purée rest roast roll rub scatter set shake shape shred slice
  spoon spread sprinkle squeeze start steam store stuff taste toast top use warm whip wrap`);

const VERB_OBJECT = buildAlternation(
  'the all everything together until into onto over it them each aside well with',
);
const LEAD_IN = buildAlternation('then next now first finally meanwhile just [a-z]+ly');
const CLAUSE_OPENER = buildAlternation(
  'in_(?:an?|the|another) once when while after using meanwhile',
);

const INSTRUCTION = new RegExp(
  `^(?:${CLAUSE_OPENER}[ ,]|(?:${LEAD_IN},? )?(?:${STEP_VERB}(?:[ ,.!]|$)|${AMBIGUOUS_VERB} (?!of )(?:[^ ,(]+ ){0,5}${VERB_OBJECT}\\b))`,
  'i',
);
const STARTS_WITH_AMBIGUOUS_VERB = new RegExp(`^${AMBIGUOUS_VERB}\\b(?! of )`, 'i');
const SENTENCE_WORD = new RegExp(
  `(?:^| )${buildAlternation(`i we you they he she it us is are was were will would has have had
  should could this that until (?:i|we|you|it|that|here|there|don|can)['’][a-z]+ can_be`)}(?: |$)`,
  'i',
);
const ASIDES = new RegExp(BRACKETED, 'g');
const MAX_NAME_WORD_COUNT = 12;

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function hasSentenceEnd(text: string): boolean {
  return /[.!?…]["”)]?$/.test(text);
}

export function isInstruction(text: string): boolean {
  return INSTRUCTION.test(text) || (hasSentenceEnd(text) && STARTS_WITH_AMBIGUOUS_VERB.test(text));
}

function getFirstClause(text: string): string {
  return text
    .replace(ASIDES, '')
    .split(/[,;:] | [-–—]+ /, 1)
    .join('')
    .trim();
}

/** Tests the first clause only, since an ingredient's remark may be a sentence. */
export function hasSentenceGrammar(text: string): boolean {
  return SENTENCE_WORD.test(getFirstClause(text));
}

export function isTooLongForName(text: string): boolean {
  return countWords(getFirstClause(text)) > MAX_NAME_WORD_COUNT;
}
