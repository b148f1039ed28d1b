import { StyleSheet } from 'react-native';

import { SPACE } from '@presentation/theme/metrics';

export const editorStyles = StyleSheet.create({
  card: {
    gap: 0,
    paddingVertical: SPACE.xs + 2,
    paddingLeft: SPACE.xs + 2,
    paddingRight: SPACE.xs,
  },
  /** An input that reads as text until it has focus. */
  plainInput: { paddingHorizontal: SPACE.xs + 2, backgroundColor: 'transparent' },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: SPACE.sm },
});
