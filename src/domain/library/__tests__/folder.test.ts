import { createFolderFixture } from '@test/fixtures/recipes/sample-library';

import { validateFolderName } from '../folder';

const FOLDERS = ['Weeknight', 'Crêpes'].map(createFolderFixture);

it.each([
  { text: '  Sunday   lunch ', expectedName: 'Sunday lunch' },
  { text: 'A', expectedName: 'A' },
  { text: 'a'.repeat(40), expectedName: 'a'.repeat(40) },
  { text: '🍰'.repeat(40), expectedName: '🍰'.repeat(40) },
])('accepts "$text"', ({ text, expectedName }) => {
  expect(validateFolderName(text, FOLDERS)).toEqual({ isOk: true, value: expectedName });
});

it.each([
  { text: '', expectedReason: 'empty-name' },
  { text: ' \u00a0 ', expectedReason: 'empty-name' },
  { text: 'a'.repeat(41), expectedReason: 'name-too-long' },
  { text: ' WEEKNIGHT ', expectedReason: 'duplicate-name' },
  { text: 'Cre\u0302pes', expectedReason: 'duplicate-name' },
  { text: 'unfiled', expectedReason: 'reserved-name' },
  { text: 'All Recipes', expectedReason: 'reserved-name' },
])('refuses "$text" as $expectedReason', ({ text, expectedReason }) => {
  expect(validateFolderName(text, FOLDERS)).toEqual({ isOk: false, reason: expectedReason });
});
