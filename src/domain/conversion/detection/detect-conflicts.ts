import type { Tag } from '@domain/diet/tags';
import { findFoodsInContext, type FoodMatch } from '@domain/guide/find-foods';
import { subtractTags } from '@domain/guide/food-span';
import type { GuideIndex } from '@domain/guide/guide-index';
import { createScanContext, type ScanContext } from '@domain/guide/scan-context';
import { tokenizeText } from '@domain/guide/tokenize';
import type { ParsedLine } from '@domain/recipe/recipe-body';
import { formatList } from '@domain/text/format-text';

import { disambiguateMatches } from './disambiguate-matches';
import { listAlternatives, type LineAlternative } from './list-alternatives';
import { listSecondMatches } from './list-second-matches';
import { isPhraseRecognized, resolvePhrase } from './resolve-phrase';
import { hasContent, splitPhrases, type Phrase } from './split-phrases';

export interface LineScan {
  /** Every food of the line, with offsets in `line.raw`. */
  matches: FoodMatch[];
  /** The food that the line names. Null when that is not a food of the guide. */
  mainMatch: FoodMatch | null;
  /** The other foods that the line calls for, which a swap of `mainMatch` does not cover. */
  secondMatches: FoodMatch[];
  /** The choices that the author offers for the same amount, from `mainMatch` on. */
  alternatives: LineAlternative[];
  /** False when the line calls for something that the food table does not know. */
  isRecognized: boolean;
}

export interface LineConflicts {
  conflictTags: Tag[];
  /** A check-the-label note for a brand-dependent tag or an unknown food. */
  caution: string | null;
}

const UNRECOGNIZED_CAUTION = 'Not recognized — check the label';

/** Returns the index of the first phrase of the line's name that has a noun, or -1. */
function findHeadIndex(phrases: readonly Phrase[], line: ParsedLine, context: ScanContext): number {
  const nameStart = line.raw.indexOf(line.name);
  const headIndex = phrases.findIndex(
    (phrase) =>
      hasContent(phrase) &&
      !phrase.isParenthesized &&
      (context.tokens[phrase.endIndex - 1]?.end ?? 0) > nameStart,
  );
  return headIndex === -1 ? phrases.findIndex(hasContent) : headIndex;
}

/** Returns the phrases that "and", "or" or "with" join to the head, before any note. */
function selectJoinedPhrases(laterPhrases: readonly Phrase[]): readonly Phrase[] {
  const endIndex = laterPhrases.findIndex(
    ({ link, punctuation }) =>
      punctuation !== '' || (link !== 'addition' && link !== 'alternative'),
  );
  return endIndex === -1 ? laterPhrases : laterPhrases.slice(0, endIndex);
}

/** Reads the whole line. The result does not depend on the user's preferences. */
export function scanLine(line: ParsedLine, index: GuideIndex): LineScan {
  const context = createScanContext(tokenizeText(line.raw), index);
  const phrases = disambiguateMatches(splitPhrases(findFoodsInContext(context), context), context);
  const matches = phrases.flatMap((phrase) => phrase.matches);
  const headIndex = findHeadIndex(phrases, line, context);
  const headPhrase = phrases[headIndex];
  const laterPhrases = phrases.slice(headIndex + 1);
  const isRecognized =
    headPhrase !== undefined &&
    [headPhrase, ...selectJoinedPhrases(laterPhrases)].every((phrase) =>
      isPhraseRecognized(phrase, context),
    );
  // "Cream of asparagus" is not cream.
  const isCompound = laterPhrases[0]?.link === 'possessive' && laterPhrases[0].matches.length > 0;
  const mainMatch = headPhrase && !isCompound ? resolvePhrase(headPhrase, context) : null;
  if (!mainMatch) return { matches, mainMatch, secondMatches: [], alternatives: [], isRecognized };
  const otherPhrases = phrases.filter((phrase) => phrase !== headPhrase);
  return {
    matches,
    mainMatch,
    secondMatches: listSecondMatches(mainMatch, otherPhrases),
    alternatives: listAlternatives(line, mainMatch, laterPhrases, context),
    isRecognized,
  };
}

export function formatCaution(tags: readonly Tag[]): string {
  return `May contain ${formatList(tags, 'or')} — check the label`;
}

export function detectConflicts(
  { matches, isRecognized }: Pick<LineScan, 'matches' | 'isRecognized'>,
  restrictedTags: ReadonlySet<Tag>,
): LineConflicts {
  const isRestricted = (tag: Tag): boolean => restrictedTags.has(tag);
  const tags = matches.flatMap((match) => match.tags).filter(isRestricted);
  const possibleTags = matches.flatMap((match) => match.possibleTags).filter(isRestricted);
  const conflictTags = subtractTags(tags, []);
  if (!isRecognized && restrictedTags.size > 0) {
    return { conflictTags, caution: UNRECOGNIZED_CAUTION };
  }
  const cautionTags = subtractTags(possibleTags, tags);
  return { conflictTags, caution: cautionTags.length > 0 ? formatCaution(cautionTags) : null };
}
