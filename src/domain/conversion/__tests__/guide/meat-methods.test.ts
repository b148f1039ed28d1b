import { convertStep, VEGAN } from '@test/fixtures/conversion';

it.each([
  {
    line: '4 chicken thighs',
    text: 'Fry the chicken until the skin is crisp.',
    expected: 'Fry the tofu until crisp.',
  },
  {
    line: '1 lb steak',
    text: 'Carve the steak on a carving board.',
    expected: 'Slice the portobellos on a cutting board.',
  },
  {
    line: '4 pork chops',
    text: 'Rest the pork for 5 minutes so the juices can settle.',
    expected: 'Rest the tofu for 5 minutes.',
  },
  {
    line: '1 lb sausage',
    text: 'Squeeze the sausage out of its casing.',
    expected: 'Remove the vegan sausage from any casing.',
  },
  {
    line: '1 lb ground beef',
    text: 'Spread the beef on a leaf and fry meat side down.',
    expected: 'Spread the plant-based mince on a leaf and fry filling side down.',
  },
  {
    line: '1 lb sausage',
    text: 'Squeeze the sausage from its skin into the wok.',
    expected: 'Crumble the vegan sausage into the wok.',
  },
  {
    line: '4 pork chops',
    text: 'Tip the pork and any collected juices into the wok.',
    expected: 'Tip the tofu into the wok.',
  },
  {
    line: '4 chicken thighs',
    text: 'Fit everything in the dish, thighs skin side up.',
    expected: 'Fit everything in the dish.',
  },
])('rewrites the anatomy in "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text)).toMatchObject({ text: expected, flag: null });
});

it.each([
  {
    text: 'Cover and leave on Low for 2 1/2 hours.',
    expectedFlag: 'long cooking is meant for meat',
  },
  { text: 'Bake for 1 hour.', expectedFlag: 'This time is meant for meat' },
  { text: 'Give it 20 minutes at high pressure.', expectedFlag: 'Pressure cooking is meant for' },
  { text: 'Pound gently so that it is thin.', expectedFlag: 'would break if pounded' },
  { text: 'Allow 25 minutes per pound.', expectedFlag: 'This time is meant for meat' },
  { text: 'Grill for 20 minutes a side.', expectedFlag: 'about 6 minutes a side' },
  { text: 'Leave the pork in the brine.', expectedFlag: 'too salty' },
  { text: 'Wait an hour for the soda to tenderize it.', expectedFlag: 'needs no tenderizing' },
  { text: 'Cut the rind off the pork.', expectedFlag: 'applies only to the original' },
])('flags the method in "$text"', ({ text, expectedFlag }) => {
  expect(convertStep(['4 pork chops'], `Salt the pork. ${text}`).flag).toContain(expectedFlag);
});

it.each(['Cook at once, or chill for 4 hours.', 'Char the peppers and rub off the skin.'])(
  'does not flag "%s"',
  (text) => {
    expect(convertStep(['4 pork chops'], `Salt the pork. ${text}`).flag).toBeNull();
  },
);

it('mashes lentils where the meat is crumbled', () => {
  expect(
    convertStep(['1 lb ground beef'], 'Crumble the beef.', { ...VEGAN, avoid: ['soy'] }).text,
  ).toBe('Mash the lentils.');
});

it('flags the jointing of a leg', () => {
  expect(
    convertStep(['4 chicken legs'], 'Split the legs into thighs and drumsticks.').flag,
  ).toContain('applies only to the original');
});
