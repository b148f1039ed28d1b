import { hasQuantity, splitAmount } from '../line/split-amount';
import { findSectionKind, isPartHeading, NOTES, type SectionKind } from './heading-patterns';
import { isMetadata } from './metadata';
import {
  canBeHeading,
  countFirstClauseWords,
  hasSentenceEnd,
  hasSentenceGrammar,
  isInstruction,
} from './sentence-patterns';
import type { TextLine } from './split-text-lines';

/**
 * What a line looks like without its context. `measured` has a unit or "to taste", `counted` has
 * only a number, and `phrase` is a few words with neither: a title or an ingredient. A later stage
 * sets `doubtful-food` on a subheading that may be an ingredient.
 */
type LineKind =
  | SectionKind
  | 'subheading'
  | 'metadata'
  | 'note'
  | 'measured'
  | 'counted'
  | 'phrase'
  | 'doubtful-food'
  | 'instruction'
  | 'prose';

export interface ClassifiedLine extends TextLine {
  kind: LineKind;
}

const NOTE_LABEL = new RegExp(`^${NOTES}(?: ?:| [-–—] )`, 'i');
/** With a comma or a number it may be a step: "For the top, mix 2 eggs with:". */
const PURPOSE_HEADING = /^for [^\d,.:]{1,120}:$/i;
const UNSTATED_AMOUNT =
  /\b(?:to taste|as needed|for (?:frying|greasing|dusting|garnish|serving))\)?$/i;
const MAX_NAME_WORD_COUNT = 12;
/** "Make the glaze:" heads a section. A longer instruction is a step, colon or not. */
const SHORT_INSTRUCTION = /^(?:\S+ ){0,3}\S+:$/;

function isTooLongForName(text: string): boolean {
  return countFirstClauseWords(text) > MAX_NAME_WORD_COUNT;
}

function getInstructionKind({ text, marker }: TextLine): LineKind {
  const isMarked = marker === 'heading' && !hasSentenceEnd(text);
  return isMarked || (marker !== 'number' && SHORT_INSTRUCTION.test(text))
    ? 'subheading'
    : 'instruction';
}

function isSubheading({ text, marker }: TextLine): boolean {
  if (marker === 'heading') return true;
  if (marker === 'number' || !canBeHeading(text)) return false;
  return text.endsWith(':') || (marker === null && isPartHeading(text));
}

function findAmountKind(text: string): LineKind | null {
  const split = splitAmount(text);
  const hasNumber = hasQuantity(split) && !/^an? /i.test(text);
  const hasUnit = split.unit !== null;
  if (hasNumber && hasUnit)
    return hasSentenceEnd(text) && hasSentenceGrammar(split.description) ? null : 'measured';
  const isLongSentence = isTooLongForName(text) && (!hasNumber || hasSentenceEnd(text));
  if (isLongSentence || hasSentenceGrammar(text)) return null;
  if (hasUnit || (UNSTATED_AMOUNT.test(text) && !isPartHeading(text))) return 'measured';
  return hasNumber ? 'counted' : null;
}

function getKind(line: TextLine): LineKind {
  const { text, marker } = line;
  const sectionKind = marker === 'number' ? null : findSectionKind(text);
  if (sectionKind) return sectionKind;
  if (marker !== 'number' && isMetadata(text)) return 'metadata';
  if (NOTE_LABEL.test(text)) return 'note';
  if (marker !== 'number' && PURPOSE_HEADING.test(text)) return 'subheading';
  if (isInstruction(text)) return getInstructionKind(line);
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

export function isNameOrAmount(line: ClassifiedLine | undefined): boolean {
  return hasAmount(line) || line?.kind === 'phrase';
}

export function isSentence(line: ClassifiedLine): boolean {
  return line.kind === 'instruction' || line.kind === 'prose' || line.kind === 'note';
}

export function isHeading(line: ClassifiedLine): boolean {
  return line.kind.endsWith('heading');
}
