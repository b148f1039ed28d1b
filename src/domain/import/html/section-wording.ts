const createHeadingPattern = (phrases: string[]): RegExp =>
  new RegExp(
    `^(?:the |recipe |cooking )?(?:${phrases.join('|')})(?: ?:| ?\\(.*\\):?| list:?)?$`,
    'i',
  );

export const INGREDIENTS_HEADING = createHeadingPattern([
  'ingr[eé]di[eë]nt\\w{0,3}(?: (?:needed|for \\d.*))?',
  "(?:what |things )?you(?:['’]ll| will)? need",
  'zutaten',
]);

export const STEPS_HEADING = createHeadingPattern([
  'instructions?',
  'directions?',
  'method',
  'pr[eé]paration',
  'procedure',
  'steps',
  'step[- ]by[- ]step(?: \\w+)?',
  'how to (?:make|cook|prepare).*',
  'what to do',
  'zubereitung',
]);

/** What follows a recipe on a page. */
export const END_HEADING = new RegExp(
  `^(?:${[
    "(?:recipe |cook['’]s |chef['’]s )?(?:notes?|tips?|video)\\b",
    'nutrition',
    '(?:\\d+ )?(?:comments?|reviews?|responses?)\\b',
    'leave a (?:reply|comment|review|rating)',
    '(?:share|rate|print|pin|tried|did you (?:make|like|try)) (?:this|it|recipe)',
    '(?:related|more|similar|other) (?:\\w+ )?(?:recipes|posts)',
    'you (?:may|might) also',
    '(?:tags?|tagged|filed under|posted in)\\b',
  ].join('|')})`,
  'i',
);

/** "Step 2", "2." or "2)" before a step's text, but not the start of "2.5 cups" or "2 hours". */
export const STEP_NUMBER = /^(?:step ?\d{1,2}\b ?[.:)–-]?|\d{1,2}[.)](?!\d)|\d{1,2}$) ?/i;

const LIST_MARKER = /^(?:[•·▢□☐▪◦●✓✔] ?|[*–-] )/;

export function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER, '');
}
