import { getRecipeCover } from '../recipe-cover';

it.each([
  { rule: 'the dish over its ingredient', title: 'Carrot cake', expectedEmoji: '🍰' },
  { rule: 'the last dish', title: 'Taco salad', expectedEmoji: '🥗' },
  { rule: 'the dish over its side', title: 'Green curry with rice', expectedEmoji: '🍛' },
  { rule: 'the longer term', title: 'Thai fish cakes', expectedEmoji: '🧆' },
  { rule: 'a plural with accents', title: 'CRÊPES', expectedEmoji: '🥞' },
  { rule: 'a plate for an unknown dish', title: '', expectedEmoji: '🍽️' },
])('chooses $rule', ({ title, expectedEmoji }) => {
  expect(getRecipeCover(title).emoji).toBe(expectedEmoji);
});
