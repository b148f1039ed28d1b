import type { FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import { isPluralAt } from './classify-match';
import { findShortenedLines, mergeLines } from './find-candidates';
import type { AnalyzedLine, Mention, MentionScope, Sentence } from './recipe-analysis';

/** A mention before its noun phrase is read. */
export type Reference = TokenRange & Pick<Mention, 'match' | 'lines' | 'extent'>;

function isMassNounLine({ line, scan }: AnalyzedLine): boolean {
  return line.unit !== null && line.raw.charAt((scan.mainMatch?.end ?? 0) - 1) !== 's';
}

export function createReference(
  match: FoodMatch,
  lines: AnalyzedLine[],
  extent: Mention['extent'],
): Reference {
  return { startIndex: match.startIndex, endIndex: match.endIndex, match, lines, extent };
}

/** Resolves a match that is a line's food or a short form of its name. */
export function resolveByName(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): Reference | null {
  const isIntermediate = scope.rules.vocabulary.intermediates.has(getRangeKey(sentence, match));
  const exactLines = scope.lookup.byFoodId.get(match.food.id);
  const isPlural = isPluralAt(sentence, match.endIndex - 1);
  // "The sauce" is never the soy sauce, while "the dough" may be a bought dough.
  if (isIntermediate && match.food.tags.length === 0) return null;
  const lines = mergeLines(exactLines, findShortenedLines(match, sentence, scope));
  if (lines.length === 0) return null;
  const isCollective = isPlural && lines.length > 1 && (exactLines?.every(isMassNounLine) ?? true);
  return createReference(match, lines, isCollective ? 'all' : 'one');
}
