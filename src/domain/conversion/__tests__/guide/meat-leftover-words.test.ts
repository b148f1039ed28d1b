import { convertSketch, convertStep, formatComponents } from '@test/fixtures/conversion';

it.each(['Crack the shells.', 'Twist off the claws.', 'Stir until bright orange.'])(
  'flags "%s" after replaced shellfish',
  (text) => {
    expect(convertStep(['1 lb shrimp'], `Fry the shrimp. ${text}`).flag).toContain('original');
  },
);

it('does not flag a pastry shell', () => {
  expect(
    convertStep(['1 lb shrimp'], 'Fry the shrimp. Spoon into the taco shells.').flag,
  ).toBeNull();
});

it('flags fat that no rule rewrites', () => {
  expect(
    convertStep(['4 slices bacon'], 'Fry the bacon. The pan will shine with fat.').flag,
  ).toContain('no fat');
});

it('counts a whole chicken breast as two halves', () => {
  const { lines } = convertSketch({ lines: ['1 whole boneless chicken breast'] });
  expect(lines.flatMap(formatComponents)).toEqual([
    '13 oz extra-firm tofu, pressed and cut into thick slabs',
  ]);
});

it('flags a large weight of bacon', () => {
  expect(convertStep(['2 lb bacon'], 'Fry the bacon.').flag).toContain('Start with half');
});
