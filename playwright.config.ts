import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const PREVIEW_URL = 'http://127.0.0.1:8090';

// APP_URL points the run at a running `npm run dev` in place of the exported preview.
const appUrl = process.env.APP_URL;

const SCREEN_SIZES = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const screenshotProjects = Object.entries(SCREEN_SIZES).flatMap(([sizeName, viewport]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${sizeName}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: appUrl ?? PREVIEW_URL,
    viewport: SCREEN_SIZES.regular,
    locale: 'en-US',
    actionTimeout: 20_000,
    // Without hinting, text has the widths that it has on a phone.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'timings', testDir: 'e2e/timings' },
    ...screenshotProjects,
    {
      name: 'screenshots-large-text',
      testDir: 'e2e/screenshots',
      metadata: { scenario: 'large-text' },
    },
  ],
  webServer: appUrl
    ? undefined
    : { command: 'sirv dev/dist --host 127.0.0.1 --port 8090 --quiet', url: PREVIEW_URL },
});
