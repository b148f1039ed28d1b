import type { Tag } from '@domain/diet/tags';
import { getPhraseKey } from '@domain/guide/tokenize';
import { formatList } from '@domain/text/format-text';

import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision, Swap } from '../lines/line-decision';
import { isPluralWord } from '../rules/inflect-noun';

/** What the directions must do about one mention. `tags` are those of a food that stays named. */
export type Resolution = { mention: Mention } & (
  | { kind: 'swap'; swap: Swap; decision: LineDecision | null }
  | { kind: 'omit'; tags: Tag[]; flag: string }
  | { kind: 'leave'; tags: Tag[]; flag: string | null }
);

export type SwapResolution = Resolution & { kind: 'swap' };

export function getMentionText({ sentence, start, end }: Mention): string {
  return sentence.stepText.slice(start, end).toLowerCase();
}

export function formatRemainingFlag(name: string, tags: readonly Tag[]): string {
  const nameKeys = getPhraseKey(name).split(' ');
  if (tags.every((tag) => nameKeys.includes(getPhraseKey(tag)))) return `Still uses ${name}.`;
  return `Still uses ${name}, which ${isPluralWord(name) ? 'contain' : 'contains'} ${formatList(tags)}.`;
}

/** The flag for words that may or may not mean a replaced food. */
export function formatDoubtfulFlag(text: string, replacementName: string): string {
  return `This step says “${text}”. If it means the food, use ${replacementName}.`;
}

/** Leaves the words as they are, with a flag when they name a food with `tags`. */
export function leaveMention(
  mention: Mention,
  tags: Tag[] = [],
  name = getMentionText(mention),
): Resolution {
  return {
    mention,
    kind: 'leave',
    tags,
    flag: tags.length > 0 ? formatRemainingFlag(name, tags) : null,
  };
}
