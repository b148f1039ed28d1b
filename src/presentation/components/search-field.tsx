import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { FONT_FAMILY } from '@presentation/theme/typography';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
  },
}));
