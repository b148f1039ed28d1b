import type { PropsWithChildren, ReactElement } from 'react';

import { usePreferencesStore, useStores } from '@presentation/app/app-context';

import { Button } from '../button';
import { Sheet } from '../sheet/sheet';
import { PreferenceChoices, type PreferencesUpdate } from './preference-choices';

interface SheetControls {
  isVisible: boolean;
  onClose: () => void;
  subtitle?: string;
  /** Called before `onClose` when the user presses Done. */
  onDone?: () => void;
  onDismissed?: () => void;
}

/** `children` are choices that subscribe to their store, so that a toggle renders only them. */
export function PreferencesSheet({
  onDone,
  ...sheetProps
}: PropsWithChildren<SheetControls>): ReactElement {
  function finishChoosing(): void {
    onDone?.();
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title="How do you eat?"
      footer={<Button label="Done" onPress={finishChoosing} />}
    />
  );
}

function DefaultChoices({
  onChange,
}: {
  onChange: (applyUpdate: PreferencesUpdate) => void;
}): ReactElement {
  const preferences = usePreferencesStore((state) => state.preferences);
  return <PreferenceChoices preferences={preferences} onChange={onChange} />;
}

/** The Preferences sheet, bound to the defaults. Done also records a choice of no restrictions. */
export function DefaultPreferencesSheet({ onDone, ...sheetControls }: SheetControls): ReactElement {
  const stores = useStores();

  function updatePreferences(applyUpdate: PreferencesUpdate): void {
    const { preferences, setPreferences } = stores.preferences.getState();
    void setPreferences(applyUpdate(preferences));
  }

  function confirmPreferences(): void {
    updatePreferences((preferences) => preferences);
    onDone?.();
  }

  return (
    <PreferencesSheet {...sheetControls} onDone={confirmPreferences}>
      <DefaultChoices onChange={updatePreferences} />
    </PreferencesSheet>
  );
}
