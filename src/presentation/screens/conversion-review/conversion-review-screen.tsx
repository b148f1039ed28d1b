import { useDeferredValue, useState, type ReactElement } from 'react';

import { usePreferencesStore } from '@presentation/app/app-context';
import { StackHeader } from '@presentation/components/header';
import { PreferencesChip } from '@presentation/components/preferences/preferences-chip';
import { PreferencesSheet } from '@presentation/components/preferences/preferences-sheet';
import { Screen } from '@presentation/components/screen';
import { useDisplayedDraft } from '@presentation/hooks/use-displayed-draft';

import { ConvertedRecipe } from './converted-recipe';
import { DraftPreferenceChoices } from './draft-preference-choices';

export function ConversionReviewScreen(): ReactElement {
  const draft = useDisplayedDraft();
  const defaultPreferences = usePreferencesStore((state) => state.preferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const preferences = draft?.preferences ?? defaultPreferences;
  // Deferred, so that a toggle in the sheet paints before the recipe behind it.
  const deferredPreferences = useDeferredValue(preferences);

  return (
    <Screen>
      <StackHeader title="Review swaps">
        <PreferencesChip
          preferences={deferredPreferences}
          onPress={() => setIsSheetVisible(true)}
        />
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
        onClose={() => setIsSheetVisible(false)}
      >
        <DraftPreferenceChoices />
      </PreferencesSheet>
    </Screen>
  );
}
