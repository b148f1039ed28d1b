import {
  convertSketch,
  convertStep,
  createAvoidPreferences,
  formatComponents,
  VEGAN,
} from '@test/fixtures/conversion';

const GLUTEN_FREE = createAvoidPreferences('gluten');

function convertLine(text: string, preferences = GLUTEN_FREE) {
  return formatComponents(convertSketch({ lines: [text] }, preferences).lines[0]);
}

it.each([
  { text: '12 oz rigatoni', expected: '12 oz gluten-free rigatoni' },
  { text: '10 cannelloni tubes', expected: '10 gluten-free cannelloni tubes' },
  { text: '9 oz cheese ravioli', expected: '9 oz gluten-free cheese ravioli' },
  { text: '1 cup cracker crumbs', expected: '1 cup gluten-free cracker crumbs' },
  { text: '2 cups fresh breadcrumbs', expected: '2 cups fresh gluten-free breadcrumbs' },
  { text: '18 tartlet shells', expected: '18 gluten-free tartlet shells' },
  { text: '1 loaf focaccia', expected: '1 loaf gluten-free focaccia' },
])('keeps the form of "$text"', ({ text, expected }) => {
  expect(convertLine(text)).toEqual([expected]);
});

it.each([
  { text: '1 box lemon cake mix', expected: '1 box gluten-free lemon cake mix' },
  { text: '1 chocolate cookie crust', expected: '1 gluten-free chocolate cookie crust' },
  { text: '1 cup Italian breadcrumbs', expected: '1 cup seasoned gluten-free breadcrumbs' },
])('keeps the flavor of "$text"', ({ text, expected }) => {
  expect(convertLine(text)).toEqual([expected]);
});

it('drops a brand that has no gluten-free version', () => {
  expect(convertLine('20 Ritz crackers')).toEqual(['20 gluten-free crackers']);
});

it.each([
  { text: '1 cup couscous', expected: '1 cup gluten-free couscous' },
  { text: '1 cup wheat berries', expected: '1 cup sorghum' },
  { text: '1 cup quick-cooking barley', expected: '1 cup buckwheat groats' },
  { text: '2 cups cooked farro', expected: '2 cups cooked brown rice' },
])('gives "$text" a grain that cooks as long', ({ text, expected }) => {
  expect(convertLine(text)).toEqual([expected]);
});

it.each([
  { text: '8 oz wide egg noodles', expected: '8 oz egg-free wide noodles' },
  { text: '6 slices brioche', expected: '6 slices vegan brioche' },
  { text: '4 croissants', expected: '4 vegan croissants' },
  { text: '20 ladyfingers', expected: '20 vegan ladyfingers' },
])('gives a vegan the same product for "$text"', ({ text, expected }) => {
  expect(convertLine(text, VEGAN)).toEqual([expected]);
});

it('sends noodles that are eaten dry to review', () => {
  const { lines } = convertSketch(
    {
      title: 'Cabbage slaw',
      lines: ['3 oz ramen noodles'],
      steps: ['Break the noodles over the cabbage.'],
    },
    GLUTEN_FREE,
  );
  expect(lines[0].reviewReason).toContain('eaten crunchy');
});

it('flags the flavor packet of instant noodles', () => {
  const text = 'Boil the noodles and add the seasoning sachet.';
  expect(convertStep(['3 oz ramen noodles'], text, GLUTEN_FREE).flag).toContain(
    'come without a flavor packet',
  );
});

it('says how long rice takes in a step timed for barley', () => {
  const text = 'Add the barley and simmer for 25 minutes.';
  expect(convertStep(['1 cup pearl barley'], text, GLUTEN_FREE).text).toContain(
    'Brown rice needs about 40 minutes',
  );
});

describe('gluten-free pizza dough', () => {
  const lines = ['1 lb pizza dough'];

  it('is pressed out where the original is stretched', () => {
    expect(convertStep(lines, 'Stretch the pizza dough thin.', GLUTEN_FREE).text).toContain(
      'press it into shape',
    );
  });

  it('is flagged where it has to be knotted', () => {
    expect(convertStep(lines, 'Tie the pizza dough into knots.', GLUTEN_FREE).flag).toContain(
      'too fragile',
    );
  });
});

it.each(['1 angel food cake pan', '1 flour sifter', 'cake decorations', '1 lb waffle fries'])(
  'does not take "%s" for a wheat food',
  (text) => {
    expect(convertSketch({ lines: [text] }, GLUTEN_FREE).lines[0].state).toBe('unchanged');
  },
);

it('keeps the pocket of a pita when eggs are avoided too', () => {
  expect(convertLine('4 pitas', createAvoidPreferences('gluten', 'eggs'))).toEqual([
    '4 allergy-friendly pitas',
  ]);
});

it('gives bran cereal a swap that soaks up a batter', () => {
  expect(convertLine('3 cups bran cereal')).toEqual(['2 cups gluten-free oats']);
});

it('replaces light wheat bran with less rice bran', () => {
  expect(convertLine('3 cups wheat bran')).toEqual(['2 cups rice bran']);
});

it('soaks rice noodles that the recipe never boils', () => {
  const { lines } = convertSketch(
    { lines: ['8 oz lo mein noodles'], steps: ['Toss the noodles in a hot wok.'] },
    GLUTEN_FREE,
  );
  expect(formatComponents(lines[0])).toEqual([
    '8 oz rice noodles, soaked in hot water until pliable',
  ]);
});

it('reads "the pasta" as the only noodles of the recipe', () => {
  const step = convertStep(
    ['8 oz lo mein noodles'],
    'Drain the pasta.',
    createAvoidPreferences('gluten'),
  );

  expect(step).toMatchObject({ text: 'Drain the rice noodles.', flag: null });
});
