import { classifyText } from '../../classify-text';
import { isSentence } from '../../text/classify-line';
import { isPartHeading } from '../../text/heading-patterns';
import { isMetadata } from '../../text/metadata';
import { hasSentenceEnd } from '../../text/sentence-patterns';
import {
  getAmountKind,
  getRowTag,
  getSectionKind,
  getStyleKey,
  isHeadingRow,
} from '../markup/row-features';
import type { TextBlock } from '../markup/text-blocks';

/** `list-title` is "Ingredients"; `boundary` heads another section, such as the steps. */
export type ListRowKind = 'line' | 'heading' | 'list-title' | 'boundary' | 'other';

/** How a page writes the rows that are known to be ingredients. */
export interface ListStyle {
  tags: Set<string>;
  styleKeys: Set<string>;
  /** True when ingredients are set in bold or the like, so that this marks no heading. */
  hasHeadingMarkup: boolean;
  isUpperCase: boolean;
}

const LABEL = /^\p{L}[^.\d]{2,40}$/u;
/** A footnote, the word between two alternatives, or a number of servings. */
const REMARK = /^(?:\*+\p{L}|notes?:|or$|(?:\w+ )?\d+ (?:pers|porti|serving))/iu;
const MAX_PHRASE_LENGTH = 24;
const MAX_LINE_LENGTH = 400;

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function getListStyle(ingredientRows: readonly TextBlock[]): ListStyle {
  const rowsWithNumber = ingredientRows.filter(({ text }) => /[\d¼-¾]/.test(text));
  const rows = rowsWithNumber.length > 0 ? rowsWithNumber : ingredientRows;
  return {
    tags: new Set(rows.map(getRowTag)),
    styleKeys: new Set(rows.map(getStyleKey)),
    hasHeadingMarkup: rows.filter(isHeadingRow).length > rows.length / 2,
    isUpperCase: rows.every(({ text }) => isUpperCase(text)),
  };
}

/**
 * Classifies a row that structured data or its amount says is an ingredient. A heading is not
 * checked for allergens, so the row stays a line unless the page clearly sets it apart.
 */
export function classifyKnownRow(row: TextBlock, style: ListStyle): ListRowKind {
  const isSetApart =
    (!style.tags.has(getRowTag(row)) && isHeadingRow(row)) ||
    (isUpperCase(row.text) && isPartHeading(row.text));
  return isSetApart && LABEL.test(row.text) ? 'heading' : 'line';
}

/** Classifies any other row in or near an ingredient list by how it compares with `style`. */
export function classifyListRow(row: TextBlock, style: ListStyle): ListRowKind {
  const { text, element } = row;
  const sectionKind = getSectionKind(row);
  if (sectionKind) return sectionKind === 'ingredients-heading' ? 'list-title' : 'boundary';
  if (text.length > MAX_LINE_LENGTH || !/\p{L}{2}/u.test(text)) return 'other';
  if (isMetadata(text) || REMARK.test(text)) return 'other';

  const hasLineTag = style.tags.has(getRowTag(row));
  const isListItem = hasLineTag && element.item !== null;
  if (hasLineTag && !text.endsWith(':') && !row.isEmphasized && getAmountKind(row)) return 'line';
  if (!style.styleKeys.has(getStyleKey(row))) {
    if (element.isControl && element.headingLevel === 0) return 'other';
    if (isHeadingRow(row)) return 'heading';
    if (!isListItem) return LABEL.test(text) ? 'heading' : 'other';
  }
  if (isHeadingAmongLines(row, style)) return 'heading';
  return isListItem || !isProse(text) ? 'line' : 'other';
}

/** Neither the full stop of "Salt and pepper." nor the first word of "Oil to fry in" makes prose. */
function isProse(text: string): boolean {
  if (text.length <= MAX_PHRASE_LENGTH && !hasSentenceEnd(text)) return false;
  return isSentence(classifyText(text.replace(/\.$/, '')));
}

function isHeadingAmongLines(row: TextBlock, style: ListStyle): boolean {
  // A list item in bold is more often an ingredient that links to a shop.
  const isEmphasized = row.isEmphasized && getRowTag(row) !== 'li';
  return (
    isPartHeading(row.text) ||
    (isHeadingRow({ ...row, isEmphasized }) && !style.hasHeadingMarkup) ||
    (isUpperCase(row.text) && !style.isUpperCase)
  );
}
