import { parseOutline } from './parse-outline';

it.each([
  ['on the first line', 'Peanuts\n2 carrots\nToss.'],
  ['first in the list', 'Slaw\n\nPeanuts\n2 carrots'],
  ['apart above the list', 'Slaw\n\nPeanuts\n\n2 carrots\n1 lime'],
  ['apart below the list', 'Slaw\n\n2 carrots\n1 lime\n\nPeanuts\n\nToss.'],
  ['without its bullet', 'Slaw\n- 2 carrots\nPeanuts\n- 1 lime'],
  ['after a note', 'Slaw\n2 carrots\nNote: pick big ones\nPeanuts'],
  ['in bold at the end', 'Slaw\n2 carrots\n**Peanuts**'],
  [
    'in a second list after the steps',
    'Slaw\n\n2 carrots\n\nGrate them.\n\nTopping\nPeanuts\n1 tsp sugar\n\nMix.',
  ],
  [
    'in a second list after the notes',
    'Slaw\n2 carrots\nMethod\nGrate them.\nNotes\nKeeps well.\nTopping:\n1 tsp sugar\nPeanuts',
  ],
])('keeps an ingredient without an amount that is %s', (_position, text) => {
  expect(parseOutline(text).ingredients).toContain('Peanuts');
});

it('keeps a measured line above the ingredients heading', () => {
  expect(parseOutline('Slaw\n\n50 g peanuts\n\nIngredients\n2 carrots').ingredients).toEqual([
    '50 g peanuts',
    '2 carrots',
  ]);
});

it('keeps ingredients that are worded like nutrition facts', () => {
  expect(parseOutline('Brine\nSugar: 20 g\nSalt: 60 g').ingredients).toEqual([
    'Sugar: 20 g',
    'Salt: 60 g',
  ]);
});

it('keeps a sentence among the ingredients as a step', () => {
  expect(
    parseOutline('Ingredients\n- 2 carrots\n\nYou will want peanuts too.\n\nMethod\nToss.').steps,
  ).toEqual(['You will want peanuts too.', 'Toss.']);
});

it.each(['Butter for the pan', 'Brown sugar for the top', 'Squeeze of lime', 'Mix of nuts'])(
  'does not take "%s" for a step',
  (line) => {
    expect(parseOutline(`2 eggs\n${line}\nRoast for 5 minutes`).ingredients).toEqual([
      '2 eggs',
      line,
    ]);
  },
);
