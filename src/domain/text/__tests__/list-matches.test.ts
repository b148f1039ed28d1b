import { listMatches } from '../list-matches';

it('returns each match with its index', () => {
  expect(listMatches('a1b22', /\d+/g).map((match) => [match.index, match[0]])).toEqual([
    [1, '1'],
    [3, '22'],
  ]);
});

it('advances past an empty match', () => {
  expect(listMatches('a,b,', /(?=,)/g).map((match) => match.index)).toEqual([1, 3]);
});
