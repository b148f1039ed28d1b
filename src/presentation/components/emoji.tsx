import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@presentation/theme/theme';

const LINE_HEIGHT_RATIO = 1.25;

/** A decorative picture of a fixed size. */
export function Emoji({ emoji, size }: { emoji: string; size: number }): ReactElement {
  // Android applies the text colour's alpha to emoji, and its default colour is translucent.
  const color = useTheme().colors.text;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ color, fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }}
    >
      {emoji}
    </Text>
  );
}
