import { tokenizeText } from '@domain/guide/tokenize';

import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { findPreparations } from '../lines/carry-notes';
import type { Swap } from '../lines/line-decision';
import type { CompiledRules } from '../rules/compile-rules';
import { CONJUNCTIONS, DEGREE_ADVERBS } from '../rules/function-words';
import { isPluralWord } from '../rules/inflect-noun';
import { agreeGrammar } from './agree-grammar';
import { matchCapitalization } from './edit-words';
import { inflectReplacement } from './inflect-replacement';
import { getMentionText } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const APOSTROPHE_S = /['’]s$/;
const OPTIONAL_PLURAL = '(s)';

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
  context: RewriteContext,
): void {
  const { rules } = context;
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
  agreeGrammar(mention, { ...noun, text: prefix + noun.text }, changes, context);
}
