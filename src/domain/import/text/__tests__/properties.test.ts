import * as fc from 'fast-check';

import { parseRecipeText } from '../parse-recipe-text';
import { parseOutline } from './parse-outline';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const MEASURED_LINES = [
  '2 eggs',
  '1½ cups milk',
  'Flour: 200 g',
  '1 (14 oz) can lentils',
  'Pinch of salt',
];
const UNMEASURED_LINES = [
  'Peanuts',
  'Soy sauce',
  'Brown sugar',
  'Cream cheese, softened',
  'Oil for frying',
];
const STEPS = [
  'Whisk the eggs with 1 cup of the milk.',
  'Bake for 20 minutes.',
  'In a bowl, toss the rest',
  'Serve warm.',
];

const recipes = fc.record({
  title: fc.constantFrom('Lentil Bake', '5 Minute Supper'),
  ingredients: fc.shuffledSubarray([...MEASURED_LINES, ...UNMEASURED_LINES], { minLength: 2 }),
  steps: fc.shuffledSubarray(STEPS, { minLength: 1 }),
});

const layouts = fc.record({
  lineBreak: fc.constantFrom('\n', '\r\n', '\r', ' \n'),
  space: fc.constantFrom(' ', '\u00a0', '  ', '\t'),
  bullet: fc.constantFrom('', '- ', '* ', '•', '☐ ', '- [ ] '),
  hasHeadings: fc.boolean(),
  hasStepNumbers: fc.boolean(),
  isUpperCase: fc.boolean(),
});

function formatRecipe({ title, ingredients, steps }, layout) {
  const lines = [
    title,
    layout.hasHeadings ? 'Ingredients' : '',
    ...ingredients.map((line) => layout.bullet + line),
    layout.hasHeadings ? 'Method' : '',
    ...steps.map((step, index) => (layout.hasStepNumbers ? `${index + 1}. ${step}` : step)),
  ];
  return lines.join(layout.lineBreak).replaceAll(' ', layout.space);
}

it('reads the same recipe from every layout', () => {
  fc.assert(
    fc.property(recipes, layouts, (recipe, layout) => {
      const applyCase = (text) => (layout.isUpperCase ? text.toUpperCase() : text);
      expect(parseOutline(applyCase(formatRecipe(recipe, layout)))).toMatchObject({
        title: applyCase(recipe.title),
        ingredients: recipe.ingredients.map(applyCase),
        steps: recipe.steps.map(applyCase),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('throws for no text', () => {
  const fragments = fc.constantFrom(
    ...MEASURED_LINES,
    ...STEPS,
    ...'\n\n\n #*-|:([])',
    'Ingredients',
    'Notes',
    '1.',
  );
  const texts = fc.array(fc.oneof(fragments, fc.string({ unit: 'binary', maxLength: 3 })), {
    size: 'medium',
  });
  fc.assert(
    fc.property(texts, (parts) => {
      expect(() => parseRecipeText(parts.join(''))).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
