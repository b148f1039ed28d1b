import { screen, within } from '@testing-library/react-native';

import { choosePreferences, enterText, pressButton } from './app-driver';

export function searchGuide(query: string) {
  return enterText('Search the guide', query);
}

/** Goes from the Guide tab to the detail of the ingredient called `name`. */
export async function openIngredient(name: string) {
  await searchGuide(name);
  await pressButton(name);
  await screen.findByRole('heading', { name });
}

/** Sets the default preferences through the header chip. */
export async function setDiet(...labels: string[]) {
  await pressButton(/^Preferences:/);
  await choosePreferences(...labels);
}

export function getOptionCard(name: string) {
  return within(screen.getByLabelText(name));
}
