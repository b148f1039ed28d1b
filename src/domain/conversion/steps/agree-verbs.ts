import { getPhraseKey } from '@domain/guide/tokenize';

import type { Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey } from '../analysis/split-sentences';
import { getGrammarWords } from '../rules/compile-grammar';
import { isAdverb, SUBORDINATORS } from '../rules/function-words';
import { getWord, replaceWord } from './edit-words';
import type { RewriteContext } from './rewrite-context';
import type { StepChanges } from './step-changes';

/** The number that the words around a replacement must take, and where their edits go. */
export interface Agreement {
  isPlural: boolean;
  changes: StepChanges;
  context: RewriteContext;
}

const SIBILANT_ENDING = /(?:ch|sh|ss|x|o)$/;
const SINGULAR_BY_PLURAL_VERB = new Map([
  ['are', 'is'],
  ['were', 'was'],
  ['have', 'has'],
  ['do', 'does'],
  ["don't", "doesn't"],
  ["aren't", "isn't"],
  ["haven't", "hasn't"],
]);
const PLURAL_BY_SINGULAR_VERB = new Map(
  [...SINGULAR_BY_PLURAL_VERB].map(([plural, singular]) => [singular, plural]),
);
const MODAL_VERBS = new Set(['will', 'should', 'can', 'may', 'be']);
/** Any punctuation but a comma, or the number of "about 5 minutes". */
const CLAUSE_END = /[^a-z,]/;
const COORDINATORS = new Set(['and', 'but', 'or']);
const ADVERBIAL_WORDS = new Set(['no', 'longer', 'still', 'almost', 'all']);

/** True for the forms of "be", "have" and "do" that show a number. */
export function isInflectedAuxiliary(word: string): boolean {
  return SINGULAR_BY_PLURAL_VERB.has(word) || PLURAL_BY_SINGULAR_VERB.has(word);
}

/** True where a verb starts whose subject is a food: "begins", "stands in". */
export function isPredicateVerbAt(
  sentence: Sentence,
  tokenIndex: number,
  { index }: RewriteContext,
): boolean {
  const { predicateVerbs } = getGrammarWords(index);
  const key = sentence.tokens[tokenIndex]?.key ?? '';
  return (
    predicateVerbs.has(key) ||
    predicateVerbs.has(`${key} ${getAdjoiningKey(sentence, tokenIndex + 1)}`)
  );
}

function findBaseVerb(key: string, { rules, index }: RewriteContext): string | null {
  const entry = rules.verbs.get(key);
  if (entry) return entry.form === 'base' ? entry.verb : null;
  return getGrammarWords(index).predicateVerbs.has(key) ? key : null;
}

function conjugateVerb(word: string, { isPlural, context }: Agreement): string {
  if (isInflectedAuxiliary(word))
    return (isPlural ? PLURAL_BY_SINGULAR_VERB : SINGULAR_BY_PLURAL_VERB).get(word) ?? word;
  const verb = findBaseVerb(getPhraseKey(word), context);
  if (!verb || MODAL_VERBS.has(verb)) return word;
  if (isPlural) return verb;
  return SIBILANT_ENDING.test(verb) ? `${verb}es` : `${verb.replace(/(?<![aeo])y$/, 'ie')}s`;
}

function skipAdverbs(sentence: Sentence, startIndex: number): number {
  const isSkipped = (key: string): boolean => isAdverb(key) || ADVERBIAL_WORDS.has(key);
  let index = startIndex;
  while (isSkipped(getAdjoiningKey(sentence, index))) index += 1;
  return index;
}

/** Finds the "start" of "until the eggs are pale and start to thicken". */
function listLaterVerbIndexes(
  sentence: Sentence,
  firstVerbIndex: number,
  context: RewriteContext,
): number[] {
  const verbIndexes: number[] = [];
  for (let index = firstVerbIndex + 1; index < sentence.tokens.length; index += 1) {
    const { key = '', punctuation = '' } = sentence.tokens[index] ?? {};
    const isOtherFood = sentence.mentions.some(({ startIndex }) => startIndex === index);
    if (CLAUSE_END.test(punctuation + key) || SUBORDINATORS.has(key) || isOtherFood) break;
    if (!COORDINATORS.has(key) && punctuation === '') continue;
    const verbIndex = COORDINATORS.has(key) ? skipAdverbs(sentence, index + 1) : index;
    const verbKey = sentence.tokens[verbIndex]?.key ?? '';
    const isVerb =
      isInflectedAuxiliary(getWord(sentence, verbIndex)) ||
      isPredicateVerbAt(sentence, verbIndex, context);
    if (isVerb) verbIndexes.push(verbIndex);
    // "And the sauce" starts a clause with its own subject.
    else if (verbKey === 'the') break;
  }
  return verbIndexes;
}

/** Conjugates the verb at `verbIndex`, or the one that a phrase rule has put in its place. */
function agreeVerb(sentence: Sentence, verbIndex: number, agreement: Agreement): void {
  const { changes } = agreement;
  const rewrite = changes.edits.find(({ start }) => start === sentence.tokens[verbIndex]?.start);
  if (rewrite)
    rewrite.text = rewrite.text.replace(/^[a-z]+/, (word) => conjugateVerb(word, agreement));
  else
    replaceWord(
      sentence,
      verbIndex,
      conjugateVerb(getWord(sentence, verbIndex), agreement),
      changes,
    );
}

/** Conjugates each verb of the subject that ends before `subjectEndIndex`. */
export function agreeVerbs(
  sentence: Sentence,
  subjectEndIndex: number,
  agreement: Agreement,
): void {
  const firstVerbIndex = skipAdverbs(sentence, subjectEndIndex);
  if (getAdjoiningKey(sentence, firstVerbIndex) === '') return;
  const laterIndexes = listLaterVerbIndexes(sentence, firstVerbIndex, agreement.context);
  for (const index of [firstVerbIndex, ...laterIndexes]) agreeVerb(sentence, index, agreement);
}
