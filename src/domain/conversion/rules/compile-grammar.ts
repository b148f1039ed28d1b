import { memoizeByIndex, type GuideIndex } from '@domain/guide/guide-index';

import { createPhraseSet } from './phrase-list';

function compileGrammarWords({ guide }: GuideIndex) {
  const { grammarWords } = guide.conversion;
  return {
    predicateVerbs: createPhraseSet(grammarWords.predicateVerbs),
    containerVerbs: createPhraseSet(grammarWords.containerVerbs),
    nonAntecedents: createPhraseSet(grammarWords.nonAntecedents),
    shapeNouns: createPhraseSet(grammarWords.shapeNouns),
    invariantNouns: createPhraseSet(grammarWords.invariantNouns),
  };
}

export const getGrammarWords = memoizeByIndex(compileGrammarWords);
