import { z } from 'zod';

import { tagSchema } from '@domain/diet/tags';
import { amountSchema, measurementSchema } from '@domain/measurement/amount';

const parsedLineSchema = measurementSchema.extend({
  /** The line as written, less its list marker. Editing any field rebuilds it. */
  raw: z.string(),
  name: z.string(),
  /** The words that are neither amount nor name: "divided", "plus more for greasing". */
  note: z.string().nullable(),
  /** The size of one counted item: the "14 oz" of "2 (14 oz) cans". */
  packageSize: amountSchema.nullable(),
  /** The whole amount in another unit: the "240 ml" of "1 cup (240 ml)". */
  alternateAmount: amountSchema.nullable(),
  /** A quantity that could not be read, as written: "11/2". `qty` is then null. */
  unparsedQuantity: z.string().nullable().default(null),
  /** Set when the parser was unsure; Import review shows it under the line. */
  parseWarning: z.string().nullable(),
});

/** Set only for foods that metric cooks weigh, so that units convert without the guide. */
const gramsPerCupSchema = z.number().nullable();

const lineComponentSchema = measurementSchema.extend({
  name: z.string(),
  gramsPerCup: gramsPerCupSchema,
});

const lineSchema = parsedLineSchema.extend({
  id: z.string(),
  gramsPerCup: gramsPerCupSchema,
  matchedIngredientId: z.string().nullable(),
  state: z.enum(['unchanged', 'replaced', 'review']),
  optionId: z.string().nullable(),
  reviewReason: z.string().nullable(),
  /** The replacement in full. A `replaced` line without components was left out. */
  components: z.array(lineComponentSchema),
  /** Set when `components` could not be scaled to the line: "per 1 cup of butter". */
  basisLabel: z.string().nullable(),
  /** A check-the-label note. It is not a review item. */
  caution: z.string().nullable(),
  /** The restricted tags that the line still has, because it is in review or the user kept it. */
  remainingTags: z.array(tagSchema),
  /** True when restrictions were active and the food table did not know the line's food. */
  isUnrecognized: z.boolean(),
});

const stepSchema = z.object({
  id: z.string(),
  n: z.number().int(),
  text: z.string(),
  flag: z.string().nullable(),
  /** The ranges of `text` that conversion changed. `end` is exclusive. */
  highlights: z.array(z.object({ start: z.number().int(), end: z.number().int() })),
  isInserted: z.boolean(),
  /** The heading of the section that starts at this step. */
  sectionTitle: z.string().nullable(),
  /** The time that the step stated before conversion changed it: "30 minutes". */
  originalTimeText: z.string().nullable(),
  /** The lines that the step uses, for cooking mode. */
  lineIds: z.array(z.string()),
  /** A check-the-label note. It is not a review item. */
  caution: z.string().nullable(),
  /** The restricted tags of the foods that `text` still names. */
  remainingTags: z.array(tagSchema),
});

const groupSchema = z.object({
  id: z.string(),
  /** Empty for a group without a heading. */
  name: z.string(),
  lines: z.array(lineSchema),
});

export const recipeBodySchema = z.object({
  groups: z.array(groupSchema),
  steps: z.array(stepSchema),
});

export type ParsedLine = z.infer<typeof parsedLineSchema>;
export type LineComponent = z.infer<typeof lineComponentSchema>;
/** In a converted body the parsed fields still describe the source line. */
export type Line = z.infer<typeof lineSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Group = z.infer<typeof groupSchema>;
export type RecipeBody = z.infer<typeof recipeBodySchema>;

export function createLine(id: string, parsedLine: ParsedLine): Line {
  return {
    ...parsedLine,
    id,
    gramsPerCup: null,
    matchedIngredientId: null,
    state: 'unchanged',
    optionId: null,
    reviewReason: null,
    components: [],
    basisLabel: null,
    caution: null,
    remainingTags: [],
    isUnrecognized: false,
  };
}

export function createStep(fields: Pick<Step, 'id' | 'n' | 'text'> & Partial<Step>): Step {
  return {
    flag: null,
    highlights: [],
    isInserted: false,
    sectionTitle: null,
    originalTimeText: null,
    lineIds: [],
    caution: null,
    remainingTags: [],
    ...fields,
  };
}

export function getLines(body: RecipeBody): Line[] {
  return body.groups.flatMap((group) => group.lines);
}

/** The heading that users see for `group`, whose name may be empty. */
export function getGroupTitle(group: Group): string {
  return group.name.trim() || 'Ingredients';
}
