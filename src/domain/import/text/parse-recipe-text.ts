import { createFailure, createSuccess, type Result } from '@domain/result';

import { buildRecipeBody } from '../build-recipe-body';
import type { ImportedRecipe } from '../imported-recipe';
import { normalizeSpaces } from '../line/clean-line';
import { assignSections, type SectionLine } from './assign-sections';
import { classifyLine, hasAmount, isSentence } from './classify-line';
import { collectParts } from './collect-parts';
import { splitTitle } from './find-title';
import { isFoodName } from './food-names';
import { joinWrappedLines } from './join-wrapped-lines';
import { markBareHeadings } from './mark-bare-headings';
import { markListItems } from './mark-list-items';
import { findSourceUrl, findYieldText } from './metadata';
import { restoreFoodHeadings } from './restore-food-headings';
import { hasCookingWord } from './sentence-patterns';
import { splitTextLines } from './split-text-lines';
import { warnDoubtfulLines } from './warn-doubtful-lines';

export const MAX_TEXT_LENGTH = 20_000;

/** Any text has short lines. A recipe also has a heading, amounts, a direction or nothing else. */
function hasRecipeEvidence(lines: readonly SectionLine[]): boolean {
  const items = lines.filter(({ section }) => section === 'ingredients');
  const steps = lines.filter(({ section }) => section === 'steps');
  const foodCount = items.filter((line) => hasAmount(line) || isFoodName(line.text)).length;
  const isList = foodCount > 0 || items.some(({ marker }) => marker === 'bullet');
  return (
    foodCount > 1 ||
    items.some(({ kind }) => kind === 'ingredients-heading' || kind === 'measured') ||
    steps.some(({ kind, text }) => kind === 'steps-heading' || hasCookingWord(text)) ||
    (isList && !lines.some(isSentence))
  );
}

/** Reads typed, pasted or recognized text. One ingredient is enough; title and steps are optional. */
export function parseRecipeText(
  text: string,
): Result<ImportedRecipe, 'empty-text' | 'text-too-long' | 'no-recipe'> {
  if (text.length > MAX_TEXT_LENGTH) return createFailure('text-too-long');
  if (normalizeSpaces(text) === '') return createFailure('empty-text');

  const allLines = joinWrappedLines(splitTextLines(text).map(classifyLine));
  const { title, bodyLines } = splitTitle(allLines);
  const lines = restoreFoodHeadings(assignSections(markListItems(markBareHeadings(bodyLines))));
  const { groups, steps } = collectParts(lines);
  if (groups.length === 0 || !hasRecipeEvidence(lines)) return createFailure('no-recipe');

  return createSuccess({
    title,
    yieldText: findYieldText(
      lines.filter(({ kind }) => kind === 'metadata' || kind === 'ingredients-heading'),
    ),
    sourceUrl: findSourceUrl(
      lines.filter(
        ({ kind, section }) => kind === 'metadata' || section === 'preamble' || section === 'notes',
      ),
    ),
    body: warnDoubtfulLines(buildRecipeBody(groups, steps), lines),
  });
}
