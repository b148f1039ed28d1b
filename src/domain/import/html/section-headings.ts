import { buildAlternation } from '../line/word-patterns';
import { findSectionKind, type SectionKind } from '../text/heading-patterns';

export const MAX_HEADING_LENGTH = 90;

const INGREDIENTS = buildAlternation('zutaten, ingredi[eë]nt(?:es|i|en)');
const STEPS = buildAlternation('zubereitung, préparation, preparación, preparazione, bereiding');
const PAGE_FOOTER =
  buildAlternation(`(?:recipe )?video, nutrition\\w*, \\d+ (?:comments?|reviews?|responses?),
  leave a (?:reply|comment|review|rating), (?:share|rate|print|pin|tried|did you (?:make|like|try)) (?:this|recipe),
  (?:related|more|similar|other) (?:\\w+ )?(?:recipes|posts), you (?:may|might) also, tagged, filed under, posted in`);

const PAGE_PATTERNS: readonly [SectionKind, RegExp][] = [
  ['ingredients-heading', new RegExp(`^${INGREDIENTS}:?$`, 'i')],
  ['steps-heading', new RegExp(`^${STEPS}:?$`, 'i')],
  ['notes-heading', new RegExp(`^${PAGE_FOOTER}\\b`, 'i')],
];
const LEADING_SYMBOLS = /^[^\p{L}\d]+/u;

/** Recognizes the section headings of typed recipes, and those that only web pages have. */
export function findPageSectionKind(text: string): SectionKind | null {
  if (text.length > MAX_HEADING_LENGTH) return null;
  const words = text.replace(LEADING_SYMBOLS, '');
  return (
    findSectionKind(words) ?? PAGE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
  );
}
