import { buildRecipeBody } from '@domain/import/build-recipe-body';
import type { RecipeBody } from '@domain/recipe/recipe-body';

import { removeBlankRows } from '../draft';
import {
  addGroup,
  addLine,
  addStep,
  convertLineToGroup,
  moveGroup,
  moveLine,
  moveLineToGroup,
  moveStep,
  removeStep,
  updateStep,
} from '../edit-body';

const body = buildRecipeBody(
  [
    { name: 'Dough', lines: ['flour', 'water', 'salt'] },
    { name: 'Sauce', lines: ['tomatoes'] },
  ],
  [
    { text: 'Mix.', sectionTitle: 'Dough' },
    { text: 'Knead.', sectionTitle: null },
    { text: 'Simmer.', sectionTitle: 'Sauce' },
  ],
);
const [doughGroup, sauceGroup] = body.groups;
const flourId = doughGroup.lines[0].id;

const listLineNames = ({ groups }: RecipeBody) =>
  groups.map(({ lines }) => lines.map(({ name }) => name));
const listSteps = ({ steps }: RecipeBody) =>
  steps.map(({ n, sectionTitle, text }) => [n, sectionTitle, text]);

it('moves a line by an offset', () => {
  expect(listLineNames(moveLine(flourId, 2)(body))).toEqual([
    ['water', 'salt', 'flour'],
    ['tomatoes'],
  ]);
});

it('ignores a move past the start', () => {
  expect(moveLine(flourId, -1)(body)).toEqual(body);
});

it('moves a line to the end of another group', () => {
  expect(listLineNames(moveLineToGroup(flourId, sauceGroup.id)(body))).toEqual([
    ['water', 'salt'],
    ['tomatoes', 'flour'],
  ]);
});

it('converts a line to the heading of the lines after it', () => {
  const editedBody = convertLineToGroup(doughGroup.lines[1].id, 'new')(body);
  expect(editedBody.groups.map(({ name }) => name)).toEqual(['Dough', 'water', 'Sauce']);
  expect(listLineNames(editedBody)).toEqual([['flour'], ['salt'], ['tomatoes']]);
});

it('moves a group with its lines', () => {
  expect(listLineNames(moveGroup(sauceGroup.id, -1)(body))).toEqual([
    ['tomatoes'],
    ['flour', 'water', 'salt'],
  ]);
});

it('keeps the identity of a group that an edit does not touch', () => {
  expect(moveLine(flourId, 1)(body).groups[1]).toBe(sauceGroup);
});

it('keeps section titles at their indexes when a step moves', () => {
  expect(listSteps(moveStep(body.steps[0].id, 1)(body))).toEqual([
    [1, 'Dough', 'Knead.'],
    [2, null, 'Mix.'],
    [3, 'Sauce', 'Simmer.'],
  ]);
});

it("passes a removed step's section title to the next step", () => {
  expect(listSteps(removeStep(body.steps[0].id)(body))).toEqual([
    [1, 'Dough', 'Knead.'],
    [2, 'Sauce', 'Simmer.'],
  ]);
});

it.each([
  { row: 'group', addRow: addGroup('new') },
  { row: 'line', addRow: addLine(doughGroup.id, 'new') },
  { row: 'step', addRow: addStep('new') },
])('removes a $row that was added and left blank', ({ addRow }) => {
  expect(removeBlankRows(addRow(body))).toEqual(body);
});

it("passes a blank step's section title to the next step", () => {
  const editedBody = updateStep(body.steps[0].id, { text: ' ' })(body);
  expect(listSteps(removeBlankRows(editedBody))).toEqual([
    [1, 'Dough', 'Knead.'],
    [2, 'Sauce', 'Simmer.'],
  ]);
});
