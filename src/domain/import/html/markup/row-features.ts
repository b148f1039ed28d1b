import { classifyText, isNumberedStep } from '../../classify-text';
import { buildAlternation } from '../../line/word-patterns';
import type { SectionKind } from '../../text/heading-patterns';
import { NUMBER } from '../compare-words';
import { findPageSectionKind, MAX_HEADING_LENGTH } from '../section-headings';
import type { PageElement } from './page-element';
import type { TextBlock } from './text-blocks';

const HEADING_CLASS = /head(?:ing|er|line)|title|group[-_]*(?:name|label)|bold/;
const HEADING_WORDING = /:$|^for the [^:]*$/i;
const STEPS_WORD = /\b(?:method|instructions|directions)\b/i;
const NOTES_WORD =
  /\b(?:equipment|tools|utensils|hardware|storage|storing|leftovers|per serving)\b/i;
const NUTRIENT =
  buildAlternation(`calories, energy, (?:total |saturated )?fat, saturates, protein, sodium,
  (?:total )?carb(?:ohydrate)?s?, cholesterol, (?:total |dietary )?fib(?:er|re)`);
const NUTRITION_FACT = new RegExp(
  `\\d ?(?:kcal|[mµμ]c?g)\\b|^${NUTRIENT}:? ?\\d|^[\\d.]+ ?(?:m?g )?${NUTRIENT}$`,
  'i',
);
const MAX_INGREDIENT_LENGTH = 250;

/** True when the row's markup or wording is that of a heading. */
export function isHeadingRow({ text, element, isEmphasized }: TextBlock): boolean {
  if (text.length > MAX_HEADING_LENGTH || !/\p{L}{2}/u.test(text)) return false;
  return (
    element.headingLevel > 0 ||
    isEmphasized ||
    HEADING_WORDING.test(text) ||
    HEADING_CLASS.test(`${element.className} ${element.block?.className}`)
  );
}

/** Returns the section of the recipe that the row heads. A link or a tab heads none. */
export function getSectionKind(row: TextBlock): SectionKind | null {
  if (row.element.isControl && row.element.headingLevel === 0) return null;
  const sectionKind = findPageSectionKind(row.text);
  if (sectionKind || getRowTag(row) === 'li' || !isHeadingRow(row)) return sectionKind;
  if (STEPS_WORD.test(row.text)) return 'steps-heading';
  return NOTES_WORD.test(row.text) ? 'notes-heading' : null;
}

export function isNutritionFact({ text }: TextBlock): boolean {
  return NUTRITION_FACT.test(text);
}

/** `measured` is "2 cups flour", `counted` is "2 eggs", and null is any other row. */
export function getAmountKind(row: TextBlock): 'measured' | 'counted' | null {
  if (row.text.length > MAX_INGREDIENT_LENGTH || !NUMBER.test(row.text)) return null;
  if (row.element.headingLevel > 0 || isNumberedStep(row.text) || isNutritionFact(row)) return null;
  const { kind, text } = classifyText(row.text);
  // "Chicken (12)" is a search filter, so a count must come first.
  if (kind === 'counted') return NUMBER.test(text.charAt(0)) ? kind : null;
  return kind === 'measured' ? kind : null;
}

function getContainer({ element }: TextBlock): PageElement | null {
  return element.headingLevel > 0 ? element.block : (element.item ?? element.block);
}

/** Returns the tag that makes the row: "li", "tr", "p". */
export function getRowTag(row: TextBlock): string {
  return getContainer(row)?.name ?? '';
}

/** Rows that a page's template writes alike have the same key. */
export function getStyleKey(row: TextBlock): string {
  const container = getContainer(row);
  const firstClass = container?.className.replace(/ .*|\d/g, '');
  return `${container?.name}.${firstClass}`;
}
