import { isNumberToken } from '@domain/guide/tokenize';
import { findAmounts, type AmountMatch } from '@domain/measurement/find-amounts';
import { findUnit } from '@domain/measurement/units';

import type { CompiledRules } from '../rules/compile-rules';
import { isFunctionWord } from '../rules/function-words';
import { createPhraseSet } from '../rules/phrase-list';
import type { AnalyzedLine, Sentence } from './recipe-analysis';
import { getKeyBefore } from './split-sentences';

const LENGTH_UNITS = new Set(['inch', 'cm']);
const PERFECT_AUXILIARIES = createPhraseSet("has, have, having, you've, we've");
const LIST_LINKS = new Set(['and', 'or', 'with', 'into', 'over', 'until']);
const NUMBER_WORDS = new Set(['one', 'two', 'three', 'four', 'five', 'six']);
const AMOUNT_WINDOW_LENGTH = 56;
const QUANTITY_HINT = /[\d¼-¾⅐-⅞]|\b(?:an?|one|two|three|four|five|six)\b/i;
const SECOND_MEASURE = '(?: ?\\([^()]{1,24}\\)| ?/ ?[\\d¼-¾⅐-⅞][^ ]* ?[a-z]*)?';
const AMOUNT_GAP = new RegExp(
  `^\\.?${SECOND_MEASURE}(?: more| each)?(?: of)?(?: the| your)?(?: remaining| reserved)? $`,
  'i',
);

/** Returns the token count of the one- or two-word modifier that ends before `endIndex`, or 0. */
function measureModifier({ tokens }: Sentence, endIndex: number, rules: CompiledRules): number {
  const { modifiers } = rules.vocabulary;
  const lastKey = tokens[endIndex - 1]?.key ?? '';
  if (modifiers.has(`${tokens[endIndex - 2]?.key} ${lastKey}`)) return 2;
  return Number(modifiers.has(lastKey));
}

/** True for a word that says how the food was prepared: "finely", "chopped". */
function isPreparationWord(key: string, rules: CompiledRules): boolean {
  return rules.verbs.get(key)?.form === 'participle' || rules.vocabulary.states.has(key);
}

function isLineWord(key: string, lines: readonly AnalyzedLine[], rules: CompiledRules): boolean {
  if (isFunctionWord(key) || rules.verbs.get(key)) return false;
  const isInName = lines.some(
    ({ tokens, tokenKeys, scan }) =>
      tokenKeys.has(key) &&
      tokens.slice(0, scan.mainMatch?.endIndex).some((token) => token.key === key),
  );
  return isInName && !findUnit(key) && !LENGTH_UNITS.has(key);
}

/** True for the "added" of "once you have added flour", which is the clause's verb. */
function isAfterAuxiliary(sentence: Sentence, tokenIndex: number): boolean {
  return PERFECT_AUXILIARIES.has(getKeyBefore(sentence, tokenIndex));
}

/** True for the "color" of "to evenly color pasta", although the line has tri-color pasta. */
function isInSplitInfinitive(sentence: Sentence, tokenIndex: number): boolean {
  return (
    getKeyBefore(sentence, tokenIndex).endsWith('ly') &&
    getKeyBefore(sentence, tokenIndex - 1) === 'to'
  );
}

/**
 * Returns the index of the first word from `minIndex` on that describes the food at `startIndex`.
 */
export function findDescriptorIndex(
  sentence: Sentence,
  { minIndex, startIndex }: { minIndex: number; startIndex: number },
  lines: readonly AnalyzedLine[],
  rules: CompiledRules,
): number {
  let index = startIndex;
  while (index > minIndex) {
    const token = sentence.tokens[index - 1];
    const punctuation = sentence.tokens[index]?.punctuation;
    if (!token || (punctuation !== '' && index === startIndex)) break;
    if (isNumberToken(token) || NUMBER_WORDS.has(token.key)) break;
    const modifierLength = measureModifier(sentence, index, rules);
    const isInSeries = punctuation === ',' && index < startIndex && modifierLength > 0;
    if (punctuation !== '' && !isInSeries) break;
    const isDescriptor =
      modifierLength > 0 ||
      (isPreparationWord(token.key, rules) && !isAfterAuxiliary(sentence, index - 1)) ||
      (index < startIndex && token.key.endsWith('ly') && !rules.verbs.has(token.key)) ||
      (isLineWord(token.key, lines, rules) && !isInSplitInfinitive(sentence, index - 1));
    if (!isDescriptor) break;
    index -= Math.max(1, modifierLength);
  }
  return Math.max(minIndex, index);
}

/** False for the later foods of "flour, salt and the eggs", which no amount can precede. */
function canFollowAmount({ tokens }: Sentence, descriptorIndex: number): boolean {
  const index = descriptorIndex - Number(tokens[descriptorIndex - 1]?.key === 'the');
  return tokens[index]?.punctuation !== ',' && !LIST_LINKS.has(tokens[index - 1]?.key ?? '');
}

/** Finds the amount that measures the noun phrase at `descriptorIndex`: "2 tbsp of the butter". */
export function findMentionAmount(
  sentence: Sentence,
  minIndex: number,
  descriptorIndex: number,
): AmountMatch | null {
  if (!canFollowAmount(sentence, descriptorIndex)) return null;
  const { tokens, stepText } = sentence;
  const end = tokens[descriptorIndex]?.start ?? 0;
  const firstToken = tokens
    .slice(minIndex, descriptorIndex)
    .find((token) => end - token.start <= AMOUNT_WINDOW_LENGTH);
  if (!firstToken) return null;
  const offset = firstToken.start;
  const text = stepText.slice(offset, end);
  const match = QUANTITY_HINT.test(text)
    ? findAmounts(text).find((amount) => AMOUNT_GAP.test(text.slice(amount.end)))
    : undefined;
  return match ? { ...match, start: match.start + offset, end: match.end + offset } : null;
}
