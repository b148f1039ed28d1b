import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayOptions, DisplayUnits } from '@domain/recipe/display/adjust-amount';
import { formatFactor } from '@domain/recipe/display/scale-yield';
import { Card, Divider } from '@presentation/components/card';
import { Chip } from '@presentation/components/chip';
import { RadioRow } from '@presentation/components/radio-row';
import { Sheet } from '@presentation/components/sheet/sheet';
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

  function selectUnits(units: DisplayUnits): void {
    onChangeUnits(units);
    setIsChoosingUnits(false);
  }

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
      <Sheet
        isVisible={isChoosingUnits}
        title="Show amounts"
        subtitle="This changes only what you see, not the saved recipe."
        onClose={() => setIsChoosingUnits(false)}
      >
        <Card isPadded={false} role="radiogroup" aria-label="Units">
          {UNIT_CHOICES.map(({ units, description }, index) => (
            <Fragment key={units}>
              {index > 0 && <Divider />}
              <RadioRow
                label={UNIT_LABELS[units]}
                description={description}
                isSelected={units === options.units}
                onSelect={() => selectUnits(units)}
              />
            </Fragment>
          ))}
        </Card>
      </Sheet>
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
