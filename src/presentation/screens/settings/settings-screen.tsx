import type { ReactElement } from 'react';

import { TabHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
