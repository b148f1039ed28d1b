import type { Tag } from '@domain/diet/tags';
import { findFoodsInContext } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { createScanContext } from '@domain/guide/scan-context';

import { findMisspelledFoods } from '../detection/find-misspelled-foods';
import { isPhraseRecognized } from '../detection/resolve-phrase';
import { splitPhrases, takePhrasesWhile, type Phrase } from '../detection/split-phrases';
import { isFunctionWord } from '../rules/function-words';
import type { MentionScope, Sentence } from './recipe-analysis';

/** Something that a step puts on or beside the dish, and that the food table lacks. */
export interface UnknownFood extends TokenRange {
  name: string;
  /** The tags of the foods that it may be a misspelling of. */
  possibleTags: Tag[];
}

const MAX_VERB_DISTANCE = 6;
const LIST_OPENERS = new Set(['with', 'alongside']);
const LIST_LINKS: ReadonlySet<Phrase['link']> = new Set([
  null,
  'addition',
  'alternative',
  'example',
  'possessive',
]);

/** Returns the index of the "with" of "top each bowl with", or -1. */
function findListIndex({ tokens }: Sentence, { rules }: MentionScope): number {
  const hasVerbBefore = (tokenIndex: number): boolean =>
    tokens
      .slice(Math.max(0, tokenIndex - MAX_VERB_DISTANCE), tokenIndex)
      .some(({ key }) => rules.vocabulary.toppingVerbs.has(key));
  return tokens.findIndex(
    ({ key }, tokenIndex) => LIST_OPENERS.has(key) && hasVerbBefore(tokenIndex),
  );
}

/** True for grammar, equipment, what the recipe makes, and the words of its lines and headings. */
function isExplainedWord(key: string, { rules, lookup, headingKeys }: MentionScope): boolean {
  const { headNouns, intermediates, tools, nonFoodNouns } = rules.vocabulary;
  const wordSets = [headNouns, intermediates, tools, nonFoodNouns, headingKeys, lookup.tokenKeys];
  return isFunctionWord(key) || rules.verbs.has(key) || wordSets.some((words) => words.has(key));
}

/** Finds the "skordalia" of "serve with skordalia" and the "penut butter" of "top with penut butter". */
export function findUnknownFoods(sentence: Sentence, scope: MentionScope): UnknownFood[] {
  const listIndex = findListIndex(sentence, scope);
  if (listIndex === -1) return [];
  const tokens = sentence.tokens.slice(listIndex);
  const context = createScanContext(tokens, scope.index);
  const getKey = (tokenIndex: number): string => tokens[tokenIndex]?.key ?? '';
  const isListItem = ({ link, startIndex, matches }: Phrase): boolean =>
    LIST_LINKS.has(link) &&
    getKey(startIndex - 1) !== 'then' &&
    (matches[0]?.startIndex === startIndex ||
      (scope.rules.verbs.get(getKey(startIndex))?.form ?? 'participle') === 'participle');
  const items = takePhrasesWhile(splitPhrases(findFoodsInContext(context), context), isListItem);

  return items.flatMap((item) => {
    const unknownIndexes = item.unknownIndexes.filter(
      (tokenIndex) => !isExplainedWord(getKey(tokenIndex), scope),
    );
    const phrase = { ...item, unknownIndexes };
    const possibleTags = findMisspelledFoods(phrase, context).flatMap(
      (match) => match.possibleTags,
    );
    // "The relish" is something that an earlier step made.
    const isMade = getKey(item.startIndex) === 'the';
    if (possibleTags.length === 0 && (isMade || isPhraseRecognized(phrase, context))) return [];
    const startIndex = Math.min(
      ...unknownIndexes,
      ...item.matches.map((match) => match.startIndex),
    );
    const endIndex = Math.max((unknownIndexes.at(-1) ?? 0) + 1, item.matches.at(-1)?.endIndex ?? 0);
    return {
      startIndex: listIndex + startIndex,
      endIndex: listIndex + endIndex,
      name: sentence.stepText.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end),
      possibleTags,
    };
  });
}
