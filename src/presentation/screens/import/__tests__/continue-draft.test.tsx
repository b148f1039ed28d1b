import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, restartApp, waitForSheetToClose } from '@test/app-driver';
import { RECIPE_URL } from '@test/fakes/import-services';
import { findTitleField, submitLink } from '@test/import-driver';

beforeEach(async () => {
  const services = await renderApp();
  await submitLink(RECIPE_URL);
  await findTitleField();
  await restartApp({
    ...services,
    clock: { getCurrentDate: () => new Date('2027-01-09T12:05:00Z') },
  });
  await openTab('Import');
});

it("shows the draft's title and age", () => {
  expect(screen.getByText('Leek soup · edited 5 min ago')).toBeOnTheScreen();
});

it('opens the draft', async () => {
  await pressButton('Continue your draft');

  expect(await findTitleField()).toHaveDisplayValue('Leek soup');
});

it('discards the draft after asking', async () => {
  await pressButton('Discard your draft');
  await pressButton('Discard draft');

  await waitFor(() => expect(screen.queryAllByText('Continue your draft').length).toBe(0));
});

it('keeps the draft when the user declines to discard it', async () => {
  await pressButton('Discard your draft');
  await pressButton('Keep my draft');
  await waitForSheetToClose();

  expect(screen.getByText('Continue your draft')).toBeOnTheScreen();
});
