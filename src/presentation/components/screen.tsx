import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

interface ScreenProps extends PropsWithChildren {
  /** Shrinks the screen to the space above the keyboard, so that its `BottomBar` stays visible. */
  shouldAvoidKeyboard?: boolean;
  /** True for a tab's screen, which ends above the tab bar and so has no bottom inset of its own. */
  isTab?: boolean;
}

/** The page background, below the status bar. */
export function Screen({
  shouldAvoidKeyboard = false,
  isTab = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const style = [styles.screen, { paddingTop: insets.top }];
  if (!shouldAvoidKeyboard) return <View style={style}>{children}</View>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={style}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with the page margins and the gap between blocks. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** Holds a screen's main action above the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: insets.bottom + SPACE.md }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.xl },
  bottomBar: {
    gap: SPACE.sm + 2,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
