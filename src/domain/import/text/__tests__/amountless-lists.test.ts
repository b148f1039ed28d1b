import { parseRecipeText } from '../parse-recipe-text';
import { parseOutline } from './parse-outline';

const RECIPE = 'Slaw\n\nIngredients\n2 carrots\n\nMethod\n1. Grate the carrots.\n\n';

it('imports one food without an amount', () => {
  expect(parseOutline('shrimp stock').ingredients).toEqual(['shrimp stock']);
});

it.each(['rice\nshrimp\npeas', 'rice / shrimp / peas', 'rice, shrimp, peas'])(
  'imports the bare list %j',
  (text) => {
    expect(parseOutline(text).ingredients).toEqual(['rice', 'shrimp', 'peas']);
  },
);

it.each(['thanks honey', 'pizza tonight', 'pizza\nor sushi?', 'Can you get milk?'])(
  'finds no recipe in the message %j',
  (text) => {
    expect(parseRecipeText(text)).toEqual({ isOk: false, reason: 'no-recipe' });
  },
);

it.each([
  'To serve\nPeanuts\nCilantro',
  'Tip: use a box grater.\n\nToppings:\nZorblat\nPeanuts',
  'Notes\nKeeps well.\n\nOptional toppings\nPeanuts\nCilantro',
])('imports the list in %j after the steps', (ending) => {
  expect(parseOutline(RECIPE + ending).ingredients).toContain('Peanuts');
});

it('imports a labelled garnish after a note', () => {
  expect(parseOutline(`${RECIPE}Note: keeps well.\n\nGarnish: peanuts`).ingredients).toEqual([
    '2 carrots',
    'Garnish: peanuts',
  ]);
});
