const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Joins `items` as English prose: "dairy, eggs and nuts". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Formats `value` with thousands separators: "20,000". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats `count` with a noun whose plural adds "s": "1 recipe", "2,000 recipes". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
