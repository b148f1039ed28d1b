import { z } from 'zod';

import { subtractTags } from '@domain/guide/food-span';
import { foodSchema, type Food } from '@domain/guide/guide-schema';
import { getPhraseKey, tokenizeText } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

import { parseListFiles, type ContentFile, type ReportError } from './content-files';

export interface FoodTable {
  foods: Food[];
  foodsByTermKey: Map<string, Food>;
}

/** A comma-separated list. */
export const termListSchema = z
  .string()
  .transform((text) => text.split(',').map((term) => term.trim()))
  .pipe(z.array(z.string().min(1, 'empty term')));

const foodFieldsSchema = foodSchema
  .omit({ id: true, terms: true, termKeys: true, ingredientId: true })
  .partial()
  .strict();

const foodSourceSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { terms: value } : value),
  foodFieldsSchema.extend({ terms: termListSchema }),
);

const familySourceSchema = foodFieldsSchema.extend({ foods: z.array(foodSourceSchema) });

function createFood(source: z.infer<typeof foodSourceSchema>): Food {
  const { terms, tags = [], possibleTags = [], ...otherFields } = source;
  return {
    id: terms[0] ?? '',
    terms,
    termKeys: terms.map(getPhraseKey),
    tags: subtractTags(tags, []),
    possibleTags: subtractTags(possibleTags, tags),
    ...otherFields,
  };
}

function listFoodErrors(food: Food): string[] {
  return [
    ...food.terms
      .filter((term) => tokenizeText(term).some((token) => token.punctuation !== ''))
      .map((term) => `term "${term}" has punctuation, so it can never match`),
    ...Object.keys(food.unitGrams ?? {})
      .filter((unitId) => findUnit(unitId)?.id !== unitId)
      .map((unitId) => `unitGrams key "${unitId}" is not a unit id`),
  ];
}

export function compileFoods(files: readonly ContentFile[], reportError: ReportError): FoodTable {
  const foodsByTermKey = new Map<string, Food>();
  const pathsByFood = new Map<Food, string>();
  for (const family of parseListFiles(files, familySourceSchema, reportError)) {
    const { path, foods: foodSources, ...defaults } = family;
    for (const source of foodSources) {
      const food = createFood({ ...defaults, ...source });
      const messages = listFoodErrors(food);
      pathsByFood.set(food, path);
      food.termKeys.forEach((key, termIndex) => {
        const owner = foodsByTermKey.get(key);
        if (owner) {
          const ownerName = `food "${owner.id}" in ${pathsByFood.get(owner)}`;
          messages.push(`term "${food.terms[termIndex]}" duplicates a term of ${ownerName}`);
        }
        foodsByTermKey.set(key, food);
      });
      messages.forEach((message) => reportError(path, `food "${food.id}": ${message}`));
    }
  }
  return { foods: [...pathsByFood.keys()], foodsByTermKey };
}
