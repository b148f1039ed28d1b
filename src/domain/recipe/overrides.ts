import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';

/** `sourceText` is the text that the user saw. The override is dropped when that text changes. */
const sourceFields = { sourceText: z.string() };

const lineOverrideSchema = z.discriminatedUnion('kind', [
  z.object({ ...sourceFields, kind: z.literal('option'), optionId: z.string() }),
  z.object({ ...sourceFields, kind: z.literal('custom'), text: z.string() }),
  z.object({ ...sourceFields, kind: z.literal('omit') }),
  z.object({ ...sourceFields, kind: z.literal('keep'), acceptedTags: z.array(tagSchema) }),
]);

const stepOverrideSchema = z.discriminatedUnion('kind', [
  z.object({
    ...sourceFields,
    kind: z.literal('edit'),
    text: z.string(),
    /** Identifies the swaps that the step named when it was edited. */
    swapSignature: z.string(),
    /** The flag of the edited text that the user marked as checked. */
    acceptedFlag: z.string().nullable(),
  }),
  z.object({ ...sourceFields, kind: z.literal('check'), acceptedFlag: z.string() }),
]);

/** The user's choices in Conversion review, keyed by line id and by step id. */
export const overridesSchema = z.object({
  lines: z.record(z.string(), lineOverrideSchema),
  steps: z.record(z.string(), stepOverrideSchema),
});

export type LineOverride = z.infer<typeof lineOverrideSchema>;
export type StepOverride = z.infer<typeof stepOverrideSchema>;
export type Overrides = z.infer<typeof overridesSchema>;

export const EMPTY_OVERRIDES: Overrides = { lines: {}, steps: {} };
