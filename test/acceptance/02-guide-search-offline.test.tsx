import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../app-driver';
import { OFFLINE_CONNECTIVITY } from '../fakes/services';
import { searchGuide } from '../guide-driver';

describe('Acceptance check 2: guide search offline', () => {
  beforeEach(async () => {
    await renderApp({ connectivity: OFFLINE_CONNECTIVITY });
    await searchGuide('butter');
    await pressButton('Butter');
  });

  it('lists the options for butter', async () => {
    expect(await screen.findByRole('heading', { name: 'Vegan butter' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Olive oil' })).toBeVisible();
  });

  it('switches the amounts between US and metric', async () => {
    await pressControl('radio', 'Metric');
    expect(screen.getByLabelText('225 g vegan butter')).toBeVisible();
    expect(screen.getByLabelText('180 ml olive oil')).toBeVisible();

    await pressControl('radio', 'US');
    expect(screen.getByLabelText('1 cup vegan butter')).toBeVisible();
    expect(screen.getByLabelText('¾ cup olive oil')).toBeVisible();
  });
});
