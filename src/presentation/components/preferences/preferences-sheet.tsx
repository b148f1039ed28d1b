import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EATING_STYLES,
  toggleAvoidedTag,
  type EatingStyle,
  type Preferences,
  type UnitSystem,
} from '@domain/diet/preferences';
import { AVOIDABLE_TAGS, type AvoidableTag } from '@domain/diet/tags';
import { usePreferencesStore, useStores } from '@presentation/app/app-context';
import { SPACE } from '@presentation/theme/metrics';

import { Button } from '../button';
import { SectionHeading } from '../section-heading';
import { Sheet } from '../sheet/sheet';
import { STYLE_EMOJI, TAG_EMOJI } from './diet-emoji';
import { PreferenceTile } from './preference-tile';
import { UnitSystemControl } from './unit-system-control';

export type PreferencesUpdate = (preferences: Preferences) => Preferences;

interface SheetControls {
  isVisible: boolean;
  onClose: () => void;
  subtitle?: string;
  /** Called before `onClose` when the user presses Done. */
  onDone?: () => void;
  onDismissed?: () => void;
}

interface PreferencesSheetProps extends SheetControls {
  preferences: Preferences;
  /** Called at once for every change. While its identity is stable, only changed tiles render. */
  onChange: (applyUpdate: PreferencesUpdate) => void;
}

export function PreferencesSheet({
  preferences,
  onChange,
  onDone,
  ...sheetProps
}: PreferencesSheetProps): ReactElement {
  function selectStyle(eatingStyle: EatingStyle): void {
    onChange((current) => ({ ...current, eatingStyle }));
  }

  function toggleTag(tag: AvoidableTag): void {
    onChange((current) => toggleAvoidedTag(current, tag));
  }

  function selectUnits(units: UnitSystem): void {
    onChange((current) => ({ ...current, units }));
  }

  function finishChoosing(): void {
    onDone?.();
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title="How do you eat?"
      footer={<Button label="Done" onPress={finishChoosing} />}
    >
      <SectionHeading title="Eating style" />
      <View role="radiogroup" aria-label="Eating style" style={styles.grid}>
        {EATING_STYLES.map((eatingStyle) => (
          <PreferenceTile
            key={eatingStyle}
            role="radio"
            value={eatingStyle}
            emoji={STYLE_EMOJI[eatingStyle]}
            isChecked={preferences.eatingStyle === eatingStyle}
            onPress={selectStyle}
          />
        ))}
      </View>
      <SectionHeading title="Avoid" />
      <View style={styles.grid}>
        {AVOIDABLE_TAGS.map((tag) => (
          <PreferenceTile
            key={tag}
            role="checkbox"
            value={tag}
            emoji={TAG_EMOJI[tag]}
            isChecked={preferences.avoid.includes(tag)}
            onPress={toggleTag}
          />
        ))}
      </View>
      <SectionHeading title="Units">
        <UnitSystemControl units={preferences.units} onChange={selectUnits} />
      </SectionHeading>
    </Sheet>
  );
}

/** The Preferences sheet, bound to the defaults. Done also records a choice of no restrictions. */
export function DefaultPreferencesSheet({ onDone, ...sheetControls }: SheetControls): ReactElement {
  const stores = useStores();
  const preferences = usePreferencesStore((state) => state.preferences);
  const setPreferences = usePreferencesStore((state) => state.setPreferences);

  function updatePreferences(applyUpdate: PreferencesUpdate): void {
    void setPreferences(applyUpdate(stores.preferences.getState().preferences));
  }

  function confirmPreferences(): void {
    void setPreferences(preferences);
    onDone?.();
  }

  return (
    <PreferencesSheet
      {...sheetControls}
      preferences={preferences}
      onChange={updatePreferences}
      onDone={confirmPreferences}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
