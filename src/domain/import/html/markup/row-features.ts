import { removeBullet } from '../../line/clean-line';
import { classifyLine } from '../../text/classify-line';
import type { SectionKind } from '../../text/heading-patterns';
import { findPageSectionKind, MAX_HEADING_LENGTH } from '../section-headings';
import type { PageElement } from './page-element';
import type { TextBlock } from './text-blocks';

const HEADING_CLASS = /head(?:ing|er|line)|title|group[-_]*(?:name|label)|bold/;
const HEADING_WORDING = /:$|^for the [^:]*$/i;
const STEPS_WORD = /\b(?:method|instructions|directions)\b/i;
const NUMBERED_STEP = /^\d{1,2}[.)] /;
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
  const isStepsHeading = isHeadingRow(row) && STEPS_WORD.test(row.text);
  return findPageSectionKind(row.text) ?? (isStepsHeading ? 'steps-heading' : null);
}

/** `measured` is "2 cups flour", `counted` is "2 eggs", and null is any other row. */
export function getAmountKind(row: TextBlock): 'measured' | 'counted' | null {
  if (row.text.length > MAX_INGREDIENT_LENGTH || !/[\d¼-¾⅐-⅞]/.test(row.text)) return null;
  if (row.element.headingLevel > 0 || NUMBERED_STEP.test(row.text)) return null;
  const text = removeBullet(row.text);
  const { kind } = classifyLine({ text, marker: null, isBlockStart: false, indent: 0, url: null });
  return kind === 'measured' || kind === 'counted' ? kind : null;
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
  const firstClass = container?.className.slice(0, MAX_HEADING_LENGTH).replace(/ .*|\d/g, '');
  return `${container?.name}.${firstClass}`;
}
