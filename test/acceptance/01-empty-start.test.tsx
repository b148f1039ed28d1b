import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../app-driver';

describe('Acceptance check 1: empty start', () => {
  it('shows the empty state, with no recipes or folders', async () => {
    await renderApp();
    await openTab('Library');

    expect(await screen.findByText('No recipes yet — import one.')).toBeVisible();
    expect(screen.queryByText(/^\d+ recipes?$/)).toBeNull();
  });
});
