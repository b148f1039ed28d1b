import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PAGE_MARGIN, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

/** With more steps than this, gaps would leave no width for the segments. */
const MAX_SEPARATED_STEP_COUNT = 30;

/** A decorative bar. The "Step 2 of 7" heading says the same to screen readers. */
export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.track, stepCount <= MAX_SEPARATED_STEP_COUNT && styles.separated]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.sm },
  separated: { gap: SPACE.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
