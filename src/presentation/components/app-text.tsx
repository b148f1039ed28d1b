import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { useTheme } from '@presentation/theme/theme';
import {
  FONT_FAMILY,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@presentation/theme/typography';

interface TextSpanProps extends TextProps {
  color?: ColorName | undefined;
  weight?: FontWeight | undefined;
}

interface AppTextProps extends TextSpanProps {
  variant?: TextVariant;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const weightStyle = weight && { fontFamily: FONT_FAMILY[weight] };
  return (
    <Text
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, weightStyle, style]}
    />
  );
}

/** A run inside an `AppText`. It inherits the size, and the colour and weight unless given. */
export function TextSpan({ color, weight, style, ...textProps }: TextSpanProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = color && { color: colors[color] };
  return (
    <Text
      {...textProps}
      style={[colorStyle, weight && { fontFamily: FONT_FAMILY[weight] }, style]}
    />
  );
}
