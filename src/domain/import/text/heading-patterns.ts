import { buildAlternation } from '../line/word-patterns';

export type SectionKind = 'ingredients-heading' | 'steps-heading' | 'notes-heading';

const INGREDIENTS = buildAlternation(`ingr[eé]di[ea]nts?(?:_list)? shopping_list what_goes_in
  (?:what_|things_)?you(?:['’]ll|_will)?_need`);

const STEPS =
  buildAlternation(`(?:cooking_|recipe_|step[-_]by[-_]step_)?(?:directions?|instructions?|method|steps)
  step[-_]by[-_]step preparation prep procedure process what_(?:to|you)_do how_to to_(?:make|prepare|cook)
  how_to_(?:make|cook|prepare|do)[^.!?]{0,40}`);

export const NOTES =
  buildAlternation(`(?:(?:recipe|cook['’]?s|chef['’]?s|additional|final|pro|top)_)?(?:notes?|tips?)(?:_(?:and|&)_[a-z]+)?
  comments? variations? substitutions? storage nutrition(?:al)?(?:_(?:facts|info|information))?
  (?:special_)?equipment(?:_needed)? tools utensils info based_on sources? credits? references?
  contribut(?:ion|or)s? reviews faqs? see_also`);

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
  'ingredients assembly layers? to_serve to_garnish to_finish to_decorate to_assemble',
);

/** Alone these are headings. After another word they may be products: "soy sauce", "pie crust". */
const DISH_PART =
  buildAlternation(`base batter breading brine cake coating crumble crust decoration dough dressing
  filling frosting ganache garnish(?:es)? glaze icing marinade optional salad sauce sponge streusel stuffing topping`);

const PART_HEADING = new RegExp(
  `^(?:for (?:the )?[^.,:]{2,40}|(?:the )?${DISH_PART}s?|(?:[\\w&]+ ){0,3}${MADE_PART})$`,
  'i',
);
const SERVING_SUGGESTION = /. to \w+$/i;
const POSSIBLE_PART_HEADING = new RegExp(`^(?:[^ ,()]+ ){1,3}${DISH_PART}$`, 'i');

export function findSectionKind(text: string): SectionKind | null {
  return SECTION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** True for words that can only head a part of a recipe: "Crust", "For the sauce". */
export function isPartHeading(text: string): boolean {
  return PART_HEADING.test(text) && !SERVING_SUGGESTION.test(text);
}

/** True for words that may be a heading or an ingredient: "Peanut sauce". */
export function isPossiblePartHeading(text: string): boolean {
  return POSSIBLE_PART_HEADING.test(text);
}
