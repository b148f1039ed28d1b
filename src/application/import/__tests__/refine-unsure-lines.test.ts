import { buildRecipeBody } from '@domain/import/build-recipe-body';
import { getLines } from '@domain/recipe/recipe-body';

import { refineUnsureLines } from '../refine-unsure-lines';

const UNSURE_LINE = '1 cup rice 2 tbsp reserved';
const RECIPE = {
  title: 'Rice',
  yieldText: null,
  sourceUrl: null,
  body: buildRecipeBody([{ name: '', lines: ['2 eggs', UNSURE_LINE] }], []),
};

function createReader(overrides = {}) {
  return {
    isAvailable: async () => true,
    splitLine: jest.fn(async () => ({
      quantity: '1',
      unit: 'cup',
      name: 'rice',
      note: '2 tbsp reserved',
    })),
    ...overrides,
  };
}

afterEach(() => jest.useRealTimers());

it('uses the reading of an unsure line', async () => {
  const { body } = await refineUnsureLines(RECIPE, createReader());

  expect(getLines(body).map((line) => line.name)).toEqual(['eggs', 'rice']);
});

it('sends only unsure lines to the model', async () => {
  const reader = createReader();

  await refineUnsureLines(RECIPE, reader);

  expect(reader.splitLine.mock.calls).toEqual([[UNSURE_LINE]]);
});

it.each([
  { situation: 'there is no model', overrides: { isAvailable: async () => false } },
  {
    situation: 'the model does not load',
    overrides: { isAvailable: () => Promise.reject(new Error('load failed')) },
  },
  {
    situation: 'the model fails',
    overrides: { splitLine: () => Promise.reject(new Error('generation failed')) },
  },
])("keeps the parser's result when $situation", async ({ overrides }) => {
  expect(await refineUnsureLines(RECIPE, createReader(overrides))).toEqual(RECIPE);
});

it("keeps the parser's result when the model does not answer in 4 seconds", async () => {
  jest.useFakeTimers();

  const result = refineUnsureLines(
    RECIPE,
    createReader({ splitLine: () => new Promise(() => undefined) }),
  );
  await jest.advanceTimersByTimeAsync(4000);

  expect(await result).toEqual(RECIPE);
});
