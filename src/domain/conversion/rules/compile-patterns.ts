import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food } from '@domain/guide/guide-schema';

import { createPhraseSet, type PhraseSet } from './phrase-list';

/** A private-use character that hides each character of a mention from phrase rules. */
export const MENTION_MASK = '\ue000';

type PhraseGroupSource = ConversionRules['phraseGroups'][number];
type PhraseRuleSource = PhraseGroupSource['rules'][number];

export type RemovalExtent = NonNullable<PhraseRuleSource['remove']>;

export interface Preparation {
  keywords: PhraseSet;
  pattern: RegExp;
  replacement: RegExp | null;
}

export interface PhraseRule extends Preparation {
  roles: readonly string[] | null;
  unless: RegExp | null;
  unlessNearby: RegExp | null;
  rewrite: string | null;
  remove: RemovalExtent | null;
  note: string | null;
  flag: string | null;
}

export interface PhraseGroup extends Omit<PhraseGroupSource, 'rules' | 'food' | 'sharedCheck'> {
  food: Food | null;
  sharedCheck: RegExp | null;
  rules: PhraseRule[];
  /** The keywords of all `rules`. */
  keywords: PhraseSet;
}

const PART_REFERENCE = /\{([a-z][a-zA-Z]+)\}/g;
/** Ends the expansion of `patternParts` that refer to each other in a cycle. */
const MAX_PART_DEPTH = 5;

function compilePattern(source: string, flags: string, { patternParts }: ConversionRules): RegExp {
  const expandParts = (text: string, depth: number): string =>
    text.replace(PART_REFERENCE, (reference, name: string) => {
      const part = name === 'food' ? `${MENTION_MASK}+` : patternParts[name];
      return part && depth < MAX_PART_DEPTH ? `(?:${expandParts(part, depth + 1)})` : reference;
    });
  return new RegExp(expandParts(source, 0), flags);
}

function compileCondition(source: string | undefined, rules: ConversionRules): RegExp | null {
  return source === undefined ? null : compilePattern(source, 'i', rules);
}

function compilePreparation(
  { keywords, pattern, replacement }: ConversionRules['preparations'][number],
  rules: ConversionRules,
): Preparation {
  return {
    keywords: createPhraseSet(keywords),
    pattern: compilePattern(pattern, 'gi', rules),
    replacement: compileCondition(replacement, rules),
  };
}

export function compilePreparations(
  rules: ConversionRules,
): Record<'line' | 'step', Preparation[]> {
  const step = rules.preparations.map((preparation) => compilePreparation(preparation, rules));
  return { step, line: step.filter((_, index) => !rules.preparations[index]?.isStepOnly) };
}

/** `pattern` is compiled on first use, because most are long and few concern one recipe. */
function compilePhraseRule(rule: PhraseRuleSource, rules: ConversionRules): PhraseRule {
  let pattern: RegExp | undefined;
  return {
    get pattern() {
      pattern ??= compilePattern(rule.pattern, 'gi', rules);
      return pattern;
    },
    keywords: createPhraseSet(rule.keywords),
    replacement: compileCondition(rule.replacement, rules),
    roles: rule.roles ?? null,
    unless: compileCondition(rule.unless, rules),
    unlessNearby: compileCondition(rule.unlessNearby, rules),
    rewrite: rule.rewrite ?? null,
    remove: rule.remove ?? null,
    note: rule.note ?? null,
    flag: rule.flag ?? null,
  };
}

export function compilePhraseGroups({ guide, foodsById }: GuideIndex): PhraseGroup[] {
  const rules = guide.conversion;
  return rules.phraseGroups.map((group) => ({
    ...group,
    food: foodsById.get(group.food ?? '') ?? null,
    sharedCheck: compileCondition(group.sharedCheck, rules),
    keywords: createPhraseSet(group.rules.map((rule) => rule.keywords).join()),
    rules: group.rules.map((rule) => compilePhraseRule(rule, rules)),
  }));
}
