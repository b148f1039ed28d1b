import { convertStep, VEGAN } from '@test/fixtures/conversion';

it.each([
  {
    text: 'While it cools, discard the bones and slice the pork.',
    expected: 'While it cools, slice the tofu.',
  },
  {
    text: 'Sear the pork for 4 minutes (medium-rare.) Plate it.',
    expected: 'Sear the tofu for 4 minutes. Plate it.',
  },
  { text: 'Cut the pork, across the grain, into strips.', expected: 'Cut the tofu into strips.' },
  {
    text: 'Fry the pork until the inside is white.',
    expected: 'Fry the tofu until the inside is hot.',
  },
  {
    text: 'Fry until the pork is your desired doneness.',
    expected: 'Fry until the tofu is well browned.',
  },
  { text: 'Add a slice or two of pork.', expected: 'Add a slice or two of tofu.' },
  {
    text: 'Stir until it coats the pork and the meat is hot.',
    expected: 'Stir until it coats the tofu and the tofu is hot.',
  },
])('leaves a whole sentence of "$text"', ({ text, expected }) => {
  expect(convertStep(['4 pork chops'], text).text).toBe(expected);
});

it.each([
  'Using a knife, discard the bones.',
  'See that the pork is still skin side up.',
  'This gives the juiciest pork.',
])('flags "%s", which cannot be rewritten', (text) => {
  expect(convertStep(['4 pork chops'], text).flag).toContain('applies only to the original meat');
});

it('flags tofu that would be pinned shut', () => {
  expect(convertStep(['4 pork chops'], 'Secure the pork with picks.').flag).toContain(
    'would break',
  );
});

it('flags grinding a ready mince', () => {
  expect(convertStep(['1 lb ground beef'], 'Grind the beef again.').flag).toContain('no grinding');
});

it('does not wait for lentils to crumble', () => {
  const preferences = { ...VEGAN, avoid: ['soy', 'nuts', 'gluten'] };
  expect(convertStep(['1 lb ground beef'], 'Fry the beef until crumbly.', preferences).text).toBe(
    'Fry the lentils until hot.',
  );
});
