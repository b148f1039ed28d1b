import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { useDraftStore, usePreferencesStore } from '@presentation/app/app-context';
import { Button, ButtonRow } from '@presentation/components/button';
import { DefaultPreferencesSheet } from '@presentation/components/preferences/preferences-sheet';
import { BottomBar } from '@presentation/components/screen';
import { SaveDraftSheet } from '@presentation/screens/folder-picker/save-draft-sheet';

interface ReviewActionsProps {
  /** Shows what must be corrected first, and returns true when there is nothing. */
  validateDraft: () => boolean;
}

export function ReviewActions({ validateDraft }: ReviewActionsProps): ReactElement {
  const navigation = useNavigation();
  const hasChosenDiet = usePreferencesStore((state) => state.hasChosenDiet);
  const hasOwnPreferences = useDraftStore((state) => Boolean(state.draft?.preferences));
  const [openSheet, setOpenSheet] = useState<'preferences' | 'save' | null>(null);
  const hasPressedDoneRef = useRef(false);

  function adaptRecipe(): void {
    if (!validateDraft()) return;
    hasPressedDoneRef.current = false;
    if (hasChosenDiet || hasOwnPreferences) navigation.navigate('ConversionReview');
    else setOpenSheet('preferences');
  }

  function saveOriginal(): void {
    if (validateDraft()) setOpenSheet('save');
  }

  return (
    <>
      <BottomBar>
        <ButtonRow>
          <Button label="Save original only" variant="secondary" onPress={saveOriginal} />
          <Button label="Adapt" onPress={adaptRecipe} />
        </ButtonRow>
      </BottomBar>
      <DefaultPreferencesSheet
        isVisible={openSheet === 'preferences'}
        subtitle="This becomes your default for every recipe."
        onClose={() => setOpenSheet(null)}
        onDone={() => {
          hasPressedDoneRef.current = true;
        }}
        onDismissed={() => {
          if (hasPressedDoneRef.current) navigation.navigate('ConversionReview');
        }}
      />
      <SaveDraftSheet
        isVisible={openSheet === 'save'}
        reviewed={null}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
