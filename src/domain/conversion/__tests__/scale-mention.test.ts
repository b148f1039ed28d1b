import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_DAIRY_OR_SOY = createAvoidPreferences('dairy', 'soy');

it.each([
  {
    name: 'a share of the line',
    line: '2 eggs',
    text: 'Add 1/2 of the eggs.',
    expected: 'Add 1/2 of the flax mixture.',
  },
  {
    name: 'a spoonful of a counted food',
    line: '2 eggs',
    text: 'Add 3 tbsp of the egg.',
    expected: 'Add 3 tbsp of the flax mixture.',
  },
  {
    name: 'a serving of a weighed food',
    line: '1 lb chicken breast',
    text: 'Top with 1 cup chicken.',
    expected: 'Top with 1 cup tofu.',
  },
])('keeps $name', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toBe(expected);
});

it('keeps the amount of a dish that is named after the food', () => {
  expect(convertStep(['1 cup parmesan'], 'Add ½ cup parmesan topping.', NO_DAIRY_OR_SOY).text).toBe(
    'Add ½ cup nutritional yeast topping.',
  );
});

it('counts pieces of a mass noun', () => {
  expect(convertStep(['4 chicken thighs'], 'Add 2 of the thighs.').text).toBe(
    'Add 2 pieces of the tofu.',
  );
});

it('gives the listed amount for all of a bone-in weight', () => {
  expect(convertStep(['4 lb bone-in chicken thighs'], 'Add 4 lb chicken thighs.').text).toMatch(
    /^Add 3 lb of /,
  );
});

it('drops a count of the kinds of a food', () => {
  expect(convertStep(['1 cup cheddar', '1 cup feta'], 'Mix the two cheeses.').text).toBe(
    'Mix the vegan cheddar and vegan feta.',
  );
});

it('keeps "more" beside a scaled amount', () => {
  expect(convertStep(['1 cup parmesan'], 'Add ½ cup more parmesan.', NO_DAIRY_OR_SOY).text).toBe(
    'Add ¼ cup more nutritional yeast.',
  );
});

it('repeats an amount that a scaled food shared with the next', () => {
  const step = convertStep(
    ['1 cup parmesan', '1 cup parsley'],
    'Add ½ cup each of parmesan and parsley.',
    NO_DAIRY_OR_SOY,
  );
  expect(step.text).toBe('Add ¼ cup of nutritional yeast and ½ cup parsley.');
});

it('does not flag a fraction without a unit', () => {
  expect(convertStep(['2 cups cheddar'], 'Top with 1/3 cheddar.')).toMatchObject({
    text: 'Top with 1/3 vegan cheddar.',
    flag: null,
  });
});

it.each([
  {
    text: 'Add ½ cup plus 2 tbsp of the parmesan.',
    expected: 'Add ¼ cup plus 1 tbsp of the nutritional yeast.',
  },
  {
    text: 'Add the parmesan, reserving 2 tbsp.',
    expected: 'Add the nutritional yeast, reserving 1 tbsp.',
  },
  {
    text: 'Add the parmesan, ½ cup at a time.',
    expected: 'Add the nutritional yeast, ¼ cup at a time.',
  },
  {
    text: 'Add ½ cup of the parmesan; save the remaining ½ cup.',
    expected: 'Add ¼ cup of the nutritional yeast; save the rest.',
  },
])('scales the amount without a noun in "$text"', ({ text, expected }) => {
  expect(convertStep(['1 cup parmesan'], text, NO_DAIRY_OR_SOY).text).toBe(expected);
});

it('keeps the amount of the next food', () => {
  expect(
    convertStep(['1 cup parmesan'], 'Add the parmesan, 2 tbsp zorp and dill.', NO_DAIRY_OR_SOY)
      .text,
  ).toBe('Add the nutritional yeast, 2 tbsp zorp and dill.');
});

it('does not count the rest of a mixture', () => {
  expect(convertStep(['3 eggs'], 'Add 1 egg, then the other two.').text).toBe(
    'Add ¼ cup of flax mixture, then the rest.',
  );
});

it('tells a mixture from the powder that names it', () => {
  expect(convertStep(['4 eggs', '2 cups flour'], 'Stir 2 eggs into the flour.').text).toBe(
    'Stir 5 tbsp of the prepared egg replacer into the flour.',
  );
});

it('drops a count of kinds that have one replacement', () => {
  expect(convertStep(['1 lb ground beef', '1 lb ground pork'], 'Mix the two meats.').text).toBe(
    'Mix the plant-based mince.',
  );
});

it('tells two lines with one replacement apart by their amounts', () => {
  const step = convertStep(
    ['1 cup walnuts', '½ cup pecans'],
    'Stir in the walnuts. Top with the pecans.',
    createAvoidPreferences('nuts'),
  );
  expect(step.text).toBe('Stir in the pumpkin seeds (1 cup). Top with the pumpkin seeds (½ cup).');
});

it('gives one of two packages in the unit of the list', () => {
  expect(
    convertStep(['2 (8 ounce) containers whipped topping'], 'Add one container of whipped topping.')
      .text,
  ).toBe('Add 8 oz of vegan whipped topping.');
});

it('adds no article in a list without articles', () => {
  expect(
    convertStep(['2 eggs', '1 cup oil', '1 cup sugar'], 'Mix oil, 2 eggs and sugar.').text,
  ).toBe('Mix oil, flax mixture and sugar.');
});
