import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ConversionReviewScreen } from '@presentation/screens/conversion-review/conversion-review-screen';
import { IncomingShareHandler } from '@presentation/screens/import/incoming-share-handler';
import { ImportReviewScreen } from '@presentation/screens/import-review/import-review-screen';
import { PasteTextScreen } from '@presentation/screens/paste-text/paste-text-screen';
import { useTheme } from '@presentation/theme/theme';

import { GUIDE_ROUTES } from './guide-routes';
import { IMPORT_ROUTES } from './import-routes';
import { LIBRARY_ROUTES } from './library-routes';
import { TabNavigator } from './tab-navigator';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      {children}
      <IncomingShareHandler />
    </>
  ),
  screens: {
    Tabs: TabNavigator,
    PasteText: PasteTextScreen,
    ImportReview: ImportReviewScreen,
    ConversionReview: ConversionReviewScreen,
    ...GUIDE_ROUTES,
    ...IMPORT_ROUTES,
    ...LIBRARY_ROUTES,
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const { background, border, primary, surface, text } = colors;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background,
    border,
    primary,
    text,
    card: surface,
  };
  return <Navigation theme={{ ...baseTheme, colors: navigationColors }} />;
}
