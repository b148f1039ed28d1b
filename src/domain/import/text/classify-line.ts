import { splitAmount } from '../line/split-amount';
import { findSectionKind, isPartHeading, NOTES, type SectionKind } from './heading-patterns';
import { isMetadata } from './metadata';
import {
  countWords,
  hasSentenceEnd,
  hasSentenceGrammar,
  isInstruction,
  isTooLongForName,
} from './sentence-patterns';
import type { TextLine } from './split-text-lines';

/**
 * What a line looks like without its context. `measured` has a unit or "to taste", `counted` has
 * only a number, and `phrase` is a few words with neither: a title or an ingredient.
 */
type LineKind =
  | SectionKind
  | 'subheading'
  | 'metadata'
  | 'note'
  | 'measured'
  | 'counted'
  | 'phrase'
  | 'instruction'
  | 'prose';

export interface ClassifiedLine extends TextLine {
  kind: LineKind;
}

const NOTE_LABEL = new RegExp(`^${NOTES}(?: ?:| [-–—] )`, 'i');
const UNSTATED_AMOUNT =
  /\b(?:to taste|as needed|for (?:frying|greasing|dusting|garnish|serving))\)?$/i;
const MAX_HEADING_WORD_COUNT = 8;

function isSubheading({ text, marker }: TextLine): boolean {
  if (marker === 'heading') return true;
  if (marker === 'number' || countWords(text) > MAX_HEADING_WORD_COUNT) return false;
  return text.endsWith(':') || (marker === null && isPartHeading(text));
}

function findAmountKind(text: string): LineKind | null {
  const { qty, unit, unclearQuantity } = splitAmount(text);
  const isCounted = (qty !== null || unclearQuantity !== null) && !/^an? /i.test(text);
  const isMeasured = unit !== null || (UNSTATED_AMOUNT.test(text) && !isPartHeading(text));
  if ((!isCounted && !isMeasured) || hasSentenceGrammar(text)) return null;
  if (qty === null && isTooLongForName(text)) return null;
  return isMeasured ? 'measured' : 'counted';
}

function getKind(line: TextLine): LineKind {
  const { text, marker } = line;
  const sectionKind = marker === 'number' ? null : findSectionKind(text);
  if (sectionKind) return sectionKind;
  if (marker !== 'number' && isMetadata(text)) return 'metadata';
  if (NOTE_LABEL.test(text)) return 'note';
  if (isInstruction(text))
    return isSubheading(line) && !hasSentenceEnd(text) ? 'subheading' : 'instruction';
  const amountKind = findAmountKind(text);
  if (amountKind) return amountKind;
  if (isSubheading(line)) return 'subheading';
  return hasSentenceEnd(text) || hasSentenceGrammar(text) || isTooLongForName(text)
    ? 'prose'
    : 'phrase';
}

export function classifyLine(line: TextLine): ClassifiedLine {
  return { ...line, kind: getKind(line) };
}

export function hasAmount(line: ClassifiedLine | undefined): boolean {
  return line?.kind === 'measured' || line?.kind === 'counted';
}

export function isSentence(line: ClassifiedLine): boolean {
  return line.kind === 'instruction' || line.kind === 'prose' || line.kind === 'note';
}

export function isHeading(line: ClassifiedLine): boolean {
  return line.kind.endsWith('heading');
}
