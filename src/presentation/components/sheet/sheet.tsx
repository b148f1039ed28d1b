import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { useSheetPresence } from './use-sheet-presence';

interface SheetProps extends SheetPanelProps {
  /**
   * Called once the sheet has left the screen. iOS presents one modal at a time, so open another
   * sheet, a share sheet or a picker from here, never while this one is open.
   */
  onDismissed?: (() => void) | undefined;
}

export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactElement | null {
  const isPresent = useSheetPresence(panelProps.isVisible, panelProps.onClose, onDismissed);
  if (!isPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      {/* A modal is a separate native root, so gestures need their own root view on Android. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
