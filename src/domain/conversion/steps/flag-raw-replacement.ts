import { findFoods } from '@domain/guide/find-foods';

import { getFirstUseIndex } from '../analysis/analyze-recipe';
import type { LineDecision } from '../lines/line-decision';
import { isRealFood } from './remaining-foods';
import type { RewriteContext } from './rewrite-context';
import { formatFlag, type StepChanges } from './step-changes';

const RAW_REPLACEMENT_FLAG =
  'The times and temperatures in this recipe are for the original ingredient. Make sure that the {replacement} {is} fully cooked.';

/**
 * Flags the first use of a raw food that neither the guide nor the line offers: chicken is not done
 * in the time of shrimp, nor at the temperature of a steak.
 */
export function flagRawReplacement(
  { swap, source }: LineDecision,
  changesByStep: readonly StepChanges[],
  { index }: RewriteContext,
): void {
  if (!swap || swap.option) return;
  const isNewRawFood = findFoods(swap.name, index).some(
    (match) =>
      isRealFood(match, index.guide.conversion.rawFoods, index) &&
      source.scan.matches.every(({ food }) => food !== match.food),
  );
  const changes = changesByStep[getFirstUseIndex(source)];
  if (isNewRawFood) changes?.flags.push(formatFlag(RAW_REPLACEMENT_FLAG, swap.name));
}
