import * as fc from 'fast-check';

import { summarizeImport } from '@test/fixtures/summarize-import';

import { extractRecipeFromHtml } from '../extract-recipe-from-html';

const DOUGH = ['500 g bread flour', '7 g dried yeast', '320 ml warm water'];
const GLAZE = ['1 egg, beaten', '2 tbsp sesame seeds'];

function formatList(lines: string[]) {
  return `<ul>${lines.map((line) => `<li>${line}</li>`).join('')}</ul>`;
}

function extractPage(
  recipeIngredient: string[],
  markup: string,
  recipeInstructions = ['Knead and bake.'],
) {
  const json = JSON.stringify({
    '@type': 'Recipe',
    name: 'Rolls',
    recipeIngredient,
    recipeInstructions,
  });
  return summarizeImport(
    extractRecipeFromHtml(
      `<script type="application/ld+json">${json}</script><main>${markup}</main>`,
    ),
  );
}

describe('group headings', () => {
  it.each([
    '<h4>Shiny top</h4>',
    '<p><strong>Shiny top:</strong></p>',
    '<div>Shiny top</div>',
    '<ul><li class="list-header">Shiny top</li></ul>',
  ])('starts a group at %s', (heading) => {
    expect(
      extractPage([...DOUGH, ...GLAZE], formatList(DOUGH) + heading + formatList(GLAZE)).groups,
    ).toEqual([
      { name: '', lines: DOUGH },
      { name: 'Shiny top', lines: GLAZE },
    ]);
  });

  it('makes a heading of a structured line that the page shows as one', () => {
    const markup = `${formatList(DOUGH)}<h4>Shiny top</h4>${formatList(GLAZE)}`;
    expect(extractPage([...DOUGH, 'Shiny top', ...GLAZE], markup).groups[1]).toEqual({
      name: 'Shiny top',
      lines: GLAZE,
    });
  });

  it('does not name the first group after the recipe', () => {
    const markup = `<h1>Rolls</h1>${formatList(DOUGH)}<h4>Shiny top</h4>${formatList(GLAZE)}`;
    expect(extractPage([...DOUGH, ...GLAZE], markup).groups[0].name).toBe('');
  });

  it('keeps an ingredient in a paragraph between two lists as a line', () => {
    const markup = `${formatList(DOUGH)}<p>Walnuts</p>${formatList(GLAZE)}`;
    const lines = [...DOUGH, 'Walnuts', ...GLAZE];
    expect(extractPage(lines, markup).groups).toEqual([{ name: '', lines }]);
  });

  it('keeps an ingredient in bold as a line', () => {
    const markup = formatList([...DOUGH, '<b>Walnuts</b>', ...GLAZE]);
    const lines = [...DOUGH, 'Walnuts', ...GLAZE];
    expect(extractPage(lines, markup).groups).toEqual([{ name: '', lines }]);
  });
});

describe('what the structured data lacks', () => {
  it('adds a line', () => {
    const lines = [...DOUGH, 'Butter, for the tin', ...GLAZE];
    expect(extractPage([...DOUGH, ...GLAZE], formatList(lines)).groups).toEqual([
      { name: '', lines },
    ]);
  });

  it('adds a line whose words its neighbour also has', () => {
    const lines = [...DOUGH, '50 g peanut butter', '20 g butter'];
    expect(extractPage(lines.slice(0, -1), formatList(lines)).groups).toEqual([
      { name: '', lines },
    ]);
  });

  it.each([
    { position: 'first', structuredLines: GLAZE },
    { position: 'last', structuredLines: DOUGH },
  ])('adds the $position group', ({ structuredLines }) => {
    const markup = `<h2>Ingredients</h2>${formatList(DOUGH)}<h3>Shiny top</h3>${formatList(GLAZE)}`;
    expect(extractPage(structuredLines, markup).groups).toEqual([
      { name: '', lines: DOUGH },
      { name: 'Shiny top', lines: GLAZE },
    ]);
  });

  it('adds the quantities', () => {
    expect(extractPage(['flour', 'yeast', 'water'], formatList(DOUGH)).groups[0].lines).toEqual(
      DOUGH,
    );
  });

  it('restores a decimal that lost its whole part', () => {
    const markup = formatList([...DOUGH, '1.5 tsp fine salt']);
    expect(extractPage([...DOUGH, '5 tsp fine salt'], markup).groups[0].lines[3]).toBe(
      '1.5 tsp fine salt',
    );
  });

  it('splits a list that lost its line breaks', () => {
    expect(extractPage([DOUGH.join(' ')], formatList(DOUGH)).groups[0].lines).toEqual(DOUGH);
  });

  it('adds the steps', () => {
    const markup = `${formatList(DOUGH)}<h2>Method</h2><p>Knead for 10 minutes.</p>`;
    expect(extractPage(DOUGH, markup, []).steps).toEqual(['Knead for 10 minutes.']);
  });
});

it.each([
  { heading: 'Useful tools', lines: ['2 baking trays', '1 sheet baking paper'] },
  { heading: 'Each roll has', lines: ['180 kcal', '2 g sugar'] },
  { heading: 'Shop the recipe', lines: ['1 kg bag of rye', '1 jar of malt'] },
])('does not add the list under "$heading"', ({ heading, lines }) => {
  const markup = `${formatList(DOUGH)}<h3>${heading}</h3>${formatList(lines)}`;
  expect(extractPage(DOUGH, markup).groups).toEqual([{ name: '', lines: DOUGH }]);
});

it('keeps every structured line in order, whatever the page shows', () => {
  const lines = [...DOUGH, ...GLAZE];
  const row = fc
    .tuple(
      fc.constantFrom('li', 'p', 'h3', 'b', 'td'),
      fc.constantFrom(...lines, 'Method', 'For the top', '2 pears'),
    )
    .map(([tagName, text]) => `<${tagName}>${text}</${tagName}>`);
  fc.assert(
    fc.property(fc.array(row, { maxLength: 12, size: 'max' }), (rows) => {
      const actualLines = extractPage(lines, rows.join('')).groups.flatMap((group) => group.lines);
      expect(actualLines.filter((line) => lines.includes(line)).join()).toMatch(
        new RegExp(lines.join('.*')),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
