import { formatLineParts } from '@domain/import/line/format-line';
import { parseNoteAmount, splitNote } from '@domain/import/line/note-amounts';
import { scaleNote } from '@domain/import/line/scale-note';
import { findAmounts } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';

import type { Line, LineComponent } from '../recipe-body';
import { adjustFoodAmount, type DisplayOptions } from './adjust-amount';
import { adjustLine } from './adjust-line';
import { inflectNoun } from './inflect-noun';

type LineParts = ReturnType<typeof formatLineParts>;

interface DisplayLine {
  source: LineParts;
  replacements: LineParts[];
  /** The amounts in running text that could not be scaled, as written. */
  unscaledAmounts: string[];
}

function formatComponent(component: LineComponent, options: DisplayOptions): LineParts {
  const { qty, qtyMax, unit, name } = component;
  if (qty === null) return { amountText: formatMeasurement(component), descriptionText: name };
  const amount = adjustFoodAmount({ qty, qtyMax, unit }, component, options);
  return {
    amountText: formatMeasurement(amount),
    descriptionText: (unit === null && inflectNoun(name, { qty, qtyMax }, amount)) || name,
  };
}

function listAmountTexts(text: string): string[] {
  return findAmounts(text).map(({ start, end }) => text.slice(start, end));
}

function listUnscaledAmounts(line: Line, factor: number): string[] {
  if (factor === 1) return [];
  if (line.state === 'replaced')
    return line.components.flatMap(({ name }) => listAmountTexts(name));
  if (line.qty === null) {
    const amountText = line.unparsedQuantity ?? line.unit;
    return amountText === null ? listAmountTexts(line.raw) : [amountText];
  }
  const unscaledParts = splitNote(line.note).filter(
    (part) => !parseNoteAmount(part) && scaleNote({ ...line, note: part }, factor) === part,
  );
  return [line.name, ...unscaledParts].flatMap(listAmountTexts);
}

/** Formats `line` from its stored figures alone, so the result does not depend on the guide. */
export function getDisplayLine(line: Line, options: DisplayOptions): DisplayLine {
  // "Per 1 cup of butter" holds for any batch size.
  const componentOptions = line.basisLabel === null ? options : { ...options, factor: 1 };
  return {
    source: formatLineParts(adjustLine(line, options)),
    replacements: line.components.map((component) => formatComponent(component, componentOptions)),
    unscaledAmounts: listUnscaledAmounts(line, options.factor),
  };
}
