import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const LINES = ['2 carrots'];
const NO_PEANUTS = createAvoidPreferences('peanuts');

describe('an unknown food in a step', () => {
  it.each(['Serve with zorblat.', 'Top each bowl with rice, zorblat and a lime wedge.'])(
    'gets a caution in "%s"',
    (text) => {
      expect(convertStep(LINES, text, NO_PEANUTS).caution).toBe(
        'Not recognized: “zorblat” — check the label',
      );
    },
  );

  it('names the tag of the food that it may misspell', () => {
    expect(convertStep(LINES, 'Top with penut butter.', NO_PEANUTS).caution).toBe(
      'Not recognized: “penut butter”. May contain peanuts — check the label',
    );
  });

  it('is not swapped for its last word', () => {
    expect(convertStep(['1 tbsp butter'], 'Top with penut butter.').text).toBe(
      'Top with penut butter.',
    );
  });

  it('gets no caution without restrictions', () => {
    expect(convertStep(LINES, 'Serve with zorblat.', createAvoidPreferences()).caution).toBeNull();
  });
});

it.each([
  'Spread evenly with an offset spatula.',
  'Garnish with parsley and serve at once.',
  'Sprinkle with salt.',
])('gives no caution for "%s"', (text) => {
  expect(convertStep(LINES, text).caution).toBeNull();
});
