import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';

import { patternSchema, phraseListSchema } from './rule-field-schemas';
import { stepRulesSchema } from './step-rules-schema';
import { madeProductSchema, vocabularySchema } from './vocabulary-schema';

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
  /** Shown at the first use of any option in this role. May hold `{replacement}`. */
  flag: z.string().optional(),
});

/** Both bounds are inclusive. */
const rangeSchema = z.strictObject({ min: z.number().optional(), max: z.number().optional() });

const phraseListsSchema = z.union([phraseListSchema, z.array(phraseListSchema).min(1)]);

/** A source must hold a phrase of its field's list, or of each list when the field has several. */
const phraseEvidenceSchema = z.strictObject({
  line: phraseListsSchema.optional(),
  group: phraseListsSchema.optional(),
  title: phraseListsSchema.optional(),
  /** The verbs, from `verbSets`, whose object or subject the line's food is. */
  verb: phraseListsSchema.optional(),
  /** The sentences that mention the line. */
  sentence: phraseListsSchema.optional(),
  /** The steps that mention the line. */
  step: phraseListsSchema.optional(),
  /** The sentences from the line's first mention to the end of the recipe. */
  later: phraseListsSchema.optional(),
  /** The lines of the line's group. */
  siblings: phraseListsSchema.optional(),
  /** Every line and step. */
  recipe: phraseListsSchema.optional(),
});

/** A weight that is unknown is in no range. */
const evidenceSchema = phraseEvidenceSchema.extend({
  /** The weight of the whole line. */
  grams: rangeSchema.optional(),
  /**
   * The line's weight divided by that of the other lines of its group that hold a phrase of `to`.
   * It is infinite when no line holds one.
   */
  weightRatio: rangeSchema.extend({ to: phraseListSchema }).optional(),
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

/** The author's words about a food, which carry over unless the replacement's name rules it out. */
const preparationSchema = z.strictObject({
  /** Single words, of which a text must hold one for `pattern` to be tried. */
  keywords: phraseListSchema.optional(),
  pattern: patternSchema,
  replacement: patternSchema.optional(),
  /**
   * True for the result of an earlier step ("the browned beef"), which a line does not carry over.
   */
  isStepOnly: z.boolean().optional(),
});

const edibleShareSchema = z.strictObject({
  /** One term of each food that the entry is limited to. */
  foods: z.array(z.string()).optional(),
  /** True to limit the entry to lines that count whole items. */
  isCounted: z.boolean().optional(),
  pattern: patternSchema.optional(),
  unless: patternSchema,
  share: z.number().positive().max(1),
});

export const conversionRulesSchema = z.object({
  roleSets: z.record(z.string(), roleSetSchema),
  vocabulary: vocabularySchema,
  madeProducts: z.array(madeProductSchema),
  /** Words for one part of a food, with the id of that food: "the whites" of eggs. */
  partTerms: z.record(z.string(), z.string()),
  /** Count units that measure a replacement as well as the original: "a pinch", "2 slices". */
  portableUnits: z.array(z.string()),
  /** The first that fits a line gives the share of its weight that is replaced. */
  edibleShares: z.array(edibleShareSchema),
  preparations: z.array(preparationSchema),
  /** Words that are removed from a line's notes before `preparations` are matched. */
  omittedNotePattern: patternSchema,
  /** Matches a note that says how a food is cut. The author's cut displaces the option's. */
  cutPattern: patternSchema,
  /** The author's words (`pattern`) that a product loses with `qualifier`, or when `tag` is avoided. */
  qualifierExclusions: z.array(
    z.strictObject({ qualifier: patternSchema, tag: tagSchema.optional(), pattern: patternSchema }),
  ),
  /** Words that change a product's density. With a `qualifier`, its cups then stay cups. */
  densityCues: phraseListSchema,
  /** Notes that a replacement needs in some roles. The first that fits is added to its line. */
  roleNotes: z.array(
    z.strictObject({ roles: z.array(z.string()), replacement: patternSchema, note: z.string() }),
  ),
  ...stepRulesSchema.shape,
});

export type ConversionRules = z.infer<typeof conversionRulesSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type EvidenceSource = keyof z.infer<typeof phraseEvidenceSchema>;
export type NumberRange = z.infer<typeof rangeSchema>;
