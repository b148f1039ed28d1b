import { getLexicon } from '@domain/guide/lexicon';
import { isOneWord } from '@domain/guide/scan-context';
import { isNumberToken, type Token } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

import { isComparison, isCutShape, isImperativeAt } from '../analysis/classify-match';
import { isNounEnd } from '../analysis/mention-syntax';
import type { AnalyzedLine, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { groupByKeys } from '../collections';
import { isRestricted } from '../conversion-context';
import type { LineDecision, Swap } from '../lines/line-decision';
import { AUXILIARIES, DETERMINERS, isFunctionWord } from '../rules/function-words';
import { formatDoubtfulFlag, formatRemainingFlag } from './resolution';
import { listConflictTags } from './resolve-line';
import type { RewriteContext } from './rewrite-context';
import { isEdited, type StepChanges } from './step-changes';

type DecisionsByKey = ReadonlyMap<string, LineDecision[]>;

/** Lists the words of the line's restricted foods and cuts, or all of a name that the guide lacks. */
function listNameKeys({ line, scan, tokens }: AnalyzedLine, context: RewriteContext): string[] {
  const name = line.name.toLowerCase();
  const matches = scan.matches.filter((match) => isRestricted(match, context));
  const isFoodWord = ({ key }: Token, tokenIndex: number): boolean =>
    name.includes(key) &&
    (!scan.mainMatch ||
      context.rules.vocabulary.shortTerms.has(key) ||
      matches.some(
        ({ startIndex, endIndex }) => startIndex <= tokenIndex && tokenIndex < endIndex,
      ));
  return tokens.filter(isFoodWord).map(({ key }) => key);
}

/** Lists the head noun of each food replaced inside a list line, which `line.name` may omit. */
function listItemKeys({ source: { scan, tokens }, swapsByFood }: LineDecision): string[] {
  if (!swapsByFood) return [];
  return scan.matches
    .filter(({ food }) => swapsByFood.has(food))
    .flatMap(({ endIndex }) => tokens[endIndex - 1]?.key ?? []);
}

/** Returns the swap of the list item whose head noun is `key`, or else the swap of the line. */
function findSwap(
  { source: { scan, tokens }, swap, swapsByFood }: LineDecision,
  key: string,
): Swap | null {
  const item = scan.matches.find(
    ({ food, endIndex }) => swapsByFood?.has(food) && tokens[endIndex - 1]?.key === key,
  );
  return (item && swapsByFood?.get(item.food)) ?? swap;
}

/** Indexes the replaced and reviewed lines by each word of their names that the result lacks. */
export function indexChangedLines(
  decisions: readonly LineDecision[],
  context: RewriteContext,
): DecisionsByKey {
  return groupByKeys(decisions, (decision) => {
    const { state, components } = decision.line;
    if (state === 'unchanged') return [];
    const replacementText = components.map(({ name }) => name.toLowerCase()).join();
    const keys = [...listNameKeys(decision.source, context), ...listItemKeys(decision)];
    return keys.filter((key) => !replacementText.includes(key));
  });
}

/** True for a word of a mention that has a line, is another food's name, or is flagged as such. */
function isAccountedFor(
  { mentions }: Sentence,
  tokenIndex: number,
  context: RewriteContext,
): boolean {
  const mention = mentions.find(({ endIndex }) => tokenIndex < endIndex);
  if (!mention || mention.startIndex > tokenIndex) return false;
  const { lines, match } = mention;
  return lines.length > 0 || !isOneWord(mention) || (!!match && isRestricted(match, context));
}

/** False for a word that may describe or name something else in the recipe: "large", "sauce". */
function isDistinctive(token: Token, { rules, index, decisionsByLine }: RewriteContext): boolean {
  const { key } = token;
  const isInKeptLine = [...decisionsByLine.values()].some(
    ({ line, source }) => line.state === 'unchanged' && source.tokenKeys.has(key),
  );
  if (isInKeptLine || isFunctionWord(key) || isNumberToken(token)) return false;
  const { vocabulary, verbs } = rules;
  if (vocabulary.shortTerms.has(key)) return !vocabulary.adjectiveTerms.has(key);
  const { modifiers, states, headNouns, intermediates, ownMixtures, nonFoodNouns } = vocabulary;
  const wordSets = [verbs, modifiers, states, headNouns, intermediates, ownMixtures, nonFoodNouns];
  const { keywordTrie, foodTrie } = getLexicon(index);
  const isDescriptor = !!keywordTrie.get(key) && !foodTrie.get(key);
  return !isDescriptor && findUnit(key) === null && !wordSets.some((words) => words.has(key));
}

/** False for a verb, a comparison and the first word of another name: "cheese grater". */
function isUsedAsNoun(sentence: Sentence, startIndex: number, { rules }: RewriteContext): boolean {
  const range = { startIndex, endIndex: startIndex + 1 };
  const { headNouns, cuts, containers } = rules.vocabulary;
  const previousKey = getKeyBefore(sentence, startIndex);
  const nextKey = getAdjoiningKey(sentence, range.endIndex);
  const canBeVerb =
    isImperativeAt(sentence, startIndex) ||
    (rules.verbs.has(sentence.tokens[startIndex]?.key ?? '') && !DETERMINERS.has(previousKey));
  // "Their juices" belong to another food.
  if (previousKey === 'their') return false;
  if ((canBeVerb && !AUXILIARIES.has(nextKey)) || containers.has(nextKey)) return false;
  return (
    (isNounEnd(sentence, range.endIndex, rules) || headNouns.has(nextKey) || cuts.has(nextKey)) &&
    !isComparison(range, sentence, rules) &&
    !isCutShape(range, sentence, rules)
  );
}

/**
 * Flags a word of a replaced or reviewed line's name that no mention links to a line: the "buffalo"
 * of "ground buffalo", which is no food term alone.
 */
export function flagLeftoverNames(
  sentence: Sentence,
  decisionsByKey: DecisionsByKey,
  changes: StepChanges,
  context: RewriteContext,
): void {
  sentence.tokens.forEach((token, tokenIndex) => {
    const decision = decisionsByKey.get(token.key)?.[0];
    if (!decision || isAccountedFor(sentence, tokenIndex, context) || isEdited(changes, token))
      return;
    if (!isDistinctive(token, context) || !isUsedAsNoun(sentence, tokenIndex, context)) return;
    const tags = listConflictTags(decision, context);
    const word = token.word.toLowerCase();
    changes.remainingTags.push(...tags);
    const swap = findSwap(decision, token.key);
    changes.flags.push(
      swap ? formatDoubtfulFlag(word, swap.name) : formatRemainingFlag(word, tags),
    );
  });
}
