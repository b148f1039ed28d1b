import { convertSketch, formatComponents, VEGAN } from '@test/fixtures/conversion';

it.each([
  { title: 'Holiday dinner', line: '1 (14 lb) turkey', expectedReason: 'whole roast' },
  { title: 'Glazed ham', line: '1 (7 lb) sliced ham', expectedReason: 'whole roast' },
  { title: 'Sunday lunch', line: '1 (4 lb) chicken', expectedReason: 'whole roast' },
  { title: 'Beef tartare', line: '8 oz sirloin, diced', expectedReason: 'served raw' },
  { title: 'Roast chicken', line: '1 large chicken', expectedReason: 'whole roast' },
  { title: 'Boiled dinner', line: '4 lb corned beef', expectedReason: 'whole roast' },
])('reviews "$line" in "$title"', ({ title, line, expectedReason }) => {
  const { lines } = convertSketch({
    title,
    lines: [line],
    steps: ['Rub the meat with salt and heat the oven.'],
  });
  expect(lines[0].reviewReason).toContain(expectedReason);
});

it('replaces a cut-up chicken with slabs of its boneless weight', () => {
  const { lines } = convertSketch({ lines: ['1 (4 lb) chicken, jointed'] });
  expect(formatComponents(lines[0])).toEqual([
    '2½ lb extra-firm tofu, pressed and cut into thick slabs',
  ]);
});

it('replaces chicken that is already cooked with a food that is ready to eat', () => {
  const { lines } = convertSketch({ lines: ['1 lb chicken breast, poached'] });
  expect(formatComponents(lines[0])).toEqual(['1 lb plant-based chicken, cooked']);
});

it('chooses jackfruit when a later sentence shreds the meat', () => {
  const { lines } = convertSketch({
    lines: ['1 lb flank steak'],
    steps: ['Lift out the steak. Shred finely.'],
  });
  expect(formatComponents(lines[0])).toEqual(['1 lb young jackfruit, drained']);
});

it('steams a cauliflower steak before it is cooked like a cutlet', () => {
  const { steps } = convertSketch(
    { lines: ['1 lb pork chops'], steps: ['Grill the pork for 2 minutes.'] },
    { ...VEGAN, avoid: ['soy'] },
  );
  expect(steps[0].text).toBe(
    'Slice 1 lb cauliflower thickly through the core. Steam for 5 minutes and pat dry.',
  );
});

it('keeps bacon in slices when it wraps another food', () => {
  const { lines } = convertSketch(
    { lines: ['4 slices bacon', '4 dates'], steps: ['Wrap each date in bacon and bake.'] },
    { ...VEGAN, avoid: ['soy'] },
  );
  expect(formatComponents(lines[0])).toEqual(['4 slices vegan bacon']);
});

it('flags a cut that is rolled around a filling', () => {
  const { steps } = convertSketch({
    lines: ['4 chicken cutlets'],
    steps: ['Fold the chicken over the spinach.', 'Pin with a toothpick.'],
  });
  expect(steps[0].flag).toContain('would break if rolled or stuffed');
});

it('flags meat that turns the water into broth', () => {
  const { steps } = convertSketch({
    lines: ['2 chicken breasts', '6 cups water'],
    steps: ['Simmer the chicken in the water.', 'Season the broth.'],
  });
  expect(steps[0].flag).toContain('Use vegetable broth for the water');
});

it.each([
  { text: 'Bake the meatballs.', expectedOptionId: 'ground-beef-beans' },
  { text: 'Simmer the meatballs.', expectedOptionId: 'ground-beef-plant' },
])('chooses a mixture that holds together in "$text"', ({ text, expectedOptionId }) => {
  const { lines } = convertSketch(
    { lines: ['1 lb ground beef'], steps: ['Shape the beef.', text] },
    { ...VEGAN, avoid: ['soy'] },
  );
  expect(lines[0].optionId).toBe(expectedOptionId);
});

it('reads shredded pork in a stir-fry as strips', () => {
  const { lines } = convertSketch({ title: 'Pork stir-fry', lines: ['1 lb pork loin, shredded'] });
  expect(lines[0].optionId).toBe('pork-tofu');
});

it('keeps a sausage whole when it is grilled', () => {
  const { lines } = convertSketch(
    { lines: ['1 lb sausage, cut into chunks'], steps: ['Grill the sausage.'] },
    { ...VEGAN, avoid: ['soy'] },
  );
  expect(lines[0].optionId).toBe('sausage-vegan');
});

it('replaces tofu that is blended with a food that blends', () => {
  const { lines } = convertSketch(
    { lines: ['14 oz firm tofu'], steps: ['Whizz the tofu in a blender.'] },
    { ...VEGAN, avoid: ['soy'] },
  );
  expect(formatComponents(lines[0])).toEqual(['2 cups white beans, cooked']);
});

it.each([
  { line: '2 cups beef bouillon', expected: '2 cups mushroom broth' },
  { line: '2 tsp beef bouillon', expected: '2 tsp vegan bouillon' },
])('reads from the unit whether "$line" is made up', ({ line, expected }) => {
  expect(formatComponents(convertSketch({ lines: [line] }).lines[0])).toEqual([expected]);
});

it('replaces sliced corned beef', () => {
  expect(convertSketch({ lines: ['8 oz corned beef, sliced'] }).lines[0].optionId).toBe(
    'corned-beef-seitan',
  );
});

it('replaces a roast that is cut into cubes', () => {
  const { lines } = convertSketch({ lines: ['2 lb beef roast or New York strip, cubed'] });
  expect(lines[0].state).toBe('replaced');
});

it('replaces a ground steak with mince', () => {
  expect(convertSketch({ lines: ['1 lb ribeye, ground'] }).lines[0].optionId).toBe('steak-mince');
});

it('crumbles the replacement for bulk sausage', () => {
  const { lines } = convertSketch({ lines: ['1 lb bulk sausage'] });
  expect(formatComponents(lines[0])).toEqual(['1 lb vegan sausage, crumbled']);
});
