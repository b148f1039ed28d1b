import { useState, type ReactElement } from 'react';

import type { Preferences } from '@domain/diet/preferences';
import { capitalizeText, formatList } from '@domain/text/format-text';
import { usePreferencesStore } from '@presentation/app/app-context';
import { Card } from '@presentation/components/card';
import { ListRow } from '@presentation/components/list-row';
import { STYLE_EMOJI } from '@presentation/components/preferences/diet-emoji';
import { DefaultPreferencesSheet } from '@presentation/components/preferences/preferences-sheet';
import { EmojiTile } from '@presentation/components/tile';

function describePreferences({ eatingStyle, avoid }: Preferences): {
  title: string;
  subtitle: string;
} {
  if (eatingStyle === 'none' && avoid.length === 0) {
    return { title: 'Set your diet', subtitle: 'Eating style and allergies' };
  }
  return {
    title: eatingStyle === 'none' ? 'No eating style' : capitalizeText(eatingStyle),
    subtitle: avoid.length === 0 ? 'Nothing else avoided' : `Avoiding ${formatList(avoid)}`,
  };
}

export function DefaultPreferencesCard(): ReactElement {
  const preferences = usePreferencesStore((state) => state.preferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card isPadded={false}>
      <ListRow
        {...describePreferences(preferences)}
        leading={<EmojiTile emoji={STYLE_EMOJI[preferences.eatingStyle]} color="green" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <DefaultPreferencesSheet
        isVisible={isSheetVisible}
        subtitle="For the guide and new recipes. Saved recipes don't change."
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
