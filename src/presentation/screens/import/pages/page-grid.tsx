import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { IconButton } from '@presentation/components/icon-button';
import { Touchable } from '@presentation/components/touchable';
import { DURATION_MS, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { PageImage } from './page-image';

const CELL_TRANSITION = LinearTransition.duration(DURATION_MS.enter);
const CELL_PADDING = SPACE.md / 2;

interface PageGridProps {
  imageUris: readonly string[];
  onOpen: (uri: string) => void;
  onRemove: (uri: string) => void;
  /** Undefined hides the tile that adds a page. */
  onAdd: (() => void) | undefined;
}

export function PageGrid({ imageUris, onOpen, onRemove, onAdd }: PageGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {imageUris.map((uri, index) => (
        <Animated.View key={uri} layout={CELL_TRANSITION} style={styles.cell}>
          <View style={styles.tile}>
            <Touchable
              aria-label={`Page ${index + 1}`}
              accessibilityHint="Shows the page, and lets you move it"
              onPress={() => onOpen(uri)}
              style={styles.thumbnail}
            >
              <PageImage uri={uri} resizeMode="cover" />
            </Touchable>
            <View style={styles.footer}>
              <AppText aria-hidden variant="compact" weight="bold" style={styles.label}>
                Page {index + 1}
              </AppText>
              <IconButton
                icon="trash-outline"
                label={`Remove page ${index + 1}`}
                variant="plain"
                onPress={() => onRemove(uri)}
              />
            </View>
          </View>
        </Animated.View>
      ))}
      {onAdd && (
        <Animated.View layout={CELL_TRANSITION} style={styles.cell}>
          <Touchable aria-label="Add page" onPress={() => onAdd()} style={styles.addTile}>
            <Icon name="add-circle" size={36} color="primary" />
            <AppText variant="compact" weight="bold" color="primary">
              Add page
            </AppText>
          </Touchable>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: { aspectRatio: 1, backgroundColor: colors.border },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  label: { flex: 1 },
  addTile: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
