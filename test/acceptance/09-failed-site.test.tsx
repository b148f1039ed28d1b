import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/app-driver';
import { NEWS_URL } from '@test/fakes/import-services';
import { submitLink, UNREADABLE_SITE_MESSAGE } from '@test/import-driver';

beforeEach(async () => {
  await renderApp();
  await submitLink(NEWS_URL);
});

it('suggests sharing from the browser or pasting when a page has no recipe', async () => {
  expect(await screen.findByText(UNREADABLE_SITE_MESSAGE)).toBeOnTheScreen();
});

it('leads on to Paste text', async () => {
  await pressButton('Paste text');

  expect(await screen.findByLabelText('Recipe text')).toBeOnTheScreen();
});

it('leads on to Screenshot', async () => {
  await pressButton('Screenshot');

  expect(await screen.findByRole('button', { name: 'Page 1' })).toBeOnTheScreen();
});
