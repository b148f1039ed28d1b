import { parseIngredientLine } from '../parse-ingredient-line';

describe('the size of a counted piece', () => {
  it.each([
    { text: '5 3/4-inch-thick lamb chops', expected: { qty: 5, unit: null } },
    { text: '14 1/2-inch slices rye bread', expected: { qty: 14, unit: 'slice' } },
    { text: '1 1/2-inch-thick slice ham', expected: { qty: 1, unit: 'slice' } },
    { text: '7 paper-thin slices ham', expected: { qty: 7, unit: 'slice' } },
    { text: '2 1/2-inch piece ginger', expected: { qty: null, unit: 'piece' } },
  ])('is told from the count in "$text"', ({ text, expected }) => {
    expect(parseIngredientLine(text)).toMatchObject(expected);
  });

  it.each(['1 3-to 4-pound brisket', '1 trimmed 3-4 pound brisket'])(
    'is a range in "%s"',
    (text) => {
      expect(parseIngredientLine(text).packageSize).toEqual({ qty: 3, qtyMax: 4, unit: 'lb' });
    },
  );

  it('is read beside a thickness', () => {
    expect(
      parseIngredientLine('6 steaks, each about 3 oz and 1 inch thick').packageSize,
    ).toMatchObject({ qty: 3, unit: 'oz' });
  });

  it.each(['30 round dumpling wrappers', '8 round rolls', '6 rib lamb chops'])(
    'is no unit in "%s"',
    (text) => {
      expect(parseIngredientLine(text).unit).toBeNull();
    },
  );
});
