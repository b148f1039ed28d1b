import {
  convertSketch,
  convertStep,
  createAvoidPreferences,
  formatComponents,
} from '@test/fixtures/conversion';

describe('seafood lines', () => {
  it.each([
    { line: '1 lb cooked shrimp', expectedText: '1 lb hearts of palm, drained and sliced' },
    { line: '8 oz lump crabmeat', expectedText: '8 oz hearts of palm, drained and shredded' },
    { line: '8 oz lobster meat', expectedText: '8 oz hearts of palm, drained and cut into chunks' },
    { line: '2 lb clams', expectedText: '12 oz oyster mushrooms, torn' },
    { line: '1 cup clam juice', expectedText: '1 cup vegetable broth' },
  ])('replaces "$line"', ({ line, expectedText }) => {
    expect(convertSketch({ lines: [line] }).lines.flatMap(formatComponents)).toEqual([
      expectedText,
    ]);
  });

  it('replaces halibut without soy', () => {
    const { lines } = convertSketch(
      { lines: ['1 lb halibut fillets'] },
      createAvoidPreferences('fish', 'soy'),
    );
    expect(lines.flatMap(formatComponents)).toEqual([
      '1 lb king oyster mushrooms, halved lengthwise',
    ]);
  });

  it('sends shellfish that is served in its shell to review', () => {
    const { lines } = convertSketch({ title: 'Clams casino', lines: ['12 clams'] });
    expect(lines[0]?.reviewReason).toContain('This dish is built on the shells');
  });
});

describe('seafood steps', () => {
  it.each([
    {
      line: '1 lb cod',
      text: 'Roast until the cod is easily flaked with a fork.',
      expectedText: 'Roast until the tofu is hot all the way through.',
    },
    {
      line: '1 lb cod',
      text: 'Steam the cod until it just flakes.',
      expectedText: 'Steam the tofu until hot all the way through.',
    },
    {
      line: '1 lb cod',
      text: 'Steam the cod until cooked through and opaque.',
      expectedText: 'Steam the tofu until cooked through.',
    },
    {
      line: '1 lb shrimp',
      text: 'Simmer until the shrimp turn pink and curl.',
      expectedText: 'Simmer until the king oyster mushrooms are tender.',
    },
    {
      line: '2 lb mussels',
      text: 'Steam until the mussels open wide (discard any that stay shut).',
      expectedText: 'Steam until the oyster mushrooms are tender.',
    },
    {
      line: '1 lb shrimp',
      text: 'Fry until the shrimp are pink and the meat is opaque.',
      expectedText: 'Fry until the king oyster mushrooms are tender.',
    },
  ])('rewrites the doneness check in "$text"', ({ line, text, expectedText }) => {
    expect(convertStep([line], text)).toMatchObject({ text: expectedText, flag: null });
  });

  it.each([
    {
      line: '2 salmon fillets',
      text: 'Lay the salmon, skin sides down, on the leeks.',
      expectedText: 'Lay the tofu on the leeks.',
    },
    {
      line: '2 salmon fillets',
      text: 'Fry the salmon until the skin is crisp.',
      expectedText: 'Fry the tofu until crisp.',
    },
    {
      line: '1 can tuna',
      text: 'Flake the tuna over the rice.',
      expectedText: 'Break up the chickpeas over the rice.',
    },
    {
      line: '1 lb prawns',
      text: 'Shell and devein the prawns, keeping the tails on.',
      expectedText: 'Trim the king oyster mushrooms.',
    },
    {
      line: '4 anchovies',
      text: 'Stir in the anchovies and cook until the anchovies melt.',
      expectedText: 'Stir in the capers and cook until fragrant.',
    },
    {
      line: '4 anchovies',
      text: 'Fry the anchovies until the anchovies fall apart.',
      expectedText: 'Fry the capers until fragrant.',
    },
    {
      line: '1 lb salmon',
      text: 'Rub the salt over the flesh side of salmon.',
      expectedText: 'Rub the salt over one side of the tofu.',
    },
  ])('rewrites the handling in "$text"', ({ line, text, expectedText }) => {
    expect(convertStep([line], text)).toMatchObject({ text: expectedText, flag: null });
  });

  it.each([
    {
      line: '2 lb mussels',
      text: 'Soak the mussels to get rid of the sand.',
      expectedFlag: 'have no shells or brine',
    },
    {
      line: '1 can tuna',
      text: 'Drain the tuna, reserving the oil.',
      expectedFlag: 'liquid from canned fish',
    },
    {
      line: '1 lb shrimp',
      text: 'Puree the shrimp with the ginger.',
      expectedFlag: 'Raw seafood holds this mixture together',
    },
    {
      line: '1 lb scallops',
      text: 'Pull the small muscle off the scallops.',
      expectedFlag: 'applies only to the original',
    },
  ])('flags "$text"', ({ line, text, expectedFlag }) => {
    expect(convertStep([line], text).flag).toContain(expectedFlag);
  });
});

it('serves a portion of mushrooms for one fillet', () => {
  const step = convertStep(
    ['4 salmon fillets'],
    'Put a salmon fillet on each plate.',
    createAvoidPreferences('fish', 'soy'),
  );
  expect(step.text).toBe('Put a portion of king oyster mushrooms on each plate.');
});

it('keeps mushrooms plural where the shrimp were to curl', () => {
  expect(convertStep(['1 lb shrimp'], 'Stir until the shrimp curl.').text).toBe(
    'Stir until the king oyster mushrooms are tender.',
  );
});

it('adds a minimum time where the shrimp cooked for seconds', () => {
  expect(convertStep(['1 lb shrimp'], 'Blanch the shrimp for 30 seconds.').text).toBe(
    'Blanch the king oyster mushrooms for 30 seconds. The king oyster mushrooms need at least 4 minutes over the heat in all.',
  );
});

it('flags the oil of canned sardines', () => {
  expect(
    convertStep(['1 can sardines'], 'Tip the sardines into the pan with their oil.').flag,
  ).toContain('liquid from canned fish');
});

it('keeps a doneness check while chicken cooks beside the replaced shrimp', () => {
  const steps = ['Add the shrimp and the chicken.', 'Cook until opaque and cooked through.'];

  const result = convertSketch(
    { lines: ['1 lb shrimp', '1 lb chicken thighs'], steps },
    createAvoidPreferences('shellfish'),
  );

  expect(result.steps.at(-1)?.text).toBe('Cook until opaque and cooked through.');
});
