/** Builds a regular expression group from whitespace-separated alternatives. "_" is a space. */
export function buildAlternation(alternatives: string): string {
  return `(?:${alternatives.trim().replace(/\s+/g, '|').replaceAll('_', ' ')})`;
}

export const APPROXIMATOR = buildAlternation(
  'about approximately approx[.]? around roughly circa ca[.] up_to at_least just_over just_under',
);

export const SIZE_WORD =
  buildAlternation(`extra[-_]large (?:small|medium)(?:[-_]to)?[-_](?:medium|large)
  [a-z]+[-_]sized? small medium large big jumbo sm md med lg lge`);

/** Words that say how full or how big a unit is: "2 heaped tbsp", "4 thin slices". */
export const UNIT_MODIFIER =
  buildAlternation(`${SIZE_WORD} heaped heaping level scant rounded generous
  (?:(?:loosely|lightly|firmly|tightly|well)[-_])?packed good hefty healthy full whole tiny little
  very thin thick fat plump long short wide leafy fresh additional more extra`);

export const LENGTH_UNIT = `(?:(?:inch(?:es)?|in|cm|mm|centimet(?:er|re)s?)\\b\\.?|["”″]|'')`;

/** Matches one level of nested brackets. */
export const BRACKETED = String.raw`[(\[](?:[^()[\]]|[(\[][^()[\]]*[)\]])*[)\]]`;

export function removeOuterBrackets(text: string): string {
  return text.slice(1, -1).trim();
}
