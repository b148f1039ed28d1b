import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { getLines } from '@domain/recipe/recipe-body';
import { createConversionInput, formatComponents, VEGAN } from '@test/fixtures/conversion';

import { getRoleLabel, listIngredientOptions, listLineOptions } from '../list-options';

const index = getBundledGuideIndex();
const egg = index.ingredientsById.get('egg');

function listFirstLineOptions(lines) {
  const input = createConversionInput({ lines });
  return listLineOptions(input, getLines(input)[0].id, VEGAN, index);
}

describe('listLineOptions', () => {
  const CAKE_LINES = ['2 eggs', '1 tsp baking powder'];

  it('describes the inferred role', () => {
    expect(listFirstLineOptions(CAKE_LINES).roleDescription).toBe(
      'In this recipe they hold the batter together.',
    );
  });

  it('lists a conflicting option last', () => {
    expect(listFirstLineOptions(CAKE_LINES).choices.at(-1).conflictTags).toEqual(['dairy']);
  });

  it('says why an option does not suit the role', () => {
    const choice = listFirstLineOptions(CAKE_LINES).choices.find(
      ({ option }) => option.id === 'egg-tofu-scramble',
    );
    expect(choice.unsuitableReason).toBe('Tofu scramble is not a good swap for baking.');
  });

  it('makes the reason agree with a plural name', () => {
    const reasons = listFirstLineOptions(CAKE_LINES).choices.map(
      ({ unsuitableReason }) => unsuitableReason,
    );
    expect(reasons).toContain('Silken tofu and cornstarch are not a good swap for baking.');
  });

  it('is empty for a food without options', () => {
    expect(listFirstLineOptions(['2 cups shrimp stock'])).toEqual({
      roleDescription: null,
      choices: [],
    });
  });
});

describe('listIngredientOptions', () => {
  it('scales the options to an amount', () => {
    const [choice] = listIngredientOptions(egg, { qty: 2, qtyMax: null, unit: null }, VEGAN, index);
    expect(formatComponents(choice)).toEqual(['2 tbsp ground flaxseed', '6 tbsp water']);
  });

  it('labels the basis without an amount', () => {
    const choice = listIngredientOptions(egg, null, VEGAN, index).find(
      ({ option }) => option.id === 'egg-tofu-scramble',
    );
    expect(choice.basisLabel).toBe('per 4 eggs');
  });
});

describe('getRoleLabel', () => {
  it('words a role for a chip', () => {
    expect(getRoleLabel(egg, 'binder', index)).toBe('Best for baking');
  });
});
