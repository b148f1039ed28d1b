import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';

import { loadStartupStores } from '@application/app-stores';
import { ConfirmationProvider } from '@presentation/components/sheet/confirm-sheet';
import { ToastHost } from '@presentation/components/toast';
import { RootNavigator } from '@presentation/navigation/root-navigator';
import { useTheme } from '@presentation/theme/theme';
import { FONT_ASSETS } from '@presentation/theme/typography';

import { useStores } from './app-context';
import { ErrorBoundary } from './error-boundary';
import { StorageFailureReporter } from './storage-failure-reporter';

export function AppRoot(): ReactElement | null {
  const stores = useStores();
  const { colors } = useTheme();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [hasLoadedStores, setHasLoadedStores] = useState(false);
  const isReady = hasLoadedStores && (hasFonts || fontError !== null);

  useEffect(() => {
    void loadStartupStores(stores).finally(() => setHasLoadedStores(true));
  }, [stores]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    void stores.library.getState().loadLibrary();
  }, [isReady, stores]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      <NavigationBar style="auto" />
      <ErrorBoundary>
        <ConfirmationProvider>
          <RootNavigator />
        </ConfirmationProvider>
      </ErrorBoundary>
      <ToastHost />
      <StorageFailureReporter />
    </>
  );
}
