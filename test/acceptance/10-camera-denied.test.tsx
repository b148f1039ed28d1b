import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/app-driver';
import { createFakePermissions } from '@test/fakes/import-services';
import { mockAppState, openSource } from '@test/import-driver';

async function openDeniedCamera() {
  const permissions = createFakePermissions(false);
  await renderApp({ permissions });
  await openSource('Camera');
  await screen.findByRole('heading', { name: 'Camera access is off' });
  return permissions;
}

it('explains how to allow the camera', async () => {
  await openDeniedCamera();

  expect(screen.getByText(/open Settings, choose Spoonswap and turn on Camera/)).toBeOnTheScreen();
});

it('offers Paste text instead', async () => {
  await openDeniedCamera();

  await pressButton('Paste text');

  expect(await screen.findByLabelText('Recipe text')).toBeOnTheScreen();
});

it('starts the camera on return from allowing it in Settings', async () => {
  const returnToApp = mockAppState();
  const permissions = await openDeniedCamera();
  permissions.openSettings = async () => void (permissions.isGranted = true);

  await pressButton('Open Settings');
  await returnToApp();

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});
