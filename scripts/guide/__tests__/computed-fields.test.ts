import { compileFixture, createIngredientFixture } from './content-fixture';

const MIXTURE_FIELDS = {
  components: ['1 cup silken tofu', '1/2 cup oat milk'],
  rewrite: 'tofu and oat milk',
};

function compileFirstOption(optionFields = {}, ingredientFields = {}) {
  const { guide } = compileFixture(createIngredientFixture(ingredientFields, optionFields));
  return guide?.ingredients[0].options[0];
}

it('computes the ratio per one unit of the basis', () => {
  expect(compileFirstOption()?.components[0]).toMatchObject({ ratio: 0.5, unit: 'cup' });
});

it('gives metric amounts in grams for a solid and in millilitres for a liquid', () => {
  expect(compileFirstOption(MIXTURE_FIELDS)?.components).toMatchObject([
    { usAmount: '1 cup', metricAmount: '250 g' },
    { usAmount: '½ cup', metricAmount: '120 ml' },
  ]);
});

it("takes an option's tags from its components", () => {
  expect(compileFirstOption(MIXTURE_FIELDS)).toMatchObject({
    unsafeFor: ['soy'],
    possibleTags: ['gluten'],
  });
});

it('reads a unit word that is a term as the food', () => {
  expect(compileFirstOption({ components: ['2 cloves'] })?.components[0]).toMatchObject({
    foodId: 'clove',
    unit: null,
  });
});

it('expands the short form of a step rule', () => {
  expect(compileFirstOption({}, { verbSets: ['melting'] })?.stepRules).toMatchObject([
    { verbSets: ['ordinary', 'melting'], rewrite: 'silken tofu' },
  ]);
});

it("takes an ingredient's aliases and tags from its foods", () => {
  expect(compileFixture().guide?.ingredients[0]).toMatchObject({
    aliases: ['smetana'],
    tags: ['dairy'],
  });
});

it('takes the category from the directory name', () => {
  expect(compileFixture().guide?.ingredients[0].category).toBe('dairy-eggs');
});

it('links a food to its ingredient', () => {
  expect(compileFixture().guide?.foods[0].ingredientId).toBe('sour-cream');
});

it('counts the ingredients and options', () => {
  expect(compileFixture().guide?.meta.counts).toEqual({ ingredients: 1, options: 1 });
});
