import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listRestrictions } from '@domain/diet/describe-diet';
import type { Preferences } from '@domain/diet/preferences';
import { capitalizeText } from '@domain/text/format-text';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

import { AppText } from '../app-text';
import { MAX_BAR_FONT_SCALE } from '../header';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

const MAX_LABEL_LENGTH = 17;

/** Returns the label, then the count of any restrictions that it omits: ["Vegan", "+2"]. */
function listChipTexts(restrictions: string[], isCompact: boolean): string[] {
  if (restrictions.length === 0) return [isCompact ? 'Set diet' : 'Set your diet'];
  const labels = restrictions.map(capitalizeText);
  const fullLabel = labels.join(' · ');
  const canShowAll = labels.length === 1 || (!isCompact && fullLabel.length <= MAX_LABEL_LENGTH);
  return canShowAll ? [fullLabel] : [...labels.slice(0, 1), `+${labels.length - 1}`];
}

interface PreferencesChipProps {
  preferences: Preferences;
  onPress: () => void;
}

/** The header control that summarizes `preferences` and opens the Preferences sheet. */
export function PreferencesChip({ preferences, onPress }: PreferencesChipProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const restrictions = listRestrictions(preferences);
  return (
    <Touchable
      aria-label={`Preferences: ${restrictions.join(', ') || 'none'}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.pill}>
        {!isCompact && <Icon name="options-outline" size={17} color="primary" />}
        {listChipTexts(restrictions, isCompact).map((text, index) => (
          <AppText
            key={index}
            variant="compact"
            weight="semibold"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={index === 0 ? styles.label : styles.count}
          >
            {text}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
  // Only the label is truncated, so that the count stays visible.
  label: { flexShrink: 1 },
  count: { flexShrink: 0 },
}));
