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
