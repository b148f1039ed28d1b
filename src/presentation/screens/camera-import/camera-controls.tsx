import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { MAX_BAR_FONT_SCALE } from '@presentation/components/header';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { PageImage } from '@presentation/screens/import/pages/page-image';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  isTorchOn: boolean;
  isReady: boolean;
  isCapturing: boolean;
  imageUris: readonly string[];
  onToggleTorch: () => void;
  onCapture: () => void;
  onShowPages: () => void;
}

export function CameraControls({
  isTorchOn,
  isReady,
  isCapturing,
  imageUris,
  onToggleTorch,
  onCapture,
  onShowPages,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  const lastUri = imageUris.at(-1);
  const canCapture = isReady && !isCapturing;
  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label="Flashlight"
        aria-checked={isTorchOn}
        onPress={onToggleTorch}
        style={[styles.sideControl, styles.torch, isTorchOn && styles.activeTorch]}
      >
        <Icon
          name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          size={24}
          color={isTorchOn ? 'onPrimary' : 'primary'}
        />
      </Touchable>
      <Touchable
        aria-label="Take photo"
        disabled={!canCapture}
        onPress={onCapture}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      {lastUri === undefined ? (
        <View style={styles.sideControl} />
      ) : (
        <Touchable
          aria-label={`Show ${formatCount(imageUris.length, 'page')}`}
          disabled={isCapturing}
          onPress={onShowPages}
          style={styles.sideControl}
        >
          <View style={styles.thumbnail}>
            <PageImage uri={lastUri} resizeMode="cover" />
          </View>
          <View style={styles.count}>
            <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {imageUris.length}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  sideControl: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
  torch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
  activeTorch: { backgroundColor: colors.primary },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumbnail: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: colors.border,
  },
  count: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.sm,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
