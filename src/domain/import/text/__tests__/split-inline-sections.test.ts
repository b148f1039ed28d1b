import { splitInlineSections } from '../split-inline-sections';

it.each(['1. Mix 2 cups flour, 1 cup sugar, 2 eggs, 1 tsp salt', '2) Add the oil, 2 eggs, 3 figs'])(
  'keeps the numbered step "%s" whole',
  (line) => {
    expect(splitInlineSections(line)).toEqual([line]);
  },
);

it('splits a run of ingredients that starts with a decimal', () => {
  expect(splitInlineSections('1.5 cups flour, 2 eggs, 3 figs')).toEqual([
    '1.5 cups flour',
    '2 eggs',
    '3 figs',
  ]);
});
