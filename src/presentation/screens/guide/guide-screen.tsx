import type { ReactElement } from 'react';

import { TabHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';

export function GuideScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Guide" />
    </Screen>
  );
}
