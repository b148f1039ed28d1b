import type { FoodMatch } from '@domain/guide/find-foods';
import { getNounKey, getRangeKey } from '@domain/guide/scan-context';

import { CONJUNCTIONS } from '../rules/function-words';
import { isBought, isPluralAt, isServed } from './classify-match';
import { isBoughtProduct } from './detect-bought-product';
import { isOwnMixture, isRecipeProduct, isTitleDish } from './detect-product';
import { findElidedLines, findRelatedLines, findWholeLines } from './find-candidates';
import {
  findFlavorReference,
  findInnerReferences,
  hasOnlyPlainWords,
} from './find-inner-references';
import type { MentionScope, Sentence } from './recipe-analysis';
import { createReference, resolveByName, type Reference } from './resolve-by-name';
import { getKeyBefore } from './split-sentences';

/** True for "a dash of fish sauce" beside a line of fish, and false for "2 tbsp garlic butter". */
function isSeparateProduct(
  match: FoodMatch,
  sentence: Sentence,
  { rules, lookup }: MentionScope,
): boolean {
  const { accompaniments, blends, byproducts, cutAnimals } = rules.vocabulary;
  if (accompaniments.has(getRangeKey(sentence, match))) return false;
  const nounKey = getNounKey(sentence, match);
  // "Serve with grilled chicken" means the recipe's own chicken.
  if (cutAnimals.has(nounKey) && lookup.byShortTerm.has(nounKey)) return false;
  return blends.has(nounKey) || byproducts.has(nounKey)
    ? isServed(match, sentence, rules)
    : isBought(match, sentence, rules);
}

/** "With cookies", or a praline whose nuts no line has, may be bought. That earns a caution. */
function listDoubtfulProducts(
  match: FoodMatch,
  sentence: Sentence,
  { lookup, headingKeys, productKeys, rules }: MentionScope,
): Reference[] {
  const nounKey = getNounKey(sentence, match);
  const isShape = rules.vocabulary.shapes.has(nounKey) && !isPluralAt(sentence, match.endIndex - 1);
  if (productKeys.has(nounKey) || isShape) return [];
  const isNew =
    !!match.food.ingredientId &&
    getKeyBefore(sentence, match.startIndex) === 'with' &&
    !headingKeys.has(nounKey);
  const possibleTags = match.tags.filter((tag) => isNew || !lookup.tags.has(tag));
  return possibleTags.length > 0
    ? [createReference({ ...match, tags: [], possibleTags }, [], 'one')]
    : [];
}

/** Links a food in a step to lines. The result is empty for something that the recipe makes. */
export function resolveMatch(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): Reference[] {
  if (isTitleDish(match, sentence, scope) && !isBoughtProduct(match, sentence, scope)) return [];
  const namedReference = resolveByName(match, sentence, scope);
  if (namedReference) return [namedReference];
  const elidedLines = findElidedLines(match, sentence, scope);
  if (elidedLines.length > 0) return [createReference(match, elidedLines, 'one')];
  const isHarmless = match.tags.length < Math.max(1, match.food.tags.length);
  const innerReferences = isHarmless ? [] : findInnerReferences(match, sentence, scope);
  const isPlain =
    innerReferences.length > 0 && hasOnlyPlainWords(match, innerReferences, sentence, scope);
  if (isPlain && !isSeparateProduct(match, sentence, scope)) return innerReferences;
  if (isRecipeProduct(match, sentence, scope) && !isBoughtProduct(match, sentence, scope)) {
    // The "cream" of "ice cream" names the product, not the line.
    const references = innerReferences.filter(
      ({ startIndex, endIndex }) =>
        isPlain ||
        endIndex < match.endIndex ||
        CONJUNCTIONS.has(getKeyBefore(sentence, startIndex)),
    );
    if (references.length > 0) return references;
    const flavor = isHarmless ? null : findFlavorReference(match, sentence, scope);
    return flavor ? [flavor] : listDoubtfulProducts(match, sentence, scope);
  }
  const wholeLines = findWholeLines(match, scope);
  const isPart = wholeLines.some((line) =>
    [...scope.lookup.byPartTerm.values()].flat().includes(line),
  );
  if (isPart) return [createReference(match, wholeLines, 'part')];
  const relatedLines = findRelatedLines(match, sentence, scope);
  const lines = relatedLines.length > 0 ? relatedLines : wholeLines;
  return lines.length === 0 && isOwnMixture(match, sentence, scope)
    ? []
    : [createReference(match, lines, 'one')];
}
