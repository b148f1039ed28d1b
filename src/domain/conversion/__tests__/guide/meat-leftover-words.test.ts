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

it('lengthens a sear that is too short for mushrooms', () => {
  expect(convertStep(['1 lb sirloin steak'], 'Sear the steak for 1 minute.').text).toBe(
    'Sear the portobellos for about 4 minutes.',
  );
});

it('flags the purging of clams', () => {
  expect(convertStep(['24 littleneck clams'], 'Soak the clams for an hour.').flag).toContain(
    'no soaking',
  );
});

it('flags a weight on tofu', () => {
  expect(convertStep(['2 chicken breasts'], 'Grill the chicken under a brick.').flag).toContain(
    'would crush',
  );
});

it('flags boiling that only softens the meat', () => {
  expect(convertStep(['1 lb sirloin steak'], 'Boil first to soften the steak.').flag).toContain(
    'no softening',
  );
});

it('removes a remark that the meat is still raw', () => {
  expect(
    convertStep(['2 chicken breasts'], 'Sear the chicken. The chicken will still be raw.').text,
  ).toBe('Sear the tofu.');
});
