import { findFoodsInTokens } from '@domain/guide/find-foods';
import { readQuantity } from '@domain/measurement/parse-quantity';

import { isAttributive } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import type { Swap } from '../lines/line-decision';
import { isMeasure } from '../lines/portion';
import { getGrammarWords } from '../rules/compile-grammar';
import { isFunctionWord, SINGULAR_DETERMINERS } from '../rules/function-words';
import {
  getHeadKey,
  inflectNoun,
  isPluralName,
  isPluralWord,
  toSingular,
} from '../rules/inflect-noun';
import { createPhraseSet } from '../rules/phrase-list';
import type { Classifier } from './agree-pronouns';
import { getWord } from './edit-words';
import { getMentionText } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { isDeleted, isEdited, type StepChanges } from './step-changes';

export interface Noun {
  text: string;
  /** What makes a mass noun countable: the "piece of " in "each piece of tofu". */
  classifier: string;
  isCountable: boolean;
  /** What a later "each" counts, once a mass noun has replaced a plural. */
  pronounClassifier: Classifier | null;
}

const ORDINALS = createPhraseSet('first, second, third, last, next, other, single');
const PLURAL_QUANTIFIERS = createPhraseSet('few, several, couple, both');
/** The determiners that have a form for mass nouns: "some", "more", "the". */
const ARTICLES = createPhraseSet('a, an, another, both');
/** The word before one of these starts its own phrase: "cut side down", "coating them". */
const PHRASE_TAILS = createPhraseSet('side, them');
const PLURAL_COUNT = 2;

/** True for "2 of the steaks" and "⅓ of the eggs", which take a part of the whole line. */
export function isPartitive({ amount, sentence, start }: Mention): boolean {
  return amount?.amount.unit === null && /^ of /i.test(sentence.stepText.slice(amount.end, start));
}

/** True for a fraction of the line, "⅓ of the eggs", and false for that of one item, "½ egg". */
export function isShareOfLine(mention: Mention): boolean {
  const amount = mention.amount?.amount;
  if (amount?.unit !== null || amount.qty >= 1) return false;
  const isMeasured = mention.lines.some(({ line }) => isMeasure(line.unit));
  return isMeasured || isPartitive(mention) || isPluralWord(getMentionText(mention));
}

/** Returns the number that an edit wrote at `amountStart`, or null where it wrote a unit too. */
function readScaledCount(amountStart: number, { edits }: StepChanges): number | null {
  const text = edits.find(({ start }) => start === amountStart)?.text ?? '';
  const match = readQuantity(text, 0);
  return match?.end === text.length ? (match.quantity.qtyMax ?? match.quantity.qty) : null;
}

/** Returns how many the sentence counts: 1 for "each", 2 for "two", or null for "the". */
function getCount(mention: Mention, changes: StepChanges): number | null {
  const { amount, sentence, descriptorIndex } = mention;
  if (amount) {
    const { qty, qtyMax, unit } = amount.amount;
    const isCount = unit === null && !isPartitive(mention) && !isShareOfLine(mention);
    if (!isCount) return null;
    return isEdited(changes, amount) ? readScaledCount(amount.start, changes) : (qtyMax ?? qty);
  }
  const previousKey = getKeyBefore(sentence, descriptorIndex);
  if (PLURAL_QUANTIFIERS.has(previousKey)) return mention.lines.length > 1 ? null : PLURAL_COUNT;
  const isOrdinal = ORDINALS.has(previousKey) && !isPluralWord(getMentionText(mention));
  return SINGULAR_DETERMINERS.has(previousKey) || isOrdinal ? 1 : null;
}

/** True for a replacement that a cook handles in pieces, and false for one that is spooned. */
export function isSolid({ option }: Swap): boolean {
  return option?.components.length === 1 && option.components[0]?.unitKind !== 'volume';
}

function findPronounClassifier(swap: Swap): Classifier | null {
  if (isPluralName(swap.name)) return null;
  if (isSolid(swap)) return 'piece';
  return swap.option?.components[0]?.unitKind === 'volume' ? 'addition' : null;
}

function inflectMassNoun(mention: Mention, swap: Swap, count: number | null): Noun {
  const { name: text } = swap;
  const previousKey = getKeyBefore(mention.sentence, mention.descriptorIndex);
  const isPortioned =
    count !== null && swap.option && (isSolid(swap) || !ARTICLES.has(previousKey));
  if (isPortioned) {
    const classifier = `${inflectNoun(isSolid(swap) ? 'piece' : 'portion', count)} of `;
    return { text, classifier, isCountable: true, pronounClassifier: null };
  }
  return {
    text,
    classifier: '',
    isCountable: false,
    pronounClassifier: findPronounClassifier(swap),
  };
}

/** True for a mention before the name of what is made of it: "walnut brittle". */
function isBeforeDish({ sentence, endIndex }: Mention, { index, rules }: RewriteContext): boolean {
  const nextKey = getAdjoiningKey(sentence, endIndex);
  if (nextKey === '' || isFunctionWord(nextKey) || rules.verbs.has(nextKey)) return false;
  return findFoodsInTokens(sentence.tokens.slice(endIndex, endIndex + 1), index).length > 0;
}

/** True for a plural before another line's food in a list without its comma: "walnuts sugar". */
function isBeforeListItem(mention: Mention): boolean {
  if (!isPluralWord(getMentionText(mention))) return false;
  return mention.sentence.mentions.some(
    ({ startIndex, lines }) =>
      startIndex === mention.endIndex && lines.some((line) => !mention.lines.includes(line)),
  );
}

/** True where `name` will describe the next word. A phrase rule may have deleted that word. */
function isModifier(
  mention: Mention,
  name: string,
  changes: StepChanges,
  context: RewriteContext,
): boolean {
  const nextToken = mention.sentence.tokens[mention.endIndex];
  if (nextToken && isDeleted(changes, nextToken)) return false;
  if (PHRASE_TAILS.has(getAdjoiningKey(mention.sentence, mention.endIndex + 1))) return false;
  const isBeforeNoun =
    isAttributive(mention, context.rules) || (isPluralWord(name) && isBeforeDish(mention, context));
  return isBeforeNoun && !isBeforeListItem(mention);
}

/** Gives `swap.name` the form that the words around `mention` need. */
export function inflectReplacement(
  mention: Mention,
  swap: Swap,
  changes: StepChanges,
  context: RewriteContext,
): Noun {
  const { sentence, endIndex } = mention;
  const { name, option } = swap;
  const countNoun = { classifier: '', isCountable: true, pronounClassifier: null };
  if (option?.qualifier && name.endsWith(` ${getWord(sentence, endIndex - 1)}`))
    return { ...countNoun, text: name };
  const lastKey = getHeadKey(name);
  if (
    isModifier(mention, name, changes, context) &&
    lastKey !== getAdjoiningKey(sentence, endIndex)
  )
    return { ...countNoun, text: toSingular(name) };

  const count = getCount(mention, changes);
  const isSameNoun = lastKey === sentence.tokens[endIndex - 1]?.key;
  const isCounted =
    option?.components[0]?.unit === null ||
    (mention.lines.length <= 1 && getGrammarWords(context.index).countNouns.has(lastKey ?? ''));
  if (isCounted || (isPluralWord(name) && (isSameNoun || count !== null))) {
    const mentionCount = isPluralWord(getMentionText(mention)) ? PLURAL_COUNT : 1;
    return { ...countNoun, text: inflectNoun(name, count ?? mentionCount) };
  }
  if (isSameNoun) {
    const wasPlural = isPluralWord(getMentionText(mention)) && mention.lines.length <= 1;
    return {
      ...countNoun,
      text: wasPlural ? inflectNoun(name, PLURAL_COUNT) : name,
      isCountable: mention.lines.length <= 1,
    };
  }
  return inflectMassNoun(mention, swap, count);
}
