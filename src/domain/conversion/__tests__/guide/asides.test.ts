import { convertStep } from '@test/fixtures/conversion';

it.each([
  'Feta is available at Greek markets.',
  'Feta (a brined curd) is sold at Greek markets.',
  'Available at Greek markets.',
  'You can substitute ricotta for the feta.',
  '(Or you could swap the feta for tofu.)',
  'Note: For a dairy-free salad, leave out the feta.',
])('drops the remark "%s"', (remark) => {
  expect(convertStep(['1 cup feta'], `Add the feta. ${remark}`)).toMatchObject({
    text: 'Add the vegan feta.',
    flag: null,
  });
});

it('drops a footnote that explains the original', () => {
  expect(convertStep(['1 cup feta'], 'A salty white cheese; sold at Greek markets.').text).toBe(
    'Skip this step: the swap does not need it.',
  );
});

it('keeps an instruction that mentions a shop', () => {
  expect(convertStep(['1 cup feta'], 'Add the feta (it is sold in most shops).').text).toBe(
    'Add the vegan feta (it is sold in most shops).',
  );
});

it('keeps a tip that has a doneness check', () => {
  expect(
    convertStep(['1 cup feta'], 'You can swap the feta, but heat the dish to 165°F.').text,
  ).toBe('You can swap the vegan feta, but heat the dish to 165°F.');
});

it('drops a remark that the original is a substitute', () => {
  const step = convertStep(['1 lb cod'], 'Slice the cod. Frozen cod makes a fine substitute.');
  expect(step.text).toBe('Slice the tofu.');
});

it.each(['Try hake instead of cod.', 'If using cod, slice it. If using hake, dice it.'])(
  'flags two foods with one swap in "%s"',
  (text) => {
    expect(convertStep(['1 lb cod', '1 lb hake'], text).flag).toContain('now both tofu');
  },
);
