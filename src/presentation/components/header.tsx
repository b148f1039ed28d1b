import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** Headers do not scroll, so their text grows less than the content's, as in system bars. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The large title of a tab. `children` are its controls. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The back button and title of a pushed screen. `children` are its controls. */
export function StackHeader({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.stackTitle}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACE.sm + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.sm,
  },
  tabTitle: { flexGrow: 1, flexShrink: 0 },
  stackTitle: { flex: 1, minWidth: '35%', paddingLeft: SPACE.xs },
});
