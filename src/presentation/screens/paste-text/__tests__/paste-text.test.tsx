import { screen } from '@testing-library/react-native';

import { enterText, openTab, pasteRecipe, pressButton, renderApp } from '@test/app-driver';

async function openPasteText(clipboardText = '') {
  await renderApp({ clipboard: { readText: async () => clipboardText } });
  await openTab('Import');
  await pressButton('Paste text');
}

it('fills the field from the clipboard', async () => {
  await openPasteText('2 eggs');
  await pressButton('Paste');
  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('2 eggs');
});

it('says when the clipboard has no text', async () => {
  await openPasteText('');
  await pressButton('Paste');
  expect(screen.getByText(/no text to paste/)).toBeVisible();
});

it('imports the example recipe', async () => {
  await openPasteText();
  await pressButton('Try an example');
  await pressButton('Read recipe');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Carrot cake');
});

it.each([
  {
    cause: 'has no recipe',
    text: 'See you at the station tomorrow!',
    expectedMessage: /No ingredients found/,
  },
  {
    cause: 'is too long',
    text: '2 eggs\n'.repeat(3000),
    expectedMessage: /limit of 20,000 characters/,
  },
])('names the cause and keeps text that $cause', async ({ text, expectedMessage }) => {
  await renderApp();
  await pasteRecipe(text);
  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Recipe text').props.value).toBe(text);
});

it('keeps typed text when the user goes back and returns', async () => {
  await openPasteText();
  await enterText('Recipe text', '2 eggs');
  await pressButton('Back');
  await pressButton('Paste text');
  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('2 eggs');
});

it('keeps the text when a slow reading is cancelled', async () => {
  await renderApp({
    ingredientReader: {
      isAvailable: async () => true,
      splitLine: () => new Promise(() => undefined),
    },
  });
  await pasteRecipe('Bread\n\n11/2 cups flour\n1 cup water');
  await pressButton('Cancel');
  expect(await screen.findByDisplayValue(/11\/2 cups flour/)).toBeVisible();
});
