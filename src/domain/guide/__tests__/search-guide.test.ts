import { getBundledGuideIndex } from '../bundled-guide';
import { searchGuide } from '../search-guide';

const index = getBundledGuideIndex();

function searchNames(query: string, categoryId: string | null = null) {
  return searchGuide(index, query, categoryId).map((ingredient) => ingredient.name);
}

it.each([
  ['butter', 'Butter'],
  ['  BUTT ', 'Butter'],
  ['creme', 'Crème fraîche'],
  ['fraiche creme', 'Crème fraîche'],
  ['flour', 'All-purpose flour'],
  ['all purpose', 'All-purpose flour'],
  ['cornflour', 'Cornstarch'],
  ['eggs', 'Eggs'],
  ['egg', 'Eggs'],
  ['anchovy', 'Anchovies'],
  ['buttermilks', 'Buttermilk'],
  ['half & half', 'Half-and-half'],
])('puts the best match for "%s" first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it('matches a later word of a name', () => {
  expect(searchNames('butter')).toContain('Peanut butter');
});

it('does not match inside a word', () => {
  expect(searchNames('utter')).toEqual([]);
});

it('does not use the singular of a plural as a prefix', () => {
  expect(searchNames('peas')).not.toContain('Peanut butter');
});

it('requires every word of the query', () => {
  expect(searchNames('butter zorblat')).toEqual([]);
});

it('reads punctuation in a query as a space', () => {
  expect(searchNames('(sour|cream*')[0]).toBe('Sour cream');
});

it('lists every ingredient alphabetically for an empty query', () => {
  const expectedNames = index.guide.ingredients
    .map((ingredient) => ingredient.name)
    .sort((first, second) => first.localeCompare(second, 'en'));
  expect(searchNames('')).toEqual(expectedNames);
});

it('keeps to the category', () => {
  const categories = searchGuide(index, 'butter', 'nuts-beans').map(({ category }) => category);
  expect([...new Set(categories)]).toEqual(['nuts-beans']);
});
