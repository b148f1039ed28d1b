import { z } from 'zod';

/** Phrases separated by commas. Matching ignores case, accents, plurals and hyphens. */
const phraseListSchema = z.string().min(1);

const roleSchema = z.object({
  id: z.string(),
  /** Completes "Best for …". */
  label: z.string(),
  /** Tells the cook what the ingredient does in the recipe. */
  description: z.string(),
  /** Set for a role that no option can fill: the line's review reason. */
  noSubstituteReason: z.string().optional(),
});

/** Each field lists phrases, of which that source must hold at least one. */
const evidenceSchema = z.strictObject({
  line: phraseListSchema.optional(),
  group: phraseListSchema.optional(),
  title: phraseListSchema.optional(),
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
const cueSchema = evidenceSchema.extend({ role: z.string(), unless: evidenceSchema.optional() });

const roleSetSchema = z.object({
  roles: z.array(roleSchema).min(1),
  /** The first cue that matches gives the role. */
  cues: z.array(cueSchema),
});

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

export const conversionRulesSchema = z.object({
  roleSets: z.record(z.string(), roleSetSchema),
  verbSets: z.record(z.string(), verbSetSchema),
});

export type ConversionRules = z.infer<typeof conversionRulesSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
