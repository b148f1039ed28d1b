import path from 'node:path';

import { stringify } from 'yaml';

import { compileGuide } from '../compile-guide';
import { readContentFiles } from '../content-files';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..', '..');
export const CONTENT_FILES = readContentFiles(path.join(ROOT_DIRECTORY, 'content'));

const RULE_FILES = CONTENT_FILES.filter((file) => !/^(foods|ingredients)\//.test(file.path));
const FOOD_FAMILIES = [
  { tags: ['dairy'], foods: ['sour cream, smetana'] },
  {
    foods: [
      { terms: 'silken tofu', tags: ['soy'], gramsPerCup: 250 },
      { terms: 'oat milk', possibleTags: ['gluten', 'soy'], gramsPerCup: 240, isLiquid: true },
      'clove',
    ],
  },
];

export function createIngredientFixture(ingredientFields = {}, optionFields = {}) {
  const option = {
    id: 'tofu-cream',
    name: 'Tofu cream',
    components: ['1 cup silken tofu, blended'],
    tradeoffs: 'Less tangy.',
    limits: 'Do not boil it.',
    ...optionFields,
  };
  return {
    id: 'sour-cream',
    name: 'Sour cream',
    emoji: '🥛',
    foods: ['sour cream'],
    basis: '2 cups',
    options: [option],
    ...ingredientFields,
  };
}

/** Compiles the real rules with a small food table. A string in `contentsByPath` is raw YAML. */
export function compileFixture(
  ingredient: object = createIngredientFixture(),
  contentsByPath: Record<string, unknown> = {},
) {
  const files = Object.entries({
    'foods/base.yaml': FOOD_FAMILIES,
    'ingredients/dairy-eggs/creams.yaml': [ingredient],
    ...contentsByPath,
  }).map(([filePath, content]) => ({
    path: filePath,
    text: typeof content === 'string' ? content : stringify(content),
  }));
  return compileGuide([...RULE_FILES, ...files]);
}
