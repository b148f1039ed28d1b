import { act, screen } from '@testing-library/react-native';

import { createFailure, createSuccess } from '@domain/result';
import { openTab, pressButton, renderApp, restartApp } from '@test/app-driver';
import {
  BUNDLED_VERSION,
  createFakeContentSource,
  createGuideText,
  NEXT_VERSION,
} from '@test/fakes/guide-services';
import { OFFLINE_CONNECTIVITY } from '@test/fakes/services';
import { openIngredient } from '@test/guide-driver';

const GUIDE_TEXT = createGuideText().replaceAll('Yogurt and milk', 'Thinned yogurt');
const contentSource = createFakeContentSource(GUIDE_TEXT);

async function checkForUpdates(overrides = {}) {
  const services = await renderApp({ contentSource, ...overrides });
  await openTab('Settings');
  await pressButton('Check for updates');
  return services;
}

describe('Check for updates', () => {
  it('reports and shows the new version', async () => {
    await checkForUpdates();
    expect(await screen.findByText(`Guide updated to version ${NEXT_VERSION}`)).toBeOnTheScreen();
    expect(screen.getByText(`Version ${NEXT_VERSION}`)).toBeVisible();
  });

  it('shows the new content after an offline restart', async () => {
    const services = await checkForUpdates();
    await screen.findByText(`Version ${NEXT_VERSION}`);
    await restartApp({ ...services, connectivity: OFFLINE_CONNECTIVITY });
    await openIngredient('Buttermilk');
    expect(screen.getByRole('heading', { name: 'Thinned yogurt' })).toBeVisible();
  });

  it.each([
    {
      title: 'no newer version',
      overrides: { contentSource: createFakeContentSource('', { version: BUNDLED_VERSION }) },
      expectedMessage: 'Your guide is up to date',
    },
    {
      title: 'an offline device',
      overrides: { connectivity: OFFLINE_CONNECTIVITY },
      expectedMessage: 'Needs internet connection',
    },
    {
      title: 'a build without an update address',
      overrides: { contentSource: { ...contentSource, manifestUrl: null } },
      expectedMessage: "Guide updates aren't set up in this version of Spoonswap.",
    },
    {
      title: 'a bad checksum',
      overrides: {
        contentSource: createFakeContentSource(GUIDE_TEXT, { checksum: '0'.repeat(64) }),
      },
      expectedMessage: 'The update was damaged, so your guide is unchanged. Try again later.',
    },
    {
      title: 'a schema mismatch',
      overrides: { contentSource: createFakeContentSource('', { schemaVersion: 99 }) },
      expectedMessage:
        'The new guide is for another version of Spoonswap. Update the app to get it.',
    },
    {
      title: 'a timeout',
      overrides: {
        contentSource: { ...contentSource, fetchGuide: async () => createFailure('timeout') },
      },
      expectedMessage: 'That took too long. Check your connection and try again.',
    },
    {
      title: 'an unexpected error',
      overrides: { checksums: { computeSha256: () => Promise.reject(new Error('digest failed')) } },
      expectedMessage: 'Something went wrong, so your guide is unchanged. Try again.',
    },
  ])('shows a toast for $title and keeps the guide', async ({ overrides, expectedMessage }) => {
    await checkForUpdates(overrides);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(`Version ${BUNDLED_VERSION}`)).toBeVisible();
  });

  it('cancels a download', async () => {
    const fetchGuide = (_url, signal) =>
      new Promise((resolve) =>
        signal.addEventListener('abort', () => resolve(createFailure('cancelled'))),
      );
    await checkForUpdates({ contentSource: { ...contentSource, fetchGuide } });
    await screen.findByRole('button', { name: 'Downloading…' });
    await pressButton('Cancel update');
    expect(await screen.findByText('Update canceled. Your guide is unchanged.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check for updates' })).toBeEnabled();
  });

  it('explains an open entry that the update removes', async () => {
    const guideText = GUIDE_TEXT.replaceAll('"buttermilk"', '"churned-milk"');
    let finishDownload;
    const fetchGuide = () => new Promise((resolve) => (finishDownload = resolve));
    await checkForUpdates({ contentSource: { ...createFakeContentSource(guideText), fetchGuide } });
    await openTab('Guide');
    await openIngredient('Buttermilk');
    await act(async () => finishDownload(createSuccess(guideText)));
    expect(await screen.findByText('This entry has moved')).toBeVisible();
  });
});
