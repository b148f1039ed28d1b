import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

import type { SheetAction } from '@presentation/components/sheet/action-sheet';

export interface RowMenu {
  title: string;
  actions: SheetAction[];
}

interface Editor {
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  openMenu: (menu: RowMenu) => void;
  /** Asks the group, line or step with `rowId` to focus its first input. Null ends the request. */
  requestFocus: (rowId: string | null) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export const FocusRequestContext = createContext<string | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext');
  return editor;
}

/** A sortable list positions a new row only after it has measured it. */
const ROW_LAYOUT_DELAY_MS = 120;

/** Returns the ref for the input that `requestFocus(rowId)` focuses. */
export function useFocusTarget(rowId: string): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const { requestFocus } = useEditor();
  const isRequested = use(FocusRequestContext) === rowId;

  useEffect(() => {
    if (!isRequested) return undefined;
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      requestFocus(null);
    }, ROW_LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRequested, requestFocus]);

  return inputRef;
}
