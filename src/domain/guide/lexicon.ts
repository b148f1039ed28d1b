import type { Tag } from '@domain/diet/tags';

import {
  keywordKindSchema,
  termKindSchema,
  type DetectionRules,
  type KeywordKind,
  type Qualifier,
  type TermKind,
} from './detection-rules-schema';
import { memoizeByIndex, type GuideIndex } from './guide-index';
import type { Food } from './guide-schema';
import { addPhrase, type PhraseTrie } from './phrase-trie';

export type Keyword = { kind: KeywordKind } | { kind: 'qualifier'; qualifier: Qualifier };

/** The guide's words, indexed by phrase key. */
export interface Lexicon {
  foodTrie: PhraseTrie<Food>;
  keywordTrie: PhraseTrie<Keyword>;
  substituteTags: Partial<Record<Tag, Tag[]>>;
  cutOwnerTags: readonly Tag[];
  concentratedNouns: readonly string[];
  modifiersByUnit: Readonly<Record<string, string>>;
  powderRule: { cue: string; units: readonly string[]; noun: string };
  termKeysByKind: ReadonlyMap<TermKind, ReadonlySet<string>>;
  /** The ingredients with an option that keeps the author's product and adds a label. */
  labeledIngredientIds: ReadonlySet<string>;
}

function createFoodTrie(foods: readonly Food[]): PhraseTrie<Food> {
  const trie = new Map<string, Food | null>();
  foods.forEach((food) => food.termKeys.forEach((key) => addPhrase(trie, key, food)));
  return trie;
}

function createKeywordTrie({ keywords, qualifiers }: DetectionRules): PhraseTrie<Keyword> {
  const trie = new Map<string, Keyword | null>();
  for (const kind of keywordKindSchema.options) {
    keywords[kind].forEach((key) => addPhrase(trie, key, { kind }));
  }
  for (const qualifier of qualifiers) {
    qualifier.termKeys.forEach((key) => addPhrase(trie, key, { kind: 'qualifier', qualifier }));
  }
  return trie;
}

function createLexicon({ guide: { foods, detection, ingredients } }: GuideIndex): Lexicon {
  return {
    foodTrie: createFoodTrie(foods),
    keywordTrie: createKeywordTrie(detection),
    substituteTags: detection.substituteTags,
    cutOwnerTags: detection.cutOwnerTags,
    concentratedNouns: detection.concentratedNouns,
    modifiersByUnit: detection.modifiersByUnit,
    powderRule: detection.powderRule,
    labeledIngredientIds: new Set(
      ingredients
        .filter(({ options }) => options.some(({ qualifier }) => qualifier))
        .map(({ id }) => id),
    ),
    termKeysByKind: new Map(
      termKindSchema.options.map((kind) => [kind, new Set(detection.specialTerms[kind])]),
    ),
  };
}

export const getLexicon = memoizeByIndex(createLexicon);
