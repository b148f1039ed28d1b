import { createFailure, createSuccess, type Result } from '@domain/result';

import { buildRecipeBody } from '../build-recipe-body';
import type { ImportedRecipe } from '../imported-recipe';
import { normalizeSpaces } from '../line/clean-line';
import { assignSections, type SectionLine } from './assign-sections';
import { classifyLine, isSentence } from './classify-line';
import { collectParts } from './collect-parts';
import { cleanTitle, findTitleIndex } from './find-title';
import { joinWrappedLines } from './join-wrapped-lines';
import { markListItems } from './mark-list-items';
import { findSourceUrl, findYieldText } from './metadata';
import { splitTextLines } from './split-text-lines';

export const MAX_TEXT_LENGTH = 20_000;

/** Any text has short lines. A recipe also has a heading, a measure, a direction or nothing else. */
function hasRecipeEvidence(lines: readonly SectionLine[]): boolean {
  const ingredientLines = lines.filter(({ section }) => section === 'ingredients');
  if (ingredientLines.some(({ kind }) => kind === 'ingredients-heading' || kind === 'measured'))
    return true;
  const hasDirections = lines.some(
    ({ section, kind }) =>
      section === 'steps' && (kind === 'instruction' || kind === 'steps-heading'),
  );
  if (hasDirections)
    return ingredientLines.some(({ isListItem, marker }) => isListItem || marker === 'bullet');
  return (
    !lines.some(isSentence) &&
    ingredientLines.some(({ kind, marker }) => kind === 'counted' || marker === 'bullet')
  );
}

/** Reads typed, pasted or recognized text. One ingredient is enough; title and steps are optional. */
export function parseRecipeText(
  text: string,
): Result<ImportedRecipe, 'empty-text' | 'text-too-long' | 'no-recipe'> {
  if (text.length > MAX_TEXT_LENGTH) return createFailure('text-too-long');
  if (normalizeSpaces(text) === '') return createFailure('empty-text');

  const allLines = joinWrappedLines(splitTextLines(text).map(classifyLine));
  const titleLine = allLines[findTitleIndex(allLines)];
  const lines = assignSections(markListItems(allLines.filter((line) => line !== titleLine)));
  const { groups, steps } = collectParts(lines);
  if (groups.length === 0 || !hasRecipeEvidence(lines)) return createFailure('no-recipe');

  return createSuccess({
    title: cleanTitle(titleLine?.text ?? ''),
    yieldText: findYieldText(
      lines.filter(({ kind }) => kind === 'metadata' || kind === 'ingredients-heading'),
    ),
    sourceUrl: findSourceUrl(
      lines.filter(
        ({ kind, section }) => kind === 'metadata' || section === 'preamble' || section === 'notes',
      ),
    ),
    body: buildRecipeBody(groups, steps),
  });
}
