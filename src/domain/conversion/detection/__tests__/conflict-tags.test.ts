import { detectInText, getConflictTags } from './scan-text';

it.each([
  ['8 oz egg noodles', ['gluten', 'eggs']],
  ['2 cups rice (cooked in butter)', ['dairy']],
  ['3 tbsp olive oil or lard', ['meat']],
  ['Chives and crumbled feta, to finish', ['dairy']],
  ['1 cup zorblat with walnuts', ['nuts']],
  ['Peas and prawns heads removed', ['shellfish']],
  ['2 tbsp butter flavored with sage', ['dairy']],
  ['1 onion and 2 to 3 eggs', ['eggs']],
  ['Oil for frying and butter for serving', ['dairy']],
  ['2 tbsp cornstarch (or more flour)', ['gluten']],
])('scans the whole of "%s"', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it.each([
  ['1 can coconut milk', []],
  ['70 g peanut butter', ['peanuts']],
  ['400 g butter beans', []],
  ['1 tsp cream of tartar', []],
  ['1 eggplant', []],
  ['¼ tsp nutmeg', []],
  ['1 cup buckwheat', []],
  ['17 g cornflour', []],
  ['1 cup brown rice flour', []],
  ['3 tbsp dry white wine vinegar', []],
  ['1 cup roasted peanut butter', ['peanuts']],
])('takes the longest whole phrase of "%s"', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it('does not match a phrase across punctuation', () => {
  expect(getConflictTags('oats, milk')).toEqual(['dairy']);
});

it.each([
  ['Worcestershire', ['fish']],
  ['soy sauce', ['gluten', 'soy']],
  ['pesto', ['dairy', 'nuts']],
  ['Nutella', ['dairy', 'nuts', 'soy']],
  ['half-and-half', ['dairy']],
  ['yolks', ['eggs']],
  ['panko', ['gluten']],
  ['dashi', ['fish']],
  ['mirin', ['alcohol']],
  ['gochujang', ['soy']],
  ['paneer', ['dairy']],
  ['guanciale', ['meat']],
  ['orzo', ['gluten']],
  ['Kahlúa', ['alcohol']],
])('knows what %s hides', (name, expectedTags) => {
  expect(getConflictTags(`100 g ${name}`)).toEqual(expectedTags);
});

it.each([
  ['gelatin', ['meat']],
  ['lard', ['meat']],
  ['suet', ['meat']],
  ['marshmallows', ['meat']],
  ['Parmigiano-Reggiano', ['dairy', 'meat']],
  ['parmesan', ['dairy']],
  ['mussels', ['shellfish']],
  ['squid', ['shellfish']],
  ['pine nuts', ['nuts']],
  ['chestnuts', ['nuts']],
  ['coconut', []],
  ['oats', []],
  ['vanilla extract', ['alcohol']],
  ['red wine vinegar', []],
  ['ghee', ['dairy']],
])('classifies the borderline food %s', (name, expectedTags) => {
  expect(getConflictTags(`100 g ${name}`)).toEqual(expectedTags);
});

it.each([
  ['2 ribs of celery', []],
  ['2 marlin steaks', ['fish']],
  ['4 hake fillets or steaks', ['fish']],
  ['1 trout, skin and bones removed', ['fish']],
  ['100 g goat gouda', ['dairy']],
  ['1 green pepper, ribs removed', []],
  ['For the cake: 2 eggs', ['eggs']],
  ['500 g mince', ['meat']],
  ['2 lb ribs', ['meat']],
  ['1 glass rosé', ['alcohol']],
  ['1 rose, petals only', []],
])('reads the ambiguous word of "%s" from its context', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});

it('reports only the restricted tags', () => {
  expect(detectInText('8 oz egg noodles', ['eggs', 'dairy']).conflictTags).toEqual(['eggs']);
});
