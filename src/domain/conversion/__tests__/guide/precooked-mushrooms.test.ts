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

it('notes the browning on the line where a step cuts the tofu', () => {
  const sketch = { lines: ['14 oz tofu'], steps: ['Cut up the tofu. Fold in the tofu.'] };
  expect(convertSketch(sketch, PREFERENCES).lines[0]?.components[0]?.name).toBe(
    'king oyster mushrooms, browned in oil once cut',
  );
});
