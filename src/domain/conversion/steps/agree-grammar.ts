import { findDeterminerIndex, isAttributive, isSubject } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { getGrammarWords } from '../rules/compile-grammar';
import { CONJUNCTIONS, isAdverb, PREPOSITIONS, QUANTIFIERS } from '../rules/function-words';
import { isPluralName, isPluralWord, toSingular } from '../rules/inflect-noun';
import { agreePronouns } from './agree-pronouns';
import { agreeVerbs, isInflectedAuxiliary, isPredicateVerbAt } from './agree-verbs';
import { chooseArticle } from './choose-article';
import { getWord, replaceWord } from './edit-words';
import { followsListItem, isInList } from './find-antecedents';
import type { Noun } from './inflect-replacement';
import type { RewriteContext } from './rewrite-context';
import type { StepChanges } from './step-changes';

const PLURAL_BY_MASS_QUANTIFIER = new Map([
  ['much', 'many'],
  ['little', 'few'],
  ['less', 'fewer'],
]);
const MASS_BY_PLURAL_QUANTIFIER = new Map([
  ['many', 'much'],
  ['fewer', 'less'],
]);
const RELATIVE_PRONOUNS = new Set(['that', 'which']);

/**
 * True for "now the eggs are", and false for "the milk and eggs are" and "the tops of the eggs
 * are".
 */
function isSubjectOfAuxiliary(mention: Mention): boolean {
  const { sentence, endIndex } = mention;
  const verb = getWord(sentence, endIndex);
  const phraseIndex = findDeterminerIndex(mention);
  const previousKey = getKeyBefore(sentence, phraseIndex);
  // Two foods take a plural verb, so the "beef" of "add the oil and the beef is" stands alone.
  const isSecondItem =
    CONJUNCTIONS.has(previousKey) &&
    !verb.endsWith('s') &&
    sentence.mentions.some((other) => other.endIndex === phraseIndex - 1);
  // "Most of the eggs" has the number of its noun.
  const isQuantified =
    previousKey === 'of' && QUANTIFIERS.has(getKeyBefore(sentence, phraseIndex - 1));
  const isObject = PREPOSITIONS.has(previousKey) && !isQuantified;
  return isInflectedAuxiliary(verb) && !isSecondItem && !isObject;
}

/** True for "until the sauce is hot and the eggs begin to set" and "now the beef needs". */
function isSubjectOfPredicate(mention: Mention, context: RewriteContext): boolean {
  const { sentence, endIndex } = mention;
  const phraseIndex = findDeterminerIndex(mention);
  const previousKey = getKeyBefore(sentence, phraseIndex);
  const hasDeterminer = phraseIndex < mention.descriptorIndex;
  const isClauseStart = hasDeterminer && (previousKey === '' || isAdverb(previousKey));
  return (
    getAdjoiningKey(sentence, endIndex) !== '' &&
    isPredicateVerbAt(sentence, endIndex, context) &&
    (CONJUNCTIONS.has(previousKey) || isClauseStart) &&
    sentence.mentions.every((other) => other.endIndex !== phraseIndex - 1)
  );
}

function chooseDeterminer(
  determiner: string,
  { text, isCountable }: Noun,
  { lines }: Mention,
): string {
  if (determiner === 'both') return isCountable ? determiner : 'the';
  if (determiner === 'another') return isCountable ? determiner : 'more';
  if (determiner === 'these' || determiner === 'those')
    return isPluralName(text) ? determiner : 'the';
  if (determiner === 'this') return isPluralName(text) ? 'the' : determiner;
  if (determiner !== 'a' && determiner !== 'an') return determiner;
  // "An egg" is only a part of a line that lists several.
  if (!isCountable) return lines.some(({ line }) => (line.qty ?? 1) > 1) ? 'some' : 'the';
  return chooseArticle(text);
}

/** True when the pronouns after `mention` may have another number than `isPlural`. */
function hasNumberChanged(mention: Mention, isPlural: boolean, { index }: RewriteContext): boolean {
  const { sentence, endIndex } = mention;
  const isInvariant = getGrammarWords(index).invariantNouns.has(
    sentence.tokens[endIndex - 1]?.key ?? '',
  );
  return isInvariant || isPluralWord(getWord(sentence, endIndex - 1)) !== isPlural;
}

/** Makes the article, verbs and pronouns around `mention` agree with its replacement `noun`. */
export function agreeGrammar(
  mention: Mention,
  noun: Noun,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { sentence, descriptorIndex, endIndex } = mention;
  const determinerIndex = findDeterminerIndex(mention);
  if (determinerIndex < descriptorIndex) {
    const determiner = chooseDeterminer(getWord(sentence, determinerIndex), noun, mention);
    replaceWord(sentence, determinerIndex, determiner, changes);
  }
  if (isAttributive(mention, context.rules)) return;
  const isPlural = isPluralName(noun.text);
  if (!hasNumberChanged(mention, isPlural, context)) return;
  if (noun.text.endsWith(getWord(sentence, endIndex - 1))) return;

  const quantifiers = isPlural ? PLURAL_BY_MASS_QUANTIFIER : MASS_BY_PLURAL_QUANTIFIER;
  const quantifier = quantifiers.get(getWord(sentence, descriptorIndex - 1));
  // A plural without a singular is a mass noun: "a little coconut aminos".
  const isMassPlural = isPlural && toSingular(noun.text) === noun.text;
  if (quantifier && !isMassPlural) replaceWord(sentence, descriptorIndex - 1, quantifier, changes);
  const agreement = { isPlural, changes, context };
  if (isSubject(mention) || isSubjectOfAuxiliary(mention) || isSubjectOfPredicate(mention, context))
    agreeVerbs(sentence, endIndex, agreement);
  if (isInList(mention) || followsListItem(mention)) return;
  if (RELATIVE_PRONOUNS.has(getWord(sentence, endIndex)))
    agreeVerbs(sentence, endIndex + 1, agreement);
  // In "pour the sauce over the beef and stir it", the "it" is more likely the sauce.
  const isIndirectObject = PREPOSITIONS.has(getKeyBefore(sentence, determinerIndex));
  if (!isPlural || !isIndirectObject) agreePronouns(mention, noun.pronounClassifier, agreement);
}
