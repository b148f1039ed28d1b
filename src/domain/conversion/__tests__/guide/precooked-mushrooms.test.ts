import { convertSketch, createAvoidPreferences } from '@test/fixtures/conversion';

const PREFERENCES = createAvoidPreferences('soy', 'shellfish');

it.each(['14 oz tofu', '1 lb shrimp'])(
  'fries the mushrooms first where %s is only warmed',
  (line) => {
    const { steps } = convertSketch({ lines: [line], steps: [`Fold in ${line}.`] }, PREFERENCES);
    expect(steps[0]).toMatchObject({
      isInserted: true,
      text: expect.stringContaining('in a little oil'),
    });
  },
);

it('inserts no step where the recipe fries the tofu', () => {
  const { steps } = convertSketch({ lines: ['14 oz tofu'], steps: ['Fry the tofu.'] }, PREFERENCES);
  expect(steps).toHaveLength(1);
});
