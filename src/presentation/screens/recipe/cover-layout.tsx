import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@presentation/components/app-text';
import { Emoji } from '@presentation/components/emoji';
import { MAX_BAR_FONT_SCALE } from '@presentation/components/header';
import { IconButton } from '@presentation/components/icon-button';
import { getRecipeCover } from '@presentation/screens/library/recipe-cover';
import type { TileColor } from '@presentation/theme/colors';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

const GRADIENT_END_COLORS: Record<TileColor, TileColor> = {
  orange: 'yellow',
  yellow: 'orange',
  green: 'yellow',
  blue: 'orange',
};
const COVER_HEIGHT_RATIO = 0.19;
const EMOJI_SIZE_RATIO = 0.56;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACE.sm;
const FADE_DISTANCE = 40;
const OVERSCROLL_HEIGHT = 600;

interface CoverLayoutProps extends PropsWithChildren {
  title: string;
  /** The buttons at the end of the top bar. */
  controls: ReactElement;
}

/** A page under a gradient cover, with a top bar that turns solid as the cover scrolls away. */
export function CoverLayout({ title, controls, children }: CoverLayoutProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const { emoji, color } = getRecipeCover(title);
  const solidOffset = coverHeight - BAR_HEIGHT;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backdropMotion = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - solidOffset, [-FADE_DISTANCE, 0], [0, 1], 'clamp'),
  }));
  const titleMotion = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - solidOffset,
      [FADE_DISTANCE / 2, FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={styles.layout}>
      <View style={[styles.bar, { paddingTop: insets.top + SPACE.sm }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropMotion]} />
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Animated.View aria-hidden style={[styles.barTitle, titleMotion]}>
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
        </Animated.View>
        {controls}
      </View>
      <Animated.ScrollView onScroll={handleScroll}>
        <View style={[styles.overscroll, { backgroundColor: colors[color] }]} />
        <LinearGradient
          colors={[colors[color], colors[GRADIENT_END_COLORS[color]]]}
          style={[styles.cover, { paddingTop: insets.top }]}
        >
          <View style={[styles.emoji, { height: coverHeight }]}>
            <Emoji emoji={emoji} size={Math.round(coverHeight * EMOJI_SIZE_RATIO)} />
          </View>
        </LinearGradient>
        <View style={styles.page}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACE.sm,
  },
  backdrop: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  barTitle: { flex: 1, paddingLeft: SPACE.xs },
  // Continues the cover's top colour when iOS bounces the page downwards.
  overscroll: { height: OVERSCROLL_HEIGHT, marginTop: -OVERSCROLL_HEIGHT },
  cover: { paddingBottom: RADIUS.sheet },
  emoji: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACE.md },
  page: {
    gap: SPACE.md,
    marginTop: -RADIUS.sheet,
    padding: PAGE_MARGIN,
    paddingBottom: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
