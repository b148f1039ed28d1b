import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@presentation/components/notice';
import { ScreenContent } from '@presentation/components/screen';
import { InstructionList } from '@presentation/screens/import/instruction-list';
import { LeadCard } from '@presentation/screens/import/lead-card';
import { SPACE } from '@presentation/theme/metrics';

const INSTRUCTIONS = [
  'Open a recipe in your browser, notes, messages or photos.',
  'Tap Share.',
  "Choose Spoonswap. If it isn't listed, look under More.",
];

export const BROWSER_TIP =
  Platform.OS === 'ios'
    ? "If a site's link can't be read, share it from Safari. Safari sends the page as you see it."
    : "If a site's link can't be read, select the recipe on the page and share the selected text.";

export function ShareInstructions(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenContent contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.xl }}>
      <LeadCard
        title="Nothing shared yet"
        message="Send a link, text or images here from another app."
        emoji="📬"
      />
      <InstructionList title="How to send a recipe" instructions={INSTRUCTIONS} />
      <Notice tone="info" message={BROWSER_TIP} />
    </ScreenContent>
  );
}
