import { compileFixture, createIngredientFixture } from './content-fixture';

const INGREDIENT_PATH = 'content/ingredients/dairy-eggs/creams.yaml';

it('reports nothing for valid content', () => {
  expect(compileFixture().errors).toEqual([]);
});

it.each([
  [{ components: ['1 cup quark'] }, 'component "quark" has no entry in foods'],
  [
    { components: ['silken tofu'] },
    'component "silken tofu" does not start with a single quantity',
  ],
  [{ basis: '1 heap' }, 'basis "1 heap" is not QUANTITY [UNIT]'],
  [{ roles: ['binder'] }, 'role "binder" is not in roleSet null'],
  [{ verbSets: ['juggling'] }, 'verb set "juggling" is not defined'],
  [
    { stepRules: [{ rewrite: 'tofu', addPrepStep: 'Blend {tofu}.' }] },
    'addPrepStep has "{tofu}"; expected one of {silken tofu}',
  ],
  [
    { components: ['1 cup silken tofu', '1 tbsp oat milk'] },
    'a step rule has component "oat milk" in neither rewrite nor addPrepStep',
  ],
])('names the option with the fields %j', (optionFields, expectedMessage) => {
  expect(compileFixture(createIngredientFixture({}, optionFields)).errors).toEqual([
    `${INGREDIENT_PATH}: option "tofu-cream": ${expectedMessage}`,
  ]);
});

it.each([
  [{ foods: ['quark'] }, 'food "quark" has no entry in foods'],
  [{ roleSet: 'dessert' }, 'roleSet "dessert" is not defined'],
])('names the ingredient with the fields %j', (ingredientFields, expectedMessage) => {
  expect(compileFixture(createIngredientFixture(ingredientFields)).errors).toEqual([
    `${INGREDIENT_PATH}: ingredient "sour-cream": ${expectedMessage}`,
  ]);
});

it('refuses an option for a role that has no substitute', () => {
  const ingredient = createIngredientFixture({ roleSet: 'egg' }, { roles: ['cooked-whole'] });
  expect(compileFixture(ingredient).errors).toEqual([
    `${INGREDIENT_PATH}: option "tofu-cream": role "cooked-whole" is marked as having no substitute`,
  ]);
});

it('names the entry that has an unknown key', () => {
  expect(compileFixture(createIngredientFixture({}, { limit: 'None.' })).errors).toEqual([
    `${INGREDIENT_PATH}: "sour-cream" > options > "tofu-cream": Unrecognized key: "limit"`,
  ]);
});

it('finds a duplicate term after normalization', () => {
  const { errors } = compileFixture(undefined, { 'foods/more.yaml': [{ foods: ['Oat-Milks'] }] });
  expect(errors).toEqual([
    'content/foods/more.yaml: food "Oat-Milks": term "Oat-Milks" duplicates a term of food "oat milk" in foods/base.yaml',
  ]);
});

it('gives the position of a YAML error', () => {
  expect(compileFixture(undefined, { 'foods/more.yaml': '- foods: [kale\n' }).errors).toEqual([
    expect.stringMatching(/^content\/foods\/more\.yaml: .* at line 2, column 1$/),
  ]);
});

it('reports every error of a copied ingredient in one run', () => {
  const { errors } = compileFixture(undefined, {
    'ingredients/desserts/copy.yaml': [createIngredientFixture()],
  });
  const copyPrefix = 'content/ingredients/desserts/copy.yaml: ingredient "sour-cream":';
  expect(errors).toEqual([
    `${copyPrefix} name duplicates that of "sour-cream"`,
    `${copyPrefix} food "sour cream" already belongs to ingredient "sour-cream"`,
    `${INGREDIENT_PATH}: ingredient "sour-cream": duplicate id`,
    `${INGREDIENT_PATH}: option "tofu-cream": duplicate id`,
    `${copyPrefix} category "desserts" is not defined`,
  ]);
});
