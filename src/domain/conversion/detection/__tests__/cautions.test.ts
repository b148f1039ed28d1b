import { detectInText } from './scan-text';

it.each([
  ['100 g dark chocolate', 'dairy'],
  ['1 stock cube', 'gluten'],
  ['2 tbsp curry paste', 'shellfish'],
  ['50 g parmesan', 'meat'],
  ['1 cup oats', 'gluten'],
] as const)('names the brand-dependent tag of "%s" without a conflict', (text, tag) => {
  expect(detectInText(text, [tag])).toEqual({
    conflictTags: [],
    caution: `May contain ${tag} — check the label`,
  });
});

it.each([
  ['Oil for frying the fish', 'fish'],
  ['2 tbsp sherry or cider vinegar', 'alcohol'],
  ['1 cup parsnip flour', 'gluten'],
  ['400 g tofu or mince', 'meat'],
] as const)('names the tag of the doubtful food in "%s" without a conflict', (text, tag) => {
  expect(detectInText(text, [tag])).toEqual({
    conflictTags: [],
    caution: `May contain ${tag} — check the label`,
  });
});

it.each([
  '1 cup garlic skordalia',
  '1 cup skordalia (garlic and potato)',
  '2 tbsp zorblat sauce',
  'Salt and skordalia',
  'Rice, skordalia, lime',
  '200 g de farine',
  '200 g 牛奶',
  '2 cups',
])('does not vouch for "%s"', (text) => {
  expect(detectInText(text, ['nuts'])).toEqual({
    conflictTags: [],
    caution: 'Not recognized — check the label',
  });
});

it.each([
  '2 large ripe tomatoes, deseeded and roughly chopped',
  '3 Zorblat Farms carrots peeled',
  'Juice of ½ lemon',
  '4 cloves of garlic',
  '2 crisp apples',
  '1 head crunchy lettuce',
  '200 g button or cremini mushrooms',
  'Garnish: chopped parsley',
])('gives no caution for the plain line "%s"', (text) => {
  expect(detectInText(text, ['dairy', 'gluten', 'meat']).caution).toBeNull();
});

it('gives no caution for a tag that is not restricted', () => {
  expect(detectInText('100 g dark chocolate', ['fish']).caution).toBeNull();
});

it('gives no caution for an unknown food when nothing is restricted', () => {
  expect(detectInText('1 cup garlic skordalia', []).caution).toBeNull();
});
