import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { FONT_FAMILY, TABULAR_DIGITS } from '@presentation/theme/typography';

export interface FieldInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput> | undefined;
}

/** A filled text input without a visible label, for use on a card. */
export function FieldInput({
  label,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        style,
        isFocused && styles.focused,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TABULAR_DIGITS,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm + 1,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 14,
  },
  multiline: { paddingTop: 11, paddingBottom: 11, lineHeight: 20, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
}));
