import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '@test/app-driver';

import { ErrorBoundary } from '../error-boundary';

it('renders its children again when the user goes back from an error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Back to Spoonswap');

  expect(screen.getByText('Recovered')).toBeVisible();
});
