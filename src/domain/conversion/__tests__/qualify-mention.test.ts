import { convertStep } from '@test/fixtures/conversion';

it('keeps the flavors of two products with the same label apart', () => {
  const lines = ['1 cup vanilla ice cream', '1 cup strawberry ice cream'];
  expect(convertStep(lines, 'Add vanilla ice cream and strawberry ice cream.').text).toBe(
    'Add vegan vanilla ice cream and vegan strawberry ice cream.',
  );
});

it('keeps the preparation of a product with a label', () => {
  expect(convertStep(['8 marshmallows'], 'Add the toasted marshmallows.').text).toBe(
    'Add the toasted vegan marshmallows.',
  );
});

it('labels a short term for the product', () => {
  expect(convertStep(['24 wonton wrappers'], 'Fill the wrappers.').text).toBe(
    'Fill the egg-free wrappers.',
  );
});
