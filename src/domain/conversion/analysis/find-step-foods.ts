import { findFoodsInContext, type FoodMatch } from '@domain/guide/find-foods';
import {
  createScanContext,
  getNounKey,
  getRangeKey,
  isOneWord,
  isSpecialTerm,
} from '@domain/guide/scan-context';
import type { Token } from '@domain/guide/tokenize';

import { AUXILIARIES } from '../rules/function-words';
import { isImperativeAt, isPluralAt, isServed } from './classify-match';
import type { MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** True for the "roast chicken" of "roast chicken for an hour". */
function hasLeadingVerb(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { startIndex, endIndex } = match;
  const { rules, lookup } = scope;
  const verbKey = sentence.tokens[startIndex]?.key ?? '';
  if (!rules.vocabulary.leadingVerbs.has(verbKey)) return false;
  if (lookup.bySuffix.has(getRangeKey(sentence, match))) return false;
  if (AUXILIARIES.has(getAdjoiningKey(sentence, endIndex))) return false;
  if (isImperativeAt(sentence, startIndex)) return true;
  const previousKey = getKeyBefore(sentence, startIndex);
  return (
    (previousKey === '' || previousKey === 'and') &&
    rules.verbs.has(verbKey) &&
    !isServed(match, sentence, rules)
  );
}

/** True for the "turkey roasts" of "while the turkey roasts, peel the carrots". */
function hasTrailingVerb(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  const { startIndex, endIndex } = match;
  if (!rules.vocabulary.leadingVerbs.has(getNounKey(sentence, match))) return false;
  const subjectIndex = startIndex - Number(getKeyBefore(sentence, startIndex) === 'the');
  const openerKey = getKeyBefore(sentence, subjectIndex);
  const hasOpener = isPluralAt(sentence, endIndex - 1)
    ? openerKey === 'while' || openerKey === 'as'
    : openerKey === 'let';
  const nextKey = getAdjoiningKey(sentence, endIndex);
  return hasOpener && !rules.verbs.has(nextKey) && !rules.vocabulary.waitingVerbs.has(nextKey);
}

/** A term such as "sole" or "Swiss" names a food in a step only when a line lists that food. */
function findTerms(tokens: readonly Token[], { index, lookup, rules }: MentionScope): FoodMatch[] {
  const { shortTerms, intermediates, dishes, headNouns } = rules.vocabulary;
  const context = createScanContext(tokens, index);
  return findFoodsInContext(context).filter((match) => {
    const key = getRangeKey(context, match);
    if (!isSpecialTerm(context, 'headOnly', key)) return true;
    const hasOtherUse = [shortTerms, intermediates, dishes, headNouns, rules.verbs].some((words) =>
      words.has(key),
    );
    return lookup.byFoodId.has(match.food.id) && !hasOtherUse;
  });
}

/** Finds the food terms of `sentence`, without joining a verb to its object or its subject. */
export function findStepFoods(sentence: Sentence, scope: MentionScope): FoodMatch[] {
  const matches = findTerms(sentence.tokens, scope);
  const breakIndexes = matches.flatMap((match) => {
    if (isOneWord(match) || match.tags.length + match.possibleTags.length === 0) return [];
    if (hasLeadingVerb(match, sentence, scope)) return match.startIndex + 1;
    // The last word of "ribs meat-side down" says which way up they lie.
    const hasSideName =
      getAdjoiningKey(sentence, match.endIndex) === 'side' &&
      scope.rules.vocabulary.cuts.has(getNounKey(sentence, match)) &&
      !isPluralAt(sentence, match.endIndex - 1);
    return hasSideName || hasTrailingVerb(match, sentence, scope) ? match.endIndex - 1 : [];
  });
  if (breakIndexes.length === 0) return matches;
  // A term never spans punctuation.
  const tokens = sentence.tokens.map((token, tokenIndex) =>
    breakIndexes.includes(tokenIndex) ? { ...token, punctuation: ';' } : token,
  );
  return findTerms(tokens, scope);
}
