import { convertStep } from '@test/fixtures/conversion';

it.each([
  {
    text: 'Bake the chicken until no longer pink at the bone and the juices run clear.',
    expected: 'Bake the tofu until hot all the way through.',
  },
  {
    text: 'Fry the chicken until golden and the juices run clear, 8 minutes.',
    expected: 'Fry the tofu until golden, 8 minutes.',
  },
  {
    text: 'Grill the chicken until a probe thermometer (away from the bone) reads 165°F (74°C).',
    expected: 'Grill the tofu until hot all the way through.',
  },
  {
    text: 'Grill the chicken to an internal temperature of 165 degrees F.',
    expected: 'Grill the tofu until hot all the way through.',
  },
  {
    text: 'Fry the chicken until crisp (165°F on a meat thermometer).',
    expected: 'Fry the tofu until crisp.',
  },
  {
    text: 'Fry the chicken. A thermometer pushed into the middle should read 74°C. Serve hot.',
    expected: 'Fry the tofu. Serve hot.',
  },
  {
    text: 'Poach the chicken until no longer pink.',
    expected: 'Poach the tofu until hot all the way through.',
  },
  { text: 'Stir until the chicken turns white.', expected: 'Stir until the tofu turns golden.' },
  {
    text: 'Stir until the chicken changes colour.',
    expected: 'Stir until the tofu is lightly browned.',
  },
  {
    text: 'Bake the chicken until cooked through with no pink showing.',
    expected: 'Bake the tofu until cooked through.',
  },
  {
    text: 'Stir the chicken until firm, browned, and no longer pink.',
    expected: 'Stir the tofu until firm, browned, and hot all the way through.',
  },
  {
    text: 'Fry the chicken. If using a thermometer, it should show 165°F.',
    expected: 'Fry the tofu.',
  },
])('rewrites the doneness check in "$text"', ({ text, expected }) => {
  expect(convertStep(['1 lb chicken thighs'], text)).toMatchObject({ text: expected, flag: null });
});

it.each([
  {
    text: 'Grill the steak 4 minutes a side for rare, or 6 minutes for medium.',
    expected: 'Grill the portobellos 4 minutes a side.',
  },
  {
    text: 'Sear the steak until medium-rare.',
    expected: 'Sear the portobellos until well browned.',
  },
  {
    text: 'Sear the steak until dark but still pink inside.',
    expected: 'Sear the portobellos until dark and hot in the center.',
  },
])('rewrites the doneness level in "$text"', ({ text, expected }) => {
  expect(convertStep(['1 lb steak'], text)).toMatchObject({ text: expected, flag: null });
});

it('advises more time after a sear that was meant to leave the meat rare', () => {
  expect(convertStep(['1 lb steak'], 'Sear the steak 1 minute a side for rare.').text).toBe(
    'Sear the portobellos 1 minute a side. Allow a few more minutes if the portobellos are not yet well browned.',
  );
});

it.each([
  'Heat the oil until a thermometer reads 350°F.',
  'Stir until the rice turns opaque.',
  'Set the grill for medium heat.',
])('leaves "%s", which is not about the meat', (text) => {
  expect(convertStep(['1 lb chicken thighs'], `Salt the chicken. ${text}`)).toMatchObject({
    text: `Salt the tofu. ${text}`,
    flag: null,
  });
});
