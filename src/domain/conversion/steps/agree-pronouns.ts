import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { getGrammarWords } from '../rules/compile-grammar';
import { AUXILIARIES, SUBORDINATORS } from '../rules/function-words';
import { agreeVerbs, type Agreement } from './agree-verbs';
import { getWord, replaceWord } from './edit-words';
import { isPluralAntecedent, isSingularAntecedent } from './find-antecedents';
import type { RewriteContext } from './rewrite-context';
import type { StepChanges } from './step-changes';

const SINGULAR_BY_PLURAL_PRONOUN = new Map([
  ['them', 'it'],
  ['they', 'it'],
  ['their', 'its'],
  ["they're", "it's"],
  ["they've", "it's"],
  ["they'll", "it'll"],
]);
const PLURAL_BY_SINGULAR_PRONOUN = new Map([
  ['it', 'them'],
  ['its', 'their'],
  ["it's", "they're"],
  ["it'll", "they'll"],
]);
/** The sentence of the mention, and those after it in which a pronoun may still refer to it. */
const MAX_SENTENCE_COUNT = 3;
const SUBJECT_OPENERS = new Set([
  '',
  'and',
  'but',
  'or',
  'then',
  'otherwise',
  'ensuring',
  'how',
  'time',
  ...SUBORDINATORS,
]);
const LINKING_WORDS = "(?:['’]s|['’]ll| is| will| should| may| might| can| not| only| very| be)*";
const IMPERSONAL_WORDS =
  'takes?|makes?|helps?|depends|best|time|ok(?:ay)?|fine|eas(?:y|ier|iest)|better|been';
const ADJECTIVE_WITH_CLAUSE =
  '(?<=s |be )(?!ready|[a-z]+(?:ed|ing) )[a-z]+ (?:not to|to(?! the)|that)';
/** The words after an "it" that refers to nothing: "it will take", "it is key to". */
const DUMMY_SUBJECT_PREDICATE = new RegExp(
  `^${LINKING_WORDS} (?:${IMPERSONAL_WORDS}|${ADJECTIVE_WITH_CLAUSE})\\b`,
  'i',
);
/** By classifier, the "each" or "one" that stands for it: "top each with", "after each,". */
const COUNTING_PRONOUNS = {
  piece: /^(?:each(?: one\b|(?= (?:with|in|into|on|onto|to)\b))|(?:one|1)(?= at a time))/i,
  addition: /^each(?: one\b|(?=[.,;]| (?:is|has|just|until|before|to|and)\b))/i,
};

export type Classifier = keyof typeof COUNTING_PRONOUNS;

/** True for an "it" that means no food: "it takes an hour", "bring it to a boil". */
function isOtherReferent(sentence: Sentence, index: number, context: RewriteContext): boolean {
  const previousKey = getKeyBefore(sentence, index);
  const textAfter = sentence.stepText.slice(sentence.tokens[index]?.end, sentence.end);
  return (
    previousKey === 'in' ||
    getGrammarWords(context.index).containerVerbs.has(previousKey) ||
    DUMMY_SUBJECT_PREDICATE.test(textAfter)
  );
}

function isSubjectPronoun(sentence: Sentence, index: number): boolean {
  const word = getWord(sentence, index);
  if (word !== 'it') return word === 'they';
  const isBeforeAuxiliary = AUXILIARIES.has(getAdjoiningKey(sentence, index + 1));
  return isBeforeAuxiliary || SUBJECT_OPENERS.has(getKeyBefore(sentence, index));
}

function replacePronoun(
  sentence: Sentence,
  index: number,
  pronoun: string,
  agreement: Agreement,
): void {
  const isSubject = isSubjectPronoun(sentence, index);
  replaceWord(
    sentence,
    index,
    isSubject && agreement.isPlural ? 'they' : pronoun,
    agreement.changes,
  );
  if (isSubject) agreeVerbs(sentence, index + 1, agreement);
}

/** True for "after each" and "one at a time, beating each one", and false for "layers of each". */
function isAdditionReference(sentence: Sentence, index: number): boolean {
  const textBefore = sentence.stepText.slice(sentence.start, sentence.tokens[index]?.start);
  return SUBORDINATORS.has(getKeyBefore(sentence, index)) || textBefore.includes(' at a time');
}

function addClassifier(
  sentence: Sentence,
  index: number,
  classifier: Classifier,
  changes: StepChanges,
): void {
  const { start = 0, word = '' } = sentence.tokens[index] ?? {};
  const match = COUNTING_PRONOUNS[classifier].exec(sentence.stepText.slice(start, sentence.end));
  if (!match || (classifier === 'addition' && !isAdditionReference(sentence, index))) return;
  const text = `${word} ${classifier}`;
  changes.agreementEdits.push({ start, end: start + match[0].length, text, isMinor: true });
}

/** Returns false once a word appears that later pronouns may refer to instead. */
function agreeSentence(
  sentence: Sentence,
  startIndex: number,
  classifier: Classifier | null,
  agreement: Agreement,
): boolean {
  const { isPlural, changes, context } = agreement;
  const pronouns = isPlural ? PLURAL_BY_SINGULAR_PRONOUN : SINGULAR_BY_PLURAL_PRONOUN;
  const isAntecedent = isPlural ? isSingularAntecedent : isPluralAntecedent;
  return sentence.tokens.slice(startIndex).every((_, offset) => {
    const index = startIndex + offset;
    const word = getWord(sentence, index);
    const pronoun = pronouns.get(word);
    if (classifier) addClassifier(sentence, index, classifier, changes);
    if (!pronoun) return !isAntecedent(sentence, index, context);
    if (isPlural && isOtherReferent(sentence, index, context)) return false;
    replacePronoun(sentence, index, pronoun, agreement);
    return true;
  });
}

/**
 * Gives the pronouns after `mention` the replacement's number. `classifier` is the noun that an
 * "each" needs once the food is no longer counted: "piece".
 */
export function agreePronouns(
  mention: Mention,
  classifier: Classifier | null,
  agreement: Agreement,
): void {
  const { sentence, endIndex } = mention;
  const sentences = agreement.context.analysis.steps[sentence.stepIndex]?.sentences ?? [];
  const sentenceIndex = sentences.indexOf(sentence);
  for (const item of sentences.slice(sentenceIndex, sentenceIndex + MAX_SENTENCE_COUNT))
    if (!agreeSentence(item, item === sentence ? endIndex : 0, classifier, agreement)) return;
}
