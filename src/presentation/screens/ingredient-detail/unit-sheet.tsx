import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUnitKind } from '@domain/measurement/units';
import { capitalizeText } from '@domain/text/format-text';
import { Chip } from '@presentation/components/chip';
import { SectionHeading } from '@presentation/components/section-heading';
import { Sheet } from '@presentation/components/sheet/sheet';
import { SPACE } from '@presentation/theme/metrics';

import { formatUnitLabel } from './format-unit-label';

const UNIT_KINDS = ['count', 'volume', 'weight'] as const;

interface UnitSheetProps {
  isVisible: boolean;
  units: readonly (string | null)[];
  selectedUnit: string | null;
  onSelect: (unit: string | null) => void;
  onClose: () => void;
}

export function UnitSheet({
  isVisible,
  units,
  selectedUnit,
  onSelect,
  onClose,
}: UnitSheetProps): ReactElement {
  const sections = UNIT_KINDS.map((kind) => ({
    title: capitalizeText(kind),
    units: units.filter((unit) => getUnitKind(unit) === kind),
  })).filter((section) => section.units.length > 0);

  function selectUnit(unit: string | null): void {
    onSelect(unit);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Choose a unit"
      subtitle="Use the one in your recipe."
      onClose={onClose}
    >
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionHeading title={section.title} />
          <View role="radiogroup" aria-label={section.title} style={styles.chips}>
            {section.units.map((unit) => (
              <Chip
                key={unit ?? ''}
                label={formatUnitLabel({ qty: 2, qtyMax: null, unit })}
                isSelected={unit === selectedUnit}
                onPress={() => selectUnit(unit)}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
