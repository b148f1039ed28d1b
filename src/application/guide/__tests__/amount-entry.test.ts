import { listIngredientOptions } from '@domain/conversion/list-options';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';

import { createDefaultEntry, listConvertibleUnits, parseAmountEntry } from '../amount-entry';

const index = getBundledGuideIndex();
const { ingredients } = index.guide;
const PREFERENCES = { eatingStyle: 'none', avoid: [], units: 'us' };

describe('createDefaultEntry', () => {
  it.each([
    { id: 'butter', system: 'us', expectedEntry: { quantityText: '1', unit: 'cup' } },
    { id: 'butter', system: 'metric', expectedEntry: { quantityText: '225', unit: 'g' } },
    { id: 'buttermilk', system: 'metric', expectedEntry: { quantityText: '240', unit: 'ml' } },
    { id: 'egg', system: 'metric', expectedEntry: { quantityText: '1', unit: null } },
  ])('measures $id in the $system system', ({ id, system, expectedEntry }) => {
    expect(createDefaultEntry(index.ingredientsById.get(id), system, index)).toEqual(expectedEntry);
  });

  it.each(['us', 'metric'])('gives every ingredient a valid %s entry', (system) => {
    const invalidIngredients = ingredients.filter((ingredient) => {
      const amount = parseAmountEntry(createDefaultEntry(ingredient, system, index));
      return !amount || !listConvertibleUnits(ingredient, index).includes(amount.unit);
    });
    expect(invalidIngredients.map(({ id }) => id)).toEqual([]);
  });
});

describe('parseAmountEntry', () => {
  it.each([
    { quantityText: ' 1½ ', unit: 'cup', expectedQty: 1.5 },
    { quantityText: '.5', unit: 'kg', expectedQty: 0.5 },
    { quantityText: '12', unit: 'tsp', expectedQty: 12 },
    { quantityText: '1,000', unit: 'g', expectedQty: 1000 },
    { quantityText: 'Two', unit: null, expectedQty: 2 },
  ])('parses "$quantityText" $unit', ({ expectedQty, ...entry }) => {
    expect(parseAmountEntry(entry)?.qty).toBe(expectedQty);
  });

  it.each([
    { quantityText: '11/2', unit: 'cup' },
    { quantityText: '1.250', unit: 'g' },
  ])('refuses the ambiguous "$quantityText" $unit', (entry) => {
    expect(parseAmountEntry(entry)).toBeNull();
  });
});

describe('listConvertibleUnits', () => {
  it('offers a count unit whose weight is known', () => {
    expect(listConvertibleUnits(index.ingredientsById.get('butter'), index)).toContain('stick');
  });

  it('does not offer whole items without a piece weight', () => {
    expect(listConvertibleUnits(index.ingredientsById.get('buttermilk'), index)).not.toContain(
      null,
    );
  });

  it('offers only units that rescale every option', () => {
    const unscaledOptions = ingredients.flatMap((ingredient) =>
      listConvertibleUnits(ingredient, index).flatMap((unit) =>
        listIngredientOptions(ingredient, { qty: 3, qtyMax: null, unit }, PREFERENCES, index)
          .filter(({ basisLabel }) => basisLabel !== null)
          .map(({ option }) => `${option.id} in ${unit}`),
      ),
    );
    expect(unscaledOptions).toEqual([]);
  });
});
