import { convertSketch, convertStep } from '@test/fixtures/conversion';

it('drops the trimming of a rind that the replacement lacks', () => {
  expect(
    convertStep(['4 oz gouda'], 'Trim the rind from the gouda, then heat the oven.').text,
  ).toBe('Heat the oven.');
});

it.each([
  { text: 'Fish out the parmesan rind and add the kale.', expected: 'Add the kale.' },
  { text: 'Discard the thyme and the rind.', expected: 'Discard the thyme.' },
  { text: 'Remove the rind and bay leaves.', expected: 'Remove the bay leaves.' },
])('takes out no rind that has dissolved in "$text"', ({ text, expected }) => {
  const { steps } = convertSketch({
    lines: ['1 parmesan rind'],
    steps: ['Drop in the parmesan rind.', text],
  });
  expect(steps[1]).toMatchObject({ text: expected, flag: null });
});

it('does not call a powder a piece', () => {
  expect(convertStep(['1 parmesan rind'], 'Drop in the piece of parmesan rind.').text).toBe(
    'Drop in the nutritional yeast.',
  );
});

it('flags cheese that is baked into crisps', () => {
  expect(
    convertStep(['1 cup parmesan'], 'Spoon the parmesan in flat piles on a tray.').flag,
  ).toContain('will not bake into crisps');
});

it('calls melted chips chocolate', () => {
  expect(convertStep(['1 cup white chocolate chips'], 'Cool the chocolate mixture.').text).toBe(
    'Cool the vegan white chocolate mixture.',
  );
});

it('heats the oil that replaces bacon fat', () => {
  expect(convertStep(['2 tbsp bacon fat'], 'Melt the bacon fat.').text).toBe(
    'Heat the paprika oil.',
  );
});

it.each(['Do not use skim milk here.', 'Whole milk works best.', 'I prefer full-fat milk.'])(
  'drops the advice "%s"',
  (advice) => {
    expect(convertStep(['1 cup milk'], `Warm the pan. ${advice}`).text).toBe('Warm the pan.');
  },
);

it('keeps an instruction that names the fat content', () => {
  expect(convertStep(['1 cup milk'], 'Use whole milk to thin it.').text).toBe(
    'Use soy milk to thin it.',
  );
});

it('does not warn that vegan cream turns into butter', () => {
  expect(convertStep(['1 cup heavy cream'], 'Stop before the cream turns into butter.').text).toBe(
    'Stop before the vegan cream turns grainy.',
  );
});
