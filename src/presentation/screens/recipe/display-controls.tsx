import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayOptions, DisplayUnits } from '@domain/recipe/display/adjust-amount';
import { formatFactor } from '@domain/recipe/display/scale-yield';
import { Chip } from '@presentation/components/chip';
import { ActionSheet } from '@presentation/components/sheet/action-sheet';
import { TextButton } from '@presentation/components/text-button';
import { SPACE } from '@presentation/theme/metrics';

const SCALE_CHOICES = [
  { factor: 0.5, label: 'Half recipe' },
  { factor: 1, label: 'Single recipe' },
  { factor: 2, label: 'Double recipe' },
  { factor: 3, label: 'Triple recipe' },
];

const UNIT_LABELS: Record<DisplayUnits, string> = {
  'as-written': 'As written',
  us: 'US units',
  metric: 'Metric',
};

const UNIT_CHOICES = [
  { units: 'as-written', description: 'The amounts as they were saved' },
  { units: 'us', description: 'Cups, ounces and °F' },
  { units: 'metric', description: 'Grams, milliliters and °C' },
] as const;

interface DisplayControlsProps {
  options: DisplayOptions;
  onChangeFactor: (factor: number) => void;
  onChangeUnits: (units: DisplayUnits) => void;
}

export function DisplayControls({
  options,
  onChangeFactor,
  onChangeUnits,
}: DisplayControlsProps): ReactElement {
  const [isChoosingUnits, setIsChoosingUnits] = useState(false);
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Scale" style={styles.chips}>
        {SCALE_CHOICES.map(({ factor, label }) => (
          <Chip
            key={factor}
            label={formatFactor(factor)}
            accessibilityLabel={label}
            isSelected={factor === options.factor}
            onPress={() => onChangeFactor(factor)}
          />
        ))}
      </View>
      <TextButton
        label={UNIT_LABELS[options.units]}
        accessibilityLabel={`Units: ${UNIT_LABELS[options.units]}`}
        icon="swap-vertical"
        onPress={() => setIsChoosingUnits(true)}
      />
      <ActionSheet
        isVisible={isChoosingUnits}
        title="Show amounts"
        subtitle="This changes only what you see, not the saved recipe."
        onClose={() => setIsChoosingUnits(false)}
        actions={UNIT_CHOICES.map(({ units, description }) => ({
          label: UNIT_LABELS[units],
          description,
          icon: units === options.units ? 'checkmark-circle' : 'ellipse-outline',
          onSelect: () => onChangeUnits(units),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACE.xs,
  },
  chips: { flexDirection: 'row', gap: SPACE.xs },
});
