import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

it.each([
  ['1 lb turkey or Lithuanian kielbasa', 'vegan sausage'],
  ['1 lb kielbasa, cut into half-moons', 'vegan sausage, cut into half-moons'],
  ['2 tbsp ghee (clarified butter) or corn oil', 'corn oil'],
  ['1 cup butter or Skippy peanut butter', 'peanut butter'],
])('replaces "%s" by %s', (line, expectedName) => {
  expect(convertSketch({ lines: [line] }).lines[0].components[0].name).toBe(expectedName);
});

it('gives a caution for a seasoning that is named after a meat dish', () => {
  expect(convertSketch({ lines: ['1 tbsp meatloaf seasoning'] }).lines[0]).toMatchObject({
    state: 'unchanged',
    caution: 'May contain dairy or meat — check the label',
  });
});

it('chooses a drink for a cocktail whose step names no ingredient', () => {
  const { lines } = convertSketch(
    { lines: ['1 oz dry vermouth'], steps: ['Stir everything and strain into a cocktail glass.'] },
    createAvoidPreferences('alcohol'),
  );
  expect(lines[0].components[0].name).toBe('alcohol-free white wine');
});

it('flags the instruction for a choice of the line that has its own amount', () => {
  const step = convertStep(
    ['1 lb hoop cheese or 2 lb cottage cheese'],
    'If using cottage cheese, drain it first.',
  );
  expect(step.flag).toContain('Skip the part about cottage cheese');
});

it('does not choose another cheese than the one that an earlier clause names', () => {
  const step = convertStep(
    ['3 oz goat cheese', '1 cup cheddar'],
    'Add the goat cheese, then fold the cheese in. Top with the cheddar.',
  );
  expect(step.text).toContain('then fold the vegan cheese in');
});

it('keeps "uncooked" before a replaced pasta', () => {
  expect(convertStep(['8 oz egg noodles'], 'Add the uncooked noodles.').text).toBe(
    'Add the uncooked egg-free noodles.',
  );
});

it('keeps "seasoned" before a replaced butter', () => {
  expect(convertStep(['2 tbsp butter'], 'Brush with the seasoned butter.').text).toBe(
    'Brush with the vegan seasoned butter.',
  );
});

it('includes the fish in "the seafood"', () => {
  const step = convertStep(['1 lb shrimp', '1 lb cod'], 'Add shrimp and cod. Serve the seafood.');
  expect(step.text).toContain('Serve the king oyster mushrooms and tofu.');
});

it('does not take the juice of the tomatoes for the clam juice', () => {
  const text = 'Add the tomatoes with juice.';
  expect(convertStep(['1 cup clam juice', '1 can tomatoes'], text).text).toBe(text);
});
