import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, restartApp } from '@test/app-driver';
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
