import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { SPACE } from '@presentation/theme/metrics';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  onPress: () => void;
  /** A tile. */
  leading: ReactNode;
  subtitle?: string | undefined;
  subtitleLineCount?: number;
  titleColor?: ColorName;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  onPress,
  leading,
  subtitle,
  subtitleLineCount,
  titleColor,
  trailing,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText weight="bold" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? <Icon name="chevron-forward" color="muted" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
