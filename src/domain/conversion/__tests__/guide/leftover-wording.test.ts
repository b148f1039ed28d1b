import { convertSketch, convertStep, formatComponents } from '@test/fixtures/conversion';

it('flags "egg wash" as a verb', () => {
  const step = convertStep(['1 egg, for egg wash'], 'Egg wash with a small brush along the seam.');
  expect(step.flag).toContain('Brush on the');
});

it('flags a skin side that has a condition, in place of deleting it', () => {
  const step = convertStep(['2 salmon fillets'], 'Add the salmon, skin side down if it fits.');
  expect(step.flag).toContain('applies only to the original');
});

it('flags a shape that only the original takes', () => {
  const step = convertStep(['8 oz shrimp'], 'Top each cracker with 1 shrimp curled into a ring.');
  expect(step.flag).toContain('applies only to the original');
});

it('replaces fresh mizithra as a soft cheese', () => {
  const { lines } = convertSketch({ lines: ['1 cup fresh mizithra cheese'] });
  expect(formatComponents(lines[0])).toEqual(['1 cup vegan ricotta']);
});
