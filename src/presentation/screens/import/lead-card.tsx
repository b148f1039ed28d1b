import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@presentation/components/app-text';
import { Emoji } from '@presentation/components/emoji';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

const NARROW_SCREEN_WIDTH = 360;

interface LeadCardProps {
  title: string;
  message: string;
  emoji: string;
}

export function LeadCard({ title, message, emoji }: LeadCardProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <LinearGradient
      colors={[colors.leadStart, colors.leadEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="title" color="onLead">
          {title}
        </AppText>
        <AppText variant="compact" color="onLead">
          {message}
        </AppText>
      </View>
      {!isLargeText && <Emoji emoji={emoji} size={isNarrow ? 48 : 76} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 18,
    paddingRight: 14,
    borderRadius: 20,
  },
  text: { flex: 1, gap: SPACE.xs },
});
