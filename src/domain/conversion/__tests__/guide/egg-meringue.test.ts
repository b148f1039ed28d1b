import { convertSketch } from '@test/fixtures/conversion';

describe('a crisp aquafaba meringue', () => {
  it.each([
    { oven: '350°F', isFlagged: true },
    { oven: '150C', isFlagged: true },
    { oven: '225°F', isFlagged: false },
    { oven: '120C', isFlagged: false },
  ])('is flagged in an oven at $oven: $isFlagged', ({ oven, isFlagged }) => {
    const { steps } = convertSketch({
      title: 'Pavlova',
      lines: ['4 egg whites'],
      steps: [`Heat the oven to ${oven}.`, 'Whip the egg whites, then bake.'],
    });
    expect(steps.find((step) => !step.isInserted).flag !== null).toBe(isFlagged);
  });

  it.each([
    { text: 'Bake for 25 minutes.', isFlagged: true },
    { text: 'Bake for 90 minutes.', isFlagged: false },
    { text: 'Bake for 1 hour 30 minutes.', isFlagged: false },
  ])('is flagged at "$text": $isFlagged', ({ text, isFlagged }) => {
    const { steps } = convertSketch({
      title: 'Pavlova',
      lines: ['3 egg whites'],
      steps: ['Whip the egg whites.', text],
    });
    expect(steps.at(-1).flag !== null).toBe(isFlagged);
  });
});

describe('a soft aquafaba meringue', () => {
  function convertToppingStep(line: string, text: string) {
    return convertSketch({
      title: 'Plum meringue pie',
      lines: [line],
      steps: ['Stir in the yolks. Whip the whites to peaks.', text],
    }).steps.at(-1);
  }

  it.each([
    { line: '3 eggs, separated', text: 'Bake for 15 minutes.' },
    { line: '3 egg whites', text: 'Bake until the meringue is golden.' },
    { line: '3 egg whites', text: 'Give the meringue 8 minutes in the preheated oven.' },
  ])('made from "$line" is flagged at "$text"', ({ line, text }) => {
    expect(convertToppingStep(line, text).flag).toContain('brown it with a kitchen torch');
  });

  it('is not flagged where a torch browns it', () => {
    expect(convertToppingStep('3 egg whites', 'Brown the meringue with a torch.').flag).toBeNull();
  });

  it('is flagged where it is poached', () => {
    expect(convertToppingStep('3 eggs, separated', 'Poach scoops of meringue.').flag).toContain(
      'dissolves when it is poached',
    );
  });
});
