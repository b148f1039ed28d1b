import { getLines } from '@domain/recipe/recipe-body';

import { buildRecipeBody } from '../build-recipe-body';

it('gives equal lines in different groups their own ids', () => {
  const body = buildRecipeBody(
    [
      { name: 'Base', lines: ['1 egg'] },
      { name: 'Top', lines: ['1 egg'] },
    ],
    [],
  );
  expect(getLines(body).map((line) => line.id)).toEqual(['line-1-1', 'line-2-1']);
});

it('numbers steps across sections', () => {
  const body = buildRecipeBody(
    [],
    [
      { text: 'Mix.', sectionTitle: 'Base' },
      { text: 'Whisk.', sectionTitle: 'Top' },
    ],
  );
  expect(body.steps.map((step) => step.n)).toEqual([1, 2]);
});
