import type { Tag } from '@domain/diet/tags';
import type { Food } from '@domain/guide/guide-schema';
import { getNounKey } from '@domain/guide/scan-context';
import { tokenizeText } from '@domain/guide/tokenize';

import { isPluralAt } from '../analysis/classify-match';
import { findDeterminerIndex } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { filterRestrictedTags, isRestricted } from '../conversion-context';
import type { LineScan } from '../detection/detect-conflicts';
import { isSameKind, isVarietyOf } from '../detection/resolve-phrase';
import type { LineDecision, Swap } from '../lines/line-decision';
import { CONJUNCTIONS, isFunctionWord } from '../rules/function-words';
import { getMentionText, leaveMention, type Resolution } from './resolution';
import type { RewriteContext } from './rewrite-context';

/** A longer name is a sentence that was read as a line. */
const MAX_NAME_LENGTH = 30;

/** Returns what the converted recipe calls the line's food. */
export function getFinalName({ swap, line, source: { scan } }: LineDecision): string {
  if (swap) return swap.name;
  const match =
    scan.matches.find(({ tags }) => tags.some((tag) => line.remainingTags.includes(tag))) ??
    scan.mainMatch;
  if (!match) return line.name.toLowerCase();
  const matchText = line.raw.slice(match.start, match.end);
  // The name of "Garnish: bacon" is only its label.
  const isUsableName = line.name.length <= MAX_NAME_LENGTH && line.name.includes(matchText);
  return (scan.mainMatch || !isUsableName ? matchText : line.name).toLowerCase();
}

/** Lists the restricted tags of the line's original foods. */
export function listConflictTags({ source }: LineDecision, context: RewriteContext): Tag[] {
  return filterRestrictedTags(
    source.scan.matches.flatMap(({ tags }) => tags),
    context,
  );
}

function isAuthorAlternative({ source, swap }: LineDecision): boolean {
  return !swap?.option && source.scan.alternatives.some(({ name }) => name === swap?.name);
}

/**
 * True for words that need no change: "vegan butter", "the ramen broth", the "oil" of "butter or
 * oil".
 */
function isAlreadyTrue(mention: Mention, decision: LineDecision, context: RewriteContext): boolean {
  const { match, sentence, startIndex } = mention;
  // `match` vouches only for its own words, and a mention may go on to a second food.
  if (match?.endIndex !== mention.endIndex) return false;
  if (isRestricted(match, context)) return false;
  const { matches, mainMatch } = decision.source.scan;
  const previousKey = getKeyBefore(sentence, startIndex);
  const nounKey = getNounKey(sentence, mention);
  const foodTags = filterRestrictedTags(match.food.tags, context);
  const isQualified =
    foodTags.length > 0 && foodTags.every((tag) => !match.possibleTags.includes(tag));
  const isDishName =
    context.analysis.scope.headingKeys.has(previousKey) && !isFunctionWord(previousKey);
  const isOtherFood =
    match.food !== mainMatch?.food && matches.some(({ food }) => food === match.food);
  // The swap of "rice with almonds" is not for the rice.
  const isKeptFood =
    !!decision.swapsByFood?.size &&
    filterRestrictedTags(mainMatch?.tags ?? [], context).length === 0;
  // "The flavorings" also covers lines that do not go by that word.
  const isGroupName =
    isPluralAt(sentence, mention.endIndex - 1) && context.rules.vocabulary.ownMixtures.has(nounKey);
  const fitsAlternative =
    isAuthorAlternative(decision) &&
    tokenizeText(decision.swap?.name ?? '').some(({ key }) => key === nounKey);
  return isQualified || isDishName || isOtherFood || isKeptFood || isGroupName || fitsAlternative;
}

/** True for a food that the line names without calling for it in addition. */
function isNamedChoice(food: Food, { matches, secondMatches }: LineScan): boolean {
  return matches.some((match) => match.food === food && !secondMatches.includes(match));
}

/** True for a food that the line offers besides its own: an alternative, or another kind of food. */
function isOfferedFood(food: Food, mainFood: Food, scan: LineScan): boolean {
  if (scan.alternatives.some(({ match }) => match.food === food)) return true;
  const isOtherKind = food.ingredientId !== mainFood.ingredientId && !isSameKind(food, mainFood);
  return isOtherKind && isNamedChoice(food, scan);
}

/** True for "if using bison" when the line offers beef or bison and neither is used. */
function isUnusedAlternative(mention: Mention, decision: LineDecision): boolean {
  const { scan, mentions } = decision.source;
  const food = mention.match?.food;
  const mainFood = scan.mainMatch?.food;
  if (!food || !mainFood || mainFood.genericTerms?.includes(food.id)) return false;
  const isConditional = getKeyBefore(mention.sentence, findDeterminerIndex(mention)) === 'using';
  const hasCondition = mention.sentence.tokens[0]?.key === 'if';
  if (isConditional && hasCondition && food !== mainFood && isNamedChoice(food, scan)) return true;
  if (!isOfferedFood(food, mainFood, scan)) return false;
  const otherMentions = mentions.filter((other) => other.match?.food !== food);
  if (food !== mainFood) {
    // Elsewhere the author uses either name for whichever food went in.
    const isContrasted =
      getKeyBefore(mention.sentence, findDeterminerIndex(mention)) === 'for' ||
      mention.sentence.tokens.some(({ key }) => key === 'if') ||
      otherMentions.some(({ sentence }) => sentence === mention.sentence);
    return isConditional || (otherMentions.length > 0 && isContrasted);
  }
  // A sentence that offers "oil or butter" has already named the replacement.
  const isSecondChoice = otherMentions.some(
    ({ sentence, endIndex }) =>
      sentence === mention.sentence &&
      endIndex < mention.startIndex &&
      getAdjoiningKey(sentence, endIndex) === 'or',
  );
  return isAuthorAlternative(decision) && (isConditional || isSecondChoice);
}

/** Finds the swap for one of a line's several foods: the milk of "1 egg beaten with milk". */
function findOwnSwap({ match }: Mention, { swapsByFood }: LineDecision): Swap | undefined {
  if (!match || !swapsByFood) return undefined;
  return [...swapsByFood].find(([food]) => isVarietyOf(food, match.food))?.[1];
}

/** True for the "yolk" of "add the eggs and yolk", where the whole line goes in at once. */
function followsWhole({ sentence, descriptorIndex }: Mention, { source }: LineDecision): boolean {
  return sentence.mentions.some(
    ({ lines, extent, endIndex }) =>
      extent !== 'part' &&
      lines.includes(source) &&
      CONJUNCTIONS.has(getAdjoiningKey(sentence, endIndex)) &&
      endIndex < descriptorIndex &&
      descriptorIndex <= endIndex + 2,
  );
}

/** The id of a part without a term of its own is its whole's id and its word: "the whites". */
function getPartFoodId({ match, sentence, startIndex }: Mention, { mainMatch }: LineScan): string {
  return match?.food.id ?? `${mainMatch?.food.id} ${sentence.tokens[startIndex]?.key}`;
}

/** Resolves a mention that is known to mean `decision`'s line. */
export function resolveLine(
  mention: Mention,
  decision: LineDecision,
  context: RewriteContext,
): Resolution {
  const { line, swap, source } = decision;
  const text = getMentionText(mention);
  if (line.state === 'unchanged')
    return { mention, kind: 'leave', tags: line.remainingTags, flag: null };
  if (isAlreadyTrue(mention, decision, context)) return leaveMention(mention);
  if (line.state === 'review')
    return leaveMention(mention, line.remainingTags, getFinalName(decision));
  const ownSwap = findOwnSwap(mention, decision);
  if (ownSwap) return { mention, kind: 'swap', swap: ownSwap, decision: null };

  const tags = listConflictTags(decision, context);
  if (!swap) {
    return {
      mention,
      kind: 'omit',
      tags,
      flag: `You left out the ${text}. Edit this step to match.`,
    };
  }
  if (isUnusedAlternative(mention, decision)) {
    const flag = `Skip the part about ${text}: you are using ${swap.name}.`;
    return { mention, kind: 'omit', tags, flag };
  }
  if (mention.extent !== 'part' || followsWhole(mention, decision))
    return { mention, kind: 'swap', swap, decision };
  const partName = swap.option?.partRewrites?.[getPartFoodId(mention, source.scan)];
  if (partName) {
    return { mention, kind: 'swap', swap: { ...swap, name: partName, option: null }, decision };
  }
  const flag = `This step uses only the ${text}, and the ${swap.name} cannot be split that way. Decide how much of it belongs here.`;
  return { mention, kind: 'leave', tags, flag };
}
