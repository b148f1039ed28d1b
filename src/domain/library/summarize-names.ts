import { formatList } from '@domain/text/format-text';

const MAX_NAME_COUNT = 4;

/** Joins `names` as prose, and counts those that do not fit: "milk, butter, feta and 2 more". */
export function summarizeNames(names: readonly string[]): string {
  if (names.length <= MAX_NAME_COUNT) return formatList(names);
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  return formatList([...shownNames, `${names.length - shownNames.length} more`]);
}
