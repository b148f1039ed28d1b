import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food } from '@domain/guide/guide-schema';

import { createPhraseSet, type PhraseSet } from './phrase-list';

/** A private-use character that hides each character of a mention from phrase rules. */
export const MENTION_MASK = '\ue000';

type PhraseGroupSource = ConversionRules['phraseGroups'][number];

export type RemovalExtent = NonNullable<PhraseGroupSource['rules'][number]['remove']>;

export interface Preparation {
  pattern: RegExp;
  replacement: RegExp | null;
}

export interface PhraseRule extends Preparation {
  keywords: PhraseSet;
  roles: readonly string[] | null;
  unless: RegExp | null;
  rewrite: string | null;
  remove: RemovalExtent | null;
  note: string | null;
  flag: string | null;
}

export interface PhraseGroup extends Omit<PhraseGroupSource, 'rules' | 'food'> {
  food: Food | null;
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

function compilePreparation(
  { pattern, replacement }: Pick<PhraseGroupSource['rules'][number], 'pattern' | 'replacement'>,
  rules: ConversionRules,
): Preparation {
  return {
    pattern: compilePattern(pattern, 'gi', rules),
    replacement: replacement === undefined ? null : compilePattern(replacement, 'i', rules),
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
      unless: rule.unless === undefined ? null : compilePattern(rule.unless, 'i', rules),
      rewrite: rule.rewrite ?? null,
      remove: rule.remove ?? null,
      note: rule.note ?? null,
      flag: rule.flag ?? null,
    })),
  }));
}
