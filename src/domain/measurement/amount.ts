import { z } from 'zod';

export const amountSchema = z.object({
  qty: z.number(),
  /** The upper end of a range such as "2–3". */
  qtyMax: z.number().nullable(),
  /** A unit id in the singular ("cup", "tbsp", "g", "clove"), or null for a plain count. */
  unit: z.string().nullable(),
});

export type Amount = z.infer<typeof amountSchema>;

export const measurementSchema = amountSchema.extend({ qty: z.number().nullable() });

/** An amount whose quantity may be missing, as in "pinch of salt" or "oil, for frying". */
export type Measurement = z.infer<typeof measurementSchema>;
