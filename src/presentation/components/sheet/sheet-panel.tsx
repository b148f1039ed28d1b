import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS, PAGE_MARGIN, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { AppText } from '../app-text';
import { MAX_BAR_FONT_SCALE } from '../header';
import { IconButton } from '../icon-button';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

export interface SheetPanelProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  subtitle?: string | null | undefined;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export function SheetPanel({
  isVisible,
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = { paddingBottom: insets.bottom + SPACE.md };
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    const duration = isVisible ? DURATION_MS.enter : DURATION_MS.exit;
    progress.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onChange((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)
        scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });

  const scrimMotion = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelMotion = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACE.md }, !isVisible && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimMotion]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, panelMotion]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            !subtitle && styles.spacedContent,
            !footer && bottomInset,
          ]}
        >
          {subtitle ? (
            <AppText variant="compact" color="muted" style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        {footer ? <View style={[styles.footer, bottomInset]}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
    opacity: 0.4,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1, paddingVertical: SPACE.xs },
  content: { gap: SPACE.sm + 2, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.xs },
  spacedContent: { paddingTop: SPACE.sm },
  subtitle: { marginBottom: SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.md },
}));
