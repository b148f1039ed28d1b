import { capitalizeText } from '@domain/text/format-text';

import { findDeterminerIndex, isAttributive, isSubject } from '../analysis/mention-syntax';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import type { CompiledRules } from '../rules/compile-rules';
import { CONJUNCTIONS, isAdverb, PREPOSITIONS } from '../rules/function-words';
import { isPluralName, isPluralWord } from '../rules/inflect-noun';
import { addEdit, type StepChanges } from './step-changes';

const VOWEL_SOUND = /^(?:[aeio]|u(?!ni))/i;
/** Words that end like a plural and that "them" never refers to. */
const NO_ANTECEDENT = /^(?:minutes|mins|seconds|sides|batches|pieces|is|as)$/;
const SIBILANT_ENDING = /(?:ch|sh|ss|x|o)$/;

const SINGULAR_BY_PLURAL_VERB = new Map([
  ['are', 'is'],
  ['were', 'was'],
  ['have', 'has'],
  ['do', 'does'],
  ["don't", "doesn't"],
  ['don’t', 'doesn’t'],
  ["aren't", "isn't"],
  ['aren’t', 'isn’t'],
]);
const PLURAL_BY_SINGULAR_VERB = new Map(
  [...SINGULAR_BY_PLURAL_VERB].map(([plural, singular]) => [singular, plural]),
);
const MODAL_VERBS = new Set(['will', 'should', 'can', 'may', 'be']);
const SINGULAR_BY_PLURAL_PRONOUN = new Map([
  ['them', 'it'],
  ['they', 'it'],
  ['their', 'its'],
  ["they're", "it's"],
  ['they’re', 'it’s'],
  ["they've", "it's"],
  ['they’ve', 'it’s'],
]);

/** Gives `text` the capital of the text at `start` when that starts the sentence. */
export function matchCapitalization(text: string, sentence: Sentence, start: number): string {
  const isCapital = start === sentence.start && /[^a-z]/.test(sentence.stepText.charAt(start));
  return isCapital ? capitalizeText(text) : text;
}

function getWord({ tokens, stepText }: Sentence, tokenIndex: number): string {
  const token = tokens[tokenIndex];
  return token ? stepText.slice(token.start, token.end).toLowerCase() : '';
}

function replaceWord(
  sentence: Sentence,
  tokenIndex: number,
  word: string,
  changes: StepChanges,
): void {
  const token = sentence.tokens[tokenIndex];
  if (!token || word === getWord(sentence, tokenIndex)) return;
  const text = matchCapitalization(word, sentence, token.start);
  addEdit(changes, { start: token.start, end: token.end, text, isMinor: true });
}

function conjugateVerb(word: string, key: string, isPlural: boolean, rules: CompiledRules): string {
  if (SINGULAR_BY_PLURAL_VERB.has(word) || PLURAL_BY_SINGULAR_VERB.has(word)) {
    return (isPlural ? PLURAL_BY_SINGULAR_VERB : SINGULAR_BY_PLURAL_VERB).get(word) ?? word;
  }
  const { verb, form } = rules.verbs.get(key) ?? {};
  if (!verb || form !== 'base' || MODAL_VERBS.has(verb)) return word;
  if (isPlural) return verb;
  return SIBILANT_ENDING.test(verb) ? `${verb}es` : `${verb.replace(/(?<![aeo])y$/, 'ie')}s`;
}

function agreeVerb(
  sentence: Sentence,
  subjectEndIndex: number,
  isPlural: boolean,
  { changes, rules }: { changes: StepChanges; rules: CompiledRules },
): void {
  const hasAdverb = isAdverb(getAdjoiningKey(sentence, subjectEndIndex));
  const verbIndex = subjectEndIndex + Number(hasAdverb);
  const key = getAdjoiningKey(sentence, verbIndex);
  if (key === '') return;
  const verb = conjugateVerb(getWord(sentence, verbIndex), key, isPlural, rules);
  replaceWord(sentence, verbIndex, verb, changes);
}

function isInList(mention: Mention): boolean {
  const { sentence, endIndex } = mention;
  const nextMention = sentence.mentions.find((other) => other.startIndex >= endIndex);
  const isFollowed = nextMention && findDeterminerIndex(nextMention) <= endIndex + 1;
  return (
    CONJUNCTIONS.has(getKeyBefore(sentence, findDeterminerIndex(mention))) ||
    (!!isFollowed && !PREPOSITIONS.has(getAdjoiningKey(sentence, endIndex)))
  );
}

/** Turns "them" into "it" for as long as no other noun could be meant. */
function agreePronouns(mention: Mention, changes: StepChanges, rules: CompiledRules): void {
  const { sentence, endIndex } = mention;
  for (let index = endIndex; index < sentence.tokens.length; index += 1) {
    const word = getWord(sentence, index);
    const pronoun = SINGULAR_BY_PLURAL_PRONOUN.get(word);
    if (!pronoun && isPluralWord(word) && !NO_ANTECEDENT.test(word)) return;
    if (pronoun) replaceWord(sentence, index, pronoun, changes);
    if (word === 'they') agreeVerb(sentence, index + 1, false, { changes, rules });
  }
}

/**
 * True for "now the eggs are", and false for "the milk and eggs are" and "the tops of the eggs
 * are".
 */
function isSubjectOfAuxiliary(mention: Mention): boolean {
  const { sentence, endIndex } = mention;
  const verb = getWord(sentence, endIndex);
  const phraseIndex = findDeterminerIndex(mention);
  const previousKey = getKeyBefore(sentence, phraseIndex);
  const isSecondItem =
    CONJUNCTIONS.has(previousKey) &&
    sentence.mentions.some((other) => other.endIndex === phraseIndex - 1);
  return (
    (SINGULAR_BY_PLURAL_VERB.has(verb) || PLURAL_BY_SINGULAR_VERB.has(verb)) &&
    !isSecondItem &&
    !PREPOSITIONS.has(previousKey)
  );
}

function chooseDeterminer(determiner: string, phrase: string, isCountable: boolean): string {
  if (determiner === 'both') return 'the';
  if (determiner === 'these' || determiner === 'those')
    return isPluralName(phrase) ? determiner : 'the';
  if (determiner !== 'a' && determiner !== 'an') return determiner;
  if (!isCountable) return 'the';
  return VOWEL_SOUND.test(phrase) ? 'an' : 'a';
}

/** Makes the article, verb and pronouns around `mention` agree with its replacement `phrase`. */
export function agreeGrammar(
  mention: Mention,
  phrase: { text: string; isCountable: boolean },
  changes: StepChanges,
  rules: CompiledRules,
): void {
  const { sentence, descriptorIndex, endIndex } = mention;
  const determinerIndex = findDeterminerIndex(mention);
  if (determinerIndex < descriptorIndex) {
    const determiner = chooseDeterminer(
      getWord(sentence, determinerIndex),
      phrase.text,
      phrase.isCountable,
    );
    replaceWord(sentence, determinerIndex, determiner, changes);
  }
  if (isAttributive(mention, rules)) return;
  const isPlural = isPluralName(phrase.text);
  if (isSubject(mention) || isSubjectOfAuxiliary(mention))
    agreeVerb(sentence, endIndex, isPlural, { changes, rules });
  const wasPlural = isPluralWord(getWord(sentence, endIndex - 1));
  if (wasPlural && !isPlural && !isInList(mention)) agreePronouns(mention, changes, rules);
}
