import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { enterText, openTab, pressButton } from './app-driver';

export const UNREADABLE_SITE_MESSAGE =
  "This site couldn't be read — share it from the browser or paste the text";

export async function openSource(name: string) {
  await openTab('Import');
  await pressButton(name);
}

/** Goes from any tab through Link, and submits `link`. */
export async function submitLink(link: string) {
  await openSource('Link');
  await enterText('Recipe link', link);
  await pressButton('Read recipe');
}

/** Waits for Import review and returns its title field. */
export function findTitleField() {
  return screen.findByLabelText('Title');
}

/** Call before `renderApp`. Returns a function that brings the app back to the foreground. */
export function mockAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => listeners.forEach((listener) => listener('active')));
}
