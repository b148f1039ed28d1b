import { findDeterminerIndex, isSubject } from '../analysis/find-usage';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import type { CompiledRules } from '../rules/compile-rules';
import { CONJUNCTIONS, isAdverb } from '../rules/function-words';
import { addEdit, type StepChanges } from './step-changes';
import { capitalizeText } from '@domain/text/format-text';

const PLURAL_ENDING = /(?<![su]|asse)s$/i;
const VOWEL_SOUND = /^(?:[aeio]|u(?!ni))/i;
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

export function isPluralName(name: string): boolean {
  const [head = ''] = name.split(/ (?:of|with) /);
  return PLURAL_ENDING.test(head) || head.includes(' and ');
}

/** Returns the form that modifies a noun: the "lentil" of "lentil mixture". */
export function toAttributiveName(name: string): string {
  return name.replace(PLURAL_ENDING, '');
}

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

/** Turns "them" into "it" for as long as no other noun could be meant. */
function agreePronouns(mention: Mention, changes: StepChanges, rules: CompiledRules): void {
  const { sentence, endIndex } = mention;
  if (CONJUNCTIONS.has(getKeyBefore(sentence, findDeterminerIndex(mention)))) return;
  const nextMention = sentence.mentions.find((other) => other.startIndex >= endIndex);
  if (
    nextMention &&
    nextMention.descriptorIndex <= endIndex + 2 &&
    !/^(?:with|in|into|to|on)$/.test(getAdjoiningKey(sentence, endIndex))
  )
    return;
  for (let index = endIndex; index < sentence.tokens.length; index += 1) {
    const word = getWord(sentence, index);
    const pronoun = SINGULAR_BY_PLURAL_PRONOUN.get(word);
    if (
      !pronoun &&
      PLURAL_ENDING.test(word) &&
      !/^(?:minute|min|second|side|batche|piece|i|a)s$/.test(word)
    )
      return;
    if (pronoun) replaceWord(sentence, index, pronoun, changes);
    if (word === 'they') agreeVerb(sentence, index + 1, false, { changes, rules });
  }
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
  phrase: string,
  changes: StepChanges,
  rules: CompiledRules,
): void {
  const { sentence, descriptorIndex, endIndex } = mention;
  const isAttributive = rules.vocabulary.headNouns.has(getAdjoiningKey(sentence, endIndex));
  const determinerIndex = findDeterminerIndex(mention);
  if (determinerIndex < descriptorIndex) {
    const determiner = chooseDeterminer(getWord(sentence, determinerIndex), phrase, isAttributive);
    replaceWord(sentence, determinerIndex, determiner, changes);
  }
  if (isAttributive) return;
  const isPlural = isPluralName(phrase);
  if (isSubject(mention)) agreeVerb(sentence, endIndex, isPlural, { changes, rules });
  const wasPlural = PLURAL_ENDING.test(getWord(sentence, endIndex - 1));
  if (wasPlural && !isPlural) agreePronouns(mention, changes, rules);
}
