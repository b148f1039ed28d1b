import { getSharedWordRatio, NUMBER } from '../compare-words';

/** Replaces each of `lines` that lost its quantity with the text at its index in `visibleTexts`. */
export function restoreQuantities(
  lines: readonly string[],
  visibleTexts: readonly string[],
): string[] {
  const missingCount = lines.filter((line, index) =>
    isQuantityMissing(line, visibleTexts[index] ?? ''),
  ).length;
  // A number before a single line may belong to a control beside the list, such as the servings.
  const isListWithoutQuantities = missingCount > lines.length / 2;
  return lines.map((line, index) => {
    const visibleText = visibleTexts[index] ?? '';
    const isQuantityLost = isListWithoutQuantities ? isQuantityMissing : isQuantityTruncated;
    return isQuantityLost(line, visibleText) ? visibleText : line;
  });
}

/** True when the page shows `line` with a quantity that the structured data lacks. */
function isQuantityMissing(line: string, visibleText: string): boolean {
  return (
    !NUMBER.test(line) &&
    NUMBER.test(visibleText.charAt(0)) &&
    getSharedWordRatio(line, visibleText) === 1
  );
}

/** True when the structured data took the "1." of "1.5 cups" for a list number. */
function isQuantityTruncated(line: string, visibleText: string): boolean {
  return visibleText.replace(/^\d+\.(?=\d)/, '') === line;
}
