import { convertSketch, convertStep, formatComponents } from '@test/fixtures/conversion';

function convertLine(line: string) {
  return convertSketch({ lines: [line] }).lines[0];
}

it.each(['Prick the casings.', 'Fry until the casing is crisp.'])(
  'flags the casing in "%s"',
  (text) => {
    const step = convertStep(['1 lb Italian sausage'], `Grill the sausage. ${text}`);
    expect(step.flag).toContain('may have no casing');
  },
);

describe('a short sear of cutlets with ham', () => {
  const lines = ['1 lb veal cutlets', '4 oz prosciutto'];
  const text = 'Sear the veal in oil, prosciutto side down, 40 seconds.';

  it('keeps its time', () => {
    expect(convertStep(lines, text).text).toContain('40 seconds');
  });

  it('is flagged as too short for the vegetable', () => {
    expect(convertStep(lines, text).flag).toContain('too short');
  });
});

it('rewrites shrimp halves as pieces', () => {
  const step = convertStep(['8 oz cooked shrimp'], 'Lay 3 shrimp halves on each leaf.');
  expect(step.text).toBe('Lay 3 pieces of hearts of palm on each leaf.');
});

it.each(['Steep the dashi bags.', 'Open a sachet of dashi.'])(
  'flags the packaged dashi in "%s"',
  (text) => {
    expect(convertStep(['4 cups dashi'], text).flag).toContain('Skip the dashi bags');
  },
);

it.each(['1 lb oden set', '2 hanpen'])('detects fish in "%s"', (line) => {
  expect(convertLine(line).reviewReason).toContain('Contains fish');
});

it.each([
  'In a skillet over low heat, cook the chicken pieces in 2 cups broth.',
  'Put the chicken in a wide skillet. Cover with water and simmer.',
])('adds no oil to the poaching step "%s"', (text) => {
  expect(convertStep(['1 lb chicken breast, cubed'], text).text).not.toContain('a little oil');
});

it.each([
  { line: '4 lb chicken breast halves', expected: /^3 lb/ },
  { line: '4 lb chicken thighs', expected: /^3 lb/ },
  { line: '4 lb boneless chicken breast halves', expected: /^4 lb/ },
])('replaces the edible weight of "$line"', ({ line, expected }) => {
  expect(formatComponents(convertLine(line))[0]).toMatch(expected);
});

it.each([
  { line: '4 slices thick-sliced smoked bacon', expected: '4 slices vegan bacon' },
  { line: '4 slices thinly sliced bacon, chopped', expected: '4 slices vegan bacon, chopped' },
])('omits "sliced" from "$line"', ({ line, expected }) => {
  expect(formatComponents(convertLine(line))).toEqual([expected]);
});

it('does not replace beef or veal demiglace as a cut of beef', () => {
  expect(convertLine('1 cup beef or veal demiglace*').reviewReason).toContain('no swap');
});
