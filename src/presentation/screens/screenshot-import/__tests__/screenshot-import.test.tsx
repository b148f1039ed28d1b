import { screen } from '@testing-library/react-native';

import { createFailure } from '@domain/result';
import { pressButton, renderApp, waitForSheetToClose } from '@test/app-driver';
import { createFakeImagePicker, createFakePermissions } from '@test/fakes/import-services';
import { OFFLINE_CONNECTIVITY } from '@test/fakes/services';
import { findTitleField, openSource } from '@test/import-driver';

const FAILING_PICKER = { pickImages: async () => createFailure('pick-failed') };

it('reads the pages in the order that the user sets', async () => {
  await renderApp({ imagePicker: createFakeImagePicker('back.jpg', 'front.jpg') });
  await openSource('Screenshot');

  await pressButton('Page 2');
  await pressButton('Move earlier');
  await pressButton('Close');
  await waitForSheetToClose();
  await pressButton('Read recipe');

  expect(await findTitleField()).toHaveDisplayValue('Oat biscuits');
});

it('names the page without text, and reads the rest once it is removed', async () => {
  await renderApp({ imagePicker: createFakeImagePicker('front.jpg', 'dish.jpg') });
  await openSource('Screenshot');
  await pressButton('Read recipe');
  await screen.findByText(/^No text found in page 2/);

  await pressButton('Remove page 2');
  await pressButton('Read recipe');

  expect(await findTitleField()).toHaveDisplayValue('Oat biscuits');
});

it.each([
  {
    situation: 'the picker is cancelled',
    overrides: { imagePicker: createFakeImagePicker() },
    expectedTitle: 'Pick your screenshots',
  },
  {
    situation: 'access is denied',
    overrides: { permissions: createFakePermissions(false) },
    expectedTitle: 'Photo access is off',
  },
  {
    situation: 'a photo does not load offline',
    overrides: { imagePicker: FAILING_PICKER, connectivity: OFFLINE_CONNECTIVITY },
    expectedTitle: 'Needs internet connection',
  },
  {
    situation: 'a photo does not load online',
    overrides: { imagePicker: FAILING_PICKER },
    expectedTitle: "That photo couldn't be opened",
  },
])('shows "$expectedTitle" when $situation', async ({ overrides, expectedTitle }) => {
  await renderApp(overrides);

  await openSource('Screenshot');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
