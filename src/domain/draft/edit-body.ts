import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import {
  createLine,
  createStep,
  getLines,
  type Group,
  type Line,
  type ParsedLine,
  type RecipeBody,
  type Step,
} from '@domain/recipe/recipe-body';

/** A pure change to a draft's body. Rows that it does not touch keep their identity. */
export type BodyEdit = (body: RecipeBody) => RecipeBody;

/** Moves the item with `id` by `offset` indexes. A move past either end changes nothing. */
function moveItem<Item extends { id: string }>(items: Item[], id: string, offset: number): Item[] {
  const fromIndex = items.findIndex((item) => item.id === id);
  const toIndex = fromIndex + offset;
  if (fromIndex === -1 || toIndex < 0 || toIndex >= items.length) return items;
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

function editGroup(groupId: string, applyEdit: (group: Group) => Group): BodyEdit {
  return (body) => ({
    ...body,
    groups: body.groups.map((group) => (group.id === groupId ? applyEdit(group) : group)),
  });
}

/** Edits the lines of the group that holds `lineId`. */
function editSiblingLines(lineId: string, applyEdit: (lines: Line[]) => Line[]): BodyEdit {
  return (body) => ({
    ...body,
    groups: body.groups.map((group) =>
      group.lines.some((line) => line.id === lineId)
        ? { ...group, lines: applyEdit(group.lines) }
        : group,
    ),
  });
}

function editSteps(applyEdit: (steps: Step[]) => Step[]): BodyEdit {
  return (body) => ({
    ...body,
    steps: applyEdit(body.steps).map((step, index) =>
      step.n === index + 1 ? step : { ...step, n: index + 1 },
    ),
  });
}

export function addGroup(groupId: string): BodyEdit {
  return (body) => ({ ...body, groups: [...body.groups, { id: groupId, name: '', lines: [] }] });
}

export function renameGroup(groupId: string, name: string): BodyEdit {
  return editGroup(groupId, (group) => ({ ...group, name }));
}

export function moveGroup(groupId: string, offset: number): BodyEdit {
  return (body) => ({ ...body, groups: moveItem(body.groups, groupId, offset) });
}

export function removeGroup(groupId: string): BodyEdit {
  return (body) => ({ ...body, groups: body.groups.filter((group) => group.id !== groupId) });
}

export function addLine(groupId: string, lineId: string): BodyEdit {
  const blankLine = createLine(lineId, parseIngredientLine(''));
  return editGroup(groupId, (group) => ({ ...group, lines: [...group.lines, blankLine] }));
}

export function updateLine(lineId: string, parsedLine: ParsedLine): BodyEdit {
  return editSiblingLines(lineId, (lines) =>
    lines.map((line) => (line.id === lineId ? createLine(lineId, parsedLine) : line)),
  );
}

export function moveLine(lineId: string, offset: number): BodyEdit {
  return editSiblingLines(lineId, (lines) => moveItem(lines, lineId, offset));
}

export function removeLine(lineId: string): BodyEdit {
  return editSiblingLines(lineId, (lines) => lines.filter((line) => line.id !== lineId));
}

export function moveLineToGroup(lineId: string, groupId: string): BodyEdit {
  return (body) => {
    const movedLines = getLines(body).filter((line) => line.id === lineId);
    const appendLine = editGroup(groupId, (group) => ({
      ...group,
      lines: [...group.lines, ...movedLines],
    }));
    return appendLine(removeLine(lineId)(body));
  };
}

/** Turns a heading that was read as a line into a new group of the lines that follow it. */
export function convertLineToGroup(lineId: string, groupId: string): BodyEdit {
  return (body) => ({
    ...body,
    groups: body.groups.flatMap((group) => {
      const lineIndex = group.lines.findIndex((line) => line.id === lineId);
      const headingLine = group.lines[lineIndex];
      if (!headingLine) return group;
      const name = headingLine.raw.replace(/:$/, '');
      const newGroup = { id: groupId, name, lines: group.lines.slice(lineIndex + 1) };
      if (lineIndex === 0 && group.name === '') return newGroup;
      return [{ ...group, lines: group.lines.slice(0, lineIndex) }, newGroup];
    }),
  });
}

export function addStep(stepId: string): BodyEdit {
  return editSteps((steps) => [
    ...steps,
    createStep({ id: stepId, n: steps.length + 1, text: '' }),
  ]);
}

export function updateStep(
  stepId: string,
  changes: Partial<Pick<Step, 'text' | 'sectionTitle'>>,
): BodyEdit {
  return editSteps((steps) =>
    steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step)),
  );
}

/** Section titles stay at their indexes, so a moved step joins the section where it lands. */
export function moveStep(stepId: string, offset: number): BodyEdit {
  return editSteps((steps) =>
    moveItem(steps, stepId, offset).map((step, index) => ({
      ...step,
      sectionTitle: steps[index]?.sectionTitle ?? null,
    })),
  );
}

/** The removed step's section title passes to the next step of its section. */
export function removeStep(stepId: string): BodyEdit {
  return editSteps((steps) =>
    steps.flatMap((step, index) => {
      if (step.id === stepId) return [];
      const previousStep = steps[index - 1];
      if (previousStep?.id !== stepId) return step;
      return { ...step, sectionTitle: step.sectionTitle ?? previousStep.sectionTitle };
    }),
  );
}
