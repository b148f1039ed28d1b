import { convertStep } from '@test/fixtures/conversion';

it.each([
  {
    text: 'Spoon out all but 2 Tbsp. of the fat from the wok.',
    expected: 'Add enough oil to the wok to make 2 Tbsp.',
  },
  {
    text: 'Lift onto a plate, keeping the drippings in the pot.',
    expected: 'Lift onto a plate, and add a little oil to the pot.',
  },
  { text: 'Save 1 tbsp bacon grease.', expected: 'Measure out 1 tbsp oil.' },
  { text: 'Skim the fat off the stew.', expected: 'Skim any excess oil off the stew.' },
  { text: 'Soften the leek in the bacon fat.', expected: 'Soften the leek in a little oil.' },
  {
    text: 'Stir until most of the fat has rendered.',
    expected: 'Stir with a little oil until lightly browned.',
  },
  { text: 'Scrape up the drippings.', expected: 'Scrape up any browned bits.' },
  { text: 'Reserve the bacon fat.', expected: 'Set aside a little oil.' },
  { text: 'Stir until it releases its fat.', expected: 'Stir until it starts to brown.' },
  { text: 'Heat the reserved drippings.', expected: 'Heat the reserved oil.' },
])('rewrites the meat fat in "$text"', ({ text, expected }) => {
  expect(convertStep(['4 slices bacon', '1 leek'], `Fry the bacon. ${text}`)).toMatchObject({
    text: `Fry the vegan bacon. ${expected}`,
    flag: null,
  });
});

it('advises oil for a pan that the recipe leaves dry', () => {
  expect(convertStep(['4 slices bacon'], 'Crisp the bacon in a dry pan.').text).toBe(
    'Crisp the vegan bacon in a lightly oiled pan.',
  );
});

it('removes an instruction to trim the fat', () => {
  expect(
    convertStep(['1 lb steak'], 'Trim the fat from the steak, then season the steak.').text,
  ).toBe('Season the portobellos.');
});
