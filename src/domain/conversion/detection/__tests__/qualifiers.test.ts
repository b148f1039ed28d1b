import { detectInText, getConflictTags } from './scan-text';

it.each([
  '2 tbsp vegan butter',
  '100 g plant-based gouda',
  '1 cup dairy-free unsweetened kefir',
  '200 g gluten-free fusilli',
  '1 cup alcohol-free prosecco',
  '2 gluten-free, egg-free, dairy-free brioche buns',
  '4 vegan and gluten-free croissants',
  '200 g fusilli (gluten-free)',
  '100 g dairy-free milk chocolate',
])('cancels the tags of "%s"', (text) => {
  expect(getConflictTags(text)).toEqual([]);
});

it.each([
  ['8 oz gluten-free egg noodles', ['eggs']],
  ['100 g vegetarian gouda', ['dairy']],
  ['2 tbsp nut-free red pesto', ['dairy']],
  ['1 cup lactose-free milk', ['dairy']],
  ['1 cup lactose-free kefir', ['dairy']],
  ['4 pork-free sausages', ['meat']],
])('cancels only its own tags in "%s"', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it.each([
  ['vegan butter and eggs', ['eggs']],
  ['vegan gouda, sour cream', ['dairy']],
  ['1 cup milk or oat milk', ['dairy']],
  ['1 cup oat milk or milk', ['dairy']],
  ['1 egg or egg replacer', ['eggs']],
])('cancels only for its own food in "%s"', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it.each([
  ['200 g pasta (gluten-free if needed)', ['gluten']],
  ['200 g gluten-free or regular pasta', ['gluten']],
  ['2 tbsp regular or vegan butter', ['dairy']],
  ['4 slices seeded or gluten-free ciabatta', ['gluten']],
  ['1 cup milk / dairy-free', ['dairy']],
  ['2 tbsp butter, vegan or not', ['dairy']],
  ['2 tbsp non-vegan butter', ['dairy']],
  ['100 g gouda (not vegan)', ['dairy']],
  ['1 cup whole or almond milk', ['dairy', 'nuts']],
])('keeps the conflict when the qualifier of "%s" is optional or negated', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it.each([
  '1 cup raisins (no nuts)',
  '1 cup rice, cooked without butter',
  '2 tbsp olive oil instead of butter',
  '1 almond-free apple',
  '1 walnut-sized piece of ginger',
  '1 cup milk-, egg- and almond-free raisins',
])('ignores the absent food of "%s"', (text) => {
  expect(getConflictTags(text)).toEqual([]);
});

it.each([
  ['4 eggs free range', ['eggs']],
  ['1 cup rice, with or without butter', ['dairy']],
  ['9 no-cook lasagna sheets', ['gluten']],
  ['2 tbsp butter - or dairy-free spread', ['dairy']],
])('does not take "%s" for a negation', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it.each([
  ['2 cups buttered peas', ['dairy']],
  ['4 breaded mushrooms', ['gluten']],
  ['6 brandied figs', ['alcohol']],
])('adds the tag of the participle in "%s"', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it.each(['2 tbsp vegan butter', '100 g vegan gouda'])(
  'warns of what "%s" may be made of',
  (text) => {
    expect(detectInText(text, ['dairy', 'soy', 'nuts'])).toEqual({
      conflictTags: [],
      caution: 'May contain nuts or soy — check the label',
    });
  },
);

it.each(['1 cup cream substitute', '100 g feta-style cubes', '1 cup non-dairy kefir'])(
  'makes the tag of the imitation "%s" brand-dependent',
  (text) => {
    expect(detectInText(text, ['dairy'])).toEqual({
      conflictTags: [],
      caution: 'May contain dairy — check the label',
    });
  },
);
