import { z } from 'zod';

import { phraseListSchema } from './rule-field-schemas';

export const vocabularySchema = z.strictObject({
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
