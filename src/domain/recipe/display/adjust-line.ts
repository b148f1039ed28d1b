import { formatSecondaryAmounts } from '@domain/import/line/format-line';
import {
  isPerItem,
  NOTE_SEPARATOR,
  parseNoteAmount,
  splitNote,
} from '@domain/import/line/note-amounts';
import { scaleNote } from '@domain/import/line/scale-note';
import type { Amount } from '@domain/measurement/amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';

import type { Line } from '../recipe-body';
import {
  adjustAmount,
  adjustFoodAmount,
  isCounted,
  isInOtherSystem,
  type DisplayOptions,
} from './adjust-amount';
import { inflectNoun } from './inflect-noun';

function isInChosenSystem(amount: Amount | null | undefined, { units }: DisplayOptions): boolean {
  return (
    !!amount && units !== 'as-written' && !isCounted(amount) && !isInOtherSystem(amount, units)
  );
}

function adjustNotePart(part: string, line: Line, options: DisplayOptions): string {
  const restatement = parseNoteAmount(part);
  if (!restatement) return scaleNote({ ...line, note: part }, options.factor) ?? part;
  const factor = isPerItem(restatement, line.unit) ? 1 : options.factor;
  const amount = adjustAmount(restatement.amount, null, { ...options, factor });
  return `${restatement.prefix.trim()} ${formatMeasurement(amount)} ${restatement.suffix}`.trim();
}

/** Puts first the figure that the author gave in the chosen system. A metric cook sees no other. */
function orderAmounts(
  amount: Amount,
  alternate: Amount | null,
  isMeasured: boolean,
  options: DisplayOptions,
): [main: Amount, alternate: Amount | null] {
  if (!alternate || !isMeasured || isCounted(alternate)) return [amount, alternate];
  const isSwapped = isInChosenSystem(alternate, options) && !isInChosenSystem(amount, options);
  const [main, other] = isSwapped ? [alternate, amount] : [amount, alternate];
  return [main, options.units === 'metric' ? null : other];
}

/** Returns a copy of `line` whose source amounts are scaled and converted. */
export function adjustLine(line: Line, options: DisplayOptions): Line {
  if (line.qty === null) return line;
  const amount = { qty: line.qty, qtyMax: line.qtyMax, unit: line.unit };
  const isMeasured = !isCounted(adjustFoodAmount(amount, line, options));
  const [source, alternate] = orderAmounts(amount, line.alternateAmount, isMeasured, options);
  const main = adjustFoodAmount(source, line, options);

  // A secondary amount is converted only when it is the sole measure of a counted food.
  const noteParts = splitNote(line.note);
  const secondaryAmounts = [
    alternate,
    line.packageSize,
    ...noteParts.map((part) => parseNoteAmount(part)?.amount),
  ];
  const hasUsableMeasure =
    isMeasured || secondaryAmounts.some((item) => isInChosenSystem(item, options));
  const secondaryOptions: DisplayOptions = hasUsableMeasure
    ? { ...options, units: 'as-written' }
    : options;
  // These texts are empty for an amount that the note already shows.
  const { packageText, alternateText } = formatSecondaryAmounts(line);
  const name = (main.unit === null && inflectNoun(line.name, amount, main)) || line.name;
  return {
    ...line,
    ...main,
    name,
    // `formatLineParts` locates the name in `raw` to keep "Juice of" in front of the amount.
    raw: line.raw.replace(line.name, () => name),
    alternateAmount:
      alternate && alternateText ? adjustAmount(alternate, null, secondaryOptions) : null,
    packageSize:
      line.packageSize && packageText
        ? adjustAmount(line.packageSize, null, { ...secondaryOptions, factor: 1 })
        : null,
    note: noteParts
      .map((part) => adjustNotePart(part, line, secondaryOptions))
      .join(NOTE_SEPARATOR),
  };
}
