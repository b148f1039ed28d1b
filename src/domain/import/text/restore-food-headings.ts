import type { FoodMatch } from '@domain/guide/find-foods';

import type { SectionLine } from './assign-sections';
import { hasAmount, isHeading } from './classify-line';
import { canBeIngredient, isUnlistedIngredient, listMatches } from './compare-heading';
import { isFoodName, scanText } from './food-names';
import { isPartHeading, removeColon } from './heading-patterns';
import { isStapleFood } from './staple-foods';

const MAX_GROUP_LINE_COUNT = 20;

/** Returns the lines from the first one that is no subheading up to the next heading. */
function takeGroup(linesBelow: readonly SectionLine[]): SectionLine[] {
  const group: SectionLine[] = [];
  for (const line of linesBelow) {
    if (!isHeading(line)) group.push(line);
    else if (group.length > 0 || line.kind !== 'subheading') break;
  }
  return group;
}

function isIngredientHeading(line: SectionLine, items: readonly SectionLine[]): boolean {
  const name = removeColon(line.text);
  if (name !== line.text && !isStapleFood(name)) return false;
  if (!isPartHeading(name)) return canBeIngredient(name, items);
  // "Frosting" in the middle of a list, with no amount under it, is a product.
  const hasTags = scanText(name).matches.some((match) => match.tags.length > 0);
  return hasTags && isFoodName(name) && !line.isBlockStart && !items.some(hasAmount);
}

function hasUnlistedIngredient(
  { text }: SectionLine,
  listedMatches: readonly FoodMatch[],
): boolean {
  return scanText(text).matches.some(
    (match) =>
      !isPartHeading(text.slice(match.start, match.end)) &&
      isUnlistedIngredient(match, listedMatches),
  );
}

/**
 * A heading is not checked for allergens. So one that may be an ingredient ("PARMESAN") becomes a
 * line, and one that brings a new food into the directions ("Add the peanuts:") becomes a step.
 */
export function restoreFoodHeadings(lines: readonly SectionLine[]): SectionLine[] {
  let listedMatches: FoodMatch[] | undefined;
  return lines.map((line, index) => {
    if (line.kind !== 'subheading') return line;
    const group = takeGroup(lines.slice(index + 1, index + 1 + MAX_GROUP_LINE_COUNT));
    const section = group[0]?.section;
    if (section === 'ingredients') {
      const items = group.filter((item) => item.section === section);
      return isIngredientHeading(line, items) ? { ...line, section, kind: 'doubtful-food' } : line;
    }
    if (section !== 'steps') return line;
    listedMatches ??= listMatches(lines.filter((item) => item.section === 'ingredients'));
    return hasUnlistedIngredient(line, listedMatches)
      ? { ...line, section, kind: 'instruction' }
      : line;
  });
}
