import type { StepText } from '../../build-recipe-body';
import { buildSteps, type ListEntry } from '../page-recipe';
import {
  flattenValues,
  getText,
  getTextLines,
  hasType,
  isJsonObject,
  type JsonObject,
} from './json-values';

const SECTION_HEADING = /^[^.,\d]{1,40}:$/;
const BREAK_WITHIN_SENTENCE = /([^.!:])\n(?=[a-z(]|\d+[^\d.)])/g;
/** The space before "2. Bake" where a sentence has just ended. */
const NUMBERED_STEP_BOUNDARY = /(?<=[a-z)][.!]) ?(?=\d{1,2}[.)] \p{Lu})/u;

/** Reads `recipeInstructions`: a string, or a list of strings, HowToSteps and HowToSections. */
export function readInstructions(value: unknown): StepText[] {
  return buildSteps(flattenValues(value, getChildItems).flatMap(readEntries));
}

function getChildItems(node: JsonObject): unknown {
  const isCompleteStep = hasType(node, 'HowToStep') && node.text;
  return isCompleteStep ? null : (node.itemListElement ?? node.item ?? node.steps);
}

function readEntries(item: unknown): ListEntry[] {
  if (!isJsonObject(item)) return readTextEntries(item);
  if (!getChildItems(item)) return readTextEntries(item.text || item.description || item.name);
  return hasType(item, 'HowToStep') ? [] : [{ text: getText(item.name), isHeading: true }];
}

function readTextEntries(value: unknown): ListEntry[] {
  return getTextLines(value)
    .join('\n')
    .replace(BREAK_WITHIN_SENTENCE, '$1 ')
    .split('\n')
    .flatMap((line) => (/^1[.)] /.test(line) ? line.split(NUMBERED_STEP_BOUNDARY) : line))
    .map((text) => ({ text, isHeading: SECTION_HEADING.test(text) }));
}
