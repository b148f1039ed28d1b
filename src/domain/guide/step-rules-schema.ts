import { z } from 'zod';

import { foodSelectorSchema, patternSchema, phraseListSchema } from './rule-field-schemas';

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

const phraseRuleSchema = z.strictObject({
  /** The rule is tried only on sentences that hold one of these. */
  keywords: phraseListSchema,
  /** `{food}` stands for a mention of the replaced line. */
  pattern: patternSchema,
  /** Skips a sentence that matches this. */
  unless: patternSchema.optional(),
  /** Skips a sentence whose step, or the step before it, matches this. It has no `{food}`. */
  unlessNearby: patternSchema.optional(),
  /** Limits the rule to replacements whose name matches. */
  replacement: patternSchema.optional(),
  /** Limits the rule to lines with one of these roles. */
  roles: z.array(z.string()).optional(),
  /**
   * Takes the match's place. May hold `$1`, and like `note` and `flag` also `{replacement}` and the
   * words that agree with it: `{is}`, `{has}`, `{does}`, `{they}`, `{them}`, `{their}`, `brown{s}`.
   */
  rewrite: z.string().optional(),
  /**
   * What to delete. A match that does not qualify is left to the later rules.
   * - `clause`: the match and its connector, where the match is a whole clause.
   * - `sentence`: the sentence and a label such as "Note:", where it names no other food.
   * - `tip`: the same, whatever foods it names.
   * - `footnote`: the step, where the sentence ends it and follows its first one after a semicolon.
   */
  remove: z.enum(['clause', 'sentence', 'tip', 'footnote']).optional(),
  /** A sentence that is appended to the first step that matches. Unlike a flag, it needs no review. */
  note: z.string().optional(),
  flag: z.string().optional(),
});

/** Rules for the replaced lines of the selected foods. */
const phraseGroupSchema = foodSelectorSchema.extend({
  /** A food id, which selects its ingredient. With the scope `recipe`, no line need list it. */
  food: z.string().optional(),
  /** Where the line must be mentioned. `recipe` needs no mention. */
  scope: z.enum(['sentence', 'step', 'after-first-use', 'recipe']),
  /** True when the rules remove doneness checks, which must stay while a selected food remains. */
  isDoneness: z.boolean().optional(),
  /** The foods that keep those checks in place, where they are more than the selected ones. */
  guardedFoods: foodSelectorSchema.optional(),
  /**
   * A check that serves any of `rawFoods`, such as the egg in a meatloaf. A match that holds it stays
   * while one of them is cooked, and so does a sentence that names one and no replaced line.
   */
  sharedCheck: patternSchema.optional(),
  rules: z.array(phraseRuleSchema),
});

const grammarWordsSchema = z.strictObject({
  /** Verbs whose subject is a food and not the cook: "is golden and begins to crisp". */
  predicateVerbs: phraseListSchema,
  /** Verbs whose "it" is the pot or the bag: "bring it to a boil". */
  containerVerbs: phraseListSchema,
  /** Words that no pronoun refers to: "minutes", "tongs". */
  nonAntecedents: phraseListSchema,
  /** Words after a food that describe its replacement as well: "bacon slices". */
  shapeNouns: phraseListSchema,
  /** Foods whose plural has no ending: "the shrimp are". */
  invariantNouns: phraseListSchema,
  /** Names that steps count, although a line gives their weight: "2 sausages". */
  countNouns: phraseListSchema,
  /** Words that form one name with the food after them, so a label goes first: "vegan herb butter". */
  flavorWords: phraseListSchema,
});

/** The part of the conversion rules that rewrites and flags steps. */
export const stepRulesSchema = z.object({
  verbSets: z.record(z.string(), verbSetSchema),
  grammarWords: grammarWordsSchema,
  /** The foods that are unsafe when undercooked. */
  rawFoods: foodSelectorSchema,
  /** Count units in which a step hands out a food, whatever replaces it: "a piece of". */
  portionUnits: z.array(z.string()),
  patternParts: z.record(z.string(), patternSchema),
  /** In the order of their files' paths. The first rule to match a text wins. */
  phraseGroups: z.array(phraseGroupSchema),
});
