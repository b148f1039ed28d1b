import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/app-driver';
import { RECIPE_URL, REFUSED_URL, SLOW_URL } from '@test/fakes/import-services';
import { createFakeServices, OFFLINE_CONNECTIVITY } from '@test/fakes/services';
import {
  findTitleField,
  openSource,
  submitLink,
  UNREADABLE_SITE_MESSAGE,
} from '@test/import-driver';

it('imports a link that is pasted inside a sentence, over HTTPS', async () => {
  await renderApp({
    clipboard: { readText: async () => 'Try http://recipe.example/leek-soup\ntonight' },
  });
  await openSource('Link');

  await pressButton('Paste link');
  await pressButton('Read recipe');

  expect(await screen.findByLabelText('Source link')).toHaveDisplayValue(
    'https://recipe.example/leek-soup',
  );
});

it.each([
  { link: 'leek soup', expectedMessage: /^Enter a web link/ },
  { link: 'ftp://recipe.example/soup', expectedMessage: /^Only web links can be read/ },
])('says what is wrong with "$link"', async ({ link, expectedMessage }) => {
  await renderApp();

  await submitLink(link);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the typed link when the phone is offline', async () => {
  await renderApp({ connectivity: OFFLINE_CONNECTIVITY });

  await submitLink(RECIPE_URL);

  expect(await screen.findByText('Needs internet connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue(RECIPE_URL);
});

it('keeps the draft when a site refuses', async () => {
  await renderApp();
  await submitLink(RECIPE_URL);
  await findTitleField();
  await pressButton('Back');

  await submitLink(REFUSED_URL);
  await screen.findByText(UNREADABLE_SITE_MESSAGE);
  await pressButton('Back');

  expect(await screen.findByText(/^Leek soup · edited/)).toBeOnTheScreen();
});

it('returns to the typed link on Cancel', async () => {
  await renderApp();
  await submitLink(SLOW_URL);

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Recipe link')).toHaveDisplayValue(SLOW_URL);
});

it('aborts the request when the user goes back', async () => {
  const fetchPage = jest.fn(createFakeServices().pageFetcher.fetchPage);
  await renderApp({ pageFetcher: { fetchPage } });
  await submitLink(SLOW_URL);
  await screen.findByLabelText('Opening the page, in progress');

  await pressButton('Back');

  expect(fetchPage.mock.calls[0][1].aborted).toBe(true);
});
