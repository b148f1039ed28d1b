import { tokenizeText } from '@domain/guide/tokenize';

import { isAttributive } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { findPreparations } from '../lines/carry-notes';
import type { Swap } from '../lines/line-decision';
import type { CompiledRules } from '../rules/compile-rules';
import { CONJUNCTIONS, DEGREE_ADVERBS, SINGULAR_DETERMINERS } from '../rules/function-words';
import { inflectNoun, isPluralWord, toSingular } from '../rules/inflect-noun';
import { agreeGrammar, matchCapitalization } from './agree-grammar';
import { getMentionText } from './resolution';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const APOSTROPHE_S = /['’]s$/;
const OPTIONAL_PLURAL = '(s)';

interface Noun {
  text: string;
  /** What makes a mass noun countable: the "piece of " in "each piece of tofu". */
  classifier: string;
  isCountable: boolean;
}

/** Returns how many the sentence counts: 1 for "each", 2 for "two", or null for "the". */
function getCount(
  { amount, sentence, descriptorIndex }: Mention,
  changes: StepChanges,
): number | null {
  if (amount)
    return amount.amount.unit === null && !isEdited(changes, amount)
      ? (amount.amount.qtyMax ?? amount.amount.qty)
      : null;
  return SINGULAR_DETERMINERS.has(getKeyBefore(sentence, descriptorIndex)) ? 1 : null;
}

function inflectReplacement(
  mention: Mention,
  { name, option }: Swap,
  changes: StepChanges,
  rules: CompiledRules,
): Noun {
  const { sentence, endIndex } = mention;
  const lastKey = tokenizeText(name).at(-1)?.key;
  if (isAttributive(mention, rules) && lastKey !== getAdjoiningKey(sentence, endIndex)) {
    return { text: toSingular(name), classifier: '', isCountable: true };
  }
  const count = getCount(mention, changes);
  const unitKind = option?.components[0]?.unitKind;
  const isSameNoun = lastKey === sentence.tokens[endIndex - 1]?.key;
  const isCounted = option?.components[0]?.unit === null;
  if (isCounted || (isPluralWord(name) && (isSameNoun || count !== null))) {
    const mentionCount = isPluralWord(getMentionText(mention)) ? 2 : 1;
    return { text: inflectNoun(name, count ?? mentionCount), classifier: '', isCountable: true };
  }
  if (count === null || isSameNoun || !unitKind || unitKind === 'volume') {
    return { text: name, classifier: '', isCountable: isSameNoun };
  }
  return { text: name, classifier: `${inflectNoun('piece', count)} of `, isCountable: true };
}

/** Returns the descriptors that still apply to `name`, each followed by a space. */
function filterDescriptors(
  mention: Mention,
  text: string,
  name: string,
  rules: CompiledRules,
): string {
  const { sentence, descriptorIndex } = mention;
  const { modifiers, states } = rules.vocabulary;
  const previousKey = getKeyBefore(sentence, descriptorIndex);
  const partnerKey = getKeyBefore(sentence, descriptorIndex - 1);
  // The sentence needs the descriptor of "fresh or frozen", "very large" and "if using frozen".
  const isPaired =
    CONJUNCTIONS.has(previousKey) && (modifiers.has(partnerKey) || states.has(partnerKey));
  if (isPaired || DEGREE_ADVERBS.has(previousKey) || previousKey === 'using') return text;
  return findPreparations(text, name, rules.preparations.step)
    .map((word) => `${word} `)
    .join('');
}

/** Keeps the "'s" of "the chicken's skin", and spells out that of "the chicken's roasting". */
function getApostropheSuffix(mention: Mention, noun: string): string {
  const suffix = APOSTROPHE_S.exec(getMentionText(mention))?.[0] ?? '';
  if (suffix === '' || !isPluralWord(noun)) return suffix;
  const isVerb = /(?:ing|ed|done|ready)$/.test(getAdjoiningKey(mention.sentence, mention.endIndex));
  return isVerb ? ' are' : suffix.charAt(0);
}

/** Puts `swap.name` in the place of the mention and its descriptors. */
export function replaceNounPhrase(
  mention: Mention,
  swap: Swap,
  changes: StepChanges,
  rules: CompiledRules,
): void {
  const { sentence, start, end, endIndex } = mention;
  const noun = inflectReplacement(mention, swap, changes, rules);
  const phraseStart = sentence.tokens[mention.descriptorIndex]?.start ?? start;
  const descriptorRange = { start: phraseStart, end: start };
  const descriptorText = isEdited(changes, descriptorRange)
    ? ''
    : sentence.stepText.slice(phraseStart, start);
  const prefix =
    noun.classifier +
    (descriptorText && filterDescriptors(mention, descriptorText, swap.name, rules));
  if (prefix !== descriptorText) {
    const text = matchCapitalization(prefix, sentence, phraseStart);
    addEdit(changes, { ...descriptorRange, text, isMinor: true });
  }
  const nounText = noun.text + getApostropheSuffix(mention, noun.text);
  addEdit(changes, {
    start,
    end: sentence.stepText.startsWith(OPTIONAL_PLURAL, end) ? end + OPTIONAL_PLURAL.length : end,
    text: prefix ? nounText : matchCapitalization(nounText, sentence, phraseStart),
  });
  // "Egg mixture" must not become "flax mixture mixture".
  if (tokenizeText(swap.name).at(-1)?.key === getAdjoiningKey(sentence, endIndex)) {
    addEdit(changes, { start: end, end: sentence.tokens[endIndex]?.end ?? end, text: '' });
  }
  agreeGrammar(
    mention,
    { text: prefix + noun.text, isCountable: noun.isCountable },
    changes,
    rules,
  );
}
