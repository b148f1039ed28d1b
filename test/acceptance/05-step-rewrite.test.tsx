import { screen, within } from '@testing-library/react-native';

import { adaptRecipe, renderApp } from '../app-driver';
import { PANCAKE_TEXT } from '../fixtures/pancake-text';

/** Returns the smallest element that holds both the number and the edit button of a step. */
function getStepCard(stepNumber: number) {
  let element = screen.getByLabelText(`Step ${stepNumber}`);
  while (!within(element).queryByLabelText(`Edit step ${stepNumber}`)) element = element.parent;
  return within(element);
}

describe('Acceptance check 5: step rewrite', () => {
  beforeEach(async () => {
    await renderApp();
    await adaptRecipe(PANCAKE_TEXT, 'Vegan');
  });

  it('inserts the preparation step before the first use', () => {
    const expectedText =
      'Stir 2 tbsp ground flaxseed into 6 tbsp water. Leave for 10 minutes to thicken.';
    expect(getStepCard(2).getAllByText(expectedText)[0]).toBeVisible();
    expect(getStepCard(2).getByText('New step')).toBeVisible();
  });

  it('renumbers the following steps', () => {
    expect(getStepCard(3).getByText('Whisk in the flax mixture and soy milk.')).toBeVisible();
    expect(getStepCard(4).getByText('Cook in a hot pan.')).toBeVisible();
  });
});
