import type { ReactElement } from 'react';

import { useDraftStore, usePreferencesStore, useStores } from '@presentation/app/app-context';
import {
  PreferenceChoices,
  type PreferencesUpdate,
} from '@presentation/components/preferences/preference-choices';

/** The first change gives the draft preferences of its own, starting from the defaults. */
export function DraftPreferenceChoices(): ReactElement {
  const stores = useStores();
  const ownPreferences = useDraftStore((state) => state.draft?.preferences);
  const defaultPreferences = usePreferencesStore((state) => state.preferences);

  function updatePreferences(applyUpdate: PreferencesUpdate): void {
    const { draft, updateDraft } = stores.draft.getState();
    void updateDraft({ preferences: applyUpdate(draft?.preferences ?? defaultPreferences) });
  }

  return (
    <PreferenceChoices
      preferences={ownPreferences ?? defaultPreferences}
      onChange={updatePreferences}
    />
  );
}
