import type { FoodMatch } from '@domain/guide/find-foods';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { filterRestrictedTags, type ConversionContext } from '../conversion-context';
import { isSameKind } from '../detection/resolve-phrase';
import {
  findOwnAmount,
  getExtraGrams,
  getTextAfter,
  getTextBetween,
  isRemark,
} from './second-foods';

/**
 * - `covered`: the swap of the main food stands for it too, or the line does not call for it.
 * - `added`: the line calls for it as well.
 * - `compound`: with the main food it names a third one, such as "pork and beans".
 */
type SecondFoodKind = 'covered' | 'added' | 'compound';

const SET_ASIDE = /^[^,;]*\b(?:trimmed|removed|reserved|discarded|separated|added)\b/i;
/** What the food is handled with, or comes from: "rinsed under cold water". */
const HANDLING = /\b(?:rinsed|dry with|tied|stacked|covered|made with|from|size)\b[^,;]*$/i;
const CONJUNCTION = /\band\b|&/i;
const ACCOMPANIMENT = /\b(?:with|in|plus)\b/i;

function classifySecondFood(
  match: FoodMatch,
  source: AnalyzedLine,
  context: ConversionContext,
): SecondFoodKind {
  const {
    line,
    scan: { mainMatch, isRecognized },
  } = source;
  if (!mainMatch) return 'added';
  if (match.food === mainMatch.food || getExtraGrams(match, source) !== null) return 'covered';
  const textBetween = getTextBetween(match, source);
  const restrictedTags = filterRestrictedTags(match.tags, context);
  if (restrictedTags.length === 0 && HANDLING.test(textBetween)) return 'covered';
  if (findOwnAmount(match, source)) return 'added';

  const hasOtherConflict = restrictedTags.some((tag) => !mainMatch.tags.includes(tag));
  const isAside = isRemark(match, source) || SET_ASIDE.test(getTextAfter(match, source));
  if (isAside && !hasOtherConflict) return 'covered';
  if (line.qty === null || hasOtherConflict) return 'added';
  // One quantity measures all of "ground beef, pork and veal".
  if (restrictedTags.length > 0 && isRecognized && isSameKind(match.food, mainMatch.food))
    return 'covered';
  const isInName = line.name.includes(line.raw.slice(mainMatch.end, match.end));
  if (isInName && CONJUNCTION.test(textBetween) && !ACCOMPANIMENT.test(textBetween))
    return 'compound';
  // "Bread with crusts" names a part of the food.
  return restrictedTags.length > 0 && /\bwith $/.test(textBetween) ? 'covered' : 'added';
}

export function listSecondFoods(
  kind: SecondFoodKind,
  source: AnalyzedLine,
  context: ConversionContext,
): FoodMatch[] {
  return source.scan.secondMatches.filter(
    (match) => classifySecondFood(match, source, context) === kind,
  );
}
