import {
  convertSketch,
  convertStep,
  createAvoidPreferences,
  formatComponents,
} from '@test/fixtures/conversion';

const GLUTEN_FREE = createAvoidPreferences('gluten');

it.each([
  {
    text: 'Grease and flour the base and sides of a 20 cm tin.',
    expected: 'Grease and dust the base and sides of a 20 cm tin with gluten-free flour.',
  },
  {
    text: 'Butter and flour a square pan with 3-inch sides.',
    expected: 'Butter and dust a square pan with 3-inch sides with gluten-free flour.',
  },
  {
    text: 'Spoon into a greased and floured 8 x 4 inch loaf pan.',
    expected: 'Spoon into a greased 8 x 4 inch loaf pan dusted with gluten-free flour.',
  },
  {
    text: 'Tip it onto a clean, floured counter.',
    expected: 'Tip it onto a clean counter dusted with gluten-free flour.',
  },
  {
    text: 'Halve it using a floured bench scraper.',
    expected: 'Halve it using a bench scraper dusted with gluten-free flour.',
  },
  {
    text: 'Grease and flour a loaf tin and two small ramekins.',
    expected: 'Grease and dust a loaf tin and two small ramekins with gluten-free flour.',
  },
  {
    text: 'Oil the molds, then flour them.',
    expected: 'Oil the molds, then dust them with gluten-free flour.',
  },
  {
    text: 'Stamp out rounds, flouring the cutter often.',
    expected: 'Stamp out rounds, dusting the cutter with gluten-free flour often.',
  },
  {
    text: 'Flatten on a floured board with a floured rolling pin.',
    expected: 'Flatten on a board with a rolling pin (both dusted with gluten-free flour).',
  },
  {
    text: 'Flatten on a floured board with your palm.',
    expected: 'Flatten on a board (dusted with gluten-free flour) with your palm.',
  },
])('rewrites the dusting in "$text"', ({ text, expected }) => {
  expect(convertStep(['2 cups flour'], text, GLUTEN_FREE).text).toBe(expected);
});

it.each([
  { line: '2 cups cake flour', expected: 'Grease and dust a tube pan with gluten-free flour.' },
  {
    line: '2 cups self-raising flour',
    expected: 'Grease and dust a tube pan with gluten-free self-rising flour.',
  },
])('dusts with the replacement of "$line"', ({ line, expected }) => {
  expect(convertStep([line], 'Grease and flour a tube pan.', GLUTEN_FREE).text).toBe(expected);
});

it('drops a reason that names the gluten', () => {
  const text = 'Whisk in the flour and wait an hour to let the gluten relax.';
  expect(convertStep(['1 cup flour'], text, GLUTEN_FREE).text).toBe(
    'Whisk in the gluten-free flour and wait an hour.',
  );
});

describe('a pasta dough', () => {
  const { lines, steps } = convertSketch(
    {
      title: 'Hand-cut tagliatelle',
      lines: ['2 cups semolina', '3 eggs'],
      steps: ['Work the semolina and eggs into a dough.', 'Roll it out and cut ribbons.'],
    },
    GLUTEN_FREE,
  );

  it('gets a flour blend for its semolina', () => {
    expect(formatComponents(lines[0])).toEqual(['2 cups gluten-free flour blend']);
  });

  it('is flagged as relying on gluten', () => {
    expect(steps[0].flag).toContain('This dough relies on gluten');
  });
});

it('finds a yeast dough whose yeast is under another heading', () => {
  const { lines } = convertSketch(
    {
      groups: [
        { name: 'Sponge', lines: ['1 tsp dried yeast', '1 cup water'] },
        { name: 'Loaf', lines: ['3 cups flour'] },
      ],
      steps: ['Dissolve the yeast in the water.', 'Add the flour and knead.'],
    },
    GLUTEN_FREE,
  );
  expect(formatComponents(lines[2])).toEqual(['3 cups gluten-free bread flour']);
});

it('treats a batter with sourdough discard as a batter', () => {
  const { lines } = convertSketch(
    { lines: ['2 cups flour', '1 cup sourdough starter', '1 tsp baking soda'] },
    GLUTEN_FREE,
  );
  expect(formatComponents(lines[0])).toEqual(['2 cups gluten-free flour blend']);
});

it('does not flag flour that is only kneaded in', () => {
  expect(convertStep(['2 cups flour'], 'Knead the flour into the butter.', GLUTEN_FREE).flag).toBe(
    null,
  );
});

it('flags self-rising flour in a yeast dough', () => {
  const lines = ['3 cups self-rising flour', '2 tsp dried yeast'];
  expect(convertStep(lines, 'Stir the yeast into the flour.', GLUTEN_FREE).flag).toContain(
    'not a good swap for bread dough',
  );
});
