import { convertSketch, convertStep } from '@test/fixtures/conversion';

describe('wording that only fits real eggs', () => {
  it.each([
    [
      'Add 1 egg at a time, working the first in before adding the second.',
      'Add the flax mixture a little at a time, working each addition in before adding the next.',
    ],
    ['Add the eggs slowly without cooking them.', 'Add the flax mixture slowly.'],
    ['Mix in each remaining egg.', 'Mix in the remaining flax mixture.'],
    ['Add the eggs slowly or you risk cooking the eggs.', 'Add the flax mixture slowly.'],
  ])('is rewritten in "%s"', (text, expectedText) => {
    const lines = ['2 eggs', '2 cups flour', '1 tsp baking powder'];
    expect(convertStep(lines, text).text).toBe(expectedText);
  });
});

describe('a step whose timing or heat suits only egg', () => {
  it.each([
    {
      title: 'Maple pudding',
      lines: ['2 egg yolks', '2 cups milk', '1/2 cup sugar'],
      steps: ['Boil the milk in a saucepan, take it off the heat and whisk in the egg yolks.'],
      expectedNote: 'back to a bubble',
    },
    {
      title: 'Leeks in cream',
      lines: ['2 egg yolks', '1 cup cream', '2 leeks'],
      steps: ['Mix the egg yolks and cream.', 'Heat gently until it coats a spoon.'],
      expectedNote: 'does not thicken with heat',
    },
    {
      title: 'Little quiche',
      lines: ['4 eggs'],
      steps: ['Season the eggs.', 'Bake until firm, 15 minutes.'],
      expectedNote: 'allow 10 to 15 minutes more',
    },
    {
      title: 'Berry fluff',
      lines: ['2 egg whites'],
      steps: ['Whip the egg whites to peaks, 2 minutes.'],
      expectedNote: 'allow 10 to 15 minutes in all',
    },
  ])('gets a note in "$title"', ({ expectedNote, ...sketch }) => {
    expect(convertSketch(sketch).steps.at(-1).text).toContain(expectedNote);
  });
});

describe('a savory dish that egg holds together', () => {
  it.each([
    {
      title: 'Cauliflower crust',
      lines: ['1 egg', '1 cauliflower'],
      steps: ['Mix the egg and cauliflower, then bake.'],
      expectedFlag: 'may fall apart',
    },
    {
      title: 'Desk quiche',
      lines: ['2 eggs'],
      steps: ['Season the eggs, then microwave for 2 minutes.'],
      expectedFlag: '30-second bursts',
    },
  ])('is flagged: $title', ({ expectedFlag, ...sketch }) => {
    expect(convertSketch(sketch).steps.at(-1).flag).toContain(expectedFlag);
  });

  it('gets chickpea batter when scrambled eggs are flipped in one piece', () => {
    const { lines } = convertSketch({
      title: 'Scrambled egg roll',
      lines: ['2 eggs'],
      steps: ['Flip the eggs once.'],
    });
    expect(lines[0].optionId).toBe('egg-chickpea-batter');
  });
});

describe('dairy in sweets', () => {
  it('times a dulce de leche by the size of the batch', () => {
    const { steps } = convertSketch({
      lines: ['1/4 cup dulce de leche'],
      steps: ['Spread the dulce de leche.'],
    });
    expect(steps[0].text).toContain('15 minutes for each cup');
  });

  it('flags processed cheese in a candy', () => {
    const lines = ['8 oz American cheese', '1/2 cup cocoa', '4 cups powdered sugar'];
    expect(convertStep(lines, 'Mix the cheese with the rest.').flag).toContain('tastes savory');
  });

  it('flags the butter of a hard toffee', () => {
    const { steps } = convertSketch({
      title: 'Ginger toffee',
      lines: ['1 cup butter', '1 cup sugar'],
      steps: ['Boil the butter and sugar.'],
    });
    expect(steps[0].flag).toContain('splits out of hot toffee');
  });

  it('does not flag the milk when instant pudding is baked in a batter', () => {
    const lines = ['1 cup milk', '1 box cake mix', '1 box instant pudding mix'];
    const text = 'Mix the cake mix and pudding mix. Add the milk to make a batter, and bake.';
    expect(convertStep(lines, text).flag).toBeFalsy();
  });
});
