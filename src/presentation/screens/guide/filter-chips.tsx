import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@presentation/components/chip';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

interface FilterChipsProps {
  label: string;
  /** The text of the first chip, which selects null. */
  unfilteredLabel: string;
  filters: readonly { id: string; label: string; emoji?: string }[];
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

/** A single-select row of chips. It extends over its parent's page margins. */
export function FilterChips({
  label,
  unfilteredLabel,
  filters,
  selectedId,
  onSelect,
}: FilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        contentContainerStyle={styles.content}
      >
        <Chip
          label={unfilteredLabel}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {filters.map(({ id, ...chipProps }) => (
          <Chip
            key={id}
            {...chipProps}
            isSelected={id === selectedId}
            onPress={() => onSelect(id === selectedId ? null : id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -PAGE_MARGIN },
  content: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN },
});
