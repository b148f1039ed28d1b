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
  if (swap.name === `${qualifier} ${text}`) return swap.name;
  const lineName = decision?.line.components[0]?.name ?? '';
  // The line has the author's spelling of "English muffins", and vouches for "the wrappers".
  if (lineName.includes(`${qualifier} ${text}`) || (!mention.match && lineName.includes(text)))
    return `${qualifier} ${text}`;
  const words = text.replace(PROPER_NAME_PREFIX, (prefix) =>
    start === sentence.start || lineName.includes(prefix.toLowerCase()) ? prefix : '',
  );
  return qualifyName(words.toLowerCase(), qualifier, context);
}
