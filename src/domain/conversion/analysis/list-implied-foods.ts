import type { Food } from '@domain/guide/guide-schema';
import { listMatches } from '@domain/text/list-matches';

import type { CompiledRules } from '../rules/compile-rules';
import { hasCommonPhrase } from '../rules/phrase-list';
import type { Sentence } from './recipe-analysis';

/** Lists the foods that a verb implies: the butter of "a buttered dish". */
export function listImpliedFoods(sentence: Sentence, { phraseGroups }: CompiledRules): Food[] {
  const text = sentence.stepText.slice(sentence.start, sentence.end);
  // The "butter side" of "vegan butter side down" belongs to that mention.
  const isOutsideMentions = ({ index }: RegExpExecArray): boolean =>
    sentence.mentions.every(
      ({ start, end }) => sentence.start + index <= start || sentence.start + index >= end,
    );
  return phraseGroups.flatMap(({ food, keywords, rules, scope }) => {
    if (!food || scope !== 'recipe' || !hasCommonPhrase(keywords, sentence.phrases)) return [];
    return rules.some(({ pattern }) => listMatches(text, pattern).some(isOutsideMentions))
      ? food
      : [];
  });
}
