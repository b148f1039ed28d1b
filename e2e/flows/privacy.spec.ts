import { createHash } from 'node:crypto';

import { expect, test } from '@playwright/test';

import guide from '../../assets/guide.json';
import { choosePreferences, openTab, pressButton } from '../app-driver';

const HOST = 'https://127.0.0.1:8443';

const recipeData = {
  '@type': 'Recipe',
  name: 'Garlic toast',
  image: `${HOST}/toast.jpg`,
  recipeIngredient: ['2 slices bread', '1 tbsp butter', '1 clove garlic'],
  recipeInstructions: 'Toast the bread, rub it with the garlic and spread with the butter.',
};
const version = guide.meta.version + 1;
const guideText = JSON.stringify({ ...guide, meta: { ...guide.meta, version } });
const checksum = createHash('sha256').update(guideText).digest('hex');

const RESPONSE_BODIES = {
  [`${HOST}/toast`]: `<img src="${recipeData.image}"><script type="application/ld+json">${JSON.stringify(recipeData)}</script>`,
  [`${HOST}/manifest.json`]: JSON.stringify({
    version,
    schemaVersion: guide.schemaVersion,
    checksum,
    url: 'guide.json',
  }),
  [`${HOST}/guide.json`]: guideText,
};

test('the app makes no request but the link fetch and the guide download', async ({
  page,
  baseURL,
}) => {
  const requestedUrls: string[] = [];
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => {
      const url = route.request().url();
      requestedUrls.push(url);
      return route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        body: RESPONSE_BODIES[url],
      });
    },
  );
  await page.goto(`/?manifest=${HOST}/manifest.json`);

  await page.getByRole('searchbox').fill('butter');
  await pressButton(page, 'Butter');
  await pressButton(page, 'Back');

  await openTab(page, 'Import');
  await pressButton(page, 'Link');
  await page.getByLabel('Recipe link').fill(`${HOST}/toast`);
  await pressButton(page, 'Read recipe');
  await pressButton(page, 'Adapt');
  await choosePreferences(page, 'Vegan');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save recipe');
  await pressButton(page, 'Start cooking');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Back');

  await openTab(page, 'Settings');
  await pressButton(page, 'Check for updates');
  await expect(page.getByText(`Version ${version}`, { exact: true })).toBeVisible();

  expect(requestedUrls).toEqual([`${HOST}/toast`, `${HOST}/manifest.json`, `${HOST}/guide.json`]);
});
