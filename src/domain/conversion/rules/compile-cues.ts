import type {
  ConversionRules,
  Evidence,
  EvidenceSource,
  NumberRange,
  Role,
} from '@domain/guide/conversion-rules-schema';

import { createPhraseSet, type PhraseSet } from './phrase-list';

export type Condition =
  | { source: EvidenceSource; phraseSets: PhraseSet[] }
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
  'later',
];

function compileConditions({ grams, weightRatio, ...phraseLists }: Evidence = {}): Condition[] {
  const conditions = EVIDENCE_SOURCES.filter((source) => phraseLists[source] !== undefined).map(
    (source): Condition => ({
      source,
      phraseSets: [phraseLists[source]].flat().map(createPhraseSet),
    }),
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

/** Returns the phrases that must be collected from a recipe to match `cue`. */
export function listCuePhraseSets({ conditions, exceptions }: Cue): PhraseSet[] {
  return [...conditions, ...exceptions].flatMap((condition) => {
    if (condition.source === 'grams') return [];
    return condition.source === 'weightRatio' ? [condition.phrases] : condition.phraseSets;
  });
}
