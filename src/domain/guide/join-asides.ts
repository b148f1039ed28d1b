import type { Lexicon } from './lexicon';
import type { Token } from './tokenize';

const MAX_ASIDE_LENGTH = 4;

/**
 * Reads a short parenthesis inside a term as a choice of modifier, by changing the punctuation:
 * "oat (or rice) milk" as "oat or rice milk", and "chickpea (gram) flour" as "chickpea/gram flour".
 */
export function joinAsides(tokens: readonly Token[], { foodTrie }: Lexicon): readonly Token[] {
  if (!tokens.some(({ punctuation }) => punctuation === '(')) return tokens;
  const joinedTokens = [...tokens];
  tokens.forEach((firstToken, startIndex) => {
    if (firstToken.punctuation !== '(') return;
    const laterTokens = tokens.slice(startIndex + 1, startIndex + 1 + MAX_ASIDE_LENGTH);
    const nounIndex = startIndex + 1 + laterTokens.findIndex((token) => token.punctuation !== '');
    const noun = tokens[nounIndex];
    if (noun?.punctuation !== ')') return;
    if (!foodTrie.get(`${tokens[startIndex - 1]?.key} ${noun.key}`)) return;
    joinedTokens[startIndex] = { ...firstToken, punctuation: '/' };
    joinedTokens[nounIndex] = { ...noun, punctuation: '' };
  });
  return joinedTokens;
}
