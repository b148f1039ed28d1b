import { parseOutline } from './parse-outline';

it.each([
  ['- 1 cup roasted\npeanuts', '1 cup roasted peanuts'],
  ['- 1 cup grated\nParmesan', '1 cup grated Parmesan'],
  ['- 1 cup stock\n  Made fresh', '1 cup stock Made fresh'],
  ['1 leek,\nthinly sliced', '1 leek, thinly sliced'],
  ['1 tsp miso (see\nnote)', '1 tsp miso (see note)'],
])('joins the wrapped ingredient %j', (wrappedText, expectedLine) => {
  expect(parseOutline(`${wrappedText}\n- 2 eggs`).ingredients).toEqual([expectedLine, '2 eggs']);
});

it.each([
  ['Simmer the leeks until they\nare soft.', 'Simmer the leeks until they are soft.'],
  ['Pour in the stock and\n2 cups water.', 'Pour in the stock and 2 cups water.'],
  ['1. Bake for\n20 minutes.', 'Bake for 20 minutes.'],
])('joins the wrapped step %j', (wrappedText, expectedStep) => {
  expect(parseOutline(`2 leeks\n\n${wrappedText}`).steps).toEqual([expectedStep]);
});

it('keeps the steps of a text without capitals apart', () => {
  expect(parseOutline('2 leeks\nslice the leeks\nfry them').steps).toEqual([
    'slice the leeks',
    'fry them',
  ]);
});

it('keeps a lower-case ingredient apart from a wordy one above it', () => {
  const wordyLine = 'Toppings of your choice: pickles, herbs or crispy onions';
  expect(parseOutline(`1 cup rice\n${wordyLine}\nsalt`).ingredients).toEqual([
    '1 cup rice',
    wordyLine,
    'salt',
  ]);
});
