import type { ConversionRules } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import { createPhraseTrie, type PhraseTrie } from '@domain/guide/phrase-trie';
import { getPhraseKey } from '@domain/guide/tokenize';

import { createPhraseSet, splitPhraseList, type PhraseSet } from './phrase-list';

export interface VerbForm {
  /** The infinitive, as the guide writes it. */
  verb: string;
  form: 'base' | 'participle' | 'gerund';
}

export interface Technique {
  id: string;
  verbs: ReadonlySet<string>;
  sentencePhrases: PhraseSet;
  flag: string;
  roleSets: readonly string[];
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

export function compileTechniques(verbSets: ConversionRules['verbSets']): Technique[] {
  return Object.entries(verbSets).flatMap(([id, { verbs, sentencePhrases, flag, roleSets }]) =>
    flag === undefined
      ? []
      : {
          id,
          verbs: new Set(splitPhraseList(verbs)),
          sentencePhrases: createPhraseSet(sentencePhrases),
          flag,
          roleSets: roleSets ?? [],
        },
  );
}
