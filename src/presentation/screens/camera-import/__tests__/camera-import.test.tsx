import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '@test/app-driver';
import { createFakeCameraPreview } from '@test/fakes/camera-preview';
import {
  createFakeIncomingShares,
  createFakeTemporaryImages,
  RECIPE_URL,
} from '@test/fakes/import-services';
import { findTitleField, openSource } from '@test/import-driver';

async function openCamera(...photoUris: string[]) {
  const temporaryImages = createFakeTemporaryImages();
  await renderApp({ temporaryImages }, createFakeCameraPreview(...photoUris));
  await openSource('Camera');
  return temporaryImages;
}

it('reads two photos as one recipe', async () => {
  await openCamera('front.jpg', 'back.jpg');

  await pressButton('Take photo');
  await pressButton('Add page');
  await pressButton('Take photo');
  await pressButton('Continue with 2 pages');
  await pressButton('Read recipe');

  expect(await findTitleField()).toHaveDisplayValue('Oat biscuits');
  expect(await screen.findByLabelText('Text of step 2')).toHaveDisplayValue('Bake for 12 minutes.');
});

it('turns the torch on', async () => {
  await openCamera();

  await pressControl('switch', 'Flashlight');

  expect(screen.getByLabelText('Camera preview, torch on')).toBeOnTheScreen();
});

it('deletes the photo that a retake replaces', async () => {
  const { deletedUris } = await openCamera('blurred.jpg', 'front.jpg');

  await pressButton('Take photo');
  await pressButton('Retake');
  await pressButton('Take photo');

  expect(deletedUris).toEqual(['blurred.jpg']);
});

it('deletes the photo once it is imported', async () => {
  const { deletedUris } = await openCamera('front.jpg');

  await pressButton('Take photo');
  await pressButton('Read recipe');
  await findTitleField();

  expect(deletedUris).toEqual(['tile-front.jpg', 'front.jpg']);
});

it('deletes the photos on leaving, after asking', async () => {
  const { deletedUris } = await openCamera('front.jpg');
  await pressButton('Take photo');

  await pressButton('Back');
  await pressButton('Discard');
  await screen.findByRole('button', { name: 'Camera' });

  expect(deletedUris).toEqual(['front.jpg']);
});

it('returns to the photos that the user keeps after saving a shared recipe', async () => {
  const incomingShares = createFakeIncomingShares();
  await renderApp({ incomingShares }, createFakeCameraPreview('front.jpg'));
  await openSource('Camera');
  await pressButton('Take photo');

  await act(async () => incomingShares.sendShare({ text: RECIPE_URL }));
  await pressButton('Save original only');
  await pressButton('Save recipe');
  await pressButton('Keep going');

  expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

it('says when a photo has no text', async () => {
  await openCamera('blurred.jpg');

  await pressButton('Take photo');
  await pressButton('Read recipe');

  expect(await screen.findByText(/^No text found in this image/)).toBeOnTheScreen();
});

it('says when a capture fails', async () => {
  await openCamera();

  await pressButton('Take photo');

  expect(screen.getByText("The photo wasn't taken. Try again.")).toBeOnTheScreen();
});
