import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import { createPhraseTrie, type PhraseTrie } from '@domain/guide/phrase-trie';
import { getPhraseKey } from '@domain/guide/tokenize';

import { groupByKeys } from '../collections';
import { createPhraseSet, splitPhraseList } from './phrase-list';

export interface VerbForm {
  /** The infinitive, as the guide writes it. */
  verb: string;
  form: 'base' | 'participle' | 'gerund';
}

export interface Technique {
  id: string;
  flag: string;
  roleSets: readonly string[];
}

export interface TechniqueLookup {
  techniquesByVerb: ReadonlyMap<string, Technique[]>;
  techniquesByPhrase: ReadonlyMap<string, Technique[]>;
}

/** Lists every regular spelling. A spelling that is no English word never matches. */
function listVerbForms(verb: string): [string, VerbForm][] {
  const [word = '', ...particles] = getPhraseKey(verb).split(' ');
  const stems = [word, word.replace(/e$/, ''), word.replace(/y$/, 'i'), word + word.slice(-1)];
  const createEntry = (spelling: string, form: VerbForm['form']): [string, VerbForm] => [
    [spelling, ...particles].join(' '),
    { verb, form },
  ];
  return [
    ...[...new Set(stems)].flatMap((stem) => [
      createEntry(`${stem}ed`, 'participle'),
      createEntry(`${stem}ing`, 'gerund'),
    ]),
    createEntry(word, 'base'),
  ];
}

export function compileVerbs(index: GuideIndex): PhraseTrie<VerbForm> {
  const verbSets = Object.values(index.guide.conversion.verbSets);
  const stepRules = [...index.optionsById.values()].flatMap((option) => option.stepRules);
  const verbs = new Set([
    ...verbSets.flatMap((verbSet) => splitPhraseList(verbSet.verbs)),
    ...stepRules.flatMap((rule) => rule.matchVerb),
  ]);
  return createPhraseTrie([...verbs].flatMap(listVerbForms));
}

export function compileTechniques(verbSets: ConversionRules['verbSets']): TechniqueLookup {
  const techniques = Object.entries(verbSets).flatMap(([id, { flag, roleSets = [] }]) =>
    flag === undefined ? [] : { id, flag, roleSets },
  );
  return {
    techniquesByVerb: groupByKeys(techniques, ({ id }) => splitPhraseList(verbSets[id]?.verbs)),
    techniquesByPhrase: groupByKeys(techniques, ({ id }) => [
      ...createPhraseSet(verbSets[id]?.sentencePhrases),
    ]),
  };
}
