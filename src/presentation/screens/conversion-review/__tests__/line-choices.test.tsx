import { screen, within } from '@testing-library/react-native';

import {
  adaptRecipe,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  waitForSheetToClose,
} from '@test/app-driver';
import { PANCAKE_TEXT } from '@test/fixtures/pancake-text';

async function enterOwnReplacement(text: string) {
  await pressButton(/^1 cup milk,/);
  await pressButton('Use my own');
  await enterText('Your replacement', text);
  await pressButton('Use this');
  await waitForSheetToClose();
}

async function chooseForMilk(buttonName: string) {
  await pressButton(/^1 cup milk,/);
  await pressButton(buttonName);
  await waitForSheetToClose();
}

beforeEach(async () => {
  await renderApp();
  await adaptRecipe(PANCAKE_TEXT, 'Vegan');
});

it('counts the replaced and the unchanged lines', () => {
  expect(screen.getByText('2 replaced')).toBeVisible();
  expect(screen.getByText('1 unchanged')).toBeVisible();
});

it('shows the safety banner', () => {
  expect(screen.getByText('Review before cooking; check labels and cross-contact.')).toBeVisible();
});

it('reads a swap as one sentence', () => {
  expect(
    screen.getByLabelText('2 eggs, replaced by 2 tbsp ground flaxseed and 6 tbsp water.'),
  ).toBeVisible();
});

it('states the inferred role in the picker', async () => {
  await pressButton(/^2 eggs,/);
  expect(screen.getByText(/^In this recipe .* together\.$/)).toBeOnTheScreen();
});

it('disables an option that conflicts and says why', async () => {
  await pressButton(/^2 eggs,/);
  const [option] = screen.getAllByRole('radio', { disabled: true });
  expect(within(option).getByText(/^Not vegan: /)).toBeOnTheScreen();
});

it('puts another option into the directions', async () => {
  await pressButton(/^1 cup milk,/);
  await pressControl('radio', 'Oat milk');
  await waitForSheetToClose();
  expect(screen.getByText('Whisk in the flax mixture and oat milk.')).toBeOnTheScreen();
});

it("puts the user's own replacement into the directions", async () => {
  await enterOwnReplacement('1 cup rice milk');
  expect(screen.getByText('Whisk in the flax mixture and rice milk.')).toBeOnTheScreen();
});

it("marks the user's own replacement for review when it conflicts", async () => {
  await enterOwnReplacement('1 cup kefir');
  expect(screen.getByLabelText(/^1 cup milk, needs review\. .*dairy/)).toBeVisible();
});

it('drops an omitted ingredient from the directions', async () => {
  await chooseForMilk('Leave it out');
  expect(screen.getByText('Whisk in the flax mixture.')).toBeOnTheScreen();
});

it('says what the recipe contains when the user keeps a restricted line', async () => {
  await chooseForMilk('Keep it');
  expect(screen.getByText('Contains dairy')).toBeVisible();
});

it("returns to the app's choice on undo", async () => {
  await chooseForMilk('Keep it');
  await chooseForMilk('Undo my choice');
  expect(screen.getByLabelText(/^1 cup milk, replaced by/)).toBeVisible();
});

it('offers options for an unchanged line that the guide knows', async () => {
  await pressButton(/cups flour, unchanged/);
  await pressControl('radio', 'Bread flour');
  await waitForSheetToClose();
  expect(screen.getByText('Sift the bread flour into a bowl.')).toBeOnTheScreen();
});
