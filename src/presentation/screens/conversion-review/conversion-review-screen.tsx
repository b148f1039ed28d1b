import { useDeferredValue, useState, type ReactElement } from 'react';

import { usePreferencesStore, useStores } from '@presentation/app/app-context';
import { StackHeader } from '@presentation/components/header';
import { PreferencesChip } from '@presentation/components/preferences/preferences-chip';
import {
  PreferencesSheet,
  type PreferencesUpdate,
} from '@presentation/components/preferences/preferences-sheet';
import { Screen } from '@presentation/components/screen';
import { useDisplayedDraft } from '@presentation/hooks/use-displayed-draft';

import { ConvertedRecipe } from './converted-recipe';

export function ConversionReviewScreen(): ReactElement {
  const draft = useDisplayedDraft();
  const stores = useStores();
  const defaultPreferences = usePreferencesStore((state) => state.preferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const preferences = draft?.preferences ?? defaultPreferences;
  // Deferred, so that a toggle in the sheet paints before the recipe behind it.
  const deferredPreferences = useDeferredValue(preferences);

  function updatePreferences(applyUpdate: PreferencesUpdate): void {
    const { draft: latestDraft, updateDraft } = stores.draft.getState();
    void updateDraft({ preferences: applyUpdate(latestDraft?.preferences ?? defaultPreferences) });
  }

  return (
    <Screen>
      <StackHeader title="Review swaps">
        <PreferencesChip preferences={preferences} onPress={() => setIsSheetVisible(true)} />
      </StackHeader>
      {draft && (
        <ConvertedRecipe
          title={draft.title}
          body={draft.body}
          overrides={draft.overrides}
          preferences={deferredPreferences}
          canSave={deferredPreferences === preferences}
        />
      )}
      <PreferencesSheet
        isVisible={isSheetVisible}
        subtitle="For this recipe only. Your defaults stay as they are."
        preferences={preferences}
        onChange={updatePreferences}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
