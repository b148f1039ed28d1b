import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@presentation/theme/theme';

import { Icon } from './icon';

/** The box of a checkbox. The row around it has the role and the state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
