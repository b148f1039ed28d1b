import { createStep } from '../../recipe-body';
import { addTemperatures } from '../add-temperatures';

function createStepFixture(text: string, highlights: { start: number; end: number }[] = []) {
  return createStep({ id: 'step-1', n: 1, text, highlights });
}

it.each([
  { text: 'Heat to 350°F.', expectedText: 'Heat to 350°F (175°C).' },
  { text: 'Heat to 425 degrees F.', expectedText: 'Heat to 425 degrees F (220°C).' },
  {
    text: 'Bake at 375 degrees for 1 hour',
    expectedText: 'Bake at 375 degrees (190°C) for 1 hour',
  },
  { text: 'Bake at 400F, then 325℉', expectedText: 'Bake at 400F (205°C), then 325℉ (165°C)' },
  { text: 'Fry at 350°F-375°F', expectedText: 'Fry at 350°F-375°F (175–190°C)' },
  { text: 'Bake at 350 for 1 hour', expectedText: 'Bake at 350 (175°C) for 1 hour' },
  { text: 'Cook to 165°F', expectedText: 'Cook to 165°F (74°C)' },
  { text: 'Warm to 105-115°F', expectedText: 'Warm to 105-115°F (41–46°C)' },
])('adds Celsius to "$text"', ({ text, expectedText }) => {
  expect(addTemperatures(createStepFixture(text), 'metric').text).toBe(expectedText);
});

it.each([
  'Heat to 350°F (180°C)',
  'Heat to 180C/350F',
  'Heat to 200°C',
  'Hold at 225°F (107.2°C)',
  'Keep between 170°F and 190°F (77-88°C)',
  'Bake at 180 for 1 hour',
  'Add 350 g flour',
  'Rotate 180 degrees',
  'Add 12 figs',
])('leaves "%s" for a metric cook', (text) => {
  expect(addTemperatures(createStepFixture(text), 'metric').text).toBe(text);
});

it('adds Fahrenheit for a US cook', () => {
  expect(addTemperatures(createStepFixture('Heat to 220°C'), 'us').text).toBe(
    'Heat to 220°C (430°F)',
  );
});

it('adds no second Fahrenheit value to a setting with a fan temperature', () => {
  const text = 'Heat to 200°C/180°C fan/400°F';
  expect(addTemperatures(createStepFixture(text), 'us').text).toBe(text);
});

it('does not read cups as Celsius', () => {
  expect(addTemperatures(createStepFixture('Add 12 c water'), 'us').text).toBe('Add 12 c water');
});

it('keeps highlights on their words', () => {
  const highlights = [
    { start: 0, end: 4 },
    { start: 19, end: 22 },
  ];
  const step = addTemperatures(createStepFixture('Tofu at 350°F with oil', highlights), 'metric');
  expect(step.highlights.map(({ start, end }) => step.text.slice(start, end))).toEqual([
    'Tofu',
    'oil',
  ]);
});
