import { splitSentences } from '../analysis/split-sentences';

it.each([
  { text: 'Cook to 130°F. for a pink middle.', expectedCount: 1 },
  { text: 'Cook to 130°F., then rest.', expectedCount: 1 },
  { text: 'Heat to 350°F. Line a tin.', expectedCount: 2 },
])('finds $expectedCount sentences in "$text"', ({ text, expectedCount }) => {
  expect(splitSentences(text, 0, new Map())).toHaveLength(expectedCount);
});
