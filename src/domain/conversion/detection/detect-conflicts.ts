import type { Tag } from '@domain/diet/tags';
import { findFoodsInContext, type FoodMatch } from '@domain/guide/find-foods';
import { subtractTags } from '@domain/guide/food-span';
import type { GuideIndex } from '@domain/guide/guide-index';
import { createScanContext, type ScanContext } from '@domain/guide/scan-context';
import { tokenizeText, type Token } from '@domain/guide/tokenize';
import { formatList } from '@domain/text/format-text';

import { applyDetachedQualifiers } from './apply-detached-qualifiers';
import { applyPart } from './apply-part';
import { applyUnit } from './apply-unit';
import { disambiguateMatches } from './disambiguate-matches';
import { hasEmojiNoun } from './emoji-noun';
import { findElidedChoices } from './find-elided-choices';
import { isNameRecognized, skipToHead, skipToName } from './find-head-phrase';
import { findMisspelledFoods } from './find-misspelled-foods';
import { listAlternatives, type LineAlternative, type ScannedFields } from './list-alternatives';
import { listSecondMatches } from './list-second-matches';
import { resolvePhrase } from './resolve-phrase';
import { hasFood, splitPhrases, type Phrase } from './split-phrases';

export interface LineScan {
  /** Every food of the line, with offsets in `line.raw`. */
  matches: FoodMatch[];
  /** The food that the line names. Null when that is not a food of the guide. */
  mainMatch: FoodMatch | null;
  /** The other foods that the line calls for, which a swap of `mainMatch` does not cover. */
  secondMatches: FoodMatch[];
  /** The choices that the author offers for the same amount, in the order written. */
  alternatives: LineAlternative[];
  /** False when the line calls for something that the food table does not know. */
  isRecognized: boolean;
}

interface LineConflicts {
  conflictTags: Tag[];
  /** A check-the-label note for a brand-dependent tag or an unknown food. */
  caution: string | null;
}

const UNRECOGNIZED_CAUTION = 'Not recognized — check the label';

/** True for "cream of leek", which is not cream, and false for "breadcrumbs from a baguette". */
function isNameContinued(
  head: FoodMatch,
  phrase: Phrase | undefined,
  context: ScanContext,
): boolean {
  if (phrase?.link !== 'possessive' || !hasFood(phrase)) return false;
  const isSource =
    context.tokens[phrase.startIndex - 1]?.key === 'from' &&
    head.tags.length > 0 &&
    phrase.matches.every(({ tags }) => subtractTags(tags, head.tags).length === 0);
  return !isSource;
}

/** Reads the whole line. The result does not depend on the user's preferences. */
export function scanLine(
  line: ScannedFields,
  index: GuideIndex,
  tokens: readonly Token[] = tokenizeText(line.raw),
): LineScan {
  const context = createScanContext(tokens, index);
  const qualifiedMatches = applyDetachedQualifiers(findFoodsInContext(context), context);
  const matches = applyPart(applyUnit(qualifiedMatches, line.unit, context), context);
  const { phrases, doubtfulMatches } = disambiguateMatches(splitPhrases(matches, context), context);
  const namePhrases = skipToName(phrases);
  const [headPhrase, ...laterPhrases] = skipToHead(namePhrases, line.unit, context);
  const headMatch = headPhrase ? resolvePhrase(headPhrase, context) : null;
  const mainMatch =
    headMatch && !isNameContinued(headMatch, laterPhrases[0], context) ? headMatch : null;
  return {
    matches: [
      ...phrases.flatMap((phrase) => phrase.matches),
      ...doubtfulMatches,
      ...phrases.flatMap((phrase) => findMisspelledFoods(phrase, context)),
      ...findElidedChoices(phrases, context),
    ],
    mainMatch,
    secondMatches: mainMatch ? listSecondMatches(mainMatch, laterPhrases) : [],
    alternatives: mainMatch ? listAlternatives(line, mainMatch, laterPhrases, context) : [],
    isRecognized:
      isNameRecognized(namePhrases, context) && !hasEmojiNoun(line.raw, matches, context),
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
