import type {
  ConversionRules,
  Evidence,
  EvidenceSource,
  NumberRange,
  Role,
} from '@domain/guide/conversion-rules-schema';

import { createPhraseSet, type PhraseSet } from './phrase-list';

export type Condition =
  | { source: EvidenceSource; phrases: PhraseSet }
  | { source: 'grams'; range: NumberRange }
  | { source: 'weightRatio'; range: NumberRange; phrases: PhraseSet };

export interface Cue {
  role: Role | null;
  isExplicit: boolean;
  conditions: Condition[];
  exceptions: Condition[];
}

/** Cheapest first. Weights cost more than any of them. */
const EVIDENCE_SOURCES: readonly EvidenceSource[] = [
  'line',
  'group',
  'title',
  'siblings',
  'recipe',
  'verb',
  'sentence',
  'step',
];

function compileConditions({ grams, weightRatio, ...phraseLists }: Evidence = {}): Condition[] {
  const conditions = EVIDENCE_SOURCES.filter((source) => phraseLists[source] !== undefined).map(
    (source): Condition => ({ source, phrases: createPhraseSet(phraseLists[source]) }),
  );
  if (grams) conditions.push({ source: 'grams', range: grams });
  if (weightRatio) {
    const phrases = createPhraseSet(weightRatio.to);
    conditions.push({ source: 'weightRatio', range: weightRatio, phrases });
  }
  return conditions;
}

export function compileCues({ roles, cues }: ConversionRules['roleSets'][string]): Cue[] {
  return cues.map((cue) => ({
    role: roles.find((role) => role.id === cue.role) ?? null,
    isExplicit: cue.isExplicit ?? false,
    conditions: compileConditions(cue),
    exceptions: compileConditions(cue.unless),
  }));
}
