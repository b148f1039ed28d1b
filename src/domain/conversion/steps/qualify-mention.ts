import { qualifyName } from '../lines/qualify-product';
import type { SwapResolution } from './resolution';
import type { RewriteContext } from './rewrite-context';

/** The brand or the place before a product's lower-case name: "Acme crackers". */
const PROPER_NAME_PREFIX = /^(?:[A-Z][^ ]* )+(?=[a-z])/;
const POSSESSIVE_OR_TRADEMARK = /['’]s$|[®™]/g;

/**
 * Returns the step's own words with the option's qualifier, "gluten-free toast", or null where the
 * replacement is another product than the author's.
 */
export function qualifyMention(
  { mention, swap, decision }: SwapResolution,
  context: RewriteContext,
): string | null {
  const qualifier = swap.option?.qualifier;
  if (!qualifier || decision?.line.components[0]?.name.includes(qualifier) === false) return null;
  const { sentence, start, end } = mention;
  const text = sentence.stepText.slice(start, end).replace(POSSESSIVE_OR_TRADEMARK, '');
  const lineName = decision?.line.components[0]?.name.toLowerCase() ?? '';
  const words = text.replace(PROPER_NAME_PREFIX, (prefix) =>
    start === sentence.start || lineName.includes(prefix.trim().toLowerCase()) ? prefix : '',
  );
  // A short term is no food by itself, and stands for the line's product: "the wrappers".
  if (!mention.match && lineName.includes(text)) return `${qualifier} ${text}`;
  return qualifyName(words.toLowerCase(), qualifier, context);
}
