import { parseQuantity } from '../parse-quantity';

it.each([
  ['7', 7],
  ['.25', 0.25],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['3/8', 0.375],
  ['3 / 8', 0.375],
  ['3⁄8', 0.375],
  ['³⁄₈', 0.375],
  ['⅜', 0.375],
  ['1/4th', 0.25],
  ['2¼', 2.25],
  ['2 ¼', 2.25],
  ['2 1/4', 2.25],
  ['2-1/4', 2.25],
  ['2 and 1/4', 2.25],
  ['Two', 2],
  ['twenty-four', 24],
  ['three quarters', 0.75],
  ['one and a half', 1.5],
  ['a dozen', 12],
  ['half a dozen', 6],
])('parses the number "%s"', (text, expectedQty) => {
  expect(parseQuantity(text)).toEqual({ qty: expectedQty, qtyMax: null });
});

it.each([
  ['4-5', 4, 5],
  ['4 – 5', 4, 5],
  ['four or five', 4, 5],
  ['1/2-1', 0.5, 1],
  ['1-1 1/2', 1, 1.5],
  ['1¼ to 1½', 1.25, 1.5],
])('parses the range "%s"', (text, expectedQty, expectedQtyMax) => {
  expect(parseQuantity(text)).toEqual({ qty: expectedQty, qtyMax: expectedQtyMax });
});

it.each(['', '0', '1/0', '-1', '5-4', '1/', '1e3', '2 cups', '12345678901234567890'])(
  'rejects "%s"',
  (text) => {
    expect(parseQuantity(text)).toBeNull();
  },
);
