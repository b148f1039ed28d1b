import { screen } from '@testing-library/react-native';

import {
  choosePreferences,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/app-driver';
import { RECIPE_URL } from '@test/fakes/import-services';
import { submitLink } from '@test/import-driver';

it('shows the original ingredients, steps and source link of a saved link recipe', async () => {
  const services = await renderApp();
  await submitLink(RECIPE_URL);
  await pressButton('Adapt');
  await choosePreferences('Vegan');
  await pressButton('Save');
  await pressButton('Save recipe');
  await screen.findByRole('radio', { name: 'Adapted' });
  await restartApp(services);
  await openTab('Library');
  await pressButton(/^Leek soup/);
  await screen.findByRole('radio', { name: 'Adapted' });
  expect(screen.queryByText('Add the milk and simmer.')).toBeNull();

  await pressControl('radio', 'Original');

  expect(screen.getByRole('checkbox', { name: '1 cup milk' })).toBeOnTheScreen();
  expect(screen.getByText('Add the milk and simmer.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /recipe\.example/ })).toBeOnTheScreen();
});
