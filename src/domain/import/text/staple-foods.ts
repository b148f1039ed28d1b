import type { Food } from '@domain/guide/guide-schema';

import { buildAlternation } from '../line/word-patterns';

const STAPLE = buildAlternation(`
  almonds, butter, cashews, cheese, chocolate chips, cream, eggs?, flour, honey, margarine, milk,
  nuts, oil, parmesan, peanuts, pecans, pepper, salt, salt (?:and|&) pepper, sesame seeds,
  soy sauce, spray, sprinkles, sugar, walnuts, water
`);
const VARIETY = buildAlternation(
  'all.purpose, black, cooking, olive, peanut, plain, sea, sesame, unsalted, vegetable, whole',
);
const STAPLE_LINE = new RegExp(`^(?:${VARIETY} |some )?${STAPLE}(?:$|,| \\()`, 'i');

/** Generic terms of the food table. */
const STAPLE_KINDS = ['cheese', 'flour', 'herbs', 'nuts', 'oil', 'seeds'];

/** True for a food that is often listed without an amount and seldom names a dish. */
export function isStapleFood(text: string): boolean {
  return STAPLE_LINE.test(text);
}

/** Also true when the food that `text` names is a variety of a staple: feta, pistachios. */
export function isStapleOrVariety(text: string, { genericTerms = [] }: Food): boolean {
  return isStapleFood(text) || genericTerms.some((term) => STAPLE_KINDS.includes(term));
}
