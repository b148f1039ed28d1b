import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { AppServices } from '@application/services/app-services';
import { createApp } from '@presentation/app/create-app';
import { NATIVE_DISMISS_DELAY_MS } from '@presentation/components/sheet/open-sheets';

import { createFakeCameraPreview } from './fakes/camera-preview';
import { createFakeServices } from './fakes/services';

/**
 * Starts the whole app on fake services, with the bundled guide. Timers are fake too: they advance
 * only while a test waits, so none updates a component outside `act`.
 */
export async function renderApp(
  overrides: Partial<AppServices> = {},
  CameraPreview = createFakeCameraPreview(),
) {
  jest.useFakeTimers();
  const services = createFakeServices(overrides);
  const App = createApp(services, { CameraPreview });
  render(<App />);
  // A share that launches the app covers the tabs at once.
  await screen.findByLabelText('Guide', { includeHiddenElements: true });
  await act(async () => undefined);
  return services;
}

/** Closes the app and starts it again on the same services. */
export async function restartApp(services: AppServices) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Waits until the sheet has left the screen and its `onDismissed` has run. */
export async function waitForSheetToClose() {
  await waitFor(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(NATIVE_DISMISS_DELAY_MS));
}

/** Presses each of `labels` ("Vegan", "Nuts") in the open Preferences sheet, then Done. */
export async function choosePreferences(...labels: string[]) {
  await screen.findByText('How do you eat?');
  for (const label of labels) {
    const isEatingStyle = ['None', 'Vegan', 'Vegetarian', 'Pescatarian'].includes(label);
    await pressControl(isEatingStyle ? 'radio' : 'checkbox', label);
  }
  await pressButton('Done');
  await waitForSheetToClose();
}

/** Goes from any tab through Paste text, and submits `text`. */
export async function pasteRecipe(text: string) {
  await openTab('Import');
  await pressButton('Paste text');
  await enterText('Recipe text', text);
  await pressButton('Read recipe');
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
}

/** Goes from a fresh install to Conversion review of `text`. */
export async function adaptRecipe(text: string, ...preferenceLabels: string[]) {
  await pasteRecipe(text);
  await pressButton('Adapt');
  await choosePreferences(...preferenceLabels);
  await screen.findByRole('heading', { name: 'Review swaps' });
}
