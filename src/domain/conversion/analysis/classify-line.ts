import { joinTokenKeys, type Token } from '@domain/guide/tokenize';
import type { Line } from '@domain/recipe/recipe-body';

import type { CompiledRules } from '../rules/compile-rules';

/** True for a line such as "Cake:" or "Almond icing:", which names what the next lines make. */
export function isHeading(
  { raw, qty }: Line,
  tokens: readonly Token[],
  rules: CompiledRules,
): boolean {
  if (!raw.endsWith(':') || qty !== null) return false;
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
  return qty === null && (isOpener(1) || isOpener(2));
}
