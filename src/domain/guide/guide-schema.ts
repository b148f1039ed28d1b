import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';

import { conversionRulesSchema } from './conversion-rules-schema';
import { detectionRulesSchema } from './detection-rules-schema';

/** The guide format that this release reads. A download with another version is refused. */
export const GUIDE_SCHEMA_VERSION = 2;

const textListSchema = z.array(z.string().min(1));
const tagListSchema = z.array(tagSchema);

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  emoji: z.string(),
  tileColor: z.enum(['yellow', 'orange', 'blue', 'green']),
});

export const foodSchema = z.object({
  /** The first term. */
  id: z.string(),
  terms: textListSchema.min(1),
  /** The phrase key of each term, computed by the build so that the app starts quickly. */
  termKeys: textListSchema.min(1),
  tags: tagListSchema,
  /** Tags that depend on the brand. */
  possibleTags: tagListSchema,
  /** Shorter words that a step may use for the food: "cheese", "meat". */
  genericTerms: textListSchema.optional(),
  gramsPerCup: z.number().positive().optional(),
  /** True when metric cooks measure the food in millilitres. */
  isLiquid: z.boolean().optional(),
  /** The weight of one item in a line without a unit: "2 chicken breasts". */
  pieceGrams: z.number().positive().optional(),
  /** The weight of one count unit, by unit id: `{ stick: 113 }`. */
  unitGrams: z.record(z.string(), z.number().positive()).optional(),
  ingredientId: z.string().optional(),
});

const componentSchema = z.object({
  /** The term with its preparation: "silken tofu, blended". */
  name: z.string(),
  /** The term alone, as an `addPrepStep` placeholder spells it. */
  term: z.string(),
  foodId: z.string(),
  /** The quantity in `unit` per one `basis.unit` of the original. */
  ratio: z.number().positive(),
  unit: z.string().nullable(),
  unitKind: z.enum(['volume', 'weight', 'count']),
  /** The amounts for the option's basis. */
  usAmount: z.string(),
  metricAmount: z.string(),
});

const stepRuleSchema = z.object({
  /** Names of shared verb sets that the rule accepts, besides the verbs in `matchVerb`. */
  verbSets: textListSchema,
  matchVerb: textListSchema,
  /** The text that takes the mention's place. */
  rewrite: z.string().min(1),
  timeDeltaMin: z.number().nullable(),
  /** A stated time below this many minutes stays as it is. */
  timeThresholdMin: z.number().positive().optional(),
  addPrepStep: z.string().nullable(),
});

const optionSchema = z.object({
  id: z.string(),
  ingredientId: z.string(),
  name: z.string(),
  /** The amount of the original that the guide's amounts replace. */
  basis: z.object({ qty: z.number().positive(), unit: z.string().nullable() }),
  components: z.array(componentSchema).min(1),
  prep: textListSchema,
  tradeoffs: z.string().min(1),
  limits: z.string().min(1),
  /** The roles that the option suits. Empty means every role. */
  roles: textListSchema,
  /** The largest quantity of the original, in `basis.unit`, that the option can replace. */
  maxQty: z.number().positive().nullable(),
  unsafeFor: tagListSchema,
  /** The components' brand-dependent tags. */
  possibleTags: tagListSchema,
  convertible: z.boolean(),
  /** The words that replace a step's mention of one part of the original, by that part's food id. */
  partRewrites: z.record(z.string(), z.string().min(1)).optional(),
  /** Set when the option is the author's own product with this label: "vegan lemon yogurt". */
  qualifier: z.string().min(1).optional(),
  stepRules: z.array(stepRuleSchema).min(1),
});

const ingredientSchema = z.object({
  id: z.string(),
  name: z.string(),
  emoji: z.string(),
  aliases: textListSchema,
  /** The name and aliases, as `createSearchText` joins them. */
  searchText: z.string(),
  category: z.string(),
  tags: tagListSchema,
  roleSet: z.string().nullable(),
  /** Best first. */
  options: z.array(optionSchema).min(1),
});

export const guideSchema = z.object({
  schemaVersion: z.literal(GUIDE_SCHEMA_VERSION),
  meta: z.object({
    version: z.number().int().positive(),
    updatedAt: z.iso.datetime(),
    counts: z.object({ ingredients: z.number().int(), options: z.number().int() }),
  }),
  categories: z.array(categorySchema),
  foods: z.array(foodSchema),
  /** In alphabetical order. */
  ingredients: z.array(ingredientSchema),
  detection: detectionRulesSchema,
  conversion: conversionRulesSchema,
});

export type Guide = z.infer<typeof guideSchema>;
export type Food = z.infer<typeof foodSchema>;
export type GuideIngredient = z.infer<typeof ingredientSchema>;
export type SubstitutionOption = z.infer<typeof optionSchema>;
export type StepRule = z.infer<typeof stepRuleSchema>;
export type OptionComponent = z.infer<typeof componentSchema>;
