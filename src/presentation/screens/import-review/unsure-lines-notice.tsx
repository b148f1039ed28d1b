import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Line } from '@domain/recipe/recipe-body';
import { formatCount } from '@domain/text/format-text';
import { Notice } from '@presentation/components/notice';
import { Touchable } from '@presentation/components/touchable';

import { useEditor } from './editor-context';

/** Counts the lines that the parser was unsure of. A tap moves the cursor to the first. */
export function UnsureLinesNotice({ lines }: { lines: Line[] }): ReactElement | null {
  const { requestFocus } = useEditor();
  const unsureLines = lines.filter((line) => line.parseWarning !== null);
  const [firstLine] = unsureLines;
  if (!firstLine) return null;
  return (
    <Touchable onPress={() => requestFocus(firstLine.id)} style={styles.target}>
      <Notice
        tone="warning"
        message={`${formatCount(unsureLines.length, 'line')} may have been misread. Tap to check.`}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
