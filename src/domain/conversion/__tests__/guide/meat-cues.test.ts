import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

it.each([
  {
    line: '2 sirloin steaks',
    text: 'Sear the steaks until they start to firm.',
    expected: 'Sear the portobellos until they start to soften.',
  },
  {
    line: '1 lb shrimp',
    text: 'Bake the shrimp until firm.',
    expected: 'Bake the king oyster mushrooms until tender.',
  },
  {
    line: '4 pork chops',
    text: 'Roast the pork until firm to the touch.',
    expected: 'Roast the tofu until golden.',
  },
  {
    line: '4 pork chops',
    text: 'Sear the pork until white around the edges.',
    expected: 'Sear the tofu until golden around the edges.',
  },
  {
    line: '4 slices ham',
    text: 'Warm the ham until juicy.',
    expected: 'Warm the vegan ham until hot.',
  },
  {
    line: '4 pork chops',
    text: 'Fry until the pork loses its pink color and starts to brown.',
    expected: 'Fry until the tofu starts to brown.',
  },
  {
    line: '4 sausages',
    text: 'Prick the sausages so they do not burst.',
    expected: 'Prick the vegan sausages.',
  },
  {
    line: '1 (5 oz) can tuna',
    text: 'Flake the tuna into small pieces.',
    expected: 'Lightly mash the chickpeas.',
  },
  {
    line: '4 pork chops',
    text: 'Weave the pork onto skewers.',
    expected: 'Thread the tofu onto skewers.',
  },
  {
    line: '2 sirloin steaks',
    text: 'Top with a slice of steak.',
    expected: 'Top with a slice of portobello.',
  },
])('rewrites the cue of the original in "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toBe(expected);
});

it('keeps "until firm" for chilling', () => {
  expect(convertStep(['4 pork chops'], 'Chill the pork until firm.').text).toBe(
    'Chill the tofu until firm.',
  );
});

it('does not wait for a replacement of mixed seafood to open', () => {
  const step = convertStep(
    ['1 lb mixed seafood'],
    'Steam until the seafood opens.',
    createAvoidPreferences('shellfish'),
  );
  expect(step.text).toBe('Steam until the oyster mushrooms are cooked through.');
});

it.each([
  { text: 'Fry the chops, 2 at a time.', expected: 'Fry the tofu, a few pieces at a time.' },
  { text: 'Scatter sage among the chops.', expected: 'Scatter sage among the pieces of tofu.' },
  { text: 'Cut the chops into 3 strips each.', expected: 'Cut the tofu into strips.' },
])('does not count tofu in "$text"', ({ text, expected }) => {
  expect(convertStep(['4 pork chops'], text).text).toBe(expected);
});

it.each([
  {
    text: 'Fry the bacon. Add leeks to the bacon drippings.',
    expected: 'Add leeks to the pan with a little oil.',
  },
  { text: 'Add oil if your bacon is very lean.', expected: 'Add oil as needed.' },
  {
    text: 'Lift out the bacon, leaving the fat in the pan, chop and set aside.',
    expected: 'Lift out the vegan bacon (add a little oil to the pan), chop and set aside.',
  },
])('supplies oil in a whole sentence for "$text"', ({ text, expected }) => {
  expect(convertStep(['4 slices bacon'], text).text).toContain(expected);
});

it.each([
  {
    line: '4 pork chops',
    text: 'Grill the pork for 30 minutes.',
    expected: 'Check the tofu after 12 minutes',
  },
  {
    line: '4 pork chops',
    text: 'Fry the pork for 18 minutes.',
    expected: 'Check the tofu after 6 minutes',
  },
  {
    line: '4 sausages',
    text: 'Boil the sausages for 30 minutes.',
    expected: 'only the last 10 minutes',
  },
])('adds a shorter time to "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toContain(expected);
});

it('keeps a long round time for a swap that takes 2 minutes more', () => {
  expect(convertStep(['1 lb shrimp'], 'Simmer the shrimp for 20 minutes.').text).toBe(
    'Simmer the king oyster mushrooms for 20 minutes.',
  );
});

it('states a sentence once that two flags share', () => {
  const step = convertStep(
    ['2 lb beef shank', '3 quarts water'],
    'Simmer the beef in 3 quarts water, then strain the broth.',
  );
  expect(step.flag.match(/makes a broth/g)).toHaveLength(1);
});

it('flags a long time that follows a rewritten doneness check', () => {
  const step = convertStep(['4 pork chops'], 'Bake the pork until no longer pink, about 2 hours.');
  expect(step.flag).toContain('This long cooking is meant for meat');
});

it('does not combine the only food left of a list', () => {
  const step = convertStep(
    ['1 lb ground beef', '1 lb ground pork'],
    'Combine the beef and pork in a bowl.',
  );
  expect(step.text).toBe('Place the plant-based mince in a bowl.');
});

it('asks for oil where a dry skillet is heated a sentence earlier', () => {
  const step = convertStep(
    ['1 lb ground beef'],
    'Heat a wide skillet over high heat. Add the beef.',
  );
  expect(step.text).toContain('Heat a little oil in a wide skillet');
});
