import { getPhraseKey, tokenizeText } from '../tokenize';

it.each([
  ['Crème Fraîche', 'creme fraiche'],
  ['cre\u0300me', 'crème'],
  ['half-and-half', 'half & half'],
  ['goat’s milk', 'goats milk'],
  ['anchovies', 'anchovy'],
  ['cookies', 'cookie'],
  ['chilies', 'chili'],
  ['brioches', 'brioche'],
  ['bay leaves', 'bay leaf'],
  ['\ufb02our', 'flour'],
  ['but\u00adter', 'butter'],
  ['sour\u00a0cream', 'sour cream'],
])('gives "%s" the key of "%s"', (phrase, otherPhrase) => {
  expect(getPhraseKey(phrase)).toBe(getPhraseKey(otherPhrase));
});

it('separates a number from the word that it touches', () => {
  expect(tokenizeText('2eggs').map((token) => token.key)).toEqual(['2', 'egg']);
});

it('gives offsets in the original text', () => {
  expect(tokenizeText('1½ Jalapeños').map(({ start, end }) => [start, end])).toEqual([
    [0, 2],
    [3, 12],
  ]);
});

it.each([
  ['oat milk', ''],
  ['oat-milk', ''],
  ['Oatly® milk', ''],
  ['oats, milk', ','],
  ['oats - milk', '–'],
  ['oats\nmilk', '\n'],
])('records the punctuation in %j', (text, expectedPunctuation) => {
  expect(tokenizeText(text)[1].punctuation).toBe(expectedPunctuation);
});
