import { createRecipeFixture } from '@test/fixtures/recipes/create-recipe-fixture';

import { filterRecipesByQuery } from '../filter-recipes-by-query';
import { createLibraryEntry } from '../library-entry';

const ENTRIES = [
  { text: "Nana's stir-fry\nIngredients\n2 jalapeños\n1 lemon" },
  { text: 'Crème brûlée\nIngredients\n1 egg\n1 cup raspberries' },
  {
    text: 'Lemon tea\nIngredients\n1 tbsp honey',
    diet: { eatingStyle: 'vegan' as const },
    lineChoices: { '1 tbsp honey': { kind: 'custom' as const, text: 'date syrup' } },
  },
].map((sample) => createLibraryEntry(createRecipeFixture(sample)));

function searchTitles(query: string) {
  return filterRecipesByQuery(ENTRIES, query).map(({ recipe }) => recipe.title);
}

it.each([
  { subject: 'a title without its accents', query: 'CREME bru', expectedTitle: 'Crème brûlée' },
  {
    subject: 'an ingredient without its accents',
    query: 'jalapeno',
    expectedTitle: "Nana's stir-fry",
  },
  {
    subject: 'a title typed with a curly apostrophe',
    query: 'nana’s',
    expectedTitle: "Nana's stir-fry",
  },
  {
    subject: 'a title typed without its hyphen',
    query: 'stir fry',
    expectedTitle: "Nana's stir-fry",
  },
  { subject: 'a singular by its plural', query: 'eggs', expectedTitle: 'Crème brûlée' },
  { subject: 'a plural by its singular', query: 'raspberry', expectedTitle: 'Crème brûlée' },
  { subject: 'a replaced ingredient', query: 'honey', expectedTitle: 'Lemon tea' },
  { subject: 'a replacement', query: 'date syrup', expectedTitle: 'Lemon tea' },
  { subject: 'only the recipe with every word', query: 'lemon, honey', expectedTitle: 'Lemon tea' },
])('finds $subject', ({ query, expectedTitle }) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

it('lists title matches before ingredient matches', () => {
  expect(searchTitles('lemon')).toEqual(['Lemon tea', "Nana's stir-fry"]);
});

it('returns every recipe for a blank query', () => {
  expect(searchTitles('  ')).toHaveLength(3);
});

it.each(['.*', '(((((', '\\', '[a-z]+$'])('reads "%s" as text, not as a pattern', (query) => {
  expect(searchTitles(query)).toEqual([]);
});
