import { tokenizeText, type Token } from '@domain/guide/tokenize';

import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { findPreparations } from '../lines/carry-notes';
import type { Swap } from '../lines/line-decision';
import { getGrammarWords } from '../rules/compile-grammar';
import type { CompiledRules } from '../rules/compile-rules';
import { CONJUNCTIONS, DEGREE_ADVERBS, isFunctionWord } from '../rules/function-words';
import { getHeadKey, isPluralWord, toSingular } from '../rules/inflect-noun';
import { agreeGrammar } from './agree-grammar';
import { getWord, matchCapitalization } from './edit-words';
import { inflectReplacement, isSolid } from './inflect-replacement';
import { moveLabel } from './move-label';
import { getMentionText } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { shortenCompoundName, splitCompound } from './split-compound';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const APOSTROPHE_ENDING = /(['’])s?$/;
/** What follows a mention and belongs to its word: "(s)", a trademark sign, the "'" of "chops'". */
const TRAILING_MARK = /^.(\((?:s|R|TM)\)|[®™]|(?<=s)['’](?= [a-z]))/;
const MAX_MARK_LENGTH = 4;

/** Returns the descriptors that still apply to the swap, each followed by a space. */
function filterDescriptors(
  mention: Mention,
  text: string,
  { name, option }: Swap,
  rules: CompiledRules,
): string {
  const { sentence, descriptorIndex } = mention;
  const { modifiers, states } = rules.vocabulary;
  const previousKey = getKeyBefore(sentence, descriptorIndex);
  const partnerKey = getKeyBefore(sentence, descriptorIndex - 1);
  // The sentence needs the descriptor of "fresh or frozen", "very large" and "if using frozen".
  const isPaired =
    CONJUNCTIONS.has(previousKey) && (modifiers.has(partnerKey) || states.has(partnerKey));
  if (isPaired || DEGREE_ADVERBS.has(previousKey) || previousKey === 'using') return text;
  const isStateKept = ({ key }: Token): boolean =>
    (states.has(key) || rules.verbs.get(key)?.form === 'participle') && !name.includes(key);
  // The same product with a label is prepared in the same way.
  if (option?.qualifier && tokenizeText(text).every(isStateKept)) return text;
  return findPreparations(text, name, rules.preparations.step)
    .map((word) => `${word} `)
    .join('');
}

function getTrailingMark({ sentence, end }: Mention): string {
  return TRAILING_MARK.exec(sentence.stepText.slice(end - 1, end + MAX_MARK_LENGTH))?.[1] ?? '';
}

/** Keeps the "'s" of "the chicken's skin", and spells out that of "the chicken's roasting". */
function getApostropheSuffix(mention: Mention, mark: string, noun: string): string {
  const apostrophe = APOSTROPHE_ENDING.exec(getMentionText(mention) + mark)?.[1];
  if (!apostrophe) return '';
  if (!isPluralWord(noun)) return `${apostrophe}s`;
  const isVerb = /(?:ing|ed|done|ready)$/.test(getAdjoiningKey(mention.sentence, mention.endIndex));
  return isVerb && mark === '' ? ' are' : apostrophe;
}

/** Keeps the "rashers" of "bacon rashers" for an imitation, and "pieces" for any solid. */
function appendShapeNoun(mention: Mention, swap: Swap, { index }: RewriteContext): string {
  const { sentence, startIndex, endIndex } = mention;
  const { name, option } = swap;
  const [foodToken, shapeToken] = sentence.tokens.slice(
    Math.max(startIndex, endIndex - 2),
    endIndex,
  );
  if (!foodToken || !shapeToken || name.includes(shapeToken.key)) return name;
  const isKept = name.endsWith(` ${foodToken.key}`)
    ? getGrammarWords(index).shapeNouns.has(shapeToken.key)
    : option?.components[0]?.unitKind === 'weight' &&
      isSolid(swap) &&
      index.guide.conversion.portionUnits.includes(shapeToken.key);
  return isKept ? `${toSingular(name)} ${shapeToken.word.toLowerCase()}` : name;
}

/** Drops the "chips" of a name where the step says only "the chocolate", which may have melted. */
function dropShapeNoun(
  { sentence, endIndex }: Mention,
  name: string,
  { index }: RewriteContext,
): string {
  const foodName = name.slice(0, name.lastIndexOf(' '));
  const isDropped =
    foodName.endsWith(` ${getWord(sentence, endIndex - 1)}`) &&
    getGrammarWords(index).shapeNouns.has(getHeadKey(name) ?? '');
  return isDropped ? foodName : name;
}

/** Skips a descriptor that ends a longer word: the "shaped" of "pear-shaped". */
function findPhraseStart({ sentence, descriptorIndex, startIndex, start }: Mention): number {
  const descriptor = sentence.tokens
    .slice(descriptorIndex, startIndex)
    .find((token) => sentence.stepText.charAt(token.start - 1) !== '-');
  return descriptor?.start ?? start;
}

/** Puts `swap.name` in the place of the mention and its descriptors. */
export function replaceNounPhrase(
  mention: Mention,
  swap: Swap,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { rules } = context;
  const { sentence, start, end, endIndex } = mention;
  const shapedName = dropShapeNoun(mention, appendShapeNoun(mention, swap, context), context);
  const name = shortenCompoundName(mention, shapedName);
  const noun = inflectReplacement(mention, { ...swap, name }, changes, context);
  const phraseStart = findPhraseStart(mention);
  const descriptorRange = { start: phraseStart, end: start };
  const descriptorText = isEdited(changes, descriptorRange)
    ? ''
    : sentence.stepText.slice(phraseStart, start);
  const prefix =
    noun.classifier + (descriptorText && filterDescriptors(mention, descriptorText, swap, rules));
  if (prefix !== descriptorText) {
    const text = matchCapitalization(prefix, sentence, phraseStart);
    addEdit(changes, { ...descriptorRange, text, isMinor: true });
  }
  const mark = getTrailingMark(mention);
  const headText = prefix ? noun.text : moveLabel(mention, noun.text, changes, context);
  const nounText = headText + getApostropheSuffix(mention, mark, noun.text);
  addEdit(changes, {
    start,
    end: end + mark.length,
    text: prefix ? nounText : matchCapitalization(nounText, sentence, phraseStart),
  });
  // "Egg mixture" must not become "flax mixture mixture".
  const nextKey = getAdjoiningKey(sentence, endIndex);
  if (nextKey !== '' && !isFunctionWord(nextKey) && nextKey === getHeadKey(swap.name)) {
    addEdit(changes, { start: end, end: sentence.tokens[endIndex]?.end ?? end, text: '' });
  }
  if (swap.name.includes(' ') && headText === noun.text) splitCompound(mention, changes);
  agreeGrammar(mention, { ...noun, text: prefix + noun.text }, changes, context);
}
