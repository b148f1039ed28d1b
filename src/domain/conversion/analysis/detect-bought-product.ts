import { memoizeByIndex } from '@domain/guide/guide-index';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import { createPhraseSet, type PhraseSet } from '../rules/phrase-list';
import { hasNoun, isFilled } from './classify-match';
import { isNounEnd } from './mention-syntax';
import type { AnalyzedLine, MentionScope, Sentence } from './recipe-analysis';

interface MadeProduct {
  products: PhraseSet;
  verbs: PhraseSet;
  sources: string[];
  needsBulk: boolean;
  method: RegExp;
}

const getMadeProducts = memoizeByIndex(({ guide }): MadeProduct[] =>
  guide.conversion.madeProducts.map(({ products, verbs, sources, needsBulk, method }) => ({
    products: createPhraseSet(products),
    verbs: createPhraseSet(verbs),
    sources: [...createPhraseSet(sources)],
    needsBulk: needsBulk ?? false,
    method: new RegExp(method ?? ''),
  })),
);

export function isBulkLine({ line: { qty, unit } }: AnalyzedLine): boolean {
  return qty === null || (unit !== 'tsp' && unit !== 'tbsp');
}

function canMake(product: MadeProduct, { lookup, directionsText }: MentionScope): boolean {
  const isEnough = (line: AnalyzedLine): boolean => !product.needsBulk || isBulkLine(line);
  const isListed = (key: string): boolean =>
    [lookup.byWord, lookup.byShortTerm].some((lines) => lines.get(key)?.some(isEnough));
  const hasSource = product.sources.length === 0 || product.sources.some(isListed);
  return hasSource && product.method.test(directionsText);
}

/** True for a product that no heading announces and that the lines and steps cannot make. */
export function isBoughtProduct(
  range: TokenRange,
  sentence: Sentence,
  scope: MentionScope,
): boolean {
  const key = getRangeKey(sentence, range);
  if (hasNoun(scope.productKeys, key)) return false;
  const isSurface = scope.rules.vocabulary.surfaces.has(key);
  if (isSurface && (scope.headingKeys.has(key) || !isFilled(range, sentence))) return false;
  const product = getMadeProducts(scope.index).find(({ products }) => hasNoun(products, key));
  return !!product && isNounEnd(sentence, range.endIndex, scope.rules) && !canMake(product, scope);
}

/** True for the verb of "bread the fish" in a recipe without crumbs. */
export function usesBoughtProduct(verbKey: string, scope: MentionScope): boolean {
  const product = getMadeProducts(scope.index).find(({ verbs }) => verbs.has(verbKey));
  return !!product && !canMake(product, scope);
}
