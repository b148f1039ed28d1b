import type { Role } from '@domain/guide/conversion-rules-schema';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { findUnit } from '@domain/measurement/units';
import type { LineComponent } from '@domain/recipe/recipe-body';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import type { ConversionContext } from '../conversion-context';
import { carryNotes } from './carry-notes';
import { describeQualifiedProduct } from './qualify-product';
import type { ScaledComponents } from './scale-components';

/** From this ratio on, a mixture by volume is its first component with some seasoning. */
const MIN_BULK_RATIO = 0.75;
const FIRST_NAME_WORD = /^([^ ,]+) /;
const LAST_NAME_WORD = / ([^ ,]+)(?=,|$)/;

function hasBulkComponent({ components: [first, ...others], basis }: SubstitutionOption): boolean {
  return (
    others.length === 0 ||
    (first?.unitKind === 'volume' && first.unit === basis.unit && first.ratio >= MIN_BULK_RATIO)
  );
}

/** Avoids "4 slices bread slices". */
function removeRepeatedUnit(name: string, unit: string | null): string {
  const removeUnit = (text: string, word: string): string =>
    findUnit(word)?.id === unit ? '' : text;
  return name.replace(FIRST_NAME_WORD, removeUnit).replace(LAST_NAME_WORD, removeUnit);
}

/** Gives an option's components the author's words that still apply. */
export function describeComponents(
  { components, basisLabel }: ScaledComponents,
  option: SubstitutionOption,
  usage: { source: AnalyzedLine; role: Role | null },
  context: ConversionContext,
): LineComponent[] {
  const [first, ...others] = components;
  if (!first || !hasBulkComponent(option)) return components;
  // The author's words need not agree with the guide's count: "1 baguette slices".
  const isGuideCount = basisLabel !== null && first.unit === null;
  const name =
    option.qualifier &&
    !isGuideCount &&
    describeQualifiedProduct(usage.source, option.qualifier, context);
  if (name) return [{ ...first, name: removeRepeatedUnit(name, first.unit) }];
  return [carryNotes(first, usage, context), ...others];
}
