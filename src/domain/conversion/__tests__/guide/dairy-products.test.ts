import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

describe('a packaged mix', () => {
  it('gets a note for the milk that its package calls for', () => {
    expect(
      convertStep(['1 box corn muffin mix'], 'Make up the muffin mix as directed on the box.').text,
    ).toContain('If the package calls for milk, use soy milk.');
  });

  it('is flagged when it is an instant pudding made with buttermilk', () => {
    expect(
      convertStep(
        ['1 box instant pudding mix', '2 cups buttermilk'],
        'Whisk the pudding mix into the buttermilk.',
      ).flag,
    ).toContain('Instant pudding stays runny');
  });
});

describe('a dairy product', () => {
  it('gets a nut-free ice cream when nuts are avoided', () => {
    const preferences = createAvoidPreferences('dairy', 'nuts');
    expect(convertSketch({ lines: ['1 pint ice cream'] }, preferences).lines[0].optionId).toBe(
      'ice-cream-nut-free',
    );
  });

  it('gets a spreadable replacement when it is a soft goat cheese', () => {
    const [line] = convertSketch({ lines: ['4 oz soft goat cheese'] }).lines;
    expect(line.components[0].name).toContain('vegan cream cheese');
  });
});

describe('flaxseed milk', () => {
  it('is not replaced as dairy', () => {
    expect(convertSketch({ lines: ['1 cup flaxseed milk'] }).lines[0].state).toBe('unchanged');
  });
});

describe('evaporated milk', () => {
  it('is flagged where it is whipped', () => {
    expect(
      convertStep(['1 cup evaporated milk'], 'Whip the evaporated milk to soft peaks.').flag,
    ).toContain('will not whip');
  });
});

describe('oil that the author offers for butter', () => {
  it('is heated, not melted', () => {
    expect(convertStep(['1 tbsp butter or oil'], 'Melt the butter in a wok.').text).toBe(
      'Heat the oil in a wok.',
    );
  });
});
