import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GuideScreen } from '@presentation/screens/guide/guide-screen';
import { ImportScreen } from '@presentation/screens/import/import-screen';
import { LibraryScreen } from '@presentation/screens/library/library-screen';
import { SettingsScreen } from '@presentation/screens/settings/settings-screen';

import { TabBar } from './tab-bar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Guide: GuideScreen,
    Import: ImportScreen,
    Library: LibraryScreen,
    Settings: SettingsScreen,
  },
});
