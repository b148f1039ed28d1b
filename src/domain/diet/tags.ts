import { z } from 'zod';

export const AVOIDABLE_TAGS = [
  'gluten',
  'dairy',
  'eggs',
  'nuts',
  'peanuts',
  'soy',
  'sesame',
  'fish',
  'shellfish',
  'alcohol',
] as const;

export const TAGS = [...AVOIDABLE_TAGS, 'meat', 'honey'] as const;

export const tagSchema = z.enum(TAGS);

export type AvoidableTag = (typeof AVOIDABLE_TAGS)[number];

/** A diet or allergen class. Its value is also the word that users read. */
export type Tag = (typeof TAGS)[number];
