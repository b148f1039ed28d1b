import type { Tag } from '@domain/diet/tags';
import type { ConversionRules } from '@domain/guide/conversion-rules-schema';

import { createPhraseSet, type PhraseSet } from './phrase-list';

export interface EdibleShare extends Omit<
  ConversionRules['edibleShares'][number],
  'pattern' | 'unless'
> {
  pattern: RegExp;
  unless: RegExp;
}

/** The rules for the amount and the wording of a replaced line. */
export interface LineRules {
  cutPattern: RegExp;
  omittedNotePattern: RegExp;
  densityCues: PhraseSet;
  edibleShares: EdibleShare[];
  qualifierExclusions: { qualifier: RegExp; tag: Tag | undefined; pattern: RegExp }[];
}

export function compileLineRules(source: ConversionRules): LineRules {
  return {
    cutPattern: new RegExp(source.cutPattern, 'i'),
    omittedNotePattern: new RegExp(source.omittedNotePattern, 'gi'),
    densityCues: createPhraseSet(source.densityCues),
    edibleShares: source.edibleShares.map(({ pattern = '', unless, ...fields }) => ({
      ...fields,
      pattern: new RegExp(pattern, 'i'),
      unless: new RegExp(unless, 'i'),
    })),
    qualifierExclusions: source.qualifierExclusions.map(({ qualifier, tag, pattern }) => ({
      qualifier: new RegExp(qualifier, 'i'),
      tag,
      pattern: new RegExp(pattern, 'gi'),
    })),
  };
}
