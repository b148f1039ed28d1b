import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food } from '@domain/guide/guide-schema';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import {
  findCaution,
  hasRestrictedFood,
  isRestricted,
  type ConversionContext,
} from '../conversion-context';
import { createOptionSwap, type Swap } from './line-decision';
import type { Outcome } from './line-outcomes';
import { NO_MEASUREMENT } from './portion';
import { qualifyName } from './qualify-product';
import { selectReadyOption } from './ready-swap';
import { findOwnAmount, isWorkedIn } from './second-foods';

/** A heading, or a sentence that was read as a line. */
const NOT_A_LIST = /:$|\b(?:is|are|can|you|we|them|equipment)\b/i;
const LIST_SEPARATOR = /^[^(]*(?:;|\band\/or\b|,.*,)/;
/** "Butter for the pan, plus 2 tbsp melted butter". */
const LATE_AMOUNT = /\bplus [\d¼-¾]/i;

/** True for a line of several foods without a quantity: "salsa, sour cream and lime, to serve". */
function isFoodList({ line, scan }: AnalyzedLine): boolean {
  if (line.qty !== null || line.unparsedQuantity !== null || NOT_A_LIST.test(line.raw))
    return false;
  if (scan.matches.length > 1 && LATE_AMOUNT.test(line.raw)) return true;
  return (
    scan.secondMatches.length > 0 || (scan.matches.length > 2 && LIST_SEPARATOR.test(line.raw))
  );
}

/** True for "1 cup raisins, soaked in rum", whose own food stays. */
function isConflictWorkedIn(source: AnalyzedLine, context: ConversionContext): boolean {
  const { line, scan } = source;
  return (
    scan.secondMatches.length > 0 &&
    line.packageSize === null &&
    line.raw.includes(line.name) &&
    scan.matches.every((match) => !isRestricted(match, context) || isWorkedIn(match, source))
  );
}

/** True for either food of "anchovy mayonnaise", which is no item of its own. */
function isInCompound(match: FoodMatch, { line: { raw }, scan }: AnalyzedLine): boolean {
  const isAdjacent = (first: FoodMatch, second: FoodMatch): boolean =>
    raw.slice(first.end, second.start) === ' ';
  return (
    [raw[match.start - 1], raw[match.end]].includes('-') ||
    scan.matches.some((other) => isAdjacent(other, match) || isAdjacent(match, other))
  );
}

/** Replaces each restricted food of a list where it stands. Returns null unless all have a swap. */
export function replaceListItems(source: AnalyzedLine, context: ConversionContext): Outcome | null {
  if (!isFoodList(source) && !isConflictWorkedIn(source, context)) return null;
  const { line, scan } = source;
  const { qty, qtyMax, unit } = line.qty === null ? NO_MEASUREMENT : line;
  const swapsByFood = new Map<Food, Swap>();
  const possibleTags = scan.matches.flatMap((match) =>
    isRestricted(match, context) ? [] : match.possibleTags,
  );
  let name = '';
  let offset = qty === null ? 0 : line.raw.indexOf(line.name);
  for (const match of scan.matches.filter((item) => isRestricted(item, context))) {
    const option = selectReadyOption(match, context);
    if (!option || match.start < offset || isInCompound(match, source)) return null;
    // The text keeps the food's own amount.
    if (findOwnAmount(match, source) && option.components[0]?.ratio !== 1) return null;
    const swap = createOptionSwap(option, null);
    swapsByFood.set(match.food, swap);
    possibleTags.push(...option.possibleTags);
    const words = line.raw.slice(match.start, match.end).toLowerCase();
    const qualifiedName = option.qualifier && qualifyName(words, option.qualifier, context);
    name += line.raw.slice(offset, match.start) + (qualifiedName ?? swap.name);
    offset = match.end;
  }
  name += line.raw.slice(offset);
  const [swap] = swapsByFood.values();
  if (!swap || !scan.isRecognized || hasRestrictedFood(name, context)) return null;
  const components = [{ qty, qtyMax, unit, name, gramsPerCup: null }];
  const caution = findCaution(possibleTags, context);
  return { fields: { state: 'replaced', components, caution }, swap, swapsByFood };
}
