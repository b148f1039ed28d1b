import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@presentation/components/app-text';
import { Emoji } from '@presentation/components/emoji';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

interface LeadCardProps {
  title: string;
  message: string;
  emoji: string;
}

export function LeadCard({ title, message, emoji }: LeadCardProps): ReactElement {
  const { colors, isCompact, isLargeText } = useTheme();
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
      {!isLargeText && <Emoji emoji={emoji} size={isCompact ? 48 : 76} />}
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
