import { memoizeByIndex, type GuideIndex } from '@domain/guide/guide-index';

import { groupByKeys } from '../collections';
import type { PhraseGroup, PhraseRule } from './compile-patterns';
import { getCompiledRules } from './compile-rules';
import type { PhraseSet } from './phrase-list';

interface RuleEntry {
  rule: PhraseRule;
  group: PhraseGroup;
  /** The rule's index among the rules of all groups. */
  ruleIndex: number;
}

const getEntriesByKeyword = memoizeByIndex((index) => {
  const entries = getCompiledRules(index)
    .phraseGroups.flatMap((group) => group.rules.map((rule) => ({ rule, group })))
    .map((entry, ruleIndex) => ({ ...entry, ruleIndex }));
  return groupByKeys(entries, ({ rule }) => [...rule.keywords]);
});

/** Lists the phrase rules that have one of `phrases` as a keyword, in the guide's order. */
export function listKeywordRules(phrases: PhraseSet, index: GuideIndex): RuleEntry[] {
  const entriesByKeyword = getEntriesByKeyword(index);
  const entries = new Set<RuleEntry>();
  phrases.forEach((phrase) => entriesByKeyword.get(phrase)?.forEach((entry) => entries.add(entry)));
  return [...entries].sort((first, second) => first.ruleIndex - second.ruleIndex);
}
