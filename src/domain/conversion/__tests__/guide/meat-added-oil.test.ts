import { convertStep } from '@test/fixtures/conversion';

it.each([
  {
    text: 'Brown the beef in a wok; drain the grease.',
    expected: 'Brown the plant-based mince in a wok with a little oil.',
  },
  {
    text: 'Oil a dish. Brown the beef in a wok.',
    expected: 'Oil a dish. Brown the plant-based mince in a wok with a little oil.',
  },
  {
    text: 'Brown the beef over high heat.',
    expected: 'Brown the plant-based mince in a little oil over high heat.',
  },
  {
    text: 'Heat a wok. Brown the beef in the wok.',
    expected: 'Heat a little oil in a wok. Brown the plant-based mince in the wok.',
  },
])('adds oil once to "$text"', ({ text, expected }) => {
  expect(convertStep(['1 lb ground beef'], text).text).toBe(expected);
});

it('removes the instruction to lift off hardened fat', () => {
  const step = convertStep(
    ['1 lb ground beef'],
    'Simmer the beef. Chill. Lift the hardened fat from the top.',
  );
  expect(step.text).toBe('Simmer the plant-based mince. Chill.');
});

it('does not count on oil that bacon would leave', () => {
  const step = convertStep(
    ['4 slices bacon'],
    'Fry the bacon. Wipe some oil from the pan, leaving 2 tsp.',
  );
  expect(step.text).toContain('Leave 2 tsp oil in the pan, adding some if needed.');
});

it("still pours off the recipe's own frying oil", () => {
  const step = convertStep(['2 chicken breasts'], 'Fry the chicken in hot oil. Pour off the fat.');
  expect(step.text).toContain('Pour off any excess oil.');
});

it('adds oil for patties that are shaped from the mince', () => {
  const step = convertStep(
    ['1 lb ground beef'],
    'Shape the beef into patties. Fry the patties in a skillet.',
  );
  expect(step.text).toContain('in a skillet with a little oil.');
});

it('drops the rendering check before a browning check', () => {
  const step = convertStep(
    ['4 slices bacon'],
    'Fry the bacon in a wok until the fat renders and the bacon is crisp.',
  );
  expect(step.text).toContain('with a little oil until the vegan bacon is crisp.');
});

it('removes draining at the start of a step', () => {
  expect(convertStep(['1 lb ground beef'], 'Drain the fat. Season well.').text).toBe(
    'Season well.',
  );
});
