import { buildAlternation } from '../line/word-patterns';

const STAPLE = buildAlternation(`
  almonds, butter, cashews, cheese, cream, eggs?, flour, honey, milk, nuts, oil, parmesan, peanuts,
  pecans, pepper, salt, salt (?:and|&) pepper, sesame seeds, soy sauce, spray, sugar, walnuts, water
`);
const VARIETY = buildAlternation(
  'all.purpose, black, cooking, olive, peanut, plain, sea, sesame, unsalted, vegetable, whole',
);
const STAPLE_LINE = new RegExp(`^(?:${VARIETY} |some )?${STAPLE}(?:$|,| \\()`, 'i');

/** True for a food that is often listed without an amount and seldom names a dish. */
export function isStapleFood(text: string): boolean {
  return STAPLE_LINE.test(text);
}
