import { isMixtureName } from '../analysis/mention-syntax';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import { getGrammarWords } from '../rules/compile-grammar';
import { matchCapitalization } from './edit-words';
import type { RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const LABEL = /^(?:(?:vegan|vegetarian|plant-based|[a-z]+-free|allergy-friendly) )+/;
/** The words after which two foods in a row are one name: "with lemon butter". */
const NAME_OPENERS = new Set(['the', 'with', 'over', 'onto', 'atop', 'of', 'remaining']);
const NAME_JOINERS = new Set([' ', '-']);

/** True where two foods in a row may be a list: "add garlic butter and eggs", "herb-egg mixture". */
function isInLooseList(flavorIndex: number, mention: Mention): boolean {
  const { sentence, start, endIndex } = mention;
  if (sentence.stepText.charAt(start - 1) === '-') return isMixtureName(mention);
  const nextToken = sentence.tokens[endIndex];
  return (
    !NAME_OPENERS.has(getKeyBefore(sentence, flavorIndex)) &&
    (nextToken?.key === 'and' || nextToken?.punctuation === ',')
  );
}

/** Returns the index of the first word of the hyphenated compound at `tokenIndex`: "olive-caper". */
function findCompoundStart(sentence: Sentence, tokenIndex: number, changes: StepChanges): number {
  const { tokens, stepText } = sentence;
  const previousToken = tokens[tokenIndex - 1];
  if (!previousToken || isEdited(changes, previousToken)) return tokenIndex;
  const joiner = stepText.slice(previousToken.end, tokens[tokenIndex]?.start);
  return joiner === '-' ? findCompoundStart(sentence, tokenIndex - 1, changes) : tokenIndex;
}

/** Returns the index of the first of the unedited flavors that lead up to `endIndex`. */
function findFlavorIndex(
  sentence: Sentence,
  endIndex: number,
  changes: StepChanges,
  context: RewriteContext,
): number {
  const { tokens, mentions, stepText } = sentence;
  const token = tokens[endIndex - 1];
  if (!token || !getGrammarWords(context.index).flavorWords.has(token.key)) return endIndex;
  const joiner = stepText.slice(token.end, tokens[endIndex]?.start);
  if (!NAME_JOINERS.has(joiner) || isEdited(changes, token)) return endIndex;
  // The flavor may end a longer name: "green chile".
  const flavor = mentions.find((mention) => mention.endIndex === endIndex);
  const startIndex = findCompoundStart(sentence, flavor?.startIndex ?? endIndex - 1, changes);
  return findFlavorIndex(sentence, startIndex, changes, context);
}

/**
 * Turns "the lemon vegan butter" into "the vegan lemon butter". Returns the part of `name` that is
 * left to take the mention's place.
 */
export function moveLabel(
  mention: Mention,
  name: string,
  changes: StepChanges,
  context: RewriteContext,
): string {
  const { sentence, startIndex } = mention;
  const flavorIndex = findFlavorIndex(sentence, startIndex, changes, context);
  if (flavorIndex === startIndex || isInLooseList(flavorIndex, mention)) return name;
  const flavor = sentence.tokens[flavorIndex];
  const label = LABEL.exec(name)?.[0];
  if (!flavor || !label) return name;
  const { start, end, word } = flavor;
  addEdit(changes, { start, end: start, text: matchCapitalization(label, sentence, start) });
  if (flavorIndex === 0) addEdit(changes, { start, end, text: word.toLowerCase(), isMinor: true });
  return name.slice(label.length);
}
