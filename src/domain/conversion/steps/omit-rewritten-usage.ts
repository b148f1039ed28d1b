import { matchPhrase } from '@domain/guide/phrase-trie';
import type { Token } from '@domain/guide/tokenize';

import { listTechniques, type Usage } from '../analysis/find-usage';
import type { Sentence } from '../analysis/recipe-analysis';
import type { CompiledRules } from '../rules/compile-rules';
import type { Technique } from '../rules/compile-verbs';
import { collectPhrases } from '../rules/phrase-list';
import type { StepChanges } from './step-changes';

/** Drops the verbs and techniques whose words a phrase rule has rewritten. */
export type UsageFilter = (usage: Usage) => Usage;

/** What the tokens of a sentence that no phrase rule has rewritten still express. */
interface RemainingUsage {
  verbs: ReadonlySet<string>;
  phraseTechniques: Technique[];
  hasFirstToken: boolean;
}

/** Lists the tokens that are outside every edit or inside a mention, in linear time. */
function listRemainingTokens(sentence: Sentence, { edits }: StepChanges): Token[] {
  const editMask = new Uint8Array(sentence.end);
  for (const { start, end } of edits) editMask.fill(1, start, end);
  for (const { start, end } of sentence.mentions) editMask.fill(0, start, end);
  return sentence.tokens.filter(({ start, end }) => !editMask[start] && !editMask[end - 1]);
}

function readRemainingUsage(
  sentence: Sentence,
  changes: StepChanges,
  rules: CompiledRules,
): RemainingUsage {
  const tokens = listRemainingTokens(sentence, changes);
  return {
    verbs: new Set(
      tokens.flatMap((_, index) => matchPhrase(tokens, index, rules.verbs)?.value.verb ?? []),
    ),
    phraseTechniques: listTechniques(null, collectPhrases(tokens, rules.collector), rules),
    hasFirstToken: tokens[0] === sentence.tokens[0],
  };
}

/** Returns a filter for all mentions of `sentence`, which scans it on demand and at most once. */
export function createUsageFilter(
  sentence: Sentence,
  changes: StepChanges,
  rules: CompiledRules,
): UsageFilter {
  let remainingUsage: RemainingUsage | undefined;
  return (usage) => {
    if (usage.techniques.length === 0 && !usage.unknownVerb) return usage;
    remainingUsage ??= readRemainingUsage(sentence, changes, rules);
    const { verbs, phraseTechniques, hasFirstToken } = remainingUsage;
    const { verb } = usage;
    const verbTechniques = verb && verbs.has(verb) ? rules.techniquesByVerb.get(verb) : undefined;
    return {
      verb,
      techniques: usage.techniques.filter(
        (technique) => phraseTechniques.includes(technique) || verbTechniques?.includes(technique),
      ),
      unknownVerb: hasFirstToken ? usage.unknownVerb : null,
    };
  };
}
