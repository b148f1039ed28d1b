import { getGroupTitle, type Line, type RecipeBody, type Step } from '@domain/recipe/recipe-body';

export type ReviewRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'columns'; key: string }
  | { type: 'line'; key: string; line: Line; isLast: boolean }
  | { type: 'step'; key: string; step: Step };

/** Flattens `body` into the rows of one virtualized list. */
export function listReviewRows({ groups, steps }: RecipeBody): ReviewRow[] {
  const ingredientRows = groups.flatMap((group): ReviewRow[] => [
    { type: 'heading', key: group.id, title: getGroupTitle(group) },
    { type: 'columns', key: `${group.id}:columns` },
    ...group.lines.map((line): ReviewRow => ({
      type: 'line',
      key: line.id,
      line,
      isLast: line === group.lines.at(-1),
    })),
  ]);
  if (steps.length === 0) return ingredientRows;
  return [
    ...ingredientRows,
    { type: 'heading', key: 'directions', title: `Directions · ${steps.length}` },
    ...steps.map((step): ReviewRow => ({ type: 'step', key: step.id, step })),
  ];
}

function isReviewItem(row: ReviewRow): boolean {
  if (row.type === 'line') return row.line.state === 'review';
  return row.type === 'step' && row.step.flag !== null;
}

/** Returns the index of the first open item after `previousIndex`, wrapping around; -1 if none. */
export function findNextReviewIndex(rows: ReviewRow[], previousIndex: number): number {
  const nextIndex = rows.findIndex((row, index) => index > previousIndex && isReviewItem(row));
  return nextIndex === -1 ? rows.findIndex(isReviewItem) : nextIndex;
}
