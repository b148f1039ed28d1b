import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@presentation/components/app-text';
import { MAX_BAR_FONT_SCALE } from '@presentation/components/header';
import { Icon, type IconName } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Guide: { selected: 'swap-horizontal', unselected: 'swap-horizontal-outline' },
  Import: { selected: 'add-circle', unselected: 'add-circle-outline' },
  Library: { selected: 'book', unselected: 'book-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function openTab(route: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        const icons = TAB_ICONS[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            {icons && (
              <Icon name={isSelected ? icons.selected : icons.unselected} size={24} color={color} />
            )}
            <AppText
              variant="label"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: SPACE.sm, paddingBottom: SPACE.xs + 2 },
}));
