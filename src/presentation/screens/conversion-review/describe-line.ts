import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { Line } from '@domain/recipe/recipe-body';
import { formatList } from '@domain/text/format-text';

function describeOutcome({ state, components, basisLabel, reviewReason }: Line): string {
  if (state === 'unchanged') return 'unchanged.';
  if (state === 'review') return `needs review. ${reviewReason ?? ''}`;
  if (components.length === 0) return 'left out.';
  const componentTexts = components.map((component) =>
    `${formatMeasurement(component)} ${component.name}`.trim(),
  );
  return `replaced by ${[formatList(componentTexts), basisLabel].filter(Boolean).join(' ')}.`;
}

/** Words a converted line as one sentence for screen readers, followed by its caution. */
export function describeLine(line: Line): string {
  return [`${line.raw}, ${describeOutcome(line)}`, line.caution].filter(Boolean).join(' ');
}
