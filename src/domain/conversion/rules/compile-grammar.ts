import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import { memoizeByIndex, type GuideIndex } from '@domain/guide/guide-index';

import { createPhraseSet, type PhraseSet } from './phrase-list';

type GrammarWords = Record<keyof ConversionRules['grammarWords'], PhraseSet>;

function compileGrammarWords({ guide }: GuideIndex): GrammarWords {
  const lists = Object.entries(guide.conversion.grammarWords);
  const entries = lists.map(([name, list]) => [name, createPhraseSet(list)]);
  return Object.fromEntries(entries);
}

export const getGrammarWords = memoizeByIndex(compileGrammarWords);
