import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@presentation/components/icon';
import type { SheetAction } from '@presentation/components/sheet/action-sheet';
import { Touchable } from '@presentation/components/touchable';

import { DRAG_ACTIVATION_DELAY_MS } from './sortable-list';

const MOVES = [
  { name: 'moveUp', label: 'Move up', icon: 'arrow-up', offset: -1 },
  { name: 'moveDown', label: 'Move down', icon: 'arrow-down', offset: 1 },
] as const;

const ACCESSIBILITY_ACTIONS = MOVES.map(({ name, label }) => ({ name, label }));

/** Returns the menu actions for the moves that keep the row with `rowId` inside `rows`. */
export function listMoveActions(
  rows: readonly { id: string }[],
  rowId: string,
  onMove: (offset: number) => void,
): SheetAction[] {
  const rowIndex = rows.findIndex((row) => row.id === rowId);
  return MOVES.filter(({ offset }) => rows[rowIndex + offset] !== undefined).map(
    ({ label, icon, offset }) => ({ label, icon, onSelect: () => onMove(offset) }),
  );
}

interface RowHandleProps {
  label: string;
  onMove: (offset: number) => void;
  onPress?: () => void;
}

/** Hold to drag the row, or tap for its menu. Screen readers get the moves as actions. */
export function RowHandle({ label, onMove, onPress }: RowHandleProps): ReactElement {
  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = MOVES.find(({ name }) => name === nativeEvent.actionName);
    if (move) onMove(move.offset);
  }

  return (
    <Sortable.Handle>
      <Touchable
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        onPress={onPress}
        // A long-press handler stops the release after a drag from counting as a tap.
        onLongPress={() => undefined}
        delayLongPress={DRAG_ACTIVATION_DELAY_MS}
        style={styles.handle}
      >
        <Icon name="reorder-three-outline" size={24} color="muted" />
      </Touchable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({ handle: { alignItems: 'center', justifyContent: 'center' } });
