import { formatAge } from '../format-age';

it.each([
  { ageMs: -5000, expectedText: 'just now' },
  { ageMs: 59_999, expectedText: 'just now' },
  { ageMs: 300_000, expectedText: '5 min ago' },
  { ageMs: 3_600_000, expectedText: '1 hour ago' },
  { ageMs: 172_800_000, expectedText: '2 days ago' },
])('formats $ageMs ms as "$expectedText"', ({ ageMs, expectedText }) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
