import { TAGS, type Tag } from '@domain/diet/tags';

import { getLines, type Line, type RecipeBody } from './recipe-body';

export const SAFETY_MESSAGE = 'Review before cooking; check labels and cross-contact.';

export function countLinesInState(body: RecipeBody, state: Line['state']): number {
  return getLines(body).filter((line) => line.state === state).length;
}

/** Counts the `review` lines and the flagged steps. */
export function countReviewItems(body: RecipeBody): number {
  const flagCount = body.steps.filter((step) => step.flag !== null).length;
  return countLinesInState(body, 'review') + flagCount;
}

/** Returns the restricted tags that remain because the user kept a line or checked a step. */
export function getKeptTags(body: RecipeBody): Tag[] {
  const resolvedItems = [
    ...getLines(body).filter((line) => line.state !== 'review'),
    ...body.steps.filter((step) => step.flag === null),
  ];
  const keptTags = new Set(resolvedItems.flatMap((item) => item.remainingTags));
  return TAGS.filter((tag) => keptTags.has(tag));
}

/** True when most lines are unknown to the food table, as in a recipe that is not in English. */
export function isBodyUnchecked(body: RecipeBody): boolean {
  const lines = getLines(body);
  return lines.filter((line) => line.isUnrecognized).length > lines.length / 2;
}
