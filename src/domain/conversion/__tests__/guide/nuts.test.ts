import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_NUTS = createAvoidPreferences('nuts');

describe('seeds in place of nuts', () => {
  it.each([
    {
      change: 'drops the skinning',
      line: '1 cup hazelnuts',
      text: 'Toast the hazelnuts. Rub off their skins in a cloth.',
      expectedText: 'Toast the sunflower seeds.',
    },
    {
      change: 'uses several seeds for one nut',
      line: '1 cup almonds',
      text: 'Push an almond into each ball.',
      expectedText: 'Push a few pumpkin seeds into each ball.',
    },
    {
      change: 'warns of a long toasting time',
      line: '1 cup pecans',
      text: 'Toast the pecans for 12 minutes.',
      expectedText:
        'Toast the pumpkin seeds for 12 minutes. Seeds brown faster than nuts, so check them after 5 minutes.',
    },
  ])('$change', ({ line, text, expectedText }) => {
    expect(convertStep([line], text, NO_NUTS)).toMatchObject({ text: expectedText, flag: null });
  });
});

describe('sweet potato in place of chestnuts', () => {
  it('needs no review where the chestnuts are only stirred in', () => {
    expect(convertStep(['1 cup chestnuts'], 'Stir in the chestnuts.', NO_NUTS)).toMatchObject({
      text: 'Stir in the roasted sweet potato.',
      flag: null,
    });
  });

  it('flags the scoring of the shells', () => {
    expect(convertStep(['1 cup chestnuts'], 'Score the chestnuts.', NO_NUTS).flag).toContain(
      'This step prepares chestnuts',
    );
  });
});

it('leaves a nut that only gives a size', () => {
  expect(convertStep(['1 cup walnuts'], 'Roll walnut-size balls.', NO_NUTS).text).toBe(
    'Roll walnut-size balls.',
  );
});

describe('almond extract', () => {
  it('is replaced by a nut-free kind', () => {
    expect(convertStep(['1 tsp almond extract'], 'Stir in the almond extract.', NO_NUTS).text).toBe(
      'Stir in the nut-free almond extract.',
    );
  });

  it('is not read as almonds when it shares its noun', () => {
    const text = 'Stir in the almond and vanilla extracts.';
    expect(
      convertStep(['1 cup almonds', '1 tsp almond extract', '1 tsp vanilla extract'], text, NO_NUTS)
        .text,
    ).toBe(text);
  });
});

it('drops the steaming that loosens nut skins', () => {
  const text = 'Toast the hazelnuts. Wrap the nuts in a cloth to steam.';
  expect(convertStep(['1 cup hazelnuts'], text, NO_NUTS).text).toBe('Toast the sunflower seeds.');
});
