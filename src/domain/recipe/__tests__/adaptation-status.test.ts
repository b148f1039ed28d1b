import {
  createRecipeFixture,
  type RecipeSample,
} from '@test/fixtures/recipes/create-recipe-fixture';

import { formatStatus } from '../adaptation-status';

it.each<RecipeSample & { expectedStatus: string }>([
  { text: '1 cup milk', expectedStatus: 'Not adapted' },
  { text: '1 cup milk', diet: {}, expectedStatus: 'Saved with no diet chosen' },
  {
    text: '1 cup milk',
    diet: { eatingStyle: 'vegan', avoid: ['nuts'] },
    expectedStatus: 'Adapted for vegan, no nuts',
  },
  {
    text: '1 cup shrimp stock',
    diet: { avoid: ['shellfish'] },
    expectedStatus: 'Partly adapted for no shellfish · 1 to review',
  },
  {
    text: '1 cup peanuts',
    diet: { avoid: ['peanuts'] },
    lineChoices: { '1 cup peanuts': { kind: 'keep' } },
    expectedStatus: 'Partly adapted for no peanuts · Contains peanuts',
  },
  {
    text: '2 tbsp florbix',
    diet: { avoid: ['nuts'] },
    expectedStatus: "Most ingredients weren't recognized · Not checked",
  },
])('says "$expectedStatus"', ({ expectedStatus, ...sample }) => {
  expect(formatStatus(createRecipeFixture(sample))).toBe(expectedStatus);
});
