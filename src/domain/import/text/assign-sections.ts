import { isHeading, isSentence } from './classify-line';
import { isFoodName } from './food-names';
import { isPartHeading, isServingHeading } from './heading-patterns';
import type { ContextLine } from './mark-list-items';
import { hasSentenceEnd } from './sentence-patterns';

/** `preamble` and `notes` are the text above and below the recipe, which is not imported. */
type Section = 'preamble' | 'ingredients' | 'steps' | 'notes';

export interface SectionLine extends ContextLine {
  section: Section;
}

interface ReaderState {
  section: Section;
  /** True when a heading opened `section`, so that leaving it needs stronger evidence. */
  isExplicit: boolean;
  hasSteps: boolean;
  /** The text of the previous line, if that is a subheading. */
  subheading: string | null;
  /** The section that the next ingredients or steps heading opens. */
  upcomingSection: Section | null;
}

const SECTION_BY_HEADING: Partial<Record<ContextLine['kind'], Section>> = {
  'ingredients-heading': 'ingredients',
  'steps-heading': 'steps',
  'notes-heading': 'notes',
};

const NUTRIENT =
  '(?:[a-z]+ )?(?:fat|saturates|carb(?:ohydrate)?s?|protein|fib(?:er|re)|sugars?|salt|sodium|cholesterol|potassium|calcium|iron)';
const NUTRIENT_AMOUNT = String.raw`[\d.,]+ ?m?g`;
const NUTRITION_FACT = new RegExp(
  `^(?:${NUTRIENT}:? ${NUTRIENT_AMOUNT}\\b|${NUTRIENT_AMOUNT} ${NUTRIENT}$)`,
  'i',
);
/** The one direction that authors put above the ingredients. */
const OVEN_STEP = /^(?:pre-?heat|heat (?:the )?oven)\b/i;

function isMeasuredFood(line: ContextLine): boolean {
  return line.kind === 'measured' && line.isListItem && !NUTRITION_FACT.test(line.text);
}

/** True for a food under a subheading such as "To serve", or after a label: "Garnish: peanuts". */
function isLabelledFood({ kind, text }: ContextLine, { subheading }: ReaderState): boolean {
  if (kind !== 'phrase') return false;
  if (subheading !== null && (isServingHeading(subheading) || isFoodName(text))) return true;
  const [label = '', name = ''] = text.split(': ');
  return isPartHeading(label) && isFoodName(name);
}

function getSectionAfterPreamble(line: ContextLine, state: ReaderState): Section {
  if (OVEN_STEP.test(line.text)) return 'steps';
  if (state.upcomingSection === 'ingredients') {
    return isMeasuredFood(line) && !hasSentenceEnd(line.text) ? 'ingredients' : 'preamble';
  }
  const isLoneFood = line.kind === 'phrase' && (line.marker === 'bullet' || isFoodName(line.text));
  return line.isListItem || isLoneFood ? 'ingredients' : 'preamble';
}

function getSectionAfterIngredients(line: ContextLine, state: ReaderState): Section {
  if (line.isListItem || (state.isExplicit && state.upcomingSection === 'steps'))
    return 'ingredients';
  if (line.kind === 'instruction' || line.marker === 'number') return 'steps';
  if (!isSentence(line) || (line.marker === 'bullet' && !line.isBlockStart)) return 'ingredients';
  return state.upcomingSection === 'ingredients' && !state.isExplicit ? 'preamble' : 'steps';
}

function getSectionAfterSteps(line: ContextLine, state: ReaderState): Section {
  if (line.marker === 'number') return 'steps';
  if (isLabelledFood(line, state)) return 'ingredients';
  if (state.isExplicit)
    return state.subheading !== null && line.isInAmountList ? 'ingredients' : 'steps';
  const isBulletedFood = line.isListItem && line.marker === 'bullet' && line.kind === 'phrase';
  return line.isInAmountList || isBulletedFood ? 'ingredients' : 'steps';
}

function getSectionAfterNotes(line: ContextLine, state: ReaderState): Section {
  if (state.upcomingSection === 'ingredients' && !state.hasSteps) return 'notes';
  if (isLabelledFood(line, state)) return 'ingredients';
  const isNewList = state.subheading !== null || !state.hasSteps;
  if (isNewList && line.isInAmountList && !NUTRITION_FACT.test(line.text)) return 'ingredients';
  if (isMeasuredFood(line) && line.isBlockStart) return 'ingredients';
  const isBeforeSteps = !state.hasSteps && state.upcomingSection === null;
  return isBeforeSteps && line.kind === 'instruction' ? 'steps' : 'notes';
}

const TRANSITIONS: Record<Section, (line: ContextLine, state: ReaderState) => Section> = {
  preamble: getSectionAfterPreamble,
  ingredients: getSectionAfterIngredients,
  steps: getSectionAfterSteps,
  notes: getSectionAfterNotes,
};

function listUpcomingSections(lines: readonly ContextLine[]): (Section | null)[] {
  let upcomingSection: Section | null = null;
  return [...lines]
    .reverse()
    .map(({ kind }) => {
      const section = SECTION_BY_HEADING[kind];
      if (section === 'ingredients' || section === 'steps') upcomingSection = section;
      return upcomingSection;
    })
    .reverse();
}

function getSection(
  line: ContextLine,
  previousLine: ContextLine | undefined,
  state: ReaderState,
): Section {
  if (isHeading(line) || line.kind === 'metadata' || line.kind === 'note')
    return SECTION_BY_HEADING[line.kind] ?? state.section;
  const isFirstUnderHeading = previousLine !== undefined && previousLine.kind in SECTION_BY_HEADING;
  return isFirstUnderHeading ? state.section : TRANSITIONS[state.section](line, state);
}

/** Reads from top to bottom and says which section of the recipe each line is in. */
export function assignSections(lines: readonly ContextLine[]): SectionLine[] {
  const upcomingSections = listUpcomingSections(lines);
  const state: ReaderState = {
    section: 'preamble',
    isExplicit: false,
    hasSteps: false,
    subheading: null,
    upcomingSection: null,
  };
  return lines.map((line, index) => {
    state.upcomingSection = upcomingSections[index] ?? null;
    const section = getSection(line, lines[index - 1], state);
    state.isExplicit =
      line.kind in SECTION_BY_HEADING || (state.isExplicit && section === state.section);
    state.section = section;
    state.hasSteps ||= section === 'steps';
    state.subheading = line.kind === 'subheading' ? line.text : null;
    return { ...line, section };
  });
}
