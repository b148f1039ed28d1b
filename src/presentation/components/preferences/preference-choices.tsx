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
import { SPACE } from '@presentation/theme/metrics';

import { SectionHeading } from '../section-heading';
import { STYLE_EMOJI, TAG_EMOJI } from './diet-emoji';
import { PreferenceTile } from './preference-tile';
import { UnitSystemControl } from './unit-system-control';

export type PreferencesUpdate = (preferences: Preferences) => Preferences;

interface PreferenceChoicesProps {
  preferences: Preferences;
  /** Called at once for every change. While its identity is stable, only changed tiles render. */
  onChange: (applyUpdate: PreferencesUpdate) => void;
}

export function PreferenceChoices({ preferences, onChange }: PreferenceChoicesProps): ReactElement {
  function selectStyle(eatingStyle: EatingStyle): void {
    onChange((current) => ({ ...current, eatingStyle }));
  }

  function toggleTag(tag: AvoidableTag): void {
    onChange((current) => toggleAvoidedTag(current, tag));
  }

  function selectUnits(units: UnitSystem): void {
    onChange((current) => ({ ...current, units }));
  }

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
