import type { Tag } from '@domain/diet/tags';

import { keywordKindSchema, type KeywordKind, type Qualifier } from './detection-rules-schema';
import { memoizeByIndex, type GuideIndex } from './guide-index';
import type { Food } from './guide-schema';
import { createPhraseTrie, type PhraseTrie } from './phrase-trie';

export type Keyword = { kind: KeywordKind } | { kind: 'qualifier'; qualifier: Qualifier };

/** The guide's words, indexed by phrase key. */
export interface Lexicon {
  foodTrie: PhraseTrie<Food>;
  keywordTrie: PhraseTrie<Keyword>;
  substituteTags: Partial<Record<Tag, Tag[]>>;
  ownerTagsByAmbiguousKey: ReadonlyMap<string, Tag[]>;
  vagueTermKeys: ReadonlySet<string>;
  unelidedTermKeys: ReadonlySet<string>;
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
    ownerTagsByAmbiguousKey: new Map(
      detection.ambiguousTerms.flatMap((group) => createEntries(group.termKeys, group.ownerTags)),
    ),
    vagueTermKeys: new Set(detection.vagueTermKeys),
    unelidedTermKeys: new Set(detection.unelidedTermKeys),
  };
}

export const getLexicon = memoizeByIndex(createLexicon);
