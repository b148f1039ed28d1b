import { summarizeImport } from '@test/fixtures/summarize-import';

import { extractRecipeFromHtml } from '../extract-recipe-from-html';

const RECIPE = {
  '@type': 'Recipe',
  name: 'Porridge',
  recipeIngredient: ['50 g oats', '300 ml milk'],
  recipeInstructions: ['Simmer the oats in the milk.'],
};
const RECIPE_JSON = JSON.stringify(RECIPE);

function extractScript(scriptText: string) {
  return summarizeImport(
    extractRecipeFromHtml(`<script type="application/ld+json">${scriptText}</script>`),
  );
}

function extractFields(fields: object) {
  return extractScript(JSON.stringify({ ...RECIPE, ...fields }));
}

describe('finding the recipe', () => {
  it.each([
    { shape: 'an array', scriptText: `[{"@type":"Person"},${RECIPE_JSON}]` },
    { shape: 'a graph', scriptText: `{"@graph":[${RECIPE_JSON}]}` },
    { shape: 'a main entity', scriptText: `{"@type":"WebPage","mainEntity":${RECIPE_JSON}}` },
    {
      shape: 'a prefixed type',
      scriptText: RECIPE_JSON.replace('"Recipe"', '"http://schema.org/Recipe"'),
    },
    {
      shape: 'an empty recipe first',
      scriptText: `[{"@type":"Recipe","name":"Toast"},${RECIPE_JSON}]`,
    },
    { shape: 'a final semicolon', scriptText: `${RECIPE_JSON};` },
    { shape: 'CDATA markers', scriptText: `//<![CDATA[\n${RECIPE_JSON}\n//]]>` },
    { shape: 'a trailing comma', scriptText: RECIPE_JSON.replace(/}$/, ',}') },
    { shape: 'a raw line break in a string', scriptText: RECIPE_JSON.replace('in the', 'in\nthe') },
    {
      shape: 'an unescaped quote',
      scriptText: RECIPE_JSON.replace('{', '{"description":"The "best" one",'),
    },
    { shape: 'escaped quotes', scriptText: RECIPE_JSON.replaceAll('"', '&quot;') },
  ])('reads a script with $shape', ({ scriptText }) => {
    expect(extractScript(scriptText)).toEqual({
      title: 'Porridge',
      yieldText: null,
      groups: [{ name: '', lines: ['50 g oats', '300 ml milk'] }],
      steps: ['Simmer the oats in the milk.'],
    });
  });

  it('ignores a script that is commented out', () => {
    const html = `<!-- <script type="application/ld+json">${RECIPE_JSON}</script> -->`;
    expect(extractRecipeFromHtml(html)).toEqual({ isOk: false, reason: 'no-recipe' });
  });
});

describe('ingredients', () => {
  it.each([
    { shape: 'one string', recipeIngredient: '½ cup oats<br>1 cup milk' },
    {
      shape: 'entities escaped twice',
      recipeIngredient: ['&amp;frac12; cup oats', '1&nbsp;cup milk'],
    },
    { shape: 'embedded tags', recipeIngredient: ['½ cup <a href="/oats">oats</a>', '1 cup milk'] },
    {
      shape: 'nested lists and empty items',
      recipeIngredient: [
        ['½ cup oats', ''],
        [null, '1 cup milk'],
      ],
    },
    { shape: 'line breaks within an item', recipeIngredient: ['½\ncup\noats', '1 cup milk'] },
    { shape: 'two lines in an item', recipeIngredient: ['½ cup oats\n1 cup milk', ''] },
    { shape: 'the wrong encoding', recipeIngredient: ['Â½ cup oats', '1 cup milk'] },
    {
      shape: 'a property value',
      recipeIngredient: ['½ cup oats', { value: 1, unitText: 'cup', name: 'milk' }],
    },
  ])('reads $shape', ({ recipeIngredient }) => {
    expect(extractFields({ recipeIngredient }).groups).toEqual([
      { name: '', lines: ['½ cup oats', '1 cup milk'] },
    ]);
  });

  it('makes a group of a heading among the lines', () => {
    expect(extractFields({ recipeIngredient: ['50 g oats', 'Topping:', '1 pear'] }).groups).toEqual(
      [
        { name: '', lines: ['50 g oats'] },
        { name: 'Topping', lines: ['1 pear'] },
      ],
    );
  });

  it.each([
    { recipeIngredient: ['For the top: walnuts', '1 pear'] },
    { recipeIngredient: ['1 pear', 'Chopped walnuts:'] },
  ])('keeps the food that looks like a heading in $recipeIngredient', ({ recipeIngredient }) => {
    expect(extractFields({ recipeIngredient }).groups).toEqual([
      { name: '', lines: recipeIngredient },
    ]);
  });
});

describe('steps', () => {
  it.each([
    { shape: 'lines of one string', recipeInstructions: 'Boil the milk.\r\nAdd the oats.' },
    { shape: 'a numbered paragraph', recipeInstructions: '1. Boil the milk. 2. Add the oats.' },
    {
      shape: 'an HTML list',
      recipeInstructions: '<ol><li>Boil the milk.</li><li>Add the oats.</li></ol>',
    },
    {
      shape: 'step labels',
      recipeInstructions: ['Step 1', 'Boil the milk.', 'Step 2: Add the oats.'],
    },
    { shape: 'bare numbers', recipeInstructions: ['1 Boil the milk.', '2 Add the oats.'] },
    {
      shape: 'names without text',
      recipeInstructions: [{ name: 'Boil the milk.' }, { name: 'Add the oats.' }],
    },
    {
      shape: 'directions within a step',
      recipeInstructions: {
        '@type': 'HowToStep',
        itemListElement: [{ text: 'Boil the milk.' }, { text: 'Add the oats.' }],
      },
    },
  ])('reads $shape', ({ recipeInstructions }) => {
    expect(extractFields({ recipeInstructions }).steps).toEqual([
      'Boil the milk.',
      'Add the oats.',
    ]);
  });

  it.each([
    'Cool it to <40°C, or >35°C in winter.',
    '2.5 hours later, stir.',
    '10 minutes before serving, stir.',
  ])('keeps "%s" whole', (text) => {
    expect(extractFields({ recipeInstructions: [text] }).steps).toEqual([text]);
  });

  it('keeps an instruction that ends with a colon as a step', () => {
    const recipeInstructions = ['Melt the butter in the milk, then add:', 'The oats and the salt.'];
    expect(extractFields({ recipeInstructions }).steps).toEqual(recipeInstructions);
  });
});

it.each([
  { recipeYield: 2, expectedText: 'Serves 2' },
  { recipeYield: '4-6', expectedText: 'Serves 4-6' },
  { recipeYield: ['2', '2 bowls'], expectedText: '2 bowls' },
  { recipeYield: 0, expectedText: null },
])('words the yield $recipeYield as $expectedText', ({ recipeYield, expectedText }) => {
  expect(extractFields({ recipeYield }).yieldText).toBe(expectedText);
});
