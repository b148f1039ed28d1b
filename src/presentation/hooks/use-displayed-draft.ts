import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Draft } from '@domain/draft/draft';
import { useDraftStore } from '@presentation/app/app-context';

/**
 * Returns the draft as this screen last saw it while focused. A covered screen thus does no work
 * for changes made above it, and a screen keeps its content while it closes after a save.
 */
export function useDisplayedDraft(): Draft | null {
  const isFocused = useIsFocused();
  const draft = useDraftStore((state) => (isFocused ? state.draft : null));
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft !== null && draft !== lastDraft) setLastDraft(draft);
  return draft ?? lastDraft;
}
