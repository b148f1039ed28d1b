import { createFailure, createSuccess, type Result } from '@domain/result';

import { createGuideIndex } from './guide-index';
import { guideSchema, type Guide } from './guide-schema';
import { listReferenceErrors } from './list-reference-errors';

function isConsistent(guide: Guide): boolean {
  const index = createGuideIndex(guide);
  const { counts } = guide.meta;
  return (
    guide.ingredients.length > 0 &&
    counts.ingredients === index.ingredientsById.size &&
    counts.options === index.optionsById.size &&
    guide.foods.length === index.foodsById.size &&
    guide.foods.every(
      ({ terms, termKeys, ingredientId }) =>
        terms.length === termKeys.length &&
        (ingredientId === undefined || index.ingredientsById.has(ingredientId)),
    ) &&
    guide.ingredients.every((ingredient) => listReferenceErrors(ingredient, index).length === 0)
  );
}

/** Checks the schema and the cross-references of a downloaded guide. */
export function validateGuide(json: unknown): Result<Guide, 'invalid-content'> {
  const parseResult = guideSchema.safeParse(json);
  return parseResult.success && isConsistent(parseResult.data)
    ? createSuccess(parseResult.data)
    : createFailure('invalid-content');
}
