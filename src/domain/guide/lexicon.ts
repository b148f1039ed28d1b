import type { Tag } from '@domain/diet/tags';

import {
  keywordKindSchema,
  termKindSchema,
  type KeywordKind,
  type Qualifier,
  type TermKind,
} from './detection-rules-schema';
import { memoizeByIndex, type GuideIndex } from './guide-index';
import type { Food } from './guide-schema';
import { createPhraseTrie, type PhraseTrie } from './phrase-trie';

export type Keyword = { kind: KeywordKind } | { kind: 'qualifier'; qualifier: Qualifier };

/** The guide's words, indexed by phrase key. */
export interface Lexicon {
  foodTrie: PhraseTrie<Food>;
  keywordTrie: PhraseTrie<Keyword>;
  substituteTags: Partial<Record<Tag, Tag[]>>;
  cutOwnerTags: readonly Tag[];
  termKeysByKind: ReadonlyMap<TermKind, ReadonlySet<string>>;
}

function createEntries<Value>(keys: readonly string[], value: Value): [string, Value][] {
  return keys.map((key) => [key, value]);
}

function createLexicon({ guide: { foods, detection } }: GuideIndex): Lexicon {
  const keywordEntries = keywordKindSchema.options.flatMap((kind) =>
    createEntries<Keyword>(detection.keywords[kind], { kind }),
  );
  const qualifierEntries = detection.qualifiers.flatMap((qualifier) =>
    createEntries<Keyword>(qualifier.termKeys, { kind: 'qualifier', qualifier }),
  );
  return {
    foodTrie: createPhraseTrie(foods.flatMap((food) => createEntries(food.termKeys, food))),
    keywordTrie: createPhraseTrie([...keywordEntries, ...qualifierEntries]),
    substituteTags: detection.substituteTags,
    cutOwnerTags: detection.cutOwnerTags,
    termKeysByKind: new Map(
      termKindSchema.options.map((kind) => [kind, new Set(detection.specialTerms[kind])]),
    ),
  };
}

export const getLexicon = memoizeByIndex(createLexicon);
