import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';
import { FONT_FAMILY } from '@presentation/theme/typography';

import { AppText } from './app-text';
import { FieldInput, type FieldInputProps } from './field-input';
import { Notice } from './notice';

interface TextFieldProps extends FieldInputProps {
  error?: string | null | undefined;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A form field: a visible label, the input, and its error below. */
export function TextField({
  label,
  error,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText aria-hidden variant="caption" weight="semibold" color="muted">
        {label}
      </AppText>
      <FieldInput
        label={label}
        {...inputProps}
        style={[styles.input, Boolean(error) && styles.invalidInput, style]}
      />
      {error ? <Notice tone="danger" message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACE.sm },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
  },
  invalidInput: { borderColor: colors.danger },
}));
