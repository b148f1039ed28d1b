import { z } from 'zod';

const textSchema = z.string().min(1);
const textListSchema = z.array(textSchema);
/** "1 cup", or a bare number for whole items. */
const basisSchema = z.union([z.string(), z.number()]).transform(String);

const stepRuleSourceSchema = z.strictObject({
  verbSets: textListSchema.default([]),
  matchVerb: textListSchema.default([]),
  rewrite: textSchema,
  timeDeltaMin: z.number().nullable().default(null),
  timeThresholdMin: z.number().positive().optional(),
  addPrepStep: textSchema.nullable().default(null),
});

const optionSourceSchema = z
  .strictObject({
    id: textSchema,
    name: textSchema,
    basis: basisSchema.optional(),
    components: textListSchema.min(1),
    prep: textListSchema.default([]),
    tradeoffs: textSchema,
    limits: textSchema,
    roles: textListSchema.default([]),
    maxQty: z.number().positive().nullable().default(null),
    convertible: z.boolean().default(true),
    verbSets: textListSchema.optional(),
    rewrite: textSchema.optional(),
    partRewrites: z.record(textSchema, textSchema).optional(),
    qualifier: textSchema.optional(),
    stepRules: z.array(stepRuleSourceSchema).min(1).optional(),
  })
  .refine(
    (option) => !(option.stepRules && (option.verbSets ?? option.rewrite)),
    'stepRules cannot be combined with verbSets or rewrite',
  )
  .refine(
    (option) => !option.qualifier || option.components.length === 1,
    'qualifier needs exactly one component',
  );

export const ingredientSourceSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  emoji: textSchema,
  foods: textListSchema.min(1),
  roleSet: textSchema.nullable().default(null),
  basis: basisSchema,
  verbSets: textListSchema.default([]),
  options: z.array(optionSourceSchema).min(1),
});

export type IngredientSource = z.infer<typeof ingredientSourceSchema>;
export type OptionSource = z.infer<typeof optionSourceSchema>;
