import { convertSketch, convertStep, VEGAN } from '@test/fixtures/conversion';

const STRICT = { ...VEGAN, avoid: ['soy', 'nuts', 'gluten'] };

it.each([
  {
    line: '4 chicken thighs',
    text: 'Wash the chicken in cold water, then pat it dry.',
    expected: 'Pat the tofu dry.',
  },
  {
    line: '2 steaks',
    text: 'Sear the steaks to your preferred doneness.',
    expected: 'Sear the portobellos until well browned.',
  },
  {
    line: '1 lb ground lamb',
    text: 'Plate the lamb meatballs.',
    expected: 'Plate the plant-based meatballs.',
  },
  {
    line: '1 lb ground beef',
    text: 'Fry the beef (15% fat) briskly.',
    expected: 'Fry the plant-based mince briskly.',
  },
  {
    line: '4 slices bacon',
    text: 'Fry the bacon. Pour some water into the drippings in the wok.',
    expected: 'Fry the vegan bacon. Pour some water into the wok.',
  },
])('rewrites "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text)).toMatchObject({ text: expected, flag: null });
});

it('stirs lentils instead of breaking them up', () => {
  const step = convertStep(
    ['1 lb ground beef'],
    'Fry the beef, breaking it up with a fork.',
    STRICT,
  );
  expect(step.text).toBe('Fry the lentils, stirring.');
});

it('chops mushrooms instead of crumbling them', () => {
  const step = convertStep(['4 slices bacon'], 'Fry the bacon until crisp, then crumble.', STRICT);
  expect(step.text).toBe('Fry the smoky mushrooms until crisp, then chop.');
});

it.each([
  'Tie the chicken in two places.',
  'Strip the meat from the chicken.',
  'Take off the meat, returning it to the pot.',
  'Cut the fatty ends off the chicken.',
])('flags the butchering in "%s"', (text) => {
  expect(convertStep(['4 chicken thighs'], text).flag).toContain(
    'applies only to the original meat',
  );
});

it('flags a replacement that would be thrown away', () => {
  const step = convertStep(['2 slices bacon'], 'Simmer for 10 minutes, then discard the bacon.');
  expect(step.flag).toContain('only there for its flavor');
});

it('adds oil where a step counts on the fat in the same pan', () => {
  const step = convertStep(
    ['4 slices bacon', '1 leek'],
    'Fry the bacon. Soften the leek in the same pan.',
  );
  expect(step.text).toContain('in the same pan with a little oil.');
});

it('drops the juices that collected under the meat', () => {
  const step = convertStep(['4 pork chops'], 'Add the pork with the juices that have collected.');
  expect(step.text).toBe('Add the tofu.');
});

it.each([
  { text: 'Brown the beef in a wok.', hasOil: true },
  { text: 'Warm the oil. Brown the beef in a wok.', hasOil: false },
])('asks for oil only in a dry pan: "$text"', ({ text, hasOil }) => {
  expect(convertStep(['1 lb ground beef'], text).text.includes('with a little oil')).toBe(hasOil);
});

it('shortens the frying time of vegan bacon', () => {
  expect(convertStep(['4 slices bacon'], 'Fry the bacon for 12 minutes.').text).toBe(
    'Fry the vegan bacon for about 5 minutes.',
  );
});

it('drops the contrast with the fat that stayed in the pan', () => {
  expect(
    convertStep(['4 slices bacon'], 'Lift out the bacon but keep the fat in the wok.').text,
  ).toBe('Lift out the vegan bacon and add a little oil to the wok.');
});

it.each([
  { line: '2 lb pork shank, cubed', expectedName: /tofu|seitan|mushroom|jackfruit/ },
  { line: '2 lb beef top butt, cubed', expectedName: /portobello/ },
  { line: '1 lb turkey or beef kielbasa', expectedName: /sausage/ },
])('replaces "$line" with a food of its kind', ({ line, expectedName }) => {
  expect(convertSketch({ lines: [line] }).lines[0].components[0].name).toMatch(expectedName);
});
