import { parseOutline } from './parse-outline';

it.each([
  [
    'headings',
    'Oat Bars\nIngredients:\n2 cups oats\nSea salt\nMethod\nMix the oats.\nBake until firm.',
  ],
  ['blank lines only', 'Oat Bars\n\n2 cups oats\nSea salt\n\nMix the oats.\n\nBake until firm.'],
  ['no separation', 'Oat Bars\n2 cups oats\nSea salt\nMix the oats.\nBake until firm.'],
  ['double spacing', 'Oat Bars\n\n2 cups oats\n\nSea salt\n\nMix the oats.\n\nBake until firm.'],
  [
    'numbered ingredients',
    'Oat Bars\n\n1. 2 cups oats\n2. Sea salt\n\n1) Mix the oats.\n2) Bake until firm.',
  ],
  [
    'Markdown',
    '# Oat Bars\n![Bars](bars.jpg)\n## Ingredients\n- [ ] **2 cups** [oats](/oats)\n- [x] Sea salt\n## Steps\n1. Mix the _oats_.\n1. Bake until firm.',
  ],
  [
    'a table',
    'Oat Bars\n| Amount | Item |\n|---|---|\n| 2 cups | oats |\n| | Sea salt |\n\nMix the oats.\nBake until firm.',
  ],
  [
    'one paragraph',
    'Oat Bars. Ingredients: 2 cups oats, Sea salt. Directions: 1. Mix the oats. 2. Bake until firm.',
  ],
  [
    'emoji',
    'Oat Bars\n🌾 2 cups oats\n🧂 Sea salt\n1️⃣ Mix the oats.\n2️⃣ Bake until firm.\n#oats #baking',
  ],
  [
    'page controls',
    'Oat Bars\nJump to Recipe\nIngredients\n1x 2x 3x\n▢\n2\ncups\noats\n▢ Sea salt\nInstructions\n1\nMix the oats.\nStep 2\nBake until firm.',
  ],
  [
    'the directions first',
    'Oat Bars\nDirections\nMix the oats.\nBake until firm.\nIngredients\n2 cups oats\nSea salt',
  ],
  [
    'a story and notes',
    'We ate these all summer, and you will too.\n\nOat Bars\n\n2 cups oats\nSea salt\n\nMix the oats.\nBake until firm.\n\nNotes\nKeep in a tin.\n\nNutrition\n\nFat: 5 g\nSugar: 4 g',
  ],
])('reads a recipe with %s', (_layout, text) => {
  expect(parseOutline(text)).toMatchObject({
    title: 'Oat Bars',
    ingredients: ['2 cups oats', 'Sea salt'],
    steps: ['Mix the oats.', 'Bake until firm.'],
  });
});

it('splits a list that is typed in one line, but not before a remark', () => {
  expect(parseOutline('2 eggs, 1 leek, sliced, 50 g feta').ingredients).toEqual([
    '2 eggs',
    '1 leek, sliced',
    '50 g feta',
  ]);
});
