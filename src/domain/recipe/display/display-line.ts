import { formatLineParts } from '@domain/import/line/format-line';
import { parseNoteAmount, splitNote } from '@domain/import/line/note-amounts';
import { scaleNote } from '@domain/import/line/scale-note';
import type { Amount } from '@domain/measurement/amount';
import { multiplyAmount } from '@domain/measurement/convert-amount';
import { findAmounts } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';

import type { Line, LineComponent } from '../recipe-body';
import { adjustAmount, isCounted, isInOtherSystem, type DisplayOptions } from './adjust-amount';

type LineParts = ReturnType<typeof formatLineParts>;

interface DisplayLine {
  source: LineParts;
  replacements: LineParts[];
  /** True when what the cook will use states a further amount that could not be scaled. */
  hasUnscaledAmount: boolean;
}

/** A stick is a US unit of weight for these foods, and a plain count for cinnamon or celery. */
const WEIGHED_STICK_FOOD = /\b(?:butter|margarine)\b/i;
const OUNCES_PER_STICK = 4;

function adjustFoodAmount(
  amount: Amount,
  { name, gramsPerCup }: Pick<Line, 'name' | 'gramsPerCup'>,
  options: DisplayOptions,
): Amount {
  const isWeighedStick = amount.unit === 'stick' && WEIGHED_STICK_FOOD.test(name);
  return isWeighedStick && options.units === 'metric'
    ? adjustAmount({ ...multiplyAmount(amount, OUNCES_PER_STICK), unit: 'oz' }, null, options)
    : adjustAmount(amount, gramsPerCup, options);
}

/** Of a dual measure, the author's own figure in the chosen system wins over a computed one. */
function adjustLineAmounts(
  amount: Amount,
  line: Line,
  options: DisplayOptions,
): Amount & Pick<Line, 'alternateAmount'> {
  const { alternateAmount } = line;
  const main = adjustFoodAmount(amount, line, options);
  if (!alternateAmount) return { ...main, alternateAmount };
  const alternate = adjustAmount(alternateAmount, null, options);
  if (options.units === 'as-written' || isCounted(main) || isCounted(alternate)) {
    return { ...main, alternateAmount: alternate };
  }
  const isAlternatePreferred =
    isInOtherSystem(amount, options.units) && !isInOtherSystem(alternateAmount, options.units);
  return { ...(isAlternatePreferred ? alternate : main), alternateAmount: null };
}

function formatSource(line: Line, options: DisplayOptions): LineParts {
  const { qty, qtyMax, unit, packageSize } = line;
  if (qty === null) return formatLineParts(line);
  return formatLineParts({
    ...line,
    ...adjustLineAmounts({ qty, qtyMax, unit }, line, options),
    packageSize: packageSize && adjustAmount(packageSize, null, { ...options, factor: 1 }),
    note: scaleNote(line, options.factor),
  });
}

function formatComponent(component: LineComponent, options: DisplayOptions): LineParts {
  const { qty, qtyMax, unit, name } = component;
  const measurement =
    qty === null ? component : adjustFoodAmount({ qty, qtyMax, unit }, component, options);
  return { amountText: formatMeasurement(measurement), descriptionText: name };
}

function hasAmount(text: string): boolean {
  return findAmounts(text).length > 0;
}

function hasAmountInText(line: Line): boolean {
  if (line.state === 'replaced') return line.components.some(({ name }) => hasAmount(name));
  if (line.qty === null)
    return line.unit !== null || line.unparsedQuantity !== null || hasAmount(line.raw);
  const remarks = splitNote(line.note).filter((part) => !parseNoteAmount(part));
  return [line.name, ...remarks].some(hasAmount);
}

/** Formats `line` from its stored figures alone, so the result does not depend on the guide. */
export function getDisplayLine(line: Line, options: DisplayOptions): DisplayLine {
  // "Per 1 cup of butter" holds for any batch size.
  const componentOptions = line.basisLabel === null ? options : { ...options, factor: 1 };
  return {
    source: formatSource(line, options),
    replacements: line.components.map((component) => formatComponent(component, componentOptions)),
    hasUnscaledAmount: options.factor !== 1 && hasAmountInText(line),
  };
}
