import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useLibraryStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { PAGE_MARGIN, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];
const PROGRESS_STEP = 100;

export function LibrarySkeleton(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const loadedCount = useLibraryStore(({ entriesById: { size } }) => size - (size % PROGRESS_STEP));
  return (
    <View style={styles.page}>
      <View accessible role="progressbar" aria-label="Opening your recipes" style={styles.status}>
        <ActivityIndicator color={colors.primary} />
        <AppText color="muted" style={styles.statusText}>
          Opening your recipes…{loadedCount > 0 && ` ${loadedCount} so far`}
        </AppText>
      </View>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.cover} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, gap: SPACE.md, paddingHorizontal: PAGE_MARGIN, overflow: 'hidden' },
  status: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  statusText: { flex: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: 10 },
  cover: { width: 80, height: 80, borderRadius: RADIUS.card, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACE.md },
  line: { width: '75%', height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  shortLine: { width: '45%', height: 10 },
}));
