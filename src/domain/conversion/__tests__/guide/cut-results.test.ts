import { convertStep } from '@test/fixtures/conversion';

it.each([
  {
    line: '1 lb ground beef',
    text: 'Shape the beef into 4 flat hamburgers.',
    expected: 'Shape the plant-based mince into 4 flat patties.',
  },
  {
    line: '2 chicken breasts',
    text: 'Slice the chicken to make 4 thin cutlets.',
    expected: 'Slice the tofu to make 4 thin pieces.',
  },
  {
    line: '4 slices bacon',
    text: 'Cut the bacon into lardons.',
    expected: 'Cut the vegan bacon into pieces.',
  },
])('does not name the replacement twice in "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toBe(expected);
});
