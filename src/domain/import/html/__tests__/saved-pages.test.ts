import { readFileSync } from 'node:fs';

import { summarizeImport } from '@test/fixtures/summarize-import';

import { extractRecipeFromHtml } from '../extract-recipe-from-html';

function readFixture(fileName: string) {
  return readFileSync(`test/fixtures/pages/${fileName}`, 'utf8');
}

it.each(['blog-json-ld', 'microdata', 'visible-headings', 'visible-line-breaks'])(
  'reads the recipe of %s.html',
  (name) => {
    const expectedRecipe = JSON.parse(readFixture(`${name}.expected.json`));
    expect(summarizeImport(extractRecipeFromHtml(readFixture(`${name}.html`)))).toEqual(
      expectedRecipe,
    );
  },
);

it.each(['news', 'category', 'consent-wall', 'product'])('finds no recipe in %s.html', (name) => {
  expect(extractRecipeFromHtml(readFixture(`${name}.html`))).toEqual({
    isOk: false,
    reason: 'no-recipe',
  });
});
