import { buildAlternation, DISH_PART } from '../line/word-patterns';

export type SectionKind = 'ingredients-heading' | 'steps-heading' | 'notes-heading';

const INGREDIENTS = buildAlternation(`
  ingr[eé]di[ea]nts?(?: list)?, shopping list, what goes in,
  (?:what |things )?you(?:['’]ll| will)? need
`);

const STEPS = buildAlternation(`
  (?:cooking |recipe |step[- ]by[- ]step )?(?:directions?|instructions?|method|steps),
  step[- ]by[- ]step, pr[eé]paration, prep, procedure, process, what (?:to|you) do, how to,
  to (?:make|prepare|cook), how to (?:make|cook|prepare|do)[^.!?]{0,40}
`);

export const NOTES = buildAlternation(`
  (?:(?:recipe|cook['’]?s|chef['’]?s|additional|final|pro|top) )?(?:notes?|tips?)(?: (?:and|&) [a-z]+)?,
  comments?, variations?, substitutions?, storage,
  nutrition(?:al)?(?: (?:facts|info|information))?, (?:special )?equipment(?: needed)?, tools,
  utensils, info, based on, sources?, credits?, references?, contribut(?:ion|or)s?, reviews,
  faqs?, see also
`);

const HEADING_END = String.raw`(?: ?\([^()]*\))?[^\p{L}\p{N}]*$`;

const SECTION_PATTERNS: readonly [SectionKind, RegExp][] = [
  [
    'ingredients-heading',
    new RegExp(`^(?:the )?${INGREDIENTS}(?: for \\d.{0,24}| needed)?${HEADING_END}`, 'iu'),
  ],
  ['steps-heading', new RegExp(`^(?:the )?${STEPS}${HEADING_END}`, 'iu')],
  ['notes-heading', new RegExp(`^${NOTES}${HEADING_END}`, 'iu')],
];

/** Parts of a dish that nobody buys, so that any phrase which ends in one is a heading. */
const MADE_PART = buildAlternation(
  'ingredients, instructions, directions, assembly, layer, to serve, to garnish, to finish, to decorate, to assemble',
);

const WORD = '[^\\s\\d.,:]+';
const FOR_PART = `for (?:the(?: ${WORD}){1,4}|(?:${WORD} ){1,2}${DISH_PART}|${WORD})`;
const PART_HEADING = new RegExp(
  `^(?:(?:ingredients )?${FOR_PART}|(?:the )?${DISH_PART}s?|(?:${WORD} ){0,3}${MADE_PART})$`,
  'i',
);
const SERVING_PART = buildAlternation(`
  toppings?, garnish(?:es)?, accompaniments?, serve with, serving suggestions?, for serving, to serve
`);
const SERVING_HEADING = new RegExp(
  `^(?:optional |suggested |for (?:the )?|to )?${SERVING_PART}(?: ideas| \\(optional\\))?:?$`,
  'i',
);
const SERVING_SUGGESTION = /. to \w+$/i;
const POSSIBLE_PART_HEADING = new RegExp(`^(?:[^ ,()]+ ){1,3}${DISH_PART}$`, 'i');

export function removeColon(text: string): string {
  return text.replace(/ ?:$/, '');
}

export function findSectionKind(text: string): SectionKind | null {
  return SECTION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** True for the heading of what is added at the table: "To serve", "Optional toppings". */
export function isServingHeading(text: string): boolean {
  return SERVING_HEADING.test(text);
}

/** True for words that can only head a part of a recipe: "Crust", "For the sauce". */
export function isPartHeading(text: string): boolean {
  return isServingHeading(text) || (PART_HEADING.test(text) && !SERVING_SUGGESTION.test(text));
}

/** True for words that may be a heading or an ingredient: "Peanut sauce". */
export function isPossiblePartHeading(text: string): boolean {
  return POSSIBLE_PART_HEADING.test(text);
}
