import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import { memoizeByIndex, type GuideIndex } from '@domain/guide/guide-index';
import { createPhraseTrie, type PhraseTrie } from '@domain/guide/phrase-trie';

import { compileCues, listCuePhraseSets, type Cue } from './compile-cues';
import { compileLineRules, type LineRules } from './compile-line-rules';
import {
  compilePhraseGroups,
  compilePreparations,
  type PhraseGroup,
  type Preparation,
} from './compile-patterns';
import {
  compileTechniques,
  compileVerbs,
  type TechniqueLookup,
  type VerbForm,
} from './compile-verbs';
import {
  createPhraseCollector,
  createPhraseSet,
  type PhraseCollector,
  type PhraseSet,
} from './phrase-list';

type Vocabulary = Record<keyof ConversionRules['vocabulary'], PhraseSet>;

/** The guide's conversion rules, in the form in which they are matched. */
export interface CompiledRules extends TechniqueLookup, LineRules {
  cuesByRoleSet: ReadonlyMap<string, Cue[]>;
  verbs: PhraseTrie<VerbForm>;
  vocabulary: Vocabulary;
  nonFoodPhrases: PhraseTrie<true>;
  preparations: Record<'line' | 'step', Preparation[]>;
  phraseGroups: PhraseGroup[];
  /** Finds every cue, technique phrase and keyword in one pass over a text. */
  collector: PhraseCollector;
}

function compileVocabulary(vocabulary: ConversionRules['vocabulary']): Vocabulary {
  const entries = Object.entries(vocabulary).map(([name, list]) => [name, createPhraseSet(list)]);
  return Object.fromEntries(entries);
}

function compileRules(index: GuideIndex): CompiledRules {
  const source = index.guide.conversion;
  const cuesByRoleSet = new Map(
    Object.entries(source.roleSets).map(([id, roleSet]) => [id, compileCues(roleSet)]),
  );
  const techniques = compileTechniques(source.verbSets);
  const vocabulary = compileVocabulary(source.vocabulary);
  const phraseGroups = compilePhraseGroups(index);
  return {
    cuesByRoleSet,
    verbs: compileVerbs(index),
    ...techniques,
    vocabulary,
    nonFoodPhrases: createPhraseTrie([...vocabulary.nonFoodPhrases].map((key) => [key, true])),
    preparations: compilePreparations(source),
    ...compileLineRules(source),
    phraseGroups,
    collector: createPhraseCollector([
      ...[...cuesByRoleSet.values()].flat().flatMap(listCuePhraseSets),
      new Set(techniques.techniquesByPhrase.keys()),
      ...phraseGroups.map((group) => group.keywords),
      vocabulary.servingCues,
    ]),
  };
}

export const getCompiledRules = memoizeByIndex(compileRules);
