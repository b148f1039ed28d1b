import { findAmounts } from '@domain/measurement/find-amounts';

import type { AmountSplit } from './split-leading-amount';

/** "T" is a tablespoon only where the line has lower case to contrast with. */
const UNCLEAR_SPOON = /^[^a-zA-Z]+(?:T\.? [^a-z]+$|(?:TS|Ts)\b)/;
/** An amount after one of these belongs to a remark or an alternative. */
const REMARK_SIGN = /[(,;+]|\b(?:or|with|in|into|of|to|plus|from|about|between|for)\b/i;
/** "409 butter" is what text recognition makes of "40 g butter". */
const MIN_DOUBTFUL_COUNT = 101;

/** What text recognition and fast typing make of units, by the unit that was meant. */
const MISREAD_UNITS: Readonly<Record<string, RegExp>> = {
  tbsp: /^(?:t[oh]sp|tbs[no]|tbps|tsbp)\b/i,
  tsp: /^(?:ts[nob]|tps|[il]sp)\b/i,
  ml: /^m[i1!](?: |$)/i,
  lb: /^[i|]bs?\b/i,
  oz: /^(?:[0o][27]|0?z) /i,
  cups: /^(?:cu[no]s|cuos?|cvps?)\b/i,
};

/** Finds a line that ran into the next one: "1 cup flour 2 tbsp butter". */
function hasSecondAmount(description: string): boolean {
  const text = description.split(REMARK_SIGN, 1).join('');
  if (!/[\d¼-¾⅐-⅞]/.test(text)) return false;
  return findAmounts(text).some(({ start, end, amount }) => {
    const isSize = text.slice(start, end).includes('-');
    return (
      (amount.unit !== null || start > 0) && !isSize && /^ [a-z]/i.test(text.slice(end, end + 2))
    );
  });
}

function findMissingUnitWarning({ qty, unit, description }: AmountSplit): string | null {
  if (qty === null || unit !== null) return null;
  const [likelyUnit] =
    Object.entries(MISREAD_UNITS).find(([, pattern]) => pattern.test(description)) ?? [];
  if (likelyUnit) return `Did the recipe say “${likelyUnit}”?`;
  return qty >= MIN_DOUBTFUL_COUNT ? 'Is a unit missing, such as g or ml?' : null;
}

/** Finds the doubts about a line whose quantity itself is clear. */
export function findWordingWarning(raw: string, split: AmountSplit): string | null {
  if (UNCLEAR_SPOON.test(raw)) return 'Is that teaspoons or tablespoons?';
  if (hasSecondAmount(split.description))
    return 'This line has two amounts. Is it two ingredients?';
  return findMissingUnitWarning(split);
}
