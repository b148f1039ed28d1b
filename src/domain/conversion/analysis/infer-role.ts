import type { EvidenceSource, NumberRange, Role } from '@domain/guide/conversion-rules-schema';
import { getPhraseKey } from '@domain/guide/tokenize';

import { getOrCreate } from '../collections';
import { getLineGrams, getWeightRatio } from '../lines/line-weight';
import type { Condition, Cue } from '../rules/compile-cues';
import { hasCommonPhrase, mergePhraseSets, type PhraseSet } from '../rules/phrase-list';
import { findUsage } from './find-usage';
import type { AnalyzedLine, Mention, RecipeAnalysis, Sentence } from './recipe-analysis';

/** The phrases that each source holds. */
interface EvidenceSources extends Partial<Record<EvidenceSource, PhraseSet>> {
  getGrams?: () => number | null;
  getWeightRatio?: (siblingPhrases: PhraseSet) => number | null;
}

function isInRange(
  value: number | null | undefined,
  { min = 0, max = Infinity }: NumberRange,
): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function isConditionMet(condition: Condition, sources: EvidenceSources): boolean {
  switch (condition.source) {
    case 'grams':
      return isInRange(sources.getGrams?.(), condition.range);
    case 'weightRatio':
      return isInRange(sources.getWeightRatio?.(condition.phrases), condition.range);
    default: {
      const foundPhrases = sources[condition.source];
      return (
        foundPhrases !== undefined &&
        condition.phraseSets.every((phrases) => hasCommonPhrase(foundPhrases, phrases))
      );
    }
  }
}

function matchCues(cues: readonly Cue[], sources: EvidenceSources): Role | null {
  const isMet = (condition: Condition): boolean => isConditionMet(condition, sources);
  const cue = cues.find(
    ({ conditions, exceptions }) => conditions.every(isMet) && !exceptions.some(isMet),
  );
  return cue?.role ?? null;
}

/**
 * Lines of one food are used in the order of the list, so the first shared step is the first
 * line's.
 */
function listOwnMentions(line: AnalyzedLine): Mention[] {
  const sharedMentions = line.mentions.filter(
    ({ lines, extent }) => lines.length > 1 && extent === 'one',
  );
  const firstStepIndex = sharedMentions[0]?.sentence.stepIndex;
  const isSplit = sharedMentions.some(({ sentence }) => sentence.stepIndex !== firstStepIndex);
  const isOwn = ({ lines, extent, sentence }: Mention): boolean =>
    !isSplit ||
    lines.length === 1 ||
    extent !== 'one' ||
    lines[0]?.ingredient !== lines[1]?.ingredient ||
    (lines[0] === line) === (sentence.stepIndex === firstStepIndex);
  return line.mentions.filter(isOwn);
}

const laterPhrasesBySentence = new WeakMap<Sentence, PhraseSet>();

function collectLaterPhrases(first: Sentence, { steps }: RecipeAnalysis): PhraseSet {
  return getOrCreate(laterPhrasesBySentence, first, () => {
    const sentences = steps[first.stepIndex]?.sentences ?? [];
    const texts = [
      ...sentences.slice(sentences.indexOf(first)),
      ...steps.slice(first.stepIndex + 1),
    ];
    return mergePhraseSets(texts.map(({ phrases }) => phrases));
  });
}

/** Returns what the line does in the recipe, or null when nothing says. */
export function inferRole(line: AnalyzedLine, analysis: RecipeAnalysis): Role | null {
  const { ingredient } = line;
  const { rules } = analysis.scope;
  const cues = rules.cuesByRoleSet.get(ingredient?.roleSet ?? '');
  if (!ingredient || !cues) return null;
  const mentions = listOwnMentions(line);
  const verbs = new Set(
    mentions.map((mention) => findUsage(mention, ingredient, rules).verb ?? ''),
  );
  const sentences = mentions.map((mention) => mention.sentence);
  const stepIndexes = [...new Set(sentences.map((sentence) => sentence.stepIndex))];
  return matchCues(cues, {
    line: line.phrases,
    group: line.group.namePhrases,
    title: analysis.titlePhrases,
    siblings: line.group.linePhrases,
    recipe: analysis.recipePhrases,
    verb: new Set([...verbs].map(getPhraseKey)),
    sentence: mergePhraseSets(sentences.map((sentence) => sentence.phrases)),
    step: mergePhraseSets(stepIndexes.flatMap((index) => analysis.steps[index]?.phrases ?? [])),
    later: sentences[0] ? collectLaterPhrases(sentences[0], analysis) : new Set(),
    getGrams: () => getLineGrams(line),
    getWeightRatio: (siblingPhrases) => getWeightRatio(line, siblingPhrases, analysis),
  });
}

function listSentenceSources(sentence: Sentence, analysis: RecipeAnalysis): EvidenceSources {
  return {
    siblings: analysis.recipePhrases,
    recipe: analysis.recipePhrases,
    sentence: sentence.phrases,
    step: sentence.phrases,
  };
}

/** Returns the role that one sentence gives a food, whatever its line says. */
export function inferSentenceRole(
  roleSet: string | null | undefined,
  sentence: Sentence,
  analysis: RecipeAnalysis,
): Role | null {
  const cues = analysis.scope.rules.cuesByRoleSet.get(roleSet ?? '') ?? [];
  return matchCues(cues, listSentenceSources(sentence, analysis));
}

/** Like `inferSentenceRole`, but only by the cues that have `isExplicit`. */
export function inferExplicitRole(
  roleSet: string | null | undefined,
  sentence: Sentence,
  analysis: RecipeAnalysis,
): Role | null {
  const cues = analysis.scope.rules.cuesByRoleSet.get(roleSet ?? '') ?? [];
  return matchCues(
    cues.filter((cue) => cue.isExplicit),
    listSentenceSources(sentence, analysis),
  );
}
