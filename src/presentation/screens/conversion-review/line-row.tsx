import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatLineParts } from '@domain/import/line/format-line';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { Line } from '@domain/recipe/recipe-body';
import { AppText } from '@presentation/components/app-text';
import { Badge } from '@presentation/components/badge';
import { Icon } from '@presentation/components/icon';
import { CautionCaption } from '@presentation/components/recipe/caution-caption';
import { IngredientText } from '@presentation/components/recipe/ingredient-text';
import { Touchable } from '@presentation/components/touchable';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

import { describeLine } from './describe-line';
import { useChangeFade } from './use-change-fade';

const STATE_FOOTERS = {
  replaced: {
    badge: { label: 'Replaced', tone: 'primary', icon: 'swap-horizontal' },
    action: 'Choose other option',
  },
  review: {
    badge: { label: 'Needs review', tone: 'warning', icon: 'alert-circle' },
    action: 'Resolve',
  },
  unchanged: null,
} as const;

/** The top edge of a group's table. */
export function ColumnHeadings(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View aria-hidden style={[styles.row, styles.headingRow]}>
      <AppText variant="label" color="muted" style={styles.original}>
        {isLargeText ? 'Original, then its replacement' : 'Original'}
      </AppText>
      {!isLargeText && (
        <>
          <View style={styles.arrow} />
          <AppText variant="label" color="muted" style={styles.replacement}>
            Replacement
          </AppText>
        </>
      )}
    </View>
  );
}

interface LineRowProps {
  line: Line;
  isLast: boolean;
  onPress: (line: Line) => void;
}

export function LineRow({ line, isLast, onPress }: LineRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const description = describeLine(line);
  const opacity = useChangeFade(line.id, description);
  const footer = STATE_FOOTERS[line.state];
  return (
    <Touchable
      aria-label={description}
      accessibilityHint={footer?.action ?? 'Swap this ingredient'}
      onPress={() => onPress(line)}
      style={[styles.row, isLast && styles.lastRow]}
    >
      <Animated.View style={[styles.content, { opacity }]}>
        <View style={isLargeText ? styles.content : styles.columns}>
          <IngredientText
            {...formatLineParts(line)}
            variant="compact"
            color={line.state === 'replaced' ? 'muted' : 'text'}
            style={!isLargeText && styles.original}
          />
          {footer && (
            <View style={styles.arrow}>
              <Icon name={isLargeText ? 'arrow-down' : 'arrow-forward'} size={16} color="muted" />
            </View>
          )}
          <View style={!isLargeText && (footer ? styles.replacement : styles.status)}>
            <Replacement line={line} />
          </View>
        </View>
        {line.caution !== null && <CautionCaption caution={line.caution} />}
        {footer && (
          <View style={styles.footer}>
            <Badge {...footer.badge} />
            <AppText variant="caption" weight="bold" color="primary">
              {footer.action}
            </AppText>
          </View>
        )}
      </Animated.View>
    </Touchable>
  );
}

function Replacement({ line }: { line: Line }): ReactElement {
  const styles = useStyles();
  if (line.state === 'review') return <AppText variant="compact">{line.reviewReason}</AppText>;
  if (line.state === 'unchanged') {
    return line.remainingTags.length > 0 ? (
      <Badge label="Kept by you" tone="warning" icon="alert-circle" style={styles.badge} />
    ) : (
      <Badge label="Unchanged" style={styles.badge} />
    );
  }
  if (line.components.length === 0)
    return (
      <AppText variant="compact" weight="bold" color="primary">
        Left out
      </AppText>
    );
  return (
    <>
      {line.components.map((component, index) => (
        <IngredientText
          key={index}
          amountText={formatMeasurement(component)}
          descriptionText={component.name}
          amountColor="primary"
          variant="compact"
        />
      ))}
      {line.basisLabel !== null && (
        <AppText variant="caption" color="muted">
          {line.basisLabel}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  headingRow: {
    flexDirection: 'row',
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: { gap: SPACE.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  original: { flex: 4 },
  arrow: { width: 26, alignItems: 'center', paddingTop: 2 },
  replacement: { flex: 5 },
  status: { marginLeft: SPACE.md },
  badge: { alignSelf: 'flex-start', marginVertical: -2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
}));
