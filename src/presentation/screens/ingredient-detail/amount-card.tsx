import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import {
  findAmbiguityWarning,
  parseAmountEntry,
  type AmountEntry,
} from '@application/guide/amount-entry';
import type { UnitSystem } from '@domain/diet/preferences';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { FieldInput } from '@presentation/components/field-input';
import { Icon } from '@presentation/components/icon';
import { Notice } from '@presentation/components/notice';
import { UnitSystemControl } from '@presentation/components/preferences/unit-system-control';
import { Touchable } from '@presentation/components/touchable';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

import { formatUnitLabel } from './format-unit-label';
import { UnitSheet } from './unit-sheet';

const MAX_QUANTITY_LENGTH = 12;
const QUANTITY_WIDTH = 56;
const QUANTITY_HINT = 'Enter an amount like 2, 3/4 or 1.5.';

interface AmountCardProps {
  entry: AmountEntry;
  /** The units that the chooser offers. */
  units: readonly (string | null)[];
  system: UnitSystem;
  onChangeEntry: (entry: AmountEntry) => void;
  onChangeSystem: (system: UnitSystem) => void;
}

export function AmountCard({
  entry,
  units,
  system,
  onChangeEntry,
  onChangeSystem,
}: AmountCardProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const amount = parseAmountEntry(entry);
  const unitLabel = formatUnitLabel(amount ?? { qty: null, qtyMax: null, unit: entry.unit });
  const canChooseUnit = units.length > 1;
  // "1/" is on the way to "1/2", so the error waits until the field loses focus.
  const hasError = !isEditing && amount === null && entry.quantityText.trim() !== '';

  function openUnitSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <View style={styles.fields}>
          <AppText aria-hidden variant="caption" color="muted" style={styles.label}>
            I need
          </AppText>
          <FieldInput
            label="I need"
            placeholder="Qty"
            value={entry.quantityText}
            onChangeText={(quantityText) => onChangeEntry({ ...entry, quantityText })}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
            maxLength={MAX_QUANTITY_LENGTH}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCorrect={false}
            selectTextOnFocus
            style={[
              styles.quantity,
              { width: QUANTITY_WIDTH * fontScale },
              hasError && styles.invalidQuantity,
            ]}
          />
          <Touchable
            aria-label={`Unit: ${unitLabel}`}
            disabled={!canChooseUnit}
            onPress={openUnitSheet}
            style={styles.unit}
          >
            <AppText variant="compact" weight="semibold">
              {unitLabel}
            </AppText>
            {canChooseUnit && <Icon name="chevron-down" size={14} color="muted" />}
          </Touchable>
        </View>
        <View style={styles.system}>
          <UnitSystemControl units={system} onChange={onChangeSystem} />
        </View>
      </View>
      {hasError && <Notice tone="danger" message={findAmbiguityWarning(entry) ?? QUANTITY_HINT} />}
      <UnitSheet
        isVisible={isSheetVisible}
        units={units}
        selectedUnit={entry.unit}
        onSelect={(unit) => onChangeEntry({ ...entry, unit })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACE.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  fields: {
    flexGrow: 20,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  label: { paddingLeft: SPACE.xs + 2 },
  // The typeface's space is narrow enough for "1 1/2" to read as "11/2".
  quantity: { flexGrow: 1, letterSpacing: 1 },
  invalidQuantity: { borderColor: colors.danger },
  unit: {
    flexGrow: 1,
    minWidth: 80,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm + 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  system: { flexGrow: 1 },
}));
