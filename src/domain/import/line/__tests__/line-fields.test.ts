import { getLineFields, parseLineFields } from '../line-fields';
import { parseIngredientLine } from '../parse-ingredient-line';

const editLine = (line, changes) => parseLineFields({ ...getLineFields(line), ...changes }, line);
const FLOUR_LINE = parseIngredientLine('1 cup (120 g) flour, sifted');

it('shows the package size in the note', () => {
  expect(getLineFields(parseIngredientLine('2 (14 oz) cans lentils, drained'))).toEqual({
    quantity: '2',
    unit: 'cans',
    name: 'lentils',
    note: '14 oz each, drained',
  });
});

it('shows an unparsed amount as written', () => {
  expect(getLineFields(parseIngredientLine('11/2 cups flour'))).toMatchObject({
    quantity: '11/2',
    unit: 'cups',
  });
});

it('rebuilds raw from the edited fields', () => {
  expect(editLine(FLOUR_LINE, { name: 'almond flour' }).raw).toBe(
    '1 cup almond flour (120 g, sifted)',
  );
});

it('keeps a typed name whole', () => {
  expect(editLine(FLOUR_LINE, { name: '2 flours, mixed (any)' }).name).toBe(
    '2 flours, mixed (any)',
  );
});

it('keeps a unit that it does not know', () => {
  expect(editLine(parseIngredientLine('2 cups stock'), { unit: 'ladles' }).unit).toBe('ladles');
});

it('keeps an unreadable quantity and warns', () => {
  expect(editLine(FLOUR_LINE, { quantity: '1/' })).toMatchObject({
    qty: null,
    unparsedQuantity: '1/',
    parseWarning: 'Couldn’t read “1/” as an amount.',
  });
});

it('clears the warning when the quantity is corrected', () => {
  expect(
    editLine(parseIngredientLine('11/2 cups (180 g) flour'), { quantity: '1 1/2' }),
  ).toMatchObject({ qty: 1.5, alternateAmount: { qty: 180 }, parseWarning: null });
});

it('accepts a typed 12 beside a singular unit', () => {
  expect(editLine(parseIngredientLine('1 cup water'), { quantity: '12' }).qty).toBe(12);
});

describe('after the quantity of a dual measure changes', () => {
  const doubledLine = editLine(FLOUR_LINE, { quantity: '2' });

  it('ignores the other measure and warns', () => {
    expect(doubledLine).toMatchObject({
      alternateAmount: null,
      parseWarning: '120 g doesn’t match 2 cups. Correct it in the note, or remove it.',
    });
  });

  it('still ignores it when another field is edited', () => {
    expect(editLine(doubledLine, { name: 'rye flour' }).alternateAmount).toBeNull();
  });

  it('uses it again once it is corrected', () => {
    expect(editLine(doubledLine, { note: '240 g' })).toMatchObject({
      alternateAmount: { qty: 240 },
      parseWarning: null,
    });
  });
});
