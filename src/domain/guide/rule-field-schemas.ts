import { z } from 'zod';

/** Phrases separated by commas. Matching ignores case, accents, plurals and hyphens. */
export const phraseListSchema = z.string().min(1);

function isValidPattern(source: string): boolean {
  try {
    return new RegExp(source) instanceof RegExp;
  } catch {
    return false;
  }
}

/** A regular expression that ignores case. `{name}` stands for that entry of `patternParts`. */
export const patternSchema = z
  .string()
  .min(1)
  .refine(isValidPattern, 'expected a regular expression');

/** Selects the foods that match any field. */
export const foodSelectorSchema = z.strictObject({
  categories: z.array(z.string()).optional(),
  roleSets: z.array(z.string()).optional(),
  genericTerms: z.array(z.string()).optional(),
});

export type FoodSelector = z.infer<typeof foodSelectorSchema>;
