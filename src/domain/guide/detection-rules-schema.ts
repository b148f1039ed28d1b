import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';

/** Phrase keys, as `getPhraseKey` returns them. */
const keyListSchema = z.array(z.string().min(1));
const tagListSchema = z.array(tagSchema);

/** What a phrase that names no food does in a line. content/detection/ describes each kind. */
export const keywordKindSchema = z.enum([
  'descriptor',
  'form',
  'cut',
  'plainVariety',
  'possessive',
  'alternative',
  'addition',
  'medium',
  'example',
  'remark',
  'negationBefore',
  'negationAfter',
  'removal',
]);

/** The kinds of food term that need special reading. content/detection/ describes each kind. */
export const termKindSchema = z.enum([
  'exact',
  'nonPossessive',
  'headOnly',
  'derived',
  'vague',
  'fuzzy',
  'unelided',
]);

export const qualifierSchema = z.object({
  termKeys: keyListSchema,
  /** The side of the food on which the qualifier stands. */
  position: z.enum(['before', 'after']),
  cancelsTags: tagListSchema,
  /** Tags that become brand-dependent. */
  weakensTags: tagListSchema,
  addsTags: tagListSchema,
  addsPossibleTags: tagListSchema,
});

export const detectionRulesSchema = z.object({
  qualifiers: z.array(qualifierSchema),
  /** What a product that is made without a tag may hold in its place. */
  substituteTags: z.partialRecord(tagSchema, tagListSchema),
  keywords: z.record(keywordKindSchema, keyListSchema),
  /** A `cut` keyword after a food with one of these tags is part of that food's name. */
  cutOwnerTags: tagListSchema,
  /** Nouns of foods that are used in tiny amounts, so never in the amount of another food. */
  concentratedNouns: keyListSchema,
  /** A food after `cue` that is measured in one of `units` is read with `noun` after it. */
  powderRule: z.object({ cue: z.string(), units: z.array(z.string()), noun: z.string() }),
  /** The word that a unit implies before the line's food: "canned" for "can". */
  modifiersByUnit: z.record(z.string(), z.string()),
  specialTerms: z.record(termKindSchema, keyListSchema),
});

export type DetectionRules = z.infer<typeof detectionRulesSchema>;
export type KeywordKind = z.infer<typeof keywordKindSchema>;
export type TermKind = z.infer<typeof termKindSchema>;
export type Qualifier = z.infer<typeof qualifierSchema>;
