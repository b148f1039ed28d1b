import { joinTokenKeys } from '@domain/guide/tokenize';

import type { CompiledRules } from '../rules/compile-rules';
import { SINGULAR_DETERMINERS } from '../rules/function-words';
import { isPluralAt } from './classify-match';
import { isAttributive } from './mention-syntax';
import type { AnalyzedLine, Mention, Sentence } from './recipe-analysis';
import { getKeyBefore } from './split-sentences';

export function hasSameTags({ scan }: AnalyzedLine, { match }: Mention): boolean {
  return !!match?.tags.length && match.tags.join() === scan.mainMatch?.tags.join();
}

/** Returns the lines of the latest earlier sentence that may mean one of the mention's lines. */
export function findLastLines({ lines }: Mention): AnalyzedLine[] {
  const getLastSentence = ({ mentions }: AnalyzedLine): Sentence | undefined =>
    mentions.at(-1)?.sentence;
  const [lastSentence] = lines
    .flatMap((line) => getLastSentence(line) ?? [])
    .sort((first, second) => second.stepIndex - first.stepIndex || second.start - first.start);
  return lines.filter((line) => getLastSentence(line) === lastSentence);
}

/** "The eggs" are not a line of one egg, and "the egg" is not a line of three. */
export function agreesInNumber(
  { line }: AnalyzedLine,
  mention: Mention,
  rules: CompiledRules,
): boolean {
  const { sentence, amount, descriptorIndex, endIndex } = mention;
  if (line.unit !== null || line.qty === null || amount) return true;
  if (isPluralAt(sentence, endIndex - 1)) return line.qty > 1;
  const isOneOfSeveral = SINGULAR_DETERMINERS.has(getKeyBefore(sentence, descriptorIndex));
  return line.qty <= 1 || isOneOfSeveral || isAttributive(mention, rules);
}

/** True for "heavy cream", whose first word only picks a grade, and false for "sour cream". */
export function isPlainVariety(
  { tokens, scan }: AnalyzedLine,
  { sentence, endIndex }: Mention,
  { vocabulary: { modifiers } }: CompiledRules,
): boolean {
  const words = tokens.slice(scan.mainMatch?.startIndex, scan.mainMatch?.endIndex);
  if (words.pop()?.key !== sentence.tokens[endIndex - 1]?.key) return false;
  return modifiers.has(joinTokenKeys(words)) || modifiers.has(words.at(-1)?.key ?? '');
}
