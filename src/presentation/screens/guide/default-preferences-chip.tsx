import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { usePreferencesStore } from '@presentation/app/app-context';
import { PreferencesChip } from '@presentation/components/preferences/preferences-chip';
import { DefaultPreferencesSheet } from '@presentation/components/preferences/preferences-sheet';

/** The header chip of the default preferences, with the sheet that it opens. */
export function DefaultPreferencesChip(): ReactElement {
  const preferences = usePreferencesStore((state) => state.preferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <PreferencesChip preferences={preferences} onPress={openSheet} />
      <DefaultPreferencesSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
