import type { Food, Guide, GuideIngredient, SubstitutionOption } from './guide-schema';

export interface GuideIndex {
  guide: Guide;
  foodsById: ReadonlyMap<string, Food>;
  ingredientsById: ReadonlyMap<string, GuideIngredient>;
  optionsById: ReadonlyMap<string, SubstitutionOption>;
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createGuideIndex(guide: Guide): GuideIndex {
  return {
    guide,
    foodsById: indexById(guide.foods),
    ingredientsById: indexById(guide.ingredients),
    optionsById: indexById(guide.ingredients.flatMap((ingredient) => ingredient.options)),
  };
}

/** Defers a lookup table to its first use, so that it does not delay the first screen. */
export function memoizeByIndex<Value extends object>(
  createValue: (index: GuideIndex) => Value,
): (index: GuideIndex) => Value {
  const valuesByIndex = new WeakMap<GuideIndex, Value>();
  return (index) => {
    let value = valuesByIndex.get(index);
    if (!value) {
      value = createValue(index);
      valuesByIndex.set(index, value);
    }
    return value;
  };
}
