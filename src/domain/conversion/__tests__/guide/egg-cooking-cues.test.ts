import { convertSketch, convertStep } from '@test/fixtures/conversion';

describe('wording that only fits real eggs', () => {
  it.each([
    { text: 'Beat the eggs until thick.', expected: 'Beat the flax mixture until smooth.' },
    {
      text: 'Add a little flour, depending on the size of your eggs.',
      expected: 'Add a little flour.',
    },
  ])('is rewritten in "$text"', ({ text, expected }) => {
    expect(convertStep(['2 eggs', '2 cups flour'], text).text).toBe(expected);
  });

  it('has its custard temperature raised inside parentheses', () => {
    const { text } = convertStep(
      ['4 egg yolks', '2 cups milk', '1/2 cup sugar'],
      'Stir the yolks over low heat until thickened (170°F on a thermometer).',
    );
    expect(text).toContain('(190°F (88°C) on a thermometer)');
  });
});

describe('eggs whose use only the directions reveal', () => {
  it.each([
    'Whisk the eggs with the sugar and flour, then boil the pastry cream.',
    'Put the eggs, sugar and flour in a saucepan. Stir until thickened.',
  ])('thicken a custard in "%s"', (text) => {
    const { lines } = convertSketch({
      lines: ['2 eggs', '1/2 cup sugar', '2 tbsp flour'],
      steps: [text],
    });
    expect(lines[0].optionId).toBe('egg-cornstarch-stirred');
  });

  it('need review when they are called hard-cooked', () => {
    const { lines } = convertSketch({ lines: ['2 eggs'], steps: ['Mince the hard-cooked eggs.'] });
    expect(lines[0].state).toBe('review');
  });
});
