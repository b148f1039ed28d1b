import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { getLines } from '@domain/recipe/recipe-body';
import { createConversionInput } from '@test/fixtures/conversion';

import { annotateBody } from '../annotate-body';

const body = annotateBody(
  createConversionInput({ lines: ['4 tbsp butter', '1 cup milk'], steps: ['Warm the milk.'] }),
  getBundledGuideIndex(),
);
const [butterLine, milkLine] = getLines(body);

describe('annotateBody', () => {
  it('links a line to its guide ingredient', () => {
    expect(butterLine.matchedIngredientId).toBe('butter');
  });

  it('gives a density only to a food that is weighed', () => {
    expect([butterLine.gramsPerCup, milkLine.gramsPerCup]).toEqual([227, null]);
  });

  it('links a step to the lines that it names', () => {
    expect(body.steps[0].lineIds).toEqual([milkLine.id]);
  });
});
