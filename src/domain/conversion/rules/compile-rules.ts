import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import { memoizeByIndex, type GuideIndex } from '@domain/guide/guide-index';
import { createPhraseTrie, type PhraseTrie } from '@domain/guide/phrase-trie';

import { compileEdibleShare, type EdibleShare } from '../lines/edible-share';
import { compileCues, listCuePhraseSets, type Cue } from './compile-cues';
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
export interface CompiledRules extends TechniqueLookup {
  cuesByRoleSet: ReadonlyMap<string, Cue[]>;
  verbs: PhraseTrie<VerbForm>;
  vocabulary: Vocabulary;
  nonFoodPhrases: PhraseTrie<true>;
  preparations: Record<'line' | 'step', Preparation[]>;
  cutPattern: RegExp;
  omittedNotePattern: RegExp;
  densityCues: PhraseSet;
  edibleShares: EdibleShare[];
  qualifierExclusions: { qualifier: RegExp; pattern: RegExp }[];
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
    edibleShares: source.edibleShares.map(compileEdibleShare),
    densityCues: createPhraseSet(source.densityCues),
    omittedNotePattern: new RegExp(source.omittedNotePattern, 'gi'),
    cutPattern: new RegExp(source.cutPattern, 'i'),
    qualifierExclusions: source.qualifierExclusions.map(({ qualifier, pattern }) => ({
      qualifier: new RegExp(qualifier, 'i'),
      pattern: new RegExp(pattern, 'gi'),
    })),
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
