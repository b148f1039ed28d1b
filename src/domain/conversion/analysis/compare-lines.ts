import { joinTokenKeys } from '@domain/guide/tokenize';

import { isVarietyOf } from '../detection/resolve-phrase';
import type { CompiledRules } from '../rules/compile-rules';
import { CONJUNCTIONS, SINGULAR_DETERMINERS } from '../rules/function-words';
import { isPluralAt } from './classify-match';
import { isAttributive } from './mention-syntax';
import type { AnalyzedLine, Mention, Sentence } from './recipe-analysis';
import { getKeyBefore } from './split-sentences';

export function hasSameTags({ scan }: AnalyzedLine, { match }: Mention): boolean {
  return !!match?.tags.length && match.tags.join() === scan.mainMatch?.tags.join();
}

/** Of the mention's lines, returns those that the latest step has used. */
export function findLastLines({ lines }: Mention): AnalyzedLine[] {
  const stepIndexes = lines.map(({ mentions }) => mentions.at(-1)?.sentence.stepIndex ?? -1);
  const lastStepIndex = Math.max(...stepIndexes);
  return lines.filter((_, lineIndex) => stepIndexes[lineIndex] === lastStepIndex);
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

/** True for a chuck roast and "the beef", and false for a beef gravy. */
export function offersVariety({ scan }: AnalyzedLine, { match }: Mention): boolean {
  return [scan.mainMatch, ...scan.alternatives.map((alternative) => alternative.match)].some(
    (offer) => !!offer && !!match && isVarietyOf(offer.food, match.food),
  );
}

/** True for the sour cream and the first word of "cream and sour cream". */
export function isListedBeside(line: AnalyzedLine, mention: Mention): boolean {
  return mention.sentence.mentions.some(({ lines, startIndex, endIndex }) => {
    const gap = Math.max(startIndex - mention.endIndex, mention.startIndex - endIndex);
    return lines.length === 1 && lines[0] === line && gap <= 1;
  });
}

function isClauseVerbAt({ tokens }: Sentence, tokenIndex: number, rules: CompiledRules): boolean {
  const verb = rules.verbs.get(tokens[tokenIndex]?.key ?? '');
  const nextToken = tokens[tokenIndex + 1];
  // The "salt" of "salt and cream" is a list item.
  const hasObject = nextToken?.punctuation === '' && !CONJUNCTIONS.has(nextToken.key);
  return !!verb && verb.form !== 'participle' && hasObject;
}

/**
 * True when the mention's own clause or a later one names `line`. A mention may refer back to the
 * line of an earlier clause: "add the feta, then fold the cheese in".
 */
export function isNamedInClause(
  line: AnalyzedLine,
  { sentence, descriptorIndex }: Mention,
  rules: CompiledRules,
): boolean {
  let clauseIndex = descriptorIndex;
  while (clauseIndex > 0 && !isClauseVerbAt(sentence, clauseIndex - 1, rules)) clauseIndex -= 1;
  return sentence.mentions.some(
    ({ lines, endIndex }) => endIndex >= clauseIndex && lines.length === 1 && lines[0] === line,
  );
}
