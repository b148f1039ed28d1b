import { convertSketch } from '@test/fixtures/conversion';

function convertSteps(lines: string[], steps: string[]) {
  return convertSketch({ lines, steps }).steps.map((step) => step.text);
}

describe('lines of one food with different outcomes', () => {
  const lines = ['1 onion', '1 cup milk or water', '1 tsp salt', '2 pears', '2 cups milk'];

  it('go to the steps in turn', () => {
    expect(convertSteps(lines, ['Boil the milk.', 'Chill the milk.'])).toEqual([
      'Boil the water.',
      'Chill the soy milk.',
    ]);
  });

  it('go to the step that uses their neighbors in the list', () => {
    expect(convertSteps(lines, ['Blend the pears with the milk.'])).toEqual([
      'Blend the pears with the soy milk.',
    ]);
  });
});

describe('counted lines of one food', () => {
  it.each([
    { steps: ['Beat the eggs.'], expectedLineIndex: 1 },
    { steps: ['Beat the egg.'], expectedLineIndex: 0 },
    { steps: ['Beat the eggs.', 'Strain the egg mixture.'], expectedLineIndex: 1 },
  ])('are told apart in $steps', ({ steps, expectedLineIndex }) => {
    const recipe = convertSketch({ lines: ['1 egg', '3 eggs'], steps });
    expect(recipe.steps.at(-1).lineIds).toEqual([recipe.lines[expectedLineIndex].id]);
  });
});

it('takes the yolks from the whole eggs and not from a line of whites', () => {
  const { lines, steps } = convertSketch({
    lines: ['2 egg whites', '3 eggs'],
    steps: ['Beat the yolks.'],
  });
  expect(steps.at(-1).lineIds).toEqual([lines[1].id]);
});

it("names the author's alternative for a word that only fits the original", () => {
  expect(convertSteps(['2 cups chicken broth or water'], ['Add the broth.'])).toEqual([
    'Add the water.',
  ]);
});

it('does not count whites that a later step names among "the eggs"', () => {
  const { lines, steps } = convertSketch({
    lines: ['3 egg yolks', '3 egg whites'],
    steps: ['Beat the yolks.', 'Strain the eggs.', 'Whip the whites.'],
  });
  expect(steps.find(({ text }) => text.startsWith('Strain')).lineIds).toEqual([lines[0].id]);
});

it('names one swap for a listed food and its unlisted alternative', () => {
  expect(convertSteps(['2 chicken breasts'], ['Add the chicken or pork.'])).toEqual([
    'Add the tofu.',
  ]);
});
