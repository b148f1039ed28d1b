import { summarizeImport } from '@test/fixtures/summarize-import';

import { extractRecipeFromHtml } from '../extract-recipe-from-html';

const LIST = '<ul><li>200 g barley</li><li>2 leeks</li><li>1 l stock</li></ul>';
const METHOD = '<h2>Method</h2><p>Simmer it all for 40 minutes.</p>';

function extractPage(html: string) {
  return summarizeImport(extractRecipeFromHtml(html));
}

function formatCells(rows: string[][]) {
  return rows.map((cells) => `<div><div>${cells.join('</div><div>')}</div></div>`).join('');
}

it.each([
  {
    position: 'before',
    rows: [
      ['200', 'g', 'barley'],
      ['2', 'leeks'],
    ],
    expectedLines: ['200 g barley', '2 leeks'],
  },
  {
    position: 'after',
    rows: [
      ['Barley', '200 g'],
      ['Stock', '1 l'],
    ],
    expectedLines: ['Barley 200 g', 'Stock 1 l'],
  },
])('joins an amount that is in its own element $position the name', ({ rows, expectedLines }) => {
  expect(extractPage(`<h2>Ingredients</h2>${formatCells(rows)}${METHOD}`).groups[0].lines).toEqual(
    expectedLines,
  );
});

it('keeps one copy of a list that is repeated for more servings', () => {
  const doubledList = '<ul><li>400 g barley</li><li>4 leeks</li><li>2 l stock</li></ul>';
  expect(extractPage(`<h2>Ingredients</h2>${LIST}${doubledList}${METHOD}`).groups).toEqual([
    { name: '', lines: ['200 g barley', '2 leeks', '1 l stock'] },
  ]);
});

it('keeps two groups that have the same lines', () => {
  const { groups } = extractPage(`<h3>First pot</h3>${LIST}<h3>Second pot</h3>${LIST}${METHOD}`);
  expect(groups.map((group) => group.name)).toEqual(['First pot', 'Second pot']);
});

it('prefers the ingredient list to a longer conversion chart', () => {
  const chart = `<ul>${'<li>1 cup flour is 120 g</li>'.repeat(40)}</ul>`;
  expect(
    extractPage(`<h2>Ingredients</h2>${LIST}${METHOD}<h2>Notes</h2>${chart}`).groups[0].lines,
  ).toEqual(['200 g barley', '2 leeks', '1 l stock']);
});

it('finds steps that come before the ingredients', () => {
  expect(extractPage(`<div>${METHOD}</div><h2>Ingredients</h2>${LIST}`).steps).toEqual([
    'Simmer it all for 40 minutes.',
  ]);
});

it('makes a section title of a heading among the steps', () => {
  const html = `<h2>Ingredients</h2>${LIST}${METHOD}<h3>The next day</h3><p>Heat it through.</p>`;
  expect(extractPage(html).steps).toEqual([
    'Simmer it all for 40 minutes.',
    '[The next day] Heat it through.',
  ]);
});
