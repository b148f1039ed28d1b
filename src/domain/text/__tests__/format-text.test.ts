import { formatCount } from '../format-text';

it.each([
  { count: 1, expected: '1 recipe' },
  { count: 2, expected: '2 recipes' },
  { count: 2000, expected: '2,000 recipes' },
])('formats a count of $count as "$expected"', ({ count, expected }) => {
  expect(formatCount(count, 'recipe')).toBe(expected);
});
