import type { Amount } from '@domain/measurement/amount';
import type { AmountMatch } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';

import type { Mention } from '../analysis/recipe-analysis';
import type { Swap } from '../lines/line-decision';
import type { SwapResolution } from './resolution';
import { addEdit, type StepChanges } from './step-changes';

const DETERMINER_AFTER = /(?:of )?(?:the|your)(?: remaining| reserved)? $/i;
const SHARED_AMOUNT = /\beach\b/i;
const MORE = /\bmore\b/i;

/** Returns the words that join `scaled` to the food, in the place of `gapText`. */
function formatGap(gapText: string, scaled: Amount, { name, option }: Swap): string {
  const more = MORE.test(gapText) ? 'more ' : '';
  const components = option?.components ?? [];
  // The amount of a mixture must not be read as that of the component which names it.
  if (components.length > 1 && components.some(({ term }) => term === name))
    return ` ${more}of the prepared `;
  const determiner = DETERMINER_AFTER.exec(gapText)?.[0];
  return ` ${more}${determiner ?? (scaled.unit === null || more ? '' : 'of ')}`;
}

/** Gives the later foods of "2 tbsp each of butter and oil" the amount that they shared. */
function repeatSharedAmount(match: AmountMatch, mention: Mention, changes: StepChanges): void {
  const { stepText, mentions, tokens } = mention.sentence;
  if (!SHARED_AMOUNT.test(stepText.slice(match.end, mention.start))) return;
  const text = `${stepText.slice(match.start, match.end)} `;
  let previous = mention;
  for (const next of mentions.slice(mentions.indexOf(mention) + 1)) {
    if (next.amount || next.descriptorIndex > previous.endIndex + 1) return;
    const start = tokens[next.descriptorIndex]?.start ?? next.start;
    addEdit(changes, { start, end: start, text, isMinor: true });
    previous = next;
  }
}

/** Writes `scaled` in the place of a mention's amount, and fits the words around it. */
export function replaceAmount(
  match: AmountMatch,
  scaled: Amount,
  { mention, swap }: SwapResolution,
  changes: StepChanges,
): void {
  const { stepText, tokens } = mention.sentence;
  const end = tokens[mention.descriptorIndex]?.start ?? mention.start;
  const text = formatGap(stepText.slice(match.end, end), scaled, swap);
  addEdit(changes, { start: match.start, end: match.end, text: formatMeasurement(scaled) });
  addEdit(changes, { start: match.end, end, text, isMinor: true });
  repeatSharedAmount(match, mention, changes);
}
