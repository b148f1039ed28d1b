import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food } from '@domain/guide/guide-schema';

import { createPhraseSet, type PhraseSet } from './phrase-list';

/** A private-use character that hides each character of a mention from phrase rules. */
export const MENTION_MASK = '\ue000';

type PhraseGroupSource = ConversionRules['phraseGroups'][number];

export interface Preparation {
  pattern: RegExp;
  replacement: RegExp | null;
}

export interface PhraseRule extends Preparation {
  keywords: PhraseSet;
  roles: readonly string[] | null;
  rewrite: string | null;
  flag: string | null;
}

export interface PhraseGroup extends Omit<PhraseGroupSource, 'rules' | 'food'> {
  food: Food | null;
  rules: PhraseRule[];
  /** The keywords of all `rules`. */
  keywords: PhraseSet;
}

const PART_REFERENCE = /\{([a-z][a-zA-Z]+)\}/g;

function compilePreparation(
  { pattern, replacement }: ConversionRules['preparations'][number],
  { patternParts }: ConversionRules,
): Preparation {
  const parts: Record<string, string> = { ...patternParts, food: `${MENTION_MASK}+` };
  const expandParts = (source: string): string =>
    source.replace(PART_REFERENCE, (reference, name: string) => `(?:${parts[name] ?? reference})`);
  // A part may itself refer to parts that hold no reference.
  const compilePattern = (source: string, flags: string): RegExp =>
    new RegExp(expandParts(expandParts(source)), flags);
  return {
    pattern: compilePattern(pattern, 'gi'),
    replacement: replacement === undefined ? null : compilePattern(replacement, 'i'),
  };
}

export function compilePreparations(
  rules: ConversionRules,
): Record<'line' | 'step', Preparation[]> {
  const step = rules.preparations.map((preparation) => compilePreparation(preparation, rules));
  return { step, line: step.filter((_, index) => !rules.preparations[index]?.isStepOnly) };
}

export function compilePhraseGroups({ guide, foodsById }: GuideIndex): PhraseGroup[] {
  const rules = guide.conversion;
  return rules.phraseGroups.map((group) => ({
    ...group,
    food: foodsById.get(group.food ?? '') ?? null,
    keywords: createPhraseSet(group.rules.map((rule) => rule.keywords).join()),
    rules: group.rules.map((rule) => ({
      ...compilePreparation(rule, rules),
      keywords: createPhraseSet(rule.keywords),
      roles: rule.roles ?? null,
      rewrite: rule.rewrite ?? null,
      flag: rule.flag ?? null,
    })),
  }));
}
