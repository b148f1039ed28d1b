import type { FoodMatch } from '@domain/guide/find-foods';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import type { LineComponent } from '@domain/recipe/recipe-body';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { isRestricted, type ConversionContext } from '../conversion-context';
import { listSecondFoods } from './classify-second-food';
import { getWeighedDensity, NO_MEASUREMENT } from './portion';
import { selectReadyOption } from './ready-swap';
import { scaleComponents } from './scale-components';
import { findOwnAmount } from './second-foods';

interface AddedFood {
  match: FoodMatch;
  /** Null for a permitted food. */
  option: SubstitutionOption | null;
  component: LineComponent;
}

/** Lists the "jam" of "butter and jam", or `option` in its place. */
function createSecondComponent(
  match: FoodMatch,
  option: SubstitutionOption | null,
  source: AnalyzedLine,
  { preferences, index }: ConversionContext,
): LineComponent {
  const amount = findOwnAmount(match, source);
  const name = option?.components[0]?.name ?? source.line.raw.slice(match.start, match.end);
  const component = {
    ...(amount ?? NO_MEASUREMENT),
    name,
    gramsPerCup: getWeighedDensity(match.food),
  };
  if (!option || !amount) return component;
  const portion = { amounts: [amount], food: match.food, name };
  const { components, basisLabel } = scaleComponents(option, portion, preferences.units, index);
  return (basisLabel === null && components[0]) || component;
}

/** Lists the line's other foods. A restricted one is replaced, or left out when nothing fits. */
export function convertAddedFoods(source: AnalyzedLine, context: ConversionContext): AddedFood[] {
  return listSecondFoods('added', source, context).flatMap((match) => {
    const option = isRestricted(match, context) ? selectReadyOption(match, context) : null;
    if (isRestricted(match, context) && !option) return [];
    return { match, option, component: createSecondComponent(match, option, source, context) };
  });
}
