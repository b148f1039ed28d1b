import { findCompletedFood } from '@domain/guide/complete-elisions';
import type { FoodMatch } from '@domain/guide/find-foods';
import { addTags } from '@domain/guide/food-span';
import { getRangeKey, type ScanContext } from '@domain/guide/scan-context';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { resolvePhrase } from './resolve-phrase';
import { hasContent, type Phrase } from './split-phrases';

export interface LineAlternative {
  /** The food's name in full: "beef stock" for the "beef" of "beef or vegetable stock". */
  name: string;
  match: FoodMatch;
}

function createAlternative(match: FoodMatch, raw: string, context: ScanContext): LineAlternative {
  const key = getRangeKey(context, match);
  const isSpelledOut = match.food.termKeys.some((termKey) => key.includes(termKey));
  return { name: isSpelledOut ? raw.slice(match.start, match.end) : match.food.id, match };
}

/** Adds the tags of "chicken broth" to the "broth" of "chicken stock or broth". */
function addSharedModifierTags(match: FoodMatch, main: FoodMatch, context: ScanContext): FoodMatch {
  if (main.endIndex - main.startIndex < 2) return match;
  const modifier = { startIndex: main.startIndex, endIndex: main.endIndex - 1 };
  const key = `${getRangeKey(context, modifier)} ${getRangeKey(context, match)}`;
  const food = context.lexicon.foodTrie.get(key);
  return food ? addTags(match, food.tags, food.possibleTags) : match;
}

/** Reads the "oat" of "milk (or oat)" as oat milk. */
function completeWithMainNoun(match: FoodMatch, main: FoodMatch, context: ScanContext): FoodMatch {
  const phrase = { startIndex: main.startIndex - 1, endIndex: main.endIndex };
  const food = findCompletedFood(match, phrase, context);
  return food ? { ...match, food, tags: food.tags, possibleTags: food.possibleTags } : match;
}

/** False for "or 2 tsp oil" and "or soy milk with vinegar", which are not like-for-like swaps. */
function isPlainChoice(phrase: Phrase, nextPhrase: Phrase | undefined): boolean {
  const isMixture = nextPhrase?.link === 'addition' && hasContent(nextPhrase);
  return !phrase.hasNumber && !isMixture;
}

/** The count of "1 egg or milk" does not apply to the milk. */
function isCountable(match: FoodMatch, main: FoodMatch, context: ScanContext): boolean {
  const getNounKey = ({ food }: FoodMatch): string | undefined => food.id.split(' ').at(-1);
  return (
    match.food.pieceGrams !== undefined ||
    getNounKey(match) === getNounKey(main) ||
    context.tokens[match.endIndex - 1]?.key === context.tokens[main.endIndex - 1]?.key
  );
}

/** Returns the phrases of "A, B or C" after A, up to the first phrase that is something else. */
function selectChoicePhrases(laterPhrases: readonly Phrase[]): Phrase[] {
  const endIndex = laterPhrases.findIndex(
    (phrase) => phrase.link !== null && phrase.link !== 'alternative' && hasContent(phrase),
  );
  const listPhrases = endIndex === -1 ? laterPhrases : laterPhrases.slice(0, endIndex);
  const lastIndex = listPhrases.map((phrase) => phrase.link).lastIndexOf('alternative');
  return listPhrases
    .slice(0, lastIndex + 1)
    .filter((phrase, phraseIndex) => isPlainChoice(phrase, laterPhrases[phraseIndex + 1]));
}

/** Returns `main` and each food that the author offers for the same amount, or nothing. */
export function listAlternatives(
  line: ParsedLine,
  main: FoodMatch,
  laterPhrases: readonly Phrase[],
  context: ScanContext,
): LineAlternative[] {
  const isCounted = line.qty !== null && line.unit === null;
  const matches = selectChoicePhrases(laterPhrases)
    .flatMap((phrase) => resolvePhrase(phrase, context) ?? [])
    .map((match) =>
      addSharedModifierTags(completeWithMainNoun(match, main, context), main, context),
    )
    .filter((match) => !isCounted || isCountable(match, main, context));
  if (matches.length === 0) return [];
  return [main, ...matches].map((match) => createAlternative(match, line.raw, context));
}
