import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';

/** Phrase keys, as `getPhraseKey` returns them. */
const keyListSchema = z.array(z.string().min(1));
const tagListSchema = z.array(tagSchema);

/** What a phrase that names no food does in a line. content/detection/ describes each kind. */
export const keywordKindSchema = z.enum([
  'descriptor',
  'form',
  'plainVariety',
  'possessive',
  'alternative',
  'addition',
  'example',
  'purpose',
  'remark',
  'negationBefore',
  'negationAfter',
]);

export const qualifierSchema = z.object({
  termKeys: keyListSchema,
  /** The side of the food on which the qualifier stands. */
  position: z.enum(['before', 'after']),
  cancelsTags: tagListSchema,
  /** Tags that become brand-dependent. */
  weakensTags: tagListSchema,
});

export const detectionRulesSchema = z.object({
  qualifiers: z.array(qualifierSchema),
  /** What a product that is made without a tag may hold in its place. */
  substituteTags: z.partialRecord(tagSchema, tagListSchema),
  keywords: z.record(keywordKindSchema, keyListSchema),
  /** Terms that also name a part or shape of another food, such as one with `ownerTags`. */
  ambiguousTerms: z.array(z.object({ termKeys: keyListSchema, ownerTags: tagListSchema })),
  /** Terms that say too little to vouch for an unknown word before them: "sauce". */
  vagueTermKeys: keyListSchema,
  /** Terms that "A or B C" never abbreviates: "butter or coconut oil" is not butter oil. */
  unelidedTermKeys: keyListSchema,
});

export type DetectionRules = z.infer<typeof detectionRulesSchema>;
export type KeywordKind = z.infer<typeof keywordKindSchema>;
export type Qualifier = z.infer<typeof qualifierSchema>;
