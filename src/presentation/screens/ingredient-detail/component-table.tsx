import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OptionChoice } from '@domain/conversion/list-options';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { capitalizeText } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

interface ComponentTableProps extends Pick<OptionChoice, 'components' | 'basisLabel'> {
  isDimmed: boolean;
}

export function ComponentTable({
  components,
  basisLabel,
  isDimmed,
}: ComponentTableProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.table, isDimmed && styles.dimmedTable]}>
      {components.map((component, index) => {
        const amountText = formatMeasurement(component);
        return (
          <View
            key={index}
            accessible
            aria-label={`${amountText} ${component.name}`}
            style={!isLargeText && styles.row}
          >
            <AppText weight="bold" color={isDimmed ? 'muted' : 'primary'} style={styles.amount}>
              {amountText}
            </AppText>
            <AppText color={isDimmed ? 'muted' : 'text'} style={!isLargeText && styles.name}>
              {component.name}
            </AppText>
          </View>
        );
      })}
      {basisLabel !== null && (
        <AppText variant="caption" weight="semibold" color="muted">
          {capitalizeText(basisLabel)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  dimmedTable: { paddingVertical: 0 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  amount: { minWidth: 76 },
  name: { flex: 1 },
}));
