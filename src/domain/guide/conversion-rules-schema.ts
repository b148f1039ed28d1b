import { z } from 'zod';

/** Phrases separated by commas. Matching ignores case, accents, plurals and hyphens. */
const phraseListSchema = z.string().min(1);

function isValidPattern(source: string): boolean {
  try {
    return new RegExp(source) instanceof RegExp;
  } catch {
    return false;
  }
}

/** A regular expression that ignores case. `{name}` stands for that entry of `patternParts`. */
const patternSchema = z.string().min(1).refine(isValidPattern, 'expected a regular expression');

const roleSchema = z.object({
  id: z.string(),
  /** Completes "Best for …". */
  label: z.string(),
  /** Tells the cook what the ingredient does in the recipe. */
  description: z.string(),
  /** True for a side use, such as a glaze, which a plain mention is not taken to mean. */
  isAuxiliary: z.boolean().optional(),
  /** Set for a role that no option can fill: the line's review reason. */
  noSubstituteReason: z.string().optional(),
});

/** Each field lists phrases, of which that source must hold at least one. */
const evidenceSchema = z.strictObject({
  line: phraseListSchema.optional(),
  group: phraseListSchema.optional(),
  title: phraseListSchema.optional(),
  /** The verbs, from `verbSets`, whose object or subject the line's food is. */
  verb: phraseListSchema.optional(),
  /** The sentences that mention the line. */
  sentence: phraseListSchema.optional(),
  /** The steps that mention the line. */
  step: phraseListSchema.optional(),
  /** The lines of the line's group. */
  siblings: phraseListSchema.optional(),
  /** Every line and step. */
  recipe: phraseListSchema.optional(),
});

/** Matches when every source matches and no source of `unless` does. */
const cueSchema = evidenceSchema.extend({
  role: z.string(),
  unless: evidenceSchema.optional(),
  /** True when one sentence is proof, so the cue also reveals a second use of a line. */
  isExplicit: z.boolean().optional(),
});

const roleSetSchema = z
  .object({
    roles: z.array(roleSchema).min(1),
    /** The first cue that matches gives the role. */
    cues: z.array(cueSchema),
    /** The flag for a swap whose line matches no cue. May hold `{replacement}`. */
    unknownRoleFlag: z.string().optional(),
  })
  .refine(
    ({ roles, cues }) => cues.every((cue) => roles.some((role) => role.id === cue.role)),
    'each cue.role must be the id of one of roles',
  );

const verbSetSchema = z.object({
  /** These apply to a food that is their object or their subject. */
  verbs: phraseListSchema,
  /** These apply to every food in their sentence. */
  sentencePhrases: phraseListSchema.optional(),
  /** Set for a technique: the flag for an option that lacks it. May hold `{replacement}`. */
  flag: z.string().optional(),
  /** The technique concerns these role sets, and any ingredient with an option that accepts it. */
  roleSets: z.array(z.string()).optional(),
});

const vocabularySchema = z.strictObject({
  /** Words before a mention that describe only the original food: "large", "boneless". */
  modifiers: phraseListSchema,
  /** Words before a mention that, like participles, give the food's state: "cold", "finely". */
  states: phraseListSchema,
  /** Words after a mention that belong only to the original food: "fillets". */
  cuts: phraseListSchema,
  /** Last words of a line's food that a step may use alone: "the thighs". */
  shortTerms: phraseListSchema,
  /** Nouns that a mention may modify: "the bacon pieces". */
  headNouns: phraseListSchema,
  /** Phrases that hold a food term and name no food: "butter knife". */
  nonFoodPhrases: phraseListSchema,
  /** Nouns that turn the food before them into equipment or a likeness: "meat chopper". */
  tools: phraseListSchema,
  /** Food terms that use no such food when they are verbs: "cream the sugar". */
  foodVerbs: phraseListSchema,
  /** What a recipe makes from its lines, unless a step suggests it as a side: "the dough". */
  intermediates: phraseListSchema,
  /** What a recipe may make or merely suggest. It is made where a step says "the custard". */
  accompaniments: phraseListSchema,
  /** What a recipe makes when its title or a heading says so: "the bread". */
  dishes: phraseListSchema,
  /** Words after which a food is only a comparison: "resembles". */
  comparisonCues: phraseListSchema,
  /** Verbs whose times are not cooking times: "proof", "chill". */
  waitingVerbs: phraseListSchema,
  /** Phrases after which a food is a side that the ingredient list may not have. */
  servingCues: phraseListSchema,
  /** Phrases of a line whose weight includes bones. */
  boneCues: phraseListSchema,
  /** Phrases that cancel `boneCues`: "boneless or bone-in". */
  bonelessCues: phraseListSchema,
  /** Verbs whose "with" introduces foods: "top with". */
  toppingVerbs: phraseListSchema,
  /** Words that follow such a "with" and name no food: "with a spatula". */
  nonFoodNouns: phraseListSchema,
});

/** The author's words about a food, which carry over unless the replacement's name rules it out. */
const preparationSchema = z.strictObject({
  pattern: patternSchema,
  replacement: patternSchema.optional(),
  /**
   * True for the result of an earlier step ("the browned beef"), which a line does not carry over.
   */
  isStepOnly: z.boolean().optional(),
});

const phraseRuleSchema = z.strictObject({
  /** The rule is tried only on sentences that hold one of these. */
  keywords: phraseListSchema,
  /** `{food}` stands for a mention of the replaced line. */
  pattern: patternSchema,
  /** Limits the rule to replacements whose name matches. */
  replacement: patternSchema.optional(),
  /** Limits the rule to lines with one of these roles. */
  roles: z.array(z.string()).optional(),
  /** Takes the match's place. May hold `{replacement}` and `$1`. */
  rewrite: z.string().optional(),
  flag: z.string().optional(),
});

/** Selects the foods that match any field. */
const foodSelectorSchema = z.strictObject({
  categories: z.array(z.string()).optional(),
  roleSets: z.array(z.string()).optional(),
  genericTerms: z.array(z.string()).optional(),
});

/** Rules for the replaced lines of the selected foods. */
const phraseGroupSchema = foodSelectorSchema.extend({
  /** A food id, which selects its ingredient. With the scope `recipe`, no line need list it. */
  food: z.string().optional(),
  /** Where the line must be mentioned. `recipe` needs no mention. */
  scope: z.enum(['sentence', 'step', 'after-first-use', 'recipe']),
  /** True when the rules remove doneness checks, which must stay while a selected food remains. */
  isDoneness: z.boolean().optional(),
  rules: z.array(phraseRuleSchema),
});

export const conversionRulesSchema = z.object({
  roleSets: z.record(z.string(), roleSetSchema),
  /** The foods that are unsafe when undercooked. */
  rawFoods: foodSelectorSchema,
  verbSets: z.record(z.string(), verbSetSchema),
  vocabulary: vocabularySchema,
  /** Words for one part of a food, with the id of that food: "the whites" of eggs. */
  partTerms: z.record(z.string(), z.string()),
  /** Count units that measure a replacement as well as the original: "a pinch", "2 slices". */
  portableUnits: z.array(z.string()),
  /** Count units in which a step hands out a food, whatever replaces it: "a piece of". */
  portionUnits: z.array(z.string()),
  /** The share of a bone-in weight that is replaced. */
  bonelessShare: z.number().positive().max(1),
  preparations: z.array(preparationSchema),
  /** Notes that a replacement needs in some roles. The first that fits is added to its line. */
  roleNotes: z.array(
    z.strictObject({ roles: z.array(z.string()), replacement: patternSchema, note: z.string() }),
  ),
  patternParts: z.record(z.string(), patternSchema),
  phraseGroups: z.array(phraseGroupSchema),
});

export type ConversionRules = z.infer<typeof conversionRulesSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type FoodSelector = z.infer<typeof foodSelectorSchema>;
