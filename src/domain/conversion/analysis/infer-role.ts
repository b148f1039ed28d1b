import type { Role } from '@domain/guide/conversion-rules-schema';

import type { Condition, Cue, EvidenceSource } from '../rules/compile-rules';
import { hasCommonPhrase, mergePhraseSets, type PhraseSet } from '../rules/phrase-list';
import type { AnalyzedLine, RecipeAnalysis, Sentence } from './recipe-analysis';

type EvidenceSources = Partial<Record<EvidenceSource, PhraseSet>>;

function matchCues(cues: readonly Cue[], sources: EvidenceSources): Role | null {
  const isMet = ({ source, phrases }: Condition): boolean => {
    const foundPhrases = sources[source];
    return foundPhrases !== undefined && hasCommonPhrase(foundPhrases, phrases);
  };
  const cue = cues.find(
    ({ conditions, exceptions }) => conditions.every(isMet) && !exceptions.some(isMet),
  );
  return cue?.role ?? null;
}

/** Returns what the line does in the recipe, or null when nothing says. */
export function inferRole(line: AnalyzedLine, analysis: RecipeAnalysis): Role | null {
  const cues = analysis.scope.rules.cuesByRoleSet.get(line.ingredient?.roleSet ?? '');
  if (!cues) return null;
  const sentences = line.mentions.map((mention) => mention.sentence);
  const stepIndexes = [...new Set(sentences.map((sentence) => sentence.stepIndex))];
  return matchCues(cues, {
    line: line.phrases,
    group: line.group.namePhrases,
    title: analysis.titlePhrases,
    siblings: line.group.linePhrases,
    recipe: analysis.recipePhrases,
    sentence: mergePhraseSets(sentences.map((sentence) => sentence.phrases)),
    step: mergePhraseSets(stepIndexes.flatMap((index) => analysis.steps[index]?.phrases ?? [])),
  });
}

/** Returns the role that one sentence gives a food, whatever its line says. */
export function inferSentenceRole(
  roleSet: string | null | undefined,
  sentence: Sentence,
  analysis: RecipeAnalysis,
): Role | null {
  return matchCues(analysis.scope.rules.cuesByRoleSet.get(roleSet ?? '') ?? [], {
    siblings: analysis.recipePhrases,
    recipe: analysis.recipePhrases,
    sentence: sentence.phrases,
    step: sentence.phrases,
  });
}
