import { screen } from '@testing-library/react-native';

import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import {
  choosePreferences,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/app-driver';
import { openIngredient } from '@test/guide-driver';

jest.mock('expo-constants', () => ({ expoConfig: { version: '3.2.1' } }));

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openTab('Settings');
  });

  it('keeps the default preferences after a restart', async () => {
    await pressButton('Set your diet');
    await choosePreferences('Vegan', 'Nuts', 'Soy');
    await restartApp(services);
    await openTab('Settings');
    expect(screen.getByRole('button', { name: 'Vegan' })).toHaveTextContent(
      /Avoiding nuts and soy/,
    );
  });

  it('applies the chosen units to the guide', async () => {
    await pressControl('radio', 'Metric');
    await openTab('Guide');
    await openIngredient('Butter');
    expect(screen.getByLabelText('225 g vegan butter')).toBeVisible();
  });

  it('shows the version and counts of the guide', () => {
    const { guide, ingredientsById, optionsById } = getBundledGuideIndex();
    expect(screen.getByText(`Version ${guide.meta.version}`)).toBeVisible();
    expect(
      screen.getByText(
        `${ingredientsById.size} ingredients · ${optionsById.size.toLocaleString('en-US')} swaps`,
      ),
    ).toBeVisible();
  });

  it('shows the safety notice', () => {
    expect(screen.getByText(/^Suggestions do not certify a dish as allergy-safe/)).toBeVisible();
  });

  it('shows the app version', () => {
    expect(screen.getByText('Spoonswap 3.2.1')).toBeVisible();
  });
});
