import { useState } from 'react';

export interface SheetState<Subject> {
  /** What the sheet is about. It outlives `close`, so that the content stays during the exit. */
  subject: Subject | null;
  isVisible: boolean;
  /** Changes on every `open`. Use it as the sheet's `key` to reset the sheet's own state. */
  openCount: number;
  open: (subject: Subject) => void;
  close: () => void;
}

export function useSheetState<Subject>(): SheetState<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  function openSheet(nextSubject: Subject): void {
    setSubject(nextSubject);
    setIsVisible(true);
    setOpenCount((count) => count + 1);
  }

  function closeSheet(): void {
    setIsVisible(false);
  }

  return { subject, isVisible, openCount, open: openSheet, close: closeSheet };
}
