/** Builds a regular expression group from a comma-separated list of patterns. */
export function buildAlternation(patternList: string): string {
  return `(?:${patternList.trim().replace(/,\s+/g, '|')})`;
}

export const APPROXIMATOR = buildAlternation(`
  about, approximately, approx[.]?, around, roughly, circa, ca[.], up to, at least, just over,
  just under
`);

export const SIZE_WORD = buildAlternation(`
  extra[- ]large, (?:small|medium)(?:[- ]to)?[- ](?:medium|large), [a-z]{3,10}[- ]sized?, small,
  medium, large, big, jumbo, sm, md, med, lg, lge
`);

/** Words that say how full or how big a unit is: "2 heaped tbsp", "4 thin slices". */
export const UNIT_MODIFIER = buildAlternation(`
  ${SIZE_WORD}, heaped, heaping, level, scant, rounded, generous,
  (?:(?:loosely|lightly|firmly|tightly|well)[- ])?packed, good, hefty, healthy, full, whole, tiny,
  little, very, (?:paper[- ]|ultra-?)?thin, thick, diagonal, oval, fat, plump, long, short, wide, leafy, fresh, peeled, unpeeled,
  additional, more, extra
`);

export const LENGTH_UNIT = `(?:(?:inch(?:es)?|in|cm|mm|centimet(?:er|re)s?)\\b\\.?|["”″]|'')`;

/** Matches one level of nested brackets. */
export const BRACKETED = String.raw`[(\[](?:[^()[\]]|[(\[][^()[\]]*[)\]])*[)\]]`;

export function hasUnclosedBracket(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Alone these are headings. After another word they may be products: "soy sauce", "pie crust". */
export const DISH_PART = buildAlternation(`
  base, batter, breading, brine, cake, coating, crumble, crust, decoration, dough, dressing,
  filling, frosting, ganache, garnish(?:es)?, glaze, icing, marinade, optional, salad, sauce,
  sponge, streusel, stuffing, topping
`);
