import { isNumberToken, joinTokenKeys, type Token } from '@domain/guide/tokenize';
import type { Line } from '@domain/recipe/recipe-body';

import type { LineScan } from '../detection/detect-conflicts';
import type { CompiledRules } from '../rules/compile-rules';
import { isFunctionWord, PREPOSITIONS, SINGULAR_DETERMINERS } from '../rules/function-words';

/** True for a line such as "Cake:" or "Almond icing:", which names what the next lines make. */
export function isHeading(
  { raw, qty }: Line,
  tokens: readonly Token[],
  rules: CompiledRules,
): boolean {
  if (!raw.endsWith(':') || qty !== null || raw.includes(',')) return false;
  const { intermediates, accompaniments, dishes, headNouns, blends } = rules.vocabulary;
  const nounKey = tokens.at(-1)?.key ?? '';
  return (
    tokens[0]?.key === 'for' ||
    [intermediates, accompaniments, dishes, headNouns].some((nouns) => nouns.has(nounKey)) ||
    (tokens.length > 1 && blends.has(nounKey))
  );
}

/** True for a line that calls for no food: "Special equipment: a tart pan". */
export function isNote({ qty }: Line, tokens: readonly Token[], rules: CompiledRules): boolean {
  const isOpener = (length: number): boolean =>
    rules.vocabulary.noteOpeners.has(joinTokenKeys(tokens.slice(0, length)));
  return qty === null && (isOpener(1) || isOpener(2)) && !tokens.some(({ key }) => key === 'plus');
}

/** True for "An ice cream scoop", and false for the portions of "Ice cream scoops". */
export function isToolName(tokens: readonly Token[], rules: CompiledRules): boolean {
  if (!tokens[0] || isNumberToken(tokens[0])) return false;
  const { toolNames, modifiers } = rules.vocabulary;
  const nameTokens = tokens.filter(
    ({ key }) => !SINGULAR_DETERMINERS.has(key) && !modifiers.has(key),
  );
  return toolNames.has(nameTokens.map(({ word }) => word.toLowerCase()).join(' '));
}

/** True for "1 brioche mold", whose food words only say what the equipment is for. */
export function isCookware(
  { matches }: LineScan,
  tokens: readonly Token[],
  rules: CompiledRules,
): boolean {
  const { cookware } = rules.vocabulary;
  const lastMatch = matches.filter(({ tags }) => tags.length > 0).at(-1);
  if (!lastMatch) return false;
  for (let index = lastMatch.endIndex; index < tokens.length; index += 1) {
    const { key = '', punctuation = '' } = tokens[index] ?? {};
    if (isFunctionWord(key) || (punctuation !== '' && punctuation !== '/')) return false;
    const isNameEnd = tokens[index + 1]?.punctuation !== '';
    if (isNameEnd && (cookware.has(key) || cookware.has(`${tokens[index - 1]?.key} ${key}`))) {
      return !tokens.slice(0, index).some((token) => PREPOSITIONS.has(token.key));
    }
  }
  return false;
}
