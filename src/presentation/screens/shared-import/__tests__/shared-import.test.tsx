import { act, screen } from '@testing-library/react-native';

import type { IncomingShare } from '@domain/import/share/route-share';
import { enterText, pressButton, renderApp, waitForSheetToClose } from '@test/app-driver';
import {
  createFakeIncomingShares,
  RECIPE_HTML,
  RECIPE_URL,
  REFUSED_URL,
} from '@test/fakes/import-services';
import { findTitleField, openSource, UNREADABLE_SITE_MESSAGE } from '@test/import-driver';

const RECIPE_TEXT = 'Flatbread\n2 cups flour\n1 cup yogurt\nKnead, roll and fry.';

/** Returns a function that sends a share to the running app. */
async function launchApp(launchShare?: Partial<IncomingShare>) {
  const incomingShares = createFakeIncomingShares(launchShare);
  await renderApp({ incomingShares });
  return (share: Partial<IncomingShare>) => act(async () => incomingShares.sendShare(share));
}

it('explains how to share when nothing is waiting', async () => {
  await launchApp();

  await openSource('Shared-in');

  expect(screen.getByRole('heading', { name: 'How to send a recipe' })).toBeOnTheScreen();
});

it('imports the share that launches the app', async () => {
  await launchApp({ text: `Leek soup ${RECIPE_URL}` });

  expect(await findTitleField()).toHaveDisplayValue('Leek soup');
});

it.each([
  { kind: 'text', share: { text: RECIPE_TEXT }, expectedTitle: 'Flatbread' },
  { kind: 'images', share: { imageUris: ['front.jpg'] }, expectedTitle: 'Oat biscuits' },
])('imports $kind shared to the running app', async ({ share, expectedTitle }) => {
  const sendShare = await launchApp();

  await sendShare(share);

  expect(await findTitleField()).toHaveDisplayValue(expectedTitle);
});

it('imports a refused site once Safari shares its page', async () => {
  const sendShare = await launchApp({ text: REFUSED_URL });
  await screen.findByText(UNREADABLE_SITE_MESSAGE);

  await sendShare({ text: REFUSED_URL, pageHtml: RECIPE_HTML });

  expect(await findTitleField()).toHaveDisplayValue('Leek soup');
});

it('shows a share that failed as waiting on the Import tab', async () => {
  await launchApp({ text: REFUSED_URL });
  await screen.findByText(UNREADABLE_SITE_MESSAGE);

  await pressButton('Back');
  await openSource('Shared-in');

  expect(screen.getByText('A link to refused.example')).toBeOnTheScreen();
});

it('stays in the edited draft when its share is repeated', async () => {
  const sendShare = await launchApp({ text: RECIPE_URL });
  await enterText('Title', 'Winter soup');

  await sendShare({ text: RECIPE_URL });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winter soup');
});

it('closes an open sheet before it asks about the draft', async () => {
  const sendShare = await launchApp({ text: RECIPE_URL });
  await pressButton('Adapt');
  await screen.findByText('How do you eat?');

  await sendShare({ text: RECIPE_TEXT });
  await screen.findByText('Replace your draft?');

  expect(screen.queryByText('How do you eat?', { includeHiddenElements: true })).toBeNull();
});

it("closes the replaced draft's screens", async () => {
  const sendShare = await launchApp({ text: RECIPE_URL });
  await findTitleField();

  await sendShare({ text: RECIPE_TEXT });
  await pressButton('Replace draft');
  await screen.findByDisplayValue('Flatbread');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Import' })).toBeOnTheScreen();
});

it("closes the replaced draft's screens when a share leads to Paste text", async () => {
  const sendShare = await launchApp({ text: RECIPE_URL });
  await findTitleField();

  await sendShare({ text: 'See you on Sunday!' });
  await enterText('Recipe text', RECIPE_TEXT);
  await pressButton('Read recipe');
  await pressButton('Replace draft');
  await screen.findByDisplayValue('Flatbread');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Import' })).toBeOnTheScreen();
});

it('opens text without a recipe in Paste text', async () => {
  await launchApp({ text: 'See you on Sunday!' });

  expect(await screen.findByLabelText('Recipe text')).toHaveDisplayValue('See you on Sunday!');
  expect(screen.getByText(/^No ingredients found in this text/)).toBeOnTheScreen();
});

it('asks before shared text replaces typed text', async () => {
  const sendShare = await launchApp();
  await openSource('Paste text');
  await enterText('Recipe text', '3 ripe pears');

  await sendShare({ text: 'See you on Sunday!' });
  await pressButton('Keep my text');
  await waitForSheetToClose();
  await pressButton('Back');

  expect(await screen.findByLabelText('Recipe text')).toHaveDisplayValue('3 ripe pears');
});
