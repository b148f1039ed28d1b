import * as fc from 'fast-check';

import { summarizeImport } from '@test/fixtures/summarize-import';

import { extractRecipeFromHtml, MAX_PAGE_BYTES } from '../extract-recipe-from-html';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 300 };
const NESTING_DEPTH = 50_000;
const FRAGMENTS = [
  ...[
    '<li>',
    '</li>',
    '<ul>',
    '</div>',
    '<p>',
    '<br>',
    '<h2>',
    '</h2>',
    '<td>',
    '<b>',
    '<svg>',
    '<!--',
    '-->',
    '<',
  ],
  ...[
    '<script type="application/ld+json">',
    '</script>',
    '<p itemprop="recipeIngredient">',
    '{"@type":"Recipe",',
  ],
  ...['Ingredients', 'Method', '2 cups rice', '1/0', 'Boil it.', '&#x110000;', '\ud83e'],
];

function formatScript(json: string) {
  return `<script type="application/ld+json">${json}</script>`;
}

function expectNoError(html: string) {
  expect(() => extractRecipeFromHtml(html)).not.toThrow();
}

it('does not throw for any text', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), expectNoError), PROPERTY_OPTIONS);
});

it('does not throw for any sequence of tags and words', () => {
  const html = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: 'max' });
  fc.assert(fc.property(html, expectNoError), PROPERTY_OPTIONS);
});

it('does not throw for any value of a recipe property', () => {
  const value = fc.jsonValue();
  const html = fc
    .record({ name: value, recipeYield: value, recipeIngredient: value, recipeInstructions: value })
    .map((fields) => formatScript(JSON.stringify({ '@type': 'Recipe', ...fields })));
  fc.assert(fc.property(html, expectNoError), PROPERTY_OPTIONS);
});

it('does not throw for any opening that is repeated and never closed', () => {
  const opening = fc.constantFrom(
    '<div>',
    '<ul><li>1 cup ',
    '<table><tr><td>',
    '<b>',
    '[',
    '{"recipe":',
  );
  const html = fc
    .tuple(opening, fc.integer({ min: 5000, max: 10_000 }))
    .map(([text, depth]) => formatScript(`{"recipe":${text.repeat(depth)}}`) + text.repeat(depth));
  fc.assert(fc.property(html, expectNoError), { ...PROPERTY_OPTIONS, numRuns: 12 });
});

it('reads a recipe inside deeply nested elements', () => {
  const html = `${'<div>'.repeat(NESTING_DEPTH)}<h2>Ingredients</h2><p>2 cups rice<h2>Method</h2><p>Boil it.`;
  expect(summarizeImport(extractRecipeFromHtml(html)).steps).toEqual(['Boil it.']);
});

it('reads ingredients inside deeply nested arrays', () => {
  const ingredients = `${'['.repeat(NESTING_DEPTH)}"2 cups rice"${']'.repeat(NESTING_DEPTH)}`;
  const html = formatScript(`{"@type":"Recipe","recipeIngredient":${ingredients}}`);
  expect(summarizeImport(extractRecipeFromHtml(html)).groups[0].lines).toEqual(['2 cups rice']);
});

it('refuses a page over the size limit', () => {
  expect(extractRecipeFromHtml(' '.repeat(MAX_PAGE_BYTES + 1))).toEqual({
    isOk: false,
    reason: 'page-too-large',
  });
});

it.each(['recipeIngredient', 'recipeInstructions', 'name'])(
  'refuses a recipe whose %s is too long to edit',
  (property) => {
    const recipe = {
      '@type': 'Recipe',
      recipeIngredient: ['1 pear'],
      [property]: Array(10_000).fill('2 cups rice'),
    };
    expect(extractRecipeFromHtml(formatScript(JSON.stringify(recipe)))).toEqual({
      isOk: false,
      reason: 'page-too-large',
    });
  },
);
