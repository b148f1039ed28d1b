import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createAppStores } from '@application/app-stores';
import type { AppServices } from '@application/services/app-services';
import { ThemeProvider } from '@presentation/theme/theme';

import { AppContext, type AppDependencies } from './app-context';
import { AppRoot } from './app-root';
import { DeviceViewsContext, type DeviceViews } from './device-views';

/** Returns the root component of an app that runs on `services` and `views`. */
export function createApp(services: AppServices, views: DeviceViews): ComponentType {
  const dependencies: AppDependencies = { services, stores: createAppStores(services) };
  // The flows check connectivity themselves, and no result is worth caching after its screen closes.
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
  });

  return function App() {
    return (
      <AppContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <DeviceViewsContext value={views}>
                    <AppRoot />
                  </DeviceViewsContext>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </AppContext>
    );
  };
}
