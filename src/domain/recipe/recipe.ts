import { z } from 'zod';

import { preferencesSchema } from '@domain/diet/preferences';

import { overridesSchema } from './overrides';
import { recipeBodySchema } from './recipe-body';

export const sourceKindSchema = z.enum(['photo', 'screenshot', 'text', 'link', 'share']);

export const recipeSchema = z.object({
  id: z.string().min(1),
  /** Null is "Unfiled". */
  folderId: z.string().nullable(),
  title: z.string(),
  sourceUrl: z.string().nullable(),
  sourceKind: sourceKindSchema,
  yieldText: z.string().nullable(),
  /** What the user confirmed at the first save. It never changes. */
  original: recipeBodySchema,
  /** The source text after later edits. Edit starts from `editedBody ?? original`. */
  editedBody: recipeBodySchema.nullable(),
  /** The frozen result of conversion, or null for an original-only recipe. */
  reviewed: recipeBodySchema.nullable(),
  overrides: overridesSchema,
  prefsUsed: preferencesSchema,
  guideVersion: z.number().int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SourceKind = z.infer<typeof sourceKindSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

/** A title is optional on import; this is what users see in its place. */
export function getDisplayTitle(title: string): string {
  return title.trim() || 'Untitled recipe';
}
