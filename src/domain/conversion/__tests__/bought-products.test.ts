import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const GLUTEN_FREE = createAvoidPreferences('gluten');

describe('a product that the lines cannot make', () => {
  it('is replaced when the only flour is a spoonful', () => {
    const step = convertStep(['2 tbsp flour'], 'Pour it into an unbaked pie shell.', GLUTEN_FREE);
    expect(step.text).toBe('Pour it into an unbaked gluten-free pie shell.');
  });

  it('is replaced when no step makes a dough', () => {
    const step = convertStep(['1/2 cup flour'], 'Tip the plums into a pie crust.', GLUTEN_FREE);
    expect(step.text).toBe('Tip the plums into a gluten-free pie crust.');
  });

  it('is replaced although another line has its tag', () => {
    expect(convertStep(['1 cup milk'], 'Top with berries and whipped cream.').text).toBe(
      'Top with berries and whipped coconut cream.',
    );
  });

  it.each([
    'Spoon the filling into the cooled crust.',
    'Toast the buns.',
    'Drizzle it over the cake.',
    'Bread the eggplant.',
  ])('is flagged in "%s"', (text) => {
    expect(convertStep(['1 eggplant', '1 tbsp soy sauce'], text, GLUTEN_FREE)).toMatchObject({
      text,
      flag: expect.stringContaining('gluten'),
    });
  });

  it('is no shape when something is put in it', () => {
    expect(convertStep(['1 eggplant'], 'Put it in a wrap.', GLUTEN_FREE).text).toContain(
      'gluten-free',
    );
  });
});

it.each([
  { line: '2 cups flour', text: 'Press into a tin and pour the filling into the pie crust.' },
  { line: '1 cup panko', text: 'Bread the eggplant.' },
  { line: '2 potatoes', text: 'Fry until a crust forms.' },
  { line: '2 potatoes', text: 'Using a pastry brush, oil the tin.' },
])('leaves "$text" alone beside $line', ({ line, text }) => {
  expect(convertStep([line], text, GLUTEN_FREE)).toMatchObject({ text, flag: null });
});

it('takes a crust that the title names for the work of the recipe', () => {
  const text = 'Spread the passata over the crust.';
  const { steps } = convertSketch(
    { title: 'Cauliflower crust pizza', lines: ['1 cauliflower'], steps: [text] },
    GLUTEN_FREE,
  );
  expect(steps[0]).toMatchObject({ text, flag: null });
});

it("does not pass the food that the title's topping is for in silence", () => {
  const { steps } = convertSketch({
    title: 'Ice cream topping',
    lines: ['1 tbsp butter'],
    steps: ['Spoon it over ice cream.'],
  });
  expect(steps[0]).not.toMatchObject({ text: 'Spoon it over ice cream.', flag: null });
});
