import type { UnitSystem } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { multiplyAmount } from '@domain/measurement/convert-amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { LineComponent } from '@domain/recipe/recipe-body';

import { inflectNoun } from '../rules/inflect-noun';
import { findAuthorAmount } from './find-author-amount';
import { convertToBasis, getProductFood, getWeighedDensity, type Portion } from './portion';
import { roundComponentAmount } from './round-component-amount';

export interface ScaledComponents {
  components: LineComponent[];
  basisLabel: string | null;
}

/** Puts a counted name in the plural: "2 pizza crusts". */
function inflectName(name: string, { qty, qtyMax, unit }: Amount): string {
  return unit === null ? name.replace(/^[^,]+/, (term) => inflectNoun(term, qtyMax ?? qty)) : name;
}

function formatBasisLabel({ basis }: SubstitutionOption, { name }: Portion): string {
  const amountText = formatMeasurement({ ...basis, qtyMax: null });
  return `per ${amountText} ${basis.unit === null ? inflectNoun(name, basis.qty) : `of ${name}`}`;
}

/** Scales `option` to `portion`, or gives the guide's amounts with a label where it cannot. */
export function scaleComponents(
  option: SubstitutionOption,
  portion: Portion,
  system: UnitSystem,
  index: GuideIndex,
): ScaledComponents {
  const basisAmount = convertToBasis(portion, option, system);
  const { qty, qtyMax } = basisAmount ?? { qty: option.basis.qty, qtyMax: null };
  const authorAmounts = option.components.map((component) =>
    basisAmount || option.components.length === 1
      ? findAuthorAmount({ component, option, portion, system }, index)
      : null,
  );
  const components = option.components.map(({ name, foodId, unit, ratio }, componentIndex) => {
    const gramsPerCup = getWeighedDensity(
      option.qualifier ? getProductFood(portion) : index.foodsById.get(foodId),
    );
    const amount =
      authorAmounts[componentIndex] ??
      roundComponentAmount(multiplyAmount({ qty, qtyMax, unit }, ratio), system, gramsPerCup);
    return { ...amount, name: inflectName(name, amount), gramsPerCup };
  });
  const isScaled = basisAmount !== null || authorAmounts[0];
  return { components, basisLabel: isScaled ? null : formatBasisLabel(option, portion) };
}
