import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContent } from '@presentation/components/screen';
import { BrowserTip } from '@presentation/screens/import/browser-tip';
import { InstructionList } from '@presentation/screens/import/instruction-list';
import { LeadCard } from '@presentation/screens/import/lead-card';
import { SPACE } from '@presentation/theme/metrics';

const INSTRUCTIONS = [
  'Open a recipe in your browser, notes, messages or photos.',
  'Tap Share.',
  "Choose Spoonswap. If it isn't listed, look under More.",
];

export function ShareInstructions(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenContent contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.xl }}>
      <LeadCard
        title="Nothing shared yet"
        message="Send a link, text or images here from another app."
        emoji="📭"
      />
      <InstructionList title="How to send a recipe" instructions={INSTRUCTIONS} />
      <BrowserTip />
    </ScreenContent>
  );
}
